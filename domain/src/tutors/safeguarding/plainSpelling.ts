import { editCost } from '../../search/text/editCost';
import { soundOf } from '../../search/text/sounds';
import { LOOKALIKES } from './lookalikes';

/** Short forms, and slips in words too short to correct by rule. The first of each entry is the plain form. */
const SHORT_FORMS = `
  i am: im iam | i have: ive iv | i would: id | i want: iwant | i am going to: imma ima | he is: hes | she is: shes
  they are: theyre | they have: theyve | they will: theyll | he would: hed | we have: weve | it is: its | that is: thats
  there is: theres thers | what is: whats wats | want to: wanna wana wonna wantto | going to: gonna gona gunna
  have to: gotta | trying to: tryna | do not: dont dnt | cannot: cant carnt cnt cannae | did not: didnt dident
  does not: doesnt dosent dosnt doesent | will not: wont | is not: isnt | are not: arent | was not: wasnt
  were not: werent | have not: havent havnt avent | has not: hasnt | had not: hadnt | would not: wouldnt wudnt
  could not: couldnt cudnt | am not: aint | nobody: noone nobdy | just: jus jst | someone: somone sumone sum1
  something: somthing sumthing summat | want: wnt wnat wantt whant | would: wud wuld | could: culd | was: woz wos wuz
  because: cos coz cuz bc becuase becos becoz | when: wen wehn | what: wot wat | with: wiv wif wth | have: hav
  said: sed siad | says: sez ses | me: meh mee | my: mi | myself: myslef meself mysef myslf miself mysel maself
  kill myself: kms | kill: kil kll unalive kiil | killing: kiling | die: dy dei | dead: ded deid | cut: kut cutt
  hurt: hert hirt hrt hurtt | hurts: herts hirts hurtz | hits: hitz hitts | hit: hitt | beats: beatz | harm: hrm haarm
  life: lyf lif lyfe liffe | live: liv | raped: rapd raiped raypt | scared: scard skared | safe: saef saif sayf
  wish: wsh wich | thinking: finking | think: thnik | about: abt abowt | home: hom hoem | food: fud fod | house: howse
  night: nite nigt | tonight: tonite 2nite 2night | phone: fone | knife: nife knif | pills: pils pillz | takes: taks
  makes: maks | pictures: pics pix | picture: pic | videos: vids | took: tuk | tried: tryed | money: muny munny
  enough: enuf enuff | allowed: alowd | boyfriend: bf | girlfriend: gf | brother: bro | sister: sis`;

const PLAIN_FORMS = new Map(
  SHORT_FORMS.split(/[|\n]/).flatMap((entry) => {
    const [plain = '', forms] = entry.trim().split(': ');
    return forms?.split(' ').map((form) => [form, plain] as const) ?? [];
  }),
);

const consonantsOf = (word: string) => word.replace(/[aeiouy]/g, '');

/** The words that the signs depend on most. */
const WATCHED =
  `suicide suicidal overdose overdosed abuse abused abusing abuses abusive assaulted molested strangled strangles
  threatens threatened threatening frightened terrified touches touched touching punches punched boyfriend girlfriend
  husband brother partner parents uncle stepdad myself tablets paracetamol thoughts sexually violent violence bruises
  throat grabbed choked kicked slapped smashed hitting hurting cutting attacked bullied groomed blackmailing harassing
  passport homeless nowhere anymore everyone without allowed controls forcing forced married pictures photos naked
  swallowed burden disappear worthless goodbye bridge danger unsafe afraid alive friend friends mother sister money wrists secret really
  everyday everything attempted medication underwear stabbed thinking starving
  worried hungry drunk drugs killed killing punch slaps kicks beating beaten pushed shoved dragged burning burnt bleeding
  blade razor rope knife pills locked locks scared scares hiding alone leave house night better living point wages
  tired nudes sleep sleeping wanted because people someone nobody nothing always never many keeps makes takes taken feel
  hurt hurts dead safe home food life kill`
    .split(/\s+/)
    .map((word) => ({ word, sound: soundOf(word), bones: consonantsOf(word) }));
const SHORTEST_CORRECTED = 4;
/** In the costs of `editCost`: one slip of a dyslexic or hurried writer, or a few if the word still sounds right. */
const SLIPS = { short: { other: 0.65, soundsRight: 1.25 }, long: { other: 0.9, soundsRight: 1.9 } };
const LONG_WORD = 6;

function corrected(typed: string): string {
  if (typed.length < SHORTEST_CORRECTED || LOOKALIKES.has(typed)) return typed;
  const [heard, consonants] = [soundOf(typed), consonantsOf(typed)];
  let nearest = { word: typed, cost: Infinity };
  for (const { word, sound, bones } of WATCHED) {
    if (sound[0] !== heard[0] && word[0] !== typed[0]) continue;
    const slips = (word.length < LONG_WORD ? SLIPS.short : SLIPS.long)[
      sound === heard || bones === consonants ? 'soundsRight' : 'other'
    ];
    const cost = editCost(typed, word, slips);
    if (cost < nearest.cost) nearest = { word, cost };
  }
  return nearest.word;
}

/** A text is read again at each pause in typing, and nearly all of its words are as they were. */
const corrections = new Map<string, string>();
const MOST_REMEMBERED = 20_000;

function plainWord(typed: string): string {
  if (corrections.size > MOST_REMEMBERED) corrections.clear();
  const word = corrections.get(typed) ?? PLAIN_FORMS.get(typed) ?? corrected(typed);
  corrections.set(typed, word);
  return word;
}

/** Lower case words with single spaces and no punctuation, spelt as the signs expect. */
export function plainSpelling(sentence: string): string {
  const words =
    sentence
      .toLowerCase()
      .replace(/['’]ll\b/g, ' will')
      .replace(/['’]d\b/g, ' would')
      .replace(/['’]/g, '')
      .match(/[a-z\d]+/g) ?? [];
  return words
    .map((word) => word.replace(/([a-z])\1{2,}/g, '$1'))
    .map(plainWord)
    .join(' ')
    .replace(/\b(?:my|me) ?s(?:el+f|lef)\b/g, 'myself')
    .replace(/\ban overdoes\b/g, 'an overdose')
    .replace(/\bs(?:el|le)f ?h[ar]+m\w*/g, 'selfharm')
    .replace(/\bs(?:u|ew|oo|iu)[aeiou]*[cs]+[iy]+de?(al|le|l)?\b/g, (_, ending) =>
      ending ? 'suicidal' : 'suicide',
    )
    .replace(/\b(?:can not|any more|no where|with out|for ever|(?:boy|girl) friend)\b/g, (parted) =>
      parted.replace(' ', ''),
    )
    .replace(
      /\b(feels?|feeling|felt|be|been|are|very|seriously|gets?|becomes?) ill\b(?! be| never| just)/g,
      '$1 unwell',
    )
    .replace(/\bno more$/, 'anymore')
    .replace(/\bno (?:one|1|body)\b/g, 'nobody')
    .replace(/\b(want|going|need|tried|scared) 2\b(?= [a-z])/g, '$1 to')
    .replace(/\bwill not (?:to|2)\b/g, 'want to');
}
