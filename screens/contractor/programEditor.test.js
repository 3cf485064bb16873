import { fireEvent, screen } from '@testing-library/react-native';

import { buildFailure } from '../../dev/testing/inMemoryServer';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressText,
} from '../../dev/testing/renderApp';
import { advanceSteps, renderContractorApp } from '../../dev/testing/renderTrainingApp';
import { DEFAULT_LOGIN } from '../../dev/testing/testServices';
import { buildOwnProgram, buildTrainee } from '../../dev/testing/trainingRecords';

async function openEditor(program = buildOwnProgram(), enrollments = []) {
  const app = await renderContractorApp({ programs: [program], enrollments });
  await pressText('Solar installation');
  await pressText('Edit program');
  return app;
}

const listMilestoneTitles = () =>
  screen.getAllByLabelText(/^Milestone \d/).map((input) => input.props.value);

test('stays on a step whose required fields are empty', async () => {
  await renderContractorApp();
  await openTab('Programs');
  await pressButton('New program');

  await advanceSteps(1);

  expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen();
  expect(screen.getByText('Choose a trade, or type another one.')).toBeOnTheScreen();
});

test('Back returns to the previous step with its input', async () => {
  await openEditor();
  await fillField('Title', 'Solar repair');
  await advanceSteps(1);

  await pressButton('Back');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Solar repair');
});

test('asks before discarding input from a later step', async () => {
  await openEditor();
  await advanceSteps(1);
  await fillField('Location', 'Zaria');

  await pressButton('Back');
  await pressButton('Back');

  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});

test('an invalid later step does not block an earlier one', async () => {
  await openEditor();
  await advanceSteps(3);
  await fillField('Milestone 1', '');
  await pressButton('Save');

  await pressButton('Back');
  await advanceSteps(1);

  expect(screen.getByText('Step 4 of 4')).toBeOnTheScreen();
});

test.each([
  ['Seats', '2', 'There cannot be fewer seats than trainees.'],
  ['Seats', '2.5', 'Enter a number, using digits only.'],
  ['Funding goal', '399.99', 'The goal cannot be less than the funds raised.'],
])('refuses %s of %s', async (label, text, expectedMessage) => {
  await openEditor(buildOwnProgram({ occupiedSeatCount: 3, fundedMinor: 400_00 }));
  await advanceSteps(2);

  await fillField(label, text);
  await advanceSteps(1);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('offers no currency after publishing', async () => {
  await openEditor();

  await advanceSteps(2);

  expect(screen.queryByLabelText('Currency')).toBeNull();
});

test('saves the order chosen in the move menu', async () => {
  const { committedOps } = await openEditor();
  await advanceSteps(3);

  await pressButton('Move milestone 3');
  await pressText('Move up');
  await pressButton('Save');

  expect(committedOps[0].payload.milestones).toEqual(
    ['Safety', 'Installation', 'Mounting'].map((title) => ({ id: title, title })),
  );
});

test('moves a milestone by an accessibility action', async () => {
  await openEditor();
  await advanceSteps(3);

  fireEvent(screen.getByLabelText('Move milestone 1'), 'accessibilityAction', {
    nativeEvent: { actionName: 'down' },
  });
  await advanceTime();

  expect(listMilestoneTitles()).toEqual(['Mounting', 'Safety', 'Installation']);
});

test('removes a milestone while no enrollment exists', async () => {
  await openEditor();
  await advanceSteps(3);

  await pressButton('Remove milestone 2');

  expect(listMilestoneTitles()).toEqual(['Safety', 'Installation']);
});

test('can remove only an unsaved milestone once an enrollment exists', async () => {
  const program = buildOwnProgram();
  await openEditor(program, [buildTrainee(program, 1)]);
  await advanceSteps(3);

  await pressButton('Add a milestone');

  expect(screen.getByLabelText(/^Remove milestone/)).toHaveAccessibleName('Remove milestone 4');
});

test('refuses an empty milestone after a move', async () => {
  const { committedOps } = await openEditor();
  await advanceSteps(3);
  await pressButton('Add a milestone');
  await pressButton('Move milestone 4');
  await pressText('Move up');

  await pressButton('Save');

  expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
  expect(committedOps).toEqual([]);
});

test('a rejected draft restores the milestone that is in use', async () => {
  const program = buildOwnProgram();
  const { server } = await openEditor(program);
  await advanceSteps(3);
  await pressButton('Remove milestone 1');
  server.putRecords(DEFAULT_LOGIN, { enrollments: [buildTrainee(program, 1)] });
  server.scriptRouteOnce('POST /ops', () => buildFailure(422, 'milestone_in_use'));
  await pressButton('Save');

  await pressText('1 change was not saved');
  await pressButton('Edit');
  await advanceSteps(3);

  expect(listMilestoneTitles()).toEqual(['Mounting', 'Installation', 'Safety']);
});

test('Run again copies a program but asks for new dates', async () => {
  await renderContractorApp({ programs: [buildOwnProgram({ status: 'closed' })] });
  await pressText('Solar installation');

  await pressButton('Run again');
  await advanceSteps(2);

  expect(screen.getByLabelText('Days and hours')).toHaveDisplayValue('Monday to Thursday');
  expect(screen.getAllByText('Please fill this in.')).toHaveLength(2);
});
