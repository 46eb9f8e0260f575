import { localization } from '../../src/services/localization';
import { sharing } from '../../src/services/sharing';
import { createFakeKeepAwake } from '../fakes/keepAwake';
import { createFakeLayoutDirection } from '../fakes/layoutDirection';
import { createFakeReminders } from '../fakes/reminders';
import { createFakeSpeechSynthesis } from '../fakes/speechSynthesis';

function downloadFile({ fileName, mimeType, text }) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

/** Replaces the services whose native modules throw or do nothing in a browser. */
export function createBrowserServices() {
  return {
    keepAwake: createFakeKeepAwake(),
    localization: { ...localization, ...createFakeLayoutDirection() },
    reminders: createFakeReminders(),
    sharing: {
      copyText: sharing.copyText,
      shareText: (text) => downloadFile({ fileName: 'aroha.txt', mimeType: 'text/plain', text }),
      shareFile: downloadFile,
      removeSharedFiles() {},
    },
    speechSynthesis: createFakeSpeechSynthesis(),
  };
}
