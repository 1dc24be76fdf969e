import { useEffect, useState, type ReactElement } from 'react';
import { PlainPage } from '@/features/shell/PlainPage';
import { accountText } from '@/i18n/account';
import { Loading } from '@/ui';

/** Most catalogues open sooner, and a spinner would only flash and slow them down. */
const PATIENCE_MS = 1_000;

export function Opening(): ReactElement {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <PlainPage title={accountText.opening}>
      <Loading label={accountText.opening} spinning={slow} />
    </PlainPage>
  );
}
