import { doneReply } from '@/core/account/wire';
import { useServerCall } from '@/features/account/useServerCall';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { ApiCall } from '@/services/api/client';
import { useToast } from '@/ui';

interface TeamCall {
  busy: boolean;
  error: string | undefined;
  send(request: Omit<ApiCall<unknown>, 'reply'>, doneMessage: string): Promise<boolean>;
}

/** The server alone changes the team. The new list then arrives as any other change does. */
export function useTeamCall(): TeamCall {
  const { api, syncNow } = useWorkspace();
  const toast = useToast();
  const call = useServerCall();
  return {
    ...call,
    async send(request, doneMessage) {
      const done = await call.send(() => api.call({ ...request, reply: doneReply }));
      if (done) toast(doneMessage);
      void syncNow();
      return done;
    },
  };
}
