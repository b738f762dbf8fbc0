import { useNavigation } from '@react-navigation/native';

import { LinkButton } from '../../../components';
import { useAdapters } from '../../../src/context/AdaptersContext';
import { useDraftActions } from '../../../src/hooks/workouts/useWorkoutDraft';

const DiscardWorkoutButton = ({ draft }) => {
  const navigation = useNavigation();
  const { dialogs } = useAdapters();
  const { closeDraft } = useDraftActions();
  const isEdit = draft.updatedAt !== null;
  const label = isEdit ? 'Discard changes' : 'Discard workout';

  const discardDraft = async () => {
    const isConfirmed =
      draft.entries.length === 0 ||
      (await dialogs.confirmAction({
        title: `${label}?`,
        message: isEdit
          ? 'The saved workout stays as it was.'
          : 'The sets you entered will be lost.',
        confirmLabel: 'Discard',
        isDestructive: true,
      }));
    if (isConfirmed) {
      navigation.goBack();
      closeDraft();
    }
  };

  return <LinkButton label={label} color="danger" onPress={discardDraft} />;
};

export default DiscardWorkoutButton;
