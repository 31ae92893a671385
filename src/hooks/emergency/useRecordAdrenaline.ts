import type { ReactionDraft } from '@/domain/diary/reaction';
import { capitalizeText } from '@/domain/foods/capitalizeText';
import type { AdrenalineDose } from '@/domain/medicines/adrenalineDoses';
import { saveAdrenalineDose } from '@/store/emergency/adrenalineThunks';

import { useAppDispatch } from '../useAppStore';
import { useServices } from '../useServices';
import { useSetting } from '../useSettings';
import { useDrugName } from './usePlan';

/**
 * The returned function records a dose at `givenAt`. It joins `reactionDraft`, or else the diary
 * entry of `previousDose`, a recent entry or a new one.
 */
export function useRecordAdrenaline(
  childId: string,
  reactionDraft: ReactionDraft | undefined
): (givenAt: string, previousDose: AdrenalineDose | undefined) => void {
  const { idGenerator } = useServices();
  const dispatch = useAppDispatch();
  const givenBy = useSetting('caregiverName');
  const drug = capitalizeText(useDrugName(childId));

  return (givenAt, previousDose) =>
    void dispatch(
      saveAdrenalineDose({
        id: idGenerator.createId(),
        childId,
        drug,
        amount: '',
        givenAt,
        givenBy,
        isAdrenaline: true,
        isConfirmedSeparate: false,
        medicineId: null,
        deviceIndex: null,
        reactionId: reactionDraft?.id ?? previousDose?.reactionId ?? null,
        reactionDraft,
        status: 'saving',
      })
    );
}
