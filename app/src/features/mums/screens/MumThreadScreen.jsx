import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  BarHeader,
  Button,
  CachedList,
  LabelledRule,
  ResourceView,
  Screen,
  Text,
} from '../../../components/common';
import { palette, radii, spacing } from '../../../constants/theme';
import { createReply } from '../../../services/mumsApi';
import { useSession } from '../../../store/sessionContext';
import { useIdempotentSend } from '../../../utils/useIdempotentSend';
import { ReportSheet } from '../../safety/components/ReportSheet';
import { MumPost } from '../components/MumPost';
import { MumsOnly } from '../components/MumsOnly';
import { ReplyComposer } from '../components/ReplyComposer';
import { formatReplyCount, getTopic } from '../mumText';
import { useMumReplies, useMumThread } from '../store/mumQueries';

const OpeningPost = ({ thread, replies, onReport }) => (
  <View style={styles.opening}>
    <Text isHeading variant="heading">
      {getTopic(thread)}
    </Text>
    <MumPost post={thread} onReport={onReport} />
    <LabelledRule
      label={formatReplyCount(
        Math.max(thread.replyCount, replies.items.length),
      )}
    />
    {Boolean(replies.nextCursor) && (
      <Button
        tone="text"
        label="Show earlier replies"
        isBusy={replies.isLoadingMore}
        onPress={replies.loadMore}
      />
    )}
  </View>
);

const Thread = ({ thread, onReport }) => {
  const { client } = useSession();
  const replies = useMumReplies(thread.id);
  const sendOnce = useIdempotentSend();
  const listRef = useRef(null);
  const [sentReplyId, setSentReplyId] = useState(null);

  useEffect(() => {
    if (sentReplyId) {
      listRef.current.scrollToEnd({ animated: false });
    }
  }, [sentReplyId]);

  const handleReply = async fields => {
    const reply = await sendOnce(fields, body =>
      createReply(client, thread.id, body),
    );
    replies.updateItems(items => [
      reply,
      ...items.filter(item => item.id !== reply.id),
    ]);
    setSentReplyId(reply.id);
  };

  return (
    <>
      <CachedList
        ref={listRef}
        list={replies}
        // Replies read oldest first, so further pages are loaded at the top.
        data={[...replies.items].reverse()}
        onEndReached={null}
        ListFooterComponent={null}
        ListHeaderComponent={
          <OpeningPost thread={thread} replies={replies} onReport={onReport} />
        }
        renderItem={({ item }) => (
          <MumPost post={item} onReport={onReport} style={styles.reply} />
        )}
        empty={
          <Text
            variant="small"
            color="inkSoft"
            align="center"
            style={styles.empty}
          >
            Be the first to reply.
          </Text>
        }
      />
      <ReplyComposer onSubmit={handleReply} />
    </>
  );
};

const ThreadPage = ({ postId }) => {
  const resource = useMumThread(postId);
  const [postToReport, setPostToReport] = useState(null);
  return (
    <Screen header={<BarHeader title="Topic" />}>
      <ResourceView resource={resource}>
        {thread => <Thread thread={thread} onReport={setPostToReport} />}
      </ResourceView>
      <ReportSheet
        isVisible={postToReport !== null}
        targetType="post"
        targetId={postToReport?.id}
        member={postToReport?.author}
        onClose={() => setPostToReport(null)}
      />
    </Screen>
  );
};

export const MumThreadScreen = ({ route }) => (
  <MumsOnly>
    <ThreadPage postId={route.params.postId} />
  </MumsOnly>
);

const styles = StyleSheet.create({
  opening: { gap: spacing.md, paddingTop: spacing.xl },
  reply: {
    marginTop: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderRadius: radii.control,
    backgroundColor: palette.well,
  },
  empty: { paddingVertical: spacing.xl },
});
