title: University lecturer
names: [Lecturer, Professor, Academic, Higher education lecturer, University teacher, Uni lecturer]
field: education
icon: library
soc: 2311
pay: 52835
checked: 2027-01
about: You teach university students and do research in your subject.
day:
  - Give a lecture, then lead a small seminar.
  - Meet a student about their dissertation.
  - Mark essays or exam papers.
  - Work on a research paper or a bid for funding.
hours: 36 to 45
conditions: [varied, desk, alone, public, home, partTime]
interests: { making: 1, solving: 7, creating: 4, helping: 6, leading: 4, sorting: 3 }
skills: [subject-knowledge, teach-groups, research, publish-research, design-courses, assess-learning, support-learners, write-bids, present, read-complex, give-feedback, manage-time]
leadsTo: [research-scientist, policy-adviser, writer, education-adviser]
prepare: [equality, digital-skills]
ways:
  - kind: university
    note: Permanent posts are scarce. In subjects such as nursing or law, years in the profession can replace the PhD.
    steps:
      - { degree: Degree in your subject, detail: You usually need a 2:1 or a first to go further. }
      - &masters { postgraduate: Master’s degree }
      - &phd { postgraduate: PhD, level: 8, months: 42, detail: 'Your own research project. Look for a funded place, which pays the fees and living costs.' }
      - &fellow { work: Work in short research or teaching posts, months: 24 }
  - kind: graduate
    note: You usually need a 2:1 or a first in a related subject.
    steps:
      - *masters
      - *phd
      - *fellow
