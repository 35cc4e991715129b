import { FlatList, StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useSession } from '../../../store/sessionContext';
import { ConversationAvatar } from './ConversationAvatar';

export const NewFriendsRail = ({ conversations, onEndReached }) => {
  const { navigate } = useSession();

  const renderFriend = ({ item: conversation }) => (
    <Touchable
      label={`${conversation.title}, new friend`}
      onPress={() =>
        navigate('Conversation', { conversationId: conversation.id })
      }
      style={styles.friend}
    >
      <ConversationAvatar conversation={conversation} size={66} hasRing />
      <Text variant="small" weight="semibold" numberOfLines={1}>
        {conversation.title}
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.section}>
      <Text isHeading variant="subheading" style={styles.heading}>
        New friends
      </Text>
      <FlatList
        horizontal
        data={conversations}
        renderItem={renderFriend}
        onEndReached={onEndReached}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.railContent}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingBottom: spacing.xl },
  heading: { marginHorizontal: spacing.xxl },
  railContent: { gap: spacing.md, paddingHorizontal: spacing.xl },
  friend: { width: 74, alignItems: 'center', gap: spacing.xs },
});
