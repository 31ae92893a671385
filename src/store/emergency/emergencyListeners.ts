import { isAnyOf } from '@reduxjs/toolkit';

import { appForegrounded, remindersInvalidated } from '../events';
import type { StartListening } from '../types';
import { saveAdrenalineDose } from './adrenalineThunks';
import { registerPromptListener } from './promptListener';
import { unsavedDosesSlice } from './unsavedDosesSlice';

export function registerEmergencyListeners(startListening: StartListening): void {
  registerPromptListener(startListening);

  startListening({
    matcher: isAnyOf(unsavedDosesSlice.actions.doseUpserted, unsavedDosesSlice.actions.doseRemoved),
    effect: (_action, { dispatch }) => void dispatch(remindersInvalidated()),
  });

  startListening({
    actionCreator: appForegrounded,
    effect: async (_action, { dispatch, getState }) => {
      for (const dose of getState().unsavedDoses.filter(({ status }) => status === 'failed')) {
        await dispatch(saveAdrenalineDose(dose));
      }
    },
  });
}
