import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceChip } from '@/components/atomic/ChoiceChip';
import { WrapRow } from '@/components/atomic/Layout';
import { FieldMessage } from '@/components/molecules/fields/FieldMessage';
import { TextField } from '@/components/molecules/fields/TextField';
import { Section } from '@/components/molecules/Section';
import { StatusCard } from '@/components/molecules/StatusCard';
import {
  getOptionAllergen,
  isOptionSelected,
  selectMembers,
  toggleOption,
  type AllergenOption,
} from '@/domain/children/allergenSelection';
import { suggestFoodNames } from '@/domain/foods/suggestFoods';
import { useScrollOnFocus } from '@/hooks/useScrollOnFocus';
import { formatAllergenDescription, formatCustomName } from '@/presenters/catalogText';
import { formatList } from '@/presenters/formatters';
import type { Allergen } from '@/schemas/allergenKeys';
import type { AllergyFields, AllergyFormValues } from '@/schemas/forms/allergyForm';

import { AllergenGrid } from './AllergenGrid';
import { ALLERGEN_GROUP_KEYS, MemberChips } from './MemberChips';

const MAX_SUGGESTION_COUNT = 4;
const MAX_EXAMPLE_COUNT = 5;

interface AllergenFieldProps {
  control: Control<AllergyFormValues, unknown, AllergyFields[]>;
  isMultiple: boolean;
}

/** Shows the foods that the matcher resolves from the input, and any unrecognized text. */
function AllergenCoverage({ allergen }: { allergen: Allergen }): ReactNode {
  const { t } = useTranslation();
  const { foodNames, otherNames, hiddenSources, unresolvedTerms } =
    formatAllergenDescription(allergen);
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

function CustomAllergenField({ control }: Pick<AllergenFieldProps, 'control'>): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'customName' });
  const customName = field.value?.trim() ?? '';
  const suggestions = suggestFoodNames(customName, MAX_SUGGESTION_COUNT)
    .map(formatCustomName)
    .filter(name => name.toLowerCase() !== customName.toLowerCase());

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

export function AllergenField({ control, isMultiple }: AllergenFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'allergens' });
  const containerRef = useScrollOnFocus(field.ref);
  const { value: customName, onChange: setCustomName } = useController({
    control,
    name: 'customName',
  }).field;
  const selection = field.value;
  const hasCustomFood = customName !== null;
  const [onlyAllergen] = selection.length === 1 && !hasCustomFood ? selection : [];

  function setSelection(allergens: Allergen[], newCustomName: string | null): void {
    field.onChange(allergens);
    setCustomName(newCustomName);
  }

  function toggleFood(option: AllergenOption | 'custom'): void {
    if (option === 'custom') {
      setSelection(selection, hasCustomFood ? null : '');
    } else {
      setSelection(toggleOption(selection, option), customName);
    }
  }

  function replaceFood(option: AllergenOption | 'custom'): void {
    if (option === 'custom') {
      setSelection([], customName ?? '');
    } else if (!isOptionSelected(selection, option)) {
      setSelection([getOptionAllergen(option)], null);
    }
  }

  return (
    <>
      <Section
        ref={containerRef}
        title={t(isMultiple ? 'allergies.allergens' : 'allergies.allergen')}
      >
        <FieldMessage error={fieldState.error?.message} />
        <AllergenGrid
          selection={selection}
          hasCustomFood={hasCustomFood}
          isMultiple={isMultiple}
          onPress={isMultiple ? toggleFood : replaceFood}
        />
        {hasCustomFood && <CustomAllergenField control={control} />}
      </Section>
      {ALLERGEN_GROUP_KEYS.filter(key => isOptionSelected(selection, key)).map(groupKey => (
        <MemberChips
          key={groupKey}
          groupKey={groupKey}
          selection={selection}
          isMultiple={isMultiple}
          onChange={members =>
            setSelection(selectMembers(selection, groupKey, members), customName)
          }
        />
      ))}
      {onlyAllergen && <AllergenCoverage allergen={onlyAllergen} />}
    </>
  );
}
