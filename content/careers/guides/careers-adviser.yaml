title: Careers adviser
names: [Careers advisor, Career coach, Careers counsellor, Careers consultant, Career development practitioner]
field: education
icon: map
soc: 3572
pay: 32418
inDemand: true
checked: 2027-01
about: You help people to choose their next step in learning or work.
day:
  - Interview a student about what they enjoy and do well.
  - Compare courses and apprenticeships together, and agree a plan.
  - Run a workshop on CVs or interviews.
  - Ask local employers to come to a careers fair.
hours: 35 to 40
conditions: [quiet, varied, desk, public, travel, partTime]
interests: { making: 1, solving: 3, creating: 3, helping: 7, leading: 4, sorting: 4 }
skills: [careers-guidance, interview-people, give-advice, assess-needs, engage-young-people, teach-groups, research, work-with-agencies, safeguarding, listen, motivate, keep-records]
leadsTo: [work-coach, training-officer, counsellor, recruitment-consultant, further-education-teacher]
prepare: [safeguarding, equality]
usual: [dbs-enhanced]
ways:
  - kind: graduate
    note: Your degree can be in any subject. For work in schools, the law requires the DBS check.
    steps:
      - { postgraduate: Postgraduate diploma or master’s degree in career development, detail: Choose one that includes the Qualification in Career Development. It lets you join the professional register., link: https://www.thecdi.net }
  - kind: workingUp
    note: Schools expect a careers qualification at level 6 or above.
    entry: { english: 2, maths: 2 }
    steps:
      - &support { work: 'Work in employment support, youth work or a school', months: 24 }
      - { paidTraining: Gain the Diploma in Career Guidance and Development as a trainee, number: 603/7561/9, level: 6, months: 18 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Career development professional, standard: ST0694, level: 6, months: 24 }
