const PITCH_CLASS_NAMES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'];

/** Note 60 is "C4". */
export function getNoteName(note: number): string {
  'worklet';
  return `${PITCH_CLASS_NAMES[note % 12]}${Math.floor(note / 12) - 1}`;
}

/** Note 61 is "C sharp 4", which a screen reader pronounces correctly. */
export function getSpokenNoteName(note: number): string {
  return getNoteName(note).replace('#', ' sharp').replace(/\d/, ' $&');
}
