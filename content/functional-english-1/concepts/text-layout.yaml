label: Use layout to find information
summary: Use headings, lists, menus and indexes to go straight to the part that you need.
requires: [main-points]
related: [formats, word-meanings]
builds: [research]
glossary:
  - word: layout
    meaning: The way that a text is set out on the page.
  - word: subheading
    meaning: A small heading above one section.
  - word: bullet point
    meaning: A dot that marks each item in a list.
  - word: caption
    meaning: Words beside a picture that say what it shows.
  - word: index
    meaning: An A to Z list of topics, with page numbers, at the back of a book.
  - word: menu
    meaning: A list of links to the parts of a website.
misconceptions:
  - id: layout-language
    name: Mixing up layout and language
    repair: That is about the words. Layout is what you could still see if the text were in a language that you did not know.
  - id: contents-index
    name: Mixing up contents and index
    repair: The contents page lists big sections in page order. The index lists small topics from A to Z.
  - id: list-kinds
    name: Mixing up bullets and numbers
    repair: Numbers show steps that go in order. Bullet points separate items that could go in any order.
lessons:
  - id: features
    title: Signposts on the page
    askedAs: organisational features, bold, headings, bullets
    blocks:
      - type: explanation
        heading: Let the page help you
        text: |-
          **Layout** is the way that a text is set out. It saves you from reading everything.

          The **heading** names the whole text. A **subheading** names one section. **Paragraphs** keep each topic apart.

          **Bullet points** separate the items in a list. A **numbered list** shows steps in order. **Bold** print makes key words stand out.

          Exams call these **organisational features**. You may be asked to name one, and to say how it helps the reader.
        plain:
          - Layout is the way that a text is set out.
          - A heading names the whole text. A subheading names one section.
          - Bullet points separate items. Numbers show an order.
          - Bold print shows important words.
          - Exams call these organisational features.
        anotherWay: A supermarket has signs above its aisles. You do not search every shelf for bread. You look for "Bakery". Subheadings are the aisle signs of a text.
      - type: diagram
        diagram:
          kind: table
          title: Features and their jobs
          rows:
            - Feature | How it helps
            - Subheading | Shows what a section is about
            - Bullet points | Separate the items in a list
            - Numbered list | Shows the order of steps
            - Bold | Makes key words stand out
            - Table | Sets facts in rows and columns
            - Caption | Says what a picture shows
        caption: Each feature has its own job.
      - type: example
        heading: One fact from a leaflet
        situation: Noor wants to know where the food bank is.
        diagram:
          kind: document
          title: Eastgate Food Bank
          style: notice
          text: |-
            ### When we open
            Tuesdays and Fridays, 10 am to 1 pm.

            ### How to find us
            We are behind the sports hall. Use the **green door**.

            ### What to bring
            - your voucher
            - two bags
        steps:
          - She reads only the three subheadings.
          - '"How to find us" is about a place, so she reads that section.'
          - The bold words tell her what matters most.
        result: She finds the answer in one short section. It is behind the sports hall, through the green door.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Read the subheadings first, and choose one section.
          - Numbers show order. Bullet points do not.
          - Name the feature, then say its job.
  - id: finding-pages
    title: Contents, index and menus
    askedAs: find the page, website
    blocks:
      - type: explanation
        heading: Three ways to find the right page
        text: |-
          A **contents page** is at the front of a book. It lists the big sections in page order.

          An **index** is at the back. It lists small topics from A to Z, with their page numbers. If two words start with the same letter, look at the second letter, and then the third.

          A website has a **menu**. Each link leads to a group of pages. Ask which group your topic belongs in.

          It is fine to write the alphabet at the top of your page. Many good readers do.
        plain:
          - The contents page is at the front. It lists big sections.
          - The index is at the back. It lists topics from A to Z.
          - If first letters match, compare the second letters.
          - A website menu leads to groups of pages.
          - You can write out the alphabet to help you.
        anotherWay: In a hospital, the sign by the lift says what is on each floor. That is like a contents page. The A to Z board lists every small clinic. That is like an index.
      - type: diagram
        diagram:
          kind: table
          title: The alphabet in four parts
          rows:
            - Part | Letters
            - First | A B C D E F
            - Second | G H I J K L
            - Third | M N O P Q R
            - Last | S T U V W X Y Z
        caption: Think of the alphabet in four parts. Decide which part holds your letter, and start there.
      - type: example
        heading: Finding sick pay
        situation: Callum's staff handbook has 60 pages. He wants to read about sick pay.
        diagram:
          kind: table
          title: Index
          rows:
            - Topic | Pages
            - safety shoes | 31
            - shifts | 8–10
            - sick pay | 22, 40
            - smoking | 35
        steps:
          - Sick pay is one small topic, so he uses the index.
          - 'All these topics start with s. He looks at the second letters: a, h, i, m.'
          - '"22, 40" means two separate pages. "8–10" means pages 8, 9 and 10.'
        result: Callum reads pages 22 and 40.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Use the contents for a big section.
          - Use the index for one small topic.
          - On a website, choose the menu link that covers your topic.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each feature to its job.
    pairs:
      - Heading: Names the whole text
      - Bold print: Makes a word stand out
      - Caption: Explains a picture
      - Numbered list: Shows an order
    explanation: A heading names the text, bold stresses a word, a caption explains a picture and numbers show order.
    hints:
      - Think about how the page looks.
      - Each feature has one main job.
      - Start with the one that goes with a picture.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: A guide gives five steps for setting an alarm. They must be done in order. Which feature helps most?
    options:
      - A list of bullet points: list-kinds
      - A caption in bold print: A caption explains a picture. It does not show order.
      - A numbered list
    explanation: Numbers tell the reader what to do first, second and third.
    hints:
      - Think about how the page looks.
      - Each feature has one main job.
      - Which one tells you what comes first?
  - id: q3
    type: chooseSeveral
    difficulty: 2
    prompt: Which two are layout features?
    options:
      - Long words: layout-language
      - A subheading
      - A table
      - A friendly tone: layout-language
    explanation: You can see a table or a subheading without reading any words.
    hints:
      - Think about how the page looks.
      - Each feature has one main job.
      - Which could you spot from across a room?
  - id: q4
    type: parts
    difficulty: 3
    prompt: Use the layout of this leaflet. You do not need to read all of it.
    text: |-
      ## Using Millbrook Recycling Centre

      Our centre is free to use for all people who live in the Millbrook district. Last year, you helped us to recycle more than ever before. Please read this guide before you set off.

      ### Before you come

      You must book a time on our website or by phone. Sort your waste at home, as this makes your visit much quicker. **Bring proof of your address.**

      ### When we are open

      | Days | Hours |
      | --- | --- |
      | Monday to Friday | 9 am to 5 pm |
      | Saturday | 8 am to 6 pm |
      | Sunday | 10 am to 2 pm |

      ### When you arrive

      1. Stop at the barrier and show your booking.
      2. Drive slowly to an empty bay.
      3. Turn off your engine.
      4. Put each item in the right skip.

      Children and pets must stay in the car, because lorries move around the site all day.

      ### What we cannot take

      - tyres
      - fireworks
      - medicines
      - waste from a business

      ### Need a hand?

      Our staff wear orange jackets. If you cannot lift something, switch on your hazard lights and someone will come to you.

      ### Too good to throw away?

      Our shop, next to the exit, takes furniture, bikes and toys that still work. All the money that it makes goes to local youth clubs.
    parts:
      - type: chooseOne
        prompt: You have a bad back. Which section is most useful?
        options:
          - When you arrive: That section gives the steps for everyone.
          - Need a hand?
          - What we cannot take: That section lists banned items.
      - type: gaps
        prompt: When does the centre close on Sunday?
        text: It closes at [2 or two or 2:00 or 2 pm or 2pm] pm.
      - type: chooseOne
        prompt: Which feature shows the banned items?
        options:
          - A numbered list: list-kinds
          - A table: The table shows opening hours.
          - Bullet points
      - type: chooseOne
        prompt: Why is one sentence in bold?
        options:
          - So that you do not miss it
          - To show that a new section starts: A subheading does that.
          - To show that you have a choice: Bringing proof is a rule.
    explanation: '"Need a hand?" is about lifting. The table shows 2 pm for Sunday. Bullet points list the banned items. Bold makes an important rule stand out.'
    hints:
      - Think about how the page looks.
      - Each feature has one main job.
      - Read the six subheadings before anything else.
  - id: quiz1
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: Which feature is best for showing bus times at six stops?
    options:
      - A table
      - A caption: A caption explains a picture.
      - Bold print: Bold would not line the times up.
    explanation: Rows and columns let you find one stop and one time.
    hints:
      - Think about how the page looks.
      - Each feature has one main job.
      - Ask what the reader needs to find or do.
  - id: quiz2
    type: sort
    difficulty: 2
    pool: quiz
    prompt: Which kind of list suits each text?
    groups:
      Numbered list:
        - How to build a shelf
        - How to reset a password
      Bullet points:
        - Things to pack
        - Sandwich fillings
    explanation: Steps need an order. Things to pack and fillings do not.
    hints:
      - Think about how the page looks.
      - Each feature has one main job.
      - Ask what the reader needs to find or do.
  - id: quiz3
    type: match
    difficulty: 3
    pool: quiz
    prompt: A job advert has these subheadings. Match each question to the section that answers it.
    pairs:
      - What is the pay?: What we offer
      - Must I be able to drive?: About you
      - What will I do all day?: The role
      - Where do I send my form?: Next steps
    explanation: Pay is offered. Skills are about you. Duties make up the role. Applying is the next step.
    hints:
      - Think about how the page looks.
      - Each feature has one main job.
      - Ask what the reader needs to find or do.
  - id: q5
    type: sort
    difficulty: 1
    prompt: Which does each fact describe?
    groups:
      Contents page:
        - At the front
        - In page order
      Index:
        - At the back
        - In A to Z order
    misconception: contents-index
    explanation: The contents page is at the front, in page order. The index is at the back, from A to Z.
    hints:
      - Decide exactly what you are looking for.
      - Think about how the list is arranged.
      - Callum turned to the back to look under S.
  - id: q6
    type: order
    difficulty: 2
    prompt: Put these topics in index order.
    items:
      - parking
      - pay
      - pensions
      - phones
    explanation: All start with p. The second letters go a, a, e, h. For parking and pay, r comes before y.
    hints:
      - All the first letters are the same.
      - Compare the second letters.
      - If those match too, compare the third letters.
  - id: q7
    type: match
    difficulty: 2
    prompt: You are on a council website. Match each task to a menu link.
    pairs:
      - Report a pothole: Roads and travel
      - Apply for a school place: Children and families
      - Get rid of a sofa: Bins and waste
      - Book a swim: Sport and leisure
    explanation: Each menu link names a group that the task belongs in.
    hints:
      - Decide exactly what you are looking for.
      - Think about how the list is arranged.
      - Ask which bigger group each task is part of.
  - id: q8
    type: chooseSeveral
    difficulty: 3
    prompt: Which two pages would help if your washing machine will not empty?
    diagram:
      kind: table
      title: Index
      rows:
        - Topic | Pages
        - door lock | 7
        - draining problems | 14, 18
        - drum, cleaning | 16
    options:
      - Page 7: That page is about the door lock.
      - Page 18
      - Page 16: The comma in "14, 18" means two pages. It does not include those between.
      - Page 14
    explanation: '"Draining" means emptying. The index gives pages 14 and 18.'
    hints:
      - Decide exactly what you are looking for.
      - Think about how the list is arranged.
      - Look for a word that means emptying.
  - id: quiz4
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: You want to see what chapters a book has. Where do you look?
    options:
      - The index at the back: contents-index
      - The picture captions: Captions explain pictures.
      - The contents page
    explanation: The contents page lists the chapters in order.
    hints:
      - Decide exactly what you are looking for.
      - Think about how the list is arranged.
      - Rule out the ones that cannot fit.
  - id: quiz5
    type: order
    difficulty: 2
    pool: quiz
    prompt: Put these topics in the order that an index would use.
    items:
      - badges
      - bonus
      - breaks
      - bullying
    explanation: The second letters are a, o, r and u.
    hints:
      - Decide exactly what you are looking for.
      - Think about how the list is arranged.
      - Rule out the ones that cannot fit.
  - id: quiz6
    type: order
    difficulty: 3
    pool: quiz
    prompt: Put these cookery topics in index order.
    items:
      - cheese
      - chicken
      - chilli
      - chocolate
    explanation: After ch come e, i, i and o. For chicken and chilli, c comes before l.
    hints:
      - Decide exactly what you are looking for.
      - Think about how the list is arranged.
      - Rule out the ones that cannot fit.
  - id: ma2
    type: parts
    difficulty: 2
    pool: mock
    prompt: Look at the layout of Text A.
    parts:
      - type: chooseSeveral
        prompt: Which two features does Text A use?
        marks: 2
        options:
          - An index: There is no A to Z list.
          - Subheadings
          - A table: There are no rows and columns.
          - A menu: There is no list of links.
          - A numbered list
      - type: chooseOne
        prompt: Which section tells you what jobs there are?
        options:
          - What we give you: That section is about benefits.
          - Ways to help
          - Joining us: That section says how to apply.
    explanation: Text A has three subheadings and a numbered list. The jobs are listed under "Ways to help".
  - id: mb2
    type: match
    difficulty: 2
    pool: mock
    marks: 3
    prompt: How does each feature help the reader of Text A?
    pairs:
      - The numbered list: Shows the order of a test
      - The table: Links each problem to an action
      - The bold sentence: Stresses a warning
      - The subheadings: Name each section
    explanation: Numbers order the test. The table pairs problems with actions. Bold stresses what you must never do. Subheadings name the sections.
  - id: mc2
    type: parts
    difficulty: 2
    pool: mock
    prompt: Look at how Text A is set out.
    parts:
      - type: chooseOne
        prompt: Which feature sets out the good points of the scheme?
        options:
          - A numbered list: list-kinds
          - A table: There are no rows and columns.
          - Bullet points
      - type: match
        prompt: Match each question to the section that answers it.
        marks: 2
        pairs:
          - Who will I travel with?: How it works
          - Could I be stuck at work?: If plans change
          - How do I sign up?: Next steps
    explanation: The benefits are in bullet points. Each subheading tells you what its section covers.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: A line under a photo says "The new ward on opening day". What is this line called?
    options:
      - A subheading: A subheading sits above a section.
      - A caption
      - An index: An index is an A to Z list.
    explanation: A caption says what a picture shows.
    hints:
      - Think about how the page looks.
      - Each feature has one main job.
      - Ask what the reader needs to find or do.
  - id: s2
    type: match
    difficulty: 2
    prompt: Match each need to a feature.
    pairs:
      - Stress one warning word: Bold print
      - Compare prices and sizes: A table
      - Name one section: A subheading
      - Give steps in order: A numbered list
    explanation: Bold stresses, a table compares, a subheading names and numbers order.
    hints:
      - Think about how the page looks.
      - Each feature has one main job.
      - Ask what the reader needs to find or do.
  - id: s3
    type: match
    difficulty: 2
    prompt: You are on a shop's website. Match each task to a menu link.
    pairs:
      - Send back a coat: Returns
      - Change your password: My account
      - Look for a job: Careers
    explanation: Returns is for sending back. Your account holds your password. Careers means jobs.
    hints:
      - Decide exactly what you are looking for.
      - Think about how the list is arranged.
      - Rule out the ones that cannot fit.
  - id: s4
    type: order
    difficulty: 3
    prompt: Put these car topics in index order.
    items:
      - warning lights
      - washers
      - wheels
      - wipers
    explanation: The second letters are a, a, h and i. For the first two, r comes before s.
    hints:
      - Decide exactly what you are looking for.
      - Think about how the list is arranged.
      - Rule out the ones that cannot fit.
