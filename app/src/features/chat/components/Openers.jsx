import { findInterest } from '@amikina/rules/interests';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/common';
import { palette, radii, spacing } from '../../../constants/theme';
import { listOpeners } from '../openers';
import { useDraft, useDraftUpdate } from '../store/drafts';
import { ConversationAvatar } from './ConversationAvatar';

const describeSharedInterests = sharedInterests => {
  const labels = sharedInterests.flatMap(key => findInterest(key)?.label ?? []);
  return labels.length > 0
    ? `You both picked ${labels.join(' · ')}`
    : 'A question is an easy way to start.';
};

/** A new direct chat. An opener goes into the composer, where she can change it. */
export const Openers = ({ conversation }) => {
  const draft = useDraft(conversation.id);
  const updateDraft = useDraftUpdate(conversation.id);
  const openers = listOpeners(conversation.sharedInterests);

  // An opener replaces another opener, but never her own words.
  const handlePick = opener => {
    const isOpener = openers.some(({ text }) => text === draft.text);
    const ownText = isOpener ? '' : draft.text.trim();
    updateDraft({ text: `${ownText} ${opener.text}`.trim() });
  };

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={styles.introduction}>
        <ConversationAvatar conversation={conversation} size={88} hasRing />
        <Text variant="subheading" align="center" style={styles.greeting}>
          Say hello to {conversation.title}
        </Text>
        <Text variant="small" color="inkSoft" align="center">
          {describeSharedInterests(conversation.sharedInterests)}
        </Text>
      </View>
      {openers.map(opener => (
        <Touchable
          key={opener.text}
          label={opener.text}
          onPress={() => handlePick(opener)}
          style={styles.opener}
        >
          <Icon name={opener.icon} size={18} />
          <Text variant="small" weight="semibold" style={styles.openerText}>
            {opener.text}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.lg,
  },
  introduction: {
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: spacing.md,
  },
  greeting: { maxWidth: '100%', marginTop: spacing.sm },
  opener: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radii.control,
  },
  openerText: { flex: 1 },
});
