// Stands in for what needs a phone, below the app's own platform files. SQLite is real.
import 'react-native-gesture-handler/jestSetup';

import { resetPurchases } from '../fake-billing';

import './notifications';
import { resetPhone } from './phone';

beforeEach(() => {
  resetPhone();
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

jest.mock('expo-localization', () => {
  const { phone } = require('./phone');
  return {
    getLocales: () => [phone.locale],
    getCalendars: () => [{ uses24hourClock: phone.uses24hourClock }],
  };
});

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

jest.mock('expo-sharing', () => ({
  async shareAsync(uri, { mimeType }) {
    const file = new (require('expo-file-system').File)(uri);
    require('./phone').phone.shared.push({ name: file.name, mimeType, bytes: await file.bytes() });
  },
}));

jest.mock('expo-document-picker', () => ({
  async getDocumentAsync() {
    const { File, Paths } = require('expo-file-system');
    const { fileToPick } = require('./phone').phone;
    if (!fileToPick) return { canceled: true, assets: null };
    const copy = new File(Paths.cache, fileToPick.name);
    copy.create({ overwrite: true, intermediates: true });
    copy.write(fileToPick.content);
    return { canceled: false, assets: [{ name: fileToPick.name, uri: copy.uri }] };
  },
}));

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="date-wheels" {...props} />,
    DateTimePickerAndroid: { open: (options) => require('./phone').phone.dialogs.push(options) },
  };
});

jest.mock('react-native-webview', () => {
  const { View } = require('react-native');
  return { WebView: (props) => <View testID="web-view" {...props} /> };
});

// The real one waits for a layout that never comes here. The app mounts a sheet only while it is open.
jest.mock('@gorhom/bottom-sheet', () => {
  const { View } = require('react-native');
  return { __esModule: true, default: ({ children }) => children, BottomSheetView: View };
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

// Reanimated's own mock, which Expo Router's test renderer installs, lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
