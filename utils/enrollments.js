import { calculatePercent } from './money';

/**
 * @typedef {import('../api/schema').components['schemas']['Enrollment']} Enrollment
 * @typedef {import('../api/schema').components['schemas']['Program']} Program
 */

export const isRequested = ({ status }) => status === 'requested';
export const isSeated = ({ status }) => status === 'accepted' || status === 'in_training';
export const isGraduate = ({ status }) => status === 'graduated' || status === 'independent';
export const isEnded = ({ status }) => status === 'rejected' || status === 'withdrawn';
export const isActive = (enrollment) => isRequested(enrollment) || isSeated(enrollment);

/** @param {Enrollment} enrollment */
export function hasCompletedMilestone(enrollment, milestoneId) {
  return enrollment.completedMilestoneIds.includes(milestoneId);
}

/**
 * A graduate counts as complete, even if a milestone was added after the graduation.
 *
 * @param {Enrollment} enrollment
 * @param {Program} program
 */
export function countCompletedMilestones(enrollment, program) {
  return isGraduate(enrollment)
    ? program.milestones.length
    : enrollment.completedMilestoneIds.length;
}

/** Returns the first milestone of program that enrollment has not completed, if any. */
export function findNextMilestone(enrollment, program) {
  return program.milestones.find(({ id }) => !hasCompletedMilestone(enrollment, id));
}

export function canGraduate(enrollment, program) {
  return isSeated(enrollment) && !findNextMilestone(enrollment, program);
}

/** Returns program's completionPercent, given all of its enrollments. */
export function calculateCompletionPercent(program, enrollments) {
  const trainees = enrollments.filter(
    (enrollment) => isSeated(enrollment) || isGraduate(enrollment),
  );
  const completedCount = trainees.reduce(
    (total, enrollment) => total + countCompletedMilestones(enrollment, program),
    0,
  );
  return calculatePercent(completedCount, trainees.length * program.milestones.length);
}
