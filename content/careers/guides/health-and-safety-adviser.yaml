title: Health and safety adviser
names: [Health and safety officer, Health and safety advisor, Safety officer, HSE adviser, Health and safety manager, SHE adviser]
field: business
icon: shield-checkmark
soc: 3582
pay: 46444
inDemand: true
checked: 2027-01
about: You help an employer to stop people being hurt or made ill by their work.
day:
  - Walk round a site and talk to workers about what could harm them.
  - Write a risk assessment for a new machine.
  - Find the cause of an accident and report it if the law requires.
  - Run a fire drill or a lesson on safe lifting.
hours: 37 to 40
conditions: [varied, team, active, desk, travel, uniform]
interests: { making: 4, solving: 5, creating: 1, helping: 4, leading: 4, sorting: 6 }
skills: [assess-risk, inspect-sites, apply-regulations, incident-reports, work-safely, fire-safety, use-chemicals, investigate, teach-groups, give-advice, persuade, write-reports]
leadsTo: [compliance-officer, facilities-manager, environmental-health-officer, environmental-consultant, training-officer]
prepare: [workplace-safety, fire-safety, manual-handling]
ways:
  - kind: workingUp
    name: Qualify while you work
    entry: { english: 2 }
    steps:
      - { work: Work in industry and take on safety duties, months: 24 }
      - { training: NEBOSH National General Certificate, months: 4, fee: 900, detail: 'About 110 hours of study, an exam and a risk assessment. Most adverts ask for it.', link: https://www.nebosh.org.uk }
  - kind: apprenticeship
    steps:
      - { apprenticeship: 'Safety, health and environment technician', standard: ST0550, level: 3, months: 24 }
  - kind: university
    steps:
      - { degree: Occupational safety and health degree, detail: Choose one that the Institution of Occupational Safety and Health (IOSH) accredits. }
