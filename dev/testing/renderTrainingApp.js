import { pressButton, renderSignedInApp } from './renderApp';
import { BENEFICIARY_USER, buildContractor, CONTRACTOR_USER } from './trainingRecords';

/** Launches the app as a contractor, who is approved unless records holds other `contractors`. */
export function renderContractorApp(records) {
  return renderSignedInApp({
    user: CONTRACTOR_USER,
    records: { contractors: [buildContractor()], ...records },
  });
}

export function renderBeneficiaryApp(records) {
  return renderSignedInApp({ user: BENEFICIARY_USER, records });
}

/** Presses a multi-step form's Next button stepCount times. */
export async function advanceSteps(stepCount) {
  for (let index = 0; index < stepCount; index += 1) {
    await pressButton('Next');
  }
}
