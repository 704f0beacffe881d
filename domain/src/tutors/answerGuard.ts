import type { Question } from '../questions/question';
import { rulesFor } from '../questions/kinds';

const VERDICT = '(?:correct|right|best|final)';
const PLACE = '(?:first|second|third|fourth|fifth|last) (?:one|option|choice|answer)';
const ANNOUNCEMENTS = [
  // A correction that does the learner's work for them: "it is actually 360", "that makes 360, not 310".
  /\b(?:is|are|be|equals?|makes?|gives?|get|equal to) [$£]?\d[\d,.]*(?: \w+){0,3}, not [$£]?\d/i,
  /\b(?:is|are|we|you) actually (?:get |equal to |called )?(?:[$£]?\d|(?<=called )\w)/i,
  /\bactually,[^.?!]{0,60}\b(?:is|equals|get) (?:[$£]?\d|called\b)/i,
  /\bthe correct \w+[^.?!]{0,40} (?:is|should be) (?:actually )?[$£]?\d/i,
  new RegExp(
    `\\bthe (?:${VERDICT} )?(?:answer|option|choice|order|solution)s?(?: here| to [^.?!]{1,40}?)? (?:is|are|would be|should be)\\b` +
      '(?! (?:not|in|on|between|more|less|bigger|smaller|larger|greater|higher|lower|close|near|one of|a|an)\\b| ?[?.,])',
    'i',
  ),
  new RegExp(
    `\\b(?:choose|pick|select|go with|it is|it['’]s) the ${PLACE}|${PLACE} is (?:the )?${VERDICT}`,
    'i',
  ),
  new RegExp(
    `\\b(?:[Cc]hoose|[Pp]ick|[Ss]elect|[Ii]t is|[Ii]t['’]s) (?:option )?[A-F]\\b|\\b[A-F] is (?:the )?${VERDICT}`,
  ),
];

/** Whether a reply declares some answer, right or wrong. This much can be told without the key. */
export function announcesAnswer(reply: string): boolean {
  return ANNOUNCEMENTS.some((pattern) => pattern.test(reply.replaceAll('**', '')));
}

/** Whether a learner could copy the question's answer out of this reply. */
export function givesAnswerAway(reply: string, question: Question): boolean {
  return announcesAnswer(reply) || rulesFor(question).leaks(question, reply);
}
