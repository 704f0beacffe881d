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
import { ADDRESSES, type Address } from './addresses';
import type { Params, ScreenName, Screens } from './params';

const Stack = createNativeStackNavigator();

/** A screen of the stack. One that holds a navigator of its own lists that navigator's paths. */
interface StackEntry extends Address {
  name: string;
  component: ComponentType;
  screens?: Record<string, string>;
}

export function withAddresses(screens: Partial<Screens<Params>>): StackEntry[] {
  return Object.entries(screens).map(([name, component]) => ({
    name,
    component: component as ComponentType,
    ...ADDRESSES[name as ScreenName],
  }));
}

interface NavigationProps {
  /** The first one is at the bottom of the stack. */
  stack: StackEntry[];
  /** Opens these screens, whatever the address says. */
  initialState?: InitialState;
  /** Goes round the stack, inside the navigation container. */
  Frame?: ComponentType<{ children: ReactNode }>;
}

export function Navigation({ stack, initialState, Frame = Fragment }: NavigationProps) {
  const { colours, dark, reducedMotion } = useTheme();
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colours.page } };
  }, [dark, colours]);
  const linking = useMemo(() => {
    const paths = stack.map(({ name, path, screens }) => [name, screens ? { screens } : path]);
    return {
      prefixes: ['stepwell://'],
      config: { initialRouteName: stack[0]?.name, screens: Object.fromEntries(paths) },
    };
  }, [stack]);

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
          {stack.map(({ name, title, component }) => (
            <Stack.Screen key={name} name={name} component={component} options={{ title }} />
          ))}
        </Stack.Navigator>
      </Frame>
    </NavigationContainer>
  );
}
