import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { emptied, writeInto } from './cache';
import { incoming, takeIn } from './inbox';
import type { Files } from './types';

export const files: Files = {
  async share(file) {
    // The receiving app may still be reading when the sheet closes, so a file stays until the next.
    const { uri } = await writeInto('outbox', file);
    await shareAsync(uri, { mimeType: file.mimeType, dialogTitle: file.name });
  },

  eraseCopies() {
    emptied('outbox');
    emptied('print');
  },

  async pick() {
    // Android's file providers disagree on types, so any file is offered and judged by content.
    // The picker's own copy would be made on the main thread, whatever the size.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;
    return incoming(asset.name, asset.size ?? 0, takeIn(new File(asset.uri)));
  },
};
