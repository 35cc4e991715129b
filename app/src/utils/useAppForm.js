import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useRuntime } from '../store/runtimeContext';

/**
 * react-hook-form validated by a yup `schema`, plus a `submit` handler. When
 * `onSubmit` rejects, the server's field errors are set on their fields; any
 * other failure is set on `root.submit`, which `FormError` renders.
 */
export const useAppForm = ({ schema, onSubmit, ...formOptions }) => {
  const { describeError } = useRuntime();
  const form = useForm({ resolver: yupResolver(schema), ...formOptions });
  const { isSubmitting } = form.formState;

  const setSubmitErrors = error => {
    const fieldErrors = Object.entries(error.fields ?? {});
    if (fieldErrors.length === 0) {
      form.setError('root.submit', { message: describeError(error) });
    }
    for (const [name, message] of fieldErrors) {
      const target = name in form.getValues() ? name : 'root.submit';
      form.setError(target, { message }, { shouldFocus: true });
    }
  };

  const validateAndSubmit = form.handleSubmit(async values => {
    try {
      await onSubmit(values);
    } catch (error) {
      setSubmitErrors(error);
    }
  });

  const submit = async () => {
    if (!isSubmitting) {
      await validateAndSubmit();
    }
  };

  return { ...form, submit };
};
