import type { ReactNode } from 'react';
import { useController, useFormState, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CheckboxChips } from '@/components/molecules/CheckboxChips';
import { CollapsibleRow } from '@/components/molecules/CollapsibleRow';
import { TextField } from '@/components/molecules/fields/TextField';
import { ListGroup } from '@/components/molecules/ListRow';
import { Section } from '@/components/molecules/Section';
import { getCommonSymptomKeys, SYMPTOM_GROUPS, type SymptomKey } from '@/domain/diary/symptoms';
import { formatSymptoms } from '@/presenters/diaryText';
import { joinDetails } from '@/presenters/formatters';
import type { ReactionFields } from '@/schemas/forms/reactionForm';

interface SymptomFieldsProps {
  control: Control<ReactionFields>;
  ageInMonths: number | null;
}

/** Shows the commonest symptoms for the child's age, and the rest collapsed by body area. */
export function SymptomFields({ control, ageInMonths }: SymptomFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { value: symptoms, onChange } = useController({ control, name: 'symptoms' }).field;
  const commonKeys = getCommonSymptomKeys(ageInMonths);
  const notes = useWatch({ control, name: 'notes' });
  const hasError = Boolean(useFormState({ control, name: 'notes' }).errors.notes);
  const moreSummary = joinDetails(
    formatSymptoms({
      symptoms: symptoms.filter(key => !commonKeys.some(commonKey => commonKey === key)),
    }),
    notes
  );

  function renderChips(label: string, keys: SymptomKey[]): ReactNode {
    const options = keys.map(value => ({ value, label: t(`diary.symptoms.${value}`) }));
    return <CheckboxChips label={label} options={options} values={symptoms} onChange={onChange} />;
  }

  return (
    <Section title={t('diary.symptomsTitle')}>
      {renderChips(t('diary.commonSymptoms'), commonKeys)}
      <ListGroup>
        <CollapsibleRow title={t('diary.moreSymptoms')} summary={moreSummary} hasError={hasError}>
          <ListGroup>
            {SYMPTOM_GROUPS.map(({ bodyArea, keys }) => {
              const title = t(`diary.bodyAreas.${bodyArea}`);
              const otherKeys = keys.filter(key => !commonKeys.includes(key));
              const summary = formatSymptoms({
                symptoms: otherKeys.filter(key => symptoms.includes(key)),
              });
              return (
                <CollapsibleRow key={bodyArea} title={title} summary={summary}>
                  {renderChips(title, otherKeys)}
                </CollapsibleRow>
              );
            })}
            <CollapsibleRow title={t('diary.otherSymptoms')} summary={notes} hasError={hasError}>
              <TextField multiline control={control} name='notes' label={t('diary.notes')} />
            </CollapsibleRow>
          </ListGroup>
        </CollapsibleRow>
      </ListGroup>
    </Section>
  );
}
