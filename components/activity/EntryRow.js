import { useSelector } from 'react-redux';

import { formatMoney, formatShortDate, joinCaption } from '../../locales/format';
import { selectIsUnsynced } from '../../store/outboxSlice';
import { ListRow } from '../common/ListRow';
import { SyncBadge } from '../sync/SyncBadge';

/**
 * Adds an audit entry's date, amount and sync state to a ListRow.
 *
 * @param {object} props
 * @param {import('../../api/schema').components['schemas']['AuditEntry']} props.entry
 * @param {string} [props.detail] Follows the date.
 * @param {'' | '+' | '−'} [props.sign] The entry's effect on the available balance.
 */
export function EntryRow({ entry, detail, sign, badge, ...rowProps }) {
  const isUnsynced = useSelector((state) => selectIsUnsynced(state, entry.id));
  return (
    <ListRow
      caption={joinCaption(formatShortDate(entry.at), detail)}
      value={
        entry.amountMinor === null
          ? undefined
          : formatMoney(entry.amountMinor, entry.currency, sign)
      }
      badge={isUnsynced ? <SyncBadge recordId={entry.id} /> : badge}
      {...rowProps}
    />
  );
}
