title: Specialist nurse
names: [Clinical nurse specialist, Nurse specialist, Diabetes nurse, Cancer nurse, Oncology nurse, Palliative care nurse, Macmillan nurse]
field: health
icon: pulse
soc: 2233
pay: 45140
checked: 2027-01
about: You are a nurse with expert knowledge of one condition, such as cancer or diabetes.
day:
  - Run a clinic for patients with the condition that you know best.
  - Explain a new diagnosis and the choices of treatment.
  - Answer calls from patients whose symptoms have changed.
  - Advise ward nurses about a difficult case.
hours: 37 to 42
conditions: [varied, team, public, emotional, uniform, partTime]
interests: { making: 2, solving: 6, creating: 1, helping: 7, leading: 3, sorting: 4 }
skills: [assess-patients, plan-care, plan-treatment, give-medicines, advise-medicines, promote-health, consent, explain-clearly, reassure, coach, weigh-evidence, keep-records, keep-learning]
leadsTo: [nurse-practitioner, health-service-manager, university-lecturer, district-nurse]
prepare: [adult-care, safeguarding]
law: [nmc, dbs-enhanced]
ways:
  - kind: workingUp
    note: Children’s nurses and mental health nurses specialise in the same way. Senior posts often ask for a master’s degree.
    from: { job: nurse, months: 24 }
    steps:
      - { work: Nurse in your chosen specialism and take a university module in it, months: 18, detail: Employers often pay for the study and give you time for it. }
  - kind: apprenticeship
    from: { job: nurse, months: 24 }
    steps:
      - { apprenticeship: Enhanced clinical practitioner, standard: ST0895, level: 6, months: 18 }
      - { application: Apply for specialist nurse posts, link: https://www.jobs.nhs.uk }
