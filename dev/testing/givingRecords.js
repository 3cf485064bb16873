import { randomUUID } from 'node:crypto';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const CREATED_AT = '2027-01-04T10:00:00Z';

/** @returns {Schemas['Project']} */
export function buildProject(overrides) {
  return {
    id: randomUUID(),
    title: 'Village water well',
    description: 'A deep well for 90 households.',
    imageUrl: '',
    goalMinor: 1000_00,
    raisedMinor: 400_00,
    currency: 'USD',
    paypalUrl: 'https://www.paypal.com/donate/?hosted_button_id=EXAMPLE',
    verified: true,
    status: 'live',
    reviewNote: '',
    createdAt: CREATED_AT,
    decidedAt: CREATED_AT,
    ...overrides,
  };
}

/** @returns {Schemas['Donation']} */
export function buildDonation(overrides) {
  return {
    id: randomUUID(),
    amountMinor: 25_00,
    refundedMinor: 0,
    currency: 'USD',
    method: 'cash',
    status: 'recorded',
    checkoutSessionId: null,
    date: '2027-01-04',
    note: '',
    createdAt: CREATED_AT,
    ...overrides,
  };
}
