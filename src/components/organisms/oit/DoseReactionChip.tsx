import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/atomic/StatusChip';
import type { OitDose } from '@/schemas/oit';

/** Renders nothing when `dose` has no reaction. */
export function DoseReactionChip({ dose: { reaction } }: { dose: OitDose }): ReactNode {
  const { t } = useTranslation();
  return (
    reaction !== null && (
      <StatusChip
        tone='warning'
        icon='triangle'
        label={t('oit.dose.reactionSummary', { reaction })}
      />
    )
  );
}
