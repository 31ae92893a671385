import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, TouchableRipple } from 'react-native-paper';

import { AppIcon } from '@/components/atomic/AppIcon';
import { AppText, Caption } from '@/components/atomic/AppText';
import { Column, Row } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { layout } from '@/styles/layout';
import { MIN_TOUCH_TARGET, spacing } from '@/styles/spacing';

/** In a narrower window, a chip beside `leading` has no room for a long name. */
const MIN_INDENTED_WINDOW_WIDTH = 340;

interface ListRowProps {
  title: string;
  description?: string;
  leading?: ReactNode;
  /** Replaces the chevron. It is outside the pressable area, so it can hold its own buttons. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Rendered below the description. */
  children?: ReactNode;
}

/** A row of a `ListGroup`. */
export function ListRow({
  title,
  description,
  leading,
  trailing,
  onPress,
  children,
}: ListRowProps): ReactNode {
  const { colors } = useAppTheme();
  const isNarrow = useIsNarrowWindow(MIN_INDENTED_WINDOW_WIDTH);
  const content = (
    <Column gap='xs' style={styles.content}>
      <Row gap='md'>
        {leading}
        <Column gap='xs' style={layout.fill}>
          <View>
            <AppText variant='titleMedium'>{title}</AppText>
            {description ? <Caption>{description}</Caption> : null}
          </View>
          {!isNarrow && children}
        </Column>
        {onPress && !trailing && <AppIcon name='chevron-right' color={colors.onSurfaceVariant} />}
      </Row>
      {isNarrow && children}
    </Column>
  );

  return (
    <Row gap='none'>
      {onPress ? (
        <TouchableRipple role='button' onPress={() => onPress()} style={layout.fill}>
          {content}
        </TouchableRipple>
      ) : (
        <View style={layout.fill}>{content}</View>
      )}
      {trailing && (
        <Row gap='none' style={styles.trailing}>
          {trailing}
        </Row>
      )}
    </Row>
  );
}

/** One card that holds `ListRow`s with dividers between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <ToneCard padding='none' gap='none'>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </ToneCard>
  );
}

/** A row in a card of its own, for a virtualized list. */
export function ListCard(props: ListRowProps): ReactNode {
  return (
    <ListGroup>
      <ListRow {...props} />
    </ListGroup>
  );
}

interface ListGroupSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a `ListGroup` in a virtualized list. Adjacent borders overlap as a divider. */
export function ListGroupSegment({ isFirst, isLast, children }: ListGroupSegmentProps): ReactNode {
  return (
    <ToneCard padding='none' style={[!isFirst && styles.joinedTop, !isLast && styles.joinedBottom]}>
      {children}
    </ToneCard>
  );
}

const styles = StyleSheet.create({
  joinedTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, marginBottom: -1 },
  content: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET + spacing.sm,
    padding: spacing.md,
  },
  trailing: { paddingRight: spacing.sm },
});
