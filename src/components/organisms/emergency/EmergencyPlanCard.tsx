import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppIcon } from '@/components/atomic/AppIcon';
import { AppText } from '@/components/atomic/AppText';
import { Grid, Row } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import { ChildAvatar } from '@/components/organisms/children/ChildAvatar';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useChildProfiles } from '@/hooks/useFamily';
import type { Child } from '@/schemas/child';
import { layout } from '@/styles/layout';
import { iconSize, spacing } from '@/styles/spacing';

import { AdrenalineBanner } from './AdrenalineBanner';

const AVATAR_SIZE = 36;
/** Two columns fit a 320 dp screen, which keeps six buttons visible without scrolling. */
const MIN_BUTTON_WIDTH = 120;
/** In a narrower window the name needs the width of the chevron. */
const MIN_CHEVRON_WINDOW_WIDTH = 360;

/** With one child the whole card is the button. With several, no child is the default. */
export function EmergencyPlanCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const hasChevrons = useWindowDimensions().width >= MIN_CHEVRON_WINDOW_WIDTH;
  const children = useChildProfiles().map(profile => profile.child);
  const onlyChild = children.length === 1 ? children[0] : undefined;

  function getButtonProps(child: Child): { 'aria-label': string; onPress: () => void } {
    return {
      'aria-label': t('emergency.childTitle', { name: child.name }),
      onPress: () => navigation.navigate('EmergencyPlan', { childId: child.id }),
    };
  }

  const title = (
    <Row gap='md'>
      <AppIcon name='medical-bag' color={colors.onEmergency} size={iconSize.extraLarge} />
      <AppText variant='headlineSmall' maxFontSizeMultiplier={1.4} style={layout.fill}>
        {t('emergency.title')}
      </AppText>
      {onlyChild && <AppIcon name='chevron-right' color={colors.onEmergency} />}
    </Row>
  );

  return (
    <>
      {onlyChild ? (
        <ToneCard tone='emergency' padding='xl' {...getButtonProps(onlyChild)}>
          {title}
        </ToneCard>
      ) : (
        <ToneCard tone='emergency'>
          {title}
          <Grid minCellWidth={MIN_BUTTON_WIDTH}>
            {children.map(child => (
              <View key={child.id} style={styles.childButton}>
                <ToneCard padding='sm' style={styles.childButton} {...getButtonProps(child)}>
                  <Row style={styles.childLabel}>
                    <AppText variant='titleMedium' numberOfLines={2} style={layout.fill}>
                      {child.name}
                    </AppText>
                    {hasChevrons && <AppIcon name='chevron-right' color={colors.error} />}
                  </Row>
                </ToneCard>
                {/* Outside the button, so that an initial is not part of its visible label. */}
                <View aria-hidden style={styles.avatar}>
                  <ChildAvatar child={child} size={AVATAR_SIZE} />
                </View>
              </View>
            ))}
          </Grid>
        </ToneCard>
      )}
      {children.map(child => (
        <AdrenalineBanner key={child.id} child={child} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  childButton: { flexGrow: 1, justifyContent: 'center' },
  childLabel: { minHeight: AVATAR_SIZE, paddingLeft: AVATAR_SIZE + spacing.sm },
  avatar: { left: spacing.sm, pointerEvents: 'none', position: 'absolute' },
});
