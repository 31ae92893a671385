import { buildUpdate } from '@/domain/records/recordChanges';
import { useWriteWithUndo } from '@/hooks/useUndoableWrite';
import type { Medicine } from '@/schemas/medicine';
import type { RecordFields } from '@/schemas/records';

type UpdateMedicine = (
  medicine: Medicine,
  fields: Partial<RecordFields<'medicine'>>,
  text: string
) => Promise<void>;

/** The returned function writes `fields` and shows `text` with an Undo button. */
export function useUpdateMedicineWithUndo(): UpdateMedicine {
  const writeWithUndo = useWriteWithUndo();
  return (medicine, fields, text) =>
    writeWithUndo({
      changes: [buildUpdate(medicine, fields)],
      undoChanges: [buildUpdate({ ...medicine, ...fields }, medicine)],
      text,
    });
}
