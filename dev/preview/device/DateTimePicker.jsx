import { SystemSheet } from './SystemSheet.jsx';

export const DateTimePicker = ({
  isVisible,
  mode,
  title,
  value,
  minimum,
  maximum,
  onConfirm,
  onCancel,
}) =>
  isVisible ? (
    <SystemSheet
      title={title}
      confirmLabel="OK"
      onConfirm={formData => onConfirm(formData.get('value'))}
      onCancel={onCancel}
    >
      <input
        className="system-input"
        name="value"
        type={mode}
        aria-label={mode === 'date' ? 'Day, month and year' : 'Hour and minute'}
        defaultValue={value}
        min={minimum}
        max={maximum}
        required
      />
    </SystemSheet>
  ) : null;
