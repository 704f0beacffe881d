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
    - title: Access to HE Diploma (Social Science)
      number: 400/1545/2
      body: AIM Qualifications
  level: 3
  sector: 11
  about: A route to a social science degree for adults without A levels.
  skills: [Society, Psychology, Writing an essay, Doing a project]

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
