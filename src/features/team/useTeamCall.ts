import { useServerCall } from '@/features/account/useServerCall';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { ApiCall } from '@/services/api/client';
import { useToast } from '@/ui';

interface TeamCall {
  busy: boolean;
  error: string | undefined;
  send<Reply>(request: ApiCall<Reply>, describe: (reply: Reply) => string): Promise<boolean>;
}

/** The server alone changes the team. The new list then arrives as any other change does. */
export function useTeamCall(): TeamCall {
  const { api, syncNow } = useWorkspace();
  const toast = useToast();
  const call = useServerCall();
  return {
    ...call,
    async send(request, describe) {
      const done = await call.send(async () => {
        const result = await api.call(request);
        if (result.ok) toast(describe(result.value));
        return result;
      });
      void syncNow();
      return done;
    },
  };
}
