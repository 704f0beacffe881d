title: Systems architect
names: [Solutions architect, Technical architect, Software architect, IT architect, Enterprise architect, Cloud architect]
field: digital
icon: server
soc: 2133
pay: { group: 60288 }
inDemand: true
checked: 2027-01
about: You decide how the parts of a large computer system should fit together.
day:
  - Ask managers how many users a new service must handle.
  - Draw how its apps, data and networks will connect.
  - Compare the cost and risk of buying a product with building one.
  - Review a team’s design and record the decision.
hours: 37 to 40
conditions: [desk, quiet, varied, team, home]
interests: { making: 2, solving: 6, creating: 3, helping: 2, leading: 4, sorting: 5 }
skills: [design-software, servers-cloud, user-needs, secure-systems, databases, networks, write-code, manage-risks, technical-writing, stakeholders, make-decisions, explain-clearly]
leadsTo: [it-director, it-manager, management-consultant, it-project-manager]
prepare: [data-protection]
ways:
  - kind: workingUp
    name: Start as a developer
    from: { job: software-developer, months: 48 }
    note: This is a senior job. No course leads straight to it.
    steps:
      - { work: Lead the design of systems as a senior developer, months: 36 }
  - kind: workingUp
    id: networks-first
    name: Start in networks
    from: { job: network-engineer, months: 48 }
    steps:
      - { work: Lead network and cloud designs as a senior engineer, months: 36 }
