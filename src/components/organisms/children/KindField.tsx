import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceCards } from '@/components/molecules/ChoiceCards';
import { CollapsibleRow } from '@/components/molecules/CollapsibleRow';
import { ListGroup } from '@/components/molecules/ListRow';
import { ALLERGY_KINDS } from '@/schemas/allergy';
import type { AllergyFields, AllergyFormValues } from '@/schemas/forms/allergyForm';

interface KindFieldProps {
  control: Control<AllergyFormValues, unknown, AllergyFields[]>;
}

export function KindField({ control }: KindFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value: kind, onChange } = useController({ control, name: 'kind' }).field;

  return (
    <ListGroup>
      <CollapsibleRow title={t('allergies.kind')} summary={t(`allergies.kinds.${kind}`)}>
        <ChoiceCards
          label={t('allergies.kind')}
          value={kind}
          onChange={onChange}
          options={ALLERGY_KINDS.map(value => ({
            value,
            label: t(`allergies.kinds.${value}`),
            description: t(`allergies.kindHints.${value}`),
          }))}
        />
      </CollapsibleRow>
    </ListGroup>
  );
}
