title: Cleaner
names: [Cleaning operative, Office cleaner, Domestic cleaner, House cleaner, Hospital cleaner, Domestic assistant, Cleaning lady, School cleaner]
field: facilities
icon: sparkles
soc: 9223
pay: 24130
checked: 2027-01
about: You keep homes, offices, schools or hospitals clean.
day:
  - Load your trolley and dilute the cleaning products correctly.
  - Empty bins, wipe desks and vacuum the floors.
  - Clean toilets with cloths that are kept only for them.
  - Put out a warning sign, mop and tick off your checklist.
hours: 15 to 40
conditions: [active, routine, alone, messy, shifts, uniform, partTime]
interests: { making: 6, solving: 1, creating: 1, helping: 2, leading: 1, sorting: 4 }
skills: [clean-rooms, use-chemicals, cleaning-machines, deep-clean, infection-control, handle-waste, secure-buildings, lift-safely, work-alone, manage-time, follow-procedures]
leadsTo: [cleaning-supervisor, housekeeper, caretaker, hospital-porter, window-cleaner]
prepare: [workplace-safety, manual-handling]
ways:
  - kind: direct
    note: Shifts are often early or late. Schools, hospitals and care homes will ask for a DBS check.
  - kind: direct
    id: own-customers
    name: Clean homes for your own customers
    uncommon: true
    note: Get insurance for damage. Customers often ask for references and a basic DBS check.
    steps:
      - self-employment
