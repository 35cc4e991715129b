import { Avatar } from '../../../components/common';

const getFallbackIcon = ({ peer }) => {
  if (!peer) {
    return 'calendar';
  }
  return peer.id ? undefined : 'person';
};

export const ConversationAvatar = ({ conversation, ...avatarProps }) => (
  <Avatar
    photo={conversation.photo}
    name={conversation.title}
    icon={getFallbackIcon(conversation)}
    isSquare={!conversation.peer}
    {...avatarProps}
  />
);
