import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { PdfFrameProps } from './types';

/** Gives the page an origin for its worker. Nothing is ever fetched from it. */
const baseUrl = 'https://viewer.invalid/';

export function PdfFrame({ title, html, onMessage, onStopped, ref }: PdfFrameProps): ReactElement {
  const view = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ postMessage: (text) => view.current?.postMessage(text) }));
  return (
    <WebView
      ref={view}
      accessibilityLabel={title}
      source={{ html, baseUrl }}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={onStopped}
      onRenderProcessGone={onStopped}
      style={{ backgroundColor: 'transparent' }}
    />
  );
}
