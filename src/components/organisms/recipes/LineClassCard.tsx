import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/atomic/AppText';
import { IconAction } from '@/components/atomic/IconAction';
import { Column, Row, WrapRow } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import type { ChildProfile } from '@/domain/children/childProfile';
import { applyEdits } from '@/domain/recipes/adaptation/textEdits';
import type { CorrectableLine } from '@/domain/recipes/checking/lineCorrections';
import { formatLineStatus } from '@/presenters/recipesLineText';
import { LINE_CLASSES, type LineClass } from '@/schemas/recipe';
import { layout } from '@/styles/layout';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/styles/spacing';

import { NoteChips } from './NoteChips';
import { WarnedText } from './WarningCard';

/** With large text the choices wrap in pairs. */
const CLASS_PAIRS = [LINE_CLASSES.slice(0, 2), LINE_CLASSES.slice(2)];

interface LineClassCardProps {
  line: CorrectableLine;
  profiles: ChildProfile[];
  isCorrected: boolean;
  /** Receives null to undo the correction. */
  onChange: (lineClass: LineClass | null) => void;
}

export function LineClassCard({
  line: { lineClass, lines },
  profiles,
  isCorrected,
  onChange,
}: LineClassCardProps): ReactNode {
  const { t } = useTranslation();
  const text = lines.map(line => line.text).join(', ');

  function renderChoice(value: LineClass): ReactNode {
    const name = t(`recipes.lineClass.classes.${value}`);
    const isSelected = value === lineClass;
    return (
      <ToneCard
        key={value}
        tone={isSelected ? 'primary' : 'neutral'}
        padding='xs'
        isOutlined={isSelected}
        role='radio'
        aria-label={t('recipes.lineClass.choice', { name, text })}
        aria-checked={isSelected}
        onPress={() => !isSelected && onChange(value)}
        style={styles.choice}
      >
        <AppText variant='labelLarge'>{name}</AppText>
      </ToneCard>
    );
  }

  return (
    <ToneCard padding='sm'>
      <Row style={styles.header}>
        <Column gap='xs' style={layout.fill}>
          {lines.map((line, index) => (
            <Column key={index} gap='xs'>
              <WarnedText text={applyEdits(line.text, [], line.warnings)} profiles={profiles} />
              <NoteChips notes={formatLineStatus({ line, swaps: [] })} />
            </Column>
          ))}
        </Column>
        {isCorrected && (
          <Column style={styles.undo}>
            <IconAction
              icon='undo'
              label={t('recipes.lineClass.undo', { text })}
              onPress={() => onChange(null)}
            />
          </Column>
        )}
      </Row>
      <WrapRow gap='xs' role='radiogroup' aria-label={text}>
        {CLASS_PAIRS.map(pair => (
          <Row key={pair[0]} gap='xs' style={layout.grow}>
            {pair.map(renderChoice)}
          </Row>
        ))}
      </WrapRow>
    </ToneCard>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_TARGET - 2 * spacing.sm, paddingLeft: spacing.xs },
  // The button extends into the padding, so that a correction does not move the choices.
  undo: { marginVertical: -spacing.sm },
  choice: {
    alignItems: 'center',
    borderRadius: radius.small,
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: MIN_TOUCH_TARGET,
  },
});
