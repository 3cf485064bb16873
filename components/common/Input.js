import { TextInput } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Layout';
import { getDirection } from '../../locales/i18n';
import { radius, sizes, spacing, typography } from '../../theme/tokens';
import { createStyles, useTheme } from '../../theme/useTheme';

const LEFT_TO_RIGHT = { direction: 'ltr', writingDirection: 'ltr' };

/** The border and leading icon of a text input, picker or date field. */
export function InputFrame({ icon, isFocused = false, hasError = false, children }) {
  const styles = useStyles();
  return (
    <Row
      gap="sm"
      style={[styles.frame, isFocused && styles.focusedFrame, hasError && styles.invalidFrame]}
    >
      {icon && <Icon name={icon} color="textMuted" />}
      {children}
    </Row>
  );
}

/** `isLeftToRight` keeps the groups of a phone or account number in order in any language. */
export function Input({ label, isLeftToRight = false, multiline = false, style, ...props }) {
  const { colors, mode } = useTheme();
  const styles = useStyles();
  // Unlike Text, TextInput does not follow the layout direction.
  const textAlign = getDirection() === 'rtl' ? 'right' : 'left';
  return (
    <TextInput
      accessibilityLabel={label}
      keyboardAppearance={mode}
      maxFontSizeMultiplier={2}
      multiline={multiline}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      style={[
        styles.input,
        { textAlign },
        isLeftToRight && LEFT_TO_RIGHT,
        multiline && styles.multiline,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    minHeight: sizes.field,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.primary },
  invalidFrame: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    color: colors.text,
    fontSize: typography.input.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
}));
