title: Gardener
names: [Landscaper, Landscape gardener, Horticulturist, Garden maintenance worker, Horticultural worker, Grounds maintenance operative]
field: land
icon: leaf
soc: 5113
pay: 28539
checked: 2027-01
about: You plant and look after gardens, parks and other green spaces.
day:
  - Mow the lawns and trim their edges.
  - Weed a border and dig in compost.
  - Prune roses or cut hedges, as the season needs.
  - Put in new plants, water them and take away the cuttings.
hours: 35 to 40
conditions: [active, varied, alone, outdoors, lifting, messy, travel, partTime, selfEmployed]
interests: { making: 7, solving: 2, creating: 3, helping: 2, leading: 2, sorting: 2 }
skills: [grow-plants, prune, manage-soil, identify-species, plant-health, care-for-turf, design-gardens, mend-fences, hand-tools, power-tools, stamina, work-alone, quote-jobs]
leadsTo: [groundsperson, tree-surgeon, countryside-ranger, florist, team-leader]
prepare: [workplace-safety, manual-handling]
ways:
  - kind: direct
    name: Start as an assistant gardener
    note: By law, you need a certificate to use professional weedkillers, and training to use a chainsaw.
    steps:
      - { paidTraining: Learn the work as an assistant gardener, months: 12 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Horticulture or landscape construction operative, standard: ST0225, level: 2, months: 24 }
  - kind: college
    note: If you work for yourself and take garden waste away, you must register as a waste carrier.
    steps:
      - { course: Diploma in Practical Horticulture Skills, number: 601/1070/3, level: 2, months: 10 }
