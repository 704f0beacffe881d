title: Recruitment consultant
names: [Recruiter, Headhunter, Recruitment agent, Talent acquisition specialist, Recruitment resourcer, Employment agency consultant]
field: business
icon: people
soc: 3571
pay: { group: 35194 }
inDemand: true
checked: 2027-01
about: You find people for employers’ jobs, and win new employers as clients.
day:
  - Ring companies to ask whether they are hiring.
  - Search CVs and call the people who fit.
  - Prepare someone for an interview and check their right to work.
  - Agree a salary, then tell the others that they were not chosen.
hours: 37 to 45
conditions: [desk, noisy, varied, team, public, fast]
interests: { making: 1, solving: 2, creating: 1, helping: 4, leading: 7, sorting: 4 }
skills: [recruit, find-customers, interview-people, sell, negotiate, client-relationships, phone-calls, check-identity, customer-records, persuade, network, treat-fairly]
leadsTo: [human-resources-officer, sales-manager, sales-representative, work-coach, careers-adviser]
prepare: [customer-service, equality, data-protection]
ways:
  - kind: direct
    name: Join as a trainee
    entry: { english: 2, maths: 1 }
    note: This is a sales job with targets. Part of your pay is usually commission.
    steps:
      - { paidTraining: Work as a resourcer or trainee consultant, months: 6 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Recruiter, standard: ST1421, level: 3, months: 18 }
