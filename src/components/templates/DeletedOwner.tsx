import { createContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { StatusCard } from '@/components/molecules/StatusCard';
import type { AsyncAction } from '@/hooks/useAsyncAction';

/** The child, trial or plan of a screen's unsaved input, which another device has deleted. */
interface DeletedOwner {
  title: string;
  restoreLabel: string;
  restoreAction: AsyncAction<[]>;
}

/** While it has a value, `ScreenTemplate` shows a notice and replaces the screen's main action. */
export const DeletedOwnerContext = createContext<DeletedOwner | null>(null);

export function DeletedOwnerNotice({ title }: DeletedOwner): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusCard
      tone='warning'
      icon='alert-outline'
      title={title}
      description={t('forms.deleted.owner')}
    />
  );
}

export function RestoreOwnerButton({ restoreLabel, restoreAction }: DeletedOwner): ReactNode {
  return (
    <ActionButton
      icon='restore'
      label={restoreLabel}
      isPending={restoreAction.isPending}
      onPress={restoreAction.run}
    />
  );
}
