import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionButton, type ActionButtonProps } from '@/components/atomic/ActionButton';
import { AppText, Caption, Heading } from '@/components/atomic/AppText';
import { IconAction } from '@/components/atomic/IconAction';
import { ButtonRow, Row } from '@/components/atomic/Layout';
import { Section } from '@/components/molecules/Section';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { StatusCard } from '@/components/molecules/StatusCard';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { findRecipeSuspects } from '@/domain/recipes/adaptation/selectedOptions';
import { updateChoices } from '@/domain/recipes/adaptation/swapChoices';
import type { RecipeSession } from '@/hooks/recipes/useRecipeSession';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCopyText } from '@/hooks/useCopyText';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { formatReactionNotes } from '@/presenters/diaryText';
import { formatChildNames } from '@/presenters/formatters';
import { formatAdaptedRecipe } from '@/presenters/recipesClipboardText';
import { insertNonBreakingSpaces } from '@/presenters/recipesLineText';
import {
  formatRecipeDetails,
  formatRecipeTitle,
  formatSwapSummary,
} from '@/presenters/recipesText';
import type { RecipeDraft } from '@/schemas/recipe';
import { layout } from '@/styles/layout';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/styles/spacing';

import { CookControls } from './CookControls';
import { CookView } from './CookView';
import { LinesView } from './LinesView';
import { RecipeNotices } from './RecipeNotices';
import { RecipePicture } from './RecipePicture';
import { RecipeSourceCard } from './RecipeSourceCard';
import { SwapsView } from './SwapsView';

const VIEW_NAMES = ['swaps', 'cook', 'lines'] as const;
const COVER_ART_SIZE = 60;
const THUMBNAIL_SIZE = 40;
const THUMBNAIL_ART_SIZE = 28;
/** Below either size the header is compact, so that the first ingredient is in view. */
const MIN_FULL_WINDOW_SIZE = { width: 280, height: 700 };

type RecipeChanges = Partial<Pick<RecipeDraft, 'choices' | 'lineClasses' | 'title'>>;

interface SwapResultViewProps {
  recipe: RecipeDraft;
  session: RecipeSession;
  initialViewName: (typeof VIEW_NAMES)[number];
  onChange: (changes: RecipeChanges) => void;
  /** Omitted when the recipe's text cannot be changed. */
  onEdit?: () => void;
  /** Omitted when there is nothing to save. */
  saveButton?: ActionButtonProps;
  /** Further `IconAction`s for the header. */
  actions?: ReactNode;
  /** An `IconAction` beside the title. */
  titleAction?: ReactNode;
  /** Shown in every view, and copied with the recipe. */
  notice?: { title: string; description: string };
  /** Rendered above the notices. */
  children?: ReactNode;
}

/** The whole screen of a swap, whether or not its recipe is saved. */
export function SwapResultView({
  recipe,
  session,
  initialViewName,
  onChange,
  onEdit,
  saveButton,
  actions,
  titleAction,
  notice,
  children,
}: SwapResultViewProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const isNarrow = useIsNarrowWindow(MIN_FULL_WINDOW_SIZE.width);
  const isCompact = useWindowDimensions().height < MIN_FULL_WINDOW_SIZE.height || isNarrow;
  // In a narrow window two pinned buttons would stack and cover much of the recipe.
  const isCopyPinned = !isNarrow || !saveButton;
  const copyText = useCopyText();
  const [viewName, setViewName] = useState(initialViewName);
  const [checkedKeys, setCheckedKeys] = useState<string[]>([]);
  const { swap, adapted, sources } = session;
  const { check, selectedProfiles } = swap;
  const { sourceUrl, photoNames, notes } = recipe;
  const title = formatRecipeTitle(recipe.title, check);
  const names = formatChildNames(selectedProfiles);
  const details = formatRecipeDetails(check);
  const summary = formatSwapSummary(swap, adapted);
  const suspects = findRecipeSuspects(adapted, sources.suspects);
  const viewNames = VIEW_NAMES.filter(name => name !== 'lines' || onEdit);
  const hasPhoto = photoNames.length > 0;
  const hasCover = hasPhoto || !isCompact;
  useAnnouncement(summary);

  function copyRecipe(): void {
    const notices = [
      ...(notice ? [`${notice.title}. ${notice.description}`] : []),
      ...formatReactionNotes(suspects, selectedProfiles, dates),
    ];
    copyText(formatAdaptedRecipe(recipe, swap, adapted, notices), t('recipes.result.copied'));
  }

  const copyButton = (
    <ActionButton
      variant={saveButton ? 'outlined' : 'primary'}
      label={t('recipes.result.copy')}
      onPress={copyRecipe}
    />
  );
  const cookControls = <CookControls session={session} onEdit={onEdit} />;

  return (
    <ScreenTemplate
      title={t('recipes.title', { names })}
      actions={
        <>
          {onEdit && (
            <IconAction icon='pencil-outline' label={t('recipes.result.edit')} onPress={onEdit} />
          )}
          {actions}
        </>
      }
      cover={
        hasCover && (
          <RecipePicture
            title={title}
            photoNames={photoNames}
            minArtSize={COVER_ART_SIZE}
            style={hasPhoto ? [styles.photo, isCompact && styles.compactPhoto] : styles.art}
          />
        )
      }
      footer={
        <ButtonRow>
          {isCopyPinned && copyButton}
          {saveButton && <ActionButton {...saveButton} />}
        </ButtonRow>
      }
    >
      <View style={isCompact && styles.compactHeader}>
        <Row style={styles.titleRow}>
          {!hasCover && (
            <RecipePicture
              title={title}
              photoNames={[]}
              minArtSize={THUMBNAIL_ART_SIZE}
              style={styles.thumbnail}
            />
          )}
          <Heading
            variant={isCompact ? 'titleLarge' : 'headlineMedium'}
            maxFontSizeMultiplier={1.6}
            style={layout.fill}
          >
            {title}
          </Heading>
          {titleAction}
        </Row>
        {details ? <Caption>{details}</Caption> : null}
        <Caption>{insertNonBreakingSpaces(summary)}</Caption>
      </View>
      <SegmentedControl
        label={t('recipes.views.label')}
        options={viewNames.map(value => ({ value, label: t(`recipes.views.${value}`) }))}
        value={viewName}
        onChange={setViewName}
      />
      {children}
      {notice && <StatusCard tone='warning' icon='stairs' {...notice} />}
      <RecipeNotices swap={swap} adapted={adapted} suspects={suspects} isCompact={isCompact} />
      {viewName === 'cook' && (
        <>
          {!isCompact && cookControls}
          <CookView
            swap={swap}
            adapted={adapted}
            checkedKeys={checkedKeys}
            onChangeCheckedKeys={setCheckedKeys}
            listFooter={isCompact && cookControls}
          />
        </>
      )}
      {viewName === 'swaps' && (
        <SwapsView
          swap={swap}
          adapted={adapted}
          sources={sources}
          onChoose={(partKey, choice) =>
            onChange({ choices: updateChoices(recipe.choices, partKey, choice) })
          }
        />
      )}
      {viewName === 'lines' && <LinesView recipe={recipe} swap={swap} onChange={onChange} />}
      {notes ? (
        <Section title={t('recipes.editor.notes')}>
          <AppText>{notes}</AppText>
        </Section>
      ) : null}
      {sourceUrl !== null && <RecipeSourceCard url={sourceUrl} />}
      <Caption>{t('recipes.result.footnote')}</Caption>
      {!isCopyPinned && copyButton}
    </ScreenTemplate>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 2, width: '100%' },
  compactPhoto: { aspectRatio: 4 },
  compactHeader: { marginBottom: -spacing.xs, marginTop: -spacing.xs },
  art: { paddingVertical: spacing.xs, width: '100%' },
  thumbnail: { borderRadius: radius.field, height: THUMBNAIL_SIZE, width: THUMBNAIL_SIZE },
  titleRow: { minHeight: MIN_TOUCH_TARGET },
});
