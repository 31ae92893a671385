import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import { ChildAvatar } from '@/components/organisms/children/ChildAvatar';
import { ToleratedFormsNotice } from '@/components/organisms/children/ToleratedFormsNotice';
import type { FamilyWarning } from '@/domain/scanner/checkFamily';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { formatAllergenList, formatSeverity, joinDetails } from '@/presenters/formatters';
import { formatVerdict, formatWarningCause } from '@/presenters/scannerText';

import { VERDICT_STYLES } from './verdictStyles';

/** The window width, at a font scale of 1, below which the avatar would break the title's words. */
const MIN_AVATAR_WINDOW_WIDTH = 300;

interface WarningCardProps extends FamilyWarning {
  /** True when the result has several labels. */
  showsOrigin: boolean;
}

/** One child's warning, followed by the forms of its allergen that the child tolerates. */
export function WarningCard({
  profile,
  allergy,
  warning,
  showsOrigin,
}: WarningCardProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow(MIN_AVATAR_WINDOW_WIDTH);
  const { allergen, kind, cause, source, age } = warning;
  const isProminent = kind !== 'worthChecking';
  const showsAvatar = isProminent && !isNarrow;
  const allergens = formatAllergenList([allergen]);

  return (
    <>
      <StatusCard
        isProminent={isProminent}
        {...VERDICT_STYLES[kind]}
        title={
          !isProminent && cause
            ? t('scanner.result.worthChecking', { cause })
            : formatVerdict(kind, [allergen])
        }
        description={joinDetails(
          profile.child.name,
          isProminent ? formatSeverity(allergy).toLowerCase() : allergens,
          !allergy.confirmed && t('scanner.result.unconfirmed'),
          formatWarningCause(warning),
          showsOrigin && t(`scanner.result.origins.${age === 'current' ? source : age}`)
        )}
        trailing={showsAvatar && <ChildAvatar child={profile.child} size={36} />}
      />
      <ToleratedFormsNotice profile={profile} allergens={[allergen]} />
    </>
  );
}
