# How someone who does not know a job's name might put it, by the id of its guide. AI-written, and never shown.
accountant: company accounts, tax returns, audit the books, business finances, profit and loss, numbers and money
accounting-technician: help with accounts, VAT returns, balance figures
actor: act on stage, star in films, be on TV, perform in plays, theatre and musicals, voices for characters
actuary: calculate risk, insurance and pensions maths, probability, how long people live
administrator: office paperwork, filing and emails, type letters, desk work
adult-care-worker: care for old people, elderly at home, wash dress and feed, care home residents, disabled adults
advice-worker: benefits and debt advice, know their rights, fill in forms, money problems
aerospace-engineer: design planes, build rockets, satellites and spacecraft, jet engines
air-conditioning-engineer: fix fridges and freezers, keep buildings cool, cold rooms, ventilation
air-traffic-controller: guide planes, land and take off, airport control tower, radar, talk to pilots
aircraft-engineer: fix planes, repair helicopters, safe to fly, hangar
airline-pilot: fly planes, cockpit, passenger jets, fly around the world
alarm-installer: fit burglar alarms, put up security cameras, smoke and fire alarms
ambulance-care-assistant: drive patients to hospital appointments, drive an ambulance
animal-care-worker: care for animals, rescue dogs and cats, shelter and kennels, stray and abandoned pets, rehome
animator: make cartoons, bring drawings to life, 3D characters, special effects for films
appliance-repair-engineer: fix washing machines, mend ovens and dishwashers, cookers and tumble dryers
architect: design buildings, design houses, draw plans, extensions and skyscrapers
armed-forces-officer: lead soldiers, command troops, army navy or air force
artist: paint pictures, draw and sell art, sculptures and portraits, gallery
audiologist: test hearing, fit hearing aids, ears and balance, deaf people, tinnitus
baggage-handler: load luggage on planes, suitcases and bags, airport
baker: make bread, bake cakes, pastries and pies, dough
bank-customer-adviser: work in a bank, open accounts, branch counter, building society
bar-supervisor: in charge of bar staff, run a bar shift
barber: cut men's hair, trim beards, shaves and fades
barista: make coffee, coffee shop, lattes and hot drinks, cafe
barrister: argue cases in court, defend people accused of crime, prosecute criminals, judge and jury, trials
bartender: serve drinks, pull pints, mix cocktails, behind a bar, pub
beauty-therapist: facials and waxing, skin treatments, eyebrows and eyelashes, spa and salon, pamper
biologist: study living things, cells and genes, plants animals and bacteria, DNA
biomedical-scientist: test blood samples, hospital lab, diagnose disease, tissue under a microscope
bookkeeper: keep the books, receipts and invoices, small business accounts, money in and out
border-force-officer: check passports, stop smuggling, customs at airports and ports, immigration, search luggage for drugs
bricklayer: lay bricks, build walls, build houses, mortar
builder: build houses, extensions and loft conversions, renovate homes, do up houses
building-surveyor: inspect houses before buying, check buildings for damp and cracks, defects
bus-driver: drive a bus, drive a coach, passengers on a route
business-analyst: improve how a company works, gather requirements, map processes
business-banking-manager: lend money to companies, business loans, run a bank branch
butcher: cut meat, sell meat, make sausages, carcasses and joints
buyer: buy stock for shops, choose products to sell, negotiate with suppliers, order supplies
cabin-crew: serve passengers on planes, food and drinks on flights, work on a plane, travel the world
cad-technician: technical drawings on a computer, blueprints, 3D models of parts
call-centre-agent: answer phones, customer calls, helpline and headset
call-centre-supervisor: lead a phone team, listen to calls
camera-operator: film things, shoot video, film TV shows, behind the camera
car-salesperson: sell cars, showroom and dealership, test drives
car-valeter: wash cars, clean and polish vehicles, detailing
care-home-manager: run a care home, in charge of a nursing home, old people's home
careers-adviser: help people choose a career, decide what job to do, advise students on their future
caretaker: care for a school building, lock up, small repairs, block of flats
carpenter: make things from wood, fit doors and stairs, fit kitchens, shelves and floors
catering-manager: run a canteen, food for events, plan menus
cctv-operator: watch security cameras, monitor screens, control room
charity-fundraiser: raise money for charity, donations, good causes, sponsors
checkout-operator: work on the till, scan shopping, supermarket payments
chef: cook food in a restaurant, make meals, kitchen, create dishes
chemist: mix chemicals, develop new medicines, experiments in a lab, invent materials
chief-executive: run a big company, be the boss, head of an organisation
childminder: care for children in my own home, mind kids while parents work, school runs
childrens-home-worker: children in care, kids who cannot live with their family, residential home
childrens-nurse: care for sick children, ill babies in hospital, premature babies, children's ward
civil-engineer: design bridges, build roads and tunnels, dams and flood defences, structures
civil-servant: work for the government, public services, department
cleaner: clean offices, clean houses, mop and hoover floors, dust and tidy, toilets
cleaning-supervisor: in charge of cleaners, cleaning rotas
clinical-psychologist: understand the mind, how people think and behave, assess mental health, therapy
company-secretary: board meetings, governance, advise directors
compliance-officer: make sure a company follows the rules, money laundering, regulations
construction-labourer: work on a building site, carry materials, dig and mix cement, manual work
construction-project-manager: oversee building projects, on time and budget
construction-site-manager: run a building site, in charge of builders
construction-supervisor: lead a gang on site, oversee trades
content-creator: make videos online, post on social media, YouTube TikTok and Instagram, podcasts and blogs, stream
conveyancer: legal side of buying a house, property paperwork, contracts and deeds
cook: make school dinners, cook meals, canteen or cafe
council-officer: work for the council, local government services
counsellor: listen to people's problems, talk about feelings, grief and bereavement, couples and relationships, anxiety and depression
countryside-ranger: care for national parks, protect nature reserves, footpaths and wildlife, outdoors
crane-operator: drive a crane, lift heavy loads, high cab
credit-controller: chase unpaid bills, collect debts, money owed, late payments
customer-service-adviser: deal with complaints, help customers, answer questions, refunds
customer-service-manager: lead a complaints team, keep customers happy
cyber-security-analyst: stop hackers, protect computers from attacks, keep data safe online, viruses and scams, hacking
cycle-mechanic: fix bikes, repair bicycles, punctures and gears
dancer: dance on stage, ballet, music videos and shows
data-analyst: find patterns in numbers, spreadsheets charts and graphs, trends, dashboards
data-engineer: build data pipelines, move and store big data
data-entry-clerk: type information into a computer, typing, update records
data-scientist: artificial intelligence, machine learning, teach computers, predict from data
database-administrator: care for databases, SQL, back up data
delivery-driver: deliver parcels, drive a van, drop off packages, takeaways and shopping
dental-hygienist: clean teeth, scale and polish, healthy gums
dental-nurse: help the dentist, sterilise instruments, dental surgery
dental-technician: make false teeth, dentures crowns and braces
dentist: fix teeth, fillings, pull teeth out, toothache, mouths
devops-engineer: cloud servers, deploy software, automate releases
dietitian: advise what to eat, healthy eating, diets and meal plans, lose weight, food allergies
dispensing-optician: fit glasses, choose frames and lenses
district-nurse: visit patients at home, dress wounds in the community
doctor: treat sick people, diagnose illness, cure diseases, hospital medicine, save lives
dog-groomer: wash dogs, cut dogs' hair, trim fur and claws, bath pets
door-supervisor: nightclub door, check ID, stop fights in pubs and clubs, throw people out
driving-instructor: teach people to drive, driving lessons, learners pass their test
early-years-educator: care for toddlers, young children in a nursery, learn through play
early-years-teacher: teach under fives, reception class, preschool
ecologist: study wildlife, protect habitats, endangered species, survey bats birds and newts
economist: study the economy, inflation and markets, forecast prices
editor: check books before publishing, correct writing, proofread spelling and grammar mistakes, magazines
education-adviser: inspect schools, improve teaching, curriculum
electrical-engineer: design power systems, electricity grid, generators and motors
electrician: wire houses, fit lights and sockets, fix electrics, rewire, fuse boxes and plugs
electronics-engineer: design circuit boards, microchips, gadgets
emergency-call-handler: answer 999 calls, send ambulances and police, emergency phone
engineering-technician: build and test prototypes, help engineers
english-language-teacher: teach English abroad, foreign students, refugees and migrants
environmental-consultant: fight climate change, cut pollution and carbon, save the planet, make companies greener
environmental-health-officer: inspect restaurants, check kitchens are clean, food hygiene ratings, noise complaints
estate-agent: sell houses, show people around homes, value property, viewings
estimator: price building jobs, quotes and tenders, cost of materials
events-manager: plan parties, organise weddings, festivals concerts and conferences
exam-invigilator: watch students in exams, stop cheating
facilities-manager: keep buildings running, manage office premises
family-support-worker: help struggling families, support parents at home, parenting
farm-worker: work on a farm, drive tractors, milk cows, pick fruit and vegetables, feed sheep and pigs
farmer: grow crops, grow food, raise cows and sheep, run a farm, keep chickens
fashion-designer: design clothes, dresses and outfits, catwalk, clothing brand
finance-assistant: process invoices, pay bills, expenses
finance-manager: company budgets, in charge of money
financial-adviser: help people invest money, pensions and savings, plan for retirement
financial-analyst: stocks and shares, investments, stock market, forecasts
firefighter: put out fires, rescue people from burning buildings, fire engine, save lives
florist: arrange flowers, make bouquets, sell flowers, wreaths
food-factory-worker: make food in a factory, pack sandwiches
food-technologist: invent new foods, develop recipes and flavours, taste products
forensic-scientist: crime scene evidence, fingerprints and DNA, solve crimes with science
forklift-driver: drive a forklift, move pallets, load lorries
funeral-director: arrange funerals, care for dead bodies, burials and cremations, grieving families, coffins
furniture-maker: make tables and chairs, wooden cabinets, restore furniture
further-education-teacher: teach at a college, teach adults, teach my trade
games-developer: make video games, code computer games, consoles
gardener: grow plants and flowers, mow lawns, cut hedges, weed gardens, landscaping and patios
gas-engineer: fix boilers, central heating, gas leaks, radiators and cookers
gp-practice-manager: run a doctors' surgery, health centre
gp: family doctor, see patients at a local surgery, prescribe
graphic-designer: design logos, posters and leaflets, branding and packaging, book covers
groundsperson: care for sports pitches, cut grass, golf course, football and cricket grounds
groundworker: dig foundations, lay drains, trenches and kerbs
gym-instructor: work in a gym, lead exercise classes, show how to use weights
hairdresser: cut hair, colour and style hair, dye, salon
handyperson: odd jobs, fix things around the house, DIY, flat pack
head-chef: run a kitchen, create menus, in charge of cooks
head-teacher: run a school, in charge of teachers
health-and-safety-adviser: prevent accidents at work, keep workers safe, risk assessments, safe workplaces
health-service-manager: run a hospital, manage NHS services
health-visitor: visit new mums and babies at home, child development checks
healthcare-assistant: help nurses on a ward, wash and feed patients, work in a hospital
heat-pump-installer: fit heat pumps, green heating
higher-level-teaching-assistant: cover lessons, take a class
hospital-porter: move patients around a hospital, push beds and wheelchairs, trolleys
hotel-manager: run a hotel, guests, bed and breakfast
housekeeper: clean hotel rooms, make beds, laundry and towels
housing-officer: help homeless people find a home, council tenants, somewhere to live
human-resources-assistant: staff records, contracts for new starters
human-resources-manager: hire and fire, staff policies
human-resources-officer: hire staff, employee problems, grievances and disputes at work
insurance-broker: sell insurance, find the best cover
insurance-claims-handler: insurance claims, pay out after accidents and damage
interior-designer: design rooms, inside of houses, choose furniture and colours, decorate homes
interpreter: translate languages, speak another language, sign for deaf people
it-director: in charge of technology, IT strategy
it-manager: run an IT team, company computers
it-project-manager: lead software projects, agile delivery
it-support-technician: fix computers, help with computer problems, laptops and printers, reset passwords
journalist: report the news, write for newspapers, interview people, investigate stories, articles
kitchen-assistant: wash dishes, wash pots, peel and chop vegetables, help in a kitchen
laboratory-technician: work in a lab, test samples, set up experiments
learning-disability-support-worker: help disabled adults live independently, autistic people, learning difficulties
learning-mentor: pupils with behaviour problems, attendance, struggling at school
legal-executive: wills and probate, lawyer without a degree
legal-secretary: type legal documents, admin in a law firm
leisure-centre-manager: run a gym, run a sports centre, swimming pool
librarian: run a library, help people find books and information
library-assistant: lend books, shelve books, work in a library
lifeguard: keep swimmers safe, save people from drowning, watch the pool, beach rescue
lorry-driver: drive big trucks, transport goods long distance, haulage and freight
lunchtime-supervisor: watch children at lunch, school playground
machinist: cut metal parts, lathes and milling machines, precision
maintenance-engineer: fix factory machines, keep machinery running, breakdowns
make-up-artist: do make up, make up for films and brides, faces, prosthetics and wigs
management-consultant: advise companies how to improve, business strategy
manufacturing-engineer: design production lines, efficient factories, robots and automation
marketing-director: head of marketing, brand strategy
marketing-executive: promote products, advertise online, social media for brands, campaigns
marketing-manager: plan advertising campaigns, build a brand
massage-therapist: give massages, rub sore muscles, help people relax, backs and shoulders
maternity-support-worker: help midwives, new mums, breastfeeding
mechanical-engineer: design machines, design engines and cars, moving parts, invent things
medical-secretary: type doctors' letters, book hospital appointments
mental-health-nurse: care for people with mental illness, psychiatric ward, crisis
mental-health-support-worker: support people with mental health problems, recovery
midwife: deliver babies, help women give birth, pregnant mums, pregnancy and labour
mortgage-adviser: help people borrow to buy a house, home loans, first time buyers
motor-mechanic: fix cars, repair engines and brakes, garage, service vehicles
museum-assistant: work in a museum, exhibitions and galleries, historic objects
musician: play an instrument, sing in a band, write songs, gigs and orchestras, guitar or piano
nail-technician: do nails, paint nails, manicures and pedicures, acrylics and gels
nanny: care for a family's children in their home, babysit, live in
network-engineer: connect computers, routers and wifi, set up networks
nurse-practitioner: nurse who diagnoses and prescribes
nurse: care for sick people, patients in hospital, give injections and medicine, wards
nursery-manager: run a nursery, in charge of daycare
nursery-practitioner: care for babies and toddlers, play with little children, daycare, nappies
nursing-associate: support nurses, basic clinical care
occupational-therapist: everyday tasks after illness, adapt homes for disabled people, regain independence, stroke
office-manager: run an office, in charge of admin
operating-department-practitioner: help in operations, assist surgeons, operating theatre, anaesthetic
operations-manager: daily running of a business
optical-assistant: sell glasses, work in an opticians
optometrist: test eyes, check eyesight, prescribe glasses and contact lenses
osteopath: treat bad backs, back and neck pain, joints spine and bones
outdoor-activities-instructor: teach climbing and kayaking, adventure sports, lead hikes up mountains, sailing surfing and skiing
packer: pack boxes, wrap and label goods
painter-and-decorator: paint walls, paint houses, hang wallpaper
paralegal: help lawyers, research cases, law firm
paramedic: work on an ambulance, medical emergencies, first at accidents, save lives, 999
payroll-administrator: pay wages, payslips and salaries, staff get paid
personal-assistant: manage the boss's diary, book meetings and travel
personal-trainer: help people get fit, lose weight, workouts and exercise plans, build muscle
pharmacist: give out prescriptions, advise on medicines, chemist shop
pharmacy-assistant: chemist counter, hand out prescriptions
pharmacy-technician: prepare prescriptions, count and label tablets
phlebotomist: take blood, blood tests, needles and veins
photographer: take photos, take pictures, weddings and portraits, camera
physicist: study the universe, atoms and particles, energy and forces, lasers
physiotherapist: recover from injuries, help people walk again, exercises for muscles and joints, sports injuries, rehab
plant-operator: drive diggers, bulldozers and dumpers, heavy machines on site
plasterer: smooth walls, skim ceilings, render
playworker: after school club, holiday camps, play games with children
plumber: fix pipes, leaking taps, unblock toilets and sinks, fit bathrooms and showers, water
podiatrist: care for feet, treat foot problems, toenails corns and verrucas
police-community-support-officer: patrol the neighbourhood, antisocial behaviour
police-officer: catch criminals, arrest people, solve crimes, keep streets safe, enforce the law
policy-adviser: advise ministers, shape laws, politics and government
postal-worker: deliver letters, deliver post, sort mail
primary-school-teacher: teach young children, teach kids to read and write, junior school
prison-officer: guard prisoners, work in a jail, inmates and cells
private-tutor: teach one to one, homework and exam revision, lessons at home
probation-officer: supervise offenders, people leaving prison, stop reoffending, released criminals
production-manager: run a factory, output targets
production-operative: work in a factory, assembly line, put products together
professional-sportsperson: play football, play sport for money, compete, athletics rugby tennis or boxing
project-manager: run projects, deadlines and budgets
project-support-officer: track project plans, schedules
property-manager: rent out flats and houses, landlords and tenants, lettings
psychiatrist: doctor for mental illness, diagnose disorders of the mind
psychotherapist: talking therapy, trauma, emotional problems, phobias
pub-manager: run a pub, own a bar
public-relations-officer: press releases, company reputation and image, deal with the media, publicity
quality-inspector: check products for faults, factory standards, defects
quantity-surveyor: cost of a building, construction budgets
radiographer: take x rays, scan patients, MRI and ultrasound scans, pictures of broken bones, inside the body
rail-track-worker: repair railway lines, fix train tracks
receptionist: front desk, greet visitors, answer the phone, check in hotel guests, book appointments
records-clerk: file documents, scan papers
recruitment-consultant: find staff for companies, match people to jobs, interview candidates, headhunt
refuse-collector: empty bins, collect rubbish, recycling, bin lorry
religious-leader: lead a church, preach, worship and prayers, faith and God, mosque or temple
research-and-development-manager: lead new product development, innovation
research-scientist: do experiments, discover cures for diseases, cancer research, vaccines
restaurant-manager: run a restaurant, run a cafe
retail-assistant: work in a shop, serve customers, sell clothes
retail-manager: run a shop, in charge of a supermarket
retail-supervisor: lead shop floor staff
road-worker: fix roads, fill potholes, lay tarmac, motorways and pavements
roofer: fix roofs, tiles and slates, leaking roof, gutters
sales-administrator: process orders, quotes
sales-manager: lead a sales team, targets
sales-representative: sell products to businesses, persuade people to buy, commission, deals
scaffolder: put up scaffolding, poles and platforms around buildings
school-administrator: school office, registers
secondary-school-teacher: teach teenagers, high school, teach a subject
security-officer: guard buildings, stop shoplifters and thieves, patrol at night
senior-care-worker: lead carers, care plans
shelf-filler: stack shelves, supermarket stock
shopkeeper: own a shop, corner shop, market stall
social-researcher: surveys and opinions, study society
social-worker: protect children from abuse and neglect, vulnerable families, fostering and adoption
software-developer: write code, make apps, build computer programs, coding, phone apps
software-tester: find bugs, test apps and games
solar-panel-installer: fit solar panels, power from the sun, renewable energy on roofs
soldier: join the army, fight for my country, serve in the military, war and combat
solicitor: give legal advice, contracts wills and divorce, represent clients in court
sound-engineer: record music in a studio, mix sound at concerts, produce songs, microphones
special-needs-teacher: teach disabled children, teach autistic pupils, dyslexia and learning difficulties
special-needs-teaching-assistant: support autistic children in school, disabled pupils, one to one
specialist-nurse: cancer or diabetes patients, expert nursing
speech-and-language-therapist: help people talk, stammer stutter or lisp, children who cannot speak, swallowing, speak again after a stroke
sports-coach: coach football, train a team, train athletes, teach kids sport, teach swimming or tennis
statistician: analyse numbers, surveys and probability, maths
stock-controller: count stock, track inventory
surgeon: operate on people, do operations, cut patients open, heart or brain transplants
systems-administrator: keep servers running, user accounts
systems-architect: design large computer systems
tailor: sew clothes, make suits and wedding dresses, alter and mend clothes
tattoo-artist: do tattoos, draw on skin, ink and piercings, body art
tax-adviser: tax returns, pay less tax
taxi-driver: drive people around, pick up passengers, cab fares
teaching-assistant: help the teacher, help children in class, classroom support, work in a school
team-leader: in charge of a small team, supervise staff
telecoms-engineer: install broadband, phone lines, fibre cables, connect homes to the internet
theme-park-attendant: run rides, rollercoasters, funfair
therapy-assistant: help physios, rehab exercises
tiler: lay tiles, bathroom and kitchen walls, floors, grout
town-planner: decide where houses get built, planning permission, design towns and cities
trading-standards-officer: fake goods, rogue traders and scams, protect consumers
train-conductor: check tickets on trains, rail passengers
train-driver: drive trains, underground and trams
transport-manager: run a fleet of lorries, plan deliveries, logistics
transport-planner: reduce traffic, plan bus routes and cycle lanes
training-officer: train staff, run workshops at work
travel-agent: book holidays, plan trips, sell flights and hotels
tree-surgeon: cut down trees, climb trees, prune branches, chainsaw
tv-and-film-producer: make films, make TV programmes, direct movies, documentaries
university-lecturer: teach at university, give lectures, academic research
ux-designer: make apps easy to use, design how websites look, screens
vehicle-body-repairer: fix dents and scratches, spray paint cars, crashed cars
vet: treat sick animals, animal doctor, operate on pets, injured horses
veterinary-nurse: help the vet, care for sick pets, poorly animals
visual-merchandiser: shop window displays, dress mannequins
waiter: serve food, take orders in a restaurant, wait tables
warehouse-manager: run a warehouse, depot
warehouse-operative: pick and pack orders, load and unload boxes
web-developer: build websites, make web pages, online shops
welder: join metal, melt steel with a torch, fabricate
wind-turbine-technician: fix wind turbines, offshore wind farms, renewable energy
window-cleaner: wash windows, clean glass on tall buildings
window-fitter: fit windows and doors, double glazing, replace broken glass
work-coach: help unemployed people find jobs, jobcentre, back into work, CVs
workplace-assessor: assess apprentices, mark portfolios
writer: write books, stories and novels, poems, scripts for films
youth-worker: help teenagers, young people in trouble, youth club, gangs
zookeeper: feed zoo animals, care for wild animals, lions tigers elephants and monkeys, penguins and reptiles, safari park
