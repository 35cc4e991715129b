import { MAX_PROFILE_PHOTO_COUNT } from '@amikina/rules/profile';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  FieldError,
  MenuSheet,
  PhotoSourceSheet,
} from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { usePhotoUploadStore } from '../store/photoUploadStore';
import { EmptyPhotoSlot, PhotoSlot } from './PhotoSlot';

const COLUMN_COUNT = 3;
const ROW_COUNT = MAX_PROFILE_PHOTO_COUNT / COLUMN_COUNT;

/** Edits the form's `photos`: add, reorder and remove. The first is the main photo. */
export const PhotosField = ({ control }) => {
  const { field, fieldState } = useController({ control, name: 'photos' });
  const photos = field.value;
  const [isAdding, setIsAdding] = useState(false);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selectedPhoto = photos[selectedIndex];
  const otherPhotos = photos.filter(photo => photo !== selectedPhoto);

  const startUploads = usePhotoUploadStore(state => state.startUploads);
  const discardPhoto = usePhotoUploadStore(state => state.discardPhoto);
  const hasFailed = usePhotoUploadStore(
    state => state.uploads[selectedPhoto?.uri]?.status === 'failed',
  );

  const handlePicked = pickedPhotos => {
    field.onChange([...photos, ...pickedPhotos]);
    startUploads(pickedPhotos);
  };

  const handleSelect = index => {
    setSelectedIndex(index);
    setIsMenuVisible(true);
  };

  const handleRemove = () => {
    field.onChange(otherPhotos);
    discardPhoto(selectedPhoto);
  };

  const moveSelectedTo = index =>
    field.onChange([
      ...otherPhotos.slice(0, index),
      selectedPhoto,
      ...otherPhotos.slice(index),
    ]);

  const menuItems = [
    hasFailed && {
      label: 'Upload again',
      icon: 'refresh',
      onPress: () => startUploads([selectedPhoto]),
    },
    selectedIndex > 0 && {
      label: 'Make main photo',
      icon: 'star',
      onPress: () => moveSelectedTo(0),
    },
    selectedIndex > 1 && {
      label: 'Move earlier',
      icon: 'arrow-back',
      onPress: () => moveSelectedTo(selectedIndex - 1),
    },
    selectedIndex < photos.length - 1 && {
      label: 'Move later',
      icon: 'arrow-forward',
      onPress: () => moveSelectedTo(selectedIndex + 1),
    },
    {
      label: 'Remove photo',
      icon: 'trash',
      isDanger: true,
      onPress: handleRemove,
    },
  ];

  const renderSlot = index =>
    photos[index] ? (
      <PhotoSlot
        key={index}
        index={index}
        photo={photos[index]}
        onPress={() => handleSelect(index)}
      />
    ) : (
      <EmptyPhotoSlot
        key={index}
        index={index}
        onPress={() => setIsAdding(true)}
      />
    );

  return (
    <View style={styles.grid}>
      {Array.from({ length: ROW_COUNT }, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: COLUMN_COUNT }, (_column, columnIndex) =>
            renderSlot(rowIndex * COLUMN_COUNT + columnIndex),
          )}
        </View>
      ))}
      <FieldError message={fieldState.error?.message} />
      <PhotoSourceSheet
        isVisible={isAdding}
        limit={MAX_PROFILE_PHOTO_COUNT - photos.length}
        cameraFacing="front"
        onPicked={handlePicked}
        onClose={() => setIsAdding(false)}
      />
      <MenuSheet
        isVisible={isMenuVisible}
        title={`Photo ${selectedIndex + 1}`}
        items={menuItems}
        onClose={() => setIsMenuVisible(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
});
