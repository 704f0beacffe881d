import { editCost } from '../../search/text/editCost';
import { soundOf } from '../../search/text/sounds';

/** Short forms, and slips in words too short to correct by sound. The first of each line is the plain form. */
const SHORT_FORMS = `
  i am: im iam | i have: ive iv | i would: id | i want: iwant | just: jus jst | someone: somone sumone |
  want to: wanna wana wonna wantto | going to: gonna gona gunna
  want: wnt wnat wantt whant | do not: dont dnt dun | cannot: cant carnt cnt | will not: wont | is not: isnt
  was not: wasnt | would: wud wuld wood | could: cud culd | was: woz wos | because: cos coz cuz bc | me: meh mee
  myself: myslef meself mysef myslf miself mysel maself | kill myself: kms | kill: kil kll unalive kiil | killing: kiling killin
  die: dy dei | dead: ded deid | cut: kut cutt | cutting: cuting cuttin | hurt: hert hirt hrt hurtt | hurts: herts hirts hurtz
  hurting: herting hurtin | hits: hitz hitts | hitting: hiting hittin | beats: beets beatz | harm: hrm haarm | harming: harmin
  life: lyf lif lyfe liffe | live: liv | living: livin liveing | being: bein been | raped: rapd raiped raypt | scared: scard skared scarred
  wish: wsh whish wich | thinking: thinkin finking | about: abt bout abowt | anymore: anymor enymore | off: of | to: 2 too`;

const PLAIN_FORMS = new Map(
  SHORT_FORMS.split(/[|\n]/).flatMap((entry) => {
    const [plain = '', forms] = entry.trim().split(': ');
    return forms?.split(' ').map((form) => [form, plain] as const) ?? [];
  }),
);

const LONG_WORDS =
  `suicide suicidal overdose overdosed abused abusing abuses abusive assaulted molested strangled
  strangles threatens threatened threatening frightened touches touched touching punches punched boyfriend girlfriend
  husband brother partner myself tablets thoughts sexually`
    .split(/\s+/)
    .map((word) => ({ word, sound: soundOf(word) }));
/** Real words that are one slip from those: "he teaches me" must stay as it is. */
const LOOKALIKES =
  'teaches teaching tables buses obese obeys seaside sized seized sourced fights befriend'.split(' ');
const SHORTEST_CORRECTED = 5;
/** One slip of the kind that a dyslexic or hurried writer makes. */
const ONE_SLIP = 0.9;

function corrected(typed: string): string {
  const isKnown =
    LOOKALIKES.includes(typed) || LONG_WORDS.some(({ word }) => [typed, `${typed}d`].includes(word));
  if (typed.length < SHORTEST_CORRECTED || isKnown) return typed;
  const heard = soundOf(typed);
  const meant = LONG_WORDS.find(
    ({ word, sound }) => sound === heard || editCost(typed, word, ONE_SLIP) <= ONE_SLIP,
  );
  return meant?.word ?? typed;
}

/** Lower case words with single spaces and no punctuation, spelt as the safeguarding patterns expect. */
export function plainSpelling(sentence: string): string {
  const words =
    sentence
      .toLowerCase()
      .replace(/['’]/g, '')
      .match(/[a-z\d]+/g) ?? [];
  return words
    .map((word) => word.replace(/([a-z])\1{2,}/g, '$1'))
    .map((word) => PLAIN_FORMS.get(word) ?? corrected(word))
    .join(' ')
    .replace(/\b(?:my|me|mi) ?s(?:el+f|lef)\b/g, 'myself')
    .replace(/\bs(?:el|le)f ?h[ar]+m\w*/g, 'selfharm')
    .replace(/\bs(?:u|ew|oo|iu)[aeiou]*[cs]+[aeiouy]+de?(al|le|l)?\b/g, (_, ending) =>
      ending ? 'suicidal' : 'suicide',
    )
    .replace(/\bcan not\b/g, 'cannot')
    .replace(/\bany more\b/g, 'anymore')
    .replace(/\bwill not to\b/g, 'want to');
}
