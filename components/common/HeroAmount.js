import { StyleSheet } from 'react-native';

import { FittedText } from './FittedText';
import { Column, Row } from './Layout';
import { RamadanOrnament } from './RamadanOrnament';
import { Text } from './Text';
import { spacing } from '../../theme/tokens';

/** The headline figure at the top of a Hero. */
export function HeroAmount({ label, amount }) {
  return (
    <Row gap="xs">
      <Column isFlexible accessible aria-label={`${label}: ${amount}`}>
        <Text variant="label" color="onHeroMuted">
          {label}
        </Text>
        <FittedText variant="balance" color="onHero">
          {amount}
        </FittedText>
      </Column>
      <RamadanOrnament style={styles.ornament} />
    </Row>
  );
}

const styles = StyleSheet.create({
  ornament: { alignSelf: 'flex-start', marginTop: -spacing.xl },
});
