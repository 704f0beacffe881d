import { append } from '../../core/lists';
import { rootOf } from '../../core/stems';
import { KINDS_OF_THING } from './kindsOfThing';

/**
 * Words that can stand for one another in a description, though not in a name. In `a b > c d`, a and b
 * can be put as c or d, but not the other way round.
 */
const ALIKE_WORDS = `
fix mend repair
broken damaged faulty > repair fault damage
make made > create produce build manufacture prepare
build built construct
fit install
put > install fit lay
check inspect examine test
watch monitor observe
sell sold sales
buy bought purchase
teach taught tutor instruct coach
run > manage lead operate organise
charge boss > lead manage supervise
plan organise arrange
help assist support
advise advice guidance
tell > advise explain inform
talk speak chat > speak talk speech communicate conversation
stop prevent
protect guard defend
catch > investigate detect arrest
find spot > identify detect investigate recognise
study > research analyse science
write written wrote
draw sketch illustrate
invent > design develop
wash clean tidy scrub
cut trim chop
carry > move lift transport
drive drove > operate driver
fly flight flew
grow grown cultivate
cure heal > treat therapy
choose pick select
give hand > provide administer
rid > remove control
save rescue
count > calculate stock
dig excavate
house home > home house domestic property residential
flats apartments > property home
shop store retail
company firm business organisation
staff employees workers workforce
customer client shopper guest
kid child pupil youngster
baby infant newborn toddler
teen teenager youth adolescent
old elderly older pensioner
mum mother dad father > parent family mother
grown > adult
ill sick unwell poorly > illness patient disease health sick
illness disease
hurt injured injury
pain ache sore
dead death dying die died deceased
tablets pills drugs medicine medication
operation > surgery surgical theatre
germs bacteria viruses infection
sad depressed depression anxious anxiety worried > mental depression anxiety distress
upset angry distressed aggressive
feelings emotions
teeth dental
eye sight eyesight vision
ear hearing deaf
criminal offender prisoner
crime offence
jail prison
law legal
rules regulations
money cash finance financial
wages salary pay payroll
price cost
bills invoices
car van > vehicle motor car
lorry truck
plane aeroplane airplane aircraft jet helicopter
boat ship vessel yacht
sea ocean marine
railway rail
bike bicycle cycle
machine machinery equipment
computer laptop pc
app software program
online internet web website digital
phone telephone mobile
film movie video cinema
photo photograph picture
song music
concert gig show > concert live performance event
advert advertise advertisement marketing promote
story novel book
clothes clothing garment outfit dress
meal food dinner lunch dish
alcohol beer wine > alcohol drinks
pub bar
cafe restaurant canteen
rubbish waste litter refuse bins
pet dog cat rabbit puppy > animal pet
cow cattle
sheep pig cow > livestock farm
wood wooden timber
forest woodland
grass lawn turf
nature wildlife
planet > environment earth
outside outdoors
inside indoors interior
town city urban
abroad overseas foreign international
holiday trip travel
danger dangerous hazard risk
safe safely safety
healthy health
big large
marry marriage wedding bride
violent violence aggressive fight
argue argument conflict dispute
steal stolen theft thief shoplifting burglary
leg arm limb
foot toe
brain mind
talk speak > language
river lake canal > water river
electric electricity electrical power
factory manufacturing production
farm agriculture
garden horticulture
vegetable fruit > crop plant
fitness exercise workout
football rugby cricket tennis > sport
religion faith church god
government council > government public
army military
poor homeless > poverty housing
migrant immigrant refugee asylum
blind > sight visual
disabled disability wheelchair
past history ancient
problem trouble difficulty
paperwork documents forms
parcel package
letter mail
luggage baggage bags suitcase
university degree
`;

const ALIKE_ROOTS = new Map<string, string[]>();
for (const line of [ALIKE_WORDS, KINDS_OF_THING].flatMap((table) => table.trim().split('\n'))) {
  const [said = [], meant = said] = line.split(' > ').map((words) => words.split(' ').map(rootOf));
  for (const root of new Set(said)) {
    for (const other of new Set(meant)) if (other !== root) append(ALIKE_ROOTS, root, other);
  }
}

export const alikeRoots = (root: string) => ALIKE_ROOTS.get(root) ?? [];
