import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Hero } from '../../components/common/Hero';
import { Column, Row } from '../../components/common/Layout';
import { SelectionMark } from '../../components/common/ListRow';
import { RamadanOrnament } from '../../components/common/RamadanOrnament';
import { Text } from '../../components/common/Text';
import { showErrorToast } from '../../components/common/Toast';
import { Touchable } from '../../components/common/Touchable';
import { Screen } from '../../components/screen/Screen';
import { saveAppearance } from '../../store/appearance';
import { themes } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { createStyles, ThemeContext, useTheme } from '../../theme/useTheme';

export function ThemeScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const currentTheme = useTheme();
  return (
    <Screen title={t('settings.theme')} isRefreshable={false}>
      <Row gap="sm" isWrapping role="radiogroup" aria-label={t('settings.theme')}>
        {Object.values(themes).map((theme) => (
          <ThemeContext key={theme.name} value={theme}>
            <ThemeCard
              label={t(`settings.themes.${theme.name}`)}
              isSelected={theme === currentTheme}
              onPress={() => dispatch(saveAppearance({ theme: theme.name })).catch(showErrorToast)}
            />
          </ThemeContext>
        ))}
      </Row>
    </Screen>
  );
}

/** A miniature of Home in the theme that its context provides. */
function ThemeCard({ label, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Hero style={styles.hero}>
        <RamadanOrnament width={44} style={styles.ornament} />
        <Text variant="title" color="onHero" maxFontSizeMultiplier={1}>
          {t('common.appName')}
        </Text>
        <View style={styles.button} />
      </Hero>
      <View style={styles.track}>
        <View style={styles.progress} />
      </View>
      <Row gap="xs">
        <Column isFlexible>
          <Text variant="title" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Column>
        <SelectionMark isSelected={isSelected} />
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    alignSelf: 'stretch',
    gap: 10,
    padding: 10,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  selectedCard: { borderColor: colors.primary },
  hero: { gap: spacing.sm, padding: 10, borderRadius: radius.tile },
  ornament: { position: 'absolute', top: 0, end: spacing.sm },
  button: { width: 54, height: 16, borderRadius: 8, backgroundColor: colors.accent },
  track: { borderRadius: 4, backgroundColor: colors.progressTrack },
  progress: { width: '60%', height: 8, borderRadius: 4, backgroundColor: colors.primary },
}));
