import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WrapRow } from '@/components/atomic/Layout';
import { StatusChip } from '@/components/atomic/StatusChip';
import { StatusCard } from '@/components/molecules/StatusCard';
import { findItemWarningKind, type ChildResult } from '@/domain/scanner/checkFamily';
import type { LabelChange } from '@/domain/scanner/compareLabels';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatLabelItem } from '@/presenters/scannerText';

import { VERDICT_STYLES } from './verdictStyles';

interface LabelChangeCardProps {
  change: LabelChange;
  childResults: ChildResult[];
}

export function LabelChangeCard({ change, childResults }: LabelChangeCardProps): ReactNode {
  const { t } = useTranslation();
  const date = useDateFormatter().formatDate(change.previousSeenAt);
  return (
    <StatusCard tone='plain' icon='swap-horizontal' title={t('scanner.change.title', { date })}>
      <WrapRow gap='xs'>
        {change.added.map(item => {
          const kind = findItemWarningKind(item, childResults);
          const label = formatLabelItem(item, 'added');
          return (
            <StatusChip
              key={label}
              tone={kind ? VERDICT_STYLES[kind].tone : 'changed'}
              icon='plus'
              label={label}
            />
          );
        })}
        {change.removed.map(item => {
          const label = formatLabelItem(item, 'removed');
          return <StatusChip key={label} tone='neutral' icon='minus' label={label} />;
        })}
      </WrapRow>
    </StatusCard>
  );
}
