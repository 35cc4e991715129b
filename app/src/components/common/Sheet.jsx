import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, palette, radii, spacing } from '../../constants/theme';
import { useBackButton } from '../../utils/useBackButton';
import { useModalLayer } from '../../utils/useModalLayer';
import { FormScrollView } from './FormScrollView';
import { IconTile } from './IconButtons';
import { Text } from './Text';

const ANIMATION_CONFIG = { duration: 220 };
const HANDLE_HEIGHT = 28;

const Backdrop = props => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.45}
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
    accessibilityHint={null}
  />
);

const Background = ({ style }) => <View style={[style, styles.background]} />;

const Handle = () => (
  <View style={styles.handle}>
    <View style={styles.grip} />
  </View>
);

const SheetLayer = ({
  isVisible,
  title,
  headerAction,
  footer,
  isFullHeight,
  contentStyle,
  onClose,
  children,
}) => {
  const sheetRef = useRef(null);
  const insets = useSafeAreaInsets();
  const [availableHeight, setAvailableHeight] = useState(
    useWindowDimensions().height,
  );
  const maxHeight = availableHeight - insets.top - HANDLE_HEIGHT - spacing.lg;

  useBackButton(isVisible, onClose);
  useModalLayer(isVisible);

  useEffect(() => {
    if (!isVisible) {
      sheetRef.current.close();
    }
  }, [isVisible]);

  return (
    <KeyboardAvoidingView
      aria-hidden={!isVisible}
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, !isVisible && styles.closing]}
    >
      <View
        style={styles.fill}
        onLayout={event => setAvailableHeight(event.nativeEvent.layout.height)}
      >
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableOverDrag={false}
          overDragResistanceFactor={0}
          // Only the handle drags, so sliders and lists inside keep their gestures.
          enableContentPanningGesture={false}
          animationConfigs={ANIMATION_CONFIG}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={() => isVisible && onClose()}
        >
          <BottomSheetView>
            <View
              role="dialog"
              aria-modal={isVisible}
              aria-label={title}
              onAccessibilityEscape={onClose}
              style={[
                { maxHeight, paddingBottom: insets.bottom },
                isFullHeight && { height: maxHeight },
              ]}
            >
              <View style={styles.header}>
                <Text
                  isHeading
                  variant="heading"
                  numberOfLines={2}
                  style={styles.fill}
                >
                  {title}
                </Text>
                {headerAction}
                <IconTile
                  icon="close"
                  label="Close"
                  tone="well"
                  size={MIN_TOUCH_SIZE}
                  onPress={() => onClose()}
                />
              </View>
              <FormScrollView
                contentContainerStyle={[styles.content, contentStyle]}
              >
                {children}
              </FormScrollView>
              {footer && <View style={styles.footer}>{footer}</View>}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
};

/**
 * A modal bottom sheet sized to its content. The children are mounted afresh on
 * each opening, and stay mounted until the closing animation has ended. It is
 * hidden while another screen covers the one that renders it.
 */
export const Sheet = props => {
  const isVisible = useIsFocused() && props.isVisible;
  const [isMounted, setIsMounted] = useState(false);
  const [openCount, setOpenCount] = useState(0);

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
      setOpenCount(count => count + 1);
      setIsMounted(true);
    }
  }, [isVisible]);

  useEffect(() => {
    if (isVisible || !isMounted) {
      return undefined;
    }
    const timer = setTimeout(
      () => setIsMounted(false),
      ANIMATION_CONFIG.duration,
    );
    return () => clearTimeout(timer);
  }, [isVisible, isMounted]);

  return isMounted ? (
    <Portal>
      <SheetLayer key={openCount} {...props} isVisible={isVisible} />
    </Portal>
  ) : null;
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.page,
  },
  handle: {
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: {
    width: 40,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: palette.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingBottom: spacing.sm,
  },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
