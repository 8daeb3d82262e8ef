// Stands in for react-native-notify-kit's native module, as its Java and Objective-C behave.
import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const EVENT = 'app.notifee.notification-event';
const PRESS = 1;
const STATUS = { unasked: -1, refused: 0, granted: 1 };
const [ALL, DISPLAYED, TRIGGER] = [0, 1, 2];

/** The phone's notification centre. Tests read and set it. */
export const centre = {};

beforeEach(() => {
  Object.assign(centre, {
    permission: 'unasked',
    /** What the brewer answers to the system's prompt. */
    answer: 'granted',
    isExact: true,
    hasSound: true,
    prompts: 0,
    /** The pages of the system's settings that were opened. */
    opened: [],
    channels: new Map(),
    /** `{ notification, trigger }` by id. */
    pending: new Map(),
    shown: new Map(),
    initial: null,
  });
});

async function getNotificationSettings() {
  const authorizationStatus = STATUS[centre.permission];
  return Platform.OS === 'ios'
    ? { authorizationStatus, ios: { sound: Number(centre.hasSound) } }
    : { authorizationStatus, android: { alarm: Number(centre.isExact) } };
}

async function cancel(ids, type) {
  for (const id of ids) {
    if (type !== DISPLAYED) centre.pending.delete(id);
    if (type !== TRIGGER) centre.shown.delete(id);
  }
}

function show(notification) {
  const hasChannel = Platform.OS === 'ios' || centre.channels.has(notification.android.channelId);
  if (centre.permission === 'granted' && hasChannel)
    centre.shown.set(notification.id, notification);
}

NativeModules.NotifeeApiModule = {
  addListener() {},
  removeListeners() {},
  getConstants: () => ({ ANDROID_API_LEVEL: Platform.OS === 'ios' ? 0 : 35 }),
  getNotificationSettings,
  requestPermission() {
    if (centre.permission === 'unasked') {
      centre.prompts++;
      centre.permission = centre.answer;
    }
    return getNotificationSettings();
  },
  openNotificationSettings: async () => void centre.opened.push('notifications'),
  openAlarmPermissionSettings: async () => void centre.opened.push('alarms'),
  createChannel: async (channel) => void centre.channels.set(channel.id, channel),
  isChannelBlocked: async () => !centre.hasSound,
  getTriggerNotificationIds: async () => [...centre.pending.keys()],
  async createTriggerNotification(notification, trigger) {
    centre.pending.set(notification.id, { notification, trigger });
  },
  displayNotification: async (notification) => show(notification),
  cancelAllNotificationsWithIds: (ids, type = ALL) => cancel(ids, type),
  cancelTriggerNotificationsWithIds: (ids) => cancel(ids, TRIGGER),
  getDisplayedNotifications: async () =>
    [...centre.shown].map(([id, notification]) => ({ id, notification })),
  cancelDisplayedNotificationsWithIds: (ids) => cancel(ids, DISPLAYED),
  cancelTriggerNotification: (id) => cancel([id], TRIGGER),
  cancelDisplayedNotification: (id) => cancel([id], DISPLAYED),
  async getInitialNotification() {
    const { initial } = centre;
    // Android reads it from the intent that started the app, as often as it is asked.
    if (Platform.OS === 'ios') centre.initial = null;
    return initial;
  },
};

/** Shows the notifications whose time has come. */
export function deliver() {
  for (const [id, { notification, trigger }] of centre.pending) {
    if (trigger.timestamp > Date.now()) continue;
    centre.pending.delete(id);
    show(notification);
  }
}

/** Taps a notification that is shown, while the app is "closed", "behind" or "open". */
export function tapNotification(id, app) {
  const detail = { notification: centre.shown.get(id), pressAction: { id: 'default' } };
  const event = { type: PRESS, detail };
  centre.shown.delete(id);
  centre.initial = detail;
  if (app === 'open') DeviceEventEmitter.emit(EVENT, event);
  else if (Platform.OS === 'android') AppRegistry.startHeadlessTask(1, EVENT, event);
  else if (app === 'behind') DeviceEventEmitter.emit(`${EVENT}-background`, event);
}
