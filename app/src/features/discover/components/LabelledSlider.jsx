import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { IconTile, Text } from '../../../components/common';
import { MIN_TOUCH_SIZE, palette, spacing } from '../../../constants/theme';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A slider with its value written out, and a button for one step each way. */
export const LabelledSlider = ({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
}) => {
  const handleDecrease = () => onChange(Math.max(min, value - step));
  const handleIncrease = () => onChange(Math.min(max, value + step));
  const handleAccessibilityAction = ({ nativeEvent }) =>
    nativeEvent.actionName === 'increment'
      ? handleIncrease()
      : handleDecrease();

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Text weight="semibold" style={styles.fill}>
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
          onPress={handleDecrease}
        />
        {/* The native slider would announce a percentage instead of `valueText`. */}
        <View
          accessible
          role="slider"
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={valueText}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          style={styles.fill}
        >
          <View aria-hidden>
            <Slider
              value={value}
              minimumValue={min}
              maximumValue={max}
              step={step}
              tapToSeek
              minimumTrackTintColor={palette.accent}
              maximumTrackTintColor={palette.outline}
              thumbTintColor={palette.accent}
              onValueChange={onChange}
              style={styles.slider}
            />
          </View>
        </View>
        <IconTile
          icon="add"
          tone="well"
          size={MIN_TOUCH_SIZE}
          label={`Increase ${label.toLowerCase()}`}
          isDisabled={value >= max}
          onPress={handleIncrease}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE },
});
