import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atomic/AppText';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ConflictCard } from '@/components/organisms/conflicts/ConflictCard';
import { ListTemplate } from '@/components/templates/ListTemplate';
import type { ScreenProps } from '@/screens/routes';
import { conflictsApi } from '@/store/sync/conflictsApi';

export function ConflictsScreen({ navigation }: ScreenProps<'Conflicts'>): ReactNode {
  const { t } = useTranslation();
  const { currentData: disputes, isError, refetch } = conflictsApi.useListDisputedRecordsQuery();
  const hasConflicts = !isError && Boolean(disputes?.length);

  return (
    <ListTemplate
      title={t('conflicts.title')}
      result={{ data: disputes, isError, refetch }}
      header={hasConflicts && <AppText isSecondary>{t('conflicts.description')}</AppText>}
      renderItem={dispute => <ConflictCard dispute={dispute} />}
      emptyState={
        <EmptyState
          picture='cloud'
          title={t('conflicts.emptyTitle')}
          description={t('conflicts.emptyDescription')}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      }
    />
  );
}
