import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRoot } from '../../src/components/AppRoot';
import { FEATURES } from '../../src/features';
import { createRuntime } from '../../src/store/runtime';

// Covers the closing animation of a sheet.
const TRANSITION_MS = 250;

/** Advances the fake clock and settles the promises and renders that follow. */
export const advanceTime = (durationMs = 0) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

const createControls = runtime => ({
  runtime,
  session: runtime.signInStore.getState().session,
  setForeground: async isForeground => {
    act(() => runtime.appState.setState({ isForeground }));
    await advanceTime();
  },
});

/** Renders the whole app. Rendering it again with the same `phone` is a restart. */
export const renderApp = async (
  phone,
  { screen: screenName, params, features = FEATURES } = {},
) => {
  const runtime = createRuntime(phone.services, features);
  const { unmount } = render(<AppRoot runtime={runtime} />);
  await advanceTime();
  if (screenName) {
    act(() => runtime.navigator.navigate(screenName, params));
  }
  await advanceTime();
  return { ...createControls(runtime), unmount };
};

/** Renders `element` as the only tab of a signed-in app. */
export const renderInSession = (phone, element) => {
  const TestScreen = () => element;
  return renderApp(phone, {
    features: [
      { tab: { name: 'Discover', component: TestScreen } },
      ...FEATURES.map(({ tab, ...feature }) => feature),
    ],
  });
};

/** Starts the app's stores and background work without rendering. */
export const startSession = async (phone, { features = FEATURES } = {}) => {
  const runtime = createRuntime(phone.services, features);
  const stop = runtime.start();
  await advanceTime();
  return { ...createControls(runtime), stop };
};

/** Presses the topmost control named `name` and waits for what it opens or closes. */
export const pressControl = async (name, role = 'button') => {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime();
  await advanceTime(TRANSITION_MS);
};

export const enterText = async (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
};

/** Confirms the open date or time picker with `value`. */
export const pickDateTime = async value => {
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', value);
  await advanceTime();
};
