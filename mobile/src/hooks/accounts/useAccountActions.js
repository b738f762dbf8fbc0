import * as accountsApi from '../../api/accounts';
import { useSession } from '../../context/SessionContext';
import { ACCOUNTS_KEY, buildAccountQuery } from './useAccounts';

/** The staff's writes. Each resolves once the lists and details on screen show its result. */
export const useAccountActions = () => {
  const { api, queryClient } = useSession();

  const createAction =
    sendRequest =>
    async (...args) => {
      const result = await sendRequest(api, ...args);
      await queryClient.invalidateQueries({ queryKey: ACCOUNTS_KEY });
      return result;
    };

  return {
    inviteUser: createAction(accountsApi.inviteUser),
    /** Resolves to whether the mail server accepted the invitation. */
    resendInvitation: async userId => {
      await createAction(accountsApi.resendInvitation)(userId);
      const { invitation } = await queryClient.fetchQuery(buildAccountQuery(api, userId));
      return invitation?.status !== 'unsent';
    },
    correctEmail: createAction(accountsApi.correctEmail),
    updateMembership: createAction(accountsApi.updateMembership),
    assignCoach: createAction(accountsApi.assignCoach),
    rotatePassCode: createAction(accountsApi.rotatePassCode),
    deactivateAccount: createAction(accountsApi.deactivateAccount),
    reactivateAccount: createAction(accountsApi.reactivateAccount),
  };
};
