title: Wind turbine technician
names: [Wind turbine engineer, Wind farm technician, Offshore wind technician, Renewable energy technician, Wind tech]
field: engineering
icon: flash
soc: 3113
pay: { group: 44843 }
inDemand: true
checked: 2027-01
about: You service and repair wind turbines, on land or at sea.
day:
  - Check the weather and travel to the turbine by van or boat.
  - Stop the blades, lock off the power and go up the tower.
  - Change gearbox filters and tighten the large bolts.
  - Use the fault codes to find a failed part, then restart the turbine.
hours: 37 to 48
conditions: [active, team, outdoors, heights, lifting, noisy, shifts, travel, away, uniform]
interests: { making: 7, solving: 5, creating: 1, helping: 1, leading: 1, sorting: 4 }
skills: [service-machinery, renewables, hydraulics, electrical-principles, isolate-power, find-faults, replace-parts, control-systems, work-at-height, rescue, follow-procedures, teamwork, stamina]
leadsTo: [maintenance-engineer, electrical-engineer, engineering-technician, health-and-safety-adviser, team-leader]
prepare: [workplace-safety, first-aid]
usual:
  - medical
  - { training: GWO basic safety training, id: gwo, months: 0.25, fee: 1400, age: 18, detail: 'About a week on heights, first aid, fire, lifting and sea survival. You renew it every two years. Many employers pay.', link: https://www.globalwindsafety.org }
  - driving-licence
ways:
  - kind: apprenticeship
    note: Wind firms have few places and many applicants. You usually have to be 18 to climb turbines or go offshore.
    steps:
      - { apprenticeship: Maintenance and operations engineering technician, standard: ST0154, level: 3, months: 36 }
  - kind: workingUp
    from: { job: maintenance-engineer, months: 12 }
    note: Electricians and mechanics also move across. Safety certificates alone will not get you the job.
  - kind: tLevel
    steps:
      - { tLevel: 'Maintenance, Installation and Repair for Engineering and Manufacturing', number: 610/0692/0 }
      - medical
      - gwo
      - { paidTraining: Work as a trainee turbine technician, months: 18, age: 18 }
