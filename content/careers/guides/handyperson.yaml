title: Handyperson
names: [Handyman, Handywoman, Odd job man, Property maintenance operative, Maintenance person, Repairs operative]
field: construction
icon: build
soc: 8159
pay: { group: 32446 }
checked: 2027-01
about: You do small repairs and odd jobs in homes and workplaces.
day:
  - Read the list of jobs and load the right tools.
  - Ease a sticking door and stop a tap from dripping.
  - Put up shelves, then patch and paint a damaged wall.
  - Clear a gutter, and say which jobs need an electrician or gas engineer.
hours: 35 to 45
conditions: [active, varied, alone, public, lifting, heights, travel, partTime, selfEmployed]
interests: { making: 7, solving: 3, creating: 1, helping: 2, leading: 2, sorting: 3 }
skills: [basic-repairs, hand-tools, power-tools, paint, fit-interiors, fit-locks, prepare-surfaces, find-faults, measure, work-safely, quote-jobs, work-alone, customer-needs]
leadsTo: [caretaker, painter-and-decorator, carpenter, builder, facilities-manager]
prepare: [workplace-safety, manual-handling]
ways:
  - kind: college
    note: Gas work is illegal unless you are Gas Safe registered. Schools and care homes will ask for a DBS check.
    steps:
      - { course: Diploma in Property Maintenance Operations, number: 603/0648/8, level: 2, months: 10 }
  - kind: workingUp
    name: Learn with a repairs team
    note: No qualification is required, but you must be able to show good repairs in several trades.
    steps:
      - { work: Assist a builder or a maintenance team, months: 18 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Property maintenance operative, standard: ST0171, level: 2, months: 24 }
