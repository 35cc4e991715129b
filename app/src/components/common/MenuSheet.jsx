import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { SettingRow } from './SettingRows';
import { Sheet } from './Sheet';

/** `items` are `SettingRow` props; falsy entries are skipped. */
export const MenuSheet = ({ title = 'Options', items, isVisible, onClose }) => (
  <Sheet
    isVisible={isVisible}
    title={title}
    onClose={onClose}
    contentStyle={styles.content}
  >
    {items.filter(Boolean).map(item => (
      <SettingRow
        key={item.label}
        trailingIcon={null}
        {...item}
        onPress={() => {
          onClose();
          item.onPress();
        }}
      />
    ))}
  </Sheet>
);

const styles = StyleSheet.create({
  content: { gap: 0, paddingTop: 0, paddingHorizontal: spacing.sm },
});
