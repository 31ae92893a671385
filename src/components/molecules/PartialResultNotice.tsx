import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryResult } from '@/hooks/queryResult';

import { StatusCard } from './StatusCard';

interface PartialResultNoticeProps {
  title?: string;
  result: QueryResult<unknown>;
}

/** Accompanies a warning or summary that would look complete if `result` failed or omits records. */
export function PartialResultNotice({
  title,
  result: { isError, isIncomplete, refetch },
}: PartialResultNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    (isError || isIncomplete) && (
      <StatusCard
        tone='warning'
        icon='alert-outline'
        title={title}
        description={t(isError ? 'common.retryHint' : 'common.needsUpdate')}
        onPress={isError ? refetch : undefined}
      />
    )
  );
}
