label: Write a description
summary: Use exact details and fresh images to build one mood, and shape them into five paragraphs.
requires: [imagery, structure]
related: [narrative, crafting, word-choice]
builds: [tell-stories, create-ideas]
glossary:
  - word: description
    meaning: Writing that shows a place, person or moment, with little or no plot.
  - word: precise
    meaning: Exact. "Spaniel" is more precise than "dog".
  - word: cliché
    meaning: A phrase that has been used so often that it has lost its force. Say CLEE-shay.
  - word: mood
    meaning: The feeling of a scene.
misconceptions:
  - id: piling
    name: Piling up adjectives
    repair: More adjectives do not make a clearer picture. One exact noun or verb does more.
  - id: telling
    name: Naming the feeling instead of showing it
    repair: That tells the reader what to feel. Give a detail that makes them feel it.
  - id: mood-clash
    name: Choosing a detail that fights the mood
    repair: That may be a good detail, but it belongs to a different mood.
  - id: plot
    name: Turning a description into an action story
    repair: A description stays in one place and looks closely. It needs a small change, and not a plot.
lessons:
  - id: detail
    title: Exact details
    askedAs: show not tell, senses, adjectives, boring writing, describe a place
    blocks:
      - type: explanation
        heading: Notice one real thing
        text: |-
          You do not need a wild imagination or long words. You need to notice things, and you have been doing that for years.

          **Show** what is there. "The café was depressing" only tells. "A fly was walking round the last doughnut" lets readers feel it for themselves.

          - Use **precise** nouns and verbs. "A gull swaggered" beats "A big, white, noisy bird walked".
          - Add a **sound**, **smell** or **touch**. You need not use every sense.
          - Make one **image** of your own. "As cold as ice" is a **cliché**. Ask what the thing reminds you of in your own life.

          If you do not see pictures in your mind, borrow a place that you know, and list what is in it.
        plain:
          - Give details that show the feeling.
          - Choose exact nouns and verbs.
          - Include a sound, a smell or a touch.
          - Avoid comparisons that you have often heard.
          - Use a real place that you know.
        anotherWay: Imagine that you are a witness. "He looked dodgy" is no use to the police. "He wore one glove" is. A reader also needs what you saw, and can draw the conclusion.
      - type: diagram
        diagram:
          kind: comparison
          title: Telling and showing
          columns:
            - heading: Telling
              tone: caution
              points:
                - It was cold.
                - She was nervous.
                - The room was dirty.
            - heading: Showing
              tone: good
              points:
                - The washing had frozen stiff.
                - She folded her ticket smaller and smaller.
                - My sleeve stuck to the table.
        caption: Each line on the showing side could be filmed.
      - type: example
        heading: Sharpen a sentence
        situation: 'Reece has written: *The old, horrible, dirty bus went slowly up the hill.*'
        steps:
          - He cuts the three adjectives. They only tell.
          - He swaps "went slowly" for one verb, "wheezed".
          - 'He remembers a real bus, and adds one detail: a can that rolls about.'
        result: The bus wheezed up the hill, and an empty can rolled the whole length of the floor.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Show with a detail.
          - Choose exact nouns and verbs.
          - Make your own images.
  - id: shape
    title: Five camera shots
    askedAs: describe the picture, plan
    blocks:
      - type: explanation
        heading: A plan that always gives you something to say
        text: |-
          The creative task may offer a picture or a title. A picture is only a starting point. You can add things that are not in it.

          First choose **one mood**. Then plan five paragraphs, like five camera shots.

          - **Wide:** the whole scene.
          - **Close:** one small object.
          - **Person:** one figure, doing one thing.
          - **Change:** the light, the weather or the noise alters.
          - **Return:** the first view again, now different.

          This gives your writing a structure, which earns marks. You need no plot. If a car chase starts, you have left the description behind.
        plain:
          - Choose one mood before you write.
          - Start with the whole scene.
          - Describe one object, and then one person.
          - Let one thing change.
          - End by going back to the first view.
        anotherWay: Imagine that you can take only five photographs to show a friend this place. You would not take the same one five times. You would step back, go close and wait for the light to change.
      - type: diagram
        diagram:
          kind: scene
          title: A warehouse
          backdrop: warehouse
          things: [clock, boxes-leaning, forklift, worker, boxes]
        caption: A picture gives you places to look. You could go close on the leaning boxes, and then follow the worker.
      - type: example
        heading: Plan in five lines
        situation: 'The task is: *Describe a workplace at night.* Nina chooses a warehouse, and the mood "lonely".'
        steps:
          - 'Wide: aisles like empty streets, and lights that hum.'
          - 'Close: a tower of boxes, all addressed to other people.'
          - 'Person: one worker, who sings to hear a voice.'
          - 'Change: the shutter rises, and dawn slides in.'
          - 'Return: the same aisles, ordinary by day.'
        result: Nina now has five paragraphs to write, and she knows how she will end.
      - type: task
        heading: Plan your own
        instruction: 'The task is: *Describe a waiting room.* Choose a mood. Then say or note a few words for each of the five shots.'
        lookFor:
          - You chose one mood.
          - You have one small object and one person.
          - Something changes, and the ending returns to the start.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Choose one mood.
          - Plan wide, close, person, change and return.
          - Stay in one place.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Does each sentence tell or show?
    misconception: telling
    groups:
      Tells:
        - He was very tired.
        - The garden was neglected.
      Shows:
        - He fell asleep with one boot on.
        - Nettles grew through the swing.
    explanation: The showing sentences give evidence, and let the reader name the feeling.
    hints:
      - Picture it as a film.
      - The best choice is exact, and suits the feeling.
      - Which sentences give you something exact to point a camera at?
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: Which sentence best shows that a kitchen is hot?
    options:
      - The butter had slumped in its dish, and the cook's collar was dark with sweat.
      - It was as hot as an oven in there.: That is a cliché, so the reader hardly notices it.
      - The kitchen was hot, boiling, sweltering and roasting.: piling
      - It was extremely hot in the kitchen.: telling
    explanation: Two small details make us feel the heat, without the word "hot".
    hints:
      - Picture it as a film.
      - The best choice is exact, and suits the feeling.
      - Look for what the heat does to things.
  - id: q3
    type: tap
    difficulty: 2
    prompt: Tap the two sentences that use clichés.
    text: '[The night was as black as coal.] The tent breathed in and out. Rain ticked on the roof like a cooling engine. [I was shaking like a leaf.]'
    explanation: You have heard those two many times. The other images belong to this tent on this night.
    hints:
      - Read the first half of each sentence.
      - Could you finish it without looking?
      - If you could, it is a cliché.
  - id: q4
    type: gaps
    difficulty: 3
    prompt: Choose words to make the canal feel peaceful.
    text: A barge [drifted|barged|lurched] under the bridge. Water [lapped|slapped|thrashed] at the bank. The mist lay on the fields like a [quilt|shroud|stain].
    misconception: mood-clash
    explanation: Every choice is gentle. A shroud covers a dead body, so it would change the mood.
    hints:
      - Picture it as a film.
      - The best choice is exact, and suits the feeling.
      - Ask what each word brings to mind. Is it restful?
  - id: q5
    type: order
    difficulty: 1
    prompt: Put this plan in the order wide, close, person, change, return.
    items:
      - The whole fairground, blazing with light
      - One toffee apple, dropped in the mud
      - A stallholder counting coins
      - The power is switched off
      - The fairground again, dark and still
    explanation: The plan moves in, lets one thing change and ends where it began.
    hints:
      - Think of five camera shots and one mood.
      - A description stays in one place.
      - The last shot is the first one, altered.
  - id: q6
    type: tap
    difficulty: 2
    prompt: This description should feel gloomy. Tap the sentence that breaks the mood.
    text: '[Cheerful waves danced and sparkled.] The pier stood on rusting legs. Half of its bulbs were dead. A torn poster flapped against the locked arcade.'
    misconception: mood-clash
    explanation: The waves could stay if they "dragged" or "sulked". As written, they belong to a happy scene.
    hints:
      - Think of five camera shots and one mood.
      - A description stays in one place.
      - Give each sentence a feeling word. Which is the odd one out?
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: You are describing a quiet library. Which idea best suits the "change" paragraph?
    options:
      - You move on to describe a beach.: That leaves the scene. Stay in the library.
      - Rain starts on the skylight.
      - Robbers burst in, and a chase begins.: plot
      - You say again that it is quiet.: Nothing changes, so the writing stands still.
    explanation: A small change gives you new sounds and light to describe, in the same place.
    hints:
      - Think of five camera shots and one mood.
      - A description stays in one place.
      - Look for something small that alters the same room.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: 'A description opens: "At dawn, the market is a skeleton of bare poles." Which last sentence gives it the best shape?'
    options:
      - There were also some stalls that sold socks and batteries.: That adds one more item, and just stops.
      - All in all, it was a very busy and interesting market.: telling
      - By dusk, the market has been picked back to its bones.
      - Suddenly, a helicopter crashed into the fruit stall.: plot
    explanation: '"Bones" returns to "skeleton", and dusk answers dawn. The reader feels that it is complete.'
    hints:
      - Think of five camera shots and one mood.
      - A description stays in one place.
      - Look for an echo of the opening image.
  - id: quiz1
    type: match
    difficulty: 1
    pool: quiz
    prompt: Match each vague phrase to a precise verb.
    pairs:
      - walked slowly: plodded
      - looked quickly: glanced
      - said quietly: murmured
      - ate noisily: slurped
    explanation: One exact verb does the work of two words.
    hints:
      - Decide on the mood.
      - Look for a detail that you could see, hear or touch.
      - Check that every choice suits the mood.
  - id: quiz2
    type: tap
    difficulty: 1
    pool: quiz
    prompt: Tap the cliché.
    text: Frost furred the railings. The gate squeaked twice. A lamp buzzed above the yard. [Her face was as white as a sheet.]
    explanation: It has been used so often that it makes no picture.
    hints:
      - Decide on the mood.
      - Look for a detail that you could see, hear or touch.
      - Check that every choice suits the mood.
  - id: quiz3
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: Which sentence best shows that a man is poor?
    options:
      - He had inked his ankle to hide the hole in his sock.
      - He was a poor, needy, penniless man.: piling
      - He was very poor indeed.: telling
    explanation: One detail shows both his poverty and his pride.
    hints:
      - Decide on the mood.
      - Look for a detail that you could see, hear or touch.
      - Check that every choice suits the mood.
  - id: quiz4
    type: gaps
    difficulty: 2
    pool: quiz
    prompt: Choose words to make the wood feel threatening.
    text: Branches [clawed|waved|swayed] at the sky. Something [lurked|played|dozed] among the roots.
    explanation: Both verbs suggest a creature that means harm.
    hints:
      - Decide on the mood.
      - Look for a detail that you could see, hear or touch.
      - Check that every choice suits the mood.
  - id: quiz5
    type: sort
    difficulty: 2
    pool: quiz
    prompt: Which mood does each detail of a hospital suit?
    groups:
      Hopeful:
        - A new balloon tied to a cot
        - Sun across a packed suitcase
      Anxious:
        - A phone that nobody answers
        - Tea gone cold in a clenched hand
    explanation: You make a mood by what you choose to notice.
    hints:
      - Decide on the mood.
      - Look for a detail that you could see, hear or touch.
      - Check that every choice suits the mood.
  - id: quiz6
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: Which choices would give a description of a station a clear shape?
    options:
      - Giving every noun three adjectives: piling
      - Adding a kidnap and a rescue: plot
      - Ending on the clock that it opened with
      - Moving from the whole hall to one lost glove
    explanation: Zooming in and returning are structural choices that the reader can feel.
    hints:
      - Decide on the mood.
      - Look for a detail that you could see, hear or touch.
      - Check that every choice suits the mood.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 1
    prompt: Does each sentence tell or show?
    groups:
      Tells:
        - It was windy.
        - She was happy.
      Shows:
        - A bin lid bowled down the road.
        - She took the stairs two at a time, humming.
    explanation: Showing gives a detail that could be filmed.
    hints:
      - Decide on the mood.
      - Look for a detail that you could see, hear or touch.
      - Check that every choice suits the mood.
  - id: s2
    type: gaps
    difficulty: 2
    prompt: Choose words to make the street feel lively.
    text: Music [spilled|droned|seeped] from every door, and children [darted|trudged|cowered] between the stalls.
    explanation: Both verbs are quick and free.
    hints:
      - Decide on the mood.
      - Look for a detail that you could see, hear or touch.
      - Check that every choice suits the mood.
  - id: s3
    type: tap
    difficulty: 2
    prompt: This description should feel cosy. Tap the sentence that breaks the mood.
    text: The fire purred. Socks steamed on the rail. The cat poured itself into a chair. [The lamp glared like a prison searchlight.]
    explanation: A searchlight suggests fear.
    hints:
      - Decide on the mood.
      - Look for a detail that you could see, hear or touch.
      - Check that every choice suits the mood.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A description opens with one set of footprints in fresh snow. Which ending gives it the best shape?
    options:
      - A bank is robbed in the next street.: plot
      - New snow fills the footprints.
      - The writer says that it was all lovely.: telling
    explanation: It returns to the first image, and changes it.
    hints:
      - Decide on the mood.
      - Look for a detail that you could see, hear or touch.
      - Check that every choice suits the mood.
  - id: s5
    type: sort
    difficulty: 1
    prompt: Sort these sentences.
    groups:
      Shows with a detail:
        - Frost furred the inside of the window
        - He folded the ticket until it tore
        - Her tea grew a skin
      Only tells:
        - It was very cold
        - He was nervous
    explanation: A detail lets the reader work out the feeling.
  - id: s6
    type: sort
    difficulty: 3
    prompt: You are describing a fairground. Sort the details by the mood that they build.
    groups:
      Joyful:
        - Lights skip across the puddles
        - A child waves from her father's shoulders
      Uneasy:
        - A painted horse stares with one chipped eye
        - An empty swing twists on its chain
        - The music slows and sours
    explanation: Choose one mood, and keep the details that build it.
