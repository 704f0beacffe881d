title: Telecoms engineer
names: [Broadband engineer, Fibre engineer, Telephone engineer, Telecoms technician, Cable installer, Openreach engineer, BT engineer, Telecommunications engineer]
field: engineering
icon: wifi
soc: 5242
pay: 39998
checked: 2027-01
about: You connect homes and businesses to broadband and phone networks, and repair the lines.
day:
  - Pick up your list of visits in the van.
  - Climb a pole or lift a pavement cover to run a new cable.
  - Join glass fibres and measure the signal.
  - Set up the router and check that the customer is online.
hours: 37 to 41
conditions: [active, varied, alone, public, outdoors, heights, shifts, travel, uniform]
interests: { making: 7, solving: 4, creating: 1, helping: 2, leading: 2, sorting: 4 }
skills: [data-cabling, networks, find-faults, diagnostic-tools, set-up-devices, commission, work-at-height, hand-tools, fine-handwork, drive-safely, explain-clearly, work-alone]
leadsTo: [network-engineer, alarm-installer, it-support-technician, electrician, team-leader]
prepare: [workplace-safety, customer-service]
usual: [driving-licence, dbs-basic]
ways:
  - kind: apprenticeship
    note: Most employers want you to drive from the start. You must be able to tell wire colours apart.
    steps:
      - driving-licence
      - { apprenticeship: Telecoms field operative, standard: ST0832, level: 2, months: 15 }
  - kind: direct
    name: Join as a trainee
    steps:
      - driving-licence
      - { paidTraining: 'Train in fibre, pole climbing and street safety', months: 6, age: 18 }
  - kind: apprenticeship
    id: cabling
    name: Network cabling apprenticeship
    steps:
      - { apprenticeship: Network cable installer, standard: ST0485, level: 3, months: 15 }
