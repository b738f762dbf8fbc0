import { InlineNotice } from '../../../components';
import { useNotificationPermission } from '../../../src/hooks/notifications/useNotificationPermission';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';

const PermissionNotice = ({ actionLabel, action, ...noticeProps }) => {
  const { run, isRunning } = useAsyncAction({ action, failureTitle: 'That didn’t work' });
  return (
    <InlineNotice
      {...noticeProps}
      actions={[{ label: actionLabel, isDisabled: isRunning, onPress: run }]}
    />
  );
};

/**
 * Offers the next missing notification permission, or renders nothing. `message` tells the user
 * the benefit. `needsExactAlarms` adds Android's exact-alarm setting, for reminders.
 */
const NotificationPrompt = ({ message, needsExactAlarms = false }) => {
  const { permission, requestPermission, openSettings, openAlarmSettings } =
    useNotificationPermission();

  if (permission?.status === 'undetermined') {
    return (
      <PermissionNotice
        icon="notifications-outline"
        tone="primary"
        title="Get notified"
        message={message}
        actionLabel="Turn on notifications"
        action={requestPermission}
      />
    );
  }
  if (permission?.status === 'denied') {
    return (
      <PermissionNotice
        icon="notifications-off-outline"
        title="Notifications are off"
        message={`${message} Allow notifications for Topset in Settings.`}
        actionLabel="Open Settings"
        action={openSettings}
      />
    );
  }
  if (needsExactAlarms && permission?.hasExactAlarms === false) {
    return (
      <PermissionNotice
        icon="alarm-outline"
        title="Reminders may be late"
        message="Allow “Alarms & reminders” for Topset and they arrive on the minute."
        actionLabel="Allow on-time reminders"
        action={openAlarmSettings}
      />
    );
  }
  return null;
};

export default NotificationPrompt;
