import { applyOps } from './applyOps';
import { buildDonation, buildProject } from '../../dev/testing/givingRecords';
import { EMPTY_CACHE } from '../cacheSlice';

const project = buildProject({ raisedMinor: 400_00 });
const donation = buildDonation({ projectId: project.id, amountMinor: 25_00 });
const records = {
  ...EMPTY_CACHE.records,
  projects: { [project.id]: project },
  donations: { [donation.id]: donation },
};

test.each([
  ['donation.record', { projectId: project.id, amountMinor: 10_00, currency: 'USD' }, 410_00],
  ['donation.void', { id: donation.id }, 375_00],
])('%s counts once when the records already hold its result', (op, payload, expectedMinor) => {
  const items = [{ clientId: 'client-1', op, payload }];

  const { projects } = applyOps(applyOps(records, items, 'user-1'), items, 'user-1');

  expect(projects[project.id].raisedMinor).toBe(expectedMinor);
});
