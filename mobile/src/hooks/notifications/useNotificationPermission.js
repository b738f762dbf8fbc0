import { useQuery } from '@tanstack/react-query';

import { useSession } from '../../context/SessionContext';

/** `permission` is undefined until it has been read. It is read again on return from Settings. */
export const useNotificationPermission = () => {
  const { adapters, notificationManager } = useSession();
  const { notifications } = adapters;
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
    staleTime: 0,
    meta: { isPersisted: false },
  });

  return {
    permission,
    requestPermission: async () => {
      await notifications.requestPermission();
      notificationManager.syncNotifications();
      await refetch();
    },
    openSettings: notifications.openSettings,
    openAlarmSettings: notifications.openAlarmSettings,
  };
};
