Bricklaying:
  Mix mortar: Measure sand, cement and water to get the right strength and feel.
  Lay bricks to a line: Keep courses level, upright and evenly spaced in the chosen bond.
  Build cavity walls: Place ties, insulation and damp-proof courses correctly.
  Finish mortar joints: Shape and point joints so that they shed water and look even.

Carpentry:
  Choose timber and fixings: Match wood, boards, screws and glue to the job.
  Cut woodworking joints: Mark and cut joints that fit tightly and sit square.
  Fit floors and stud walls: Fix joists, boards and frames level and at the right spacing.
  Hang doors and fit trim: Fit hinges, locks, skirting and architrave neatly.

Plumbing:
  Bend and join pipes: Cut, bend and connect copper and plastic pipe without leaks.
  Install hot and cold water systems: Run and test supplies to taps, tanks and cylinders.
  Fit bathrooms and drainage: Connect basins, baths and toilets with the right traps and falls.
  Maintain central heating: Fit and balance radiators and trace common faults.

Electrical installation:
  Isolate a circuit safely: Switch off, lock off and prove that a circuit is dead before you work.
  Install cables and fittings: Route, fix and connect wiring for lights and sockets.
  Follow the wiring regulations: Choose cable sizes, earthing and protection that meet the standard.
  Inspect and test circuits: Measure continuity and insulation, and record the results.

Plastering and decorating:
  Prepare surfaces: Strip, fill, sand and prime so that the finish will last.
  Plaster a wall: Fix boards and apply coats to get a flat, smooth surface.
  Apply paint: Use a brush and roller for even cover and clean edges.
  Protect the work area: Cover floors and fittings, and leave the room clean.

Engineering workshop:
  Read engineering drawings: Understand views, symbols, dimensions and tolerances.
  Measure precisely: Check parts with callipers, micrometers and gauges.
  Choose engineering materials: Match the strength, weight and cost of a metal or plastic to its use.
  Machine a part: Drill, turn and mill material to the size on the drawing.

Engineering design:
  Write a design specification: Turn a need into requirements that can be measured.
  Model parts in CAD: Build 3D models and produce drawings from them.
  Calculate loads and stresses: Check that a part or structure is strong enough for its job.
  Test a prototype: Compare how it performs with the specification and improve it.

Maintaining machines:
  Carry out planned maintenance: Inspect, clean, lubricate and adjust equipment on a schedule.
  Trace a machine fault: Use symptoms, diagrams and tests to narrow down the cause.
  Replace worn parts: Remove and refit bearings, belts and seals to the maker's settings.
  Work with hydraulics and pneumatics: Release pressure safely and check valves, pumps and cylinders.

Welding:
  Prepare metal for welding: Cut, clean and clamp edges to suit the joint.
  Set up welding equipment: Choose the current, gas and filler for the metal and its thickness.
  Weld common joints: Make sound butt, lap and fillet welds.
  Inspect a weld: Find cracks, holes and distortion, and explain their causes.

Vehicle repair:
  Service a vehicle: Change oil and filters and check each item on the maker's schedule.
  Repair brakes and steering: Inspect, measure and replace worn safety parts.
  Explain how engines work: Describe the fuel, cooling, ignition and exhaust systems.
  Diagnose vehicle faults: Use fault codes, meters and road tests to find a cause.

Professional driving:
  Do daily vehicle checks: Inspect tyres, lights, brakes and fluids, and report defects.
  Drive safely and economically: Look ahead, keep your distance and use smooth control.
  Plan routes and breaks: Allow for restrictions, traffic and the rules on drivers' hours.
  Carry loads and passengers safely: Keep within weight limits and make sure that everything is secure.

Improving quality:
  Follow standard procedures: Do a task the agreed way each time so that results are the same.
  Check product quality: Compare samples with the specification and hold back any that fail.
  Cut waste from a process: Map the steps and remove waiting, rework and extra movement.
  Find a root cause: Keep asking why a problem happened until you reach something you can fix.

Animal care:
  Feed and water animals: Give the right diet for the species, age and health of an animal.
  Handle animals safely: Read an animal's behaviour and hold or move it with little stress.
  Check an animal's health: Spot changes in eyes, coat, weight and movement that need a vet.
  Keep animal housing clean: Provide safe, clean and interesting places for animals to live.

Veterinary support:
  Prepare animals for treatment: Admit, weigh and settle a patient and get equipment ready.
  Monitor a recovering animal: Check breathing, warmth, pain and wounds after a procedure.
  Keep a surgery sterile: Clean and sterilise instruments and rooms between patients.
  Advise pet owners: Explain aftercare, vaccination and parasite control clearly.

Growing plants:
  Identify plants: Name common plants and weeds and say what conditions they need.
  Prepare soil: Test, dig and improve the ground for planting.
  Raise and plant out: Grow plants from seed and cuttings and settle them in.
  Control pests and diseases: Spot problems early and choose the least harmful treatment.

Looking after land:
  Use land machinery: Check and operate mowers, tractors and attachments safely.
  Prune trees and hedges: Cut at the right place and season for healthy growth.
  Maintain fences and paths: Repair boundaries, gates and surfaces with suitable materials.
  Protect wildlife habitats: Survey what lives on a site and time work so that it is not harmed.
