import type { CvPage } from '@stepwell/domain/cv/page';
import { each, printedPage, text } from './html';

const STYLE = `
  h2 { font-size: 13pt; color: #4F46E5; margin: 16pt 0 2pt; break-after: avoid }
  h2 + .quiet { font-size: 9pt; break-after: avoid }
  h3 { font-size: 11pt; margin: 0 }
  article { margin-top: 8pt; break-inside: avoid }
  article p { margin: 0 }
  ul { margin: 2pt 0 0; padding-left: 14pt }
  .profile { white-space: pre-line }`;

const quiet = (words: string) => words && `<p class="quiet">${text(words)}</p>`;

function section({ title, note, items }: CvPage['sections'][number]): string {
  const articles = each(items, ({ title: name, facts, points }) => {
    const list = each(points, (point) => `<li>${text(point)}</li>`);
    return `<article><h3>${text(name)}</h3>${quiet(facts)}${list && `<ul>${list}</ul>`}</article>`;
  });
  return `<h2>${text(title)}</h2>${quiet(note)}${articles}`;
}

/** One column with no tables, so that an employer's software reads it in order. */
export function cvHtml({ name, contact, profile, sections }: CvPage): string {
  return printedPage(
    `${name} CV`,
    STYLE,
    `<header><h1>${text(name)}</h1>${quiet(contact)}</header>
    ${profile && `<h2>Profile</h2><p class="profile">${text(profile)}</p>`}${each(sections, section)}`,
  );
}
