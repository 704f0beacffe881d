title: Emergency call handler
names: [999 call handler, 999 operator, Emergency dispatcher, Ambulance dispatcher, Police call handler, Fire control operator, 111 call handler, Emergency medical dispatcher]
field: protection
icon: headset
soc: 7213
pay: { group: 36415 }
inDemand: true
checked: 2027-01
about: You answer 999 calls, find out what has happened and get help on its way.
day:
  - Get an exact address from a frightened caller.
  - Ask set questions and type the answers as you listen.
  - Tell someone how to give CPR until the crew arrives.
  - Decide how urgent the call is, then take the next one.
hours: 37 to 42
conditions: [desk, team, public, fast, emotional, shifts, nights, uniform]
interests: { making: 2, solving: 2, creating: 1, helping: 6, leading: 3, sorting: 6 }
skills: [emergency-calls, phone-calls, stay-calm, listen, type, prioritise, reassure, follow-procedures, first-aid, use-radio, enter-data, make-decisions, confidentiality]
leadsTo: [ambulance-care-assistant, paramedic, police-officer, call-centre-supervisor]
prepare: [first-aid, customer-service, digital-skills]
age: { usual: 18 }
usual:
  - { check: DBS check or police vetting, months: 1.5, detail: Ambulance and fire services ask for a DBS check. The police do their own vetting., link: https://www.gov.uk/dbs-check-applicant-criminal-record }
  - medical
ways:
  - kind: direct
    note: You take a typing test, often at 30 words a minute. Experience with the public helps.
    entry: { english: 2, maths: 2 }
    steps:
      - { paidTraining: Control room training, months: 3, detail: 'You learn in class, then take real calls beside a mentor.' }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Emergency contact handler, standard: ST0483, level: 3, months: 12 }
