import { isConnectionError } from '../../src/api/errors';
import { getErrorMessage } from '../../src/utils/errorMessages';
import EmptyState from './EmptyState';

/** `subject` completes the title "Couldn’t load …". */
const ErrorState = ({ error, subject, onRetry }) => (
  <EmptyState
    icon={isConnectionError(error) ? 'cloud-offline-outline' : 'alert-circle-outline'}
    tone={isConnectionError(error) ? 'neutral' : 'danger'}
    title={`Couldn’t load ${subject}`}
    message={getErrorMessage(error)}
    action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
  />
);

export default ErrorState;
