import { yupResolver } from '@hookform/resolvers/yup';
import { FormProvider, useForm } from 'react-hook-form';
import { Button } from './Button.jsx';
import { ErrorNotice } from './ErrorNotice.jsx';

/** Shows a refusal of `onSubmit` at its field, or else above the buttons. */
export const Form = ({
  schema,
  defaultValues,
  submitLabel,
  submitTone,
  secondaryAction,
  onSubmit,
  children,
}) => {
  const form = useForm({ defaultValues, resolver: yupResolver(schema) });
  const { errors, isSubmitting } = form.formState;

  const handleSubmit = form.handleSubmit(async values => {
    try {
      await onSubmit(values);
    } catch ({ message, fields = {} }) {
      const fieldName = Object.keys(defaultValues).find(name => fields[name]);
      form.setError(fieldName ?? 'root', {
        message: fields[fieldName] ?? message,
      });
    }
  });

  return (
    <FormProvider {...form}>
      <form className="stack" noValidate onSubmit={handleSubmit}>
        {children}
        <ErrorNotice error={errors.root} />
        <div className="actions">
          <Button type="submit" tone={submitTone} isBusy={isSubmitting}>
            {submitLabel}
          </Button>
          {secondaryAction && (
            <Button tone="text" onClick={secondaryAction.onClick}>
              {secondaryAction.label}
            </Button>
          )}
        </div>
      </form>
    </FormProvider>
  );
};
