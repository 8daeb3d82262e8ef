// A browser follows the computer's zone by itself, and sets no alarm that would need moving.

export function followZone(): void {}

export const onZoneChange =
  (_listener: () => void): (() => void) =>
  () => {};
