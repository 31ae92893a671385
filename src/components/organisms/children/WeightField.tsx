import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, WrapRow } from '@/components/atomic/Layout';
import { ChoiceChips } from '@/components/molecules/ChoiceChips';
import { TextField } from '@/components/molecules/fields/TextField';
import { StatusCard } from '@/components/molecules/StatusCard';
import { getFieldValues } from '@/domain/records/fieldValues';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatWeight } from '@/presenters/formatters';
import { WEIGHT_UNITS, type Child } from '@/schemas/child';
import { formatWeightInput, type ChildFormValues } from '@/schemas/forms/childForm';
import type { RecordFields } from '@/schemas/records';
import { getWeightEntry, type WeightUnit } from '@/schemas/weight';
import { spacing } from '@/styles/spacing';

interface WeightFieldProps {
  control: Control<ChildFormValues, unknown, RecordFields<'child'>>;
  /** Undefined for a new child. */
  child: Child | undefined;
  autoFocus?: boolean;
}

export function WeightField({ control, child, autoFocus }: WeightFieldProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormatter();
  const { value: text, onChange: setText } = useController({ control, name: 'weight.text' }).field;
  const { value: unit, onChange: setUnit } = useController({ control, name: 'weight.unit' }).field;
  const weightKg = child?.weightKg ?? null;
  const isStoredWeight = text === formatWeightInput(weightKg, unit);
  const date = child && isStoredWeight && getWeightEntry(child)?.date;

  /** The stored weight is converted. A number that was just typed is meant in the new unit. */
  function selectUnit(newUnit: WeightUnit): void {
    if (isStoredWeight) {
      setText(formatWeightInput(weightKg, newUnit));
    }
    setUnit(newUnit);
  }

  return (
    <Column>
      {child && getFieldValues(child, 'weightKg').length > 1 && (
        <StatusCard
          tone='warning'
          icon='alert-outline'
          title={t('children.disputedWeight', { weights: formatWeight(child) })}
          description={t('children.disputedWeightHint')}
          onPress={() => navigation.navigate('Conflicts')}
        />
      )}
      <WrapRow style={styles.row}>
        <View style={styles.text}>
          <TextField
            control={control}
            name='weight.text'
            label={t(unit === 'kg' ? 'children.weight' : 'children.weightInPounds')}
            hint={date ? t('children.weightDate', { date: formatDate(date) }) : undefined}
            inputMode='decimal'
            autoFocus={autoFocus}
          />
        </View>
        <View style={styles.units}>
          <ChoiceChips
            label={t('children.weightUnit')}
            options={WEIGHT_UNITS.map(value => ({ value, label: value }))}
            value={unit}
            onChange={selectUnit}
          />
        </View>
      </WrapRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  text: { flexBasis: 170, flexGrow: 1 },
  units: { paddingTop: spacing.xs },
});
