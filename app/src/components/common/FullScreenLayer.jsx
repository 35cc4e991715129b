import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, spacing } from '../../constants/theme';
import { useBackButton } from '../../utils/useBackButton';
import { useModalLayer } from '../../utils/useModalLayer';
import { IconTile } from './IconButtons';
import { Text } from './Text';

const CLOSE_TILE_SIZE = 48;

/** A modal page that covers the navigator and any open sheet while its screen is focused. */
export const FullScreenLayer = ({ title, onClose, children }) => {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();

  useBackButton(isFocused, onClose);
  useModalLayer(isFocused);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  if (!isFocused) {
    return null;
  }
  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.layer,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.header}>
          <IconTile
            icon="close"
            label="Close"
            size={CLOSE_TILE_SIZE}
            onPress={() => onClose()}
          />
          <Text
            isHeading
            variant="subheading"
            align="center"
            style={styles.title}
          >
            {title}
          </Text>
        </View>
        {children}
      </View>
    </Portal>
  );
};

const styles = StyleSheet.create({
  layer: { flex: 1, backgroundColor: palette.page },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.lg },
  title: { flex: 1, marginRight: CLOSE_TILE_SIZE },
});
