/** Keeps a learner's words as text in a printed page. */
export const text = (value: string) => value.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

export const each = <T>(items: readonly T[], draw: (item: T) => string) => items.map(draw).join('');

const PAGE_STYLE = `
  @page { size: A4; margin: 16mm }
  body { font: 11pt/1.5 system-ui, sans-serif; color: #111827; margin: 0; overflow-wrap: anywhere }
  header { border-bottom: 3px solid #4F46E5; padding-bottom: 8pt }
  h1 { font-size: 24pt; margin: 0 }
  p { margin: 2pt 0 }
  .quiet, small { color: #4B5563 }`;

/** An A4 page to print as a PDF. */
export function printedPage(title: string, style: string, body: string): string {
  return `<!doctype html><html lang="en-GB"><head><meta charset="utf-8">
    <title>${text(title)}</title><style>${PAGE_STYLE}${style}</style></head><body>${body}</body></html>`;
}
