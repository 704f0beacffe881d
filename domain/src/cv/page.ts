import { factLine } from '../core/wording';
import type { CvItem } from './items';
import type { SavedCv } from './savedCv';

export const CV_SECTIONS = {
  work: { title: 'Work and volunteering', note: '' },
  education: { title: 'Education and qualifications', note: '' },
  study: {
    title: 'Independent study',
    note: 'Unsupervised study in the Stepwell learning app. These are not qualifications.',
  },
} satisfies Record<CvItem['kind'], { title: string; note: string }>;

const linesIn = (text: string) =>
  text
    .split('\n')
    .map((line) => line.replace(/^\s*[-*•]\s+/, '').trim())
    .filter(Boolean);

/** What an employer reads. The preview and the PDF are both drawn from it. */
export function cvPageOf({ name, town, phone, email, profile, hidden }: SavedCv, items: readonly CvItem[]) {
  const sections = Object.entries(CV_SECTIONS).map(([kind, heading]) => ({
    ...heading,
    items: items
      .filter((item) => item.kind === kind && !hidden[item.id])
      .map(({ id, title, place, dates, details }) => ({
        id,
        title,
        facts: factLine(place, dates),
        points: linesIn(details),
      })),
  }));
  return {
    name,
    contact: factLine(town, phone, email),
    profile,
    sections: sections.filter((section) => section.items.length > 0),
  };
}
export type CvPage = ReturnType<typeof cvPageOf>;

export function spokenCv({ name, contact, profile, sections }: CvPage): string {
  const body = sections.flatMap(({ title, note, items }) => [
    title,
    note,
    ...items.flatMap((item) => [item.title, item.facts, ...item.points]),
  ]);
  return [name, contact, profile, ...body].filter(Boolean).join('\n');
}
