import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

export function createFilesService() {
  return {
    /** Resolves to null when the user cancels. The content is loaded only by `readText`. */
    async pickFile() {
      const { canceled, assets } = await getDocumentAsync({
        // Android providers report .json as application/json, application/octet-stream or a text
        // type, and the picker disables every file whose type does not match.
        type: '*/*',
        // Android would copy a file of any size on the UI thread; its content URI is readable as is.
        copyToCacheDirectory: Platform.OS === 'ios',
      });
      if (canceled) return null;

      const [{ name, size, uri }] = assets;
      const file = new File(uri);
      return { name, byteCount: size ?? file.size, readText: () => file.text() };
    },
  };
}
