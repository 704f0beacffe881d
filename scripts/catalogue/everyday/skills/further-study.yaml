Areas of psychology:
  Explain child development and attachment: Describe how early bonds and experience shape the way that we think and relate.
  Link the brain to behaviour: Describe how nerves, brain areas and hormones affect what we do.
  Explain mental health problems: Compare the causes and treatments that psychologists propose.
  Evaluate psychological research: Judge a study by its sample, method and conclusions.

Areas of sociology:
  Explain how families change in society: Describe changes in marriage, parenting and roles at home.
  Explain social differences in education: Show how class, gender and ethnicity relate to success at school.
  Explain crime and social control: Compare reasons why people break rules, and how society responds.
  Evaluate sociological research: Judge a study by its sample, method and ethics.

Philosophy of religion:
  Weigh arguments about God: Set out the main arguments for and against the existence of God.
  Interpret sacred texts: Explain how believers read and use their scriptures.
  Discuss moral issues of life and death: Compare religious and other views on war, punishment and medicine.
  Explain religion's place in society: Describe how faith shapes families, laws and communities.

Further maths:
  Calculate with complex numbers: Add, multiply and plot numbers that have a real and an imaginary part.
  Use matrices: Multiply and invert matrices to transform shapes and solve equations.
  Use vectors in three dimensions: Find angles, distances and meeting points of lines and planes.
  Sum a series: Use standard results, and prove them by induction.
  Solve differential equations: Find a function from the way that it changes.

Politics:
  Explain how UK government works: Describe the roles of Parliament, ministers and the courts.
  Compare voting systems: Show how different kinds of election turn votes into seats.
  Compare political ideas and parties: Set out what liberals, conservatives and socialists believe.
  Explain how citizens influence politics: Describe how pressure groups, the media and campaigns bring change.
  Explain power in global politics: Describe how states and international bodies compete and work together.

Citizenship:
  Explain democracy in the UK: Describe how people vote and who makes decisions for them.
  Know your rights and responsibilities: Say what the law allows, protects and expects.
  Explain the rule of law: Describe why the same laws apply to everyone.
  Respect other faiths and cultures: Recognise differences in belief and treat people fairly.
  Take part in your community: Find ways to volunteer or speak up about a local issue.

Criminology:
  Describe types of crime: Tell kinds of offence apart, and say why some go unreported.
  Compare theories of criminal behaviour: Weigh biological, psychological and social explanations.
  Follow a case through the justice system: Describe each step from arrest to verdict.
  Compare ways to punish and prevent crime: Judge how well prison, fines and community sentences work.
  Interpret crime statistics: Compare police records with surveys of victims.

Forensic science:
  Protect and record a crime scene: Control entry, take photographs and keep accurate notes.
  Collect forensic evidence: Lift, package and label items without contaminating them.
  Compare fingerprints and marks: Match patterns left by fingers, shoes and tools.
  Analyse DNA and chemical evidence: Explain what laboratory tests can and cannot show.
  Present evidence for court: Report findings clearly and without bias.

The human body:
  Describe cells and tissues of the body: Explain how cells group together to make organs.
  Explain the heart, blood and lungs: Follow oxygen from the air to the body's cells.
  Describe bones, muscles and skin: Name the main structures and say what each does.
  Explain digestion, nerves and hormones: Describe how the body takes in food and keeps itself steady.
  Explain disease and immunity: Describe what causes illness and how the body fights it.

The environment:
  Explain climate change: Describe how greenhouse gases warm the planet, and the effects.
  Cut waste and recycle: Choose ways to use less, reuse more and sort what is left.
  Save energy and cut carbon: Estimate a carbon footprint and find ways to lower it.
  Explain causes of pollution: Describe how air, water and land become polluted.
  Investigate an environmental issue: Gather facts about a problem and suggest sustainable action.

Geology:
  Identify rocks and minerals: Use colour, hardness and texture to name a sample.
  Explain plate tectonics: Link the movement of the Earth's plates to earthquakes and volcanoes.
  Use fossils to date rocks: Put layers of rock in order of age.
  Read geological maps: Work out what lies below the ground from a map and a cross-section.

Studying language:
  Analyse words and grammar: Use the right terms to describe how a text is built.
  Explain how language varies: Show how region, age and social group affect speech.
  Explain how language changes: Trace changes in English words and meanings over time.
  Explain how children learn language: Describe the stages of learning to speak and write.
  Write for different readers and purposes: Shape an original text and explain your choices.

Ancient languages:
  Learn ancient vocabulary: Recognise the commonest words in their different forms.
  Recognise grammar from word endings: Tell the job of each noun and verb in a sentence.
  Translate an ancient text: Turn a passage into clear, accurate English.
  Read ancient literature closely: Comment on a writer's meaning and style.
  Explain the culture behind the language: Use sources to describe how its speakers lived.

Studying film and media:
  Analyse film and media language: Explain how camera, sound, editing and layout create meaning.
  Analyse representation in the media: Show how people and places are portrayed, and why.
  Explain genre and narrative: Recognise the patterns that films and programmes follow or break.
  Explain film and media industries: Describe how products are funded, regulated and distributed.
  Explain how media reach audiences: Show how products target people, and how people respond.

Designing products:
  Research a design problem: Find out what users need and study existing products.
  Sketch and model design ideas: Develop ideas by hand and with computer-aided design.
  Choose materials for a product: Compare timber, metal, plastic and textiles by their properties.
  Make a prototype: Use tools and processes safely and accurately.
  Test and improve a design: Check a product against its specification and its effect on the environment.

Making games:
  Design game rules and levels: Plan goals, challenges and rewards for a player.
  Create game art and animation: Make 2D or 3D characters, objects and scenes.
  Build a game in a game engine: Combine assets and scripts into something playable.
  Test a game with players: Watch people play, then fix faults and adjust the difficulty.

Esports:
  Explain the esports industry: Describe its games, teams, sponsors and careers.
  Analyse play and tactics in esports: Review matches to improve a player or team.
  Run an esports tournament: Plan the format, equipment, budget and rules.
  Stream a live game: Set up video, sound and commentary for an online audience.
  Stay healthy as a gamer: Manage posture, sleep, exercise and screen time.

Sewing and textiles:
  Choose fabrics and threads: Match a fabric's weight, stretch and care needs to the item.
  Use a sewing pattern: Take measurements, lay out the pieces and cut accurately.
  Sew by hand and machine: Make neat seams, hems and fastenings.
  Decorate fabric: Use stitch, dye, print or patchwork to add a design.
  Fit and finish a garment or textile: Press, adjust and check the finished item.

Teaching performers:
  Plan lessons for performers: Set goals and exercises that suit a student's age and stage.
  Teach performance technique: Break a skill into steps, show it and correct it.
  Teach safe practice: Protect a student's body and voice from strain.
  Prepare students to perform: Choose pieces and build confidence for exams and shows.

Teaching English:
  Analyse English for teaching: Explain the form, meaning and sound of words and grammar.
  Teach speaking and listening: Set up tasks that get learners using the language.
  Teach reading and writing: Choose texts and tasks that suit a learner's level.
  Correct language errors helpfully: Decide what to correct, when and how.
