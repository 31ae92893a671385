import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

import { Caption } from '@/components/atomic/AppText';
import { WrapRow } from '@/components/atomic/Layout';
import { StatusChip } from '@/components/atomic/StatusChip';
import { ToneCard } from '@/components/atomic/ToneCard';
import type { ChildProfile } from '@/domain/children/childProfile';
import type { AdaptedText } from '@/domain/recipes/adaptation/textEdits';
import { isDefinite } from '@/domain/recipes/checking/findWarnings';
import { formatAllergenLabels, formatWarnings } from '@/presenters/recipesText';
import type { LineWarning } from '@/schemas/swapResult';
import { layout } from '@/styles/layout';
import type { Tone } from '@/styles/theme';

import { MarkedText } from './MarkedText';

interface WarnedTextProps {
  text: Pick<AdaptedText, 'segments' | 'warnings'>;
  /** The children selected for the swap. */
  profiles: ChildProfile[];
}

export function getWarningTone(warnings: LineWarning[]): Tone {
  if (warnings.length === 0) {
    return 'plain';
  }
  return warnings.some(isDefinite) ? 'danger' : 'warning';
}

/** Shows `text` with a chip for each definite allergen, and the reason for each possible one. */
export function WarnedText({ text: { segments, warnings }, profiles }: WarnedTextProps): ReactNode {
  const { t } = useTranslation();
  const possibleWarnings = warnings.filter(warning => !isDefinite(warning));
  return (
    <>
      <WrapRow>
        <MarkedText segments={segments} style={[layout.grow, layout.shrink]} />
        {formatAllergenLabels(warnings.filter(isDefinite), profiles).map(label => (
          <StatusChip key={label} tone='emergency' icon='alert-octagon' label={label} />
        ))}
        {getWarningTone(warnings) === 'warning' && (
          <StatusChip tone='warning' icon='alert-outline' label={t('recipes.warnings.possible')} />
        )}
      </WrapRow>
      {possibleWarnings.length > 0 && (
        <Caption>{formatWarnings(possibleWarnings, profiles)}</Caption>
      )}
    </>
  );
}

interface WarningCardProps extends WarnedTextProps, Pick<ViewProps, 'style'> {
  /** True for a title, a heading or a step that names a food which the ingredient list lacks. */
  isUnlisted?: boolean;
  children?: ReactNode;
}

export function WarningCard({
  text,
  profiles,
  isUnlisted,
  children,
  ...cardProps
}: WarningCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ToneCard tone={getWarningTone(text.warnings)} {...cardProps}>
      <WarnedText text={text} profiles={profiles} />
      {isUnlisted && <Caption variant='labelMedium'>{t('recipes.warnings.unlisted')}</Caption>}
      {children}
    </ToneCard>
  );
}
