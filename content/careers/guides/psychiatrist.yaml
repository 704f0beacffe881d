title: Psychiatrist
names: [Consultant psychiatrist, Mental health doctor, Child psychiatrist, Forensic psychiatrist, Shrink]
field: health
icon: chatbubbles
soc: 2212
pay: { group: 92847 }
inDemand: true
checked: 2027-01
about: You are a doctor who diagnoses and treats mental illness.
day:
  - Spend an hour hearing a new patient’s history.
  - Choose a medicine or therapy, and review how it is working.
  - Judge whether someone must stay in hospital to be safe.
  - Plan care with nurses, psychologists and social workers.
hours: 40 to 48
conditions: [varied, desk, team, public, emotional, shifts, nights, partTime]
interests: { making: 1, solving: 7, creating: 3, helping: 7, leading: 4, sorting: 3 }
skills: [diagnose, psychological-assessment, prescribe, plan-treatment, mental-health-support, crisis-support, assess-risk, consent, safeguarding, listen, build-trust, make-decisions, write-reports, professional-ethics]
leadsTo: [psychotherapist, university-lecturer, research-scientist, health-service-manager]
prepare: [safeguarding, equality]
law: [gmc, dbs-enhanced]
usual:
  - medical
  - { licence: Join the GMC Specialist Register, detail: You need this for a permanent NHS consultant post. Most posts also ask for approval under the Mental Health Act., link: https://www.gmc-uk.org }
ways:
  - kind: university
    note: You must study medicine. A psychology degree does not qualify you. Most schools ask for AAA at A level, with chemistry or biology. Only some accept an Access course.
    entry: { english: gcse, maths: gcse, science: true }
    steps:
      - &care { volunteering: 'Help in a hospital, care home or mental health charity' }
      - { exam: UCAT admissions test, fee: 70, detail: You sit it in the summer before you apply. Applications for medicine close in October., link: https://www.ucat.ac.uk }
      - { degree: Medical degree, months: 60, detail: A degree in medicine that the GMC approves. An NHS bursary helps with fees from the fifth year. }
      - &place { application: Apply for the Foundation Programme, months: 0.25, detail: You apply in your last year at medical school., link: https://foundationprogramme.nhs.uk }
      - gmc
      - &foundation { work: Foundation Programme, months: 24, detail: 'Two paid years as a doctor, in several departments.', link: https://foundationprogramme.nhs.uk }
      - &core { paidTraining: Core psychiatry training and the MRCPsych exams, months: 36, detail: 'You compete for a place, then work in several mental health services. Ask who pays the exam fees.', link: https://www.rcpsych.ac.uk }
      - &higher { paidTraining: Higher psychiatry training, months: 36, detail: 'You train in one area, such as children, adults or older people.', link: https://www.rcpsych.ac.uk }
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
      - *higher
