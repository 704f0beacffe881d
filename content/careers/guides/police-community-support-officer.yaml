title: Police community support officer
names: [PCSO, Community support officer, Police support officer, Community police officer]
field: protection
icon: shield-checkmark
soc: 6311
pay: 35748
checked: 2027-01
about: You patrol one neighbourhood for the police, and help to solve its everyday problems.
day:
  - Walk or cycle round your area and talk to residents.
  - Speak to a group who are causing a nuisance.
  - Visit someone who has been burgled and give safety advice.
  - Guard a crime scene, and pass on what you have learned.
hours: 37 to 40
conditions: [varied, active, outdoors, alone, public, emotional, shifts, uniform]
interests: { making: 4, solving: 2, creating: 1, helping: 6, leading: 4, sorting: 4 }
skills: [patrol, community-work, calm-conflict, legal-powers, engage-young-people, preserve-evidence, use-radio, first-aid, safeguarding, incident-reports, build-trust, reassure]
leadsTo: [police-officer, prison-officer, housing-officer, youth-worker, emergency-call-handler]
prepare: [first-aid, safeguarding, equality]
age: { usual: 18 }
usual: [security-vetting, medical, fitness-test]
ways:
  - kind: direct
    note: Each force sets its own rules. Many want a driving licence, and three years of living in the UK.
    entry: { english: 2 }
    steps:
      - &apply { application: Pass a police force’s selection, link: https://www.joiningthepolice.co.uk }
      - { paidTraining: PCSO training and patrols with a tutor, months: 3 }
  - kind: apprenticeship
    note: Only some forces offer it.
    entry: { english: 2, maths: 2, level: 0 }
    steps:
      - *apply
      - { apprenticeship: Police community support officer, standard: ST0509, level: 4, months: 12 }
