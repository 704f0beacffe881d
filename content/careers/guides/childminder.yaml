title: Childminder
names: [Child minder, Registered childminder, Home childcare provider, Childminding]
field: education
icon: home
soc: 6114
pay: 24278
checked: 2027-01
about: You run your own small business, looking after other people’s children in your home.
day:
  - Check that your home is safe before the children arrive.
  - Do the school run, then take the little ones to a park or playgroup.
  - Cook meals, change nappies and read stories.
  - Update parents and keep your accounts.
hours: 35 to 50
conditions: [noisy, routine, alone, active, home, messy, partTime, selfEmployed]
interests: { making: 3, solving: 1, creating: 4, helping: 7, leading: 4, sorting: 4 }
skills: [care-for-children, lead-play, supervise-children, child-development, observe-children, safeguarding, first-aid, food-hygiene, work-with-families, assess-risk, run-business, keep-records, patience]
leadsTo: [early-years-educator, nanny, teaching-assistant, family-support-worker]
prepare: [working-with-children, safeguarding, food-safety]
age: { law: 18 }
law:
  - { check: Enhanced DBS checks for your household, id: household-dbs, cost: own, detail: 'You need one, and so does everyone aged 16 or over who lives or works in your home.', action: Apply for the checks before you register, link: https://www.gov.uk/become-childminder-nanny }
  - paediatric-first-aid
  - { check: Health declaration, id: health, cost: own, detail: 'Your GP completes part of the form, and may charge for it.', action: Fill in the form and take it to your GP, link: https://www.gov.uk/become-childminder-nanny }
  - { licence: Register with Ofsted or a childminder agency, id: register, months: 3, age: 18, detail: You must register if you are paid to mind children under 8 for over two hours a day. You also need public liability insurance., link: https://www.gov.uk/become-childminder-nanny }
ways:
  - kind: shortCourse
    name: Train and register
    note: If you rent your home, ask your landlord first. You need enough English to keep records and get help in an emergency.
    entry: { english: 1 }
    steps:
      - { training: 'Introduction to childminding, with safeguarding', number: 603/3642/0, level: 3, months: 2, fee: 250, detail: You must know the early years rules and be trained in child protection. Ask your council which course it suggests. }
      - paediatric-first-aid
      - household-dbs
      - health
      - register
      - self-employment
  - kind: workingUp
    from: { job: early-years-educator, months: 12 }
    steps:
      - household-dbs
      - health
      - register
      - self-employment
