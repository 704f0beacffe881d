title: Housekeeper
names: [Room attendant, Hotel housekeeper, Chambermaid, Housekeeping assistant, Hotel cleaner, Maid, Private housekeeper]
field: facilities
icon: bed
soc: 6231
pay: 25335
inDemand: true
checked: 2027-01
about: You keep the bedrooms and linen of a hotel, care home or house clean and ready to use.
day:
  - Collect your list of rooms and a trolley of fresh linen.
  - Strip and make each bed.
  - Clean the bathroom and replace towels and soap, in a set time.
  - Hand in lost property and report anything broken.
hours: 20 to 40
conditions: [active, routine, alone, fast, lifting, messy, shifts, uniform, partTime]
interests: { making: 6, solving: 1, creating: 1, helping: 3, leading: 1, sorting: 4 }
skills: [clean-rooms, laundry, use-chemicals, deep-clean, infection-control, control-stock, lift-safely, check-details, work-at-pace, work-alone, confidentiality]
leadsTo: [cleaning-supervisor, receptionist, adult-care-worker, caretaker, hotel-manager]
prepare: [manual-handling, workplace-safety]
ways:
  - kind: direct
    note: Care homes and private families usually ask for a DBS check.
  - kind: apprenticeship
    steps:
      - { apprenticeship: Hospitality accommodation team member, standard: ST1420, level: 2, months: 12 }
