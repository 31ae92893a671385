import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../useAppStore';
import { useDateFormatter } from '../useDateFormatter';
import { useNow } from '../useNow';

/** Returns "Last synced 3 hours ago", or null when no sync has finished. */
export function useLastSyncedText(): string | null {
  const { t } = useTranslation();
  const { formatRelativeTime } = useDateFormatter();
  const now = useNow();
  const lastSyncedAt = useAppSelector(({ sync }) => sync.lastSyncedAt);
  return lastSyncedAt && t('sync.lastSynced', { time: formatRelativeTime(lastSyncedAt, now) });
}
