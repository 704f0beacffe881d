label: Recognise style and voice
summary: Identify a text's style, and describe the writer's tone from the words that they choose.
requires: [functional-english-1/purpose-audience, inference]
related: [formality-bias, compare-views]
builds: [read-complex]
glossary:
  - word: style
    meaning: The kind of writing, and the way that it is put together.
  - word: voice
    meaning: The sense of a person behind the words.
  - word: tone
    meaning: The writer's attitude, such as angry, amused or calm.
  - word: first person
    meaning: Writing that uses I or we.
  - word: impersonal
    meaning: Written without showing the writer or their feelings.
misconceptions:
  - id: topic-as-tone
    name: Judging the tone from the topic
    repair: A sad subject can be reported calmly, and a small one angrily. Look at the writer's own words.
  - id: one-tone
    name: Expecting one tone all the way through
    repair: Tone can change. Check the start, the middle and the end.
lessons:
  - id: styles
    title: Styles of writing
    askedAs: type of text, formal, chatty
    blocks:
      - type: explanation
        heading: Who seems to be speaking?
        text: |-
          **Style** is the way that a text is written. A **narrative** style tells a story. An **advisory** style suggests what to do. An **instructional** style gives orders in steps. A **factual** style reports without comment.

          **Voice** is the person that you sense behind the words. Small words are the quickest clue.

          "I" and "we" are the **first person**. They sound personal. "You" speaks to the reader. A text with none of these often sounds **impersonal** and official.
        plain:
          - Style is the way that a text is written.
          - A narrative tells a story.
          - Advice suggests what you could do.
          - Instructions tell you what to do.
          - Writing with "I" sounds personal.
          - Writing with no "I" or "you" sounds official.
        anotherWay: On the radio, you can tell the news from a phone-in within seconds, whatever the subject. You are hearing style. Written texts have it too.
      - type: diagram
        diagram:
          kind: table
          title: One subject, four styles
          rows:
            - Style | Example
            - Narrative | I heard a hiss, and my heart sank.
            - Advisory | It is wise to carry a pump.
            - Instructional | Remove the wheel.
            - Factual | The tyre was replaced on 3 May.
        caption: All four are about a flat tyre.
      - type: example
        heading: Two accounts of a flood
        situation: |-
          **One:** "Water entered twelve homes at about 4 am."

          **Two:** "I came downstairs and stepped into icy water."
        steps:
          - The first has numbers, and no "I". It shows no feeling.
          - The second is in the first person. It tells events as the writer lived them.
          - 'Each style suits a purpose: to record, or to share an experience.'
        result: The first is factual and impersonal. The second is a personal narrative.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Style is how a text is written.
          - Look for I, we and you.
          - Ask how the style suits the purpose.
  - id: tone
    title: Hear the tone
    askedAs: how the writer feels, mood, attitude
    blocks:
      - type: explanation
        heading: Work out the attitude from the words
        text: |-
          **Tone** is the writer's attitude to the subject. You do not need to sense it. You can work it out.

          First, pick out the words that judge or show feeling. Are they **positive** or **negative**? If there are none, the tone is **neutral**.

          Next, choose a more exact word. Negative could mean angry, worried or **sceptical**, which means doubtful.

          Tone can change within a text. Look closely after "but", "yet" and "however".
        plain:
          - Tone is the writer's attitude.
          - Find the words that show feeling.
          - Decide whether they are positive or negative.
          - With no such words, the tone is neutral.
          - Then choose a more exact word.
          - Check whether the tone changes.
        anotherWay: Imagine choosing one emoji to go after each paragraph. Would it smile, frown, laugh or raise an eyebrow? Then find the words that made you choose it.
      - type: diagram
        diagram:
          kind: table
          title: Words for tone
          rows:
            - Tone | It sounds like
            - Enthusiastic | It's a brilliant idea!
            - Reassuring | There is no need to worry.
            - Humorous | My cake could stop a door.
            - Neutral | The plan starts in May.
            - Sceptical | It will supposedly save time.
            - Angry | This is a disgrace.
        caption: Learn a few exact words for tone.
      - type: example
        heading: Name the tone
        situation: 'Pia reads: "This so-called miracle cleaner will apparently change my life. We shall see."'
        steps:
          - She picks out "so-called", "apparently" and "We shall see".
          - They are negative, but not strong enough for anger.
          - Each one casts doubt on a claim.
        result: The tone is sceptical. She can quote "so-called" as evidence.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Start with positive, negative or neutral.
          - Choose an exact word, and quote your evidence.
          - Watch for a change of tone.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each sentence to its style.
    pairs:
      - You might find it helps to keep a diary.: Advisory
      - Insert the card.: Instructional
      - That night, I packed my bag and left.: Narrative
      - Sales rose by 4% in June.: Factual
    explanation: Advice suggests, instructions order, narrative tells a story and factual writing reports.
    hints:
      - Look for I, we or you.
      - Ask whether it tells, suggests, orders or reports.
      - Imagine who would say it aloud.
  - id: q2
    type: sort
    difficulty: 2
    prompt: Is each voice personal or impersonal?
    groups:
      Personal:
        - I could hardly believe my luck.
        - We were all in tears.
      Impersonal:
        - Applications are now closed.
        - The matter is under review.
    explanation: The personal ones use "I" or "we", and show feelings.
    hints:
      - Look for I, we or you.
      - Ask whether it tells, suggests, orders or reports.
      - Imagine who would say it aloud.
  - id: q3
    type: tap
    difficulty: 2
    prompt: Which sentence gives advice, and not an order?
    text: '[You may want to take a photo first.] Switch off the power at the wall socket. Remove the cover. Lift out the filter.'
    explanation: '"You may want to" leaves the choice with the reader.'
    hints:
      - Look for I, we or you.
      - Ask whether it tells, suggests, orders or reports.
      - Imagine who would say it aloud.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: 'A leaflet on giving up smoking begins: "I smoked for thirty years, so I know." Why use this voice?'
    options:
      - To sound like a medical report: A report would be impersonal.
      - To sound like someone who understands
      - To give clear steps: There are no steps here.
    explanation: Readers may trust a person who has been through the same thing.
    hints:
      - Look for I, we or you.
      - Ask whether it tells, suggests, orders or reports.
      - Imagine who would say it aloud.
  - id: quiz1
    type: tap
    difficulty: 1
    pool: quiz
    prompt: Which sentence is in the first person?
    text: The shop opens at nine. [We have run it for ten years.] You can park outside. Most customers are local.
    explanation: '"We" is the first person.'
    hints:
      - Look for I, we or you.
      - Ask whether it tells, suggests, orders or reports.
      - Imagine who would say it aloud.
  - id: quiz2
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: '"It is a good idea to compare prices. You could also ask a friend." What is the style?'
    options:
      - Narrative: No story is told.
      - Factual: It suggests, and does not report.
      - Advisory
    explanation: '"A good idea" and "could" offer advice.'
    hints:
      - Look for I, we or you.
      - Ask whether it tells, suggests, orders or reports.
      - Imagine who would say it aloud.
  - id: quiz3
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: '"The vehicle was inspected on 2 May. Three faults were found." Which two things make this impersonal?'
    options:
      - It shows no feelings
      - It uses slang: There is no slang.
      - It is about a vehicle: topic-as-tone
      - It does not say who acted
    explanation: The writer is hidden, and only facts are given.
    hints:
      - Look for I, we or you.
      - Ask whether it tells, suggests, orders or reports.
      - Imagine who would say it aloud.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each sentence to its tone.
    pairs:
      - I can't wait to start!: Enthusiastic
      - This delay is an insult.: Angry
      - Take your time, as there is no rush.: Reassuring
      - The office shuts at five.: Neutral
    explanation: The feeling words, or the lack of them, show each tone.
    hints:
      - Pick out the words that show feeling.
      - Decide whether they are positive or negative.
      - Then choose the most exact name for that feeling.
  - id: q6
    type: tap
    difficulty: 2
    prompt: Which word makes the tone sceptical?
    text: The new timetable will [supposedly] make every journey more comfortable.
    explanation: '"Supposedly" shows that the writer doubts the claim.'
    hints:
      - Pick out the words that show feeling.
      - Decide whether they are positive or negative.
      - Which word shows doubt?
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: '"The factory closed on Friday. In total, 200 jobs were lost." What is the tone?'
    options:
      - Furious: topic-as-tone
      - Heartbroken: topic-as-tone
      - Amused: Nothing here is a joke.
      - Neutral
    explanation: The news is sad, but the writer uses no words of feeling.
    hints:
      - Pick out the words that show feeling.
      - Decide whether they are positive or negative.
      - Then choose the most exact name for that feeling.
  - id: q8
    type: parts
    difficulty: 3
    prompt: Read this blog post. Follow the writer's tone from start to end.
    text: |-
      ## The slowest runner in Stockport

      When my daughter gave me a place on a beginners' running course, I thanked her in the voice that I keep for bath salts. Running would supposedly give me more energy. I could not see how, since it was clearly going to use up all that I had.

      The first session did nothing to change my mind. We were asked to jog for one minute. I had not known that a minute could contain so much time. I was overtaken by a man with a pushchair, and then by an elderly spaniel.

      I went back only because I had paid for the shoes.

      But somewhere in the sixth week, something shifted. It was early, the park was white with frost, and I noticed that I had been running for ten minutes without thinking about it. I had been thinking about my husband, who died three years ago, and who loved that park. For the first time, the thought did not knock me over. It just came along beside me.

      I am still slow. But if you are sitting where I sat, sure that it is too late for you, please give it one try. Go gently, and walk whenever you need to. You can do far more than you think, and the spaniel and I will be cheering you on.
    parts:
      - type: order
        prompt: Put the tones in the order that they appear.
        marks: 2
        items:
          - Doubtful and joking
          - Serious and thoughtful
          - Warm and encouraging
      - type: chooseOne
        prompt: Why does she mention being overtaken by a spaniel?
        options:
          - To complain about dogs in the park: She is not angry with the dog.
          - To laugh at herself
          - To give advice: The advice comes at the end.
      - type: chooseOne
        prompt: Which best describes the style?
        options:
          - A set of instructions for runners: Only one sentence tells you what to do.
          - A factual news report: It is full of feelings.
          - A personal narrative
    explanation: She begins with doubt and jokes. After "But", she thinks about her husband. She ends by encouraging the reader. It is her own story, in the first person.
    hints:
      - Pick out the words that show feeling.
      - Decide whether they are positive or negative.
      - Look for the paragraph that starts with "But".
  - id: quiz4
    type: sort
    difficulty: 1
    pool: quiz
    prompt: Is each tone positive or negative?
    groups:
      Positive:
        - What a wonderful surprise.
        - I am proud of you all.
      Negative:
        - I am sick of excuses.
        - What a shabby way to behave.
    explanation: '"Wonderful" and "proud" approve. "Sick of" and "shabby" do not.'
    hints:
      - Pick out the words that show feeling.
      - Decide whether they are positive or negative.
      - Then choose the most exact name for that feeling.
  - id: quiz5
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: '"Many people feel nervous at first. That is quite normal, and we will guide you." What is the tone?'
    options:
      - Nervous: topic-as-tone
      - Reassuring
      - Disapproving: Nobody is being criticised.
    explanation: The writer is calming the reader.
    hints:
      - Pick out the words that show feeling.
      - Decide whether they are positive or negative.
      - Then choose the most exact name for that feeling.
  - id: quiz6
    type: tap
    difficulty: 3
    pool: quiz
    prompt: In which sentence does the tone change?
    text: The hotel looked glorious. Our room had a superb view. [Sadly, the welcome was as cold as the sea.] Nobody even looked up.
    misconception: one-tone
    explanation: '"Sadly" turns the tone from delight to disappointment.'
    hints:
      - Pick out the words that show feeling.
      - Decide whether they are positive or negative.
      - Then choose the most exact name for that feeling.
  - id: ma7
    type: match
    difficulty: 2
    pool: mock
    marks: 3
    prompt: Match each text to its voice.
    pairs:
      - Text A: Impersonal and measured
      - Text B: Passionate and urgent
      - Text C: Humorous and sceptical
    explanation: The report shows no feelings. The campaigner urges action. Yvonne uses jokes to express doubt.
  - id: mb7
    type: match
    difficulty: 2
    pool: mock
    marks: 3
    prompt: Which style does each text have?
    pairs:
      - Text A: Calm and advisory
      - Text B: Chatty and persuasive
      - Text C: Personal and ironic
    explanation: The guide suggests what to do. The advert sounds like a friend. The letter tells Daniel's own story, with irony.
  - id: mc7
    type: match
    difficulty: 2
    pool: mock
    marks: 3
    prompt: Match each text to its tone.
    pairs:
      - Text A: Neutral and official
      - Text B: Angry and alarmed
      - Text C: Thoughtful and good-humoured
    explanation: The council shows no feeling. Frank warns of disaster. Lena looks back, and laughs gently at herself.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: '"At first nobody moved. Then the door creaked open." What is the style?'
    options:
      - Narrative
      - Instructional: It gives no orders.
      - Advisory: It suggests nothing.
    explanation: It tells events in order, as a story.
    hints:
      - Look for I, we or you.
      - Ask whether it tells, suggests, orders or reports.
      - Imagine who would say it aloud.
  - id: s2
    type: match
    difficulty: 2
    prompt: Match each text to the style that it would usually have.
    pairs:
      - A recipe: Instructional
      - A life story: Narrative
      - A page of money tips: Advisory
      - An accident record: Factual
    explanation: The style follows from the purpose.
    hints:
      - Look for I, we or you.
      - Ask whether it tells, suggests, orders or reports.
      - Imagine who would say it aloud.
  - id: s3
    type: tap
    difficulty: 2
    prompt: Which sentence has a humorous tone?
    text: I took up baking in May. [My first loaf is now holding up the shed.] I use a gas oven. I usually bake on Sundays, when the house is quiet.
    explanation: The writer exaggerates to make a joke.
    hints:
      - Pick out the words that show feeling.
      - Decide whether they are positive or negative.
      - Then choose the most exact name for that feeling.
  - id: s4
    type: gaps
    difficulty: 3
    prompt: '"I dreaded the course and expected to hate it. Yet it turned out to be a joy."'
    text: The tone moves from [gloomy|cheerful|neutral] to [delighted|angry|doubtful].
    explanation: '"Dreaded" is gloomy. After "Yet", "a joy" shows delight.'
    hints:
      - Pick out the words that show feeling.
      - Decide whether they are positive or negative.
      - Then choose the most exact name for that feeling.
  - id: s5
    type: match
    difficulty: 2
    prompt: Match each line to the writer's tone.
    pairs:
      - We are so sorry that we let you down.: Apologetic
      - Leave the building now.: Urgent
      - Oh good, another delay. Just what I wanted.: Sarcastic
      - The office opens at nine.: Neutral
    explanation: A writer's choice of words shows their attitude.
