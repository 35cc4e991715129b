import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  CityField,
  DateTimeField,
  FieldError,
  Icon,
  IconTile,
  Photo,
  PhotoSourceSheet,
  Text,
  Touchable,
} from '../../../components/common';
import { palette, radii, spacing } from '../../../constants/theme';
import { useServices } from '../../../store/runtimeContext';
import { toCalendarDate } from '../../../utils/dates';
import { usePhotoUploadStore } from '../../me/store/photoUploadStore';
import { ChipChoice } from './ChipChoice';

const INITIAL_PICKER_TIME = '18:00';

export const ChoiceField = ({ control, name, ...choiceProps }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChipChoice
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      {...choiceProps}
    />
  );
};

export const EventCityField = ({ control }) => {
  const { field } = useController({ control, name: 'city' });
  return (
    <CityField label="City" city={field.value} onChange={field.onChange} />
  );
};

/** Edits the two halves of `localStart`, either of which may still be empty. */
export const StartField = ({ control }) => {
  const { field, fieldState } = useController({ control, name: 'localStart' });
  const today = toCalendarDate(useServices().clock.now());
  const [date, time = ''] = field.value.split('T');
  return (
    <View style={styles.start}>
      <View style={styles.startRow}>
        <DateTimeField
          label="Day"
          value={date}
          minimum={today}
          onChange={newDate => field.onChange(`${newDate}T${time}`)}
          style={styles.day}
        />
        <DateTimeField
          label="Time"
          mode="time"
          value={time}
          initialValue={INITIAL_PICKER_TIME}
          onChange={newTime => field.onChange(`${date}T${newTime}`)}
          style={styles.time}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
};

export const EventPhotoField = ({ control }) => {
  const { field } = useController({ control, name: 'photo' });
  const discardPhoto = usePhotoUploadStore(state => state.discardPhoto);
  const [isPicking, setIsPicking] = useState(false);

  const replacePhoto = photo => {
    if (field.value) {
      discardPhoto(field.value);
    }
    field.onChange(photo);
  };

  return (
    <View>
      {field.value ? (
        <>
          <Touchable label="Change photo" onPress={() => setIsPicking(true)}>
            <Photo photo={field.value} style={styles.photo} />
          </Touchable>
          <IconTile
            icon="trash-outline"
            label="Remove photo"
            tone="scrim"
            onPress={() => replacePhoto(null)}
            style={styles.removePhoto}
          />
        </>
      ) : (
        <Touchable
          label="Add a photo (optional)"
          onPress={() => setIsPicking(true)}
          style={styles.addPhoto}
        >
          <Icon name="image" size={24} />
          <Text weight="bold" color="accentStrong" align="center">
            Add a photo (optional)
          </Text>
        </Touchable>
      )}
      <PhotoSourceSheet
        isVisible={isPicking}
        onPicked={([photo]) => replacePhoto(photo)}
        onClose={() => setIsPicking(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  start: { gap: spacing.sm },
  startRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  day: { flexGrow: 3, minWidth: 190 },
  time: { flexGrow: 1, minWidth: 110 },
  photo: { aspectRatio: 2, borderRadius: radii.card },
  removePhoto: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  addPhoto: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.blushEdge,
    borderRadius: radii.card,
    backgroundColor: palette.blush,
  },
});
