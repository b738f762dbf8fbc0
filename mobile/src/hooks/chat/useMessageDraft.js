import { useEffect, useState } from 'react';

import { useSession } from '../../context/SessionContext';
import { buildMemberKey } from '../../offline/queryKeys';

/**
 * State for the unsent text of a member's conversation. A copy in the persisted query cache
 * outlives the screen and the process, and is removed with that member's other data.
 */
export const useMessageDraft = memberId => {
  const { queryClient } = useSession();
  const [queryKey] = useState(() => buildMemberKey(memberId, 'messageDraft'));
  const [text, setText] = useState(() => queryClient.getQueryData(queryKey) ?? '');

  useEffect(() => {
    queryClient.setQueryData(queryKey, text);
  }, [queryClient, queryKey, text]);

  return [text, setText];
};
