import { MAX_MESSAGE_LENGTH } from '@amikina/rules/chat';
import { normalizeText } from '@amikina/rules/text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoSourceSheet } from '../../../components/common';
import { palette, spacing } from '../../../constants/theme';
import { useSession } from '../../../store/sessionContext';
import { EMPTY_DRAFT, useDraft, useDraftUpdate } from '../store/drafts';
import { useTypingSignal } from '../store/typing';
import { ComposerActions, PhotoAttachment } from './ComposerAccessories';
import { ComposerInput } from './ComposerInput';

/** `onSuggestMeeting` is omitted in a group chat. */
export const Composer = ({ conversationId, onSend, onSuggestMeeting }) => {
  const { services, reportError } = useSession();
  const { text, localPhoto } = useDraft(conversationId);
  const updateDraft = useDraftUpdate(conversationId);
  const signalTyping = useTypingSignal(conversationId);
  const [isPickingPhoto, setIsPickingPhoto] = useState(false);

  const normalizedText = normalizeText(text);

  const handleChangeText = newText => {
    updateDraft({ text: newText });
    if (newText) {
      signalTyping();
    }
  };

  const handleSend = () => {
    onSend({ text: normalizedText, localPhoto });
    updateDraft(EMPTY_DRAFT);
  };

  const handleRemovePhoto = () => {
    updateDraft({ localPhoto: null });
    services.photoFiles.deletePhoto(localPhoto).catch(reportError);
  };

  return (
    <View style={styles.composer}>
      {localPhoto ? (
        <PhotoAttachment photo={localPhoto} onRemove={handleRemovePhoto} />
      ) : (
        <ComposerActions
          onAddPhoto={() => setIsPickingPhoto(true)}
          onSuggestMeeting={onSuggestMeeting}
        />
      )}
      <ComposerInput
        label="Message"
        placeholder={localPhoto ? 'Add a caption' : 'Write a message'}
        value={text}
        maxLength={MAX_MESSAGE_LENGTH}
        canSend={normalizedText !== '' || localPhoto !== null}
        onChangeText={handleChangeText}
        onSend={handleSend}
      />
      <PhotoSourceSheet
        isVisible={isPickingPhoto}
        onPicked={([photo]) => updateDraft({ localPhoto: photo })}
        onClose={() => setIsPickingPhoto(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  composer: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
});
