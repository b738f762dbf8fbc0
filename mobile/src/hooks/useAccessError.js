import { useState } from 'react';

import { isAccessDeniedError } from '../api/errors';

/**
 * Returns the query's 403 error, or null. A refetch without data clears `query.error`, so the last
 * 403 is kept until the refetch has a result; otherwise the access error would flicker.
 */
export const useAccessError = ({ data, error }) => {
  const [lastAccessError, setLastAccessError] = useState(null);
  if (data === undefined && !error) {
    return lastAccessError;
  }
  const accessError = isAccessDeniedError(error) ? error : null;
  if (accessError !== lastAccessError) {
    setLastAccessError(accessError);
  }
  return accessError;
};
