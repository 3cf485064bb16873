import { createSelector } from '@reduxjs/toolkit';

import { selectPrograms } from './programs';
import { createListSelector } from './records';
import { calculateCompletionPercent, isRequested } from '../../utils/enrollments';
import { sortNewestFirst } from '../../utils/sort';
import { selectUserId } from '../sessionSlice';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const PROGRAM_STATUS_ORDER = ['running', 'open', 'draft', 'closed'];
const NO_ENROLLMENTS = [];

const selectContractors = createListSelector('contractors');

/** @returns {Schemas['Contractor'] | undefined} The user's own, which is the only one that syncs. */
export const selectRegistration = (state) => selectContractors(state)[0];

export const selectIsApprovedContractor = (state) =>
  selectRegistration(state)?.status === 'approved';

const selectTraineeEnrollments = createSelector(
  [createListSelector('enrollments'), selectUserId],
  (enrollments, userId) =>
    enrollments.filter((enrollment) => enrollment.contractorUserId === userId),
);

const selectEnrollmentsByProgramId = createSelector([selectTraineeEnrollments], (enrollments) => {
  const enrollmentsByProgramId = {};
  for (const enrollment of enrollments) {
    (enrollmentsByProgramId[enrollment.programId] ??= []).push(enrollment);
  }
  return enrollmentsByProgramId;
});

/** @returns {Schemas['Enrollment'][]} */
export const selectProgramEnrollments = (state, programId) =>
  selectEnrollmentsByProgramId(state)[programId] ?? NO_ENROLLMENTS;

/** The unanswered requests to all of the user's programs, oldest first. */
export const selectWaitingRequests = createSelector([selectTraineeEnrollments], (enrollments) =>
  sortNewestFirst(enrollments.filter(isRequested)).reverse(),
);

/**
 * The user's programs, unfinished ones first. Their completionPercent includes unsynced milestones.
 *
 * @type {(state: object) => Schemas['Program'][]}
 */
export const selectOwnPrograms = createSelector(
  [selectPrograms, selectEnrollmentsByProgramId, selectUserId],
  (allPrograms, enrollmentsByProgramId, userId) => {
    const programs = allPrograms
      .filter((program) => program.contractorUserId === userId)
      .map((program) => ({
        ...program,
        completionPercent: calculateCompletionPercent(
          program,
          enrollmentsByProgramId[program.id] ?? NO_ENROLLMENTS,
        ),
      }));
    return PROGRAM_STATUS_ORDER.flatMap((status) =>
      sortNewestFirst(programs.filter((program) => program.status === status)),
    );
  },
);

export const selectOwnProgram = (state, programId) =>
  selectOwnPrograms(state).find((program) => program.id === programId);

/** @type {(state: object, programId: string) => Schemas['Disbursement'][]} */
export const selectProgramDisbursements = createSelector(
  [createListSelector('disbursements'), (state, programId) => programId],
  (disbursements, programId) =>
    sortNewestFirst(
      disbursements.filter((disbursement) => disbursement.programId === programId),
      'date',
    ),
);
