title: Dental hygienist
names: [Hygienist, Oral hygienist, Dental hygiene therapist, Dental therapist]
field: health
icon: sparkles
soc: 3213
pay: { group: 29931 }
payNote: This includes medical and dental technicians. Hygienists usually earn more.
inDemand: true
checked: 2027-01
about: You treat gum disease and teach people how to keep their mouths healthy.
day:
  - Measure a patient’s gums and note where they bleed.
  - Remove hard plaque, then polish the teeth.
  - Paint fluoride on a child’s teeth.
  - Show someone how to clean between their teeth.
hours: 35 to 40
conditions: [routine, noisy, alone, public, uniform, partTime, selfEmployed]
interests: { making: 5, solving: 4, creating: 1, helping: 6, leading: 2, sorting: 4 }
skills: [dental-care, promote-health, assess-patients, medical-imaging, infection-control, sterilise, change-behaviour, consent, fine-handwork, reassure, explain-clearly, keep-records]
leadsTo: [dentist, further-education-teacher, university-lecturer]
prepare: [first-aid, safeguarding]
law: [gdc, dbs-enhanced]
usual: [medical]
ways:
  - kind: university
    note: There is strong competition. You usually need biology at level 3.
    entry: { science: true }
    steps:
      - { degree: Dental hygiene and therapy degree, cost: health-degree, detail: 'A degree that the GDC approves. It also qualifies you as a dental therapist, who can do simple fillings.' }
  - kind: workingUp
    name: Start as a dental nurse
    note: Few schools run the diploma, and many also ask for A level biology. It does not qualify you as a dental therapist.
    from: { job: dental-nurse, months: 12 }
    entry: { english: 2, maths: 2, science: true }
    steps:
      - { degree: Diploma of Higher Education in dental hygiene, level: 5, months: 24, cost: health-degree, detail: A full-time course that the GDC approves. }
