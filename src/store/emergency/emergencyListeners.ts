import { appStarted } from '../events';
import type { StartListening } from '../types';

export function registerEmergencyListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appStarted,
    effect: (_action, { extra }) => extra.services.documentExporter.deleteExportedFiles(),
  });
}
