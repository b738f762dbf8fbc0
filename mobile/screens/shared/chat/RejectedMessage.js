import { Column, InlineNotice } from '../../../components';
import { useMessageWrites } from '../../../src/hooks/chat/useQueuedMessages';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import { getErrorMessage } from '../../../src/utils/errorMessages';
import { IMAGE_ERROR_MESSAGES } from '../../../src/utils/imageErrorMessages';
import TimelineBubble from './TimelineBubble';

const ERROR_MESSAGES = {
  ...IMAGE_ERROR_MESSAGES,
  thread_closed: 'Your coach changed before this message went out.',
  access_denied: 'This member is no longer your client.',
};

const DISCARD_CONFIRMATION = {
  title: 'Discard this message?',
  message: 'It wasn’t sent and will be removed from this phone.',
  confirmLabel: 'Discard',
  isDestructive: true,
};

/** A message that the server refused. Without `onRestoreText`, its text can still be selected and copied. */
const RejectedMessage = ({ message, onRestoreText }) => {
  const { discardMessage } = useMessageWrites();
  const discardAction = useAsyncAction({
    action: () => discardMessage(message),
    confirmation: DISCARD_CONFIRMATION,
    failureTitle: 'Couldn’t discard the message',
  });
  const editAction = useAsyncAction({
    action: () => {
      onRestoreText(message.text);
      return discardMessage(message);
    },
    failureTitle: 'Couldn’t edit the message',
  });
  const editButton = {
    label: 'Edit text',
    isDisabled: editAction.isRunning,
    onPress: editAction.run,
  };
  const discardButton = { label: 'Discard', color: 'danger', onPress: discardAction.run };

  return (
    <Column gap="xs">
      <TimelineBubble message={message} isOutgoing />
      <InlineNotice
        tone="danger"
        icon="alert-circle-outline"
        title="Not sent"
        message={getErrorMessage({ code: message.failureCode }, ERROR_MESSAGES)}
        actions={onRestoreText && message.text ? [editButton, discardButton] : [discardButton]}
      />
    </Column>
  );
};

export default RejectedMessage;
