label: Explain a writer's choice of words
summary: Pick out a powerful word, say what it brings to mind, and see how words work together to make a mood.
requires: [quotations]
related: [imagery, language-answer, description]
builds: [read-complex]
glossary:
  - word: connotation
    meaning: An idea or feeling that a word brings with it.
  - word: noun
    meaning: A word that names a thing, person, place or idea.
  - word: verb
    meaning: A word for an action or a state, such as "ran" or "was".
  - word: adjective
    meaning: A word that describes a noun.
  - word: adverb
    meaning: A word that says how, when or where something is done.
  - word: mood
    meaning: The feeling of a scene. It is also called atmosphere.
  - word: semantic field
    meaning: A group of words from one subject, such as war or illness.
  - word: contrast
    meaning: A sharp difference between two things that are put together.
  - word: juxtaposition
    meaning: Putting two different things side by side, to show the contrast.
  - word: oxymoron
    meaning: Two words together that seem to be opposites, such as "deafening silence".
misconceptions:
  - id: define
    name: Giving only the dictionary meaning
    repair: That is what the word means. Go on to what it suggests about this person or place.
  - id: vague
    name: Making a comment that fits any text
    repair: You could say that about any word in any text. Name the exact picture or feeling.
  - id: wrong-sense
    name: Choosing an idea that does not fit here
    repair: The word can suggest that elsewhere. Check it against the rest of this sentence.
lessons:
  - id: zoom
    title: Zoom in on one word
    askedAs: analyse a word, word classes, what it suggests
    blocks:
      - type: explanation
        heading: Why this word?
        text: |-
          "Slim" and "scrawny" both mean thin. One is praise, and the other is not. The ideas that a word brings with it are its **connotations**.

          To find them, use the **swap test**. Put a plain word in its place, and ask what is lost.

          *She trudged home.* Swap in "walked". You lose the heavy feet and the low spirits. So "trudged" suggests that she is worn out.

          Name the kind of word if you can. A **noun** names a thing. A **verb** is an action. An **adjective** describes a thing. An **adverb** says how an action is done.

          If you are unsure, just write "the word". Your idea matters more than the label.
        plain:
          - A word can bring feelings and ideas with it. These are connotations.
          - Swap the word for a plain one, and ask what is lost.
          - A noun names. A verb is an action.
          - An adjective describes a thing. An adverb describes an action.
          - If you do not know the label, write "the word".
        anotherWay: An estate agent calls a flat "cosy". The person who lives there calls it "cramped". It is the same flat. Each chose a word to make you feel something, and writers do that all the time.
      - type: diagram
        diagram:
          kind: table
          title: The weary porter trudged slowly.
          rows:
            - Word | Kind | Its job
            - weary | adjective | describes the porter
            - porter | noun | names a person
            - trudged | verb | gives the action
            - slowly | adverb | says how
        caption: A word's kind depends on its job in the sentence.
      - type: example
        heading: Use the swap test
        situation: 'Kieran reads: *The tower block loomed over the playground.*'
        steps:
          - He picks "loomed", because it is the least ordinary word.
          - 'He swaps it: "stood over the playground".'
          - He asks what is lost. "Loomed" felt huge, dark and threatening.
          - It is what the block does, so it is a verb.
        result: 'He writes: The verb "loomed" makes the block seem a threat to the children below.'
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Pick the least ordinary word.
          - Swap it for a plain one, and say what is lost.
          - The idea matters more than the label.
  - id: patterns
    title: Words that work together
    askedAs: atmosphere, group of words
    blocks:
      - type: explanation
        heading: Look for a pattern
        text: |-
          One word gives a hint. Several together make a **mood**, which is the feeling of a scene.

          Sometimes the words all come from one subject. A writer might describe a sale with "invaded", "battle" and "surrendered". Those belong to war. A group like this is a **semantic field**. You can also just call it a pattern.

          Always ask why the writer borrowed that subject. War words make the shoppers seem violent, and a little ridiculous.

          Look too for a word that breaks the pattern. One "golden" window in a "grey", "damp" street stands out. That is **contrast**, and it pulls your eye to what matters.
        plain:
          - Mood is the feeling of a scene.
          - Several words can build one mood.
          - Words from one subject are called a semantic field.
          - Say why the writer chose that subject.
          - Contrast is a sharp difference. It makes something stand out.
        anotherWay: One black coat in a street tells you nothing. Twenty black coats tell you that there is a funeral. And if one person wears red, you look at her. Words make patterns and break them in the same way.
      - type: diagram
        diagram:
          kind: table
          title: Patterns and what they can suggest
          rows:
            - Words | Subject | A place seems
            - pale, feverish, wheezing | illness | weak and decaying
            - bars, sentence, escape | prison | impossible to leave
            - hushed, altar, worship | religion | special and respected
        caption: The last column is the part that earns marks.
      - type: example
        heading: Find the pattern
        situation: Mel is asked how the writer presents the office.
        diagram:
          kind: document
          title: Extract
          style: article
          text: He had served eleven years in that office. Each morning he was locked to his desk, and at five he was released.
        steps:
          - She underlines "served", "locked" and "released".
          - She asks where else those words belong. They all belong to prison.
          - She asks why. The job feels like a punishment that he cannot escape.
        result: 'She writes: Prison words such as "served" and "released" suggest that he feels trapped by his job.'
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Look for words that belong together.
          - Say why the writer chose that pattern.
          - Notice a word that breaks it.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: 'Read: "The rusty gate groaned loudly." Match each word to its kind.'
    pairs:
      - rusty: Adjective
      - gate: Noun
      - groaned: Verb
      - loudly: Adverb
    explanation: '"Gate" names the thing, and "rusty" describes it. "Groaned" is the action, and "loudly" says how.'
    hints:
      - Look at one word at a time.
      - Ask what that word does in its sentence.
      - Find the thing and the action first. The other two describe them.
  - id: q2
    type: sort
    difficulty: 2
    prompt: These words come in pairs with nearly the same meaning. Sort them by connotation.
    groups:
      Approving:
        - determined
        - thrifty
        - curious
      Disapproving:
        - stubborn
        - stingy
        - nosy
    explanation: Each pair describes the same behaviour. The choice shows what the writer feels about it.
    hints:
      - Say "You are very..." before each word.
      - Would you be pleased to hear it?
      - Each group takes one word from each pair.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: 'Read: "The landlord snatched the rent from her hand." What does "snatched" suggest?'
    options:
      - He is greedy and has no respect for her.
      - It helps the reader to picture the whole scene.: vague
      - He takes hold of the money very quickly.: define
      - He is saving her from danger.: wrong-sense
    explanation: Swap it for "took". You lose the greed and the rudeness.
    hints:
      - Look at one word at a time.
      - Ask what that word does in its sentence.
      - Put "took" in its place. What do you no longer know about him?
  - id: q4
    type: gaps
    difficulty: 3
    prompt: 'Read: "Grandad nursed his one pint all evening." Complete the comment.'
    text: The [verb|noun|adjective] "nursed" usually means giving [gentle care|strict orders|quick help]. Here it suggests that the drink is [precious, as he can afford only one|a medicine from his doctor|too unpleasant to finish].
    explanation: He holds it carefully and makes it last. "One pint" and "all evening" support that reading.
    hints:
      - Look at one word at a time.
      - Ask what that word does in its sentence.
      - Why might someone make a single drink last for hours?
  - id: q5
    type: tap
    difficulty: 1
    prompt: Tap the three words that belong to the sea.
    text: A [wave] of passengers poured off the train, and Ali, caught in the [tide], felt that he was [drowning].
    explanation: These words turn the crowd into water. Ali seems helpless against it.
    hints:
      - Look for words that share a feeling or a subject.
      - Ask where else you would meet those words.
      - None of the three is really in a station.
  - id: q6
    type: match
    difficulty: 2
    prompt: Match each group of words to the mood that it builds.
    pairs:
      - drowsy, mellow, murmuring: Peaceful
      - lurking, shadowy, watchful: Threatening
      - bare, faded, forgotten: Lonely
      - darting, clattering, jostling: Hectic
    explanation: The words in each group share a feeling, so together they build a mood.
    hints:
      - Look for words that share a feeling or a subject.
      - Ask where else you would meet those words.
      - Picture a room for each group. How would you feel in it?
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: What is the effect of the pattern of words?
    diagram:
      kind: document
      title: Extract
      style: article
      text: Nan reigned from her armchair. We were summoned one at a time, and laid our gifts before the throne.
    options:
      - Royal words show that she is extremely rich.: wrong-sense
      - Royal words show that she rules the family.
      - Royal words make the reader want to read on.: vague
      - Church words show that she is holy.: '"Reigned" and "throne" belong to a queen.'
    explanation: '"Reigned", "summoned" and "throne" make her a queen in her own front room.'
    hints:
      - Look for words that share a feeling or a subject.
      - Ask where else you would meet those words.
      - Look at how the others behave towards her.
  - id: q8
    type: gaps
    difficulty: 3
    prompt: Complete the comment.
    diagram:
      kind: document
      title: Extract
      style: article
      text: The ward was all steel, bleach and hard white light. On one bed lay a soft, lumpy, hand-knitted blanket.
    text: The words "steel" and "bleach" make the ward feel [cold and impersonal|dirty and unsafe|rich and modern]. The blanket is a [contrast|repeat|summary]. It stands out as a sign that [somebody loves this patient|the ward is short of money|the bed has a cover].
    explanation: The home-made blanket breaks the pattern of hard, clean things. It brings a family's care into the ward.
    hints:
      - Look for words that share a feeling or a subject.
      - Ask where else you would meet those words.
      - Who makes a blanket by hand, and why?
  - id: quiz1
    type: tap
    difficulty: 1
    pool: quiz
    prompt: Tap the verb.
    text: The thin, grey smoke [coiled] above the silent village.
    explanation: '"Coiled" is what the smoke did.'
    hints:
      - Swap the word for a plain one.
      - Ask what has been lost.
      - Check that your idea fits this sentence.
  - id: quiz2
    type: sort
    difficulty: 1
    pool: quiz
    prompt: Sort the words by connotation.
    groups:
      Approving:
        - fragrance
        - youthful
        - confident
      Disapproving:
        - stench
        - childish
        - arrogant
    explanation: Each pair is close in meaning, but opposite in feeling.
    hints:
      - Swap the word for a plain one.
      - Ask what has been lost.
      - Check that your idea fits this sentence.
  - id: quiz3
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: 'Read: "The new manager strutted through the warehouse." What does "strutted" suggest?'
    options:
      - He is walking with his head up.: define
      - It makes the text more interesting.: vague
      - He is pleased with his own importance.
    explanation: Swap it for "walked", and you lose the showing off.
    hints:
      - Swap the word for a plain one.
      - Ask what has been lost.
      - Check that your idea fits this sentence.
  - id: quiz4
    type: tap
    difficulty: 2
    pool: quiz
    prompt: Tap the three words that belong to fire.
    text: Her anger had [smouldered] for years, until one careless remark gave the [spark], and the whole dinner was [ablaze].
    explanation: The fire words suggest anger that grows and gets out of control.
    hints:
      - Swap the word for a plain one.
      - Ask what has been lost.
      - Check that your idea fits this sentence.
  - id: quiz5
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: What does the pattern of words suggest about the house?
    diagram:
      kind: document
      title: Extract
      style: article
      text: The house wheezed in the wind. Its walls were blistered, and its pale paint had come out in a rash.
    options:
      - It is decaying, like a sick person.
      - It was once used as a hospital.: wrong-sense
      - It is easy to imagine.: vague
    explanation: '"Wheezed", "blistered" and "rash" belong to illness.'
    hints:
      - Swap the word for a plain one.
      - Ask what has been lost.
      - Check that your idea fits this sentence.
  - id: quiz6
    type: gaps
    difficulty: 3
    pool: quiz
    prompt: 'Read: "She hoarded his letters in a shoebox." Complete the comment.'
    text: The [verb|adverb|noun] "hoarded" has connotations of [treasure|rubbish|speed]. It suggests that she [cannot bear to lose any of them|keeps them in a box|plans to sell them].
    explanation: People hoard what is precious and scarce.
    hints:
      - Swap the word for a plain one.
      - Ask what has been lost.
      - Check that your idea fits this sentence.
sealedQuestions:
  - id: s1
    type: tap
    difficulty: 1
    prompt: Tap the adjective.
    text: A [bitter] wind blew steadily across the yard.
    explanation: '"Bitter" describes the noun "wind".'
    hints:
      - Swap the word for a plain one.
      - Ask what has been lost.
      - Check that your idea fits this sentence.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: 'Read: "The child clung to the railings." What does "clung" suggest?'
    options:
      - It creates an image for the reader.: vague
      - She is frightened to let go.
      - She has her hands on the railings.: define
    explanation: '"Clung" adds fear and need to the plain word "held".'
    hints:
      - Swap the word for a plain one.
      - Ask what has been lost.
      - Check that your idea fits this sentence.
  - id: s3
    type: match
    difficulty: 2
    prompt: Match each group of words to its subject.
    pairs:
      - ambush, retreat, truce: War
      - prowl, pounce, prey: Hunting
      - cog, grind, gears: Machines
    explanation: Words from one subject form a semantic field.
    hints:
      - Swap the word for a plain one.
      - Ask what has been lost.
      - Check that your idea fits this sentence.
  - id: s4
    type: gaps
    difficulty: 3
    prompt: 'Read: "Among the sleek black cars stood Dad''s dented yellow van." Complete the comment.'
    text: The writer uses [contrast|dialogue|an adverb] to suggest that Dad [does not fit in|drives too fast|owns a van].
    explanation: The van breaks the pattern, so its owner seems out of place.
    hints:
      - Swap the word for a plain one.
      - Ask what has been lost.
      - Check that your idea fits this sentence.
  - id: s5
    type: match
    difficulty: 2
    prompt: A man enters a room. Match each verb to what it suggests about him.
    pairs:
      - He crept in.: He hopes not to be noticed
      - He strutted in.: He is proud
      - He stormed in.: He is angry
      - He trudged in.: He is weary
    explanation: Each verb means that he walked, but carries a different feeling.
