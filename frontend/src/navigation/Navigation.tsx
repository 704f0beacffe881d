import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, useMemo, type ComponentType, type ReactNode } from 'react';
import { ScreenBoundary } from '../components/shell/ScreenBoundary';
import { useTheme } from '../theme/useTheme';
import type { Route } from './route';

const Stack = createNativeStackNavigator();

/** A screen of the stack. One that holds a navigator of its own lists that navigator's paths. */
type StackRoute = Route<never> & { screens?: Record<string, string> };

interface NavigationProps {
  /** The first one is at the bottom of the stack. */
  routes: Record<string, StackRoute>;
  /** Opens these screens, whatever the address says. */
  initialState?: InitialState;
  /** Goes round the stack, inside the navigation container. */
  Frame?: ComponentType<{ children: ReactNode }>;
}

export function Navigation({ routes, initialState, Frame = Fragment }: NavigationProps) {
  const { colours, dark, reducedMotion } = useTheme();
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colours.page } };
  }, [dark, colours]);
  const linking = useMemo(() => {
    const paths = Object.entries(routes).map(([name, { path, screens }]) => [
      name,
      screens ? { screens } : path,
    ]);
    return {
      prefixes: ['stepwell://'],
      config: { initialRouteName: Object.keys(routes)[0], screens: Object.fromEntries(paths) },
    };
  }, [routes]);

  return (
    <NavigationContainer<ParamListBase>
      theme={theme}
      linking={linking}
      initialState={initialState}
      documentTitle={{ formatter: (options) => [options?.title, 'Stepwell'].filter(Boolean).join(' · ') }}
    >
      <Frame>
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation: reducedMotion ? 'none' : 'default' }}
          screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
        >
          {Object.entries(routes).map(([name, { title, component }]) => (
            <Stack.Screen key={name} name={name} component={component as ComponentType} options={{ title }} />
          ))}
        </Stack.Navigator>
      </Frame>
    </NavigationContainer>
  );
}
