import { MIN_AGE } from '@amikina/rules/age';
import { StyleSheet, View } from 'react-native';
import { IconDisc, Text } from '../../../components/common';
import { spacing } from '../../../constants/theme';

// Increment COMMUNITY_RULES_VERSION when the meaning of a rule changes.
const RULES = [
  {
    icon: 'woman',
    title: 'Women only',
    text: `Amikina is for women aged ${MIN_AGE} and over.`,
  },
  {
    icon: 'wave',
    title: 'Strictly platonic',
    text: 'No flirting, chatting up or hitting on anyone.',
  },
  {
    icon: 'happy',
    title: 'Be real and be kind',
    text: 'Your own name and photos. No harassment, no selling.',
  },
];

export const HouseRules = () => (
  <View style={styles.rules}>
    {RULES.map(({ icon, title, text }) => (
      <View key={title} accessible style={styles.rule}>
        <IconDisc icon={icon} tone="blush" size={44} />
        <View style={styles.text}>
          <Text weight="bold">{title}</Text>
          <Text variant="small" color="inkSoft">
            {text}
          </Text>
        </View>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  rules: { gap: spacing.lg },
  rule: { flexDirection: 'row', gap: spacing.lg },
  text: { flex: 1 },
});
