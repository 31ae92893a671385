import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Caption, Heading } from '@/components/atomic/AppText';
import { WrapRow } from '@/components/atomic/Layout';
import { ListGroup } from '@/components/molecules/ListRow';
import { StatusCard } from '@/components/molecules/StatusCard';
import type { AdaptedLine, AdaptedRecipe } from '@/domain/recipes/adaptation/adaptRecipe';
import type { FamilySwap } from '@/domain/recipes/checking/swapForFamily';
import { useWakeLock } from '@/hooks/emergency/useWakeLock';
import { formatList } from '@/presenters/formatters';
import { formatLineNotes, formatPackReminder } from '@/presenters/recipesLineText';
import { spacing } from '@/styles/spacing';

import { CheckRow } from './CheckRow';
import { MarkedText } from './MarkedText';
import { MethodSection } from './MethodSection';
import { NoteChips } from './NoteChips';
import { ToleratedFormNotices } from './ToleratedFormNotices';
import { getWarningTone, WarnedText } from './WarningCard';

interface CookViewProps {
  swap: FamilySwap;
  adapted: AdaptedRecipe;
  /** The keys of the lines whose checkbox is checked. */
  checkedKeys: string[];
  onChangeCheckedKeys: (keys: string[]) => void;
  /** Rendered below the ingredients. */
  listFooter?: ReactNode;
}

function WakeLock(): ReactNode {
  useWakeLock();
  return null;
}

/** The adapted ingredients and steps, as someone cooks from them. */
export function CookView({
  swap,
  adapted,
  checkedKeys,
  onChangeCheckedKeys,
  listFooter,
}: CookViewProps): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const packReminder = formatPackReminder(adapted);

  function renderLine(adaptedLine: AdaptedLine): ReactNode {
    const { key, line, swaps, segments, warnings } = adaptedLine;
    const notes = <NoteChips notes={formatLineNotes(adaptedLine, swap)} />;
    if (line.state === 'heading' && warnings.length === 0) {
      return (
        <WrapRow key={key} style={styles.heading}>
          <Heading>{line.text}</Heading>
          {notes}
        </WrapRow>
      );
    }
    const isChecked = checkedKeys.includes(key);
    const replacedNames = swaps.flatMap(({ selection, target }) =>
      selection.kind === 'option' && target
        ? line.text.slice(target.food.span.start, target.food.span.end) || []
        : []
    );
    return (
      <CheckRow
        key={key}
        tone={getWarningTone(warnings)}
        isChecked={isChecked}
        onToggle={() =>
          onChangeCheckedKeys(
            isChecked ? checkedKeys.filter(other => other !== key) : [...checkedKeys, key]
          )
        }
      >
        {warnings.length > 0 ? (
          <WarnedText text={adaptedLine} profiles={swap.selectedProfiles} />
        ) : (
          <MarkedText segments={segments} isSecondary={isChecked} />
        )}
        {replacedNames.length > 0 && (
          <Caption variant='bodySmall'>
            {t('recipes.cook.insteadOf', { names: formatList(replacedNames) })}
          </Caption>
        )}
        {notes}
      </CheckRow>
    );
  }

  return (
    <>
      {isFocused && <WakeLock />}
      {adapted.lines.length > 0 && <ListGroup>{adapted.lines.map(renderLine)}</ListGroup>}
      {listFooter}
      <ToleratedFormNotices
        warnings={adapted.lines.flatMap(line => line.warnings)}
        profiles={swap.selectedProfiles}
      />
      {packReminder && <StatusCard tone='info' icon='magnify' {...packReminder} />}
      <MethodSection steps={adapted.steps} profiles={swap.selectedProfiles} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { padding: spacing.md },
});
