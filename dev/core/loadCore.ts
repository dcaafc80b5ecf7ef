import {
  type EngineBindings,
  type EngineSnapshot,
  type MonitorEntry,
  VoiceState,
} from '@/modules/flute-engine/src/types';

export const DEFAULT_SAMPLE_RATE_HZ = 48_000;

export interface StereoSamples {
  left: Float32Array;
  right: Float32Array;
}

/** The JSI bindings, plus the calls that a platform adapter makes on a phone. */
export interface Core extends EngineBindings {
  prepareAudio: (sampleRateHz: number) => void;
  suspendAudio: () => void;
  render: (frameCount: number) => StereoSamples;
  openMidiPort: () => number;
  closeMidiPort: (portId: number) => void;
  receiveMidiBytes: (portId: number, bytes: ArrayLike<number>) => void;
  receiveMidiWord: (portId: number, word: number) => void;
}

/** The core as the stand-ins use it. A test or an AudioWorklet renders it. */
export type HostedCore = Omit<Core, 'render' | 'receiveMidiWord'>;

type CoreExports = Record<string, (...args: number[]) => number> & { memory: WebAssembly.Memory };

// These mirror core/chiff_core.h.
const WAVEFORM_LENGTH = 64;
const NOTE_COUNT = 128;
const SNAPSHOT_SCALAR_COUNT = 8;
const MONITOR_ENTRY_BYTE_COUNT = 5;

const WORD_BYTE_COUNT = 4;
const MAX_BLOCK_FRAME_COUNT = 4096;
const CHANNEL_BYTE_COUNT = MAX_BLOCK_FRAME_COUNT * WORD_BYTE_COUNT;
const SCRATCH_BYTE_COUNT = 2 * CHANNEL_BYTE_COUNT;

/** The standard library imports WASI only to print an abort message. */
function createImports(module: WebAssembly.Module): WebAssembly.Imports {
  const functions = WebAssembly.Module.imports(module).map(({ name }) => [
    name,
    () => {
      throw new Error(`The core aborted: it called the WASI function ${name}`);
    },
  ]);
  return { wasi_snapshot_preview1: Object.fromEntries(functions) };
}

/** Creates an engine with its own memory from the WebAssembly build of the core. */
export function loadCore(module: WebAssembly.Module): Core {
  const wasm = new WebAssembly.Instance(module, createImports(module)).exports as CoreExports;
  wasm._initialize();
  const scratchAddress = wasm.malloc(SCRATCH_BYTE_COUNT);

  // Views are created per call, because memory growth detaches earlier ones.
  const viewBytes = (offset: number, length: number): Uint8Array =>
    new Uint8Array(wasm.memory.buffer, scratchAddress + offset, length);
  const viewFloats = (offset: number, length: number): Float32Array =>
    new Float32Array(wasm.memory.buffer, scratchAddress + offset, length);

  function setParam(name: string, value: number): void {
    const nameBytes = Array.from(`${name}\0`, (character) => character.charCodeAt(0));
    viewBytes(0, nameBytes.length).set(nameBytes);
    if (!wasm.chiff_set_parameter(scratchAddress, value)) {
      throw new Error(`Unknown parameter name: ${name}`);
    }
  }

  function render(frameCount: number): StereoSamples {
    const left = new Float32Array(frameCount);
    const right = new Float32Array(frameCount);
    for (let offset = 0; offset < frameCount; offset += MAX_BLOCK_FRAME_COUNT) {
      const count = Math.min(MAX_BLOCK_FRAME_COUNT, frameCount - offset);
      wasm.chiff_render_planar(scratchAddress, scratchAddress + CHANNEL_BYTE_COUNT, count);
      left.set(viewFloats(0, count), offset);
      right.set(viewFloats(CHANNEL_BYTE_COUNT, count), offset);
    }
    return { left, right };
  }

  function receiveMidiBytes(portId: number, bytes: ArrayLike<number>): void {
    const allBytes = Uint8Array.from(bytes);
    for (let offset = 0; offset < allBytes.length; offset += SCRATCH_BYTE_COUNT) {
      const chunk = allBytes.subarray(offset, offset + SCRATCH_BYTE_COUNT);
      viewBytes(0, chunk.length).set(chunk);
      wasm.chiff_receive_midi_bytes(portId, scratchAddress, chunk.length);
    }
  }

  function getSnapshot(): EngineSnapshot {
    wasm.chiff_get_snapshot(scratchAddress);
    const integers = new Int32Array(wasm.memory.buffer, scratchAddress, SNAPSHOT_SCALAR_COUNT);
    const floats = viewFloats(0, SNAPSHOT_SCALAR_COUNT + WAVEFORM_LENGTH);
    const isNoteHeld = viewBytes(floats.byteLength, NOTE_COUNT);
    const isIdle = integers[0] === VoiceState.Idle;
    return {
      voiceState: integers[0] as EngineSnapshot['voiceState'],
      note: integers[1],
      velocity: integers[2],
      frequencyHz: floats[3],
      breath: floats[4],
      breathOrigin: integers[5] as EngineSnapshot['breathOrigin'],
      controllerBreath: floats[6],
      midiMessageCount: integers[7] >>> 0,
      waveform: isIdle ? [] : Array.from(floats.subarray(SNAPSHOT_SCALAR_COUNT)),
      heldNotes: Array.from(isNoteHeld.keys()).filter((note) => isNoteHeld[note]),
    };
  }

  function drainMonitor(): MonitorEntry[] {
    const entryCount = wasm.chiff_drain_monitor(scratchAddress);
    return Array.from({ length: entryCount }, (_, index) => {
      const entryBytes = viewBytes(index * MONITOR_ENTRY_BYTE_COUNT, MONITOR_ENTRY_BYTE_COUNT);
      const [kind, status, channel, data1, data2] = entryBytes;
      return { kind: kind as MonitorEntry['kind'], status, channel, data1, data2 };
    });
  }

  return {
    prepareAudio: wasm.chiff_prepare_audio,
    suspendAudio: wasm.chiff_suspend_audio,
    render,
    noteOn: wasm.chiff_note_on,
    noteOff: (note) =>
      note === undefined ? wasm.chiff_release_all_notes() : wasm.chiff_note_off(note),
    setBreath: wasm.chiff_set_touch_breath,
    setBend: wasm.chiff_set_touch_bend,
    setParam,
    openMidiPort: wasm.chiff_open_midi_port,
    closeMidiPort: wasm.chiff_close_midi_port,
    receiveMidiBytes,
    receiveMidiWord: wasm.chiff_receive_midi_word,
    getSnapshot,
    drainMonitor,
  };
}
