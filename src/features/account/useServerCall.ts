import { useRef, useState } from 'react';
import { describeFailure } from '@/i18n/common';
import type { ApiResult } from '@/services/api/client';

interface ServerCall {
  busy: boolean;
  /** Why the last call failed, in words. */
  error: string | undefined;
  /** Resolves to whether it succeeded. One call runs at a time, so a double tap sends one. */
  send(call: () => Promise<ApiResult<unknown>>): Promise<boolean>;
}

/** For the few actions that need the server there and then. */
export function useServerCall(): ServerCall {
  const [state, setState] = useState<Omit<ServerCall, 'send'>>({ busy: false, error: undefined });
  const running = useRef(false);
  return {
    ...state,
    async send(call) {
      if (running.current) return false;
      running.current = true;
      setState({ busy: true, error: undefined });
      const result = await call();
      running.current = false;
      setState({ busy: false, error: result.ok ? undefined : describeFailure(result.failure) });
      return result.ok;
    },
  };
}
