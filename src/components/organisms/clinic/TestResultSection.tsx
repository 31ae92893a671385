import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFoodTextPicture } from '@/assets/pictures/pictureLookup';
import { ActionButton } from '@/components/atomic/ActionButton';
import { Picture } from '@/components/atomic/Picture';
import { CollapsibleRow } from '@/components/molecules/CollapsibleRow';
import { ListGroup, ListRow } from '@/components/molecules/ListRow';
import { Section } from '@/components/molecules/Section';
import { getAllergenIdentity } from '@/domain/children/allergenIdentity';
import { groupTestResults, type TestSeries } from '@/domain/clinic/testSeries';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useChildProfile } from '@/hooks/useFamily';
import { formatAllergyStatus } from '@/presenters/allergyText';
import { formatTestName, formatTestResult } from '@/presenters/clinicText';
import { joinDetails, formatAllergen } from '@/presenters/formatters';
import type { TestResult } from '@/schemas/clinic';

import { TestChart } from './TestChart';

function SeriesRow({ series }: { series: TestSeries }): ReactNode {
  const navigation = useNavigation();
  const { formatDate } = useDateFormatter();
  const [latest] = series;
  const title = formatTestName(latest);
  const summary = joinDetails(formatTestResult(latest), formatDate(latest.date));

  function openResult({ childId, id: testResultId }: TestResult): void {
    navigation.navigate('EditTestResult', { childId, testResultId });
  }

  if (series.length === 1) {
    return <ListRow title={title} description={summary} onPress={() => openResult(latest)} />;
  }
  return (
    <View>
      <CollapsibleRow title={title} summary={summary}>
        <ListGroup>
          {series.map(result => (
            <ListRow
              key={result.id}
              title={formatTestResult(result)}
              description={joinDetails(formatDate(result.date), result.notes)}
              onPress={() => openResult(result)}
            />
          ))}
        </ListGroup>
      </CollapsibleRow>
      <TestChart series={series} />
    </View>
  );
}

/** Shows and opens the child's allergy to `food`, if there is one. */
function FoodRow({ childId, food }: { childId: string; food: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDateFormatter();
  const { allergies, outgrownAllergies } = useChildProfile(childId);
  const foodIdentity = getAllergenIdentity({ allergenKey: 'custom', customName: food });
  const allergy = [...allergies, ...outgrownAllergies].find(
    item => getAllergenIdentity(item) === foodIdentity
  );
  // Below "Baked egg", the status must name egg, or it reads as an allergy to the baked form.
  const status =
    allergy &&
    joinDetails(
      formatAllergen(allergy) !== food && formatAllergen(allergy),
      formatAllergyStatus(allergy, dates)
    );

  return (
    <ListRow
      title={food}
      description={status && t('clinic.tests.allergyStatus', { status })}
      leading={<Picture name={getFoodTextPicture(food)} backdrop='sand' />}
      onPress={
        allergy && (() => navigation.navigate('EditAllergy', { childId, allergyId: allergy.id }))
      }
    />
  );
}

interface TestResultSectionProps {
  childId: string;
  /** Newest first. */
  results: TestResult[];
}

export function TestResultSection({ childId, results }: TestResultSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section
      title={t('clinic.tests.title')}
      description={t(results.length > 0 ? 'clinic.tests.advice' : 'clinic.tests.empty')}
    >
      <ActionButton
        variant={results.length > 0 ? 'text' : 'tonal'}
        icon='plus'
        label={t('clinic.tests.add')}
        onPress={() => navigation.navigate('EditTestResult', { childId })}
      />
      {groupTestResults(results).map(({ food, seriesList }) => (
        <ListGroup key={food}>
          <FoodRow childId={childId} food={food} />
          {seriesList.map(series => (
            <SeriesRow key={series[0].id} series={series} />
          ))}
        </ListGroup>
      ))}
    </Section>
  );
}
