import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Heading, type AppTextProps } from '@/components/atomic/AppText';
import { IconAction } from '@/components/atomic/IconAction';
import { Row } from '@/components/atomic/Layout';
import { useIsRootScreen } from '@/hooks/useIsRootScreen';
import { MIN_TOUCH_TARGET, spacing } from '@/styles/spacing';

const MAX_SHORT_TITLE_LENGTH = 32;

/** A long title has a smaller font and a third line, so that a name cannot displace the rest. */
function getTitleProps(title: string): Omit<AppTextProps, 'children'> {
  return title.length > MAX_SHORT_TITLE_LENGTH
    ? { variant: 'titleLarge', numberOfLines: 3, maxFontSizeMultiplier: 1.2 }
    : { variant: 'headlineSmall', numberOfLines: 2, maxFontSizeMultiplier: 1.4 };
}

export interface ScreenHeaderProps {
  /** A string is the screen's heading and has a back button. An element replaces both. */
  title: ReactNode;
  /** `IconAction`s. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, actions }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRootScreen = useIsRootScreen();

  return (
    <Row gap='none' style={styles.header}>
      {typeof title === 'string' ? (
        <>
          {!isRootScreen && (
            <IconAction icon='arrow-left' label={t('common.back')} onPress={navigation.goBack} />
          )}
          <Heading
            {...getTitleProps(title)}
            style={[styles.title, !actions && styles.fullWidthTitle]}
          >
            {title}
          </Heading>
        </>
      ) : (
        title
      )}
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_TARGET + spacing.sm, padding: spacing.xs },
  title: { flex: 1, marginLeft: spacing.md },
  fullWidthTitle: { marginRight: spacing.md },
});
