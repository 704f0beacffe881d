title: TV and film producer
names: [Producer, TV producer, Film producer, Filmmaker, Film director, TV director, Movie director, Video producer]
field: creative
icon: film
soc: 3416
pay: 45534
inDemand: true
checked: 2027-01
about: You turn an idea into a finished programme or film, and manage its people and money.
day:
  - Present an idea to a channel or investor.
  - Hire the crew and agree the schedule.
  - Solve a problem on set without going over budget.
  - Watch the latest edit and ask for changes.
hours: 40 to 55
conditions: [varied, team, fast, shifts, travel, away, selfEmployed]
interests: { making: 2, solving: 2, creating: 6, helping: 3, leading: 7, sorting: 4 }
skills: [produce-shows, direct, tell-stories, plan-projects, manage-budget, lead-team, create-ideas, raise-funds, negotiate, media-law, edit-media, network, solve-problems]
leadsTo: [writer, content-creator, events-manager, project-manager]
prepare: [team-leading, workplace-safety]
ways:
  - kind: workingUp
    name: Start as a runner
    note: Most jobs are short contracts, with gaps between them. Runners often need to drive.
    entry: { english: 2 }
    steps:
      - { portfolio: Make short films or videos }
      - { work: 'Work as a runner, then a production assistant', months: 24, age: 18, link: https://www.screenskills.com }
      - &assist { work: 'Work as a researcher, then an assistant producer', months: 60 }
  - kind: university
    note: Graduates also start as runners.
    steps:
      - { degree: 'Degree in film, television or another subject' }
      - { work: Work as a runner, months: 12, link: https://www.screenskills.com }
      - *assist
  - kind: apprenticeship
    note: Broadcasters offer a few places each year, and very many people apply.
    uncommon: true
    steps:
      - { apprenticeship: Production assistant (screen and audio), standard: ST0341, level: 3, months: 9, age: 18 }
      - *assist
