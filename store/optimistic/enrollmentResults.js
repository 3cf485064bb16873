import {
  canGraduate,
  hasCompletedMilestone,
  isActive,
  isGraduate,
  isRequested,
  isSeated,
} from '../../utils/enrollments';
import { hasFreeSeat } from '../../utils/programs';

/** Whether an enrollment is included in each of its program's counts. */
const COUNT_PREDICATES = Object.entries({
  occupiedSeatCount: isSeated,
  enrollmentCount: (enrollment) => isSeated(enrollment) || isGraduate(enrollment),
  graduateCount: isGraduate,
  independentCount: ({ status }) => status === 'independent',
  dropoutCount: ({ status, trainingStartedAt }) =>
    status === 'withdrawn' && trainingStartedAt !== null,
});

/** Applies a difference instead of recounting, because a trainee's phone lacks the other enrollments. */
function updateProgramCounts(view, program, previous, next) {
  const counts = COUNT_PREDICATES.map(([field, isCounted]) => [
    field,
    program[field] + Number(isCounted(next)) - Number(isCounted(previous)),
  ]);
  view.update('programs', program.id, Object.fromEntries(counts));
}

/**
 * Changes the enrollment that item names, and audits that as action.
 *
 * @param {(enrollment: object, program: object) => object | false} getChanges Returns false if the
 *   op does not apply to the enrollment as it stands.
 */
function changeEnrollment(view, item, action, getChanges) {
  const enrollment = view.records.enrollments[item.payload.id];
  const program = view.records.programs[enrollment?.programId];
  const changes = program && getChanges(enrollment, program);
  if (!changes) {
    return;
  }
  view.update('enrollments', enrollment.id, { ...changes, updatedAt: item.createdAt });
  view.appendAuditEntry(item, 'enrollment', action, enrollment);
  if (changes.status) {
    updateProgramCounts(view, program, enrollment, view.records.enrollments[enrollment.id]);
  }
}

function getMilestoneChanges(enrollment, { payload: { milestoneId, completed }, createdAt }) {
  if (!isSeated(enrollment) || hasCompletedMilestone(enrollment, milestoneId) === completed) {
    return false;
  }
  const completedMilestoneIds = completed
    ? [...enrollment.completedMilestoneIds, milestoneId]
    : enrollment.completedMilestoneIds.filter((id) => id !== milestoneId);
  return enrollment.status === 'accepted'
    ? { completedMilestoneIds, status: 'in_training', trainingStartedAt: createdAt }
    : { completedMilestoneIds };
}

function requestEnrollment(view, item) {
  const { programId } = item.payload;
  const enrollment = {
    id: item.clientId,
    programId,
    beneficiaryId: view.userId,
    contractorUserId: view.records.programs[programId]?.contractorUserId,
    status: 'requested',
    completedMilestoneIds: [],
    createdAt: item.createdAt,
    updatedAt: item.createdAt,
    trainingStartedAt: null,
    graduatedAt: null,
    independentAt: null,
  };
  if (view.insert('enrollments', enrollment)) {
    view.appendAuditEntry(item, 'enrollment', 'request', enrollment);
  }
}

function withdrawEnrollment(view, item) {
  changeEnrollment(
    view,
    item,
    'withdraw',
    (enrollment) => isActive(enrollment) && { status: 'withdrawn', traineePhoneE164: '' },
  );
}

/** Withdraws the active enrollments of the program that item ends, each with its own audit entry. */
export function withdrawProgramEnrollments(view, item) {
  for (const { id, programId } of Object.values(view.records.enrollments)) {
    if (programId === item.payload.id) {
      withdrawEnrollment(view, { ...item, clientId: `${item.clientId}:${id}`, payload: { id } });
    }
  }
}

/**
 * These leave a program's completionPercent to `selectOwnPrograms`, which calculates it once for the
 * whole outbox instead of once per op.
 *
 * @type {Record<string, import('./applyOps').OptimisticResult>}
 */
export const enrollmentResults = {
  'enrollment.request': requestEnrollment,

  'enrollment.withdraw': withdrawEnrollment,

  'enrollment.accept': (view, item) =>
    changeEnrollment(
      view,
      item,
      'accept',
      (enrollment, program) =>
        isRequested(enrollment) && hasFreeSeat(program) && { status: 'accepted' },
    ),

  'enrollment.reject': (view, item) =>
    changeEnrollment(
      view,
      item,
      'reject',
      (enrollment) => isRequested(enrollment) && { status: 'rejected', traineePhoneE164: '' },
    ),

  'enrollment.setMilestone': (view, item) =>
    changeEnrollment(
      view,
      item,
      item.payload.completed ? 'completeMilestone' : 'reopenMilestone',
      (enrollment) => getMilestoneChanges(enrollment, item),
    ),

  'enrollment.graduate': (view, item) =>
    changeEnrollment(
      view,
      item,
      'graduate',
      (enrollment, program) =>
        canGraduate(enrollment, program) && { status: 'graduated', graduatedAt: item.createdAt },
    ),

  'enrollment.markIndependent': (view, item) =>
    changeEnrollment(
      view,
      item,
      'markIndependent',
      ({ status }) =>
        status === 'graduated' && { status: 'independent', independentAt: item.createdAt },
    ),
};
