import { formatDate, formatTime } from '../../locales/format';
import { i18n } from '../../locales/i18n';

/** Returns the sentence that says when the owner of a rejected application may apply again. */
export function formatReapplyDate({ reapplyAt }) {
  return i18n.t('beneficiary.reapplyAt', {
    date: formatDate(reapplyAt),
    time: formatTime(reapplyAt),
  });
}
