import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// Where the picker leaves its copy of each chosen file.
const PICKED_FOLDER = 'DocumentPicker';
const OUTGOING_FOLDER = 'outgoing';

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

async function pickFolder() {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error.code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}

export function createFiles(system = process.env.EXPO_OS) {
  const inUse = new Set();

  return {
    // Many of Android's share sheets cannot save a file. An iPhone's always can.
    pickFolder: system === 'android' ? pickFolder : null,

    // Any type may be chosen, as providers label CSV and calendar files in many ways.
    async pick() {
      if (inUse.size === 0) deleteIfPresent(new Directory(Paths.cache, PICKED_FOLDER));
      const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      if (canceled) return null;

      const file = new File(assets[0].uri);
      const handle = file.open(FileMode.ReadOnly);
      inUse.add(handle);
      return {
        name: assets[0].name,
        size: file.size,
        async read(offset, length) {
          handle.offset = offset;
          return handle.readBytes(length);
        },
        async close() {
          if (inUse.delete(handle)) handle.close();
          deleteIfPresent(file);
        },
      };
    },

    async create(name, mimeType) {
      // The receiving app may read a file long after the share sheet has closed, so each
      // stays until the next of its type replaces it.
      const folder = new Directory(Paths.cache, OUTGOING_FOLDER, name.split('.').pop());
      deleteIfPresent(folder);
      const file = new File(folder, name);
      file.create({ intermediates: true });
      let handle = file.open(FileMode.WriteOnly);

      function finish() {
        handle?.close();
        handle = null;
      }

      return {
        write: async (bytes) => handle.writeBytes(bytes),
        async share() {
          finish();
          await shareAsync(file.uri, { mimeType });
        },
        async saveIn(chosenFolder) {
          finish();
          await file.copy(chosenFolder, { overwrite: true });
          file.delete();
        },
        async discard() {
          finish();
          deleteIfPresent(file);
        },
      };
    },
  };
}
