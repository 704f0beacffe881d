title: Doctor
names: [Hospital doctor, Medical doctor, Physician, Medic, Junior doctor, Resident doctor, A&E doctor, Dr]
field: health
icon: medkit
soc: 2211
pay: { group: 55494 }
inDemand: true
checked: 2027-01
about: You find out why people are ill and decide how to treat them.
day:
  - Go round the ward and review each patient with the team.
  - Examine a new patient, then order blood tests and scans.
  - Prescribe treatment, and act fast when someone gets worse.
  - Explain results to a family, including bad news.
hours: 40 to 48
conditions: [varied, active, team, public, fast, emotional, shifts, nights]
interests: { making: 4, solving: 7, creating: 2, helping: 7, leading: 4, sorting: 4 }
skills: [diagnose, assess-patients, plan-treatment, prescribe, anatomy, life-support, take-samples, consent, make-decisions, weigh-evidence, explain-clearly, prioritise, stay-calm, professional-ethics, keep-learning]
leadsTo: [gp, surgeon, psychiatrist, research-scientist, university-lecturer, health-service-manager]
prepare: [first-aid, safeguarding]
law: [gmc, dbs-enhanced]
usual: [medical]
ways:
  - kind: university
    note: Most schools ask for AAA at A level, with chemistry or biology. Few accept T Levels or BTECs, and only some accept an Access course. Some offer lower grades with an extra year.
    entry: { english: gcse, maths: gcse, science: true }
    steps:
      - &care { volunteering: 'Help in a hospital, hospice or care home' }
      - { exam: UCAT admissions test, fee: 70, detail: You sit it in the summer before you apply. Applications for medicine close in October., link: https://www.ucat.ac.uk }
      - { degree: Medical degree, months: 60, detail: A degree in medicine that the GMC approves. An NHS bursary helps with fees from the fifth year. }
      - &place { application: Apply for the Foundation Programme, months: 0.25, detail: You apply in your last year at medical school., link: https://foundationprogramme.nhs.uk }
      - gmc
      - &foundation { paidTraining: Foundation Programme, months: 24, detail: 'Two paid years as a doctor, with full registration after the first. Becoming a consultant takes about six to eight years more.', link: https://foundationprogramme.nhs.uk }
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
