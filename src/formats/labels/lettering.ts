import { type Html, html } from '../page/html';
import { type Face, widthOf, withEllipsis } from '../page/measure';

/** Room for some text. Like every length on a label, these are in tenths of a millimetre. */
export interface Room {
  face: Face;
  width: number;
  height: number;
  /** The greatest type size, and the least, at which what is still too long ends in an ellipsis. */
  sizes: [most: number, least: number];
}

export interface Block {
  face: Face;
  size: number;
  lines: string[];
  height: number;
}

const LEADING = 1.08;
// From the top of a line to its baseline, in ems.
const ASCENT = 0.86;
// More than any room on a label holds.
const MOST_CHARACTERS = 200;

function wrapped(pieces: string[], face: Face, ems: number): string[] {
  const lines = [''];
  for (const piece of pieces) {
    const line = lines.at(-1)!;
    if (line && widthOf((line + piece).trimEnd(), face) > ems) lines.push(piece);
    else lines[lines.length - 1] = line + piece;
  }
  return lines.map((line) => line.trim()).filter(Boolean);
}

/** As many lines as at the full width, but of even length, so that no word is left alone. */
function balanced(pieces: string[], face: Face, ems: number): string[] {
  const { length } = wrapped(pieces, face, ems);
  let narrowed = ems;
  while (
    length > 1 &&
    narrowed > ems / 2 &&
    wrapped(pieces, face, narrowed * 0.95).length === length
  ) {
    narrowed *= 0.95;
  }
  return wrapped(pieces, face, narrowed);
}

/** Sets text as large as its room allows. A word is broken only where it would otherwise be tiny. */
export function fitted(text: string | null, { face, width, height, sizes }: Room): Block {
  const [most, least] = sizes;
  const spaced = (text ?? '').normalize().trim().replace(/\s+/g, ' ');
  const plain = [...spaced].slice(0, MOST_CHARACTERS).join('');
  const words = plain.match(/[^ -]*-+ ?|[^ -]+ ?/g) ?? [];
  const sizeToFill = (piece: string): number => width / widthOf(piece.trimEnd(), face);
  const [oneLine, wholeWords] = [sizeToFill(plain), Math.min(...words.map(sizeToFill))];
  // One line looks better than two in slightly larger type.
  const largest = oneLine >= most * 0.75 ? oneLine : wholeWords >= least ? wholeWords : most;

  for (let size = Math.floor(Math.min(most, largest)); ; size--) {
    const ems = width / size;
    const pieces = words.flatMap((word) => (sizeToFill(word) < size ? [...word] : word));
    const room = Math.max(1, Math.floor(height / (size * LEADING)));
    const all = wrapped(pieces, face, ems);
    if (all.length > room && size > least) continue;
    const lines =
      all.length > room
        ? [...all.slice(0, room - 1), withEllipsis(all[room - 1]!, face, ems)]
        : balanced(pieces, face, ems);
    return { face, size, lines, height: lines.length * size * LEADING };
  }
}

/** One line, from its baseline. */
export function line(text: string | null, face: Face, size: number, x: number, y: number): Html {
  return html`${text && html`<text class="${face}" font-size="${size}" x="${x}" y="${Math.round(y)}">${text}</text>`}`;
}

/** Blocks one above the other, around the height `middle`. */
export function stack(blocks: Block[], x: number, middle: number, gap: number): Html {
  const filled = blocks.filter(({ lines }) => lines.length > 0);
  let top = middle - filled.reduce((sum, { height }) => sum + height + gap, -gap) / 2;
  const drawn = filled.map(({ face, size, lines, height }) => {
    const first = top + size * ASCENT;
    top += height + gap;
    return lines.map((text, at) => line(text, face, size, x, first + at * size * LEADING));
  });
  return html`${drawn}`;
}
