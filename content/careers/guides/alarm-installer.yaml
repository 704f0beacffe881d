title: Alarm installer
names: [Fire and security engineer, Security systems installer, Alarm engineer, CCTV installer, Fire alarm engineer, Burglar alarm fitter, CCTV engineer]
field: engineering
icon: lock-closed
soc: 5245
pay: 39002
inDemand: true
checked: 2027-01
about: You fit and service burglar alarms, fire alarms, cameras and door entry systems.
day:
  - Walk round a building to decide where each sensor should go.
  - Hide the cables and wire them to the control panel.
  - Link the cameras to the network and aim them.
  - Set off each detector in turn and record that it works.
hours: 38 to 43
conditions: [active, varied, alone, public, heights, shifts, travel, uniform]
interests: { making: 7, solving: 4, creating: 1, helping: 2, leading: 2, sorting: 4 }
skills: [fit-alarms, install-wiring, data-cabling, test-circuits, commission, electrical-principles, networks, find-faults, fire-safety, work-at-height, power-tools, explain-clearly, confidentiality]
leadsTo: [electrician, telecoms-engineer, network-engineer, estimator, maintenance-engineer]
prepare: [site-safety, fire-safety]
usual: [background-check, ecs-card, driving-licence]
ways:
  - kind: apprenticeship
    note: Employers often ask for a colour vision test.
    steps:
      - { apprenticeship: Fire emergency and security systems technician, standard: ST0189, level: 3, months: 36 }
  - kind: college
    steps:
      - { course: Electrical installation or electronics course, level: 2, months: 10 }
      - { paidTraining: Work as a trainee fire and security engineer, months: 30 }
  - kind: workingUp
    from: { job: telecoms-engineer, months: 18 }
    steps:
      - { paidTraining: Retrain on fire and security systems, months: 18 }
