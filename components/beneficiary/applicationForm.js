import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

import fieldLimits from '../../constants/fieldLimits.json';
import { formatAmountInput, formatNumber } from '../../locales/format';
import { parsePhoneNumber } from '../../utils/phone';
import { parseAmountInput } from '../form/amountInput';
import { parseIntegerInput } from '../form/IntegerField';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

export const APPLICATION_LIMITS = fieldLimits['application.submit'];

/** @param {Schemas['User']} user */
export function buildBlankValues({ currency, country }) {
  return {
    householdSize: '',
    dependants: '',
    monthlyIncome: '',
    currency,
    circumstanceTags: [],
    circumstances: '',
    desiredTrade: '',
    country,
    phone: '',
  };
}

/** @param {Schemas['ApplicationSubmitPayload']} answers */
export function buildValues(answers, user) {
  return {
    householdSize: formatNumber(answers.householdSize),
    dependants: formatNumber(answers.dependants),
    monthlyIncome: formatAmountInput(answers.monthlyIncomeMinor, answers.currency),
    currency: answers.currency,
    circumstanceTags: answers.circumstanceTags,
    circumstances: answers.circumstances,
    desiredTrade: answers.desiredTrade,
    country: parsePhoneNumberFromString(answers.phoneE164)?.country ?? user.country,
    phone: answers.phoneE164,
  };
}

/** @returns {Schemas['ApplicationSubmitPayload']} */
export function buildPayload(values) {
  return {
    householdSize: parseIntegerInput(values.householdSize),
    dependants: parseIntegerInput(values.dependants),
    monthlyIncomeMinor: parseAmountInput(values.monthlyIncome, values.currency),
    currency: values.currency,
    circumstanceTags: values.circumstanceTags,
    circumstances: values.circumstances.trim(),
    desiredTrade: values.desiredTrade.trim(),
    phoneE164: parsePhoneNumber(values.phone, values.country).phoneE164 ?? '',
  };
}
