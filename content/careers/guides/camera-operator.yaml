title: Camera operator
names: [Cameraman, Camerawoman, Videographer, Cinematographer, TV camera operator, Director of photography]
field: creative
icon: videocam
soc: 3417
pay: { group: 32643 }
inDemand: true
checked: 2027-01
about: You film the pictures for television, films, adverts and live events.
day:
  - Build the camera and check lenses, batteries and cards.
  - Plan each shot with the director.
  - Follow the action and keep it sharp, take after take.
  - Copy the recordings safely and load the van.
hours: 39 to 55
conditions: [varied, active, outdoors, team, lifting, shifts, travel, away, selfEmployed]
interests: { making: 6, solving: 2, creating: 6, helping: 2, leading: 2, sorting: 3 }
skills: [film-video, lighting, take-photos, colour-layout, record-sound, edit-media, maintain-equipment, follow-brief, lift-safely, stamina, network, teamwork]
leadsTo: [tv-and-film-producer, photographer, content-creator, sound-engineer]
prepare: [manual-handling, workplace-safety]
usual: [driving-licence]
ways:
  - kind: college
    note: Most work is freelance. In film and TV drama, people often assist for five years or more.
    steps:
      - { course: Extended Diploma in Creative Media Production, number: 601/3987/0, level: 3, months: 22 }
      - &assist { work: 'Work as a camera trainee, then an assistant', months: 36, age: 18, link: https://www.screenskills.com }
  - kind: university
    steps:
      - { degree: Degree in film or television production }
      - *assist
  - kind: tLevel
    steps:
      - { tLevel: 'Media, Broadcast and Production', number: 610/4092/7 }
      - *assist
  - kind: workingUp
    name: Start as a runner
    steps:
      - { portfolio: Film short pieces for a showreel, months: 12 }
      - { work: Work as a runner or at a camera hire firm, months: 18, age: 18 }
      - *assist
