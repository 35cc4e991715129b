import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { IconTile, Text } from '../../../components/common';
import { MIN_TOUCH_SIZE, palette, spacing } from '../../../constants/theme';

/** A slider with its value written out, and a button for one step each way. */
export const LabelledSlider = ({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
}) => (
  <View style={styles.container}>
    <View style={styles.row}>
      <Text weight="semibold" style={styles.label}>
        {label}
      </Text>
      <Text weight="bold" color="accentStrong">
        {valueText}
      </Text>
    </View>
    <View style={styles.row}>
      <IconTile
        icon="remove"
        tone="well"
        size={MIN_TOUCH_SIZE}
        label={`Decrease ${label.toLowerCase()}`}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Slider
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.outline}
        thumbTintColor={palette.accent}
        onValueChange={onChange}
        style={styles.slider}
      />
      <IconTile
        icon="add"
        tone="well"
        size={MIN_TOUCH_SIZE}
        label={`Increase ${label.toLowerCase()}`}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  </View>
);

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
