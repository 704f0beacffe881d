title: Exam invigilator
names: [Invigilator, Exam supervisor, Examination invigilator, Exam proctor]
field: education
icon: clipboard
soc: 9233
pay: { group: 33693 }
payNote: This figure is mostly from security jobs. Invigilators earn near the minimum wage, for a few weeks a year.
inDemand: true
checked: 2027-01
about: You watch over exams to make sure that they are fair.
day:
  - Set out desks and papers by the seating plan.
  - Check who each candidate is and collect phones.
  - Walk quietly round the room and watch for cheating.
  - Collect and count the papers, and hand them in.
hours: 5 to 30
conditions: [quiet, routine, active, public, partTime]
interests: { making: 2, solving: 1, creating: 1, helping: 4, leading: 2, sorting: 6 }
skills: [run-exams, check-identity, follow-procedures, stay-alert, check-details, supervise-children, incident-reports, safeguarding, confidentiality, reassure, manage-time]
leadsTo: [teaching-assistant, school-administrator, library-assistant]
prepare: [safeguarding]
age: { usual: 18 }
usual: [dbs-enhanced]
ways:
  - kind: direct
    note: This is casual work, mostly in May and June.
    entry: { english: 1 }
    steps:
      - { paidTraining: Training in the exam rules, months: 0.25, link: https://www.jcq.org.uk }
