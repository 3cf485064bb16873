import { ScrollView, StyleSheet } from 'react-native';

import { BrandHero } from './BrandHero';
import { spacing } from '../../theme/tokens';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';

export function IntroPage({ icon, cornerIcons, title, message }) {
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.page}>
      <BrandHero icon={icon} cornerIcons={cornerIcons} />
      <Column gap="sm" style={styles.texts}>
        <Text role="heading" variant="headline" isCentered>
          {title}
        </Text>
        <Text variant="input" color="textMuted" isCentered>
          {message}
        </Text>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  texts: {
    minHeight: 190,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.lg,
  },
});
