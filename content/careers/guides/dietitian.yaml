title: Dietitian
names: [Dietician, Registered dietitian, Clinical dietitian, Sports dietitian]
field: health
icon: nutrition
soc: 2259
pay: { group: 42079 }
checked: 2027-01
about: You use the science of food to treat illness and keep people well.
day:
  - Ask a patient what they eat, and read their blood results.
  - Plan meals with someone who has diabetes or kidney disease.
  - Calculate a tube feed for a patient who cannot swallow.
  - Teach a group of parents about food allergies.
hours: 37 to 40
conditions: [varied, desk, team, public, partTime]
interests: { making: 2, solving: 6, creating: 2, helping: 7, leading: 3, sorting: 4 }
skills: [nutrition, assess-patients, plan-treatment, change-behaviour, promote-health, biology, allergens, consent, weigh-evidence, explain-clearly, motivate, everyday-maths, keep-records]
leadsTo: [health-service-manager, university-lecturer, food-technologist, research-scientist]
prepare: [food-safety, safeguarding]
law: [hcpc]
usual: [dbs-enhanced, medical]
ways:
  - kind: university
    note: You usually need biology at level 3, and often chemistry. A degree in nutrition alone does not make you a dietitian.
    entry: { science: true }
    steps:
      - { degree: Dietetics degree, cost: health-degree, detail: 'A degree approved by the HCPC, with placements. Some courses take four years.' }
  - kind: graduate
    note: Your degree must include enough human biology and biochemistry.
    steps:
      - { postgraduate: Pre-registration master’s degree in dietetics, months: 24, cost: health-degree }
  - kind: apprenticeship
    note: There are few places. Most go to people who already work for the employer.
    uncommon: true
    entry: { science: true }
    steps:
      - { work: Work as a dietetic assistant, months: 12 }
      - { apprenticeship: Dietitian degree, standard: ST0599, level: 6, months: 48, age: 18 }
