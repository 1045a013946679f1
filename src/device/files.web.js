import { getDocumentAsync } from 'expo-document-picker';

// A browser gives no sign of when a download has started reading its address.
const DOWNLOAD_ADDRESS_LIFE_MS = 60_000;

function download(blob, name) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_ADDRESS_LIFE_MS);
}

export const createFiles = () => ({
  pickFolder: null,

  async pick() {
    const { assets } = await getDocumentAsync({ base64: false });
    if (!assets?.length) return null;

    const [{ file, uri }] = assets;
    return {
      name: file.name,
      size: file.size,
      read: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      close: async () => URL.revokeObjectURL(uri),
    };
  },

  async create(name, mimeType) {
    // The browser can move blobs to disk, which it cannot do with arrays.
    const parts = [];
    return {
      write: async (bytes) => void parts.push(new Blob([bytes])),
      async share() {
        const blob = new Blob(parts.splice(0), { type: mimeType });
        // A blob that found no room fails only once it is read.
        await blob.slice(-1).arrayBuffer();
        download(blob, name);
      },
      discard: async () => void parts.splice(0),
    };
  },
});
