import { useId } from 'react';
import { useController } from 'react-hook-form';

export const Field = ({ name, label, hint, isMultiline, ...inputProps }) => {
  const id = useId();
  const { field, fieldState } = useController({ name });
  const Input = isMultiline ? 'textarea' : 'input';

  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <Input
        id={id}
        aria-invalid={fieldState.invalid}
        aria-describedby={`${id}-description`}
        {...field}
        {...inputProps}
      />
      <p id={`${id}-description`} className="caption">
        {fieldState.error ? (
          <span role="alert">{fieldState.error.message}</span>
        ) : (
          hint
        )}
      </p>
    </div>
  );
};
