import { rulesFor } from '../questions/kinds';
import type { Response } from '../questions/question';
import type { ShownQuestion } from '../questions/shown';
import { requestIn } from '../tutors/requests';
import { needsSupport } from '../tutors/safeguarding/needsSupport';
import { buttonNamed, commandIn, type Command } from './commands';
import { NOTHING_HEARD, responseIn, type Hearing } from './hearing';
import { optionsSaidInFull, spokenChoices } from './spokenAnswer';
import { numbersHeard } from './spokenNumber';

type Meaning =
  | { kind: 'button'; label: string }
  | { kind: 'command'; command: Command }
  | { kind: 'answer'; response: Response }
  /** An answer that is not finished, or nothing that can be used. Ask again. */
  | { kind: 'partial'; hearing: Hearing }
  | { kind: 'message' };

/** With a question open, a phrase this short is more likely a misheard answer than a message. */
const LONGEST_MUMBLE = 2;
/** Where an option has the same words as one of these, it is chosen by its letter. */
const ALWAYS_COMMANDS: Command[] = ['repeat', 'slower', 'faster', 'hint', 'stop', 'help'];

const partial = (pieces: Hearing['pieces'], unsure: string[] = []): Meaning => ({
  kind: 'partial',
  hearing: { pieces, unsure },
});

/** What the learner means by a phrase. `buttons` are the labels of those on screen. */
export function understand(
  phrase: string,
  open: ShownQuestion | null,
  hearing = NOTHING_HEARD,
  buttons: readonly string[] = [],
): Meaning {
  const command = commandIn(phrase);
  const [number, ...others] = hearing.unsure;
  if (open && number && command === 'yes') return asAnswer(number, open, hearing);
  if (open && number && command === 'no') return partial(hearing.pieces, others);

  if (command && ALWAYS_COMMANDS.includes(command)) return { kind: 'command', command };
  const isOption = !!open && optionsSaidInFull(phrase, open.choices).length > 0;
  const label = !isOption && buttonNamed(phrase, buttons);
  if (label) return { kind: 'button', label };
  if (needsSupport(phrase)) return { kind: 'message' };
  if (!open) return command ? { kind: 'command', command } : { kind: 'message' };
  if (isOption || !command || command === 'yes' || command === 'no') return asAnswer(phrase, open, hearing);

  const last = hearing.pieces.at(-1);
  if (!last || command === 'undo') return { kind: 'command', command };
  if (last.done) return { kind: 'answer', response: last.response };
  // This closes a part with several right answers, so that the next part is asked.
  return partial([...hearing.pieces.slice(0, -1), { ...last, takesMore: false }]);
}

/** An answer with one piece is given at once. Any other waits for "done". */
function asAnswer(phrase: string, open: ShownQuestion, hearing: Hearing): Meaning {
  // A gap takes any words, and these are not meant for it.
  if (requestIn(phrase) === 'answer') return { kind: 'message' };
  const { pieces } = hearing;
  const last = pieces.at(-1);
  const isFull = last?.done && !last.takesMore;
  const hear = (said: string) =>
    rulesFor(open).hear(open, said, isFull ? [] : responseIn(hearing), last?.takesMore);

  const heard = hear(phrase);
  if (heard && isFull) return partial(pieces);
  if (heard?.done && !last && heard.response.length === 1)
    return { kind: 'answer', response: heard.response };
  if (heard?.response.join('\n') === responseIn(hearing).join('\n')) return partial(pieces);
  if (heard)
    return partial([
      ...pieces,
      { ...heard, words: spokenChoices(phrase, open.choices).join(', ') || phrase },
    ]);

  const unsure = isFull ? [] : numbersHeard(phrase, open.unit, open.prompt).filter(hear);
  const isMumble = phrase.trim().split(/\s+/).length <= LONGEST_MUMBLE && !requestIn(phrase);
  return isMumble || unsure.length > 0 ? partial(pieces, unsure) : { kind: 'message' };
}
