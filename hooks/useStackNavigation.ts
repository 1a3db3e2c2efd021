import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

type RouteParameters = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

export type StackNavigation = NativeStackNavigationProp<RouteParameters>;

/** The navigation object, typed with the root stack's routes. Only stack screens have `replace`. */
export function useStackNavigation(): StackNavigation {
  return useNavigation<StackNavigation>();
}
