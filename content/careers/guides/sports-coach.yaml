title: Sports coach
names: [Football coach, Coach, Community sports coach, Tennis coach, Swimming coach, Gymnastics coach, Sports instructor, PE coach]
field: leisure
icon: football
soc: 3432
pay: { group: 30108 }
checked: 2027-01
about: You teach people the skills of a sport and help them to improve.
day:
  - Plan a session around one skill.
  - Check the pitch and set out the equipment.
  - Show a drill, watch each player and give one clear tip.
  - Pick a team for the weekend and talk to parents.
hours: 20 to 38
conditions: [active, noisy, team, public, outdoors, shifts, travel, partTime, selfEmployed]
interests: { making: 5, solving: 2, creating: 2, helping: 6, leading: 5, sorting: 3 }
skills: [coach-sport, plan-exercise, teach-groups, assess-fitness, manage-behaviour, safeguarding, assess-risk, first-aid, motivate, give-feedback, explain-clearly]
leadsTo: [personal-trainer, secondary-school-teacher, leisure-centre-manager, youth-worker, outdoor-activities-instructor]
prepare: [safeguarding, first-aid]
age: { usual: 18 }
usual:
  - dbs-enhanced
  - first-aid-certificate
  - { training: Safeguarding course for coaches, id: safeguarding-course, months: 0.25, fee: 35, taughtBy: [safeguarding] }
ways:
  - kind: shortCourse
    name: Gain your sport’s coaching awards
    note: Most jobs are part time. If you coach children regularly, the law says that you must not be barred from work with them.
    steps:
      - dbs-enhanced
      - { volunteering: Help a coach at a local club, months: 6 }
      - { training: Your sport’s assistant coach award, months: 1, fee: 200 }
      - { training: Your sport’s lead coach award (level 2), months: 6, fee: 450, age: 18, detail: Each sport’s governing body runs its own. You usually need it to coach without supervision. }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Community activator coach, standard: ST0478, level: 2, months: 18, age: 16 }
  - kind: university
    steps:
      - { degree: Sports coaching degree }
      - { training: Your sport’s lead coach award (level 2), months: 6, fee: 450, age: 18, detail: Each sport’s governing body runs its own. You usually need it to coach without supervision. }
