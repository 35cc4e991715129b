import {
  findInterest,
  INTEREST_CATALOGUE,
  INTEREST_GROUPS,
} from '@amikina/rules/interests';
import { MAX_INTEREST_COUNT } from '@amikina/rules/profile';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup, Text } from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useToast } from '../../../store/runtimeContext';

export const InterestList = ({ interests }) => (
  <ChipGroup>
    {interests
      .map(findInterest)
      .filter(Boolean)
      .map(({ key, label, icon }) => (
        <Chip key={key} label={label} icon={icon} />
      ))}
  </ChipGroup>
);

export const InterestCount = ({ control }) => (
  <Text variant="small" weight="bold" color="accentStrong" align="center">
    {`${useWatch({ control, name: 'interests' }).length} of ${MAX_INTEREST_COUNT} chosen`}
  </Text>
);

/** The whole catalogue by group, bound to the form's `interests`. */
export const InterestPicker = ({ control }) => {
  const showToast = useToast();
  const { field } = useController({ control, name: 'interests' });

  const handlePress = key => {
    if (field.value.includes(key)) {
      field.onChange(field.value.filter(selectedKey => selectedKey !== key));
    } else if (field.value.length < MAX_INTEREST_COUNT) {
      field.onChange([...field.value, key]);
    } else {
      showToast(
        `You can choose up to ${MAX_INTEREST_COUNT}. Remove one to add another.`,
      );
    }
  };

  return INTEREST_GROUPS.map(group => (
    <View key={group} style={styles.group}>
      <Text isHeading variant="overline" color="inkFaint">
        {group}
      </Text>
      <ChipGroup>
        {INTEREST_CATALOGUE.filter(interest => interest.group === group).map(
          ({ key, label, icon }) => (
            <Chip
              key={key}
              tone="picking"
              label={label}
              icon={icon}
              isSelected={field.value.includes(key)}
              onPress={() => handlePress(key)}
            />
          ),
        )}
      </ChipGroup>
    </View>
  ));
};

const styles = StyleSheet.create({
  group: { gap: spacing.md },
});
