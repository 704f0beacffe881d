title: Writer
names: [Author, Novelist, Screenwriter, Scriptwriter, Poet, Playwright, Creative writer, Children’s author]
field: creative
icon: pencil
soc: 3412
pay: { group: 39459 }
payNote: This is for writers and translators with a full-time salary. Most authors earn far less, and have another job.
inDemand: true
checked: 2027-01
about: You write books, scripts, poems or articles for people to read or perform.
day:
  - Write alone for several hours.
  - Look up the facts behind a scene or chapter.
  - Rewrite a draft after an editor’s notes.
  - Send ideas to agents or publishers, and tell readers about your work.
hours: 20 to 40
conditions: [quiet, alone, desk, home, partTime, selfEmployed]
interests: { making: 1, solving: 4, creating: 7, helping: 2, leading: 3, sorting: 2 }
skills: [tell-stories, write-clearly, edit-text, create-ideas, research, check-facts, follow-brief, promote-work, media-law, work-alone, manage-time, run-business]
leadsTo: [editor, journalist, content-creator, marketing-executive, private-tutor]
prepare: [digital-skills]
ways:
  - kind: direct
    name: Write and send out your work
    note: You need no qualification. A real agent or publisher does not charge you.
    steps:
      - { portfolio: 'Finish a book, a script or a set of short pieces', months: 24 }
      - &submit { application: 'Send your work to agents, publishers and competitions', months: 12, detail: Most work is turned down many times. You can also publish it yourself., action: Choose five places and read their rules for sending work, link: https://societyofauthors.org }
      - self-employment
  - kind: university
    note: A degree gives you practice and feedback. It does not promise that you will be published.
    steps:
      - { degree: Degree in creative writing or English }
      - { portfolio: Finish a full-length work, months: 12 }
      - *submit
      - self-employment
