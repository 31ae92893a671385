import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceChip } from '@/components/atomic/ChoiceChip';
import { WrapRow } from '@/components/atomic/Layout';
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

  return (
    <View style={StyleSheet.absoluteFill}>
      <SamplePack isTorchOn={cameraProps.isTorchOn} />
      <WrapRow gap='xs' style={styles.samples}>
        {Object.entries(SAMPLE_BUTTONS).map(([label, data]) => (
          <ChoiceChip
            key={label}
            role='button'
            label={label}
            onPress={() => cameraProps.onDecode({ format: 'linear', data })}
          />
        ))}
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  samples: { justifyContent: 'center', padding: spacing.sm },
});
