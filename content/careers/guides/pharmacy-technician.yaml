title: Pharmacy technician
names: [Pharmacy tech, Pharmaceutical technician, Dispensing technician, Accuracy checking technician]
field: health
icon: flask
soc: 3212
pay: 31044
inDemand: true
checked: 2027-01
about: You prepare and check medicines, and show patients how to take them.
day:
  - Measure, label and check the medicines on a prescription.
  - Ask a new hospital patient what they take at home.
  - Show someone how to use an inhaler.
  - Count the controlled drugs and order more stock.
hours: 37 to 40
conditions: [routine, active, team, public, fast, shifts, uniform, partTime]
interests: { making: 4, solving: 4, creating: 1, helping: 5, leading: 2, sorting: 7 }
skills: [dispense, advise-medicines, medical-terms, control-stock, promote-health, infection-control, check-details, everyday-maths, follow-procedures, keep-records, confidentiality, explain-clearly]
leadsTo: [pharmacist, team-leader, laboratory-technician, gp-practice-manager]
prepare: [customer-service, data-protection]
law: [gphc]
usual: [dbs-enhanced]
ways:
  - kind: apprenticeship
    note: Adverts often call this a pre-registration trainee pharmacy technician.
    entry: { science: true }
    steps:
      - { apprenticeship: Pharmacy technician, standard: ST0300, level: 3, months: 24 }
  - kind: workingUp
    note: You cannot qualify by study alone. You need two years of supervised work in a pharmacy.
    from: { job: pharmacy-assistant, months: 6 }
    entry: { english: 2, maths: 2 }
    steps:
      - { paidTraining: Gain the level 3 diploma for pharmacy technicians at work, number: 603/5160/3, level: 3, months: 24 }
