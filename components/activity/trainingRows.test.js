import { screen } from '@testing-library/react-native';

import { buildAuditEntry } from '../../dev/testing/records';
import { openTab } from '../../dev/testing/renderApp';
import { renderBeneficiaryApp, renderContractorApp } from '../../dev/testing/renderTrainingApp';
import {
  buildApplication,
  buildContractor,
  buildDisbursement,
  buildOwnProgram,
  buildTrainee,
} from '../../dev/testing/trainingRecords';

const program = buildOwnProgram();
const enrollment = buildTrainee(program, 1);
const records = { programs: [program], enrollments: [enrollment] };

test.each([
  ['Yusuf Musa completed a milestone', 'enrollment', 'completeMilestone', enrollment],
  ['Solar installation was published', 'program', 'publish', program],
  ['Your registration was approved', 'contractor', 'approve', buildContractor()],
  ['The charity paid you', 'disbursement', 'pay', buildDisbursement(program)],
])('a contractor reads "%s"', async (expectedText, entity, action, record) => {
  await renderContractorApp({
    ...records,
    auditEntries: [buildAuditEntry(entity, action, record)],
  });

  await openTab('Activity');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['You got a seat in Solar installation', 'enrollment', 'accept', enrollment],
  ['Your application was not approved', 'application', 'reject', buildApplication()],
])('a beneficiary reads "%s"', async (expectedText, entity, action, record) => {
  await renderBeneficiaryApp({
    ...records,
    auditEntries: [buildAuditEntry(entity, action, record)],
  });

  await openTab('Activity');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
