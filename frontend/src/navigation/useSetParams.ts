import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { Params, ScreenName } from './params';

/** Changes the open screen's parameters, and so its address, without adding a step to Back. */
export function useSetParams<Name extends ScreenName>() {
  return useNavigation<NavigationProp<Params, Name>>().setParams;
}
