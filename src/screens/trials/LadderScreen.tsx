import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LadderView } from '@/components/organisms/trials/LadderView';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { combineRecordResults } from '@/hooks/queryResult';
import { useLadderSteps } from '@/hooks/trials/useLadderSteps';
import { useChildProfile } from '@/hooks/useFamily';
import { useRecord, useRecords } from '@/hooks/useRecords';
import type { ScreenProps } from '@/screens/routes';

export function LadderScreen({ route }: ScreenProps<'Ladder'>): ReactNode {
  const { t } = useTranslation();
  const { childId, trialId } = route.params;
  const { name } = useChildProfile(childId).child;
  const result = combineRecordResults({
    trial: useRecord('foodTrial', trialId),
    steps: useLadderSteps(trialId),
    entries: useRecords({ recordType: 'trialEntry', parentId: trialId, order: 'descending' }),
  });

  return (
    <QueryScreen title={t('trials.kinds.ladder.editorTitle', { name })} result={result}>
      {ladder => <LadderView childName={name} {...ladder} />}
    </QueryScreen>
  );
}
