title: Marketing manager
names: [Brand manager, Digital marketing manager, Campaign manager, Product marketing manager, Advertising manager]
field: marketing
icon: megaphone
soc: 2432
pay: 53703
inDemand: true
checked: 2027-01
about: You plan how a business wins customers, and lead the people who carry out the plan.
day:
  - Read research on why people choose a rival’s product.
  - Divide the budget between search, video and events.
  - Judge an agency’s ideas and ask for changes.
  - Show the sales team what the last campaign earned.
hours: 37 to 42
conditions: [desk, varied, team, fast, travel, home]
interests: { making: 1, solving: 3, creating: 4, helping: 2, leading: 7, sorting: 4 }
skills: [plan-campaigns, manage-brand, research-markets, measure-campaigns, online-marketing, manage-budget, strategy, manage-suppliers, lead-team, create-ideas, present, persuade]
leadsTo: [marketing-director, sales-manager, public-relations-officer, project-manager, management-consultant]
prepare: [team-leading, data-protection]
ways:
  - kind: workingUp
    from: { job: marketing-executive, months: 42 }
  - kind: apprenticeship
    from: { job: marketing-executive, months: 24 }
    note: This is for people who already work in marketing.
    steps:
      - { apprenticeship: Marketing manager, standard: ST0612, level: 6, months: 24 }
  - kind: graduate
    note: Large firms take any subject, but many people apply.
    steps:
      - { paidTraining: Graduate marketing scheme, months: 24 }
      - { work: Run campaigns as an assistant brand manager, months: 18 }
