import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { AppDialog } from '@/components/dialogs/AppDialog';

export type ExistingNameAnswer = 'sameChild' | 'differentChild' | 'cancelled';

export interface ExistingNameDialogProps {
  name: string;
  onAnswer: (answer: ExistingNameAnswer) => void;
}

export function ExistingNameDialog({ name, onAnswer }: ExistingNameDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <AppDialog
      title={t('duplicates.existingName.title', { name })}
      description={t('duplicates.existingName.description', { name })}
      onDismiss={() => onAnswer('cancelled')}
    >
      <ActionButton
        label={t('duplicates.existingName.sameChild')}
        onPress={() => onAnswer('sameChild')}
      />
      <ActionButton
        variant='outlined'
        label={t('duplicates.existingName.differentChild')}
        onPress={() => onAnswer('differentChild')}
      />
    </AppDialog>
  );
}
