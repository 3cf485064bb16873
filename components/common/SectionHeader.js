import { StyleSheet } from 'react-native';

import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { sizes, spacing } from '../../theme/tokens';

export function SectionHeader({ title, actionLabel, onAction }) {
  return (
    <Row style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {onAction && (
        <Touchable
          role="button"
          aria-label={`${actionLabel}: ${title}`}
          onPress={onAction}
          style={styles.action}
        >
          <Text variant="label" color="primary">
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, marginTop: -spacing.xs, marginBottom: -spacing.md },
  title: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '45%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
