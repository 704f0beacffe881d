import {
  BASIS_NAMES,
  NOT_A_CERTIFICATE,
  SELF_RECORDED_MEANS,
  type GoalRecord,
  type Pass,
} from '@stepwell/domain/assessments/record';
import type { LocalDate } from '@stepwell/domain/core/dates';
import { dateInWords } from '@stepwell/domain/core/dateWords';

const STYLE = `
  @page { size: A4; margin: 16mm }
  body { font: 11pt/1.5 system-ui, sans-serif; color: #111827; margin: 0; overflow-wrap: anywhere }
  header { border-bottom: 3px solid #4F46E5; padding-bottom: 8pt }
  .brand { color: #4F46E5; font-weight: 700 }
  h1 { font-size: 24pt; margin: 0 }
  h2 { font-size: 16pt; margin: 22pt 0 0; break-after: avoid }
  h3 { font-size: 11pt; margin: 14pt 0 4pt; break-after: avoid }
  p { margin: 2pt 0 }
  .quiet, small { color: #4B5563 }
  small { display: block; font-size: 9pt }
  ul { columns: 2; margin: 0; padding-left: 14pt }
  table { width: 100%; border-collapse: collapse }
  tr, li { break-inside: avoid }
  th, td { text-align: left; vertical-align: top; padding: 5pt 10pt 5pt 0; border-bottom: 1px solid #E5E7EB }
  th { font-size: 9pt; color: #4B5563 }
  th + th, td + td { white-space: nowrap }
  .kind { text-transform: capitalize }
  footer { margin-top: 22pt }`;

const text = (value: string) => value.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
const each = <T>(items: readonly T[], draw: (item: T) => string) => items.map(draw).join('');

function passRow({ assessment, passedOn, score, basis, evidence }: Pass): string {
  const listed = each(
    evidence,
    (item) => `<small>${text(item.kind === 'file' ? `File: ${item.name}` : `Note: ${item.text}`)}</small>`,
  );
  return `<tr><td>${text(assessment.title)}${listed}</td><td class="kind">${assessment.type}</td>
    <td>${dateInWords(passedOn, 'short')}</td><td>${score === null ? '' : `${score}%`}</td><td>${BASIS_NAMES[basis]}</td></tr>`;
}

function goalSection({ title, standing, skillCount, shownSkills, passes, notices }: GoalRecord): string {
  const table = `<h3>Assessments</h3><table>
    <thead><tr><th>Title and evidence</th><th>Kind</th><th>Date</th><th>Best score</th><th>Basis</th></tr></thead>
    <tbody>${each(passes, passRow)}</tbody></table>`;
  return `<h2>${text(title)}</h2>
    <p class="quiet">${text(standing)}</p>
    <h3>Skills shown: ${shownSkills.length} of ${skillCount}</h3>
    <ul>${each(shownSkills, ({ label }) => `<li>${text(label)}</li>`)}</ul>
    ${passes.length > 0 ? table : ''}${each(notices, (notice) => `<small>${text(notice)}</small>`)}`;
}

/** The page from which the record's PDF is printed. */
export function recordHtml(name: string, goals: readonly GoalRecord[], today: LocalDate): string {
  return `<!doctype html><html lang="en-GB"><head><meta charset="utf-8">
    <title>Stepwell record of ${text(name)}</title><style>${STYLE}</style></head><body>
    <header><p class="brand">Stepwell learning record</p><h1>${text(name)}</h1>
    <p class="quiet">Made on ${dateInWords(today, 'withYear')}</p><p>${NOT_A_CERTIFICATE}</p></header>
    ${each(goals, goalSection)}
    <footer><small>${SELF_RECORDED_MEANS} No assessment was supervised. Lessons and questions are AI-written.</small></footer>
    </body></html>`;
}
