title: Window cleaner
names: [Window washer, Window cleaning operative, Commercial window cleaner]
field: facilities
icon: water
soc: 9221
pay: 29185
checked: 2027-01
about: You clean the windows of homes, shops and offices.
day:
  - Fill the van’s water tank and plan the day’s round.
  - Scrub upstairs windows from the ground with a long pole.
  - Finish shop fronts by hand with a rubber blade.
  - Collect payments and text tomorrow’s customers.
hours: 30 to 40
conditions: [active, routine, alone, outdoors, heights, travel, selfEmployed]
interests: { making: 7, solving: 1, creating: 1, helping: 1, leading: 3, sorting: 3 }
skills: [cleaning-machines, work-at-height, use-chemicals, assess-risk, plan-routes, drive-safely, quote-jobs, find-customers, take-payments, work-alone, stamina]
leadsTo: [cleaning-supervisor, handyperson, caretaker, car-valeter]
prepare: [workplace-safety]
usual: [driving-licence]
ways:
  - kind: direct
    name: Join a cleaning firm
    note: By law, you must be trained for work at height. Tall buildings usually need an IPAF card for platforms or IRATA training for ropes.
    steps:
      - { paidTraining: Learn beside an experienced window cleaner, months: 2 }
  - kind: direct
    id: own-round
    name: Start your own round
    note: You need equipment and insurance. A full round of customers can take a year or more to build.
    steps:
      - { training: Course in window cleaning and ladder safety, months: 0.25, fee: 150 }
      - driving-licence
      - self-employment
