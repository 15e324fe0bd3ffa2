import { useQuery } from '@tanstack/react-query';
import { createContext, use, type ReactNode } from 'react';

import { getSession, type Session } from '../api/authProvider.ts';

const SessionContext = createContext<Session | undefined>(undefined);

export function SessionProvider({ children }: { children: ReactNode }) {
  const { data: session } = useQuery({ queryKey: ['session'], queryFn: getSession });
  return session && <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) {
    throw new Error('useSession requires a SessionProvider ancestor.');
  }
  return session;
}
