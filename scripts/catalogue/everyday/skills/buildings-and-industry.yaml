Renewable energy systems:
  Compare low-carbon technologies: Include solar, heat pumps, batteries and hydrogen.
  Judge whether a site suits an energy system: Check demand, space and existing services.
  Follow the rules for energy installations: Apply safety, building and connection rules.
  Describe how an energy system is fitted and tested: Follow the design and the maker's instructions.
  Maintain and hand over an energy system: Find faults and explain the controls.

Insulating buildings:
  Explain heat loss and moisture in buildings: Include cold bridges and ventilation.
  Survey a building before insulating: Find defects that must be mended first.
  Prepare surfaces and insulation materials: Work to the specification.
  Fit and finish insulation: Leave no gaps and keep vents clear.
  Check and record insulation work: Show that it meets the standard.

Building condition:
  Describe how homes are built: Cover foundations, walls, roofs and services.
  Recognise building defects: Spot damp, mould, decay and movement.
  Find the cause of a building defect: Inspect, measure and rule out other causes.
  Recommend building repairs: Suit the remedy to the building's age and materials.
  Report on a building's condition: State the risks and the next steps.

Building control:
  Apply the building regulations: Use the law and its approved documents.
  Assess building plans: Check structure, fire safety, access and energy.
  Inspect building work: Compare the site with the approved plans.
  Act when building work does not comply: Advise, record and enforce.
  Manage building safety information: Keep it accurate for the building's life.

Managing construction:
  Plan a construction project: Set the programme, methods and resources.
  Manage health and safety on a construction site: Meet legal duties and check controls.
  Control construction costs and contracts: Track spending and agree changes.
  Control construction quality and progress: Inspect work and correct delays.
  Lead site teams and contractors: Brief people and keep clients informed.

Specialist construction work:
  Interpret construction drawings and method statements: Find what your part of the work requires.
  Select construction materials and equipment: Check types, amounts and condition.
  Prepare and protect a construction work area: Keep people and nearby work safe.
  Carry out construction work to its specification: Measure, position, fix and finish.
  Check and hand over construction work: Finish on time and put faults right.

Doors, windows and hardware:
  Identify door, window and gate parts: Name the fittings and what each does.
  Apply safety and security standards to openings: Include escape and access.
  Measure an opening and choose hardware: Match products to their use.
  Fit and adjust doors, windows and hardware: Follow the maker's instructions.
  Find and repair faults in doors and windows: Test them and record the work.

Working near utilities:
  Read utility plans: Identify cables and pipes, and know that plans can be wrong.
  Locate and mark buried services: Use detectors and signs on the ground.
  Set up a safe utility work site: Use permits, signs and barriers.
  Work safely in excavations and at height: Use the right support and access.
  Respond to a damaged service: Stop, keep people away and report it.

Controlling hazardous substances:
  Explain the harm from a hazardous substance: Say how people are exposed and what follows.
  Apply the law on hazardous substances: Know who holds each duty.
  Find and assess sources of exposure: Survey, sample and record.
  Control exposure to a substance: Remove or contain it, then use protection.
  Respond to a leak or exposure: Stop work, isolate the area and report it.

Managing safety:
  Apply health and safety law as a manager: Know the duties of employers and staff.
  Assess and control serious risks: Use the order of controls.
  Run safe systems of work: Use permits, isolation and supervision.
  Investigate accidents and near misses: Find the root cause.
  Audit and improve safety: Measure results and build a safe culture.

Inspecting equipment:
  Apply the rules on equipment inspection: Know what must be examined and how often.
  Prepare equipment for examination: Make it and the area safe.
  Inspect and test equipment: Look for wear, damage and wrong fitting.
  Judge how serious a defect is: Decide whether it can stay in use.
  Write an inspection report: State defects, actions and dates.

Managing waste:
  Apply waste law and permits: Meet the duty of care and a site's conditions.
  Identify and accept waste: Classify it and check its paperwork.
  Store, treat and move waste safely: Keep types apart and recover what you can.
  Prevent pollution from waste: Control dust, smells, spills and fire.
  Keep waste records: Track what comes in and where it goes.

Water and wastewater:
  Describe water and wastewater systems: Follow water from source to tap and back.
  Apply water industry regulation: Know the quality and environmental standards.
  Monitor water treatment and networks: Sample, measure and read trends.
  Maintain water assets: Plan work and reduce leaks and failures.
  Respond to a water incident: Protect customers and the environment.

Quarries and minerals:
  Describe how minerals are extracted and processed: Follow them from the ground to the product.
  Follow quarry and mine safety rules: Know the site's rules and your duties.
  Recognise ground and plant hazards: Inspect and report before work begins.
  Carry out mineral operations to plan: Follow procedures and check quality.
  Limit a mineral site's effect on the environment: Control dust, noise and water.

Making products:
  Describe a product's materials and processes: Say how each affects the result.
  Prepare for a production run: Read the specification and set up equipment.
  Run a manufacturing process safely: Monitor it and adjust within limits.
  Check products against their specification: Measure, record and deal with faults.
  Reduce waste in production: Find causes and suggest changes.

Food manufacturing:
  Keep food safe in a factory: Follow hygiene and allergen controls.
  Prepare and process food products: Use tools and machines to the specification.
  Inspect food for quality and fitness: Recognise defects and act on them.
  Pack, label and trace food: Keep accurate batch records.
  Clean food processing equipment: Follow the schedule and check the result.

Supervising food safety:
  Apply food safety law as a supervisor: Know what the business must show.
  Control food contamination and allergens: Cover microbes, chemicals and objects.
  Monitor food temperatures and cleaning: Set checks and act on failures.
  Run a food safety management system: Use HACCP principles and keep records.
  Train staff in food hygiene: Supervise them and check what they do.

Working with timber:
  Identify timber species and products: Compare softwoods, hardwoods and panels.
  Explain how wood behaves: Cover moisture, strength and decay.
  Grade and choose timber: Match it to its use.
  Process and treat timber safely: Control machines, dust and chemicals.
  Source and store timber responsibly: Check that it is legal and keep it sound.

Refrigerants:
  Explain the refrigeration cycle: Describe what each main part does.
  Apply the rules on refrigerant gases: Know their effect on the climate.
  Check a refrigerant system for leaks: Use the right test and record it.
  Recover and charge refrigerant: Avoid any release.
  Handle refrigerants safely: Allow for pressure, cold and fire risk.

Cabling and networks:
  Explain how networks carry data: Compare copper, fibre and wireless links.
  Plan a network installation: Follow drawings and standards.
  Install and connect network cables and devices: Work safely and label them.
  Test a network and find faults: Use test equipment and read its results.
  Document a network: Record its layout and test results.

Moving goods:
  Describe a supply chain: Follow goods from supplier to customer.
  Plan transport and storage: Balance cost, time and capacity.
  Follow transport and customs rules: Prepare the right licences and documents.
  Keep loads and stock safe: Secure, label and track them.
  Measure and improve logistics: Use service, cost and carbon figures.

Advanced driving:
  Check a vehicle before driving: Inspect it and know its limits.
  Read the road or ground ahead: Spot hazards early and plan for them.
  Control a vehicle in hard conditions: Choose position, speed and gear.
  Apply the law to specialist driving: Know your duties and any exemptions.
  Manage yourself as a driver: Allow for tiredness, stress and distraction.
