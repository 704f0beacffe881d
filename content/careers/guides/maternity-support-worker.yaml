title: Maternity support worker
names: [Maternity care assistant, Midwifery assistant, Maternity assistant, Midwife assistant, MSW]
field: health
icon: heart
soc: 6131
pay: { group: 29084 }
checked: 2027-01
about: You help midwives to care for mothers and newborn babies.
day:
  - Show new parents how to bath and change their baby.
  - Sit with a mother and help her to start breastfeeding.
  - Weigh babies and take mothers’ blood pressure.
  - Clean and restock a room after a birth.
hours: 37 to 40
conditions: [active, team, public, messy, emotional, shifts, nights, uniform, partTime]
interests: { making: 4, solving: 2, creating: 1, helping: 7, leading: 2, sorting: 4 }
skills: [maternity-care, personal-care, vital-signs, take-samples, infection-control, notice-changes, work-with-families, safeguarding, reassure, keep-clean, keep-records, teamwork]
leadsTo: [midwife, nursing-associate, childrens-nurse, nurse]
prepare: [safeguarding, working-with-children]
law: [dbs-enhanced]
usual: [medical]
ways:
  - kind: workingUp
    from: { job: healthcare-assistant, months: 9 }
    entry: { english: 2, maths: 2 }
    steps:
      - { application: Apply to a maternity unit, months: 2, link: https://www.jobs.nhs.uk }
      - &unit { paidTraining: Train on a maternity unit, months: 6 }
  - kind: apprenticeship
    note: Many places go to people who already work for the hospital.
    steps:
      - { apprenticeship: Senior healthcare support worker (maternity), standard: ST0217, level: 3, months: 24 }
  - kind: tLevel
    note: Ask whether the college offers the midwifery option.
    steps:
      - { tLevel: Health, number: 610/7438/X }
      - *unit
