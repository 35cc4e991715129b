import { StyleSheet, View } from 'react-native';
import { palette, radii, shadows } from '../../constants/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  outline: 'accent',
  well: 'ink',
  scrim: 'onAccent',
  blush: 'accent',
  white: 'accent',
  accent: 'onAccent',
};

/** A square icon button. `isMarked` shows that what it opens differs from the default. */
export const IconTile = ({
  icon,
  tone = 'outline',
  color = ICON_COLORS[tone],
  size = 48,
  isMarked,
  style,
  ...touchableProps
}) => (
  <Touchable
    style={[
      styles.tile,
      toneStyles[tone],
      { width: size, height: size },
      isMarked && styles.marked,
      style,
    ]}
    {...touchableProps}
  >
    <Icon name={icon} size={22} color={color} />
    {isMarked && <View style={styles.mark} />}
  </Touchable>
);

/** A round icon button, or a decoration when it has no `onPress`. */
export const IconDisc = ({
  icon,
  tone = 'white',
  color = ICON_COLORS[tone],
  size = 56,
  style,
  ...touchableProps
}) => {
  const discStyle = [
    styles.disc,
    toneStyles[tone],
    { width: size, height: size },
    style,
  ];
  const glyph = <Icon name={icon} size={Math.round(size / 2)} color={color} />;
  return touchableProps.onPress ? (
    <Touchable style={discStyle} {...touchableProps}>
      {glyph}
    </Touchable>
  ) : (
    <View style={discStyle}>{glyph}</View>
  );
};

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  marked: { borderWidth: 1, borderColor: palette.accent },
  mark: {
    position: 'absolute',
    top: 7,
    right: 7,
    width: 8,
    height: 8,
    borderRadius: radii.full,
    backgroundColor: palette.accent,
  },
});

const toneStyles = StyleSheet.create({
  outline: {
    backgroundColor: palette.page,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  well: { backgroundColor: palette.well },
  scrim: { backgroundColor: palette.scrim },
  blush: { backgroundColor: palette.blush },
  white: { backgroundColor: palette.page, ...shadows.floating },
  accent: { backgroundColor: palette.accent, ...shadows.glow },
});
