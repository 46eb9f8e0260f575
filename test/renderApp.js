import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import App from '../App';
import { createFakeServices } from './fakeServices';

const TRANSITION_STEPS_MS = [1, 350, 350];
const ROLL_PHASE_DURATION_MS = 2000;
const ROLL_PHASE_COUNT = 3;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) });
  AccessibilityInfo.announceForAccessibility.mockClear();
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  await AsyncStorage.clear();
});

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

// React renders only between two calls of act, and one transition can start the next.
async function finishTransitions() {
  for (const stepMs of TRANSITION_STEPS_MS) {
    await advanceTime(stepMs);
  }
}

/** Runs `action`, then lets its promises, renders and transitions finish. */
export async function runAndSettle(action) {
  await act(async () => {
    action();
  });
  await finishTransitions();
}

export async function pressControl(name, role = 'button') {
  const control = screen.getAllByRole(role, { name }).at(-1);
  await runAndSettle(() => fireEvent.press(control));
}

export async function typeText(label, text) {
  const input = screen.getByLabelText(label);
  await runAndSettle(() => fireEvent.changeText(input, text));
}

/** Renders the real app over `services` and resolves to them. */
export async function renderApp(services = createFakeServices()) {
  render(<App services={services} />);
  await finishTransitions();
  return services;
}

/** Starts the app again with the same device storage and server. */
export async function restartApp({ api, network }) {
  await screen.unmountAsync();
  return renderApp({ ...createFakeServices(), api, network });
}

export async function renderAsGuest(services) {
  const renderedServices = await renderApp(services);
  await pressControl('Continue');
  await pressControl('Continue as a guest');
  return renderedServices;
}

export async function renderWithJourneys(journeys) {
  const services = await renderAsGuest();
  for (const journey of journeys) {
    await act(() => services.journals.getActive().journeys.writeJourney(journey.id, () => journey));
  }
  return services;
}

async function finishRollAnimation() {
  for (let phaseIndex = 0; phaseIndex < ROLL_PHASE_COUNT; phaseIndex += 1) {
    await advanceTime(ROLL_PHASE_DURATION_MS);
  }
}

export async function rollDie(services, roll) {
  services.random.nextIntegers.push(roll);
  await pressControl('Roll');
  await finishRollAnimation();
}

export function readStoredJourneys({ journals }) {
  const { journeys } = journals.getActive();
  return journeys.readJourneys(journeys.listSummaries().map(({ id }) => id));
}

export function getLastAnnouncement() {
  const { announceForAccessibility, announceForAccessibilityWithOptions } = AccessibilityInfo;
  const announceMessage =
    Platform.OS === 'ios' ? announceForAccessibilityWithOptions : announceForAccessibility;
  return announceMessage.mock.lastCall?.[0];
}
