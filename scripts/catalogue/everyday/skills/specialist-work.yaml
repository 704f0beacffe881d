Advanced skin treatments:
  Explain skin structure and healing: Describe the layers of the skin and how they age and repair.
  Assess skin before a treatment: Check skin type, medical history and reasons not to treat.
  Get informed consent for a treatment: Explain the results, risks and other choices honestly.
  Carry out a skin treatment safely: Follow the method and the maker's instructions, and prevent infection.
  Respond to a skin reaction: Recognise a complication, stop and get the right help.

Laser and light:
  Explain how laser light acts on skin: Describe how pigment and tissue absorb different wavelengths.
  Work safely with lasers: Control the room, protect eyes and follow the local rules.
  Choose laser settings and patch test: Match the settings to the skin and check the response first.

Hair removal:
  Explain hair growth and skin types: Describe the growth cycle and how it affects results.
  Prepare skin for hair removal: Check for reasons not to treat, then cleanse the area.
  Use a hair removal method safely: Work accurately while protecting the client's comfort and privacy.
  Soothe skin after hair removal: Apply suitable products and recognise a bad reaction.

Lashes and brows:
  Patch test for an eye treatment: Check for a reaction to tint or glue beforehand.
  Shape eyebrows: Measure and shape brows to suit the face.
  Tint lashes and brows: Mix, apply and remove tint while protecting the eyes.
  Apply and remove false lashes: Choose a style and attach it safely.

Facial skincare:
  Analyse a client's skin: Identify the skin type and any reason not to treat.
  Cleanse and exfoliate skin: Choose and use products that suit the client.
  Give a facial massage: Use the right movements and pressure for the face and neck.
  Finish a facial treatment: Apply a mask and moisturiser, and check the result.

Electric vehicles:
  Identify electric and hybrid vehicle parts: Locate the battery, motor, inverter and high-voltage cables.
  Know high-voltage vehicle hazards: Describe the risks of shock, burns and battery fire.
  Explain how an electric vehicle is made safe: Describe how a trained person isolates it and proves that it is dead.
  Charge an electric vehicle safely: Choose and check the cable and the charging point.

Using chainsaws:
  Assess risks before tree work: Check the site, the tree and the emergency plan.
  Maintain a chainsaw: Check its safety features, and sharpen and tension the chain.
  Start and handle a chainsaw: Fuel, start and hold the saw safely in protective clothing.
  Cut timber under tension: Read how the wood will move and choose the order of cuts.
  Leave a tree work site safe: Stack timber and clear branches and waste.

Using pesticides:
  Know pesticide law: Say who may use a product and which records to keep.
  Read a pesticide label: Find the dose, the hazards and the protective equipment needed.
  Prepare pesticide equipment: Check it and set it to give the right dose.
  Apply pesticides safely: Protect people, wildlife and water while you work.
  Store and dispose of pesticides: Clean equipment and deal with leftovers and containers.

Operating machinery:
  Know a machine's controls and guards: Say what each does, using the operator's manual.
  Check a machine before use: Look for damage, leaks and missing safety parts.
  Assess the site for machine hazards: Look for slopes, cables, obstacles and other people.
  Operate a machine safely: Work within its limits in the right protective equipment.
  Clean and maintain a machine: Shut it down safely, service it and report faults.

Energy in buildings:
  Explain how buildings lose heat: Describe losses through walls, roofs, windows and draughts.
  Survey a building's energy use: Record its construction, heating and lighting.
  Compare energy efficiency measures: Weigh the cost and benefit of insulation, heating and solar power.
  Manage ventilation and damp in a building: Explain how sealing a building changes its air and moisture.
  Advise on saving energy: Explain the choices clearly to an owner or tenant.

Representing workers:
  Explain how trade unions work: Describe their structure and the role of a representative.
  Organise union members: Recruit people, hold meetings and keep them informed.
  Use employment rights at work: Find the law or agreement that applies to a problem.
  Represent a union member: Prepare and present a case at a workplace meeting.
  Negotiate with an employer: Agree aims with members and work towards a settlement.
