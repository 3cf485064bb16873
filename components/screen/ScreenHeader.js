import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { Caption, Text } from '../common/Text';

/** The header does not scroll, so its text grows less than the content's. */
const MAX_FONT_SCALE = 1.4;

export function ScreenHeader({ title, overline, subtitle, action, hasBackButton }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="sm" style={[styles.header, hasBackButton && styles.headerWithBackButton]}>
      {hasBackButton && (
        <IconButton label={t('common.back')} icon="chevron-back" onPress={navigation.goBack} />
      )}
      <Column isFlexible>
        {overline ? <Caption maxFontSizeMultiplier={MAX_FONT_SCALE}>{overline}</Caption> : null}
        <Text
          role="heading"
          variant={hasBackButton ? 'section' : 'screenTitle'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Caption numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {subtitle}
          </Caption>
        ) : null}
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingStart: spacing.lg, paddingEnd: 13, paddingVertical: spacing.sm },
  headerWithBackButton: { paddingStart: 13 },
});
