import { useState } from 'react';
import { AppRoot } from './src/components/AppRoot';
import { FEATURES } from './src/features';
import { createRuntime } from './src/store/runtime';

/** The phone app. `services` holds the server's address and the device adapters. */
export const App = ({ services }) => {
  const [runtime] = useState(() => createRuntime(services, FEATURES));
  return <AppRoot runtime={runtime} />;
};
