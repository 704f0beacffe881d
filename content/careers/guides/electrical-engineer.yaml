title: Electrical engineer
names: [Power engineer, Electrical design engineer, Power systems engineer, Chartered electrical engineer, Building services engineer]
field: engineering
icon: flash
soc: 2123
pay: { from: 27000, to: 58000 }
inDemand: true
checked: 2027-01
about: You design the systems that make electricity and carry it to buildings, railways and factories.
day:
  - Work out how much power a new hospital will draw.
  - Choose cables, transformers and circuit breakers to suit it.
  - Model what would happen during a fault.
  - Watch the tests at a substation before it is switched on.
hours: 35 to 40
conditions: [desk, varied, team, quiet, travel]
interests: { making: 6, solving: 6, creating: 2, helping: 1, leading: 3, sorting: 5 }
skills: [electrical-principles, engineering-design, engineering-calculations, design-circuits, control-systems, cad, simulate, commission, advanced-maths, assess-risk, solve-problems, technical-writing, plan-projects]
leadsTo: [electronics-engineer, project-manager, research-and-development-manager, construction-project-manager, manufacturing-engineer]
prepare: [digital-skills]
ways:
  - kind: university
    entry: { maths: gcse, science: true }
    note: Most courses need A level maths and a science. This degree does not qualify you as an electrician.
    steps:
      - { degree: Electrical engineering degree, detail: Choose one that the Institution of Engineering and Technology (IET) accredits. }
  - kind: apprenticeship
    entry: { maths: gcse, science: true }
    note: You usually need A level maths or a level 3 in engineering. Many employers take four or five years over it.
    steps:
      - { apprenticeship: Electrical and electronic engineer degree, standard: ST0024, level: 6, months: 42 }
  - kind: workingUp
    from: { job: electrician, months: 12 }
    steps:
      - { paidTraining: 'Study part time for an HNC, then an engineering degree', months: 60, detail: You study about one day a week beside your job. Ask whether your employer will pay the fees. }
