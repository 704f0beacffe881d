title: Gas engineer
names: [Gas fitter, Boiler engineer, Heating engineer, Gas Safe engineer, Gas service technician, Gas man, Gas installer]
field: construction
icon: flame
soc: 5315
pay: { group: 37881 }
checked: 2027-01
about: You fit, service and repair gas boilers, cookers and fires, and make sure that they are safe.
day:
  - Test a home’s gas pipes for leaks.
  - Service a boiler and measure the fumes in its flue.
  - Work out why a family has no hot water, and change the faulty part.
  - Label an unsafe fire, or write a landlord’s gas safety record.
hours: 40 to 45
conditions: [active, varied, alone, public, lifting, shifts, travel, uniform, selfEmployed]
interests: { making: 7, solving: 4, creating: 1, helping: 2, leading: 2, sorting: 4 }
skills: [gas-safety, heating-systems, fit-pipework, find-faults, commission, replace-parts, isolate-power, hand-tools, building-regulations, follow-procedures, explain-clearly, keep-records, work-alone]
leadsTo: [heat-pump-installer, plumber, air-conditioning-engineer, construction-supervisor, workplace-assessor]
prepare: [site-safety, customer-service]
law:
  - { exam: ACS gas safety assessments, id: acs, fee: 1200, detail: 'Written and practical tests on gas safety, and on each kind of appliance that you will work on. You retake them every five years.', link: https://www.gassaferegister.co.uk }
  - gas-safe
usual: [driving-licence]
ways:
  - kind: apprenticeship
    note: Many employers want you to have a driving licence before you start.
    steps:
      - { apprenticeship: Gas engineering operative, standard: ST0155, level: 3, months: 18, includes: [acs] }
  - kind: shortCourse
    name: Managed learning programme
    note: Check that the course is approved by IGEM or Energy and Utility Skills, and who finds your work placement. Without one, you cannot qualify. Many employers also want more experience.
    steps:
      - { course: Gas managed learning programme, level: 3, months: 4, fee: 6000, age: 18, detail: Classroom and workshop training for people who are new to gas work. }
      - { portfolio: Record supervised jobs with a Gas Safe engineer, months: 6, unpaid: true, detail: A registered engineer watches your work and signs each record. This placement is often unpaid., action: Ask the training centre to confirm your placement in writing }
  - kind: workingUp
    name: Add gas to plumbing
    from: { job: plumber, months: 12 }
    steps:
      - { training: Gas training and supervised jobs for plumbers, months: 6, fee: 3500, detail: 'An approved course, and a record of gas jobs done with a registered engineer.' }
