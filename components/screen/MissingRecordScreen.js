import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Screen } from './Screen';
import { EmptyState } from '../common/EmptyState';

/** Replaces a detail screen whose record was deleted, rejected or never synced. */
export function MissingRecordScreen({ title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <EmptyState
        icon="help-circle-outline"
        title={t('common.missingTitle')}
        message={t('errors.not_found')}
        actionLabel={t('common.goBack')}
        onAction={navigation.goBack}
      />
    </Screen>
  );
}
