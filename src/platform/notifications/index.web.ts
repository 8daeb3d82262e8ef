import sound from '../../../assets/alarm.wav';

import type { Notifications } from './types';

const nothing = async (): Promise<void> => {};

let element: HTMLAudioElement | undefined;
const bell = (): HTMLAudioElement => (element ??= new Audio(sound));

/** A browser schedules nothing: the open page rings. */
export const notifications: Notifications = {
  // A page may make no sound until it has been touched.
  access: async () => (navigator.userActivation.hasBeenActive ? 'pageOnly' : 'untouchedPage'),
  improve: nothing,
  pendingIds: async () => [],
  schedule: nothing,
  cancel: nothing,
  shownIds: async () => [],
  dismiss: nothing,
  onOpen: () => () => {},

  arm() {
    bell();
    // Safari plays an element later only if it was loaded during a tap.
    const load = (): void => void (bell().paused && bell().load());
    document.addEventListener('click', load, { once: true, capture: true });
    return () => document.removeEventListener('click', load, { capture: true });
  },

  ring() {
    bell().currentTime = 0;
    // Refused on an untouched page, which the timer has said.
    bell().play().catch(nothing);
    return () => bell().pause();
  },
};
