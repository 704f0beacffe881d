label: Compare writers' viewpoints and methods
summary: Plan and write a full comparison of what two writers think, and how each puts it across.
requires: [synthesis, viewpoints, functional-english/compare-views]
related: [evaluation, language-answer]
builds: [weigh-evidence, read-complex]
glossary:
  - word: perspective
    meaning: A writer's way of seeing a subject, shaped by who and where they are.
  - word: convey
    meaning: Put across to the reader.
  - word: method
    meaning: Anything that a writer does on purpose, such as using an image, a story or a tone.
  - word: anecdote
    meaning: A short story about one person or event.
misconceptions:
  - id: things
    name: Comparing the things and not the views
    repair: That compares what is described. This question asks what the writers think and feel about it.
  - id: method-first
    name: Comparing labels
    repair: A shared method is not yet a point. Start with what each writer feels, and then show how the method conveys it.
  - id: too-simple
    name: Stopping at "for" and "against"
    repair: The two views are closer, or more mixed, than that. Look for where they meet and where they part.
lessons:
  - id: plan
    title: Plan by ideas
    askedAs: compare two writers, 16 marks
    blocks:
      - type: explanation
        heading: Feelings first
        text: |-
          The big question on two texts asks you to compare the writers' **perspectives**, and how they **convey** them. On AQA's Paper 2, it has 16 of the 40 reading marks.

          The synthesis question was about the things described. This one is about the **writers**: what they think and feel.

          Do not write all about A and then all about B. Plan three ideas that cross both texts. These prompts nearly always work:

          - How does each feel at the **start**?
          - Who or what does each **praise or blame**?
          - Where does each **end up**?

          Ask why they differ, too. One may be living it, while the other only visits. One may see something new, while the other is used to it.
        plain:
          - This question is about what two writers think and feel.
          - Plan three ideas that cover both texts.
          - Compare how they start and how they end.
          - Compare who they praise or blame.
          - Think about why their views differ.
        anotherWay: Two friends come back from the same wedding. You do not ask them to list the food. You notice that one found it moving and the other found it showy, and you wonder why.
      - type: diagram
        diagram:
          kind: table
          title: A plan for two texts about a city
          rows:
            - Idea | Writer A | Writer B
            - At first | thrilled | alarmed
            - The crowds | feels free | feels lost
            - By the end | tired but loyal | longs for home
        caption: Write across each row. Add a quotation and a method to each box.
      - type: example
        heading: Find where they meet and part
        situation: Josh plans a point about these two writers.
        diagram:
          kind: document
          title: Two extracts. B is our own, in a nineteenth-century style
          style: article
          text: |-
            **Source A:** Snow! I was out in it before the kids were.

            **Source B:** The snow is very beautiful from my window; but I cannot forget those who have no coal.
        steps:
          - He looks for common ground. Both find pleasure in snow.
          - He looks for the split. A's joy is simple. B's is mixed with worry.
          - He asks why. B lives among people for whom cold is a danger.
        result: 'His point is: Both writers enjoy the snow, but only B feels uneasy about enjoying it.'
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Compare the writers' feelings.
          - Plan three ideas that cross both texts.
          - Try "Both..., but...".
  - id: write
    title: Write the comparison
    askedAs: both texts, each paragraph, linking words, whereas, similarly
    blocks:
      - type: explanation
        heading: View, method, link, view, method
        text: |-
          Each paragraph starts with a point about **both** writers. Then it takes them in turn.

          For each writer, give a short quotation and say **how** it conveys the view. A method can be a word or an image. It can also be a tone, an **anecdote**, a question, a figure or the order of the text.

          The two methods need not match. One writer may joke while the other pleads. That difference is worth a sentence.

          When you reach the second writer, look back at the first: "Unlike A...", or "While A laughs, B...". This keeps you comparing.

          Never begin with "Both writers use adjectives". Every writer does.
        plain:
          - Start with a point about both writers.
          - Quote the first writer, and explain the method.
          - Use a linking word.
          - Quote the second writer, and explain the method.
          - Say how the two differ or agree.
        anotherWay: Think of a tennis commentator. She does not describe one player for an hour and then the other. She goes back and forth, and says how each shot answers the last.
      - type: diagram
        diagram:
          kind: steps
          title: A comparison paragraph
          steps:
            - label: Both
              detail: Both writers feel..., but...
            - label: Writer A
              detail: Quotation, method and effect
            - label: Link
              detail: In contrast... or Similarly...
            - label: Writer B
              detail: Quotation, method and effect
            - label: Together
              detail: While A..., B...
        caption: Three of these make a full answer.
      - type: example
        heading: Build the paragraph
        situation: Farah compares two views of noise in a city.
        diagram:
          kind: document
          title: Two extracts. B is our own, in a nineteenth-century style
          style: article
          text: |-
            **Source A:** My street has kindly arranged a free concert of car alarms.

            **Source B:** The din of the wheels is a hammer upon my brain, from which there is no escape.
        steps:
          - 'Both: Both writers hate the noise, but B suffers more.'
          - 'A: The ironic "free concert" turns it into a joke, so A seems annoyed but able to cope.'
          - 'B: In contrast, the metaphor "a hammer upon my brain" makes it a physical attack.'
        result: 'Together: While A invites us to laugh, B wants us to feel real pain.'
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Open with both writers.
          - Give a quotation and a method for each.
          - Look back at the first writer as you discuss the second.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Does each point compare things or viewpoints?
    misconception: things
    groups:
      Things:
        - One ship is larger than the other.
        - One meal costs more.
      Viewpoints:
        - One writer trusts the crew, but the other doubts them.
        - Both writers resent the price.
    explanation: A viewpoint has a word of thought or feeling, such as "trusts" or "resent".
    hints:
      - This question is about what the writers think and feel.
      - Look for where they agree, and where they part.
      - Look for the writers in each sentence.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: Which point best compares the writers' perspectives?
    diagram:
      kind: document
      title: Two extracts. B is our own, in a nineteenth-century style
      style: article
      text: |-
        **Source A:** The elephant swayed in her concrete yard. I couldn't meet her eye.

        **Source B:** The elephant took a bun from my hand! I never spent a more delightful sixpence.
    options:
      - Both of the writers make use of the first person.: method-first
      - A feels guilty, whereas B feels simple delight.
      - A's elephant sways, whereas B's elephant eats a bun.: things
      - Both writers pity the animal, and want it set free.: B shows no pity, only pleasure.
    explanation: A cannot "meet her eye", which suggests shame. B calls the visit "delightful".
    hints:
      - This question is about what the writers think and feel.
      - Look for where they agree, and where they part.
      - Give each writer one feeling word.
  - id: q3
    type: match
    difficulty: 2
    prompt: Each person writes about a coal mine. Match the writer to the likeliest perspective.
    pairs:
      - A miner of thirty years: Knows the danger, and is proud of the skill
      - A visitor on a first trip down: Is shocked by the dark and the heat
      - The owner, writing to investors: Is confident about the profits
    explanation: Who a writer is shapes what they notice. Always check your guess against the text.
    hints:
      - Who is used to the mine?
      - Who is seeing it fresh?
      - Who needs it to sound successful?
  - id: q4
    type: gaps
    difficulty: 3
    prompt: Complete the point.
    diagram:
      kind: document
      title: Two extracts. B is our own, in a nineteenth-century style
      style: article
      text: |-
        **Source A:** People sleep in doorways here because rents have doubled. It makes me furious.

        **Source B:** It grieves me to see so many without a roof; yet I fear that drink has brought most of them to it.
    text: Both writers are [troubled by|amused by|unaware of] homelessness. However, A blames [the cost of housing|the people themselves|the weather], whereas B blames [people's own habits|greedy landlords|the government].
    misconception: too-simple
    explanation: They share a concern, and differ about the cause. That is sharper than saying that one cares and one does not.
    hints:
      - This question is about what the writers think and feel.
      - Look for where they agree, and where they part.
      - Find the reason that each writer gives.
  - id: q5
    type: order
    difficulty: 1
    prompt: Put this comparison paragraph in order.
    items:
      - Both writers admire nurses, but for different reasons.
      - Writer A lists their tasks, to stress their skill.
      - Writer B, however, calls them "angels", to stress their goodness.
      - So while A sees experts, B sees saints.
    explanation: It goes from both, to A, to B, and back to both.
    hints:
      - Start from what each writer feels.
      - A method matters because it conveys that feeling.
      - '"However" needs something before it. "So" draws the conclusion.'
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Which is the best first sentence for a comparison paragraph?
    options:
      - The sea is rough in Source A, but it is calm in Source B.: things
      - Both writers use adjectives and some long sentences.: method-first
      - Both writers fear the sea, but only one respects it.
      - Source A is about a ferry.: That covers one text, and gives no view.
    explanation: It compares feelings, and gives the paragraph something to prove.
    hints:
      - Start from what each writer feels.
      - A method matters because it conveys that feeling.
      - Which one names a feeling for both writers?
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: What does this paragraph most need?
    diagram:
      kind: document
      title: A learner's draft
      style: article
      text: Both writers dislike their jobs. Writer A calls the office "a slow puncture". Similarly, Writer B says that he is "chained to the desk".
    options:
      - An opening point about both writers: The first sentence does that.
      - A word that links the two sources: It has "Similarly".
      - A quotation from each of the sources: It has one from each.
      - Comments on how the images work
    explanation: It should explain that one image suggests energy leaking away, and the other suggests being a prisoner.
    hints:
      - Start from what each writer feels.
      - A method matters because it conveys that feeling.
      - Tick off the point, the quotations, the link and the methods.
  - id: q8
    type: gaps
    difficulty: 3
    prompt: Complete the comparison.
    diagram:
      kind: document
      title: Two extracts. B is our own, in a nineteenth-century style
      style: article
      text: |-
        **Source A:** Last year, 212 people were hurt on this road. That is four a week.

        **Source B:** I saw the child's shoe lying in the road, Sir, and I shall never forget it.
    text: Both writers want us to see that the road is [dangerous|noisy|dirty]. A uses [figures|an image|irony] to show how often harm is done. B gives [one haunting detail|a list of causes|a joke]. While A appeals to our reason, B appeals to our [feelings|pockets|sense of humour].
    explanation: They share a view and use opposite methods. Saying so is a strong comparison.
    hints:
      - Start from what each writer feels.
      - A method matters because it conveys that feeling.
      - One writer counts. What does the other do?
  - id: quiz1
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: What does the comparison question mainly ask about?
    options:
      - The writers' views and methods
      - Which text was written first: The date may explain a view, but it is not the question.
      - The objects that each text describes: things
    explanation: Compare what they think, and how they convey it.
    hints:
      - Work out what each writer feels.
      - Find how each one shows it.
      - Link the two by an idea.
  - id: quiz2
    type: tap
    difficulty: 1
    pool: quiz
    prompt: Tap the one word that signals a difference.
    text: Writer A welcomes the crowds, [whereas] Writer B longs to escape them.
    explanation: '"Whereas" sets one view against the other.'
    hints:
      - Work out what each writer feels.
      - Find how each one shows it.
      - Link the two by an idea.
  - id: quiz3
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: Which point best compares the perspectives?
    diagram:
      kind: document
      title: Two extracts. B is our own, in a nineteenth-century style
      style: article
      text: |-
        **Source A:** I love my bike, though the traffic terrifies me.

        **Source B:** The bicycle has given me a liberty I never knew; let the neighbours stare!
    options:
      - A is against cycling, whereas B is wholly in favour of it.: too-simple
      - Both value cycling, in spite of different drawbacks.
      - Both writers use the first person to describe their cycling.: method-first
    explanation: One faces traffic, and the other faces disapproval. Both think it worthwhile.
    hints:
      - Work out what each writer feels.
      - Find how each one shows it.
      - Link the two by an idea.
  - id: quiz4
    type: match
    difficulty: 2
    pool: quiz
    prompt: Match each method to the view that it would best convey.
    pairs:
      - A list of delights: Enthusiasm
      - Ironic praise: Scorn
      - An anecdote about a hungry child: Pity
    explanation: A method is chosen to carry a feeling.
    hints:
      - Work out what each writer feels.
      - Find how each one shows it.
      - Link the two by an idea.
  - id: quiz5
    type: order
    difficulty: 2
    pool: quiz
    prompt: Put this comparison paragraph in order.
    items:
      - Both writers miss home, but only one admits it.
      - Writer A says openly that she "aches" for it.
      - In contrast, Writer B only keeps mentioning his garden.
      - So A confesses what B leaves us to infer.
    explanation: It goes from both, to A, to B, and back to both.
    hints:
      - Work out what each writer feels.
      - Find how each one shows it.
      - Link the two by an idea.
  - id: quiz6
    type: gaps
    difficulty: 3
    pool: quiz
    prompt: Complete the comparison.
    diagram:
      kind: document
      title: Two extracts. B is our own, in a nineteenth-century style
      style: article
      text: |-
        **Source A:** My phone is a toddler. It screams until I pick it up.

        **Source B:** The telegraph is a tyrant, which summons a man even from his dinner.
    text: Both writers feel [controlled by|grateful for|confused by] new machines. Each uses a [metaphor|statistic|question]. A's "toddler" is tiring but [lovable|cruel|silent], whereas B's "tyrant" suggests real [resentment|affection|boredom].
    explanation: The method is the same. The choice of image shows the difference in feeling.
    hints:
      - Work out what each writer feels.
      - Find how each one shows it.
      - Link the two by an idea.
  - id: na4
    type: parts
    difficulty: 3
    pool: mock
    prompt: Compare the writers' views of street food. First, work out what each thinks.
    parts:
      - type: sort
        prompt: Whose view is each of these?
        groups:
          Only Platt (A):
            - Street food has become a luxury.
            - Some of the cooking is excellent.
          Only Rudge (B):
            - Stalls keep men away from alcohol.
            - The drink on sale is dreadful.
          Both writers:
            - Workers need cheap, hot food.
            - It is wrong to clear stalls away.
        marks: 6
      - type: chooseOne
        prompt: Which is the best opening point?
        options:
          - The Yard has twenty stalls, whereas Mrs Dunn has only the one.: things
          - Platt hates all street food, whereas Rudge enjoys all of it.: too-simple
          - Both value street food, but Platt mocks where Rudge honours.
          - Both writers use similes.: method-first
        marks: 2
    explanation: Both value cheap food for working people, admire a woman who sells it and object to clearing stalls away. Platt mocks a market that has lost that purpose. Rudge honours a stall that keeps it.
  - id: na5
    type: parts
    difficulty: 3
    pool: mock
    prompt: Now compare how Platt and Rudge convey their views.
    parts:
      - type: match
        prompt: Match each quotation to how it conveys a view.
        pairs:
          - '"like a minor celebrity on a sunbed"': A comic simile mocks showy food.
          - '"wave at me through the gate"': A seller's own words show who is shut out.
          - '"a weakness in her arithmetic"': Gentle irony praises secret generosity.
          - '"Where else is the labourer to go?"': A question challenges those in power.
        marks: 4
      - type: gaps
        prompt: Complete the paragraph about the endings.
        text: Both writers end by [praising|blaming|pitying] a humble seller. Platt's "Nobody took a photograph" [contrasts|confuses|equates] Ron's van with the Yard, to show that it is better. Rudge is more [solemn|playful|doubtful]. His mention of "statues" implies that Mrs Dunn deserves [public honour|higher prices|a rest].
        marks: 4
    explanation: Platt uses comic images and irony to make the Yard absurd. Rudge uses gentle irony to praise Mrs Dunn. Each asks a question that challenges those in charge, and each ends by honouring a humble seller.
  - id: nb4
    type: parts
    difficulty: 3
    pool: mock
    prompt: Compare the writers' views on who should enjoy the mountains. First, work out what each thinks.
    parts:
      - type: sort
        prompt: Whose view is each of these?
        groups:
          Only Rowe (A):
            - Poor people must not be kept out.
            - Every child should be taken up a hill.
          Only Crane (B):
            - The hills should be kept for a few.
            - Women are wrongly thought too weak.
          Both writers:
            - A summit can move you deeply.
            - Crowds can spoil a wild place.
        marks: 6
      - type: chooseOne
        prompt: Which is the best opening point?
        options:
          - Rowe dislikes the mountains, whereas Crane is in love with them.: too-simple
          - Both fear crowds, but only Rowe would welcome them anyway.
          - Both writers use the first person.: method-first
          - One summit is busy, and the other is empty.: things
        marks: 2
    explanation: Both love the hills, and see that crowds can harm them. Rowe has seen the harm, and still wants everyone to come. Crane has been shut out herself, yet would shut out mill workers, although Tyson shakes her.
  - id: nb5
    type: parts
    difficulty: 3
    pool: mock
    prompt: Now compare how Rowe and Crane convey their views.
    parts:
      - type: match
        prompt: Match each quotation to how it conveys a view.
        pairs:
          - '"a raw scar"': A metaphor shows damage as a wound.
          - '"exactly the sort of idiot that I now complain about"': Self-mockery defends beginners.
          - '"the mill towns may be emptied upon these hills"': A verb treats people as waste.
          - '"who had not himself been farther than the porch"': An aside mocks a know-all.
        marks: 4
      - type: gaps
        prompt: Complete the paragraph about the endings.
        text: Both writers end with [an anecdote|a statistic|a command]. The staring girl [confirms|weakens|changes] Rowe's belief that the hills are for everyone. In contrast, Tyson's reply [unsettles|supports|amuses] Crane. Her opinion is now "less comfortable to sit upon", which suggests that she [half knows it is unfair|has wholly given it up|is tired from walking].
        marks: 4
    explanation: 'Rowe shows the damage as a wound, but mocks his younger self to defend beginners. Crane''s verb turns workers into rubbish to be tipped out. Each ends with another person: the girl confirms his view, and Tyson unsettles hers.'
  - id: nc4
    type: parts
    difficulty: 3
    pool: mock
    prompt: Compare the writers' views of adults who learn to read. First, work out what each thinks.
    parts:
      - type: sort
        prompt: Who does each statement describe?
        groups:
          Only Boyle (A):
            - He knows the shame from inside.
            - He admits that he gave up at times.
          Only Wray (B):
            - He once thought such teaching a waste.
            - He asks for public money.
          Both writers:
            - He thinks that reading matters beyond work.
            - He feels that children were wronged.
        marks: 6
      - type: chooseOne
        prompt: Which is the best opening point?
        options:
          - Both respect adult learners, but Boyle has lived it, while Wray has to be persuaded.
          - One class is upstairs, and the other is in a cellar.: things
          - Both writers use dialogue and similes.: method-first
          - Boyle is for adult classes, whereas Wray is against them.: too-simple
        marks: 2
    explanation: Both respect adult learners, believe that they were failed as children, and value reading for more than work. Boyle writes from inside, and moves out of shame. Wray watches from outside, and moves out of prejudice.
  - id: nc5
    type: parts
    difficulty: 3
    pool: mock
    prompt: Now compare how Boyle and Wray convey their views.
    parts:
      - type: match
        prompt: Match each quotation to how it conveys a view.
        pairs:
          - '"like digging a road with a teaspoon"': A simile stresses slow, huge effort.
          - '"kindled like a street of lamps"': A simile shows understanding spreading.
          - '"It was not the usual thing."': Understatement hints at deep love.
          - '"the morning of their lives"': A metaphor stands for lost childhood.
        marks: 4
      - type: gaps
        prompt: Complete the paragraph.
        text: Both writers [hint at|exaggerate|deny] strong feeling. Boyle has to "look out of the window". [Similarly|In contrast|Therefore], Wray must "polish my spectacles". Each small action probably hides [tears|boredom|anger]. But Boyle is moved by relief for himself, whereas Wray is moved by [another man's pride|his own success|the cold].
        marks: 4
    explanation: Boyle's everyday simile shows slow effort, and Wray's shows minds lighting up. Both men hide tears behind a small action. Boyle ends in private, with his wife's cards. Wray ends in public, by correcting his own report.
sealedQuestions:
  - id: s1
    type: chooseSeveral
    difficulty: 1
    prompt: What does a comparison paragraph need?
    options:
      - A list of every method used: method-first
      - Evidence from both texts
      - Your own view of the topic: The question is about the writers' views.
      - Each writer's view
    explanation: It compares two views, with evidence.
    hints:
      - Work out what each writer feels.
      - Find how each one shows it.
      - Link the two by an idea.
  - id: s2
    type: sort
    difficulty: 2
    prompt: Does each point compare things or viewpoints?
    groups:
      Things:
        - One prison is newer.
        - One river is wider.
      Viewpoints:
        - One writer is hopeful, and the other despairs.
        - Both writers admire the builders.
    explanation: Viewpoints are thoughts and feelings.
    hints:
      - Work out what each writer feels.
      - Find how each one shows it.
      - Link the two by an idea.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Which is the best first sentence for a comparison paragraph?
    options:
      - Writer A travels by air, whereas Writer B goes by ship.: things
      - Both writers use similes.: method-first
      - Both writers enjoy travel, but B fears its effects.
    explanation: It compares what they feel.
    hints:
      - Work out what each writer feels.
      - Find how each one shows it.
      - Link the two by an idea.
  - id: s4
    type: gaps
    difficulty: 3
    prompt: Complete the comparison.
    diagram:
      kind: document
      title: Two extracts. B is our own, in a nineteenth-century style
      style: article
      text: |-
        **Source A:** Exams taught me one thing: how to panic.

        **Source B:** The examination is a ladder, by which the poorest boy may climb.
    text: A is [bitter|grateful|calm] about exams, whereas B's [metaphor|irony|statistic] presents them as [a fair chance|a danger|a joke].
    explanation: A ladder lets a person rise, so B sees opportunity.
    hints:
      - Work out what each writer feels.
      - Find how each one shows it.
      - Link the two by an idea.
  - id: s5
    type: sort
    difficulty: 2
    prompt: Sort these openings for a paragraph.
    groups:
      Compares the writers' feelings:
        - Both writers admire the sea, but only one fears it
        - While Lee is amused by the crowd, Shaw is disgusted
      Does not compare feelings:
        - Source A is about the sea
        - Source B is longer than Source A
        - Shaw uses a list
    explanation: Open with both writers, and compare what they feel.
  - id: s6
    type: gaps
    difficulty: 3
    prompt: Lee calls the city "a playground". Shaw calls it "a cage". Complete the comparison.
    text: Both writers use a [metaphor|simile|statistic]. Lee's suggests [delight|fear|boredom], whereas Shaw feels [trapped|proud|amused].
    explanation: Give a quotation and a method for each writer, and compare their feelings.
