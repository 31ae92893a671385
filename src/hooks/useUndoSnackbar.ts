import { useTranslation } from 'react-i18next';

import { UNDO_TIMEOUT_MS } from '@/store/recordThunks';

import { useAsyncAction } from './useAsyncAction';
import { useShowSnackbar } from './useSnackbar';

type UndoOperation = () => Promise<void>;

/** The returned function shows `text` with an Undo button that runs `operation`. */
export function useUndoSnackbar(): (text: string, operation: UndoOperation) => void {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const undoAction = useAsyncAction('undoWrite', (operation: UndoOperation) => operation());

  return (text, operation) =>
    showSnackbar({
      text,
      durationMs: UNDO_TIMEOUT_MS,
      action: { label: t('common.undo'), onPress: () => undoAction.run(operation) },
    });
}
