/** Abbreviations and plain words that hold on every tab. everydayNames.ts gives the format. */
export const GENERAL_NAMES = `
maths, math, sums > mathematics, mathematical, numeracy
stats > statistics
it, ict, information technology
computers, computing > ict, it, digital
pc, laptop > computer
ai, artificial intelligence
ml > machine learning
vr, virtual reality
vfx, visual effects, special effects
ux, user experience
ui, user interface
seo, search engine optimisation
cad, computer aided design
cnc, computer numerical control
gis, geographic information systems
bim, building information modelling
crm, customer relationship management
iot, internet of things
bi > business intelligence
qa, quality assurance
qc, quality control
infosec, it security, cybersecurity, cyber security > cyber security, information security, ict security
app > application, mobile application
website, web
hr, human resources, human resource management, personnel
pr, public relations
l&d > learning and development
r&d > research and development
h&s, hse, ohs, hns > health and safety
f&b > food and beverage
p&d > painting and decorating
a&e > accident and emergency, emergency
admin > administration, administrator, administrative
comms > communications
telecoms, telecom > telecommunications
ops > operations
biz > business
mgmt, mgt, mngmt > management
mgr, mngr > manager
asst > assistant
exec > executive
tech, techie > technician, technology, technical
dev > developer, development
eng > engineering, english
lab > laboratory
gov, govt > government
ad, ads, adverts > advertising
tv, telly, television
movie, cinema > film
photo, pictures > photography
physio > physiotherapist, physiotherapy
psych > psychology, psychiatric
pharma > pharmaceutical, pharmacy
meds, medicine, medication
vet > veterinary, veterinarian
pets > animal, dog
dog, canine
horse, equine, equestrian
ponies > horse, equine
cows > cattle, dairy
chickens > poultry
farming, farmer > agriculture
gardening, plants > horticulture, garden
flowers > floristry, floral
tree surgery, tree surgeon, tree cutting, cutting trees > arboriculture, arborist, tree surgeon
woods, forests > forestry, woodland
nature, wildlife > conservation, countryside
eco, green, climate, climate change > environmental, sustainability
kids, toddlers, little ones > children, early years
babies > infants, early years, children
teens, teenagers, young people > youth, young people
old people, elderly people, old folk, pensioners, oaps, elderly, older people > elderly, older people, older adults
disabled people, disabled > disability
sen, send, special needs, additional needs > special educational needs, special needs, sen
asd, autistic > autism
adhd > attention deficit, neurodiversity
alzheimers > dementia
bsl > british sign language, sign language
edi, dei > equality and diversity
gdpr, data protection
ppe, personal protective equipment
coshh > hazardous substances, substances hazardous
teeth > dental
eyes, glasses > optical, ophthalmic
x ray, xray > radiography
hgv, lgv, lorry, truck, wagon > large goods vehicle, goods vehicle, hgv, lgv, lorry, truck
forklift, flt, fork lift, counterbalance > forklift, fork lift, lift truck
car > motor vehicle, vehicle, automotive
motorbike, motor bike > motorcycle
bike, push bike > bicycle, cycle, motorcycle
ev, electric car > electric vehicle
plane, aeroplane, airplane > aircraft, aviation
boat, ship > marine, maritime, vessel
rail, railway
aircon, air con, hvac > air conditioning
fridge > refrigeration
solar panels > solar photovoltaic, solar
rubbish, garbage, trash > waste, refuse
shop, store > retail
pub > bar, licensed
clothes > clothing, garment, fashion
make up, makeup, cosmetics
keep fit, working out > fitness, exercise
soccer, footy > football
video games, computer games, gaming > games, digital games
money > finance, financial
tax, taxation
law, legal
charity > fundraising, voluntary
jail > prison
wellbeing > well being
nhs > health, healthcare
center > centre
color > colour
pediatric > paediatric
jewelry > jewellery
tire > tyre
license, licence
adviser, advisor
`;
