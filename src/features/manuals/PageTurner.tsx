import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { parseCount } from '@/core/numbers';
import { viewerText as text } from '@/i18n/manuals';
import { ActionBar, Button, CountField, IconButton, Inline, rules, Sheet, useForm } from '@/ui';

interface Props {
  page: number;
  pages: number;
  onTurn(page: number): void;
}

export function PageTurner(props: Props): ReactElement {
  const { page, pages, onTurn } = props;
  const [asking, setAsking] = useState(false);
  return (
    <ActionBar>
      <Inline>
        <IconButton
          icon="chevron-left"
          fill="inset"
          label={text.previous}
          disabled={page === 1}
          onPress={() => onTurn(page - 1)}
        />
        <Button
          grow
          variant="text"
          label={text.position(page, pages)}
          onPress={() => setAsking(true)}
        />
        <IconButton
          icon="chevron-right"
          fill="inset"
          label={text.next}
          disabled={page === pages}
          onPress={() => onTurn(page + 1)}
        />
      </Inline>
      {asking && <GoToPage {...props} onClose={() => setAsking(false)} />}
    </ActionBar>
  );
}

function GoToPage({ page, pages, onTurn, onClose }: Props & { onClose(): void }): ReactElement {
  const form = useForm(
    { page: String(page) },
    { page: rules.number(parseCount, z.int().min(1).max(pages)) },
  );

  function go(): void {
    const chosen = form.validate();
    if (!chosen) return;
    onTurn(chosen.page);
    onClose();
  }

  return (
    <Sheet title={text.goTo} onClose={onClose} footer={<Button label={text.go} onPress={go} />}>
      <CountField label={text.pageNumber} autoFocus onSubmit={go} {...form.field('page')} />
    </Sheet>
  );
}
