import type { ReactNode } from 'react';

import { colors } from '@/src/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { TapTarget } from './TapTarget';

interface LinkRowProps extends Omit<RowProps, 'children'> {
  value?: string;
  onPress: () => void;
}

/** A row that opens something. */
export function LinkRow({ value, onPress, ...rowProps }: LinkRowProps): ReactNode {
  return (
    <TapTarget accessibilityLabel={rowProps.label} aria-valuetext={value} onPress={onPress}>
      <Row {...rowProps}>
        {value !== undefined && (
          <AppText color={colors.accent} variant="value">
            {value}
          </AppText>
        )}
        <Icon color={colors.textMuted} name="chevron-right" />
      </Row>
    </TapTarget>
  );
}
