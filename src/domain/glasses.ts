import type { Drink } from './terms';

/** Path data for a glass, in a box of `GLASS_BOX`. */
export interface GlassShape {
  /** Outlined, and filled with the drink. */
  body: string;
  /** Drawn over the body: a beer's head, or the empty rim of another glass. */
  top: string;
  /** A stroke of light. */
  shine: string;
}

export const GLASS_BOX = { width: 32, height: 48 };
export const FOAM = '#FFF8E6';

export const GLASSES: Record<Drink, GlassShape> = {
  beer: {
    body: 'M3.5 9C3.5 20 6 25 7 31C7.7 36 7.6 40 7.8 44Q8 46.5 10.5 46.5H21.5Q24 46.5 24.2 44C24.4 40 24.3 36 25 31C26 25 28.5 20 28.5 9Z',
    top: 'M3.6 13C1.5 10 2 5 6.5 4.5C8 1.5 12.5 1 15 3C18 .8 22.5 1.5 24.5 4.2C30 4 30.7 10 28.4 13Z',
    shine: 'M8.5 18C9 23 10.5 27 11.2 33',
  },
  cider: {
    body: 'M5 7C2 18 2.5 32 7 44Q8 46.5 10.5 46.5H21.5Q24 46.5 25 44C29.5 32 30 18 27 7Z',
    top: 'M5 7Q4 11 3.5 15H28.5Q28 11 27 7Z',
    shine: 'M7.5 20C7.5 26 8.3 31 9.7 36',
  },
  mead: {
    body: 'M3 5V15C3 25 9 31 16 31C23 31 29 25 29 15V5ZM16 31V43M8 46.5L16 43L24 46.5ZM13 36H19',
    top: 'M3 5V11H29V5Z',
    shine: 'M7.5 15.5C7.6 19.5 9 22.5 11 24.5',
  },
  wine: {
    body: 'M8 2C6 8 4.5 13 4.5 18C4.5 26 10 30.5 16 30.5C22 30.5 27.5 26 27.5 18C27.5 13 26 8 24 2ZM16 30.5V46.5M8.5 46.5H23.5',
    top: 'M8 2Q6 8 5.1 12.5H26.9Q26 8 24 2Z',
    shine: 'M8.7 17C8.6 20.5 9.6 23 11.5 24.8',
  },
};
