import * as Clipboard from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

function removeSharedFiles() {
  const directory = getExportDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

// The file outlives the call, because an Android share target may read it later.
async function shareFile({ fileName, mimeType, text }) {
  removeSharedFiles();
  const file = new File(getExportDirectory(), fileName);
  file.create({ intermediates: true });
  file.write(text);
  await Sharing.shareAsync(file.uri, { mimeType });
}

export const sharing = {
  shareText: (text) => Share.share({ message: text }),
  copyText: (text) => Clipboard.setStringAsync(text),
  shareFile,
  removeSharedFiles,
};
