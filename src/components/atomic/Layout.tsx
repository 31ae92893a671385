import { Children, isValidElement, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { spacing, type SpacingName } from '@/styles/spacing';

const MIN_GRID_CELL_WIDTH = 132;

type LayoutProps = ComponentProps<typeof View> & { gap?: SpacingName };

export function Column({ gap = 'sm', style, ...viewProps }: LayoutProps): ReactNode {
  return <View style={[{ gap: spacing[gap] }, style]} {...viewProps} />;
}

export function Row({ style, ...layoutProps }: LayoutProps): ReactNode {
  return <Column style={[styles.row, style]} {...layoutProps} />;
}

export function WrapRow({ style, ...layoutProps }: LayoutProps): ReactNode {
  return <Row style={[styles.wrap, style]} {...layoutProps} />;
}

function wrapInCells(children: ReactNode, cellStyle: ViewProps['style']): ReactNode {
  return Children.map(children, child =>
    isValidElement(child) ? <View style={cellStyle}>{child}</View> : null
  );
}

/** Places buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children, ...layoutProps }: LayoutProps): ReactNode {
  return <WrapRow {...layoutProps}>{wrapInCells(children, styles.cell)}</WrapRow>;
}

/** Two equal columns, or one when two cells of `minCellWidth` times the font scale do not fit. */
export function Grid({
  minCellWidth = MIN_GRID_CELL_WIDTH,
  children,
  ...layoutProps
}: LayoutProps & { minCellWidth?: number }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const minWidth = minCellWidth * Math.min(fontScale, 1.8);
  return (
    <WrapRow style={styles.grid} {...layoutProps}>
      {wrapInCells(children, [styles.cell, styles.gridCell, { minWidth }])}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  cell: { flexGrow: 1, maxWidth: '100%' },
  grid: { alignItems: 'stretch' },
  gridCell: { flexBasis: '40%' },
});
