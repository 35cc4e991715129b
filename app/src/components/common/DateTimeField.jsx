import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useServices } from '../../store/runtimeContext';
import { formatDate } from '../../utils/dates';
import { PickerField } from './PickerField';

/** Values are 'YYYY-MM-DD' in `date` mode and 'HH:mm' in `time` mode. */
export const DateTimeField = ({
  label,
  mode = 'date',
  value,
  initialValue,
  minimum,
  maximum,
  onChange,
  style,
  ...fieldProps
}) => {
  const { DateTimePicker } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const isDate = mode === 'date';

  const handleConfirm = pickedValue => {
    setIsPicking(false);
    onChange(pickedValue);
  };

  return (
    <View style={style}>
      <PickerField
        label={label}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        valueText={value && isDate ? formatDate(value) : value}
        onPress={() => setIsPicking(true)}
        {...fieldProps}
      />
      <DateTimePicker
        isVisible={isPicking}
        mode={mode}
        title={label}
        value={value || initialValue}
        minimum={minimum}
        maximum={maximum}
        onConfirm={handleConfirm}
        onCancel={() => setIsPicking(false)}
      />
    </View>
  );
};

export const FormDateTimeField = ({ control, name, ...fieldProps }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      {...fieldProps}
    />
  );
};
