/** Reads bytes written as in a MIDI chart, such as "90 3C 7F". */
export function parseHexBytes(text: string): number[] {
  return text.split(' ').map((digits) => parseInt(digits, 16));
}
