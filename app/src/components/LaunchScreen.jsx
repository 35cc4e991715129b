import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { Logo } from '../assets/Logo';
import { gradients, palette } from '../constants/theme';

/** Continues the native launch screen while fonts and the sign-in load. */
export const LaunchScreen = () => (
  <LinearGradient
    accessible
    role="progressbar"
    accessibilityLabel="Amikina is starting"
    colors={gradients.brand}
    style={styles.screen}
  >
    <Logo size={96} color={palette.onAccent} />
  </LinearGradient>
);

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
