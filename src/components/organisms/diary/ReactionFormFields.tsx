import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/molecules/fields/ChoiceField';
import { DateTimeField } from '@/components/molecules/fields/DateTimeField';
import { MultiChoiceField } from '@/components/molecules/fields/MultiChoiceField';
import { TextField } from '@/components/molecules/fields/TextField';
import { Section } from '@/components/molecules/Section';
import { PhotoListField } from '@/components/organisms/photos/PhotoListField';
import { SYMPTOM_GROUPS } from '@/domain/diary/symptoms';
import type { ReactionFields } from '@/schemas/forms/reactionForm';
import { REACTION_SEVERITIES } from '@/schemas/reaction';

const MAX_PHOTO_COUNT = 6;

interface ReactionFormFieldsProps {
  control: Control<ReactionFields>;
  reactionId: string;
  /** The medication section, which is not a field of the form. */
  children: ReactNode;
}

export function ReactionFormFields({
  control,
  reactionId,
  children,
}: ReactionFormFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <DateTimeField control={control} name='occurredAt' label={t('diary.occurredAt')} />
      <TextField control={control} name='food' label={t('diary.food')} />
      <Section title={t('diary.symptomsTitle')}>
        {SYMPTOM_GROUPS.map(({ bodyArea, keys }) => (
          <MultiChoiceField
            key={bodyArea}
            isSubgroup
            control={control}
            name='symptoms'
            label={t(`diary.bodyAreas.${bodyArea}`)}
            options={keys.map(value => ({ value, label: t(`diary.symptoms.${value}`) }))}
          />
        ))}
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
      <PhotoListField
        control={control}
        name='photoNames'
        label={t('diary.photos')}
        recordId={reactionId}
        maxPhotoCount={MAX_PHOTO_COUNT}
      />
      {children}
      <TextField
        multiline
        control={control}
        name='outcome'
        label={t('diary.outcome')}
        hint={t('diary.outcomeHint')}
      />
    </>
  );
}
