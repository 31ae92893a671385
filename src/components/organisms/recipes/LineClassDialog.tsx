import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppDialog } from '@/components/dialogs/AppDialog';
import { ChoiceCards } from '@/components/molecules/ChoiceCards';
import type { RecipeLine } from '@/domain/recipes/parseRecipeText';
import { LINE_CLASSES, type LineClass } from '@/schemas/recipe';

interface LineClassDialogProps {
  line: RecipeLine;
  onSelect: (lineClass: LineClass) => void;
  onDismiss: () => void;
}

export function LineClassDialog({ line, onSelect, onDismiss }: LineClassDialogProps): ReactNode {
  const { t } = useTranslation();
  const fallbackClass = line.lineClass === 'note' ? 'step' : 'heading';
  return (
    <AppDialog title={t('recipes.lineClass.title')} description={line.text} onDismiss={onDismiss}>
      <ChoiceCards
        label={t('recipes.lineClass.title')}
        options={LINE_CLASSES.map(value => ({
          value,
          label: t(`recipes.lineClass.classes.${value}`),
        }))}
        value={LINE_CLASSES.find(lineClass => lineClass === line.lineClass) ?? fallbackClass}
        onChange={onSelect}
      />
    </AppDialog>
  );
}
