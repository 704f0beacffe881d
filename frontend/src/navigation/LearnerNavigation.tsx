import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useContext, useMemo, useState } from 'react';
import { ScreenBoundary } from '../components/shell/ScreenBoundary';
import { Shell } from '../components/shell/Shell';
import { ShellContext } from '../components/shell/shellContext';
import { TabBar } from '../components/shell/TabBar';
import { useProfile } from '../hooks/profile/useProfile';
import { LEARNER_SCREENS } from '../screens/learnerScreens';
import { useTheme } from '../theme/useTheme';
import { isTab } from './destinations';
import { Navigation, withAddresses } from './Navigation';

const Tab = createBottomTabNavigator();
const screens = withAddresses(LEARNER_SCREENS);
const tabScreens = screens.filter(({ name }) => isTab(name));

function HomeTabs() {
  const { wide } = useTheme();
  const shell = useContext(ShellContext);
  return (
    <ShellContext value={useMemo(() => ({ ...shell, aboveTabs: !wide }), [shell, wide])}>
      <Tab.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenBoundary hideWhenCovered>{children}</ScreenBoundary>}
        tabBar={({ state }) => !wide && <TabBar current={state.routeNames[state.index]} />}
      >
        {tabScreens.map(({ name, title, component }) => (
          <Tab.Screen key={name} name={name} component={component} options={{ title }} />
        ))}
      </Tab.Navigator>
    </ShellContext>
  );
}

const STACK = [
  {
    name: 'Tabs',
    path: '',
    title: 'Home',
    component: HomeTabs,
    screens: Object.fromEntries(tabScreens.map(({ name, path }) => [name, path])),
  },
  ...screens.filter(({ name }) => !isTab(name)),
];

const AT_DISCOVER = { index: 1, routes: [{ name: 'Tabs' }, { name: 'Discover' }] };

export function LearnerNavigation() {
  const { discoverFinished } = useProfile();
  const [initialState] = useState(discoverFinished ? undefined : AT_DISCOVER);
  return <Navigation stack={STACK} initialState={initialState} Frame={Shell} />;
}
