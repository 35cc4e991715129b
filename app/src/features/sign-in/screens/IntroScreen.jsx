import { StyleSheet, View } from 'react-native';
import { Logo } from '../../../assets/Logo';
import { Button, ScrollScreen, Text } from '../../../components/common';
import { palette, spacing } from '../../../constants/theme';
import { useMeta } from '../../../store/metaStore';
import { IntroSlides } from '../components/IntroSlides';

export const IntroScreen = ({ navigation }) => {
  // Loaded here so that the next screen opens with its sign-in methods in place.
  useMeta();

  return (
    <ScrollScreen
      gutter={spacing.xxxl}
      contentStyle={styles.content}
      footer={
        <Button
          label="Join or sign in"
          onPress={() => navigation.navigate('HouseRules')}
        />
      }
    >
      <View style={styles.brand}>
        <Logo size={32} color={palette.accent} />
        <Text isHeading variant="heading">
          Amikina
        </Text>
      </View>
      <IntroSlides />
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  content: {
    justifyContent: 'space-evenly',
    paddingHorizontal: 0,
    paddingBottom: 0,
  },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
