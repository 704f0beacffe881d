title: Production operative
names: [Factory worker, Production worker, Assembler, Machine operator, Assembly line worker, Manufacturing operative, Factory operative, Process operative]
field: manufacturing
icon: cog
soc: 8149
pay: { group: 27962 }
checked: 2027-01
about: You make or put together products on a factory line.
day:
  - Put on your safety gear and hear the target for the shift.
  - Keep your machine supplied with materials.
  - Fit the same set of parts to each item as it reaches you.
  - Take out anything faulty and report a jam at once.
hours: 37 to 48
conditions: [active, routine, noisy, team, fast, lifting, shifts, nights, uniform]
interests: { making: 6, solving: 1, creating: 1, helping: 1, leading: 1, sorting: 5 }
skills: [production-line, assemble, operate-machines, monitor-process, check-quality, pack-goods, hand-tools, lift-safely, work-safely, follow-procedures, work-at-pace, teamwork]
leadsTo: [quality-inspector, team-leader, machinist, forklift-driver, maintenance-engineer, production-manager]
prepare: [workplace-safety, manual-handling]
ways:
  - kind: direct
    note: Many factories hire through agencies and set a short practical test. People under 18 cannot usually work nights.
  - kind: apprenticeship
    steps:
      - { apprenticeship: Lean manufacturing operative, standard: ST0420, level: 2, months: 12 }
