import { ROLE_INVITED } from '@amikina/rules/events';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Badge,
  BarHeader,
  Button,
  CachedList,
  EmptyState,
  Screen,
  Text,
} from '../../../components/common';
import { palette, spacing } from '../../../constants/theme';
import { inviteFriend } from '../../../services/eventsApi';
import { useIsOffline } from '../../../store/runtimeContext';
import { useSession } from '../../../store/sessionContext';
import { useAction } from '../../../utils/useAction';
import { ROLE_BADGES } from '../eventBadges';
import { useInvitableFriends } from '../store/eventQueries';

const FriendRow = ({ friend, onInvite }) => {
  const isOffline = useIsOffline();
  const invite = useAction(() => onInvite(friend.id));
  return (
    <View style={styles.row}>
      <Avatar photo={friend.photo} name={friend.firstName} size={48} />
      <Text weight="bold" numberOfLines={2} style={styles.name}>
        {friend.firstName}
      </Text>
      {friend.role ? (
        <Badge {...ROLE_BADGES[friend.role]} style={styles.badge} />
      ) : (
        <Button
          isCompact
          tone="secondary"
          label="Invite"
          accessibilityLabel={`Invite ${friend.firstName}`}
          isBusy={invite.isBusy}
          isDisabled={isOffline}
          onPress={invite.run}
        />
      )}
    </View>
  );
};

export const InviteFriendsScreen = ({ route }) => {
  const { eventId } = route.params;
  const { client, navigate } = useSession();
  const list = useInvitableFriends(eventId);

  const handleInvite = async friendId => {
    await inviteFriend(client, eventId, friendId);
    list.updateItems(friends =>
      friends.map(friend =>
        friend.id === friendId ? { ...friend, role: ROLE_INVITED } : friend,
      ),
    );
  };

  return (
    <Screen header={<BarHeader title="Invite friends" />}>
      <CachedList
        list={list}
        renderItem={({ item }) => (
          <FriendRow key={item.id} friend={item} onInvite={handleInvite} />
        )}
        ListHeaderComponent={
          list.items.length > 0 ? (
            <Text variant="small" color="inkSoft" style={styles.note}>
              An invitation doesn’t hold a place until she joins.
            </Text>
          ) : null
        }
        empty={
          <EmptyState
            icon="people"
            title="No friends to invite yet"
            hint="You can invite any woman you have a chat with. Women nearby can already find your event."
            action={{
              label: 'Find friends',
              onPress: () => navigate('Discover'),
            }}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  note: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  name: { flex: 1 },
  badge: { alignSelf: 'center' },
});
