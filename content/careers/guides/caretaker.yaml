title: Caretaker
names: [Janitor, School caretaker, Premises officer, Site assistant, Building caretaker, Facilities assistant]
field: facilities
icon: key
soc: 6232
pay: 28950
checked: 2027-01
about: You keep a school, hall or block of flats safe, secure and in good repair.
day:
  - Unlock the building and check that the heating is on.
  - Test the fire alarm and record the water temperatures.
  - Mend a door handle and unblock a sink.
  - Set out chairs for an evening booking, then lock up.
hours: 35 to 42
conditions: [active, varied, alone, outdoors, lifting, messy, shifts]
interests: { making: 7, solving: 2, creating: 1, helping: 3, leading: 2, sorting: 4 }
skills: [basic-repairs, secure-buildings, inspect-sites, fire-safety, clean-rooms, handle-waste, hand-tools, maintain-equipment, lift-safely, keep-records, work-alone]
leadsTo: [facilities-manager, handyperson, cleaning-supervisor, groundsperson]
prepare: [workplace-safety, fire-safety, manual-handling]
usual: [dbs-enhanced]
ways:
  - kind: direct
    name: Gain practical experience, then apply
    note: In a school, the enhanced DBS check is the law. Other buildings may only need a basic check.
    steps:
      - { work: 'Do cleaning, repair or building work', months: 6 }
      - apply-for-jobs
      - dbs-enhanced
  - kind: apprenticeship
    steps:
      - { apprenticeship: Facilities services operative, standard: ST0617, level: 2, months: 12 }
  - kind: apprenticeship
    id: repairs
    name: Property repairs apprenticeship
    steps:
      - { apprenticeship: Property maintenance operative, standard: ST0171, level: 2, months: 24 }
