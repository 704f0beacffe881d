/** Plain words for the topics in qualifications' titles. everydayNames.ts gives the format. */
export const TOPIC_NAMES = `
fitter, fitting, putting in > installation
fixing, mending > repair, maintenance
teacher > instructor, coaching
driver > operations
football, rugby, cricket, tennis, basketball, hockey, boxing, gymnastics, golf, athletics > sport
football coach, football badges, referee > sports coaching, sports leadership
weights, weight training, bodybuilding > strength and conditioning, gym
losing weight, weight loss, slimming > weight management
pregnancy, pregnant, prenatal, maternity > antenatal, maternity, midwifery
gp referral > exercise referral
kayaking, canoeing, paddleboarding > paddlesport
hiking, hill walking, walk leader, mountain leader > hill and moorland, lowland leadership
event security, crowd control > spectator safety
gp receptionist, doctors receptionist, medical secretary, medical receptionist > medical administration, medical terminology, reception
anxiety, depression > mental health
stop smoking, quit smoking > smoking cessation
domestic violence > domestic abuse
childrens home > residential childcare
epipen > anaphylaxis
human body > anatomy
hearing aids, audiology > hearing care
essential oils > aromatherapy
hot stones > stone therapy
holistic therapy, alternative medicine, alternative therapy > complementary therapies
nlp > neuro linguistic programming
restraint, pmva, mapa > physical intervention, aggression
bailiff, enforcement agent > taking control of goods
detective, private detective, private eye > investigation
after school club, play leader > playwork
house painter, wallpapering > painting and decorating
floor, flooring, floor layer, floor fitter, carpet fitter > floorcovering, floorlayer
window fitter, window installer, double glazing, windows > fenestration, glazing
kitchen fitter, bathroom fitter > fitted interiors
crane driver, crane operator > cranes, lifting operations
banksman > slinger signaller, movement guide
cherry picker, scissor lift, mewp, ipaf > mobile elevated work platform
pasma, working at heights > height, ladders
shuttering > formwork
groundworks, groundworker > construction operations, civil engineering
diy, handyman > multiskills, building maintenance
stonework, stone mason > stonemasonry
f gas, fgas > refrigeration, refrigerant
car charger, ev charger, charging points > electric vehicle charging
2391, test and inspect > inspection and testing
2365, 2330 > electrical installations
epc, energy assessor > energy assessment, green deal
hgv mechanic, lorry mechanic, truck mechanic, diesel mechanic > heavy vehicle maintenance
tyre fitter, fast fit > vehicle fitting
valeting, car wash > valeting, automotive care
quad bike > all terrain vehicles
mowing, lawn mower, grass cutting > mowers
strimmer, brushcutter > brush cutters, clearing saw
rat catcher, exterminator > pest control
cats > feline
bees > beekeeping
factory, production line > manufacturing
six sigma > business improvement techniques, lean
sailing, sailor, merchant navy, deckhand > maritime
3d printing > digital fabrication
semi permanent make up, permanent make up, spmu > micropigmentation
electrolysis > epilation
fake tan, spray tan > tanning
braids, braiding > plaiting
wedding planner, party planner > event planning
wedding > bridal
chambermaid, room attendant > housekeeping
sommelier > wine
comptia, cisco, ccna, networking > networks, ict systems support, digital support
aws, azure > cloud
data science, data scientist, sql, power bi > data analytics, data analysis
online safety, e safety > internet safety
photoshop > digital graphics, graphic design
game dev, game developer > games development, games
knitting, crochet > textiles, craft
tap, hip hop, ballroom > dance
confidence, self esteem > personal development
`;
