- title: Team leader
  otherTitles: [Supervisor, Shift leader, First line manager]
  sector: 15
  level: 3
  about: Organises a team's daily work and helps each person to do well.
  wayIn: Most are promoted from within a team. There is also an apprenticeship.
  skills: [Leading people, Managing projects]

- title: Operations manager
  otherTitles: [General manager, Department manager]
  sector: 15
  level: 5
  about: Runs a part of a business, with its people and budget.
  wayIn: Most have led a team first. A management qualification helps.
  skills: [Managing an organisation, Leading people, Improving quality]

- title: Project manager
  otherTitles: [Project coordinator]
  sector: 15
  level: 4
  about: Plans a piece of work and leads it to the end.
  wayIn: Start in project support, or move across from another job.
  skills: [Managing projects, Leading people, Working with information]

- title: Administrator
  otherTitles: [Admin assistant, Office assistant, Secretary]
  sector: 15
  level: 3
  about: Keeps an office's records, meetings and messages in order.
  wayIn: Apply with good English and computer skills, or take an apprenticeship.
  skills: [Office work, Working with information]

- title: Receptionist
  otherTitles: [Front desk assistant]
  sector: 15
  level: 2
  about: Welcomes visitors, answers calls and books appointments.
  wayIn: You can apply directly. Experience with customers helps.
  skills: [Office work, Serving customers]

- title: Customer service adviser
  otherTitles: [Call centre agent]
  sector: 15
  level: 2
  about: Answers customers' questions and solves their problems.
  wayIn: You can apply directly or take an apprenticeship.
  skills: [Serving customers, Doing well at work, Working with information]

- title: Bookkeeper
  otherTitles: [Accounts assistant]
  sector: 15
  level: 2
  about: Records the money that a business receives and spends.
  wayIn: Take a bookkeeping certificate or an apprenticeship.
  skills: [Bookkeeping, Working with information]

- title: Accountant
  otherTitles: [Accounting technician]
  sector: 15
  level: 4
  about: Prepares accounts and advises on tax and costs.
  wayIn: You take professional exams, usually while you work.
  skills: [Accounting, Bookkeeping, Working with information]

- title: Human resources officer
  otherTitles: [HR adviser, HR assistant]
  sector: 15
  level: 3
  about: Helps an employer to hire, support and keep its staff.
  wayIn: Many start in administration, then take a professional qualification.
  skills: [People management, Office work]

- title: Marketing executive
  otherTitles: [Digital marketer, Social media manager]
  sector: 15
  level: 4
  about: Plans and runs campaigns that win customers.
  wayIn: A degree, an apprenticeship or examples of your own work can lead in.
  skills: [Marketing, Analysing data]

- title: Sales representative
  otherTitles: [Sales executive, Account manager]
  sector: 15
  level: 4
  about: Finds customers and agrees sales with them.
  wayIn: You can apply directly. Experience with customers helps.
  skills: [Selling, Serving customers]

- title: Paralegal
  otherTitles: [Legal assistant]
  sector: 15
  level: 3
  about: Researches cases and prepares documents for lawyers.
  wayIn: Take a law course or an apprenticeship.
  skills: [Law, Office work]

- title: Software developer
  otherTitles: [Programmer, Software engineer, Coder]
  sector: 6
  level: 4
  about: Designs, writes and tests software.
  wayIn: A degree, an apprenticeship or projects of your own can lead in.
  skills: [Programming, Building software]

- title: Web developer
  otherTitles: [Front-end developer, Web designer]
  sector: 6
  level: 4
  about: Builds and maintains websites.
  wayIn: Employers look for sites that you have built, with or without a degree.
  skills: [Building software, Programming, Graphic design]

- title: IT support technician
  otherTitles: [Help desk analyst, IT technician]
  sector: 6
  level: 3
  about: Sets up computers and solves users' problems.
  wayIn: Take a college course or an apprenticeship in IT.
  skills: [Computer systems, Cyber security, Serving customers]

- title: Cyber security analyst
  otherTitles: [Information security analyst]
  sector: 6
  level: 4
  about: Watches for attacks and protects an organisation's systems.
  wayIn: Many move across from IT support. There are also degrees and apprenticeships.
  skills: [Cyber security, Computer systems]

- title: Data analyst
  otherTitles: [Business intelligence analyst]
  sector: 6
  level: 4
  about: Turns data into findings that people can act on.
  wayIn: A degree, an apprenticeship or office work with data can lead in.
  skills: [Analysing data, Statistics, Working with information]

- title: Graphic designer
  otherTitles: [Designer]
  sector: 9
  level: 4
  about: Creates the look of brands, print and screens.
  wayIn: You need a portfolio. Most designers take an art and design course.
  skills: [Graphic design, Art and design]

- title: Photographer
  otherTitles: [Videographer]
  sector: 9
  level: 4
  about: Takes and edits pictures for clients.
  wayIn: You need a portfolio. Many start as an assistant.
  skills: [Photography and film, Art and design]

- title: Journalist
  otherTitles: [Reporter]
  sector: 9
  level: 5
  about: Finds, checks and tells news stories.
  wayIn: Take a journalism diploma, degree or apprenticeship.
  skills: [Journalism and media, Photography and film]

- title: Actor
  otherTitles: [Performer]
  sector: 9
  about: Plays characters on stage, on screen or in audio.
  wayIn: Most actors train, then audition for each part.
  skills: [Acting and speaking, Performing]

- title: Sound engineer
  otherTitles: [Music producer]
  sector: 9
  level: 4
  about: Records and mixes sound in studios and at events.
  wayIn: Take a music technology course, and build experience at live events.
  skills: [Music production, Reading and hearing music]
