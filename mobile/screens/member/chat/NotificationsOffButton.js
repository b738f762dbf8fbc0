import { useState } from 'react';

import { BottomSheet, IconButton, ScrollContent } from '../../../components';
import { useNotificationPermission } from '../../../src/hooks/notifications/useNotificationPermission';
import NotificationPrompt from '../../shared/notifications/NotificationPrompt';

/** Offers the notification permission without taking space from the messages. */
const NotificationsOffButton = () => {
  const { permission } = useNotificationPermission();
  const [isOpen, setIsOpen] = useState(false);

  if (!permission || permission.status === 'granted') {
    return null;
  }
  return (
    <>
      <IconButton
        icon="notifications-off-outline"
        color="primary"
        label="Set up notifications"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title="Notifications" onClose={() => setIsOpen(false)}>
          <ScrollContent>
            <NotificationPrompt message="Know when your coach replies." />
          </ScrollContent>
        </BottomSheet>
      )}
    </>
  );
};

export default NotificationsOffButton;
