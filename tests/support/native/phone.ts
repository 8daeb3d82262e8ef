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
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    /** `{ name, mimeType, bytes }` for each file given to the share sheet. */
    shared: [],
    /** `{ name, content }` for the document picker to answer with, or null to cancel. */
    fileToPick: null,
    /** Whether the brewer chooses the folder, or closes its picker. */
    picksFolder: true,
    mayUseFolder: false,
    /** Where there is no room: null, 'folder' or 'everywhere'. */
    fullAt: null,
    /** Whether the folder gives back less than it was given. */
    losesLastByte: false,
    /** How many files have been copied. */
    copies: 0,
    hasCrashed: false,
    /** 'works', 'cancelled' or 'broken'. */
    printing: 'works',
    /** The name of each print job, with the options that its PDF was made with. */
    printed: [],
    /** The options of each Android date or time dialog that is waiting for an answer. */
    dialogs: [],
    /** What the app was started to open. */
    launchAddress: null,
    buzzes: 0,
    wakeLocks: 0,
  });
}
