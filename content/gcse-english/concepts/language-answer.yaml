label: Write an answer about language
summary: Turn what you notice into paragraphs that say what the writer shows, how, and why it works.
requires: [imagery, sentence-effects]
related: [word-choice, quotations, evaluation]
builds: [read-complex, write-clearly]
glossary:
  - word: method
    meaning: Anything that a writer does on purpose, such as choosing a word or an image.
  - word: effect
    meaning: What a method makes the reader think, feel or picture.
  - word: focus
    meaning: The subject that a question tells you to write about.
  - word: analyse
    meaning: Look closely at a part, and explain how it works.
  - word: PEE, or PEEL
    meaning: 'A way to remember the parts of an answer: Point, Evidence, Explain. The L is Link.'
  - word: PETAL
    meaning: 'A way to remember the parts of an answer: Point, Evidence, Technique, Analysis, Link.'
misconceptions:
  - id: spotting
    name: Listing methods
    repair: A list of methods earns few marks. Choose two or three examples, and explain each one.
  - id: vague
    name: Using a comment that fits any text
    repair: That would fit any text. Say what the reader pictures or feels, and about what.
  - id: off-focus
    name: Leaving the focus of the question
    repair: That is about something else. Check the subject that the question names.
lessons:
  - id: paragraph
    title: What, how, why
    askedAs: question 2, analyse language, how many paragraphs, sentence starters
    blocks:
      - type: explanation
        heading: One paragraph, three jobs
        text: |-
          A language question looks like this: *How does the writer use language to describe the storm?* Underline the **focus**. Here it is the storm.

          Choose two or three short quotations that you can say a lot about. Write a paragraph for each.

          - **What** does the writer show? Give your idea.
          - **How?** Quote, and name the **method** if you can. A method is any choice that the writer made.
          - **Why** does it work? Explain the **effect**: what those words make you think or feel.

          The "why" should be the longest part. You may have met this as PEE or PEEL. The name does not matter.

          Begin with an idea, and not with a hunt for similes. Then every label has a job to do.
        plain:
          - Underline what the question is about.
          - Choose two or three short quotations.
          - Say what the writer shows.
          - Quote the words, and name the method if you can.
          - Explain why those words work. Write most about this.
        anotherWay: A football pundit does not just say, "That was a pass." She says what it achieved, replays the moment and explains why it worked. Your quotation is the replay.
      - type: diagram
        diagram:
          kind: steps
          title: A language paragraph
          steps:
            - label: What
              detail: The writer presents the storm as...
            - label: How
              detail: The verb "..." or the image of "..."
            - label: Why
              detail: This suggests... because... So we feel...
        caption: Repeat this two or three times for a whole answer.
      - type: example
        heading: Build a paragraph
        situation: 'The question asks how the writer describes the storm. Nasir picks: *The wind hammered on the caravan.*'
        steps:
          - 'What: The writer presents the storm as an attacker.'
          - 'How: The verb "hammered" shows this.'
          - 'Why: It suggests heavy blows, again and again, like someone who is trying to break in.'
          - 'He adds the feeling: The thin caravan seems no protection, so we fear for the people inside.'
        result: One word has given Nasir a whole paragraph, and all of it is about the storm.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Keep to the focus.
          - Write what, how and why.
          - Say a lot about a little.
  - id: deepen
    title: From a simple comment to a strong one
    askedAs: more marks, go deeper, more detail, makes the reader read on
    blocks:
      - type: explanation
        heading: Climb one step higher
        text: |-
          Examiners sort answers into levels. In everyday words, they run from **simple**, to **some** understanding, to **clear**, to **detailed**. Aim for clear first.

          Three moves lift a comment.

          - **Be exact.** Change "bad" or "negative" to the real feeling, such as "lonely".
          - **Add "because".** Say what it is about the word that gives that feeling.
          - **Add a layer.** Give a second idea with "It may also suggest", or link to another word that does the same job.

          Cross out empty phrases: "makes the reader want to read on", "creates an image" and "is very effective". They fit every text, so they show nothing about this one.
        plain:
          - A clear comment earns more than a simple one.
          - Name the exact feeling.
          - Use "because" to explain it.
          - Add a second idea if you can.
          - Do not write phrases that fit every text.
        anotherWay: You tell a mechanic, "It makes a bad noise." She asks what kind, and when, and what you think it might be. Each answer is more useful than the last. Ask yourself the same follow-up questions.
      - type: diagram
        diagram:
          kind: table
          title: Four comments on "the house crouched"
          rows:
            - Level | Comment
            - Simple | This is personification.
            - Some | It makes the house seem scary.
            - Clear | It seems a threat, because animals crouch before they attack.
            - Detailed | It may also be afraid, as if it shares the family's secret.
        caption: The quotation stays the same. The thinking grows.
      - type: example
        heading: Improve a draft
        situation: 'The text says: *Her smile was thin ice.* Paige has written: *This metaphor is negative and creates an image.*'
        steps:
          - 'She is exact: The smile seems cold and unsafe.'
          - 'She adds "because": Thin ice looks solid, but gives way without warning.'
          - 'She adds a layer: It may also suggest that people must tread carefully around her.'
        result: Paige has moved from a label to a detailed comment, with no new technical words.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Name the exact feeling.
          - Explain it with "because".
          - Add a second layer.
questions:
  - id: q1
    type: order
    difficulty: 1
    prompt: Put this paragraph in the order what, how, why.
    items:
      - The writer presents the market as overwhelming.
      - This is done with the metaphor "a wall of noise".
      - A wall is solid, so the sound seems to stop her like a blow.
    explanation: The idea comes first, then the quotation and method, then the effect.
    hints:
      - Think of what, how and why.
      - Every part must be about the focus of the question.
      - The quotation goes in the middle.
  - id: q2
    type: tap
    difficulty: 2
    prompt: The question asks how the writer describes the heat. Tap the two sentences that give you most to say.
    text: It was the ninth of July. [The heat sat on the town like a fat dog.] Mrs Lee's voice was a rusty hinge. It was thirty degrees. [Even the road was sweating.]
    misconception: off-focus
    explanation: Both are images of heat. The hinge is an image too, but of a voice. The temperature is a plain fact.
    hints:
      - Think of what, how and why.
      - Every part must be about the focus of the question.
      - You need sentences that are about the heat and also make a picture.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: The text says that a queue "shuffled forward like prisoners". Which is the best "why" sentence?
    options:
      - The writer uses a verb, a simile and also a plural noun.: spotting
      - Prisons are often overcrowded.: off-focus
      - This paints a really clear picture in the reader's head.: vague
      - They seem to have lost all hope and all choice.
    explanation: It says what the image shows about these people. It would not fit any other quotation.
    hints:
      - Think of what, how and why.
      - Every part must be about the focus of the question.
      - Which comment could only be about these words?
  - id: q4
    type: gaps
    difficulty: 3
    prompt: The question asks how the writer describes the old ship. Complete the paragraph.
    diagram:
      kind: document
      title: Extract
      style: article
      text: The ship lay on the mud with her ribs open to the sky.
    text: The writer presents the ship as [a dead creature|a useful shelter|a fast traveller]. The noun ["ribs"|"mud"|"sky"] turns her timbers into a skeleton. This suggests that she has been [left to rot|carefully mended|well described], so we feel [pity|excitement|interested to read on].
    explanation: The idea, the word and the effect all point the same way.
    hints:
      - Think of what, how and why.
      - Every part must be about the focus of the question.
      - Which word belongs to a body?
  - id: q5
    type: sort
    difficulty: 1
    prompt: Sort these comments.
    misconception: vague
    groups:
      Fits any text:
        - It makes you want to read on.
        - It is a very effective word.
      Says something exact:
        - It makes the room feel airless.
        - It shows how much he dreads her.
    explanation: An exact comment names a feeling and what it is about.
    hints:
      - A strong comment fits only these words.
      - Look for an exact idea with a reason.
      - Could you write it without reading the text?
  - id: q6
    type: order
    difficulty: 2
    prompt: The text says that a man "barked" his order. Put the comments in order, from weakest to strongest.
    items:
      - The writer uses a verb.
      - The verb makes him seem rude.
      - He seems rude, because a bark is a harsh noise that is meant to scare.
      - He seems harsh, like a guard dog, but perhaps afraid too, as dogs bark when threatened.
    explanation: The comments go from a label, to an effect, to a reason, to a second layer.
    hints:
      - A strong comment fits only these words.
      - Look for an exact idea with a reason.
      - 'Count what each one has: a label, an effect, a reason, a second idea.'
  - id: q7
    type: tap
    difficulty: 2
    prompt: Tap the sentence that should be crossed out of this answer.
    text: The writer makes the forest seem alive. The branches "clutched" at her sleeves. [This is a good technique which hooks the reader.] The verb suggests desperate hands, as if the trees will not let her go.
    explanation: That sentence says nothing about the forest or the word.
    hints:
      - A strong comment fits only these words.
      - Look for an exact idea with a reason.
      - Which sentence could be moved to any other answer?
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: The text says that a mother's love was "a heavy winter coat". A learner writes that it protects her son. Which sentence adds a second layer?
    options:
      - '"Heavy" hints that it also weighs him down.'
      - This is a powerful image.: vague
      - It has two adjectives, a noun and a metaphor.: spotting
      - In other words, it keeps him safe from harm.: That is the first idea again.
    explanation: A heavy coat is warm, but hard to move in. The image holds both ideas.
    hints:
      - A strong comment fits only these words.
      - Look for an exact idea with a reason.
      - Is there anything unpleasant about wearing such a coat?
  - id: quiz1
    type: match
    difficulty: 1
    pool: quiz
    prompt: Match each sentence to its job in a paragraph.
    pairs:
      - The writer makes the city seem hungry.: What
      - We are told that it "swallowed" the workers.: How
      - They seem tiny, and are used up like food.: Why
    explanation: The idea leads to the evidence, and then to the effect.
    hints:
      - Find the focus of the question.
      - Think of what, how and why.
      - A good comment fits only these words.
  - id: quiz2
    type: tap
    difficulty: 1
    pool: quiz
    prompt: Tap the one word that gives the focus of this question.
    text: How does the writer use language here to describe the [garden]?
    explanation: Every paragraph must be about the garden.
    hints:
      - Find the focus of the question.
      - Think of what, how and why.
      - A good comment fits only these words.
  - id: quiz3
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: The text says that the bills "bred on the doormat". Which comment is best?
    options:
      - It helps us to imagine the scene.: vague
      - It has a verb, a metaphor and alliteration.: spotting
      - They seem to multiply like pests, beyond her control.
    explanation: It explains what "bred" suggests about the bills and about her.
    hints:
      - Find the focus of the question.
      - Think of what, how and why.
      - A good comment fits only these words.
  - id: quiz4
    type: chooseSeveral
    difficulty: 2
    pool: quiz
    prompt: Which moves lift a comment on language?
    options:
      - Naming as many methods as you can: spotting
      - Naming the exact feeling
      - Giving a reason with "because"
      - Copying a longer quotation: More copying adds no thinking.
      - Offering a second meaning
    explanation: Marks come from exact, explained ideas.
    hints:
      - Find the focus of the question.
      - Think of what, how and why.
      - A good comment fits only these words.
  - id: quiz5
    type: tap
    difficulty: 2
    pool: quiz
    prompt: Tap the sentence that should be crossed out of this answer.
    text: The writer presents the boxer as worn out. His arms are "wet rope". Rope like that is heavy and limp, so he seems unable to lift them. [This really draws the reader in.]
    explanation: It would fit any text.
    hints:
      - Find the focus of the question.
      - Think of what, how and why.
      - A good comment fits only these words.
  - id: quiz6
    type: gaps
    difficulty: 3
    pool: quiz
    prompt: The question asks how the writer describes the baby. Complete the paragraph.
    diagram:
      kind: document
      title: Extract
      style: article
      text: The baby ruled the flat from a plastic throne.
    text: The baby is presented as [all-powerful|sleepy|timid]. The words ["ruled" and "throne"|"flat" and "plastic"|"baby" and "from"] make him a king. This is [comic|tragic|frightening], because the smallest person gives the orders.
    explanation: The royal words are funny beside a plastic high chair.
    hints:
      - Find the focus of the question.
      - Think of what, how and why.
      - A good comment fits only these words.
  - id: na3
    type: parts
    difficulty: 2
    pool: mock
    prompt: How does the writer of Source B use language to describe the stall and the night? Use paragraph 2.
    parts:
      - type: tap
        prompt: Tap the three nouns that belong to the sea.
        text: In all that black [ocean] of a city, the little stall shone out like a [lighthouse]... from every alley, the [wrecks] of the night came drifting in.
        marks: 3
      - type: match
        prompt: Match each quotation to what it suggests.
        pairs:
          - '"laid its wet hand upon every face"': The cold is creepy, and nobody escapes it.
          - '"barred and blind"': The rich shut out the poor, and do not see them.
          - '"as sweetly as a hymn"': The stall's work is almost holy.
        marks: 3
      - type: gaps
        prompt: Complete the paragraph.
        text: The writer presents the stall as a [rescue|danger|business]. The [simile|metaphor|command] "like a lighthouse" suggests that it [guides people to safety|is very tall|stands by the sea]. Calling the customers "wrecks" adds that they are [damaged by their lives|retired sailors|to be feared].
        marks: 4
      - type: chooseOne
        prompt: Which is the best comment on "Its coals winked; its kettle sang"?
        options:
          - Coal was a common fuel in those days.: off-focus
          - The stall seems a cheerful friend in a hostile city.
          - The writer uses personification, verbs and a semicolon.: spotting
          - It puts a really clear picture in the mind of the reader.: vague
        marks: 2
    explanation: The city is cold, blind and as dangerous as a sea. Against it, the stall is a lighthouse that saves the "wrecks". The list of cheerful actions and the hymn make a tin can seem friendly, and almost holy.
  - id: nb3
    type: parts
    difficulty: 2
    pool: mock
    prompt: How does the writer of Source B use language to describe the view from the summit? Use paragraph 4.
    parts:
      - type: tap
        prompt: Tap three words that present the mountains as royal.
        text: the mountains rose, rank behind rank, like an assembly of ancient [kings], [robed] in [purple] and [crowned] with cloud
        pick: 3
        marks: 3
      - type: match
        prompt: Match each quotation to what it suggests.
        pairs:
          - '"the wind drew back the curtain"': The view is revealed suddenly, like a show.
          - '"like dropped coins"': Large things look tiny and bright from here.
          - '"rank behind rank"': The peaks seem ordered and countless.
        marks: 3
      - type: gaps
        prompt: Complete the paragraph.
        text: The writer presents the silence as [sacred|boring|dangerous]. The [repetition|simile|question] in "so vast, so solemn and so pure" makes her wonder [build|fade|seem false]. She is "ashamed" of her heartbeat, as if she had [made a noise in church|climbed too slowly|told a lie].
        marks: 4
      - type: chooseOne
        prompt: Which is the best comment on the verb "reigned"?
        options:
          - It makes the silence a ruler, which she feels that she must obey.
          - It is a very effective choice of word.: vague
          - It tells us that the weather was wet.: That is "rained". To reign is to rule.
          - It is a verb, and is also a metaphor.: spotting
        marks: 2
    explanation: The curtain makes the view a sudden show. Royal words make the mountains ancient and powerful, so that whole lakes are only their small change. The list of three builds a silence that humbles her.
  - id: nc3
    type: parts
    difficulty: 2
    pool: mock
    prompt: How does the writer of Source A use language to describe being unable to read? Use paragraph 3.
    parts:
      - type: tap
        prompt: Tap three verbs that make print, letters or shame seem alive.
        text: It [sneered] at me from walls and menus. When I tried to stare it down, the letters [wriggled] like maggots in a tin, and the old, hot shame [came] [crawling] up out of my collar
        pick: 3
        marks: 3
      - type: match
        prompt: Match each quotation to what it suggests.
        pairs:
          - '"lay in wait on the doormat"': He is not safe even at home.
          - '"like maggots in a tin"': The page will not keep still, and sickens him.
          - '"old, hot shame"': The feeling is familiar, and he blushes with it.
        marks: 3
      - type: gaps
        prompt: Complete the paragraph.
        text: The writer presents print as [a bully|a puzzle|a friend]. The [personification|simile|alliteration] in "sneered" suggests that words seem to [look down on him|call for his help|bore him]. This prepares us for the memory of [the laughing class|his wedding|his lorry].
        marks: 4
      - type: chooseOne
        prompt: The last sentence keeps adding parts with "and". Which is the best comment?
        options:
          - It helps the paragraph to flow nicely for the reader.: vague
          - It has a simile, commas and several joining words.: spotting
          - Teachers should not make children stand on chairs.: off-focus
          - It drags him back to childhood, unable to stop.
        marks: 2
    explanation: Print is an enemy that ambushes and mocks him. The maggots make letters seem both moving and disgusting. The long last sentence drags him back, step by step, to a childhood shame.
sealedQuestions:
  - id: s1
    type: order
    difficulty: 1
    prompt: Put this paragraph in the order what, how, why.
    items:
      - The writer presents the river as sly.
      - We see this in the verb "slithered".
      - That word recalls a snake, so the water seems ready to strike.
    explanation: Idea, evidence, effect.
    hints:
      - Find the focus of the question.
      - Think of what, how and why.
      - A good comment fits only these words.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: The text says that a teacher's voice "sliced" through the room. Which comment is best?
    options:
      - It seems sharp enough to hurt, so the class fears her.
      - It makes the reader want to read on.: vague
      - It is a verb and a metaphor.: spotting
    explanation: It gives an exact effect and a reason.
    hints:
      - Find the focus of the question.
      - Think of what, how and why.
      - A good comment fits only these words.
  - id: s3
    type: sort
    difficulty: 2
    prompt: Sort these comments.
    groups:
      Fits any text:
        - It adds more detail.
        - It grabs our attention.
      Says something exact:
        - It makes the child seem breakable.
        - It turns the street into a trap.
    explanation: Exact comments name the subject and the feeling.
    hints:
      - Find the focus of the question.
      - Think of what, how and why.
      - A good comment fits only these words.
  - id: s4
    type: chooseSeveral
    difficulty: 3
    prompt: The text calls a man "a locked drawer". Which comments explain the image?
    options:
      - He keeps his feelings from others.
      - The office has old furniture.: off-focus
      - The writer has chosen a metaphor.: spotting
      - He may hold something of value inside.
    explanation: A locked drawer is closed to others, and is locked for a reason.
    hints:
      - Find the focus of the question.
      - Think of what, how and why.
      - A good comment fits only these words.
  - id: s5
    type: sort
    difficulty: 3
    prompt: A writer says that the wind "clawed at the door". Sort these comments.
    groups:
      Explains the effect:
        - '"Clawed" makes the wind seem like a hungry animal'
        - The verb suggests that the people inside are prey
      Could be about any text:
        - This makes the reader want to read on
        - It creates a picture in your mind
        - The writer uses good words
    explanation: Say what these exact words suggest.
