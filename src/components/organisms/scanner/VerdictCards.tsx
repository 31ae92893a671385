import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import { IncompleteAllergiesNotice } from '@/components/organisms/children/IncompleteAllergiesNotice';
import { SuspectedFoodNotices } from '@/components/organisms/diary/SuspectedFoodNotices';
import {
  listFamilyWarnings,
  type ChildResult,
  type FamilyWarning,
} from '@/domain/scanner/checkFamily';
import { formatAllergenList, formatList } from '@/presenters/formatters';
import { getAllergenId } from '@/schemas/allergenKeys';

import { DiaryErrorNotice } from './DiaryErrorNotice';
import { VERDICT_STYLES } from './verdictStyles';
import { WarningCard } from './WarningCard';

/** The part of one child's result that is not a warning. */
function ChildVerdictCard({ result, profile, isDiaryUnread }: ChildResult): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { verdict, insufficientLabel } = result;
  const { id: childId, name } = profile.child;

  if (insufficientLabel?.insufficientReason) {
    return (
      <StatusCard
        isProminent={verdict === 'insufficientData' || verdict === 'worthChecking'}
        {...VERDICT_STYLES.insufficientData}
        title={t('scanner.verdicts.insufficientData')}
        description={t(`scanner.result.insufficient.${insufficientLabel.insufficientReason}`, {
          name,
          allergens: formatAllergenList(insufficientLabel.unmatchableAllergens),
        })}
      />
    );
  }
  if (verdict === 'noAllergies') {
    return (
      <StatusCard
        isProminent
        {...VERDICT_STYLES.noAllergies}
        title={t('scanner.verdicts.noAllergies')}
        description={t('scanner.result.noAllergies', { name })}
        onPress={() => navigation.navigate('EditAllergy', { childId })}
      />
    );
  }
  return (
    verdict === 'noMatch' &&
    !isDiaryUnread && (
      <StatusCard
        isProminent
        {...VERDICT_STYLES.noMatch}
        title={t('scanner.result.noMatch', { name })}
        description={t('scanner.result.checkedFor', {
          allergens: formatAllergenList(profile.allergies),
        })}
      />
    )
  );
}

interface VerdictCardsProps {
  /** The chosen child's result first. */
  childResults: ChildResult[];
  /** Rendered directly below the red and amber cards. */
  children?: ReactNode;
}

/** Every child's warnings, worst first, with the chosen child's verdict and each limitation. */
export function VerdictCards({ childResults, children }: VerdictCardsProps): ReactNode {
  const { t } = useTranslation();
  const [chosenResult] = childResults;
  if (!chosenResult) {
    return null;
  }
  const { labels, unrecognizedIngredients } = chosenResult.result;
  const warnings = listFamilyWarnings(childResults);
  const renderWarning = (familyWarning: FamilyWarning): ReactNode => (
    <WarningCard
      key={`${familyWarning.profile.child.id} ${getAllergenId(familyWarning.allergy)}`}
      {...familyWarning}
      showsOrigin={labels.length > 1}
    />
  );

  return (
    <>
      {warnings.filter(({ warning }) => warning.kind !== 'worthChecking').map(renderWarning)}
      <SuspectedFoodNotices suspects={childResults.flatMap(({ suspects }) => suspects)} />
      {children}
      <ChildVerdictCard {...chosenResult} />
      <IncompleteAllergiesNotice profiles={childResults.map(({ profile }) => profile)} />
      <DiaryErrorNotice />
      {warnings.filter(({ warning }) => warning.kind === 'worthChecking').map(renderWarning)}
      {unrecognizedIngredients.length > 0 && (
        <StatusCard
          {...VERDICT_STYLES.unrecognized}
          title={t('scanner.result.unrecognized')}
          description={formatList(unrecognizedIngredients)}
        />
      )}
    </>
  );
}
