import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/src/context/ServicesContext';
import { useSetting } from '@/src/context/useSetting';
import { colors } from '@/src/theme';

import { BluetoothScanList } from './BluetoothScanList';
import { DeviceRow } from './DeviceRow';
import { PermissionNotice } from './PermissionNotice';
import { Card } from '../controls/Card';
import { EmptyState } from '../controls/EmptyState';
import { Icon } from '../controls/Icon';
import { LinkRow } from '../controls/LinkRow';
import { Section } from '../controls/Section';
import { Sheet } from '../controls/Sheet';
import { SwitchRow } from '../controls/SwitchRow';

export function DevicesSection(): ReactNode {
  const { deviceList, midiInput } = useServices();
  const { devices, isMidiUnavailable, permissionState } = useStore(deviceList.store);
  const [isNetworkEnabled, setNetworkEnabled] = useSetting('networkEnabled');
  const [isScanOpen, setIsScanOpen] = useState(false);

  async function openBluetoothDevices(): Promise<void> {
    if (!(await deviceList.requestBluetooth())) {
      return;
    }
    if (midiInput.openBluetoothPanel) {
      await midiInput.openBluetoothPanel();
    } else {
      setIsScanOpen(true);
    }
  }

  return (
    <Section title="Devices">
      <Card>
        {isMidiUnavailable && (
          <EmptyState
            icon="alert-circle-outline"
            message="The system’s MIDI service isn’t responding. Leave Chiff and come back to try again."
          />
        )}
        {!isMidiUnavailable && devices.length === 0 && (
          <EmptyState
            icon="midi-port"
            message="No MIDI devices. Connect by USB or tap Bluetooth devices…"
          />
        )}
        {devices.map((device) => (
          <DeviceRow key={device.id} device={device} />
        ))}
        <LinkRow
          icon={<Icon color={colors.accent} name="bluetooth" />}
          label="Bluetooth devices…"
          labelColor={colors.accent}
          onPress={openBluetoothDevices}
        />
      </Card>
      {permissionState === 'denied' && <PermissionNotice />}
      {midiInput.setNetworkEnabled && (
        <Card>
          <SwitchRow
            caption="Play from a computer on your Wi-Fi"
            isOn={isNetworkEnabled}
            label="Network MIDI"
            onChange={setNetworkEnabled}
          />
        </Card>
      )}
      {isScanOpen && midiInput.bluetoothScanner && (
        <Sheet onClose={() => setIsScanOpen(false)} title="Bluetooth devices">
          <BluetoothScanList scanner={midiInput.bluetoothScanner} />
        </Sheet>
      )}
    </Section>
  );
}
