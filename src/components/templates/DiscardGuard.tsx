import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AppDialog } from '@/components/dialogs/AppDialog';

interface DiscardGuardProps<TValues extends FieldValues, TOutput> {
  control: Control<TValues, unknown, TOutput>;
  hasExternalChanges: boolean;
  isCommitted: () => boolean;
}

/** Asks before the back button or gesture closes an edited form. */
export function DiscardGuard<TValues extends FieldValues, TOutput>({
  control,
  hasExternalChanges,
  isCommitted,
}: DiscardGuardProps<TValues, TOutput>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty || hasExternalChanges, ({ data }) => {
    if (isCommitted()) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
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
        description={t('forms.discard.description')}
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
