export {
  buildCity,
  buildId,
  buildMe,
  buildPhoto,
  MY_ID,
  TEST_START_TIME,
  VIENNA,
} from './builders';
export { buildLocalPhoto } from './deviceStandIns';
export { ACK_DELAY_MS } from './emitter';
export { Refusal } from './Refusal';
export {
  advanceTime,
  enterText,
  pickDateTime,
  pressControl,
  renderApp,
  renderInSession,
  startSession,
} from './render';
export { createTestPhone } from './testPhone';
