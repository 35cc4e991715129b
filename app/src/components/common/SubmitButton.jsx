import { useFormState } from 'react-hook-form';
import { Button } from './Button';
import { FormError } from './FieldError';

/** A form's footer: its submit error above a button that is busy while submitting. */
export const SubmitButton = ({ control, summarizesFields, ...buttonProps }) => {
  const { isSubmitting } = useFormState({ control });
  return (
    <>
      <FormError control={control} summarizesFields={summarizesFields} />
      <Button isBusy={isSubmitting} {...buttonProps} />
    </>
  );
};
