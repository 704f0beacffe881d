# The same as jobs.yaml, for well-known jobs that have no guide, by their published titles.
Accident investigator: find the cause of crashes, examine wreckage, air rail and road disasters
Acoustic engineer: reduce noise, soundproof buildings, how concert halls sound
Acrobat: circus tricks, trapeze and tightrope, tumble and juggle
Activities coordinator: games and outings for care home residents, keep old people active, bingo and crafts
Acupuncturist: treat pain with fine needles, Chinese medicine, pressure points, put needles in the body, alternative therapy for headaches and aches
Admissions officer: handle university applications, offer places to students
Adult education tutor: teach adults reading writing and maths, community classes, literacy
Advertising account executive: run ad campaigns for clients, advertising agency, TV commercials
Advocacy worker: speak up for vulnerable people, make sure patients are heard, represent their wishes
Aerial installer: fit TV aerials, put up satellite dishes
Agricultural engineer: fix tractors, repair combine harvesters, farm machinery, service balers and ploughs, design equipment for farms
Agronomist: advise farmers on crops, improve yields, soil and fertiliser, crop science, help crops grow better, plant pests and diseases, what to sow in each field, bigger harvests
Aircraft dispatcher: turn planes round, check loading and fuel, get flights away on time
Airport security officer: scan hand luggage, search passengers before flights, metal detectors, x ray bags at the airport, pat down travellers, confiscate liquids
Ambassador: head of an embassy, speak for the nation overseas
Anaesthetist: put patients to sleep for operations, numb pain, knock patients out before surgery, keep people unconscious, epidurals, sedation, put people under, keep patients asleep during an operation, doctor for pain relief, wake patients up
Animal behaviourist: why pets misbehave, aggressive or anxious dogs, animal psychology, fix barking and biting, understand what pets are feeling, calm nervous animals
Animal physiotherapist: rehab for injured dogs and horses, animal exercises and hydrotherapy
Animal trainer: teach animals tricks, train animals for films
Animal welfare inspector: investigate cruelty to animals, rescue neglected pets, RSPCA, mistreated animals
Anthropologist: study cultures and tribes, human origins, customs of other peoples, live with remote communities, how humans evolved, rituals and traditions
Antique dealer: buy and sell old things, vintage furniture, trade collectables, old valuables, curios and heirlooms, hunt for bargains at auctions, antique shop, second hand treasures
Aquarist: care for fish in tanks, feed sharks and rays, work at an aquarium
Archaeologist: dig up the past, ancient ruins and bones, old things from history, excavate Roman remains, buried artefacts and treasure, old pottery and coins, lost civilisations, tombs and mummies, digs, uncover ancient sites, unearth skeletons, trowel and trench, find things buried in the ground
Architectural technologist: technical building drawings, construction details
Archivist: keep old documents, historical records, preserve manuscripts and letters, record office, catalogue old papers and maps, care for historic documents, store and sort old photographs, parish registers
Armourer: maintain guns and weapons, gunsmith
Aromatherapist: essential oils, heal with scents
Art dealer: buy and sell paintings, run an art gallery, represent artists
Art director: visual style of adverts, lead designers, creative ideas for campaigns
Art historian: study old paintings, tell real art from forgeries, history of artists
Art teacher: teach drawing and painting
Art therapist: heal through painting and drawing, use art to express feelings, help people with mental illness through art, creative therapy for trauma
Asbestos remover: strip asbestos from buildings, hazardous materials
Astronaut: go to space, fly rockets, moon, travel into orbit, space station, walk on Mars, spaceship
Astronomer: study stars and planets, space and galaxies, telescopes, look at the night sky, black holes and comets, solar system, observatory, explore the universe, discover new planets, stargazing, search for alien life, observe the sun and moon
Astrophysicist: physics of stars, how the universe began, big bang and dark matter
Au pair: live with a family abroad, mind their children
Auctioneer: sell to the highest bidder, value antiques, run auctions, take bids, gavel and lots, saleroom, sell paintings livestock or houses at auction, bring down the hammer, bidding
Auditor: check company accounts, spot fraud, inspect the books, verify financial statements, check figures are honest, make sure accounts are correct, examine a firm's finances, independent review
Auto electrician: car wiring, vehicle electrics and batteries
Automotive engineer: design cars, develop electric vehicles, test new car models
Avionics technician: aircraft electronics and wiring, cockpit instruments
Bailiff: seize goods for unpaid debts, repossess property, evict tenants, collect court fines, knock on doors for money owed, take belongings from debtors, enforce court orders, clamp and remove cars
Ballet dancer: dance on pointe, ballerina
Bathroom fitter: install showers baths and toilets, new bathrooms
Beekeeper: keep bees, make honey, hives, care for bee colonies, collect honey and beeswax, bee suit and smoker, apiary, swarms and queens
Benefits Officer: decide benefit claims, calculate housing benefit
Bereavement counsellor: help people cope when a loved one dies, grief
Betting shop manager: take bets, set odds, bookies, gambling on horses
Bid writer: write tenders, proposals to win contracts, funding applications
Bingo caller: call out numbers, bingo hall
Biochemist: chemistry of living cells, proteins and enzymes
Biomedical engineer: design medical devices, artificial organs and implants, maintain hospital equipment, invent machines for hospitals, pacemakers and scanners, bionic limbs
Blacksmith: forge iron, hammer hot metal, swords and gates, anvil and furnace, wrought iron, make knives, shape metal with fire, heat and bend steel, railings and tools, work in a forge
Blogger: write a blog, post articles online about travel or food
Boatbuilder: build boats, repair yachts and hulls, narrowboats, boatyard, wooden and fibreglass boats, make canoes and sailing dinghies
Body piercer: pierce ears and noses, body piercing
Bodyguard: protect famous people, celebrities and VIPs, keep important people safe, guard politicians and royalty, personal protection, personal security for the rich, escort clients, take a bullet
Bomb disposal technician: defuse bombs, clear landmines, make explosives safe
Bookbinder: bind books by hand, repair old books, leather covers, sew pages together, rebind and restore damaged books
Bookseller: work in a bookshop, sell and recommend books
Botanist: study plants, plant science, identify wild flowers, mosses ferns and fungi, discover plant species, research trees and seeds, botanic garden, rare plants
Brand manager: care for a brand's image, how a product is seen
Brewer: make beer, ale and lager, brew craft beer, hops and malt, ferment cider, brewery, ferment barley, real ale, beer recipes
Building control officer: check buildings are safe, building regulations, inspect and sign off building work, approve extensions, make sure new houses meet standards, dangerous structures, building inspector
Bursar: manage a school's money, school budget and finances, fees and accounts at a college
Butcher's assistant: help on a meat counter
Butler: serve a wealthy household, run a mansion, wait on a rich family, servant, head of the household staff, answer the door and serve dinner, stately home, valet
Cabinet maker: make fine wooden furniture, drawers and cupboards
Cable jointer: join underground power cables
Cake decorator: ice cakes, wedding and birthday cakes, sugar flowers, cupcakes, pipe icing, fondant and buttercream, design celebration cakes
Calligrapher: beautiful handwriting, lettering for invitations
Campaign manager: run election campaigns, organise petitions and protests
Camping ground manager: run a campsite, caravan and holiday park, tents and pitches
Candle maker: make candles, pour scented wax
Car park attendant: park cars, collect parking fees
Cardiac physiologist: test hearts, ECG, check pacemakers
Cardiologist: heart doctor, treat heart disease, doctor for chest pain and heart attacks, fit stents, heart specialist
Carpet cleaner: shampoo carpets and sofas, remove stains
Carpet fitter: lay carpets, underlay and lino
Cartographer: make maps, draw maps, chart the land, atlases, Ordnance Survey, digital mapping, design road maps and charts, map the world, satellite images and sat nav
Cartoonist: draw comic strips, caricatures, funny drawings, manga
Casino manager: run a casino, gaming floor
Casting director: choose actors for parts, hold auditions, find the cast for films and TV, pick who gets the role
Catering assistant: serve in a canteen, dish up school dinners, make sandwiches
Celebrant: lead wedding ceremonies, non religious funerals, naming ceremonies, marry couples, officiate, write vows
Chaplain: spiritual care in hospitals and prisons, pray with patients or soldiers, comfort the dying, religious support, padre
Chauffeur: drive rich people, limousines, private driver, drive executives in luxury cars, wedding cars
Cheese maker: make cheese, turn milk into cheddar, dairy and butter
Chemical engineer: turn raw materials into products, refineries and chemical plants, make fuel at scale
Child psychologist: children's emotions and behaviour, how children think
Chimney sweep: clean chimneys and flues, soot, fireplaces and wood burners, sweep out fireplaces, brushes and rods, clear nests from flues
Chiropodist: cut toenails, treat corns and sore feet
Chiropractor: crack backs, adjust the spine, click joints into place, treat back and neck pain by hand, realign bones
Chocolatier: make chocolates, truffles, temper cocoa
Choir master: lead a choir, rehearse singers
Choreographer: make up dances, dance routines, create dance steps, plan moves for shows and music videos, teach routines to dancers, invent dances for stage and screen
Circus performer: juggle, fire eating and stilts, big top
Civil enforcement officer: give parking tickets, fine badly parked cars, yellow lines, traffic warden, patrol streets for illegal parking, penalty notices on windscreens, parking meters
Clay potter: make pots from clay, mugs and bowls, throw clay on a wheel, ceramics, kiln and glaze, vases and plates
Climate scientist: study global warming, ice caps and climate change
Clinical coder: turn patient notes into codes, hospital records
Clinical research associate: run drug trials, test new medicines on people, trial volunteers
Clock Repairer: mend antique and grandfather clocks
Clothing pattern cutter: make templates for clothes, cut fabric
Clown: make children laugh, circus, red nose and balloons
Coal miner: dig coal, work underground, mine for ore
Coastguard: rescue people at sea, lifeboats and cliffs, search for missing boats, ships in distress, save sailors, coast rescue, coordinate sea rescues, answer mayday calls, people cut off by the tide
Cognitive behavioural therapist: change negative thoughts, treat anxiety and phobias
Comedian: make people laugh, tell jokes, stand up comedy, be funny on stage, sketches, write and perform jokes, comedy clubs, panel shows
Commentator: describe live sport, talk over football matches, pundit, call the action on radio and TV, say what is happening in a race or game
Community care coordinator: arrange care visits, carers' rotas
Community development worker: bring neighbours together, improve a local area, community projects
Composer: write music, film scores and soundtracks, symphonies, tunes for games, create melodies, orchestral pieces, theme tunes and background music
Concierge: help hotel guests with bookings, lobby of luxury flats
Confectioner: make sweets, fudge and toffee
Conservator: restore old paintings, repair works of art, preserve museum objects, clean artefacts, mend damaged artworks, save ancient objects from decay, tapestries and statues
Copywriter: write adverts, slogans and words for brands, write catchy text to sell things, wording for websites, jingles and taglines, think up advert ideas, product descriptions, persuasive writing, marketing copy
Coroner: hold inquests, investigate sudden or unexplained deaths, rule on how someone died, suspicious deaths, cause of death
Cosmetic chemist: invent make up and shampoo, formulate skin creams
Costume designer: outfits for films and theatre, make costumes for actors, period clothes for plays, stage wardrobe, design what characters wear, dress the cast, sew outfits for shows and musicals
Courier: deliver by bike or motorbike, takeaway rider, scooter and moped deliveries, urgent packages, deliver food by bicycle, Deliveroo, bring pizzas to the door, carry documents across town
Court clerk: keep court records, advise magistrates
Court interpreter: translate in trials
Court reporter: record what is said in trials, shorthand transcripts, stenography, type every word in court, transcribe hearings
Court usher: call witnesses into court, swear oaths, prepare the courtroom
Crematorium technician: cremate bodies, ashes
Crime analyst: find patterns in crime data, map offences for the police
Crime scene investigator: dust for fingerprints, collect evidence at crime scenes, photograph murder scenes, bag up clues, swab for DNA, footprints and blood spatter
Criminologist: study why people commit crime, research offending
Critic: review films books and plays, review restaurants, give opinions and ratings
Croupier: deal cards, casino tables, roulette poker and blackjack, spin the wheel, take bets and pay out chips, gambling dealer
Cruise director: run entertainment on a cruise ship
Curator: choose what a museum shows, put on exhibitions, care for collections of art, decide which objects go on display, in charge of a gallery's collection, acquire artefacts for a museum
Customs officer: import duty, inspect goods entering the country
Dairy farmer: milk cows, keep a herd for milk
Dance movement therapist: heal through dance and movement
Dance teacher: teach ballet and tap, run dance classes, teach children to dance
Debt adviser: help people who owe money, budgets and repayment plans
Debt collector: recover money owed, chase people who have not paid
Deckhand: crew on a boat, work on yachts and ferries, ropes and decks
Demolition worker: knock down buildings, wrecking ball, blow up tower blocks, tear down houses, pull down old factories, controlled explosions, strip out and flatten
Dermatologist: skin doctor, treat acne eczema and rashes, check moles, skin conditions and diseases, psoriasis and spots, skin cancer
Detective: solve murders, investigate crimes, question suspects, track down killers, follow clues, crack cases, CID, find out who did it, interview witnesses, catch murderers, plain clothes police, solve mysteries
Digital forensic analyst: recover evidence from phones and computers, deleted files for the police
Diplomat: represent the country abroad, embassy, negotiate with other governments, foreign office, ambassador, international relations, work in embassies overseas, peace talks and treaties, help citizens abroad
Disc jockey: play music in clubs, spin records, mix tracks on decks, music at parties and weddings, DJ sets, get people dancing, nightclub turntables, pick the songs
Distiller: make whisky gin and vodka, spirits, distillery
Diver: work underwater, scuba, deep sea diving, weld and inspect under the sea, salvage wrecks, repair pipelines under water, oxygen tank, search rivers and the sea bed
Docker: load and unload ships, containers at the port, docks and cargo
Dog breeder: breed puppies, pedigree litters
Dog handler: sniffer dogs, work with police dogs, search with a dog, dogs that sniff out drugs and bombs, guard dogs, canine unit
Dog trainer: teach dogs to behave, puppies, guide dogs, obedience classes, train dogs for blind people, teach puppies to sit, assistance dogs
Dog walker: walk dogs, pet sitting, take people's dogs out, exercise dogs in the park
Dog warden: catch stray dogs, dangerous dogs
Domestic abuse support worker: help victims of violent partners, women's refuge, escape abusive relationships
Doula: support mothers through birth, birth companion
Drainage engineer: unblock drains, clear sewers, jet blocked pipes, camera down the drain, overflowing manholes, septic tanks
Drama teacher: teach acting, run a youth theatre
Drama therapist: heal through role play, use acting as therapy
Dressmaker: make dresses, sew bridal gowns, alterations
Driving examiner: pass or fail learner drivers, conduct driving tests, decide who gets a driving licence, assess learners on the road
Drone pilot: fly drones, film and survey from the air, remote control aircraft, aerial photos and video, unmanned flights, inspect roofs from above
Dry cleaner: remove stains from clothes, press suits, launderette, wash and iron laundry
Dry stone waller: build field walls without mortar, countryside stone walls
Dryliner: put up plasterboard, partition walls, suspended ceilings
Educational psychologist: assess why children struggle to learn, test pupils for dyslexia, learning and behaviour problems in school, advise teachers on special needs
Embalmer: preserve dead bodies, prepare the dead for viewing, corpses before a funeral, wash and dress the deceased, get a body ready for burial, funeral home
Embroiderer: stitch designs on fabric, needlework
Embryologist: IVF, help couples have a baby, fertility lab, eggs and sperm, create embryos, test tube babies, fertility treatment
Energy assessor: rate how energy efficient homes are, EPC certificates, cut heating bills
Engraver: carve names on trophies, etch metal and glass
Entertainer: perform at holiday parks and on cruise ships, children's parties, cabaret
Entomologist: study insects, beetles butterflies and ants, spiders and creepy crawlies, research bugs, bees moths and flies, collect and identify insects
Entrepreneur: start my own business, be my own boss, found a company, start ups
Epidemiologist: track how diseases spread, outbreaks and pandemics, study patterns of illness in populations, trace infections, stop epidemics
Ergonomist: design comfortable chairs and workspaces, fit products to the human body
Estate manager: run a country estate, manage land and tenants
Exercise physiologist: test athletes' fitness, exercise for people with illness
Farrier: shoe horses, hooves, fit horseshoes, trim horses' feet, nail shoes on horses, care for hooves
Fashion model: pose for photos, walk the catwalk, wear designer clothes, runway shows, be photographed for magazines, show off outfits, modelling
Fence erector: put up fences, posts panels and gates
Film director: direct actors, call the shots on set, direct movies, tell actors what to do, in charge of making a film, shout action
Film extra: be in the background of films, crowd scenes
Fingerprint expert: match fingerprints, identify suspects
Fire investigator: find how a fire started, arson
Fire safety officer: inspect buildings for fire risks, escape routes and extinguishers
Fish farmer: breed salmon and trout, hatchery, grow oysters and mussels
Fisherman: catch fish at sea, fishing boat, trawler and nets, crabs and lobsters, go out to sea for cod, haul in the catch, deep sea fishing, pots and lines
Fishmonger: sell fish, gut and fillet, seafood counter
Flood risk engineer: flood warnings and defences, rivers bursting their banks, sea walls, stop the coast eroding
Floor layer: lay carpets, fit laminate and vinyl, put down wooden flooring, screed and sand floors
Food critic: review restaurants, eat out and write about food
Food stylist: make food look good for photos
Football coach: train footballers, run a youth team
Football manager: pick the team, in charge of a football club, tactics and transfers
Football scout: spot young players, discover new talent, watch matches for football clubs, find future stars, sign promising footballers, talent spotting
Footballer: play football professionally, score goals, Premier League
Forensic accountant: trace hidden money, investigate financial crime
Forensic psychologist: criminal minds, profile killers, assess offenders, why murderers kill, therapy in prisons, understand criminals
Forestry worker: plant trees, fell timber, manage woodland, logging in forests, lumberjack, care for forests, harvest trees for wood, saplings and plantations
Foster carer: take children into my home, give a child a temporary family, care for children who cannot stay with their parents, raise other people's kids
Foundry worker: pour molten metal, castings and furnaces, steelworks
Fraud investigator: catch scammers and cheats, trace stolen money, false claims
Freight forwarder: ship goods abroad, imports and exports, customs paperwork, book cargo
French polisher: polish and stain wood, restore a shine to furniture
Fruit picker: pick strawberries and apples, harvest in orchards
Funeral celebrant: lead funeral services, write eulogies
Furniture designer: design chairs tables and sofas
Furniture restorer: repair antique furniture, French polish, upcycle old chairs
Game keeper: rear pheasants and grouse, shooting estate, manage deer, stop poachers, raise birds for shoots, control foxes, country estate wildlife
Games designer: think up video games, rules levels and stories, invent board games
Games tester: play video games to find bugs, paid to play games
Garden designer: plan gardens, planting schemes, design outdoor spaces
Genealogist: trace family trees, research ancestors, family history, find heirs, find long lost relatives, where a family came from, old census records
Genetic counsellor: explain inherited conditions to families, gene test results
Geneticist: study genes and DNA, inherited diseases
Geographer: study places and populations, landscapes
Geologist: study rocks, volcanoes and earthquakes, minerals, what the earth is made of, search for oil and gold, stones and crystals, examine rock layers, tectonic plates, drill core samples, how mountains form
Geophysicist: survey under the ground, earth's crust, find oil and minerals
Geriatrician: doctor for old people
Glass-blower: shape molten glass, blow vases and ornaments, make things out of glass, furnace and pipe, bottles and bowls
Glazier: cut and fit glass, replace smashed windows
Goldsmith: work gold and silver, precious metals
Golf instructor: teach golf, golf swing lessons
Grave digger: dig graves, cemetery and churchyard, prepare burial plots, bury coffins, graveyard
Greengrocer: sell fruit and vegetables
Greenkeeper: care for a golf course, fairways and bunkers
Guide dog trainer: train dogs for blind people
Gynaecologist: doctor for women's health, wombs and ovaries
Haematologist: doctor for blood disorders, leukaemia
Hairdressing assistant: wash hair and sweep up in a salon
Harbour master: run a port, control boats in a marina
Health promotion specialist: help people quit smoking, healthy lifestyle campaigns, public health
Hedge layer: lay and trim hedgerows
Helicopter pilot: fly helicopters, air ambulance, search and rescue flights
Herbalist: plant remedies, treat with herbs, natural medicine
Highways engineer: design roads and junctions, roundabouts and motorways
Historian: study the past, research history, write about wars kings and queens, how people used to live, old sources, research past events, expert on the Tudors or Victorians, history books
Homelessness officer: help rough sleepers, get people off the streets, hostels and shelters
Homeopath: alternative remedies
Horse breeder: breed foals, stud farm
Horse dentist: file horses' teeth
Horse groom: care for horses, muck out stables, brush and feed ponies, stable yard, tack and saddles, work with horses
Horse riding instructor: teach people to ride, riding lessons, pony club
Horse trainer: break in and school horses
Horticulturist: raise plants from seed, greenhouses, garden centre, plant nursery
Hospital play specialist: play with sick children, prepare kids for operations
Hotel porter: carry guests' bags, open doors at a hotel
Hotel receptionist: check guests in and out, room keys and reservations
Humanitarian advisor: aid work overseas, disaster and famine relief, help refugees in war zones, developing countries, deliver food and water after earthquakes, charity work abroad, relief camps
Hydrologist: study rivers and rainfall, predict floods, flood risk and defences, groundwater and droughts, protect towns from flooding
Hypnotherapist: hypnotise people, trance to break habits, hypnosis for smoking and phobias
Ice cream vendor: sell ice creams and lollies, ice cream van
Illustrator: draw pictures for books, comics, draw for children's stories, picture books, artwork for cards and magazines, artwork for stories, draw characters and covers, sketch for publishers
Image consultant: advise on clothes and colours, personal makeovers
Immigration adviser: help with visas and asylum applications, right to stay in the country
Immigration officer: decide visas and asylum claims, deport people
Industrial cleaner: deep clean factories, clean up after fires floods and crime scenes, decontaminate
Insolvency practitioner: wind up bankrupt companies, firms that go bust
Insulation installer: insulate lofts and cavity walls, keep homes warm
Insurance underwriter: decide whom to insure, set premiums, weigh up risk for policies, accept or refuse insurance applications, price a policy, how risky a customer is
Intelligence officer: spy, secret agent, MI5 and MI6, stop terrorists, gather secrets, undercover, crack codes, espionage, national security, intercept messages, secret service, GCHQ
Interior decorator: choose paint and furnishings for homes
Inventor: come up with new gadgets, think up inventions
Investment banker: mergers and takeovers, raise capital for companies, big City deals
Investment fund manager: invest other people's money, hedge funds and portfolios
Jeweller: make rings and necklaces, gold silver and diamonds, set gems, engagement rings, earrings and bracelets, repair jewellery, precious stones, make jewellery, resize rings, cut and polish gemstones
Jewellery designer: design rings and necklaces
Jockey: ride racehorses, horse racing, race horses, Grand National, ride winners
Judge: decide court cases, sentence criminals, preside over trials, send people to prison, verdicts and rulings, in charge of a courtroom, sit in court, decide punishments, hear evidence and appeals
Kennel worker: care for boarding dogs, clean kennels
Kitchen fitter: install kitchens, worktops and units
Knitter: knit jumpers, wool and yarn
Land surveyor: measure land, map boundaries, survey sites, levels and tripods, plot the ground, mark out where buildings go, measure fields and plots, property lines
Landscape architect: design gardens and parks, plan public green spaces, outdoor places, design playgrounds squares and grounds, shape landscapes
Landscaper: lay patios and turf, build gardens, ponds and paving
Laundry worker: wash dry and fold linen, iron clothes
Leakage technician: trace leaks in water mains, burst pipes underground
Learning disability nurse: nurse people with learning disabilities
Leather craft worker: make bags belts and wallets, stitch leather
Lettings agent: rent out flats, show tenants round
Lexicographer: write dictionaries, define words
Life coach: help people reach their goals, motivation and confidence
Lifeboatman: rescue people at sea, RNLI
Lift engineer: repair lifts, install elevators and escalators, fix broken lifts, free people stuck in a lift, service elevators
Lighting designer: plan lighting for plays and buildings
Lighting technician: stage lights, light shows and concerts, spotlights in a theatre, rig lamps on film sets, run the lighting desk, light the stage, gaffer
Linguist: study how languages work, accents and grammar
Literary agent: represent authors, sell books to publishers
Loan officer: approve or refuse loans, check credit scores, lend money
Lobbyist: influence politicians, campaign to change the law
Location manager: find places to film, scout filming locations
Lock keeper: work canal locks, waterways
Locksmith: fit locks, cut keys, locked out, open doors without keys, pick locks, lost keys, safes, change locks, let people back into their house, mend broken locks, duplicate keys
Loss adjuster: assess damage for insurers, visit after fires and floods, investigate large insurance claims, value what was lost
Magician: do magic tricks, card tricks and illusions, conjure, sleight of hand, pull rabbits from hats, make things disappear
Magistrate: hear minor cases, sit on the bench
Make up consultant: sell cosmetics and perfume, beauty counter
Make-up and hair designer: design looks for film characters, monsters and creatures
Marine biologist: study sea life, whales dolphins and sharks, ocean creatures, coral, research fish and turtles, seals and reefs, underwater animals, protect the oceans, work with sea creatures, dive to study coral, life in the ocean
Marine engineer: ship engines, engine room, maintain vessels and submarines
Market researcher: ask shoppers what they think, consumer surveys, focus groups on products, find out what customers want, opinions on brands, interview the public, questionnaires
Market trader: sell from a stall, street market, street food
Marquee erector: put up marquees and big tents for events
Marriage counsellor: help couples stay together, relationship problems, rows between partners
Martial arts instructor: teach karate and judo, self defence, kickboxing
Match referee: enforce the rules in matches, whistle and red cards, umpire cricket or tennis, officiate football, linesman, in charge of a game, give fouls and penalties, send players off
Materials scientist: develop new alloys and plastics, test how strong materials are
Mathematician: solve equations, prove theorems, pure maths
Mayor: lead a town or city
Media buyer: buy advertising space, place adverts
Mediator: settle disputes out of court, help two sides agree, separating couples, resolve arguments, neighbour and family disputes, neutral go between, people who have fallen out
Medical illustrator: draw the body for textbooks, photograph patients' conditions
Medical physicist: radiation doses, keep hospital scanners safe
Medical sales representative: sell drugs and equipment to doctors
Member of parliament: make laws, stand for election, politics, represent constituents, debate in Westminster, get elected, run the country, prime minister, politician, votes, speak for my area, vote on new laws, House of Commons, go into government
Merchant navy officer: navigate cargo ships, work at sea on tankers
Metallurgist: study metals and alloys
Meteorologist: forecast the weather, predict storms, say if it will rain, weather maps, hurricanes and snow, Met Office, predict the weather, study clouds and the atmosphere, present the forecast
Meter reader: read gas and electricity meters
Microbiologist: study germs, bacteria and viruses under a microscope, grow cultures, tiny organisms, petri dishes, superbugs and antibiotics, microbes
Milkman (roundsman): deliver milk to doorsteps, milk round
Milliner: make hats, fascinators
Mining engineer: plan mines and quarries, extract minerals
Mobile phone repair technician: fix phones and tablets, replace smashed screens and batteries, smartphones
Model maker: build miniatures, scale models
Mortuary technician: work in a morgue, assist at post mortems, store dead bodies, care for the deceased in hospital, help with autopsies
MOT tester: check cars are roadworthy, yearly vehicle test
Motorcycle mechanic: fix motorbikes, service scooters and mopeds
Mountain guide: lead climbers and treks, mountaineering
Music producer: make beats, produce records for artists, studio tracks, record and mix songs, shape a band's sound, make albums, make music on a computer
Music promotor: put on gigs, book bands for venues and festivals
Music teacher: teach piano or guitar, instrument lessons, teach singing
Music therapist: heal through music, use songs and instruments with patients, music for dementia and disability, help people express feelings through sound
Musical instrument maker: make guitars and violins, repair instruments
Mystery shopper: secretly test shops' service, pretend to be a customer
Naval architect: design ships, design yachts and submarines, draw plans for boats, hulls that float
Neonatal nurse: care for premature babies, sick newborns in incubators
Neurologist: brain doctor, treat epilepsy and nerve disorders, doctor for migraines strokes and Parkinson's, nervous system
Neuroscientist: study the brain, research memory and nerves
Neurosurgeon: operate on brains and spines, brain surgery
Newsreader: present the news on television, read bulletins, news anchor, read the news, headlines on radio or TV, autocue
Notary: witness signatures, certify legal documents
Novelist: write novels, crime and romance fiction
Nuclear engineer: reactors, atomic power stations, radioactive waste
Nutritionist: advise on healthy food, vitamins and diet, what athletes should eat, tell people what to eat, eating plans, help people lose weight with diet
Obstetrician: doctor for pregnancy, caesareans and difficult births
Occupational health adviser: staff health checks, fit to return to work
Occupational psychologist: how people behave at work, staff motivation and aptitude tests
Oceanographer: study the sea, tides waves and currents, sea bed
Oil rig worker: oil rigs, drill for oil and gas, platforms at sea, offshore in the North Sea, roughneck, drilling crew
Oncologist: cancer doctor, treat tumours, chemotherapy
Opera singer: sing arias, classical singing
Ophthalmologist: eye doctor, eye surgery, cataracts and laser treatment
Orchestra conductor: lead an orchestra, wave a baton, direct musicians
Organist: play the organ, hymns at church services
Ornithologist: study birds, birdwatching, migration and nests
Orthodontist: fit braces, straighten teeth, correct a bite, crooked teeth, aligners and retainers
Orthopaedic surgeon: mend broken bones, set fractures, replace hips and knees
Orthoptist: treat squints and lazy eyes, double vision
Outreach worker: reach vulnerable people on the streets
Overhead line worker: repair power lines, climb pylons, restore electricity after storms
Paediatrician: children's doctor, treat sick babies and kids, doctor who specialises in children, childhood illnesses
Palaeontologist: study dinosaurs, dig up fossils, prehistoric creatures, dinosaur bones, extinct animals, find and identify fossils, life millions of years ago, mammoths
Palliative care nurse: care for dying people, end of life, hospice, terminal illness, final days
Panel beater: knock dents out of cars
Park keeper: care for public parks, playgrounds and flower beds
Party planner: organise birthday parties and celebrations
Passenger check in officer: airport desk, boarding passes, check passengers in for flights
Pastry chef: make desserts, puddings and tarts, patisserie
Patent attorney: protect inventions, trade marks and copyright, intellectual property, stop people copying ideas, file patents, lawyer for inventors
Pathologist: find out why someone died, cause of death, post mortems and autopsies, examine dead bodies, cut up corpses, diagnose from tissue
Paver: lay paving slabs, driveways and patios
Pawnbroker: lend money against valuables
Penetration tester: hack legally, ethical hacking, break into computer systems to find weaknesses, paid to hack, test a company's security, find holes in websites
Pensions administrator: calculate pensions, run a retirement scheme
Perfumer: create fragrances, blend scents, sense of smell, make perfume, mix aftershaves, invent smells, a good nose
Perfusionist: run the heart and lung machine in surgery
Personal shopper: pick clothes for customers, shop for other people
Pest control technician: get rid of rats and mice, kill wasps and insects, bed bugs, exterminate vermin, cockroaches and fleas, remove wasp nests, traps and poison, infestations, moles and pigeons, catch rats, fumigate houses, deal with ants and moths
Pet sitter: mind pets while owners are on holiday, feed cats
Pharmacologist: study how drugs affect the body, develop medicines
Philosopher: think about big questions, ethics and logic
Photojournalist: take news photos, photograph wars and protests
Physical education teacher: teach PE, sport and games in school
Pianist: play the piano
Piano tuner: tune pianos, strings and keys, keep pianos in tune, adjust pitch
Picture framer: frame pictures, mount photos and art
Pilates teacher: teach pilates, core strength classes
Pipe fitter: industrial pipework, install pipelines
Pizza maker: make pizzas
Plaster technician: put casts on broken arms and legs
Plastic surgeon: nose jobs and facelifts, change how people look, rebuild faces after burns
Play therapist: help troubled children through play
Playwright: write plays for the stage
Podcaster: record podcasts, host an audio show
Poet: write poems, verse and rhyme
Political researcher: work for an MP, research for politicians
Poultry rearer: keep hens for eggs, rear chickens and turkeys
Press officer: answer journalists' questions, write press releases
Priest: say mass, hear confession, lead a parish
Printer: run a printing press, print books leaflets and newspapers, print T shirts
Private investigator: follow people secretly, trace missing people, private eye, unfaithful partners, surveillance for clients, spy on cheating husbands or wives, detective for hire, gather evidence, stake outs
Product designer: design everyday objects, design toys and gadgets, design furniture, prototypes, invent household products, how things look and work, sketch new items
Product manager: decide what features an app gets, product roadmap
Projectionist: show films at a cinema, run the projector
Proofreader: spot typos, check spelling and punctuation, find errors in text, correct mistakes before printing, read through manuscripts, grammar
Prop maker: make objects for films and plays, fake weapons and props
Property developer: buy houses to do up and sell, flip property
Prosecutor: bring criminals to trial, decide charges, argue the case against the accused
Prosthetist: make artificial limbs, fit false arms and legs, amputees, splints and braces, replacement hands and feet, people who have lost a limb, prosthetic legs
Psychic: tell fortunes, read tarot cards and palms, horoscopes
Publicist: get stars publicity, promote celebrities and authors, media appearances
Publisher: bring out books and magazines, sign authors
Puppeteer: perform with puppets
Pyrotechnician: put on firework displays
Quarry worker: blast and dig stone, gravel pits
Racehorse trainer: train horses to race, racing yard
Racing driver: race cars, Formula One, rally and motorsport, drive fast
Radio presenter: talk on the radio, host a show, breakfast show, play songs on air, interview guests, broadcast to listeners
Radiologist: doctor who reads scans, interpret x rays
Rail traffic signaller: control train signals, set the points, signal box, keep trains apart, direct trains, switch tracks, level crossings, railway control centre
Railway station assistant: help passengers on the platform, railway ticket office, ticket barriers
Reflexologist: massage feet, pressure points on the foot
Registrar of births, deaths and marriages: register births and deaths, marry couples, civil weddings, register office, issue certificates, conduct marriage ceremonies, marry people, record new babies, birth certificates
Rehabilitation officer: teach blind people to get around, sight loss, use a white cane
Removals operative: help people move house, carry furniture, load the removal van, pack belongings, shift sofas and boxes, house moves, move offices
Roadie: set up gear for bands, tour with musicians, load stage equipment
Roadside technician: rescue broken down cars, tow vehicles, breakdown recovery, AA and RAC patrol, fix cars at the side of the road, flat batteries, tow truck, stranded motorists
Robotics engineer: build robots, program robot arms, automation
Rope access technician: abseil down buildings to work, hang from ropes
Royal marines commando: commando, elite amphibious troops
Runner: errands on a film set, first job in TV
Saddler: make saddles and bridles, leather work
Sailing instructor: teach sailing, dinghies and windsurfing
Sailor: join the navy, serve on warships and submarines, life at sea
Scenic artist: paint stage scenery and backdrops
School business manager: school finances and premises
School crossing patrol: help children cross the road, lollipop lady, stop traffic outside schools
School nurse: pupils' health, vaccinations in schools
Scrap dealer: buy and sell scrap metal, break up old cars
Screenwriter: write film and TV scripts, dialogue and plots, write movies and sitcoms, adapt novels for the screen, soap storylines
Script supervisor: continuity on a film set, keep scenes consistent, track lines and props
Scuba diving instructor: teach scuba diving, underwater lessons
Sculptor: make statues, carve marble, cast bronze figures, art from stone clay or metal, model figures and busts
Seismologist: study earthquakes, tremors and tsunamis
SEO specialist: rank websites higher in search engines, Google results, web traffic
Set designer: design scenery, stage and film sets, backdrops, build and dress sets for TV and theatre, create the look of a scene
Sewing machinist: stitch garments in a factory, make curtains
Sexual health adviser: advise on contraception and infections
Sheep shearer: shear sheep, clip wool and fleeces
Sheet metal worker: bend and cut metal sheets, ducting
Shepherd: care for sheep, flock on the hills, sheepdogs and lambs, herd sheep, round up the flock with a dog, lambing
Ship's captain: sail ships, steer a boat, ferry or cruise, command a vessel, skipper, navigate at sea, in charge of a ship
Shipwright: build ships, shipyard
Shoe repairer: mend shoes and boots, heels and soles, cobbler
Shoemaker: make shoes by hand, footwear
Shopfitter: fit out shops and bars, counters and displays
Shotfirer: set explosives in quarries, blast rock
Sign language interpreter: sign for deaf people, BSL, translate with hands, turn speech into signs, help deaf people communicate
Sign maker: make shop signs, paint lettering, vehicle graphics, neon and banners
Signalling technician: repair railway signals
Silversmith: make silver cups and cutlery
Singer: sing on stage, vocals, pop star, opera and choirs, use my voice, perform songs, front a band, lead vocalist
Ski instructor: teach skiing and snowboarding, on the slopes
Skipper: sail yachts, captain a small boat
Slaughterer: kill animals for meat, abattoir
Smart meter installer: fit gas and electricity meters
Soap maker: make soap and bath bombs
Social media manager: run a company's Instagram and Facebook, posts for brands, grow followers, create posts and reply to comments, TikTok for a business, online community
Sociologist: study how society works, class and inequality
Soil scientist: study and test soil
Sommelier: taste wine, recommend wines, match wine with food, wine expert, wine list in a restaurant, choose wine for diners, wine cellar, vintages
Songwriter: write lyrics, write hits for singers
Sonographer: scan pregnant women, baby scans, ultrasound, see unborn babies in the womb, pregnancy scans, ultrasound pictures, check the baby before birth, gel and probe
Sound designer: create sound effects for films and games, foley noises
Spa manager: run a spa or beauty salon
Special Effects Technician: explosions for films, visual effects, fireworks and pyrotechnics
Speechwriter: write speeches for politicians
Sport psychologist: athletes' mindset, help players cope with pressure
Sports agent: negotiate contracts for footballers, represent athletes, transfers
Sports development officer: get more people playing sport, community sport
Sports journalist: write about football, report on matches
Sports photographer: photograph matches and races
Sports scientist: improve athletes' performance, analyse training data
Sports therapist: treat sports injuries, strap up players, pitch side
Stage manager: run a show backstage, cue actors, behind the scenes at a theatre, rehearsals
Stagehand: move scenery, backstage crew
Stained glass artist: coloured glass windows, leaded lights, church windows
Steel erector: put up steel frames, bolt girders
Steeplejack: repair spires and tall chimneys, climb towers
Steward: show fans to seats, crowd safety at matches and concerts
Stock broker: buy and sell shares, trade stocks, play the stock market, invest for clients, trading floor, deal in currencies and bonds, trade shares for customers, stock exchange, City trader
Stonemason: carve stone, restore churches and castles, gravestones, chisel stone blocks, repair cathedrals, headstones and memorials, build with stone, cut letters in stone, gargoyles
Stop smoking adviser: help people give up cigarettes
Store detective: catch shoplifters, plain clothes in shops
Street cleaner: sweep roads and pavements, pick up litter, remove graffiti
Street performer: busk, perform for passers by
Structural engineer: make sure buildings stand up, calculate loads on beams, stop bridges collapsing, check a structure is strong and safe, foundations and steelwork, why buildings fall down
Stunt performer: do stunts in films, falls fights and car crashes, body double for actors, dangerous action scenes, jump off buildings for movies, stand in for stars, set on fire
Stylist: choose clothes for photo shoots, dress celebrities, advise what to wear, fashion looks, pick outfits, put looks together, wardrobe advice
Substance misuse worker: drug and alcohol addiction, help addicts recover, get people off drugs, stop drinking, rehab, alcoholics, gambling addiction
Subtitler: write captions for TV, subtitles for films
Supply chain manager: get goods from factory to shop, suppliers and logistics
Surf instructor: teach surfing, waves at the beach
Swimming pool cleaner: clean and maintain swimming pools
Swimming pool technician: pool pumps and chlorine
Swimming teacher: teach children to swim, swimming lessons, teach strokes in the pool
Talent agent: find work for actors and singers, manage bands, book performers
Tax inspector: catch tax dodgers, collect taxes, HMRC investigations, investigate tax evasion, check people pay what they owe
Taxidermist: stuff dead animals, mount birds, preserve animals for display, skins and trophies
Tea taster: taste and blend tea
Technical author: write instruction manuals, user guides, explain how products work, documentation, write instructions and help pages, handbooks, make complex things clear
Telesales agent: sell over the phone, cold calls
Television presenter: host TV shows, talk to the camera, quiz and chat shows, front a programme, be on telly, interview guests on screen
Tennis coach: teach tennis
Test driver: try out new cars, drive prototypes on a track
Textile designer: design fabrics, prints and patterns, wallpaper and knitwear
Thatcher: thatch roofs, straw and reed, country cottages
Theatre director: direct plays, rehearse actors, stage musicals
Therapeutic radiographer: treat cancer with radiation, radiotherapy, target tumours
Ticket inspector: check tickets on buses and trains, catch fare dodgers
Ticket office clerk: sell tickets, box office
Toolmaker: make moulds dies and jigs
Tour guide: show tourists around, sightseeing, lead walking tours, tell visitors about history, take groups round a city or castle, show visitors the sights, guided walks and coach tours, landmarks
Tour representative: care for holidaymakers abroad, holiday rep at a resort
Toxicologist: study poisons, test if chemicals are harmful
Toy designer: invent toys and games for children
Toymaker: make toys, dolls and teddy bears
Trade union official: stand up for workers' rights, negotiate pay, organise strikes
Tram driver: drive trams
Translator: translate books and documents, put text into another language, foreign languages into English, French German or Spanish, convert writing from one language to another, translate novels and contracts
Travel writer: write about places and holidays, guidebooks, travel the world and write
Trichologist: treat hair loss and scalp problems, baldness
Tunneller: dig tunnels, bore underground
Typist: type up recordings, transcribe audio, dictation
Tyre fitter: change tyres, fix punctures on cars, balance wheels
Upholsterer: cover sofas and chairs, re-cover armchairs, stuff and pad seats, furniture fabric, put new fabric on old furniture, springs and cushions, mend settees
Usher: show people to their seats, check tickets at a cinema or theatre, sell popcorn
Valuer: say what things are worth, value houses and antiques, appraise
Vehicle paint sprayer: respray cars, paint booth
Vehicle restorer: restore classic and vintage cars
Vending machine operator: refill vending machines, collect the coins
Veterinary receptionist: front desk at the vets
Victim support worker: help victims of crime, support witnesses
Video editor: edit videos, cut film footage, put clips together, post production, splice scenes
Videographer: film weddings, shoot promotional videos
Visual effects artist: CGI for films, computer effects and green screens
Voice-over artist: voice cartoons and adverts, narrate audiobooks, read books aloud, be the voice of characters, dub films, record narration
Volcanologist: study volcanoes, lava and eruptions
Volunteer coordinator: recruit and organise volunteers
Watchmaker: repair watches and clocks, tiny cogs and springs, timepieces, make and service watches, clockwork, horology
Water treatment technician: make water clean to drink, sewage works, test water quality, reservoirs and mains, purify tap water, safe drinking water, treat waste water
Weaver: weave cloth on a loom, tapestry rugs and baskets
Web designer: design how websites look, page layouts
Wedding photographer: take photos at weddings
Wedding planner: organise people's weddings, plan the big day, brides and venues
Wig maker: make wigs, hairpieces for hair loss
Wildlife photographer: photograph animals in the wild
Wildlife rehabilitator: nurse injured wild animals, release hedgehogs and birds
Will writer: draw up wills, who inherits
Windscreen fitter: replace car windscreens, repair chipped glass
Wine maker: make wine, grow grapes, vineyard, ferment and bottle wine, vines, sparkling wine
Wine merchant: buy and sell wine
Woodcarver: carve and turn wood, whittle
Writer (signwriting): hand paint signs, lettering on vans and pubs
Yoga teacher: teach yoga, poses stretching and breathing, meditation and mindfulness
Youth offending officer: young people who break the law, keep teenagers out of crime
Zoologist: study animals, research animal behaviour in the wild, study birds apes and mammals, scientist who studies wildlife, observe creatures in their habitat, animal species
