title: Public relations officer
names: [PR officer, PR executive, Press officer, Communications officer, Publicist, Comms officer, Media relations officer]
field: marketing
icon: newspaper
soc: 2493
pay: 37563
inDemand: true
checked: 2027-01
about: You shape what the public and the media hear about an organisation.
day:
  - Scan the news and social media for mentions of your organisation.
  - Write a press release and offer the story to journalists.
  - Prepare a manager for a radio interview.
  - Get a true, clear statement out quickly when something goes wrong.
hours: 37 to 42
conditions: [desk, varied, team, public, fast, home]
interests: { making: 1, solving: 2, creating: 5, helping: 4, leading: 6, sorting: 3 }
skills: [media-relations, write-copy, plan-campaigns, social-media, find-stories, manage-brand, check-facts, organise-events, write-clearly, persuade, network, stay-calm]
leadsTo: [marketing-manager, journalist, events-manager, policy-adviser, charity-fundraiser]
prepare: [digital-skills]
ways:
  - kind: university
    steps:
      - { degree: 'Public relations, journalism or English degree' }
      - { volunteering: Write publicity for a charity or student group }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Public relations and communications assistant, standard: ST0311, level: 4, months: 14 }
  - kind: workingUp
    from: { job: marketing-executive, months: 18 }
  - kind: graduate
    note: Any subject can do, if you have good writing to show.
    steps:
      - { paidTraining: Work as a PR assistant or trainee, months: 12 }
