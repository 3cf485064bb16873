import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Caption } from './Text';

export function IconCaption({ icon, text, color = 'textMuted', iconColor = color }) {
  return (
    <Row gap="xs" style={styles.shrinkable}>
      <Icon name={icon} size={14} color={iconColor} />
      <Caption color={color} style={styles.shrinkable}>
        {text}
      </Caption>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
});
