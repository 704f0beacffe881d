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
    - title: AQA Level 1/Level 2 GCSE (9-1) in English Language
      number: 601/4292/3
      body: AQA Education
    - title: Pearson Edexcel Level 1/Level 2 GCSE (9-1) English Language 2.0
      number: 603/7223/0
      body: Pearson Education Ltd
    - title: OCR Level 1/Level 2 GCSE (9-1) in English Language
      number: 601/4575/4
      body: OCR
  level: 1/2
  sector: 12
  about: Reading, writing and speaking, as most jobs and courses ask for.
  skills: [Reading, Writing, Speaking and listening, Writing an essay]

- versions:
    - title: AQA Level 1/Level 2 GCSE (9-1) in English Literature
      number: 601/4447/6
      body: AQA Education
  level: 1/2
  sector: 12
  about: Plays, novels and poems, and how to write about them.
  skills: [Studying literature, Writing an essay]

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
    - title: AQA Level 1/Level 2 GCSE (9-1) in History
      number: 601/8217/9
      body: AQA Education
  level: 1/2
  sector: 10
  about: Periods of British and world history, studied through evidence.
  skills: [Thinking like a historian, Writing an essay]

- versions:
    - title: AQA Level 1/Level 2 GCSE (9-1) in Geography
      number: 601/8410/3
      body: AQA Education
  level: 1/2
  sector: 11
  about: Landscapes, climate and cities, with fieldwork.
  skills: [Geography, Handling data]

- versions:
    - title: AQA Level 1/Level 2 GCSE (9-1) in Religious Studies Specification B
      number: 601/8401/2
      body: AQA Education
  level: 1/2
  sector: 10
  about: What people believe, and how they decide what is right.
  skills: [Beliefs and ethics, Writing an essay]

- versions:
    - title: AQA Level 1/Level 2 GCSE (9-1) in Psychology
      number: 603/0932/5
      body: AQA Education
  level: 1/2
  sector: 2
  about: An introduction to why people think and act as they do.
  skills: [Psychology, Handling data]

- versions:
    - title: AQA Level 1/Level 2 GCSE (9-1) in Sociology
      number: 603/0798/5
      body: AQA Education
  level: 1/2
  sector: 11
  about: An introduction to families, education, crime and inequality.
  skills: [Society, Writing an essay]

- versions:
    - title: AQA Level 1/Level 2 GCSE (9-1) in French
      number: 610/2790/X
      body: AQA Education
  level: 1/2
  sector: 12
  about: Listening, speaking, reading and writing in French.
  skills: [Understanding another language, Using another language]

- versions:
    - title: AQA Level 1/Level 2 GCSE (9-1) in Spanish
      number: 610/3530/0
      body: AQA Education
  level: 1/2
  sector: 12
  about: Listening, speaking, reading and writing in Spanish.
  skills: [Understanding another language, Using another language]

- versions:
    - title: AQA Level 1/Level 2 GCSE (9-1) in German
      number: 610/3531/2
      body: AQA Education
  level: 1/2
  sector: 12
  about: Listening, speaking, reading and writing in German.
  skills: [Understanding another language, Using another language]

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
    - title: AQA Level 3 Advanced GCE in History
      number: 601/4973/5
      body: AQA Education
  level: 3
  sector: 10
  about: Long periods and close studies, with your own investigation.
  skills: [Thinking like a historian, Writing an essay, Doing a project]

- versions:
    - title: AQA Level 3 Advanced GCE in Religious Studies
      number: 601/8830/3
      body: AQA Education
  level: 3
  sector: 10
  about: Religion, philosophy and ethics in depth.
  skills: [Beliefs and ethics, Writing an essay]

- versions:
    - title: AQA Level 3 Advanced GCE in Psychology
      number: 601/4838/X
      body: AQA Education
  level: 3
  sector: 2
  about: Theories of mind and behaviour, and the research behind them.
  skills: [Psychology, Statistics, Writing an essay]

- versions:
    - title: AQA Level 3 Advanced GCE in Sociology
      number: 601/3994/8
      body: AQA Education
  level: 3
  sector: 11
  about: How society shapes people's lives, and how we know.
  skills: [Society, Writing an essay]

- versions:
    - title: AQA Level 3 Advanced GCE in Economics
      number: 601/4371/X
      body: AQA Education
  level: 3
  sector: 11
  about: How markets and whole economies work.
  skills: [Economics, Writing an essay, Handling data]

- versions:
    - title: AQA Level 3 Advanced GCE in Geography
      number: 601/8940/X
      body: AQA Education
  level: 3
  sector: 11
  about: People and the planet in depth, with your own fieldwork.
  skills: [Geography, Statistics, Doing a project]

- versions:
    - title: AQA Level 3 Advanced GCE in English Literature B
      number: 601/5328/3
      body: AQA Education
  level: 3
  sector: 12
  about: Close reading of texts from different times.
  skills: [Studying literature, Writing an essay]

- versions:
    - title: AQA Level 3 Advanced GCE in French
      number: 601/8727/X
      body: AQA Education
  level: 3
  sector: 12
  about: Fluent French, with the culture of the places that speak it.
  skills: [Understanding another language, Using another language, Writing an essay]

- versions:
    - title: Access to HE Diploma (Science)
      number: 400/1579/8
      body: LASER Learning Awards
  level: 3
  sector: 2
  about: A route to a science degree for adults without A levels.
  skills: [Working scientifically, Living things, Chemistry, Physics, Doing a project]

- versions:
    - title: Access to HE Diploma (Social Science)
      number: 400/1545/2
      body: AIM Qualifications
  level: 3
  sector: 11
  about: A route to a social science degree for adults without A levels.
  skills: [Society, Psychology, Writing an essay, Doing a project]

- versions:
    - title: AQA Level 3 Extended Certificate in Applied Science
      number: 601/7105/4
      body: AQA Education
  level: 3
  sector: 2
  about: Science learned through laboratory work.
  skills: [Working scientifically, Living things, Chemistry, Physics]

- versions:
    - title: SEG Awards Level 1 Award in British Sign Language
      number: 603/0808/4
      body: Skills and Education Group Awards
  level: 1
  sector: 12
  about: Simple everyday conversations in British Sign Language.
  skills: [Signing, Everyday signing]

- versions:
    - title: Ascentis Level 3 Certificate in Community Interpreting
      number: 610/3039/9
      body: Ascentis
  level: 3
  sector: 12
  about: For bilingual people who want to interpret in public services.
  skills: [Interpreting, Using another language]

- versions:
    - title: AQA Functional Skills qualification in Mathematics at Level 2
      number: 603/4258/4
      body: AQA Education
    - title: City & Guilds Functional Skills Qualification in Mathematics at Level 2
      number: 603/4649/8
      body: City and Guilds of London Institute
    - title: Highfield Functional Skills Qualification in Mathematics at Level 2
      number: 603/4992/X
      body: Highfield Qualifications
  level: 2
  sector: 14
  about: Practical maths that many employers accept in place of a GCSE.
  skills: [Whole numbers, Parts of a whole, Measures and shape, Handling data]

- versions:
    - title: AQA Functional Skills qualification in Mathematics at Level 1
      number: 603/4257/2
      body: AQA Education
  level: 1
  sector: 14
  about: Practical maths for daily life and work.
  skills: [Whole numbers, Parts of a whole, Measures and shape, Handling data]

- versions:
    - title: NCFE Entry Level 3 Functional Skills Qualification in Mathematics
      number: 603/5061/1
      body: NCFE
  level: entry
  sector: 14
  about: A gentle start with numbers, money and time.
  skills: [Whole numbers, Measures and shape]

- versions:
    - title: AQA Functional Skills qualification in English at Level 2
      number: 603/4285/7
      body: AQA Education
    - title: City & Guilds Functional Skills Qualification in English at Level 2
      number: 603/4647/4
      body: City and Guilds of London Institute
    - title: Highfield Functional Skills Qualification in English at Level 2
      number: 603/4997/9
      body: Highfield Qualifications
  level: 2
  sector: 14
  about: Practical English that many employers accept in place of a GCSE.
  skills: [Reading, Writing, Speaking and listening]

- versions:
    - title: AQA Functional Skills qualification in English at Level 1
      number: 603/4284/5
      body: AQA Education
  level: 1
  sector: 14
  about: Practical English for daily life and work.
  skills: [Reading, Writing, Speaking and listening]

- versions:
    - title: NCFE Entry Level 3 Functional Skills Qualification in English
      number: 603/5052/0
      body: NCFE
  level: entry
  sector: 14
  about: A gentle start with reading, writing and speaking.
  skills: [Reading, Writing, Speaking and listening]

- versions:
    - title: City & Guilds Entry Level Certificate in ESOL Skills for Life (Entry 3)
      number: 601/4078/1
      body: City and Guilds of London Institute
  level: entry
  sector: 14
  about: Everyday English for people whose first language is another one.
  skills: [Speaking and listening, Reading, Writing]

- versions:
    - title: City & Guilds Level 1 Award in Employability Skills
      number: 601/3629/7
      body: City and Guilds of London Institute
  level: 1
  sector: 14
  about: How to find a job and do well in it.
  skills: [Finding work, Doing well at work]

- versions:
    - title: NOCN Entry Level Award in Independent Living (Entry 3)
      number: 603/6462/2
      body: NOCN
  level: entry
  sector: 14
  about: Skills for running your own home and life.
  skills: [Living independently, Managing your money]

- versions:
    - title: NCFE Level 1 Certificate in Personal and Social Development
      number: 501/0591/7
      body: NCFE
  level: 1
  sector: 14
  about: Builds confidence, routines and good relationships.
  skills: [Personal development, Wellbeing and relationships]

- versions:
    - title: AQA Level 3 Extended Project
      number: 600/9534/9
      body: AQA Education
  level: 3
  sector: 14
  about: Your own research project, on a subject that you choose.
  skills: [Doing a project, Writing an essay]
