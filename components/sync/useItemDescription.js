import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatMoney } from '../../locales/format';
import { selectRecords } from '../../store/selectors/records';

/** @param {import('../../store/outboxSlice').OutboxItem} item */
export function useItemDescription({ op, payload }) {
  const { t } = useTranslation();
  const records = useSelector(selectRecords);
  const target = Object.values(records).find((recordsById) => payload.id in recordsById)?.[
    payload.id
  ];
  const { title, bankName, subject, traineeName, programId, projectId, amountMinor, currency } = {
    ...target,
    ...payload,
  };
  const parent = records.programs[programId] ?? records.projects[projectId];
  return {
    title: t(`sync.ops.${op}`),
    subject: title ?? bankName ?? subject ?? traineeName ?? parent?.title,
    amount: amountMinor === undefined ? undefined : formatMoney(amountMinor, currency),
  };
}
