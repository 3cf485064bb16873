import { Children } from 'react';
import { View } from 'react-native';

import { radius } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';

/** One slice of a RowGroup's card. A virtualized list renders these directly. */
export function RowGroupItem({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <RowGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  item: {
    paddingHorizontal: 14,
    borderStartWidth: 1,
    borderEndWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstItem: {
    borderTopWidth: 1,
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
  },
  lastItem: {
    borderBottomWidth: 1,
    borderBottomStartRadius: radius.card,
    borderBottomEndRadius: radius.card,
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
