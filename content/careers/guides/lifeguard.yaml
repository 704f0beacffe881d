title: Lifeguard
names: [Pool lifeguard, Beach lifeguard, Pool attendant, Leisure assistant, Recreation assistant, Leisure centre assistant]
field: leisure
icon: water
soc: 6211
pay: { group: 26934 }
inDemand: true
checked: 2027-01
about: You watch over swimmers, prevent accidents and rescue anyone in trouble.
day:
  - Check the rescue equipment and test the pool water.
  - Scan your part of the pool without looking away.
  - Stop unsafe play, and go in after a swimmer who is struggling.
  - Put out lane ropes, clean the changing rooms and practise rescues.
hours: 16 to 40
conditions: [routine, noisy, team, public, active, shifts, uniform, partTime]
interests: { making: 5, solving: 1, creating: 1, helping: 6, leading: 2, sorting: 3 }
skills: [water-safety, rescue, first-aid, life-support, emergencies, supervise-children, incident-reports, keep-clean, stay-alert, stay-calm, teamwork]
leadsTo: [gym-instructor, sports-coach, leisure-centre-manager, outdoor-activities-instructor, ambulance-care-assistant]
prepare: [first-aid, safeguarding]
age: { usual: 16 }
usual:
  - { licence: Pool lifeguard qualification (NPLQ or equal), id: nplq, months: 0.25, fee: 300, age: 16, detail: 'About 40 hours. To start, you must swim 50 metres in a minute, swim 100 metres on your front and back, and dive to the pool floor. You renew it every two years.', action: Ask a local pool about its next course, link: https://www.rlss.org.uk }
ways:
  - kind: shortCourse
    note: Many pools also ask for a DBS check. Beaches need a separate qualification, with a harder swimming test.
    steps:
      - nplq
  - kind: apprenticeship
    steps:
      - { apprenticeship: Leisure team member, standard: ST0390, level: 2, months: 18, includes: [nplq] }
