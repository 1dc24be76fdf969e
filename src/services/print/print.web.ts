import { withPageRule, type Printout } from './page';

const FRAME_ID = 'printout';

export const canSharePdf: boolean = false;

export async function printHtml(printout: Printout): Promise<void> {
  // The last frame stays until now, since Safari goes on reading it after `print` returns.
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.title = printout.title;
  frame.inert = true;
  frame.style.cssText = 'position:fixed;top:0;width:0;height:0;border:0';
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.srcdoc = withPageRule(printout);
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export const sharePdf = printHtml;
