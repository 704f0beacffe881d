title: Aerospace engineer
names: [Aeronautical engineer, Aircraft designer, Space engineer, Rocket scientist, Aerodynamicist, Spacecraft engineer]
field: engineering
icon: airplane
soc: 2126
pay: 55839
checked: 2027-01
about: You design and test aircraft, spacecraft and their parts.
day:
  - Simulate the air flowing over a new wing shape.
  - Find a way to make a bracket lighter but just as strong.
  - Compare wind tunnel results with what you predicted.
  - Write the evidence that a part meets the safety rules.
hours: 37 to 41
conditions: [desk, quiet, varied, team]
interests: { making: 6, solving: 7, creating: 3, helping: 1, leading: 2, sorting: 4 }
skills: [engineering-design, engineering-calculations, simulate, mechanical-principles, cad, choose-materials, prototype, control-systems, physics, advanced-maths, analyse-data, technical-writing, check-details]
leadsTo: [mechanical-engineer, manufacturing-engineer, research-and-development-manager, project-manager, research-scientist]
prepare: [digital-skills]
ways:
  - kind: university
    entry: { maths: gcse, science: true }
    note: Most courses need A levels in maths and physics. Defence employers need security vetting, and some have nationality rules.
    steps:
      - { degree: Aerospace engineering degree, detail: Look for one that the Royal Aeronautical Society accredits. Many students take the four-year MEng. }
  - kind: apprenticeship
    entry: { maths: gcse, science: true }
    note: There is strong competition. You usually need A levels in maths and a science. Defence employers also vet you.
    steps:
      - { apprenticeship: Aerospace engineer, standard: ST0010, level: 6, months: 48 }
  - kind: workingUp
    name: Start as a technician
    entry: { english: 2, maths: gcse, science: true }
    steps:
      - { apprenticeship: Aerospace engineering technician, standard: ST1313, level: 3, months: 48 }
      - { apprenticeship: Aerospace engineer, standard: ST0010, level: 6, months: 48 }
