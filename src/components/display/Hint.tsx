import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { EngineSnapshot } from '@/modules/flute-engine/src/types';
import type { SnapshotProps } from '@/src/context/useEngineSnapshot';
import { colors, radii, spacing } from '@/src/theme';

import { AppText } from '../controls/AppText';
import { Icon, type IconName } from '../controls/Icon';

const MAX_FONT_SCALE = 1.2;

interface HintProps extends SnapshotProps {
  /** A worklet. */
  isVisible: (snapshot: EngineSnapshot) => boolean;
  icon: IconName;
  iconColor: string;
  text: string;
  style?: StyleProp<ViewStyle>;
}

/** One line that covers its parent in some states of the engine, without a render. */
export function Hint({ snapshot, isVisible, icon, iconColor, text, style }: HintProps): ReactNode {
  const visibilityStyle = useAnimatedStyle(() => {
    'worklet';
    return { display: isVisible(snapshot.get()) ? 'flex' : 'none' };
  });
  return (
    <Animated.View style={[styles.hint, style, visibilityStyle]} testID="hint">
      <View style={styles.content}>
        <Icon color={iconColor} name={icon} />
        <AppText
          color={colors.textSecondary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.text}
          variant="caption"
        >
          {text}
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.chrome,
  },
  text: { flexShrink: 1 },
});
