import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Caption, type AppTextProps } from '@/components/atomic/AppText';
import { WrapRow } from '@/components/atomic/Layout';
import { StatusChip } from '@/components/atomic/StatusChip';
import { ToneCard } from '@/components/atomic/ToneCard';
import { HighlightedText } from '@/components/molecules/HighlightedText';
import type { ChildProfile } from '@/domain/children/childProfile';
import { formatAllergenLabels, formatWarnings } from '@/presenters/recipesText';
import type { LineWarning } from '@/schemas/swapResult';
import { layout } from '@/styles/layout';

interface WarningCardProps {
  text: string;
  warnings: LineWarning[];
  /** The children selected for the swap. */
  profiles: ChildProfile[];
  textVariant?: AppTextProps['variant'];
  children?: ReactNode;
}

/** Shows `text` with a chip for each definite allergen, and the reason for each possible one. */
export function WarningCard({
  text,
  warnings,
  profiles,
  textVariant = 'titleMedium',
  children,
}: WarningCardProps): ReactNode {
  const { t } = useTranslation();
  const definiteWarnings = warnings.filter(warning => warning.level === 'contains');
  const possibleWarnings = warnings.filter(warning => warning.level === 'possible');
  const isDefinite = definiteWarnings.length > 0;
  const highlights = warnings.flatMap(warning =>
    warning.spans.map(span => ({ ...span, style: styles.underlined }))
  );

  return (
    <ToneCard tone={isDefinite ? 'danger' : 'warning'}>
      <WrapRow>
        <HighlightedText
          variant={textVariant}
          text={text}
          highlights={highlights}
          style={[layout.grow, layout.shrink]}
        />
        {formatAllergenLabels(definiteWarnings, profiles).map(label => (
          <StatusChip key={label} tone='emergency' icon='alert-octagon' label={label} />
        ))}
        {!isDefinite && (
          <StatusChip tone='warning' icon='alert-outline' label={t('recipes.warnings.possible')} />
        )}
      </WrapRow>
      {possibleWarnings.length > 0 && (
        <Caption>{formatWarnings(possibleWarnings, profiles)}</Caption>
      )}
      {children}
    </ToneCard>
  );
}

/** For a title, a heading or a step that names a food which the ingredient list lacks. */
export function UnlistedFoodCard(
  props: Pick<WarningCardProps, 'text' | 'warnings' | 'profiles'>
): ReactNode {
  const { t } = useTranslation();
  return (
    <WarningCard textVariant='bodyLarge' {...props}>
      <Caption variant='labelMedium'>{t('recipes.warnings.unlisted')}</Caption>
    </WarningCard>
  );
}

const styles = StyleSheet.create({
  underlined: { textDecorationLine: 'underline' },
});
