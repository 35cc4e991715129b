import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import {
  CachedList,
  EmptyState,
  Screen,
  TabHeader,
  Text,
  VerificationBanner,
} from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { AgreedMeetings } from '../../meetings/components/AgreedMeetings';
import { ConversationRow } from '../components/ConversationRow';
import { NewFriendsRail } from '../components/NewFriendsRail';
import { useInbox, useNewConversations } from '../store/inbox';
import { useOutbox } from '../store/sessionOutbox';

const renderConversation = ({ item }) => (
  <ConversationRow conversation={item} />
);

export const InboxScreen = ({ navigation }) => {
  const inbox = useInbox();
  const newConversations = useNewConversations();
  const entries = useStore(useOutbox().store, state => state.entries);

  const isNewFriend = ({ id, peer, canMessage, lastMessage }) =>
    peer !== null &&
    canMessage &&
    lastMessage === null &&
    !entries.some(entry => entry.conversationId === id);
  // A chat in the inbox follows live messages, so that copy is preferred.
  const newFriends = [
    ...inbox.items.filter(isNewFriend),
    ...newConversations.items.filter(
      ({ id }) => !inbox.items.some(item => item.id === id),
    ),
  ];
  const conversations = inbox.items.filter(item => !isNewFriend(item));
  const hasNewFriends = newFriends.length > 0;

  const listHeader = (
    <View style={styles.listHeader}>
      <VerificationBanner style={styles.banner} />
      <AgreedMeetings />
      {hasNewFriends && (
        <NewFriendsRail
          conversations={newFriends}
          onEndReached={newConversations.loadMore}
        />
      )}
      {inbox.items.length > 0 && (
        <Text isHeading variant="subheading" style={styles.heading}>
          Messages
        </Text>
      )}
    </View>
  );

  const emptyState = hasNewFriends ? (
    <EmptyState
      isInline
      title="Be the one who says hello"
      hint="Tap a new friend above. We’ll suggest a first line."
      style={styles.inlineEmpty}
    />
  ) : (
    <EmptyState
      icon="chatbubbles"
      title="Send a cheer to start a conversation"
      hint="When she cheers back, your chat opens here."
      action={{
        label: 'Find friends',
        onPress: () => navigation.navigate('Discover'),
      }}
    />
  );

  return (
    <Screen header={<TabHeader title="Chats" />}>
      <CachedList
        list={inbox}
        gutter={0}
        data={conversations}
        renderItem={renderConversation}
        ListHeaderComponent={listHeader}
        empty={emptyState}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  listHeader: { paddingTop: spacing.sm },
  banner: { marginHorizontal: spacing.xxl, marginBottom: spacing.lg },
  heading: { marginHorizontal: spacing.xxl },
  inlineEmpty: { marginTop: spacing.md, marginHorizontal: spacing.xxl },
});
