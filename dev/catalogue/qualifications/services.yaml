- versions:
    - title: City & Guilds Level 2 Award in Food Safety in Catering
      number: 500/5186/6
      body: City and Guilds of London Institute
    - title: Qualsafe Level 2 Award in Food Safety in Catering (RQF)
      number: 603/2594/X
      body: Qualsafe Awards
    - title: Open Awards Level 2 Award in Food Safety in Catering
      number: 603/1290/7
      body: Open Awards
  level: 2
  sector: 7
  about: How to prepare and serve food that is safe to eat.
  skills: [Food hygiene, Clean food premises]

- versions:
    - title: RSPH Level 3 Award in Supervising Food Safety and Hygiene
      number: 603/2396/6
      body: Royal Society for Public Health
  level: 3
  sector: 7
  about: For people in charge of a kitchen's hygiene.
  skills: [Food hygiene, Clean food premises, Leading people]

- versions:
    - title: City & Guilds Level 2 Diploma In Professional Cookery
      number: 601/0717/0
      body: City and Guilds of London Institute
  level: 2
  sector: 7
  about: The kitchen skills for a first job as a chef.
  skills: [Cooking, Baking, Food hygiene]

- versions:
    - title: City & Guilds Level 2 NVQ Diploma in Food and Beverage Service
      number: 500/9544/4
      body: City and Guilds of London Institute
  level: 2
  sector: 7
  about: For people who serve in restaurants, cafes and bars.
  skills: [Food and drink service, Serving customers, Food hygiene]

- versions:
    - title: FDQ Level 2 Diploma in Bakery
      number: 603/2879/4
      body: FDQ Limited
  level: 2
  sector: 4
  about: How to make bread, pastry and cakes for sale.
  skills: [Baking, Food hygiene]

- versions:
    - title: City & Guilds Level 2 NVQ Diploma in Hairdressing
      number: 601/5696/X
      body: City and Guilds of London Institute
  level: 2
  sector: 7
  about: Cutting, colouring and styling for a junior stylist.
  skills: [Hairdressing, Salon practice]

- versions:
    - title: City & Guilds Level 2 NVQ Diploma in Barbering
      number: 601/5699/5
      body: City and Guilds of London Institute
  level: 2
  sector: 7
  about: Cutting short hair and shaping beards.
  skills: [Barbering, Salon practice]

- versions:
    - title: City & Guilds Level 2 Diploma in Beauty Therapy
      number: 500/9076/8
      body: City and Guilds of London Institute
  level: 2
  sector: 7
  about: The main treatments of a beauty salon.
  skills: [Beauty treatments, Salon practice]

- versions:
    - title: Highfield Level 1 Certificate In Retail Knowledge (RQF)
      number: 600/4637/5
      body: Highfield Qualifications
  level: 1
  sector: 7
  about: How shops work, for people new to retail.
  skills: [Shop work, Serving customers]

- versions:
    - title: Highfield Level 2 Certificate In Warehousing and Storage (RQF)
      number: 600/3311/3
      body: Highfield Qualifications
  level: 2
  sector: 7
  about: How goods are received, stored and sent out.
  skills: [Warehouse work, Health and safety]

- versions:
    - title: Highfield Level 2 Certificate In Cleaning Principles (RQF)
      number: 600/3901/2
      body: Highfield Qualifications
  level: 2
  sector: 7
  about: How to clean buildings safely and well.
  skills: [Cleaning, Health and safety]

- versions:
    - title: NCFE Level 2 Certificate in Gym Instructing
      number: 603/3931/7
      body: NCFE
  level: 2
  sector: 8
  about: The usual first qualification for work in a gym.
  skills: [Exercise and the body, Coaching exercise]

- versions:
    - title: NCFE Level 3 Diploma in Personal Training
      number: 603/3491/5
      body: NCFE
  level: 3
  sector: 8
  about: For instructors who want to train clients one to one.
  skills: [Coaching exercise, Exercise and the body, Selling]

- versions:
    - title: NCFE Level 3 Diploma (720) in Sport and Physical Activity
      number: 601/8882/0
      body: NCFE
  level: 3
  sector: 8
  about: A college course in sport, fitness and coaching.
  skills: [Exercise and the body, Coaching exercise]

- versions:
    - title: Highfield Level 2 Certificate in Spectator Safety (RQF)
      number: 603/6955/3
      body: Highfield Qualifications
  level: 2
  sector: 8
  about: For stewards at sports grounds and events.
  skills: [Protecting the public, Serving customers]

- versions:
    - title: Pearson BTEC Level 3 National Extended Certificate in Travel and Tourism
      number: 601/9023/1
      body: Pearson Education Ltd
  level: 3
  sector: 8
  about: How the travel industry works and looks after its customers.
  skills: [Travel and tourism, Serving customers, Marketing]
