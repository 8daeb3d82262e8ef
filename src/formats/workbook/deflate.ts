// Deflate (RFC 1951) with its fixed codes. fflate and pako index every byte, which on a phone is
// most of an export's time. A sheet's rows are so alike that one guess at each repeat does.

const SHORTEST = 4;
const LONGEST = 258;
const FARTHEST = 32_768;
const END_OF_BLOCK = 256;

/** Bits in the order in which they are written, above five bits that count them. */
type Code = number;

function codeOf(huffman: number, length: number, extra = 0, extraLength = 0): Code {
  let reversed = 0;
  for (let bit = 0; bit < length; bit++) reversed = (reversed << 1) | ((huffman >> bit) & 1);
  return (((extra << length) | reversed) << 5) | (length + extraLength);
}

function symbolCode(symbol: number, extra?: number, extraLength?: number): Code {
  if (symbol < 144) return codeOf(0x30 + symbol, 8);
  if (symbol < 256) return codeOf(0x190 + symbol - 144, 9);
  if (symbol < 280) return codeOf(symbol - 256, 7, extra, extraLength);
  return codeOf(0xc0 + symbol - 280, 8, extra, extraLength);
}

const LITERALS = Array.from({ length: END_OF_BLOCK + 1 }, (_, symbol) => symbolCode(symbol));

const LENGTHS = Array.from({ length: LONGEST + 1 }, (_, length) => {
  if (length === LONGEST) return symbolCode(285);
  const over = Math.max(0, length - 3);
  const extraLength = Math.max(0, 29 - Math.clz32(over));
  const symbol = 257 + 4 * extraLength + (over >> extraLength);
  return symbolCode(symbol, over & ((1 << extraLength) - 1), extraLength);
});

const DISTANCE_SYMBOLS = Array.from({ length: 30 }, (_, symbol) => codeOf(symbol, 5));

function distanceCode(distance: number): Code {
  const over = distance - 1;
  const extraLength = over < 4 ? 0 : 30 - Math.clz32(over);
  const symbol = DISTANCE_SYMBOLS[2 * extraLength + (over >> extraLength)]!;
  return symbol + ((over & ((1 << extraLength) - 1)) << 10) + extraLength;
}

/** Packs one piece of a stream. The pieces that it gives, in order, are that stream. */
export function deflated(bytes: Uint8Array, isLast: boolean): Uint8Array<ArrayBuffer> {
  const size = bytes.length;
  const packed = new Uint8Array(size + (size >> 3) + 8);
  let written = 0;
  let bits = 0;
  let bitCount = 0;
  const write = (code: Code): void => {
    bits |= (code >> 5) << bitCount;
    for (bitCount += code & 31; bitCount >= 8; bitCount -= 8, bits >>= 8) packed[written++] = bits;
  };

  write(codeOf(0b010, 3));
  const lastSeen = new Int32Array(4096).fill(-FARTHEST - 1);
  for (let at = 0; at < size; ) {
    let end = at;
    let from = 0;
    if (at + SHORTEST <= size) {
      const hash =
        (bytes[at]! * 1499 + bytes[at + 1]! * 131 + bytes[at + 2]! * 11 + bytes[at + 3]!) & 4095;
      from = lastSeen[hash]!;
      lastSeen[hash] = at;
      const limit = at - from > FARTHEST ? at : at + LONGEST < size ? at + LONGEST : size;
      while (end < limit && bytes[from] === bytes[end]) {
        from++;
        end++;
      }
    }
    if (end - at < SHORTEST) write(LITERALS[bytes[at++]!]!);
    else {
      write(LENGTHS[end - at]!);
      write(distanceCode(end - from));
      at = end;
    }
  }
  write(LITERALS[END_OF_BLOCK]!);

  // An empty stored block ends the piece on a whole byte.
  write(codeOf(isLast ? 0b100 : 0, 3));
  if (bitCount > 0) packed[written++] = bits;
  packed.set([0, 0, 0xff, 0xff], written);
  return packed.slice(0, written + 4);
}
