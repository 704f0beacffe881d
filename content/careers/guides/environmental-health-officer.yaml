title: Environmental health officer
names: [EHO, Environmental health practitioner, Health inspector, Food hygiene inspector, Food safety officer]
field: law
icon: search
soc: 2483
pay: 41725
checked: 2027-01
about: You protect the public from unsafe food, bad housing, noise and pollution.
day:
  - Inspect a restaurant kitchen without warning, and give it a rating.
  - Check a rented flat for damp and fire risks.
  - Measure noise, or trace the source of food poisoning.
  - Write a legal notice or prepare evidence for court.
hours: 35 to 40
conditions: [varied, active, alone, public, messy, travel]
interests: { making: 4, solving: 5, creating: 1, helping: 4, leading: 4, sorting: 6 }
skills: [inspect-sites, apply-regulations, food-hygiene, assess-risk, investigate, legal-powers, environmental-impact, building-defects, preserve-evidence, give-advice, write-reports, calm-conflict, make-decisions]
leadsTo: [health-and-safety-adviser, environmental-consultant, trading-standards-officer, food-technologist, policy-adviser]
prepare: [food-safety, workplace-safety]
usual:
  - driving-licence
  - { licence: Join the CIEH professional register, detail: Many councils ask for it. The Chartered Institute of Environmental Health checks your degree and practical training., link: https://www.cieh.org }
ways:
  - kind: university
    note: Some councils ask for a DBS check.
    entry: { science: true }
    steps:
      - { degree: Environmental health degree, detail: Choose one that the Chartered Institute of Environmental Health (CIEH) accredits. }
      - &train { paidTraining: Work as a graduate officer and complete the CIEH portfolio, months: 12, link: https://www.cieh.org }
  - kind: apprenticeship
    entry: { science: true }
    steps:
      - { apprenticeship: Environmental health practitioner degree, standard: ST0714, level: 6, months: 48 }
  - kind: graduate
    note: Most courses ask for a science degree or related work.
    steps:
      - { postgraduate: Master’s degree in environmental health, detail: Choose one that the Chartered Institute of Environmental Health (CIEH) accredits. }
      - *train
