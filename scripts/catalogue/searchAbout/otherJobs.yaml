# The same as jobs.yaml, for well-known jobs that have no guide, by their published titles.
Anaesthetist: put patients to sleep for operations, numb pain
Antique dealer: buy and sell old things, vintage furniture
Archaeologist: dig up the past, ancient ruins and bones, old things from history
Archivist: keep old documents, historical records
Astronaut: go to space, fly rockets, moon
Astronomer: study stars and planets, space and galaxies, telescopes
Auctioneer: sell to the highest bidder, value antiques
Auditor: check company accounts, spot fraud
Beekeeper: keep bees, make honey, hives
Blacksmith: forge iron, hammer hot metal, swords and gates
Bodyguard: protect famous people, celebrities and VIPs
Botanist: study plants
Brewer: make beer, ale and lager
Cartographer: make maps, draw maps
Chauffeur: drive rich people, limousines
Choreographer: make up dances, dance routines
Coastguard: rescue people at sea, lifeboats and cliffs
Comedian: make people laugh, tell jokes
Copywriter: write adverts, slogans and words for brands
Costume designer: outfits for films and theatre
Detective: solve murders, investigate crimes, question suspects
Diplomat: represent the country abroad, embassy
Diver: work underwater, scuba
Dog trainer: teach dogs to behave, puppies, guide dogs
Dog walker: walk dogs, pet sitting
Farrier: shoe horses, hooves
Fisherman: catch fish at sea, fishing boat
Floor layer: lay carpets, fit laminate and vinyl
Geologist: study rocks, volcanoes and earthquakes, minerals
Historian: study the past, research history
Horse groom: care for horses, muck out stables
Illustrator: draw pictures for books, comics
Jeweller: make rings and necklaces, gold silver and diamonds
Judge: decide court cases, sentence criminals
Land surveyor: measure land, map boundaries
Landscape architect: design gardens and parks
Locksmith: fit locks, cut keys, locked out
Marine biologist: study sea life, whales dolphins and sharks, ocean creatures, coral
Member of parliament: make laws, stand for election, politics
Meteorologist: forecast the weather, predict storms
Palaeontologist: study dinosaurs, dig up fossils
Pathologist: find out why someone died, cause of death, post mortems and autopsies
Pest control technician: get rid of rats and mice, kill wasps and insects, bed bugs
Potter: make pots from clay, mugs and bowls
Radio presenter: talk on the radio, host a show
Ship's captain: sail ships, steer a boat, ferry or cruise
Sommelier: taste wine, recommend wines
Sonographer: scan pregnant women, baby scans, ultrasound
Stockbroker: buy and sell shares, trade stocks
Stonemason: carve stone, restore churches and castles, gravestones
Substance misuse worker: drug and alcohol addiction, help addicts recover
Swimming teacher: teach children to swim
Tour guide: show tourists around, sightseeing
Upholsterer: cover sofas and chairs
Video editor: edit videos, cut film footage
