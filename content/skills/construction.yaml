On site:
  site-safety: Stay safe on site | Follow site rules and notice dangers.
  building-regulations: Follow building regulations | Know the standards that building work must meet.
  building-methods: Understand how buildings are made | Know the materials and the order of work.
  set-out: Mark out work | Transfer lines and levels from a plan.
  prepare-surfaces: Prepare surfaces | Clean, fill and level before a finish goes on.
  mix-materials: Mix materials | Make mortar, plaster or concrete to the right strength.
  dig-safely: Dig safely | Find buried pipes and cables and support trenches.
  lay-drains: Lay drains and pipes | Set pipes in the ground at the right slope.
  lay-paving: Lay concrete and paving | Build a firm base and a level surface.
  operate-plant: Operate heavy machines | Control diggers, cranes or loaders.
  sling-loads: Lift loads by machine | Attach, signal and guide a heavy load.
  traffic-management: Control traffic at works | Set out signs, cones and barriers.
  erect-structures: Put up scaffolds and frames | Join parts in a safe order and check them.

Building trades:
  lay-bricks: Lay bricks and blocks | Build straight, level and strong walls.
  shape-stone: Cut and fix stone | Shape, lay and repair stonework.
  cut-timber: Cut and join wood | Saw, shape and fix timber accurately.
  fit-interiors: Fit doors, units and trim | Install them level and neat.
  plaster: Plaster walls | Apply a flat, smooth coat.
  fix-boards: Fix boards and partitions | Build inside walls and ceilings.
  paint: Paint and decorate | Apply paint and paper with a clean finish.
  lay-floors: Lay tiles and floors | Plan, cut and fix a covering.
  cover-roofs: Cover roofs | Fix tiles, slates or sheets to keep water out.
  fit-glazing: Fit windows and glass | Measure, fix and seal frames and panes.
  insulate: Make buildings use less energy | Find heat loss and reduce it without causing damp.
  basic-repairs: Do small repairs | Mend everyday faults in a building.
  fit-locks: Fit and open locks | Install, repair and open locks without damage.

Power, water and heat:
  electrical-principles: Understand electricity | Work with voltage, current and resistance.
  isolate-power: Switch off power safely | Isolate a supply and prove that it is dead.
  install-wiring: Install wiring | Run cables and connect fittings.
  test-circuits: Test circuits | Use meters to show that a circuit is safe.
  fit-pipework: Fit pipework | Cut, bend and join pipes without leaks.
  fit-plumbing: Fit taps, baths and toilets | Install and repair water fittings.
  heating-systems: Install and service heating | Fit and adjust boilers, heat pumps and radiators.
  gas-safety: Work safely with gas | Test for leaks and check flues and air supply.
  refrigeration: Work on cooling systems | Handle refrigerants and service the equipment.
  renewables: Install renewable energy | Fit solar panels, batteries or chargers.
  fit-alarms: Fit alarms and cameras | Install and set up fire and security systems.
  commission: Put new systems into use | Test, adjust and hand over an installation.

Planning and property:
  survey-land: Survey land and buildings | Measure and record a site exactly.
  building-defects: Find building defects | Recognise damp, movement and decay.
  design-buildings: Design buildings and spaces | Turn needs into plans that can be built.
  planning-rules: Apply planning rules | Judge a proposal against local and national policy.
  estimate-costs: Estimate project costs | Price labour, materials and risk.
  manage-contracts: Manage contracts | Make sure that both sides do what was agreed.
  coordinate-trades: Coordinate work on site | Get people and materials there in the right order.
  value-property: Value property and goods | Work out a fair price from the evidence.
  manage-property: Manage property | Deal with tenancies, rent and repairs.
