import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton, type ActionButtonProps } from '@/components/atomic/ActionButton';
import { Caption, Heading } from '@/components/atomic/AppText';
import { IconAction } from '@/components/atomic/IconAction';
import { ButtonRow, Column } from '@/components/atomic/Layout';
import { StatusCard } from '@/components/molecules/StatusCard';
import { IncompleteAllergiesNotice } from '@/components/organisms/children/IncompleteAllergiesNotice';
import { RecordPhoto } from '@/components/organisms/photos/RecordPhoto';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { getSiteName } from '@/domain/recipes/recipeLink';
import { resolveChoices, updateChoices } from '@/domain/recipes/swapChoices';
import type { FamilySwap } from '@/domain/recipes/swapForFamily';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCopyText } from '@/hooks/useCopyText';
import { useServices } from '@/hooks/useServices';
import { formatChildNames } from '@/presenters/formatters';
import { formatAdaptedRecipe } from '@/presenters/recipesClipboardText';
import { formatCheckNotices, formatRecipeTitle, formatSwapSummary } from '@/presenters/recipesText';
import type { RecipeDraft, SwapChoices } from '@/schemas/recipe';
import { spacing } from '@/styles/spacing';

import { IngredientLineView } from './IngredientLineView';
import { MethodSection } from './MethodSection';
import { UnlistedFoodCard } from './WarningCard';

interface SwapResultViewProps {
  recipe: RecipeDraft;
  swap: FamilySwap;
  choices: SwapChoices;
  onChangeChoices: (choices: SwapChoices) => void;
  onEdit: () => void;
  /** Omitted when there is nothing to save. */
  saveButton?: ActionButtonProps;
  /** Further `IconAction`s for the header. */
  actions?: ReactNode;
  /** Rendered below the title. */
  children?: ReactNode;
}

/** The whole screen of a swap, whether or not its recipe is saved. */
export function SwapResultView({
  recipe,
  swap,
  choices,
  onChangeChoices,
  onEdit,
  saveButton,
  actions,
  children,
}: SwapResultViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { systemUi } = useServices();
  const copyText = useCopyText();
  const openSourceAction = useAsyncAction('openRecipeSource', (url: string) =>
    systemUi.openUrl(url)
  );
  const { result, selectedProfiles } = swap;
  const { sourceUrl } = recipe;
  const [photoName] = recipe.photoNames;
  const title = formatRecipeTitle(recipe.title, result);
  const lines = resolveChoices(result, choices);
  const summary = formatSwapSummary(swap);
  useAnnouncement(summary);

  return (
    <ScreenTemplate
      title={t('recipes.title', { names: formatChildNames(selectedProfiles) })}
      actions={
        <>
          <IconAction icon='pencil-outline' label={t('recipes.result.edit')} onPress={onEdit} />
          {actions}
        </>
      }
      cover={
        photoName ? (
          <RecordPhoto
            photoName={photoName}
            label={t('recipes.result.photo', { title })}
            style={styles.cover}
          />
        ) : null
      }
      footer={
        <ButtonRow>
          <ActionButton
            variant={saveButton ? 'outlined' : 'primary'}
            label={t('recipes.result.copy')}
            onPress={() =>
              copyText(formatAdaptedRecipe(recipe, swap, choices), t('recipes.result.copied'))
            }
          />
          {saveButton && <ActionButton {...saveButton} />}
        </ButtonRow>
      }
    >
      <Column gap='xs'>
        <Heading variant='headlineMedium' maxFontSizeMultiplier={1.4}>
          {title}
        </Heading>
        <Caption>{summary}</Caption>
      </Column>
      {children}
      <IncompleteAllergiesNotice profiles={selectedProfiles} />
      <Column>
        {formatCheckNotices(swap).map(({ childId, ...notice }) => (
          <StatusCard
            key={notice.title}
            tone='info'
            icon='information-outline'
            onPress={childId ? () => navigation.navigate('EditChild', { childId }) : undefined}
            {...notice}
          />
        ))}
        {result.titleWarnings.length > 0 && (
          <UnlistedFoodCard
            text={result.title ?? ''}
            warnings={result.titleWarnings}
            profiles={selectedProfiles}
          />
        )}
        {lines.map(({ key, line, chosenSuggestion }) => (
          <IngredientLineView
            key={key}
            line={line}
            chosenSuggestion={chosenSuggestion}
            swap={swap}
            onChoose={ruleId => onChangeChoices(updateChoices(choices, key, ruleId))}
          />
        ))}
      </Column>
      {sourceUrl ? (
        <StatusCard
          tone='plain'
          icon='open-in-new'
          title={t('recipes.result.source', { host: getSiteName(sourceUrl) })}
          description={t('recipes.result.sourceHint')}
          onPress={() => openSourceAction.run(sourceUrl)}
        />
      ) : null}
      {result.method.length > 0 && (
        <MethodSection swap={swap} hasSwappedLines={lines.some(line => line.chosenSuggestion)} />
      )}
      <Caption>{t('recipes.result.footnote')}</Caption>
    </ScreenTemplate>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 16 / 9, marginBottom: spacing.sm, width: '100%' },
});
