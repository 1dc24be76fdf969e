import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import type { SuggestReply } from '@/core/assist/wire';
import { useWorkspace } from '@/hooks/useWorkspace';
import { assistText as text } from '@/i18n/assist';
import { suggestFromPhoto } from '@/store/media/suggest';
import { Button, Column, Notice } from '@/ui';

interface Props {
  photoId: string | undefined;
  /** The caller shows what is proposed, and saves none of it until it is accepted. */
  onSuggestion(suggestion: SuggestReply): void;
}

/** Starts afresh with each photo, so that no answer arrives for one that was removed. */
export function SuggestFromPhoto(props: Props): ReactElement {
  return <SuggestButton key={props.photoId} {...props} />;
}

function SuggestButton({ photoId, onSuggestion }: Props): ReactElement {
  const workspace = useWorkspace();
  const [state, setState] = useState<'idle' | 'reading' | 'needsPhoto' | 'noSuggestions'>('idle');
  const reading = state === 'reading';

  const settle = useEffectEvent((suggestion: SuggestReply | null) => {
    setState(suggestion ? 'idle' : 'noSuggestions');
    if (suggestion) onSuggestion(suggestion);
  });
  useEffect(() => {
    if (!reading || !photoId) return;
    let wanted = true;
    void suggestFromPhoto(workspace, photoId).then((suggestion) => wanted && settle(suggestion));
    return () => void (wanted = false);
  }, [reading, photoId, workspace]);

  return (
    <Column gap="sm">
      <Button
        variant="secondary"
        icon="auto-fix"
        label={reading ? text.reading : text.suggest}
        busy={reading}
        onPress={() => setState(photoId ? 'reading' : 'needsPhoto')}
      />
      {state === 'needsPhoto' && <Notice tone="neutral" message={text.needsPhoto} />}
      {state === 'noSuggestions' && <Notice tone="amber" message={text.noSuggestions} />}
    </Column>
  );
}
