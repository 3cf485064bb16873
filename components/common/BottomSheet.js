import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { useEntryAnimation } from '../../hooks/useAnimatedNumber';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';

/** Open while it is mounted. A tap outside it or Android's back button calls `onClose`. */
export function BottomSheet({ title, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entryStyle = useEntryAnimation(160);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
        <Touchable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={styles.backdrop}
        />
        <Animated.View onAccessibilityEscape={onClose} style={[styles.sheet, entryStyle]}>
          <View style={styles.handle} />
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            <Text role="heading" variant="screenTitle">
              {title}
            </Text>
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flexGrow: 1, minHeight: sizes.touchTarget },
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.md,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
}));
