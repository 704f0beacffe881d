gcse-art:
  follows: AQA GCSE Art and Design
  serves:
    - { level: 1/2, title: 'GCSE Art and Design( \(.*)?' }
  modules:
    Making art:
      The formal elements: Line, tone and shape describe form | Colour and texture set mood | Composition arranges them
      Learning from artists: Study work from different times and cultures | Say how it was made | Use it to develop your ideas
      Drawing and annotating: Record from direct observation | Draw for different purposes | Explain decisions in specialist words
      Trying materials: Explore several media and techniques | Compare the results | Refine the best
    Your assessed work:
      Developing a theme: Start from a subject or brief | Gather your own sources | Show how each idea led to the next
      A personal response: Realise your intentions | Connect it to your research | Present it with care
      The art portfolio: Include one sustained project | Add a selection of further work | It carries 60% of the marks
      The set assignment: Choose one starting point | Prepare studies first | Finish in ten supervised hours

gcse-design-and-technology:
  follows: AQA GCSE Design and Technology
  serves:
    - { level: 1/2, title: GCSE Design and Technology }
  modules:
    Core technical principles:
      New technology and energy: Automation changes how things are made | Energy is finite or renewable | Smart materials respond to their surroundings
      Systems and mechanisms: A system has input, process and output | Levers and gears change force | Cams turn rotary into reciprocating motion
      Families of materials: They include papers, timbers, metals, polymers and textiles | Ferrous metals contain iron | Properties decide their uses
    Specialist technical principles:
      Sources and footprints: Raw materials are processed into stock forms | Extraction and transport harm the environment | Reduce and reuse before recycling
      Forces on materials: Loads cause tension, compression, bending, torsion and shear | Folding and laminating add stiffness | Choose a material for its load
      Processes and scale: Materials are cut, formed, joined and finished | Volume decides the method | Tolerances control quality
    Designing and making a product:
      Investigating needs: Research the user | Study other designers | Write a brief and a specification
      Developing design ideas: Sketch and model many ideas | Test and improve in cycles | Use working drawings and CAD
      Making a prototype: Mark out to reduce waste | Use tools safely | Evaluate with the user

gcse-pe:
  follows: AQA GCSE Physical Education
  serves:
    - { level: 1/2, title: GCSE Physical Education }
  modules:
    The body and movement:
      Bones and muscles: The skeleton supports and protects | Joint type decides movement | Muscles work in pairs
      The heart and lungs: Gases are exchanged in the alveoli | Cardiac output is stroke volume times heart rate | Anaerobic exercise makes lactic acid
      Analysing movement: A lever has a fulcrum, load and effort | There are three classes of lever | Movements use planes and axes
      Fitness and testing: Components include strength, speed and flexibility | Each has its own test | Sports need different ones
      Training: Training should be specific and progressive | Vary frequency, intensity, time and type | Warm up and cool down
    People and sport:
      Sports psychology: Skills are open or closed | Goals should be specific and measurable | Arousal and feedback affect performance
      Sport in society: Age, gender and income affect participation | Sponsors and media fund sport | Drugs and hooliganism harm it
      Health and diet: Exercise helps physical, mental and social health | Inactivity raises the risk of disease | Diet and water fuel performance
      Practical performance: Perform in three activities | Include a team and an individual one | Analyse how to improve

gcse-food:
  follows: AQA GCSE Food Preparation and Nutrition
  serves:
    - { level: 1/2, title: GCSE Food Preparation and Nutrition }
  modules:
    Nutrition and food science:
      Nutrients: Protein is for growth and repair | Fat and carbohydrate give energy | Vitamins and minerals are needed in small amounts
      Diet and health: The Eatwell Guide shows a balanced diet | Needs change with age | Poor diet raises the risk of disease
      Cooking and heat: Heat moves by conduction, convection and radiation | Cooking changes safety, flavour and texture | Boiling loses some vitamins
      How ingredients work: Starch thickens by gelatinisation | Heat coagulates protein | Raising agents add gas
    Safe and thoughtful cooking:
      Food spoilage and safety: Bacteria need warmth, moisture, food and time | Keep raw and cooked food apart | Chill and cook to safe temperatures
      Food choice: Cost, culture and ethics affect choice | Labels must show allergens | Sensory tests compare foods
      Where food comes from: Food is grown, reared or caught | Transport and waste affect the environment | Processing changes nutrition
      Preparing dishes: Use accurate knife and dough skills | Plan the order of work | Cook three dishes in three hours

gcse-drama:
  follows: AQA GCSE Drama
  serves:
    - { level: 1/2, title: GCSE Drama }
  modules:
    Understanding drama:
      Theatre roles and stages: Each theatre maker has a distinct job | Layouts include thrust, traverse and in the round | Stage left is the actor’s left
      The set play: Know its characters and context | Suggest how to stage an extract | Give reasons for each choice
      Design for the stage: Costume shows character and period | Set shows place | Light and sound create mood
      Reviewing a live production: Describe exact moments | Analyse the skills used | Judge their effect
    Making drama:
      Voice and movement: Vary pitch, pace and pause | Use gesture and posture | Distance shows relationships
      Devising: Start from a stimulus | Improvise and select | Rehearse and refine
      The devising log: Explain your aims | Record how the piece developed | Evaluate your own part
      Performing from a script: Prepare two extracts from one play | Interpret it faithfully | Sustain your role or design

gcse-music:
  follows: AQA GCSE Music
  serves:
    - { level: 1/2, title: GCSE Music }
  modules:
    Understanding music:
      Melody and harmony: Melodies move by step or leap | Keys are often major or minor | Cadences end phrases
      Rhythm and notation: A time signature gives the beats in a bar | Syncopation stresses weak beats | A key signature shows sharps or flats
      Texture, timbre and structure: Texture is how parts combine | Timbre is an instrument’s own sound | Forms include binary, ternary and verse-chorus
      Western classical music: Baroque music often has a continuo | Classical phrases are balanced | Later composers widened harmony and colour
      Popular and traditional music: Riffs and hooks drive pop | Blues often uses twelve bars | Technology shapes recorded sound
    Making music:
      Solo performance: Play or sing accurately | Control your tone | Shape the music expressively
      Ensemble performance: Keep in time and in tune | Listen for balance | Hold your own part
      Composing: Write one piece to a brief and one freely | Develop your ideas | Give a recording and a score or written account

gcse-media:
  follows: Eduqas GCSE Media Studies
  serves:
    - { level: 1/2, title: GCSE Media Studies }
  modules:
    Understanding the media:
      How media make meaning: Images, words and sound carry connotations | Genres have conventions | Narratives follow patterns
      How media represent people: Producers select what to show | Stereotypes simplify groups | Some groups are rarely shown
      Who makes the media: Large companies own many outlets | Funding comes from adverts, sales or a licence fee | Regulators set rules
      Who uses the media: Products target audiences | People seek information, identity, company and entertainment | They read one product in different ways
    Set products and production:
      Print media: Study adverts, posters, magazines and newspapers | Analyse layout and language | Compare older and newer products
      Television and radio: Camera work, editing and sound shape meaning | Programmes reflect their time | Public service broadcasters have duties
      Music video, games and online media: Artists build an image across platforms | Audiences take part | Products reach global markets
      Creating a media product: Follow a set brief | State your aims | Use your own images and words
