import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atomic/AppText';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ConflictCard } from '@/components/organisms/sync/ConflictCard';
import { ListTemplate } from '@/components/templates/ListTemplate';
import type { ScreenProps } from '@/screens/routes';
import { conflictsApi } from '@/store/sync/conflictsApi';

export function ConflictsScreen({ navigation }: ScreenProps<'Conflicts'>): ReactNode {
  const { t } = useTranslation();
  const { currentData: conflicts, isError, refetch } = conflictsApi.useListConflictsQuery();
  const hasConflicts = !isError && Boolean(conflicts?.length);

  return (
    <ListTemplate
      title={t('sync.conflicts.title')}
      result={{ data: conflicts, isError, refetch }}
      header={hasConflicts && <AppText isSecondary>{t('sync.conflicts.description')}</AppText>}
      renderItem={conflict => <ConflictCard conflict={conflict} />}
      emptyState={
        <EmptyState
          picture='cloud'
          title={t('sync.conflicts.emptyTitle')}
          description={t('sync.conflicts.emptyDescription')}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      }
    />
  );
}
