# How someone who does not know a qualification's name might put it. AI-written, and never shown.
# Each key is a pattern for the start of a word in its subject. The first that fits is used.

# Licences and short courses
door supervis: nightclub door, badge to be a bouncer, security at pubs and clubs
cctv|public space surveillance: watch security cameras, control room licence
close protection: protect famous people, bodyguard licence
security officer|security guard: guard shops and buildings, security badge or licence
spectator safety|stewarding: steward at football matches, crowds at concerts and stadiums
personal licence: sell alcohol, serve alcohol, run a pub or bar, off licence
health and safety in a construction: card to work on a building site, labourer's green card, allowed on site
p(a)?ediatric first aid: choking baby, injured child, emergencies in a nursery, save a child's life
mental health first aid|first aid for mental: colleague in crisis, panic attacks, stress at work
first aid at work|^first aid: someone hurt or collapses, treat injuries and accidents, bleeding and burns, save a life
life support|defibrill: someone stops breathing, heart attack, restart a heart, chest compressions
allerg: food allergies, nuts and gluten, label ingredients
food (safety|hygiene): handle food, work in a kitchen or cafe, sell food from home, food poisoning, hygiene certificate
moving and handling|moving people: lift patients, use a hoist, move people safely
manual handling: lift heavy boxes safely, carry loads, avoid hurting your back
fire safety: fire warden, evacuate a burning building, use extinguishers, fire drills
substances hazardous|coshh: dangerous chemicals at work
confined spaces: tanks sewers and tunnels, tight spaces
working at height: ladders and harnesses, high up, falls
health and safety in the workplace|occupational health and safety|risk assessment: keep people safe at work, prevent accidents, spot hazards
pesticide: spray weedkiller, spray crops, chemicals on weeds
chainsaw|felling: cut down trees, chainsaw ticket
fork ?lift|lift truck: drive a forklift, move pallets in a warehouse
goods vehicle: drive a lorry, drive a van, truck deliveries
passenger carrying|bus and coach: drive a bus
taxi: drive a cab, carry passengers
transport managers: run a fleet of lorries, haulage operator licence
mot test: test cars are roadworthy

# Health, care and teaching
dementia: memory loss, confused old people, forget things
end of life|palliative: care for someone dying, terminally ill, hospice
medication|medicines: give out tablets, pills in a care home, give medicine safely
infection: stop germs spreading, wash hands, viruses and bugs
safeguarding: spot signs of abuse, protect children from harm, keep vulnerable adults safe, neglect
prevent\b|extremism: radicalisation, terrorism
autism: support autistic people, on the spectrum, sensory needs
learning disabilit|special educational|specific learning: support disabled people, learning difficulties, dyslexia, extra needs
behaviour that challenges|challenging behaviour|conflict management: calm angry people, aggressive or difficult behaviour
diabetes: blood sugar, insulin
substance misuse: drug and alcohol addiction, help addicts
suicide|self.harm: people who hurt themselves, suicidal thoughts
mental health: anxiety and depression, stress, mental illness
counselling: listen to people's problems, talk about feelings, become a therapist, grief
equality: treat people fairly, discrimination and racism, inclusion
nutrition: healthy eating, what to eat, diets, lose weight
dental nurs: help a dentist, teeth
pharmac: work in a chemist, prescriptions, dispense medicines
midwifery|maternity: deliver babies, pregnancy and birth
veterinary: help a vet, sick animals
^nursing: get into university to be a nurse, without A levels
healthcare support|phlebotomy: work on a hospital ward, help nurses, take blood, patients
(lead|manag).*adult care: run a care home, registered manager
adult (social )?care|^care$|health and social care: care for old people, work in a care home, elderly and disabled at home
residential childcare: children's home, kids in care, fostering
early years|childcare|caring for children: care for babies and toddlers, work in a nursery, young children, childminder
playwork: after school club, holiday play schemes
youth work: work with teenagers, youth club
supporting teaching|support for teaching|teaching assistant: help the teacher, help children in a classroom, work in a school
teaching english: teach English abroad, teach foreign students
^education and training: teach adults, teach at a college, train staff
assessing (vocational|competence): assess apprentices, mark learners at work
forest school: teach children outdoors, woods
advice and guidance: give careers advice, advise clients
^(coaching and )?mentoring: be a mentor, life coach

# English, maths, computers and life
^esol|esol skills: English is not my first language, learn to speak English, new to the UK, second language, from another country
sign language: talk to deaf people, signing with hands
interpreting|translation: translate between languages
^english$|^english language$: reading and writing, spelling grammar and punctuation, read and write better
english literature: novels poems and plays, Shakespeare, study books
creative writing: write stories, poems and novels
^mathematics$: adding up and sums, numbers, fractions and percentages, algebra, times tables
digital skills|^digital$|it user: use a computer, never used the internet, send emails, get online, word and spreadsheets
cyber: stop hackers, protect computers, keep data safe online
software|programming|coding|computer science: write code, make apps, program computers
web (design|dev): build websites
games: make video games
network(ing|s)\b|systems support: fix computers, set up wifi and servers
data analy: charts and spreadsheets, patterns in numbers
employability|preparing for employment|workskills: write a CV, job interviews, ready for work, find a job
independent living|living independently: live on my own, cook and shop for myself, everyday life
personal financ|money manage|financial (capab|educ): manage my money, budget and save, debt and bills
personal (and social )?development: build confidence, self esteem

# School subjects
^psychology: how the mind works, why people behave, how people think, brain
^sociology: how society works, class and inequality
^criminology: why people commit crimes, criminals
forensic: crime scenes, fingerprints and DNA
^(ancient )?history: the past, kings queens and wars, Romans and Tudors
^geography: countries and maps, rivers volcanoes and earthquakes, weather
^geology: rocks and fossils
^(human )?biology|anatomy: living things, how the human body works, plants animals and cells, bones and muscles
^chemistry: chemicals and reactions, atoms and elements
^physics: forces and energy, electricity and gravity, universe
^astronomy: stars and planets, space
^economics: how the economy works, money and markets, supply and demand
^(government and )?politics: government and elections, parliament, how the country is run
^philosophy|^religious studies: God and beliefs, right and wrong, world faiths, meaning of life
^law$|legal: become a lawyer, courts and rights
environmental (science|sustain|conserv)|sustainab|carbon: climate change, protect the planet, pollution and recycling

# Trades
requirements for electrical: wiring regulations
electric.*charging: fit car chargers
electric.*vehicle|hybrid: fix electric cars, batteries
electrical install|electrotechnical: wire a house, fit sockets and lights, rewire
solar: put up solar panels
plumbing: fix pipes, leaking taps and toilets, fit bathrooms
gas\b: fix boilers, central heating
refrigerat: fridges and air conditioning
bricklaying|trowel: build walls, lay bricks
carpentry|joinery|wood occupations: make things from wood, hang doors, stairs
furniture: make tables and chairs
plastering: smooth walls, skim ceilings
painting and decorating: paint houses and rooms, hang wallpaper
roof: fix roofs, slates
tiling: lay tiles, bathroom walls
floorcover: lay carpets and floors
scaffold|accessing operations: put up scaffolding
plant operations: drive diggers, dumpers and excavators
construction site (manag|superv): run a building site, in charge of builders
welding: join metal, steel
cycle (maint|mech): fix bikes
accident repair|vehicle (body|paint): fix dents, spray cars
light vehicle|motor vehicle|vehicle maintenance: fix cars, repair engines, work in a garage
aircraft|aeronautical: fix planes

# Services, land, sport and arts
barbering: cut men's hair, beards and shaving
hairdressing: cut hair, colour and style hair, salon
nail: do nails, manicures, gels and acrylics
make.?up: do make up, brides and films
beauty therapy: facials and waxing, salon or spa, skin treatments
massage: sore muscles, help people relax
barista: make coffee, coffee shop
bakery|baking|patisserie|cake: make bread, bake cakes, pastries and desserts
cookery|culinary: cook meals, become a chef, restaurant kitchen
food and beverage service: wait tables, serve food and drinks
cabin crew: serve passengers on planes, flight attendant
travel and tourism: book holidays, travel agent, tourists
^hospitality: work in a hotel, guests
cleaning: clean offices and homes
warehous: pick and pack orders, stock
^retail: work in a shop, tills
customer service: deal with complaints, help customers
floristry: arrange flowers, bouquets
horticulture: grow plants and vegetables, gardening
arboriculture|forestry: climb and prune trees, woods
^agriculture: work on a farm, crops and livestock, tractors
dog grooming: wash dogs, clip fur
horse|equine: care for horses, stables and riding
animal (care|management): care for animals, pets, zoo or kennels
personal train: help people get fit, one to one workouts
gym instruct|fitness instruct|group exercise|exercise to music: work in a gym, lead exercise classes
lifeguard: save people from drowning, watch a swimming pool
teaching swim|swimming teach: teach children to swim
sports? coach|coaching.*(sport|football): coach a kids' football team
photography: take photos, use a camera, take pictures
film|media production: make films, edit videos
music (tech|prod): record songs, make beats, studio
^acting|^drama|performing arts: act on stage, theatre, sing and dance
fashion: design and make clothes, sewing
interior design: design rooms, inside of homes
graphic: design logos and posters
^art and design|fine art: draw and paint
journalism: report the news, write for newspapers
public speaking|speaking in public: give speeches, talk to an audience

# Business
book.?keeping: keep the books, small business accounts, invoices and receipts
payroll: pay wages, payslips
^accounting: do accounts, tax returns, company finances
mortgage: advise on home loans
financial (advice|planning): advise on pensions and investments
team lead: in charge of a small team, supervise staff, first step to manager
^(leadership and )?management( and leadership)?$: manage people, be a better boss, promotion
project management: plan and run projects, deadlines
people (practice|manag)|human resource: hire staff, employee problems
^enterprise|entrepreneur|business start|starting a business: start my own business, run a business, set up a company, be my own boss, self employed
marketing: advertise a business online, promote products, social media
^business (and )?administration: work in an office, paperwork and filing
residential (property|letting)|sale of resid: sell houses, rent out flats
data protection: personal information, privacy
