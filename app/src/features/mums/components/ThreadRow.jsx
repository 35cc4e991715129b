import { StyleSheet, View } from 'react-native';
import { Avatar, Icon, Text, Touchable } from '../../../components/common';
import { palette, spacing } from '../../../constants/theme';
import { useSession } from '../../../store/sessionContext';
import { formatListTime } from '../../../utils/dates';
import { formatReplyCount, getPostText, getTopic } from '../mumText';
import { useMumThread } from '../store/mumQueries';

export const ThreadRow = ({ thread }) => {
  const session = useSession();
  const { author } = thread;
  const topic = getTopic(thread);
  const replyCount = formatReplyCount(thread.replyCount);
  const time = formatListTime(
    thread.lastPostedAt,
    session.services.clock.now(),
  );

  const handlePress = () => {
    useMumThread.getStore(session, thread.id).getState().setData(thread);
    session.navigate('MumThread', { postId: thread.id });
  };

  return (
    <Touchable
      label={`${topic}, by ${author.firstName}, ${replyCount}, ${time}`}
      onPress={handlePress}
      style={styles.row}
    >
      <Avatar
        photo={author.photo}
        name={author.id && author.firstName}
        size={48}
      />
      <View style={styles.content}>
        <Text weight="bold" numberOfLines={2}>
          {topic}
        </Text>
        <Text variant="small" color="inkSoft" numberOfLines={2}>
          {`${author.firstName}: ${getPostText(thread)}`}
        </Text>
        <View style={styles.activity}>
          <Icon name="chatbubble-ellipses" size={14} />
          <Text
            variant="caption"
            weight="bold"
            color="accentStrong"
            style={styles.replyCount}
          >
            {replyCount}
          </Text>
          <Text variant="caption" color="inkFaint">
            {time}
          </Text>
        </View>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  content: { flex: 1 },
  activity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.sm,
  },
  replyCount: { flex: 1 },
});
