import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/src/context/ServicesContext';
import { useSetting } from '@/src/context/useSetting';
import { PARAMETERS } from '@/src/settings/parameters';
import { colors } from '@/src/theme';

import { ChannelRow } from './ChannelRow';
import { AppText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { Card } from '../controls/Card';
import { Row } from '../controls/Row';
import { Section } from '../controls/Section';
import { Stepper } from '../controls/Stepper';

export function InputSection(): ReactNode {
  const { noteOff } = useServices().audioEngine;
  const [bendRange, setBendRange] = useSetting('bendRangeSemis');
  return (
    <Section title="Input">
      <Card>
        <ChannelRow />
        <Row label="Pitch-bend range">
          <Stepper
            label="Pitch-bend range"
            onChange={setBendRange}
            parameter={PARAMETERS.bendRangeSemis}
            value={bendRange}
          >
            <AppText color={colors.accent} style={styles.bendRange} variant="value">
              ±{bendRange} st
            </AppText>
          </Stepper>
        </Row>
      </Card>
      <Button icon="stop" label="Stop all notes" onPress={() => noteOff()} />
    </Section>
  );
}

const styles = StyleSheet.create({
  // Fits "±12 st", so that the buttons stay under the finger.
  bendRange: { minWidth: 52, textAlign: 'center' },
});
