import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ColumnsProps {
  gap?: number;
  /** Puts the children below each other instead. */
  isStacked?: boolean;
  children: ReactNode;
}

/** Gives each child an equal share of the width. */
export function Columns({ gap, isStacked, children }: ColumnsProps): ReactNode {
  return (
    <View style={!isStacked && [styles.row, { gap }]}>
      {Children.map(
        children,
        (child) => child && <View style={!isStacked && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
