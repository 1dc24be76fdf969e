import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStoredFile } from '@/hooks/useStoredFile';
import { viewerText as text } from '@/i18n/manuals';
import { loadPdf } from '@/services/pdf/load';
import type { FromViewer, PdfFailure, ToViewer } from '@/services/pdf/messages';
import { PdfFrame } from '@/services/pdf/PdfFrame';
import type { PdfFrameHandle } from '@/services/pdf/types';
import { Column, Failed, Loading } from '@/ui';
import { PageTurner } from './PageTurner';

/** A multiple of four, so that each part decodes alone. */
const PART_LENGTH = 512 * 1024;

interface Props {
  title: string;
  path: string;
}

export function PdfViewer(props: Props): ReactElement {
  const [attempt, setAttempt] = useState(0);
  return <Pages key={attempt} {...props} onRetry={() => setAttempt(attempt + 1)} />;
}

function Pages({ title, path, onRetry }: Props & { onRetry(): void }): ReactElement {
  const loaded = useStoredFile(path, loadPdf);
  const frame = useRef<PdfFrameHandle>(null);
  const [pages, setPages] = useState(0);
  const [page, setPage] = useState(1);
  const [badPage, setBadPage] = useState<number>();
  const [failure, setFailure] = useState<PdfFailure>();
  const tell = (message: ToViewer): void => frame.current?.postMessage(JSON.stringify(message));

  function turnTo(next: number): void {
    setPage(next);
    tell({ kind: 'show', page: next });
  }

  function send(base64: string): void {
    for (let at = 0; at < base64.length; at += PART_LENGTH) {
      tell({ kind: 'part', base64: base64.slice(at, at + PART_LENGTH) });
    }
    tell({ kind: 'open' });
  }

  function hear(json: string): void {
    const message: FromViewer = JSON.parse(json);
    if (message.kind === 'ready' && loaded) send(loaded.base64);
    if (message.kind === 'failed') setFailure(message.reason);
    if (message.kind === 'pageFailed') setBadPage(message.page);
    if (message.kind === 'opened') {
      setPages(message.pages);
      turnTo(page);
    }
  }

  const reason = loaded === null ? 'viewerStopped' : failure;
  if (reason) {
    return (
      <Failed
        title={text.cannotOpen}
        message={text.failures[reason]}
        onRetry={reason === 'viewerStopped' ? onRetry : undefined}
      />
    );
  }
  return (
    <>
      <Column grow gap="none">
        {loaded && (
          <PdfFrame
            ref={frame}
            title={title}
            html={loaded.html}
            onMessage={hear}
            onStopped={() => setFailure('viewerStopped')}
          />
        )}
        {(pages === 0 || badPage === page) && (
          <View style={StyleSheet.absoluteFill}>
            {pages === 0 ? <Loading label={text.opening} /> : <Failed {...text.badPage} />}
          </View>
        )}
      </Column>
      {pages > 1 && <PageTurner page={page} pages={pages} onTurn={turnTo} />}
    </>
  );
}
