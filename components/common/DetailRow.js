import { StyleSheet } from 'react-native';

import { Row } from './Layout';
import { Text } from './Text';
import { isolateText } from '../../locales/i18n';
import { spacing } from '../../theme/tokens';

/** A label and its value, as a row of a RowGroup. */
export function DetailRow({ label, value }) {
  return (
    <Row isSpread accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <Text color="textMuted" style={styles.text}>
        {label}
      </Text>
      <Text variant="title" style={styles.text}>
        {isolateText(value)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, paddingVertical: spacing.md },
  text: { maxWidth: '100%' },
});
