import { redeemPasswordCode, requestPasswordReset } from '../../api/passwordCodes';
import { useAuth } from '../../context/AuthContext';

export const usePasswordActions = () => {
  const { publicApi, startSession } = useAuth();
  return {
    requestResetCode: email => requestPasswordReset(publicApi, email),
    setPassword: async values => startSession(await redeemPasswordCode(publicApi, values)),
  };
};
