title: GP
names: [General practitioner, Family doctor, GP doctor, Locum GP]
field: health
icon: medkit
soc: 2211
pay: { from: 68974, to: 104086, source: 'Full-time salaried GPs, England · British Medical Association, 2023 to 2024' }
inDemand: true
checked: 2027-01
about: You are the first doctor that people see, for any health problem at any age.
day:
  - See or phone patients, for 10 to 15 minutes each.
  - Decide who needs medicine, tests or a hospital specialist.
  - Visit someone who is too ill to leave home.
  - Read test results and hospital letters, and sign prescriptions.
hours: 40 to 50
conditions: [varied, desk, team, public, fast, emotional, partTime, selfEmployed]
interests: { making: 3, solving: 7, creating: 2, helping: 7, leading: 4, sorting: 4 }
skills: [diagnose, assess-patients, prescribe, plan-treatment, promote-health, mental-health-support, anatomy, consent, safeguarding, listen, make-decisions, explain-clearly, manage-time, professional-ethics]
leadsTo: [university-lecturer, health-service-manager, psychiatrist]
prepare: [first-aid, safeguarding]
law:
  - gmc
  - dbs-enhanced
  - { licence: Join the GP Register and the NHS performers list, detail: You need both to work as an NHS GP. You apply as you finish GP training., link: https://www.gmc-uk.org }
usual: [medical]
ways:
  - kind: university
    note: Most medical schools ask for AAA at A level, with chemistry or biology. Few accept T Levels or BTECs, and only some accept an Access course.
    entry: { english: gcse, maths: gcse, science: true }
    steps:
      - &care { volunteering: 'Help in a hospital, hospice or care home' }
      - { exam: UCAT admissions test, fee: 70, detail: You sit it in the summer before you apply. Applications for medicine close in October., link: https://www.ucat.ac.uk }
      - { degree: Medical degree, months: 60, detail: A degree in medicine that the GMC approves. An NHS bursary helps with fees from the fifth year. }
      - &place { application: Apply for the Foundation Programme, months: 0.25, detail: You apply in your last year at medical school., link: https://foundationprogramme.nhs.uk }
      - gmc
      - &foundation { work: Foundation Programme, months: 24, detail: 'Two paid years as a doctor, in several departments.', link: https://foundationprogramme.nhs.uk }
      - &specialty { paidTraining: GP specialty training and the MRCGP exams, months: 36, detail: 'You compete for a place, then work in surgeries and hospitals. Ask who pays the exam fees.', link: https://www.rcgp.org.uk }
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
      - *specialty
