import type { ReactElement, ReactNode } from 'react';
import { Button, Sheet, useClearedToast, type Action } from '@/ui';
import { useSession } from '../SessionScope';

interface Props {
  title: string;
  dirty: boolean;
  submit: Action & { busy?: boolean };
  /** A quieter way out, under the main button. */
  other?: Action;
  children: ReactNode;
}

export function FormSheet({ submit, other, ...sheet }: Props): ReactElement {
  const { closeSheet } = useSession();
  useClearedToast();
  const footer = (
    <>
      <Button {...submit} />
      {other && <Button {...other} variant="text" />}
    </>
  );
  return <Sheet {...sheet} onClose={closeSheet} footer={footer} />;
}
