# Which sets in skills.yaml a subject takes. The first rule that fits is used.
# `title` is a pattern for the subject, and `sectors` are sector codes.

- title: ^(?!.*teach).*(english|esol|literacy).*\bread(ing)?\b(?!.*writ)
  sectors: [12, 14]
  upToLevel: 2
  skills: [Reading]
- title: ^(?!.*(teach|read)).*(english|esol|literacy).*(writ|spell|punctuat|grammar)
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
- title: ^music$|music(al)? (performance|literacy)|practical music|\b(singing|jazz|instrumental)\b|grade.*\bmusic\b(?! production)|\bmusic\b(?! production).*grade
  sectors: [9]
  upToLevel: 3
  skills: [Playing music, Reading and hearing music]
- title: communication.*grade|grade.*communication|public speaking|speaking in public
  sectors: [9, 12, 14]
  upToLevel: 3
  skills: [Speaking and listening, Performing]
- title: ^(?!.*(teach|production)).*(\b(acting|drama|verse|shakespeare|speech|mim(e|ing)|perform(ing|ance) arts)\b|perform.*grade)
  sectors: [9, 14]
  upToLevel: 3
  skills: [Acting and speaking, Performing]

- title: digital (functional )?(skills|literacy)|^digital$|\bIC?T users?\b|^(using )?IC?T( skills)?$|(internet|online) safety
  sectors: [6, 14]
  upToLevel: 2
  skills: [Using devices, Being online]
- title: personal (financ|money)|money management|managing.* money|financial (capability|literacy|education)
  upToLevel: 2
  skills: [Managing your money]
- title: ^(foundation |higher |extended )?project( qualification)?$|(study|research|academic) skills
  sectors: [14]
  upToLevel: 3
  skills: [Doing a project]
- title: independen(t living|ce)|living independently|life (and living )?skills|skills for living|preparation for adulthood|^personal progress$
  sectors: [14]
  upToLevel: 2
  skills: [Living independently, Wellbeing and relationships]
- title: (employability|employment|work ?skills|work (preparation|read|related|experience)|for work(ing life)?\b|career|job search|world of work)(?!.* in )
  sectors: [14]
  upToLevel: 3
  skills: [Finding work, Doing well at work]
- title: personal.*(development|growth|effectiveness|skills|learning)|well.?being|self.development|^progression$|healthy (relationships|living)|resilience|confidence
  sectors: [14]
  upToLevel: 3
  skills: [Personal development, Wellbeing and relationships]
