import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card } from '../../components/common/Card';
import { Summary } from '../../components/common/ListRow';
import { showSuccessToast } from '../../components/common/Toast';
import { TextField } from '../../components/form/TextField';
import { FormScreen } from '../../components/screen/FormScreen';
import fieldLimits from '../../constants/fieldLimits.json';
import { useAppForm } from '../../hooks/useAppForm';
import { selectUser } from '../../store/selectors/user';

const LIMITS = fieldLimits['supportMessage.create'];

export function SupportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const draft = route.params?.draft;
  const { email } = useSelector(selectUser);
  const form = useAppForm(draft?.payload ?? { subject: '', body: '' }, draft);

  async function sendMessage({ subject, body }) {
    await form.saveOp('supportMessage.create', { subject: subject.trim(), body: body.trim() });
    showSuccessToast(t('settings.support.queued'));
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('settings.support.title')}
      submitLabel={t('settings.support.send')}
      onSubmit={sendMessage}
    >
      <Card>
        <Summary
          icon="mail-outline"
          title={t('settings.support.heading')}
          caption={t('settings.support.replyAddress', { email })}
        />
      </Card>
      <TextField name="subject" label={t('settings.support.subject')} limits={LIMITS.subject} />
      <TextField name="body" label={t('settings.support.body')} limits={LIMITS.body} multiline />
    </FormScreen>
  );
}
