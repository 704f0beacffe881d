label: Explain how a text is structured
summary: Follow where a writer points your attention, and explain why things come in that order.
requires: [quotations, characters]
related: [sentence-effects, evaluation, narrative]
builds: [read-complex, tell-stories]
glossary:
  - word: structure
    meaning: The order in which a writer shows you things.
  - word: shift of focus
    meaning: A move to a new person, place, time or subject.
  - word: flashback
    meaning: A jump back to an earlier time.
  - word: foreshadowing
    meaning: An early hint of what will happen later.
  - word: tension
    meaning: The worry that you feel while you wait to see what happens.
  - word: turning point
    meaning: The moment when things change direction.
  - word: climax
    meaning: The most intense moment.
  - word: circular ending
    meaning: An ending that returns to something from the opening.
  - word: cliffhanger
    meaning: An ending that stops at a tense moment.
  - word: in medias res
    meaning: Starting a story in the middle of the action.
  - word: chronological
    meaning: In the order in which things happened.
misconceptions:
  - id: retell
    name: Retelling the story
    repair: That says what happens. Add why the writer shows it at this point.
  - id: language
    name: Writing about word choice instead
    repair: That is about what a word suggests. Structure is about where things come, and what changes.
  - id: vague
    name: Saying only that it hooks the reader
    repair: That fits any text. Say what the reader now knows, fears or wants to find out.
lessons:
  - id: focus
    title: Follow the camera
    askedAs: question 3, beginning, zoom, language or structure
    blocks:
      - type: explanation
        heading: Why this, and why now?
        text: |-
          **Structure** is the order in which a writer shows you things. Language asks, "Why this word?" Structure asks, "Why **here**?"

          Imagine that the text is a film. In each paragraph, what is the camera pointing at? When it moves, that is a **shift of focus**. It may move:

          - from a wide view to one small detail
          - from outside to inside
          - from action to someone's thoughts
          - from one person to another.

          Note the focus at the **start**, at one or two **shifts** and at the **end**. For each, say what you now know or feel that you did not before.
        plain:
          - Structure is the order of a text.
          - The focus is what the writer shows you at one moment.
          - A shift is a move to something new.
          - Look at the start, the shifts and the end.
          - Say why each thing comes where it does.
        anotherWay: Tell a joke with the last line first. Every word is the same, but nobody laughs. The order made it work. That order is its structure.
      - type: diagram
        diagram:
          kind: steps
          title: A writer zooms in
          steps:
            - label: A crowded beach
              detail: Everything seems normal.
            - label: One family's towel
              detail: We wonder why they matter.
            - label: A mother, asleep
              detail: Nobody is watching.
            - label: Two small, empty shoes
              detail: Now we are afraid.
        caption: Each step is closer. By the end, we know what matters most.
      - type: example
        heading: Explain a shift
        situation: Connor looks at the order of this opening.
        diagram:
          kind: document
          title: Extract
          style: article
          text: The whole street was out for the party. There were flags, trestle tables, children with painted faces. At number nine, upstairs, a curtain moved.
        steps:
          - The focus starts wide, on a happy crowd.
          - It then narrows to one window.
          - He asks why in that order. We see the fun first, so we know what this person is missing.
        result: 'He writes: By moving from the crowd to one curtain, the writer makes the watcher seem cut off, and we wonder why.'
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Structure is order.
          - Track the focus from the start to the end.
          - Ask why each thing comes where it does.
  - id: time
    title: Time, hints and tension
    askedAs: suspense, jumps back
    blocks:
      - type: explanation
        heading: What are you told, and when?
        text: |-
          **Tension** is the worry that you feel while you wait. Writers build it by controlling what you know.

          - **Holding back.** A letter arrives, but we are not told what it says.
          - **Foreshadowing.** An early detail hints at trouble, such as a frayed rope.
          - **Flashback.** The story jumps to the past. This can show why the present matters. The word "had" is often the sign.

          Most extracts have a **turning point**, where things change direction. Tension then rises to the **climax**, the most intense moment, and falls afterwards.

          A calm opening is a choice too. It makes the trouble feel worse when it comes.
        plain:
          - Tension is worry about what will happen.
          - A writer can hold back a fact.
          - Foreshadowing is an early hint.
          - A flashback goes back in time.
          - A turning point changes the direction. The climax is the most intense moment.
        anotherWay: Your manager says at nine, "See me before you go home." Nothing has happened, but you think of it all day. She gave you a hint and held back the rest. Writers do that on purpose.
      - type: diagram
        diagram:
          kind: steps
          title: How tension often builds
          steps:
            - label: Calm
              detail: Two friends set off up a cliff.
            - label: A hint
              detail: One notices that the rope is worn.
            - label: Turning point
              detail: The weather changes.
            - label: Climax
              detail: She slips, and the rope takes her weight.
            - label: Release
              detail: They lie on the top, laughing.
        caption: Not every text has all five. Look for the ones that are there.
      - type: example
        heading: Why put the past here?
        situation: Amara looks at a jump in time.
        diagram:
          kind: document
          title: Extract
          style: article
          text: Joe placed the ball on the spot. Twenty years ago, his father had stood on this same pitch, and had missed, and had never played again. The referee raised the whistle.
        steps:
          - '"Twenty years ago" and "had" show a flashback.'
          - It tells us why this kick matters so much.
          - It comes just before the kick, so it also makes us wait.
        result: 'She writes: The flashback delays the kick and shows what Joe could lose, so the tension rises.'
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Ask what the writer hints at or holds back.
          - A flashback can explain the present and delay it.
          - Find the turning point and the climax.
  - id: answer
    title: Endings, and your answer
    askedAs: write about structure, ends
    blocks:
      - type: explanation
        heading: Put the end beside the start
        text: |-
          The quickest way into structure is to compare the **first** paragraph with the **last**. What is different? What has come back?

          A **circular ending** returns to a place, object or phrase from the opening. It shows how much has changed, or that nothing has. An open ending leaves a question unanswered.

          The exam question may name an effect: *How has the writer structured the text to create suspense?* Link every paragraph to that word.

          Write three paragraphs: the opening, a shift and the ending. In each one, say **where** you are, **what** the focus is and **why** it comes there. If you keep writing "and then", you are retelling.
        plain:
          - Compare the first paragraph with the last.
          - A circular ending returns to something from the start.
          - Write about the opening, one shift and the ending.
          - Say why each comes where it does.
          - Link each point to the effect in the question.
        anotherWay: Think of "before" and "after" photographs of a room. They are taken from the same spot, so that you notice what has changed. A circular ending takes you back to the same spot.
      - type: diagram
        diagram:
          kind: table
          title: A plan for a structure answer
          rows:
            - Part | Start like this
            - Opening | At first, the writer focuses on...
            - Shift | The focus then moves to...
            - Ending | By the end... This takes us back to...
        caption: Finish each sentence with "so the reader...".
      - type: example
        heading: The same bench
        situation: 'A story begins: *Edith sat in the middle of the bench, so that nobody could join her.* It ends: *Edith sat at one end of the bench, and watched the gate.*'
        steps:
          - Rob sees that the bench comes back, so the ending is circular.
          - He finds the difference. She has moved over, and she is waiting for someone.
          - He asks why the writer repeats the scene. It lets us measure the change in her.
        result: 'He writes: The return to the bench shows how far Edith has come, from guarding her loneliness to hoping for company.'
      - type: question
        questionIds: [q9, q10, q11, q12]
      - type: recap
        points:
          - Compare the ending with the opening.
          - Say where, what and why.
          - Explain the order. Do not retell it.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Is each comment about language or structure?
    groups:
      Language:
        - The verb "crawled" suggests weakness.
        - The simile makes him seem huge.
      Structure:
        - The text opens in the middle of a row.
        - The focus moves from the room to her thoughts.
    explanation: Language comments look at words. Structure comments look at position and change.
    hints:
      - Imagine that it is a film.
      - Structure is about what comes first, and what comes next.
      - Look for words about place in the text, or about movement.
  - id: q2
    type: tap
    difficulty: 2
    prompt: Tap the sentence where the focus shifts from the scene to a person's thoughts.
    text: The hall was filling up. Chairs scraped, and someone tested the microphone. [Why had she ever agreed to this?] She would forget every word, she knew it. They would all laugh.
    explanation: The first two sentences could be filmed. The question takes us inside her head.
    hints:
      - Imagine that it is a film.
      - Structure is about what comes first, and what comes next.
      - Find the first thing that a camera could not see or hear.
  - id: q3
    type: order
    difficulty: 2
    prompt: A writer zooms in, from the widest view to the smallest detail. Put the sentences in that order.
    items:
      - Snow covered the whole city.
      - In one street, a single shop was lit.
      - An old man sat at its counter.
      - In his palm lay a ring.
    explanation: Each step is closer, so the ring seems to be the heart of the story.
    hints:
      - Imagine that it is a film.
      - Structure is about what comes first, and what comes next.
      - Which view would need the camera to be furthest away?
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Which is the best comment on structure?
    diagram:
      kind: document
      title: Extract
      style: article
      text: The kitchen was warm. Mum was laughing, and the baby was banging a spoon. Outside, a police officer checked the number on the gate.
    options:
      - The adjective "warm" suggests that the home is full of love.: language
      - We see the happy family first, so we dread the knock.
      - The family is in the kitchen, and then an officer arrives.: retell
      - The shift keeps the reader interested.: vague
    explanation: It explains the order. The writer shows what could be lost, and then the threat.
    hints:
      - Imagine that it is a film.
      - Structure is about what comes first, and what comes next.
      - Which comment says why the kitchen comes before the gate?
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each term to its meaning.
    pairs:
      - Flashback: A jump to an earlier time
      - Foreshadowing: A hint of what is coming
      - Climax: The most intense moment
      - Turning point: A change of direction
    explanation: These terms name places and moves in a text. Each still needs a comment on its effect.
    hints:
      - Ask what the reader is told, and when.
      - Does it point back, point forward or keep something hidden?
      - '"Fore" means ahead, as in forecast.'
  - id: q6
    type: tap
    difficulty: 2
    prompt: Later in this story, a fire breaks out. Tap the sentence that foreshadows it.
    text: Gwen locked the till and counted the tips. It had been a good night. [The plug behind the fryer was buzzing again.] She fetched her coat. Her taxi was already waiting.
    explanation: The faulty plug is a small warning. Gwen ignores it, but the reader does not.
    hints:
      - Ask what the reader is told, and when.
      - Does it point back, point forward or keep something hidden?
      - Which detail is a little bit wrong?
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: How does the writer create tension here?
    diagram:
      kind: document
      title: Extract
      style: article
      text: Imran opened the envelope and read the single line. He read it again. Then he folded it very small, and went to find his wife.
    options:
      - By having Imran read a letter: retell
      - By using the adjective "small": language
      - By holding back what the letter says
      - By jumping back to Imran's childhood: The events all run forwards. There is no flashback.
    explanation: We see his reaction but not its cause, so we imagine the worst.
    hints:
      - Ask what the reader is told, and when.
      - Does it point back, point forward or keep something hidden?
      - What does Imran know that you do not?
  - id: q8
    type: gaps
    difficulty: 3
    prompt: Complete the comment.
    diagram:
      kind: document
      title: Extract
      style: article
      text: The vet asked if he was ready. Twelve years ago, Stan had carried her home inside his jacket, and she had chewed through the lining. He nodded.
    text: The writer puts a [flashback|climax|hint of the future] between the question and the answer. It shows [how much he is about to lose|that the dog behaved badly|what a vet does], so his nod feels [painful|careless|surprising].
    explanation: We see the start of the dog's life just as it is ending. The position of the memory gives it its force.
    hints:
      - Ask what the reader is told, and when.
      - Does it point back, point forward or keep something hidden?
      - Why would he remember that day at this moment?
  - id: q9
    type: order
    difficulty: 1
    prompt: Put these sentences from a structure answer in order.
    items:
      - At first, the writer focuses on the calm lake, so we feel safe.
      - The focus then shifts to a crack in the ice, which breaks that calm.
      - By the end the lake is still again, but now its silence is frightening.
    explanation: The answer follows the text from its opening to its ending.
    hints:
      - Think about the opening, the shift and the ending.
      - A good comment says why something comes where it does.
      - Look at the first two or three words of each.
  - id: q10
    type: chooseOne
    difficulty: 2
    prompt: 'A story begins and ends with the same words: "The alarm went at five." In between, Dee dreams of leaving her job. What does the ending suggest?'
    options:
      - It makes the story memorable.: vague
      - She has begun an exciting new life somewhere else.: The same words suggest the same routine.
      - She wakes up at five, and then she does so again.: retell
      - Nothing has changed, and she is still trapped.
    explanation: The story goes round in a circle, as her life does.
    hints:
      - Think about the opening, the shift and the ending.
      - A good comment says why something comes where it does.
      - After all her dreams, where is she?
  - id: q11
    type: sort
    difficulty: 2
    prompt: Does each sentence retell the story or explain its structure?
    misconception: retell
    groups:
      Retells:
        - He goes upstairs and then opens the door.
        - Next, she finds the key.
      Explains:
        - The door is kept until last, so our dread grows.
        - We see the key before she does, so we long to tell her.
    explanation: An explanation gives the effect of the order on the reader.
    hints:
      - Think about the opening, the shift and the ending.
      - A good comment says why something comes where it does.
      - Look for the reader in each sentence.
  - id: q12
    type: chooseSeveral
    difficulty: 3
    prompt: The question asks how the structure creates sympathy for Alf. Which points answer it?
    diagram:
      kind: document
      title: A story in outline
      style: article
      text: Alf lays the table for six. He checks the oven and puts on a tie. One by one, messages arrive on his phone. At the end, he puts five plates back.
    options:
      - Alf gets ready, and then he reads his messages.: retell
      - The plates return at the end, to show what he hoped for.
      - The noun "tie" has connotations of smartness.: language
      - We see his effort first, so the let-down hurts more.
    explanation: Both right points explain how the order makes us feel for him.
    hints:
      - Think about the opening, the shift and the ending.
      - A good comment says why something comes where it does.
      - Keep only the points that are about order and also about our feelings.
  - id: quiz1
    type: gaps
    difficulty: 1
    pool: quiz
    prompt: Complete the sentences.
    text: Structure is the [order|mood|vocabulary] of a text. An ending that returns to the opening is [circular|explicit|passive].
    explanation: Structure is order. A circular ending comes back to its start.
    hints:
      - Structure is about order.
      - Ask what the reader knows at this point.
      - Ask why the writer put it here.
  - id: quiz2
    type: tap
    difficulty: 1
    pool: quiz
    prompt: Tap the flashback.
    text: Mara stood at the school gate. [Thirty years before, she had run out of it in tears.] She straightened her badge. The head teacher's office was hers now.
    explanation: '"Thirty years before" and "had" take us to the past.'
    hints:
      - Structure is about order.
      - Ask what the reader knows at this point.
      - Ask why the writer put it here.
  - id: quiz3
    type: sort
    difficulty: 2
    pool: quiz
    prompt: Is each comment about language or structure?
    groups:
      Language:
        - '"Gnawed" suggests slow pain.'
        - The metaphor makes her seem cold.
      Structure:
        - His name is held back until the end.
        - The view narrows to one face.
    explanation: Structure comments are about position and movement.
    hints:
      - Structure is about order.
      - Ask what the reader knows at this point.
      - Ask why the writer put it here.
  - id: quiz4
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: Which is the best comment on structure?
    diagram:
      kind: document
      title: Extract
      style: article
      text: Nobody on the coach noticed the driver rub his eyes. They were singing. They sang for another eleven miles.
    options:
      - The verb "singing" suggests joy.: language
      - The early hint makes the happy singing hard to bear.
      - He rubs his eyes, and then they sing.: retell
    explanation: We are warned first, so we wait for a crash while the passengers do not.
    hints:
      - Structure is about order.
      - Ask what the reader knows at this point.
      - Ask why the writer put it here.
  - id: quiz5
    type: match
    difficulty: 2
    pool: quiz
    prompt: Match each choice to its likely effect.
    pairs:
      - Opening in the middle of a chase: We are thrown in, and must catch up.
      - Ending on a knock at the door: We are left with a question.
      - A flashback to a promise: We learn why today matters.
    explanation: Each choice controls what we know, and when.
    hints:
      - Structure is about order.
      - Ask what the reader knows at this point.
      - Ask why the writer put it here.
  - id: quiz6
    type: gaps
    difficulty: 3
    pool: quiz
    prompt: Complete the comment.
    diagram:
      kind: document
      title: A story in outline
      style: article
      text: At the start, a father runs behind his daughter's bicycle, holding the saddle. At the end, forty years later, she walks behind his wheelchair.
    text: The ending [mirrors|explains|interrupts] the opening, but their [roles|names|homes] are reversed. This suggests that [care is returned in the end|she prefers walking|he was a poor teacher].
    explanation: The repeated picture shows what has changed and what has lasted.
    hints:
      - Structure is about order.
      - Ask what the reader knows at this point.
      - Ask why the writer put it here.
  - id: fa3
    type: parts
    difficulty: 2
    pool: mock
    prompt: How has the writer structured the whole text to create tension, and then relief?
    parts:
      - type: order
        prompt: Put these in the order that the reader meets them.
        items:
          - A problem is discovered at the barn.
          - Nia loses sight of the farm.
          - We hear her father's words.
          - The focus narrows to a tiny hole.
        marks: 2
      - type: chooseSeveral
        prompt: Why does the flashback in paragraph 5 come at that point?
        options:
          - It supplies the clue just when she needs it.
          - It shows that her father has come to help.: He is in hospital. This is a memory.
          - It compares his hands to tools.: language
          - It leaves Nia in danger while we wait.
        marks: 2
      - type: chooseOne
        prompt: In paragraph 7, the lamb is called only "something". What is the effect of holding back its name?
        options:
          - We are kept interested in the story.: vague
          - We learn that she digs and then finds it.: retell
          - We discover it slowly, as Nia does, so the surprise is greater.
          - We see that Nia does not know much about sheep.: She knows that it is three weeks early.
        marks: 2
      - type: gaps
        prompt: Complete the comment on the last line.
        text: '"Sixty-one" takes us back to the [counting|storm|hospital] in the opening. It turns a loss into [a gain|a warning|a mystery].'
        marks: 2
    explanation: A wrong count sets the problem. The flashback comes when Nia is lost, and gives both her motive and the clue. Short sentences follow her search. The last line returns to counting, with one more than she hoped for.
  - id: fb3
    type: parts
    difficulty: 2
    pool: mock
    prompt: How has the writer structured the whole text to create sympathy?
    parts:
      - type: chooseOne
        prompt: Why does the writer open with Leon's aches and his pie?
        options:
          - It tells us that he parks and then checks the bus.: retell
          - It hooks the reader straight away.: vague
          - The verb "ached" suggests pain.: language
          - We see how much he wants to leave, so his staying means more.
        marks: 2
      - type: tap
        prompt: Tap one word that gives an early hint that something is wrong.
        text: She was eighty or so, very upright, in a green silk dress and a pair of [bedroom] [slippers].
        pick: 1
        marks: 2
      - type: order
        prompt: Put these stages in the order that the reader meets them.
        items:
          - She is calm and certain.
          - Leon hears how frightened her family is.
          - She panics at what she sees.
          - She is happy in her memories.
        marks: 2
      - type: gaps
        prompt: Complete the comment on the last paragraph.
        text: The umbrellas take us back to [Leon's routine|the ballroom|the phone call]. But his "graceful turn" is like a dance, which shows that he has been [touched by her story|delayed by traffic|confused about the route].
        marks: 2
    explanation: We begin with Leon's wish to go home, so we know what staying costs. The slippers hint at the truth before the wristband confirms it. The bleak car park comes before the bright ballroom. At the end the routine returns, but Leon makes the bus dance.
  - id: fc3
    type: parts
    difficulty: 2
    pool: mock
    prompt: How has the writer structured the whole text to create suspense?
    parts:
      - type: chooseOne
        prompt: Why does the writer tell us about the ninety pounds in the first sentence?
        options:
          - We know her limit, so each bid worries us.
          - It shows that she has money and then sits down.: retell
          - The noun "envelope" suggests that she has a secret.: language
          - It makes the reader want to read the rest of it.: vague
        marks: 2
      - type: chooseSeveral
        prompt: The flashback in paragraph 5 interrupts the sale. What does it do?
        options:
          - It shows why the chest matters to her.
          - It shows how much the chest will sell for.: No price is in the memory.
          - It introduces the dealer.: The man in it is her grandfather.
          - It makes us wait while the bidding starts.
        marks: 2
      - type: order
        prompt: Put these stages in the order that the reader meets them.
        items:
          - A slow look round the room
          - Quick, short lines of bidding
          - The moment of defeat
          - An unexpected gift
        marks: 2
      - type: gaps
        prompt: Complete the comment on the ending.
        text: Farida takes off her coat, which [reverses|repeats|explains] a detail from the opening. It suggests that she is now [less guarded|more anxious|in a hurry].
        marks: 2
    explanation: The opening gives her limit, so we can see the bids closing on it. The flashback delays the bidding, and shows what is at stake. Short lines speed up the sale. She loses at the climax, so the gift is a surprise.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: What is foreshadowing?
    options:
      - A jump back to an earlier time: That is a flashback.
      - The most intense moment of a story: That is the climax.
      - An early hint of later events
    explanation: It points forward.
    hints:
      - Structure is about order.
      - Ask what the reader knows at this point.
      - Ask why the writer put it here.
  - id: s2
    type: tap
    difficulty: 2
    prompt: Tap the sentence where the focus first moves indoors.
    text: Rain swept the moor and the road to the inn. [By the fire, two men were counting money.] Neither of them spoke. The landlord dried the same glass again and again.
    explanation: The fire is the first thing that we see inside.
    hints:
      - Structure is about order.
      - Ask what the reader knows at this point.
      - Ask why the writer put it here.
  - id: s3
    type: sort
    difficulty: 2
    prompt: Does each sentence retell the story or explain its structure?
    groups:
      Retells:
        - They get lost, and then it gets dark.
        - At the end she goes home.
      Explains:
        - The calm start makes the crash more shocking.
        - The answer is delayed, so we share his worry.
    explanation: An explanation gives an effect of the order.
    hints:
      - Structure is about order.
      - Ask what the reader knows at this point.
      - Ask why the writer put it here.
  - id: s4
    type: chooseSeveral
    difficulty: 3
    prompt: Which points explain how the structure creates mystery?
    diagram:
      kind: document
      title: A story in outline
      style: article
      text: A woman buries a box at night. The story then moves to her ordinary breakfast. We never see inside the box.
    options:
      - The word "night" suggests darkness.: language
      - The contents are held back, so we keep guessing.
      - The burial comes first, so breakfast seems like an act.
      - She buries a box and later has her breakfast.: retell
    explanation: Both explain what the order does to the reader.
    hints:
      - Structure is about order.
      - Ask what the reader knows at this point.
      - Ask why the writer put it here.
  - id: s5
    type: match
    difficulty: 1
    prompt: Match each feature of structure to its meaning.
    pairs:
      - Flashback: A move to an earlier time
      - Foreshadowing: A hint of what will come
      - Turning point: The moment when things change
      - Climax: The moment of greatest tension
    explanation: Structure is the order in which a writer shows things.
  - id: s6
    type: sort
    difficulty: 2
    prompt: Sort these comments on a story.
    groups:
      Explains the order:
        - The letter is held back until the end, so we share her doubt
        - Opening on the empty chair makes us ask who has gone
      Only retells:
        - She gets a letter and reads it
        - Then she goes to the station
        - At the end she is at home
    explanation: Say where something comes, what it is and why it comes there.
  - id: s7
    type: gaps
    difficulty: 2
    prompt: A story opens on a whole harbour, moves to one boat and ends on the harbour again. Complete the comment.
    text: At first the focus [narrows|widens|stays still]. The ending [echoes|ignores|contradicts] the opening, so the structure is [circular|a flashback|a list].
    explanation: Track the focus, and compare the ending with the opening.
  - id: s8
    type: match
    difficulty: 3
    prompt: Match each choice by a writer to its likely effect.
    pairs:
      - The caller's name is held back: We want to know who it is
      - A childhood memory stops the chase: We wait, and learn why he runs
      - A loose stair is mentioned early: We expect an accident
      - The last line repeats the first: We notice what has changed since
    explanation: Ask why each thing comes where it does.
