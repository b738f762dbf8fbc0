import { useAccessError } from '../../src/hooks/useAccessError';
import { getErrorMessage } from '../../src/utils/errorMessages';
import ScrollContent from '../layout/ScrollContent';
import AccessErrorState from './AccessErrorState';
import ErrorState from './ErrorState';
import InlineNotice from './InlineNotice';
import Skeleton from './Skeleton';

/**
 * Renders `children(query.data)`, or else the query's loading, error or access-error state. Cached
 * data stays visible when a refetch fails. `isInline` suits one section of a screen; `skeleton`
 * holds `Skeleton` props, or `placeholder` replaces it; `subject` completes "Couldn’t load …".
 */
const QueryBoundary = ({ query, subject, skeleton, placeholder, isInline = false, children }) => {
  const { data, error, refetch } = query;
  const accessError = useAccessError(query);

  if (accessError) {
    return <AccessErrorState />;
  }
  if (data !== undefined) {
    return children(data);
  }
  if (!error) {
    return placeholder ?? <Skeleton {...skeleton} isInline={isInline} />;
  }
  if (isInline) {
    return (
      <InlineNotice
        icon="alert-circle-outline"
        title={`Couldn’t load ${subject}`}
        message={getErrorMessage(error)}
        actions={[{ label: 'Retry', onPress: refetch }]}
      />
    );
  }
  return (
    <ScrollContent>
      <ErrorState error={error} subject={subject} onRetry={refetch} />
    </ScrollContent>
  );
};

export default QueryBoundary;
