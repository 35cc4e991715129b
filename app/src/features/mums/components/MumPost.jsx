import { StyleSheet, View } from 'react-native';
import { Avatar, Icon, Text, Touchable } from '../../../components/common';
import { MIN_TOUCH_SIZE, spacing } from '../../../constants/theme';
import { useSession } from '../../../store/sessionContext';
import { formatDayAndTime } from '../../../utils/dates';
import { getPostText } from '../mumText';

export const MumPost = ({ post, onReport, style }) => {
  const { accountId, navigate, services } = useSession();
  const { author } = post;
  const isOtherMember = Boolean(author.id) && author.id !== accountId;
  const time = formatDayAndTime(post.createdAt, services.clock.now());

  const byline = (
    <>
      <Avatar
        photo={author.photo}
        name={author.id && author.firstName}
        size={36}
      />
      <View style={styles.name}>
        <Text variant="small" weight="bold" numberOfLines={1}>
          {author.firstName}
        </Text>
        <Text variant="caption" color="inkFaint">
          {time}
        </Text>
      </View>
    </>
  );

  return (
    <View style={[styles.post, style]}>
      <View style={styles.header}>
        {isOtherMember ? (
          <>
            <Touchable
              label={`${author.firstName}, ${time}`}
              onPress={() => navigate('MemberDetail', { memberId: author.id })}
              style={styles.byline}
            >
              {byline}
            </Touchable>
            <Touchable
              label={`Report post by ${author.firstName}`}
              onPress={() => onReport(post)}
              style={styles.report}
            >
              <Icon name="flag-outline" size={18} color="inkFaint" />
            </Touchable>
          </>
        ) : (
          <View style={styles.byline}>{byline}</View>
        )}
      </View>
      <Text selectable color={post.text ? 'ink' : 'inkFaint'}>
        {getPostText(post)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  post: { gap: spacing.xs },
  header: { flexDirection: 'row', minHeight: MIN_TOUCH_SIZE },
  byline: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  name: { flex: 1 },
  report: { alignItems: 'flex-end', justifyContent: 'center' },
});
