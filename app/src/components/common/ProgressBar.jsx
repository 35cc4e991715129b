import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { gradients, palette, radii } from '../../constants/theme';

/** `progress` is a fraction from 0 to 1. */
export const ProgressBar = ({ progress, label, style }) => {
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <LinearGradient
        colors={gradients.brand}
        start={[0, 0]}
        end={[1, 0]}
        style={[styles.fill, { width: `${percentage}%` }]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    height: 8,
    borderRadius: radii.full,
    backgroundColor: palette.hairline,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.full },
});
