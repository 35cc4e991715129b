import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { IconDisc } from './IconButtons';
import { Text } from './Text';

/** A page's title and explanation. With an `icon` they are centred under it. */
export const PageIntro = ({ title, text, icon }) => {
  const align = icon ? 'center' : undefined;
  return (
    <View style={styles.intro}>
      {icon && (
        <IconDisc icon={icon} tone="blush" size={112} style={styles.icon} />
      )}
      <Text isHeading variant={icon ? 'title' : 'display'} align={align}>
        {title}
      </Text>
      <Text color="inkSoft" align={align}>
        {text}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  intro: { gap: spacing.sm },
  icon: { alignSelf: 'center', marginBottom: spacing.lg },
});
