title: Shopkeeper
names: [Shop owner, Store owner, Newsagent, Market trader, Corner shop owner, Online seller, Independent retailer]
field: retail
icon: storefront
soc: 7131
pay: 36304
checked: 2027-01
about: You own and run a shop, a market stall or an online store.
day:
  - Buy stock from the wholesaler before you open.
  - Set prices that cover your costs.
  - Serve customers and notice what they ask for.
  - After closing, count the takings and pay the bills.
hours: 45 to 60
conditions: [active, varied, alone, public, lifting, shifts, selfEmployed]
interests: { making: 3, solving: 2, creating: 2, helping: 3, leading: 7, sorting: 5 }
skills: [run-business, sell, plan-ranges, control-stock, manage-suppliers, handle-cash, bookkeeping, create-displays, check-age, prevent-loss, online-marketing, make-decisions]
leadsTo: [retail-manager, buyer, sales-representative, pub-manager]
prepare: [bookkeeping, customer-service]
age: { usual: 18 }
ways:
  - kind: workingUp
    name: Learn in a shop, then open your own
    from: { job: retail-assistant, months: 18 }
    note: By law, you must register with the council to sell food, and have licences to sell alcohol or trade in the street.
    steps:
      - { portfolio: Write a business plan and raise the money, months: 4, detail: 'Work out your rent, stock and likely sales. You may earn very little at first.', action: List what you would spend in the first six months, link: https://www.gov.uk/write-business-plan }
      - self-employment
  - kind: direct
    name: Start small, online or on a stall
    note: Only risk money that you can afford to lose. Ask your council whether you need a licence or a food registration.
    steps:
      - { portfolio: Try selling a small range, months: 12, detail: 'Find out what people will pay before you rent a shop. Tell HMRC if you sell more than £1,000 in a tax year.', action: Choose a few products and work out your costs, link: https://www.gov.uk/write-business-plan }
      - self-employment
