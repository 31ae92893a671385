import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Caption } from '@/components/atomic/AppText';
import { ChoiceChip } from '@/components/atomic/ChoiceChip';
import { WrapRow } from '@/components/atomic/Layout';
import type { RecipeSession } from '@/hooks/recipes/useRecipeSession';
import { formatChildNames } from '@/presenters/formatters';

import { ServingsStepper } from './ServingsStepper';

interface CookControlsProps {
  session: RecipeSession;
  /** Omitted when the children cannot be changed. */
  onEdit?: () => void;
}

/** The children and the servings that the Cook view is adapted for. */
export function CookControls({
  session: { swap, scale, setScale },
  onEdit,
}: CookControlsProps): ReactNode {
  const { t } = useTranslation();
  const label = t('recipes.cook.adaptedFor', { names: formatChildNames(swap.selectedProfiles) });
  return (
    <>
      <WrapRow style={styles.row}>
        {onEdit ? (
          <ChoiceChip role='button' icon='account-edit-outline' label={label} onPress={onEdit} />
        ) : (
          <Caption>{label}</Caption>
        )}
        <ServingsStepper servingCount={swap.check.servingCount} scale={scale} onChange={setScale} />
      </WrapRow>
      {scale !== 1 && <Caption>{t('recipes.cook.scaledHint')}</Caption>}
    </>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
});
