import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import { useAppSelector } from '@/hooks/useAppStore';

import { TransferProgress } from './TransferProgress';

/** Renders nothing unless a backup is being exported or imported. */
export function BackupProgressCard(): ReactNode {
  const { t } = useTranslation();
  const task = useAppSelector(({ sync }) => sync.backupTask);
  const percent = useAppSelector(({ sync }) => sync.backupPercent);
  if (task === null) {
    return null;
  }
  const title = t(`backup.tasks.${task}`);
  return (
    <StatusCard tone='info' icon='archive-outline' title={title}>
      <TransferProgress label={title} percent={percent} />
    </StatusCard>
  );
}
