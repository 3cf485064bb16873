import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useItemDescription } from './useItemDescription';
import { findDraftEditor } from '../../constants/draftEditors';
import { formatErrorCode } from '../../locales/format';
import { discardRejectedItem } from '../../store/outbox';
import { createStyles } from '../../theme/useTheme';
import { Button, ButtonRow } from '../common/Button';
import { Card } from '../common/Card';
import { ConfirmButton } from '../common/ConfirmSheet';
import { Summary } from '../common/ListRow';
import { Text } from '../common/Text';

/** @param {{item: import('../../store/outboxSlice').OutboxItem}} props */
export function RejectedItemCard({ item }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { title, subject, amount } = useItemDescription(item);
  const editorScreen = findDraftEditor(item);

  return (
    <Card style={styles.card}>
      <Summary
        icon="alert-circle-outline"
        tone="danger"
        title={t('sync.notSaved', { title })}
        caption={subject}
        value={amount}
      />
      <Text color="danger">{formatErrorCode(item.lastError)}</Text>
      <ButtonRow>
        <ConfirmButton
          isDestructive
          label={t('common.discard')}
          title={t('sync.discardTitle')}
          message={t('sync.discardRejectedMessage')}
          onConfirm={() => dispatch(discardRejectedItem(item.clientId))}
        />
        {editorScreen && (
          <Button
            label={t('common.edit')}
            onPress={() => navigation.navigate(editorScreen, { draft: item })}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { borderColor: colors.danger },
}));
