title: Surgeon
names: [Consultant surgeon, Brain surgeon, Neurosurgeon, Heart surgeon, Plastic surgeon, Orthopaedic surgeon, General surgeon]
field: health
icon: cut
soc: 2212
pay: { group: 92847 }
inDemand: true
checked: 2027-01
about: You are a doctor who treats injury and disease by operating.
day:
  - Explain an operation and its risks, and ask for the patient’s consent.
  - Stand for hours in theatre, operating and leading the team.
  - Check on the patients from yesterday’s operations.
  - Study scans in clinic and decide who needs surgery.
hours: 40 to 48
conditions: [active, team, public, fast, messy, emotional, shifts, nights, uniform]
interests: { making: 6, solving: 7, creating: 2, helping: 6, leading: 5, sorting: 4 }
skills: [surgery, anatomy, diagnose, plan-treatment, assess-patients, wound-care, prescribe, infection-control, consent, fine-handwork, make-decisions, lead-team, stay-calm, stamina]
leadsTo: [university-lecturer, research-scientist, health-service-manager]
prepare: [first-aid, safeguarding]
law: [gmc, dbs-enhanced]
usual:
  - medical
  - { licence: Join the GMC Specialist Register, detail: You need this for a permanent NHS consultant post. You apply as you finish training., link: https://www.gmc-uk.org }
ways:
  - kind: university
    note: Most medical schools ask for AAA at A level, with chemistry or biology. Only some accept an Access course. You compete again for each stage of surgical training.
    entry: { english: gcse, maths: gcse, science: true }
    steps:
      - &care { volunteering: 'Help in a hospital, hospice or care home' }
      - { exam: UCAT admissions test, fee: 70, detail: You sit it in the summer before you apply. Applications for medicine close in October., link: https://www.ucat.ac.uk }
      - { degree: Medical degree, months: 60, detail: A degree in medicine that the GMC approves. An NHS bursary helps with fees from the fifth year. }
      - &place { application: Apply for the Foundation Programme, months: 0.25, detail: You apply in your last year at medical school., link: https://foundationprogramme.nhs.uk }
      - gmc
      - &foundation { work: Foundation Programme, months: 24, detail: 'Two paid years as a doctor, in several departments.', link: https://foundationprogramme.nhs.uk }
      - &core { paidTraining: Core surgical training and the MRCS exams, months: 24, detail: You work in several kinds of surgery. Ask who pays the exam fees., link: https://www.rcseng.ac.uk }
      - &specialty { paidTraining: Specialty surgical training and the FRCS exams, months: 72, detail: 'You train in one kind of surgery, and move between hospitals.', link: https://www.rcseng.ac.uk }
  - kind: graduate
    note: There is very strong competition. Most courses ask for a 2:1, and some for a science degree.
    entry: { english: gcse, maths: gcse, science: true }
    steps:
      - *care
      - { exam: UCAT or GAMSAT admissions test, detail: Each medical school says which test it uses. Applications close in October., link: https://www.medschools.ac.uk }
      - { degree: Graduate entry medical degree, months: 48, detail: You pay part of the first year’s fees yourself. A loan and an NHS bursary help with the rest. }
      - *place
      - gmc
      - *foundation
      - *core
      - *specialty
