Engineering design:
  cad: Draw with CAD | Make exact drawings and models on a computer.
  engineering-design: Design parts and systems | Meet a need within limits of cost and safety.
  engineering-calculations: Do engineering calculations | Work out loads, flows, heat or power.
  mechanical-principles: Understand machines | Know how forces, gears and engines work.
  choose-materials: Choose materials | Match a material to its use.
  prototype: Build and test prototypes | Try a design and improve it.
  simulate: Model with a computer | Predict how a design or system will behave.
  design-circuits: Design circuits | Choose and connect electronic parts.
  control-systems: Program control systems | Set up the controllers that run machines.

Maintenance and repair:
  service-machinery: Service machinery | Inspect, oil and adjust on a schedule.
  replace-parts: Repair and replace parts | Take a machine apart and rebuild it.
  hydraulics: Work on hydraulics and air systems | Maintain pumps, valves and hoses.
  diagnostic-tools: Use test equipment | Read meters and fault codes.
  repair-electronics: Build and repair electronics | Solder, test and replace components.
  service-vehicles: Service vehicles | Check and repair engines, brakes and steering.
  vehicle-electrics: Work on vehicle electrics | Test batteries, wiring and sensors safely.
  repair-bodywork: Repair bodywork | Straighten, fill and replace panels.
  spray-paint: Spray paint | Match a colour and apply an even coat.
  fit-tyres: Fit tyres and wheels | Change, balance and align them.

Making things:
  weld: Weld | Join metal with a strong, clean seam.
  shape-metal: Cut and shape metal | Mark, cut, bend and drill it.
  machine-parts: Machine parts | Turn, mill or grind to an exact size.
  cnc: Set up CNC machines | Load programs and tools, and check the first part.
  precision-measure: Measure to fine limits | Use gauges and micrometers.
  assemble: Assemble products | Fit parts together in the right order.
  production-line: Work on a production line | Keep your stage supplied and moving.
  monitor-process: Control a process | Watch readings and keep them within limits.
  plan-production: Plan production | Match orders to people, machines and materials.
  quality-systems: Run quality systems | Set standards, audit them and trace faults.
  finish-surfaces: Finish surfaces | Sand, polish or coat a product.
  sew: Sew | Join and mend fabric by hand or machine.
  cut-patterns: Cut patterns and fabric | Measure, mark and cut with little waste.
  upholster: Upholster furniture | Fit padding and covers to a frame.
  print: Run a printing press | Set up a job and keep its colour true.

Driving and transport:
  road-rules: Know the rules of the road | Follow the Highway Code and traffic law.
  drive-large: Drive a large vehicle | Turn, reverse and stop a lorry or bus safely.
  vehicle-checks: Check a vehicle | Look for faults before each journey.
  drivers-hours: Follow drivers' hours rules | Take legal breaks and keep the record.
  secure-loads: Load a vehicle safely | Spread the weight and secure the load.
  delivery-paperwork: Keep delivery records | Check goods against notes and get proof of delivery.
  passenger-care: Look after passengers | Keep people safe, informed and comfortable.
  check-tickets: Sell and check tickets | Charge the right fare and check passes.
  schedule-transport: Schedule transport | Match loads, drivers and vehicles.
  rail-rules: Follow railway rules | Obey signals and safe working procedures.
  drive-trains: Drive a train | Control speed and braking along a known route.
  fly-aircraft: Fly an aircraft | Control it safely in every stage of a flight.
  navigate: Navigate | Use charts, instruments and weather reports.
  control-movements: Control traffic movements | Keep trains, ships or aircraft safely apart.
  handle-boats: Work on a boat | Handle ropes, deck equipment and watches.
  customs: Handle import and export papers | Declare goods and follow customs rules.

Warehouse work:
  receive-goods: Receive deliveries | Check goods in and record any damage.
  pick-orders: Pick orders | Find and scan the right items.
  pack-goods: Pack goods | Protect and label items for their journey.
  sort-items: Sort items | Put post, parcels or materials in the right place.
  drive-forklift: Drive a forklift | Lift, move and stack pallets safely.
  supply-chain: Manage a supply chain | Keep goods moving from supplier to customer.
