import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getAllergenPicture } from '@/assets/pictures/pictureLookup';
import { ActionButton } from '@/components/atomic/ActionButton';
import { Picture } from '@/components/atomic/Picture';
import { StatusChip } from '@/components/atomic/StatusChip';
import { ListGroup, ListRow } from '@/components/molecules/ListRow';
import { Section } from '@/components/molecules/Section';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatAllergyStatus, formatToleratedForm } from '@/presenters/allergyText';
import { formatAllergen } from '@/presenters/formatters';
import type { AllergyFields } from '@/schemas/forms/allergyForm';

interface AllergyRowsProps<TAllergy> {
  allergies: TAllergy[];
  onEdit: (allergy: TAllergy, index: number) => void;
}

export function AllergyRows<TAllergy extends AllergyFields>({
  allergies,
  onEdit,
}: AllergyRowsProps<TAllergy>): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();

  return (
    <ListGroup>
      {allergies.map((allergy, index) => (
        <ListRow
          key={index}
          title={formatAllergen(allergy)}
          description={formatAllergyStatus(allergy, dates)}
          leading={<Picture name={getAllergenPicture(allergy)} backdrop='sand' />}
          onPress={() => onEdit(allergy, index)}
        >
          {'conflicts' in allergy && (
            <StatusChip tone='warning' icon='compare-horizontal' label={t('conflicts.chip')} />
          )}
          {allergy.outgrownDate === null &&
            allergy.toleratedForms.map((form, formIndex) => (
              <StatusChip
                key={formIndex}
                tone='info'
                label={t('allergies.tolerated.label', {
                  form: formatToleratedForm(form, allergy, dates),
                })}
              />
            ))}
        </ListRow>
      ))}
    </ListGroup>
  );
}

export function AllergyList<TAllergy extends AllergyFields>({
  allergies,
  onAdd,
  onEdit,
}: AllergyRowsProps<TAllergy> & { onAdd: () => void }): ReactNode {
  const { t } = useTranslation();
  const isEmpty = allergies.length === 0;

  return (
    <Section
      title={t('allergies.title')}
      description={isEmpty ? t('allergies.noneHint') : undefined}
    >
      {!isEmpty && <AllergyRows allergies={allergies} onEdit={onEdit} />}
      <ActionButton variant='tonal' icon='plus' label={t('allergies.add')} onPress={onAdd} />
    </Section>
  );
}
