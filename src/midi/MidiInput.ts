import type {
  BluetoothPeripheral,
  MidiTransport,
  MonitorEntry,
  PermissionState,
  ScanStartResult,
} from '@/modules/flute-engine/src/types';

export interface MidiDevice {
  /** The same after a replug and after a relaunch. */
  id: string;
  name: string;
  transport: MidiTransport;
  connected: boolean;
}

/** The values of `MidiMessage.status` for channel messages. */
export const MidiStatus = {
  NoteOff: 0x80,
  NoteOn: 0x90,
  KeyPressure: 0xa0,
  ControlChange: 0xb0,
  ProgramChange: 0xc0,
  ChannelPressure: 0xd0,
  PitchBend: 0xe0,
} as const;

/** The 14-bit value of a pitch bend message for no bend. */
export const BEND_CENTER = 8192;

export interface MidiMessage extends MonitorEntry {
  /** When the message's batch was read from the core, in milliseconds since the epoch. */
  timestamp: number;
}

export interface BluetoothScanner {
  /** `listener` may receive the same peripheral many times. */
  startScan: (listener: (peripheral: BluetoothPeripheral) => void) => Promise<ScanStartResult>;
  stopScan: () => Promise<void>;
  /** Resolves once the peripheral is a MIDI device, and rejects when it cannot be connected. */
  connectPeripheral: (peripheralId: string) => Promise<void>;
}

/** Each `on…` method returns a function that removes its listener. */
export interface MidiInput {
  /** Lists the devices that are connected now. */
  listDevices: () => Promise<MidiDevice[]>;
  /** `listener` receives the connected devices after each hot-plug. */
  onDevices: (listener: (devices: MidiDevice[]) => void) => () => void;
  /**
   * Opens or closes the ports of a connected device; repeating a call changes nothing. An open port
   * sends its bytes straight to the core. Unplugging closes the ports, so a replugged device needs
   * another call. Rejects when a port cannot be opened.
   */
  setDeviceEnabled: (deviceId: string, enabled: boolean) => Promise<void>;
  /**
   * `listener` receives copies of what the core parsed, oldest first, in at most 15 batches a
   * second. The first batch includes messages that arrived while there was no listener.
   */
  onMessage: (listener: (messages: MidiMessage[]) => void) => () => void;
  /** Reads the Bluetooth permission without a prompt. */
  getPermissionState: () => Promise<PermissionState>;
  /** Prompts for the Bluetooth permission on Android. On iOS the pairing panel does that. */
  requestPermission: () => Promise<PermissionState>;
  /** Opens the page of the system's settings where the permission can be granted. */
  openSystemSettings: () => Promise<void>;
  /** iOS only: presents the system pairing panel. */
  openBluetoothPanel?: () => Promise<void>;
  /** iOS only: opens or closes the network session. */
  setNetworkEnabled?: (enabled: boolean) => Promise<void>;
  /** Android only, which has no system pairing panel. */
  bluetoothScanner?: BluetoothScanner;
}
