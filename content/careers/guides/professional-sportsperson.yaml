title: Professional sportsperson
names: [Footballer, Professional footballer, Athlete, Football player, Rugby player, Cricketer, Boxer, Tennis player, Sportsman, Sportswoman]
field: leisure
icon: football
soc: 3431
pay: { group: 30948 }
payNote: This figure is mostly from coaches and instructors. A few players earn far more, and many earn very little.
checked: 2027-01
about: You are paid to train for a sport and compete in it.
day:
  - Practise skills and tactics with your coach.
  - Lift weights, then see the physio about a sore knee.
  - Study video of your next opponent.
  - Eat and rest to a plan, or travel to compete.
hours: 30 to 45
conditions: [active, routine, noisy, team, outdoors, fast, shifts, travel, away]
interests: { making: 7, solving: 2, creating: 2, helping: 2, leading: 5, sorting: 2 }
skills: [train-to-compete, stamina, plan-exercise, nutrition, assess-fitness, promote-work, teamwork, stay-calm, make-decisions, keep-learning, manage-time]
leadsTo: [sports-coach, personal-trainer, physiotherapist, secondary-school-teacher, journalist]
usual: [medical]
ways:
  - kind: workingUp
    name: Rise through clubs and competitions
    note: Very few people earn a living from sport, and most began as children. Careers are short, so train for a second job too.
    steps:
      - { training: 'Compete for a club, then at county and national level', months: 72, detail: Years of coaching and results come first. Tick this if you already compete at that level., action: Ask a qualified coach for an honest view of your level, link: https://www.sportengland.org }
      - { application: 'Win a contract, a funded place or sponsors', months: 12, detail: 'Clubs and national squads choose through scouts and trials. Some sports, such as boxing and horse racing, also require their own licence.', action: Ask your sport’s governing body about trials, link: https://www.uksport.gov.uk }
  - kind: apprenticeship
    uncommon: true
    entry: { english: 0, maths: 0 }
    note: Clubs offer these to players whom they have already chosen, usually at 16. Most are not given a contract afterwards.
    steps:
      - { training: Play in a club’s academy or a talent squad, months: 36, cost: free, detail: Scouts choose most academy players well before they are 16., action: Ask your coach about trials, link: https://www.sportengland.org }
      - { apprenticeship: Sporting excellence professional, standard: ST0524, level: 3, months: 18 }
      - { application: Win a professional contract, months: 3, detail: The club decides near the end of your apprenticeship., action: Ask your club about trials elsewhere too, link: https://www.uksport.gov.uk }
