title: Car valeter
names: [Car valet, Valeter, Car cleaner, Car washer, Car detailer, Vehicle cleaner, Car wash attendant]
field: facilities
icon: car
soc: 9226
pay: 26598
checked: 2027-01
about: You clean and polish vehicles, inside and out.
day:
  - Walk round a car and note any scratches before you start.
  - Pressure wash the body and scrub the wheels.
  - Vacuum the inside and shampoo stains out of the seats.
  - Polish the paint and glass, ready for the showroom.
hours: 37 to 45
conditions: [active, routine, noisy, outdoors, messy, fast, shifts, selfEmployed]
interests: { making: 7, solving: 1, creating: 1, helping: 2, leading: 2, sorting: 3 }
skills: [deep-clean, cleaning-machines, use-chemicals, finish-surfaces, check-quality, drive-safely, work-safely, check-details, work-at-pace, work-alone]
leadsTo: [vehicle-body-repairer, motor-mechanic, car-salesperson, cleaning-supervisor, delivery-driver]
prepare: [workplace-safety]
ways:
  - kind: direct
    note: Dealers and hire firms usually want a driving licence. Some pay for each car, so work out what you would earn in an hour.
  - kind: workingUp
    name: Start a mobile valeting business
    note: You need a van, equipment and insurance.
    steps:
      - { work: Valet cars for a dealer or a car wash, months: 12 }
      - driving-licence
      - self-employment
