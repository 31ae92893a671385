import type { StartListening } from '../types';

export function registerReminderListeners(_startListening: StartListening): void {}
