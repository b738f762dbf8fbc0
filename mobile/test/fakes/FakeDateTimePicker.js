import { View } from 'react-native';

export const DATE_TIME_PICKER_TEST_ID = 'date-time-picker';

/** Handles `confirm` and `cancel` events. Like the native picker, it clamps a date to its range. */
const FakeDateTimePicker = ({ isVisible, minimumDate, maximumDate, onConfirm, onCancel }) => {
  const confirmDate = date =>
    onConfirm(
      new Date(Math.min(Math.max(date, minimumDate ?? -Infinity), maximumDate ?? Infinity)),
    );

  return isVisible ? (
    <View testID={DATE_TIME_PICKER_TEST_ID} onConfirm={confirmDate} onCancel={onCancel} />
  ) : null;
};

export default FakeDateTimePicker;
