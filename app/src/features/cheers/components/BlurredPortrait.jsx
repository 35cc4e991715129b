import { BLUR_COLUMN_COUNT } from '@amikina/rules/cheers';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { Icon } from '../../../components/common';
import { gradients, palette, radii, spacing } from '../../../constants/theme';

// In grid cells. Each colour reaches well into its neighbours.
const SPOT_RADIUS = 1.5;

/** Draws the `blur` of a cheer whose sender is hidden. */
export const BlurredPortrait = ({ cheer: { id, blur } }) => {
  const rowCount = blur.length / BLUR_COLUMN_COUNT;
  return (
    <View aria-hidden style={styles.portrait}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${BLUR_COLUMN_COUNT} ${rowCount}`}
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          {blur.map((color, index) => (
            <RadialGradient key={index} id={`spot-${id}-${index}`}>
              <Stop offset={0} stopColor={color} stopOpacity={0.7} />
              <Stop offset={0.3} stopColor={color} stopOpacity={0.6} />
              <Stop offset={0.75} stopColor={color} stopOpacity={0.12} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        <Rect width={BLUR_COLUMN_COUNT} height={rowCount} fill={blur[0]} />
        {blur.map((_color, index) => (
          <Circle
            key={index}
            cx={(index % BLUR_COLUMN_COUNT) + 0.5}
            cy={Math.floor(index / BLUR_COLUMN_COUNT) + 0.5}
            r={SPOT_RADIUS}
            fill={`url(#spot-${id}-${index})`}
          />
        ))}
      </Svg>
      <LinearGradient colors={gradients.brand} style={styles.tint} />
      <View style={styles.emblem}>
        <Icon name="wave" size={32} color="onAccent" />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  portrait: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tint: { position: 'absolute', inset: 0, opacity: 0.35 },
  emblem: {
    marginBottom: spacing.xxxl,
    padding: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: palette.frost,
  },
});
