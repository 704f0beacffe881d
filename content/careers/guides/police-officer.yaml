title: Police officer
names: [Police constable, Policeman, Policewoman, Police, Cop, Copper, Bobby, Detective, Police detective]
field: protection
icon: shield-checkmark
soc: 3312
pay: { from: 30000, to: 48000 }
checked: 2027-01
about: You keep people safe, respond to emergencies and investigate crime.
day:
  - Hear the briefing, then go out to 999 calls.
  - Calm a fight, or search for a missing person.
  - Arrest and interview a suspect.
  - Take statements and prepare the file for court.
hours: 37 to 40
conditions: [varied, active, outdoors, team, public, fast, emotional, shifts, nights, uniform]
interests: { making: 5, solving: 4, creating: 1, helping: 5, leading: 5, sorting: 4 }
skills: [legal-powers, investigate, patrol, calm-conflict, emergencies, interview-people, preserve-evidence, restrain-safely, search-people, safeguarding, first-aid, incident-reports, make-decisions, stay-calm]
leadsTo: [border-force-officer, probation-officer, trading-standards-officer, compliance-officer]
prepare: [first-aid, safeguarding, equality]
age: { law: 18 }
law: [security-vetting, medical]
usual: [fitness-test]
ways:
  - kind: direct
    name: Police Constable Entry Programme
    note: You can apply at 17. Some forces accept work experience in place of level 3, and many want a driving licence. You must have the right to live and work here.
    entry: { english: 2, maths: 2, level: 3 }
    steps:
      - &apply { application: Pass a police force’s selection, months: 5, detail: 'There are online tests, written exercises and an interview.', link: https://www.joiningthepolice.co.uk }
      - fitness-test
      - medical
      - security-vetting
      - &programme { paidTraining: Police Constable Entry Programme, months: 24, detail: 'You are a paid officer from the first day. You train in class, then on patrol with a tutor.', link: https://www.joiningthepolice.co.uk }
  - kind: apprenticeship
    note: You earn a constable’s pay and gain a degree.
    steps:
      - *apply
      - fitness-test
      - medical
      - security-vetting
      - { apprenticeship: Police constable degree, standard: ST0304, level: 6, months: 36 }
  - kind: graduate
    note: Your degree can be in any subject. Some forces let you train as a detective from the start.
    steps:
      - *apply
      - fitness-test
      - medical
      - security-vetting
      - { paidTraining: Degree Holder Entry Programme, months: 24, link: https://www.joiningthepolice.co.uk }
  - kind: university
    note: The degree does not promise you a job. You must apply to a force within five years.
    steps:
      - { degree: Professional policing degree }
      - *apply
      - fitness-test
      - medical
      - security-vetting
      - { paidTraining: Probation as a constable, months: 24 }
  - kind: workingUp
    name: Start as a community support officer
    note: Some forces accept this experience in place of level 3. Time in the armed forces or the prison service can also count.
    from: { job: police-community-support-officer, months: 18 }
    entry: { english: 2, maths: 2 }
    steps:
      - *apply
      - *programme
