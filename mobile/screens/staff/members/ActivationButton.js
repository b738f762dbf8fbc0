import { ActionButton } from '../../../components';
import { useSession } from '../../../src/context/SessionContext';
import { useAccountActions } from '../../../src/hooks/accounts/useAccountActions';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import { ACCOUNT_ERROR_MESSAGES } from './accountErrorMessages';

const OWN_ACCOUNT_WARNING = 'You’ll be signed out, and only other staff can reactivate you.';

const WARNINGS_BY_ROLE = {
  member: 'They’ll be signed out and their pass will stop working. Their data is kept.',
  coach: 'They’ll be signed out, and their clients will have no coach until you assign one.',
  staff: 'They’ll be signed out and can no longer manage the club.',
};

const ActivationButton = ({ account }) => {
  const { userId } = useSession();
  const { deactivateAccount, reactivateAccount } = useAccountActions();
  const deactivateAction = useAsyncAction({
    action: () => deactivateAccount(account.id),
    confirmation: {
      title: `Deactivate ${account.name}?`,
      message: account.id === userId ? OWN_ACCOUNT_WARNING : WARNINGS_BY_ROLE[account.role],
      confirmLabel: 'Deactivate',
      isDestructive: true,
    },
    failureTitle: 'Couldn’t deactivate the account',
    errorMessages: ACCOUNT_ERROR_MESSAGES,
  });
  const reactivateAction = useAsyncAction({
    action: () => reactivateAccount(account.id),
    failureTitle: 'Couldn’t reactivate the account',
  });

  return account.isActive ? (
    <ActionButton
      variant="danger"
      label="Deactivate account"
      isLoading={deactivateAction.isRunning}
      onPress={deactivateAction.run}
    />
  ) : (
    <ActionButton
      label="Reactivate account"
      isLoading={reactivateAction.isRunning}
      onPress={reactivateAction.run}
    />
  );
};

export default ActivationButton;
