title: Packer
names: [Packing operative, Factory packer, Order packer, Packaging operative, Packhouse worker, Food packer]
field: manufacturing
icon: cube
soc: 9132
pay: 26152
checked: 2027-01
about: You put goods into boxes, bags or trays so that they arrive undamaged.
day:
  - Check the items against the order and set aside damaged ones.
  - Choose a box, wrap what is fragile and fill the gaps.
  - Seal, weigh and label each parcel.
  - Stack the boxes on a pallet and wrap it in film.
hours: 37 to 43
conditions: [active, routine, noisy, fast, lifting, shifts, nights, uniform, partTime]
interests: { making: 6, solving: 1, creating: 1, helping: 1, leading: 1, sorting: 5 }
skills: [pack-goods, sort-items, production-line, pick-orders, check-quality, lift-safely, work-safely, work-at-pace, check-details, follow-procedures]
leadsTo: [warehouse-operative, production-operative, forklift-driver, quality-inspector, team-leader]
prepare: [manual-handling, workplace-safety]
ways:
  - kind: direct
    note: Many jobs start through an agency, and the hours can change from week to week.
  - kind: apprenticeship
    steps:
      - { apprenticeship: Supply chain warehouse operative, standard: ST0259, level: 2, months: 12 }
