title: Architect
names: [Chartered architect, Registered architect, Building designer, Project architect]
field: construction
icon: business
soc: 2451
pay: 47143
checked: 2027-01
about: You design buildings and guide them from the first sketch until they are built.
day:
  - Ask a client how they want to use the space.
  - Sketch ideas, then build the best one as a computer model.
  - Check stairs, fire exits and insulation against the building rules.
  - Visit a site to answer the builder’s questions.
hours: 35 to 45
conditions: [desk, quiet, varied, team, travel, home]
interests: { making: 4, solving: 5, creating: 7, helping: 2, leading: 4, sorting: 4 }
skills: [design-buildings, cad, draw, model-3d, building-regulations, planning-rules, building-methods, choose-materials, manage-contracts, follow-brief, create-ideas, present, plan-projects, client-relationships]
leadsTo: [construction-project-manager, interior-designer, town-planner, building-surveyor, university-lecturer]
prepare: [digital-skills]
law: [arb]
ways:
  - kind: university
    note: The ARB is replacing Parts 1, 2 and 3 with a master’s-level qualification and a practice one. Ask each university how its course fits, and whether a degree that you hold counts.
    steps:
      - { portfolio: Make a portfolio of drawings and models, months: 3 }
      - { degree: Architecture degree }
      - { work: Work for a year as an architectural assistant, months: 12 }
      - { postgraduate: Master of Architecture (Part 2), months: 24, cost: postgraduate, detail: 'Choose one that the ARB accredits. An ordinary student loan often covers it, if you go on from an architecture degree without a long break.' }
      - { paidTraining: Gain more experience in an architect’s practice, months: 12 }
      - { exam: Professional practice qualification (Part 3), months: 9, fee: 3500, detail: 'A part-time course beside your job, with a case study, exams and an interview.', link: https://arb.org.uk }
  - kind: apprenticeship
    uncommon: true
    note: Few practices offer places. The second stage is not funded for most people who start it aged 22 or over.
    steps:
      - { apprenticeship: Architectural assistant degree, standard: ST0534, level: 6, months: 48 }
      - { apprenticeship: Architect degree, standard: ST0533, level: 7, months: 48 }
