import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/atomic/IconBadge';
import { EmptyState } from '@/components/molecules/EmptyState';
import { DuplicateChildrenCard } from '@/components/organisms/children/DuplicateChildrenCard';
import { DuplicateRecordNotice } from '@/components/organisms/conflicts/DuplicateRecordNotice';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { listDuplicatePairs } from '@/domain/children/duplicateChildren';
import { useChildProfiles } from '@/hooks/useFamily';
import type { ScreenProps } from '@/screens/routes';

export function DuplicateChildrenScreen({
  navigation,
}: ScreenProps<'DuplicateChildren'>): ReactNode {
  const { t } = useTranslation();
  const pairs = listDuplicatePairs(useChildProfiles());

  return (
    <ScreenTemplate title={t('duplicates.title')}>
      {pairs.map(pair => (
        <DuplicateChildrenCard key={pair.id} pair={pair} />
      ))}
      <DuplicateRecordNotice />
      {pairs.length === 0 && (
        <EmptyState
          picture={<IconBadge icon='account-multiple-outline' size={112} />}
          title={t('duplicates.emptyTitle')}
          description={t('duplicates.emptyDescription')}
          action={{ label: t('common.done'), onPress: navigation.popToTop }}
        />
      )}
    </ScreenTemplate>
  );
}
