title: Animator
names: [3D animator, 2D animator, Cartoon animator, Motion graphics designer, VFX artist, Stop motion animator, Animation]
field: creative
icon: film
soc: 2142
pay: { group: 32510 }
checked: 2027-01
about: You make drawings, models or computer characters move, for films, games and adverts.
day:
  - Study the storyboard, and film yourself acting the movement.
  - Set a character’s main poses.
  - Adjust the timing frame by frame, for a few seconds of film.
  - Show the shot to the director and make changes.
hours: 35 to 45
conditions: [quiet, desk, alone, team, home, selfEmployed]
interests: { making: 3, solving: 3, creating: 7, helping: 1, leading: 2, sorting: 3 }
skills: [animate, draw, model-3d, design-tools, tell-stories, colour-layout, edit-media, game-engines, follow-brief, check-details, patience, manage-time, teamwork]
leadsTo: [graphic-designer, games-developer, artist, tv-and-film-producer, ux-designer]
prepare: [digital-skills]
ways:
  - kind: university
    note: Studios choose by your showreel. Many jobs last for only one project.
    steps:
      - { degree: Animation degree }
      - { portfolio: Finish a showreel, months: 3 }
  - kind: college
    note: Most animators have a degree, so you need an excellent showreel.
    uncommon: true
    steps:
      - { course: 'Diploma in Games, Animation and VFX Skills', number: 603/3066/1, level: 3, months: 10 }
      - { portfolio: Make short animations for a showreel, months: 18 }
      - { work: Work as a studio runner or animation assistant, months: 12 }
  - kind: apprenticeship
    note: There are very few places.
    uncommon: true
    steps:
      - { portfolio: Make a first showreel }
      - { apprenticeship: Junior animator, standard: ST0488, level: 4, months: 18 }
