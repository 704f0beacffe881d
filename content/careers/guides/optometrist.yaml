title: Optometrist
names: [Optician, Ophthalmic optician, Optom, Eye tester]
field: health
icon: eye
soc: 2252
pay: 51030
inDemand: true
checked: 2027-01
about: You test people’s sight, check the health of their eyes and prescribe glasses.
day:
  - Try different lenses until a patient sees clearly.
  - Examine the back of the eye for signs of disease.
  - Fit contact lenses and check them.
  - Write to a hospital about someone who may have glaucoma.
hours: 36 to 40
conditions: [quiet, routine, desk, public, shifts, partTime]
interests: { making: 4, solving: 6, creating: 1, helping: 6, leading: 3, sorting: 4 }
skills: [test-senses, diagnose, assess-patients, fit-glasses, medical-equipment, anatomy, plan-treatment, physics, consent, explain-clearly, check-details, keep-records]
leadsTo: [university-lecturer, research-scientist, health-service-manager]
prepare: [customer-service, safeguarding]
law: [goc]
usual:
  - dbs-enhanced
  - { licence: Join the NHS ophthalmic performers list, months: 2, cost: free, detail: You must be on this list to give NHS sight tests., link: https://pcse.england.nhs.uk }
ways:
  - kind: university
    note: Most courses ask for about AAB at A level, with two sciences. You join the GOC’s student register when you start.
    entry: { english: gcse, maths: gcse, science: true }
    steps:
      - { degree: Master of Optometry (MOptom) degree, level: 7, months: 48, detail: A first degree that the GOC approves. It includes about a year of paid practice. Ask whether you can register as soon as you finish. }
  - kind: workingUp
    name: Start as a dispensing optician
    note: Only a few universities shorten the degree for dispensing opticians.
    uncommon: true
    from: { job: dispensing-optician, months: 24 }
    steps:
      - { degree: Optometry degree for dispensing opticians, level: 7, months: 36, detail: A course that the GOC approves. Part of it is supervised work in a practice. }
