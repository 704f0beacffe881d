title: Marketing director
names: [Chief marketing officer, CMO, Head of marketing, Sales and marketing director, Brand director, Commercial director]
field: marketing
icon: megaphone
soc: 1132
pay: 94135
inDemand: true
checked: 2027-01
about: You decide what a company’s brand stands for and where its growth will come from.
day:
  - Agree next year’s growth targets with the other directors.
  - Choose which new market to enter.
  - Approve a national campaign and its cost.
  - Coach your managers and decide how to answer bad publicity.
hours: 40 to 50
conditions: [desk, varied, team, fast, travel, away]
interests: { making: 1, solving: 3, creating: 4, helping: 2, leading: 7, sorting: 4 }
skills: [strategy, manage-brand, plan-campaigns, research-markets, measure-campaigns, manage-budget, forecast, lead-team, stakeholders, make-decisions, negotiate, present]
leadsTo: [chief-executive, management-consultant, operations-manager]
prepare: [team-leading]
ways:
  - kind: workingUp
    from: { job: marketing-executive, months: 42 }
    note: Most directors have at least ten years in marketing, and many have a degree.
    steps:
      - { work: 'Work as a marketing manager, with growing teams and budgets', months: 84 }
  - kind: university
    steps:
      - { degree: Marketing or business degree }
      - { work: Work as a marketing executive, months: 36 }
      - { work: 'Work as a marketing manager, with growing teams and budgets', months: 84 }
