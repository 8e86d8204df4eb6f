import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

/** Resolves to false when the user cancels. */
async function openShareSheet(content) {
  const { success } = await Share.open({ ...content, failOnCancel: false });
  return success;
}

export function createSharingService() {
  return {
    shareText: (text) => openShareSheet({ message: text }),
    async shareFile({ fileName, mimeType, text }) {
      // The library's Android FileProvider serves no other private directory. The file is left for
      // the OS to evict, because the receiving app reads it after the share sheet has closed.
      const file = new File(Paths.cache, fileName);
      file.write(text);
      return openShareSheet({ url: file.uri, type: mimeType });
    },
  };
}
