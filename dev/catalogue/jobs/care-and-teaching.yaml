- title: Adult care worker
  otherTitles: [Care assistant, Carer, Home carer, Support worker]
  sector: 1
  level: 2
  about: Helps adults with daily life, in their own homes or in a care home.
  wayIn: Many people start with no qualifications and train at work. You need a criminal record check.
  skills: [Person-centred care, Safe practice in care, Safeguarding]

- title: Senior care worker
  otherTitles: [Lead adult care worker, Senior carer]
  sector: 1
  level: 3
  about: Leads a shift of care workers and keeps care plans up to date.
  wayIn: Most start as care workers, then take a level 3 diploma.
  skills: [Person-centred care, Dementia care, Safe practice in care, Leading people]

- title: Care home manager
  otherTitles: [Registered manager]
  sector: 1
  level: 5
  about: Runs a care home and answers for the quality of its care.
  wayIn: You need experience in care, and usually a level 5 diploma.
  skills: [Leading people, Managing an organisation, Safeguarding, Person-centred care]

- title: Healthcare assistant
  otherTitles: [HCA, Nursing assistant, Healthcare support worker]
  sector: 1
  level: 2
  about: Looks after patients' comfort and takes basic measurements for nurses.
  wayIn: You can apply directly or take an apprenticeship. Experience of caring helps.
  skills: [Clinical skills, Person-centred care, Safe practice in care]

- title: Nurse
  otherTitles: [Registered nurse, Staff nurse, Adult nurse]
  sector: 1
  level: 6
  about: Assesses patients, and plans and gives their care and treatment.
  wayIn: You need an approved nursing degree or degree apprenticeship, and you must register.
  skills: [Clinical skills, Safe practice in care, Person-centred care, Safeguarding]

- title: Paramedic
  otherTitles: [Ambulance clinician]
  sector: 1
  level: 6
  about: Gives urgent treatment to people who are ill or injured.
  wayIn: You need an approved degree or degree apprenticeship, and you must register.
  skills: [First aid, Treating injury and illness, Clinical skills]

- title: Mental health support worker
  otherTitles: [Recovery worker]
  sector: 1
  level: 3
  about: Supports people with mental ill health to live the life they want.
  wayIn: Experience of care work or volunteering is the usual way in.
  skills: [Mental health, Helping conversations, Safeguarding]

- title: Counsellor
  otherTitles: [Therapist]
  sector: 1
  level: 4
  about: Helps people to talk through problems and make changes.
  wayIn: Training is in stages, and ends in a diploma with supervised practice.
  skills: [Helping conversations, Mental health, Safeguarding]

- title: Social worker
  sector: 1
  level: 6
  about: Protects children and adults at risk, and arranges support for them.
  wayIn: You need an approved social work degree, and you must register.
  skills: [Safeguarding, Helping conversations, Society, Mental health]

- title: Nursery practitioner
  otherTitles: [Nursery nurse, Early years educator, Nursery worker]
  sector: 1
  level: 3
  about: Cares for young children and helps them to learn through play.
  wayIn: Take a college course or an apprenticeship in early years.
  skills: [Child development, Caring for children, Safeguarding]

- title: Childminder
  otherTitles: [Nanny]
  sector: 1
  about: Looks after other people's children in a home.
  wayIn: Childminders usually must register, and need first aid training and a criminal record check.
  skills: [Caring for children, Child development, First aid]

- title: Pharmacy assistant
  otherTitles: [Dispenser]
  sector: 1
  level: 2
  about: Prepares prescriptions and serves customers, under a pharmacist.
  wayIn: You can apply directly and train at work.
  skills: [Pharmacy work, Serving customers]

- title: Police officer
  otherTitles: [Police constable]
  sector: 1
  about: Keeps people safe, responds to incidents and investigates crime.
  wayIn: Apply to a police force. There are routes with and without a degree.
  skills: [Protecting the public, Law, First aid]

- title: Security officer
  otherTitles: [Security guard, Door supervisor, Bouncer]
  sector: 1
  level: 2
  about: Protects people and buildings, and deals with incidents.
  wayIn: Most jobs need a security licence, which follows a short course.
  skills: [Protecting the public, First aid]

- title: Teaching assistant
  otherTitles: [TA, Classroom assistant, Learning support assistant]
  sector: 13
  level: 3
  about: Helps pupils to learn, alone or in small groups.
  wayIn: Schools look for experience with children, and often a level 2 or 3 qualification.
  skills: [Supporting learners, Child development, Safeguarding]

- title: Primary school teacher
  otherTitles: [Teacher]
  sector: 13
  level: 6
  about: Teaches every subject to a class of young children.
  wayIn: You usually need a degree and teacher training.
  skills: [Teaching a group, Supporting learners, Child development, Safeguarding]

- title: Further education teacher
  otherTitles: [College lecturer, Tutor]
  sector: 13
  level: 5
  about: Teaches a subject or a trade to people over 16.
  wayIn: You need skill in your subject. Many take a teaching qualification while they work.
  skills: [Teaching a group, Assessing learners, Safeguarding]

- title: Workplace assessor
  otherTitles: [Trainer, NVQ assessor]
  sector: 13
  level: 3
  about: Coaches apprentices and judges their work against a standard.
  wayIn: You need experience in the trade and an assessing qualification.
  skills: [Assessing learners, Teaching a group]

- title: Youth worker
  otherTitles: [Youth support worker]
  sector: 13
  level: 3
  about: Runs activities and offers support for young people.
  wayIn: Many start as volunteers, then take a youth work qualification.
  skills: [Youth work, Helping conversations, Safeguarding]
