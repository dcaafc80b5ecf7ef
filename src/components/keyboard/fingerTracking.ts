// Turns touches into engine calls. Each function takes the fingers that are down, oldest first, and
// returns them as they are afterwards. The last finger is the one that sounds.
import type { EngineCommands } from '@/modules/flute-engine/src/types';

import {
  computeVelocity,
  FULL_LEVEL_HEIGHT_RATIO,
  getKeyAtPoint,
  type Key,
  type Point,
} from './keyGeometry';

/** A finger keeps its note until it is this far outside the key. */
const SLIDE_MARGIN = 6;

export type NoteCommands = Pick<EngineCommands, 'noteOn' | 'noteOff' | 'setBreath'>;

export interface Touch extends Point {
  id: number;
}

export interface Finger extends Touch {
  note: number;
  velocity: number;
  breath: number;
  touchDownY: number;
  /** The vertical distance that spans the range of breath. */
  breathTravel: number;
  /** The sides of the key when its note started. They stay if the keyboard scrolls or shifts. */
  left: number;
  right: number;
}

/** Returns the sides of what is visible of `key` at height `y`, between the keys on top of it. */
function getKeySides(keys: Key[], key: Key, y: number): { left: number; right: number } {
  'worklet';
  const leftCover = getKeyAtPoint(keys, { x: key.x, y });
  const rightCover = getKeyAtPoint(keys, { x: key.x + key.width, y });
  return {
    left: !key.isBlack && leftCover?.isBlack ? leftCover.x + leftCover.width : key.x,
    right: !key.isBlack && rightCover?.isBlack ? rightCover.x : key.x + key.width,
  };
}

/**
 * Takes `finger` off its note. Another finger on the same note inherits its position in the order,
 * which keeps that order the same as that of the engine's note stack.
 */
function removeFinger(commands: NoteCommands, fingers: Finger[], finger: Finger): Finger[] {
  'worklet';
  const successor = fingers.findLast((other) => other !== finger && other.note === finger.note);
  if (!successor) {
    commands.noteOff(finger.note);
  }
  if (!successor || fingers.indexOf(successor) > fingers.indexOf(finger)) {
    return fingers.filter((other) => other !== finger);
  }
  return fingers
    .filter((other) => other !== successor)
    .map((other) => (other === finger ? successor : other));
}

export function liftFinger(commands: NoteCommands, fingers: Finger[], touchId: number): Finger[] {
  'worklet';
  const finger = fingers.find(({ id }) => id === touchId);
  if (!finger) {
    return fingers;
  }
  const remainingFingers = removeFinger(commands, fingers, finger);
  const soundingFinger = remainingFingers.at(-1);
  if (soundingFinger) {
    commands.setBreath(soundingFinger.breath);
  }
  return remainingFingers;
}

/** Releases the oldest note first, so that the voice fades on the note that it was sounding. */
export function liftAllFingers(commands: NoteCommands, fingers: Finger[]): Finger[] {
  'worklet';
  return fingers.reduce((remaining, finger) => removeFinger(commands, remaining, finger), fingers);
}

export function pressFinger(
  commands: NoteCommands,
  fingers: Finger[],
  keys: Key[],
  touch: Touch,
): Finger[] {
  'worklet';
  // Platforms reuse touch ids, so a finger whose lift was never reported ends here.
  const otherFingers = liftFinger(commands, fingers, touch.id);
  const key = getKeyAtPoint(keys, touch);
  if (!key?.isPlayable) {
    return otherFingers;
  }
  const velocity = computeVelocity(key, touch.y);
  commands.noteOn(key.note, velocity);
  const finger = {
    id: touch.id,
    x: touch.x,
    y: touch.y,
    note: key.note,
    velocity,
    breath: velocity / 127,
    touchDownY: touch.y,
    breathTravel: FULL_LEVEL_HEIGHT_RATIO * key.rowHeight,
    ...getKeySides(keys, key, touch.y),
  };
  return [...otherFingers, finger];
}

export function moveFinger(
  commands: NoteCommands,
  fingers: Finger[],
  keys: Key[],
  { id, x, y }: Touch,
): Finger[] {
  'worklet';
  const finger = fingers.find((candidate) => candidate.id === id);
  if (!finger) {
    return fingers;
  }
  const unclampedBreath = finger.velocity / 127 + (y - finger.touchDownY) / finger.breathTravel;
  const movedFinger = { ...finger, x, y, breath: Math.min(Math.max(unclampedBreath, 0), 1) };

  const hasLeftKey = x < finger.left - SLIDE_MARGIN || x > finger.right + SLIDE_MARGIN;
  const nextKey = hasLeftKey ? getKeyAtPoint(keys, { x, y: finger.touchDownY }) : undefined;
  if (nextKey?.isPlayable) {
    // The new note starts before the old one ends, which makes the change legato.
    commands.noteOn(nextKey.note, finger.velocity);
    commands.setBreath(movedFinger.breath);
    const slidFinger = {
      ...movedFinger,
      note: nextKey.note,
      ...getKeySides(keys, nextKey, finger.touchDownY),
    };
    return removeFinger(commands, [...fingers, slidFinger], finger);
  }

  if (finger === fingers.at(-1)) {
    commands.setBreath(movedFinger.breath);
  }
  return fingers.map((other) => (other === finger ? movedFinger : other));
}
