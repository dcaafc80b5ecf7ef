import type { MonitorEntry } from '@/modules/flute-engine/src/types';

import { type CoreCall, type CoreReport, PROCESSOR_NAME } from './processorProtocol';
import { DEFAULT_SAMPLE_RATE_HZ, type HostedCore, loadCore } from '../core/loadCore';

const MONITOR_CAPACITY = 1024;
const SILENT_RENDER_INTERVAL_MS = 20;

/** A browser lets audio run only after a gesture, and warns about an earlier attempt. */
function resumeAfterFirstGesture(context: AudioContext): void {
  function resumeAudio(): void {
    if (navigator.userActivation.hasBeenActive) {
      void context.resume();
    }
  }
  for (const eventName of ['pointerdown', 'pointerup', 'keydown']) {
    window.addEventListener(eventName, resumeAudio, { capture: true });
  }
}

/** Runs the core in an AudioWorklet, and returns a proxy for it. */
export async function createBrowserCore(): Promise<HostedCore> {
  const context = new AudioContext({
    sampleRate: DEFAULT_SAMPLE_RATE_HZ,
    latencyHint: 'interactive',
  });
  await context.audioWorklet.addModule('/coreProcessor.js');
  const wasmBytes = await (await fetch('/core.wasm')).arrayBuffer();
  const node = new AudioWorkletNode(context, PROCESSOR_NAME, {
    numberOfInputs: 0,
    outputChannelCount: [2],
    processorOptions: { wasmBytes },
  });
  node.connect(context.destination);
  resumeAfterFirstGesture(context);

  let snapshot = loadCore(await WebAssembly.compile(wasmBytes)).getSnapshot();
  let monitorEntries: MonitorEntry[] = [];
  node.port.onmessage = ({ data }: MessageEvent<CoreReport>) => {
    snapshot = data.snapshot;
    monitorEntries = [...monitorEntries, ...data.monitorEntries].slice(-MONITOR_CAPACITY);
  };

  function forwardCall(method: CoreCall['method']): (...args: unknown[]) => void {
    return (...args) => node.port.postMessage({ method, args } satisfies CoreCall);
  }

  // Until the first gesture the core runs unheard, so that a scenario reaches its state anyway.
  setInterval(() => {
    if (context.state === 'suspended') {
      forwardCall('render')((SILENT_RENDER_INTERVAL_MS * DEFAULT_SAMPLE_RATE_HZ) / 1000);
    }
  }, SILENT_RENDER_INTERVAL_MS);

  let portCount = 0;
  return {
    prepareAudio: forwardCall('prepareAudio'),
    suspendAudio: forwardCall('suspendAudio'),
    noteOn: forwardCall('noteOn'),
    noteOff: forwardCall('noteOff'),
    setBreath: forwardCall('setBreath'),
    setBend: forwardCall('setBend'),
    setParam: forwardCall('setParam'),
    // The core numbers its ports from 1.
    openMidiPort: () => {
      forwardCall('openMidiPort')();
      return ++portCount;
    },
    closeMidiPort: forwardCall('closeMidiPort'),
    receiveMidiBytes: forwardCall('receiveMidiBytes'),
    getSnapshot: () => snapshot,
    drainMonitor: () => monitorEntries.splice(0),
  };
}
