import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/atomic/ActionButton';
import { AppText, Caption, Heading } from '@/components/atomic/AppText';
import { Column, Row } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import type { ChildProfile } from '@/domain/children/childProfile';
import { buildDistinctUpdate, type DuplicatePair } from '@/domain/children/duplicateChildren';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useWriteRecords } from '@/hooks/useRecordWrites';
import { useShowSnackbar } from '@/hooks/useSnackbar';
import { joinDetails } from '@/presenters/formatters';
import { applyChildMerge } from '@/store/sync/conflictsApi';
import { layout } from '@/styles/layout';

import { AllergyChips } from './AllergyChips';
import { ChildAvatar } from './ChildAvatar';

function ProfileCard({ profile: { child, allergies } }: { profile: ChildProfile }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const details = joinDetails(
    child.dob && t('duplicates.bornOn', { date: formatDate(child.dob) }),
    t('duplicates.addedOn', { date: formatDate(child.createdAt) })
  );
  return (
    <ToneCard gap='md'>
      <Row gap='md'>
        <ChildAvatar child={child} size={48} />
        <View style={layout.fill}>
          <AppText variant='titleMedium'>{child.name}</AppText>
          <Caption>{details}</Caption>
        </View>
      </Row>
      <AllergyChips allergies={allergies} />
    </ToneCard>
  );
}

export function DuplicateChildrenCard({ pair }: { pair: DuplicatePair }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const writeRecords = useWriteRecords();
  const showSnackbar = useShowSnackbar();
  const [{ child }, { child: otherChild }] = pair.profiles;
  const mergeAction = useAsyncAction('mergeChildren', async () => {
    await dispatch(applyChildMerge([child.id, otherChild.id]));
    showSnackbar({ text: t('duplicates.merged', { name: child.name }) });
  });
  const separateAction = useAsyncAction('separateChildren', () =>
    writeRecords([buildDistinctUpdate(child, otherChild)])
  );

  return (
    <Column gap='md'>
      <Heading>{t('duplicates.question', { name: child.name })}</Heading>
      {pair.profiles.map(profile => (
        <ProfileCard key={profile.child.id} profile={profile} />
      ))}
      <AppText isSecondary>{t('duplicates.mergeHint')}</AppText>
      <ActionButton
        icon='call-merge'
        label={t('duplicates.merge')}
        isPending={mergeAction.isPending}
        onPress={mergeAction.run}
      />
      <ActionButton
        variant='outlined'
        label={t('duplicates.keepSeparate')}
        onPress={separateAction.run}
      />
    </Column>
  );
}
