import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';
import { palette, radii } from '../../constants/theme';
import { Text } from './Text';

/** Decorative: the text beside it states the date. */
export const DateTile = ({ localDateTime, style }) => {
  const date = parseISO(localDateTime);
  return (
    <View aria-hidden style={[styles.tile, style]}>
      <Text
        variant="caption"
        weight="bold"
        color="onAccent"
        align="center"
        allowFontScaling={false}
        style={styles.month}
      >
        {format(date, 'MMM')}
      </Text>
      <Text
        variant="subheading"
        align="center"
        allowFontScaling={false}
        style={styles.day}
      >
        {format(date, 'd')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    width: 44,
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: palette.page,
  },
  month: {
    paddingTop: 2,
    textTransform: 'uppercase',
    backgroundColor: palette.accentStrong,
  },
  day: { paddingVertical: 2 },
});
