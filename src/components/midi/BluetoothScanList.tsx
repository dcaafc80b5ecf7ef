import { type ComponentProps, type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, Text } from 'react-native';
import { useStore } from 'zustand';

import type { BluetoothPeripheral } from '@/modules/flute-engine/src/types';
import { createBluetoothScan, type ScanStatus } from '@/src/midi/bluetoothScan';
import type { BluetoothScanner } from '@/src/midi/MidiInput';
import { colors } from '@/src/theme';

import { Button } from '../controls/Button';
import { Card } from '../controls/Card';
import { EmptyState } from '../controls/EmptyState';
import { playSuccessHaptic } from '../controls/haptics';
import { Icon } from '../controls/Icon';
import { Row } from '../controls/Row';
import { useCloseSheet } from '../controls/Sheet';
import { TapTarget } from '../controls/TapTarget';

const EMPTY_STATES: Partial<Record<ScanStatus, ComponentProps<typeof EmptyState>>> = {
  searching: { message: 'Searching…\nTurn your controller on and keep it close.' },
  finished: {
    icon: 'bluetooth',
    message: 'No controllers found. Check that yours is on and not connected to another device.',
  },
  bluetoothOff: {
    icon: 'bluetooth-off',
    message: 'Bluetooth is off. Turn it on, then search again.',
  },
  locationOff: {
    icon: 'map-marker-off',
    message: 'This version of Android needs Location on to find Bluetooth devices.',
  },
  unsupported: {
    icon: 'bluetooth-off',
    message: 'This device has no Bluetooth. Connect your controller by USB.',
  },
  scanFailed: {
    icon: 'alert-circle-outline',
    message: 'The search couldn’t start. Turn Bluetooth off and on, then search again.',
  },
};

interface PeripheralRowProps {
  peripheral: BluetoothPeripheral;
  scanStatus: ScanStatus;
  isSelected: boolean;
  onPress: () => void;
}

function PeripheralRow({
  peripheral,
  scanStatus,
  isSelected,
  onPress,
}: PeripheralRowProps): ReactNode {
  const label = peripheral.name || peripheral.id;
  const icon = <Icon color={colors.accent} name="bluetooth" />;
  if (isSelected && scanStatus === 'connecting') {
    return (
      <Row caption="Connecting…" icon={icon} label={label}>
        <ActivityIndicator color={colors.accent} />
      </Row>
    );
  }

  const hasFailed = isSelected && scanStatus === 'connectFailed';
  const caption = hasFailed ? 'Couldn’t connect. Tap to try again.' : 'Tap to connect';
  return (
    <TapTarget
      accessibilityHint={caption}
      accessibilityLabel={label}
      isDisabled={scanStatus === 'connecting'}
      onPress={onPress}
    >
      <Row
        caption={<Text style={hasFailed && { color: colors.error }}>{caption}</Text>}
        icon={icon}
        label={label}
      />
    </TapTarget>
  );
}

interface BluetoothScanListProps {
  scanner: BluetoothScanner;
}

/** The content of Android's scan sheet. It searches while it is mounted. */
export function BluetoothScanList({ scanner }: BluetoothScanListProps): ReactNode {
  const [scan] = useState(() => createBluetoothScan(scanner));
  const { status, peripherals, selectedId } = useStore(scan.store);
  const closeSheet = useCloseSheet();

  useEffect(() => {
    void scan.startScan();
    return scan.stopScan;
  }, [scan]);

  async function connectPeripheral(peripheralId: string): Promise<void> {
    if (await scan.connectPeripheral(peripheralId)) {
      playSuccessHaptic();
      closeSheet();
    }
  }

  const emptyState = peripherals.length === 0 ? EMPTY_STATES[status] : undefined;
  return (
    <>
      <Card>
        {emptyState && <EmptyState {...emptyState} />}
        {peripherals.map((peripheral) => (
          <PeripheralRow
            key={peripheral.id}
            isSelected={peripheral.id === selectedId}
            onPress={() => connectPeripheral(peripheral.id)}
            peripheral={peripheral}
            scanStatus={status}
          />
        ))}
        {status === 'searching' && !emptyState && (
          <Row
            icon={<ActivityIndicator color={colors.textSecondary} />}
            label="Searching…"
            labelColor={colors.textSecondary}
          />
        )}
      </Card>
      {status !== 'unsupported' && (
        <Button
          icon="refresh"
          isDisabled={status === 'searching' || status === 'connecting'}
          label="Search again"
          onPress={scan.startScan}
        />
      )}
    </>
  );
}
