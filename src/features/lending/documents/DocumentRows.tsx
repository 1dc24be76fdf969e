import type { ReactElement } from 'react';
import { Group, Row } from '@/ui';
import type { DocumentKind } from './compose';
import { useDocumentActions } from './useDocumentActions';

export function DocumentRows({ kind }: { kind: DocumentKind }): ReactElement {
  const actions = useDocumentActions(kind);
  return (
    <Group>
      {actions.map(({ label, icon, onPress }) => (
        <Row key={label} title={label} icon={icon} onPress={onPress} />
      ))}
    </Group>
  );
}
