import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton.js';
import { useBottomPadding } from '../../hooks/useBottomPadding.js';
import { useSnackbar } from '../../hooks/useSnackbar.js';
import { TIMING } from '../../styles/motion.js';
import { Typography } from '../Typography.jsx';
import { SheetBackground } from './SheetBackground.jsx';
import { SheetHandle } from './SheetHandle.jsx';
import { SheetScrim } from './SheetScrim.jsx';

/**
 * A bottom sheet that opens on mount; pass it as a Screen's `sheet`, and unmount it in `onClosed`.
 * `ref.current.closeSheet(afterClose)` closes it, then calls `afterClose`. With `confirmDismiss`,
 * the scrim and the back button close it only if that resolves to true, and dragging does not.
 */
export function Sheet({ ref, title, headerAction, confirmDismiss, onClosed, children }) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { hideSnackbar } = useSnackbar();
  const paddingBottom = useBottomPadding();
  const animatedIndex = useSharedValue(-1);
  const bottomSheetRef = useRef(null);
  const afterCloseRef = useRef(null);
  const [isClosing, setIsClosing] = useState(false);

  function closeSheet(afterClose) {
    afterCloseRef.current = afterClose;
    setIsClosing(true);
    Keyboard.dismiss();
    bottomSheetRef.current.forceClose();
  }

  async function requestDismiss() {
    if (isClosing) return;
    if (!confirmDismiss || (await confirmDismiss())) closeSheet();
  }

  function finishClosing() {
    onClosed();
    afterCloseRef.current?.();
    afterCloseRef.current = null;
  }

  useEffect(() => hideSnackbar(), [hideSnackbar]);
  // iOS's back swipe or a notification tap would remove the screen, and the sheet's input with it.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false, hasOpenSheet: true });
    return () => navigation.setOptions({ gestureEnabled: true, hasOpenSheet: false });
  }, [navigation]);
  useImperativeHandle(ref, () => ({ closeSheet }));
  useBackButton(useIsFocused(), requestDismiss);

  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={requestDismiss}
      className="absolute inset-0"
    >
      <SheetScrim animatedIndex={animatedIndex} onPress={requestDismiss} />
      <BottomSheet
        ref={bottomSheetRef}
        animatedIndex={animatedIndex}
        animationConfigs={TIMING}
        topInset={top}
        enablePanDownToClose={!confirmDismiss}
        enableHandlePanningGesture={!isClosing}
        // Vertical drags in the content belong to the wheel.
        enableContentPanningGesture={false}
        keyboardBlurBehavior="restore"
        // By default the whole sheet is one accessibility element with an English name.
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={finishClosing}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" bounces={false}>
          <View
            className="gap-2 px-gutter"
            style={{ paddingBottom, pointerEvents: isClosing ? 'none' : 'auto' }}
          >
            <View className="min-h-target flex-row flex-wrap items-center justify-between gap-x-3">
              <Typography role="heading" variant="heading" weight="bold">
                {title}
              </Typography>
              {headerAction}
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}
