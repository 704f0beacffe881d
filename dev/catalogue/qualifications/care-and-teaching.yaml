- versions:
    - title: Highfield Level 2 Certificate in Preparing to Work in Adult Social Care (RQF)
      number: 600/3825/1
      body: Highfield Qualifications
    - title: NCFE CACHE Level 2 Certificate in Preparing to Work in Adult Social Care
      number: 600/0047/8
      body: NCFE
    - title: Pearson BTEC Level 2 Certificate in Preparing to Work in Adult Social Care
      number: 501/1586/8
      body: Pearson Education Ltd
  level: 2
  sector: 1
  about: What you need to know before your first job in care.
  skills: [Person-centred care, Safeguarding, Safe practice in care]

- versions:
    - title: City & Guilds Level 2 Diploma in Care
      number: 603/2660/8
      body: City and Guilds of London Institute
  level: 2
  sector: 1
  about: For care workers who want to show their skills on the job.
  skills: [Person-centred care, Safe practice in care, Safeguarding]

- versions:
    - title: City & Guilds Level 3 Diploma in Adult Care (England)
      number: 610/0789/4
      body: City and Guilds of London Institute
  level: 3
  sector: 1
  about: For experienced care workers who guide others and plan support.
  skills: [Person-centred care, Safe practice in care, Safeguarding, Dementia care]

- versions:
    - title: City & Guilds Level 5 Diploma in Leadership and Management for Adult Care (England)
      number: 610/0977/5
      body: City and Guilds of London Institute
  level: 5
  sector: 1
  about: For people who run a care home or a home care service.
  skills: [Leading people, Managing an organisation, Safeguarding, Person-centred care]

- versions:
    - title: Highfield Level 3 Diploma in Healthcare Support (RQF)
      number: 603/2558/6
      body: Highfield Qualifications
  level: 3
  sector: 1
  about: For staff who care for patients alongside nurses.
  skills: [Clinical skills, Safe practice in care, Person-centred care]

- versions:
    - title: NCFE CACHE Technical Level 3 Extended Diploma in Health and Social Care
      number: 601/8435/8
      body: NCFE
  level: 3
  sector: 1
  about: A broad college course that leads to care work or a health degree.
  skills: [Person-centred care, Clinical skills, Safeguarding, Mental health]

- versions:
    - title: Access to HE Diploma (Nursing)
      number: 400/1571/3
      body: LASER Learning Awards
  level: 3
  sector: 1
  about: A route to a nursing degree for adults without A levels.
  skills: [Clinical skills, Psychology, Writing an essay, Doing a project]

- versions:
    - title: BIIAB Level 3 Award in Emergency First Aid at Work
      number: 610/0554/X
      body: BIIAB
  level: 3
  sector: 1
  about: A short course in keeping someone alive until help arrives.
  skills: [First aid, Treating injury and illness]

- versions:
    - title: BIIAB Level 3 Award in First Aid at Work
      number: 610/0555/1
      body: BIIAB
  level: 3
  sector: 1
  about: The fuller course for a workplace's named first aiders.
  skills: [First aid, Treating injury and illness]

- versions:
    - title: NCFE CACHE Level 3 Award in Paediatric First Aid
      number: 603/0752/3
      body: NCFE
  level: 3
  sector: 1
  about: First aid for people who look after babies and children.
  skills: [First aid, Treating injury and illness]

- versions:
    - title: NCFE CACHE Level 2 Certificate in Counselling Skills
      number: 600/0728/X
      body: NCFE
  level: 2
  sector: 1
  about: A first step in listening and helping skills.
  skills: [Helping conversations, Mental health]

- versions:
    - title: NCFE CACHE Level 2 Certificate in Mental Health Awareness
      number: 600/6134/0
      body: NCFE
  level: 2
  sector: 1
  about: How mental ill health affects people, and how to support them.
  skills: [Mental health, Helping conversations]

- versions:
    - title: NCFE CACHE Level 2 Certificate in the Principles of Dementia Care
      number: 600/6355/5
      body: NCFE
  level: 2
  sector: 1
  about: How to understand and support people who live with dementia.
  skills: [Dementia care, Person-centred care]

- versions:
    - title: City & Guilds Level 2 Diploma for the Early Years Practitioner (England)
      number: 603/4935/9
      body: City and Guilds of London Institute
  level: 2
  sector: 1
  about: Prepares you to work with children under five.
  skills: [Child development, Caring for children, Safeguarding]

- versions:
    - title: Pearson BTEC Level 3 Technical Occupational Entry for Early Years Educator (Diploma)
      number: 610/3956/1
      body: Pearson Education Ltd
  level: 3
  sector: 1
  about: For people who lead the learning and care of young children.
  skills: [Child development, Caring for children, Safeguarding, Health and safety]

- versions:
    - title: Pearson BTEC Level 2 Certificate in the Principles and Practice for Pharmacy Support Staff
      number: 603/6166/9
      body: Pearson Education Ltd
  level: 2
  sector: 1
  about: For assistants who work in a pharmacy.
  skills: [Pharmacy work, Serving customers]

- versions:
    - title: Highfield Level 2 Award for Door Supervisors in the Private Security Industry
      number: 603/5531/1
      body: Highfield Qualifications
  level: 2
  sector: 1
  about: The training that you need before you apply for a door supervisor's licence.
  skills: [Protecting the public, Health and safety]

- versions:
    - title: Pearson BTEC Level 3 National Extended Diploma in Uniformed Protective Services
      number: 603/5068/4
      body: Pearson Education Ltd
  level: 3
  sector: 1
  about: A college course for people who want to join the police, fire service or armed forces.
  skills: [Protecting the public, Exercise and the body, Doing well at work]

- versions:
    - title: NCFE CACHE Level 2 Certificate in Supporting Teaching and Learning
      number: 603/2476/4
      body: NCFE
  level: 2
  sector: 13
  about: For new teaching assistants.
  skills: [Supporting learners, Child development, Safeguarding]

- versions:
    - title: NCFE CACHE Level 3 Technical Occupational Entry in Supporting Teaching and Learning (Diploma)
      number: 610/4000/9
      body: NCFE
  level: 3
  sector: 13
  about: For teaching assistants who plan and lead activities.
  skills: [Supporting learners, Teaching a group, Safeguarding]

- versions:
    - title: Highfield Level 4 Certificate In Education and Training (RQF)
      number: 601/1695/X
      body: Highfield Qualifications
  level: 4
  sector: 13
  about: For people who have begun to teach in colleges or workplaces.
  skills: [Teaching a group, Assessing learners, Safeguarding]

- versions:
    - title: City & Guilds Level 3 Certificate in Assessing Vocational Achievement
      number: 501/1679/4
      body: City and Guilds of London Institute
  level: 3
  sector: 13
  about: For people who assess learners at work and in training.
  skills: [Assessing learners, Helping conversations]

- versions:
    - title: Focus Awards Level 5 Certificate in Teaching English as a Foreign Language (RQF)
      number: 603/4150/6
      body: Focus Awards Limited
  level: 5
  sector: 13
  about: Prepares you to teach English to speakers of other languages.
  skills: [Teaching a group, Assessing learners]

- versions:
    - title: Prince's Trust Level 3 Diploma in Youth Work Practice
      number: 603/6750/7
      body: Prince's Trust
  level: 3
  sector: 13
  about: For people who support young people outside school.
  skills: [Youth work, Safeguarding, Helping conversations]

- versions:
    - title: City & Guilds Level 4 NVQ Diploma in Advice and Guidance
      number: 600/1632/2
      body: City and Guilds of London Institute
  level: 4
  sector: 13
  about: For people who help clients with careers, housing or benefits.
  skills: [Helping conversations, Safeguarding, Working with information]

- versions:
    - title: Pearson BTEC Level 3 National Extended Certificate in Children's Play, Learning and Development
      number: 601/7569/2
      body: Pearson Education Ltd
  level: 3
  sector: 1
  about: How young children grow, and how play helps them to learn.
  skills: [Child development, Caring for children, Safeguarding]
