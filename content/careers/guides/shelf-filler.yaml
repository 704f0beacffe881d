title: Shelf filler
names: [Shelf stacker, Stock assistant, Replenishment assistant, Night replenishment assistant, Supermarket worker]
field: retail
icon: basket
soc: 9241
pay: 24896
inDemand: true
checked: 2027-01
about: You keep a shop’s shelves full, tidy and correctly priced.
day:
  - Pull cages of stock from the delivery bay to your aisle.
  - Put new items behind the older ones.
  - Take off anything damaged or past its date.
  - Flatten the boxes and show a customer where to find something.
hours: 16 to 39
conditions: [active, routine, alone, public, lifting, shifts, nights, uniform, partTime]
interests: { making: 5, solving: 1, creating: 1, helping: 2, leading: 2, sorting: 5 }
skills: [fill-shelves, control-stock, receive-goods, lift-safely, store-food, create-displays, answer-enquiries, keep-clean, work-at-pace, check-details, work-alone]
leadsTo: [retail-assistant, retail-supervisor, warehouse-operative, stock-controller, visual-merchandiser]
prepare: [manual-handling, customer-service]
ways:
  - kind: direct
    note: Much of the work is done at night. People under 18 cannot usually work those shifts.
  - kind: apprenticeship
    steps:
      - { apprenticeship: Retailer, standard: ST0327, level: 2, months: 14 }
