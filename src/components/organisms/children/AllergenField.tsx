import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceChip } from '@/components/atomic/ChoiceChip';
import { WrapRow } from '@/components/atomic/Layout';
import { FieldMessage } from '@/components/molecules/fields/FieldMessage';
import { TextField } from '@/components/molecules/fields/TextField';
import { Section } from '@/components/molecules/Section';
import { StatusCard } from '@/components/molecules/StatusCard';
import { describeAllergen } from '@/domain/foods/describeAllergen';
import { suggestFoodNames } from '@/domain/foods/suggestFoods';
import { useScrollOnFocus } from '@/hooks/useScrollOnFocus';
import { formatList } from '@/presenters/formatters';
import type { Allergen } from '@/schemas/allergenKeys';
import type { AllergyFields, AllergyFormValues } from '@/schemas/forms/allergyForm';

import { AllergenGrid, type AllergenOption } from './AllergenGrid';

const MAX_SUGGESTION_COUNT = 4;
const MAX_EXAMPLE_COUNT = 5;

interface AllergenFieldProps {
  control: Control<AllergyFormValues, unknown, AllergyFields>;
}

/** Shows the foods that the matcher resolves from the input, and any unrecognized text. */
function AllergenCoverage({ allergen }: { allergen: Allergen }): ReactNode {
  const { t } = useTranslation();
  const { foodNames, otherNames, hiddenSources, unresolvedTerms } = describeAllergen(allergen);
  const examples = [...otherNames, ...hiddenSources].slice(0, MAX_EXAMPLE_COUNT);

  return (
    <>
      {foodNames.length > 0 && (
        <StatusCard
          tone='info'
          icon='magnify'
          title={t('allergies.lookingFor', { names: formatList(foodNames).toLowerCase() })}
          description={
            examples.length > 0
              ? t('allergies.alsoLookingFor', { names: formatList(examples).toLowerCase() })
              : undefined
          }
        />
      )}
      {unresolvedTerms.length > 0 && (
        <StatusCard
          tone='warning'
          icon='help-circle-outline'
          title={t('allergies.unknownFood', { name: unresolvedTerms.join(', ') })}
          description={t('allergies.unknownFoodHint')}
        />
      )}
    </>
  );
}

function CustomAllergenField({ control }: AllergenFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'customName' });
  const customName = field.value.trim();
  const suggestions = suggestFoodNames(customName, MAX_SUGGESTION_COUNT).filter(
    name => name.toLowerCase() !== customName.toLowerCase()
  );

  return (
    <>
      {customName !== '' && suggestions.length > 0 && (
        // Above the field, where the keyboard does not cover them.
        <WrapRow>
          {suggestions.map(name => (
            <ChoiceChip
              key={name}
              role='button'
              label={name}
              onPress={() => field.onChange(name)}
            />
          ))}
        </WrapRow>
      )}
      <TextField
        control={control}
        name='customName'
        label={t('allergies.customName')}
        autoFocus={customName === ''}
      />
      {customName !== '' && <AllergenCoverage allergen={{ allergenKey: 'custom', customName }} />}
    </>
  );
}

export function AllergenField({ control }: AllergenFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'allergenKey' });
  const containerRef = useScrollOnFocus(field.ref);
  const { value: customName, onChange: setCustomName } = useController({
    control,
    name: 'customName',
  }).field;
  const allergenKey = field.value;
  const wheatName = t('allergens.wheat');
  const hasWheatName = customName === wheatName;

  function selectOption(option: AllergenOption): void {
    if (option === 'wheat') {
      setCustomName(wheatName);
    } else if (hasWheatName) {
      setCustomName('');
    }
    field.onChange(option === 'wheat' ? 'custom' : option);
  }

  return (
    <Section ref={containerRef} title={t('allergies.allergen')}>
      <FieldMessage error={fieldState.error?.message} />
      <AllergenGrid
        value={allergenKey === 'custom' && hasWheatName ? 'wheat' : allergenKey}
        onChange={selectOption}
      />
      {allergenKey === 'custom' ? (
        <CustomAllergenField control={control} />
      ) : (
        allergenKey && <AllergenCoverage allergen={{ allergenKey, customName: null }} />
      )}
    </Section>
  );
}
