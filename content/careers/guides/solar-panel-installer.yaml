title: Solar panel installer
names: [Solar installer, Solar PV installer, Solar panel fitter, Solar electrician, PV installer, Solar technician]
field: construction
icon: sunny
soc: 5241
pay: { group: 39647 }
inDemand: true
checked: 2027-01
about: You fix solar panels to roofs and connect them to a building’s power.
day:
  - Check the scaffold and mark where the roof timbers run.
  - Bolt on the rails, then lift and clamp each panel.
  - Run cables down to the inverter and the battery.
  - Test the output and show the owner how to read it.
hours: 37 to 45
conditions: [active, team, outdoors, heights, lifting, travel, uniform]
interests: { making: 7, solving: 3, creating: 1, helping: 1, leading: 2, sorting: 4 }
skills: [renewables, install-wiring, test-circuits, isolate-power, electrical-principles, commission, work-at-height, cover-roofs, power-tools, site-safety, measure, teamwork, explain-clearly]
leadsTo: [electrician, heat-pump-installer, wind-turbine-technician, construction-supervisor, roofer]
prepare: [site-safety, manual-handling]
ways:
  - kind: workingUp
    name: Train as an electrician first
    from: { job: electrician, months: 6 }
    steps:
      - { training: Award in installing small solar PV systems, number: 610/4841/0, level: 3, months: 0.25, fee: 700, detail: A course of a few days. It is only for people who already hold a level 3 electrical qualification. }
  - kind: apprenticeship
    note: Look for an electrical firm that fits solar panels.
    steps:
      - { apprenticeship: Domestic electrician, standard: ST1017, level: 3, months: 36 }
      - { training: Award in installing small solar PV systems, number: 610/4841/0, level: 3, months: 0.25, fee: 700, detail: A course of a few days. It is only for people who already hold a level 3 electrical qualification. }
  - kind: workingUp
    id: roof-team
    name: Join a roof fitting team
    uncommon: true
    note: This way covers the roof work only, and pays less. An electrician connects and tests the system.
    steps:
      - cscs-card
      - { work: Work as a solar fitter’s mate, months: 6 }
      - { paidTraining: Gain the NVQ in installing photovoltaic panels, number: 610/6459/2, level: 2, months: 12 }
