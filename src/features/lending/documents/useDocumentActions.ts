import { billOrQuoteOf } from '@/core/lending/bill';
import { documentName, renderDocument } from '@/core/lending/document';
import { documentText as text } from '@/i18n/lendingDocuments';
import { deviceLocale } from '@/services/device/locale';
import { canSharePdf, printHtml, sharePdf } from '@/services/print/print';
import { useToast, type Action } from '@/ui';
import { useSession } from '../SessionScope';
import { compose, type DocumentKind } from './compose';

const MARGIN_MM = 16;

export function useDocumentActions(...kinds: DocumentKind[]): Action[] {
  const view = useSession();
  const toast = useToast();
  const isQuote = view.session.isRental && billOrQuoteOf(view.db, view.session).isQuote;

  return kinds.flatMap((kind) => {
    const name = kind === 'statement' && isQuote ? 'quote' : kind;
    const sendTo = (output: typeof printHtml) => (): void => {
      const document = compose[kind](view);
      output({
        title: documentName(document),
        html: renderDocument(document),
        paper: deviceLocale().paper,
        marginMm: MARGIN_MM,
      }).catch(() => toast(text.failed, { error: true }));
    };
    const print: Action = {
      label: text.print[name],
      icon: 'printer-outline',
      onPress: sendTo(printHtml),
    };
    const share: Action = {
      label: text.share[name],
      icon: 'share-variant-outline',
      onPress: sendTo(sharePdf),
    };
    return canSharePdf ? [print, share] : [print];
  });
}
