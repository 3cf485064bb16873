import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { IconButton } from '../../components/common/IconButton';
import { OptionField } from '../../components/form/OptionField';
import { FormScreen } from '../../components/screen/FormScreen';
import { buildProfilePayload, ProfileFields } from '../../components/settings/ProfileFields';
import { getRoleOptions } from '../../components/settings/roleOptions';
import countryCurrencies from '../../constants/countryCurrencies.json';
import { useAppForm } from '../../hooks/useAppForm';
import { enqueueOps } from '../../store/outbox';
import { selectPreferences } from '../../store/preferencesSlice';
import { selectHomeRole, selectUser } from '../../store/selectors/user';
import { signOut } from '../../store/session';

function getDeviceCountry() {
  const { regionCode } = getLocales()[0];
  return regionCode in countryCurrencies ? regionCode : '';
}

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const { onboardingRole, language, theme } = useSelector(selectPreferences);
  const knownRole = useSelector(selectHomeRole) ?? onboardingRole;
  const country = user.country || getDeviceCountry();
  const form = useAppForm({
    displayName: user.displayName,
    country,
    currency: user.currency || (countryCurrencies[country] ?? ''),
    role: knownRole ?? '',
  });

  const saveProfile = (values) =>
    dispatch(
      enqueueOps([
        { op: 'user.update', payload: { ...buildProfilePayload(values), language, theme } },
        { op: 'user.addRole', payload: { role: values.role } },
      ]),
    );

  function leaveAccount() {
    form.markSaved();
    return dispatch(signOut());
  }

  return (
    <FormScreen
      form={form}
      title={t('onboarding.profileTitle')}
      subtitle={user.email}
      headerAction={
        <IconButton label={t('settings.signOut')} icon="log-out-outline" onPress={leaveAccount} />
      }
      submitLabel={t('common.continue')}
      onSubmit={saveProfile}
    >
      <ProfileFields />
      {!knownRole && (
        <OptionField name="role" label={t('onboarding.chooseRole')} options={getRoleOptions()} />
      )}
    </FormScreen>
  );
}
