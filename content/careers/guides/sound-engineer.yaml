title: Sound engineer
names: [Audio engineer, Sound technician, Music producer, Recording engineer, Live sound engineer, Mixing engineer, Sound designer, Sound tech]
field: creative
icon: mic
soc: 3417
pay: { group: 32643 }
inDemand: true
checked: 2027-01
about: You record, mix and control the sound for music, shows and broadcasts.
day:
  - Unload speakers, run cables and place microphones.
  - Check the sound of each performer.
  - Balance the mix during a show or recording.
  - Trace a buzz to its cause, then pack everything away.
hours: 35 to 48
conditions: [noisy, varied, team, lifting, shifts, nights, travel, away, selfEmployed]
interests: { making: 6, solving: 4, creating: 5, helping: 2, leading: 2, sorting: 3 }
skills: [record-sound, mix-sound, edit-media, find-faults, maintain-equipment, electrical-principles, follow-brief, lift-safely, listen, stay-calm, network, teamwork]
leadsTo: [tv-and-film-producer, musician, camera-operator, events-manager]
prepare: [manual-handling, workplace-safety]
ways:
  - kind: college
    note: Most work is freelance. There are more jobs at live events than in studios.
    steps:
      - { course: Extended Diploma in Music Technology, number: 601/7351/8, level: 3, months: 22 }
      - &assist { work: Work as sound crew or a studio assistant, months: 12 }
  - kind: university
    steps:
      - { degree: Degree in sound engineering or music technology }
      - *assist
  - kind: apprenticeship
    note: There are few places. Look at theatres and firms that hire out equipment.
    uncommon: true
    steps:
      - { apprenticeship: Creative industries production technician, standard: ST1297, level: 3, months: 24 }
  - kind: workingUp
    name: Start on the crew
    steps:
      - { volunteering: Help with sound at a local venue or radio station, months: 6 }
      - { work: Work on event crews and learn from the engineers, months: 36, age: 18 }
