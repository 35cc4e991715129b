import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  BarHeader,
  IconTile,
  MenuSheet,
  Text,
  Touchable,
} from '../../../components/common';
import { MIN_TOUCH_SIZE, spacing } from '../../../constants/theme';
import { useSession } from '../../../store/sessionContext';
import { useTypingName } from '../store/typing';
import { ConversationAvatar } from './ConversationAvatar';

/** The menu item that opens the event or the peer's profile, or null when there is none to see. */
const buildDetailsItem = ({ peer, eventId, canMessage }, navigate) => {
  if (!peer) {
    return {
      label: 'View event',
      icon: 'calendar-outline',
      onPress: () => navigate('EventDetail', { eventId }),
    };
  }
  return canMessage
    ? {
        label: 'View profile',
        icon: 'person-outline',
        onPress: () => navigate('MemberDetail', { memberId: peer.id }),
      }
    : null;
};

const Title = ({ conversation }) => {
  const typingName = useTypingName(conversation.id);
  const isGroup = !conversation.peer;
  const typingHint = isGroup ? `${typingName} is typing…` : 'typing…';
  return (
    <View style={styles.title}>
      <ConversationAvatar conversation={conversation} size={40} />
      <View style={styles.names}>
        <Text isHeading weight="bold" numberOfLines={1}>
          {conversation.title}
        </Text>
        {(isGroup || Boolean(typingName)) && (
          <Text
            variant="caption"
            color={typingName ? 'accentStrong' : 'inkFaint'}
            numberOfLines={1}
          >
            {typingName ? typingHint : 'Event chat'}
          </Text>
        )}
      </View>
    </View>
  );
};

export const ConversationHeader = ({ conversation, onReport, onBlock }) => {
  const { navigate } = useSession();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { peer, title } = conversation;
  const detailsItem = buildDetailsItem(conversation, navigate);

  const menuItems = [
    detailsItem,
    peer?.id && {
      label: 'Report',
      icon: 'flag-outline',
      isDanger: true,
      onPress: () =>
        onReport({ targetType: 'user', targetId: peer.id, member: peer }),
    },
    peer?.id && {
      label: 'Block',
      icon: 'ban-outline',
      isDanger: true,
      onPress: () => onBlock(peer),
    },
  ].filter(Boolean);

  const menuButton = menuItems.length > 0 && (
    <IconTile
      icon="ellipsis-horizontal"
      label="Chat options"
      size={MIN_TOUCH_SIZE}
      onPress={() => setIsMenuOpen(true)}
    />
  );

  return (
    <>
      <BarHeader right={menuButton}>
        {detailsItem ? (
          <Touchable
            label={`${detailsItem.label}: ${title}`}
            onPress={detailsItem.onPress}
          >
            <Title conversation={conversation} />
          </Touchable>
        ) : (
          <Title conversation={conversation} />
        )}
      </BarHeader>
      <MenuSheet
        isVisible={isMenuOpen}
        title={title}
        items={menuItems}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  names: { flex: 1 },
});
