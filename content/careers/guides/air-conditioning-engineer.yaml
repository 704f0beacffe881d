title: Air conditioning engineer
names: [Air con engineer, Aircon fitter, Refrigeration engineer, HVAC engineer, Fridge engineer, AC technician]
field: construction
icon: snow
soc: 5225
pay: 41166
inDemand: true
checked: 2027-01
about: You fit and repair the systems that cool offices, shops and cold stores.
day:
  - Answer a call about a supermarket freezer that is warming up.
  - Find a leak and collect the refrigerant safely.
  - Join copper pipes with a torch and test them under pressure.
  - Refill the system and log how much gas you used.
hours: 40 to 48
conditions: [active, varied, alone, heights, lifting, shifts, travel, uniform]
interests: { making: 7, solving: 4, creating: 1, helping: 1, leading: 2, sorting: 4 }
skills: [refrigeration, fit-pipework, find-faults, commission, electrical-principles, isolate-power, replace-parts, read-drawings, hand-tools, work-at-height, site-safety, keep-records, work-alone, solve-problems]
leadsTo: [heat-pump-installer, maintenance-engineer, construction-supervisor, facilities-manager, estimator]
prepare: [site-safety]
law:
  - { licence: F-gas certificate, id: f-gas, months: 0.25, fee: 1000, detail: You must hold this to fit or service equipment that contains fluorinated gas. Category 1 covers all of the work., action: Book a category 1 course and assessment, link: https://www.gov.uk/guidance/qualifications-required-to-work-on-equipment-containing-f-gas }
usual:
  - { licence: ACRIB SKILLcard, id: skillcard, months: 0.5, fee: 80, detail: Most building sites ask for this card. It shows your F-gas certificate and a safety test pass., link: https://www.skillcard.org.uk }
  - driving-licence
ways:
  - kind: apprenticeship
    steps:
      - { apprenticeship: Refrigeration air conditioning and heat pump engineering technician, standard: ST0322, level: 3, months: 36, includes: [f-gas] }
  - kind: college
    note: The F-gas certificate alone does not teach you the trade. Employers want time on real systems.
    steps:
      - { course: 'Diploma in Refrigeration, Air Conditioning and Heat Pump Systems', number: 600/6036/0, level: 2, months: 10 }
      - f-gas
      - { paidTraining: Work as a trainee engineer and gain an NVQ, months: 24 }
  - kind: tLevel
    note: Ask whether the college teaches the refrigeration and air conditioning options.
    steps:
      - { tLevel: Building Services Engineering for Construction, number: 610/5780/0 }
      - f-gas
      - { paidTraining: Work as a trainee engineer and gain an NVQ, months: 24 }
