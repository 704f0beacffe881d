title: Transport manager
names: [Fleet manager, Logistics manager, Road transport manager, Distribution manager, Depot manager, Haulage manager]
field: transport
icon: bus
soc: 1241
pay: 47504
inDemand: true
checked: 2027-01
about: You keep a firm’s lorries or buses and their drivers safe, legal and on time.
day:
  - Check the tachograph records for drivers who missed a break.
  - Book safety inspections and take a faulty vehicle off the road.
  - Look into an accident and arrange more training.
  - Compare fuel and repair costs with the budget.
hours: 40 to 48
conditions: [desk, varied, team, fast, shifts]
interests: { making: 3, solving: 2, creating: 1, helping: 3, leading: 6, sorting: 6 }
skills: [schedule-transport, drivers-hours, apply-regulations, vehicle-checks, supply-chain, manage-budget, manage-suppliers, lead-team, manage-performance, assess-risk, keep-records, make-decisions]
leadsTo: [operations-manager, warehouse-manager, compliance-officer, health-and-safety-adviser]
prepare: [team-leading, workplace-safety]
law:
  - { exam: Transport Manager Certificate of Professional Competence (CPC), id: manager-cpc, level: 3, months: 3, fee: 1400, detail: You must hold this to be the manager named on a standard operator’s licence. There are two exams. It is not the same as the Driver CPC., link: https://www.gov.uk/become-transport-manager }
ways:
  - kind: workingUp
    from: { job: transport-planner, months: 30 }
    note: The Traffic Commissioner must also accept that you are of good repute. Serious convictions can stop you.
  - kind: workingUp
    id: driving-first
    name: Move up from driving
    from: { job: lorry-driver, months: 24 }
    steps:
      - { work: Work as a transport supervisor, months: 18 }
  - kind: university
    steps:
      - { degree: Logistics or transport management degree }
      - { paidTraining: Graduate scheme in logistics, months: 24 }
