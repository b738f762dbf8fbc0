import { useNavigation } from '@react-navigation/native';

import { InlineNotice } from '../../../components';
import { useFoodWrites } from '../../../src/hooks/nutrition/useFoodWrites';
import { useQueuedFoodEntries } from '../../../src/hooks/nutrition/useQueuedFoodEntries';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import { formatDayInline } from '../../../src/utils/dates';

/** One notice for each write that the server rejected, whatever its date. */
const RejectedFoodNotices = () => {
  const navigation = useNavigation();
  const rejectedEntries = useQueuedFoodEntries().filter(entry => entry.syncStatus === 'failed');
  const discardAction = useAsyncAction({
    action: useFoodWrites().discardWrite,
    failureTitle: 'Couldn’t discard the change',
    confirmation: {
      title: 'Discard this change?',
      message: 'It exists only on this phone.',
      confirmLabel: 'Discard',
      isDestructive: true,
    },
  });

  return rejectedEntries.map(entry => (
    <InlineNotice
      key={entry.id}
      tone="danger"
      icon="alert-circle"
      title={`${entry.name} wasn’t ${entry.isDeleted ? 'deleted' : 'saved'}`}
      message={`Your change for ${formatDayInline(entry.date)} wasn’t accepted. Check it and try again.`}
      actions={[
        { label: 'Edit', onPress: () => navigation.navigate('EditFood', { entry }) },
        { label: 'Discard', color: 'danger', onPress: () => discardAction.run(entry) },
      ]}
    />
  ));
};

export default RejectedFoodNotices;
