import { EVENT_CATEGORIES } from '@amikina/rules/events';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup, FieldError, Text } from '../../../components/common';
import { spacing } from '../../../constants/theme';

export const CATEGORY_OPTIONS = Object.entries(EVENT_CATEGORIES).map(
  ([value, category]) => ({ value, ...category }),
);

/** A labelled single choice. `options` are `{ value, label, icon? }`. */
export const ChipChoice = ({ label, options, value, error, onChange }) => (
  <View style={styles.choice}>
    <Text weight="bold">{label}</Text>
    <ChipGroup role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipGroup>
    <FieldError message={error} />
  </View>
);

const styles = StyleSheet.create({
  choice: { gap: spacing.sm },
});
