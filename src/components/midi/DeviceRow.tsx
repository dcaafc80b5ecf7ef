import type { ReactNode } from 'react';
import { Text } from 'react-native';

import type { MidiTransport } from '@/modules/flute-engine/src/types';
import { useServices } from '@/src/context/ServicesContext';
import { useSetting } from '@/src/context/useSetting';
import type { ListedDevice } from '@/src/midi/deviceList';
import { colors } from '@/src/theme';

import { Icon, type IconName } from '../controls/Icon';
import { SwitchRow } from '../controls/SwitchRow';

const TRANSPORT_ICONS: Record<MidiTransport, IconName> = {
  USB: 'usb',
  Bluetooth: 'bluetooth',
  Network: 'lan',
};

interface DeviceRowProps {
  device: ListedDevice;
}

function describeStatus({ connected, hasFailedToOpen }: ListedDevice): {
  text: string;
  color: string;
} {
  if (!connected) {
    return { text: 'Disconnected', color: colors.textMuted };
  }
  if (hasFailedToOpen) {
    return { text: 'Can’t open. Replug it.', color: colors.error };
  }
  return { text: 'Connected', color: colors.success };
}

export function DeviceRow({ device }: DeviceRowProps): ReactNode {
  const { setDeviceEnabled } = useServices().deviceList;
  const [enabledDeviceIds] = useSetting('enabledDeviceIds');
  const { text, color } = describeStatus(device);

  return (
    <SwitchRow
      accessibilityHint={`${device.transport}, ${text}`}
      caption={
        <>
          {device.transport} · <Text style={{ color }}>{text}</Text>
        </>
      }
      icon={
        <Icon
          color={device.connected ? colors.accent : colors.textMuted}
          name={TRANSPORT_ICONS[device.transport]}
        />
      }
      isOn={enabledDeviceIds.includes(device.id)}
      label={device.name}
      labelColor={device.connected ? undefined : colors.textSecondary}
      onChange={(isEnabled) => setDeviceEnabled(device.id, isEnabled)}
    />
  );
}
