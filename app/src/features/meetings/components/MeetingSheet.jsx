import { formatTimezone } from '@amikina/rules/meetings';
import { useEffect, useRef } from 'react';
import {
  Button,
  FieldError,
  FormError,
  Sheet,
} from '../../../components/common';
import { useMe } from '../../../store/meStore';
import { getSearchTimezone } from '../meetingTimes';
import { buildFormValues, useSuggestionForm } from '../store/useSuggestionForm';
import { FormSection } from './FormSection';
import { PlaceField } from './PlaceField';
import { TimesField } from './TimesField';

const TIMES_HINT = 'Offer up to three times. She picks one.';

/**
 * Composes a suggestion, or a counter to `replacedSuggestion`, and passes it to
 * `onSubmit`. Closing the sheet keeps the draft until it is opened for another one.
 */
export const MeetingSheet = ({
  isVisible,
  conversation,
  replacedSuggestion,
  onSubmit,
  onClose,
}) => {
  const replacesId = replacedSuggestion?.id;
  const initialPlace = replacedSuggestion?.place;
  const draftKey = replacesId ?? conversation.id;
  const draftKeyRef = useRef(null);

  const { control, formState, reset, setFocus, submit, today, hasPhoneOffset } =
    useSuggestionForm(async suggestion => {
      await onSubmit({ ...suggestion, replacesId });
      draftKeyRef.current = null;
      onClose();
    });

  useEffect(() => {
    if (isVisible && draftKeyRef.current !== draftKey) {
      draftKeyRef.current = draftKey;
      reset(buildFormValues(initialPlace));
    }
  }, [isVisible, draftKey, initialPlace, reset]);

  const timezone = getSearchTimezone(useMe());
  const isZoneObvious =
    hasPhoneOffset && (replacedSuggestion?.timezone ?? timezone) === timezone;
  const timesHint = isZoneObvious
    ? TIMES_HINT
    : `${TIMES_HINT} All in ${formatTimezone(timezone)}.`;

  // The text field comes first, so that it stays visible above the keyboard.
  return (
    <Sheet
      isVisible={isVisible}
      title={replacesId ? 'Suggest another time' : 'Suggest meeting'}
      onClose={onClose}
      footer={
        <>
          <FieldError message={formState.errors.times?.message} />
          <FormError control={control} />
          <Button
            label="Send suggestion"
            isBusy={formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <FormSection title="Where" hint="Somewhere public that you’d both enjoy.">
        <PlaceField
          control={control}
          sharedInterests={conversation.sharedInterests}
          onKindSelected={() => setFocus('place')}
        />
      </FormSection>
      <FormSection title="When" hint={timesHint}>
        <TimesField control={control} today={today} />
      </FormSection>
    </Sheet>
  );
};
