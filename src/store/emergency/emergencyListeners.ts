import { appForegrounded } from '../events';
import type { StartListening } from '../types';
import { saveAdrenalineDose } from './adrenalineThunks';

export function registerEmergencyListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appForegrounded,
    effect: async (_action, { dispatch, getState }) => {
      for (const dose of getState().unsavedDoses.filter(({ status }) => status === 'failed')) {
        await dispatch(saveAdrenalineDose(dose));
      }
    },
  });
}
