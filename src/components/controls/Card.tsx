import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii } from '@/src/theme';

interface CardProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A rounded group of rows, with a hairline between them. */
export function Card({ style, children }: CardProps): ReactNode {
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View style={styles.divider} />}
            <View style={styles.row}>{child}</View>
          </Fragment>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  divider: { height: 1, backgroundColor: colors.border },
  row: { flexGrow: 1, justifyContent: 'center' },
});
