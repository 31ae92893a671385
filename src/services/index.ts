import type { CoreServices } from './core';
import type { EmergencyServices } from './emergency';
import type { RecipeServices } from './recipes';
import type { ReminderServices } from './reminders';
import type { ScannerServices } from './scanner';
import type { SyncServices } from './sync';

/** Everything outside the JavaScript runtime. An entry point passes one implementation to `App`. */
export type Services = CoreServices &
  RecipeServices &
  ScannerServices &
  ReminderServices &
  EmergencyServices &
  SyncServices;
