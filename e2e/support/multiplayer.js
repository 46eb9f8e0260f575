import { expect } from '@playwright/test';

/** Creates a lobby from Home and returns its code. */
export async function createLobby(device, name) {
  const { t } = device;
  await device.pressButtons(t('multiplayer.title'));
  await device.getField(t('multiplayer.your_name')).fill(name);
  await device.pressButtons(t('multiplayer.create'));
  const label = await device.page
    .getByRole('img', { name: `${t('multiplayer.code_label')}:` })
    .getAttribute('aria-label');
  return label.split(':').at(-1).replaceAll(' ', '');
}

export async function joinLobby(device, name, code) {
  const { t } = device;
  await device.pressButtons(t('multiplayer.title'));
  await device.getField(t('multiplayer.your_name')).fill(name);
  await device.getField(t('multiplayer.code_label')).fill(code);
  await device.pressButtons(t('multiplayer.join'));
}

export async function setReady(device, intention) {
  const { t } = device;
  await device.pressButtons(t('lobby.write_question'));
  await device.getField(t('intention.field_label')).fill(intention);
  await device.pressButtons(t('lobby.confirm_ready'));
  await expect(device.getControl(t('lobby.my_question'))).toBeVisible();
}

/** Rolls the server's die until the turn passes to the player named `nextName`. */
export async function playTurn(device, nextName) {
  const { t } = device;
  const waitingButton = device.getControl(t('live.their_turn', { name: nextName }));
  await expect(async () => {
    if (!(await waitingButton.isVisible())) {
      await device.getControl(t('play.roll')).click({ timeout: 1000 });
    }
    await expect(waitingButton).toBeVisible({ timeout: 1000 });
  }).toPass();
}
