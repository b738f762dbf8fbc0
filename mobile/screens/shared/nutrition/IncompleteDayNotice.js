import { InlineNotice } from '../../../components';

/** Names the part of a `useNutritionDay` day that could not be fetched, if any. */
const IncompleteDayNotice = ({ day, onRetry }) => {
  if (day.isComplete && day.target !== undefined) {
    return null;
  }
  return (
    <InlineNotice
      icon="cloud-offline-outline"
      message={
        day.isComplete
          ? 'The target for this day hasn’t loaded.'
          : 'This day hasn’t loaded, so totals count only food added on this phone.'
      }
      actions={[{ label: 'Retry', onPress: onRetry }]}
    />
  );
};

export default IncompleteDayNotice;
