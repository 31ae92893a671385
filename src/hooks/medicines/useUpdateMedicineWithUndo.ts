import { useTranslation } from 'react-i18next';

import { buildUpdate } from '@/domain/records/recordChanges';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWriteRecords } from '@/hooks/useRecordWrites';
import { useShowSnackbar } from '@/hooks/useSnackbar';
import type { Medicine } from '@/schemas/medicine';
import type { RecordFields } from '@/schemas/records';
import { UNDO_TIMEOUT_MS } from '@/store/recordThunks';

type UpdateMedicine = (
  medicine: Medicine,
  fields: Partial<RecordFields<'medicine'>>,
  text: string
) => Promise<void>;

/** The returned function writes `fields` and shows `text` with an Undo button. */
export function useUpdateMedicineWithUndo(): UpdateMedicine {
  const { t } = useTranslation();
  const writeRecords = useWriteRecords();
  const showSnackbar = useShowSnackbar();
  const undoUpdate = useAsyncAction(writeRecords);

  return async (medicine, fields, text) => {
    await writeRecords([buildUpdate(medicine, fields)]);
    const inverseChange = buildUpdate({ ...medicine, ...fields }, medicine);
    showSnackbar({
      text,
      durationMs: UNDO_TIMEOUT_MS,
      action: { label: t('common.undo'), onPress: () => undoUpdate.run([inverseChange]) },
    });
  };
}
