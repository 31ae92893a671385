import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IllustrationName } from '@/assets/illustrations';
import { ActionButton, type ActionButtonProps } from '@/components/atomic/ActionButton';
import { AppText, Heading } from '@/components/atomic/AppText';
import { Illustration } from '@/components/atomic/Illustration';
import { Column } from '@/components/atomic/Layout';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/spacing';

interface EmptyStateProps {
  /** An illustration's name, or another picture such as a large `IconBadge`. */
  picture: IllustrationName | Exclude<ReactNode, string | Iterable<ReactNode>>;
  title: string;
  description: string;
  action?: ActionButtonProps;
}

export function EmptyState({ picture, title, description, action }: EmptyStateProps): ReactNode {
  return (
    <Column gap='lg' style={styles.container}>
      {typeof picture === 'string' ? <Illustration name={picture} /> : picture}
      <Column style={styles.text}>
        <Heading variant='headlineSmall' style={layout.centeredText}>
          {title}
        </Heading>
        <AppText isSecondary style={layout.centeredText}>
          {description}
        </AppText>
      </Column>
      {action && (
        <View style={styles.action}>
          <ActionButton {...action} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    paddingBottom: spacing.xxl,
    paddingHorizontal: spacing.lg,
  },
  text: { alignSelf: 'stretch' },
  action: { maxWidth: '100%', minWidth: 200 },
});
