import { ROLE_ICONS } from '../../constants/roles';
import { i18n } from '../../locales/i18n';

/** Returns the roles that users choose for themselves, as the options of an OptionField. */
export function getRoleOptions() {
  return Object.entries(ROLE_ICONS).map(([role, icon]) => ({
    value: role,
    icon,
    label: i18n.t(`common.roles.${role}`),
    caption: i18n.t(`onboarding.roleCaptions.${role}`),
  }));
}
