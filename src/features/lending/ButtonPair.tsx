import type { ReactElement } from 'react';
import { Button, Inline, type Action } from '@/ui';

/** Two buttons on one line. `main` is the one in the accent colour. */
export function ButtonPair({
  actions,
  main = actions[1],
}: {
  actions: readonly [Action, Action];
  main?: Action;
}): ReactElement {
  return (
    <Inline wrap>
      {actions.map((action) => (
        <Button
          key={action.label}
          {...action}
          variant={action === main ? 'primary' : 'secondary'}
          grow
        />
      ))}
    </Inline>
  );
}
