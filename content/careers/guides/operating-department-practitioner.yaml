title: Operating department practitioner
names: [ODP, Theatre practitioner, Operating theatre technician, Anaesthetic practitioner, Scrub practitioner]
field: health
icon: pulse
soc: 2259
pay: { group: 42079 }
checked: 2027-01
about: You care for patients before, during and after an operation.
day:
  - Test the anaesthetic machine and lay out sterile instruments.
  - Help the anaesthetist as the patient becomes unconscious.
  - Pass instruments to the surgeon, and count every swab.
  - Watch the patient’s breathing and pain as they wake.
hours: 37 to 40
conditions: [active, team, fast, messy, emotional, shifts, nights, uniform]
interests: { making: 6, solving: 4, creating: 1, helping: 6, leading: 2, sorting: 5 }
skills: [assist-procedures, anaesthesia, medical-equipment, sterilise, vital-signs, infection-control, life-support, give-medicines, anatomy, move-people, check-details, stay-calm, teamwork]
leadsTo: [health-service-manager, university-lecturer, nurse, paramedic]
prepare: [first-aid, manual-handling]
law: [hcpc, dbs-enhanced]
usual: [medical]
ways:
  - kind: university
    steps:
      - { degree: Operating department practice degree, cost: health-degree, detail: A degree approved by the HCPC. You spend much of it in operating theatres. }
  - kind: apprenticeship
    note: Most places go to people who already work for the hospital.
    steps:
      - { work: Work as a theatre support worker, months: 12 }
      - { apprenticeship: Operating department practitioner degree, standard: ST0582, level: 6, months: 48, age: 18 }
