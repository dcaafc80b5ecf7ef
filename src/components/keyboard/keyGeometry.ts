import {
  getStartIndex,
  isBlackKey,
  isPlayableNote,
  listNotes,
  START_NOTES,
  VISIBLE_SEMITONE_COUNT,
} from './keyRange';
import type { Size } from '../controls/useLayoutSize';

/** Two octaves have this many white keys, counting both ends. */
export const VISIBLE_WHITE_KEY_COUNT = 15;

/** Velocity and breath reach their maximum at this share of a key's height. */
export const FULL_LEVEL_HEIGHT_RATIO = 0.92;

const MIN_WHITE_KEY_WIDTH = 36;
const ROW_GAP = 6;
const BLACK_KEY_WIDTH_RATIO = 0.68;
const BLACK_KEY_HEIGHT_RATIO = 0.58;

export interface Point {
  x: number;
  y: number;
}

type Rectangle = Point & Size;

export interface KeyShape extends Rectangle {
  /** The key's note without the octave shift. */
  keyNote: number;
  isBlack: boolean;
}

export interface Key extends KeyShape {
  /** The note that the key sounds. */
  note: number;
  isPlayable: boolean;
  /** The height of a white key. */
  rowHeight: number;
  testID: string;
}

/** Lays out one row from white key to white key. Black keys come last, as they lie on top. */
export function layOutRow(firstNote: number, lastNote: number, bounds: Rectangle): KeyShape[] {
  const notes = listNotes(firstNote, lastNote);
  const whiteNotes = notes.filter((note) => !isBlackKey(note));
  const whiteWidth = bounds.width / whiteNotes.length;
  const blackWidth = BLACK_KEY_WIDTH_RATIO * whiteWidth;

  const whiteKeys = whiteNotes.map((keyNote, index) => ({
    ...bounds,
    keyNote,
    isBlack: false,
    x: bounds.x + index * whiteWidth,
    width: whiteWidth,
  }));
  const blackKeys = notes.filter(isBlackKey).map((keyNote) => ({
    keyNote,
    isBlack: true,
    x: bounds.x + whiteNotes.indexOf(keyNote + 1) * whiteWidth - blackWidth / 2,
    y: bounds.y,
    width: blackWidth,
    height: BLACK_KEY_HEIGHT_RATIO * bounds.height,
  }));
  return [...whiteKeys, ...blackKeys];
}

/** Lays out two octaves: in one row where the keys are wide enough, else the higher one on top. */
export function layOutKeys(
  { width, height }: Size,
  keyboardStartNote: number,
  octaveShift: number,
): Key[] {
  const firstNote = START_NOTES[getStartIndex(keyboardStartNote)];
  const middleNote = firstNote + VISIBLE_SEMITONE_COUNT / 2;
  const lastNote = firstNote + VISIBLE_SEMITONE_COUNT;

  const isOneRow = width / VISIBLE_WHITE_KEY_COUNT >= MIN_WHITE_KEY_WIDTH;
  const rowHeight = isOneRow ? height : (height - ROW_GAP) / 2;
  const topRow = { x: 0, y: 0, width, height: rowHeight };
  const shapes = isOneRow
    ? layOutRow(firstNote, lastNote, topRow)
    : [
        ...layOutRow(firstNote, middleNote, { ...topRow, y: rowHeight + ROW_GAP }),
        ...layOutRow(middleNote, lastNote, topRow),
      ];

  return shapes.map((shape) => {
    const note = shape.keyNote + 12 * octaveShift;
    const isUpperCopy = !isOneRow && shape.keyNote === middleNote && shape.y === 0;
    const testID = `key-${shape.keyNote}${isUpperCopy ? '-upper' : ''}`;
    return { ...shape, note, isPlayable: isPlayableNote(note), rowHeight, testID };
  });
}

/** The gap below a row counts as part of its white keys, so that no touch is lost there. */
export function getKeyAtPoint(keys: Key[], { x, y }: Point): Key | undefined {
  'worklet';
  return keys.findLast((key) => {
    const bottom = key.y + key.height + (key.isBlack ? 0 : ROW_GAP);
    return x >= key.x && x <= key.x + key.width && y >= key.y && y < bottom;
  });
}

/** Returns 1 at the key's top edge, rising linearly to 127 near its bottom. */
export function computeVelocity(key: Key, y: number): number {
  'worklet';
  const depth = (y - key.y) / (FULL_LEVEL_HEIGHT_RATIO * key.height);
  return Math.round(1 + 126 * Math.min(depth, 1));
}
