- versions:
    - title: City & Guilds Level 2 NVQ Certificate in Customer Service
      number: 500/9341/1
      body: City and Guilds of London Institute
  level: 2
  sector: 15
  about: How to look after customers in any business.
  skills: [Serving customers, Speaking and listening]

- versions:
    - title: City & Guilds Level 2 Diploma in Business Administration
      number: 601/3607/8
      body: City and Guilds of London Institute
  level: 2
  sector: 15
  about: The everyday skills of office work.
  skills: [Office work, Working with information]

- versions:
    - title: City & Guilds Level 3 Diploma in Business Administration
      number: 601/3608/X
      body: City and Guilds of London Institute
  level: 3
  sector: 15
  about: For administrators who organise people, events and systems.
  skills: [Office work, Working with information, Managing projects]

- versions:
    - title: Highfield Level 2 Diploma in Team Leading (RQF)
      number: 601/4094/X
      body: Highfield Qualifications
  level: 2
  sector: 15
  about: For people who are about to lead a team.
  skills: [Leading people, Doing well at work]

- versions:
    - title: City & Guilds Level 3 Diploma in Leadership and Management
      number: 600/5964/3
      body: City and Guilds of London Institute
    - title: IAO Level 3 Diploma in Leadership and Management
      number: 603/2516/1
      body: Innovate Awarding
  level: 3
  sector: 15
  about: For team leaders, supervisors and first-time managers.
  skills: [Leading people, Managing projects]

- versions:
    - title: Focus Awards Level 5 Diploma in Management and Leadership (RQF)
      number: 603/3836/2
      body: Focus Awards Limited
  level: 5
  sector: 15
  about: For middle managers who lead other managers or a department.
  skills: [Managing an organisation, Leading people, Managing projects]

- versions:
    - title: OTHM Level 6 Diploma in Business Management
      number: 603/2179/9
      body: OTHM Qualifications
  level: 6
  sector: 15
  about: Degree-level study of how organisations are run.
  skills: [Managing an organisation, Marketing, People management, Leading people]

- versions:
    - title: AAT Level 2 Certificate in Bookkeeping
      number: 603/6343/5
      body: Association of Accounting Technicians
  level: 2
  sector: 15
  about: How to keep a business's day-to-day accounts.
  skills: [Bookkeeping, Working with information]

- versions:
    - title: AAT Level 3 Diploma in Accounting
      number: 603/6337/X
      body: Association of Accounting Technicians
  level: 3
  sector: 15
  about: Final accounts, costing and tax for accounts staff.
  skills: [Accounting, Bookkeeping]

- versions:
    - title: AAT Level 4 Diploma in Professional Accounting
      number: 603/6339/3
      body: Association of Accounting Technicians
  level: 4
  sector: 15
  about: The top stage for accounting technicians.
  skills: [Accounting, Bookkeeping, Managing an organisation]

- versions:
    - title: CIPD Level 3 Foundation Certificate in People Practice
      number: 603/5958/4
      body: Chartered Institute of Personnel and Development
  level: 3
  sector: 15
  about: A first qualification for work in human resources.
  skills: [People management, Working with information]

- versions:
    - title: City & Guilds Level 3 Diploma in Digital Marketing
      number: 601/0110/6
      body: City and Guilds of London Institute
  level: 3
  sector: 15
  about: How to reach and win customers online.
  skills: [Marketing, Analysing data]

- versions:
    - title: AQA Level 1/Level 2 GCSE (9-1) in Business
      number: 603/0304/9
      body: AQA Education
  level: 1/2
  sector: 15
  about: How businesses start, sell and grow.
  skills: [Marketing, People management]

- versions:
    - title: AQA Level 3 Advanced GCE in Business
      number: 601/4336/8
      body: AQA Education
  level: 3
  sector: 15
  about: How managers make decisions about markets, money and people.
  skills: [Marketing, Managing an organisation, People management]

- versions:
    - title: AQA Level 3 Advanced GCE in Law
      number: 603/1009/1
      body: AQA Education
  level: 3
  sector: 15
  about: The law of England and Wales, and how to apply it.
  skills: [Law, Writing an essay]

- versions:
    - title: AQA Level 1/Level 2 GCSE (9-1) in Computer Science
      number: 601/8301/9
      body: AQA Education
  level: 1/2
  sector: 6
  about: How computers work, and how to program them.
  skills: [Programming, Computer systems, Cyber security]

- versions:
    - title: AQA Level 3 Advanced GCE in Computer Science
      number: 601/4569/9
      body: AQA Education
  level: 3
  sector: 6
  about: Programming and computing theory, with your own project.
  skills: [Programming, Computer systems, Building software]

- versions:
    - title: Highfield Level 1 Qualification in Essential Digital Skills
      number: 610/3991/3
      body: Highfield Qualifications
  level: 1
  sector: 6
  about: Using phones, computers and the internet with confidence.
  skills: [Using devices, Being online]

- versions:
    - title: Highfield Level 2 Certificate in IT User Skills (RQF)
      number: 603/6371/X
      body: Highfield Qualifications
  level: 2
  sector: 6
  about: Using office software well at work.
  skills: [Using devices, Being online, Working with information]

- versions:
    - title: NCFE Level 3 Certificate in Cyber Security Practices
      number: 603/5762/9
      body: NCFE
  level: 3
  sector: 6
  about: How organisations defend their systems and data.
  skills: [Cyber security, Computer systems]

- versions:
    - title: Access to HE Diploma (Computing)
      number: 400/1566/X
      body: LASER Learning Awards
  level: 3
  sector: 6
  about: A route to a computing degree for adults without A levels.
  skills: [Programming, Computer systems, Doing a project]

- versions:
    - title: ATHE Level 5 Diploma in Computing (2024)
      number: 610/3714/X
      body: ATHE Ltd
  level: 5
  sector: 6
  about: Higher study of software, data and security.
  skills: [Building software, Programming, Analysing data, Cyber security]

- versions:
    - title: AQA Level 1/Level 2 GCSE (9-1) in Art and Design
      number: 601/8088/2
      body: AQA Education
  level: 1/2
  sector: 9
  about: Making your own art, from first sketch to final piece.
  skills: [Art and design, Graphic design]

- versions:
    - title: AQA Level 1/Level 2 GCSE (9-1) in Music
      number: 601/8361/5
      body: AQA Education
  level: 1/2
  sector: 9
  about: Performing, writing and listening to music.
  skills: [Playing music, Reading and hearing music]

- versions:
    - title: AQA Level 1/Level 2 GCSE (9-1) in Drama
      number: 601/8575/2
      body: AQA Education
  level: 1/2
  sector: 9
  about: Making, performing and reviewing theatre.
  skills: [Acting and speaking, Performing]

- versions:
    - title: Pearson BTEC Level 3 National Foundation Diploma in Art and Design
      number: 601/7230/7
      body: Pearson Education Ltd
  level: 3
  sector: 9
  about: A course for building a portfolio across art and design.
  skills: [Art and design, Graphic design, Photography and film]

- versions:
    - title: UAL Level 3 Extended Diploma in Creative Media Production & Technology
      number: 601/3987/0
      body: University of the Arts London
  level: 3
  sector: 9
  about: Making film, audio and online media.
  skills: [Photography and film, Journalism and media]

- versions:
    - title: Pearson BTEC Level 3 National Diploma in Performing Arts
      number: 601/7232/0
      body: Pearson Education Ltd
  level: 3
  sector: 9
  about: Acting and dance for the stage.
  skills: [Acting and speaking, Dance technique, Performing]

- versions:
    - title: Pearson Edexcel Level 3 Advanced GCE in Music Technology
      number: 603/0188/0
      body: Pearson Education Ltd
  level: 3
  sector: 9
  about: Recording and producing music.
  skills: [Music production, Reading and hearing music]
