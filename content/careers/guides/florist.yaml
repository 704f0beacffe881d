title: Florist
names: [Floral designer, Flower arranger, Wedding florist, Flower shop worker]
field: land
icon: flower
soc: 5443
pay: 23713
checked: 2027-01
about: You arrange and sell flowers for gifts, weddings and funerals.
day:
  - Unpack the early delivery, trim the stems and put them in water.
  - Make hand-tied bouquets for the day’s orders.
  - Help a family to choose flowers for a funeral.
  - Refresh the shop display and scrub the buckets.
hours: 30 to 40
conditions: [active, varied, public, lifting, shifts, partTime, selfEmployed]
interests: { making: 5, solving: 1, creating: 6, helping: 3, leading: 4, sorting: 3 }
skills: [arrange-flowers, identify-species, colour-layout, create-displays, plant-health, fine-handwork, follow-brief, customer-needs, sell, take-payments, control-stock, manage-time]
leadsTo: [shopkeeper, visual-merchandiser, events-manager, gardener, retail-manager]
prepare: [customer-service]
ways:
  - kind: college
    steps:
      - { course: Diploma in Floristry, number: 500/6360/1, level: 2, months: 10 }
  - kind: workingUp
    name: Start in a flower shop
    steps:
      - { work: Work as an assistant in a flower shop, months: 6 }
      - { paidTraining: Learn floristry from the shop’s florists, months: 18 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Florist, standard: ST0538, level: 2, months: 24 }
