title: Financial analyst
names: [Investment analyst, Finance analyst, Equity analyst, Investment banker, Credit analyst, FP&A analyst, Investment banking analyst]
field: finance
icon: trending-up
soc: 2422
pay: { group: 50330 }
inDemand: true
checked: 2027-01
about: You study figures about companies and markets to show where money should go.
day:
  - Read the company results that came out this morning.
  - Update a spreadsheet that forecasts profit for five years.
  - Test what happens if prices or interest rates rise.
  - Write a short case for or against an investment.
hours: 40 to 55
conditions: [desk, varied, team, fast, home]
interests: { making: 1, solving: 6, creating: 1, helping: 2, leading: 5, sorting: 7 }
skills: [analyse-finances, investments, forecast, spreadsheets, research-markets, economics, statistics, assess-credit, present-data, write-reports, weigh-evidence, check-details]
leadsTo: [finance-manager, accountant, management-consultant, business-banking-manager, economist, financial-adviser]
prepare: [bookkeeping, digital-skills]
usual: [background-check]
ways:
  - kind: university
    entry: { maths: gcse }
    note: Banks hire mostly from their summer interns. To advise on or manage investments, you need approved exams and your firm’s certificate under FCA rules.
    steps:
      - { degree: 'Economics, finance or maths degree' }
      - { paidTraining: 'Work as a graduate analyst and start CFA, IMC or CIMA exams', months: 18 }
  - kind: graduate
    note: Many firms accept a 2:1 in any subject, if you pass their number tests.
    steps:
      - { paidTraining: 'Work as a graduate analyst and start CFA, IMC or CIMA exams', months: 24 }
