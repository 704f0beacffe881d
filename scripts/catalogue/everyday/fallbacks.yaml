# For a subject whose words match no occupation well. The format is that of subjects.yaml.
# A rule gives our own sets of `skills`, or the published `jobs` that the subject trains for.

# Health and care
- { title: end of life|palliative, skills: [End of life care, Person-centred care] }
- { title: medication|handling of medicines, sectors: [1], upToLevel: 3, skills: [Handling medicines] }
- { title: infection, upToLevel: 3, skills: [Infection control] }
- title: diabetes|stroke aware|cancer support|common (health|childhood|illness)
  sectors: [1]
  upToLevel: 3
  skills: [Long-term conditions]
- title: (substance|alcohol) misuse|misuse of substances|(alcohol|drugs?)\b.*awareness
  sectors: [1, 14]
  skills: [Drugs and alcohol]
- title: mental health|suicide|self-harm|psychological trauma
  sectors: [1, 14]
  upToLevel: 2
  skills: [Mental health, Helping conversations]
- { title: counselling|cognitive behavioural therap, sectors: [1], jobs: [Psychotherapist] }
- title: listening skills|helping skills|befriending|difficult conversations
  sectors: [1]
  skills: [Helping conversations, Speaking and listening]
- title: ^(?!.*(sport|dance|assess)).*mentoring
  sectors: [1, 13, 14, 15]
  skills: [Mentoring, Helping conversations]
- { title: manual handling|moving and handling|assisting and moving, skills: [Moving and handling] }
- { title: extremism|prevent duty|principles of prevent$|^prevent and, skills: [Preventing extremism] }
- { title: behaviour that challenges|(challenging|distressed) behaviour, upToLevel: 3, skills: [Behaviour that challenges] }
- { title: lgbt|diverse society|diversity and good|inclusive environment, skills: [Equality and inclusion] }
- { title: dyslexia|specific learning diff, upToLevel: 3, skills: [Learning differences, Supporting learners] }
- { title: safeguarding|county lines|bullying, upToLevel: 3, skills: [Safeguarding, Helping conversations] }
- { title: early years educator|young people.s workforce, jobs: [Early years educator] }
- title: caring for children|^childcare|childhood studies|home based childcare|neuroscience in early|children.*speech, language
  upToLevel: 3
  skills: [Child development, Caring for children]
- title: care of the elderly|personal care needs|care planning|activity provision in care
  upToLevel: 3
  skills: [Person-centred care, Safe practice in care]
- title: anatomy|human (biology|sciences)|(health|medical|biomedical) (bio)?science|^(medicine|radiography)|medical professions|further study in health$
  sectors: [1, 2, 14]
  upToLevel: 4
  skills: [The human body, Working scientifically]
- title: midwifery|^health( - TP)?$|further study in health, social
  upToLevel: 3
  skills: [The human body, Person-centred care]
- title: uniformed (protective )?services|^public services|military service
  upToLevel: 3
  skills: [Uniformed services]
- { title: sports? massage, jobs: [Massage therapist] }
- { title: aromatherapy, jobs: [Aromatherapist] }
- { title: ^complementary therap|^reflexology, jobs: [Wellbeing and holistic therapist] }

# Hair and beauty
- { title: laser|pulsed light|tattoo removal, sectors: [1, 7], skills: [Laser and light, Advanced skin treatments] }
- title: aesthetic|micro-?(pigment|blad|needl)|skin (needl|peel|rejuv|stud|assess)|blemish|dermaplan|pigmentation|advanced skin
  sectors: [1, 7]
  skills: [Advanced skin treatments, Salon practice]
- { title: waxing|epilation|threading|sugaring, sectors: [7], skills: [Hair removal, Salon practice] }
- { title: eyelash|eyebrow, sectors: [7], skills: [Lashes and brows, Salon practice] }
- { title: facial(?! anatomy)|skin ?care, sectors: [7], skills: [Facial skincare, Salon practice] }
- { title: 'make[ -]?up', sectors: [7, 9], jobs: [Make-up artist] }
- { title: \bnail|gel polish, sectors: [7], jobs: [Nail services technician, Manicurist] }
- { title: massage|spa therapy|^body (therapy )?treatments, sectors: [1, 7], jobs: [Massage therapist] }
- { title: \bmen's hair$|shaving, sectors: [7], skills: [Barbering, Salon practice] }
- { title: hairdressing$|cutting and styling, sectors: [7], jobs: [Hairdressing professional, Hairdresser] }
- { title: salon (business|management), jobs: [Beauty salon manager] }
- { title: beauty (industry|sector), upToLevel: 2, skills: [Beauty treatments, Salon practice] }

# Sport and healthy living
- { title: \be-?sports, skills: [Esports] }
- { title: yoga|pilates|mindbody, sectors: [8], skills: [Coaching exercise, Adapting exercise] }
- title: (exercise|physical activity|training|clients).*(natal|older|ageing|conditions|back pain|obes|diabet|adolescents)|(corrective exercise|exercise referral)
  sectors: [8]
  skills: [Adapting exercise, Coaching exercise]
- title: healthy (living|eating|diet|weight|lifestyle)|balanced diet|sleep on health|health champions|(health|exercise|diet),? and nutrition|^(understanding |advanced )?nutrition|personal health
  sectors: [1, 7, 8, 14]
  upToLevel: 4
  skills: [Healthy living]
- { title: personal training, jobs: [Personal trainer] }
- title: strength and conditioning|weight ?lifting|(circuit|suspension training) sessions|group training|gym based|fitness and (physical|exercise)|exercise science|sports science|^health and fitness
  sectors: [2, 8]
  skills: [Exercise and the body, Coaching exercise]
- { title: lifeguard, jobs: [Life guard] }
- title: (lowland|moorland|expedition) leadership|rock climbing|paddlesport|outdoor (activit|adventure)
  sectors: [8]
  skills: [Leading outdoors]
- { title: \bcoach|sports? (leader|activit)|activity leadership|(assisting|in) sport( and physical|$), sectors: [8], upToLevel: 3, skills: [Coaching sport] }
- { title: '^sports?( studies)?$', upToLevel: 3, skills: [Exercise and the body, Coaching sport] }

# Food, hospitality and other services
- { title: haccp|managing food safety, skills: [Controlling food hazards, Food hygiene] }
- { title: food allergen, skills: [Food hygiene, Controlling food hazards] }
- { title: personal licence|designated premises, skills: [Selling alcohol] }
- { title: patisserie|cake decorat, jobs: [Pastry chef, Pastry maker] }
- { title: \bbaking, jobs: [Baker] }
- { title: meat and poultry industry, jobs: [Butcher] }
- { title: food preparation and nutrition|healthier cooking, skills: [Cooking, Healthy living, Food hygiene] }
- { title: culinary|cookery|cooking, upToLevel: 3, skills: [Cooking, Food hygiene] }
- { title: front (office|of house), sectors: [7], jobs: [Hospitality establishment receptionist] }
- { title: housekeeping|cleaning (and support|skills), upToLevel: 2, skills: [Cleaning, Health and safety] }
- { title: customer service, upToLevel: 3, jobs: [Customer service practitioner] }
- { title: (food|beverage|bar) service, upToLevel: 2, skills: [Food and drink service, Serving customers] }
- title: hospitality.*tourism
  upToLevel: 3
  skills: [Food and drink service, Travel and tourism, Serving customers]
- { title: hospitality|catering, upToLevel: 2, skills: [Food and drink service, Cooking, Food hygiene] }
- { title: tourism|resort rep|fares and ticketing, upToLevel: 3, skills: [Travel and tourism, Serving customers] }
- { title: in retail$, upToLevel: 2, skills: [Shop work, Serving customers] }
- { title: fork.?lift, jobs: [Forklift operator] }
- { title: warehousing|(express|transport and) logistics, upToLevel: 2, skills: [Warehouse work, Health and safety] }
- { title: supply chain logistics, jobs: [International freight forwarding specialist] }
- { title: taxi and private hire, jobs: [Taxi driver] }
- { title: goods by road, upToLevel: 2, skills: [Professional driving, Health and safety] }

# Land and animals
- { title: chainsaw|felling|blown trees, skills: [Using chainsaws] }
- { title: pesticide|sheep dip|aluminium phosphide, skills: [Using pesticides] }
- title: safe (use|operation) of|tractor driving|forest machine|pole pruner|multi-tool|control machinery
  sectors: [3]
  skills: [Operating machinery]
- { title: ^(?!.*(coach|therapy)).*(horse|\bgroom with|saddle and bridle), sectors: [3], jobs: [Equine groom] }
- { title: yard manager, sectors: [3], jobs: [Equine yard manager] }
- { title: animal nursing|patient care, sectors: [3], skills: [Veterinary support, Animal care] }
- { title: horticulture.*animal care|animal care.*horticulture, upToLevel: 2, skills: [Growing plants, Animal care] }
- { title: (animal|feline|canine day) care|zoo and aquarium, jobs: [Animal care and welfare assistant] }
- { title: garden planning|planting design, jobs: [Landscape gardener] }
- { title: wildlife management, jobs: [Game keeper] }
- { title: environmental (and )?conservation, skills: [Looking after land, The environment] }
- { title: recycling, jobs: [Recycling worker] }
- title: sustainability|climate|carbon awareness|environmental (issue|science|systems|awareness)|after the environment|pollution
  sectors: [2, 3, 14]
  upToLevel: 3
  skills: [The environment]

# Engineering and construction
- { title: confined spaces, skills: [Confined spaces] }
- { title: electric\w*( and |/)hybrid|electrically propelled, skills: [Electric vehicles, Vehicle repair] }
- { title: ^vehicle fitting, jobs: [Tyre fitter, Autocare technician] }
- { title: ^engineering$, upToLevel: 3, skills: [Engineering workshop, Engineering design] }
- { title: ^maintenance$, sectors: [4], skills: [Maintaining machines, Engineering workshop] }
- { title: '^manufacturing( \(|$)', upToLevel: 3, skills: [Improving quality, Engineering workshop] }
- { title: ^cycle (maint|mech), jobs: [Bicycle mechanic] }
- { title: ^MOT testing|motorsport|periodic vehicle, jobs: [Vehicle technician] }
- { title: welding, jobs: [Welder] }
- { title: jewellery, jobs: [Jeweller] }
- { title: ^design (and |& )?technology, upToLevel: 3, skills: [Designing products] }
- { title: joinery|carpentry|timber doorsets|wood occupations, sectors: [5], jobs: [Carpentry and joinery, Carpenter] }
- { title: dry lining, jobs: [Interior systems installer] }
- { title: external render|plaster, sectors: [5], jobs: [Plasterer] }
- { title: masonry, sectors: [5], jobs: [Stonemason] }
- { title: floorcovering, jobs: [Resilient floor layer, Carpet fitter] }
- { title: roadbuilding, jobs: [Road construction worker] }
- { title: accessing operations and rigging, jobs: [Construction scaffolder] }
- { title: slinger, jobs: [Rigger] }
- { title: erecting steelwork, jobs: [Structural ironworker] }
- { title: (land|directional) drilling, jobs: [Drill operator] }
- { title: licensed asbestos, jobs: [Asbestos abatement worker] }
- { title: ^(?!pool).*plant operations, sectors: [4, 5], jobs: [Construction plant operative] }
- { title: repair and refurbishment, sectors: [5], jobs: [Property maintenance operative] }
- { title: work supervision, sectors: [5], jobs: [Construction general supervisor] }
- { title: contracting operations management, jobs: [Construction manager] }
- { title: site inspection, sectors: [5], jobs: [Building inspector] }
- { title: building information modelling, jobs: [Digital engineering technician] }
- { title: solar photovoltaic, jobs: [Solar energy technician] }
- { title: refrigeration systems, jobs: [Refrigeration air condition and heat pump technician] }
- { title: gas utilisation, jobs: [Gas service technician] }
- title: electrotechnical|electrical installations|panel wiring|vehicle charging equipment
  jobs: [Installation and maintenance electrician, Electrician]
- { title: retrofit|energy assessment|^energy efficiency and|green deal, skills: [Energy in buildings] }
- { title: abrasive wheel, skills: [Operating machinery] }
- { title: coshh|ladders, upToLevel: 2, skills: [Workplace hazards, Health and safety] }
- title: construct\w+ and (maintaining )?(the built|building)|building crafts|construction (careers|industries)|^built environment$
  upToLevel: 3
  skills: [Working on site, Health and safety]

# Digital
- { title: \bgames?\b, sectors: [6, 9], upToLevel: 4, skills: [Making games, Programming] }
- { title: cyber|information security|cryptography, upToLevel: 4, skills: [Cyber security, Computer systems] }
- title: digital (marketing|promotion)|social media (for|marketing)|through social media|offline marketing|market your
  upToLevel: 4
  jobs: [Multi-channel marketer]
- { title: user experience, jobs: [User interface designer] }
- title: programming|\bcod(ing|er)\b|(app|application|software) development|web(site)? design|software languages
  sectors: [6]
  upToLevel: 4
  skills: [Programming, Building software]
- { title: data analysts, jobs: [Data analyst] }
- title: computing|computer science|information (and creative )?technology
  sectors: [6, 14]
  skills: [Programming, Computer systems]
- { title: \bIT users?\b|\bITQ\b, upToLevel: 3, skills: [Using devices, Working with information, Being online] }
- { title: digital technology industries, upToLevel: 2, skills: [Using devices, Being online] }
- { title: digital transaction, skills: [Being online, Using devices] }

# Arts and media
- title: (dance|music|theatre|arts|vocal) (teaching|educat)
  sectors: [9, 13]
  skills: [Teaching performers, Teaching a group]
- { title: ballet|theatre dance, sectors: [9], skills: [Dance technique, Performing] }
- { title: rock and pop, skills: [Playing music, Reading and hearing music] }
- { title: 'music industry|^music, perform', upToLevel: 3, skills: [Playing music, Music production] }
- { title: reading aloud|public speaking|examinations? in speech, skills: [Speaking and listening, Performing] }
- title: ^perform(ance|ing)( skills)?$|^performing (and|&) production|speech and drama|musical theatre
  sectors: [9]
  skills: [Acting and speaking, Performing]
- { title: (film|media) studies|^(film|media)$, upToLevel: 3, skills: [Studying film and media, Photography and film] }
- { title: '^(fashion|textiles)( - |$)', upToLevel: 3, skills: [Sewing and textiles] }
- title: (digital|interactive|creative) media|film and television|digital and creative|creative and digital
  upToLevel: 3
  skills: [Photography and film, Graphic design]
- { title: graphic design|digital graphics, upToLevel: 3, skills: [Graphic design, Art and design] }
- title: art, design|visual arts?$|applied art|creative arts and|creative and design|^creative (industries|practitioners|techniques in [23]D)|^drawing$|(painting|drawing|mixed media) techniques|life drawing
  upToLevel: 5
  skills: [Art and design, Graphic design]

# Academic subjects and teaching
- { title: forensic, sectors: [2], upToLevel: 3, skills: [Forensic science, Working scientifically] }
- { title: criminology|criminal justice, upToLevel: 3, skills: [Criminology, Writing an essay] }
- { title: politics, upToLevel: 3, skills: [Politics, Writing an essay] }
- { title: geology, upToLevel: 3, skills: [Geology, Working scientifically] }
- { title: ^algebra|additional maths, upToLevel: 3, skills: [Algebra, Geometry] }
- { title: applied statistics, upToLevel: 3, skills: [Handling data, Statistics] }
- { title: ^physical (and engineering )?science, upToLevel: 3, skills: [Physics, Chemistry, Working scientifically] }
- title: applied science|(integrated|further|bio\w+) science|^science (today|and math)|study in science
  upToLevel: 3
  skills: [Working scientifically, Living things, Chemistry, Physics]
- { title: \blatin\b|classical (greek|languages)|biblical hebrew, sectors: [12], skills: [Ancient languages] }
- { title: ^english language$, upToLevel: 3, skills: [Studying language, Writing an essay] }
- { title: '^english( studies)?$', upToLevel: 3, skills: [Studying language, Studying literature] }
- { title: interpreting|sign language translation, sectors: [12], skills: [Interpreting, Speaking and listening] }
- { title: sign language, upToLevel: 3, skills: [Signing, Everyday signing] }
- title: ^language (B|ab initio)|^modern languages
  skills: [Understanding another language, Using another language]
- { title: and history$|^(integrated )?humanities$, upToLevel: 3, skills: [Thinking like a historian, Writing an essay] }
- { title: study in social science, upToLevel: 3, skills: [Society, Writing an essay] }
- { title: teaching english|english language teaching, skills: [Teaching English, Teaching a group] }
- { title: '^education(al studies| and|$)', upToLevel: 3, skills: [Child development, Supporting learners] }
- { title: support work in schools|practitioner in schools, jobs: [Teaching assistant] }

# Business, life and work
- { title: trade union|\bunion (learning|development)|^TUC, skills: [Representing workers] }
- { title: ^accounting$, upToLevel: 3, skills: [Bookkeeping, Accounting] }
- title: enterpris(e|ing)|(set|setting) up .*business|starting your business|^business studies
  sectors: [14, 15]
  upToLevel: 5
  skills: [Starting a business, Marketing]
- { title: \bsales\b|^selling|buyer behaviour, sectors: [14, 15], upToLevel: 3, skills: [Selling, Serving customers] }
- { title: business administration|^skills for business$, upToLevel: 2, skills: [Office work, Working with information] }
- { title: british values|citizenship|modern britain|working in the UK, upToLevel: 2, skills: [Citizenship] }
- { title: '^(community )?volunteering$', upToLevel: 3, skills: [Volunteering, Doing well at work] }
- { title: ^preparing to learn|induction to (college|a learning), skills: [Personal development, Doing a project] }
- { title: ^speaking and listening, upToLevel: 2, skills: [Speaking and listening] }
- title: \bCV\b|occupational studies|(for|to) the workplace$|employ(ability|ment) skills|applying for opp
  upToLevel: 2
  skills: [Finding work, Doing well at work]
- title: teamwork|team member skills|(enabling|securing) progression|personal (goals|potential)|character education
  upToLevel: 2
  skills: [Personal development, Doing well at work]
- title: stress management|emotional (awareness|resilience|wellbeing)|positive relationships|relationships, sex|approaches to wellbeing|assertive
  upToLevel: 3
  skills: [Wellbeing and relationships, Personal development]
- { title: (personal|reflective) project|higher education studies, upToLevel: 3, skills: [Doing a project] }
