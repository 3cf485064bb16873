import { randomUUID } from 'expo-crypto';

import fieldLimits from '../../constants/fieldLimits.json';
import { formatAmountInput, formatNumber } from '../../locales/format';
import { parseList } from '../../utils/list';
import { parseAmountInput } from '../form/amountInput';
import { parseIntegerInput } from '../form/IntegerField';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

export const PROGRAM_LIMITS = fieldLimits['program.create'];

export const buildMilestone = (title) => ({ id: randomUUID(), title });

/** Returns the form values of a new program. */
export function buildBlankValues(location, currency) {
  return {
    title: '',
    trade: '',
    description: '',
    skills: '',
    location,
    startDate: '',
    endDate: '',
    schedule: '',
    seats: '',
    fundingGoal: '',
    currency,
    milestones: [buildMilestone('')],
  };
}

/**
 * Returns the form values that show details.
 *
 * @param {Schemas['Program'] | Schemas['ProgramCreatePayload']} details
 * @param {Schemas['Milestone'][]} [lockedMilestones] Restored if a rejected draft lacks them.
 */
export function buildValues(details, lockedMilestones = []) {
  const missingMilestones = lockedMilestones.filter(
    (locked) => !details.milestones.some(({ id }) => id === locked.id),
  );
  return {
    title: details.title,
    trade: details.trade,
    description: details.description,
    skills: details.skills.join(', '),
    location: details.location,
    startDate: details.startDate,
    endDate: details.endDate,
    schedule: details.schedule,
    seats: formatNumber(details.seats),
    fundingGoal: formatAmountInput(details.fundingGoalMinor, details.currency),
    currency: details.currency,
    milestones: [...details.milestones, ...missingMilestones].map(({ id, title }) => ({
      id,
      title,
    })),
  };
}

/** Returns the form values of a copy of program, with no dates and with new milestone ids. */
export function buildCopyValues(program) {
  return {
    ...buildValues(program),
    startDate: '',
    endDate: '',
    milestones: program.milestones.map(({ title }) => buildMilestone(title)),
  };
}

/** @returns {Schemas['ProgramCreatePayload']} */
export function buildPayload(values) {
  return {
    title: values.title.trim(),
    trade: values.trade.trim(),
    description: values.description.trim(),
    skills: parseList(values.skills),
    location: values.location.trim(),
    startDate: values.startDate,
    endDate: values.endDate,
    schedule: values.schedule.trim(),
    seats: parseIntegerInput(values.seats),
    fundingGoalMinor: parseAmountInput(values.fundingGoal, values.currency),
    currency: values.currency,
    milestones: values.milestones.map(({ id, title }) => ({ id, title: title.trim() })),
  };
}
