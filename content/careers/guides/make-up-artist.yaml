title: Make-up artist
names: [MUA, Makeup artist, Bridal make-up artist, Hair and make-up artist, Special effects make-up artist, SFX artist]
field: beauty
icon: brush
soc: 6222
pay: { group: 24124 }
checked: 2027-01
about: You do people’s make-up for weddings, photographs, the stage or the screen.
day:
  - Arrive early and lay out a clean kit.
  - Agree the look and ask about allergies.
  - Match a foundation, or build a false scar for an actor.
  - Photograph the result and keep it the same all day.
hours: 30 to 50
conditions: [active, varied, public, fast, shifts, travel, away, selfEmployed]
interests: { making: 5, solving: 1, creating: 7, helping: 4, leading: 3, sorting: 2 }
skills: [make-up, style-hair, consult-clients, skin-treatments, infection-control, follow-brief, follow-trends, promote-work, fine-handwork, create-ideas, network, manage-time]
leadsTo: [beauty-therapist, hairdresser, content-creator, further-education-teacher]
prepare: [customer-service]
ways:
  - kind: college
    note: Most make-up artists work for themselves. Many need a second job at first.
    steps:
      - { course: Diploma in Hair and Media Make-Up, number: 600/1393/X, level: 2, months: 10 }
      - { course: Diploma in Make-Up Artistry, number: 500/9065/3, level: 3, months: 10 }
      - { portfolio: Assist other artists and build a portfolio }
      - self-employment
  - kind: workingUp
    name: Start on a make-up counter
    note: This leads to weddings and events. Film and theatre also need hair and wig skills.
    steps:
      - { work: Work on a make-up counter, months: 12 }
      - { training: Make-up course that insurers accept, months: 3, fee: 1000 }
      - { portfolio: Assist other artists and build a portfolio }
      - self-employment
  - kind: university
    steps:
      - { degree: Media make-up or special effects degree }
      - { paidTraining: 'Work as a trainee in film, television or theatre', months: 18 }
  - kind: apprenticeship
    uncommon: true
    note: Only a few theatres and studios offer this.
    steps:
      - { apprenticeship: 'Hair, wigs, make-up and prosthetics technician', standard: ST0918, level: 3, months: 24 }
