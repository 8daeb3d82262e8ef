// As on Android, only the latest handler hears of it.
const handlers: (() => void)[] = [];

function intercept(event: Event): void {
  const latest = handlers.at(-1);
  if (!latest || !event.cancelable) return;
  event.preventDefault();
  latest();
}

// In the capture phase, since a text input stops its key events from bubbling.
document.addEventListener('keydown', (event) => event.key === 'Escape' && intercept(event), true);

// The browser's Back button, in a browser that lets a page decline it.
window.navigation?.addEventListener('navigate', (event) => {
  if (event.navigationType === 'traverse' && event.userInitiated) intercept(event);
});

export function interceptBack(onBack: () => void): () => void {
  handlers.push(onBack);
  return () => void handlers.splice(handlers.lastIndexOf(onBack), 1);
}
