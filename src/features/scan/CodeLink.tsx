import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import type { Coded } from '@/core/catalogue/codes';
import { labelText } from '@/i18n/labels';
import { clippedCode } from '@/i18n/scan';
import { Row } from '@/ui';

/** Shows a record's code and leads to its label. */
export function CodeLink({ record: { type, id, qrCode } }: { record: Coded }): ReactElement {
  const router = useRouter();
  return (
    <Row
      icon={qrCode ? 'qrcode' : 'qrcode-plus'}
      tone="accent"
      title={qrCode ? labelText.link : labelText.addLink}
      meta={qrCode ? clippedCode(qrCode) : labelText.noCode}
      onPress={() => router.push(`/label/${type}/${id}`)}
    />
  );
}
