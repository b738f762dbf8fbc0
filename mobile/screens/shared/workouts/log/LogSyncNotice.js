import { useNavigation } from '@react-navigation/native';

import { InlineNotice } from '../../../../components';
import { useAsyncAction } from '../../../../src/hooks/useAsyncAction';
import { useLogWrites } from '../../../../src/hooks/workouts/useLogWrites';
import { useStartWorkout } from '../../../../src/hooks/workouts/useStartWorkout';

const DISCARD_CONFIRMATION = {
  title: 'Discard these changes?',
  message: 'They exist only on this phone.',
  confirmLabel: 'Discard',
  isDestructive: true,
};

const LogSyncNotice = ({ log }) => {
  const navigation = useNavigation();
  const { discardWrite } = useLogWrites();
  const { editWorkout } = useStartWorkout();
  const discardAction = useAsyncAction({
    confirmation: DISCARD_CONFIRMATION,
    failureTitle: 'Couldn’t discard the changes',
    action: async () => {
      await discardWrite(log);
      navigation.goBack();
    },
  });

  if (log.syncStatus === 'queued') {
    return (
      <InlineNotice
        icon="time-outline"
        message="Saved on this phone. It syncs as soon as you’re connected."
      />
    );
  }
  return (
    <InlineNotice
      tone="danger"
      icon="alert-circle"
      title="This workout wasn’t accepted"
      message="It’s still on this phone. Check its date and sets, then save it again."
      actions={[
        { label: 'Edit', onPress: () => editWorkout(log) },
        { label: 'Discard', color: 'danger', onPress: discardAction.run },
      ]}
    />
  );
};

export default LogSyncNotice;
