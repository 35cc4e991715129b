import {
  MAX_CAPACITY,
  MAX_DESCRIPTION_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_CAPACITY,
} from '@amikina/rules/events';
import { useNavigation } from '@react-navigation/native';
import {
  Banner,
  BarHeader,
  FormTextField,
  ResourceView,
  Screen,
  ScrollScreen,
  SubmitButton,
  UnsavedChangesGuard,
} from '../../../components/common';
import { useIsOffline, useToast } from '../../../store/runtimeContext';
import { CATEGORY_OPTIONS } from '../components/ChipChoice';
import {
  ChoiceField,
  EventCityField,
  EventPhotoField,
  StartField,
} from '../components/EventFormFields';
import { RECURRENCE_LABELS } from '../eventText';
import { useEvent } from '../store/eventQueries';
import { useEventForm } from '../store/useEventForm';

const RECURRENCE_OPTIONS = Object.entries(RECURRENCE_LABELS).map(
  ([value, label]) => ({ value, label }),
);

const EventForm = ({ event }) => {
  const navigation = useNavigation();
  const showToast = useToast();
  const isOffline = useIsOffline();

  const { control, submit } = useEventForm(event, savedEvent => {
    showToast(event ? 'Event saved' : 'Event created');
    if (!navigation.isFocused()) {
      return;
    }
    if (event) {
      navigation.goBack();
    } else {
      navigation.replace('EventDetail', { eventId: savedEvent.id });
    }
  });

  return (
    <ScrollScreen
      header={<BarHeader title={event ? 'Edit event' : 'New event'} />}
      footer={
        <SubmitButton
          control={control}
          summarizesFields
          label={event ? 'Save changes' : 'Publish event'}

          isDisabled={isOffline}
          onPress={submit}
        />
      }
    >
      {event?.participantCount > 1 && (
        <Banner
          icon="notifications"
          tone="blush"
          text="We’ll tell your guests if the time or place changes."
        />
      )}
      <EventPhotoField control={control} />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        maxCount={MAX_TITLE_LENGTH}
      />
      <ChoiceField
        control={control}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
      />
      <EventCityField control={control} />
      <FormTextField
        control={control}
        name="place"
        label="Place"
        hint="Somewhere public is best."
      />
      <StartField control={control} />
      <ChoiceField
        control={control}
        name="recurrence"
        label="How often"
        options={RECURRENCE_OPTIONS}
      />
      <FormTextField
        control={control}
        name="capacity"
        label="Group size (optional)"
        hint={`${MIN_CAPACITY} to ${MAX_CAPACITY}, including you. Leave it empty for no limit.`}
        keyboardType="number-pad"
      />
      <FormTextField
        control={control}
        name="description"
        label="Description (optional)"
        multiline
        maxCount={MAX_DESCRIPTION_LENGTH}
      />
      <UnsavedChangesGuard control={control} />
    </ScrollScreen>
  );
};

const ExistingEventForm = ({ eventId }) => {
  const resource = useEvent(eventId);
  return resource.data ? (
    <EventForm event={resource.data} />
  ) : (
    <Screen header={<BarHeader title="Edit event" />}>
      <ResourceView resource={resource} />
    </Screen>
  );
};

export const EventFormScreen = ({ route }) =>
  route.params?.eventId ? (
    <ExistingEventForm eventId={route.params.eventId} />
  ) : (
    <EventForm />
  );
