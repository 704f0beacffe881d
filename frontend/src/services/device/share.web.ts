import type { NamedFile } from './namedFile';

const PRINT_FRAME = 'print-frame';

export async function shareFileAt(address: string, { name }: NamedFile): Promise<void> {
  // A file from another origin ignores `download`, and opens in a new tab.
  Object.assign(document.createElement('a'), {
    href: address,
    download: name,
    target: '_blank',
    rel: 'noopener',
  }).click();
}

export function shareFile(file: NamedFile & { content: string | Uint8Array<ArrayBuffer> }): Promise<void> {
  return shareFileAt(URL.createObjectURL(new Blob([file.content], { type: file.mime })), file);
}

/** A browser makes the PDF in its print dialog, and names it after the page's title. */
export async function shareAsPdf(html: string): Promise<void> {
  document.getElementById(PRINT_FRAME)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: PRINT_FRAME,
    srcdoc: html,
    inert: true,
  });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

/** It is loaded first, so that a missing picture is an error and not a gap in the PDF. */
export async function printablePicture(address: string): Promise<string> {
  await Object.assign(new Image(), { src: address }).decode();
  return address;
}
