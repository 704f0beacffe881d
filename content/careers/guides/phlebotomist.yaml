title: Phlebotomist
names: [Blood taker, Phlebotomy assistant, Phlebotomy technician, Phlebotomy]
field: health
icon: water
soc: 6131
pay: { group: 29084 }
payNote: This includes staff who get extra pay for nights. Phlebotomists usually earn less.
checked: 2027-01
about: You take blood samples from patients and send them for testing.
day:
  - Check each patient’s name and date of birth against the request.
  - Find a vein and fill the right tubes.
  - Look after someone who fears needles or feels faint.
  - Label every sample and send it to the laboratory.
hours: 37 to 40
conditions: [routine, active, public, fast, shifts, uniform, partTime]
interests: { making: 5, solving: 3, creating: 1, helping: 6, leading: 1, sorting: 5 }
skills: [take-samples, infection-control, anatomy, consent, medical-terms, check-identity, first-aid, reassure, check-details, follow-procedures, keep-records, confidentiality]
leadsTo: [nursing-associate, healthcare-assistant, laboratory-technician, nurse, biomedical-scientist]
prepare: [first-aid, safeguarding]
usual: [dbs-enhanced, medical]
ways:
  - kind: direct
    name: Start as a trainee
    note: Employers train you for free. A private course of a day or two does not make you ready to work.
    entry: { english: 1, maths: 1 }
    steps:
      - &train { paidTraining: Supervised phlebotomy training, months: 6, detail: 'You learn on a model arm, then with patients, until you are signed off to work alone.' }
  - kind: workingUp
    from: { job: healthcare-assistant, months: 6 }
    steps:
      - *train
  - kind: apprenticeship
    note: Check that the post includes taking blood.
    steps:
      - { apprenticeship: Healthcare science assistant, standard: ST0218, level: 2, months: 14 }
