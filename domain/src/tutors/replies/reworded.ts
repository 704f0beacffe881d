import type { Situation } from '../moment';
import type { Move } from '../move';
import { findingsOn, isSure } from '../notes/findings';
import type { NotesIndex } from '../notes/notesIndex';
import type { Cue } from '../reading/cues';
import { nearestWording } from '../reading/nearestWording';
import { readMessage, type Reading } from '../reading/readMessage';
import { chooseReplies } from './chooseReplies';

/** The better a message is already understood, the closer it must be to an example. */
const FIT_NEEDED = { unknown: 0.62, mentioned: 0.72, personal: 0.8, understood: 0.88 };

const ALREADY_PLAIN: Cue[] = [
  'dontKnow',
  'hint',
  'help',
  'answer',
  'whyWrong',
  'anotherWay',
  'shorter',
  'test',
  'example',
  'thanks',
  'success',
];

/** The replies to the plain request that a message is another way of making. None, if it is like no example. */
export function asPlainRequest(reading: Reading, index: NotesIndex, situation: Situation): Move[] {
  if (reading.has(...ALREADY_PLAIN)) return [];
  const { plain, fit, hasEveryWord } = nearestWording(reading.text);
  // A statement about oneself may be a disclosure, so a loose likeness is not enough.
  if (fit < FIT_NEEDED[reading.isTelling ? 'personal' : 'unknown']) return [];
  const { found, asksMeaning } = findingsOn(index, reading, situation);
  if ((found?.isNear && found.isAsked) || (asksMeaning && reading.isQuestion)) return [];
  // Beside an open question, "What do I do first?" is about that question.
  if (situation.asked?.open && reading.cues.length > 0) return [];
  const isUnderstood =
    reading.cues.length > 0 ||
    reading.words.length === 0 ||
    (!hasEveryWord && reading.subject.length > 0 && found?.isTaught && isSure(found)) ||
    found?.isAsked;
  if ((isUnderstood && fit < FIT_NEEDED.understood) || (found && fit < FIT_NEEDED.mentioned)) return [];
  return chooseReplies(
    plain,
    { ...readMessage(plain, index), words: [], subject: [], heads: [], feeling: reading.feeling },
    index,
    situation,
  );
}
