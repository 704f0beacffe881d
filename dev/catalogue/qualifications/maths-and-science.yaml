- versions:
    - title: AQA Level 1/Level 2 GCSE (9-1) in Mathematics
      number: 601/4608/4
      body: AQA Education
    - title: Pearson Edexcel Level 1/Level 2 GCSE (9-1) in Mathematics
      number: 601/4700/3
      body: Pearson Education Ltd
    - title: OCR Level 1/Level 2 GCSE (9-1) in Mathematics
      number: 601/4606/0
      body: OCR
  level: 1/2
  sector: 2
  about: The maths that most jobs and courses ask for.
  skills: [Whole numbers, Parts of a whole, Algebra, Geometry, Handling data]

- versions:
    - title: AQA Level 1/Level 2 GCSE (9-1) in Biology
      number: 601/8752/9
      body: AQA Education
  level: 1/2
  sector: 2
  about: How living things work, from cells to ecosystems.
  skills: [Living things, Working scientifically]

- versions:
    - title: AQA Level 1/Level 2 GCSE (9-1) in Chemistry
      number: 601/8757/8
      body: AQA Education
  level: 1/2
  sector: 2
  about: What substances are made of and how they react.
  skills: [Chemistry, Working scientifically]

- versions:
    - title: AQA Level 1/Level 2 GCSE (9-1) in Physics
      number: 601/8751/7
      body: AQA Education
  level: 1/2
  sector: 2
  about: Forces, energy, electricity and waves.
  skills: [Physics, Working scientifically]

- versions:
    - title: 'AQA Level 1/Level 2 GCSE (9-1) in Combined Science: Trilogy'
      number: 601/8758/X
      body: AQA Education
  level: 1/2
  sector: 2
  about: Biology, chemistry and physics together, worth two GCSEs.
  skills: [Working scientifically, Living things, Chemistry, Physics]

- versions:
    - title: AQA Level 1/Level 2 GCSE (9-1) in Statistics
      number: 603/1177/0
      body: AQA Education
  level: 1/2
  sector: 2
  about: How to collect data and draw fair conclusions from it.
  skills: [Handling data, Statistics]

- versions:
    - title: AQA Level 1/Level 2 GCSE (9-1) in Psychology
      number: 603/0932/5
      body: AQA Education
  level: 1/2
  sector: 2
  about: An introduction to why people think and act as they do.
  skills: [Psychology, Handling data]

- versions:
    - title: AQA Level 3 Advanced GCE in Mathematics
      number: 603/1164/2
      body: AQA Education
  level: 3
  sector: 2
  about: Pure maths, statistics and mechanics for university or technical work.
  skills: [Algebra, Advanced maths, Statistics]

- versions:
    - title: AQA Level 3 Advanced Subsidiary GCE in Mathematics
      number: 603/1165/4
      body: AQA Education
  level: 3
  sector: 2
  about: The first half of A level maths, as a qualification of its own.
  skills: [Algebra, Advanced maths, Statistics]

- versions:
    - title: AQA Level 3 Advanced GCE in Biology
      number: 601/4625/4
      body: AQA Education
  level: 3
  sector: 2
  about: Living systems in depth, often needed for health degrees.
  skills: [Living things, Working scientifically, Statistics]

- versions:
    - title: AQA Level 3 Advanced GCE in Chemistry
      number: 601/5731/8
      body: AQA Education
  level: 3
  sector: 2
  about: Chemistry in depth, often needed for medicine and pharmacy.
  skills: [Chemistry, Working scientifically]

- versions:
    - title: AQA Level 3 Advanced GCE in Physics
      number: 601/4747/7
      body: AQA Education
  level: 3
  sector: 2
  about: Physics in depth, often needed for engineering.
  skills: [Physics, Working scientifically, Algebra]

- versions:
    - title: AQA Level 3 Advanced GCE in Psychology
      number: 601/4838/X
      body: AQA Education
  level: 3
  sector: 2
  about: Theories of mind and behaviour, and the research behind them.
  skills: [Psychology, Statistics, Writing an essay]

- versions:
    - title: Access to HE Diploma (Science)
      number: 400/1579/8
      body: LASER Learning Awards
  level: 3
  sector: 2
  about: A route to a science degree for adults without A levels.
  skills: [Working scientifically, Living things, Chemistry, Physics, Doing a project]

- versions:
    - title: AQA Level 3 Extended Certificate in Applied Science
      number: 601/7105/4
      body: AQA Education
  level: 3
  sector: 2
  about: Science learned through laboratory work.
  skills: [Working scientifically, Living things, Chemistry, Physics]
