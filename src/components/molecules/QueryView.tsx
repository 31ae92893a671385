import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Caption } from '@/components/atomic/AppText';
import { Column } from '@/components/atomic/Layout';
import type { QueryResult } from '@/hooks/queryResult';
import { spacing } from '@/styles/spacing';

import { EmptyState } from './EmptyState';

export function LoadingState({ label }: { label?: string }): ReactNode {
  const { t } = useTranslation();
  const text = label ?? t('common.loading');
  return (
    <Column gap='lg' style={styles.loading}>
      <ActivityIndicator size='large' aria-label={text} />
      <Caption>{text}</Caption>
    </Column>
  );
}

interface QueryViewProps<TData> {
  result: QueryResult<TData>;
  children: (data: TData) => ReactNode;
}

/** Renders `children` with the result's data, or the loading or error state. */
export function QueryView<TData>({ result, children }: QueryViewProps<TData>): ReactNode {
  const { t } = useTranslation();
  if (result.isError) {
    return (
      <EmptyState
        picture='error'
        title={t('common.loadFailed.title')}
        description={t('common.loadFailed.description')}
        action={{ label: t('common.retry'), onPress: result.refetch }}
      />
    );
  }
  return result.data === undefined ? <LoadingState /> : children(result.data);
}

const styles = StyleSheet.create({
  loading: { alignItems: 'center', flexGrow: 1, justifyContent: 'center', padding: spacing.xxl },
});
