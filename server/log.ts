/** Everything that the log can hold. No field takes text that a user wrote. */
export type LogEntry =
  | { event: 'request'; route: string; status: number; ms: number }
  | { event: 'full'; what: 'disk' | 'files' | 'records'; orgId?: string }
  | { event: 'failure'; during: string; error: string; code?: string; frames?: string[] };

export type Log = (entry: LogEntry) => void;

/** Leaves out the error's message, in which drivers and parsers quote the data that they met. */
export function failure(during: string, thrown: unknown): LogEntry {
  const {
    name = 'Error',
    message = '',
    stack = '',
    code,
  }: Partial<NodeJS.ErrnoException> = Object(thrown);
  const frames =
    stack.slice(stack.indexOf(message) + message.length).match(/(?<=^ +at ).*/gm) ?? [];
  return { event: 'failure', during, error: name, code, frames };
}

export function consoleLog(requests: 'all' | 'refused'): Log {
  return (entry) => {
    if (entry.event === 'request' && entry.status < 400 && requests !== 'all') return;
    console.log(JSON.stringify({ at: new Date().toISOString(), ...entry }));
  };
}
