import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { View } from 'react-native';
import { WaveGlyph } from '../../assets/glyphs';
import { palette } from '../../constants/theme';

/** A decorative icon. `name` is an Ionicons name or 'wave'. */
export const Icon = ({ name, size = 24, color = 'accent', style }) => (
  <View aria-hidden style={style}>
    {name === 'wave' ? (
      <WaveGlyph size={size} color={palette[color]} />
    ) : (
      <Ionicons name={name} size={size} color={palette[color]} />
    )}
  </View>
);
