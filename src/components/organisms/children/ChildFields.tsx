import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/atomic/Layout';
import { CheckboxField } from '@/components/molecules/fields/CheckboxField';
import { DateField } from '@/components/molecules/fields/DateField';
import { TextField } from '@/components/molecules/fields/TextField';
import { Section } from '@/components/molecules/Section';
import { useOptionalChildProfile } from '@/hooks/useFamily';
import type { ChildFormValues } from '@/schemas/forms/childForm';
import type { RecordFields } from '@/schemas/records';

import { ChildPhotoField } from './ChildPhotoField';
import { WeightField } from './WeightField';

interface ChildFieldsProps {
  control: Control<ChildFormValues, unknown, RecordFields<'child'>>;
  childId: string;
  shouldFocusWeight?: boolean;
  /** Rendered directly below the name, where it is visible without scrolling. */
  children: ReactNode;
}

export function ChildFields({
  control,
  childId,
  shouldFocusWeight,
  children,
}: ChildFieldsProps): ReactNode {
  const { t } = useTranslation();
  const profile = useOptionalChildProfile(childId);
  return (
    <>
      <ChildPhotoField
        control={control}
        name='photoNames'
        label={t('children.photo')}
        childId={childId}
      />
      <TextField
        control={control}
        name='name'
        label={t('children.name')}
        autoCapitalize='words'
        autoCorrect={false}
      />
      {children}
      <Section title={t('children.health')}>
        <Column gap='lg'>
          <DateField control={control} name='dob' label={t('children.birthDate')} isClearable />
          <WeightField control={control} child={profile?.child} autoFocus={shouldFocusWeight} />
          <CheckboxField
            control={control}
            name='hasAsthma'
            label={t('children.asthma')}
            hint={t('children.asthmaHint')}
          />
        </Column>
      </Section>
    </>
  );
}
