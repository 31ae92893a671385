import { registerCleanupListeners } from './cleanupListeners';
import type { StartListening } from './types';

export function registerListeners(startListening: StartListening): void {
  registerCleanupListeners(startListening);
}
