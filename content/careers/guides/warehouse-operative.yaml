title: Warehouse operative
names: [Warehouse worker, Picker packer, Order picker, Warehouse assistant, Warehouse picker, Warehouseman, Amazon warehouse worker, Goods in operative]
field: transport
icon: cube
soc: 9252
pay: 27832
checked: 2027-01
about: You unload, store and pick goods in a warehouse.
day:
  - Unload a lorry and check the goods against its note.
  - Scan each item on to the right shelf.
  - Follow your scanner round the aisles to pick orders in a set time.
  - Wrap pallets and move them to the loading bay.
hours: 37 to 48
conditions: [active, routine, noisy, team, fast, lifting, shifts, nights, uniform]
interests: { making: 6, solving: 1, creating: 1, helping: 1, leading: 1, sorting: 5 }
skills: [pick-orders, receive-goods, pack-goods, sort-items, control-stock, secure-loads, lift-safely, work-safely, work-at-pace, check-details, teamwork]
leadsTo: [forklift-driver, stock-controller, team-leader, lorry-driver, warehouse-manager]
prepare: [manual-handling, workplace-safety]
ways:
  - kind: direct
    note: Many large warehouses only take people aged 18 or over. Some test for drugs and alcohol.
  - kind: apprenticeship
    steps:
      - { apprenticeship: Supply chain warehouse operative, standard: ST0259, level: 2, months: 12 }
