import type { StartListening } from '../types';

export function registerSyncListeners(_startListening: StartListening): void {}
