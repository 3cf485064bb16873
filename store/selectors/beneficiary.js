import { createSelector } from '@reduxjs/toolkit';

import { createListSelector, selectRecords } from './records';
import { isActive, isEnded } from '../../utils/enrollments';
import { sortNewestFirst } from '../../utils/sort';
import { selectUserId } from '../sessionSlice';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const PROGRESS_RANKS = {
  rejected: 0,
  withdrawn: 0,
  requested: 1,
  accepted: 2,
  in_training: 3,
  graduated: 4,
  independent: 5,
};

/**
 * The open or approved application, or else the latest rejected one.
 *
 * @type {(state: object) => Schemas['Application'] | undefined}
 */
export const selectCurrentApplication = createSelector(
  [createListSelector('applications')],
  (applications) =>
    applications.find(({ status }) => status !== 'rejected') ?? sortNewestFirst(applications)[0],
);

/**
 * The enrollments in which the user is the trainee: furthest first, then newest first.
 *
 * @type {(state: object) => Schemas['Enrollment'][]}
 */
export const selectOwnEnrollments = createSelector(
  [createListSelector('enrollments'), (state) => selectRecords(state).programs, selectUserId],
  (enrollments, programsById, userId) =>
    sortNewestFirst(
      enrollments.filter(
        ({ beneficiaryId, programId }) => beneficiaryId === userId && programId in programsById,
      ),
    ).sort((first, second) => PROGRESS_RANKS[second.status] - PROGRESS_RANKS[first.status]),
);

/** The enrollment that the beneficiary's path follows. */
export const selectFurthestEnrollment = (state) =>
  selectOwnEnrollments(state).find((enrollment) => !isEnded(enrollment));

/** The user's active enrollment in a program, or else their furthest one in it. */
export function selectOwnEnrollment(state, programId) {
  const enrollments = selectOwnEnrollments(state).filter(
    (enrollment) => enrollment.programId === programId,
  );
  return enrollments.find(isActive) ?? enrollments[0];
}
