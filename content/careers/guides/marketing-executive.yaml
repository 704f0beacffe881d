title: Marketing executive
names: [Marketing assistant, Digital marketer, Marketing officer, Marketer, Social media manager, SEO specialist, Marketing coordinator, Advertising executive]
field: marketing
icon: megaphone
soc: 3554
pay: { group: 33412 }
checked: 2027-01
about: You run the adverts, emails and posts that bring customers to a business.
day:
  - Write an email about a new product and try two subject lines.
  - Brief a designer and schedule the week’s social media posts.
  - Update a web page so that people can find it in a search.
  - Report which adverts led to sales.
hours: 37 to 40
conditions: [desk, varied, team, fast, home]
interests: { making: 1, solving: 3, creating: 5, helping: 2, leading: 6, sorting: 4 }
skills: [online-marketing, plan-campaigns, write-copy, measure-campaigns, social-media, manage-web-content, research-markets, manage-brand, design-tools, create-ideas, manage-time, teamwork]
leadsTo: [marketing-manager, public-relations-officer, events-manager, content-creator, charity-fundraiser]
prepare: [digital-skills, data-protection]
ways:
  - kind: university
    steps:
      - { degree: Marketing or business degree }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Multi-channel marketer, standard: ST1031, level: 3, months: 18 }
  - kind: tLevel
    steps:
      - { tLevel: Marketing, number: 610/5125/1 }
      - { paidTraining: Work as a marketing assistant, months: 9 }
  - kind: workingUp
    from: { job: administrator, months: 12 }
    steps:
      - { training: CIM foundation certificate in marketing, level: 3, months: 6, fee: 1200, link: https://www.cim.co.uk }
      - { paidTraining: Work as a marketing assistant, months: 9 }
  - kind: graduate
    note: Any subject can do, if you can show something that you have promoted.
    steps:
      - { paidTraining: Work as a marketing assistant, months: 9 }
