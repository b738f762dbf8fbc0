import NotificationPrompt from '../../shared/notifications/NotificationPrompt';

const ClubNewsPrompt = () => (
  <NotificationPrompt message="Hear about events and changes to opening hours." />
);

export default ClubNewsPrompt;
