import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildContact } from '../../dev/testing/adminRecords';
import { buildDonation, buildProject } from '../../dev/testing/givingRecords';
import { buildFailure } from '../../dev/testing/inMemoryServer';
import { listOps, listRequests, openQueueItem, renderAdmin } from '../../dev/testing/renderAdmin';
import { fillField, pressButton, pressText } from '../../dev/testing/renderApp';

describe('Project', () => {
  const project = buildProject();
  const imageBuffer = new ArrayBuffer(8);

  async function openProject() {
    const services = { pickImage: jest.fn().mockResolvedValue(imageBuffer) };
    const app = await renderAdmin({ projects: { items: [project] } }, { services });
    await openQueueItem('Projects', project.title);
    return app;
  }

  test('is saved with the URL of its uploaded picture', async () => {
    const { server } = await openProject();
    server.scriptRoute('POST /admin/images', () => ({
      status: 200,
      data: { url: '/images/a.jpg' },
    }));
    server.scriptRoute('POST /ops', () => ({ status: 200, data: { record: project } }));
    await pressButton('Edit');

    await pressButton('Choose picture');
    await pressButton('Save');

    expect(listRequests(server, 'POST /admin/images')[0].body).toBe(imageBuffer);
    expect(listRequests(server, 'POST /ops')[0].body).toMatchObject({
      op: 'project.update',
      payload: {
        id: project.id,
        goalMinor: project.goalMinor,
        currency: project.currency,
        imageUrl: '/images/a.jpg',
      },
    });
  });

  test('keeps the typed text when an upload fails', async () => {
    const { server } = await openProject();
    server.scriptRoute('POST /admin/images', () => buildFailure(422, 'invalid_image'));
    await pressButton('Edit');
    await fillField('Title', 'School roof');

    await pressButton('Choose picture');

    expect(screen.getByText('Choose a JPEG, PNG or WebP picture.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('School roof');
  });

  test('is closed after a confirmation', async () => {
    const app = await openProject();

    await pressButton('Close project');
    await pressButton('Close project');

    expect(listOps(app)).toEqual([{ op: 'project.close', payload: { id: project.id } }]);
  });
});

test('a recorded donation is voided after a confirmation', async () => {
  const donation = buildDonation({ status: 'recorded', method: 'cash' });
  const app = await renderAdmin({
    donations: { items: [{ donation, projectTitle: 'Well', user: buildContact() }] },
  });
  await pressText('Recorded donations');

  await pressButton('Void');
  await pressButton('Void');

  expect(listOps(app)).toEqual([{ op: 'donation.void', payload: { id: donation.id } }]);
});

describe('Contact buttons', () => {
  const createdAt = '2027-01-04T10:00:00Z';

  test('call a volunteer', async () => {
    const signup = {
      id: 'signup',
      kind: 'worker',
      skills: [],
      availability: 'Saturdays',
      phoneE164: '+2348021234567',
      country: 'NG',
      createdAt,
    };
    await renderAdmin({ volunteers: { items: [{ signup, user: buildContact() }] } });
    await pressText('Volunteers');

    await pressButton('Call');

    expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+2348021234567');
  });

  test("keep a support message's subject as text in the mail link", async () => {
    const message = { id: 'message', subject: 'Help&bcc=x', body: 'Salam.', createdAt };
    await renderAdmin({ 'support-messages': { items: [{ message, user: buildContact() }] } });
    await pressText('Support messages');

    await pressButton('Email');

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      'mailto:yusuf@example.org?subject=Help%26bcc%3Dx',
    );
  });
});
