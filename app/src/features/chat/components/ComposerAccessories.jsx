import { StyleSheet, View } from 'react-native';
import {
  Icon,
  IconTile,
  Photo,
  Text,
  Touchable,
} from '../../../components/common';
import {
  MIN_TOUCH_SIZE,
  palette,
  radii,
  spacing,
} from '../../../constants/theme';

// The pill is smaller than its touch target, to leave room for the messages.
const ActionChip = ({ icon, label, onPress }) => (
  <Touchable label={label} onPress={() => onPress()} style={styles.chipTarget}>
    <View style={styles.chip}>
      <Icon name={icon} size={16} />
      <Text variant="small" weight="bold" color="accentStrong">
        {label}
      </Text>
    </View>
  </Touchable>
);

export const ComposerActions = ({ onAddPhoto, onSuggestMeeting }) => (
  <View style={styles.actions}>
    <ActionChip icon="image" label="Photo" onPress={onAddPhoto} />
    {onSuggestMeeting && (
      <ActionChip
        icon="calendar"
        label="Suggest meeting"
        onPress={onSuggestMeeting}
      />
    )}
  </View>
);

export const PhotoAttachment = ({ photo, onRemove }) => (
  <View style={styles.attachment}>
    <Photo photo={photo} style={styles.thumbnail} />
    <Text variant="small" color="inkSoft" style={styles.attachmentText}>
      Photo ready to send
    </Text>
    <IconTile
      icon="close"
      label="Remove photo"
      tone="well"
      size={MIN_TOUCH_SIZE}
      onPress={onRemove}
    />
  </View>
);

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingVertical: 2,
  },
  chipTarget: { justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.full,
    backgroundColor: palette.blush,
  },
  attachment: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  thumbnail: { width: 56, height: 56, borderRadius: radii.tile },
  attachmentText: { flex: 1 },
});
