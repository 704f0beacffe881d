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
