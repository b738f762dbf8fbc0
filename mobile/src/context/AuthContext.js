import { createContext, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createAuthStore } from '../session/authStore';
import { useAdapters } from './AdaptersContext';

const AuthContext = createContext(null);

export const AuthProvider = ({ children }) => {
  const adapters = useAdapters();
  const [authStore] = useState(() => createAuthStore(adapters));

  useEffect(() => {
    authStore.getState().restoreSession();
    return () => authStore.getState().session?.stop();
  }, [authStore]);

  return <AuthContext value={authStore}>{children}</AuthContext>;
};

export const useAuth = () => useStore(useContext(AuthContext));
