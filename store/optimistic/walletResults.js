import { calculateWallet } from '../../utils/wallet';

/** A deposit that was queued before allocation may have been rejected since. */
function isCoveredByBalance({ deposits, allocations }, { amountMinor, currency }) {
  const wallet = calculateWallet(Object.values(deposits), Object.values(allocations), currency);
  return amountMinor <= wallet.availableMinor;
}

function changeFunding(view, programId, deltaMinor) {
  const program = view.records.programs[programId];
  if (program) {
    view.update('programs', programId, { fundedMinor: program.fundedMinor + deltaMinor });
  }
}

/** @type {Record<string, import('./applyOps').OptimisticResult>} */
export const walletResults = {
  'bankAccount.create': (view, { clientId, payload, createdAt }) =>
    view.insert('bankAccounts', { ...payload, id: clientId, createdAt }),

  'bankAccount.delete': (view, { payload }) => view.remove('bankAccounts', payload.id),

  'deposit.create': (view, item) => {
    const deposit = {
      ...item.payload,
      id: item.clientId,
      status: 'recorded',
      createdAt: item.createdAt,
    };
    if (view.insert('deposits', deposit)) {
      view.appendAuditEntry(item, 'deposit', 'create', deposit);
    }
  },

  'deposit.delete': (view, item) => {
    const deposit = view.records.deposits[item.payload.id];
    if (deposit?.status === 'recorded') {
      view.remove('deposits', deposit.id);
      view.appendAuditEntry(item, 'deposit', 'delete', deposit);
    }
  },

  'allocation.create': (view, item) => {
    const allocation = {
      ...item.payload,
      id: item.clientId,
      status: 'active',
      createdAt: item.createdAt,
    };
    if (isCoveredByBalance(view.records, allocation) && view.insert('allocations', allocation)) {
      changeFunding(view, allocation.programId, allocation.amountMinor);
      view.appendAuditEntry(item, 'allocation', 'create', allocation);
    }
  },

  'allocation.return': (view, item) => {
    const allocation = view.records.allocations[item.payload.id];
    if (allocation?.status === 'active') {
      view.update('allocations', allocation.id, { status: 'returned', returnedAt: item.createdAt });
      changeFunding(view, allocation.programId, -allocation.amountMinor);
      view.appendAuditEntry(item, 'allocation', 'return', allocation);
    }
  },
};
