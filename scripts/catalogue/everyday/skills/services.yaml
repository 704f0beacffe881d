Serving customers:
  Find out what a customer needs: Greet people, ask questions and listen before you suggest anything.
  Explain products and services: Give accurate information in words that the customer understands.
  Handle a complaint: Listen, apologise, agree a fix and check that it happened.
  Know customers' rights: Apply the rules on refunds, faulty goods and fair treatment.

Shop work:
  Take payments: Use a till for cash, cards and refunds without mistakes.
  Fill and display stock: Keep shelves full, in date, correctly priced and easy to shop.
  Check age-restricted sales: Ask for proof of age and refuse a sale politely.
  Prevent theft and loss: Notice risks to stock and cash and follow the shop's procedures.

Warehouse work:
  Receive deliveries: Check goods against the paperwork and record any damage.
  Pick and pack orders: Find the right items and protect them for the journey.
  Control stock: Count, rotate and reorder goods so that the records match the shelves.
  Move goods with equipment: Use trolleys and trucks within their limits and away from people.

Cooking:
  Use kitchen knives: Cut vegetables, meat and fish safely and to an even size.
  Choose a cooking method: Roast, fry, steam or braise to suit the ingredient.
  Make stocks and sauces: Build flavour and get the right thickness and seasoning.
  Time and plate a service: Bring each part of an order together hot and well presented.

Baking:
  Weigh and scale recipes: Measure exactly and adjust quantities for a batch.
  Mix and prove dough: Develop gluten and judge when bread has risen enough.
  Make pastry and cakes: Use rubbing in, creaming and whisking to get the right texture.
  Finish baked goods: Glaze, fill and decorate to a consistent standard.

Food and drink service:
  Take and serve orders: Record what guests want, including dietary needs, and serve it promptly.
  Prepare hot and cold drinks: Make coffee and other drinks to the same standard each time.
  Set up and clear down: Get tables and equipment ready, and leave them clean after service.
  Serve alcohol responsibly: Follow licensing law on age, measures and drunkenness.

Hairdressing:
  Shampoo and condition hair: Choose products and massage that suit the hair and scalp.
  Cut hair: Section hair and follow guidelines with scissors or clippers.
  Colour hair: Test for allergy, then mix, apply and time a colour.
  Style and finish hair: Dry, set and dress hair to hold the agreed look.

Barbering:
  Clipper and fade hair: Blend lengths smoothly with guards and clipper-over-comb.
  Cut short hair with scissors: Layer and taper to suit the head shape and growth pattern.
  Shape beards: Trim and outline facial hair to suit the face.
  Give a wet shave: Prepare the skin and use a razor safely and hygienically.

Beauty treatments:
  Give a facial: Analyse the skin, then cleanse, massage and moisturise it.
  Care for hands and nails: Shape nails, treat cuticles and apply a lasting finish.
  Remove hair with wax: Test the temperature, and apply and remove wax with little discomfort.
  Apply make-up: Choose colours and techniques for the client's skin and the occasion.

Salon practice:
  Consult with a client: Agree the result and check for anything that makes a treatment unsafe.
  Keep salon tools hygienic: Clean and disinfect tools and surfaces between clients.
  Give aftercare advice: Explain how to keep the result and what to do about a reaction.
  Manage appointments: Book the right length of time and keep client records up to date.

Cleaning:
  Choose cleaning products: Match the product and its dilution to the surface and the dirt.
  Clean floors and surfaces: Work from clean to dirty and from high to low.
  Use colour-coded equipment: Keep washroom, kitchen and general cloths and mops apart.
  Dispose of waste: Sort, bag and remove rubbish, recycling and sharp items safely.

Travel and tourism:
  Know travel destinations: Match places, seasons and transport to different kinds of visitor.
  Plan and cost a trip: Build an itinerary that fits a customer's time and budget.
  Make and change bookings: Enter details accurately and explain the terms.
  Advise on travel requirements: Point customers to current passport, visa, health and insurance guidance.
