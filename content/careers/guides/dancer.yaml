title: Dancer
names: [Professional dancer, Ballet dancer, Ballerina, Backing dancer, Street dancer, Contemporary dancer, Choreographer]
field: creative
icon: musical-notes
soc: 3414
pay: { group: 39135 }
payNote: This covers many jobs in the arts and media. Most dancers earn far less, and have other jobs.
inDemand: true
checked: 2027-01
about: You perform dance in theatres, videos, shows and on cruise ships.
day:
  - Take a morning class to keep your strength and technique.
  - Learn new steps from a choreographer.
  - Rehearse with the group until the timing is exact.
  - Perform, then stretch and look after any injury.
hours: 25 to 45
conditions: [noisy, active, team, lifting, shifts, travel, away, selfEmployed]
interests: { making: 5, solving: 1, creating: 7, helping: 3, leading: 3, sorting: 1 }
skills: [dance, perform, rehearse, stamina, act, plan-exercise, create-ideas, promote-work, network, keep-learning, teamwork]
leadsTo: [actor, gym-instructor, personal-trainer, further-education-teacher]
ways:
  - kind: university
    name: Dance school or conservatoire
    note: Most dancers have trained since childhood, and ballet schools start full time at 16. Contracts are short.
    entry: { maths: 0 }
    steps:
      - &classes { training: Take dance classes several times a week, months: 36, detail: You need a high standard to pass the audition. Tick this now if you have already trained for years. }
      - { degree: Degree in professional dance, detail: 'You get in by audition, so you need years of classes first. Check that the course qualifies for a full student loan.' }
      - &audition { application: Audition for companies and agents, months: 6, detail: You need photographs and a short film of your dancing., action: Find open auditions and apply for one, link: https://www.onedanceuk.org }
  - kind: college
    name: Professional dance diploma
    note: Fees are high. A Dance and Drama Award can help some students aged 16 to 23.
    entry: { english: 0, maths: 0, level: 0 }
    steps:
      - *classes
      - { course: Diploma in Professional Dance, number: 600/0973/1, level: 6, months: 36, cost: own, detail: Full-time training at a private dance school. You get in by audition., link: https://www.gov.uk/dance-drama-awards }
      - *audition
