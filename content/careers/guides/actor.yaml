title: Actor
names: [Actress, Film actor, Stage actor, Voice actor, Movie star, Musical theatre performer, Acting]
field: creative
icon: film
soc: 3413
pay: { group: 39135 }
payNote: This covers many jobs in the arts and media. Most actors earn far less, and have other jobs.
checked: 2027-01
about: You play characters on stage, on screen or in recordings.
day:
  - Learn lines and work out what your character wants.
  - Film an audition at home and send it to your agent.
  - Rehearse a scene many times with the director.
  - Perform in the evening, or wait on set for your scene.
hours: 20 to 48
conditions: [varied, active, team, public, shifts, travel, away, selfEmployed]
interests: { making: 2, solving: 2, creating: 7, helping: 4, leading: 4, sorting: 1 }
skills: [act, perform, use-voice, rehearse, tell-stories, dance, promote-work, research, network, listen, teamwork, adapt-to-change]
leadsTo: [writer, content-creator, tv-and-film-producer, secondary-school-teacher, training-officer]
ways:
  - kind: university
    name: Drama school
    note: You get in by audition, and many people try more than once.
    entry: { maths: 0 }
    steps:
      - { volunteering: Act with a youth theatre or local group, months: 6 }
      - { degree: Acting degree at a drama school, age: 18, detail: Your audition matters more than your grades. Check that the course qualifies for a full student loan. }
      - &agent { application: Find an agent and go to auditions, months: 6, detail: An agent takes a share of what you earn. Be careful of anyone who asks for money first., action: Send your photograph and showreel to agents, link: https://www.equity.org.uk }
      - self-employment
  - kind: direct
    name: Build experience without drama school
    note: You need no qualification, but few people make a living in this way.
    uncommon: true
    steps:
      - { training: Take part-time acting classes, months: 12 }
      - { portfolio: 'Act in small plays and short films, and make a showreel', months: 24 }
      - *agent
      - self-employment
