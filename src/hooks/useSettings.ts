import { useTranslation } from 'react-i18next';

import type { Settings } from '@/schemas/settings';
import { updateSettings } from '@/store/settingsSlice';

import { useAppDispatch, useAppSelector } from './useAppStore';
import { useShowSnackbar } from './useSnackbar';

export function useSetting<TName extends keyof Settings>(name: TName): Settings[TName] {
  return useAppSelector(state => state.settings[name]);
}

/** The returned function applies `changes` at once, and shows a message if storing them fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  return changes => {
    dispatch(updateSettings(changes)).catch(() => showSnackbar({ text: t('settings.saveFailed') }));
  };
}
