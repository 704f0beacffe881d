label: Track a writer's viewpoint
summary: Say what a non-fiction writer thinks and feels, how that shifts, and how form and irony put it across.
requires: [language-answer, functional-english/style-voice]
related: [comparison, older-texts, functional-english/text-devices]
builds: [read-complex, weigh-evidence]
glossary:
  - word: viewpoint
    meaning: What a writer thinks and feels about a subject. It is also called perspective or attitude.
  - word: form
    meaning: The kind of text, such as a letter, diary, speech or article.
  - word: memoir
    meaning: A writer's account of their own past.
  - word: tone
    meaning: The voice that you hear in the writing, such as bitter or playful.
  - word: irony
    meaning: Saying the opposite of what you mean, so that the reader notices.
  - word: hyperbole
    meaning: Exaggeration on purpose. Say hy-PER-buh-lee.
  - word: understatement
    meaning: Making something sound smaller than it is.
misconceptions:
  - id: topic
    name: Giving the topic as the viewpoint
    repair: That says what the text is about. A viewpoint says what the writer thinks or feels about it.
  - id: first-line
    name: Stopping at the first view
    repair: That is where the writer starts. Read on past words such as "but" and "yet".
  - id: literal
    name: Taking irony at its word
    repair: The facts in the text clash with those words. When they do, the writer means the facts.
lessons:
  - id: view
    title: What does the writer think?
    askedAs: attitude, perspective, feels
    blocks:
      - type: explanation
        heading: Topic, view and reason
        text: |-
          In non-fiction, a writer has a **viewpoint**: what they think and feel. The exam also calls it a perspective or an attitude.

          "It is about camping" gives only the topic. Use this frame: **The writer feels ... about ... because ...** Choose an exact word, such as admiring, doubtful, frustrated or amused.

          Views often **shift**. Look for "but", "yet" and "now". The order matters here, as it does in a story. A writer who begins as a doubter can lead doubtful readers along.

          Notice the **form** too. A diary is private, so it can confess. A speech or a letter to a newspaper is public, and wants action. A **memoir** looks back, and knows how things turned out.
        plain:
          - A viewpoint is what the writer thinks and feels.
          - Name the feeling, the subject and the reason.
          - The view may change. Look for "but", "yet" and "now".
          - Form means the kind of text.
          - A private text and a public text do different jobs.
        anotherWay: 'Three people watch the same roadworks: a driver, a shopkeeper and the woman who is digging. The topic is the same. What each says depends on where they stand. That is a viewpoint.'
      - type: diagram
        diagram:
          kind: table
          title: What each form lets a writer do
          rows:
            - Form | Written for | Good for
            - Diary | yourself | honest feelings
            - Personal letter | someone close | warmth and news
            - Speech | a crowd | stirring action
            - Memoir | later readers | looking back
        caption: The introduction to a source usually names its form.
      - type: example
        heading: Follow the shift
        situation: Ola reads this part of a memoir.
        diagram:
          kind: document
          title: Extract
          style: article
          text: 'I hated my father''s market stall: the cold, the shouting, the smell of cabbage in my hair. Yet everything I know about people, I learned there. I wish I had told him.'
        steps:
          - The topic is the stall. The first feeling is dislike.
          - '"Yet" marks a shift to gratitude.'
          - It is a memoir, so the adult can see what the child could not. The last sentence adds regret.
        result: 'Ola writes: The writer once resented the stall, but now feels grateful, and regrets never saying so.'
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Say what the writer feels, about what, and why.
          - Track any shift.
          - Ask what the form lets the writer do.
  - id: irony
    title: When writers do not mean it
    askedAs: sarcasm, joking, exaggerate
    blocks:
      - type: explanation
        heading: Humour with a purpose
        text: |-
          Writers often make a serious point in a joking **tone**. Three methods are common.

          - **Irony** says the opposite of what is meant: *The bus was a mere hour late. Marvellous.*
          - **Hyperbole** exaggerates: *I aged ten years in that queue.*
          - **Understatement** makes a big thing sound small: *Losing the roof was a nuisance.*

          You cannot hear a voice on paper, so use a test. **Put the words beside the facts.** An hour late is bad. "Marvellous" is praise. They clash, so believe the facts.

          Then ask what the joke is for. It may mock a target, or get you on the writer's side. Writers who laugh at themselves seem honest.
        plain:
          - Irony says the opposite of what is meant.
          - Hyperbole makes something sound bigger than it is.
          - Understatement makes it sound smaller.
          - If the words and the facts clash, believe the facts.
          - Say who or what the joke is aimed at.
        anotherWay: You drop your dinner on the floor and say, "Brilliant." Nobody thinks that you are pleased, because they can see the floor. In a text, the writer shows you the floor in a nearby sentence.
      - type: diagram
        diagram:
          kind: table
          title: Put the words beside the facts
          rows:
            - Fact | Words | Method
            - It rained all week. | Perfect weather! | irony
            - The bag was heavy. | It weighed a ton. | hyperbole
            - The car was wrecked. | It had a scratch or two. | understatement
        caption: The gap between them is where the writer's view shows.
      - type: example
        heading: Find the target
        situation: Nathan reads this in a newspaper column.
        diagram:
          kind: document
          title: Extract
          style: article
          text: After a year of record profits, the company has generously rewarded each of us with a biscuit.
        steps:
          - 'The facts: the firm made a lot of money, and the staff got almost nothing.'
          - The word "generously" is praise. It clashes with the facts, so it is irony.
          - The target is the company.
        result: 'He writes: The ironic "generously" mocks the firm''s meanness, and invites us to share the writer''s scorn.'
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Compare the words with the facts.
          - If they clash, believe the facts.
          - Say what the humour is aimed at.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Does each sentence give a topic or a viewpoint?
    misconception: topic
    groups:
      Topic:
        - The text is about zoos.
        - The writer describes a hospital.
      Viewpoint:
        - The writer is uneasy about zoos.
        - The writer admires the nurses.
    explanation: A viewpoint has a thinking or feeling word in it.
    hints:
      - Ask who is writing, and for whom.
      - Look for what the writer feels, from the start to the end.
      - Which sentences tell you whether the writer is for or against?
  - id: q2
    type: tap
    difficulty: 2
    prompt: Tap the sentence where the writer's view begins to shift.
    text: I have always thought that choirs were for show-offs. I went along only because my sister needed a lift. I sat at the back with my arms folded. [Yet by the second song, my foot was tapping.] I have not missed a week since.
    explanation: '"Yet" turns the text from scorn towards enjoyment.'
    hints:
      - Ask who is writing, and for whom.
      - Look for what the writer feels, from the start to the end.
      - Look for a small word that signals a turn.
  - id: q3
    type: match
    difficulty: 2
    prompt: Match each line to its most likely form.
    pairs:
      - Told nobody, but I am dreading tomorrow.: Diary
      - Friends, we must act tonight!: Speech
      - I was nine, and did not yet know that we were poor.: Memoir
      - Kiss the children for me, and write soon.: Personal letter
    explanation: Each form has its own reader, and that shapes what the writer can say.
    hints:
      - Ask who is writing, and for whom.
      - Look for what the writer feels, from the start to the end.
      - Who is meant to read or hear each line?
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Which sentence best gives the writer's whole viewpoint?
    diagram:
      kind: document
      title: Extract
      style: article
      text: Self-service tills are quick, and I use them daily. But my mother used to talk to Sue on till four, and some days Sue was the only person she spoke to. I wonder what we have saved.
    options:
      - The text is about supermarket tills.: topic
      - They should be banned at once.: That is too strong. The writer uses them, and only wonders.
      - They are a quick and welcome way to shop.: first-line
      - They are handy, but may cost us human contact.
    explanation: The writer admits the benefit, and then uses one person's story to raise a doubt.
    hints:
      - Ask who is writing, and for whom.
      - Look for what the writer feels, from the start to the end.
      - Your answer must cover both sides of "But".
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each line to its method.
    pairs:
      - I have told you a million times.: Hyperbole
      - The Arctic can be a little chilly.: Understatement
      - Another bill. How delightful.: Irony
    explanation: Hyperbole enlarges, understatement shrinks and irony reverses.
    hints:
      - Work out the plain facts first.
      - Do the words make them sound bigger, smaller or opposite?
      - Start with the line that has an impossible number.
  - id: q6
    type: tap
    difficulty: 2
    prompt: Tap the one word that is ironic.
    text: The airline, which had sent my case to Peru, [helpfully] suggested that I buy more clothes.
    explanation: The advice was no help at all. The word mocks the airline.
    hints:
      - Work out the plain facts first.
      - Do the words make them sound bigger, smaller or opposite?
      - Which word praises someone who does not deserve it?
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: What does the writer really think?
    diagram:
      kind: document
      title: Extract
      style: article
      text: The new cycle lane is a triumph. It is four metres long and ends at a tree.
    options:
      - It is useless and badly planned.
      - It is a great success for the town.: literal
      - It gives a pleasant view of trees.: The tree blocks the lane.
      - It is a lane that is meant for bicycles.: topic
    explanation: The facts in the second sentence show that "triumph" is ironic.
    hints:
      - Work out the plain facts first.
      - Do the words make them sound bigger, smaller or opposite?
      - Could you ride anywhere on it?
  - id: q8
    type: gaps
    difficulty: 3
    prompt: Complete the comment.
    diagram:
      kind: document
      title: Extract
      style: article
      text: I have been a firefighter for twenty years. There have been one or two warm afternoons.
    text: The writer uses [understatement|hyperbole|a simile] to describe [dangerous fires|summer weather|a quiet career]. It makes her seem [modest|boastful|careless], so we respect her more.
    explanation: She makes great danger sound tiny. The reader fills in the truth.
    hints:
      - Work out the plain facts first.
      - Do the words make them sound bigger, smaller or opposite?
      - What would a firefighter's "warm afternoon" really be?
  - id: quiz1
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: Which sentence gives a viewpoint?
    options:
      - The writer discusses reviews.: topic
      - The writer distrusts online reviews.
      - The text is an article.: That gives the form.
    explanation: '"Distrusts" says what the writer feels.'
    hints:
      - Ask what the writer feels about the subject.
      - Check whether the words mean what they say.
      - Read to the end, because a view can change.
  - id: quiz2
    type: match
    difficulty: 1
    pool: quiz
    prompt: Match each form to what it is good for.
    pairs:
      - Diary: Admitting private fears
      - Speech: Urging a crowd to act
      - Memoir: Looking back on a life
    explanation: The form and its reader shape what is said.
    hints:
      - Ask what the writer feels about the subject.
      - Check whether the words mean what they say.
      - Read to the end, because a view can change.
  - id: quiz3
    type: tap
    difficulty: 2
    pool: quiz
    prompt: Tap the sentence where the writer's view begins to shift.
    text: Working from home seemed like heaven, with no train to catch. [By March, however, I was talking to the kettle.] I even missed the meetings. I now go in three days a week.
    explanation: '"However" turns from pleasure to loneliness.'
    hints:
      - Ask what the writer feels about the subject.
      - Check whether the words mean what they say.
      - Read to the end, because a view can change.
  - id: quiz4
    type: sort
    difficulty: 2
    pool: quiz
    prompt: Sort these lines.
    groups:
      Hyperbole:
        - The form was nine miles long.
        - My feet were killing me.
      Understatement:
        - The flood left things a bit damp.
        - Breaking both legs was not ideal.
    explanation: Hyperbole enlarges. Understatement shrinks.
    hints:
      - Ask what the writer feels about the subject.
      - Check whether the words mean what they say.
      - Read to the end, because a view can change.
  - id: quiz5
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: What does the writer really think?
    diagram:
      kind: document
      title: Extract
      style: article
      text: My landlord has sprung into action. It has taken him just eleven months to look at the boiler.
    options:
      - He is quick and eager to help.: literal
      - He is responsible for the boiler.: topic
      - He is shamefully slow.
    explanation: Eleven months clashes with "sprung into action".
    hints:
      - Ask what the writer feels about the subject.
      - Check whether the words mean what they say.
      - Read to the end, because a view can change.
  - id: quiz6
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: Which feelings does the writer show?
    diagram:
      kind: document
      title: Extract
      style: article
      text: I am proud that my daughter has gone to university. I tell everyone. I have also started laying her place at dinner by mistake, and I have not yet moved her shoes.
    options:
      - Sadness at her absence
      - Annoyance at her untidiness: The shoes stay because the writer misses her.
      - Pride in her success
      - Nothing but happiness: first-line
    explanation: The writer states one feeling, and lets the details show another.
    hints:
      - Ask what the writer feels about the subject.
      - Check whether the words mean what they say.
      - Read to the end, because a view can change.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: Saying the opposite of what you mean is [irony|hyperbole|memoir]. Exaggerating on purpose is [hyperbole|understatement|form].
    explanation: Irony reverses. Hyperbole enlarges.
    hints:
      - Ask what the writer feels about the subject.
      - Check whether the words mean what they say.
      - Read to the end, because a view can change.
  - id: s2
    type: tap
    difficulty: 2
    prompt: Tap the one word that is ironic.
    text: My [thoughtful] neighbour practises the drums at two in the morning.
    explanation: Drumming at night is the opposite of thoughtful.
    hints:
      - Ask what the writer feels about the subject.
      - Check whether the words mean what they say.
      - Read to the end, because a view can change.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: What is the writer's view by the end?
    diagram:
      kind: document
      title: Extract
      style: article
      text: I thought that the course would be a waste of my Saturdays. I now own three books on bees.
    options:
      - Keen on the subject
      - Still doubtful: first-line
      - Afraid of bees: Nothing shows fear.
    explanation: Buying three books shows a new enthusiasm.
    hints:
      - Ask what the writer feels about the subject.
      - Check whether the words mean what they say.
      - Read to the end, because a view can change.
  - id: s4
    type: chooseSeveral
    difficulty: 3
    prompt: What does the humour do here?
    diagram:
      kind: document
      title: Extract
      style: article
      text: I am a gifted cook. The fire brigade has said that it has never seen anything like my toast.
    options:
      - It attacks the fire brigade.: The writer is the target.
      - It makes the writer likeable.
      - It mocks the writer's own cooking.
      - It proves that the writer cooks well.: literal
    explanation: Laughing at yourself wins a reader over.
    hints:
      - Ask what the writer feels about the subject.
      - Check whether the words mean what they say.
      - Read to the end, because a view can change.
