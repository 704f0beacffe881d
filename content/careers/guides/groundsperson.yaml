title: Groundsperson
names: [Groundsman, Groundswoman, Greenkeeper, Groundskeeper, Sports turf operative, Grounds staff]
field: land
icon: football
soc: 5114
pay: 28288
checked: 2027-01
about: You keep sports pitches and golf courses fit to play on.
day:
  - Start early and check the grass for frost, puddles and disease.
  - Mow and roll it to the right height for the sport.
  - Mark the lines and put out goals or flags.
  - Repair torn turf after play, then clean the mower.
hours: 37 to 41
conditions: [active, routine, alone, outdoors, noisy, lifting, shifts, uniform]
interests: { making: 7, solving: 3, creating: 1, helping: 1, leading: 2, sorting: 3 }
skills: [care-for-turf, manage-soil, plant-health, drive-tractors, operate-machines, maintain-equipment, use-chemicals, set-out, measure, stamina, work-alone, check-details]
leadsTo: [gardener, tree-surgeon, countryside-ranger, caretaker, facilities-manager]
prepare: [workplace-safety, manual-handling]
ways:
  - kind: direct
    name: Start as an assistant
    note: Clubs often hire extra staff in spring. By law, you need a certificate to spray pesticides. Schools ask for a DBS check.
    steps:
      - { paidTraining: Learn the work as an assistant groundsperson, months: 12 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Sports turf operative, standard: ST0210, level: 2, months: 18 }
  - kind: apprenticeship
    id: greenkeeping
    name: Golf course apprenticeship
    steps:
      - { apprenticeship: Golf greenkeeper, standard: ST0209, level: 2, months: 24 }
