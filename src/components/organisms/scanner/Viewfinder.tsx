import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { AppText } from '@/components/atomic/AppText';
import { IconAction } from '@/components/atomic/IconAction';
import { Row } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useServices } from '@/hooks/useServices';
import type { BarcodeCameraProps } from '@/services/scanner';
import { layout } from '@/styles/layout';
import { radius, spacing } from '@/styles/spacing';

const GUIDE_CORNERS_PATH = `M4 44V24A20 20 0 0 1 24 4H44 M216 4H236A20 20 0 0 1 256 24V44
  M256 116V136A20 20 0 0 1 236 156H216 M44 156H24A20 20 0 0 1 4 136V116`;

/** A larger hint would cover the framing guide. */
const MAX_HINT_FONT_SCALE = 1.3;

/** The dark outline keeps the guide visible on a white pack. */
function FramingGuide(): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.guide]}>
      <Svg width={260} height={160} fill='none' strokeLinecap='round'>
        <Path d={GUIDE_CORNERS_PATH} stroke={colors.scrim} strokeOpacity={0.4} strokeWidth={8} />
        <Path d={GUIDE_CORNERS_PATH} stroke={colors.onBrand} strokeWidth={5} />
      </Svg>
    </View>
  );
}

interface ViewfinderProps extends Omit<BarcodeCameraProps, 'isTorchOn'> {
  isRunning: boolean;
  hint: string;
}

export function Viewfinder({ isRunning, hint, ...cameraProps }: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { BarcodeCamera } = useServices();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={[styles.viewfinder, { backgroundColor: colors.scrim }]}>
      {isRunning && <BarcodeCamera isTorchOn={isTorchOn} {...cameraProps} />}
      <FramingGuide />
      <ToneCard padding='none'>
        <Row style={styles.controls}>
          <AppText
            variant='labelLarge'
            maxFontSizeMultiplier={MAX_HINT_FONT_SCALE}
            style={layout.fill}
          >
            {hint}
          </AppText>
          <IconAction
            icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
            label={t(isTorchOn ? 'scanner.camera.torchOff' : 'scanner.camera.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </Row>
      </ToneCard>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    borderRadius: radius.pill,
    flexGrow: 1,
    justifyContent: 'flex-end',
    minHeight: 300,
    overflow: 'hidden',
    padding: spacing.sm,
  },
  guide: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  controls: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
});
