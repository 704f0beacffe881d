title: Musician
names: [Singer, Songwriter, Composer, Rapper, Guitarist, Pianist, Drummer, Session musician, Pop star, Band member, DJ]
field: creative
icon: musical-notes
soc: 3415
pay: 46591
payNote: This is for the few with a full-time salary. Most musicians earn far less, and also teach or have another job.
checked: 2027-01
about: You play, sing or write music for audiences and recordings.
day:
  - Practise alone for several hours.
  - Rehearse with a band or orchestra, or record a track.
  - Travel to a venue, check the sound and perform.
  - Look for bookings and share your music online.
hours: 20 to 45
conditions: [noisy, varied, team, public, shifts, nights, travel, away, selfEmployed]
interests: { making: 3, solving: 2, creating: 7, helping: 3, leading: 4, sorting: 1 }
skills: [play-music, perform, rehearse, compose, use-voice, record-sound, promote-work, social-media, network, run-business, keep-learning, teamwork]
leadsTo: [sound-engineer, private-tutor, secondary-school-teacher, content-creator]
prepare: [digital-skills]
ways:
  - kind: direct
    name: Play, record and build an audience
    note: You need no qualification, but you need years of practice.
    steps:
      - &lessons { training: Take lessons and practise every day, months: 36, detail: Tick this now if you have already played or sung for years. }
      - &gigs { portfolio: Play live and release recordings, months: 12 }
      - self-employment
  - kind: university
    name: University or conservatoire
    note: This is the usual way into classical music. Conservatoires audition you, and expect about grade 8 or above.
    entry: { maths: 0 }
    steps:
      - *lessons
      - { degree: Music degree, months: 48, detail: 'It takes four years at a conservatoire, or three at most universities.' }
      - self-employment
  - kind: college
    note: You usually audition, so you must already play or sing.
    steps:
      - *lessons
      - { course: Extended Diploma in Music Performance and Production, number: 601/6475/X, level: 3, months: 22 }
      - *gigs
      - self-employment
