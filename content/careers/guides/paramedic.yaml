title: Paramedic
names: [Ambulance paramedic, Emergency paramedic, Ambulance medic, Student paramedic]
field: health
icon: pulse
soc: 2255
pay: { from: 32000, to: 48000 }
checked: 2027-01
about: You go to 999 calls and give emergency treatment wherever the patient is.
day:
  - Check the ambulance, its medicines and its equipment.
  - Drive with blue lights to a fall, a crash or a heart attack.
  - Assess the patient and treat them where they are.
  - Decide whether they need hospital, and hand over to the staff there.
hours: 37 to 42
conditions: [varied, public, active, outdoors, lifting, fast, emotional, shifts, nights, uniform]
interests: { making: 6, solving: 5, creating: 1, helping: 7, leading: 4, sorting: 3 }
skills: [life-support, assess-patients, emergencies, vital-signs, give-medicines, wound-care, medical-equipment, move-people, drive-safely, safeguarding, make-decisions, stay-calm, reassure, teamwork]
leadsTo: [health-service-manager, university-lecturer, nurse, doctor]
prepare: [first-aid, manual-handling, safeguarding]
age: { usual: 18 }
law: [hcpc, dbs-enhanced]
usual:
  - medical
  - fitness-test
  - driving-licence
  - { licence: C1 licence to drive an ambulance, id: c1, months: 2, fee: 1200, age: 18, detail: You need it to drive a vehicle over 3.5 tonnes. Some ambulance services pay for it., link: https://www.gov.uk/become-lorry-bus-driver }
ways:
  - kind: university
    entry: { science: true }
    steps:
      - { degree: Paramedic science degree, detail: 'A degree approved by the HCPC, with ambulance placements. If you qualify for a student loan, you can also apply for an NHS grant.' }
  - kind: apprenticeship
    note: Most places go to an ambulance service’s own crews. A few services recruit student paramedics from outside.
    steps:
      - driving-licence
      - c1
      - { work: Work as an emergency care assistant or ambulance technician, months: 18, age: 18 }
      - { apprenticeship: Paramedic degree, standard: ST0567, level: 6, months: 36 }
