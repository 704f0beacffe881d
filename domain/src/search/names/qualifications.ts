/** The qualifications that people ask for by a job, a licence or an old name. everydayNames.ts gives the format. */
export const QUALIFICATION_NAMES = `
carer, care worker, care assistant, support worker, care home, home care, caregiver, care work > adult care, care, health and social care
old people, elderly, elderly people, older people > adult care, dementia care
care manager, registered manager, care home manager > leadership and management for adult care, leading and managing adult care
hsc, h sc, health and social > health and social care
hca, healthcare assistant, health care assistant, nursing assistant, hospital > healthcare support, health care
social worker > social work
midwife > midwifery
doctor > medicine, medical science
paramedic, ambulance, emt > paramedic, ambulance, emergency care, first response
dentist, dental assistant > dental nursing, dental
chemist, pharmacist, dispenser > pharmacy
optician > optical
bloods > phlebotomy, healthcare support
therapist, talking therapy, psychotherapy, cbt > counselling
mhfa > mental health first aid
efaw > emergency first aid at work
faw, first aider > first aid at work
pfa, child first aid, baby first aid, kids first aid > paediatric first aid
cpr, defib, defibrillator, aed, bls > basic life support, resuscitation, defibrillation
palliative care, hospice > end of life care
child protection > safeguarding
drugs, addiction, drug abuse > substance misuse
diet, dietitian, dietician, healthy eating > nutrition
childcare, child care, nursery, nursery nurse, nursery worker, nursery assistant, preschool, pre school, eyfs > early years, childcare
childminder, child minder, nanny, babysitter, au pair > childcare, early years, caring for children
children > childcare, early years
eye > early years educator
teaching assistant, ta, classroom assistant, teachers assistant, lsa, learning support assistant, school assistant > supporting teaching and learning, teaching assistant
hlta > higher level teaching assistant, specialist support for teaching and learning
ptlls, aet, petals, train the trainer > award in education and training, education and training
ctlls, cet > certificate in education and training
dtlls, det, pgce, cert ed, qts > diploma in education and training, diploma in teaching
teacher, teacher training, lecturer, tutor > education and training, teaching
assessor, cava, taqa, a1 > assessing vocational achievement, assessing competence
iqa, internal verifier, iv > internal quality assurance
eqa, external verifier > external quality assurance
iag, careers adviser, careers advisor > advice and guidance
electrician, sparky, sparkie, electrics, wiring > electrical installation, electrotechnical
18th edition, eighteenth edition, wiring regs, wiring regulations, bs7671 > requirements for electrical installations
pat, pat testing, portable appliance testing > inspection and testing of electrical equipment
gas engineer, gas safe, gas fitter, boiler, boiler engineer, heating engineer > gas engineering, gas, plumbing and heating
brickie, bricky, brickwork, bricks > bricklaying, trowel occupations
chippy, chippie, woodwork, woodworking, wood > carpentry, joinery, wood occupations
builder, building, building site, trades > construction
cscs, cscs card, green card, labourer, labourers card, site card, site safety > health and safety in a construction environment
smsts, site manager > construction site management
sssts, foreman, site supervisor > construction site supervision, occupational work supervision
digger, digger driver, excavator, dumper, cpcs, npors, jcb, telehandler > plant operations
roadworks, road works, nrswa, streetworks > highways maintenance, street works
quantity surveyor, qs > surveying, built environment
architect > architecture, built environment
mechanic, car mechanic, motor mechanic, auto mechanic, vehicle mechanic, car repair, car maintenance, garage > light vehicle maintenance, vehicle maintenance, motor vehicle
motorbike mechanic, motorcycle mechanic > motorcycle maintenance
bike mechanic, bike repair, bicycle > cycle maintenance, cycle
panel beater, bodywork, car body repair, body shop, car spraying > accident repair, vehicle body
mot, mot tester > mot testing
metalwork, mig, tig, mig welding, tig welding > welding, fabrication
lorry driver, hgv driver, lgv driver, truck driver, trucker, van driver, delivery driver > driving goods vehicles, goods vehicle
bus driver, coach driver, pcv, psv > passenger carrying vehicle, bus and coach
taxi driver, cab driver, cabbie, uber, minicab > taxi and private hire
cpc, transport manager > certificate of professional competence, transport managers
train driver, trains > rail
air hostess, flight attendant, air steward, stewardess > cabin crew
airport, pilot > aviation
travel agent, holiday rep, holidays > travel and tourism
warehouse, picker, packer > warehousing and storage
buyer, purchasing > procurement
logistics, supply chain
food hygiene, food handling, food handler, kitchen hygiene > food safety
chef, cooking, culinary > professional cookery, cookery, culinary, food preparation
cakes, cake making, cake decorating, pastry, pastry chef > patisserie, bakery
waiter, waitress, restaurant, front of house > food and beverage service
coffee, coffee making > barista
personal licence, alcohol licence, aplh, pub landlord, pub licence, licensee > personal licence holders
bartender, barman, bar work, bar staff, cocktails > licensed hospitality, beverage service
hotel > hospitality
butcher > butchery, meat and poultry
allergies > allergen
sia, sia licence, sia badge, security guard, security licence > door supervisors, security officers, private security
bouncer, doorman, door staff, door man > door supervisors
sia door > door
sia cctv > cctv
bodyguard > close protection
police, police officer, policeman, copper > policing, protective services, public services
army, navy, raf, military, soldier, armed forces, uniformed services > uniformed protective services, public services, uniformed services
firefighter, fireman, fire fighter, fire service > fire and rescue, protective services, public services
prison officer, prison guard, prison service > custody, protective services, public services
spin, spinning > studio cycling, indoor cycling
zumba, aerobics > exercise to music, group exercise
fire marshal, fire warden > fire safety
iosh, managing safely, working safely > health and safety in the workplace, occupational health and safety
lifting, moving and handling > manual handling
pt > personal training
gym, gym instructor, fitness instructor > gym instructing, fitness instructing
lifeguard, nplq, life guard > pool lifeguard, lifeguarding
swimming teacher, swimming instructor, swim coach > teaching swimming
yoga teacher, yoga instructor > teaching yoga, yoga
hair, hair stylist, hairstylist, hair cutting > hairdressing, barbering
beautician, beauty salon > beauty therapy
nails, nail tech, nail technician, acrylics, acrylic nails, gel nails > nail technology, nail services, nail
lashes, lash tech, lash extensions > eyelash, lash
brows > eyebrow
mua, makeup artist, make up artist > make up artistry, make up
botox, fillers > aesthetic
masseuse, masseur > massage
accountant, accountancy, accounts > accounting
sage, xero, quickbooks > accounting software, computerised accounting
wages > payroll
cemap, mortgage, mortgage adviser, mortgage advisor, mortgage broker > mortgage advice, financial services
financial adviser, financial advisor, ifa > financial advice, financial planning
hr, human resources > people practice, people management
office, office work, secretary, pa, personal assistant, clerical, receptionist, admin assistant > business administration, reception
manager, boss > management, leadership and management
supervisor, team leader > team leading
prince2, pmp, apm > project management
own business, self employed, entrepreneur, start up, startup, starting a business > enterprise, business start up, entrepreneurship
call centre, call center > contact centre, customer service
shop assistant, sales assistant, shop work, cashier > retail
estate agent, letting agent > residential property, property
lawyer, solicitor, barrister, paralegal, cilex, conveyancing > law, legal services
coding, programmer, programming, software engineer, software developer, python, java > software development, programming, coding, computing
hacking, ethical hacking, hacker > cyber security
ecdl, icdl, microsoft office, computer skills, computer basics, computer literacy > it user skills, essential digital skills
excel > spreadsheet, it user skills
it support, helpdesk, help desk, it technician > digital support, ict systems support
web developer, web designer > web design, web development
actor, actress, acting, theatre > acting, drama, performing arts
singing, singer > vocals, music performance
guitar, piano, drums, violin, keyboard > music performance
dj, music producer, sound engineer > music technology, music production
youtube, youtuber, influencer, content creator > content creation, creative media, social media
filmmaking, film making > film, media production
reporter > journalism
sewing, dressmaking, dressmaker, tailor > fashion, textiles
pottery > ceramics, craft
vet nurse > veterinary nursing
animals, zookeeper, zoo keeper, pet care > animal care, animal management
dog walker, kennels > animal care, canine
gardener, landscaper > horticulture
groundsman, greenkeeper > sports turf
gamekeeper > game, wildlife management
spraying, pa1, pa6 > pesticides
cv, cv writing, interview skills, getting a job, job hunting, job skills > employability
budgeting, managing money > personal finance, money management
forklift licence, forklift ticket, forklift driver > forklift, lift truck
hgv licence, lorry licence, lgv licence > goods vehicle
`;
