import { summarizeMessage } from '@amikina/rules/chat';
import { StyleSheet, View } from 'react-native';
import {
  Photo,
  ProgressBar,
  Text,
  Touchable,
} from '../../../components/common';
import { palette, radii, spacing } from '../../../constants/theme';
import { formatTime } from '../../../utils/dates';
import { useUploadProgress } from '../store/sessionOutbox';

const PHOTO_BUBBLE_WIDTH = 240;
const MIN_PHOTO_ASPECT_RATIO = 0.75;
const MAX_PHOTO_ASPECT_RATIO = 1.8;
const TAIL_RADIUS = 4;

const ACCESSIBILITY_ACTIONS = [{ name: 'options', label: 'Message options' }];

const BubblePhoto = ({ message: { photo, clientId } }) => {
  const progress = useUploadProgress(clientId);
  const aspectRatio = Math.min(
    Math.max(photo.width / photo.height, MIN_PHOTO_ASPECT_RATIO),
    MAX_PHOTO_ASPECT_RATIO,
  );
  return (
    <View>
      <Photo photo={photo} style={[styles.photo, { aspectRatio }]} />
      {progress !== undefined && (
        <View style={[StyleSheet.absoluteFill, styles.progress]}>
          <ProgressBar progress={progress} label="Uploading photo" />
        </View>
      )}
    </View>
  );
};

export const RemovedBubble = ({ message }) => (
  <View style={[styles.bubble, styles.removed]}>
    <Text variant="small" color="inkFaint" style={styles.text}>
      {summarizeMessage(message)}
    </Text>
  </View>
);

export const MessageBubble = ({
  message,
  isOwn,
  startsGroup,
  onOpenPhoto,
  onOpenMenu,
}) => {
  const { text, photo } = message;
  const sideStyles = isOwn ? ownStyles : receivedStyles;
  const sender = isOwn ? 'You' : message.senderName;
  const handleOpenMenu = () => onOpenMenu(message);

  return (
    <Touchable
      label={`${sender}: ${summarizeMessage({ text, photo })}, ${formatTime(message.createdAt)}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleOpenMenu}
      onPress={photo ? () => onOpenPhoto(photo) : undefined}
      onLongPress={handleOpenMenu}
      style={[
        styles.bubble,
        sideStyles.bubble,
        !startsGroup && sideStyles.continued,
        photo && styles.photoBubble,
      ]}
    >
      {photo && <BubblePhoto message={message} />}
      {text !== '' && (
        <Text
          color={isOwn ? 'onAccent' : 'ink'}
          style={[styles.text, photo && styles.caption]}
        >
          {text}
        </Text>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  bubble: {
    justifyContent: 'center',
    maxWidth: '82%',
    borderRadius: radii.card,
  },
  removed: { borderWidth: 1, borderColor: palette.outline },
  text: { lineHeight: 22, paddingHorizontal: 14, paddingVertical: 10 },
  photoBubble: { width: PHOTO_BUBBLE_WIDTH, padding: 3 },
  photo: { width: '100%', borderRadius: radii.card - 3 },
  caption: { paddingHorizontal: 11, paddingVertical: 7 },
  progress: {
    justifyContent: 'flex-end',
    padding: spacing.md,
    borderRadius: radii.card - 3,
    backgroundColor: palette.scrimLight,
  },
});

const ownStyles = StyleSheet.create({
  bubble: {
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: palette.accentStrong,
  },
  continued: { borderTopRightRadius: TAIL_RADIUS },
});

const receivedStyles = StyleSheet.create({
  bubble: {
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: palette.bubble,
  },
  continued: { borderTopLeftRadius: TAIL_RADIUS },
});
