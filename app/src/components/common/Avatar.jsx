import { getInitial } from '@amikina/rules/text';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { gradients, palette, radii } from '../../constants/theme';
import { Icon } from './Icon';
import { Photo } from './Photo';
import { Text } from './Text';

const RING_WIDTH = 2;

const Placeholder = ({ name, icon, size }) =>
  icon || !name ? (
    <Icon name={icon ?? 'person'} size={size * 0.45} />
  ) : (
    <Text
      weight="bold"
      color="accentStrong"
      allowFontScaling={false}
      style={{ fontSize: size * 0.4, lineHeight: size * 0.55 }}
    >
      {getInitial(name)}
    </Text>
  );

/** Decorative: the row or button around it names the member. */
export const Avatar = ({
  photo,
  name,
  icon,
  size = 54,
  isSquare,
  hasRing,
  style,
}) => {
  const borderRadius = isSquare ? size * 0.3 : radii.full;
  return (
    <View
      aria-hidden
      style={[{ width: size, height: size, borderRadius }, style]}
    >
      {hasRing && (
        <LinearGradient
          colors={gradients.brand}
          style={[StyleSheet.absoluteFill, { borderRadius }]}
        />
      )}
      <View style={[styles.face, { borderRadius }, hasRing && styles.ringed]}>
        {photo ? (
          <Photo
            photo={photo}
            size="thumbnail"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Placeholder name={name} icon={icon} size={size} />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.blush,
  },
  ringed: {
    margin: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: palette.page,
  },
});
