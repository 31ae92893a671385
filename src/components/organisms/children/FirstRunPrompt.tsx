import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import { DeletedChildPrompt } from '@/components/organisms/deletions/DeletedChildPrompt';
import { RestorePrompt } from '@/components/organisms/sync/RestorePrompt';
import { useChildProfiles } from '@/hooks/useFamily';
import { formatChildNames } from '@/presenters/formatters';
import type { ChildFormValues } from '@/schemas/forms/childForm';
import type { RecordFields } from '@/schemas/records';

const RESET_TO_HOME_ACTION = CommonActions.reset({ routes: [{ name: 'Home' }] });

interface FirstRunPromptProps {
  control: Control<ChildFormValues, unknown, RecordFields<'child'>>;
  /** The id under which the form saves its child. */
  childId: string;
  hasAllergyDrafts: boolean;
}

/**
 * Offers a restore, and opens Home once the family has a child. When children are synced while the
 * form holds unsaved input, it names them instead and leaves the form open.
 */
export function FirstRunPrompt({
  control,
  childId,
  hasAllergyDrafts,
}: FirstRunPromptProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profiles = useChildProfiles();
  const { isDirty } = useFormState({ control });
  const isSaved = profiles.some(profile => profile.child.id === childId);
  const hasRestoredChildren = profiles.length > 0 && !isSaved;
  const isFirstRunComplete = isSaved || (hasRestoredChildren && !isDirty && !hasAllergyDrafts);

  useEffect(() => {
    if (isFirstRunComplete) {
      navigation.dispatch(RESET_TO_HOME_ACTION);
    }
  }, [isFirstRunComplete, navigation]);

  return hasRestoredChildren ? (
    <StatusCard
      tone='primary'
      icon='account-group-outline'
      title={t('children.restoredTitle', { names: formatChildNames(profiles) })}
      description={t('children.restoredDescription')}
      onPress={() => navigation.dispatch(RESET_TO_HOME_ACTION)}
    />
  ) : (
    <>
      <DeletedChildPrompt />
      <RestorePrompt />
    </>
  );
}
