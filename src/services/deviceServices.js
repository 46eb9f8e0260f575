import { loadFonts } from './fonts';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { localization } from './localization';
import { network } from './network';
import { random } from './random';
import { reminders } from './reminders';
import { sharing } from './sharing';
import { speechSynthesis } from './speech/speechSynthesis';

/** Adapters over native modules that need no configuration. */
export const deviceServices = {
  haptics,
  keepAwake,
  lifecycle,
  links,
  loadFonts,
  localization,
  network,
  random,
  reminders,
  sharing,
  speechSynthesis,
};
