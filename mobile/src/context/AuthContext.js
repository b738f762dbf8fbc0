import { createContext, useContext, useEffect } from 'react';
import { useStore } from 'zustand';

import { getSharedAuth } from '../session/sharedAuth';
import { useAdapters } from './AdaptersContext';

const AuthContext = createContext(null);

export const AuthProvider = ({ children }) => {
  const { authStore, retainSession, releaseSession } = getSharedAuth(useAdapters());

  useEffect(() => {
    retainSession();
    return releaseSession;
  }, [retainSession, releaseSession]);

  return <AuthContext value={authStore}>{children}</AuthContext>;
};

export const useAuth = () => useStore(useContext(AuthContext));
