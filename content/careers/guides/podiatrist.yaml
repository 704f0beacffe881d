title: Podiatrist
names: [Chiropodist, Foot doctor, Foot specialist]
field: health
icon: bandage
soc: 2256
pay: 47699
checked: 2027-01
about: You find and treat problems with people’s feet and lower legs.
day:
  - Test the feeling and blood flow in the feet of someone with diabetes.
  - Cut away hard skin and dress an ulcer.
  - Numb a toe and remove an ingrown nail.
  - Watch how a runner moves, then fit insoles.
hours: 37 to 40
conditions: [quiet, routine, alone, public, messy, uniform, partTime, selfEmployed]
interests: { making: 5, solving: 5, creating: 1, helping: 6, leading: 3, sorting: 3 }
skills: [assess-patients, diagnose, wound-care, plan-treatment, fit-aids, anatomy, sterilise, infection-control, promote-health, consent, fine-handwork, explain-clearly, keep-records]
leadsTo: [health-service-manager, university-lecturer, physiotherapist]
prepare: [safeguarding]
law: [hcpc]
usual: [dbs-enhanced, medical]
ways:
  - kind: university
    note: A short foot care course does not let you call yourself a podiatrist or chiropodist.
    entry: { science: true }
    steps:
      - { degree: Podiatry degree, cost: health-degree, detail: 'A degree approved by the HCPC, with about 1,000 hours in clinics.' }
  - kind: apprenticeship
    uncommon: true
    note: There are few places. Most go to people who already work as podiatry assistants.
    entry: { science: true }
    steps:
      - { apprenticeship: Podiatrist degree, standard: ST0493, level: 6, months: 48, age: 18 }
  - kind: graduate
    note: You need a health or science degree. Only a few universities run this course.
    steps:
      - { postgraduate: Pre-registration master’s degree in podiatry, months: 24, cost: health-degree }
