import { Stack, STACK_OPTIONS } from '../../navigation/stack';
import { DeleteAccountScreen } from '../me/screens/DeleteAccountScreen';
import { SuspensionScreen } from './screens/SuspensionScreen';

export const SuspensionNavigator = () => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    <Stack.Screen name="Suspension" component={SuspensionScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Navigator>
);
