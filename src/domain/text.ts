// Letters that Unicode does not decompose into a base letter and an accent.
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const UNDECOMPOSED = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

function lowerWithStraightQuotes(text: string): string {
  return text
    .toLowerCase()
    .replace(/[‘’‚‛]/g, "'")
    .replace(/[“”„‟]/g, '"');
}

/** Text as search and sorting see it: without case, accents or curly quotes. */
export function folded(text: string): string {
  return lowerWithStraightQuotes(text.normalize('NFKD'))
    .replace(/[\u0300-\u036f]/g, '')
    .replace(UNDECOMPOSED, (letter) => PLAIN[letter] ?? letter);
}

/** Sorts byte by byte as people expect: "Porter 2" before "Porter 10", "Ärger" beside "Ale". */
export function nameSortKey(name: string): string {
  return folded(name.trim()).replace(
    /0*(\d+)/g,
    (_run, digits: string) => String(digits.length).padStart(2, '0') + digits,
  );
}

/** Whether what was typed to confirm a delete is the batch's name. */
export function confirmsName(typed: string, name: string): boolean {
  const plain = (text: string): string =>
    lowerWithStraightQuotes(text.normalize('NFC').trim()).replace(/\s+/g, ' ');
  return plain(typed) === plain(name);
}
