// Stands in for what needs a phone, below the app's own platform files. SQLite is real.
import { resetPurchases } from '../fake-billing';

import './notifications';
import { resetFiles } from './file-system';
import { resetPhone } from './phone';

beforeEach(() => {
  resetPhone();
  resetFiles();
  resetPurchases();
});

jest.mock('expo-iap/build/ExpoIapModule', () => require('../fake-billing').iapModule);
jest.mock('expo-sqlite/kv-store', () => require('../fake-billing').keyValueModule);

jest.mock('expo-sqlite', () => {
  const { testDisk } = require('../sqlite');
  const { phone } = require('./phone');
  return {
    get defaultDatabaseDirectory() {
      return phone.databaseFolder;
    },
    async openDatabaseAsync(name) {
      const db = await testDisk(phone.databaseFolder).open(name);
      return {
        databasePath: db.path,
        execAsync: db.exec,
        closeAsync: db.close,
        prepareAsync: async (sql) => ({
          async executeAsync(values) {
            const rows = await db.query(sql, values);
            return { getAllAsync: async () => rows };
          },
          finalizeAsync: async () => {},
        }),
      };
    },
  };
});

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));

const mockModule = (nativeModule) => ({ __esModule: true, default: nativeModule });

jest.mock('expo-localization/build/ExpoLocalization', () => {
  const { phone } = require('./phone');
  return mockModule({
    getLocales: () => [phone.locale],
    getCalendars: () => [{ uses24hourClock: phone.uses24hourClock, timeZone: phone.timeZone }],
  });
});

jest.mock('../../../node_modules/expo-linking/build/ExpoLinking', () =>
  mockModule({ getLinkingURL: () => require('./phone').phone.launchAddress }),
);

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: async () => void require('./phone').phone.buzzes++,
}));

jest.mock('expo-keep-awake', () => {
  const { useEffect } = require('react');
  const { phone } = require('./phone');
  return {
    useKeepAwake() {
      useEffect(() => {
        phone.wakeLocks++;
        return () => void phone.wakeLocks--;
      }, []);
    },
  };
});

jest.mock('../../../node_modules/expo-file-system/src/ExpoFileSystem', () =>
  mockModule(require('./file-system').fileSystemModule),
);
jest.mock('expo-sharing/build/SharingNativeModule', () => mockModule(require('./dialogs').sharing));
jest.mock('expo-print/build/ExponentPrint', () => mockModule(require('./dialogs').print));
jest.mock('expo-document-picker/build/ExpoDocumentPicker', () =>
  mockModule(require('./dialogs').documentPicker),
);

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () =>
  mockModule(require('./dialogs').androidPicker('date')),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () =>
  mockModule(require('./dialogs').androidPicker('time')),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);
jest.mock('@react-native-community/datetimepicker/src/specs/DateTimePickerNativeComponent', () =>
  mockModule('RNDateTimePicker'),
);

jest.mock('react-native-webview', () => {
  const { View } = require('react-native');
  return { WebView: (props) => <View testID="web-view" {...props} /> };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});
