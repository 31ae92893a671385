import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText, Caption } from '@/components/atomic/AppText';
import { useAppTheme } from '@/hooks/useAppTheme';
import { layout } from '@/styles/layout';
import { MIN_TOUCH_TARGET, radius } from '@/styles/spacing';

/** Uses the text colour of the brand background, on which Welcome shows it. */
export function PrivacyPolicyLink(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const textStyle = [layout.centeredText, { color: useAppTheme().colors.onBrand }];

  return (
    <TouchableRipple
      borderless
      role='button'
      onPress={() => navigation.navigate('PrivacyPolicy')}
      style={styles.link}
    >
      <View>
        <Caption style={textStyle}>{t('onboarding.privacy')}</Caption>
        <AppText variant='titleSmall' style={[textStyle, styles.label]}>
          {t('settings.privacyPolicy')}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  link: { borderRadius: radius.card, justifyContent: 'center', minHeight: MIN_TOUCH_TARGET },
  label: { textDecorationLine: 'underline' },
});
