import { TEST_START_TIME } from './builders';

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_START_TIME });
});

afterEach(() => {
  jest.clearAllTimers();
});
