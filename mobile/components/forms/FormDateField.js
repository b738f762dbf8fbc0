import { useState } from 'react';
import { useController } from 'react-hook-form';

import { formatDateTime, formatFullDate, formatTime } from '../../src/utils/dates';
import DatePickerDialog from './DatePickerDialog';
import FieldFrame from './FieldFrame';
import PickerButton from './PickerButton';

const FORMATTERS = { date: formatFullDate, time: formatTime, datetime: formatDateTime };

/** See `DatePickerDialog` for the value format of each `mode`. */
const FormDateField = ({
  name,
  label,
  hint,
  mode = 'date',
  placeholder = 'Choose a date',
  isClearable = false,
  minimum,
  maximum,
  style,
}) => {
  const { field, fieldState } = useController({ name });
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message} style={style}>
      <PickerButton
        label={label}
        icon={mode === 'time' ? 'time-outline' : 'calendar-outline'}
        valueText={field.value ? FORMATTERS[mode](field.value) : null}
        placeholder={placeholder}
        isInvalid={fieldState.invalid}
        onPress={() => setIsPickerVisible(true)}
        onClear={isClearable && (() => field.onChange(null))}
      />
      <DatePickerDialog
        isVisible={isPickerVisible}
        mode={mode}
        value={field.value}
        minimum={minimum}
        maximum={maximum}
        onChange={field.onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </FieldFrame>
  );
};

export default FormDateField;
