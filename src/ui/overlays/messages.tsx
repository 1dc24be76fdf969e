import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useAnnouncement } from '../useAnnouncement';

const TOAST_MS = 4_000;
const TOAST_WITH_ACTION_MS = 10_000;

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Null leaves one button, for a message that only needs to be read. */
  cancelLabel?: string | null;
  danger?: boolean;
}

export interface OpenQuestion extends Question {
  answer(confirmed: boolean): void;
}

export interface ToastMessage {
  message: string;
  error?: boolean;
  undo?(): void;
  action?: { label: string; onPress(): void };
}

interface Outlet {
  id: string;
  depth: number;
}

interface Controls {
  confirm(question: Question): Promise<boolean>;
  toast(message: string, options?: Omit<ToastMessage, 'message'>): void;
  dismissToast(): void;
  addOutlet(outlet: Outlet): () => void;
}

interface Showing {
  outletId?: string;
  question?: OpenQuestion;
  toast?: ToastMessage;
}

const NOTHING: Showing = {};

const ControlsContext = createContext<Controls | null>(null);
export const ShowingContext = createContext(NOTHING);

/**
 * Holds the toast and the open questions. The topmost `MessageOutlet` draws them: nothing else
 * shows above a native modal.
 */
export function MessageProvider({ children }: { children: ReactNode }): ReactElement {
  const [outlets, setOutlets] = useState<Outlet[]>([]);
  const [questions, setQuestions] = useState<OpenQuestion[]>([]);
  const [toast, setToast] = useState<ToastMessage>();

  const controls = useMemo<Controls>(
    () => ({
      confirm: (question) =>
        new Promise((resolve) => {
          const open: OpenQuestion = {
            ...question,
            answer(confirmed) {
              setQuestions((all) => all.filter((other) => other !== open));
              resolve(confirmed);
            },
          };
          setQuestions((all) => [...all, open]);
        }),
      toast: (message, options) => setToast({ message, ...options }),
      dismissToast: () => setToast(undefined),
      addOutlet(outlet) {
        setOutlets((all) => [outlet, ...all].sort((a, b) => b.depth - a.depth));
        return () => setOutlets((all) => all.filter((other) => other !== outlet));
      },
    }),
    [],
  );

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const lingers = toast.undo || toast.action || toast.error;
    const timer = setTimeout(controls.dismissToast, lingers ? TOAST_WITH_ACTION_MS : TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast, controls]);

  const [question] = questions;
  // Otherwise every change of screen would send a new value down the whole tree.
  const showing = question || toast ? { outletId: outlets[0]?.id, question, toast } : NOTHING;

  return (
    <ControlsContext value={controls}>
      <ShowingContext value={showing}>{children}</ShowingContext>
    </ControlsContext>
  );
}

export function useMessages(): Controls {
  const controls = use(ControlsContext);
  if (!controls) throw new Error('Toasts and questions need a UiProvider');
  return controls;
}

/** `if (await confirm({ title, confirmLabel })) …` */
export function useConfirm(): Controls['confirm'] {
  return useMessages().confirm;
}

export function useToast(): Controls['toast'] {
  return useMessages().toast;
}

/** For a sheet or a screen whose fields or actions the toast before it would hide. */
export function useClearedToast(): void {
  const { dismissToast } = useMessages();
  useEffect(() => dismissToast(), [dismissToast]);
}
