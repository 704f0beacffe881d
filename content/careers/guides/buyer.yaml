title: Buyer
names: [Procurement officer, Purchasing officer, Retail buyer, Procurement specialist, Purchaser, Fashion buyer, Procurement manager]
field: business
icon: cart
soc: 3551
pay: 37306
inDemand: true
checked: 2027-01
about: You choose suppliers and agree prices for what an organisation uses or sells.
day:
  - Use sales and stock figures to decide how much to order.
  - Compare quotes and samples from three suppliers.
  - Bargain over price and delivery dates.
  - Chase a late order and look for another source.
hours: 37 to 40
conditions: [desk, varied, team, fast, travel, home]
interests: { making: 2, solving: 3, creating: 1, helping: 2, leading: 6, sorting: 6 }
skills: [procure, manage-suppliers, negotiate, supply-chain, manage-contracts, plan-ranges, forecast, research-markets, control-stock, manage-budget, spreadsheets, make-decisions]
leadsTo: [operations-manager, estimator, warehouse-manager, project-manager, sales-manager]
prepare: [digital-skills]
ways:
  - kind: apprenticeship
    steps:
      - { apprenticeship: Procurement and supply assistant, standard: ST0810, level: 3, months: 18 }
      - { apprenticeship: Procurement and supply chain practitioner, standard: ST0313, level: 4, months: 18 }
  - kind: workingUp
    from: { job: administrator, months: 12 }
    steps:
      - { work: Work as a purchasing assistant, months: 12 }
      - { training: CIPS Diploma in Procurement and Supply, number: 603/3924/X, level: 4, months: 15, fee: 3000, detail: 'You study part time, beside your job. Many employers pay.', link: https://www.cips.org }
  - kind: university
    note: Most fashion and shop buyers start this way.
    steps:
      - { degree: 'Business, supply chain or fashion buying degree' }
      - { paidTraining: Work as an assistant buyer, months: 24 }
