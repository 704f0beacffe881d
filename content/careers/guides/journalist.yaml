title: Journalist
names: [Reporter, News reporter, Sports journalist, Broadcast journalist, Correspondent, Newsreader, Journalism]
field: creative
icon: newspaper
soc: 2492
pay: 44534
inDemand: true
checked: 2027-01
about: You find out what is happening, check it and report it to the public.
day:
  - Suggest stories at the morning meeting.
  - Go to a court or the scene of an event, and interview people.
  - Check each fact and ask the other side to reply.
  - Write or film the story before the deadline.
hours: 37 to 45
conditions: [varied, desk, public, fast, emotional, travel, shifts]
interests: { making: 1, solving: 5, creating: 6, helping: 3, leading: 5, sorting: 3 }
skills: [find-stories, interview-people, check-facts, write-clearly, media-law, tell-stories, research, edit-text, film-video, social-media, network, work-at-pace, professional-ethics]
leadsTo: [editor, public-relations-officer, writer, content-creator, tv-and-film-producer]
prepare: [digital-skills, data-protection]
ways:
  - kind: university
    note: First jobs in local news pay far less than the typical figure.
    entry: { english: gcse }
    steps:
      - { degree: Journalism degree, detail: 'Most news editors look for a course that the NCTJ accredits, or the BJTC for radio and TV.', link: https://www.nctj.com }
  - kind: college
    name: Fast-track diploma
    note: Many people on these courses have a degree. The Journalism Diversity Fund helps some students with costs.
    entry: { english: gcse, maths: 2, level: 3 }
    steps:
      - { portfolio: Get stories published in student or local media }
      - { course: NCTJ Diploma in Journalism, number: 603/6435/X, level: 5, months: 9, cost: own, detail: 'You learn reporting, media law and ethics, and often shorthand.', link: https://www.nctj.com }
  - kind: apprenticeship
    note: There are few places, and very many people apply.
    uncommon: true
    entry: { english: gcse, maths: 2, level: 2 }
    steps:
      - { apprenticeship: Junior journalist, standard: ST1516, level: 5, months: 14 }
