// The AudioWorklet that runs the core in a browser.
import { type CoreCall, type CoreReport, PROCESSOR_NAME } from './processorProtocol';
import { type Core, loadCore } from '../core/loadCore';

declare class AudioWorkletProcessor {
  readonly port: MessagePort;
}
declare function registerProcessor(name: string, processorClass: unknown): void;

/** Three buffers of 128 frames are about one frame of a 120 Hz display. */
const BUFFERS_PER_REPORT = 3;

class CoreProcessor extends AudioWorkletProcessor {
  private readonly core: Core;
  private bufferCount = 0;

  constructor({ processorOptions }: { processorOptions: { wasmBytes: ArrayBuffer } }) {
    super();
    this.core = loadCore(new WebAssembly.Module(processorOptions.wasmBytes));
    this.port.onmessage = ({ data }: MessageEvent<CoreCall>) => {
      Reflect.apply(this.core[data.method], undefined, data.args);
      if (data.method === 'render') {
        this.postReport();
      }
    };
  }

  process(_inputs: Float32Array[][], [[leftOutput, rightOutput]]: Float32Array[][]): boolean {
    const { left, right } = this.core.render(leftOutput.length);
    leftOutput.set(left);
    rightOutput.set(right);
    if (++this.bufferCount % BUFFERS_PER_REPORT === 0) {
      this.postReport();
    }
    return true;
  }

  private postReport(): void {
    const report: CoreReport = {
      snapshot: this.core.getSnapshot(),
      monitorEntries: this.core.drainMonitor(),
    };
    this.port.postMessage(report);
  }
}

registerProcessor(PROCESSOR_NAME, CoreProcessor);
