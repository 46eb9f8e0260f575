import { File } from 'expo-file-system';
import { Share } from 'react-native';
import { mockNativeModule } from '../../test/nativeModules';
import { sharing } from '../../src/services/sharing';

/** Resolves to the file that the share sheet received. */
async function shareFile(fileName) {
  const { shareAsync } = mockNativeModule('ExpoSharing', { shareAsync() {} });
  await sharing.shareFile({ fileName, mimeType: 'text/markdown', text: '# Kelionė' });
  return new File(shareAsync.mock.lastCall[0]);
}

test('shares a file that holds the text', async () => {
  expect((await shareFile('journal.md')).textSync()).toBe('# Kelionė');
});

test('removes the previous export when sharing another', async () => {
  const firstFile = await shareFile('first.md');

  await shareFile('second.md');

  expect(firstFile.exists).toBe(false);
});

test('removes the last export on request', async () => {
  const file = await shareFile('journal.md');

  sharing.removeSharedFiles();

  expect(file.exists).toBe(false);
});

test('shares text as a message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue();

  await sharing.shareText('K7MP4X');

  expect(Share.share).toHaveBeenCalledWith({ message: 'K7MP4X' });
});

test('copies text to the clipboard', async () => {
  const { setStringAsync } = mockNativeModule('ExpoClipboard', {
    setStringAsync: async () => true,
  });

  await sharing.copyText('K7MP4X');

  expect(setStringAsync).toHaveBeenCalledWith('K7MP4X', {});
});
