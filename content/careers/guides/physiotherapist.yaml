title: Physiotherapist
names: [Physio, Physical therapist, Sports physiotherapist, Sports physio, Chartered physiotherapist]
field: health
icon: body
soc: 2221
pay: 43532
checked: 2027-01
about: You help people to move well again after injury, illness or an operation.
day:
  - Test how a painful knee or back moves.
  - Plan exercises and show the patient how to do them.
  - Help someone to stand and walk after a stroke.
  - Clear the chest of a patient who is struggling to breathe.
hours: 35 to 40
conditions: [active, varied, team, public, lifting, uniform, partTime]
interests: { making: 5, solving: 5, creating: 2, helping: 7, leading: 3, sorting: 3 }
skills: [rehabilitation, assess-patients, hands-on-therapy, anatomy, plan-treatment, teach-exercise, move-people, fit-aids, promote-health, consent, motivate, explain-clearly, keep-records]
leadsTo: [health-service-manager, university-lecturer, osteopath, occupational-therapist]
prepare: [manual-handling, safeguarding]
law: [hcpc]
usual: [dbs-enhanced, medical]
ways:
  - kind: university
    note: There is strong competition. Most courses ask for high grades, with biology or PE.
    entry: { english: gcse, maths: gcse, science: true }
    steps:
      - { degree: Physiotherapy degree, cost: health-degree, detail: 'A degree approved by the HCPC, with about 1,000 hours of placements. A sports therapy degree does not qualify you.' }
  - kind: apprenticeship
    note: Most places go to people who already work for the employer.
    entry: { science: true }
    steps:
      - { work: Work as a physiotherapy assistant, months: 12 }
      - { apprenticeship: Physiotherapist degree, standard: ST0519, level: 6, months: 48, age: 18 }
  - kind: graduate
    note: You need a related degree, such as sports science or biology, usually at 2:1.
    steps:
      - { postgraduate: Pre-registration master’s degree in physiotherapy, months: 24, cost: health-degree }
