import { StyleSheet, View } from 'react-native';

/** Text buttons side by side, which wrap at large text sizes. */
export const ActionRow = ({ children }) => (
  <View style={styles.row}>{children}</View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
  },
});
