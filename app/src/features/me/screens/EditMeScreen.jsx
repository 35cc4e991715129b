import { useController } from 'react-hook-form';
import {
  BarHeader,
  CityField,
  ScrollScreen,
  SubmitButton,
  UnsavedChangesGuard,
} from '../../../components/common';
import { useMeStore } from '../../../store/meStore';
import { useSession } from '../../../store/sessionContext';
import { useAppForm } from '../../../utils/useAppForm';
import { InterestsField } from '../components/InterestsField';
import { PhotosField } from '../components/PhotosField';
import {
  BioField,
  BirthDateField,
  FirstNameField,
  MumField,
} from '../components/ProfileFields';
import { usePhotoUploadStore } from '../store/photoUploadStore';
import { profileFormSchema } from '../store/profileFormSchema';

const HomeCityField = ({ control }) => {
  const { field, fieldState } = useController({ control, name: 'city' });
  return (
    <CityField
      label="Home city"
      city={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
};

export const EditMeScreen = ({ navigation }) => {
  const { services, showToast } = useSession();
  const { me, updateMe } = useMeStore();
  const saveWithPhotos = usePhotoUploadStore(state => state.saveWithPhotos);
  const discardPhoto = usePhotoUploadStore(state => state.discardPhoto);

  const { control, getValues, submit } = useAppForm({
    schema: profileFormSchema,
    context: { now: services.clock.now() },
    defaultValues: profileFormSchema.cast(me),
    mode: 'onChange',
    onSubmit: async ({ city, photos, ...fields }) => {
      await saveWithPhotos(photos, photoIds =>
        updateMe({ ...fields, cityId: city.id, photoIds }),
      );
      showToast('Profile saved');
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  return (
    <ScrollScreen
      header={<BarHeader title="Edit profile" />}
      footer={
        <SubmitButton
          control={control}
          summarizesFields
          label="Save"
          onPress={submit}
        />
      }
    >
      <PhotosField control={control} />
      <FirstNameField control={control} />
      <BirthDateField control={control} />
      <HomeCityField control={control} />
      <BioField control={control} />
      <InterestsField control={control} />
      <MumField control={control} />
      <UnsavedChangesGuard
        control={control}
        onDiscard={() => getValues('photos').forEach(discardPhoto)}
      />
    </ScrollScreen>
  );
};
