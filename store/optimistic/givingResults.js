function changeRaisedAmount(view, projectId, deltaMinor) {
  const project = view.records.projects[projectId];
  if (project) {
    view.update('projects', projectId, { raisedMinor: project.raisedMinor + deltaMinor });
  }
}

/** @type {Record<string, import('./applyOps').OptimisticResult>} */
export const givingResults = {
  'donation.record': (view, item) => {
    const donation = {
      ...item.payload,
      id: item.clientId,
      status: 'recorded',
      refundedMinor: 0,
      createdAt: item.createdAt,
    };
    if (view.insert('donations', donation)) {
      changeRaisedAmount(view, donation.projectId, donation.amountMinor);
      view.appendAuditEntry(item, 'donation', 'create', donation);
    }
  },

  'donation.void': (view, { payload }) => {
    const donation = view.records.donations[payload.id];
    if (donation?.status === 'recorded') {
      view.update('donations', donation.id, { status: 'voided' });
      changeRaisedAmount(view, donation.projectId, -donation.amountMinor);
    }
  },

  'volunteerSignup.create': (view, { clientId, payload, createdAt }) =>
    view.insert('volunteerSignups', { ...payload, id: clientId, createdAt }),
};
