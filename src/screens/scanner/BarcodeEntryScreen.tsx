import { t as translate } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Illustration } from '@/components/atomic/Illustration';
import { TextField } from '@/components/molecules/fields/TextField';
import { FormTemplate } from '@/components/templates/FormTemplate';
import { parseBarcode } from '@/domain/scanner/barcode';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useChildProfile } from '@/hooks/useFamily';
import { useZodForm } from '@/hooks/useZodForm';
import type { ScreenProps } from '@/screens/routes';
import { startBarcodeScan } from '@/store/scanner/scanThunks';

const barcodeFormSchema = z.object({
  barcode: z.string().transform((text, context) => {
    const { barcode, error } = parseBarcode(text);
    if (error !== null) {
      context.addIssue(translate(`scanner.barcode.errors.${error}`));
      return z.NEVER;
    }
    return barcode;
  }),
});

export function BarcodeEntryScreen({ navigation, route }: ScreenProps<'BarcodeEntry'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { childId } = route.params;
  const profile = useChildProfile(childId);
  const form = useZodForm(barcodeFormSchema, { barcode: '' });

  async function scanBarcode({ barcode }: { barcode: string }): Promise<void> {
    const scanId = await dispatch(startBarcodeScan({ barcode, isUpcE: null }, profile));
    navigation.replace('ScanResult', { childId, scanId });
  }

  return (
    <FormTemplate
      title={t('scanner.checkTitle', { name: profile.child.name })}
      form={form}
      submitLabel={t('scanner.barcode.submit')}
      onSubmit={scanBarcode}
    >
      <View style={styles.illustration}>
        <Illustration name='barcode' size={128} />
      </View>
      <TextField
        control={form.control}
        name='barcode'
        label={t('scanner.barcode.label')}
        hint={t('scanner.barcode.hint')}
        inputMode='numeric'
        autoComplete='off'
        autoFocus
      />
    </FormTemplate>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center' },
});
