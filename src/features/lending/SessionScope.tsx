import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { getLive, type Catalogue } from '@/core/data/catalogue';
import { statusOf, type SessionStatus } from '@/core/lending/sessions';
import type { BorrowSession } from '@/core/records/registry';
import { NotFound } from '@/features/shell/NotFound';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useNow } from '@/hooks/useNow';
import { sessionText } from '@/i18n/lending';
import { LargeTextProvider } from '@/ui';

export interface SessionView {
  db: Catalogue;
  session: BorrowSession;
  now: number;
}

interface Scope extends SessionView {
  sessionId: string;
  status: SessionStatus;
  hasSheet: boolean;
  /** One sheet shows at a time. It reads the session from this scope, so it is never stale. */
  openSheet(sheet: ReactElement): void;
  closeSheet(): void;
}

const ScopeContext = createContext<Scope | null>(null);

/** Gives a screen and its sheets the session that they are about. */
export function SessionScope({ id, children }: { id: string; children: ReactNode }): ReactElement {
  const db = useCatalogue();
  const now = useNow();
  const [sheet, setSheet] = useState<ReactElement | null>(null);
  const session = getLive(db, 'borrowSession', id);
  if (!session) return <NotFound what={sessionText.noun} back="/out" />;

  const scope: Scope = {
    db,
    session,
    now,
    sessionId: id,
    status: statusOf(db, session, now),
    hasSheet: sheet !== null,
    openSheet: setSheet,
    closeSheet: () => setSheet(null),
  };
  return (
    <ScopeContext value={scope}>
      {children}
      <LargeTextProvider>{sheet}</LargeTextProvider>
    </ScopeContext>
  );
}

export function useSession(): Scope {
  const scope = use(ScopeContext);
  if (!scope) throw new Error('useSession needs a SessionScope');
  return scope;
}
