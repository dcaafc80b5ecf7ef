import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/src/context/ServicesContext';
import { colors, radii, spacing } from '@/src/theme';

import { AppText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { Icon } from '../controls/Icon';

export function PermissionNotice(): ReactNode {
  const { openSystemSettings } = useServices().midiInput;
  return (
    <View accessibilityLiveRegion="polite" style={styles.notice}>
      <Icon color={colors.accent} name="bluetooth-off" />
      <View style={styles.text}>
        <AppText variant="button">Bluetooth access is off</AppText>
        <AppText color={colors.textOnNotice} variant="caption">
          Allow it to play from a wireless controller. USB and touch still work.
        </AppText>
        <Button
          accessibilityRole="link"
          label="Open Settings"
          onPress={openSystemSettings}
          style={styles.link}
          variant="link"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.noticeSurface,
  },
  text: { flex: 1, gap: 2 },
  link: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
