import { enrollmentResults } from './enrollmentResults';
import { programResults } from './programResults';

const buildPendingReview = (submittedAt) => ({
  status: 'pending',
  reviewNote: '',
  submittedAt,
  decidedAt: null,
});

/** Only an approved contractor changes the name on a published program. */
function copyOrgNameToPrograms(view, { status }, orgName) {
  for (const program of Object.values(view.records.programs)) {
    if (
      program.contractorUserId === view.userId &&
      (status === 'approved' || !program.publishedAt)
    ) {
      view.update('programs', program.id, { orgName });
    }
  }
}

/** @type {Record<string, import('./applyOps').OptimisticResult>} */
export const trainingResults = {
  ...programResults,
  ...enrollmentResults,

  'contractor.register': (view, { clientId, payload, createdAt }) => {
    if (Object.keys(view.records.contractors).length === 0) {
      view.insert('contractors', {
        ...payload,
        ...buildPendingReview(createdAt),
        id: clientId,
        userId: view.userId,
      });
    }
  },

  'contractor.update': (view, { payload, createdAt }) => {
    const contractor = view.records.contractors[payload.id];
    if (contractor) {
      const review = contractor.status === 'rejected' ? buildPendingReview(createdAt) : {};
      view.update('contractors', contractor.id, { ...payload, ...review });
      copyOrgNameToPrograms(view, contractor, payload.orgName);
    }
  },

  'application.submit': (view, { clientId, payload, createdAt }) =>
    view.insert('applications', {
      ...payload,
      id: clientId,
      userId: view.userId,
      status: 'submitted',
      reviewNote: '',
      createdAt,
      decidedAt: null,
      reapplyAt: null,
    }),
};
