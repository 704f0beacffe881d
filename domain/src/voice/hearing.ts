import type { Heard } from '../questions/kind';
import { rulesFor } from '../questions/kinds';
import { letterOf } from '../questions/letters';
import type { Response } from '../questions/question';
import type { ShownQuestion } from '../questions/shown';
import { spokenQuestion } from '../questions/spoken';

/** An answer that is part-way through being said. */
export interface Hearing {
  /** Each phrase, with the answer as it then stood, so that the last can be taken back. */
  pieces: (Heard & { words: string })[];
  /** The numbers that the last phrase could be. The first is being read back. */
  unsure: string[];
}

export const NOTHING_HEARD: Hearing = { pieces: [], unsure: [] };

export const responseIn = ({ pieces }: Hearing): Response => pieces.at(-1)?.response ?? [];

/** What has been heard, with each lettered option as `named` gives it. */
function heardSoFar(
  { choices }: ShownQuestion,
  hearing: Hearing,
  named: (option: string) => string,
): string[] {
  const response = responseIn(hearing);
  return response.every((entry) => choices.includes(entry))
    ? response.map(named)
    : hearing.pieces.map(({ words }) => words);
}

export const heardInBrief = (open: ShownQuestion, hearing: Hearing) =>
  heardSoFar(open, hearing, (option) => letterOf(open.choices.indexOf(option))).join(', ');

/** What to say next. */
function howToAnswer(open: ShownQuestion, hearing = NOTHING_HEARD): string {
  const last = hearing.pieces.at(-1);
  if (hearing.unsure.length > 0) return `Do you mean ${hearing.unsure[0]}? Say “yes” or “no”.`;
  if (last?.takesMore) return 'Say another, or say “done”. To take one back, say “undo”.';
  if (last?.done) return 'Say “done” to check it. To take one back, say “undo”.';
  return rulesFor(open).askAloud(open, responseIn(hearing));
}

/** The newest piece, or all of them once the answer could be checked. Then what to say next. */
export function readBack(open: ShownQuestion, hearing: Hearing): string {
  const all = hearing.unsure.length > 0 ? [] : heardSoFar(open, hearing, (option) => option);
  const heard = hearing.pieces.at(-1)?.done ? all : all.slice(-1);
  return [...(heard.length > 0 ? ['I heard:', ...heard] : []), howToAnswer(open, hearing)].join('\n');
}

export const askedAgain = (open: ShownQuestion, hearing: Hearing) =>
  `${spokenQuestion(open)}\n${readBack(open, hearing)}`;
