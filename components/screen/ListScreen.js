import { FlatList, StyleSheet, View } from 'react-native';

import { PullToRefresh } from './PullToRefresh';
import { CONTENT_STYLE, ScreenFrame } from './ScreenFrame';
import { spacing } from '../../theme/tokens';
import { Column } from '../common/Layout';
import { RowGroupItem } from '../common/RowGroup';

/**
 * A virtualized list that pulls to refresh. Other props go to ScreenFrame.
 *
 * @param {object} props
 * @param {object[]} props.items
 * @param {(item: object, index: number) => import('react').ReactNode} props.renderItem
 * @param {'cards' | 'rows' | 'custom'} [props.layout] Spaced cards, rows of one card, or no wrapper.
 */
export function ListScreen({
  items,
  renderItem,
  getItemKey = (item) => item.id,
  layout = 'cards',
  listHeader,
  listFooter,
  emptyState,
  onRefresh,
  onEndReached,
  ...frameProps
}) {
  function renderCell({ item, index }) {
    if (layout === 'rows') {
      return (
        <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
          {renderItem(item, index)}
        </RowGroupItem>
      );
    }
    return (
      <View style={layout === 'cards' && index > 0 && styles.following}>
        {renderItem(item, index)}
      </View>
    );
  }

  return (
    <ScreenFrame {...frameProps}>
      <FlatList
        data={items}
        renderItem={renderCell}
        keyExtractor={getItemKey}
        initialNumToRender={layout === 'cards' ? 4 : 10}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          listHeader ? (
            <Column gap="md" style={styles.header}>
              {listHeader}
            </Column>
          ) : null
        }
        ListFooterComponent={
          listFooter ? (
            <Column gap="md" style={styles.following}>
              {listFooter}
            </Column>
          ) : null
        }
        ListEmptyComponent={emptyState}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        onEndReached={onEndReached}
        contentContainerStyle={CONTENT_STYLE}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
  following: { paddingTop: spacing.md },
});
