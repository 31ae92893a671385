import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ChildRoutes } from './children/routes';
import type { RecipeRoutes } from './recipes/routes';
import type { SettingsRoutes } from './settings/routes';

export type RouteParams = { Welcome: undefined; Home: undefined } & ChildRoutes &
  RecipeRoutes &
  SettingsRoutes;

export type ScreenProps<TName extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  TName
>;
