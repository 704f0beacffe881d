- versions:
    - title: City & Guilds Level 1 Award in Health and Safety in a Construction Environment
      number: 603/1347/X
      body: City and Guilds of London Institute
  level: 1
  sector: 5
  about: Site safety for people who want a labourer's card.
  skills: [Health and safety, Workplace hazards]

- versions:
    - title: City & Guilds Level 2 Award in Health and Safety in the Workplace
      number: 501/2252/6
      body: City and Guilds of London Institute
  level: 2
  sector: 4
  about: The basics of staying safe in any job.
  skills: [Health and safety, Workplace hazards]

- versions:
    - title: City & Guilds Level 2 Extended Technical Occupational Entry in Bricklaying (Diploma)
      number: 610/4544/5
      body: City and Guilds of London Institute
  level: 2
  sector: 5
  about: How to set out and build brick and block walls.
  skills: [Bricklaying, Working on site, Health and safety]

- versions:
    - title: Ascentis Level 2 Technical Occupational Entry in Carpentry and Joinery (Diploma)
      number: 610/4577/9
      body: Ascentis
  level: 2
  sector: 5
  about: How to make and fit the timber parts of a building.
  skills: [Carpentry, Working on site, Health and safety]

- versions:
    - title: City & Guilds Level 2 Diploma In Plastering
      number: 600/8051/6
      body: City and Guilds of London Institute
  level: 2
  sector: 5
  about: How to give walls and ceilings a smooth finish.
  skills: [Plastering and decorating, Working on site, Health and safety]

- versions:
    - title: City & Guilds Level 2 Extended Technical Occupational Entry in Painting and Decorating (Diploma)
      number: 610/4542/1
      body: City and Guilds of London Institute
  level: 2
  sector: 5
  about: How to prepare and finish surfaces, inside and out.
  skills: [Plastering and decorating, Working on site, Workplace hazards]

- versions:
    - title: City & Guilds Level 3 Diploma in Plumbing and Domestic Heating
      number: 603/4146/4
      body: City and Guilds of London Institute
  level: 3
  sector: 5
  about: How to install and maintain water and heating in homes.
  skills: [Plumbing, Working on site, Health and safety]

- versions:
    - title: EAL Level 2 Intermediate Diploma in Electrical Installation
      number: 601/4561/4
      body: Excellence, Achievement & Learning Limited
  level: 2
  sector: 4
  about: The first college stage of becoming an electrician.
  skills: [Electrical installation, Working on site, Health and safety]

- versions:
    - title: City & Guilds Level 3 Technical Occupational Entry in Electrical Installation (Diploma)
      number: 610/3899/4
      body: City and Guilds of London Institute
  level: 3
  sector: 5
  about: Design, testing and fault finding for trainee electricians.
  skills: [Electrical installation, Working on site, Workplace hazards]

- versions:
    - title: City & Guilds Level 1 Certificate In Construction Skills
      number: 601/0330/9
      body: City and Guilds of London Institute
  level: 1
  sector: 5
  about: A taste of several building trades.
  skills: [Working on site, Health and safety]

- versions:
    - title: GQA Level 4 NVQ Diploma in Construction Site Supervision
      number: 601/8293/3
      body: GQA Qualifications Limited
  level: 4
  sector: 5
  about: For people who organise work and workers on a site.
  skills: [Managing projects, Working on site, Leading people, Workplace hazards]

- versions:
    - title: GQA Level 6 NVQ Diploma in Construction Site Management
      number: 601/8345/7
      body: GQA Qualifications Limited
  level: 6
  sector: 5
  about: For people who run a whole building site.
  skills: [Managing projects, Working on site, Managing an organisation, Workplace hazards]

- versions:
    - title: City & Guilds Level 2 Extended Technical Occupational Entry in Engineering (Diploma)
      number: 610/4541/X
      body: City and Guilds of London Institute
  level: 2
  sector: 4
  about: Workshop skills for a first job in engineering.
  skills: [Engineering workshop, Maintaining machines, Health and safety]

- versions:
    - title: City & Guilds Level 3 Diploma in Engineering
      number: 600/0882/9
      body: City and Guilds of London Institute
  level: 3
  sector: 4
  about: Design, science and making, for technicians and future students.
  skills: [Engineering design, Engineering workshop, Physics]

- versions:
    - title: City & Guilds Level 2 Certificate in Welding Skills
      number: 600/4884/0
      body: City and Guilds of London Institute
  level: 2
  sector: 4
  about: How to join metal safely and soundly.
  skills: [Welding, Health and safety]

- versions:
    - title: City & Guilds Level 2 Diploma in Light Vehicle Maintenance and Repair Principles
      number: 610/0065/2
      body: City and Guilds of London Institute
  level: 2
  sector: 4
  about: How cars work, and how to service them.
  skills: [Vehicle repair, Health and safety]

- versions:
    - title: Highfield Level 2 Certificate in Driving Goods Vehicles (RQF)
      number: 600/3809/3
      body: Highfield Qualifications
  level: 2
  sector: 4
  about: For people who drive vans or lorries for a living.
  skills: [Professional driving, Health and safety]

- versions:
    - title: City & Guilds Level 2 NVQ Diploma in Performing Manufacturing Operations
      number: 501/1313/6
      body: City and Guilds of London Institute
  level: 2
  sector: 4
  about: For people who work on a production line.
  skills: [Improving quality, Health and safety]

- versions:
    - title: Highfield Level 2 Certificate in Lean Organisation Management Techniques (RQF)
      number: 601/3199/8
      body: Highfield Qualifications
  level: 2
  sector: 4
  about: How teams remove waste and improve their work.
  skills: [Improving quality, Doing well at work]

- versions:
    - title: City & Guilds Level 2 Diploma in Animal Care
      number: 500/8356/9
      body: City and Guilds of London Institute
  level: 2
  sector: 3
  about: The daily care of pets and other animals.
  skills: [Animal care, Health and safety]

- versions:
    - title: City & Guilds Level 3 Advanced Technical Extended Diploma in Animal Management (720)
      number: 601/7550/3
      body: City and Guilds of London Institute
  level: 3
  sector: 3
  about: Animal health, behaviour and welfare in depth.
  skills: [Animal care, Living things, Veterinary support]

- versions:
    - title: VetSkill VTEC Level 3 Diploma in Veterinary Nursing (Companion Animal)
      number: 610/1211/7
      body: VetSkill
  level: 3
  sector: 3
  about: The training for nurses in a vet's practice.
  skills: [Veterinary support, Animal care]

- versions:
    - title: City & Guilds Level 2 Technical Certificate in Horticulture
      number: 603/0868/0
      body: City and Guilds of London Institute
  level: 2
  sector: 3
  about: How to grow plants and look after gardens.
  skills: [Growing plants, Looking after land]

- versions:
    - title: City & Guilds Level 3 Advanced Technical Extended Diploma in Agriculture (1080)
      number: 601/7459/6
      body: City and Guilds of London Institute
  level: 3
  sector: 3
  about: Crops, livestock and machinery on a modern farm.
  skills: [Looking after land, Growing plants, Animal care]
