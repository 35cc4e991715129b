import { Stack, STACK_OPTIONS } from '../../navigation/stack';
import { CityStepScreen } from './screens/CityStepScreen';
import { InterestsStepScreen } from './screens/InterestsStepScreen';
import { NameStepScreen } from './screens/NameStepScreen';
import { NotificationsStepScreen } from './screens/NotificationsStepScreen';
import { PhotosStepScreen } from './screens/PhotosStepScreen';
import { useDraftStore } from './store/draftStore';

export const OnboardingNavigator = () => (
  <Stack.Navigator
    initialRouteName={useDraftStore(state => state.stepName)}
    screenOptions={{ ...STACK_OPTIONS, animationTypeForReplace: 'pop' }}
  >
    <Stack.Screen name="NameStep" component={NameStepScreen} />
    <Stack.Screen name="CityStep" component={CityStepScreen} />
    <Stack.Screen name="InterestsStep" component={InterestsStepScreen} />
    <Stack.Screen name="PhotosStep" component={PhotosStepScreen} />
    <Stack.Screen
      name="NotificationsStep"
      component={NotificationsStepScreen}
    />
  </Stack.Navigator>
);
