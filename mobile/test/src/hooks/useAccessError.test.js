import { renderHook } from '@testing-library/react-native';

import { ApiError } from '../../../src/api/errors';
import { useAccessError } from '../../../src/hooks/useAccessError';

const error = new ApiError({ status: 403, code: 'access_denied' });

it.each([
  ['keeps a 403 while the query refetches', { error: null }, error],
  ['drops a 403 once data arrives', { error: null, data: [] }, null],
])('%s', (_title, nextQuery, expected) => {
  const { result, rerender } = renderHook(useAccessError, { initialProps: { error } });

  rerender(nextQuery);

  expect(result.current).toBe(expected);
});
