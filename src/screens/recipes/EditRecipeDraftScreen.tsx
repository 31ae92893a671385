import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/screens/routes';

import { RecipeForm } from './RecipeForm';

export function EditRecipeDraftScreen({
  navigation,
  route,
}: ScreenProps<'EditRecipeDraft'>): ReactNode {
  const { t } = useTranslation();
  return (
    <RecipeForm
      recipe={route.params}
      submitLabel={t('recipes.editor.apply')}
      onSubmit={draft => navigation.popTo('SwapResult', { ...draft, isEdited: true })}
    />
  );
}
