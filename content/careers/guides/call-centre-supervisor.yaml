title: Call centre supervisor
names: [Call centre team leader, Contact centre team leader, Customer service supervisor, Customer service team leader]
field: retail
icon: headset
soc: 7220
pay: 35723
checked: 2027-01
about: You lead a team of people who answer customers’ calls and messages.
day:
  - Watch the queue and move breaks when waiting times rise.
  - Listen to recorded calls and score them.
  - Coach an adviser on one thing to improve.
  - Take over when a caller asks for a manager.
hours: 37 to 40
conditions: [desk, noisy, team, public, fast, shifts, home]
interests: { making: 1, solving: 1, creating: 1, helping: 5, leading: 6, sorting: 5 }
skills: [lead-team, coach, give-feedback, handle-complaints, set-targets, manage-performance, plan-rotas, phone-calls, customer-records, motivate, calm-conflict]
leadsTo: [customer-service-manager, training-officer, operations-manager, office-manager]
prepare: [team-leading, customer-service]
ways:
  - kind: workingUp
    from: { job: call-centre-agent, months: 18 }
    note: Offer to help new starters and to cover for your own team leader.
  - kind: apprenticeship
    from: { job: call-centre-agent, months: 6 }
    steps:
      - { apprenticeship: Customer service specialist, standard: ST0071, level: 3, months: 15 }
      - { work: Cover as a deputy team leader, months: 6 }
