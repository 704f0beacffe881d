- title: Retail assistant
  otherTitles: [Shop assistant, Sales assistant, Cashier]
  sector: 7
  level: 2
  about: Serves customers and keeps a shop stocked and tidy.
  wayIn: You can apply directly and train at work.
  skills: [Shop work, Serving customers, Doing well at work]

- title: Retail manager
  otherTitles: [Store manager, Shop manager]
  sector: 7
  level: 4
  about: Runs a shop, its staff and its sales.
  wayIn: Most move up from the shop floor. Large chains have training schemes.
  skills: [Shop work, Serving customers, Leading people]

- title: Warehouse operative
  otherTitles: [Picker and packer, Forklift driver]
  sector: 7
  level: 2
  about: Receives, stores and sends out goods.
  wayIn: You can apply directly. Driving a forklift needs extra training.
  skills: [Warehouse work, Health and safety]

- title: Chef
  otherTitles: [Cook, Commis chef]
  sector: 7
  level: 2
  about: Prepares and cooks meals in a professional kitchen.
  wayIn: Start in a junior kitchen job, or take a course or an apprenticeship.
  skills: [Cooking, Food hygiene, Clean food premises]

- title: Kitchen assistant
  otherTitles: [Catering assistant, Kitchen porter]
  sector: 7
  level: 1
  about: Prepares simple food and keeps a kitchen clean.
  wayIn: You can apply directly. A food safety award helps.
  skills: [Food hygiene, Clean food premises]

- title: Baker
  sector: 7
  level: 2
  about: Makes bread, cakes and pastries.
  wayIn: Start as a trainee, or take a course or an apprenticeship.
  skills: [Baking, Food hygiene]

- title: Waiter
  otherTitles: [Waitress, Front of house assistant]
  sector: 7
  level: 2
  about: Looks after guests in a restaurant.
  wayIn: You can apply directly and train at work.
  skills: [Food and drink service, Serving customers, Food hygiene]

- title: Barista
  otherTitles: [Cafe assistant]
  sector: 7
  level: 2
  about: Makes coffee and serves customers in a cafe.
  wayIn: You can apply directly and train at work.
  skills: [Food and drink service, Serving customers, Food hygiene]

- title: Hairdresser
  otherTitles: [Hair stylist]
  sector: 7
  level: 2
  about: Cuts, colours and styles hair.
  wayIn: Take an apprenticeship in a salon, or a college course.
  skills: [Hairdressing, Salon practice]

- title: Barber
  sector: 7
  level: 2
  about: Cuts short hair, and trims and shaves beards.
  wayIn: Take an apprenticeship in a barber's shop, or a college course.
  skills: [Barbering, Salon practice]

- title: Beauty therapist
  otherTitles: [Beautician]
  sector: 7
  level: 2
  about: Gives face, body and nail treatments.
  wayIn: Take a college course or an apprenticeship in beauty therapy.
  skills: [Beauty treatments, Salon practice]

- title: Cleaner
  otherTitles: [Housekeeper, Domestic assistant]
  sector: 7
  level: 1
  about: Keeps homes, offices or hospitals clean.
  wayIn: You can apply directly and train at work.
  skills: [Cleaning, Health and safety]

- title: Personal trainer
  otherTitles: [PT, Fitness coach]
  sector: 8
  level: 3
  about: Plans and coaches exercise for one client at a time.
  wayIn: Qualify as a gym instructor, then take a level 3 course.
  skills: [Coaching exercise, Exercise and the body, Selling]

- title: Gym instructor
  otherTitles: [Fitness instructor]
  sector: 8
  level: 2
  about: Shows members how to exercise safely.
  wayIn: You need a level 2 certificate in gym instructing.
  skills: [Exercise and the body, Coaching exercise, Serving customers]

- title: Sports coach
  otherTitles: [Football coach]
  sector: 8
  level: 2
  about: Teaches a sport to players and teams.
  wayIn: Take the coaching awards of your sport's governing body.
  skills: [Coaching exercise, Safeguarding, First aid]

- title: Travel agent
  otherTitles: [Travel consultant]
  sector: 8
  level: 3
  about: Plans and sells holidays and business trips.
  wayIn: Apply with sales experience, or take a course or an apprenticeship.
  skills: [Travel and tourism, Serving customers, Selling]
