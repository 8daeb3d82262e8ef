// The native modules behind the system's own dialogs, as their Swift, Kotlin and Java behave.
import { randomUUID } from 'node:crypto';

import { Platform } from 'react-native';

import { bytesAt, failure, putFile } from './file-system';
import { phone } from './phone';

const isIos = Platform.OS === 'ios';
const nameIn = (uri) => decodeURIComponent(uri.split('/').at(-1));

/** iOS copies a file into the app before it says anything. Android lends an address. */
export const handOver = ({ name, content }) =>
  putFile(
    isIos
      ? `file:///mock/document/Inbox/${encodeURIComponent(name)}`
      : `content://mail/${randomUUID()}`,
    content,
  );

export const documentPicker = {
  async getDocumentAsync({ copyToCacheDirectory }) {
    const file = phone.fileToPick;
    if (!file) return { canceled: true, assets: null };
    let uri = handOver(file);
    if (copyToCacheDirectory) {
      phone.copies++;
      uri = putFile(`file:///mock/cache/DocumentPicker/${randomUUID()}`, file.content);
    }
    return { canceled: false, assets: [{ name: file.name, uri, size: bytesAt(uri).length }] };
  },
};

/** It answers alike whether the brewer sends the file or closes the sheet. */
export const sharing = {
  async shareAsync(uri, { mimeType }) {
    phone.shared.push({ name: nameIn(uri), mimeType, bytes: bytesAt(uri) });
  },
};

export const print = {
  async printToFileAsync(options) {
    const pdf = `%PDF ${JSON.stringify(options)}`;
    return { uri: putFile(`file:///mock/cache/Print/${randomUUID()}.pdf`, pdf), numberOfPages: 1 };
  },
  /** The job takes the file's name. Only iOS tells of a cancel. */
  async print({ uri }) {
    if (phone.printing === 'broken') throw failure('ERR_PRINTING_JOB_FAILED', 'No print service');
    if (phone.printing === 'cancelled' && isIos) throw failure('ERR_PRINT_INCOMPLETE');
    const options = JSON.parse(new TextDecoder().decode(bytesAt(uri)).slice('%PDF '.length));
    if (phone.printing === 'works') phone.printed.push({ name: nameIn(uri), ...options });
  },
};

/** One of Android's two dialogs. It waits in `phone.dialogs` for a timestamp, or null to cancel. */
export const androidPicker = (mode) => ({
  open: (options) =>
    new Promise((resolve) => {
      const answer = (timestamp) =>
        resolve(
          timestamp === null
            ? { action: 'dismissedAction' }
            : { action: `${mode}SetAction`, timestamp, utcOffset: 0 },
        );
      phone.dialogs.push({ ...options, mode, answer });
    }),
});
