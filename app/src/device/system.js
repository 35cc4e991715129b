import { setStringAsync } from 'expo-clipboard';
import { Linking, Share } from 'react-native';

export const system = {
  shareText: text => Share.share({ message: text }),
  copyText: text => setStringAsync(text),
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
