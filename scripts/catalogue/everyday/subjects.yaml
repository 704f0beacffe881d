# Which sets in skills/ a subject takes. The first rule that fits is used.
# `title` is a pattern for the subject, and `sectors` are sector codes.

- title: ^(?!.*teach).*(english|esol|literacy).*\bread(ing)?\b(?!.*writ)|^reading\b(?!.*writ)
  sectors: [12, 14]
  upToLevel: 2
  skills: [Reading]
- title: ^(?!.*(teach|read)).*(english|esol|literacy).*(writ|spell|punctuat|grammar)|^writing\b
  sectors: [12, 14]
  upToLevel: 2
  skills: [Writing]
- title: ^(?!.*(teach|read)).*(english|esol).*(speak|listen|discuss)|spoken english|^(oral |effective )?communication( skills)?$|^speech\b
  sectors: [12, 14]
  upToLevel: 3
  skills: [Speaking and listening]
- title: ^(?!.*(teach|literature|digital|financial|carbon)).*\b(english|esol|literacy)\b|(essential|key) skills.* communication$
  sectors: [12, 14]
  upToLevel: 2
  skills: [Speaking and listening, Reading, Writing]

- title: \b(fractions?|decimals?|percentages?|ratio)\b
  sectors: [2, 14]
  upToLevel: 2
  skills: [Parts of a whole]
- title: \b(measures?|shapes?)\b|math.*\b(money|time)\b
  sectors: [2, 14]
  upToLevel: 2
  skills: [Measures and shape]
- title: handling data|data handling|probability|math.*\b(data|statistics)\b
  sectors: [2, 14]
  upToLevel: 2
  skills: [Handling data]
- title: ^number\b|math.*\b(numbers?|addition|multiplication)\b
  sectors: [2, 14]
  upToLevel: 1
  skills: [Whole numbers]
- title: \b(math|numeracy|of number)
  sectors: [2, 14]
  upToLevel: 0
  skills: [Whole numbers, Measures and shape]
- title: \b(math|numeracy|number\b)
  sectors: [2, 14]
  upToLevel: 2
  skills: [Whole numbers, Parts of a whole, Measures and shape, Handling data]

- title: ^(?!.*(teach|interpret|translat|classical|biblical)).*\b(french|german|spanish|italian|chinese|mandarin|japanese|arabic|russian|polish|portuguese|turkish|urdu|bengali|gujarati|p[au]njabi|persian|greek|hebrew|irish|welsh|cornish|dutch|modern languages?|foreign languages?|language acquisition)\b
  sectors: [12, 14]
  upToLevel: 3
  skills: [Understanding another language, Using another language]

- title: theory of music|music theory
  upToLevel: 3
  skills: [Reading and hearing music]
- title: musical theatre
  sectors: [9]
  upToLevel: 3
  skills: [Acting and speaking, Playing music, Performing]
- title: ^(?!.*(teach|leader)).*\b(danc(e|ing)|ballet|tap|ballroom|modern theatre)\b
  sectors: [9]
  upToLevel: 3
  skills: [Dance technique, Performing]
- title: ^music(al development)?$|music practitioners|music(al)? (performance|literacy)|practical music|\b(singing|jazz|instrumental)\b|grade.*\bmusic\b(?! production)|\bmusic\b(?! production).*grade
  sectors: [9]
  upToLevel: 3
  skills: [Playing music, Reading and hearing music]
- title: communication.*grade|grade.*communication|public speaking|speaking in public|^speech \(grade
  sectors: [9, 12, 14]
  upToLevel: 3
  skills: [Speaking and listening, Performing]
- title: ^(?!.*(teach|production)).*(\b(acting|drama|verse|shakespeare|speech|mim(e|ing)|perform(ing|ance) arts)\b|perform.*grade)
  sectors: [9, 14]
  upToLevel: 3
  skills: [Acting and speaking, Performing]

- title: digital (functional )?(skills|literacy)|^digital$|\bIC?T users?\b|^(using )?IC?T( skills)?$|(internet|online) safety|safe online|\be-safety
  sectors: [6, 14]
  upToLevel: 2
  skills: [Using devices, Being online]
- title: personal (financ|money)|money management|managing.* (money|own financ)|financial (capability|literacy|education)
  upToLevel: 2
  skills: [Managing your money]
- title: ^(foundation |higher |extended )?(project|essay)( qualification)?$|(study|research|academic) skills
  sectors: [14]
  upToLevel: 3
  skills: [Doing a project]
- title: independen(t living|ce)|living independently|life (and living )?skills|skills for living|preparation for adulthood|^personal progress$
  sectors: [14]
  upToLevel: 2
  skills: [Living independently, Wellbeing and relationships]
- title: (employability|employment|work ?skills|work (preparation|read|related|experience)|for work(ing life)?\b|career|job search|world of work|vocational stud(y|ies)$)(?!.* in )
  sectors: [14]
  upToLevel: 3
  skills: [Finding work, Doing well at work]
- title: healthy living|physical health
  sectors: [14]
  upToLevel: 2
  skills: [Healthy living, Wellbeing and relationships]
- title: personal.*(development|growth|effectiveness|skills|learning|education)|well.?being|self.development|^progression$|healthy relationships|resilience|confidence
  sectors: [14]
  upToLevel: 3
  skills: [Personal development, Wellbeing and relationships]

- title: ^statist
  sectors: [2]
  upToLevel: 3
  skills: [Handling data, Statistics]
- title: core math|mathematical studies|math.* in context|quantitative
  sectors: [2, 14]
  upToLevel: 3
  skills: [Parts of a whole, Statistics, Managing your money]
- title: ^further math
  sectors: [2]
  upToLevel: 3
  skills: [Advanced maths, Further maths]
- title: ^((additional|pure) )?math
  sectors: [2]
  upToLevel: 3
  skills: [Algebra, Advanced maths, Statistics]
- title: ^(human )?biolog
  sectors: [2]
  upToLevel: 3
  skills: [Living things, Working scientifically]
- title: ^chemistry
  sectors: [2]
  upToLevel: 3
  skills: [Chemistry, Working scientifically]
- title: ^physics
  sectors: [2]
  upToLevel: 3
  skills: [Physics, Working scientifically]
- title: ^((principles|application) of )?((applied|combined|additional|general|natural) )?sciences?\b(?! (and|&))
  sectors: [2]
  upToLevel: 3
  skills: [Working scientifically, Living things, Chemistry, Physics]
- title: ^((ancient|modern) )?history$|^classical civilisation|^humanities$
  sectors: [10, 12]
  upToLevel: 3
  skills: [Thinking like a historian, Writing an essay]
- title: religio|philosophy|theology
  sectors: [10]
  upToLevel: 3
  skills: [Beliefs and ethics, Philosophy of religion, Writing an essay]
- title: ^(applied )?psychology
  upToLevel: 3
  skills: [Psychology, Areas of psychology, Writing an essay]
- title: ^sociology|social sciences?\b
  sectors: [11, 12]
  upToLevel: 3
  skills: [Society, Areas of sociology, Writing an essay]
- title: ^economics
  upToLevel: 3
  skills: [Economics, Writing an essay]
- title: ^geography
  upToLevel: 3
  skills: [Geography, Handling data]
- title: literature
  sectors: [12]
  upToLevel: 3
  skills: [Studying literature, Writing an essay]
- title: ^(applied )?law\b
  sectors: [15]
  upToLevel: 3
  skills: [Law, Writing an essay]
- title: ^comput(ing|er science)$
  sectors: [6]
  upToLevel: 3
  skills: [Programming, Computer systems]
- title: ^physical education
  sectors: [8]
  upToLevel: 3
  skills: [Exercise and the body, Coaching exercise]
- title: ^british sign language$
  upToLevel: 2
  skills: [Signing, Everyday signing]
- title: ^(community|public service) interpreting
  upToLevel: 6
  skills: [Interpreting, Using another language]
- title: ^art (and|&) design|^(the|creative) arts$
  sectors: [9]
  upToLevel: 3
  skills: [Art and design, Graphic design]
- title: ^creative (digital )?i?media( production)?( (and|&) technology)?$
  sectors: [9]
  upToLevel: 3
  skills: [Photography and film, Journalism and media]
- title: music (technology|production)
  sectors: [9]
  upToLevel: 3
  skills: [Music production, Reading and hearing music]

- title: mental health (awareness|first aid)|(awareness of|understanding|first aid for) mental health
  upToLevel: 3
  skills: [Mental health, Helping conversations]
- title: ^(?!.*(animal|canine|dog|equine|pet|teach|train|mental)).*first aid|basic life support
  upToLevel: 3
  skills: [First aid, Treating injury and illness]
- title: ^((principles of|introduction to|occupational|workplace|construction) )?health (and|&) safety\b
  upToLevel: 2
  skills: [Health and safety, Workplace hazards]
- title: ^(introduction to )?counselling( (skills|concepts|studies))?$
  upToLevel: 3
  skills: [Helping conversations, Mental health]
- title: dementia
  sectors: [1]
  upToLevel: 3
  skills: [Dementia care, Person-centred care]
- title: \bautis
  upToLevel: 3
  skills: [Understanding autism]
- title: equality,? (and |& )?diversity
  upToLevel: 3
  skills: [Equality and inclusion]
- title: safeguarding
  sectors: [1, 13, 14]
  upToLevel: 3
  skills: [Safeguarding, Helping conversations]
- title: ^assessing (vocational|competence)|(quality assurance|practices?) of assessment
  sectors: [13]
  upToLevel: 4
  skills: [Assessing learners, Assuring quality]
- title: ^education and training$
  sectors: [13]
  upToLevel: 5
  skills: [Teaching a group, Assessing learners]
- title: door supervis|spectator safety|stewarding|security (officers|guard)
  upToLevel: 3
  skills: [Protecting the public, Health and safety]
- title: ^instructing|\b(gym|fitness|exercise) instruct(?!.*personal train)
  sectors: [8]
  upToLevel: 3
  skills: [Exercise and the body, Coaching exercise]
- title: ^(?!.*(image|theme)).*hair (and|&) beauty
  upToLevel: 1
  skills: [Salon practice, Hairdressing, Beauty treatments]
- title: ^(?!.*haccp).*food (safety|hygiene)
  upToLevel: 2
  skills: [Food hygiene, Clean food premises]
- title: ^((introduction to|basic|practical) )?construction( (skills|operations|multi.?skills|industry))?$
  sectors: [5, 14]
  upToLevel: 2
  skills: [Working on site, Health and safety]
- title: ^(applied )?business( studies)?$|^(business (and )?)?enterprise|self.?employment|business start|entrepreneur
  sectors: [14, 15]
  upToLevel: 3
  skills: [Starting a business, Marketing]
- title: ^(IC?T|information technology)$
  sectors: [6]
  upToLevel: 3
  skills: [Computer systems, Programming]
