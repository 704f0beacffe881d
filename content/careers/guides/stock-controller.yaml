title: Stock controller
names: [Inventory controller, Stock control assistant, Stock clerk, Stores assistant, Storekeeper, Storeman, Stocktaker]
field: transport
icon: clipboard
soc: 4133
pay: 29991
inDemand: true
checked: 2027-01
about: You keep track of what a business has in stock, so that it does not run out.
day:
  - Count one section of shelves and compare it with the computer.
  - Trace a gap back to a delivery that was booked in wrongly.
  - Reorder the items that are running low.
  - Report on stock that is damaged or not selling.
hours: 37 to 42
conditions: [routine, alone, active, desk, lifting, shifts]
interests: { making: 4, solving: 2, creating: 1, helping: 1, leading: 2, sorting: 7 }
skills: [control-stock, receive-goods, enter-data, spreadsheets, order-supplies, supply-chain, delivery-paperwork, prevent-loss, everyday-maths, check-details, solve-problems]
leadsTo: [buyer, warehouse-manager, transport-planner, team-leader, finance-assistant]
prepare: [digital-skills, manual-handling]
ways:
  - kind: workingUp
    from: { job: warehouse-operative, months: 9 }
    entry: { english: 1, maths: 1 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Supply chain warehouse operative, standard: ST0259, level: 2, months: 12 }
  - kind: direct
    entry: { english: 2, maths: 2 }
    note: Look for assistant jobs. You need to be able to use a spreadsheet.
    steps:
      - { paidTraining: Work as a stock control assistant, months: 6 }
