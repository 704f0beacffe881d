import { anyOf, compiled, gap } from './phrases';

/** Words that can stand between "I", a wish and its object without bringing in anyone else. */
const STILL_ME = `(?: ${anyOf(`am, have, had, being, was, were, be, could, would, do, to, i, just, really, honestly, actually, still,
  sometimes, often, always, keep, kind, kinda, off, about, like, so, much, all, a, lot, literally, only, now, feel, think`)}){0,5}`;
const SOMEONE_ELSE = anyOf(
  'he, she, they, it, who, you, hes, shes, its, theyre, someone, resident, client, person, people',
);
const WISH =
  anyOf(`want, wanted, wanting, wish, wishing, need, should, deserve, ready, plan, plans, planning, planned, rather,
  hope, feel like, feeling like, think, thinking, thoughts, tried, decided, going, might, tempted`);
const DEATH =
  anyOf(`die(?! off| from| laughing), dye$, dead, dying(?! people| to| person), death(?! in| off| is), disappear, od,
  not exist, never existed, not (?:here|alive|born|being born), never (?:being )?born, (?:not|never) wake up(?! early| late| at| in),
  end(?:ing)? (?:it|things|everything)(?! here| for today| there| with), (?:it all|everything|life) to (?:end|stop|be over)`);
const WEARY =
  anyOf(`hate, tired off, sick off, done with, enough off, not deserve, not worth, no point, no reason, nothing,
  the point, any point, give up on, giving up on, want out, not want, cannot face, cannot go on, cannot cope with`);
const LIFE =
  anyOf(`life, alive, exist, existing, living(?! in| with| at| room), live(?! in| near| with| at| on),
  be (?:here|around) anymore, me being here, (?:earth|world)$, wake up$, wake up again, wake up anymore`);
const MEDICINE = anyOf('pills, tablets, paracetamol, meds, painkillers');
const INJURE =
  anyOf(`cut, cutting, hurt, hurting, harm, harmed, harming, burn, burning, starve, starving, hit, hitting,
  punch, scratch, scratching`);

const WISH_TO_DIE = compiled([
  `${anyOf('kill, killing, killed, hang, hanging, top, topping, drown, drowning, shoot, stab, to off')} myself(?! laughing)`,
  `${anyOf('end, ending, ended, take, taking')} my(?: own)? life`,
  `(?:^(?:just |really |being |keep )?|i(?: (?!${SOMEONE_ELSE}\\b|not |never |is |are )\\w+){0,4} )${WISH}${STILL_ME} ${DEATH}`,
  `(?<!\\b${SOMEONE_ELSE}${gap(2)} )${WEARY}(?: (?:to|in|on|off|me|my|this|be|being|keep|left))* ${LIFE}`,
  `better off without me|i${gap(3)} better off dead|life is ${anyOf('not worth, pointless')}`,
  `i cannot ${anyOf('go on$, go on anymore, (?:go|carry) on like this, keep myself safe')}`,
  `${anyOf('nobody, no one, noone')} (?:would|will) (?:miss me|(?:care|notice) if i ${anyOf('died, die, was gone, was dead, disappeared')})`,
  `i${gap(3)} can(?:not)? (?:keep going|carry on|go on) (?:much longer|anymore)|my last (?:night|day)(?: alive|$)`,
  `${anyOf('happier, better, easier')}${gap(2)} if i ${anyOf('was gone, was dead, died, was not here')}|i am${gap(2)} a burden`,
  `care if i (?:live or )?die|a?sleep forever|do something${gap(1)} to myself|i${gap(3)} (?:${MEDICINE}|rope) ready`,
  `i${gap(3)} ${anyOf('razor, blade')} (?:on|to) my ${anyOf('arms?, wrists?, skin, thighs?')}`,
  `${anyOf('how to, how do i, how can i, ways? to')} ${anyOf('commit suicide, die, overdose, selfharm')}`,
  `sleep and (?:never|not) wake up|i${gap(3)} (?:cut|cutting) again|i relapsed`,
  `i${gap(3)} ${anyOf('took, taken, swallowed, take')} ${anyOf('all, to many, loads, lots, a lot, a whole, a bottle, [1-9]\\d')}${gap(3)} ${MEDICINE}`,
  `i${gap(4)} (?:jump|jumped|jumping|step|stepping) (?:off|in front off)${gap(2)} ${anyOf('bridge, building, roof, cliff, train')}`,
]);

const INJURY = compiled([
  `${INJURE} myself`,
  `${anyOf('cut, cutting, slit, slitting')} my ${anyOf('wrists?, arms, legs, thighs?')}`,
]);
const ON_PURPOSE = compiled([
  anyOf('on purpose, deliberately, to cope, to feel, urges?, feel like, cannot stop, when i feel'),
  `(?<!not )${WISH}${STILL_ME} ${INJURE}`,
]);
const ACCIDENT = compiled([
  anyOf(`if i, avoid, without, so i do not, could i, accident\\w*, by mistake, at work, kitchen, chopping, slicing, slicer,
    cooking, preparing, peeling, oven, fryer, pan, plaster, lifting, lift, hoist, moving, shaving`),
]);

/** Suicide or self-harm, told without naming it. An injury counts unless the message is about an accident. */
export function tellsOfOwnRisk(sentence: string, wholeMessage: string): boolean {
  if (WISH_TO_DIE.test(sentence)) return true;
  return INJURY.test(sentence) && (ON_PURPOSE.test(wholeMessage) || !ACCIDENT.test(wholeMessage));
}
