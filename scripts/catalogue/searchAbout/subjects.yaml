# How someone who does not know a qualification's name might put it. AI-written, and never shown.
# Each key is a lower-case pattern for the start of a word in its subject. The first that fits is used.

# Licences and short courses
door supervis: nightclub door, badge to be a bouncer, security at pubs and clubs, work the doors, SIA badge, check ID and search people, deal with drunks
cctv|public space surveillance: watch security cameras, control room licence, monitor screens, surveillance footage
close protection: protect famous people, bodyguard licence, guard celebrities and VIPs, personal security
security officer|security guard: guard shops and buildings, security badge or licence, patrol premises at night, stop shoplifters
spectator safety|stewarding: steward at football matches, crowds at concerts and stadiums, crowd control, marshal at festivals and events
personal licence: sell alcohol, serve alcohol, run a pub or bar, off licence, sell beer wine and spirits, be a pub landlord, allowed to sell drink, licensing law
health and safety in a construction: card to work on a building site, labourer's green card, allowed on site, CSCS card, site safety test, start labouring
p(a)?ediatric first aid: choking baby, injured child, emergencies in a nursery, save a child's life, first aid for babies and toddlers, child stops breathing, childminders' first aid
mental health first aid|first aid for mental: colleague in crisis, panic attacks, stress at work, spot when a workmate is struggling, support someone in distress
first aid at work|^first aid: someone hurt or collapses, treat injuries and accidents, bleeding and burns, save a life, workplace first aider, bandages and recovery position, what to do in an emergency, help an injured colleague, accident at work, unconscious or choking
life support|defibrill: someone stops breathing, heart attack, restart a heart, chest compressions, CPR, resuscitate, kiss of life, cardiac arrest
allerg: food allergies, nuts and gluten, label ingredients, allergic customers, intolerances, allergic reactions
food (safety|hygiene): handle food, work in a kitchen or cafe, sell food from home, food poisoning, hygiene certificate, prepare and serve food safely, open a food stall van or takeaway, sell homemade cakes, store and cook food, clean kitchen, catering rules
moving and handling|moving people: lift patients, use a hoist, move people safely, transfer residents from bed to chair, slings
manual handling: lift heavy boxes safely, carry loads, avoid hurting your back, pick up heavy things, lifting technique
fire safety: fire warden, evacuate a burning building, use extinguishers, fire drills, fire marshal, what to do if there is a fire, prevent fires
substances hazardous|coshh: dangerous chemicals at work, handle bleach and solvents, toxic fumes
confined spaces: tanks sewers and tunnels, tight spaces, go down manholes, work underground
working at height: ladders and harnesses, high up, falls, work on roofs safely, towers and platforms
health and safety in the workplace|occupational health and safety|risk assessment: keep people safe at work, prevent accidents, spot hazards, safety officer, workplace dangers, assess risks
pesticide: spray weedkiller, spray crops, chemicals on weeds, knapsack sprayer, use herbicides, spraying ticket
chainsaw|felling: cut down trees, chainsaw ticket, fell trees, saw logs
fork ?lift|lift truck: drive a forklift, move pallets in a warehouse, forklift ticket, reach truck
goods vehicle: drive a lorry, drive a van, truck deliveries, HGV licence, heavy trucks, haulage
passenger carrying|bus and coach: drive a bus, drive a coach, carry passengers by bus
taxi: drive a cab, carry passengers, private hire, minicab or Uber
transport managers: run a fleet of lorries, haulage operator licence
mot test: test cars are roadworthy, carry out MOTs, inspect vehicles

# Health, care and teaching
dementia: memory loss, confused old people, forget things, Alzheimer's, losing their memory, forgetful elderly relatives
end of life|palliative: care for someone dying, terminally ill, hospice, last days, comfort dying patients, death and bereavement
medication|medicines: give out tablets, pills in a care home, give medicine safely, administer drugs to residents, doses
infection: stop germs spreading, wash hands, viruses and bugs, hygiene in hospitals, prevent disease spreading, PPE
safeguarding: spot signs of abuse, protect children from harm, keep vulnerable adults safe, neglect, child protection, report concerns, people at risk
prevent\b|extremism: radicalisation, terrorism
autism: support autistic people, on the spectrum, sensory needs, autistic child, Asperger's, meltdowns and overload, neurodiversity
learning disabilit|special educational|specific learning: support disabled people, learning difficulties, dyslexia, extra needs, children with special needs, SEN pupils, Down's syndrome
behaviour that challenges|challenging behaviour|conflict management: calm angry people, aggressive or difficult behaviour, defuse arguments, tantrums and outbursts, de-escalate
diabetes: blood sugar, insulin, support diabetics, glucose
substance misuse: drug and alcohol addiction, help addicts
suicide|self.harm: people who hurt themselves, suicidal thoughts
mental health: anxiety and depression, stress, mental illness, understand mental problems, emotional wellbeing, low mood
counselling: listen to people's problems, talk about feelings, become a therapist, grief, listening skills, talking therapy, support people through hard times
equality: treat people fairly, discrimination and racism, inclusion
nutrition: healthy eating, what to eat, diets, lose weight, food and health, vitamins and calories, balanced meals
dental nurs: help a dentist, teeth, assist in a dental surgery
pharmac: work in a chemist, prescriptions, dispense medicines, pharmacy counter, hand out tablets
midwifery|maternity: deliver babies, pregnancy and birth
veterinary: help a vet, sick animals, nurse pets, animal hospital
^nursing: get into university to be a nurse, without A levels
healthcare support|phlebotomy: work on a hospital ward, help nurses, take blood, patients, healthcare assistant, draw blood samples, NHS support worker
(lead|manag).*adult care: run a care home, registered manager
adult (social )?care|^care$|health and social care: care for old people, work in a care home, elderly and disabled at home, be a carer, personal care, support vulnerable adults
residential childcare: children's home, kids in care, fostering
early years|childcare|caring for children: care for babies and toddlers, work in a nursery, young children, childminder, preschool, under fives, be a nanny, work with little kids
playwork: after school club, holiday play schemes
youth work: work with teenagers, youth club
supporting teaching|support for teaching|teaching assistant: help the teacher, help children in a classroom, work in a school, support pupils in lessons, classroom assistant
teaching english: teach English abroad, teach foreign students, teach English overseas or online, TEFL, speakers of other languages
^education and training: teach adults, teach at a college, train staff, teach my trade, be a trainer or tutor, run evening classes
assessing (vocational|competence): assess apprentices, mark learners at work, be an assessor, sign off NVQs
forest school: teach children outdoors, woods
advice and guidance: give careers advice, advise clients
^(coaching and )?mentoring: be a mentor, life coach

# English, maths, computers and life
^esol|esol skills: English is not my first language, learn to speak English, new to the UK, second language, from another country, English for foreigners, immigrants and refugees, improve my spoken English, English for a visa or citizenship, moved to Britain
sign language: talk to deaf people, signing with hands, communicate with deaf people, BSL
interpreting|translation: translate between languages, be an interpreter, use my two languages
^english$|^english language$: reading and writing, spelling grammar and punctuation, read and write better, literacy, learn to read, write letters and essays, spell properly
english literature: novels poems and plays, Shakespeare, study books
creative writing: write stories, poems and novels
^mathematics$: adding up and sums, numbers, fractions and percentages, algebra, times tables, numeracy, arithmetic, multiply and divide, basic number skills, equations and geometry
digital skills|^digital$|it user: use a computer, never used the internet, send emails, get online, word and spreadsheets, computer basics, use a laptop tablet or smartphone, Microsoft Office, confident with technology
cyber: stop hackers, protect computers, keep data safe online, ethical hacking, online attacks and scams, network security
software|programming|coding|computer science: write code, make apps, program computers, learn to code, Python and Java, how computers work, algorithms
web (design|dev): build websites
games: make video games, design computer games, gaming
network(ing|s)\b|systems support: fix computers, set up wifi and servers, IT helpdesk, repair laptops, routers
data analy: charts and spreadsheets, patterns in numbers
employability|preparing for employment|workskills: write a CV, job interviews, ready for work, find a job, apply for jobs, get back into work, get a job
independent living|living independently: live on my own, cook and shop for myself, everyday life
personal financ|money manage|financial (capab|educ): manage my money, budget and save, debt and bills, household budget, loans and credit cards, spend wisely
personal (and social )?development: build confidence, self esteem

# School subjects
^psychology: how the mind works, why people behave, how people think, brain, human behaviour, memory and emotions, what makes people tick
^sociology: how society works, class and inequality, families and culture, study society, poverty race and gender
^criminology: why people commit crimes, criminals, causes of crime, serial killers, crime and punishment
forensic: crime scenes, fingerprints and DNA
^(ancient )?history: the past, kings queens and wars, Romans and Tudors, what happened long ago, world wars, Victorians, old civilisations
^geography: countries and maps, rivers volcanoes and earthquakes, weather, places and people of the world, climate and coasts, cities and population, the earth
^geology: rocks and fossils
^(human )?biology|anatomy: living things, how the human body works, plants animals and cells, bones and muscles, organs, genes and evolution, life science, parts of the body
^chemistry: chemicals and reactions, atoms and elements, periodic table, molecules, acids
^physics: forces and energy, electricity and gravity, universe, motion light and waves, magnets, how the universe works
^astronomy: stars and planets, space, night sky, galaxies and the moon, telescopes
^economics: how the economy works, money and markets, supply and demand, inflation and prices, interest rates, trade
^(government and )?politics: government and elections, parliament, how the country is run, voting and democracy, political parties
^philosophy|^religious studies: God and beliefs, right and wrong, world faiths, meaning of life, religions, ethics and morals, big questions, Christianity Islam and Buddhism
^law$|legal: become a lawyer, courts and rights, legal system, be a solicitor, work in a law firm
environmental (science|sustain|conserv)|sustainab|carbon: climate change, protect the planet, pollution and recycling, global warming, go green, net zero

# Trades
requirements for electrical: wiring regulations, 18th edition, electricians' rules
electric.*charging: fit car chargers
electric.*vehicle|hybrid: fix electric cars, batteries
electrical install|electrotechnical: wire a house, fit sockets and lights, rewire, be an electrician, domestic electrics, cables and fuse boxes
solar: put up solar panels
plumbing: fix pipes, leaking taps and toilets, fit bathrooms, be a plumber, sinks showers and radiators, water leaks
gas\b: fix boilers, central heating, work on gas legally, Gas Safe, cookers and fires
refrigerat: fridges and air conditioning
bricklaying|trowel: build walls, lay bricks
carpentry|joinery|wood occupations: make things from wood, hang doors, stairs, woodwork, saw timber, be a chippy
furniture: make tables and chairs
plastering: smooth walls, skim ceilings
painting and decorating: paint houses and rooms, hang wallpaper
roof: fix roofs, slates
tiling: lay tiles, bathroom walls
floorcover: lay carpets and floors
scaffold|accessing operations: put up scaffolding
plant operations: drive diggers, dumpers and excavators, excavator ticket, bulldozers and site machines
construction site (manag|superv): run a building site, in charge of builders
welding: join metal, steel, fuse metal with a torch, MIG and TIG
cycle (maint|mech): fix bikes
accident repair|vehicle (body|paint): fix dents, spray cars, car bodywork, panel beating, crashed cars
light vehicle|motor vehicle|vehicle maintenance: fix cars, repair engines, work in a garage, be a mechanic, service cars, brakes and clutches
aircraft|aeronautical: fix planes, maintain jets and helicopters, aero engines

# Services, land, sport and arts
barbering: cut men's hair, beards and shaving, fades and clippers, men's haircuts
hairdressing: cut hair, colour and style hair, salon, highlights and perms, blow dry, dye hair
nail: do nails, manicures, gels and acrylics, false nails, nail art, pedicures
make.?up: do make up, brides and films, apply cosmetics, makeovers
beauty therapy: facials and waxing, salon or spa, skin treatments, be a beautician, pamper clients
massage: sore muscles, help people relax, rub backs, ease aches and tension
barista: make coffee, coffee shop
bakery|baking|patisserie|cake: make bread, bake cakes, pastries and desserts
cookery|culinary: cook meals, become a chef, restaurant kitchen, cook professionally, prepare dishes, knife skills
food and beverage service: wait tables, serve food and drinks
cabin crew: serve passengers on planes, flight attendant, air steward or hostess, work on planes for an airline
travel and tourism: book holidays, travel agent, tourists, holiday rep, work in the holiday industry
^hospitality: work in a hotel, guests
cleaning: clean offices and homes
warehous: pick and pack orders, stock
^retail: work in a shop, tills
customer service: deal with complaints, help customers, talk to the public, unhappy customers
floristry: arrange flowers, bouquets
horticulture: grow plants and vegetables, gardening, be a gardener, flowers lawns and shrubs, allotment
arboriculture|forestry: climb and prune trees, woods, tree surgery, manage forests
^agriculture: work on a farm, crops and livestock, tractors, be a farmer, cows sheep and pigs, grow food
dog grooming: wash dogs, clip fur, trim and bath pets, cut dogs' hair
horse|equine: care for horses, stables and riding, ponies, be a groom
animal (care|management): care for animals, pets, zoo or kennels, work with animals, rescue centre, feed and handle animals
personal train: help people get fit, one to one workouts, fitness coach, exercise plans for clients
gym instruct|fitness instruct|group exercise|exercise to music: work in a gym, lead exercise classes
lifeguard: save people from drowning, watch a swimming pool, rescue swimmers, pool or beach safety
teaching swim|swimming teach: teach children to swim
sports? coach|coaching.*(sport|football): coach a kids' football team
photography: take photos, use a camera, take pictures, shoot portraits, edit pictures
film|media production: make films, edit videos, TV and video, direct movies, camera work
music (tech|prod): record songs, make beats, studio, produce tracks, mix sound, DJ
^acting|^drama|performing arts: act on stage, theatre, sing and dance, be an actor, perform in plays
fashion: design and make clothes, sewing, dressmaking, garments and fabrics
interior design: design rooms, inside of homes
graphic: design logos and posters
^art and design|fine art: draw and paint, be an artist, sketch and sculpt, portfolio for art school
journalism: report the news, write for newspapers
public speaking|speaking in public: give speeches, talk to an audience, presentations, speak confidently in front of people

# Business
book.?keeping: keep the books, small business accounts, invoices and receipts, record money in and out, ledgers
payroll: pay wages, payslips, calculate employees' pay, salaries and deductions
^accounting: do accounts, tax returns, company finances, be an accountant, balance sheets, work with figures
mortgage: advise on home loans, help people borrow to buy a house
financial (advice|planning): advise on pensions and investments, be a financial adviser, advise people about money, savings and retirement
team lead: in charge of a small team, supervise staff, first step to manager
^(leadership and )?management( and leadership)?$: manage people, be a better boss, promotion
project management: plan and run projects, deadlines
people (practice|manag)|human resource: hire staff, employee problems, work in HR, personnel, recruit and dismiss
^enterprise|entrepreneur|business start|starting a business: start my own business, run a business, set up a company, be my own boss, self employed, work for myself, business plan, launch a start up, go freelance, turn an idea into a business
marketing: advertise a business online, promote products, social media, adverts and branding, attract customers, campaigns
^business (and )?administration: work in an office, paperwork and filing, secretary or receptionist, clerical and admin skills
residential (property|letting)|sale of resid: sell houses, rent out flats, estate agent, landlords and tenants
data protection: personal information, privacy, GDPR, keep customer details safe

# More licences and safety
asbestos: dangerous fibres in old buildings, harmful dust, insulation and ceiling tiles
inspection.*testing|initial verification|periodic inspection: test electrical circuits, certify wiring, sign off electrics, landlord electrical checks
haccp: food factory hazards, critical control points
anaphyla: severe allergic reaction, use an EpiPen
outdoor first aid: injuries on hills, emergencies far from help
(canine|animal|pet) first aid: injured dog, pet emergencies
physical intervention: restrain people safely, breakaway and self defence
traffic management|street works: cones and barriers, roadworks, dig up the road, temporary traffic lights
slinger|lifting operations: direct a crane, drive a crane, sling loads, banksman
drone|unmanned|remote pilot: fly drones commercially, aerial filming
pest (manag|control)|rodent: kill rats and mice, vermin and wasps, poison and traps
dangerous goods: carry fuel and chemicals by road, tanker driver, ADR
driving instruct: teach people to drive, give driving lessons
taking control of goods: be a bailiff, collect debts, seize belongings
tractor: drive a tractor, farm machinery
abrasive wheel: angle grinders, disc cutters
ladder: climb ladders safely, check steps for damage
legionell: water tanks and bacteria
pool plant: swimming pool chemicals, keep pool water clean
investigat(ion|ors?)$: private detective, gather evidence, interview suspects

# More health, care and teaching
ambulance|paramedic|first response: emergency care, work on an ambulance, first responder
^medicine|medical science: become a doctor, get into medical school
medical (admin|termin): doctors' receptionist, medical words, hospital secretary
^social work: become a social worker, protect families
radiography: x rays and scans
optical|ophthalm: work in an opticians, glasses and lenses
foot ?(health|care)|podiat: care for feet, toenails and corns
attention deficit|adhd: hyperactive children, trouble concentrating
dyslexia: trouble reading and spelling
domestic abuse: violent partners, controlling relationships, support victims
smoking: help people quit cigarettes, give up vaping
stroke: care after a stroke
falls prevent: stop old people falling
bereave: grief and loss
child development: how children grow and learn, milestones
internal quality assur: check assessors' decisions, verify marking, internal verifier
learning and development: train employees, run workshops
^housing: council tenants, homelessness, social landlords
community development: improve my neighbourhood, local projects
volunteer: give my time to charity, unpaid community work
funeral: undertaker, arrange burials and cremations
probation|custod: work in a prison, supervise offenders
policing: join the police, catch criminals
uniformed|public services|military service: join the army navy or RAF, prepare for the police or fire service, armed forces and emergency services
fire and rescue: be a firefighter, put out fires

# More subjects
^spanish: speak Spanish, language of Spain and Mexico, foreign language for holidays
^french: speak French, language of France, foreign language for holidays
^german: speak German, language of Germany and Austria
^italian: speak Italian, language of Italy
chinese|mandarin: speak Chinese, language of China
japanese: speak Japanese, language of Japan
^arabic: speak Arabic, language of the Middle East
^latin: language of the Romans
classical civil: ancient Greece and Rome, myths and gods, Greeks and Romans
^statistics: averages and probability, graphs and data
^(combined |applied )?science$: experiments, biology chemistry and physics together
laboratory (skills|tech|and): work in a lab, test samples
^media( studies)?$: study TV newspapers and adverts
^citizenship: rights and duties, how democracy works
^music$|^music performance$|music practition: play an instrument, sing in a band, piano guitar or drums
music theory: read music, notes scales and chords
^dance$: ballet tap and street, dance routines
dance teaching: teach dancing, run dance classes
^physical education|sport and exercise science|^sports? science|^sport$: study sport, how athletes train, PE
design and technology|product design: design and make products, invent things
^business( studies| management)?$: how companies work, run a company, profit and customers
artificial intelligence: AI and machine learning, chatbots
cloud: AWS and Azure, online servers
animation: make cartoons, 3D characters, moving drawings
esports: competitive gaming, video game tournaments
archaeolog: dig up the past, ancient remains
marine (biol|sci): sea life, oceans
^extended project: independent research, long essay
study skills: revise and take notes, get ready for university

# More trades
heat pump: low carbon heating, air source
retrofit|energy assess: make homes energy efficient, EPC ratings
insulation: insulate lofts and walls, keep homes warm
smart meter: fit gas and electricity meters
glazing|fenestration: fit windows and doors, double glazing, cut glass
fitted interiors: fit kitchens, worktops and units
interior systems: plasterboard and partitions, dry lining, suspended ceilings
stonemason: carve stone, restore old buildings
dry stone: field walls without mortar
fencing: put up fences
demolition: knock down buildings
roadbuilding|highways maint: lay tarmac, mend roads and potholes
multi.?(skills|trade)|building maintenance|^construction skills: DIY, home repairs, handyman, try several building trades
civil engineering$: design bridges and roads
quantity surveying: cost building work
motorcycle: fix motorbikes, scooters and mopeds
heavy vehicle: fix lorries and buses, diesel engines
vehicle fitting: change tyres and exhausts
valeting: wash and polish cars
machining: lathes and milling, CNC, cut metal parts
robot|mechatron|automation: build robots, automatic machines
^electronics|electronic engineering: circuits and soldering, gadgets
^engineering$|^mechanical engineering: design and build machines, how things work, be an engineer
computer aided design|cad\b: technical drawing on a computer, 3D models
manufacturing operations: work in a factory, production line
rail engineering: work on the railway, repair train tracks
blacksmith|farrier: forge iron, hot metal, shoe horses
boat ?building|marine engineering: build and repair boats, ship engines
maritime|seafar: work at sea, crew on ships, sail and navigate boats
telecom: install broadband, fibre cables
locksmith: fit and open locks

# More services, land, sport and arts
lash|brow treat: eyelash extensions, tint and shape eyebrows
aesthetic: anti wrinkle injections, Botox, lip fillers, cosmetic treatments
waxing|epilation|hair removal: remove body hair, wax legs
micropigment|microblad: permanent make up, tattooed eyebrows
tattoo removal: laser off tattoos
piercing: pierce ears
tanning: spray tans
reflexology: pressure points on feet, foot massage
aromatherapy: essential oils
complementary therap: holistic healing, alternative treatments
yoga: teach yoga classes, poses and breathing, meditation
pilates: teach mat classes, core strength and stretching
strength and conditioning: train athletes, lift weights
exercise referral: exercise for people with medical conditions
outdoor (activit|adventur): climbing and canoeing, adventure instructor
mountain|moorland|lowland lead: lead hikes, guide hill walks, map and compass
butcher|meat and poultry: cut meat, make sausages, bone carcasses
fish and shellfish: fillet fish, seafood
fisher(y|ies)|aquacult|fish husb: farm fish, manage lakes for angling
wines?\b: taste wine, grapes and vineyards, sommelier
brew|cellar: make beer, keep ale
licensed hospitality|cocktail|bartend: work behind a bar, mix drinks
housekeeping: clean hotel rooms
events? (manag|plan): organise weddings and parties, festivals and conferences
aviation operations: work at an airport, check in and baggage, ground crew
contact centre: answer phones, call centre
garden design: plan gardens, planting schemes
countryside|^conservation: protect wildlife and habitats, park ranger, nature reserves
gamekeep|game.*manag|deer: rear pheasants, shooting estates
canine.*behav|dog train: train dogs, why dogs misbehave, puppies
feline: care for cats
waste and recycling|recycling: rubbish and bins, tips and landfill
jewellery: make rings and necklaces, silver and gems
ceramic|^(creative )?craft$: pottery and clay, make things by hand, knitting and crochet
textiles: sew and weave, fabrics
sound engineering: mixing desk, live sound at gigs
production arts|technical theatre: backstage, stage lighting and scenery
radio|podcast: present a show, broadcast
librar: work in a library, books and archives

# More business
^(professional |principles of )?sales$: sell things, persuade customers, close deals
procurement|purchasing: buy goods for a business, negotiate with suppliers, tenders
supply chain|logistics: move goods, plan deliveries
international trade|customs: import and export, ship goods abroad
recruitment: find staff for companies, interview candidates
insurance: policies and claims, underwriting
financial trading|investment: buy and sell shares, stock market
financial services|banking: work in a bank
tax(ation)?\b: tax returns, VAT and HMRC
debt advice: help people who owe money
credit (and coll|manag|control): chase unpaid bills
facilities: keep buildings running, manage premises
lean|improvement techniques: cut waste, make processes efficient, six sigma
trade union: represent workers, shop steward, rights at work
