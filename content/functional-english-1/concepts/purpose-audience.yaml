label: Spot purpose and audience
summary: Use a text's words to tell why it was written, who it is for and how formal it is.
requires: [main-points]
related: [language-features, formats]
builds: [weigh-evidence]
glossary:
  - word: purpose
    meaning: The reason that a text was written.
  - word: audience
    meaning: The people that a text is written for.
  - word: persuade
    meaning: Try to make someone do or believe something.
  - word: formal
    meaning: Polite and serious, as for someone that you do not know.
  - word: informal
    meaning: Relaxed and chatty, as for a friend.
misconceptions:
  - id: topic-as-purpose
    name: Thinking that facts always mean informing
    repair: Most texts have some facts. Ask what the writer most wants you to do or think afterwards.
  - id: command-instructs
    name: Thinking that every command instructs
    repair: Adverts use commands too. Instructions help you to do a task. An advert wants you to buy or join.
  - id: polite-is-formal
    name: Thinking that friendly means formal
    repair: A text can be kind and still be informal. Look for slang and short forms.
lessons:
  - id: purpose
    title: Why was it written?
    askedAs: what it is for, inform, instruct
    blocks:
      - type: explanation
        heading: Every text has a job
        text: |-
          The **purpose** of a text is its job. Each purpose has its own kind of words.

          To **inform** is to give facts. To **instruct** is to tell you how to do something. To **explain** is to say why or how something happens.

          To **describe** is to help you picture something. To **persuade** is to make you want to do or believe something.

          A text can do two jobs. To find the main one, ask: what does the writer want from me when I finish reading?
        plain:
          - Purpose means why a text was written.
          - Informing gives facts.
          - Instructing gives steps.
          - Explaining gives reasons.
          - Describing says what something is like.
          - Persuading tries to make you act or agree.
        anotherWay: Think of three texts about one cake. The recipe instructs. The label informs. The poster that says "Treat yourself!" persuades. The subject is the same, but the job is different.
      - type: diagram
        diagram:
          kind: table
          title: Clue words
          rows:
            - Purpose | Typical words
            - Inform | opens at, costs, on Monday
            - Instruct | first, press, next, turn
            - Explain | because, so, this means
            - Describe | tall, golden, damp, quiet
            - Persuade | best, amazing, don't miss
        caption: The words are your clues.
      - type: example
        heading: Facts, or a sales pitch?
        situation: This comes through Kofi's door.
        diagram:
          kind: document
          title: Sparkle Car Wash
          style: notice
          text: Give your car the shine it deserves! Our brilliant team is here from 8 am. Only £7. Visit us today!
        steps:
          - 'There are two facts: a time and a price.'
          - '"Deserves", "brilliant" and "only" make the car wash sound good.'
          - 'The ending shows what the writer wants: a visit.'
        result: The main purpose is to persuade. The facts are there to help the sale.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Purpose is the job that a text does.
          - Use its words as clues.
          - Ask what the writer wants from you.
  - id: audience
    title: Who is it for?
    askedAs: aimed at, reader, formal or informal
    blocks:
      - type: explanation
        heading: Writers change their words for the reader
        text: |-
          The **audience** is the people that a text is for. Look for who "you" is. "Your child" means that it is for parents. "Your shift" means that it is for staff.

          **Formal** writing is for serious matters, or people that you do not know. It uses full forms, such as "we are", and exact words, such as "request".

          **Informal** writing sounds like a chat. It uses short forms, such as "we're", and slang, such as "quid".

          Neither is better. Each suits a different reader.
        plain:
          - The audience is who a text is for.
          - Work out who the word "you" means.
          - Formal writing uses full forms and exact words.
          - Informal writing uses short forms and chatty words.
          - Writers choose the style that suits the reader.
        anotherWay: You wear different clothes for an interview and for a barbecue. You are still you. Writers dress their words for the occasion in the same way.
      - type: diagram
        diagram:
          kind: table
          title: Two ways to say it
          rows:
            - Informal | Formal
            - Hi | Dear Ms Khan
            - Sorry | We apologise
            - We can't | We are unable to
            - Get in touch | Contact us
            - Cheers | Thank you
        caption: Each pair means the same thing.
      - type: example
        heading: One message, two readers
        situation: |-
          Dan will miss football and a job interview. He sends two messages.

          "Can't make it, mate. Got a rotten cold."

          "I am sorry that I am unable to attend, as I am unwell."
        steps:
          - The first has a short form, "can't", and a chatty word, "mate".
          - The second has full forms, and the formal word "attend".
          - The facts are the same in both.
        result: The first is for a friend. The second is for the employer.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Ask who "you" is.
          - Formal writing has full forms and exact words.
          - Informal writing has short forms and slang.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each sentence to its purpose.
    pairs:
      - First, unplug the kettle.: Instruct
      - Try our amazing new menu!: Persuade
      - The room was small, dark and damp.: Describe
      - The bank shuts at 4 pm.: Inform
    explanation: A step instructs, praise persuades, a picture in words describes and a plain fact informs.
    hints:
      - Look for clue words.
      - Are they facts, steps, reasons, pictures or praise?
      - Start with the one that wants to sell something.
  - id: q2
    type: tap
    difficulty: 2
    prompt: Which word shows that this sentence explains?
    text: Windows steam up [because] warm, wet air cools on the glass.
    explanation: '"Because" brings in a reason. Giving reasons is explaining.'
    hints:
      - Look for clue words.
      - Are they facts, steps, reasons, pictures or praise?
      - Find the word that leads to a reason.
  - id: q3
    type: chooseOne
    difficulty: 3
    prompt: What is the main purpose of this text?
    diagram:
      kind: document
      title: Walk with us
      style: notice
      text: Put on your boots. Come to the park at ten. Meet the friendliest group in town, and feel better than you have in years!
    options:
      - To instruct you how to walk safely: command-instructs
      - To persuade you to join
      - To describe the park: It does not say what the park is like.
    explanation: '"Friendliest" and "feel better" are there to make you want to join.'
    hints:
      - Look for clue words.
      - Are they facts, steps, reasons, pictures or praise?
      - Commands are not always instructions.
  - id: q4
    type: sort
    difficulty: 2
    prompt: Where would you expect each phrase?
    groups:
      Instructions:
        - Next, remove the lid
        - Press and hold
      An advert:
        - Unbeatable value
        - Don't miss out
      A description:
        - Soft, grey mist
        - A narrow, winding lane
    explanation: Instructions give actions. Adverts praise and urge. Descriptions say how things look or feel.
    hints:
      - Look for clue words.
      - Are they facts, steps, reasons, pictures or praise?
      - Ask what the writer wants from you.
  - id: quiz1
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: '"Peel the potatoes. Next, cut them in half." What is the purpose?'
    options:
      - To persuade: Nothing is being praised.
      - To explain: No reason is given.
      - To instruct
    explanation: It gives steps to follow.
    hints:
      - Look for clue words.
      - Are they facts, steps, reasons, pictures or praise?
      - Ask what the writer wants from you.
  - id: quiz2
    type: match
    difficulty: 2
    pool: quiz
    prompt: All of these are about a bus. Match each to its purpose.
    pairs:
      - It leaves at noon.: Inform
      - It is late because a road is shut.: Explain
      - It is old, rusty and bright red.: Describe
      - It's the smartest way to travel!: Persuade
    explanation: A fact informs, a reason explains, a picture describes and praise persuades.
    hints:
      - Look for clue words.
      - Are they facts, steps, reasons, pictures or praise?
      - Ask what the writer wants from you.
  - id: quiz3
    type: chooseOne
    difficulty: 3
    pool: quiz
    prompt: What is the main purpose of this text?
    diagram:
      kind: document
      title: Paws Rescue
      style: letter
      text: We took in 212 dogs last year. Each costs £9 a day to keep. With your kind gift, we need never turn one away.
    options:
      - To persuade you to give
      - To inform you about dog numbers: topic-as-purpose
      - To describe the rescued dogs: We are not told what they are like.
    explanation: The facts lead up to asking for a gift.
    hints:
      - Look for clue words.
      - Are they facts, steps, reasons, pictures or praise?
      - Ask what the writer wants from you.
  - id: q5
    type: sort
    difficulty: 1
    prompt: Is each phrase formal or informal?
    groups:
      Formal:
        - We regret the delay.
        - Please contact reception.
      Informal:
        - Give us a shout.
        - That's ten quid.
    explanation: '"Regret" and "contact" are formal. "Give us a shout" and "quid" are chatty.'
    hints:
      - Imagine someone saying the words.
      - Who would they be talking to?
      - Which would you say to a friend?
  - id: q6
    type: match
    difficulty: 2
    prompt: Match each sentence to its audience.
    pairs:
      - Label your child's coat.: Parents
      - Clock in before your shift.: Staff
      - Your rent is due on Friday.: Tenants
      - Check out by ten.: Hotel guests
    explanation: '"Your child", "your shift", "your rent" and "check out" each point to one group.'
    hints:
      - Imagine someone saying the words.
      - Who would they be talking to?
      - Find the one clue word in each.
  - id: q7
    type: tap
    difficulty: 2
    prompt: Which word is too informal for this letter?
    text: We have received your application and will contact you when we have read your [stuff].
    explanation: '"Stuff" is chatty and vague. "Documents" would suit a formal letter.'
    hints:
      - Imagine someone saying the words.
      - Who would they be talking to?
      - Which word would a bank never use?
  - id: q8
    type: parts
    difficulty: 3
    prompt: Read this web page. Think about who it is for.
    text: |-
      ## Not been on a bike since school?

      You're not alone! Loads of grown-ups feel wobbly on two wheels. That's why we set up Back in the Saddle, the friendliest cycling course in town.

      We meet on Sunday mornings in Ferry Park, well away from the traffic. Picture a wide, smooth path under tall trees, with nothing but ducks to watch you. Nobody races, and nobody wears anything fancy. Old trainers are just fine.

      In week one, we take the pedals off. This is because balance is much easier to learn when your feet can touch the ground. By week four, most people are riding round the lake and wondering what they were worried about.

      Haven't got a bike? No problem. We'll lend you one, along with a helmet. The whole course costs a tenner, and that includes a cuppa after every ride.

      Maureen, who is 58, joined us last spring. "I nearly didn't get out of the car," she says. "Now I cycle to work three days a week, and my grandson can't keep up with me."

      There are only eight places on each course, and they go fast. So go on, give it a try! Pop into the park café and put your name down today.
    parts:
      - type: chooseOne
        prompt: Who is the text mainly for?
        options:
          - Adults who are nervous of cycling
          - Children learning to ride: It speaks to "grown-ups".
          - People who like racing: It says that nobody races.
      - type: chooseOne
        prompt: What is its main purpose?
        options:
          - To instruct: command-instructs
          - To persuade
          - To inform: topic-as-purpose
      - type: chooseSeveral
        prompt: Which two words from the text are informal?
        marks: 2
        options:
          - balance: This word would suit a formal text too.
          - tenner
          - cuppa
          - helmet: This is the ordinary name for it.
      - type: match
        prompt: Match each phrase to its job.
        pairs:
          - a wide, smooth path: Describes
          - This is because: Explains
          - give it a try: Persuades
    explanation: It speaks to adults who feel wobbly, and wants them to join. Slang such as "tenner" and "cuppa" makes it sound relaxed. It describes and explains along the way.
    hints:
      - Imagine someone saying the words.
      - Who would they be talking to?
      - The heading and the last paragraph are the best clues.
  - id: quiz4
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: '"Please keep your seat belt on until we have landed." Who is this for?'
    options:
      - People learning to drive: Cars do not land.
      - People who drive buses: Buses do not land.
      - Plane passengers
    explanation: '"Landed" shows that the readers are on a plane.'
    hints:
      - Imagine someone saying the words.
      - Who would they be talking to?
      - Look for slang, short forms and the word "your".
  - id: quiz5
    type: match
    difficulty: 2
    pool: quiz
    prompt: Match each informal phrase to a formal one.
    pairs:
      - find out: discover
      - put off: postpone
      - ask for: request
      - say sorry: apologise
    explanation: Formal writing often uses one exact word in place of two short ones.
    hints:
      - Imagine someone saying the words.
      - Who would they be talking to?
      - Look for slang, short forms and the word "your".
  - id: quiz6
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: '"Thanks a million, folks! We''ll see you on Monday." Which two things make this informal?'
    options:
      - The short form "We'll"
      - It names a day: Any text can name a day.
      - It thanks the reader: Formal texts thank people too.
      - The word "folks"
    explanation: Chatty words and short forms make a text informal.
    hints:
      - Imagine someone saying the words.
      - Who would they be talking to?
      - Look for slang, short forms and the word "your".
  - id: ma6
    type: parts
    difficulty: 2
    pool: mock
    prompt: Think about why Text B was written, and its style.
    parts:
      - type: chooseOne
        prompt: What is the main purpose of Text B?
        options:
          - To instruct you how to use a till: It gives no steps.
          - To sell used clothes: Nothing is offered for sale.
          - To describe an experience
      - type: chooseSeveral
        prompt: Which two of these from Text B are informal?
        marks: 2
        options:
          - gutted
          - applications: This word suits formal writing.
          - cracking mates
          - customer: This word suits formal writing.
          - reference: This word suits formal writing.
    explanation: Marcus describes his year. "Gutted" and "cracking mates" are slang.
  - id: mb6
    type: parts
    difficulty: 2
    pool: mock
    prompt: Think about the purpose and style of each text.
    parts:
      - type: chooseOne
        prompt: What is the main purpose of Text B?
        options:
          - To persuade you to test your alarm
          - To explain why chargers catch fire: It gives no reasons for that.
          - To describe a fire engine: It does not say what the engine was like.
      - type: sort
        prompt: Is each word from the texts formal or informal?
        marks: 2
        groups:
          Formal:
            - supply
            - device
          Informal:
            - telly
            - kids
    explanation: Joanne tells her story so that you will press the button. "Telly" and "kids" are chatty words.
  - id: mc6
    type: parts
    difficulty: 2
    pool: mock
    prompt: Think about the readers and the style of the texts.
    parts:
      - type: chooseOne
        prompt: Who is Text B written for?
        options:
          - Car buyers: It is in the staff magazine.
          - Tariq's workmates
          - Customers: Customers would not know Alan.
      - type: chooseSeveral
        prompt: Which two phrases are formal?
        marks: 2
        options:
          - sixty quid: '"Quid" is slang.'
          - chucking it down: This is slang.
          - No chance!: This is chatty.
          - We are unable to pay
          - We will notify you
    explanation: Text B is in the staff magazine. Text A uses full forms and exact words.
sealedQuestions:
  - id: s1
    type: tap
    difficulty: 2
    prompt: Which sentence is written to persuade?
    text: The gym is in Bank Street, next to the station. It opens at six. Lockers take a £1 coin. [You will love our fantastic classes!]
    explanation: '"Love" and "fantastic" are there to make you want to go.'
    hints:
      - Look for clue words.
      - Are they facts, steps, reasons, pictures or praise?
      - Ask what the writer wants from you.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: '"Bread rises because yeast gives off a gas. This means that bubbles form." What is the purpose?'
    options:
      - To instruct: There are no steps to follow.
      - To explain
      - To persuade: Nothing is being sold.
    explanation: '"Because" and "this means" give reasons.'
    hints:
      - Look for clue words.
      - Are they facts, steps, reasons, pictures or praise?
      - Ask what the writer wants from you.
  - id: s3
    type: sort
    difficulty: 1
    prompt: Sort these endings.
    groups:
      Formal:
        - Yours sincerely
        - I look forward to your reply
      Informal:
        - See you soon
        - Bye for now
    explanation: The formal ones suit someone that you do not know.
    hints:
      - Imagine someone saying the words.
      - Who would they be talking to?
      - Look for slang, short forms and the word "your".
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: Which sentence is the most formal?
    options:
      - We are unable to offer a refund.
      - So sorry, no cash back!: polite-is-formal
      - Thanks loads, but it's a no.: polite-is-formal
    explanation: It has full forms and exact words.
    hints:
      - Imagine someone saying the words.
      - Who would they be talking to?
      - Look for slang, short forms and the word "your".
  - id: s5
    type: match
    difficulty: 2
    prompt: Match each line to its main purpose.
    pairs:
      - Turn the dial to 3, then press Start.: To instruct
      - Treat yourself to our best sofa yet!: To persuade
      - The surgery is closed on 4 May.: To inform
      - The lane was narrow, damp and green.: To describe
    explanation: Ask what the writer wants the reader to do, know or picture.
