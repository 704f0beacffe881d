title: Mental health nurse
names: [Psychiatric nurse, RMN, Registered mental health nurse, Community psychiatric nurse, CPN, Psych nurse]
field: health
icon: chatbubbles
soc: 2235
pay: 42692
inDemand: true
checked: 2027-01
about: You treat and support people who are mentally unwell, on a ward or in their homes.
day:
  - Talk with a patient about their mood, sleep and safety.
  - Give medicines and watch for side effects.
  - Help someone who is very distressed to feel calmer.
  - Agree a recovery plan with the person, their family and a psychiatrist.
hours: 37 to 40
conditions: [varied, team, public, active, emotional, shifts, nights, partTime]
interests: { making: 2, solving: 5, creating: 2, helping: 7, leading: 3, sorting: 3 }
skills: [mental-health-support, assess-patients, crisis-support, plan-care, give-medicines, assess-risk, consent, safeguarding, calm-conflict, build-trust, listen, keep-records, stay-calm, teamwork]
leadsTo: [specialist-nurse, psychotherapist, nurse-practitioner, health-visitor, health-service-manager]
prepare: [adult-care, safeguarding]
law: [nmc, dbs-enhanced]
usual: [medical]
ways:
  - kind: university
    entry: { science: true }
    steps:
      - { degree: Mental health nursing degree, cost: health-degree, detail: A degree approved by the NMC. Half of it is spent on wards and with community teams. }
  - kind: apprenticeship
    note: Most places go to people who already work for the employer.
    steps:
      - { work: Work as a mental health support worker, months: 12, age: 18 }
      - { apprenticeship: Registered nurse degree (mental health), standard: ST0781, level: 6, months: 48, age: 18 }
  - kind: graduate
    note: Most courses ask for a related degree, such as psychology, and proof of your hours in care work.
    steps:
      - { work: Gain experience in mental health care, months: 6 }
      - { postgraduate: Shortened mental health nursing degree for graduates, months: 24, cost: health-degree }
