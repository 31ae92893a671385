import type { StartListening } from '../types';

export function registerScanListeners(_startListening: StartListening): void {}
