import moment from 'moment';

import SystemDialog from './SystemDialog';

const INPUTS_BY_MODE = {
  date: { title: 'Choose a date', type: 'date', format: moment.HTML5_FMT.DATE },
  time: { title: 'Choose a time', type: 'time', format: moment.HTML5_FMT.TIME },
  datetime: {
    title: 'Choose a date and time',
    type: 'datetime-local',
    format: moment.HTML5_FMT.DATETIME_LOCAL,
  },
};

/** Like the native picker, keeps the part of `initialDate` that `mode` does not edit. */
const parseInputValue = (value, mode, initialDate) => {
  const timestampsByMode = {
    date: `${value}T${moment(initialDate).format(moment.HTML5_FMT.TIME)}`,
    time: `${moment(initialDate).format(moment.HTML5_FMT.DATE)}T${value}`,
    datetime: value,
  };
  return moment(timestampsByMode[mode]).toDate();
};

const DateTimePicker = ({
  isVisible,
  mode = 'date',
  date,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) => {
  if (!isVisible) {
    return null;
  }
  const { title, type, format } = INPUTS_BY_MODE[mode];
  return (
    <SystemDialog
      title={title}
      confirmLabel="Confirm"
      onConfirm={formData => onConfirm(parseInputValue(formData.get('value'), mode, date))}
      onCancel={onCancel}
    >
      <input
        name="value"
        aria-label={title}
        type={type}
        defaultValue={moment(date).format(format)}
        min={minimumDate && moment(minimumDate).format(format)}
        max={maximumDate && moment(maximumDate).format(format)}
        required
      />
    </SystemDialog>
  );
};

export default DateTimePicker;
