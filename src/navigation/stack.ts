import { createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RouteParams } from '@/screens/routes';

declare global {
  // React Navigation reads the types of `useNavigation` from this declaration.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}

export const Stack = createNativeStackNavigator<RouteParams>();

/** For an entry point that opens a route. Components use `useNavigation`. */
export const navigationRef = createNavigationContainerRef<RouteParams>();
