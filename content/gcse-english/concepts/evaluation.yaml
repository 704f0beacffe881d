label: Evaluate a text
summary: Decide how far you agree with a view of a text, and prove it from the writer's methods.
requires: [language-answer, structure, themes]
related: [characters, comparison]
builds: [weigh-evidence, read-complex]
glossary:
  - word: evaluate
    meaning: Make a judgement, and support it with evidence.
  - word: statement
    meaning: A view of the text that the question asks you to judge.
  - word: judgement
    meaning: What you decide, after you weigh the evidence.
  - word: interpretation
    meaning: One way of understanding a text.
  - word: context
    meaning: The situation round a text, such as when and where it is set.
misconceptions:
  - id: review
    name: Saying whether you liked it
    repair: Evaluating is not reviewing. Judge whether the statement is true of the text, and show why.
  - id: real-people
    name: Forgetting the writer
    repair: That treats the character as a real person. Say what the writer does to make you see them that way.
  - id: all-or-nothing
    name: Ignoring evidence on the other side
    repair: Some of the evidence points the other way. A sound judgement fits all of it.
lessons:
  - id: judge
    title: How far do you agree?
    askedAs: question 4, 20 marker, can I disagree, to what extent
    blocks:
      - type: explanation
        heading: Test the statement
        text: |-
          To **evaluate** is to make a judgement and support it. On AQA's Paper 1, this question has 20 of the 40 reading marks, so never leave it out.

          You are given a **statement**, such as: *The mother seems cruel, and the writer makes us pity the boy.* You say how far you agree.

          - **Split** the statement. This one has two claims: she is cruel, and we pity him.
          - **Collect** evidence for each claim, from the lines that you are given. Note anything against it.
          - **Decide.** You can agree fully, mostly or partly, or disagree.

          No side is the right one. You do not have to argue both ways. The marks are for how well you support your view.
        plain:
          - Evaluate means judge, with evidence.
          - The question gives you a statement about the text.
          - Split it into its claims.
          - Find evidence for and against each claim.
          - Say how far you agree.
        anotherWay: You are on a jury. The statement is the charge, and the text is the evidence. Nobody asks whether you enjoyed the trial. They ask whether the charge is proved, and why you think so.
      - type: diagram
        diagram:
          kind: comparison
          title: '"The mother seems cruel"'
          columns:
            - heading: For
              tone: good
              points:
                - She "did not look up".
                - She sends him out in the rain.
            - heading: Against
              tone: caution
              points:
                - Her voice "cracked".
                - She watches until he is out of sight.
        caption: A quick list like this is your plan.
      - type: example
        heading: Reach a judgement
        situation: 'The statement is: *The coach is a bully.* Hana tests it.'
        diagram:
          kind: document
          title: Extract
          style: article
          text: '"Again!" roared the coach. "My gran runs faster!" When the others had gone, he left a new pair of boots by Kai''s bag, and took the price off.'
        steps:
          - 'For: he "roared", and he mocks the players.'
          - 'Against: he buys boots in secret, and hides the cost.'
          - She weighs them. The shouting is public. The kindness is private, so it may be more real.
        result: 'She writes: I only partly agree. He sounds like a bully, but the writer ends with a secret kindness.'
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Split the statement into claims.
          - Collect evidence before you decide.
          - Any view can earn marks if the text supports it.
  - id: methods
    title: Bring in the writer
    askedAs: methods, paragraph
    blocks:
      - type: explanation
        heading: Say how the writer makes you think so
        text: |-
          Many answers talk about characters as if they were neighbours: *He is mean, and he should say sorry.* That leaves out half of the task.

          A character is made of a writer's choices. So use the **methods** that you already know: a word, an image, dialogue, a contrast, a sentence or the order of events.

          Each paragraph has four moves.

          - **Judge:** I agree that...
          - **Quote** a few words.
          - **Method:** The writer's image suggests...
          - **Link** back: This makes the fear convincing, because...

          Words such as "convincing", "unsettling" and "moving" show that you are judging. Each needs a "because". Aim for three or four paragraphs.
        plain:
          - Characters are made by a writer.
          - Start each paragraph with your judgement.
          - Give a short quotation.
          - Explain the writer's method.
          - Link back to the statement.
        anotherWay: After a magic trick, one person says, "The coin vanished!" Another says, "She made us watch her left hand." The second has noticed the performer. Be that person.
      - type: diagram
        diagram:
          kind: steps
          title: An evaluation paragraph
          steps:
            - label: Judge
              detail: I agree that the shopkeeper is greedy.
            - label: Quote
              detail: He "stroked" the coins.
            - label: Method
              detail: The verb belongs to a pet or a child.
            - label: Link
              detail: His greed is disturbing, because money gets his love.
        caption: It is a language paragraph with a judgement at each end.
      - type: example
        heading: Put the writer back in
        situation: 'The statement is: *The cave is terrifying.* Lewis has written: *I agree. I would hate to be in there.*'
        steps:
          - He finds evidence. The roof "lowered itself onto his back".
          - He names the method. The personification makes the rock seem to move on purpose.
          - He links back. It is terrifying because the cave seems to want to crush him.
        result: Lewis still agrees. Now he has shown how the writer made him agree.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Write about the writer's choices.
          - Judge, quote, explain the method and link back.
          - Follow each judging word with a reason.
  - id: readings
    title: More than one reading
    askedAs: another meaning, alternatively
    blocks:
      - type: explanation
        heading: Readers can differ
        text: |-
          Two careful readers can see one text differently. Each view is an **interpretation**. It is sound if it fits the words on the page. So there can be several good answers, and there can still be wrong ones.

          Show that you see this with careful words: "perhaps", "at first... but later", or "another reader might feel".

          Use the **context** too. The introduction may tell you when and where the story is set. A servant in 1880 who stays silent may not be weak. She could lose her home by speaking.

          Other stories help as well. You know what usually happens in an empty house at night. A writer can use that expectation, or surprise you.

          Finish by saying which reading convinces you more.
        plain:
          - People can understand one text in different ways.
          - A reading must fit the evidence.
          - Use words such as "perhaps".
          - Think about when and where the story is set.
          - Say which reading you find stronger.
        anotherWay: Two fans watch the same tackle. One sees bravery, and the other sees recklessness. Both can point to the replay. A third says that the player was not on the pitch. He is simply wrong.
      - type: diagram
        diagram:
          kind: comparison
          title: '"He left without saying goodbye"'
          columns:
            - heading: Possible
              tone: good
              points:
                - He does not care.
            - heading: Also possible
              tone: cool
              points:
                - He cares too much to speak.
            - heading: No evidence
              tone: danger
              points:
                - He is a spy.
        caption: The first two fit the words. The rest of the text would help you to choose.
      - type: example
        heading: Weigh two readings
        situation: 'This story is set in 1931, when many people had no work. The statement is: *The father is ungrateful.*'
        diagram:
          kind: document
          title: Extract
          style: article
          text: Father carried the neighbour's pie back across the street. "We have plenty," he told her. That night we had bread.
        steps:
          - One reading is that he is rude, and lets his family go hungry.
          - Sofia uses the context. A man with no work might feel shamed by charity.
          - '"We have plenty" is a lie, which the short last sentence exposes.'
        result: 'She writes: He may seem ungrateful, but I think that he is protecting his pride, and the writer shows us its cost.'
      - type: question
        questionIds: [q9, q10, q11, q12]
      - type: recap
        points:
          - A sound reading fits the evidence.
          - Use the time and place of the story.
          - Weigh the readings, and then choose.
questions:
  - id: q1
    type: chooseSeveral
    difficulty: 1
    prompt: 'The statement is: "The house seems welcoming, but the owner is frightening." Which two claims must you test?'
    options:
      - The house is frightening.: The statement says that about the owner.
      - The story is enjoyable.: review
      - The owner is frightening.
      - The house seems welcoming.
    explanation: The statement has two halves. A full answer deals with both.
    hints:
      - Find exactly what the statement claims.
      - A judgement rests on evidence from the text.
      - Cut the statement at "but".
  - id: q2
    type: sort
    difficulty: 2
    prompt: 'The statement is: "Lil is confident on her first day." Sort the evidence.'
    groups:
      Supports it:
        - She "strode" through the gates.
        - She "shook every hand in the room".
      Challenges it:
        - She had "been awake since three".
        - Her smile "needed holding in place".
    explanation: What she shows is confident. What she hides is not. That could be your judgement.
    hints:
      - Find exactly what the statement claims.
      - A judgement rests on evidence from the text.
      - Which details would other people see, and which are private?
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: 'The statement is: "The rescue is exciting." Which opening sentence evaluates it?'
    options:
      - I mostly agree, as the writer delays the rope until the last second.
      - The man was silly to go sailing, and should have checked the weather.: real-people
      - I did not enjoy this story, because I am not very interested in boats.: review
      - A man is rescued from the sea.: That sums up the plot, and makes no judgement.
    explanation: It gives a judgement and a reason that is based on what the writer does.
    hints:
      - Find exactly what the statement claims.
      - A judgement rests on evidence from the text.
      - Look for both a verdict and the writer.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: 'The statement is: "Tess is glad to leave." Which judgement fits all the evidence?'
    diagram:
      kind: document
      title: Extract
      style: article
      text: Tess threw her overall in the bin and danced across the car park. Twenty years! At the gate she stopped. Someone else was already sitting at her window, and had moved her plant.
    options:
      - She is miserable, and is only pretending to be pleased.: Nothing suggests that the dancing is an act. Her mood changes later.
      - She is glad at first, but is then hurt to be replaced.
      - She is completely delighted, from the start to the end.: all-or-nothing
      - She should have taken her plant.: real-people
    explanation: '"Danced" supports the statement. "She stopped" marks a turn, so the best judgement has both.'
    hints:
      - Find exactly what the statement claims.
      - A judgement rests on evidence from the text.
      - Does she feel the same at the gate as in the car park?
  - id: q5
    type: sort
    difficulty: 1
    prompt: Does each sentence mention what the writer does?
    misconception: real-people
    groups:
      About the writer's choices:
        - The blunt dialogue makes her seem cold.
        - The contrast shows how poor he is.
      Treats them as real people:
        - She ought to be nicer to him.
        - I would not lend him money.
    explanation: Evaluation looks at how a character is presented.
    hints:
      - A full paragraph has a judgement, a quotation, a method and a link.
      - Look for what the writer has chosen to do.
      - Look for the name of a method.
  - id: q6
    type: order
    difficulty: 2
    prompt: Put this paragraph in the order judge, quote, method, link.
    items:
      - I agree that the crowd is dangerous.
      - It is called "one animal with a thousand legs".
      - This metaphor suggests that people have stopped thinking for themselves.
      - So the danger is convincing, as such a creature cannot be reasoned with.
    explanation: The paragraph begins and ends with the statement. The evidence and the method sit between.
    hints:
      - A full paragraph has a judgement, a quotation, a method and a link.
      - Look for what the writer has chosen to do.
      - The quotation must come before the comment on it.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: What does this paragraph most need?
    diagram:
      kind: document
      title: A learner's draft
      style: article
      text: I agree that Mr Dunn is lonely. He "laid two cups, then put one back". So he is lonely.
    options:
      - A quotation taken from the source text: It already has a well-chosen one.
      - A judgement about the statement: 'It has one: "I agree".'
      - A comment on how the detail shows it
      - A view on whether the story is good: review
    explanation: It should explain that the writer uses a small habit to show a loss that he keeps forgetting.
    hints:
      - A full paragraph has a judgement, a quotation, a method and a link.
      - Look for what the writer has chosen to do.
      - Tick off the four moves. Which is missing?
  - id: q8
    type: gaps
    difficulty: 3
    prompt: 'The statement is: "The writer makes us admire Ama." Complete the paragraph.'
    diagram:
      kind: document
      title: Extract
      style: article
      text: The water was at her waist. Ama, who was afraid of baths, lifted the child higher and walked on.
    text: I [agree|disagree] that we admire her. The writer slips in that she is ["afraid of baths"|"at her waist"|"the child"], which [contrasts with|repeats|hides] what she does. Her courage is moving because [she acts in spite of fear|she feels no fear|floods are dangerous].
    explanation: The small fear makes the large act braver.
    hints:
      - A full paragraph has a judgement, a quotation, a method and a link.
      - Look for what the writer has chosen to do.
      - Which detail makes her action harder for her than for other people?
  - id: q9
    type: tap
    difficulty: 1
    prompt: Tap the one word which shows that this is only one possible reading.
    text: Her silence is [perhaps] a sign that she has already made up her mind.
    explanation: '"Perhaps" offers an idea without claiming that it is the only one.'
    hints:
      - There can be more than one sound reading.
      - Each one must fit the words on the page.
      - Which word could you remove to make the sentence sound certain?
  - id: q10
    type: chooseSeveral
    difficulty: 2
    prompt: Which readings fit the evidence?
    diagram:
      kind: document
      title: Extract
      style: article
      text: At her retirement party, Jean laughed at all the speeches. She left the gold clock on the bus.
    options:
      - The clock was stolen from her.: The text says that she left it.
      - She may not value the gift.
      - She may be more upset than she looks.
      - She was angry throughout the party.: She "laughed at all the speeches".
    explanation: She may have left it on purpose, or because her mind was elsewhere. The writer lets both stand.
    hints:
      - There can be more than one sound reading.
      - Each one must fit the words on the page.
      - Rule out any reading that the text contradicts.
  - id: q11
    type: chooseOne
    difficulty: 2
    prompt: This story is set in 1890. A maid is wrongly blamed by her employer, and says only, "Yes, madam." Which comment uses the context?
    options:
      - Stories about servants are usually dull to read.: review
      - She should report her employer to a manager at once.: real-people
      - She must be guilty, or she would have spoken.: We are told that she is wrongly blamed.
      - She cannot risk her job and home by arguing.
    explanation: A servant then often lived in her employer's house, and had little power. Her silence shows that.
    hints:
      - There can be more than one sound reading.
      - Each one must fit the words on the page.
      - What could happen to a servant who answered back?
  - id: q12
    type: gaps
    difficulty: 3
    prompt: Complete the evaluation.
    diagram:
      kind: document
      title: Extract
      style: article
      text: Something scratched at the cellar door. Ivo gripped the poker, said a prayer and lifted the latch. It was a hedgehog.
    text: At first the scene is [frightening|comic|peaceful], because we know from other stories that cellars [hide dangers|store coal|are cold]. The writer then [overturns|confirms|repeats] what we expect, so Ivo ends up looking [foolish|heroic|cruel].
    explanation: The writer borrows the pattern of a ghost story in order to make a joke.
    hints:
      - There can be more than one sound reading.
      - Each one must fit the words on the page.
      - What did you expect to be behind the door?
  - id: quiz1
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: What does an evaluation question ask you to do?
    options:
      - Judge a view of the text, with evidence
      - Explain what the characters should have done: real-people
      - Say whether you enjoyed reading the text: review
    explanation: You decide how far a statement is true, and show why.
    hints:
      - Split the statement into its parts.
      - Test each part against the text.
      - Give a judgement, evidence and the writer's method.
  - id: quiz2
    type: match
    difficulty: 1
    pool: quiz
    prompt: Match each sentence to its job.
    pairs:
      - I partly agree that he is brave.: Judge
      - He "edged" towards the dog.: Quote
      - The verb suggests tiny, unwilling steps.: Explain the method
    explanation: A judgement needs evidence, and the evidence needs a comment.
    hints:
      - Split the statement into its parts.
      - Test each part against the text.
      - Give a judgement, evidence and the writer's method.
  - id: quiz3
    type: sort
    difficulty: 2
    pool: quiz
    prompt: 'The statement is: "The island is a paradise." Sort the evidence.'
    groups:
      Supports it:
        - '"sand as soft as flour"'
        - '"fruit dropped into our hands"'
      Challenges it:
        - '"no bird ever sang there"'
        - '"a sweet, rotten smell"'
    explanation: The place is lovely, but some details hint that something is wrong.
    hints:
      - Split the statement into its parts.
      - Test each part against the text.
      - Give a judgement, evidence and the writer's method.
  - id: quiz4
    type: tap
    difficulty: 2
    pool: quiz
    prompt: Tap the sentence that treats the character as a real person.
    text: I agree that Bron is selfish. The writer repeats "my" in all her speeches. The repetition suggests that she sees nobody else. [She needs to think about her sister more.]
    explanation: Advice to a character says nothing about the writing.
    hints:
      - Split the statement into its parts.
      - Test each part against the text.
      - Give a judgement, evidence and the writer's method.
  - id: quiz5
    type: chooseSeveral
    difficulty: 2
    pool: quiz
    prompt: Which readings fit the evidence?
    diagram:
      kind: document
      title: Extract
      style: article
      text: When his daughter won, Mr Shah did not clap. He took off his glasses and looked for a long time at the floor.
    options:
      - He did not attend the event.: He is there when she wins.
      - He may find it hard to show feeling.
      - He may be close to tears of pride.
      - He cheers louder than anyone.: He does not even clap.
    explanation: His stillness can be read as strong feeling held in.
    hints:
      - Split the statement into its parts.
      - Test each part against the text.
      - Give a judgement, evidence and the writer's method.
  - id: quiz6
    type: chooseOne
    difficulty: 3
    pool: quiz
    prompt: 'The statement is: "The thief is heartless." Which judgement fits all the evidence?'
    diagram:
      kind: document
      title: Extract
      style: article
      text: He took the cash, the laptop and the rings. In the hall he paused, went back, and fed the goldfish.
    options:
      - Not at all, as he is a kind man.: all-or-nothing
      - Mostly, but one odd kindness unsettles that view.
      - Wholly, since he cares for nothing.: all-or-nothing
    explanation: The list shows greed, but the writer ends on a moment of care.
    hints:
      - Split the statement into its parts.
      - Test each part against the text.
      - Give a judgement, evidence and the writer's method.
  - id: fa4
    type: parts
    difficulty: 3
    pool: mock
    prompt: 'A reader says: "From paragraph 4, Nia seems out of her depth. But the writer shows that she belongs on the farm." First, weigh the evidence.'
    parts:
      - type: sort
        prompt: Which claim does each detail support?
        groups:
          She is out of her depth:
            - '"she could not feel her feet"'
            - '"You''ll not manage"'
          She belongs:
            - '"a language that she thought she had forgotten"'
            - '"the lamb inside her father''s coat"'
        marks: 4
      - type: chooseOne
        prompt: Which judgement fits all the evidence?
        options:
          - She is in full control from the moment she leaves the barn.: all-or-nothing
          - She should have rung for help.: real-people
          - She is helpless from start to finish, and it is only luck that saves her.: all-or-nothing
          - She is in real danger, but the crisis brings back an older self.
        marks: 2
      - type: chooseSeveral
        prompt: Her father says "Sell the lot", and then speaks of the thorn tree. Which readings fit?
        options:
          - He no longer cares about the farm.: He is still thinking of where the sheep shelter.
          - Part of him may hope that she will try.
          - He cannot stop thinking about his flock.
          - He wants to send her the wrong way.: The ewe is where he said.
        marks: 2
      - type: chooseOne
        prompt: Which detail best shows that she has learned something by paragraph 8?
        options:
          - '"with the wall at her shoulder"'
          - '"until her hands would work"': That shows how cold she is.
          - '"the ewe complaining behind"': That shows the ewe's character.
          - '"The wind had dropped"': That is a change in the weather.
        marks: 2
    explanation: She is lost and numb at first, which supports the first claim. Then she uses the wall, recovers her childhood language and saves two animals. The best judgement follows that change.
  - id: fa5
    type: parts
    difficulty: 3
    pool: mock
    prompt: Now show how the writer's methods support your view of Nia.
    parts:
      - type: match
        prompt: Match each method to its effect.
        pairs:
          - The torch turns "yellow, then brown".: Her hope fades by stages.
          - '"The wall. Find the wall."': She forces herself to think.
          - '"sobbing and swearing"': Her self-control has gone.
          - The ewe looks "without the least gratitude".: Humour breaks the tension.
        marks: 4
      - type: gaps
        prompt: Complete this paragraph of the answer.
        text: I agree that Nia belongs. The [simile|flashback|dialogue] "like a terrier" suggests that she now acts by [instinct|calculation|obedience]. This [contrasts with|repeats|explains] her earlier talk of "an acceptable loss". The change is convincing, because she [went out even as she said it|has sold the flock|was never afraid].
        marks: 4
      - type: chooseOne
        prompt: Which sentence would make the best conclusion?
        options:
          - I liked the ending, because lambs are sweet.: review
          - Her one-word message proves her father wrong, in a farmer's own terms.
          - At the end, she sends her father a message.: That retells, and makes no judgement.
          - Nia ought to give up her job in the city, and move back home for good.: real-people
        marks: 2
    explanation: The failing torch and the fragments show her danger and her effort to think. The terrier simile shows instinct replacing calculation. Her one-word message answers her father in his own terms.
  - id: fb4
    type: parts
    difficulty: 3
    pool: mock
    prompt: 'A reader says: "From paragraph 6, Leon is only doing his duty, and the writer makes us feel nothing but pity for the woman." First, weigh the evidence.'
    parts:
      - type: sort
        prompt: Does each detail support or challenge the view that Leon is only doing his duty?
        groups:
          Supports it:
            - '"He made the call from the stairs"'
            - '"He had meant only to keep her talking"'
          Challenges it:
            - '"he wanted to know what Frank had said"'
            - '"he took the bus round again"'
        marks: 4
      - type: chooseOne
        prompt: Which detail best challenges the view that we only pity her?
        options:
          - '"She looked at him with pity."'
          - '"Her slipper caught."': That makes her seem frail.
          - '"how tightly she was holding her bag"': That shows her fear.
          - '"the plastic band on her wrist"': That shows that she needs care.
        marks: 2
      - type: chooseSeveral
        prompt: Leon says, "They've not opened the doors." Which readings fit the text?
        options:
          - He is gaining time to get help.
          - He is sparing her a painful shock.
          - He believes that the ballroom is still there.: He knows that it is under the carpet warehouse.
          - He is making fun of her.: He has just noticed her fear, and put his keys away.
        marks: 2
      - type: chooseOne
        prompt: Which judgement fits all the evidence?
        options:
          - There is no reason to feel sorry for her.: all-or-nothing
          - Duty grows into real interest, and pity into admiration.
          - Leon never cares about her, and simply wants to get home.: all-or-nothing
          - Her family should take more care.: real-people
        marks: 2
    explanation: Ringing the number is duty. The jacket and his real interest go beyond it. We pity her panic, but she also has dignity and a gift for telling a story, so both claims are only partly true.
  - id: fb5
    type: parts
    difficulty: 3
    pool: mock
    prompt: Now show how the writer's methods shape your view of Leon and his passenger.
    parts:
      - type: match
        prompt: Match each method to its effect.
        pairs:
          - '"He put the keys in his pocket."': A small action shows a decision to stay.
          - '"Where are the lights? Where''s Frank?"': Questions show rising panic.
          - '"She stopped."': A tiny paragraph marks the turning point.
          - '"petals of light"': A metaphor makes the past seem lovely.
        marks: 4
      - type: gaps
        prompt: Complete this paragraph of the answer.
        text: We do pity her when her face begins to "come undone". The [metaphor|simile|command] suggests that she is [falling apart|growing angry|starting to smile]. Later, however, her hands "keep time", which [contrasts with|repeats|causes] her tight grip on the bag. So the writer also lets us share her [joy|shame|boredom].
        marks: 4
      - type: chooseOne
        prompt: Which sentence evaluates the writer's work?
        options:
          - Leon might get into trouble for driving round twice.: real-people
          - I prefer stories with more action.: review
          - The ending moves us, since the gift has passed from her to him.
          - The daughter comes, and then Leon drives away.: That retells, and makes no judgement.
        marks: 2
    explanation: A small action shows his decision. Her questions show panic, and the two-word paragraph halts it. The long, bright sentence about the ballroom gives her back her power, so that we see what she sees.
  - id: fc4
    type: parts
    difficulty: 3
    pool: mock
    prompt: 'A reader says: "From paragraph 7, the dealer seems hard-hearted, and the ending is a defeat for Farida." First, weigh the evidence.'
    parts:
      - type: sort
        prompt: Does each detail support or challenge the view that he is hard-hearted?
        groups:
          Supports it:
            - '"as long as it takes to price a chair"'
            - '"So don''t ask."'
          Challenges it:
            - '"They do a class at the college."'
            - '"He walked off before she could open the envelope."'
        marks: 4
      - type: chooseOne
        prompt: He says that the plane is "no good" to him. Which earlier detail hints that he took trouble to find it?
        options:
          - '"wheeling the chest on a trolley"': He would do that anyway.
          - '"a good deal of rummaging"'
          - '"bid with one eyebrow"': That shows how practised he is.
          - '"he nodded to the auctioneer"': That is his winning bid.
        marks: 2
      - type: chooseSeveral
        prompt: The handle "very nearly fitted". Which readings suit the text?
        options:
          - She has decided to throw it away.: She spreads her fingers to hold it.
          - The plane belonged to a stranger.: It has her own initial on it.
          - She could grow into her grandfather's craft.
          - She feels both close to him and aware of his absence.
        marks: 2
      - type: chooseOne
        prompt: Which judgement fits all the evidence?
        options:
          - He is generous from the start, and lets her win.: all-or-nothing
          - He is cruel throughout, and she is left with nothing.: all-or-nothing
          - His gruffness hides kindness, and her loss becomes a beginning.
          - She should have brought more money.: real-people
        marks: 2
    explanation: He outbids her coolly and speaks bluntly. But he searches out the plane, takes no money and mentions a class. She loses the chest, yet gains the one tool that matters, and perhaps a new direction.
  - id: fc5
    type: parts
    difficulty: 3
    pool: mock
    prompt: Now show how the writer's methods shape your view of Farida's defeat.
    parts:
      - type: match
        prompt: Match each detail to its effect.
        pairs:
          - '"She appeared to be standing up."': Her feelings act before she can think.
          - '"The eyebrow twitched."': Her rival seems barely human.
          - '"they went on to a box of lampshades"': Her loss means nothing to the room.
          - '"in wobbling ballpoint"': We glimpse the child that she was.
        marks: 4
      - type: gaps
        prompt: Complete this paragraph of the answer.
        text: I agree that the sale feels like a defeat. The [simile|personification|question] "like a bone" suggests that losing is [an injury|a relief|a joke]. Yet the story ends "in the sun", which [contrasts with|continues|explains] the cold, dusty saleroom. So the final mood is one of quiet [hope|bitterness|fear].
        marks: 4
      - type: chooseOne
        prompt: Which sentence evaluates the writer's work?
        options:
          - He ought to have given her the whole chest, as it was her family's.: real-people
          - Auctions are not a subject that interests me.: review
          - He puts the plane on the wall and leaves.: That retells, and makes no judgement.
          - His kindness convinces because it is disguised as a complaint.
        marks: 2
    explanation: The writer makes the loss hurt, with a simile of injury and a quick move to lampshades. Then the childish letter and the sunlight turn it round. The ending hints at change, and does not promise it.
sealedQuestions:
  - id: s1
    type: chooseSeveral
    difficulty: 1
    prompt: What belongs in an evaluation paragraph?
    options:
      - A comment on a method
      - A judgement
      - Advice for the character: real-people
      - A mark out of ten for the story: review
    explanation: Judge the statement, and show how the writer creates the effect.
    hints:
      - Split the statement into its parts.
      - Test each part against the text.
      - Give a judgement, evidence and the writer's method.
  - id: s2
    type: sort
    difficulty: 2
    prompt: 'The statement is: "Raj enjoys the wedding." Sort the evidence.'
    groups:
      Supports it:
        - He "danced until his shirt stuck".
        - He "roared" at the jokes.
      Challenges it:
        - He "kept checking the time".
        - He "could not look at the bride".
    explanation: The evidence points both ways.
    hints:
      - Split the statement into its parts.
      - Test each part against the text.
      - Give a judgement, evidence and the writer's method.
  - id: s3
    type: order
    difficulty: 2
    prompt: Put this paragraph in the order judge, quote, method, link.
    items:
      - I agree that the town is dying.
      - Its shops are "pulled teeth".
      - That image suggests painful gaps.
      - So the decline feels real, as such gaps never fill.
    explanation: It starts and ends with the statement.
    hints:
      - Split the statement into its parts.
      - Test each part against the text.
      - Give a judgement, evidence and the writer's method.
  - id: s4
    type: gaps
    difficulty: 3
    prompt: 'The statement is: "Nell is calm." Complete the evaluation.'
    diagram:
      kind: document
      title: Extract
      style: article
      text: '"No hurry," said Nell. Under the table, her napkin was in shreds.'
    text: I agree only [on the surface|in every way|at the very end]. The writer [contrasts|confuses|matches] her words with her hands, which reveal her [anxiety|boredom|hunger].
    explanation: Her speech is calm, but the hidden action is not.
    hints:
      - Split the statement into its parts.
      - Test each part against the text.
      - Give a judgement, evidence and the writer's method.
  - id: s5
    type: order
    difficulty: 1
    prompt: You must say how far you agree with a statement. Put the steps in order.
    items:
      - Split the statement into claims
      - Collect evidence on each claim
      - Decide how far you agree
      - Write your answer
    explanation: Collect the evidence before you decide.
  - id: s6
    type: match
    difficulty: 2
    prompt: Match each part of an evaluation to its job.
    pairs:
      - The writer makes Ada's fear convincing.: Judges
      - Her hands "would not be still".: Quotes
      - The small action shows what she hides.: Explains the method
      - So I agree that she is afraid.: Links back
    explanation: Judge, quote, explain the method and link back to the statement.
  - id: s7
    type: sort
    difficulty: 2
    prompt: Sort these sentences from answers.
    groups:
      Evaluates:
        - The short reply is chilling, because it shows no regret
        - The storm works well, as it mirrors his anger
      Does not evaluate:
        - The writer uses a simile
        - He leaves the house at night
        - This part is on the second page
    explanation: Evaluation judges a writer's choice, and gives a reason.
  - id: s8
    type: sort
    difficulty: 3
    prompt: 'A story says: "Tom laid two plates, then slowly put one back." Sort the readings.'
    groups:
      Fits the evidence:
        - He is used to eating with someone
        - He may be missing somebody
      Has no support:
        - He is a trained cook
        - He is angry with his neighbour
        - He is in a great hurry
    explanation: A sound reading fits the details. The second plate suggests habit, and "slowly" suggests sadness.
