import { i18n } from '../../locales/i18n';

/** Account deletion leaves an enrollment with an empty traineeName. */
export function formatTraineeName({ traineeName }) {
  return traineeName || i18n.t('common.deletedUser');
}
