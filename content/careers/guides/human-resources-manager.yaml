title: Human resources manager
names: [HR manager, Personnel manager, Head of HR, HR business partner, Head of people, HR director]
field: business
icon: people
soc: 1136
pay: 57529
inDemand: true
checked: 2027-01
about: You decide how an organisation hires, pays and treats its staff.
day:
  - Work out with directors which skills they will need next year.
  - Meet the union to discuss a pay offer.
  - Decide an appeal against a dismissal.
  - Study why people are leaving, and set your team’s priorities.
hours: 37 to 42
conditions: [desk, varied, team, emotional, home]
interests: { making: 1, solving: 3, creating: 2, helping: 5, leading: 7, sorting: 5 }
skills: [employment-law, staff-cases, strategy, lead-change, recruit, training-needs, manage-performance, manage-budget, lead-team, negotiate, treat-fairly, confidentiality, make-decisions]
leadsTo: [operations-manager, management-consultant, chief-executive, training-officer]
prepare: [team-leading, equality]
ways:
  - kind: workingUp
    name: Move up through HR
    entry: { english: 2, maths: 2 }
    steps:
      - { work: 'Work in an office, then as an HR assistant', months: 24 }
      - { training: CIPD Associate Diploma in People Management, number: 603/5959/6, level: 5, months: 14, fee: 2500, detail: 'You study part time, beside your job. Many employers pay.', link: https://www.cipd.org }
      - { work: Work as an HR officer or adviser, months: 48 }
  - kind: university
    note: Senior jobs often ask for the CIPD level 7 diploma as well.
    steps:
      - { degree: Human resource management degree, detail: Choose one that the CIPD accredits. }
      - { work: 'Work as an HR assistant, then an HR adviser', months: 60 }
  - kind: graduate
    steps:
      - { postgraduate: CIPD-accredited master’s in human resource management }
      - { work: 'Work as an HR assistant, then an HR adviser', months: 48 }
