import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/src/context/ServicesContext';
import type { SnapshotProps } from '@/src/context/useEngineSnapshot';
import { useBreathController } from '@/src/context/useSetting';
import { colors, spacing } from '@/src/theme';

import { MonitorHeading, MonitorRow } from './MonitorRow';
import { Button } from '../controls/Button';
import { Card } from '../controls/Card';
import { EmptyState } from '../controls/EmptyState';
import { Section } from '../controls/Section';
import { BreathMeter } from '../display/BreathMeter';

function MessageList(): ReactNode {
  const { messages, isPaused } = useStore(useServices().monitor.store);
  const breathController = useBreathController();
  if (messages.length === 0) {
    return (
      <EmptyState
        icon="pulse"
        message={
          isPaused
            ? 'Tap Resume to see incoming messages.'
            : 'Play your controller to see its messages here.'
        }
      />
    );
  }
  return (
    <View style={styles.list}>
      <MonitorHeading />
      {/* Keyed by index: a busy controller replaces every message at each render. */}
      {messages.map((message, index) => (
        <MonitorRow key={index} breathController={breathController} message={message} />
      ))}
    </View>
  );
}

export function MonitorSection({ snapshot }: SnapshotProps): ReactNode {
  const { store } = useServices().monitor;
  const isPaused = useStore(store, (state) => state.isPaused);
  const actions = (
    <>
      <Button
        label={isPaused ? 'Resume' : 'Pause'}
        onPress={() => store.setState({ isPaused: !isPaused })}
        variant="link"
      />
      <Button label="Clear" onPress={() => store.setState({ messages: [] })} variant="link" />
    </>
  );
  return (
    <Section actions={actions} isStretched title={isPaused ? 'Monitor · Paused' : 'Monitor'}>
      <Card style={styles.stretched}>
        <View style={styles.stretched}>
          <BreathMeter snapshot={snapshot} />
          <View style={styles.messages}>
            <MessageList />
          </View>
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  stretched: { flexGrow: 1 },
  messages: {
    flexGrow: 1,
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  list: { flexGrow: 1, paddingVertical: spacing.sm },
});
