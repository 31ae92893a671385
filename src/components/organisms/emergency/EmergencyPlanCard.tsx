import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppIcon } from '@/components/atomic/AppIcon';
import { AppText } from '@/components/atomic/AppText';
import { Row, WrapRow } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import { useMedicines } from '@/hooks/medicines/useMedicines';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useChildProfiles } from '@/hooks/useFamily';
import type { Child } from '@/schemas/child';
import { layout } from '@/styles/layout';
import { iconSize } from '@/styles/spacing';

import { AdrenalineBanner } from './AdrenalineBanner';
import { MAX_LARGE_TEXT_SCALE } from './largeText';

/** The title and two buttons of this width fit one row on a 360 dp screen. */
const MIN_BUTTON_WIDTH = 72;
const MIN_TITLE_WIDTH = 140;

/** Also keeps the child's medicines cached, so that the plan opens with its doses and sections. */
function ChildBanner({ child }: { child: Child }): ReactNode {
  useMedicines({ childId: child.id });
  return <AdrenalineBanner child={child} />;
}

/** With one child the whole card is the button. With several, no child is the default. */
export function EmergencyPlanCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const children = useChildProfiles().map(profile => profile.child);
  const onlyChild = children.length === 1 ? children[0] : undefined;

  function getButtonProps(child: Child): { 'aria-label': string; onPress: () => void } {
    return {
      'aria-label': t('emergency.childTitle', { name: child.name }),
      onPress: () => navigation.navigate('EmergencyPlan', { childId: child.id }),
    };
  }

  const title = (
    <Row
      style={[
        layout.grow,
        { flexBasis: MIN_TITLE_WIDTH * Math.min(fontScale, MAX_LARGE_TEXT_SCALE) },
      ]}
    >
      <AppIcon name='medical-bag' color={colors.onEmergency} size={iconSize.extraLarge} />
      <AppText
        variant={onlyChild ? 'headlineSmall' : 'titleLarge'}
        maxFontSizeMultiplier={MAX_LARGE_TEXT_SCALE}
        style={layout.fill}
      >
        {t('emergency.title')}
      </AppText>
    </Row>
  );

  return (
    <>
      {onlyChild ? (
        <ToneCard tone='emergency' padding='xl' {...getButtonProps(onlyChild)}>
          <Row>
            {title}
            <AppIcon name='chevron-right' color={colors.onEmergency} />
          </Row>
        </ToneCard>
      ) : (
        <ToneCard tone='emergency'>
          <WrapRow>
            {title}
            <WrapRow style={styles.buttons}>
              {children.map(child => (
                <ToneCard key={child.id} style={styles.childButton} {...getButtonProps(child)}>
                  <AppText variant='titleMedium' numberOfLines={2} style={layout.centeredText}>
                    {child.name}
                  </AppText>
                </ToneCard>
              ))}
            </WrapRow>
          </WrapRow>
        </ToneCard>
      )}
      {children.map(child => (
        <ChildBanner key={child.id} child={child} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: 'stretch', flexGrow: 1, maxWidth: '100%' },
  childButton: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minWidth: MIN_BUTTON_WIDTH,
  },
});
