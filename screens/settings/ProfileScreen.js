import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Avatar } from '../../components/common/Avatar';
import { Card } from '../../components/common/Card';
import { Summary } from '../../components/common/ListRow';
import { showSuccessToast } from '../../components/common/Toast';
import { FormScreen } from '../../components/screen/FormScreen';
import { buildProfilePayload, ProfileFields } from '../../components/settings/ProfileFields';
import { useAppForm } from '../../hooks/useAppForm';
import { selectUser } from '../../store/selectors/user';

export function ProfileScreen({ navigation, route }) {
  const { t } = useTranslation();
  const draft = route.params?.draft;
  const user = useSelector(selectUser);
  const form = useAppForm(buildProfilePayload({ ...user, ...draft?.payload }), draft);

  async function saveProfile(values) {
    await form.saveOp('user.update', buildProfilePayload(values));
    showSuccessToast(t('settings.profileSaved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('settings.profile')}
      submitLabel={t('common.save')}
      onSubmit={saveProfile}
    >
      <Card>
        <Summary
          leading={<Avatar name={user.displayName} size={56} />}
          title={user.displayName}
          caption={user.email}
        />
      </Card>
      <ProfileFields />
    </FormScreen>
  );
}
