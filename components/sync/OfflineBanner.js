import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../../store/syncSlice';
import { spacing } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { IconCaption } from '../common/IconCaption';

export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useSelector(selectIsOnline);
  return (
    !isOnline && (
      <View aria-live="polite" style={styles.banner}>
        <IconCaption icon="cloud-offline-outline" color="warning" text={t('sync.noConnection')} />
      </View>
    )
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    alignItems: 'center',
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: colors.warningTint,
  },
}));
