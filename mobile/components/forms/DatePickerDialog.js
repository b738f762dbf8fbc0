import moment from 'moment';

import { useAdapters } from '../../src/context/AdaptersContext';
import { toDateKey } from '../../src/utils/dates';

const toOptionalDate = value => (value ? moment(value).toDate() : undefined);

/**
 * The platform's picker. `value`, `minimum` and `maximum` are `YYYY-MM-DD` in `date` mode and ISO
 * instants in `time` and `datetime` mode.
 */
const DatePickerDialog = ({
  isVisible,
  mode = 'date',
  value,
  minimum,
  maximum,
  onChange,
  onClose,
}) => {
  const { DateTimePicker } = useAdapters();
  return (
    <DateTimePicker
      isVisible={isVisible}
      mode={mode}
      date={toOptionalDate(value) ?? moment().startOf('hour').toDate()}
      minimumDate={toOptionalDate(minimum)}
      maximumDate={toOptionalDate(maximum)}
      onConfirm={date => {
        onClose();
        onChange(mode === 'date' ? toDateKey(date) : date.toISOString());
      }}
      onCancel={onClose}
    />
  );
};

export default DatePickerDialog;
