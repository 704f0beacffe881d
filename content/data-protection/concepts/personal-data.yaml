label: Recognise personal data
summary: Know what personal data is, which kinds need extra care and who is responsible for it.
builds: [protect-data, confidentiality]
related: [principles, handling]
glossary:
  - word: Personal data
    meaning: Information about a living person who can be identified.
  - word: Special category data
    meaning: Sensitive kinds of personal data, such as health or religion, that have extra protection.
  - word: Processing
    meaning: Doing anything with personal data, including looking at it or storing it.
  - word: Data subject
    meaning: The person that the data is about.
  - word: Controller
    meaning: The organisation that decides why and how personal data is used.
  - word: Processor
    meaning: A separate organisation that handles data on a controller's instructions.
  - word: ICO
    meaning: The UK's data protection regulator. The 2025 Act replaces it with the Information Commission, which has the same job.
  - word: UK GDPR
    meaning: The UK General Data Protection Regulation, the main data protection law.
  - word: DPO
    meaning: Data protection officer. The person who advises an organisation on data protection, and checks that it follows the law.
  - word: Anonymised
    meaning: Changed so that nobody can be identified from it.
  - word: DPIA
    meaning: Data protection impact assessment. A check of the risks, before a high-risk use of personal data.
misconceptions:
  - id: needs-name
    name: It is personal only if it has a name
    repair: Data is personal if someone can work out who it is about. A number, a photo or a description can be enough.
  - id: money-special
    name: Anything private is special category
    repair: Special category data is a fixed list. Bank details and addresses need care, but they are not on it.
  - id: only-looking
    name: Just looking does no harm
    repair: Looking at a record is processing. Without a work reason, it can be a crime.
lessons:
  - id: what
    title: What counts as personal data
    askedAs: does a name, photo, email address or CCTV count, sensitive, dead
    blocks:
      - type: explanation
        heading: Could someone tell who it is?
        text: |-
          **Personal data** is information about a **living person who can be identified**. It can be on a computer, in a paper file or in a recording.

          It does not need a name. A staff number or a photo can identify someone. So can "the only night porter". Opinions about a person count too.

          Some kinds could lead to discrimination or serious harm. This **special category data** has extra protection. It covers health, race or ethnic origin, religion or belief, political opinions, trade union membership, sex life and sexual orientation. It also covers genetic data, and biometric data such as a fingerprint used to identify someone.

          Criminal records have their own strict rules.
        plain:
          - Personal data is about a living person who can be identified.
          - It does not need a name. A number or a photo can be enough.
          - Opinions about a person count too.
          - Special category data has extra protection.
          - It includes health, race, religion, politics, union membership, sex life and sexual orientation.
          - It also includes genetic data, and fingerprints used to identify someone.
          - Criminal records have their own strict rules.
        anotherWay: Think of a jigsaw. One piece, such as a job title, may show nobody. Add a street and an age, and a face appears. If the pieces can show one person, they are personal data.
      - type: diagram
        diagram:
          kind: comparison
          title: Three kinds of information
          columns:
            - heading: Not personal
              points:
                - A shop's opening hours
                - Total sales for May
            - heading: Personal
              tone: cool
              points: [A home address, Bank details, A face on CCTV]
            - heading: Special category
              tone: caution
              points:
                - A sick note
                - A person's religion
                - Union membership
        caption: Bank details need great care, but they are not on the special category list.
      - type: example
        heading: A hotel booking
        situation: Zara takes a booking. She writes, "Mrs Lin, 07700 900222, has diabetes. Rooms cost £90."
        steps:
          - The name and phone number identify a living person. They are personal data.
          - Diabetes is about health. It is special category data.
          - The usual price of a room is not about anyone.
        result: Zara types the details into the booking system, and shreds her note.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Personal data identifies a living person, with or without a name.
          - Special category data needs extra care.
          - Paper files and recordings count too.
  - id: who
    title: The law and your part
    askedAs: GDPR, Brexit, fined, responsible
    blocks:
      - type: explanation
        heading: Who is responsible
        text: |-
          The main laws are the **UK GDPR** and the **Data Protection Act 2018**. The **Data (Use and Access) Act 2025** changed parts of them. It did not replace them.

          They cover **processing**, which means doing anything with personal data. Collecting, reading, storing, sharing and deleting all count.

          The regulator is known as the **ICO**. It can order changes and give large fines. Some organisations have a **data protection officer** to advise them. Find out who to ask where you work.

          You are responsible too. Use personal data **only when your job needs it**. Looking up a friend, or taking a customer list to a new job, can be a **crime**.
        plain:
          - The main laws are the UK GDPR and the Data Protection Act 2018.
          - A 2025 Act changed parts of them. They still apply.
          - Processing means doing anything with personal data, even reading it.
          - The regulator is known as the ICO.
          - Use personal data only when your job needs it.
          - Looking at a record for your own reasons can be a crime.
        anotherWay: A hotel cleaner has a key to every room. The key is for cleaning. It does not give permission to look in a guest's suitcase. Your work login is that key.
      - type: diagram
        diagram:
          kind: table
          title: Who is who at a gym
          rows:
            - Name | Meaning | Example
            - Data subject | Who the data is about | A member
            - Controller | Decides why and how it is used | The gym
            - Processor | Handles it for the controller | The firm that stores the gym's files
            - Regulator | Enforces the law | The ICO
        caption: The gym's own staff act for the controller. They are not processors.
      - type: example
        heading: A familiar name
        situation: Carl works at a surgery. He sees that his neighbour had an appointment, and he is worried about her.
        steps:
          - His login would open her record.
          - He asks himself, "Does my job need this now?" It does not.
          - He leaves the record closed.
        result: Her health stays private. A kind reason is still not a work reason.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - The 2025 Act changed the law, but did not replace it.
          - Reading a record is processing.
          - Open a record only for a work reason.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Is each one personal data?
    groups:
      Personal data:
        - A customer's mobile number
        - A clear photo of a colleague
        - A manager's opinion of a named worker
      Not personal data:
        - A bus timetable
        - A shop's total sales
    explanation: Personal data is about a person who can be identified.
    hints:
      - Ask whether it is about one person.
      - It does not have to be a fact, or be in writing.
      - Totals and timetables describe nobody.
  - id: q2
    type: chooseSeveral
    difficulty: 2
    prompt: Which are special category data? Choose all that apply.
    options:
      - A worker's asthma
      - A driver's home address: money-special
      - A customer's religion
      - A nurse's union membership
      - A client's bank account number: money-special
    explanation: Health, religion and union membership are on the list.
    hints:
      - It is a fixed list.
      - The list covers things that can lead to discrimination.
      - Money and addresses are not on it.
  - id: q3
    type: chooseOne
    difficulty: 3
    prompt: A report says, "Our only male receptionist has depression." It gives no name. What is this?
    options:
      - Anonymous information: needs-name
      - Special category data
      - Ordinary personal data: Health has extra protection.
      - Business data: It is about one person.
    explanation: Colleagues can tell who it is, and it is about his health.
    hints:
      - Could anyone work out who it is?
      - Then look at what it says about him.
      - Mental health is part of health.
  - id: q4
    type: tap
    difficulty: 2
    prompt: Which sentence holds special category data?
    text: Mr Ross lives in a flat at 4 Mill Lane. He pays by card. He prefers his deliveries in the morning. [He is having treatment for cancer.]
    explanation: All four are personal data. Only the one about health is special category.
    hints:
      - All four are about Mr Ross.
      - Recall the special list.
      - Look for health, beliefs or race.
  - id: q5
    type: match
    difficulty: 1
    prompt: A shop pays another firm to run its payroll. Match each one to its role.
    pairs:
      - A shop worker who is paid: Data subject
      - The shop: Controller
      - The payroll firm: Processor
      - The ICO: Regulator
    explanation: The shop decides how the data is used. The payroll firm follows its instructions.
    hints:
      - Start with who the data is about.
      - Ask who makes the decisions.
      - One firm only follows instructions.
  - id: q6
    type: chooseSeveral
    difficulty: 2
    prompt: Which of these are processing personal data? Choose all that apply.
    options:
      - Counting boxes of paper: No personal data is involved.
      - Deleting a client's details
      - Reading a customer's record
      - Storing staff files
    explanation: Anything that you do with personal data is processing.
    hints:
      - The word has a very wide meaning.
      - You do not have to change the data.
      - Check whether each one involves a person's details.
  - id: q7
    type: chooseOne
    difficulty: 1
    prompt: What did the Data (Use and Access) Act 2025 do to the UK GDPR?
    options:
      - It replaced all of it: The UK GDPR still applies.
      - It limited it to large firms: It applies to organisations of every size.
      - It changed parts of it
      - It made it voluntary: It is still the law.
    explanation: The UK GDPR and the 2018 Act still apply, with some changes.
    hints:
      - Recall whether the UK GDPR still applies.
      - Small firms must follow it too.
      - The new Act amended the old law.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Mia looks up her ex-partner on her work system. She changes nothing and tells nobody. What is true?
    options:
      - It is fine, as she told nobody: only-looking
      - It is fine, as her login allows it: A login is for work purposes only.
      - Only her employer is at fault: Workers can be prosecuted themselves.
      - She may have committed a crime
    explanation: Opening a record with no work reason can be an offence under the Data Protection Act.
    hints: [Ask why she opened it., Reading is a kind of processing., Being able to open it is not permission.]
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the meaning.
    text: Personal data is about a [living|famous|working] person who can be [identified|contacted|employed].
    explanation: If you can tell who it is about, it is personal data.
    hints:
      - Ask who the information is about.
      - Think whether someone could work out who it is.
      - Recall who decides how it is used.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: Who enforces data protection law in the UK?
    options:
      - The ICO
      - The HSE: That enforces health and safety law.
      - Acas: That advises on rights at work.
      - The tax office: That collects tax.
    explanation: The ICO is the data protection regulator.
    hints:
      - Ask who the information is about.
      - Think whether someone could work out who it is.
      - Recall who decides how it is used.
  - id: z3
    pool: quiz
    type: sort
    difficulty: 2
    prompt: Sort these details about a named person.
    groups:
      Special category: [Ethnic origin, Political opinions]
      Other personal data: [Salary, Date of birth]
    misconception: money-special
    explanation: Salary and date of birth are personal, but are not on the special list.
    hints:
      - Ask who the information is about.
      - Think whether someone could work out who it is.
      - Recall who decides how it is used.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A dentist decides what to record about patients, and why. What is the dentist's business?
    options:
      - The processor: A processor follows another organisation's instructions.
      - The controller
      - The data subject: That is the patient.
      - The regulator: That is the ICO.
    explanation: Whoever decides why and how data is used is the controller.
    hints:
      - Ask who the information is about.
      - Think whether someone could work out who it is.
      - Recall who decides how it is used.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 3
    prompt: None of these has a name on it. Which are still personal data? Choose all that apply.
    options:
      - Clear CCTV of a shopper's face
      - The average age of 5,000 customers: Nobody can be picked out from it.
      - Absences listed by staff number
      - A count of cars on a road: It identifies nobody.
    explanation: A number or a face can be linked to one person.
    hints:
      - Ask who the information is about.
      - Think whether someone could work out who it is.
      - Recall who decides how it is used.
  - id: z6
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which action has no work reason?
    text: Ali opens an order to answer its customer. He updates an address that she gives him. He logs the call. [He reads the account of a famous singer out of interest.]
    misconception: only-looking
    explanation: Curiosity is never a reason to open a record.
    hints:
      - Ask who the information is about.
      - Think whether someone could work out who it is.
      - Recall who decides how it is used.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 2
    prompt: Sort the information.
    groups:
      Not personal: [A price list, Total visitors this year]
      Ordinary personal data:
        - Jo's email address
        - Jo's bank details
      Special category:
        - Jo's allergy
        - Jo's faith
    explanation: Health and religion are special category. Contact and bank details are ordinary personal data.
    hints:
      - Ask who the information is about.
      - Think whether someone could work out who it is.
      - Recall who decides how it is used.
  - id: s2
    type: match
    difficulty: 1
    prompt: Match each term to its meaning.
    pairs:
      - Data subject: The person it is about
      - Controller: Decides how it is used
      - Processor: Handles it for another organisation
      - ICO: Enforces the law
    explanation: Each has a different part in protecting data.
    hints:
      - Ask who the information is about.
      - Think whether someone could work out who it is.
      - Recall who decides how it is used.
  - id: s3
    type: tap
    difficulty: 2
    prompt: Which two sentences hold special category data?
    text: Ana is 34. She earns £28,000. She lives in Bath. [She belongs to a trade union.] She drives a red car. [She has epilepsy.]
    explanation: Union membership and health are on the special list.
    hints:
      - Ask who the information is about.
      - Think whether someone could work out who it is.
      - Recall who decides how it is used.
  - id: s4
    type: chooseSeveral
    difficulty: 3
    prompt: You work in a bank. Which are proper reasons to open a customer's record? Choose all that apply.
    options:
      - You want her address for a birthday card: That is a personal reason.
      - She is your aunt, and you are worried about her: only-looking
      - She has asked you for her balance
      - You have been given her complaint to answer
      - You want to contact her from your next job: Taking data for yourself can be a crime.
    explanation: Open a record only when your job needs it.
    hints:
      - Ask who the information is about.
      - Think whether someone could work out who it is.
      - Recall who decides how it is used.
  - id: s5
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: Storing or reading personal data is called [processing|controlling|regulating]. The 2025 Act [amended|replaced|cancelled] the UK GDPR. Paper files are [also|never|rarely] covered.
    explanation: The law is wide, and it still applies.
    hints:
      - Ask who the information is about.
      - Think whether someone could work out who it is.
      - Recall who decides how it is used.
  - id: s6
    type: sort
    difficulty: 3
    prompt: Is each statement true or false?
    groups:
      'True':
        - An opinion about someone can be personal data
        - A worker can be prosecuted for misusing data
        - A photo can be personal data
      'False':
        - Data with no name is never personal
        - All private facts are special category
        - A login is permission to read any record
    explanation: What matters is whether a person can be identified, and whether you have a work reason.
    hints:
      - Ask who the information is about.
      - Think whether someone could work out who it is.
      - Recall who decides how it is used.
