import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/src/theme';

import { AppText } from './AppText';
import { Button } from './Button';

const MAX_SHEET_WIDTH = 520;

interface SheetProps {
  title: string;
  /** A button beside the Close button. */
  action?: ReactNode;
  /** Called when the sheet has slid away. The caller then stops rendering it. */
  onClose: () => void;
  children: ReactNode;
}

/** Returns a function that slides the enclosing `Sheet` away. */
export function useCloseSheet(): () => void {
  const { close } = useBottomSheet();
  return () => close();
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Dismiss"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.65}
    />
  );
}

/** The library's own handle and background announce themselves as sliders. */
function Handle(): ReactNode {
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

function Background(): ReactNode {
  return <View style={styles.background} />;
}

function CloseButton(): ReactNode {
  return (
    <Button icon="close" isIconOnly label="Close" onPress={useCloseSheet()} variant="neutral" />
  );
}

/** A modal sheet that opens when it is rendered, as tall as its content. */
export function Sheet({ title, action, onClose, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  return (
    <Modal
      navigationBarTranslucent
      onRequestClose={onClose}
      statusBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      transparent
    >
      {/* On Android, a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView>
        <BottomSheet
          accessibilityLabel={title}
          accessibilityRole="none"
          accessible={false}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          enableContentPanningGesture={false}
          enablePanDownToClose
          handleComponent={Handle}
          onClose={onClose}
          style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
          topInset={insets.top + spacing.sm}
        >
          <BottomSheetScrollView stickyHeaderIndices={[0]}>
            <View>
              <View style={styles.header}>
                <AppText accessibilityRole="header" style={styles.title} variant="heading">
                  {title}
                </AppText>
                {action}
                <CloseButton />
              </View>
            </View>
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    margin: -1,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.chrome,
  },
  handleArea: { height: radii.sheet, alignItems: 'center', justifyContent: 'center' },
  handle: { width: 36, height: 4, borderRadius: 2, backgroundColor: colors.tick },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    backgroundColor: colors.chrome,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.md },
});
