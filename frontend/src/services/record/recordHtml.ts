import { BASIS_NAMES } from '@stepwell/domain/assessments/basis';
import { isShown, STANDING_NAMES, type Covered } from '@stepwell/domain/assessments/coverage';
import type { Evidence } from '@stepwell/domain/assessments/evidence';
import {
  describeEntry,
  NOT_A_CERTIFICATE,
  UNCHECKED_MEANS,
  type GoalRecord,
  type Pass,
} from '@stepwell/domain/assessments/record';
import type { LocalDate } from '@stepwell/domain/core/dates';
import { dateInWords } from '@stepwell/domain/core/dateWords';
import { factLine } from '@stepwell/domain/core/wording';
import type { RealResult } from '@stepwell/domain/routes/marks';
import { gradeInWords, REAL_RESULTS } from '@stepwell/domain/routes/words';
import { standardName } from '@stepwell/domain/teams/careStandards';
import { describeSignOff, describeSignOffs, OBSERVED_AT_WORK } from '@stepwell/domain/teams/inspection';
import type { SignOffs } from '@stepwell/domain/teams/observation';
import { each, printedPage, text } from './html';

const STYLE = `
  .brand { color: #4F46E5; font-weight: 700 }
  h2 { font-size: 16pt; margin: 22pt 0 0; break-after: avoid }
  h3 { font-size: 11pt; margin: 14pt 0 4pt; break-after: avoid }
  small { display: block; font-size: 9pt }
  img { max-width: 70mm; max-height: 70mm; margin: 4pt 4pt 0 0; border: 1px solid #E5E7EB }
  table { width: 100%; border-collapse: collapse }
  tr { break-inside: avoid }
  th, td { text-align: left; vertical-align: top; padding: 5pt 10pt 5pt 0; border-bottom: 1px solid #E5E7EB }
  th { font-size: 9pt; color: #4B5563 }
  th + th, td + td { white-space: nowrap }
  .kind { text-transform: capitalize }
  footer { margin-top: 22pt }`;

/** By file id, the address of each photo to print. */
type Pictures = ReadonlyMap<string, string>;

function evidenceList(evidence: readonly Evidence[], pictures: Pictures): string {
  return each(evidence, (item) => {
    if (item.kind === 'note') return `<small>Note: ${text(item.text)}</small>`;
    const picture = pictures.get(item.id);
    return picture
      ? `<img src="${text(picture)}" alt="${text(item.name)}">`
      : `<small>File: ${text(item.name)}</small>`;
  });
}

function passRow({ assessment, passedOn, score, basis, evidence }: Pass, pictures: Pictures): string {
  const kind = assessment.form === 'writing' ? 'long answer' : assessment.type;
  return `<tr><td>${text(assessment.title)}${evidenceList(evidence, pictures)}</td><td class="kind">${kind}</td>
    <td>${dateInWords(passedOn, 'short')}</td><td>${factLine(score !== null && `${score}%`, BASIS_NAMES[basis])}</td></tr>`;
}

const skillRow = ({ label, standing, how }: Covered) =>
  standing
    ? `<tr><td>${text(label)}<small>${text(how ?? '')}</small></td><td>${STANDING_NAMES[standing]}</td></tr>`
    : '';

function goalSection(
  { title, standing, skills, passes, entries, notices }: GoalRecord,
  pictures: Pictures,
): string {
  const passed = `<h3>Assessments</h3><table>
    <thead><tr><th>Title</th><th>Kind</th><th>Date</th><th>Result</th></tr></thead>
    <tbody>${each(passes, (pass) => passRow(pass, pictures))}</tbody></table>`;
  const added = each(
    entries,
    (entry) =>
      `<tr><td>${text(entry.title)}<small>${text(describeEntry(entry, skills))}</small>${evidenceList(entry.evidence, pictures)}</td></tr>`,
  );
  return `<h2>${text(title)}</h2>
    <p class="quiet">${text(standing)}</p>
    <h3>Skills shown: ${skills.filter(isShown).length} of ${skills.length}</h3>
    <table>${each(skills, skillRow)}</table>
    ${passes.length > 0 ? passed : ''}${added && `<h3>Evidence added by the learner</h3><table>${added}</table>`}
    ${each(notices, (notice) => `<small>${text(notice)}</small>`)}`;
}

function resultsSection(results: readonly RealResult[]): string {
  const rows = each(
    results,
    ({ title, grade, on }) =>
      `<tr><td>${text(title)}</td><td>${gradeInWords(grade)}</td><td>${dateInWords(on, 'short')}</td></tr>`,
  );
  return (
    rows &&
    `<h2>${REAL_RESULTS}</h2><p class="quiet">The learner recorded these. Stepwell has not checked them.</p><table>${rows}</table>`
  );
}

function signOffsSection(ofTeam: SignOffs): string {
  const rows = each(
    ofTeam.standards,
    (signOff) =>
      `<tr><td>${standardName(signOff.standard)}<small>${text(describeSignOff(signOff))}</small></td></tr>`,
  );
  return `<h2>${OBSERVED_AT_WORK}</h2><p class="quiet">${text(describeSignOffs(ofTeam))}</p><table>${rows}</table>`;
}

/** The page from which the record's PDF is printed. */
export function recordHtml(
  name: string,
  goals: readonly GoalRecord[],
  today: LocalDate,
  pictures: Pictures,
  results: readonly RealResult[] = [],
  signOffs: readonly SignOffs[] = [],
): string {
  return printedPage(
    `Stepwell record of ${name}`,
    STYLE,
    `<header><p class="brand">Stepwell learning record</p><h1>${text(name)}</h1>
    <p class="quiet">Made on ${dateInWords(today, 'withYear')}</p><p>${NOT_A_CERTIFICATE}</p></header>
    ${resultsSection(results)}${each(signOffs, signOffsSection)}${each(goals, (goal) => goalSection(goal, pictures))}
    <footer><small>${UNCHECKED_MEANS} No assessment in Stepwell was supervised. Lessons and questions are AI-written.</small></footer>`,
  );
}
