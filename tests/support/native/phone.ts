import { tempFolder } from '../sqlite';

/** What the faked parts of the phone hold and have been asked to do. Tests read and set it. */
export const phone = {};

export function resetPhone() {
  Object.assign(phone, {
    databaseFolder: tempFolder(),
    locale: {
      languageTag: 'en-GB',
      regionCode: 'GB',
      decimalSeparator: '.',
      temperatureUnit: 'celsius',
    },
    uses24hourClock: true,
    /** `{ name, mimeType, bytes }` for each file given to the share sheet. */
    shared: [],
    /** `{ name, content }` for the document picker to answer with, or null to cancel. */
    fileToPick: null,
    /** The options of each Android date or time dialog that is waiting for an answer. */
    dialogs: [],
    buzzes: 0,
    wakeLocks: 0,
  });
}
