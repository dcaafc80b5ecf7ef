/** The range strip covers these notes, and two octaves of them are on screen. */
export const FIRST_STRIP_NOTE = 48;
export const LAST_STRIP_NOTE = 96;
export const VISIBLE_SEMITONE_COUNT = 24;

export function isBlackKey(note: number): boolean {
  return [1, 3, 6, 8, 10].includes(note % 12);
}

/** Whether the engine sounds `note`. */
export function isPlayableNote(note: number): boolean {
  return note >= 36 && note <= 108;
}

export function listNotes(firstNote: number, lastNote: number): number[] {
  return Array.from({ length: lastNote - firstNote + 1 }, (_, index) => firstNote + index);
}

/** The white keys at which the visible range can start. */
export const START_NOTES = listNotes(
  FIRST_STRIP_NOTE,
  LAST_STRIP_NOTE - VISIBLE_SEMITONE_COUNT,
).filter((note) => !isBlackKey(note));

/** Returns the index of the last of `START_NOTES` that is not above a stored `keyboardStartNote`. */
export function getStartIndex(keyboardStartNote: number): number {
  return START_NOTES.findLastIndex((note) => note <= keyboardStartNote);
}
