title: Dispensing optician
names: [Registered dispensing optician, Ophthalmic dispenser, Glasses fitter, Spectacle dispenser]
field: health
icon: eye
soc: 3211
pay: 28543
checked: 2027-01
about: You turn an eye prescription into glasses that fit and suit the person.
day:
  - Read a prescription and advise on lenses.
  - Measure a child’s face for their first glasses.
  - Check finished glasses, then adjust the frame.
  - Show magnifiers to someone with poor sight.
hours: 37 to 42
conditions: [routine, team, public, shifts, partTime]
interests: { making: 5, solving: 4, creating: 2, helping: 5, leading: 4, sorting: 5 }
skills: [fit-glasses, fit-aids, precision-measure, advise-products, anatomy, physics, customer-needs, fine-handwork, sell, explain-clearly, check-details, keep-records]
leadsTo: [optometrist, retail-manager, sales-representative]
prepare: [customer-service, safeguarding]
law: [goc]
ways:
  - kind: workingUp
    name: Train while you work at an optician’s
    note: You must be on the GOC’s student register while you train. Ask whether your employer pays the fees.
    from: { job: optical-assistant, months: 6 }
    entry: { english: gcse, maths: gcse, science: true }
    steps:
      - { paidTraining: ABDO Diploma in Ophthalmic Dispensing, level: 6, months: 36, detail: 'You work under supervision, study online and go to college for a few weeks each year.', link: https://www.abdo.org.uk }
  - kind: apprenticeship
    note: You usually need five GCSEs at grade 4. Most places go to people who already work at an optician’s.
    entry: { english: gcse, maths: gcse, science: true, level: 2 }
    steps:
      - { apprenticeship: Dispensing optician, standard: ST0774, level: 6, months: 36 }
  - kind: university
    note: Very few places teach it full time.
    uncommon: true
    entry: { science: true }
    steps:
      - { degree: Ophthalmic dispensing degree, detail: Check that the GOC approves the course. It includes supervised work in a practice. }
