const LIMIT = 120;

/** As much of a text as a card or a notification has room for. It never splits an emoji. */
export function brief(text: string): string {
  if (text.length <= LIMIT) return text;
  return `${text.slice(0, LIMIT - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}
