import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

import { UNDO_MS } from '@/domain/edits/edit';
import { messageOf } from '@/domain/refusal';

export interface Toast {
  /** A toast takes the place of the last one on its topic, so that they never pile up. */
  topic: string;
  message: string;
  isError?: boolean;
  onUndo?(): void;
}

let showing: Toast[] = [];
const listeners = new Set<() => void>();

function setShowing(toasts: Toast[]): void {
  showing = toasts;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Newest first. */
export const useToasts = (): Toast[] => useSyncExternalStore(subscribe, () => showing);

function dismiss(isOver: (toast: Toast) => boolean): void {
  if (showing.some(isOver)) setShowing(showing.filter((toast) => !isOver(toast)));
}

function show(toast: Toast, duration: number): void {
  setShowing([toast, ...showing.filter(({ topic }) => topic !== toast.topic)]);
  AccessibilityInfo.announceForAccessibility(toast.message);
  setTimeout(() => dismiss((shown) => shown === toast), duration);
}

export function dismissToast(topic: string): void {
  dismiss((toast) => toast.topic === topic);
}

export function showToast(message: string): void {
  show({ topic: 'news', message }, 3_000);
}

export function showError(error: unknown): void {
  show({ topic: 'news', message: messageOf(error), isError: true }, 8_000);
}

/** Offers Undo for ten seconds, and says so if `undo` fails. */
export function showUndo(
  message: string,
  undo: () => Promise<unknown>,
  topic: string = message,
): void {
  let isUsed = false;
  const onUndo = (): void => {
    if (isUsed) return;
    isUsed = true;
    dismissToast(topic);
    undo().catch(showError);
  };
  dismissToast('news');
  show({ topic, message, onUndo }, UNDO_MS);
}
