import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { gradients } from '../../../constants/theme';

/** Fills its parent with the diagonal brand gradient. */
export const BrandFill = () => (
  <LinearGradient
    colors={gradients.brand}
    start={[0, 0]}
    end={[1, 1]}
    style={StyleSheet.absoluteFill}
  />
);
