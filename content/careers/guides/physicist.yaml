title: Physicist
names: [Astrophysicist, Astronomer, Nuclear physicist, Particle physicist, Space scientist, Physical scientist]
field: science
icon: flash
soc: 2114
pay: { group: 55518 }
checked: 2027-01
about: You use experiments and maths to find out how matter, energy and the universe work.
day:
  - Line up a laser or detector for an experiment.
  - Write code to model what should happen.
  - Compare your measurements with the model.
  - Explain the results to engineers or other scientists.
hours: 37 to 41
conditions: [quiet, varied, alone, team, desk]
interests: { making: 5, solving: 7, creating: 3, helping: 1, leading: 2, sorting: 4 }
skills: [physics, advanced-maths, design-experiments, simulate, write-code, analyse-data, calibrate, lab-techniques, publish-research, solve-problems, research, present]
leadsTo: [research-scientist, data-scientist, university-lecturer, secondary-school-teacher, electronics-engineer, software-developer]
prepare: [digital-skills]
ways:
  - kind: university
    name: University, then industry
    note: You need maths and physics at A level, or a foundation year.
    entry: { maths: gcse, science: true }
    steps:
      - &degree { degree: Physics degree with a master’s year (MPhys), level: 7, months: 48 }
  - kind: university
    name: University, then research
    id: research
    note: Jobs in astronomy and university research need a PhD. There are few permanent posts.
    entry: { maths: gcse, science: true }
    steps:
      - *degree
      - { postgraduate: PhD in physics, level: 8, months: 48, detail: 'Most physics students compete for a funded place, which pays the fees and living costs.' }
  - kind: apprenticeship
    note: There are few places, and they are in the nuclear industry. You need security vetting.
    uncommon: true
    entry: { maths: gcse, science: true }
    steps:
      - { apprenticeship: Nuclear scientist degree, standard: ST0289, level: 6, months: 36 }
