title: Retail supervisor
names: [Shop supervisor, Retail team leader, Store supervisor, Shop floor supervisor, Sales supervisor, Checkout supervisor]
field: retail
icon: storefront
soc: 7132
pay: 29172
checked: 2027-01
about: You lead the staff on a shop floor during your shift.
day:
  - Open the shop and tell the team about today’s offers.
  - Arrange breaks and call for help when the queue grows.
  - Approve a refund and listen to a complaint.
  - Count the tills and lock the money away.
hours: 35 to 40
conditions: [active, noisy, team, public, fast, shifts, uniform, partTime]
interests: { making: 3, solving: 1, creating: 1, helping: 4, leading: 6, sorting: 5 }
skills: [lead-team, delegate, plan-rotas, handle-complaints, handle-cash, control-stock, prevent-loss, create-displays, check-age, sell, coach, prioritise]
leadsTo: [retail-manager, visual-merchandiser, customer-service-manager, shopkeeper, sales-representative]
prepare: [team-leading, customer-service]
age: { usual: 18 }
ways:
  - kind: workingUp
    from: { job: retail-assistant, months: 12 }
    note: Ask to train new staff or to help close the shop. Most supervisors are promoted from the team.
  - kind: workingUp
    id: tills-first
    name: Move up in a supermarket
    from: { job: checkout-operator, months: 18 }
