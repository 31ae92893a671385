import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ChildRoutes } from './children/routes';
import type { ClinicRoutes } from './clinic/routes';
import type { DiaryRoutes } from './diary/routes';
import type { EmergencyRoutes } from './emergency/routes';
import type { HandoverRoutes } from './handover/routes';
import type { MedicineRoutes } from './medicines/routes';
import type { OitRoutes } from './oit/routes';
import type { PhotoRoutes } from './photos/routes';
import type { ProductRoutes } from './products/routes';
import type { RecipeRoutes } from './recipes/routes';
import type { ScannerRoutes } from './scanner/routes';
import type { SettingsRoutes } from './settings/routes';
import type { SyncRoutes } from './sync/routes';
import type { TrialRoutes } from './trials/routes';

export type RouteParams = { Welcome: undefined; Home: undefined } & ChildRoutes &
  RecipeRoutes &
  ScannerRoutes &
  ProductRoutes &
  EmergencyRoutes &
  HandoverRoutes &
  DiaryRoutes &
  ClinicRoutes &
  MedicineRoutes &
  TrialRoutes &
  OitRoutes &
  PhotoRoutes &
  SyncRoutes &
  SettingsRoutes;

export type RouteName = keyof RouteParams;

export type ScreenProps<TName extends RouteName> = NativeStackScreenProps<RouteParams, TName>;
