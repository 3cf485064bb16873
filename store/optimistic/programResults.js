import { withdrawProgramEnrollments } from './enrollmentResults';
import { isProgramActive } from '../../utils/programs';

const NEW_PROGRAM = {
  status: 'draft',
  isCancelled: false,
  fundedMinor: 0,
  disbursedMinor: 0,
  occupiedSeatCount: 0,
  enrollmentCount: 0,
  graduateCount: 0,
  independentCount: 0,
  dropoutCount: 0,
  completionPercent: 0,
  publishedAt: null,
  startedAt: null,
  firstDisbursedAt: null,
  closedAt: null,
};

const buildDetails = (programId, payload) => ({
  ...payload,
  id: programId,
  milestones: payload.milestones.map((milestone, order) => ({ ...milestone, programId, order })),
});

const findProgram = (view, item) => view.records.programs[item.payload.id];

function changeStatus(view, item, action, changes) {
  const { id } = item.payload;
  view.update('programs', id, changes);
  view.appendAuditEntry(item, 'program', action, { id });
}

function endProgram(view, item, action) {
  changeStatus(view, item, action, {
    status: 'closed',
    isCancelled: action === 'cancel',
    closedAt: item.createdAt,
  });
  withdrawProgramEnrollments(view, item);
}

/** @type {Record<string, import('./applyOps').OptimisticResult>} */
export const programResults = {
  'program.create': (view, { clientId, payload, createdAt }) => {
    const [contractor] = Object.values(view.records.contractors);
    if (contractor) {
      view.insert('programs', {
        ...NEW_PROGRAM,
        ...buildDetails(clientId, payload),
        contractorId: contractor.id,
        contractorUserId: view.userId,
        orgName: contractor.orgName,
        createdAt,
      });
    }
  },

  'program.update': (view, { payload }) =>
    view.update('programs', payload.id, buildDetails(payload.id, payload)),

  'program.publish': (view, item) => {
    if (findProgram(view, item)?.status === 'draft') {
      changeStatus(view, item, 'publish', { status: 'open', publishedAt: item.createdAt });
    }
  },

  'program.start': (view, item) => {
    if (findProgram(view, item)?.status === 'open') {
      changeStatus(view, item, 'start', { status: 'running', startedAt: item.createdAt });
    }
  },

  'program.close': (view, item) => {
    const program = findProgram(view, item);
    if (program && isProgramActive(program)) {
      endProgram(view, item, 'close');
    }
  },

  'program.cancel': (view, item) => {
    const program = findProgram(view, item);
    if (program && program.status !== 'closed' && program.disbursedMinor === 0) {
      endProgram(view, item, 'cancel');
      view.update('programs', program.id, { fundedMinor: 0 });
    }
  },
};
