title: Librarian
names: [School librarian, Academic librarian, Chartered librarian, Library manager, Information professional]
field: education
icon: library
soc: 2471
pay: 38068
checked: 2027-01
about: You choose and organise a library’s books and online sources, and help people to use them.
day:
  - Help someone to search for reliable information.
  - Choose new books and subscriptions within a budget.
  - Add items to the catalogue.
  - Teach a class how to find sources, or plan an author’s visit.
hours: 35 to 38
conditions: [quiet, desk, team, public, shifts, partTime]
interests: { making: 1, solving: 4, creating: 3, helping: 5, leading: 3, sorting: 6 }
skills: [catalogue-items, research, care-for-collections, answer-enquiries, teach-groups, manage-budget, organise-events, lead-team, use-computer, protect-data, check-details, explain-clearly]
leadsTo: [editor, social-researcher, training-officer, council-officer]
prepare: [digital-skills, customer-service, data-protection]
ways:
  - kind: graduate
    note: Your degree can be in any subject. Work with children needs a DBS check.
    steps:
      - &trainee { work: Work as a library assistant or graduate trainee, months: 12 }
      - &masters { postgraduate: Master’s degree in library and information studies, detail: 'Choose one that CILIP, the library association, accredits.', link: https://www.cilip.org.uk }
  - kind: university
    steps:
      - { degree: Degree in any subject }
      - *trainee
      - *masters
  - kind: workingUp
    note: Some school and public libraries accept this. Universities and the NHS usually ask for a library degree.
    from: { job: library-assistant, months: 36 }
    steps:
      - { training: CILIP Certification or Chartership, months: 12, detail: You build a portfolio with a mentor while you work., action: Join CILIP and enrol, link: https://www.cilip.org.uk }
