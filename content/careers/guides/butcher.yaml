title: Butcher
names: [Meat cutter, Retail butcher, Master butcher, Butchery assistant]
field: hospitality
icon: restaurant
soc: 5431
pay: 28859
inDemand: true
checked: 2027-01
about: You cut and prepare meat, and sell it to shoppers or restaurants.
day:
  - Carry in a delivery and check its temperature and origin.
  - Bone a side of pork and tie the joints.
  - Make sausages and lay out the counter.
  - Tell a customer how to cook a cut, then scrub the blocks and knives.
hours: 39 to 45
conditions: [active, routine, public, messy, lifting, shifts, uniform]
interests: { making: 7, solving: 1, creating: 1, helping: 3, leading: 3, sorting: 4 }
skills: [cut-meat, knife-skills, food-hygiene, store-food, allergens, advise-products, create-displays, control-stock, keep-clean, work-safely, take-payments]
leadsTo: [shopkeeper, chef, retail-supervisor, quality-inspector, production-manager]
prepare: [food-safety, manual-handling]
usual: [food-hygiene-certificate]
ways:
  - kind: apprenticeship
    steps:
      - food-hygiene-certificate
      - { apprenticeship: Butcher, standard: ST0078, level: 2, months: 18 }
  - kind: workingUp
    name: Start on a meat counter
    steps:
      - food-hygiene-certificate
      - { work: Serve and clean in a butcher’s shop, months: 6 }
      - { paidTraining: Learn to cut meat as a trainee, months: 18 }
