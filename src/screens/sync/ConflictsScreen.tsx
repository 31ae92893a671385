import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atomic/AppText';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ConflictCard } from '@/components/organisms/conflicts/ConflictCard';
import { DuplicateRecordCard } from '@/components/organisms/conflicts/DuplicateRecordCard';
import { ListTemplate } from '@/components/templates/ListTemplate';
import { combineResults } from '@/hooks/queryResult';
import type { ScreenProps } from '@/screens/routes';
import { conflictsApi } from '@/store/sync/conflictsApi';

export function ConflictsScreen({ navigation }: ScreenProps<'Conflicts'>): ReactNode {
  const { t } = useTranslation();
  const pairsQuery = conflictsApi.useListDuplicateRecordPairsQuery();
  const disputesQuery = conflictsApi.useListDisputedRecordsQuery();
  const { data, ...result } = combineResults({
    pairs: { ...pairsQuery, data: pairsQuery.currentData },
    disputes: { ...disputesQuery, data: disputesQuery.currentData },
  });
  const hasConflicts = !result.isError && Boolean(data?.disputes.length);

  return (
    <ListTemplate
      title={t('conflicts.title')}
      result={{ ...result, data: data && [...data.disputes, ...data.pairs] }}
      header={hasConflicts && <AppText isSecondary>{t('conflicts.description')}</AppText>}
      renderItem={item =>
        'records' in item ? <DuplicateRecordCard pair={item} /> : <ConflictCard dispute={item} />
      }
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
