import { useTranslation } from 'react-i18next';

import type { AdrenalineDose } from '@/domain/medicines/adrenalineDoses';
import { saveAdrenalineDose, undoAdrenalineDose } from '@/store/emergency/adrenalineThunks';

import { useAppDispatch } from '../useAppStore';
import { useDateFormatter } from '../useDateFormatter';
import { useShowSnackbar } from '../useSnackbar';

/** The returned function removes a dose and offers to put it back, with its time and device. */
export function useUndoAdrenaline(
  openReactionId: string | undefined
): (dose: AdrenalineDose) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const { formatTime } = useDateFormatter();

  return async dose => {
    const removedDose = await dispatch(undoAdrenalineDose(dose, openReactionId));
    showSnackbar({
      text: t('emergency.timer.undone', { time: formatTime(dose.givenAt) }),
      action: {
        label: t('emergency.timer.restore'),
        onPress: () => void dispatch(saveAdrenalineDose(removedDose)),
      },
    });
  };
}
