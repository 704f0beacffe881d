title: Dentist
names: [Dental surgeon, Dental practitioner, General dental practitioner, NHS dentist, Dentistry]
field: health
icon: happy
soc: 2253
pay: { group: 47939 }
payNote: No figure is published for dentists alone. Most are self-employed, and earn more than this wider group.
inDemand: true
checked: 2027-01
about: You find, treat and prevent problems with teeth and gums.
day:
  - Examine mouths and read X-rays.
  - Numb a tooth, then fill it or take it out.
  - Prepare a tooth for a crown.
  - Explain the choices and their cost to a nervous patient.
hours: 35 to 40
conditions: [routine, noisy, team, public, fast, uniform, partTime, selfEmployed]
interests: { making: 6, solving: 6, creating: 2, helping: 6, leading: 4, sorting: 3 }
skills: [dental-care, diagnose, plan-treatment, anatomy, medical-imaging, anaesthesia, prescribe, infection-control, consent, fine-handwork, reassure, explain-clearly, lead-team, keep-records]
leadsTo: [university-lecturer, health-service-manager, surgeon]
prepare: [first-aid, safeguarding]
law: [gdc, dbs-enhanced]
usual: [medical]
ways:
  - kind: university
    note: Most schools ask for AAA at A level, with chemistry and biology. Few accept BTECs or an Access course.
    entry: { english: gcse, maths: gcse, science: true }
    steps:
      - &watch { volunteering: Get work experience in a dental practice, months: 1 }
      - &test { exam: UCAT admissions test, fee: 70, detail: You sit it in the summer before you apply. Applications for dentistry close in October., link: https://www.ucat.ac.uk }
      - { degree: Dentistry degree (BDS), months: 60, detail: A degree that the GDC approves. An NHS bursary helps with fees from the fifth year. }
      - &place { application: Apply for dental foundation training, months: 0.25, detail: You apply in your last year at dental school., link: https://www.copdend.org }
      - gdc
      - &foundation { paidTraining: Dental foundation training, months: 12, detail: 'A paid year in a practice. For NHS work you need this, and a place on the NHS performers list.', link: https://www.copdend.org }
  - kind: graduate
    note: Very few schools run the four-year course, and you need a good science degree. Other graduates take the five-year one.
    uncommon: true
    entry: { english: gcse, maths: gcse, science: true }
    steps:
      - *watch
      - *test
      - { degree: Graduate entry dentistry degree, months: 48, detail: You pay part of the first year’s fees yourself. A loan and an NHS bursary help with the rest. }
      - *place
      - gdc
      - *foundation
