import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import type { QueryResult } from '@/hooks/queryResult';

interface PlanLoadNoticeProps {
  childName: string;
  result: QueryResult<unknown>;
}

/** Renders nothing once the plan's records have loaded. */
export function PlanLoadNotice({ childName: name, result }: PlanLoadNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (result.isError) {
    return (
      <StatusCard
        tone='warning'
        icon='alert-outline'
        title={t('emergency.loadFailed.title', { name })}
        description={t('emergency.loadFailed.description')}
        onPress={result.refetch}
      />
    );
  }
  if (result.isIncomplete) {
    return <StatusCard tone='warning' icon='update' description={t('emergency.unreadable')} />;
  }
  return (
    result.data === undefined && (
      <StatusCard tone='info' icon='timer-sand' description={t('emergency.loading', { name })} />
    )
  );
}
