import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { Button, ScrollScreen, Text } from '../../../components/common';
import { palette, spacing } from '../../../constants/theme';
import { useMe } from '../../../store/meStore';
import { PortraitPair } from '../components/PortraitPair';
import { useCheerStore } from '../store/cheerStore';

const WASH_COLORS = [palette.page, palette.blush, palette.page];
const TEXT_DELAY_MS = 200;

export const NewFriendScreen = ({ navigation, route }) => {
  const { conversationId } = route.params;
  const me = useMe();
  const friend = useCheerStore(
    state => state.friendsByConversationId[conversationId],
  );

  // There is no entry when a link opens this screen, or after a block or deletion.
  useEffect(() => {
    if (!friend) {
      navigation.replace('Conversation', { conversationId });
    }
  }, [friend, navigation, conversationId]);

  if (!friend) {
    return null;
  }
  return (
    <ScrollScreen
      contentStyle={styles.content}
      footer={
        <>
          <Button
            label="Say hello"
            icon="chatbubble"
            onPress={() =>
              navigation.replace('Conversation', { conversationId })
            }
          />
          <Button
            label="Keep browsing"
            tone="secondary"
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <LinearGradient colors={WASH_COLORS} style={StyleSheet.absoluteFill} />
      <PortraitPair ownPhoto={me.photos[0]} friendPhoto={friend.photo} />
      <Animated.View
        entering={FadeInDown.delay(TEXT_DELAY_MS)}
        style={styles.texts}
      >
        <Text isHeading variant="title" color="accentStrong" align="center">
          You both cheered!
        </Text>
        <Text color="inkSoft" align="center">
          {`${friend.firstName} wants to get to know you too. Say hello and make a plan.`}
        </Text>
      </Animated.View>
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  texts: { gap: spacing.sm },
});
