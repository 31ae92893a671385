import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/atomic/AppText';
import { Column } from '@/components/atomic/Layout';
import { listCorrectableLines, updateLineClasses } from '@/domain/recipes/checking/lineCorrections';
import type { FamilySwap } from '@/domain/recipes/checking/swapForFamily';
import { parseRecipeText } from '@/domain/recipes/parsing/parseRecipeText';
import type { LineClass, RecipeDraft } from '@/schemas/recipe';

import { LineClassCard } from './LineClassCard';

interface LinesViewProps {
  recipe: RecipeDraft;
  swap: FamilySwap;
  onChange: (changes: Pick<RecipeDraft, 'lineClasses' | 'title'>) => void;
}

/** Every line of the recipe's text, with the four classes that it can have. */
export function LinesView({
  recipe,
  swap: { check, selectedProfiles },
  onChange,
}: LinesViewProps): ReactNode {
  const { t } = useTranslation();

  function changeLineClass(sourceKey: string, lineClass: LineClass | null): void {
    const lineClasses = updateLineClasses(recipe.lineClasses, sourceKey, lineClass);
    const { title } = parseRecipeText(recipe.rawText, lineClasses);
    const defaultName = t('recipes.result.untitled');
    // A name that the parent typed lasts until they choose a title line.
    const hasOwnName =
      lineClass !== 'title' && ![check.title?.text, defaultName].includes(recipe.title);
    onChange({ lineClasses, title: hasOwnName ? recipe.title : (title?.text ?? defaultName) });
  }

  return (
    <Column>
      <Caption>{t('recipes.lineClass.hint')}</Caption>
      {listCorrectableLines(check).map(line => (
        <LineClassCard
          key={line.sourceKey}
          line={line}
          profiles={selectedProfiles}
          isCorrected={line.sourceKey in recipe.lineClasses}
          onChange={lineClass => changeLineClass(line.sourceKey, lineClass)}
        />
      ))}
    </Column>
  );
}
