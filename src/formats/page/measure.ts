import { remembered } from '@/domain/remembered';

import { faces, measured } from '../../../assets/typefaces.json';

export type Face = keyof typeof faces;

const PLACES = new Map([...measured].map((letter, at) => [letter, at]));

/** The device's own type draws what ours lacks, so these err on the wide side. */
function unmeasuredWidth(letter: string): number {
  if (letter.length > 1 || (letter >= '\u2190' && letter < '\u2c00')) return 1300;
  return letter < '\u0530' ? 750 : 1050;
}

// A page has few words that differ, and each is measured for several layouts.
const measurerOf = remembered((face: Face) =>
  remembered((text: string) => {
    const { widths } = faces[face];
    let width = 0;
    for (const letter of text) width += widths[PLACES.get(letter) ?? -1] ?? unmeasuredWidth(letter);
    return width / 1000;
  }),
);

/** How wide a line of text prints, in ems. */
export const widthOf = (text: string, face: Face): number => measurerOf(face)(text);

/** The line with an ellipsis after it, shortened until both fit. */
export function withEllipsis(line: string, face: Face, ems: number): string {
  const letters = [...line.trimEnd()];
  let over = widthOf(`${letters.join('')}…`, face) - ems;
  while (letters.length > 0 && over > 0) over -= widthOf(letters.pop()!, face);
  return `${letters.join('').trimEnd()}…`;
}

/**
 * The first `most` lines into which a page would break the text. They keep their spaces and line
 * breaks, so that joined they are the text again.
 */
export function linesOf(text: string, face: Face, ems: number, most: number): string[] {
  const lines: string[] = [];
  let [line, width] = ['', 0];
  const endLine = (): void => {
    if (line) lines.push(line);
    [line, width] = ['', 0];
  };
  const add = (piece: string): void => {
    if (width + widthOf(piece.trimEnd(), face) > ems) endLine();
    line += piece;
    width += widthOf(piece, face);
  };
  for (const word of text.match(/[^ \n]+[ \n]?/g) ?? []) {
    if (lines.length >= most) break;
    if (widthOf(word.trimEnd(), face) <= ems) add(word);
    else {
      endLine();
      for (const letter of word) add(letter);
    }
    if (word.endsWith('\n')) endLine();
  }
  endLine();
  return lines.slice(0, most);
}
