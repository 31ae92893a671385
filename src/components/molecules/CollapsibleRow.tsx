import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppIcon } from '@/components/atomic/AppIcon';
import { AppText, Caption } from '@/components/atomic/AppText';
import { Column, Row } from '@/components/atomic/Layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { layout } from '@/styles/layout';
import { MIN_TOUCH_TARGET, spacing } from '@/styles/spacing';

interface CollapsibleRowProps {
  title: string;
  /** The current values of the fields in `children`. */
  summary?: string;
  /** Keeps the row expanded, so that an error message is visible. */
  hasError?: boolean;
  children: ReactNode;
}

/** A row of a `ListGroup`. Paper's `List.Accordion` truncates its title and description. */
export function CollapsibleRow({
  title,
  summary,
  hasError = false,
  children,
}: CollapsibleRowProps): ReactNode {
  const { colors } = useAppTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasError && !isExpanded) {
    setIsExpanded(true);
  }

  return (
    <View>
      <TouchableRipple
        role='button'
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row gap='md' style={styles.header}>
          <View style={layout.fill}>
            <AppText variant='titleMedium'>{title}</AppText>
            {summary ? <Caption>{summary}</Caption> : null}
          </View>
          <AppIcon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color={colors.onSurfaceVariant}
          />
        </Row>
      </TouchableRipple>
      {isExpanded && <Column style={styles.content}>{children}</Column>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  content: { padding: spacing.md, paddingTop: spacing.xs },
});
