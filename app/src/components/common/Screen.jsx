import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, spacing } from '../../constants/theme';
import { OfflineBanner } from './Banners';
import { FormScrollView } from './FormScrollView';

/**
 * The frame of every screen: safe areas, keyboard avoidance and the Offline
 * banner. With `isFullBleed` the content extends under the status bar, and the
 * banner moves below the content.
 */
export const Screen = ({
  header,
  footer,
  tone = 'page',
  gutter = spacing.xxl,
  isFullBleed = false,
  style,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingTop = isFullBleed ? 0 : insets.top;
  const paddingBottom = isAboveTabBar ? 0 : insets.bottom;
  const toneStyle = { backgroundColor: palette[tone] };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so that padding is not added twice.
      keyboardVerticalOffset={-paddingBottom}
      style={[styles.screen, isAboveTabBar && toneStyle, { paddingTop }]}
    >
      {header}
      {!isFullBleed && <OfflineBanner />}
      <View style={[styles.fill, toneStyle, { paddingBottom }]}>
        <View style={[styles.fill, style]}>{children}</View>
        {isFullBleed && <OfflineBanner />}
        {footer && (
          <View style={[styles.footer, { paddingHorizontal: gutter }]}>
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
};

export const ScrollScreen = ({
  gutter = spacing.xxl,
  gap = spacing.xl,
  contentStyle,
  scrollRef,
  children,
  ...screenProps
}) => (
  <Screen gutter={gutter || undefined} {...screenProps}>
    <FormScrollView
      ref={scrollRef}
      tabIndex={0}
      contentContainerStyle={[
        styles.scrollContent,
        screenProps.isFullBleed && styles.fullBleedContent,
        { gap, paddingHorizontal: gutter },
        contentStyle,
      ]}
    >
      {children}
    </FormScrollView>
  </Screen>
);

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  footer: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
  scrollContent: {
    flexGrow: 1,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xxl,
  },
  fullBleedContent: { paddingTop: 0 },
});
