import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from './types';

// A browser gives no sign that a download has finished reading its address.
const DOWNLOAD_GRACE_MS = 60_000;
// Each read is a trip to another process, and a browser decodes far faster than a phone.
const READ_BYTES = 4 * 1024 * 1024;

export const files: Files = {
  async share({ name, mimeType, pieces }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(pieces as BlobPart[], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
  },

  async pick() {
    // Without `base64: false` the picker reads the whole file before it answers.
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    const { name, size } = file;
    return {
      name,
      size,
      async read(take) {
        for (let start = 0; start < size; start += READ_BYTES) {
          const piece = await file.slice(start, start + READ_BYTES).arrayBuffer();
          await take(new Uint8Array(piece), (start + piece.byteLength) / size);
        }
      },
    };
  },
};
