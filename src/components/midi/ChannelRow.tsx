import { type ReactNode, useState } from 'react';

import { useSetting } from '@/src/context/useSetting';
import { PARAMETERS } from '@/src/settings/parameters';

import { Card } from '../controls/Card';
import { LinkRow } from '../controls/LinkRow';
import { OptionPicker } from '../controls/OptionPicker';
import { Sheet, useCloseSheet } from '../controls/Sheet';

const OMNI_CHANNEL = 0;
const NUMBERED_CHANNELS = Array.from({ length: PARAMETERS.channel.max }, (_, index) => index + 1);

function getChannelName(channel: number): string {
  return channel === OMNI_CHANNEL ? 'Omni' : String(channel);
}

function ChannelGrid(): ReactNode {
  const [channel, setChannel] = useSetting('channel');
  const closeSheet = useCloseSheet();

  function selectChannel(nextChannel: number): void {
    setChannel(nextChannel);
    closeSheet();
  }

  const pickerProps = { getLabel: getChannelName, onSelect: selectChannel, selected: channel };
  return (
    <Card>
      <OptionPicker
        accessibilityLabel="All channels"
        columnCount={1}
        options={[OMNI_CHANNEL]}
        {...pickerProps}
      />
      <OptionPicker
        accessibilityLabel="One channel"
        columnCount={4}
        options={NUMBERED_CHANNELS}
        {...pickerProps}
      />
    </Card>
  );
}

export function ChannelRow(): ReactNode {
  const [channel] = useSetting('channel');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LinkRow label="Channel" onPress={() => setIsOpen(true)} value={getChannelName(channel)} />
      {isOpen && (
        <Sheet onClose={() => setIsOpen(false)} title="Input channel">
          <ChannelGrid />
        </Sheet>
      )}
    </>
  );
}
