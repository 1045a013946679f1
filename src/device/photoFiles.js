import { Directory, File, Paths } from 'expo-file-system';

// Worked out on each use, as iOS moves the app's folder in an update.
const folder = () => new Directory(Paths.document, 'photos');
const fileNamed = (name) => new File(folder(), name);

function placeFor(name) {
  folder().create({ idempotent: true });
  return fileNamed(name);
}

export const createPhotoFiles = () => ({
  async list() {
    const entries = folder().exists ? folder().list() : [];
    return entries.map((entry) => entry.name);
  },

  async size(name) {
    const file = fileNamed(name);
    return file.exists ? file.size : null;
  },

  read: async (name) => fileNamed(name).bytes(),
  write: async (name, bytes) => placeFor(name).write(bytes),
  copyIn: async (name, uri) => new File(uri).copy(placeFor(name)),

  async remove(name) {
    const file = fileNamed(name);
    if (file.exists) file.delete();
  },

  // An address that an image can show until it is released, or null when the file is missing.
  async borrow(name) {
    const file = fileNamed(name);
    return file.exists ? { uri: file.uri, release() {} } : null;
  },
});
