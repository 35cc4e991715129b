import { useEffect } from 'react';
import { useSession } from '../../../store/sessionContext';
import { useAppForm } from '../../../utils/useAppForm';
import { profileFormSchema } from '../../me/store/profileFormSchema';
import { useDraftStore } from './draftStore';

/** A form over the draft's `fieldNames` that saves every change to the draft. */
export const useDraftForm = (fieldNames, onSubmit) => {
  const session = useSession();
  const { draft, updateDraft } = useDraftStore.getStore(session).getState();

  const form = useAppForm({
    schema: profileFormSchema.pick(fieldNames),
    context: { now: session.services.clock.now() },
    defaultValues: Object.fromEntries(
      fieldNames.map(name => [name, draft[name]]),
    ),
    mode: 'onChange',
    onSubmit,
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => updateDraft(values),
      }),
    [subscribe, updateDraft],
  );

  return form;
};
