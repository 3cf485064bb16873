import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import languages from '../../constants/languages.json';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { Hero } from '../common/Hero';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Layout';
import { StarEmblem } from '../common/StarEmblem';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const CORNER_POSITIONS = [
  { top: '14%', start: '5%' },
  { top: '9%', end: '5%' },
  { bottom: '14%', start: '3%' },
  { bottom: '9%', end: '4%' },
];

/** The illustration of the walkthrough and sign-in, under the app's name and a language button. */
export function BrandHero({ icon, cornerIcons }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const emblemSize = Math.min(width / 2, height / 4);

  return (
    <Hero style={[styles.hero, { paddingTop: insets.top + spacing.lg }]}>
      {isFocused && <StatusBar style="light" />}
      <Row isSpread>
        <Text variant="screenTitle" color="onHero">
          {t('common.appName')}
        </Text>
        <Touchable
          role="button"
          onPress={() => navigation.navigate('Language')}
          style={styles.languageButton}
        >
          <Icon name="language" size={18} color="onHero" />
          <Text variant="label" color="onHero">
            {languages[i18n.language]}
          </Text>
        </Touchable>
      </Row>
      <View style={styles.illustration}>
        <StarEmblem icon={icon} size={emblemSize} />
        {cornerIcons.map((cornerIcon, index) => (
          <View key={cornerIcon} style={[styles.corner, CORNER_POSITIONS[index]]}>
            <IconTile icon={cornerIcon} tone="hero" size={emblemSize * 0.3} />
          </View>
        ))}
      </View>
    </Hero>
  );
}

const useStyles = createStyles((colors) => ({
  hero: { flexGrow: 1, borderRadius: 0, borderBottomStartRadius: 36, borderBottomEndRadius: 36 },
  languageButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.round,
    backgroundColor: colors.heroOverlay,
  },
  illustration: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.md,
  },
  corner: { position: 'absolute' },
}));
