# How someone who does not know a job's name might put it, by the id of its guide. AI-written, and never shown.
accountant: company accounts, tax returns, audit the books, business finances, profit and loss, numbers and money, prepare year end accounts, balance sheets, do the books for firms, add up income and spending, work with figures, check financial records, help the self employed with tax, cash flow, good at maths and money
accounting-technician: help with accounts, VAT returns, balance figures, reconcile bank statements, ledgers and journals, month end figures, work in an accounts office
actor: act on stage, star in films, be on TV, perform in plays, theatre and musicals, voices for characters, play a character, learn lines, auditions, appear in soaps and dramas, West End, pretend to be someone else, pantomime, perform for an audience, roles in movies
actuary: calculate risk, insurance and pensions maths, probability, how long people live, predict future losses with statistics, life expectancy, model the chance of disasters, set insurance premiums with maths, likelihood of accidents
administrator: office paperwork, filing and emails, type letters, desk work, work in an office, keep records organised, photocopy and scan, take minutes, answer emails and phones, sort out forms, sit at a desk, clerical tasks
adult-care-worker: care for old people, elderly at home, wash dress and feed, care home residents, disabled adults, help pensioners get up and go to bed, visit old people in their own homes, bathe and toilet frail people, dementia patients, keep lonely old people company, personal care, nursing home, help with meals and tablets, care for grandparents
advice-worker: benefits and debt advice, know their rights, fill in forms, money problems, help people claim benefits, get out of debt, citizens advice, appeal decisions, free advice on housing and bills, welfare rights
aerospace-engineer: design planes, build rockets, satellites and spacecraft, jet engines, design aircraft wings, make things fly, space technology, aerodynamics, develop drones and missiles, wind tunnel tests
air-conditioning-engineer: fix fridges and freezers, keep buildings cool, cold rooms, ventilation, install air con, service chillers, supermarket fridges, cooling systems, refrigerant gas, keep offices cold in summer
air-traffic-controller: guide planes, land and take off, airport control tower, radar, talk to pilots, stop planes colliding, keep aircraft apart in the sky, tell pilots when to land, direct flights, runway clearance, airspace
aircraft-engineer: fix planes, repair helicopters, safe to fly, hangar, service jet engines, check planes before flights, maintain aircraft, landing gear and wings, mechanic for aeroplanes
airline-pilot: fly planes, cockpit, passenger jets, fly around the world, fly people on holiday, captain an airliner, take off and land, fly cargo, jumbo jet, up in the sky
alarm-installer: fit burglar alarms, put up security cameras, smoke and fire alarms, install CCTV, wire intruder alarms, door entry systems, sensors and keypads, make homes secure
ambulance-care-assistant: drive patients to hospital appointments, drive an ambulance, patient transport, take frail people to clinics, bring patients home from hospital, non emergency journeys
animal-care-worker: care for animals, rescue dogs and cats, shelter and kennels, stray and abandoned pets, rehome, feed and walk rescue dogs, clean out cages, cattery, find new homes for pets, animal sanctuary, unwanted animals, board pets while owners are away, work with animals, puppies and kittens
animator: make cartoons, bring drawings to life, 3D characters, special effects for films, make drawings move, computer generated films, stop motion, anime, frame by frame, moving graphics, characters for games, CGI
appliance-repair-engineer: fix washing machines, mend ovens and dishwashers, cookers and tumble dryers, repair white goods, broken fridge or microwave, kitchen appliances in homes, mend vacuum cleaners
architect: design buildings, design houses, draw plans, extensions and skyscrapers, plan what a building will look like, blueprints for homes, design schools and offices, drawings for builders, models of buildings, sketch new houses
armed-forces-officer: lead soldiers, command troops, army navy or air force, give orders in battle, plan military operations, lead a platoon, Sandhurst, command a warship or regiment
artist: paint pictures, draw and sell art, sculptures and portraits, gallery, paint on canvas, exhibit my work, oils and watercolours, murals and street art, make art for a living, commissions, landscapes, creative drawing
audiologist: test hearing, fit hearing aids, ears and balance, deaf people, tinnitus, check ears, hearing loss, help people hear, hard of hearing, ringing in the ears, cochlear implants, ear wax
baggage-handler: load luggage on planes, suitcases and bags, airport, unload aircraft, put cases in the hold, luggage carousel, work on the runway, ground crew
baker: make bread, bake cakes, pastries and pies, dough, knead dough, loaves and rolls, early mornings at the oven, croissants buns and biscuits, sourdough, bakery
bank-customer-adviser: work in a bank, open accounts, branch counter, building society, pay in cheques, hand out cash, help customers with bank cards, savings accounts, deposits and withdrawals
bar-supervisor: in charge of bar staff, run a bar shift, cash up the bar, train bar staff, change barrels
barber: cut men's hair, trim beards, shaves and fades, shave heads, clippers and razors, short back and sides, boys' haircuts, moustaches, men's grooming
barista: make coffee, coffee shop, lattes and hot drinks, cafe, espresso machine, froth milk, cappuccinos, latte art, brew and serve coffee, grind beans, serve tea
barrister: argue cases in court, defend people accused of crime, prosecute criminals, judge and jury, trials, wear a wig and gown, question witnesses, cross examine, stand up in court, persuade a jury, prove someone innocent or guilty, speak for the defendant
bartender: serve drinks, pull pints, mix cocktails, behind a bar, pub, pour beer and wine, make cocktails, work in a pub or nightclub, serve alcohol, shots and spirits
beauty-therapist: facials and waxing, skin treatments, eyebrows and eyelashes, spa and salon, pamper, wax legs, remove body hair, spray tans, lash extensions, shape and tint brows, make people look good, skin care, threading
biologist: study living things, cells and genes, plants animals and bacteria, DNA, research life and evolution, organisms, experiments on cells, natural science
biomedical-scientist: test blood samples, hospital lab, diagnose disease, tissue under a microscope, analyse urine and swabs, match blood for transfusions, look for cancer cells, test specimens from patients, biopsies, pathology results
bookkeeper: keep the books, receipts and invoices, small business accounts, money in and out, record sales and spending, balance the books, track expenses, ledgers, VAT, do the accounts for a small firm
border-force-officer: check passports, stop smuggling, customs at airports and ports, immigration, search luggage for drugs, decide who enters the country, check visas, catch smugglers, search lorries at ports, seize illegal goods, passport control, guard the border
bricklayer: lay bricks, build walls, build houses, mortar, trowel and cement, build with bricks and blocks, garden walls and chimneys, repoint brickwork
builder: build houses, extensions and loft conversions, renovate homes, do up houses, knock down walls, build garages and conservatories, construction work, refurbish old property, home improvements
building-surveyor: inspect houses before buying, check buildings for damp and cracks, defects, survey a property, report on the condition of a house, subsidence and rot, tell buyers what is wrong with a home, advise on repairs
bus-driver: drive a bus, drive a coach, passengers on a route, double decker, pick people up at bus stops, school bus, take fares, coach trips, public transport
business-analyst: improve how a company works, gather requirements, map processes, find out what a business needs from software, solve company problems, make processes efficient, link between users and developers
business-banking-manager: lend money to companies, business loans, run a bank branch, approve loans, bank manager, overdrafts for firms, care for business customers at a bank
butcher: cut meat, sell meat, make sausages, carcasses and joints, chop up meat, bone beef pork and lamb, steaks and chops, meat counter, mince and burgers, carve with knives
buyer: buy stock for shops, choose products to sell, negotiate with suppliers, order supplies, purchase goods for a company, get the best price from suppliers, pick next season's range, decide what a shop stocks, source materials, procurement contracts
cabin-crew: serve passengers on planes, food and drinks on flights, work on a plane, travel the world, care for passengers in the air, safety demonstration, airline steward, trolley on a flight, long haul flights, air hostess
cad-technician: technical drawings on a computer, blueprints, 3D models of parts, draw plans for engineers, drafting, computer aided design, scale drawings, turn sketches into drawings
call-centre-agent: answer phones, customer calls, helpline and headset, talk to customers on the phone, take calls all day, phone enquiries, live chat, ring people
call-centre-supervisor: lead a phone team, listen to calls, in charge of call handlers, call targets, coach phone staff
camera-operator: film things, shoot video, film TV shows, behind the camera, film live sport, hold the camera on set, shoot footage, record news pictures, lenses and angles
car-salesperson: sell cars, showroom and dealership, test drives, sell new and used vehicles, help people choose a car, forecourt, second hand motors, part exchange
car-valeter: wash cars, clean and polish vehicles, detailing, hoover car interiors, wax paintwork, make cars shine, car wash
care-home-manager: run a care home, in charge of a nursing home, old people's home, manage a residential home for the elderly, in charge of carers, retirement home, care inspections
careers-adviser: help people choose a career, decide what job to do, advise students on their future, guide school leavers, choose courses and university, plan a career change, career guidance, pick the right job
caretaker: care for a school building, lock up, small repairs, block of flats, open and close the school, keys and boilers, janitor, keep premises tidy, set out the hall
carpenter: make things from wood, fit doors and stairs, fit kitchens, shelves and floors, saw and join timber, hang doors, roof frames, skirting boards, build wardrobes and cupboards, woodwork, hammer and chisel, staircases, decking and sheds
catering-manager: run a canteen, food for events, plan menus, feed hundreds of people, food for weddings and parties, buffets, in charge of school or hospital meals
cctv-operator: watch security cameras, monitor screens, control room, spot crime on camera, surveillance footage, watch the town centre on monitors
charity-fundraiser: raise money for charity, donations, good causes, sponsors, ask people to donate, sponsored events, collect money for a cause, apply for grants, appeals, work for a charity
checkout-operator: work on the till, scan shopping, supermarket payments, take payments, give change, cash register, scan groceries, barcodes, pack shopping bags
chef: cook food in a restaurant, make meals, kitchen, create dishes, cook for a living, prepare dinners for diners, recipes and ingredients, fine dining, plate up, hotel kitchen, grill fry and roast
chemist: mix chemicals, develop new medicines, experiments in a lab, invent materials, chemical reactions, test tubes, molecules and compounds, create paints and plastics, analyse substances, discover drugs
chief-executive: run a big company, be the boss, head of an organisation, lead a whole business, top job, make the big decisions, answer to the board, in charge of a company
childminder: care for children in my own home, mind kids while parents work, school runs, care for other people's kids at my house, childcare from home, mind toddlers, after school pick ups
childrens-home-worker: children in care, kids who cannot live with their family, residential home, care for teenagers in a home, troubled young people, children taken from their parents, sleep in shifts, orphans
childrens-nurse: care for sick children, ill babies in hospital, premature babies, children's ward, nurse poorly kids, newborn intensive care, give children medicine, comfort children in hospital, incubators
civil-engineer: design bridges, build roads and tunnels, dams and flood defences, structures, plan motorways and railways, infrastructure, design sewers and reservoirs, stop flooding, harbours and airports, big construction projects
civil-servant: work for the government, public services, department, Whitehall, government office, process applications for passports and benefits, carry out government policy, ministry
cleaner: clean offices, clean houses, mop and hoover floors, dust and tidy, toilets, scrub and polish, vacuum carpets, sweep floors, housework for others, keep places clean, wipe surfaces, clean schools and hospitals
cleaning-supervisor: in charge of cleaners, cleaning rotas, check cleaning standards, lead a cleaning team
clinical-psychologist: understand the mind, how people think and behave, assess mental health, therapy, study human behaviour, treat eating disorders and OCD, psychological tests, why people act as they do, diagnose autism and ADHD
company-secretary: board meetings, governance, advise directors, file company returns, shareholders' meetings, keep a company legal
compliance-officer: make sure a company follows the rules, money laundering, regulations, check a bank obeys the law, prevent financial crime, internal rules and policies, report to the regulator
construction-labourer: work on a building site, carry materials, dig and mix cement, manual work, shift bricks and rubble, wheelbarrow and shovel, help builders, heavy lifting outdoors, hard hat, physical work
construction-project-manager: oversee building projects, on time and budget, deliver a new building, coordinate architects and contractors, plan a development
construction-site-manager: run a building site, in charge of builders, organise trades on site, oversee house building, keep a build on schedule, boss of the site
construction-supervisor: lead a gang on site, oversee trades, foreman, check builders' work, site briefings
content-creator: make videos online, post on social media, YouTube TikTok and Instagram, podcasts and blogs, stream, vlog, influence followers, go viral, film reels, stream games on Twitch, grow a channel, internet famous
conveyancer: legal side of buying a house, property paperwork, contracts and deeds, transfer ownership of property, exchange contracts, land registry searches, legal work when people move house, selling a home
cook: make school dinners, cook meals, canteen or cafe, cook for care home residents, prepare lunches for pupils, fry ups and breakfasts, home style food, pub grub
council-officer: work for the council, local government services, town hall, council tax, deal with residents, permits and licences, local authority
counsellor: listen to people's problems, talk about feelings, grief and bereavement, couples and relationships, anxiety and depression, help people through hard times, cope with loss, marriage problems, stress and worry, talking sessions, emotional support, good listener, divorce and break ups
countryside-ranger: care for national parks, protect nature reserves, footpaths and wildlife, outdoors, look out for moors and woods, mend gates and stiles, conservation work, guide nature walks, work outside in nature, maintain trails, country park
crane-operator: drive a crane, lift heavy loads, high cab, tower crane, hoist steel beams, lift containers, swing loads on a building site
credit-controller: chase unpaid bills, collect debts, money owed, late payments, chase invoices, get customers to pay, overdue accounts, credit limits
customer-service-adviser: deal with complaints, help customers, answer questions, refunds, sort out customers' problems, returns and orders, calm unhappy customers, help desk, enquiries from the public
customer-service-manager: lead a complaints team, keep customers happy, run a support department, improve customer satisfaction, escalated complaints
cyber-security-analyst: stop hackers, protect computers from attacks, keep data safe online, viruses and scams, hacking, defend networks, ransomware and malware, investigate data breaches, firewalls and passwords, phishing, fight online crime, keep systems secure
cycle-mechanic: fix bikes, repair bicycles, punctures and gears, service push bikes, chains brakes and wheels, bike shop, build mountain bikes
dancer: dance on stage, ballet, music videos and shows, perform routines, backing dancer, tap jazz and ballroom, street dance, dance company, move to music
data-analyst: find patterns in numbers, spreadsheets charts and graphs, trends, dashboards, make sense of data, turn figures into reports, crunch numbers, Excel, what the statistics show, sales figures and insights
data-engineer: build data pipelines, move and store big data, data warehouses, connect data sources, clean and load data
data-entry-clerk: type information into a computer, typing, update records, key in details, copy forms into a database, input figures, fast typist
data-scientist: artificial intelligence, machine learning, teach computers, predict from data, train AI models, algorithms, build chatbots, make computers think, big data predictions, neural networks
database-administrator: care for databases, SQL, back up data, store company data, tables and queries, restore lost records
delivery-driver: deliver parcels, drive a van, drop off packages, takeaways and shopping, bring online orders to the door, deliver groceries, white van, courier rounds, take packages to houses
dental-hygienist: clean teeth, scale and polish, healthy gums, remove plaque and tartar, teach brushing and flossing, gum disease, whiten teeth
dental-nurse: help the dentist, sterilise instruments, dental surgery, pass tools to the dentist, reassure nervous dental patients, suction, mix fillings, assist at the chair
dental-technician: make false teeth, dentures crowns and braces, make bridges and veneers, moulds of mouths, gum shields and retainers, dental lab
dentist: fix teeth, fillings, pull teeth out, toothache, mouths, drill and fill cavities, check ups, root canals, care for people's teeth, tooth decay, extract bad teeth, smiles
devops-engineer: cloud servers, deploy software, automate releases, keep websites online, cloud infrastructure, build pipelines, AWS and Azure
dietitian: advise what to eat, healthy eating, diets and meal plans, lose weight, food allergies, special diets for patients, food for diabetics, tube feeding, help people eat better, nutrition in hospital, obesity
dispensing-optician: fit glasses, choose frames and lenses, adjust spectacles, measure for glasses, advise on lenses
district-nurse: visit patients at home, dress wounds in the community, nurse housebound people, home visits to change dressings, injections at home, community nursing
doctor: treat sick people, diagnose illness, cure diseases, hospital medicine, save lives, find out what is wrong with patients, examine symptoms, make people better, accident and emergency, medical school, prescribe treatment, ward rounds
dog-groomer: wash dogs, cut dogs' hair, trim fur and claws, bath pets, clip poodles, shampoo and brush dogs, pet salon, haircuts for dogs, pamper pets, coats and nails
door-supervisor: nightclub door, check ID, stop fights in pubs and clubs, throw people out, stand on the door, refuse entry, deal with drunks, decide who gets into a club, search people at venues, queue
driving-instructor: teach people to drive, driving lessons, learners pass their test, teach learners in a car, dual controls, L plates, prepare for the driving test, teach parking and road skills
early-years-educator: care for toddlers, young children in a nursery, learn through play, plan activities for preschoolers, under fives, songs and stories, early child development, key person
early-years-teacher: teach under fives, reception class, preschool, teach nursery children, first letters and numbers, three and four year olds
ecologist: study wildlife, protect habitats, endangered species, survey bats birds and newts, count animals in the wild, conserve nature, biodiversity, rewilding, save rare plants and animals, field surveys, ecosystems
economist: study the economy, inflation and markets, forecast prices, interest rates, why prices rise, advise government on money, unemployment and growth, supply and demand, recessions
editor: check books before publishing, correct writing, proofread spelling and grammar mistakes, magazines, improve manuscripts, choose which books get published, work with authors, publishing house, edit articles, read drafts
education-adviser: inspect schools, improve teaching, curriculum, Ofsted inspections, rate schools, advise head teachers, raise school standards
electrical-engineer: design power systems, electricity grid, generators and motors, high voltage, substations and transformers, design wiring for buildings, power stations, batteries and electric motors
electrician: wire houses, fit lights and sockets, fix electrics, rewire, fuse boxes and plugs, sort out wiring in homes, install cables and switches, electrical faults, consumer units, power cuts and tripped fuses, test circuits, lighting
electronics-engineer: design circuit boards, microchips, gadgets, invent electronic devices, sensors and chips, design phones and hardware, solder prototypes, semiconductors
emergency-call-handler: answer 999 calls, send ambulances and police, emergency phone, take emergency calls, dispatch fire engines, talk callers through first aid, control room, 111
engineering-technician: build and test prototypes, help engineers, assemble and test machinery, measure parts, workshop, hands on engineering
english-language-teacher: teach English abroad, foreign students, refugees and migrants, teach English as a second language, teach people from other countries, language school, TEFL overseas
environmental-consultant: fight climate change, cut pollution and carbon, save the planet, make companies greener, reduce emissions, net zero, contaminated land, sustainability advice, environmental impact, global warming, eco friendly business, carbon footprint
environmental-health-officer: inspect restaurants, check kitchens are clean, food hygiene ratings, noise complaints, close dirty takeaways, investigate food poisoning, inspect cafes for hygiene, unfit rented housing, noisy neighbours
estate-agent: sell houses, show people around homes, value property, viewings, put homes on the market, find buyers for flats, negotiate offers, property sales, house prices, for sale boards
estimator: price building jobs, quotes and tenders, cost of materials, calculate what a job will cost, price up work, bids for contracts
events-manager: plan parties, organise weddings, festivals concerts and conferences, organise big events, book venues and caterers, put on exhibitions, run a music festival, award ceremonies, celebrations
exam-invigilator: watch students in exams, stop cheating, supervise tests, hand out exam papers, exam hall
facilities-manager: keep buildings running, manage office premises, in charge of cleaning security and maintenance, building contracts, workplace services
family-support-worker: help struggling families, support parents at home, parenting, help parents cope, visit families in crisis, routines and behaviour at home, children's centre, early help
farm-worker: work on a farm, drive tractors, milk cows, pick fruit and vegetables, feed sheep and pigs, harvest crops, plough fields, muck out, lambing, herd cattle, bale hay, collect eggs, care for livestock
farmer: grow crops, grow food, raise cows and sheep, run a farm, keep chickens, own land and livestock, dairy herd, wheat and barley, rear animals for meat, sow and harvest, live off the land, fields
fashion-designer: design clothes, dresses and outfits, catwalk, clothing brand, create a clothing collection, sketch garments, fashion label, fabrics and trends, design shoes and handbags, couture
finance-assistant: process invoices, pay bills, expenses, enter payments, petty cash, purchase ledger, accounts office
finance-manager: company budgets, in charge of money, control spending, financial planning for a firm, lead the accounts team, forecasts and profit
financial-adviser: help people invest money, pensions and savings, plan for retirement, tell people what to do with their money, grow savings, ISAs and funds, manage wealth, inheritance planning, money advice
financial-analyst: stocks and shares, investments, stock market, forecasts, research companies to invest in, financial models, work in the City, value businesses
firefighter: put out fires, rescue people from burning buildings, fire engine, save lives, tackle blazes, hoses and ladders, cut people out of crashed cars, fire brigade, fight fires, smoke and flames, flood rescue
florist: arrange flowers, make bouquets, sell flowers, wreaths, wedding flowers, flower shop, roses and lilies, floral displays, bunches and buttonholes
food-factory-worker: make food in a factory, pack sandwiches, food production line, ready meals, process meat and vegetables, biscuit or crisp factory
food-technologist: invent new foods, develop recipes and flavours, taste products, create new snacks, science of food, shelf life, new crisps sweets and ice cream flavours, test food quality, supermarket products
forensic-scientist: crime scene evidence, fingerprints and DNA, solve crimes with science, analyse clues in a lab, blood stains and fibres, test evidence for the police, murder evidence, CSI
forklift-driver: drive a forklift, move pallets, load lorries, stack pallets in a warehouse, reach truck, lift goods onto racking
funeral-director: arrange funerals, care for dead bodies, burials and cremations, grieving families, coffins, undertaker, organise a send off, hearse, bury the dead, support bereaved relatives, when someone dies, chapel of rest
furniture-maker: make tables and chairs, wooden cabinets, restore furniture, craft things from wood, bespoke wardrobes and desks, fine woodwork, dovetail joints, handmade furniture
further-education-teacher: teach at a college, teach adults, teach my trade, teach sixth formers, evening classes, vocational courses, pass on my skills to apprentices
games-developer: make video games, code computer games, consoles, program games, Xbox and PlayStation, design levels, game engines, create mobile games, gaming
gardener: grow plants and flowers, mow lawns, cut hedges, weed gardens, landscaping and patios, prune roses and shrubs, plant borders, dig flower beds, keep gardens tidy, green fingers, work outdoors with plants, cut the grass
gas-engineer: fix boilers, central heating, gas leaks, radiators and cookers, service and install boilers, no hot water, gas safety checks, heating breaks down, gas fires and hobs
gp-practice-manager: run a doctors' surgery, health centre, manage a medical practice, surgery staff and budgets
gp: family doctor, see patients at a local surgery, prescribe, first doctor you see when ill, coughs and colds, refer patients to hospital, village doctor, appointments at the health centre
graphic-designer: design logos, posters and leaflets, branding and packaging, book covers, lay out magazines, fonts and colours, make adverts look good, flyers and brochures, artwork on a computer, Photoshop, visual identity
groundsperson: care for sports pitches, cut grass, golf course, football and cricket grounds, mow and mark the pitch, turf at a stadium, bowling greens, playing fields, keep the grass perfect
groundworker: dig foundations, lay drains, trenches and kerbs, prepare ground for building, pour concrete, dig holes, footings and driveways
gym-instructor: work in a gym, lead exercise classes, show how to use weights, gym inductions, spin and aerobics classes, show members the equipment, circuits, keep fit
hairdresser: cut hair, colour and style hair, dye, salon, haircuts and blow dries, highlights and perms, do people's hair, wedding and bridal hair, hair extensions, braids and curls, scissors
handyperson: odd jobs, fix things around the house, DIY, flat pack, put up shelves, small household repairs, assemble furniture, jack of all trades
head-chef: run a kitchen, create menus, in charge of cooks, lead a restaurant kitchen, Michelin star, boss of the chefs
head-teacher: run a school, in charge of teachers, lead a school, principal, take assembly, manage school staff
health-and-safety-adviser: prevent accidents at work, keep workers safe, risk assessments, safe workplaces, spot hazards, investigate workplace injuries, safety rules on sites, make sure nobody gets hurt at work, safety inspections
health-service-manager: run a hospital, manage NHS services, hospital budgets and waiting lists, in charge of a clinic, healthcare management
health-visitor: visit new mums and babies at home, child development checks, weigh babies, advise new parents, feeding and sleep, check on newborns and toddlers
healthcare-assistant: help nurses on a ward, wash and feed patients, work in a hospital, take temperatures and blood pressure, make hospital beds, bedpans, keep patients comfortable, basic care
heat-pump-installer: fit heat pumps, green heating, air source and ground source, replace boilers with low carbon heating, eco heating
higher-level-teaching-assistant: cover lessons, take a class, teach when the teacher is away, lead classroom assistants
hospital-porter: move patients around a hospital, push beds and wheelchairs, trolleys, wheel patients to theatre, carry samples and equipment between wards, stretchers
hotel-manager: run a hotel, guests, bed and breakfast, in charge of a resort, rooms and bookings, guest house, hospitality staff
housekeeper: clean hotel rooms, make beds, laundry and towels, change sheets, tidy guests' bedrooms, chambermaid, keep house for a family, ironing
housing-officer: help homeless people find a home, council tenants, somewhere to live, allocate council houses, social housing, rent arrears, rehouse families, evictions, estates
human-resources-assistant: staff records, contracts for new starters, personnel files, holiday and sickness records, arrange interviews
human-resources-manager: hire and fire, staff policies, lead the personnel department, redundancies, pay and conditions, workforce planning
human-resources-officer: hire staff, employee problems, grievances and disputes at work, care for staff welfare, disciplinary hearings, recruit and dismiss, workplace bullying, employment contracts
insurance-broker: sell insurance, find the best cover, compare policies, arrange car and home insurance, get quotes for clients
insurance-claims-handler: insurance claims, pay out after accidents and damage, settle claims, compensation after a flood or theft, decide whether the insurer pays
interior-designer: design rooms, inside of houses, choose furniture and colours, decorate homes, style living rooms, curtains and cushions, colour schemes, make homes look beautiful, room makeovers, mood boards, decor and layout
interpreter: translate languages, speak another language, sign for deaf people, translate speech as people talk, bilingual, foreign languages, help people who do not speak English, fluent in two languages, interpret in courts and hospitals
it-director: in charge of technology, IT strategy, head of computing, lead digital change
it-manager: run an IT team, company computers, manage computer systems and staff, technology budgets
it-project-manager: lead software projects, agile delivery, roll out new computer systems, scrum and sprints
it-support-technician: fix computers, help with computer problems, laptops and printers, reset passwords, helpdesk, set up PCs, troubleshoot software, computer will not start, tech support, install programs for staff
journalist: report the news, write for newspapers, interview people, investigate stories, articles, find and break stories, cover current events, press reporter, expose scandals, write for magazines, match reports, war correspondent, headlines
kitchen-assistant: wash dishes, wash pots, peel and chop vegetables, help in a kitchen, washing up, scrub pans, load the dishwasher, clean a restaurant kitchen, basic food prep
laboratory-technician: work in a lab, test samples, set up experiments, prepare chemicals and equipment, microscopes and test tubes, help scientists, white coat, record results
learning-disability-support-worker: help disabled adults live independently, autistic people, learning difficulties, support adults with Down's syndrome, supported living, take people on days out, teach life skills, day centre
learning-mentor: pupils with behaviour problems, attendance, struggling at school, help pupils who skip school, keep children from being excluded, motivate students, barriers to learning
legal-executive: wills and probate, lawyer without a degree, handle estates after a death, specialise in one area of law
legal-secretary: type legal documents, admin in a law firm, type for solicitors, court forms and dictation, lawyers' diaries
leisure-centre-manager: run a gym, run a sports centre, swimming pool, manage a health club, sports halls and pools, memberships
librarian: run a library, help people find books and information, catalogue books, research help, manage collections, encourage reading, university library
library-assistant: lend books, shelve books, work in a library, stamp and return books, help borrowers, surrounded by books, story time, put books back on shelves
lifeguard: keep swimmers safe, save people from drowning, watch the pool, beach rescue, rescue swimmers, poolside, patrol the beach, pull people out of the water, swimming baths
lorry-driver: drive big trucks, transport goods long distance, haulage and freight, articulated wagons, heavy goods, haul loads on motorways, deliver across Europe, trucker, tankers and trailers
lunchtime-supervisor: watch children at lunch, school playground, dinner lady, supervise break time, dinner hall
machinist: cut metal parts, lathes and milling machines, precision, CNC machines, turn and grind metal, make precise components, drill steel, machine shop
maintenance-engineer: fix factory machines, keep machinery running, breakdowns, repair conveyor belts and pumps, service industrial equipment, keep the production line going, find faults in machines
make-up-artist: do make up, make up for films and brides, faces, prosthetics and wigs, apply cosmetics, make actors look old or injured, wedding make up, lipstick and foundation, special effects wounds, makeovers, face paint
management-consultant: advise companies how to improve, business strategy, help firms save money, turn round failing businesses, restructure organisations, outside expert
manufacturing-engineer: design production lines, efficient factories, robots and automation, work out how to mass produce things, cut waste in factories, improve assembly processes
marketing-director: head of marketing, brand strategy, lead advertising for a company, marketing budgets
marketing-executive: promote products, advertise online, social media for brands, campaigns, get people to buy things, email newsletters, come up with adverts, spread the word about a business, promotions
marketing-manager: plan advertising campaigns, build a brand, launch new products, lead a marketing team, attract customers
massage-therapist: give massages, rub sore muscles, help people relax, backs and shoulders, ease knots and tension, deep tissue, sports massage, oils in a spa, back rubs, aching bodies
maternity-support-worker: help midwives, new mums, breastfeeding, care for mothers and newborns on the ward, bath babies, labour ward helper
mechanical-engineer: design machines, design engines and cars, moving parts, invent things, gears pumps and turbines, how machines work, design rides and mechanisms, develop equipment, prototypes
medical-secretary: type doctors' letters, book hospital appointments, patient notes, admin for consultants, clinic letters, medical records
mental-health-nurse: care for people with mental illness, psychiatric ward, crisis, nurse people with psychosis or schizophrenia, suicidal patients, self harm, secure unit, bipolar and severe depression
mental-health-support-worker: support people with mental health problems, recovery, help people with anxiety live day to day, peer support, after a breakdown
midwife: deliver babies, help women give birth, pregnant mums, pregnancy and labour, bring babies into the world, childbirth, antenatal checks, expectant mothers, home births, maternity ward, listen to a baby's heartbeat
mortgage-adviser: help people borrow to buy a house, home loans, first time buyers, find the best mortgage deal, remortgage, get on the property ladder, lenders and deposits
motor-mechanic: fix cars, repair engines and brakes, garage, service vehicles, under the bonnet, MOT and oil changes, clutches gearboxes and exhausts, broken down cars, tinker with engines, diagnose car faults, mend vans
museum-assistant: work in a museum, exhibitions and galleries, historic objects, show visitors the exhibits, guard art in a gallery, stately homes and castles, heritage
musician: play an instrument, sing in a band, write songs, gigs and orchestras, guitar or piano, perform live music, go on tour, drums violin or trumpet, record albums, play concerts, session player, busk, make and perform music
nail-technician: do nails, paint nails, manicures and pedicures, acrylics and gels, nail art, false nails, nail extensions, polish and varnish, fingernails, nail bar
nanny: care for a family's children in their home, babysit, live in, mind children for a wealthy family, au pair, bath and bedtime, private childcare
network-engineer: connect computers, routers and wifi, set up networks, switches and cabling, keep the office internet working, link servers, firewalls
nurse-practitioner: nurse who diagnoses and prescribes, advanced nursing, run a minor injuries clinic, walk in centre
nurse: care for sick people, patients in hospital, give injections and medicine, wards, change dressings and drips, care for patients after operations, bedside care, intensive care, check pulse and blood pressure, help ill people get better, NHS
nursery-manager: run a nursery, in charge of daycare, manage a preschool, own a creche, lead childcare staff
nursery-practitioner: care for babies and toddlers, play with little children, daycare, nappies, creche and playgroup, feed and change babies, messy play, nap time, little ones
nursing-associate: support nurses, basic clinical care, between a care assistant and a nurse, observations on the ward
occupational-therapist: everyday tasks after illness, adapt homes for disabled people, regain independence, stroke, relearn to dress and cook, daily living aids, grab rails and equipment, help people manage at home after injury, live independently
office-manager: run an office, in charge of admin, keep the office running, order stationery, supervise clerical staff
operating-department-practitioner: help in operations, assist surgeons, operating theatre, anaesthetic, pass instruments to the surgeon, scrub in, recovery room, prepare patients for surgery
operations-manager: daily running of a business, keep a company running smoothly, oversee departments, efficiency and targets
optical-assistant: sell glasses, work in an opticians, help customers pick frames, book eye tests
optometrist: test eyes, check eyesight, prescribe glasses and contact lenses, eye examinations, sight tests, see if people need glasses, spot glaucoma, blurry vision, eye chart
osteopath: treat bad backs, back and neck pain, joints spine and bones, manipulate joints, hands on treatment for aches, posture, sciatica
outdoor-activities-instructor: teach climbing and kayaking, adventure sports, lead hikes up mountains, sailing surfing and skiing, abseiling canoeing and caving, activity centre, take groups camping, zip wires and archery, expeditions, bushcraft
packer: pack boxes, wrap and label goods, put products in boxes, seal parcels, packing line, bag up orders
painter-and-decorator: paint walls, paint houses, hang wallpaper, decorate rooms, brushes and rollers, gloss and emulsion, paint ceilings doors and fences, strip wallpaper
paralegal: help lawyers, research cases, law firm, prepare court papers, assist solicitors, legal research, draft documents
paramedic: work on an ambulance, medical emergencies, first at accidents, save lives, 999, treat people at the roadside, rush patients to hospital, heart attacks, blue lights, respond to emergency calls, car crash casualties, resuscitate
payroll-administrator: pay wages, payslips and salaries, staff get paid, calculate pay, tax and national insurance deductions, overtime and timesheets, make sure employees are paid on time
personal-assistant: manage the boss's diary, book meetings and travel, organise an executive's schedule, right hand to a director, screen calls, arrange appointments for a busy manager, secretary
personal-trainer: help people get fit, lose weight, workouts and exercise plans, build muscle, one to one fitness, get clients in shape, lift weights, motivate people to exercise, keep people active, tone up, get stronger
pharmacist: give out prescriptions, advise on medicines, chemist shop, dispense drugs, check doses, side effects, expert on tablets, pharmacy
pharmacy-assistant: chemist counter, hand out prescriptions, sell over the counter remedies, stock medicines, serve in a pharmacy
pharmacy-technician: prepare prescriptions, count and label tablets, measure out medication, dispensary, make up medicines
phlebotomist: take blood, blood tests, needles and veins, draw blood from arms, collect blood samples, blood donors
photographer: take photos, take pictures, weddings and portraits, camera, photo shoots, shoot fashion and wildlife, edit photos, studio portraits, snap pictures for newspapers
physicist: study the universe, atoms and particles, energy and forces, lasers, quantum theory, laws of nature, gravity light and matter, particle collider, nuclear research
physiotherapist: recover from injuries, help people walk again, exercises for muscles and joints, sports injuries, rehab, get patients moving after surgery, bad knees hips and shoulders, treat injured footballers, stretches, regain movement, mobility after an accident
plant-operator: drive diggers, bulldozers and dumpers, heavy machines on site, excavators, JCB, move earth, steam roller, operate construction machinery
plasterer: smooth walls, skim ceilings, render, plaster walls, plasterboard, coving, get walls ready for painting, trowel finish
playworker: after school club, holiday camps, play games with children, adventure playground, breakfast club, run kids' activities, summer play scheme
plumber: fix pipes, leaking taps, unblock toilets and sinks, fit bathrooms and showers, water, burst pipes, fix leaks, dripping taps, install baths and basins, water tanks, blocked loo, pipework
podiatrist: care for feet, treat foot problems, toenails corns and verrucas, foot doctor, ingrown toenails, bunions and heels, insoles, diabetic feet, hard skin
police-community-support-officer: patrol the neighbourhood, antisocial behaviour, walk the beat, reassure residents, help the police locally
police-officer: catch criminals, arrest people, solve crimes, keep streets safe, enforce the law, chase thieves burglars and robbers, keep the peace, fight crime, respond to 999 calls, patrol car, handcuffs, protect the public, law and order, on the beat
policy-adviser: advise ministers, shape laws, politics and government, write briefings for politicians, think tank, develop government plans, draft policy
postal-worker: deliver letters, deliver post, sort mail, post round, letterboxes, Royal Mail, walk door to door with letters, sorting office
primary-school-teacher: teach young children, teach kids to read and write, junior school, teach infants and juniors, teach 6 7 8 9 or 10 year olds, phonics and times tables, own class of little kids, teach every subject
prison-officer: guard prisoners, work in a jail, inmates and cells, lock up criminals, keep order behind bars, prison wing, supervise convicts, warder
private-tutor: teach one to one, homework and exam revision, lessons at home, extra lessons after school, coach pupils for GCSEs, online tuition, help kids catch up in maths
probation-officer: supervise offenders, people leaving prison, stop reoffending, released criminals, help ex prisoners go straight, rehabilitate criminals, community service, parole, life after jail
production-manager: run a factory, output targets, in charge of manufacturing, manage factory shifts, production schedules
production-operative: work in a factory, assembly line, put products together, conveyor belt, operate factory machines, assemble parts, shop floor manufacturing
professional-sportsperson: play football, play sport for money, compete, athletics rugby tennis or boxing, be a footballer, Olympics, win medals and matches, play for a club, run swim or cycle in races, paid to play golf or cricket
project-manager: run projects, deadlines and budgets, keep a project on track, plan tasks and milestones, coordinate teams, deliver on time
project-support-officer: track project plans, schedules, project paperwork, help the project manager, risk logs
property-manager: rent out flats and houses, landlords and tenants, lettings, care for rented homes, collect rent, find tenants, tenancy agreements, arrange repairs for landlords
psychiatrist: doctor for mental illness, diagnose disorders of the mind, prescribe antidepressants, medication for mental disorders, treat schizophrenia, section patients
psychotherapist: talking therapy, trauma, emotional problems, phobias, explore childhood and feelings, CBT, overcome fears and panic attacks, PTSD, long term therapy
pub-manager: run a pub, own a bar, landlord of an inn, publican, cellar and bar staff
public-relations-officer: press releases, company reputation and image, deal with the media, publicity, get a brand in the news, talk to journalists and newspapers, handle bad press, spokesperson, media coverage, crisis statements
quality-inspector: check products for faults, factory standards, defects, test goods before they leave the factory, reject faulty items, measure parts, quality control, made properly
quantity-surveyor: cost of a building, construction budgets, calculate materials and labour, control spending on a build, how much a building will cost, value work and pay contractors
radiographer: take x rays, scan patients, MRI and ultrasound scans, pictures of broken bones, inside the body, CT scanner, medical imaging, x ray fractures, hospital scans, radiotherapy for cancer
rail-track-worker: repair railway lines, fix train tracks, lay rails and sleepers, maintain the railway at night, ballast and points
receptionist: front desk, greet visitors, answer the phone, check in hotel guests, book appointments, welcome people as they arrive, sign in visitors, switchboard, front of house, desk at a surgery or hotel
records-clerk: file documents, scan papers, keep files in order, archive paperwork, retrieve records
recruitment-consultant: find staff for companies, match people to jobs, interview candidates, headhunt, fill vacancies, employment agency, read CVs, place temps, find the right person for a job
refuse-collector: empty bins, collect rubbish, recycling, bin lorry, wheelie bins, dustcart, take away household waste, bin round, dustbins
religious-leader: lead a church, preach, worship and prayers, faith and God, mosque or temple, give sermons, lead a congregation, conduct weddings baptisms and funerals, vicar priest imam or rabbi, spiritual guidance, serve God, Bible
research-and-development-manager: lead new product development, innovation, manage scientists, turn inventions into products
research-scientist: do experiments, discover cures for diseases, cancer research, vaccines, make discoveries, test theories in a lab, publish papers, find new treatments, medical research
restaurant-manager: run a restaurant, run a cafe, in charge of waiters, manage a takeaway or bistro, front of house, open my own restaurant
retail-assistant: work in a shop, serve customers, sell clothes, help shoppers, shop floor, fitting rooms, high street store, tills and stock
retail-manager: run a shop, in charge of a supermarket, manage a store, boss of shop staff, department store, sales targets for a branch
retail-supervisor: lead shop floor staff, supervise tills, shop shift leader, key holder
road-worker: fix roads, fill potholes, lay tarmac, motorways and pavements, resurface streets, roadworks and cones, dig up the road, paint white lines, asphalt
roofer: fix roofs, tiles and slates, leaking roof, gutters, put roofs on houses, replace slates, flat roofs and felt, up on rooftops, lead flashing
sales-administrator: process orders, quotes, paperwork for the sales team, customer orders and invoices
sales-manager: lead a sales team, targets, in charge of reps, grow revenue, win big accounts
sales-representative: sell products to businesses, persuade people to buy, commission, deals, pitch to clients, travel round selling, cold calling, close a sale, win new customers, negotiate
scaffolder: put up scaffolding, poles and platforms around buildings, erect scaffold towers, tubes and boards, work at heights, metal frames for builders
school-administrator: school office, registers, school secretary, answer parents' calls, dinner money and admissions
secondary-school-teacher: teach teenagers, high school, teach a subject, teach GCSE and A level, teach maths science or history, teach 12 13 14 15 or 16 year olds, teach geography art or French, mark homework, comprehensive
security-officer: guard buildings, stop shoplifters and thieves, patrol at night, night watchman, protect shops and offices, check bags and passes, keep intruders out, gatehouse
senior-care-worker: lead carers, care plans, supervise care staff, give out medication in a care home
shelf-filler: stack shelves, supermarket stock, restock aisles, put products out, night shift in a supermarket, replenish
shopkeeper: own a shop, corner shop, market stall, run my own little shop, newsagent, village store, boutique, open a shop
social-researcher: surveys and opinions, study society, questionnaires and focus groups, how people live, research poverty and inequality, opinion polls
social-worker: protect children from abuse and neglect, vulnerable families, fostering and adoption, keep children safe at home, take children into care, safeguard people at risk, assess families, child protection, support vulnerable adults
software-developer: write code, make apps, build computer programs, coding, phone apps, program computers, Python Java and JavaScript, C# and .NET, create software, fix bugs in code, build systems, tech
software-tester: find bugs, test apps and games, check software works, try to break programs, report glitches and errors, quality assurance
solar-panel-installer: fit solar panels, power from the sun, renewable energy on roofs, put panels on roofs, photovoltaic, home batteries, green electricity
soldier: join the army, fight for my country, serve in the military, war and combat, defend the country, infantry, weapons and tanks, front line, go to war, peacekeeping, barracks
solicitor: give legal advice, contracts wills and divorce, represent clients in court, lawyer, help people with legal problems, sue for compensation, draw up contracts, custody disputes, advise people who are arrested, practise law
sound-engineer: record music in a studio, mix sound at concerts, produce songs, microphones, mixing desk, make bands sound good, speakers and audio, live sound, record singers, master tracks, sound for films
special-needs-teacher: teach disabled children, teach autistic pupils, dyslexia and learning difficulties, special school, teach children with additional needs, teach deaf or blind pupils, adapt lessons
special-needs-teaching-assistant: support autistic children in school, disabled pupils, one to one, help a child with extra needs in class, ADHD and autism support, special school helper
specialist-nurse: cancer or diabetes patients, expert nursing, nurse dying patients in a hospice, palliative care, chemotherapy, long term conditions
speech-and-language-therapist: help people talk, stammer stutter or lisp, children who cannot speak, swallowing, speak again after a stroke, speech problems, pronounce words, late talkers, lost voice, communication difficulties, say sounds clearly
sports-coach: coach football, train a team, train athletes, teach kids sport, teach swimming or tennis, run training sessions, tactics and drills, coach rugby netball or cricket, manage a football team, improve players, gymnastics or boxing coach
statistician: analyse numbers, surveys and probability, maths, averages and samples, official figures, design trials, census data
stock-controller: count stock, track inventory, stocktake, reorder goods, know what is in the warehouse
surgeon: operate on people, do operations, cut patients open, heart or brain transplants, perform surgery, scalpel, remove tumours and organs, replace hips, stitch people up, operating theatre
systems-administrator: keep servers running, user accounts, manage servers and backups, Linux and Windows, patches and permissions
systems-architect: design large computer systems, plan how software fits together, technical design, choose technologies
tailor: sew clothes, make suits and wedding dresses, alter and mend clothes, made to measure, take up hems, sewing machine, needle and thread, dressmaking, fit jackets and trousers, stitch fabric
tattoo-artist: do tattoos, draw on skin, ink and piercings, body art, ink people, design tattoos, permanent pictures on bodies, tattoo studio
tax-adviser: tax returns, pay less tax, deal with HMRC, inheritance tax and VAT, reduce a tax bill, self assessment
taxi-driver: drive people around, pick up passengers, cab fares, minicab, Uber, black cab, airport runs, take people home at night, give lifts for money
teaching-assistant: help the teacher, help children in class, classroom support, work in a school, listen to children read, support pupils in lessons, small groups, classroom helper
team-leader: in charge of a small team, supervise staff, lead a shift, organise rotas, motivate colleagues
telecoms-engineer: install broadband, phone lines, fibre cables, connect homes to the internet, climb telegraph poles, fix the internet connection, mobile masts, fit routers and wifi in homes, street cabinets
theme-park-attendant: run rides, rollercoasters, funfair, operate fairground rides, strap riders in, amusement park, roller coasters
therapy-assistant: help physios, rehab exercises, help patients practise exercises, support occupational therapists, walking aids
tiler: lay tiles, bathroom and kitchen walls, floors, grout, tile bathrooms, ceramic and mosaic, splashbacks, cut and stick tiles
town-planner: decide where houses get built, planning permission, design towns and cities, approve new developments, land use, planning applications, green belt, shape neighbourhoods, what can be built where
trading-standards-officer: fake goods, rogue traders and scams, protect consumers, counterfeit products, shops that cheat customers, unsafe toys, underage sales, weights and measures
train-conductor: check tickets on trains, rail passengers, train guard, sell tickets on board, announcements and doors, fare dodgers
train-driver: drive trains, underground and trams, drive the tube, locomotive cab, freight and passenger trains, railway
transport-manager: run a fleet of lorries, plan deliveries, logistics, schedule drivers, organise haulage, routes and vehicles, move goods around the country
transport-planner: reduce traffic, plan bus routes and cycle lanes, ease congestion, traffic jams, design road layouts, improve public transport
training-officer: train staff, run workshops at work, teach employees new skills, induction courses, staff development, corporate training
travel-agent: book holidays, plan trips, sell flights and hotels, arrange holidays for people, package tours and cruises, honeymoons, recommend destinations, itineraries
tree-surgeon: cut down trees, climb trees, prune branches, chainsaw, fell dangerous trees, lop branches, ropes and harness, remove stumps, care for trees
tv-and-film-producer: make films, make TV programmes, direct movies, documentaries, organise a film shoot, put together television shows, raise money for movies, behind the scenes in TV
university-lecturer: teach at university, give lectures, academic research, professor, teach degree students, supervise dissertations, undergraduates, seminars
ux-designer: make apps easy to use, design how websites look, screens, user friendly websites, wireframes and prototypes, app layout and buttons, test designs with users, interfaces
vehicle-body-repairer: fix dents and scratches, spray paint cars, crashed cars, panel beating, repair bodywork after accidents, respray, bumpers and wings, smashed cars
vet: treat sick animals, animal doctor, operate on pets, injured horses, make poorly pets better, vaccinate cats and dogs, treat farm animals, put animals to sleep, give pets injections, surgery on animals, neuter
veterinary-nurse: help the vet, care for sick pets, poorly animals, nurse animals after operations, hold pets for treatment, animal hospital, give animals medicine
visual-merchandiser: shop window displays, dress mannequins, arrange products in store, make shops look attractive, window dressing, store layout
waiter: serve food, take orders in a restaurant, wait tables, bring meals to tables, serve diners, carry plates, tips, menus and bills, work in a cafe
warehouse-manager: run a warehouse, depot, in charge of a distribution centre, manage pickers, storage and dispatch
warehouse-operative: pick and pack orders, load and unload boxes, pick items from shelves, distribution centre, goods in, scan and move stock, Amazon orders
web-developer: build websites, make web pages, online shops, code websites, HTML and CSS, create sites for businesses, front end, WordPress
welder: join metal, melt steel with a torch, fabricate, fuse metal together, MIG and TIG, sparks and a mask, weld pipes and ships, metalwork
wind-turbine-technician: fix wind turbines, offshore wind farms, renewable energy, climb turbines, service blades, windmills at sea, wind power, green energy
window-cleaner: wash windows, clean glass on tall buildings, ladder and squeegee, window round, water fed pole, clean skyscraper windows
window-fitter: fit windows and doors, double glazing, replace broken glass, install uPVC frames, conservatories, glazier, put in new panes
work-coach: help unemployed people find jobs, jobcentre, back into work, CVs, help people get a job, universal credit claimants, jobseekers, interview practice, get people off benefits, out of work
workplace-assessor: assess apprentices, mark portfolios, watch trainees at work, sign off NVQs, judge competence
writer: write books, stories and novels, poems, scripts for films, author, write fiction, children's books, get published, make up stories, plays and poetry, creative writing
youth-worker: help teenagers, young people in trouble, youth club, gangs
zookeeper: feed zoo animals, care for wild animals, lions tigers elephants and monkeys, penguins and reptiles, safari park, work at a zoo, clean enclosures, exotic animals, giraffes gorillas and bears, big cats, snakes, breed endangered animals
