import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atomic/AppText';
import { WrapRow } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import type { BarcodeCameraProps } from '@/services/scanner';
import { spacing } from '@/styles/spacing';

import { SamplePack } from './SamplePack';
import { SAMPLE_BARCODES } from '../../fixtures/scanProducts';

const SAMPLE_BUTTONS = {
  'Oat bars': SAMPLE_BARCODES.containsEgg,
  Crisps: SAMPLE_BARCODES.tracesOfMilk,
  'Rice cakes': SAMPLE_BARCODES.noMatch,
  Chews: SAMPLE_BARCODES.noIngredients,
  Galettes: SAMPLE_BARCODES.french,
  Creams: SAMPLE_BARCODES.changed,
  Houmous: SAMPLE_BARCODES.houmous,
  'Own brand': SAMPLE_BARCODES.storeCode,
  Unknown: SAMPLE_BARCODES.notFound,
};

interface FakeBarcodeCameraProps {
  cameraProps: BarcodeCameraProps;
  /** Receives `cameraProps` while the camera is mounted, and null when it unmounts. */
  onPropsChange: (cameraProps: BarcodeCameraProps | null) => void;
}

export function FakeBarcodeCamera({
  cameraProps,
  onPropsChange,
}: FakeBarcodeCameraProps): ReactNode {
  useEffect(() => {
    onPropsChange(cameraProps);
    return () => onPropsChange(null);
  }, [cameraProps, onPropsChange]);

  function decodeTwoFrames(data: string): void {
    cameraProps.onDecode({ format: 'linear', data });
    cameraProps.onDecode({ format: 'linear', data });
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <SamplePack isTorchOn={cameraProps.isTorchOn} />
      <WrapRow gap='xs' style={styles.samples}>
        {Object.entries(SAMPLE_BUTTONS).map(([label, data]) => (
          <ToneCard
            key={label}
            padding='none'
            style={styles.sample}
            onPress={() => decodeTwoFrames(data)}
          >
            <AppText variant='labelMedium'>{label}</AppText>
          </ToneCard>
        ))}
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  samples: { padding: spacing.sm },
  sample: { alignItems: 'center', flexGrow: 1, justifyContent: 'center', minWidth: '30%' },
});
