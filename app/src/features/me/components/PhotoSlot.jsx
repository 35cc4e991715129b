import { StyleSheet, View } from 'react-native';
import {
  Badge,
  Icon,
  IconDisc,
  Photo,
  ProgressBar,
  Text,
  Touchable,
} from '../../../components/common';
import { palette, radii, spacing } from '../../../constants/theme';
import { usePhotoUploadStore } from '../store/photoUploadStore';

const STATUS_SUFFIXES = { uploading: ', uploading', failed: ', not uploaded' };

export const EmptyPhotoSlot = ({ index, onPress }) => (
  <View style={styles.cell}>
    <Touchable
      label={`Add photo ${index + 1}`}
      onPress={onPress}
      style={[styles.slot, styles.empty]}
    >
      <Icon name="add" size={28} />
    </Touchable>
  </View>
);

export const PhotoSlot = ({ photo, index, onPress }) => {
  const upload = usePhotoUploadStore(state => state.uploads[photo.uri]);
  return (
    <View style={styles.cell}>
      <Touchable
        label={`Photo ${index + 1}${STATUS_SUFFIXES[upload?.status] ?? ''}`}
        accessibilityHint="Move or remove this photo"
        onPress={onPress}
        style={styles.slot}
      >
        <Photo photo={photo} style={StyleSheet.absoluteFill} />
        {index === 0 && (
          <Badge label="Main" tone="scrim" style={styles.mainBadge} />
        )}
        {upload?.status === 'uploading' && (
          <View style={styles.overlay}>
            <ProgressBar
              progress={upload.progress}
              label="Upload progress"
              style={styles.progress}
            />
          </View>
        )}
        {upload?.status === 'failed' && (
          <View style={styles.overlay}>
            <Icon name="alert-circle" color="onAccent" />
            <Text
              variant="caption"
              weight="bold"
              color="onAccent"
              align="center"
            >
              Not uploaded
            </Text>
          </View>
        )}
        <IconDisc
          icon="ellipsis-horizontal"
          color="ink"
          size={26}
          style={styles.options}
        />
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  cell: { flex: 1, aspectRatio: 0.82 },
  slot: { flex: 1, borderRadius: radii.control, overflow: 'hidden' },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.blushEdge,
    backgroundColor: palette.blush,
  },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    backgroundColor: palette.scrimStrong,
  },
  progress: { alignSelf: 'stretch' },
  mainBadge: { position: 'absolute', left: 6, bottom: 6 },
  options: { position: 'absolute', top: 6, right: 6 },
});
