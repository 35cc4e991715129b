import { Stack, STACK_OPTIONS } from '../../navigation/stack';
import { CodeScreen } from './screens/CodeScreen';
import { EmailAddressScreen } from './screens/EmailAddressScreen';
import { HouseRulesScreen } from './screens/HouseRulesScreen';
import { IntroScreen } from './screens/IntroScreen';
import { PhoneNumberScreen } from './screens/PhoneNumberScreen';

export const SignInNavigator = () => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    <Stack.Screen name="Intro" component={IntroScreen} />
    <Stack.Screen name="HouseRules" component={HouseRulesScreen} />
    <Stack.Screen name="EmailAddress" component={EmailAddressScreen} />
    <Stack.Screen name="PhoneNumber" component={PhoneNumberScreen} />
    <Stack.Screen name="Code" component={CodeScreen} />
  </Stack.Navigator>
);
