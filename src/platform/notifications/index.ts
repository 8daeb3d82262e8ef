import { escapeText } from 'entities/escape';
import { Linking, Platform, Vibration } from 'react-native';
import notifee, {
  AlarmType,
  type AndroidChannel,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from 'react-native-notify-kit';

import type { Pending } from '@/domain/notifications';

import { storage } from '../storage';

import type { Access, Notifications } from './types';

const IS_ANDROID = Platform.OS === 'android';
const LAST_TAP = 'lastNotificationTap';
const BUZZES = [0, 600, 400, 600, 400, 600];

// The sound and the icon are put in the native projects by plugins/alarms.js.
const CHANNELS: Record<Pending['kind'], AndroidChannel> = {
  alarm: {
    id: 'alarm',
    name: 'Brew-day alarms',
    importance: AndroidImportance.HIGH,
    sound: 'alarm',
  },
  reminder: { id: 'reminder', name: 'Reminders', sound: 'default' },
};

function notificationOf({ id, kind, at, batchId, title, body }: Pending): Notification {
  const isAlarm = kind === 'alarm';
  // On Android the library reads both texts as HTML.
  const plain = (text: string): string => (IS_ANDROID ? escapeText(text) : text);
  return {
    id,
    title: plain(title),
    body: plain(body),
    data: { batchId, tap: `${id}@${at}` },
    android: {
      channelId: kind,
      category: isAlarm ? AndroidCategory.ALARM : AndroidCategory.REMINDER,
      smallIcon: 'notification',
      pressAction: { id: 'default', launchActivity: 'default' },
      // Before Android 8 there are no channels.
      importance: CHANNELS[kind].importance,
      sound: CHANNELS[kind].sound,
    },
    ios: {
      sound: isAlarm ? 'alarm.wav' : 'default',
      threadId: batchId,
      // An open app shows the alarm itself.
      foregroundPresentationOptions: { sound: true, list: true, banner: !isAlarm },
    },
  };
}

async function access(): Promise<Access> {
  const { authorizationStatus, android, ios } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
  if (authorizationStatus === AuthorizationStatus.DENIED) return 'refused';
  if (!ios.sound || (await notifee.isChannelBlocked('alarm'))) return 'muted';
  return android.alarm === AndroidNotificationSetting.DISABLED ? 'inexact' : 'full';
}

let hearOpen: ((batchId: string) => void) | null = null;
let opening = Promise.resolve();

// One tap can come as an event, as the initial notification, and on Android again at a later launch.
function open(notification?: Notification): void {
  const { batchId, tap } = notification?.data ?? {};
  if (!hearOpen || typeof batchId !== 'string' || typeof tap !== 'string') return;
  const listener = hearOpen;
  opening = opening
    .then(async () => {
      if ((await storage.getItem(LAST_TAP)) === tap) return;
      listener(batchId);
      await storage.setItem(LAST_TAP, tap);
    })
    .catch(() => {});
}

function hear({ type, detail }: Event): void {
  if (type === EventType.PRESS) open(detail.notification);
}

// A tap that brings the app forward comes as a background event, on both systems.
notifee.onBackgroundEvent(async (event) => hear(event));

export const notifications: Notifications = {
  access,

  async improve(limit) {
    if (limit === 'unasked') await notifee.requestPermission({ badge: false, carPlay: false });
    else if (limit === 'inexact') await notifee.openAlarmPermissionSettings();
    else await (IS_ANDROID ? notifee.openNotificationSettings() : Linking.openSettings());
  },

  pendingIds: () => notifee.getTriggerNotificationIds(),

  async schedule(pending) {
    await notifee.createChannel(CHANNELS[pending.kind]);
    // Doze spaces other exact alarms minutes apart, which is too slow for a boil.
    const type =
      pending.kind === 'alarm'
        ? AlarmType.SET_ALARM_CLOCK
        : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
    await notifee.createTriggerNotification(notificationOf(pending), {
      type: TriggerType.TIMESTAMP,
      timestamp: pending.at,
      alarmManager: { type },
    });
  },

  cancel: (ids) => notifee.cancelTriggerNotifications(ids),

  shownIds: async () => (await notifee.getDisplayedNotifications()).flatMap(({ id }) => id ?? []),

  dismiss: (ids) => notifee.cancelDisplayedNotifications(ids),

  onOpen(listener) {
    hearOpen = listener;
    const stop = notifee.onForegroundEvent(hear);
    void notifee.getInitialNotification().then((it) => open(it?.notification));
    return () => {
      hearOpen = null;
      stop();
    };
  },

  arm: () => () => {},

  // The notification makes the sound, so it is shown now if Android would be late with it.
  ring(alarm) {
    Vibration.vibrate(BUZZES);
    const showIfLate = async (): Promise<void> => {
      if ((await access()) !== 'inexact') return;
      if (!(await notifee.getTriggerNotificationIds()).includes(alarm.id)) return;
      await notifee.cancelTriggerNotification(alarm.id);
      await notifee.displayNotification(notificationOf(alarm));
    };
    showIfLate().catch(() => {});
    return () => {
      Vibration.cancel();
      notifee.cancelDisplayedNotification(alarm.id).catch(() => {});
    };
  },
};
