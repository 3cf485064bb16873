import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Linking } from 'react-native';

import { buildProject } from '../../dev/testing/givingRecords';
import { openProject, renderDonorApp } from '../../dev/testing/givingSteps';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressText,
  renderSignedInApp,
  setOnline,
} from '../../dev/testing/renderApp';
import { DEFAULT_LOGIN } from '../../dev/testing/testServices';

const project = buildProject();

describe('Give tab', () => {
  test('lists no closed project', async () => {
    await renderDonorApp({ projects: [buildProject({ status: 'closed' })] });

    await openTab('Give');

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  });

  test('filters projects by the search text', async () => {
    await renderDonorApp({ projects: [project, buildProject({ title: 'School kits' })] });
    await openTab('Give');

    await fillField('Search projects', 'school');

    expect(screen.getByText('School kits')).toBeOnTheScreen();
    expect(screen.queryByText(project.title)).toBeNull();
  });

  test.each([
    ['/images/well.png', 'http://localhost/images/well.png'],
    ['https://example.org/well.png', 'https://example.org/well.png'],
  ])('loads the image %s from %s', async (imageUrl, expectedUri) => {
    await renderDonorApp({ projects: [buildProject({ imageUrl })] });

    expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri: expectedUri });
  });
});

describe('project detail', () => {
  test('shows the amount raised, the goal and the remainder', async () => {
    await openProject(project);

    expect(screen.getByText('$400.00 of $1,000.00')).toBeOnTheScreen();
    expect(screen.getByText('Still needed: $600.00')).toBeOnTheScreen();
  });

  test('disables card and PayPal payments offline', async () => {
    await openProject(project);

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Pay by card' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'PayPal' })).toBeDisabled();
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  test('shares the unchanged title, the progress and the public link', async () => {
    const title = 'Food & water #2 بئر 🌙 <script> {{goal}} $t(common.back)';
    const { services } = await openProject({ ...project, title });

    await pressButton('Share');

    expect(services.shareText.mock.lastCall[0].split('\n')).toEqual([
      title,
      'Join me in supporting this project. Raised so far: $400.00 of $1,000.00.',
      `http://localhost/projects/${project.id}`,
    ]);
  });

  test('leads a donor from the Zakat note to the wallet', async () => {
    await openProject(project);

    await pressText('A project gift is not recorded as Zakat');
    await pressButton('Continue');

    expect(screen.getByLabelText('Available balance: $0.00')).toBeOnTheScreen();
  });
});

describe('project link', () => {
  function renderLinkedApp(projects, initialUrl = null) {
    Linking.getInitialURL.mockResolvedValue(initialUrl);
    return renderSignedInApp({ records: { projects }, services: { linkPrefixes: ['hirfa://'] } });
  }

  async function openLink(projectId) {
    const [, listener] = Linking.addEventListener.mock.lastCall;
    await act(async () => listener({ url: `hirfa://projects/${projectId}` }));
    await advanceTime();
  }

  test('launches the app on the project, above Home', async () => {
    await renderLinkedApp([project], `hirfa://projects/${project.id}`);
    expect(screen.getByText(project.title)).toBeOnTheScreen();

    await pressButton('Back');

    expect(screen.getByText('Salam, Amina')).toBeOnTheScreen();
  });

  test('syncs a project that is newer than the cache', async () => {
    const { server } = await renderLinkedApp([]);
    server.putRecords(DEFAULT_LOGIN, { projects: [project] });

    await openLink(project.id);

    expect(screen.getByText(project.title)).toBeOnTheScreen();
  });

  test('reports being offline instead of a missing project', async () => {
    await renderLinkedApp([]);
    await setOnline(false);

    await openLink(project.id);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  test.each(['unknown', 'constructor'])('reports the id %s as missing', async (projectId) => {
    await renderLinkedApp([project]);

    await openLink(projectId);

    expect(screen.getByText('Not available')).toBeOnTheScreen();
  });

  test('offers no payment for a closed project', async () => {
    await renderLinkedApp([{ ...project, status: 'closed' }]);

    await openLink(project.id);

    expect(screen.getByText('This project is not taking gifts.')).toBeOnTheScreen();
    expect(screen.queryByText('Pay by card')).toBeNull();
  });
});
