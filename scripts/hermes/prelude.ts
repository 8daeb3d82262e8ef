// Gives the desktop VM what the app's newer Hermes has, and the decoder that Expo installs.
import { TextDecoder } from 'expo/src/winter/TextDecoder';

declare const print: (line: string) => void;

type Test = (item: unknown, index: number, items: unknown[]) => unknown;

function supply(target: object, members: Record<string, unknown>): void {
  for (const [name, value] of Object.entries(members)) {
    if (!(name in target)) Object.defineProperty(target, name, { value, writable: true });
  }
}

function findLastIndex(this: unknown[], test: Test): number {
  let index = this.length - 1;
  while (index >= 0 && !test(this[index], index, this)) index--;
  return index;
}

function at(this: ArrayLike<unknown>, index: number): unknown {
  return this[index < 0 ? this.length + index : index];
}

class TextEncoder {
  encode(text = ''): Uint8Array {
    const whole = text.replace(/[\ud800-\udbff][\udc00-\udfff]?|[\udc00-\udfff]/g, (units) =>
      units.length === 2 ? units : '\ufffd',
    );
    const latin = unescape(encodeURIComponent(whole));
    const bytes = new Uint8Array(latin.length);
    for (let index = 0; index < bytes.length; index++) bytes[index] = latin.charCodeAt(index);
    return bytes;
  }
}

supply(globalThis, { TextDecoder, TextEncoder, console: { log: print } });
supply(Object, {
  hasOwn: (object: object, key: string) => Object.prototype.hasOwnProperty.call(object, key),
});
supply(String.prototype, { at });
supply(Object.getPrototypeOf(Uint8Array.prototype), { at });
supply(Array.prototype, {
  at,
  findLastIndex,
  findLast(this: unknown[], test: Test) {
    return this[findLastIndex.call(this, test)];
  },
});
