import { useEffect, useRef, type ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/molecules/fields/ChoiceField';
import { TextField } from '@/components/molecules/fields/TextField';
import { AllergenField } from '@/components/organisms/children/AllergenField';
import { KindField } from '@/components/organisms/children/KindField';
import { OutgrownField } from '@/components/organisms/children/OutgrownField';
import { ToleratedFormsField } from '@/components/organisms/children/ToleratedFormsField';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { getAllergenIdentity } from '@/domain/children/allergenIdentity';
import { toAllergyFormValues } from '@/domain/children/allergyFormValues';
import { toCalendarDate } from '@/domain/dates/calendarDate';
import { useNow } from '@/hooks/useNow';
import { useZodForm } from '@/hooks/useZodForm';
import { formatAllergen, formatAllergenList } from '@/presenters/formatters';
import { SEVERITIES } from '@/schemas/allergy';
import {
  createAllergyFormSchema,
  listFormAllergens,
  type AllergyFields,
} from '@/schemas/forms/allergyForm';

interface AllergyFormProps {
  childName: string;
  /** Undefined when adding, in which case several foods can be selected. */
  allergy: AllergyFields | undefined;
  /** Overrides the initial values. */
  suggestedFields?: Partial<AllergyFields>;
  otherAllergies: AllergyFields[];
  onSubmit: (allergies: AllergyFields[]) => Promise<void> | void;
  onDelete: () => Promise<void> | void;
}

export function AllergyForm({
  childName,
  allergy,
  suggestedFields,
  otherAllergies,
  onSubmit,
  onDelete,
}: AllergyFormProps): ReactNode {
  const { t } = useTranslation();
  const today = toCalendarDate(useNow());
  // A duplicate that another phone added must not block an edit of this entry.
  const ownIdentity = allergy && getAllergenIdentity(allergy);
  const form = useZodForm(
    createAllergyFormSchema({
      otherAllergies: otherAllergies.filter(other => getAllergenIdentity(other) !== ownIdentity),
      getIdentity: getAllergenIdentity,
      formatName: formatAllergen,
      today,
    }),
    toAllergyFormValues({ ...allergy, ...suggestedFields })
  );
  const { control } = form;
  const toleratedForms = useFieldArray({ control, name: 'toleratedForms' });
  const [selection, customName] = useWatch({ control, name: ['allergens', 'customName'] });
  const allergens = listFormAllergens({ allergens: selection, customName });
  const identities = allergens.map(getAllergenIdentity);
  const foodCount = new Set(identities).size;
  const [onlyAllergen] = selection.length + Number(customName !== null) === 1 ? allergens : [];
  const selectionKey = identities.join(';');
  const previousSelectionKey = useRef(selectionKey);
  const removeToleratedForms = toleratedForms.remove;

  // A clinician allowed each form for one food, so it must not carry over to another.
  useEffect(() => {
    if (selectionKey !== previousSelectionKey.current) {
      previousSelectionKey.current = selectionKey;
      removeToleratedForms();
    }
  }, [selectionKey, removeToleratedForms]);

  return (
    <FormTemplate
      title={
        childName
          ? t('allergies.editorTitleForChild', { name: childName })
          : t('allergies.editorTitle')
      }
      form={form}
      submitLabel={
        foodCount > 1 ? t('allergies.saveSeveral', { count: foodCount }) : t('allergies.save')
      }
      onSubmit={onSubmit}
      deletion={
        allergy && {
          label: t('allergies.delete'),
          onDelete,
          confirmation: {
            title: t('allergies.deleteTitle', { name: formatAllergenList([allergy]) }),
            description: t('allergies.deleteDescription'),
          },
        }
      }
    >
      <AllergenField control={control} isMultiple={!allergy} />
      <KindField control={control} />
      <ChoiceField
        control={control}
        name='severity'
        label={t('allergies.severity')}
        hint={foodCount > 1 ? t('allergies.severalHint') : undefined}
        options={SEVERITIES.map(value => ({ value, label: t(`allergies.severities.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name='confirmed'
        label={t('allergies.confirmation')}
        options={[
          {
            value: true,
            label: t('allergies.confirmed'),
            description: t('allergies.confirmedHint'),
          },
          {
            value: false,
            label: t('allergies.unconfirmed'),
            description: t('allergies.unconfirmedHint'),
          },
        ]}
      />
      {onlyAllergen && (
        <ToleratedFormsField
          control={control}
          fieldArray={toleratedForms}
          allergen={onlyAllergen}
          today={today}
        />
      )}
      <TextField control={control} name='notes' label={t('allergies.notes')} multiline />
      {allergy && (
        <OutgrownField control={control} foodName={formatAllergenList(allergens)} today={today} />
      )}
    </FormTemplate>
  );
}
