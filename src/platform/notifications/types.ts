import type { Pending } from '@/domain/notifications';

/** How far an alarm can be trusted to ring. The last two are a browser's. */
export type Access =
  'full' | 'inexact' | 'muted' | 'unasked' | 'refused' | 'pageOnly' | 'untouchedPage';

/** The device's own notifications. Nothing here reaches a server. */
export interface Notifications {
  access(): Promise<Access>;
  /** Shows the system's prompt, or the page of its settings, that lifts this limit. */
  improve(access: Access): Promise<void>;
  pendingIds(): Promise<string[]>;
  /** Takes the place of any with the same id. */
  schedule(pending: Pending): Promise<void>;
  cancel(ids: string[]): Promise<void>;
  /** Those that were delivered and are still in the tray. */
  shownIds(): Promise<string[]>;
  dismiss(ids: string[]): Promise<void>;
  /** Hears of each tapped notification, also the one that started the app. Gives the way to stop. */
  onOpen(listener: (batchId: string) => void): () => void;
  /** Readies the sound, while an alarm is to come. Gives the way to stop. */
  arm(): () => void;
  /** Sounds an alarm that is on the screen. Gives the way to silence it. */
  ring(alarm: Pending): () => void;
}
