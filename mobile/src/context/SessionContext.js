import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext } from 'react';

const SessionContext = createContext(null);

export const SessionProvider = ({ session, children }) => (
  <SessionContext value={session}>
    <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
  </SessionContext>
);

/** Returns the signed-in user's session; see `createSession`. */
export const useSession = () => useContext(SessionContext);
