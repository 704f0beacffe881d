title: Radiographer
names: [Diagnostic radiographer, Therapeutic radiographer, X-ray technician, MRI radiographer, Radiography]
field: health
icon: body
soc: 2254
pay: 48439
inDemand: true
checked: 2027-01
about: You take X-rays and scans to find illness, or use radiation to treat cancer.
day:
  - Check that you have the right patient and the right request.
  - Help an injured person into position without hurting them.
  - Set the machine to use as little radiation as you can.
  - Check each image and flag anything urgent to a doctor.
hours: 35 to 40
conditions: [active, team, public, lifting, fast, shifts, nights, uniform]
interests: { making: 6, solving: 5, creating: 1, helping: 6, leading: 2, sorting: 5 }
skills: [medical-imaging, anatomy, medical-equipment, assess-patients, physics, move-people, infection-control, consent, work-safely, check-details, reassure, keep-records, teamwork]
leadsTo: [health-service-manager, university-lecturer, research-scientist]
prepare: [manual-handling, safeguarding]
law: [hcpc, dbs-enhanced]
usual: [medical]
ways:
  - kind: university
    note: Choose before you apply. Diagnostic radiography is scans. Therapeutic radiography is cancer treatment. Both usually need a science at level 3.
    entry: { science: true }
    steps:
      - { degree: Diagnostic or therapeutic radiography degree, cost: health-degree, detail: 'A degree approved by the HCPC, with long hospital placements.' }
  - kind: apprenticeship
    note: Most places go to the hospital’s own staff. There is also an apprenticeship in therapeutic radiography.
    entry: { science: true }
    steps:
      - { work: Work as an imaging support worker, months: 12 }
      - { apprenticeship: Diagnostic radiographer degree, standard: ST0619, level: 6, months: 36, age: 18 }
  - kind: graduate
    note: You need a science or health degree.
    steps:
      - { postgraduate: Pre-registration master’s degree in radiography, months: 24, cost: health-degree }
