title: Biomedical scientist
names: [BMS, Medical laboratory scientist, Hospital lab scientist, Biomed, Biomedical science]
field: science
icon: flask
soc: 2113
pay: { group: 47892 }
checked: 2027-01
about: You test blood and tissue in a hospital laboratory, so that doctors know what is wrong.
day:
  - Check that the analysers give correct results.
  - Match blood for a patient who needs it urgently.
  - Look at cells or bacteria under a microscope.
  - Phone a ward about a dangerous result.
hours: 37 to 40
conditions: [routine, team, fast, messy, shifts, nights, uniform]
interests: { making: 5, solving: 7, creating: 1, helping: 3, leading: 2, sorting: 6 }
skills: [analyse-samples, lab-techniques, biology, chemistry, calibrate, quality-systems, medical-terms, infection-control, analyse-data, check-details, follow-procedures, prioritise, confidentiality]
leadsTo: [research-scientist, forensic-scientist, health-service-manager, university-lecturer, doctor]
prepare: [workplace-safety, data-protection]
law: [hcpc]
usual: [dbs-standard, medical]
ways:
  - kind: university
    note: The degree alone does not let you register. Training posts are scarce, so look for a course with an NHS placement year.
    entry: { maths: gcse, science: true }
    steps:
      - { degree: Biomedical science degree accredited by the IBMS, detail: 'The IBMS is the Institute of Biomedical Science. Other degrees must be assessed, and usually need extra modules.', link: https://www.ibms.org }
      - medical
      - { work: Laboratory training for the IBMS Certificate of Competence, months: 12, detail: 'You complete a portfolio in an approved laboratory. A trainee post is paid, but a placement during your degree may not be.', link: https://www.ibms.org }
  - kind: apprenticeship
    note: Most places go to people who already work in the laboratory.
    entry: { science: true }
    steps:
      - { work: Work as a medical laboratory assistant, months: 12 }
      - { apprenticeship: Biomedical scientist degree, standard: ST1314, level: 6, months: 36 }
