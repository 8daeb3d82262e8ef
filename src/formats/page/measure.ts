import { faces, measured } from '../../../assets/typefaces.json';

export type Face = keyof typeof faces;

const PLACES = new Map([...measured].map((letter, at) => [letter, at]));

/** The device's own type draws what ours lacks, so these err on the wide side. */
function unmeasuredWidth(letter: string): number {
  if (letter.length > 1 || (letter >= '\u2190' && letter < '\u2c00')) return 1300;
  return letter < '\u0530' ? 750 : 1050;
}

/** How wide a line of text prints, in ems. */
export function widthOf(text: string, face: Face): number {
  const { widths } = faces[face];
  let width = 0;
  for (const letter of text) width += widths[PLACES.get(letter) ?? -1] ?? unmeasuredWidth(letter);
  return width / 1000;
}
