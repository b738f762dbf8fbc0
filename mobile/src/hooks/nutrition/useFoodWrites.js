import { useToastQueue } from '../../context/ToastQueueContext';
import { FOOD_ENTRY_WRITE } from '../../offline/nutrition/foodEntryWrite';
import { useAsyncAction } from '../useAsyncAction';
import { useRecordWrites } from '../useRecordWrites';

export const useFoodWrites = () => {
  const { saveRecord, deleteRecord, discardWrite } = useRecordWrites(FOOD_ENTRY_WRITE);
  const { enqueueToast } = useToastQueue();
  const undoAction = useAsyncAction({ action: saveRecord, failureTitle: 'Couldn’t bring it back' });

  const deleteEntryWithUndo = async entry => {
    await deleteRecord(entry);
    enqueueToast({
      tone: 'primary',
      icon: 'trash',
      title: 'Food deleted',
      message: entry.name,
      action: { label: 'Undo', onPress: () => undoAction.run(entry) },
    });
  };

  return { saveEntry: saveRecord, deleteEntryWithUndo, discardWrite };
};
