title: Farm worker
names: [Farm labourer, Farmhand, Farm hand, Agricultural worker, Stockperson, Tractor driver, Fruit picker, Shepherd, Herdsperson]
field: land
icon: leaf
soc: 9111
pay: 30101
inDemand: true
checked: 2027-01
about: You look after a farm’s animals and crops, in all weathers.
day:
  - Start early to milk or feed the animals.
  - Clear out the sheds and put down clean straw.
  - Drive a tractor to spread muck or bring in the harvest.
  - Mend a fence and report any animal that looks ill.
hours: 40 to 50
conditions: [active, varied, alone, outdoors, lifting, messy, shifts]
interests: { making: 7, solving: 2, creating: 1, helping: 1, leading: 1, sorting: 3 }
skills: [raise-livestock, feed-animals, handle-animals, drive-tractors, harvest, grow-plants, animal-health, mend-fences, maintain-equipment, work-safely, stamina, work-alone]
leadsTo: [farmer, plant-operator, animal-care-worker, countryside-ranger, gardener, lorry-driver]
prepare: [workplace-safety, manual-handling]
ways:
  - kind: direct
    note: Harvest and lambing are good times to start. By law, you need a licence to drive a tractor on the road, and a certificate to spray.
  - kind: apprenticeship
    steps:
      - { apprenticeship: General farm worker, standard: ST0937, level: 2, months: 18 }
  - kind: college
    steps:
      - { course: Diploma in Agriculture, number: 500/8575/X, level: 2, months: 10 }
