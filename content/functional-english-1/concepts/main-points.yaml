label: Find main points and details
summary: Work out what a text is mainly saying, and find the exact detail that you need.
related: [text-layout, compare-texts]
builds: [research, check-details]
glossary:
  - word: text
    meaning: Any piece of writing, such as an email, a notice or an article.
  - word: main point
    meaning: The most important thing that the writer is saying.
  - word: detail
    meaning: One small piece of information, such as a time or a price.
  - word: skim
    meaning: Look over a text to get the general idea.
  - word: scan
    meaning: Search a text for one word or number.
misconceptions:
  - id: detail-as-main
    name: Taking a detail for the main point
    repair: That is in the text, but it is only one detail. The main point is the idea that all the details support.
  - id: first-match
    name: Stopping at the first matching word
    repair: A text often has several times, prices or names. Read the whole sentence, and check that it answers your question.
  - id: own-knowledge
    name: Answering from your own knowledge
    repair: That may be true in life, but this text does not say it. Use only the text.
lessons:
  - id: main-point
    title: What is it mainly about?
    askedAs: read it all, slow reader, takes ages, gist
    blocks:
      - type: explanation
        heading: You do not have to read every word first
        text: |-
          A **text** is any piece of writing. Its **main point** is the most important thing that it says. The **details** are the small facts that support it.

          To find the main point, **skim**. Read the heading. Then read the first sentence of each paragraph. Writers often put their point there.

          Now ask: if I could pass on only one sentence, what would it be?

          Skimming is not a race. You read fewer words, at your own speed.
        plain:
          - The main point is the most important thing that a text says.
          - Details are small facts that support the main point.
          - Read the heading first.
          - Read the first sentence of each paragraph.
          - Say the message in one sentence.
        anotherWay: Imagine that a friend asks, "What was that letter about?" You do not read it all out. You say, "The rent is going up." That short answer is the main point. The date and the amount are details.
      - type: diagram
        diagram:
          kind: steps
          title: How to skim
          steps:
            - label: Read the heading
              detail: It names the subject.
            - label: Read each first sentence
              detail: It often gives the point of its paragraph.
            - label: Read the ending
              detail: It may tell you what to do.
            - label: Say it in one sentence
              detail: Start with "This text is telling me that".
        caption: Use these steps on any new text. A finger or a card under the line can help you to keep your place.
      - type: example
        heading: A notice at work
        situation: Dev sees this notice at the start of his shift.
        diagram:
          kind: document
          title: Staff car park
          style: notice
          text: The staff car park will be closed next week. Workers are laying a new surface. You can park behind the library instead. It is a four-minute walk away.
        steps:
          - 'The heading gives the subject: the car park.'
          - The first sentence says that it will be closed.
          - The other sentences say why, and where to park. They all depend on the first one.
        result: The main point is that the car park will be closed next week. The four-minute walk is a detail.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Skim the heading and the first sentences.
          - The main point covers the whole text.
          - A detail covers only one small part.
  - id: details
    title: Find the exact detail
    askedAs: look for key words, find the answer
    blocks:
      - type: explanation
        heading: Start with the question
        text: |-
          To find one detail, **scan**. This means searching for a word or a number, as you would search a shelf for one tin.

          First, pick the key word in the question. Next, think what the answer will look like. A price has a pound sign. A name has a capital letter.

          When you find it, slow down and read the **whole sentence**. Small words such as **not**, **only** and **except** can change the answer.

          The text may use a different word from the question. "Cost" may appear as "fee" or "charge".
        plain:
          - Scanning means searching for one word or number.
          - Pick the key word in the question.
          - Look for that word, or a word with the same meaning.
          - Read the whole sentence when you find it.
          - Use only what the text says.
        anotherWay: At a station, you do not read the whole departure board. You look for your town. Then you read that one line with care. Scanning a text works in the same way.
      - type: diagram
        diagram:
          kind: table
          title: What to scan for
          rows:
            - Question | Look for
            - When? | A day, date or time
            - Who? | A name or job title
            - Where? | A place
            - How much? | A pound sign, or "free"
            - Why? | "because" or "so that"
        caption: The question word tells you what to search for.
      - type: example
        heading: When does the pool close?
        situation: Marta wants to know when the pool closes on Sunday.
        diagram:
          kind: document
          title: Opening times
          style: notice
          text: The pool is open until 9 pm every day except Sunday, when it closes at 4 pm. The café closes at 3 pm.
        steps:
          - Her key word is "Sunday".
          - The first time that she sees is 9 pm. She keeps reading.
          - '"Except Sunday" means that Sunday is different.'
          - The last time, 3 pm, is about the café.
        result: The pool closes at 4 pm on Sunday.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Pick a key word, and scan for it.
          - Read the whole sentence.
          - Watch for not, only and except.
questions:
  - id: q1
    type: tap
    difficulty: 1
    prompt: Which sentence gives the main point?
    text: '[Your bin day is changing.] The last Monday collection is on 3 May. After that, we will come on Thursdays. Please put your bin out by 7 am.'
    misconception: detail-as-main
    explanation: The other three sentences give details about the change of day.
    hints:
      - Read one sentence at a time.
      - Ask which idea all the others depend on.
      - Look for the sentence with no day or time in it.
  - id: q2
    type: chooseOne
    difficulty: 1
    prompt: What is the main point of this message?
    diagram:
      kind: document
      title: From the dentist
      style: email
      text: We need to move your appointment. Dr Shah is on a course on Friday. Please ring us to choose a new time. Our lines open at 8 am.
    options:
      - Your appointment must change
      - Dr Shah is on a course on Friday: detail-as-main
      - The lines open at 8 am: detail-as-main
    explanation: 'The course is the reason, and the phone call is the next step. Both support one point: the appointment must change.'
    hints:
      - Read one sentence at a time.
      - Ask which idea all the others depend on.
      - Why did the dentist need to write at all?
  - id: q3
    type: sort
    difficulty: 2
    prompt: A leaflet makes two main points. Put each detail under the point that it supports.
    groups:
      Cycling saves money:
        - You buy no petrol
        - Parking is free
        - Repairs are cheap
      Cycling is good for you:
        - Your legs get stronger
        - You may sleep better
    explanation: Petrol, parking and repairs are about cost. Strength and sleep are about health.
    hints:
      - Take one detail at a time.
      - Ask what that detail is about.
      - Is it about cost, or about your body?
  - id: q4
    type: tap
    difficulty: 3
    prompt: The main point is not always first. Which sentence gives it here?
    text: The roof leaks in two places. The heating failed last winter. Three windows will not close. [Our village hall badly needs repair.]
    explanation: The first three sentences are examples. The last one sums them up.
    hints:
      - Read one sentence at a time.
      - Ask which idea all the others depend on.
      - Three sentences each name one problem. One covers them all.
  - id: quiz1
    type: tap
    difficulty: 1
    pool: quiz
    prompt: Which sentence gives the main point of this notice?
    text: '[The lift is out of order.] An engineer is coming at noon. The stairs are on your left. Ask at the desk if you need help.'
    explanation: Every other sentence follows from the broken lift.
    hints:
      - Read one sentence at a time.
      - Ask which idea all the others depend on.
      - If you could pass on only one thing, what would it be?
  - id: quiz2
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: What is this paragraph mainly saying?
    diagram:
      kind: document
      title: At the library
      style: article
      text: You can borrow books here, of course. You can also print a form, join a job club or get help with your phone. On Fridays, there is even a choir.
    options:
      - The library offers more than books
      - The library has a choir: detail-as-main
      - The library helps with phones: detail-as-main
      - The library is free to join: own-knowledge
    explanation: The printing, job club, phone help and choir are all examples of one idea.
    hints:
      - Read one sentence at a time.
      - Ask which idea all the others depend on.
      - If you could pass on only one thing, what would it be?
  - id: quiz3
    type: tap
    difficulty: 3
    pool: quiz
    prompt: Which sentence sums up this review?
    text: We waited an hour for a table. The soup was cold. [The whole evening was a let-down.] Even the bill was wrong.
    explanation: The wait, the soup and the bill are three examples of a bad evening.
    hints:
      - Read one sentence at a time.
      - Ask which idea all the others depend on.
      - If you could pass on only one thing, what would it be?
  - id: q5
    type: gaps
    difficulty: 1
    prompt: Read the message. Type the missing name.
    diagram:
      kind: document
      title: Lockers
      style: email
      text: Sam will show you round on your first day. Collect your locker key from Priya. If you lose it, tell Owen.
    text: You get your locker key from [Priya or priya].
    misconception: first-match
    explanation: The second sentence says to collect the key from Priya.
    hints:
      - Pick the key word in the question.
      - Search for that word, or one that means the same.
      - Scan for the word "key".
  - id: q6
    type: tap
    difficulty: 2
    prompt: Which sentence tells you the cost of a lost pass?
    text: Your first pass is free. [There is a £5 fee to replace one that goes missing.] Wear your pass at all times while you are in the building. A holder costs £1.
    explanation: '"Fee" means cost, and "goes missing" means lost.'
    hints:
      - Pick the key word in the question.
      - Search for that word, or one that means the same.
      - The text uses other words for "cost" and "lost".
  - id: q7
    type: chooseSeveral
    difficulty: 2
    prompt: Which two things must you bring?
    diagram:
      kind: document
      title: Your first day
      style: notice
      text: Bring photo ID and your bank details. You do not need boots, as we supply them. You may bring lunch or use the canteen.
    options:
      - Photo ID
      - Bank details
      - Lunch: '"May" means that you can choose.'
      - Boots: The notice says that you do not need boots.
    explanation: Only the first sentence lists things that you must bring.
    hints:
      - Pick the key word in the question.
      - Search for that word, or one that means the same.
      - Look closely at "do not need" and "may".
  - id: q8
    type: parts
    difficulty: 3
    prompt: Read the letter one paragraph at a time. Then answer the questions.
    text: |-
      ## New boilers at Alder Court

      Dear Tenant,

      We are going to replace the boiler in every flat at Alder Court this spring. The old boilers are eighteen years old, and parts are now hard to find. The new ones use less gas, so your bills should fall. You will not pay anything for the work.

      The work will take place in April. Fitters will start on the ground floor on 12 April and move to the first floor on 19 April. Each flat will take one day. Your water will be off for about three hours, but your electricity will stay on.

      There are two things that you must do. Please empty the cupboard around your boiler the night before. You must also make sure that an adult is at home from 8 am. This can be a friend or a relative. You do not need to cover your carpets, as the fitters will bring dust sheets.

      Your safety matters to us. Every fitter carries a photo card. Ask to see it before you let anyone in. If you are unsure, close the door and ring our office.

      We will send you a text with your exact date. If it does not suit you, ring Karen Boyd on 01632 960114. For any other repair, please contact Imran Ali as usual.

      Yours faithfully,

      Helen Marsh, Housing Manager
    parts:
      - type: chooseOne
        prompt: What is the main point of the letter?
        options:
          - Every flat is getting a new boiler
          - The water will be turned off: detail-as-main
          - Fitters carry photo cards: detail-as-main
      - type: gaps
        prompt: When does work start on the first floor?
        text: It starts on [19 or 19th or nineteenth or the 19th] April.
      - type: chooseSeveral
        prompt: Which two things must tenants do?
        marks: 2
        options:
          - Cover the carpets: The fitters will bring dust sheets.
          - Have an adult at home
          - Empty the boiler cupboard
          - Turn off the gas: own-knowledge
      - type: chooseOne
        prompt: Who should you ring to change your date?
        options:
          - Imran Ali: He deals with other repairs.
          - Karen Boyd
          - Helen Marsh: She wrote the letter, but she names someone else to ring.
    explanation: Paragraph 1 gives the main point. Paragraph 2 gives 19 April for the first floor. Paragraph 3 lists the two jobs. The last paragraph names Karen Boyd.
    hints:
      - Pick the key word in the question.
      - Search for that word, or one that means the same.
      - The first sentence of each paragraph tells you what is in it.
  - id: quiz4
    type: gaps
    difficulty: 1
    pool: quiz
    prompt: Read the notice. Type the missing day.
    diagram:
      kind: document
      title: Market days
      style: notice
      text: Fruit is sold on Tuesday. The fish van comes on Thursday. Clothes stalls open on Saturday.
    text: You can buy fish on [Thursday or thursday].
    explanation: The fish van comes on Thursday.
    hints:
      - Pick the key word in the question.
      - Search for that word, or one that means the same.
      - Read the whole sentence around it.
  - id: quiz5
    type: chooseSeveral
    difficulty: 2
    pool: quiz
    prompt: Which two items can go in the blue bin?
    diagram:
      kind: document
      title: Your blue bin
      style: notice
      text: We take cans, paper and all card except pizza boxes. Glass must go to a bottle bank.
    options:
      - A drink can
      - A jam jar: Glass goes to a bottle bank.
      - A cereal box
      - A pizza box: '"Except" leaves pizza boxes out.'
    explanation: Cans and card are allowed. A cereal box is card.
    hints:
      - Pick the key word in the question.
      - Search for that word, or one that means the same.
      - Read the whole sentence around it.
  - id: quiz6
    type: chooseOne
    difficulty: 3
    pool: quiz
    prompt: Lee is a member. He wants a court on Saturday. What must he do?
    diagram:
      kind: document
      title: Tennis courts
      style: notice
      text: Visitors must pay at the desk. Members can just turn up, apart from at weekends, when they need to phone first.
    options:
      - Pay at the front desk: That rule is for visitors.
      - Ring before he goes
      - Turn up without booking: first-match
    explanation: Saturday is at the weekend, when members need to phone first.
    hints:
      - Pick the key word in the question.
      - Search for that word, or one that means the same.
      - Read the whole sentence around it.
  - id: ma1
    type: parts
    difficulty: 2
    pool: mock
    prompt: You are thinking about volunteering. Read Text A, and answer the questions.
    text: |-
      ## Text A: Lend a hand at Larkfield Lunch Club

      Could you spare three hours a week? Larkfield Lunch Club serves a hot meal to sixty older people every Wednesday. For some of our guests, it is the only meal that they do not eat alone. We urgently need more volunteers, and you could be one of them.

      ### Ways to help

      - Prepare vegetables in the kitchen.
      - Serve meals and chat to our guests.
      - Escort guests on the minibus, so that nobody travels alone.

      ### What we give you

      You do not need any experience. Every volunteer has an induction (a first session to learn how things work). Kitchen helpers can also take a free food hygiene course. We reimburse your bus fares, so keep your tickets and you will get the money back. After three months, we can write you a reference for a job.

      Our team is warm, welcoming and fun. Many volunteers say that Wednesday is the best day of their week.

      ### Joining us

      1. Fill in a form at the library or online.
      2. Meet our organiser, Denise, for a chat.
      3. Try one shift with our cook, Winston.

      **You must be at least 17 years old.** Shifts run from 11 am to 2 pm at St Anne's Hall. Lunch is served at 12:30 pm.

      Don't leave it to someone else. Apply today!
    parts:
      - type: chooseOne
        prompt: What is the main point of Text A?
        options:
          - The club meets every Wednesday: detail-as-main
          - The club has a minibus for guests: detail-as-main
          - The club needs more helpers
      - type: gaps
        prompt: When does a shift start?
        text: It starts at [11 or eleven or 11:00 or 11 am or 11am] am.
      - type: chooseSeveral
        prompt: Which two things can volunteers get?
        marks: 2
        options:
          - A weekly wage: own-knowledge
          - A uniform: own-knowledge
          - A free course
          - Driving lessons: own-knowledge
          - A reference
      - type: gaps
        prompt: Who do you meet straight after you fill in the form?
        text: You meet [Denise or denise].
    explanation: The first paragraph asks for volunteers. Shifts start at 11 am. The course and the reference are under "What we give you". Step 2 names Denise.
  - id: mb1
    type: parts
    difficulty: 2
    pool: mock
    prompt: You want to make your home safer. Read Text A, and answer the questions.
    text: |-
      ## Text A: Smoke alarms in your home

      *Information for tenants of Riverside Homes*

      A working smoke alarm gives you time to escape from a fire. This guide explains how to look after yours.

      ### Where your alarms are

      We have installed an alarm on every floor of your home. You will find them on the ceilings of the hall and landing. The kitchen has a heat alarm instead (a device that senses a rise in temperature), so toast will not set it off.

      ### Your weekly test

      1. Warn everyone in your home.
      2. Press the button until the alarm sounds.
      3. Check that it is audible in each bedroom, even with the door shut.

      Twice a year, remove any dust with the soft brush of a vacuum cleaner. **Never cover an alarm or take out its battery.**

      ### If there is a problem

      | Problem | What to do |
      | --- | --- |
      | A short beep every minute | Ring Repairs today |
      | No sound when tested | Ring Repairs at once |
      | Smoke or flames | Get out and ring 999 |

      We will replace a defective alarm within 24 hours. There is no charge.

      ### Extra support

      If you have hearing loss, we can supply a flashing light and a pad that shakes your pillow. Please contact our Support Team, which is open every weekday except Wednesday.
    parts:
      - type: chooseOne
        prompt: What is Text A mainly about?
        options:
          - Looking after your alarms
          - Getting help if you have hearing loss: detail-as-main
          - Putting out a house fire: own-knowledge
      - type: gaps
        prompt: How soon will a broken alarm be replaced?
        text: It will be replaced within [24 or twenty-four or twenty four or 24 hours] hours.
      - type: chooseSeveral
        prompt: Which two things can a tenant with hearing loss get?
        marks: 2
        options:
          - A weekly visit: own-knowledge
          - A flashing light
          - A louder bell: own-knowledge
          - A free phone: own-knowledge
          - A shaking pad
      - type: chooseOne
        prompt: On which day can you contact the Support Team?
        options:
          - Wednesday: first-match
          - Thursday
          - Sunday: The team works on weekdays.
    explanation: The guide is about looking after alarms. A faulty one is replaced within 24 hours. The last section offers a light and a pad, on any weekday except Wednesday.
  - id: mc1
    type: parts
    difficulty: 2
    pool: mock
    prompt: Your workplace is starting a car share scheme. Read Text A, and answer the questions.
    text: |-
      ## Text A: An email to all staff

      **Subject: New car share scheme**

      Dear colleagues,

      From 4 October, the company will run a car share scheme. Building work will reduce our car park from 120 spaces to 80, so we are asking staff to travel together where possible.

      ### How it works

      We will match you with colleagues who live nearby and work the same shift. You may take part as a driver, as a passenger or as both. The scheme is voluntary, so nobody has to join.

      ### Benefits

      - You will spend less on your commute (the journey to and from work).
      - Shared cars will have designated spaces, marked in green, beside the main door.
      - Fewer cars will mean cleaner air for our neighbours.

      ### If plans change

      Some staff have asked, "What if my driver goes home ill?" In that case, the company will pay for a taxi. Please ask at reception. We are unable to pay if you miss your lift because you are late.

      ### Next steps

      To register, give your postcode and shift pattern to Alan Reid in the main office. **The closing date is 20 September.** Drivers must also show their licence and insurance to Bina Shah in Security. We will notify you of your match by 27 September, and we will review the scheme after six months.

      Kind regards,

      Fiona Clarke, Site Manager
    parts:
      - type: chooseOne
        prompt: Why is the company starting the scheme?
        options:
          - Fuel prices have gone up: own-knowledge
          - Staff are often late: own-knowledge
          - It will have fewer parking spaces
      - type: gaps
        prompt: What is the last day to register?
        text: You must register by [20 or 20th or twentieth or the 20th] September.
      - type: chooseSeveral
        prompt: Which two things must everyone give to register?
        marks: 2
        options:
          - A postcode
          - A fee: own-knowledge
          - A shift pattern
          - A driving licence: Only drivers show this.
          - A photo: own-knowledge
      - type: chooseOne
        prompt: When will the company pay for a taxi?
        options:
          - If your driver goes home ill
          - If you are late and miss your lift: first-match
          - If you work a night shift: own-knowledge
    explanation: The car park is shrinking. The closing date is 20 September. Everyone gives a postcode and a shift pattern. A taxi is paid for if your driver is ill.
sealedQuestions:
  - id: s1
    type: tap
    difficulty: 1
    prompt: Which sentence gives the main point of this message?
    text: '[All staff are getting a new uniform.] The shirts are dark green. Each person will have three. Tell Jo your size by Friday.'
    explanation: The colour, number and size are details about the new uniform.
    hints:
      - Read one sentence at a time.
      - Ask which idea all the others depend on.
      - If you could pass on only one thing, what would it be?
  - id: s2
    type: tap
    difficulty: 3
    prompt: Which sentence sums up this paragraph?
    text: Ana is never late. She checks every order before it goes out. Last week, she covered two extra shifts. [She is a worker that we can rely on.]
    explanation: The other sentences are examples of being reliable.
    hints:
      - Read one sentence at a time.
      - Ask which idea all the others depend on.
      - If you could pass on only one thing, what would it be?
  - id: s3
    type: tap
    difficulty: 2
    prompt: Which sentence tells you why the class has moved?
    text: Your class is now in Room 6. [This is because Room 2 is being painted.] The time has not changed. Use the side door.
    explanation: '"Because" brings in the reason.'
    hints:
      - Pick the key word in the question.
      - Search for that word, or one that means the same.
      - Read the whole sentence around it.
  - id: s4
    type: chooseSeveral
    difficulty: 2
    prompt: Which two groups can travel free on Monday at 8 am?
    diagram:
      kind: document
      title: Ferry fares
      style: notice
      text: Staff and children under five always travel free. Pensioners travel free only after 9:30 am. Students pay half fare.
    options:
      - Staff
      - Pensioners: They travel free only after 9:30 am.
      - Students: They pay half fare.
      - Children under five
    explanation: Only staff and young children travel free at every time of day.
    hints:
      - Pick the key word in the question.
      - Search for that word, or one that means the same.
      - Read the whole sentence around it.
  - id: s5
    type: gaps
    difficulty: 2
    prompt: 'A notice says: "The pool will close on Monday for repairs. The gym stays open. The pool opens again on Thursday." Complete the summary.'
    text: The main point is that the [pool|gym|car park] will close. The reason is [repairs|a race|a holiday]. You can swim again on [Thursday|Monday|Tuesday].
    explanation: The first sentence gives the main point. The rest adds details.
