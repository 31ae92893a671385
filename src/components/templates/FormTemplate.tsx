import { useNavigation, useRoute } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { AppDialog } from '@/components/dialogs/AppDialog';
import { RecordConflictNotice } from '@/components/molecules/RecordConflictNotice';
import { StatusCard } from '@/components/molecules/StatusCard';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRestoreAction, useRouteIds } from '@/hooks/useRestoration';
import { useShowSnackbar } from '@/hooks/useSnackbar';

import { DeletedOwnerContext } from './DeletedOwner';
import { FormDiscardGuard } from './DiscardGuard';
import { ConflictContext, DeletionScopeContext } from './FormLoader';
import { ScreenTemplate } from './ScreenTemplate';

/** `cancelled` leaves the draft open and unsaved. */
type SubmitOutcome = Promise<'cancelled' | void> | void;

interface FormDeletion {
  label: string;
  /** Deletes the record and leaves the screen. */
  onDelete: () => Promise<void> | void;
  /** Set for a deletion that has no Undo. */
  confirmation?: { title: string; description: string };
}

interface FormTemplateProps<TValues extends FieldValues, TOutput> {
  title: string;
  form: UseFormReturn<TValues, unknown, TOutput>;
  /** True when the screen holds unsaved input that is not a field of `form`. */
  hasExternalChanges?: boolean;
  /** Replaces the discard dialog's text, for a screen on which some input is saved at once. */
  discardDescription?: string;
  submitLabel: string;
  /** Saves `values` and leaves the screen. If it rejects, the draft stays open with a message. */
  onSubmit: (values: TOutput) => SubmitOutcome;
  /** Submits the initial values without a press. */
  shouldSubmitOnMount?: boolean;
  deletion?: FormDeletion | null;
  children: ReactNode;
}

export function FormTemplate<TValues extends FieldValues, TOutput>({
  title,
  form,
  hasExternalChanges = false,
  discardDescription,
  submitLabel,
  onSubmit,
  shouldSubmitOnMount = false,
  deletion,
  children,
}: FormTemplateProps<TValues, TOutput>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name: routeName } = useRoute();
  const showSnackbar = useShowSnackbar();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const deletionScope = use(DeletionScopeContext);
  const hasConflict = use(ConflictContext);
  const [isDeletedLocally, setIsDeletedLocally] = useState(false);
  const remoteDeletionScope = isDeletedLocally ? null : deletionScope;
  const deletedRelated = {
    title: t('common.deleted.title'),
    restoreLabel: t('forms.deleted.restoreRelated'),
    restoreAction: useRestoreAction(useRouteIds()),
  };
  const isAwaitingRestore =
    remoteDeletionScope === 'related' || deletedRelated.restoreAction.isPending;
  const deletedOwner = use(DeletedOwnerContext) ?? (isAwaitingRestore ? deletedRelated : null);
  /** The serialized values of the last submission. Leaving with these values discards nothing. */
  const committedValuesRef = useRef<string | null>(null);

  async function commitForm(operation: () => SubmitOutcome): Promise<void> {
    // The button still receives presses during the screen's exit animation.
    if (!navigation.isFocused()) {
      return;
    }
    showSnackbar(null);
    committedValuesRef.current = JSON.stringify(form.getValues());
    try {
      if ((await operation()) === 'cancelled') {
        committedValuesRef.current = null;
      }
    } catch (error) {
      committedValuesRef.current = null;
      setIsDeletedLocally(false);
      throw error;
    }
  }

  const submitAction = useAsyncAction(
    `${routeName}.submit`,
    () => form.handleSubmit(values => commitForm(() => onSubmit(values)))(),
    t('forms.saveFailed')
  );
  const deleteAction = useAsyncAction(`${routeName}.delete`, () => {
    setIsConfirmingDeletion(false);
    setIsDeletedLocally(true);
    return commitForm(() => deletion?.onDelete());
  });

  const submitInitialValues = useEffectEvent(() => {
    if (shouldSubmitOnMount) {
      submitAction.run();
    }
  });
  useEffect(() => submitInitialValues(), []);

  return (
    <DeletedOwnerContext value={deletedOwner}>
      <ScreenTemplate
        title={title}
        footer={
          <ActionButton
            label={submitLabel}
            isPending={submitAction.isPending}
            onPress={submitAction.run}
          />
        }
      >
        {remoteDeletionScope && !deletedOwner && (
          <StatusCard
            tone='warning'
            icon='alert-outline'
            title={t('common.deleted.title')}
            description={t('forms.deleted.record')}
          />
        )}
        {hasConflict && <RecordConflictNotice />}
        {children}
        {deletion && !remoteDeletionScope && (
          <ActionButton
            variant='destructive'
            icon='trash-can-outline'
            label={deletion.label}
            isPending={deleteAction.isPending}
            onPress={deletion.confirmation ? () => setIsConfirmingDeletion(true) : deleteAction.run}
          />
        )}
        {isConfirmingDeletion && deletion?.confirmation && (
          <AppDialog
            {...deletion.confirmation}
            action={{ label: t('common.delete'), isDestructive: true, onPress: deleteAction.run }}
            onDismiss={() => setIsConfirmingDeletion(false)}
          />
        )}
        <FormDiscardGuard
          control={form.control}
          description={discardDescription}
          hasChanges={hasExternalChanges}
          isCommitted={() => committedValuesRef.current === JSON.stringify(form.getValues())}
        />
      </ScreenTemplate>
    </DeletedOwnerContext>
  );
}
