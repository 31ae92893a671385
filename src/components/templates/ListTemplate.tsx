import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Column } from '@/components/atomic/Layout';
import { PartialResultNotice } from '@/components/molecules/PartialResultNotice';
import { QueryView } from '@/components/molecules/QueryView';
import type { PagedQueryResult } from '@/hooks/queryResult';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/spacing';

import { ScreenTemplate, type ScreenTemplateProps } from './ScreenTemplate';

interface ListTemplateProps<TItem> extends Pick<
  ScreenTemplateProps,
  'title' | 'actions' | 'footer' | 'addButton'
> {
  result: PagedQueryResult<TItem>;
  renderItem: (item: TItem) => ReactNode;
  emptyState: ReactNode;
  /** Search and filters. They do not scroll, and stay mounted while `result` loads. */
  toolbar?: ReactNode;
  /** Content that scrolls above the items. */
  header?: ReactNode;
  /** Content that scrolls below the last page of items. */
  listFooter?: ReactNode;
  columnCount?: number;
  /** Removes the gap between items, which are then `ListGroupSegment`s. */
  isGrouped?: boolean;
}

export function ListTemplate<TItem extends { id: string }>({
  result,
  renderItem,
  emptyState,
  toolbar,
  header,
  listFooter,
  columnCount = 1,
  isGrouped,
  ...screenProps
}: ListTemplateProps<TItem>): ReactNode {
  const hasItems = !result.isError && Boolean(result.data?.length);

  return (
    <ScreenTemplate isScrollable={false} {...screenProps}>
      {toolbar && <Column style={styles.toolbar}>{toolbar}</Column>}
      {result.isIncomplete && (
        <View style={styles.toolbar}>
          <PartialResultNotice result={result} />
        </View>
      )}
      {hasItems ? (
        <FlashList
          data={result.data}
          numColumns={columnCount}
          keyExtractor={item => item.id}
          renderItem={({ item }) => (
            <View style={[styles.cell, isGrouped && styles.groupedCell]}>{renderItem(item)}</View>
          )}
          ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
          ListFooterComponent={
            listFooter && !result.fetchNextPage ? (
              <View style={styles.header}>{listFooter}</View>
            ) : null
          }
          onEndReached={() => result.fetchNextPage?.()}
          // The default anchors the scroll offset to the previous first row, which hides a new row.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps='handled'
          keyboardDismissMode='on-drag'
          contentContainerStyle={styles.list}
        />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps='handled'
          keyboardDismissMode='on-drag'
          contentContainerStyle={[
            layout.screenContent,
            screenProps.addButton && layout.addButtonPadding,
          ]}
        >
          {header}
          <QueryView result={result}>{() => emptyState}</QueryView>
        </ScrollView>
      )}
    </ScreenTemplate>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  list: { ...layout.addButtonPadding, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  header: { gap: spacing.lg, padding: spacing.xs },
  cell: { flexGrow: 1, padding: spacing.xs },
  groupedCell: { paddingVertical: 0 },
});
