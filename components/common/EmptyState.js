import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Column } from './Layout';
import { StarEmblem } from './StarEmblem';
import { Text } from './Text';
import { formatErrorCode } from '../../locales/format';
import { spacing } from '../../theme/tokens';

export function EmptyState({ icon, tone = 'primary', title, message, actionLabel, onAction }) {
  return (
    <Column gap="sm" style={styles.container}>
      <StarEmblem icon={icon} tone={tone} size={104} />
      <Text role="heading" variant="section" isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered>
        {message}
      </Text>
      {onAction && (
        <View style={styles.action}>
          <Button label={actionLabel} onPress={onAction} />
        </View>
      )}
    </Column>
  );
}

/** Names the cause of a failed load and offers Retry. The code `offline` has its own look. */
export function ErrorState({ errorCode, onRetry }) {
  const { t } = useTranslation();
  const content =
    errorCode === 'offline'
      ? {
          icon: 'cloud-offline-outline',
          tone: 'warning',
          title: t('common.offlineTitle'),
          message: t('common.offlineMessage'),
        }
      : {
          icon: 'alert-circle-outline',
          tone: 'danger',
          title: t('common.errorTitle'),
          message: formatErrorCode(errorCode),
        };
  return <EmptyState {...content} actionLabel={t('common.retry')} onAction={onRetry} />;
}

export function NoMatchesState({ onClear }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('common.noMatchesTitle')}
      message={t('common.noMatchesMessage')}
      actionLabel={t('common.showAll')}
      onAction={onClear}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  action: { minWidth: 200, maxWidth: '100%', marginTop: spacing.sm },
});
