- title: Laboratory technician
  otherTitles: [Lab technician, Science technician]
  sector: 2
  level: 3
  about: Prepares and runs tests, and looks after laboratory equipment.
  wayIn: Take science A levels, an applied science course or an apprenticeship.
  skills: [Working scientifically, Chemistry, Health and safety]

- title: Statistician
  sector: 2
  level: 6
  about: Designs studies and uses data to answer questions.
  wayIn: You usually need a degree with plenty of maths.
  skills: [Statistics, Analysing data, Advanced maths]

- title: Museum assistant
  otherTitles: [Heritage assistant, Gallery assistant]
  sector: 10
  level: 3
  about: Welcomes visitors and helps them to understand a collection.
  wayIn: Volunteering is a common first step. There are also apprenticeships.
  skills: [Thinking like a historian, Serving customers]

- title: Social researcher
  otherTitles: [Research officer]
  sector: 11
  level: 6
  about: Studies how people live, to inform services and policy.
  wayIn: You usually need a social science degree.
  skills: [Society, Statistics, Doing a project]

- title: Economist
  sector: 11
  level: 6
  about: Uses data and theory to advise on money and policy.
  wayIn: You need an economics degree or a degree apprenticeship.
  skills: [Economics, Statistics, Analysing data]

- title: Interpreter
  otherTitles: [Translator]
  sector: 12
  level: 6
  about: Carries meaning between people who use different languages.
  wayIn: You need two fluent languages, and usually an interpreting qualification.
  skills: [Interpreting, Understanding another language, Using another language]
