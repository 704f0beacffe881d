label: Work out characters and narrators
summary: Read what people in a story do and say, and notice whose eyes you are looking through.
requires: [quotations]
related: [themes, functional-english/inference, narrative]
builds: [read-complex, weigh-evidence]
glossary:
  - word: character
    meaning: A person in a story.
  - word: dialogue
    meaning: The words that characters speak.
  - word: narrator
    meaning: The voice that tells a story.
  - word: first person
    meaning: Told by someone in the story, who says "I".
  - word: third person
    meaning: Told from outside, with "he", "she" or "they".
  - word: protagonist
    meaning: The main character.
  - word: omniscient narrator
    meaning: A narrator who knows what every character thinks.
misconceptions:
  - id: face-value
    name: Believing everything a character says
    repair: People in stories hide things, as real people do. When words and actions disagree, trust the actions.
  - id: narrator-writer
    name: Treating the narrator as the writer
    repair: In fiction, the narrator is invented too. The writer may want you to doubt that voice.
lessons:
  - id: clues
    title: Clues to a character
    askedAs: what someone is like, personality, character is feeling
    blocks:
      - type: explanation
        heading: Writers show, and you work it out
        text: |-
          A writer seldom says, "She was jealous." You get clues, and there are four places to look.

          - What the person **does**, especially small habits.
          - What they **say**. Speech in a story is called **dialogue**.
          - How they **look**, and what they own.
          - How **others react** to them.

          The richest clue is a gap between words and actions. If a man says "I'm fine" while he shreds a tissue, believe the tissue.

          You do not need a gift for reading faces. Work like a detective: collect two clues, and choose the feeling that fits both. Then name it exactly. "Resentful" or "ashamed" says more than "upset".
        plain:
          - Writers give clues about a person.
          - Look at what the person does and says.
          - Look at their appearance and how others react.
          - If words and actions disagree, the actions usually show the truth.
          - Find two clues, and name a feeling that fits both.
        anotherWay: Think of your first day in a job. Nobody hands you a list of who is kind and who is bossy. You notice who makes you a drink, and who makes the room go quiet. Read a story in the same way.
      - type: diagram
        diagram:
          kind: table
          title: Exact words for feelings
          rows:
            - Word | Meaning | A common clue
            - anxious | worried about what may come | checking again and again
            - resentful | angry at something unfair | a cold, short reply
            - ashamed | feeling bad about yourself | looking at the floor
            - relieved | glad that a worry is over | a long breath out
        caption: These clues are common in stories. Real people show their feelings in many ways.
      - type: example
        heading: Words against actions
        situation: Idris is asked how Gail feels about her sister's news.
        diagram:
          kind: document
          title: Extract
          style: article
          text: '"A new house! How lovely for you," said Gail. She went on scrubbing the pan, although it was already clean.'
        steps:
          - He notes her words. They sound pleased.
          - He notes her action. She does not stop or turn round, and she scrubs a clean pan.
          - The two disagree, so he trusts the action. It looks like a strong feeling held in.
          - He finds a second clue. "For you" hints that it is not lovely for Gail.
        result: Idris writes that Gail seems resentful, but is trying to hide it.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Look at actions, speech, appearance and other people's reactions.
          - When words and actions disagree, trust the actions.
          - Name the feeling exactly.
  - id: narrator
    title: Who is telling it?
    askedAs: point of view, I or he
    blocks:
      - type: explanation
        heading: Whose eyes are you using?
        text: |-
          The voice that tells a story is the **narrator**. The writer chooses that voice, and the choice controls what you know.

          In the **first person**, a character says "I". You feel close to them, but you hear only their side. They may be wrong, or fooling themselves.

          In the **third person**, the story says "he" or "she". It often stays inside one person's thoughts, so you share that person's worry or surprise. Sometimes it knows more than the characters do, and warns you of what they cannot see.

          In fiction, the narrator is not the writer. A kind writer can invent a selfish narrator, and leave clues so that you notice.
        plain:
          - The narrator is the voice that tells the story.
          - First person uses "I". You hear only one side.
          - Third person uses "he" or "she". It may follow one person's thoughts.
          - A narrator can be wrong.
          - The narrator of a story is not the writer.
        anotherWay: Imagine a camera. It can be strapped to one person's head, or follow at their shoulder, or hang above the whole street. Each position shows some things and hides others.
      - type: diagram
        diagram:
          kind: table
          title: One moment, three narrators
          rows:
            - Narrator | Example | Effect
            - First person | I was sure I had locked it. | We hear one side.
            - Third, close | Had she locked it? | We share her doubt.
            - Third, knows all | Behind her, the door swung open. | We know more than she does.
        caption: Ask what each choice lets the reader know.
      - type: example
        heading: A narrator to doubt
        situation: Carys is asked what we learn about this narrator.
        diagram:
          kind: document
          title: Extract
          style: article
          text: I am the easiest person in the world to live with. I have said so to all nine of my lodgers this year.
        steps:
          - It says "I", so it is first person. We get only his view.
          - He claims to be easy to live with.
          - But he has had nine lodgers in a year. They keep leaving.
        result: 'Carys writes that the writer lets us see what the narrator cannot: he is very hard to live with.'
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - First person gives one side of the story.
          - Third person may follow one mind, or know more.
          - Check a narrator's claims against the details.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each detail about Mr Kane to the kind of clue.
    pairs:
      - He straightened every pen.: What he does
      - '"Late again, I see."': What he says
      - His shoes shone like glass.: How he looks
      - The typists fell silent.: How others react
    explanation: All four clues point the same way. Mr Kane is strict, and a little frightening.
    hints:
      - Clues come from actions, speech, looks and other people.
      - Take one detail at a time.
      - Start with the detail that has speech marks.
  - id: q2
    type: tap
    difficulty: 2
    prompt: Nadia says that she is calm. Tap the sentence that suggests she is not.
    text: The interview was at ten. [Nadia poured orange juice into her tea.] She was wearing her grey jacket. "I'm perfectly calm," she told her brother. The bus stop was just outside.
    misconception: face-value
    explanation: Her mistake shows that her mind is elsewhere. The action gives her away.
    hints:
      - Clues come from actions, speech, looks and other people.
      - Take one detail at a time.
      - Look for something that a calm person would not do.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Which word best describes how Pete feels?
    diagram:
      kind: document
      title: Extract
      style: article
      text: '"Who left the gate open?" asked the farmer. Pete felt his neck grow hot. He studied his boots, and thought of the lamb on the road.'
    options:
      - Resentful: Nothing suggests that he feels unfairly treated.
      - Relieved: His worry is not over. He is thinking of the harm done.
      - Bored: A hot neck shows strong feeling. He looks down to avoid the farmer.
      - Ashamed
    explanation: He blushes, looks down and thinks of the harm. Together these suggest that he did it, and feels bad.
    hints:
      - Clues come from actions, speech, looks and other people.
      - Take one detail at a time.
      - Why might he look down when that question is asked?
  - id: q4
    type: chooseSeveral
    difficulty: 3
    prompt: Which ideas about the father does the extract support?
    diagram:
      kind: document
      title: Extract
      style: article
      text: '"Go to Canada, then. It''s nothing to me," said her father. That night she heard him in the garage. In the morning, the broken wheel of her suitcase had been mended.'
    options:
      - He shows love by doing things.
      - He cares more than he admits.
      - He is trying to stop her from leaving.: Mending her suitcase helps her to go.
      - He does not mind whether she goes.: face-value
    explanation: His words are cold, but he works at night to help her. The gap between the two reveals him.
    hints:
      - Clues come from actions, speech, looks and other people.
      - Take one detail at a time.
      - Set what he says beside what he does in the garage.
  - id: q5
    type: sort
    difficulty: 1
    prompt: Sort these by their narrator.
    groups:
      First person:
        - I had never seen so much money.
        - We reached the coast at dawn.
      Third person:
        - She had never liked Mondays.
        - '"I quit," said Tom, and he left.'
    explanation: Look outside the speech marks. Tom says "I", but the narrator calls him "he".
    hints:
      - Ask who is telling the story.
      - Ask what that voice knows, and what it misses.
      - Ignore any words inside speech marks.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Whose thoughts does the reader share?
    diagram:
      kind: document
      title: Extract
      style: article
      text: The doctor turned a page. Why was she taking so long? Amir searched her face and found nothing there. Beside him, his wife was looking at the clock.
    options:
      - Amir's
      - The doctor's: We only see the doctor from outside. Her face tells us nothing.
      - His wife's: We see where she looks, but not what she thinks.
      - Everyone's: Only one person's question is given to us.
    explanation: '"Why was she taking so long?" is Amir''s thought. We know no more than he does, so we share his suspense.'
    hints:
      - Ask who is telling the story.
      - Ask what that voice knows, and what it misses.
      - Somebody is silently asking a question. Who?
  - id: q7
    type: gaps
    difficulty: 2
    prompt: Complete the comment.
    diagram:
      kind: document
      title: Extract
      style: article
      text: Joy hummed as she iced the cake. She did not know that the wedding had been called off an hour ago.
    text: The story is in the [third|first] person. The reader knows [more than|less than|the same as] Joy, so her humming makes us feel [sorry for her|hopeful for her|jealous].
    explanation: The narrator tells us what Joy has not heard. Her happiness becomes painful to watch.
    hints:
      - Ask who is telling the story.
      - Ask what that voice knows, and what it misses.
      - Who has been told about the wedding, you or Joy?
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: What does the writer want us to see?
    diagram:
      kind: document
      title: Extract
      style: article
      text: I never think about Daniel now. I did not think about him on Monday, when I passed his street, or on Tuesday, when I happened to pass it twice.
    options:
      - The narrator often gets lost in town.: '"Happened to" is an excuse. The visits are no accident.'
      - The narrator still misses Daniel.
      - The narrator has now got over Daniel.: face-value
      - The writer once knew a man called Daniel.: narrator-writer
    explanation: The narrator denies it, but keeps going back to his street. The details undo the claim.
    hints:
      - Ask who is telling the story.
      - Ask what that voice knows, and what it misses.
      - Compare the first sentence with where the narrator keeps walking.
  - id: quiz1
    type: gaps
    difficulty: 1
    pool: quiz
    prompt: Complete the sentences.
    text: The voice that tells a story is the [narrator|writer|source]. The words that characters speak are [dialogue|evidence|inference].
    explanation: A narrator tells the story. Dialogue is speech.
    hints:
      - Look at what the person does, as well as what they say.
      - Ask whose thoughts you are given.
      - Choose the reading that fits every clue.
  - id: quiz2
    type: match
    difficulty: 1
    pool: quiz
    prompt: Match each action to the feeling that it most suggests.
    pairs:
      - She checked her bag for the fifth time.: Anxious
      - She let out a long breath and smiled.: Relieved
      - She hid her face and said sorry.: Ashamed
    explanation: Small actions are clues to feelings.
    hints:
      - Look at what the person does, as well as what they say.
      - Ask whose thoughts you are given.
      - Choose the reading that fits every clue.
  - id: quiz3
    type: tap
    difficulty: 2
    pool: quiz
    prompt: Tap the sentence that shows Vic's power through other people's reactions.
    text: Vic was a small man in a brown suit. He came in at nine. [Three men stood up to offer him their seats.] He ordered a lemonade. "Warm today," he said.
    explanation: Nothing about Vic looks powerful. We learn it from the other men.
    hints:
      - Look at what the person does, as well as what they say.
      - Ask whose thoughts you are given.
      - Choose the reading that fits every clue.
  - id: quiz4
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: What is suggested about Hal?
    diagram:
      kind: document
      title: Extract
      style: article
      text: '"You have it. I ate at work," said Hal. He watched every forkful that the boy lifted.'
    options:
      - He is going hungry for the boy's sake.
      - He disapproves of the boy's table manners.: He watches the food, and has just given it away.
      - He has already eaten at work.: face-value
    explanation: He says that he has eaten, but his eyes follow the food.
    hints:
      - Look at what the person does, as well as what they say.
      - Ask whose thoughts you are given.
      - Choose the reading that fits every clue.
  - id: quiz5
    type: sort
    difficulty: 2
    pool: quiz
    prompt: Sort these by their narrator.
    groups:
      First person:
        - My hands would not stop shaking.
        - '"He''s gone," I said.'
      Third person:
        - '"My turn," she said.'
        - They waited until dark.
    explanation: The words outside the speech marks show who narrates.
    hints:
      - Look at what the person does, as well as what they say.
      - Ask whose thoughts you are given.
      - Choose the reading that fits every clue.
  - id: quiz6
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: What does this narrator reveal without meaning to?
    diagram:
      kind: document
      title: Extract
      style: article
      text: I am not one to pry. It is hardly my fault if next door's letters can be read when you hold them up to a strong lamp.
    options:
      - The writer reads other people's post.: narrator-writer
      - The narrator makes excuses.
      - The narrator is nosy.
      - The narrator respects privacy.: face-value
    explanation: Holding letters to a lamp takes effort, and "hardly my fault" dodges the blame.
    hints:
      - Look at what the person does, as well as what they say.
      - Ask whose thoughts you are given.
      - Choose the reading that fits every clue.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: Which sentence has a first-person narrator?
    options:
      - '"I must go," said Ann, and she left.': Only Ann's speech says "I".
      - I left before the speeches.
      - He left while they were dancing.: '"He" is third person.'
    explanation: The voice that tells the story says "I".
    hints:
      - Look at what the person does, as well as what they say.
      - Ask whose thoughts you are given.
      - Choose the reading that fits every clue.
  - id: s2
    type: tap
    difficulty: 2
    prompt: Lou says that he does not mind. Tap the action that suggests he is hurt.
    text: The canteen was serving fish. The team list went up at noon. Lou's name was not on it. "Good, I need a rest," he said. [He read it four more times.]
    explanation: Rereading the list shows that he cares, whatever he says.
    hints:
      - Look at what the person does, as well as what they say.
      - Ask whose thoughts you are given.
      - Choose the reading that fits every clue.
  - id: s3
    type: gaps
    difficulty: 2
    prompt: Complete the comment.
    diagram:
      kind: document
      title: Extract
      style: article
      text: Ed slept soundly. Downstairs, water had begun to creep under the door.
    text: The reader knows [more than|less than|the same as] Ed, which creates [worry|relief|envy].
    explanation: We see a danger that Ed cannot.
    hints:
      - Look at what the person does, as well as what they say.
      - Ask whose thoughts you are given.
      - Choose the reading that fits every clue.
  - id: s4
    type: chooseSeveral
    difficulty: 3
    prompt: Which ideas about Mrs Roy does the extract support?
    diagram:
      kind: document
      title: Extract
      style: article
      text: '"That cat is a pest," said Mrs Roy, putting down a second saucer of chicken.'
    options:
      - She is afraid of animals.: Nothing shows fear.
      - She hides her softer side.
      - She wants the cat to go away.: face-value
      - She is fond of the cat.
    explanation: Her action is generous, although her words are sharp.
    hints:
      - Look at what the person does, as well as what they say.
      - Ask whose thoughts you are given.
      - Choose the reading that fits every clue.
