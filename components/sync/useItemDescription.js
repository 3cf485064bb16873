import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatMoney } from '../../locales/format';
import { selectRecords } from '../../store/selectors/records';

/** Returns the name of what payload is about, if it has one. */
function findSubject({ programs, projects, enrollments }, payload) {
  return (
    payload.title ??
    payload.bankName ??
    payload.subject ??
    programs[payload.programId ?? payload.id]?.title ??
    projects[payload.projectId]?.title ??
    enrollments[payload.id]?.traineeName
  );
}

/** @param {import('../../store/outboxSlice').OutboxItem} item */
export function useItemDescription({ op, payload }) {
  const { t } = useTranslation();
  const subject = useSelector((state) => findSubject(selectRecords(state), payload));
  const amount =
    payload.amountMinor === undefined
      ? undefined
      : formatMoney(payload.amountMinor, payload.currency);
  return { title: t(`sync.ops.${op}`), subject, amount };
}
