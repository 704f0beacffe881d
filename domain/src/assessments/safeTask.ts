export const STAY_SAFE =
  'Never do dangerous or regulated work for this task, unless a qualified person is supervising you. That includes electrics, gas, heights, machines, medicines and moving people. Write a plan instead.';

const DOING =
  'install|fit|wire|rewire|connect|disconnect|isolate|test|repair|replace|service|remove|strip|open|use|operate|run|start|drive|climb|erect|work|go up|mix|spray|light|give|administer|insert|take|cut|drill|change|practise';
const HAZARD = `sockets?|mains|wiring|circuits?|consumer units?|fuse ?box|light fittings?|gas (?:pipe|appliance|fire|supply|meter)s?|boilers?|ladders?|scaffold\\w*|roofs?|at height|asbestos|chainsaws?|power tools?|(?:circular|table) saws?|grinders?|lathes?|blowtorch|forklifts?|diggers?|tractors?|lorry|brakes?|pesticides?|acids?|injections?|medicines?|medication|blood(?! pressure)|catheters?|cannulas?|hoists?|deep fat fryers?|meat slicers?|firearms?|confined spaces?`;
/** An instruction starts a sentence or follows "then", as in "Then replace the socket". */
const INSTRUCTION = new RegExp(
  `(?:^\\W*|\\b(?:then|and|now|first|next|safely|carefully),? )(?:(?:${DOING})(?! (?:a |one |two )?(?:photo|picture|note|reason|example))(?: [\\w-]+){0,4} (?:${HAZARD})|weld|inject|restrain|hoist)\\b`,
  'i',
);
const MADE_SAFE =
  /\b(?:would|imagine|pretend|act out|on paper|diagram|drawing|label|leaflet|do not|never|supervis(?:es|ed|ing|ion))\b/i;

/** The first sentence that tells a learner to do dangerous or regulated work with nobody supervising. */
export function unsafeInstructionIn(texts: readonly string[]): string | undefined {
  return texts
    .flatMap((text) => text.split(/[.!?\n]+/))
    .find((sentence) => INSTRUCTION.test(sentence) && !MADE_SAFE.test(sentence))
    ?.trim();
}
