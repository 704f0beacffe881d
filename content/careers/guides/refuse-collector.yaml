title: Refuse collector
names: [Bin man, Binman, Bin worker, Dustman, Bin collector, Recycling collector, Refuse loader, Waste operative, Rubbish collector]
field: facilities
icon: trash
soc: 9225
pay: 27857
checked: 2027-01
about: You collect rubbish and recycling from homes and businesses.
day:
  - Meet your crew at the depot at about six in the morning.
  - Wheel bins to the lorry and hook them on to its lift.
  - Tag any recycling bin that has the wrong things in it.
  - Guide the driver backwards down a narrow street.
hours: 37 to 42
conditions: [active, routine, noisy, team, outdoors, lifting, messy, fast, uniform]
interests: { making: 7, solving: 1, creating: 1, helping: 2, leading: 1, sorting: 3 }
skills: [handle-waste, lift-safely, sort-items, operate-machines, work-safely, answer-enquiries, stamina, work-at-pace, stay-alert, teamwork]
leadsTo: [lorry-driver, team-leader, road-worker, plant-operator, caretaker]
prepare: [manual-handling, workplace-safety]
age: { usual: 18 }
ways:
  - kind: direct
    note: Many loaders start through an agency. By law, you need a lorry licence to drive the vehicle.
