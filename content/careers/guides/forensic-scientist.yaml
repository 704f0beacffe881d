title: Forensic scientist
names: [Forensics, Forensic analyst, Forensic examiner, DNA analyst, Forensic toxicologist, Crime lab scientist]
field: science
icon: search
soc: 2112
pay: { group: 45382 }
payNote: This covers all biological scientists. Forensic work usually pays less.
inDemand: true
checked: 2027-01
about: You test evidence from crimes in a laboratory, and report what it shows to the courts.
day:
  - Sign for sealed evidence and put on protective clothing.
  - Search a jacket for blood, hair or glass.
  - Test for DNA or drugs, and have a colleague check your work.
  - Write a statement, and sometimes answer questions in court.
hours: 37 to 40
conditions: [quiet, routine, team, messy, emotional, shifts, uniform]
interests: { making: 5, solving: 7, creating: 2, helping: 2, leading: 2, sorting: 6 }
skills: [analyse-samples, preserve-evidence, lab-techniques, chemistry, biology, quality-systems, court-procedure, statistics, weigh-evidence, check-details, write-reports, explain-clearly, professional-ethics]
leadsTo: [chemist, research-scientist, university-lecturer, police-officer]
prepare: [workplace-safety, data-protection]
usual: [security-vetting]
ways:
  - kind: university
    note: There are far more graduates than jobs, and starting pay is low. A chemistry or biology degree keeps more choices open.
    entry: { maths: gcse, science: true }
    steps:
      - { degree: 'Degree in forensic science, chemistry or biology', detail: 'For forensic science, choose a course that the Chartered Society of Forensic Sciences accredits.' }
      - security-vetting
      - { work: Work as a laboratory assistant or analyst, months: 12 }
  - kind: apprenticeship
    note: Very few places are with forensic laboratories.
    uncommon: true
    entry: { maths: gcse, science: true }
    steps:
      - { apprenticeship: Scientist degree, standard: ST0626, level: 6, months: 60 }
