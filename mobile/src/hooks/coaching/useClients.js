import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchClient } from '../../api/clients';
import { useSession } from '../../context/SessionContext';
import { buildClientListQuery, subscribeToAccessLoss } from '../../offline/coaching/clientQueries';
import { buildMemberKey } from '../../offline/queryKeys';

export const useClients = () => {
  const session = useSession();
  useEffect(() => subscribeToAccessLoss(session), [session]);
  return useQuery(buildClientListQuery(session));
};

/** Refetches on every mount, so that opening a client always checks the coach's access. */
export const useClient = memberId => {
  const { api } = useSession();
  return useQuery({
    queryKey: buildMemberKey(memberId, 'client'),
    queryFn: () => fetchClient(api, memberId),
    refetchOnMount: 'always',
  });
};
