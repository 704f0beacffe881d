title: Appliance repair engineer
names: [Domestic appliance engineer, White goods engineer, Washing machine repairer, Appliance technician, Washing machine engineer, Appliance repairman]
field: engineering
icon: build
soc: 5246
pay: { group: 41662 }
payNote: This includes people who repair industrial equipment. Repairing home appliances usually pays less.
inDemand: true
checked: 2027-01
about: You mend washing machines, ovens, fridges and dishwashers in people’s homes.
day:
  - Load the van with parts for about eight visits.
  - Ask what went wrong, unplug the machine and test it with a meter.
  - Change a pump, a heating element or a door seal.
  - Run a safety test, or explain why a repair is not worth the cost.
hours: 40 to 44
conditions: [active, varied, alone, public, lifting, travel, uniform, selfEmployed]
interests: { making: 7, solving: 4, creating: 1, helping: 2, leading: 2, sorting: 4 }
skills: [find-faults, replace-parts, repair-electronics, diagnostic-tools, electrical-principles, isolate-power, test-circuits, hand-tools, drive-safely, explain-clearly, quote-jobs, work-alone]
leadsTo: [gas-engineer, air-conditioning-engineer, maintenance-engineer, electrician, alarm-installer]
prepare: [workplace-safety, customer-service]
usual: [driving-licence]
ways:
  - kind: apprenticeship
    note: You must be able to tell wire colours apart. By law, you must be Gas Safe registered to work on gas cookers.
    steps:
      - { apprenticeship: 'Electrical, electronic product service and installation engineer', standard: ST0150, level: 3, months: 36 }
  - kind: college
    note: By law, gas cookers need Gas Safe registration, and some fridge repairs need an F-gas certificate.
    steps:
      - { course: Electrical or electronics course, level: 2, months: 10 }
      - { paidTraining: Train with a repair firm or a manufacturer, months: 12 }
