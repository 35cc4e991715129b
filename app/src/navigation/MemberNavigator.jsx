import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useRuntime } from '../store/runtimeContext';
import { TABS_ROUTE } from './navigator';
import { Stack, STACK_OPTIONS } from './stack';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

const TabNavigator = () => {
  const tabs = useRuntime().features.flatMap(feature => feature.tab ?? []);
  const renderTabBar = props => <TabBar tabs={tabs} {...props} />;

  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
};

/** The tabs, and every feature's screens and overlay. */
export const MemberNavigator = () => {
  const { features, navigator } = useRuntime();

  useEffect(() => {
    navigator.setTabsMounted(true);
    return () => navigator.setTabsMounted(false);
  }, [navigator]);

  return (
    <>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name={TABS_ROUTE} component={TabNavigator} />
        {features
          .flatMap(feature => feature.screens ?? [])
          .map(screen => (
            <Stack.Screen key={screen.name} {...screen} />
          ))}
      </Stack.Navigator>
      {features.map(({ Overlay }, index) => Overlay && <Overlay key={index} />)}
    </>
  );
};
