import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { IconDisc } from './IconButtons';
import { Text } from './Text';

const MIN_WIDTH_FOR_DISPLAY_TYPE = 375;

/** A page's title and explanation. With an `icon` they are centred under it. */
export const PageIntro = ({ title, text, icon }) => {
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_DISPLAY_TYPE;
  const align = icon ? 'center' : undefined;
  return (
    <View style={styles.intro}>
      {icon && (
        <IconDisc icon={icon} tone="blush" size={112} style={styles.icon} />
      )}
      <Text
        isHeading
        variant={icon || isNarrow ? 'title' : 'display'}
        align={align}
      >
        {title}
      </Text>
      <Text color="inkSoft" align={align}>
        {text}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, marginBottom: spacing.xs },
  icon: { alignSelf: 'center', marginBottom: spacing.lg },
});
