Shop work:
  fill-shelves: Fill and display stock | Keep shelves full, in date and correctly priced.
  check-age: Check age-restricted sales | Ask for proof of age and refuse politely.
  prevent-loss: Prevent theft and loss | Notice risks to stock and cash.
  create-displays: Create displays | Arrange products so that people want to look.

Food and drink:
  food-hygiene: Handle food safely | Keep hands, tools and surfaces clean, and cook food through.
  allergens: Manage allergens | Know what is in each dish and prevent contact.
  store-food: Store food safely | Control temperatures and dates.
  prepare-ingredients: Prepare ingredients | Wash, peel, weigh and portion food.
  knife-skills: Use knives | Cut quickly, evenly and safely.
  follow-recipes: Follow and scale recipes | Get the same result for any number of people.
  cook: Cook dishes | Use heat, timing and seasoning well.
  bake: Bake | Make bread, pastry and cakes.
  present-food: Present food | Plate or decorate food so that it looks good.
  plan-menus: Plan and cost menus | Choose dishes that sell and make a profit.
  cut-meat: Prepare meat and fish | Bone, fillet and portion with little waste.
  develop-recipes: Develop food products | Create and test a recipe for sale.
  serve-tables: Serve food | Take orders and bring the right dishes.
  make-coffee: Make coffee | Set the grinder, pull a shot and steam milk.
  serve-drinks: Serve drinks | Pour and mix drinks in legal measures.
  licensing-law: Follow alcohol law | Know who can be served, and when.
  keep-cellar: Look after a cellar | Change barrels and clean the lines.

Cleaning:
  clean-rooms: Clean rooms and surfaces | Use the right method and order for each.
  cleaning-machines: Use cleaning machines | Run polishers, washers and vacuum cleaners.
  deep-clean: Deep clean | Remove heavy dirt and disinfect.
  laundry: Care for laundry | Sort, wash, press and fold.
  handle-waste: Handle waste | Separate and dispose of it safely.
  secure-buildings: Lock up a building | Look after keys, doors and alarms.
  control-pests: Control pests | Identify a pest and remove it safely.

Hair and beauty:
  consult-clients: Consult a client | Agree the result and check for allergies.
  cut-hair: Cut hair | Use scissors and clippers to make a shape.
  colour-hair: Colour hair | Mix, apply and time colour safely.
  style-hair: Wash and style hair | Dry, set and finish a look.
  shave: Shave and shape beards | Use razors and trimmers safely.
  skin-treatments: Give skin treatments | Carry out facials and hair removal.
  nail-care: Care for nails | Shape, paint and extend nails.
  make-up: Apply make-up | Create a look that suits the person and the event.
  tattoo: Tattoo and pierce | Work on skin accurately and hygienically.

Sport and travel:
  assess-fitness: Assess fitness | Check health and ability before exercise.
  plan-exercise: Plan exercise | Build a programme towards a goal.
  teach-exercise: Teach exercise | Show safe technique and correct it.
  coach-sport: Coach a sport | Build skills and tactics through practice.
  train-to-compete: Train and compete | Follow a demanding plan and perform on the day.
  water-safety: Supervise swimmers | Watch the water and prevent accidents.
  lead-outdoors: Lead outdoor activities | Guide a group safely on land or water.
  plan-travel: Plan travel | Put together journeys, stays and documents.

Plants and land:
  grow-plants: Grow plants | Sow, feed and water them through the seasons.
  identify-species: Identify plants and wildlife | Recognise species and what they need.
  manage-soil: Look after soil | Dig, drain and feed the ground.
  prune: Prune and trim | Cut plants for health and shape.
  care-for-turf: Care for grass | Mow, repair and mark lawns and pitches.
  plant-health: Control weeds and plant disease | Notice problems early and treat them safely.
  design-gardens: Design outdoor spaces | Plan planting, paths and levels.
  harvest: Harvest crops | Pick, grade and store produce.
  drive-tractors: Use farm machines | Drive tractors and attach equipment.
  tree-work: Climb and fell trees | Use ropes and chainsaws safely.
  manage-habitats: Look after habitats | Protect and restore places for wildlife.
  mend-fences: Mend fences and paths | Keep boundaries and tracks in good repair.
  arrange-flowers: Arrange flowers | Condition stems and make designs.

Animals:
  handle-animals: Handle animals | Move and hold them calmly and safely.
  feed-animals: Feed and house animals | Give the right food and a clean place to live.
  animal-health: Check animal health | Notice signs of illness or pain.
  animal-behaviour: Understand and train animals | Read their signals and teach with rewards.
  groom-animals: Groom animals | Wash, brush and clip coats.
  raise-livestock: Raise livestock | Care for farm animals from birth.
  treat-animals: Treat animals | Give medicines and nursing care.
