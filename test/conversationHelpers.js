import { createPlayedJourney } from './factories';
import { advanceTime, pressControl, renderWithJourneys, typeText } from './renderApp';

export async function resumeConversation() {
  const services = await renderWithJourneys([createPlayedJourney({ mode: 'conversation' })]);
  await pressControl('Resume');
  return services;
}

export async function sendMessage(text) {
  await typeText('Message', text);
  await pressControl('Send');
}

export async function startHandsFree() {
  const services = await resumeConversation();
  await pressControl('Hands-free', 'switch');
  await advanceTime(1500);
  return services;
}
