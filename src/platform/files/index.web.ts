import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from './types';

// A browser gives no sign that a download has finished reading its address.
const DOWNLOAD_GRACE_MS = 60_000;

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
    const bytes = async (): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer());
    return { name: file.name, size: file.size, bytes };
  },
};
