title: CCTV operator
names: [CCTV controller, Security control room operator, Surveillance operator, Security camera operator]
field: protection
icon: videocam
soc: 9231
pay: { group: 33832 }
inDemand: true
checked: 2027-01
about: You watch security cameras and send help when you see trouble.
day:
  - Check that every camera is working and recording.
  - Follow a suspected thief from one camera to the next.
  - Guide guards or the police by radio.
  - Save a recording as evidence and fill in the log.
hours: 37 to 48
conditions: [quiet, routine, alone, desk, emotional, shifts, nights, uniform]
interests: { making: 4, solving: 3, creating: 1, helping: 2, leading: 2, sorting: 6 }
skills: [monitor-cctv, stay-alert, use-radio, incident-reports, preserve-evidence, protect-data, emergencies, legal-powers, use-computer, check-details, confidentiality, work-alone]
leadsTo: [security-officer, emergency-call-handler, police-community-support-officer, team-leader]
prepare: [data-protection, digital-skills]
age: { usual: 18 }
usual:
  - { licence: SIA public space surveillance (CCTV) licence, id: cctv-licence, months: 1.25, fee: 200, age: 18, detail: 'The law requires it for contract work, and most other employers ask for it. A guard’s or door licence does not replace it.', link: https://www.gov.uk/guidance/apply-for-an-sia-licence }
  - background-check
ways:
  - kind: shortCourse
    note: The trainer checks your English first. Rooms that work with the police also need police vetting.
    steps:
      - &award { training: Award for CCTV Operators, number: 603/5534/7, level: 2, months: 0.25, fee: 220, age: 18 }
  - kind: workingUp
    note: Your employer may pay for the course and licence.
    from: { job: security-officer, months: 6 }
    steps:
      - *award
