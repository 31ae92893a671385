import { useTranslation } from 'react-i18next';

import type { ReactionDraft } from '@/domain/diary/reaction';
import type { AdrenalineDose } from '@/domain/medicines/adrenalineDoses';
import { saveAdrenalineDose } from '@/store/emergency/adrenalineThunks';

import { useAppDispatch } from '../useAppStore';
import { useServices } from '../useServices';
import { useSetting } from '../useSettings';
import { usePlanTemplate } from './usePlan';

/**
 * The returned function records a dose at `givenAt`. It joins `reactionDraft`, or else the diary
 * entry of `previousDose`, a recent entry or a new one.
 */
export function useRecordAdrenaline(
  childId: string,
  reactionDraft: ReactionDraft | undefined
): (givenAt: string, previousDose: AdrenalineDose | undefined) => void {
  const { t } = useTranslation();
  const { idGenerator } = useServices();
  const dispatch = useAppDispatch();
  const givenBy = useSetting('caregiverName');
  const drug = t(`emergency.drugs.${usePlanTemplate(childId)}`);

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
