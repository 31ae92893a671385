import { registerCleanupListeners } from './cleanupListeners';
import { registerDiaryListeners } from './diary/diaryListeners';
import { registerEmergencyListeners } from './emergency/emergencyListeners';
import { registerProductListeners } from './products/productListeners';
import { registerReminderListeners } from './reminders/reminderListeners';
import { registerScanListeners } from './scanner/scanListeners';
import { registerStartupListeners } from './startupListeners';
import { registerSyncListeners } from './sync/syncListeners';
import type { StartListening } from './types';

export function registerListeners(startListening: StartListening): void {
  registerCleanupListeners(startListening);
  registerEmergencyListeners(startListening);
  registerDiaryListeners(startListening);
  registerScanListeners(startListening);
  registerProductListeners(startListening);
  registerReminderListeners(startListening);
  registerSyncListeners(startListening);
  // Last, so that the other `appStarted` listeners are already waiting for `firstScreenLoaded`.
  registerStartupListeners(startListening);
}
