import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { RowGroup } from '../../components/common/RowGroup';
import { showSuccessToast } from '../../components/common/Toast';
import { TextField } from '../../components/form/TextField';
import { FormScreen } from '../../components/screen/FormScreen';
import { useAppForm } from '../../hooks/useAppForm';
import { selectUnsentItemCount } from '../../store/outboxSlice';
import { deleteAccount } from '../../store/session';
import { selectIsOnline } from '../../store/syncSlice';
import { normalizeSearchText } from '../../utils/search';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const unsentCount = useSelector(selectUnsentItemCount);
  const form = useAppForm({ confirmation: '' });
  const confirmation = useWatch({ control: form.control, name: 'confirmation' });
  const prompt = t('settings.deletion.typeWord', { word: CONFIRMATION_WORD });

  function getDisabledReason() {
    if (!isOnline) {
      return t('errors.offline');
    }
    return normalizeSearchText(confirmation) === normalizeSearchText(CONFIRMATION_WORD)
      ? undefined
      : prompt;
  }

  async function submitDeletion() {
    await dispatch(deleteAccount());
    showSuccessToast(t('settings.deletion.done'));
  }

  return (
    <FormScreen
      form={form}
      title={t('settings.deletion.title')}
      subtitle={t('settings.deletion.permanent')}
      submitLabel={t('settings.deletion.submit')}
      submitVariant="danger"
      disabledReason={getDisabledReason()}
      onSubmit={submitDeletion}
    >
      <RowGroup>
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('settings.deletion.erasedTitle')}
          caption={t('settings.deletion.erased')}
        />
        <ListRow
          icon="stop-circle-outline"
          tone="warning"
          title={t('settings.deletion.endedTitle')}
          caption={t('settings.deletion.ended')}
        />
        <ListRow
          icon="archive-outline"
          title={t('settings.deletion.keptTitle')}
          caption={t('settings.deletion.kept')}
        />
      </RowGroup>
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          title={t('sync.pendingCount', { count: unsentCount })}
          message={t('settings.deletion.unsentLost')}
        />
      )}
      <TextField
        name="confirmation"
        label={prompt}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
