- title: Bricklayer
  otherTitles: [Brickie]
  sector: 5
  level: 2
  about: Builds and repairs walls in brick and block.
  wayIn: Take an apprenticeship, or a college course followed by site work.
  skills: [Bricklaying, Working on site, Health and safety]

- title: Carpenter
  otherTitles: [Joiner, Chippy]
  sector: 5
  level: 2
  about: Makes and fits floors, roofs, doors and other woodwork.
  wayIn: Take an apprenticeship, or a college course followed by site work.
  skills: [Carpentry, Working on site, Health and safety]

- title: Plumber
  otherTitles: [Heating engineer]
  sector: 5
  level: 3
  about: Installs and repairs water, drainage and heating systems.
  wayIn: An apprenticeship is the usual route. Gas work needs separate registration.
  skills: [Plumbing, Working on site, Health and safety]

- title: Electrician
  otherTitles: [Sparky, Electrical installer]
  sector: 5
  level: 3
  about: Installs, tests and repairs wiring and electrical equipment.
  wayIn: Take an apprenticeship, or college diplomas with assessed work on site.
  skills: [Electrical installation, Working on site, Workplace hazards]

- title: Painter and decorator
  otherTitles: [Decorator]
  sector: 5
  level: 2
  about: Prepares and finishes walls and woodwork.
  wayIn: Take a college course or an apprenticeship, or learn as an assistant.
  skills: [Plastering and decorating, Working on site, Workplace hazards]

- title: Plasterer
  sector: 5
  level: 2
  about: Gives walls and ceilings a smooth, sound surface.
  wayIn: Take a college course or an apprenticeship, or learn as an assistant.
  skills: [Plastering and decorating, Working on site, Health and safety]

- title: Construction labourer
  otherTitles: [Site operative, Builder]
  sector: 5
  level: 1
  about: Prepares sites, moves materials and helps the trades.
  wayIn: Most sites ask for a safety card, which follows a short course and a test.
  skills: [Working on site, Health and safety, Workplace hazards]

- title: Construction site manager
  otherTitles: [Site foreman]
  sector: 5
  level: 6
  about: Runs a building site safely, on time and on budget.
  wayIn: Move up from a trade, or take a degree or higher apprenticeship.
  skills: [Managing projects, Working on site, Leading people, Workplace hazards]

- title: Motor mechanic
  otherTitles: [Car mechanic, Vehicle technician]
  sector: 4
  level: 3
  about: Services and repairs cars and vans.
  wayIn: Take an apprenticeship or a college course in vehicle maintenance.
  skills: [Vehicle repair, Health and safety, Serving customers]

- title: Welder
  otherTitles: [Fabricator]
  sector: 4
  level: 2
  about: Cuts and joins metal for structures, pipes and machines.
  wayIn: Take an apprenticeship or a college course. Employers often set a weld test.
  skills: [Welding, Engineering workshop, Health and safety]

- title: Maintenance engineer
  otherTitles: [Maintenance technician, Fitter]
  sector: 4
  level: 3
  about: Keeps factory machines running, and mends them when they stop.
  wayIn: An engineering apprenticeship is the usual route.
  skills: [Maintaining machines, Engineering workshop, Health and safety]

- title: Mechanical engineer
  otherTitles: [Design engineer]
  sector: 4
  level: 6
  about: Designs and tests machines and their parts.
  wayIn: You usually need an engineering degree or a degree apprenticeship.
  skills: [Engineering design, Physics, Managing projects]

- title: Machinist
  otherTitles: [CNC operator]
  sector: 4
  level: 3
  about: Sets up and runs machines that cut precise parts.
  wayIn: Take an apprenticeship or a college course in engineering.
  skills: [Engineering workshop, Improving quality]

- title: Production operative
  otherTitles: [Factory worker, Assembler]
  sector: 4
  level: 2
  about: Makes, checks and packs goods on a production line.
  wayIn: You can apply directly and train at work.
  skills: [Improving quality, Health and safety]

- title: Lorry driver
  otherTitles: [HGV driver, LGV driver, Truck driver]
  sector: 4
  level: 2
  about: Carries goods by road in a large vehicle.
  wayIn: You need a lorry licence and a driver's certificate of professional competence.
  skills: [Professional driving, Health and safety]

- title: Bus driver
  otherTitles: [Coach driver]
  sector: 4
  level: 2
  about: Carries passengers safely along a route.
  wayIn: You need a car licence first. Many companies then train you.
  skills: [Professional driving, Serving customers]

- title: Delivery driver
  otherTitles: [Van driver, Courier]
  sector: 4
  about: Takes parcels and shopping to homes and businesses.
  wayIn: You need a driving licence, and can apply directly.
  skills: [Professional driving, Serving customers]

- title: Gardener
  otherTitles: [Landscaper, Grounds worker]
  sector: 3
  level: 2
  about: Grows plants and looks after gardens and parks.
  wayIn: Start as an assistant, or take a course or an apprenticeship in horticulture.
  skills: [Growing plants, Looking after land]

- title: Farm worker
  otherTitles: [Farmer, Farm hand]
  sector: 3
  level: 2
  about: Raises crops and animals, and maintains the farm.
  wayIn: Seasonal work, college courses and apprenticeships all lead in.
  skills: [Looking after land, Animal care, Growing plants]

- title: Animal care worker
  otherTitles: [Kennel assistant, Zookeeper]
  sector: 3
  level: 2
  about: Feeds, cleans and exercises animals.
  wayIn: Volunteering helps. There are also college courses and apprenticeships.
  skills: [Animal care, Health and safety]

- title: Veterinary nurse
  otherTitles: [Vet nurse]
  sector: 3
  level: 3
  about: Nurses sick animals and helps vets with treatment.
  wayIn: You need an approved diploma or degree, and you must register.
  skills: [Veterinary support, Animal care]

- title: Countryside ranger
  otherTitles: [Park ranger]
  sector: 3
  level: 4
  about: Looks after wild places and the people who visit them.
  wayIn: Most rangers volunteer first and take a countryside course.
  skills: [Looking after land, Geography, Health and safety]
