title: Actuary
names: [Actuarial analyst, Actuarial consultant, Pensions actuary, Insurance actuary, Chartered actuary]
field: finance
icon: analytics
soc: 2433
pay: { group: 53342 }
checked: 2027-01
about: You use maths to put a price on future risks, for insurers and pension schemes.
day:
  - Check years of data on claims or on how long people live.
  - Run a model of what a pension scheme must pay in 40 years.
  - See how the answer moves when you change one assumption.
  - Explain the result to people who are not mathematicians.
hours: 37 to 42
conditions: [desk, quiet, alone, home]
interests: { making: 1, solving: 6, creating: 1, helping: 2, leading: 4, sorting: 7 }
skills: [price-risk, statistics, advanced-maths, forecast, analyse-data, investments, analyse-finances, write-code, spreadsheets, manage-risks, explain-clearly, professional-ethics]
leadsTo: [data-scientist, financial-analyst, statistician, finance-manager, management-consultant]
prepare: [digital-skills]
ways:
  - kind: university
    entry: { maths: gcse }
    note: You need a high grade in A level maths. Most employers ask for a 2:1.
    steps:
      - { degree: 'Maths, statistics or actuarial science degree' }
      - { paidTraining: Work as a trainee and pass the IFoA exams, months: 60, detail: 'The exams of the Institute and Faculty of Actuaries take most people three to six years, beside the job.', link: https://actuaries.org.uk }
  - kind: graduate
    note: Your degree needs a lot of maths in it.
    steps:
      - { paidTraining: Work as a trainee and pass the IFoA exams, months: 60, detail: 'The exams of the Institute and Faculty of Actuaries take most people three to six years, beside the job.', link: https://actuaries.org.uk }
  - kind: apprenticeship
    uncommon: true
    entry: { maths: gcse }
    note: There are few places. You usually need grade A or B in A level maths.
    steps:
      - { apprenticeship: Actuarial technician, standard: ST0004, level: 4, months: 24 }
      - { apprenticeship: Actuary, standard: ST0502, level: 7, months: 39, detail: A paid job that takes you through the IFoA exams to Associate level. }
