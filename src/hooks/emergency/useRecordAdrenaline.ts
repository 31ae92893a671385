import { useTranslation } from 'react-i18next';

import { createBlankReaction, type ReactionDraft } from '@/domain/diary/reaction';
import { getReactionId, type AdrenalineDose } from '@/domain/medicines/adrenalineDoses';
import { saveAdrenalineDose } from '@/store/emergency/adrenalineThunks';

import { useAppDispatch } from '../useAppStore';
import { useServices } from '../useServices';
import { usePlanTemplate } from './usePlan';

/**
 * The returned function records a dose at `givenAt`. It references `reactionDraft`, or else the
 * diary entry of `relatedDose`, or else a new entry.
 */
export function useRecordAdrenaline(
  childId: string,
  reactionDraft: ReactionDraft | undefined
): (givenAt: string, relatedDose: AdrenalineDose | undefined) => void {
  const { t } = useTranslation();
  const { idGenerator } = useServices();
  const dispatch = useAppDispatch();
  const drug = t(`emergency.drugs.${usePlanTemplate(childId)}`);

  return (givenAt, relatedDose) => {
    const id = idGenerator.createId();
    const reaction = reactionDraft ?? {
      id: (relatedDose && getReactionId(relatedDose)) ?? idGenerator.createId(),
      fields: createBlankReaction(givenAt),
    };
    void dispatch(saveAdrenalineDose({ id, childId, drug, givenAt, reaction, status: 'saving' }));
  };
}
