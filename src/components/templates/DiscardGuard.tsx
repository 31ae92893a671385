import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppDialog } from '@/components/dialogs/AppDialog';

interface DiscardGuardProps {
  hasChanges: boolean;
  description?: string;
  /** Read when the screen closes, which can precede the render that follows a save. */
  isCommitted: () => boolean;
}

/** Asks before the back button or gesture closes a screen with unsaved input. */
export function DiscardGuard({
  hasChanges,
  description,
  isCommitted,
}: DiscardGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isCommitted()) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function discardDraft(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    blockedAction && (
      <AppDialog
        title={t('forms.discard.title')}
        description={description ?? t('forms.discard.description')}
        dismissLabel={t('forms.discard.keep')}
        onDismiss={() => setBlockedAction(null)}
        action={{
          label: t('forms.discard.confirm'),
          isDestructive: true,
          onPress: () => discardDraft(blockedAction),
        }}
      />
    )
  );
}

/** Subscribes to the form's state here, so that the first edit does not re-render the screen. */
export function FormDiscardGuard<TValues extends FieldValues, TOutput>({
  control,
  hasChanges,
  ...guardProps
}: DiscardGuardProps & { control: Control<TValues, unknown, TOutput> }): ReactNode {
  const { isDirty } = useFormState({ control });
  return <DiscardGuard hasChanges={isDirty || hasChanges} {...guardProps} />;
}
