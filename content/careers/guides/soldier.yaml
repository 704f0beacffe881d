title: Soldier
names: [Army, Army soldier, British Army, Infantry soldier, Squaddie, Military, Paratrooper, Infantryman]
field: protection
icon: shield-checkmark
soc: 3311
pay: { group: 37960 }
payNote: The survey leaves out the armed forces, so this is from other jobs. A new soldier earns much less.
checked: 2027-01
about: You serve in the Army, training to fight and to help in emergencies at home and abroad.
day:
  - Start early with a run or a march carrying kit.
  - Clean and check your weapon and equipment.
  - Practise your trade, such as driving, signals or combat.
  - Do guard duty, or live outdoors for days on an exercise.
hours: 40 to 60
conditions: [noisy, active, outdoors, team, lifting, emotional, shifts, nights, away, uniform]
interests: { making: 7, solving: 2, creating: 1, helping: 3, leading: 3, sorting: 4 }
skills: [military-skills, stamina, patrol, navigate, use-radio, first-aid, maintain-equipment, emergencies, follow-procedures, stay-alert, stay-calm, teamwork]
leadsTo: [armed-forces-officer, police-officer, firefighter, lorry-driver, security-officer, prison-officer, telecoms-engineer]
prepare: [first-aid, manual-handling]
age: { law: 16, upTo: 35 }
usual: [medical, fitness-test, security-vetting]
ways:
  - kind: direct
    name: Join the Army
    note: You can leave in the first months, or before you are 18. After that you must serve at least four years, and until you are at least 22. You can be sent to war. Under 18, you need a parent’s consent.
    steps:
      - &apply { application: Apply to the Army and go to its assessment centre, months: 4, detail: 'You must be British or Irish, or get one of a few Commonwealth places. Technical trades ask for GCSEs.', action: 'Read the age, health and nationality rules', link: https://jobs.army.mod.uk }
      - &basic { paidTraining: Basic training, months: 3, detail: 'Adults train for about three months. If you are under 17 and a half, you take a course of 6 to 12 months at Harrogate.', link: https://jobs.army.mod.uk }
      - { paidTraining: Training for your trade, months: 4, detail: 'It takes from three months to over a year, depending on the trade.', link: https://jobs.army.mod.uk }
  - kind: apprenticeship
    note: You join in the same way, with the same pay and the same years of service. Most soldiers take an apprenticeship in their trade.
    entry: { english: 0, maths: 0 }
    steps:
      - *apply
      - *basic
      - { apprenticeship: HM Forces serviceperson, standard: ST0222, level: 2, months: 12 }
