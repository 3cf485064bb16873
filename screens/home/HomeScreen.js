import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { BeneficiaryHome } from '../../components/beneficiary/BeneficiaryHome';
import { Avatar } from '../../components/common/Avatar';
import { FilterChips } from '../../components/common/Chips';
import { showErrorToast } from '../../components/common/Toast';
import { Touchable } from '../../components/common/Touchable';
import { ContractorHome } from '../../components/contractor/ContractorHome';
import { DonorHome } from '../../components/give/DonorHome';
import { MemberHome } from '../../components/member/MemberHome';
import { Screen } from '../../components/screen/Screen';
import { getRoleOptions } from '../../components/settings/roleOptions';
import { OutboxNotice } from '../../components/sync/OutboxNotice';
import { formatHijriDate } from '../../locales/format';
import { saveAccountSettings } from '../../store/accountSettingsSlice';
import { selectHomeRole, selectHomeRoles, selectUser } from '../../store/selectors/user';
import { sizes } from '../../theme/tokens';
import { getTodayString } from '../../utils/dates';

const HOMES_BY_ROLE = {
  member: MemberHome,
  donor: DonorHome,
  contractor: ContractorHome,
  beneficiary: BeneficiaryHome,
};

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { displayName } = useSelector(selectUser);
  const roles = useSelector(selectHomeRoles);
  const role = useSelector(selectHomeRole);
  const RoleHome = HOMES_BY_ROLE[role];

  return (
    <Screen
      overline={formatHijriDate(getTodayString())}
      title={t('common.greeting', { name: displayName })}
      headerAction={
        <Touchable
          role="button"
          aria-label={t('settings.profile')}
          onPress={() => navigation.navigate('Profile')}
        >
          <Avatar name={displayName} size={sizes.touchTarget} />
        </Touchable>
      }
    >
      {roles.length > 1 && (
        <FilterChips
          options={getRoleOptions().filter(({ value }) => roles.includes(value))}
          value={role}
          onChange={(homeRole) => dispatch(saveAccountSettings({ homeRole })).catch(showErrorToast)}
        />
      )}
      <OutboxNotice />
      <RoleHome />
    </Screen>
  );
}
