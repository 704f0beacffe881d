title: Hospital porter
names: [Porter, NHS porter, Theatre porter, Hospital orderly]
field: health
icon: bed
soc: 9262
pay: 29409
inDemand: true
checked: 2027-01
about: You move patients, equipment and supplies round a hospital.
day:
  - Take a patient to X-ray in a wheelchair or bed.
  - Carry urgent blood samples to the laboratory.
  - Change oxygen cylinders, and collect waste and linen.
  - Move someone who has died to the mortuary, with respect.
hours: 37 to 40
conditions: [active, team, public, lifting, messy, emotional, shifts, nights, uniform]
interests: { making: 6, solving: 1, creating: 1, helping: 5, leading: 1, sorting: 3 }
skills: [move-people, lift-safely, infection-control, handle-waste, check-identity, use-radio, work-safely, stamina, reassure, confidentiality, follow-procedures, teamwork]
leadsTo: [healthcare-assistant, ambulance-care-assistant, team-leader, therapy-assistant]
prepare: [manual-handling, workplace-safety]
age: { usual: 18 }
usual: [dbs-enhanced, medical]
ways:
  - kind: direct
    note: You walk many miles on each shift. Some hospitals hire porters through another company.
    steps:
      - { paidTraining: Induction and training in moving patients, months: 1 }
