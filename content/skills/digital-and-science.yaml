Software:
  write-code: Write code | Build programs that are correct and easy to change.
  debug: Fix faults in code | Find why a program goes wrong and correct it.
  test-software: Test software | Plan and run checks that find faults.
  version-control: Use version control | Track changes and review other people's code.
  design-software: Design software systems | Decide on the parts and how they connect.
  build-websites: Build websites | Make pages that work on every screen.
  databases: Work with databases | Store, query and protect data.
  user-needs: Find out what users need | Turn research into clear requirements.
  design-interfaces: Design screens | Make a product easy for everyone to use.
  agile: Work in short cycles | Plan, build and review a little at a time.
  automate: Automate tasks | Write scripts that do repeated work.
  deploy-software: Release software | Put changes live safely and watch the result.
  game-engines: Use a game engine | Build levels, rules and movement.
  clean-data: Prepare data | Collect, join and correct data for use.
  machine-learning: Build machine learning models | Train a model and test how well it predicts.

Computers and networks:
  support-users: Help people with IT | Talk someone through a problem and log it.
  set-up-devices: Set up computers | Install hardware, software and updates.
  manage-accounts: Manage user accounts | Give each person the right access.
  networks: Set up networks | Connect devices and keep them talking.
  data-cabling: Install data cables | Run, join and test copper and fibre.
  servers-cloud: Run servers and cloud services | Keep systems available and backed up.
  secure-systems: Keep systems secure | Find weak points and close them.
  cyber-incidents: Respond to cyber attacks | Detect an attack, contain it and recover.

Science:
  lab-techniques: Work in a laboratory | Prepare samples and use instruments correctly.
  design-experiments: Design a study | Plan a fair test of a question.
  analyse-samples: Analyse samples | Run tests and judge the results.
  calibrate: Calibrate instruments | Check and adjust them against a standard.
  fieldwork: Do fieldwork | Collect samples and observations outdoors.
  biology: Apply biology | Use knowledge of cells and living things.
  chemistry: Apply chemistry | Use knowledge of substances and reactions.
  physics: Apply physics | Use knowledge of forces, energy and matter.
  earth-science: Apply earth science | Use knowledge of rocks, water and weather.
  environmental-impact: Reduce harm to the environment | Measure effects and plan how to cut them.
  digital-maps: Use digital maps | Record and analyse information by place.
  run-surveys: Run surveys | Write fair questions and collect answers.
  publish-research: Publish research | Write up work so that others can check it.
  economics: Apply economics | Explain prices, choices and the effects of policy.
