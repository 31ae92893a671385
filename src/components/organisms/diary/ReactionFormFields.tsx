import type { ReactNode } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CollapsibleRow } from '@/components/molecules/CollapsibleRow';
import { ChoiceField } from '@/components/molecules/fields/ChoiceField';
import { DateTimeField } from '@/components/molecules/fields/DateTimeField';
import { TextField } from '@/components/molecules/fields/TextField';
import { ListGroup } from '@/components/molecules/ListRow';
import { Section } from '@/components/molecules/Section';
import { PhotoListField } from '@/components/organisms/photos/PhotoListField';
import { getAgeInMonths } from '@/domain/children/childProfile';
import { useNow } from '@/hooks/useNow';
import type { Child } from '@/schemas/child';
import type { ReactionFields } from '@/schemas/forms/reactionForm';
import { REACTION_SEVERITIES } from '@/schemas/reaction';

import { ExposureFields } from './ExposureFields';
import { RecentFoodButton } from './RecentFoodButton';
import { SymptomFields } from './SymptomFields';

const MAX_PHOTO_COUNT = 6;

interface ReactionFormFieldsProps {
  form: UseFormReturn<ReactionFields>;
  child: Child;
  reactionId: string;
  /** Collapses the outcome, which is unknown while the reaction is in progress. */
  isNew: boolean;
  /** The medication section, which is not a field of the form. */
  children: ReactNode;
}

export function ReactionFormFields({
  form: { control, setValue },
  child,
  reactionId,
  isNew,
  children,
}: ReactionFormFieldsProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { errors } = useFormState({ control, name: 'outcome' });
  const outcomeField = (
    <TextField
      multiline
      control={control}
      name='outcome'
      label={t('diary.outcome')}
      hint={t('diary.outcomeHint')}
    />
  );

  return (
    <>
      <SymptomFields control={control} ageInMonths={getAgeInMonths(child, now)} />
      <PhotoListField
        control={control}
        name='photoNames'
        label={t('diary.photos')}
        recordId={reactionId}
        maxPhotoCount={MAX_PHOTO_COUNT}
      />
      <DateTimeField control={control} name='occurredAt' label={t('diary.occurredAt')} />
      <Section title={t('diary.foodTitle')}>
        <TextField control={control} name='food' label={t('diary.food')} />
        <RecentFoodButton onSelect={food => setValue('food', food, { shouldDirty: true })} />
        <ListGroup>
          <ExposureFields control={control} />
        </ListGroup>
      </Section>
      <ChoiceField
        control={control}
        name='severity'
        label={t('diary.severity')}
        hint={t('diary.severityHint')}
        options={[
          ...REACTION_SEVERITIES.map(value => ({ value, label: t(`diary.severities.${value}`) })),
          { value: null, label: t('diary.noSeverity') },
        ]}
      />
      {children}
      {isNew ? (
        <ListGroup>
          <CollapsibleRow title={t('diary.addOutcome')} hasError={Boolean(errors.outcome)}>
            {outcomeField}
          </CollapsibleRow>
        </ListGroup>
      ) : (
        outcomeField
      )}
    </>
  );
}
