/** Why a value could not be read, worded to follow the value: "is not a date". */
export class Unreadable {
  constructor(readonly reason: string) {}
}
export type Parser<Value> = (text: string) => Value | Unreadable;

export function quoted(text: string): string {
  const line = text.slice(0, 80).replace(/\s+/g, ' ');
  return `“${line.length > 40 ? `${line.slice(0, 39)}…` : line}”`;
}
