import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';
import { radii, spacing } from '../constants/theme';
import { useIsOffline, useRuntime } from '../store/runtimeContext';
import { useAnnouncement } from '../utils/useAnnouncement';
import { Text } from './common';

const TOAST_DURATION_MS = 4500;

// Clears the tab bar, and a screen's pinned button.
const BOTTOM_OFFSET = 76;

export const ToastHost = () => {
  const { toastStore } = useRuntime();
  const toast = useStore(toastStore, state => state.toast);

  useAnnouncement(toast?.text);
  useAnnouncement(useIsOffline() ? 'Offline' : null);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.layer}>
      <View style={styles.area}>
        {toast && (
          <Snackbar
            key={toast.id}
            visible
            duration={TOAST_DURATION_MS}
            action={toast.action}
            pointerEvents={toast.action ? 'box-none' : 'none'}
            accessibilityLiveRegion="none"
            onDismiss={() => toastStore.setState({ toast: null })}
            wrapperStyle={styles.wrapper}
            style={styles.toast}
          >
            <Text variant="small" weight="semibold" color="onAccent">
              {toast.text}
            </Text>
          </Snackbar>
        )}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  area: { flex: 1, pointerEvents: 'box-none' },
  wrapper: { bottom: BOTTOM_OFFSET },
  toast: { marginHorizontal: spacing.lg, borderRadius: radii.control },
});
