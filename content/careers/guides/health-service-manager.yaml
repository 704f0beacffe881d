title: Health service manager
names: [Hospital manager, NHS manager, Healthcare manager, Clinical services manager]
field: health
icon: business
soc: 1171
pay: { from: 32000, to: 77000 }
inDemand: true
checked: 2027-01
about: You run the staff, money and plans of a hospital department or other health service.
day:
  - Look at waiting lists and free beds, and decide what must change today.
  - Meet doctors and nurses about gaps in the rota.
  - Check spending against the budget.
  - Look into a complaint or a safety incident.
hours: 37 to 42
conditions: [desk, varied, team, fast, shifts]
interests: { making: 1, solving: 4, creating: 1, helping: 5, leading: 7, sorting: 5 }
skills: [lead-team, manage-budget, improve-processes, manage-performance, lead-change, manage-risks, stakeholders, apply-regulations, analyse-data, handle-complaints, make-decisions, write-reports, prioritise]
leadsTo: [chief-executive, operations-manager, gp-practice-manager, management-consultant, policy-adviser]
prepare: [team-leading, data-protection]
usual: [background-check]
ways:
  - kind: workingUp
    name: Move up from NHS office work
    note: Many adverts ask for a degree or equal experience. Posts near patients need a DBS check.
    entry: { english: 2, maths: 2 }
    steps:
      - { work: Work in NHS administration, months: 24 }
      - { work: Lead a team and take management training, months: 36 }
  - kind: university
    note: There is very strong competition for the NHS scheme. You can also start as an assistant manager.
    steps:
      - { degree: 'Degree in health management, business or another subject' }
      - background-check
      - &scheme { work: NHS graduate scheme or an assistant manager post, months: 24, link: https://graduates.nhs.uk }
  - kind: graduate
    note: Your degree can be in any subject.
    steps:
      - *scheme
  - kind: workingUp
    name: Move up from nursing
    id: from-nursing
    note: Other health professionals move up in the same way.
    from: { job: nurse, months: 36 }
    steps:
      - { work: Manage a ward or clinical team, months: 24 }
