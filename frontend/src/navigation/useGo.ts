import { CommonActions, NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { isTab } from './destinations';
import type { Params, ScreenName } from './params';

type Target = {
  [Name in ScreenName]: undefined extends Params[Name] ? [Name, Params[Name]?] : [Name, Params[Name]];
}[ScreenName];

/** Moves between screens by name, whether they are tabs or not. */
export function useGo() {
  const navigation = useContext(NavigationContainerRefContext);
  return useMemo(() => {
    const move = (action: 'push' | 'replace' | 'popTo', ...[name, params]: Target) =>
      navigation?.dispatch(
        isTab(name) ? StackActions.popTo('Tabs', { screen: name }) : StackActions[action](name, params),
      );
    return {
      to: (...target: Target) => move('push', ...target),
      /** Back then skips this screen. */
      instead: (...target: Target) => move('replace', ...target),
      /** Returns to an earlier screen, or replaces this one if it is not among them. */
      backTo: (...target: Target) => move('popTo', ...target),
      back: () => navigation?.goBack(),
      canGoBack: () => navigation?.canGoBack() ?? false,
      /** Starts again from Home, as the menu does, so Back always leads there. */
      fromHome(...[name, params]: Target) {
        if (isTab(name)) return move('popTo', ...([name] as Target));
        const tabs = navigation?.getRootState()?.routes.find((route) => route.name === 'Tabs');
        navigation?.dispatch(
          CommonActions.reset({
            index: 1,
            routes: [
              { name: 'Tabs', key: tabs?.key },
              { name, params },
            ],
          }),
        );
      },
    };
  }, [navigation]);
}
