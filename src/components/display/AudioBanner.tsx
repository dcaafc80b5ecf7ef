import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import type { AudioStatus } from '@/src/audio/audioSession';
import { useServices } from '@/src/context/ServicesContext';
import { colors, radii, spacing } from '@/src/theme';

import { AppText } from '../controls/AppText';
import { Icon } from '../controls/Icon';
import { TapTarget } from '../controls/TapTarget';

const MESSAGES: Partial<Record<AudioStatus, string>> = {
  unavailable: 'Audio unavailable — tap to retry',
  interrupted: 'Audio interrupted — tap to resume',
  retrying: 'Starting audio…',
};

interface AudioBannerProps {
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while audio works. */
export function AudioBanner({ style }: AudioBannerProps): ReactNode {
  const { statusStore, startAudio } = useServices().audioSession;
  const status = useStore(statusStore);
  const message = MESSAGES[status];
  if (!message) {
    return null;
  }

  return (
    <View accessibilityLiveRegion="assertive" style={[styles.backdrop, style]}>
      <TapTarget accessibilityLabel={message} onPress={startAudio} style={styles.banner}>
        {status === 'retrying' ? (
          <ActivityIndicator color={colors.textOnError} />
        ) : (
          <Icon color={colors.textOnError} name="volume-off" />
        )}
        <AppText color={colors.textOnError} style={styles.message} variant="button">
          {message}
        </AppText>
      </TapTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.background },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.errorSurface,
  },
  message: { flex: 1 },
});
