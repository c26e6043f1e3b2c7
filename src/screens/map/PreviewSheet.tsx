import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import { memo } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

import { useBackButton } from '@/hooks/useBackButton';
import { useScreenReaderFocus } from '@/hooks/useScreenReaderFocus';
import { colors, durationsMs, radius, sheetSurface, spacing } from '@/theme';

import { PreviewContent, type PreviewContentProps } from './PreviewContent';

const HANDLE_HEIGHT = 16;

interface PreviewSheetProps extends PreviewContentProps {
  maxHeight: number;
  onHeightChange: (height: number) => void;
}

// The library's own handle and background are accessibility elements with English default labels.
function SheetHandle() {
  return (
    <View testID="preview-handle" style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, sheetSurface]} />;
}

/** Open for as long as it is mounted. */
export const PreviewSheet = memo(function PreviewSheet({
  maxHeight,
  onHeightChange,
  ...contentProps
}: PreviewSheetProps) {
  const { onClose, target } = contentProps;
  useBackButton(onClose);
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden sheet reports a height of 0.
    if (layout.height > 0) {
      onHeightChange(layout.height + HANDLE_HEIGHT);
    }
  }
  const [titleRef, focusTitle] = useScreenReaderFocus();
  return (
    <Animated.View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={`${target.species.nameEn} preview`}
      onAccessibilityEscape={onClose}
      exiting={FadeOut.duration(durationsMs.fade)}
      style={styles.container}
    >
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
        onChange={(index) => index === 0 && focusTitle()}
        onClose={onClose}
      >
        <BottomSheetView
          testID="preview-content"
          onLayout={handleLayout}
          style={{ maxHeight: maxHeight - HANDLE_HEIGHT }}
        >
          <PreviewContent titleRef={titleRef} {...contentProps} />
        </BottomSheetView>
      </BottomSheet>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  container: {
    ...StyleSheet.absoluteFill,
    zIndex: 2,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', paddingTop: spacing.sm },
  grip: { width: 36, height: 4, borderRadius: radius.pill, backgroundColor: colors.borderStrong },
});
