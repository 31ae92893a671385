import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import { IncompleteAllergiesNotice } from '@/components/organisms/children/IncompleteAllergiesNotice';
import type { ChildProfile } from '@/domain/children/childProfile';
import type { ScanResult, ScanWarning } from '@/domain/scanner/checkScan';
import {
  formatAllergenList,
  formatList,
  formatSeverity,
  joinDetails,
} from '@/presenters/formatters';
import { formatWarningCause } from '@/presenters/scannerText';
import { getAllergenId } from '@/schemas/allergenKeys';

import { VERDICT_STYLES } from './verdictStyles';

interface VerdictCardsProps {
  result: ScanResult;
  profile: ChildProfile;
}

function ScanWarningCard({
  warning,
  result,
  profile,
}: VerdictCardsProps & { warning: ScanWarning }): ReactNode {
  const { t } = useTranslation();
  const { allergen, level, source } = warning;
  const allergy = profile.allergies.find(entry => getAllergenId(entry) === getAllergenId(allergen));
  return (
    <StatusCard
      isProminent
      {...VERDICT_STYLES[level]}
      title={t(`scanner.verdicts.${level}`, { allergens: formatAllergenList([allergen]) })}
      description={joinDetails(
        profile.child.name,
        allergy && formatSeverity(allergy).toLowerCase(),
        allergy?.confirmed === false && t('scanner.result.unconfirmed'),
        formatWarningCause(warning),
        result.labels.length > 1 && t(`scanner.result.sources.${source}`)
      )}
    />
  );
}

/** The verdict for one child: each warning, and each limitation of the check. */
export function VerdictCards({ result, profile }: VerdictCardsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { verdict, warnings, insufficientLabel, unrecognizedIngredients } = result;
  const { id: childId, name } = profile.child;

  return (
    <>
      {warnings.map(warning => (
        <ScanWarningCard
          key={getAllergenId(warning.allergen)}
          warning={warning}
          result={result}
          profile={profile}
        />
      ))}
      {insufficientLabel?.insufficientReason && (
        <StatusCard
          isProminent={verdict === 'insufficientData'}
          {...VERDICT_STYLES.insufficientData}
          title={t('scanner.verdicts.insufficientData')}
          description={t(`scanner.result.insufficient.${insufficientLabel.insufficientReason}`, {
            name,
            allergens: formatAllergenList(insufficientLabel.unmatchableAllergens),
          })}
        />
      )}
      <IncompleteAllergiesNotice profiles={[profile]} />
      {verdict === 'noAllergies' && (
        <StatusCard
          isProminent
          {...VERDICT_STYLES.noAllergies}
          title={t('scanner.verdicts.noAllergies')}
          description={t('scanner.result.noAllergies', { name })}
          onPress={() => navigation.navigate('EditAllergy', { childId })}
        />
      )}
      {verdict === 'noMatch' && (
        <StatusCard
          isProminent
          {...VERDICT_STYLES.noMatch}
          title={t('scanner.result.noMatch', { name })}
          description={t('scanner.result.checkedFor', {
            allergens: formatAllergenList(profile.allergies),
          })}
        />
      )}
      {unrecognizedIngredients.length > 0 && (
        <StatusCard
          tone='info'
          icon='help-circle-outline'
          title={t('scanner.result.unrecognized')}
          description={formatList(unrecognizedIngredients)}
        />
      )}
    </>
  );
}
