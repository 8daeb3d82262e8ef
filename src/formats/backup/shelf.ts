const MOST_CHARACTERS_AS_TEXT = 30_000_000;

/** Holds the JSON of a whole log. Past an ordinary size it keeps bytes, which lie outside the heap. */
export class Shelf {
  private readonly items: (string | Uint8Array)[] = [];
  private characters = 0;

  get length(): number {
    return this.items.length;
  }

  /** Too large to hold parsed. */
  get isLarge(): boolean {
    return this.characters > MOST_CHARACTERS_AS_TEXT;
  }

  add(text: string): void {
    this.characters += text.length;
    this.items.push(this.isLarge ? new TextEncoder().encode(text) : text);
  }

  at(index: number): string {
    const item = this.items[index]!;
    return typeof item === 'string' ? item : new TextDecoder().decode(item);
  }
}
