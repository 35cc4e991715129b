import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii, shadows, spacing } from '../../constants/theme';
import { Text } from './Text';

export const Card = ({ style, ...viewProps }) => (
  <View style={[styles.card, styles.padded, style]} {...viewProps} />
);

/** A titled card whose children are rows separated by hairlines. */
export const GroupedCard = ({ title, style, children }) => (
  <View style={[styles.group, style]}>
    {Boolean(title) && (
      <Text isHeading variant="overline" color="inkFaint" style={styles.title}>
        {title}
      </Text>
    )}
    <View style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: radii.card,
    backgroundColor: palette.page,
    ...shadows.card,
  },
  padded: { padding: spacing.lg },
  group: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.sm },
  divided: { borderTopWidth: 1, borderTopColor: palette.hairline },
});
