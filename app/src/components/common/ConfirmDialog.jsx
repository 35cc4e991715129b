import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { palette, radii, spacing } from '../../constants/theme';
import { useModalLayer } from '../../utils/useModalLayer';
import { Button } from './Button';
import { Text } from './Text';

export const ConfirmDialog = ({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDanger,
  isBusy,
  onConfirm,
  onCancel,
}) => {
  useModalLayer(isVisible);

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  // Mounting the portal only now stacks it above any sheet that is already open.
  return isVisible ? (
    <Portal>
      <Modal
        visible
        dismissable={!isBusy}
        overlayAccessibilityLabel="Dismiss dialog"
        onDismiss={onCancel}
        contentContainerStyle={styles.dialog}
      >
        <View role="alertdialog" aria-label={title} style={styles.body}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text isHeading variant="heading">
              {title}
            </Text>
            {Boolean(message) && <Text color="inkSoft">{message}</Text>}
          </ScrollView>
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              tone={isDanger ? 'danger' : 'primary'}
              isBusy={isBusy}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel}
              tone="text"
              isDisabled={isBusy}
              onPress={onCancel}
            />
          </View>
        </View>
      </Modal>
    </Portal>
  ) : null;
};

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '86%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: radii.photo,
    backgroundColor: palette.page,
  },
  body: { flexShrink: 1 },
  content: { gap: spacing.sm, padding: spacing.xxl, paddingBottom: spacing.md },
  actions: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.md,
  },
});
