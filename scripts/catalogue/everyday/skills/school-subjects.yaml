Algebra:
  Simplify expressions: Collect like terms, expand brackets and factorise.
  Solve equations: Find an unknown value by doing the same thing to both sides.
  Draw and read graphs: Link an equation to its line or curve, and find gradients and intercepts.
  Continue a sequence: Find the rule of a pattern and use it to give any term.

Geometry:
  Reason with angles: Use the facts about lines, triangles and polygons to find a missing angle.
  Find the area of circles and volume of solids: Choose and use the formula for a circle, prism or cylinder.
  Use Pythagoras and trigonometry: Find the sides and angles of a right-angled triangle.
  Transform shapes: Reflect, rotate, translate and enlarge a shape on a grid.

Advanced maths:
  Differentiate a function: Find a rate of change and use it to locate turning points.
  Integrate a function: Reverse differentiation and find the area under a curve.
  Use exponentials and logarithms: Model growth and decay, and solve for an unknown power.
  Write a proof: Show step by step that a statement is always true, or find a counter-example.

Statistics:
  Choose a fair sample: Select people or items so that the results can stand for the whole group.
  Summarise a data set: Describe its centre, spread and unusual values.
  Interpret correlation: Describe how two measures move together without assuming that one causes the other.
  Test a hypothesis: Judge whether a result is likely to have happened by chance.

Working scientifically:
  Plan a fair test: Change one variable, measure another and keep the rest the same.
  Use laboratory equipment: Measure, heat and mix safely and accurately.
  Record and present results: Use tables, units and graphs that show a pattern clearly.
  Evaluate an experiment: Judge the errors in a method and say how to reduce them.

Living things:
  Describe cells: Name the parts of animal and plant cells and say what each does.
  Explain photosynthesis and respiration: Show how living things store energy and release it.
  Explain inheritance and evolution: Use genes and natural selection to explain how features are passed on and change.
  Describe ecosystems: Trace how energy and materials move between living things and their surroundings.

Chemistry:
  Describe atoms and the periodic table: Link an element's electrons to its place in the table and how it reacts.
  Explain chemical bonding: Use ionic, covalent and metallic bonds to explain a substance's properties.
  Balance chemical equations: Account for every atom and calculate the amounts that react.
  Explain rates of reaction: Use collisions to explain the effects of heat, concentration and catalysts.

Physics:
  Calculate forces and motion: Link force, mass, speed and acceleration.
  Track energy transfers: Calculate work, power and efficiency in a system.
  Analyse electric circuits: Use current, voltage and resistance in series and parallel circuits.
  Describe waves: Link the speed, frequency and wavelength of sound and light.

Thinking like a historian:
  Place events in time: Build a timeline and describe what changed and what stayed the same.
  Weigh historical sources: Judge what a source can tell you from who made it, when and why.
  Explain causes and consequences: Link and rank the reasons for an event and its results.
  Compare views of the past: Explain why historians disagree and which view the evidence supports.

Beliefs and ethics:
  Explain religious beliefs: Describe the main teachings of a faith and where they come from.
  Compare religious practices: Show how worship and festivals express what people believe.
  Apply ethical theories: Judge a moral problem by its results, by duties and by character.
  Test an argument: Set out its premises and check whether the conclusion follows.

Writing an essay:
  Break down a question: Find its topic, its command word and its limits before you plan.
  Support a point with evidence: Choose a precise fact or quotation and explain what it shows.
  Weigh opposing views: Give the strongest case on each side and compare them.
  Reach a reasoned conclusion: Answer the question directly, using the points that you have made.

Psychology:
  Explain how memory works: Describe how information is stored, recalled and forgotten.
  Explain social influence: Say why people conform, obey or resist.
  Compare approaches in psychology: Contrast biological, cognitive and learning accounts of behaviour.
  Design an ethical study: Plan research that protects the people in it and tests a clear prediction.

Society:
  Explain socialisation: Show how families, schools and media pass on norms and values.
  Analyse social inequality: Use evidence on class, gender and ethnicity to compare life chances.
  Compare theories of society: Contrast functionalist, Marxist and feminist views.
  Choose a social research method: Weigh up surveys, interviews and observation for a question.

Economics:
  Use supply and demand: Predict how a change in a market affects price and quantity.
  Explain market failure: Show why markets can produce too much or too little, and what governments can do.
  Read economic indicators: Interpret figures for growth, inflation and unemployment.
  Compare economic policies: Weigh the effects of changing taxes, spending and interest rates.

Geography:
  Read maps: Use grid references, scale and contours to describe a place.
  Explain how landscapes form: Show how rivers, coasts and moving plates shape the land.
  Explain weather and climate change: Describe their causes and their effects on people.
  Explain how cities grow: Link migration and jobs to the problems and chances of urban life.

Studying literature:
  Analyse a writer's language: Explain how words and images create an effect.
  Trace themes and characters: Follow how ideas and people develop through a whole text.
  Compare poems: Show how two poets treat a subject through form, voice and imagery.
  Link a text to its time: Use what was happening when it was written to deepen your reading.

Signing:
  Fingerspell names: Make and read the letters of the British Sign Language alphabet.
  Sign greetings and numbers: Introduce yourself and give ages, times and prices.
  Use face and space in signing: Show questions, feelings and position with expression and placement.
  Communicate with Deaf people: Get attention politely, keep eye contact and ask for a sign to be repeated.

Interpreting:
  Interpret a conversation: Pass on each speaker's full meaning and tone, turn by turn.
  Take interpreting notes: Use short symbols to hold names, numbers and the order of ideas.
  Research specialist terms: Build a glossary before a medical, legal or business assignment.
  Stay impartial: Add nothing, leave nothing out and keep what you hear private.

Everyday signing:
  Sign about people and things: Describe family, animals and objects by their look and size.
  Sign about work and hobbies: Say what you do and what you enjoy, and ask someone else.
  Sign directions: Ask the way and explain a simple journey.
  Follow a signed story: Watch a short piece of signing and pick out the main facts.

Law:
  Know the legal system: Describe how laws are made and which courts hear which cases.
  Apply contract law: Decide whether an agreement is binding and what follows a breach.
  Apply criminal law: Identify the act and the state of mind that make an offence.
  Research a legal question: Find the current statutes and cases and summarise what they mean.

Programming:
  Design an algorithm: Break a problem into exact steps that a computer can follow.
  Write a program: Use variables, conditions, loops and functions.
  Test and debug code: Try normal and unusual inputs, and trace a fault to its cause.
  Query a database: Use SQL to find, join and update records.

Computer systems:
  Know computer hardware: Explain what the processor, memory and storage do.
  Set up a network: Connect devices and give them addresses and access.
  Install and update software: Set up operating systems and apps and keep them patched.
  Troubleshoot for users: Ask questions, test likely causes and record the fix.
