/** A phone's screen reader meets rows by their places on the screen, so the list's own cell does. */
export const Cell = undefined;
