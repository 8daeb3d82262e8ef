import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from './types';

export const files: Files = {
  async share({ name, mimeType, pieces }) {
    // The receiving app may still be reading when the sheet closes, so a file stays until the next.
    const outbox = new Directory(Paths.cache, 'outbox');
    if (outbox.exists) outbox.delete();
    outbox.create();
    const file = new File(outbox, name);
    file.create();
    for (const piece of pieces) file.write(piece, { append: true });
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  async pick() {
    // Android's file providers disagree on types, so any file is offered and judged by content.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const copy = new File(asset.uri);
    return { name: asset.name, size: copy.size, bytes: () => copy.bytes() };
  },
};
