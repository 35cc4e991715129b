import { StyleSheet, View } from 'react-native';
import { palette, radii, shadows, spacing } from '../../constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const SegmentedControl = ({ options, value, onChange, style }) => (
  <View role="tablist" style={[styles.track, style]}>
    {options.map(option => {
      const isSelected = option.value === value;
      return (
        <Touchable
          key={option.value}
          role="tab"
          label={option.label}
          aria-selected={isSelected}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <View style={[styles.face, isSelected && styles.selected]}>
            <Text
              variant="small"
              weight="bold"
              align="center"
              color={isSelected ? 'accentStrong' : 'inkFaint'}
            >
              {option.label}
            </Text>
          </View>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radii.tile,
    backgroundColor: palette.well,
  },
  segment: { flex: 1, padding: spacing.xs },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.badge,
  },
  selected: { backgroundColor: palette.page, ...shadows.card },
});
