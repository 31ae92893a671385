import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { Caption, Heading } from '@/components/atomic/AppText';
import { IconAction } from '@/components/atomic/IconAction';
import { Column } from '@/components/atomic/Layout';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListCard } from '@/components/molecules/ListRow';
import { FoodBadge } from '@/components/organisms/trials/FoodBadge';
import { FoodConflictNotices } from '@/components/organisms/trials/FoodConflictNotices';
import { PastReactionNotice } from '@/components/organisms/trials/PastReactionNotice';
import { RepeatOfferActions } from '@/components/organisms/trials/RepeatOfferActions';
import { TrialEntryCard } from '@/components/organisms/trials/TrialEntryCard';
import { TrialStatusChip } from '@/components/organisms/trials/TrialStatusChip';
import { ListTemplate } from '@/components/templates/ListTemplate';
import { QueryScreen } from '@/components/templates/QueryScreen';
import { useChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import { usePagedRecords, useRecord } from '@/hooks/useRecords';
import type { ScreenProps } from '@/screens/routes';

export function IntroductionScreen({ navigation, route }: ScreenProps<'Introduction'>): ReactNode {
  const { t } = useTranslation();
  const { childId, trialId } = route.params;
  const { name } = useChildProfile(childId).child;
  const now = useNow();
  const trialResult = useRecord('foodTrial', trialId);
  const entriesResult = usePagedRecords({
    recordType: 'trialEntry',
    parentId: trialId,
    order: 'descending',
  });
  const childTitle = t('trials.kinds.intro.editorTitle', { name });
  const openEditor = (): void =>
    navigation.navigate('EditFoodTrial', { childId, trialId, kind: 'intro' });

  return (
    <QueryScreen title={childTitle} result={trialResult}>
      {trial => (
        <ListTemplate
          title={trial.food}
          actions={
            <IconAction
              icon='pencil-outline'
              label={t('trials.kinds.intro.edit')}
              onPress={openEditor}
            />
          }
          header={
            <>
              <Column>
                <ListCard title={childTitle} leading={<FoodBadge food={trial.food} />}>
                  {trial.notes ? <Caption>{trial.notes}</Caption> : null}
                  <TrialStatusChip status={trial.status} />
                </ListCard>
                <FoodConflictNotices childId={childId} food={trial.food} />
                <PastReactionNotice trialId={trialId} />
                <RepeatOfferActions trial={trial} now={now} onEditInterval={openEditor} />
              </Column>
              {Boolean(entriesResult.data?.length) && (
                <Heading>{t('trials.entries.title')}</Heading>
              )}
            </>
          }
          result={entriesResult}
          renderItem={entry => <TrialEntryCard entry={entry} now={now} />}
          emptyState={
            <EmptyState
              picture='spoon'
              title={t('trials.entries.emptyTitle')}
              description={t('trials.entries.emptyDescription', { name })}
            />
          }
          footer={
            <ActionButton
              icon='plus'
              label={t('trials.entries.add')}
              onPress={() => navigation.navigate('EditTrialEntry', { childId, trialId })}
            />
          }
        />
      )}
    </QueryScreen>
  );
}
