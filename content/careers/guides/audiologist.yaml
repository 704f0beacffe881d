title: Audiologist
names: [Hearing specialist, Hearing aid audiologist, Hearing aid dispenser, Clinical audiologist]
field: health
icon: ear
soc: 2259
pay: { group: 42079 }
checked: 2027-01
about: You test hearing and balance, and fit hearing aids.
day:
  - Look inside a patient’s ears, then test their hearing in a soundproof room.
  - Take a mould of an ear.
  - Tune a hearing aid on the computer and show how to use it.
  - Advise someone who has dizziness or ringing in the ears.
hours: 37 to 40
conditions: [quiet, routine, desk, public, uniform, partTime]
interests: { making: 4, solving: 6, creating: 1, helping: 6, leading: 2, sorting: 4 }
skills: [test-senses, fit-aids, assess-patients, medical-equipment, rehabilitation, anatomy, calibrate, infection-control, adapt-communication, explain-clearly, patience, keep-records]
leadsTo: [health-service-manager, research-scientist, university-lecturer, speech-and-language-therapist]
prepare: [safeguarding, equality]
usual: [dbs-enhanced, medical]
ways:
  - kind: university
    note: By law you must register with the HCPC to sell hearing aids. Choose a degree that allows this as well as NHS work.
    entry: { science: true }
    steps:
      - { degree: Audiology degree, detail: It may be called healthcare science (audiology). You usually need a science at level 3. }
      - &register { licence: Join the Academy for Healthcare Science register, detail: 'The law does not require it, but many NHS employers ask for it.', link: https://www.ahcs.ac.uk }
  - kind: apprenticeship
    name: NHS degree apprenticeship
    note: There are few places. Most go to audiology assistants.
    uncommon: true
    entry: { science: true }
    steps:
      - { work: Work as an audiology assistant, months: 12 }
      - { apprenticeship: Healthcare science practitioner (audiology), standard: ST0413, level: 6, months: 36 }
      - *register
  - kind: apprenticeship
    name: Hearing aid dispenser apprenticeship
    id: dispenser
    note: This qualifies you to test adults and fit hearing aids, mostly in shops. Most NHS audiologist posts need a degree.
    steps:
      - { apprenticeship: Hearing aid dispenser, standard: ST0600, level: 5, months: 24 }
      - hcpc
  - kind: graduate
    note: You usually need a 2:1 in a science. There are very few places each year.
    uncommon: true
    steps:
      - { paidTraining: NHS Scientist Training Programme in audiology, level: 7, months: 36, detail: A paid post with a master’s degree. You qualify as a clinical scientist., link: https://nshcs.hee.nhs.uk }
      - hcpc
