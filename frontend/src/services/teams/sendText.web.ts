import { copyText } from './copyText';

/** Many desktop browsers have no share sheet, so there the text is copied. */
export async function sendText(text: string): Promise<'offered' | 'copied'> {
  if (!navigator.share) return copyText(text).then(() => 'copied');
  await navigator.share({ text }).catch((error: unknown) => {
    const closedByUser = error instanceof DOMException && error.name === 'AbortError';
    if (!closedByUser) throw error;
  });
  return 'offered';
}
