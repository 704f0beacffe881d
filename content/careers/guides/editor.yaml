title: Editor
names: [Book editor, Copy editor, Sub-editor, Magazine editor, Commissioning editor, Proofreader, News editor, Publisher]
field: creative
icon: pencil
soc: 2491
pay: 42451
inDemand: true
checked: 2027-01
about: You choose writing for books, magazines or websites, and make it ready to publish.
day:
  - Read new proposals and decide which to take.
  - Tell a writer how to make a draft clearer.
  - Correct facts, grammar and style, line by line.
  - Check the final pages before the deadline.
hours: 35 to 40
conditions: [quiet, desk, alone, team, home, selfEmployed]
interests: { making: 1, solving: 4, creating: 6, helping: 2, leading: 5, sorting: 5 }
skills: [edit-text, check-facts, write-clearly, read-complex, tell-stories, media-law, give-feedback, check-details, follow-trends, plan-projects, negotiate, manage-time]
leadsTo: [writer, journalist, public-relations-officer, marketing-manager]
prepare: [digital-skills]
ways:
  - kind: university
    note: There is strong competition for first jobs, and many are in London.
    steps:
      - { degree: 'Degree in English, publishing or another subject' }
      - &assist { work: Work as an editorial assistant, months: 24 }
  - kind: graduate
    note: Your degree can be in any subject.
    steps:
      - *assist
  - kind: workingUp
    from: { job: journalist, months: 48 }
  - kind: apprenticeship
    note: There are few places.
    uncommon: true
    steps:
      - { apprenticeship: Publishing professional, standard: ST1442, level: 4, months: 24 }
      - { work: Work as an assistant editor, months: 18 }
