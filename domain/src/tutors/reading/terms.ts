import { append } from '../../core/lists';
import { rootOf } from '../../core/stems';
import { wordSet } from '../../search/text/words';

/** Words that hold a sentence together, or that people say around a question. */
const SMALL_WORDS = wordSet(`
  a about actually after again ago all already also although always am an and another any anybody anymore anyone anything anyway are around
  as at basically be because been being bit both but by can cannot could did do does doing done each either else er erm
  even ever every everything exactly for from get gets getting go goes going gone got had has have having he her here him his
  hmm honestly how however i if in into is it its just kind kinda let like literally lol lot lots many mate may maybe me
  meaning means meant might mine miss more most much must my no none not nothing now of oh ok okay omg on one ones only or other our out own please
  pretty personally definitely obviously normally probably completely properly quite rather really said say says seriously shall she should sir so some something somethings sometimes sorry still stuff such
  supposed sure tell than that the their them then there these they thing things think this those though to too totally
  ugh um up us very want wanted was way we well were what whatever when where whether which while who whose why will with wondering would
  yeah yes yet you your`);

/** Words that belong to any subject. They help to choose a passage, and cannot be what a question is about. */
const LIGHT_WORDS = `
  able accept allowed away down calculate deal figure handle answer ask bad best better between big bring call called come correct day define definition describe difference
  different difficult easier easy harder end enough example explain fact feel find fine first give good happen hard help idea important instead keep know last learn lesson little long
  look main make matter need never new next off often old over part people person possible put question quick read reason remember remind right rule same see
  seem show simple somebody someone sort start step stop take talk teach time today topic try type understand use usually versus vs without word work write wrong year
  number together two three four five whole straight loads actual normal real proper suppose gonna forever once rid`;

/** A learner's word, and the words that a course may use for it. */
const SAME_MEANING = `
  multiply multiplication | divide division | subtract minus subtraction | add plus addition sum | percent percentage
  average mean | denominator bottom | numerator top | probability chance odds | graph chart | formula formulae
  convert change turn | simplify simplest cancel | discount sale | negative minus | biggest largest highest | smallest lowest
  bigger larger greater | bacteria germ bug | fridge chilled refrigerator | freeze frozen freezer
  defrost thaw | temperature degree | chicken poultry | sick ill unwell illness poorly vomit sickness
  allergy allergen allergic | rat mouse mice pest rodent | rubbish waste bin | thermometer probe | sanitiser disinfectant
  ring jewellery earring | boss manager supervisor senior | colleague coworker staff | kid child toddler | resident client patient person
  medicine medication tablet pill drug calpol paracetamol | refuse refusal | confidential confidentiality secret private | whistleblow whistleblowing
  angry anger shout aggressive rude swear | complain complaint | injury hurt injured | fall fell fallen | choke choking
  computer pc laptop device digital technology | photo picture image | delete remove | scam phishing fraud dodgy fake | virus malware
  spreadsheet excel | website site | internet online web | backup copy | cv resume | wage pay salary
  persuade persuasive convince | spell spelt | speech quotation quote | essay writing | story narrative | start begin open
  end finish close | buy purchase | safe safely secure | lift carry | forgot forget forgotten | lose lost | stole stolen steal theft
  deaf hearing | blind sight | calm distress agitated upset | url address | connective conjunction linking | argue argument conflict disagree
  wash bath shower rinse | dying death die | unconscious unresponsive | bleed blood wound | leftover reheat | expire expiry date | refreeze freeze
  motivate motivation | prioritise priority | reflect reflection | hack hacked breach | receipt proof | refund return | nut peanut
  cm centimetre | mm millimetre | km kilometre | kg kilo kilogram | ml millilitre | ad ads advert | money cash tenner fiver quid | phone mobile
  speak talk | pop burst | mum dad parent | relative family daughter son | ambulance paramedic | doctor gp | toilet loo | urine wee | stomach tummy belly
  alcohol drunk beer | sack dismiss | law legal illegal | fault blame | shoes boots footwear trainers | title heading headline
  employer company firm | employee worker staff | dangerous unsafe danger | broken damaged faulty | smoke vape cigarette | sign symbol
  compression press push pump | talk presentation | hot heat | clothes clothing wear uniform | gift present | fire flame
  responsibility responsible duty role | facebook instagram tiktok media | google search | weird strange suspicious unexpected suspect | hat hairnet hair | spill spilt | diesel petrol fuel | axis axes coordinate | share split | polite politely respect`;

export const wordsIn = (text: string): string[] =>
  text
    .toLowerCase()
    .replace(/['’]s\b|['’]|(?<=\d),(?=\d{3})|(?<=\b(?:wi|e))-/g, '')
    .replace(/°c/g, ' degrees')
    .replace(/%|per cent\b/g, ' percent')
    .match(/\d+(?:[./:]\d+)*|\p{L}+/gu) ?? [];

export const isSmall = (word: string) => SMALL_WORDS.has(word);
export const termOf = (word: string) =>
  rootOf(
    word
      .replace(/(?<=....[elt])ly$/, '')
      .replace(/(?<=..)ied$/, 'y')
      .replace(/(?<=ias)ed$/, '')
      .replace(/(?<=...)iz(?=e|ing|at)/, 'is'),
  );

/** The roots of the words that carry a text's meaning, in order. */
export const termsIn = (text: string) =>
  wordsIn(text)
    .filter((word) => !isSmall(word))
    .map(termOf);

const LIGHT_TERMS = new Set(termsIn(LIGHT_WORDS));
export const isLight = (term: string) => LIGHT_TERMS.has(term) || term.length < 2;

const ALIKE = new Map<string, string[]>();
for (const group of SAME_MEANING.split(/[|\n]/).map(termsIn))
  for (const term of group) for (const other of group) if (other !== term) append(ALIKE, term, other);

export const termsLike = (term: string) => ALIKE.get(term) ?? [];

/** The words here, for mending their spelling. */
export const GENERAL_WORDS = [...SMALL_WORDS, ...wordsIn(`${LIGHT_WORDS} ${SAME_MEANING}`)];
