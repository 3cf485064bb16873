import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { startSignedInStore } from './startStore';
import { App } from '../../App';

/** Runs the timers of the next durationMs, and every promise that they unblock. */
export function advanceTime(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app from what the phone has stored. */
export async function renderApp(services) {
  render(<App services={services} />);
  await advanceTime();
  // The first round rendered the screens, whose effects have now started a sync.
  await advanceTime();
}

/** Launches the app on Home. Takes the options of `startSignedInStore`. */
export async function renderSignedInApp(options) {
  const { server, services, committedOps } = await startSignedInStore(options);
  await renderApp(services);
  return { server, services, committedOps };
}

/** A press has no position unless a test gives one, so two presses are not a double tap. */
export async function pressElement(element, position = {}) {
  fireEvent.press(element, { timeStamp: Date.now(), nativeEvent: position });
  await advanceTime();
}

/** Presses the last match, which is the one in a sheet while a sheet is open. */
export function pressButton(name) {
  return pressElement(screen.getAllByRole('button', { name }).at(-1));
}

export function pressText(text) {
  return pressElement(screen.getByText(text));
}

export function openTab(label) {
  return pressElement(screen.getAllByLabelText(label).at(-1));
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function selectOption(label, value) {
  const [wheelButton] = screen.queryAllByRole('button', { name: label });
  if (wheelButton) {
    await pressElement(wheelButton);
  }
  fireEvent(screen.getAllByLabelText(label).at(-1), 'valueChange', value);
  await (wheelButton ? pressButton('Done') : advanceTime());
}

export async function setOnline(isOnline) {
  NetInfo.refresh.mockResolvedValue({ isConnected: isOnline });
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  await act(async () => {
    listener({ isConnected: isOnline, isInternetReachable: isOnline });
  });
  await advanceTime();
}
