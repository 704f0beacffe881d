title: Charity fundraiser
names: [Fundraiser, Fundraising officer, Community fundraiser, Fundraising manager, Street fundraiser, Chugger, Trusts fundraiser]
field: marketing
icon: heart
soc: 3554
pay: { group: 33412 }
checked: 2027-01
about: You ask people, companies and trusts to give money to a charity.
day:
  - Write to a trust, showing what its grant would pay for.
  - Encourage the runners who are collecting sponsors.
  - Give a talk to a company that may become a partner.
  - Thank donors and record each gift and its Gift Aid.
hours: 35 to 39
conditions: [varied, team, public, desk, travel, shifts, partTime]
interests: { making: 1, solving: 2, creating: 3, helping: 5, leading: 7, sorting: 4 }
skills: [raise-funds, write-bids, plan-campaigns, organise-events, write-copy, social-media, customer-records, persuade, present, network, build-trust, professional-ethics]
leadsTo: [marketing-manager, events-manager, public-relations-officer, sales-representative, project-manager]
prepare: [customer-service, data-protection]
ways:
  - kind: direct
    name: Volunteer, then apply
    entry: { english: 2 }
    steps:
      - { volunteering: Help a charity to raise money, months: 6 }
      - { paidTraining: Work as a fundraising assistant, months: 9 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Fundraiser, standard: ST0887, level: 3, months: 18 }
  - kind: workingUp
    name: Start on the street or by phone
    note: Agencies usually want you to be 18. The targets are hard, and most people that you ask will say no.
    steps:
      - { work: Ask for donations face to face or by phone, months: 12, age: 18 }
      - { paidTraining: Work as a fundraising assistant, months: 9 }
