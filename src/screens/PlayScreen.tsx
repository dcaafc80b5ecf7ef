import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MaxFontScaleContext } from '@/src/components/controls/fontScale';
import { PianoRoll } from '@/src/components/keyboard/PianoRoll';
import { type SnapshotProps, useEngineSnapshot } from '@/src/context/useEngineSnapshot';
import { spacing } from '@/src/theme';

import { choosePlayLayout } from './play/choosePlayLayout';
import { CompactControls, LandscapeControls, PortraitControls } from './play/PhoneControls';
import { TabletControls } from './play/TabletControls';
import { useScreenFrame } from './useScreenFrame';

/** Play never scrolls, so its text grows only a little, and only in a wide enough window. */
const MAX_FONT_SCALE = 1.15;
const MIN_WIDTH_FOR_LARGER_TEXT = 375;

function ScreenWakeLock(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function Controls({ snapshot }: SnapshotProps): ReactNode {
  const layout = choosePlayLayout(useScreenFrame());
  switch (layout) {
    case 'compact':
      return <CompactControls snapshot={snapshot} />;
    case 'portrait':
      return <PortraitControls snapshot={snapshot} />;
    case 'landscape':
      return <LandscapeControls snapshot={snapshot} />;
    default:
      return <TabletControls isPortrait={layout === 'tabletPortrait'} snapshot={snapshot} />;
  }
}

export function PlayScreen(): ReactNode {
  const snapshot = useEngineSnapshot();
  const isFocused = useIsFocused();
  const { width, topInset, sidePadding } = useScreenFrame();

  return (
    <MaxFontScaleContext value={width >= MIN_WIDTH_FOR_LARGER_TEXT ? MAX_FONT_SCALE : 1}>
      {isFocused && <ScreenWakeLock />}
      <View style={[styles.screen, sidePadding, { paddingTop: topInset }]}>
        <Controls snapshot={snapshot} />
        <PianoRoll snapshot={snapshot} />
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.sm, paddingBottom: spacing.sm, overflow: 'hidden' },
});
