import { InlineNotice } from '../../../components';
import { useAdapters } from '../../../src/context/AdaptersContext';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import { getErrorMessage } from '../../../src/utils/errorMessages';

const FITBIT_SIGN_UP_URL = 'https://fitbit.google.com/auth/signup';

const buildErrorMessages = ({ name, deniedMessage, unavailableMessage }) => ({
  consent_denied: `Access wasn’t allowed, so ${name} isn’t connected. You can try again any time.`,
  health_access_denied: deniedMessage,
  health_access_revoked: `Topset no longer has access to ${name}. Turn it on again to keep syncing.`,
  health_profile_missing:
    'This Google account has no Fitbit profile yet. Set one up, then try again.',
  health_store_unavailable: unavailableMessage,
  invalid_authorization: `That ${name} sign-in has run out or wasn’t started from your account. Please start again here.`,
  not_connected: `${name} was disconnected. Turn it on again to keep syncing.`,
  provider_error: `${name} turned down the request. If it keeps happening, tell the front desk.`,
  provider_unavailable: `${name} isn’t answering right now. Try again in a few minutes.`,
});

const ConnectionError = ({ error, details }) => {
  const { healthStore, links } = useAdapters();
  const settingsAction = { label: `Open ${details.name}`, open: healthStore.openSettings };
  const recoveryAction = {
    health_access_denied: settingsAction,
    health_access_revoked: settingsAction,
    health_profile_missing: {
      label: 'Set up Fitbit',
      open: () => links.openUrl(FITBIT_SIGN_UP_URL),
    },
  }[error.code];
  const { run } = useAsyncAction({
    action: () => recoveryAction.open(),
    failureTitle: `Couldn’t open ${details.name}`,
  });

  return (
    <InlineNotice
      tone="danger"
      icon="alert-circle-outline"
      message={getErrorMessage(error, buildErrorMessages(details))}
      actions={recoveryAction && [{ label: recoveryAction.label, onPress: run }]}
    />
  );
};

export default ConnectionError;
