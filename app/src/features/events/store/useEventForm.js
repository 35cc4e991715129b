import { newEventSchema, RECURRENCE_NONE } from '@amikina/rules/events';
import { mixed } from 'yup';
import { createEvent, updateEvent } from '../../../services/eventsApi';
import { useMe } from '../../../store/meStore';
import { useSession } from '../../../store/sessionContext';
import { useAppForm } from '../../../utils/useAppForm';
import { useIdempotentSend } from '../../../utils/useIdempotentSend';
import { usePhotoUploadStore } from '../../me/store/photoUploadStore';
import { storeEvent } from './eventQueries';

const formSchema = newEventSchema
  .omit(['cityId', 'photoId'])
  .shape({ city: mixed(), photo: mixed().nullable() });

const buildEmptyValues = me => ({
  photo: null,
  title: '',
  description: '',
  category: '',
  city: me.travelCity ?? me.city,
  place: '',
  localStart: '',
  recurrence: RECURRENCE_NONE,
  capacity: '',
});

/** The form that edits `event`, or creates one when `event` is undefined. */
export const useEventForm = (event, onSaved) => {
  const session = useSession();
  const me = useMe();
  const sendOnce = useIdempotentSend();
  const saveWithPhotos = usePhotoUploadStore(state => state.saveWithPhotos);

  const saveEvent = async fields => {
    const savedEvent = event
      ? await updateEvent(session.client, event.id, fields)
      : await sendOnce(fields, body => createEvent(session.client, body));
    storeEvent(session, savedEvent);
    onSaved(savedEvent);
  };

  return useAppForm({
    schema: formSchema,
    context: { now: session.services.clock.now() },
    defaultValues: event ? formSchema.cast(event) : buildEmptyValues(me),
    onSubmit: ({ city, photo, ...fields }) =>
      saveWithPhotos(photo ? [photo] : [], ([photoId = null]) =>
        saveEvent({ ...fields, cityId: city.id, photoId }),
      ),
  });
};
