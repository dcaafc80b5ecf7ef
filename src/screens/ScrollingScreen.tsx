import { type ReactNode, useEffect, useRef } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';

import { AppText } from '@/src/components/controls/AppText';
import { Columns } from '@/src/components/controls/Columns';
import { MaxFontScaleContext } from '@/src/components/controls/fontScale';
import { AudioBanner } from '@/src/components/display/AudioBanner';
import { colors, spacing, TOUCH_TARGET_SIZE } from '@/src/theme';

import { useScreenFrame } from './useScreenFrame';

/** The header does not scroll, so at full size it would leave no height for the content. */
const MAX_HEADER_FONT_SCALE = 1.3;
/** With less height than this, the pinned view goes beside the title. */
const MIN_HEIGHT_FOR_PINNED_ROW = 440;

interface ScrollingScreenProps {
  title: string;
  /** At the end of the title row. */
  accessory: ReactNode;
  /** Stays visible while the content scrolls. It fills a row. */
  pinned?: ReactNode;
  /** Two columns, which a narrow window shows below each other. */
  children: [ReactNode, ReactNode];
}

/** The frame of the Sound and MIDI tabs. */
export function ScrollingScreen({
  title,
  accessory,
  pinned,
  children,
}: ScrollingScreenProps): ReactNode {
  const { height, isWide, topInset, sidePadding } = useScreenFrame();
  const hasPinnedRow = pinned !== undefined && height >= MIN_HEIGHT_FOR_PINNED_ROW;
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  // The focused field moves to the top, so that the message under it clears the keyboard too.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (contentRef.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_, y) =>
          scrollRef.current?.scrollTo({ y: y - spacing.md }),
        );
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
        <View style={[styles.header, sidePadding, { paddingTop: topInset }]}>
          <View style={styles.titleRow}>
            <AppText accessibilityRole="header" style={styles.title} variant="title">
              {title}
            </AppText>
            {!hasPinnedRow && pinned}
            {accessory}
          </View>
          {hasPinnedRow && <View style={styles.pinnedRow}>{pinned}</View>}
          <AudioBanner />
        </View>
      </MaxFontScaleContext>
      <ScrollView ref={scrollRef} indicatorStyle="white" keyboardDismissMode="on-drag">
        <View ref={contentRef} collapsable={false} style={[styles.content, sidePadding]}>
          <Columns gap={spacing.lg} isStacked={!isWide}>
            {children}
          </Columns>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    gap: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
    minHeight: TOUCH_TARGET_SIZE,
  },
  title: { paddingLeft: spacing.xs },
  pinnedRow: { flexDirection: 'row', paddingBottom: spacing.xs },
  content: { paddingBottom: spacing.xl },
});
