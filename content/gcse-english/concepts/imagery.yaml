label: Explain images and sounds
summary: Work out what a simile, a metaphor, personification or a sound adds to a description.
requires: [word-choice]
related: [language-answer, functional-english/text-devices, description]
builds: [read-complex]
glossary:
  - word: imagery
    meaning: Language that makes a picture, often by comparing one thing with another.
  - word: simile
    meaning: A comparison that uses "like" or "as".
  - word: metaphor
    meaning: A comparison that says one thing is another.
  - word: personification
    meaning: Describing a thing as if it were a person.
  - word: alliteration
    meaning: The same sound at the start of nearby words.
  - word: onomatopoeia
    meaning: A word that sounds like its meaning, such as "hiss". Say on-oh-mat-oh-PEE-uh.
  - word: pathetic fallacy
    meaning: Weather or nature that is given human feelings, often to match a mood, such as "an angry sky".
  - word: sibilance
    meaning: A repeated "s" or "sh" sound, as in "the sea sighed softly".
  - word: assonance
    meaning: A repeated vowel sound, as in "slow road home".
misconceptions:
  - id: literal
    name: Taking an image as a fact
    repair: The writer does not mean that it is really so. Ask what the two things have in common.
  - id: label-only
    name: Naming the method and stopping
    repair: A label earns little by itself. Say what the image makes you think or feel about the subject.
  - id: wrong-link
    name: Carrying over the wrong quality
    repair: The two things could share that, but it does not fit this scene. Check the words round the image.
lessons:
  - id: compare
    title: Similes and metaphors
    askedAs: like or as, comparison, effect
    blocks:
      - type: explanation
        heading: What do the two things share?
        text: |-
          **Imagery** describes one thing by comparing it with another.

          A **simile** uses "like" or "as": *The ward was like an airport.* A **metaphor** says that it is the other thing: *The ward was an airport.*

          Neither is meant as a fact. If images puzzle you, treat each one as a small problem with three steps.

          - Name the **two things**: a ward and an airport.
          - List what the **second** is like: busy, full of strangers, full of waiting, has planes.
          - Keep what **fits** the first. Drop the rest.

          So the ward is a crowded place where strangers wait, and nobody feels at home. That idea is what earns the marks.
        plain:
          - A simile compares with "like" or "as".
          - A metaphor says that one thing is another.
          - Neither is literally true.
          - Name the two things, and list what the second is like.
          - Keep the qualities that fit the first thing.
        anotherWay: An image is a loan. The writer borrows something that you already know, and lends its qualities to something new. Your job is to say which qualities were lent.
      - type: diagram
        diagram:
          kind: comparison
          title: '"The ward was an airport"'
          columns:
            - heading: Only the ward
              tone: neutral
              points:
                - Beds
                - Nurses
            - heading: Both
              tone: good
              points:
                - Crowds of strangers
                - Long waits
                - Nobody is at home
            - heading: Only an airport
              tone: neutral
              points:
                - Planes
                - Passports
        caption: The meaning of an image is what the two things share.
      - type: example
        heading: Unpack a simile
        situation: 'Dylan reads: *After the funeral, Aunt Vi sat among the guests like a cracked teacup.*'
        steps:
          - 'He names the two things: Aunt Vi and a cracked teacup.'
          - A cracked teacup is delicate and damaged. It still holds together, but one knock would break it. It has a handle.
          - He drops the handle. The rest fits a grieving woman who is being polite.
        result: 'He writes: The simile suggests that she is only just holding together, and that one word could break her.'
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - A simile uses "like" or "as". A metaphor says "is" or "was".
          - Ask what the two things share.
          - Keep only what fits the scene.
  - id: alive
    title: Things that live, words that sound
    askedAs: human, weather, sound words
    blocks:
      - type: explanation
        heading: Give it a character, give it a sound
        text: |-
          **Personification** describes a thing as if it were a person: *The wind bullied the washing.* Ask, "What **kind** of person?" This wind is cruel, and picks on the weak. A thing that seems to have a will can feel like an enemy or a friend.

          Writers also use sound.

          - **Onomatopoeia** is a word that sounds like its meaning, such as "thud" or "hiss". You can write "the sound of the word" if the spelling is hard.
          - **Alliteration** repeats a first sound, as in "cracked, crumbling concrete".

          A sound has no fixed meaning. An "s" can soothe in "soft, slow sleep", and threaten in "the snake slid". Start from what the words mean. Then say how the sound adds to it.
        plain:
          - Personification describes a thing as if it were a person.
          - Ask what kind of person it seems to be.
          - Onomatopoeia is a word that sounds like its meaning.
          - Alliteration repeats the first sound of words.
          - Link a sound to what the words mean.
        anotherWay: You already do this. You say that the printer "hates" you, or that the car "refuses" to start. You know that they have no feelings. You say it to show that it feels like a fight.
      - type: diagram
        diagram:
          kind: table
          title: One sun, three characters
          rows:
            - The writer says | It is like | We feel
            - The sun stroked her face. | a parent | comfort
            - The sun glared down. | an enemy | threat
            - The sun crept off early. | a lazy worker | let down
        caption: The verb tells you what kind of person the sun has become.
      - type: example
        heading: What kind of person?
        situation: 'Zara reads: *The cash machine considered her card, sighed and spat it back.*'
        steps:
          - A machine cannot consider or sigh, so this is personification.
          - She asks what kind of person does that. It is someone bored and rude, with power over you.
          - She says "spat" in her head. It is short and sharp, like an insult.
        result: 'She writes: The machine becomes a scornful official, so we feel how small and judged the woman feels.'
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - For personification, ask what kind of person.
          - Start from meaning, and then add sound.
          - Always say what the reader feels about the subject.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Sort these sentences.
    groups:
      Simile:
        - His voice was like gravel.
        - She was as still as a post.
      Metaphor:
        - The motorway was a river of light.
        - My inbox is a swamp.
      No image:
        - I like strong tea.
        - The road was wet.
    explanation: A simile compares with "like" or "as". In "I like strong tea", nothing is compared.
    hints:
      - An image joins two different things. Find both.
      - Think what the second thing is like.
      - The word "like" makes a simile only if two things are compared.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: 'Read: "The debt was a stone in his shoe." What does the metaphor suggest?'
    options:
      - He cannot afford to mend his shoes.: literal
      - The writer has used a metaphor for debt.: label-only
      - It nags at him wherever he goes.
      - It is something solid and dependable.: wrong-link
    explanation: A stone in your shoe is hidden from others, but you feel it at every step.
    hints:
      - An image joins two different things. Find both.
      - Think what the second thing is like.
      - Imagine walking about all day with one.
  - id: q3
    type: match
    difficulty: 2
    prompt: Each simile describes a smile. Match it to what it suggests.
    pairs:
      - like a sunrise: Warm and slowly spreading
      - like a shark's: Dangerous and hungry
      - like a sticker: False and put on
      - like a faulty bulb: Nervous and flickering
    explanation: The same smile changes with the thing that it is compared to.
    hints:
      - An image joins two different things. Find both.
      - Think what the second thing is like.
      - Forget the smile for a moment. Describe each thing by itself.
  - id: q4
    type: chooseSeveral
    difficulty: 3
    prompt: Which ideas does the simile carry here?
    diagram:
      kind: document
      title: Extract
      style: article
      text: Rumours spread through the factory like damp. By the time anyone noticed, they were in every wall.
    options:
      - They spread quietly, without being seen.
      - The factory has a leaking roof.: literal
      - They are cool and refreshing.: wrong-link
      - They do harm that is hard to undo.
    explanation: Damp creeps unseen and rots a building. One image can carry two ideas, and a strong answer gives both.
    hints:
      - An image joins two different things. Find both.
      - Think what the second thing is like.
      - Think about how damp behaves in a house, and what it does.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each example to its method.
    pairs:
      - The old stairs complained.: Personification
      - The pan began to sizzle.: Onomatopoeia
      - It was a dull, damp day.: Alliteration
    explanation: Only people complain. "Sizzle" sounds like frying. "Dull, damp day" repeats its first sound.
    hints:
      - Say the words in your head, and picture them.
      - Is a thing acting like a person? Can you hear a sound?
      - One example repeats a first sound. Start with that.
  - id: q6
    type: tap
    difficulty: 2
    prompt: Tap the one word that makes the alarm clock seem like a person.
    text: At five, in the cold and the darkness, the alarm clock [nagged] until he got up.
    explanation: A clock can ring, but only a person can nag. It seems to be always finding fault with him.
    hints:
      - Say the words in your head, and picture them.
      - Is a thing acting like a person? Can you hear a sound?
      - Look at what the clock does.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: 'Read: "The cottage gathered them in and wrapped its warmth around them." Which comment is best?'
    options:
      - Its walls are really moving.: literal
      - It is like a kidnapper, so they seem to be trapped.: wrong-link
      - The writer uses personification for the cottage.: label-only
      - It is like a parent, so they seem safe at last.
    explanation: Gathering someone in and wrapping them up is what a loving parent does.
    hints:
      - Say the words in your head, and picture them.
      - Is a thing acting like a person? Can you hear a sound?
      - Who might gather you in and wrap you up warmly?
  - id: q8
    type: gaps
    difficulty: 3
    prompt: Complete the comment.
    diagram:
      kind: document
      title: Extract
      style: article
      text: All night the machines clanked and clattered and clashed.
    text: The hard, repeated sounds copy the noise of [metal hitting metal|running water|quiet voices]. They come one after another, so the factory feels [harsh and never-ending|lively and cheerful|calm and orderly]. The comment works because it links sound to [meaning|spelling|length].
    explanation: The words mean loud blows, and they sound like them. "All night" adds that there is no rest.
    hints:
      - Say the words in your head, and picture them.
      - Is a thing acting like a person? Can you hear a sound?
      - Imagine trying to sleep next door.
  - id: quiz1
    type: match
    difficulty: 1
    pool: quiz
    prompt: Match each example to its method.
    pairs:
      - The lake was a mirror.: Metaphor
      - He ate like a wolf.: Simile
      - The door sulked.: Personification
      - The twig went crack.: Onomatopoeia
    explanation: A metaphor says "was", and a simile says "like". Sulking is human, and "crack" is a sound.
    hints:
      - Find the two things that are compared, or say the words in your head.
      - Ask what they have in common.
      - Keep the idea that fits this scene.
  - id: quiz2
    type: tap
    difficulty: 1
    pool: quiz
    prompt: Tap the sentence that has a simile.
    text: '[The lift smelled like an old flannel.] I did not like the new flat. It was on the tenth floor, at the end of a corridor. My room was a shoebox.'
    explanation: It compares two things with "like". The last sentence is a metaphor.
    hints:
      - Find the two things that are compared, or say the words in your head.
      - Ask what they have in common.
      - Keep the idea that fits this scene.
  - id: quiz3
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: 'Read: "Her words were a splinter that he could not get out." What does this suggest?'
    options:
      - He has injured his hand on some wood.: literal
      - She speaks to him in a stiff, wooden way.: wrong-link
      - A small remark goes on hurting him.
    explanation: A splinter is tiny, but it stays in and stays sore.
    hints:
      - Find the two things that are compared, or say the words in your head.
      - Ask what they have in common.
      - Keep the idea that fits this scene.
  - id: quiz4
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: 'Read: "The fog pressed its face against every window." Which comment is best?'
    options:
      - The fog is like a prowler who wants to get in.
      - The fog is described by using personification.: label-only
      - There is a man standing outside in the thick fog.: literal
    explanation: A face at the window makes the people inside seem watched.
    hints:
      - Find the two things that are compared, or say the words in your head.
      - Ask what they have in common.
      - Keep the idea that fits this scene.
  - id: quiz5
    type: tap
    difficulty: 2
    pool: quiz
    prompt: Tap the two words that sound like their meaning.
    text: The boots [squelched] across the field, and the gate shut with a [clang].
    explanation: Both words copy the noise that they name.
    hints:
      - Find the two things that are compared, or say the words in your head.
      - Ask what they have in common.
      - Keep the idea that fits this scene.
  - id: quiz6
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: Which ideas does the image carry here?
    diagram:
      kind: document
      title: Extract
      style: article
      text: On his first day out of prison, he stood in the supermarket like a diver who had come up too fast.
    options:
      - The change is too sudden for him.
      - He has come from a very different world.
      - His clothes are soaking wet.: literal
      - He is a strong and skilful swimmer.: wrong-link
    explanation: A diver who rises too fast is dazed by the change from one world to another.
    hints:
      - Find the two things that are compared, or say the words in your head.
      - Ask what they have in common.
      - Keep the idea that fits this scene.
  - id: fa2
    type: parts
    difficulty: 2
    pool: mock
    prompt: How does the writer use language to describe the storm? Use paragraph 3.
    parts:
      - type: tap
        prompt: Tap two verbs that make the wind seem like a wild animal.
        text: It came [howling] off the ridge and [flung] itself at her chest, [clawing] at her hood
        pick: 2
        marks: 2
      - type: chooseOne
        prompt: The wind "was waiting for her". What does this suggest?
        options:
          - It is like a patient and loyal friend.: wrong-link
          - It seems to have planned an attack.
          - It has dropped, so that she can pass.: The next sentence shows it at full force.
          - The writer is using personification.: label-only
        marks: 2
      - type: chooseSeveral
        prompt: '"The snow did not fall so much as swarm." What does "swarm" suggest?'
        options:
          - The snow seems alive and able to sting.
          - The snow is busy and useful.: wrong-link
          - The flakes come from every side.
          - There are insects on the hill.: literal
        marks: 2
      - type: gaps
        prompt: Complete the comment on "like a face under a sheet".
        text: The simile brings to mind [a dead body|a child's game|a tidy bed]. It makes a hill that Nia knows well seem [lifeless and strange|safe and warm|small and comic].
        marks: 2
    explanation: The storm is an attacker that waits, howls and claws. "Swarm" makes the snow a stinging, living mass. The sheet recalls a covered body, so a familiar place seems dead and strange.
  - id: fb2
    type: parts
    difficulty: 2
    pool: mock
    prompt: How does the writer use language to describe the retail park? Use paragraph 5.
    parts:
      - type: chooseOne
        prompt: What does "like a drained lake" suggest?
        options:
          - It is described with a simile.: label-only
          - It is a peaceful beauty spot.: wrong-link
          - It is a wide, empty place whose life has gone.
          - It has been flooded by the evening's heavy rain.: literal
        marks: 2
      - type: tap
        prompt: Tap the one noun that gives the shops a face.
        text: The shops had pulled down their steel [eyelids].
        marks: 2
      - type: gaps
        prompt: Complete the comment on the lamps, which "hung their heads".
        text: This [personification|simile|onomatopoeia] makes the lamps seem [sad, like mourners|proud, like soldiers|alert, like guards].
        marks: 2
      - type: chooseSeveral
        prompt: The wind "nudged" a single trolley, "and abandoned, and nudged again". What are the effects?
        options:
          - The wind seems violent and deadly.: '"Nudged" is a very small push.'
          - The repeated movement feels aimless.
          - Somebody is still doing their shopping.: Nothing else moves.
          - The trolley seems lost, like the woman.
        marks: 2
    explanation: The "drained lake" suggests a place whose life has gone. The lamps seem to mourn, and the shops refuse to look. The one trolley, pushed about and left, is as lost as the passenger.
  - id: fc2
    type: parts
    difficulty: 2
    pool: mock
    prompt: How does the writer use language to describe the saleroom? Use paragraph 2.
    parts:
      - type: tap
        prompt: Tap the two nouns that belong to funerals.
        text: The saleroom was a [graveyard] of other people's Sundays. Wardrobes stood shoulder to shoulder along the walls like [mourners].
        marks: 2
      - type: chooseOne
        prompt: The armchairs are "still hollowed by their owners". What does this suggest?
        options:
          - The writer has chosen a strong verb.: label-only
          - Their owners have cut the stuffing out of them.: literal
          - They are comfortable and good value.: wrong-link
          - They keep the shape of people who have gone, as if missing them.
        marks: 2
      - type: gaps
        prompt: Complete the comment on the clocks, "each stubbornly insisting on a different time".
        text: The [personification|simile|onomatopoeia] makes them seem like [old people set in their ways|an efficient team|frightened children].
        marks: 2
      - type: chooseSeveral
        prompt: The dealers "prowled", "sniffing" and "picking the bones". What does this suggest?
        options:
          - They are like animals that feed on the dead.
          - They are shy and gentle.: wrong-link
          - They are eating their lunch.: literal
          - They have no feeling for what the things meant.
        marks: 2
    explanation: Words of death make the room a place where lives end up. The hollowed chairs keep the shape of people who have gone. The dealers are scavengers who feed on what is left.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 1
    prompt: Sort these images.
    groups:
      Simile:
        - It was as dry as toast.
        - She ran like a hare.
      Metaphor:
        - He is a rock.
        - The city was a furnace.
    explanation: Similes use "like" or "as".
    hints:
      - Find the two things that are compared, or say the words in your head.
      - Ask what they have in common.
      - Keep the idea that fits this scene.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: 'Read: "The classroom was a pan about to boil over." What does this suggest?'
    options:
      - The writer uses a metaphor.: label-only
      - Trouble is about to break out.
      - The class is learning how to cook.: literal
    explanation: Pressure is building, and will soon be out of control.
    hints:
      - Find the two things that are compared, or say the words in your head.
      - Ask what they have in common.
      - Keep the idea that fits this scene.
  - id: s3
    type: tap
    difficulty: 2
    prompt: Tap the one word that makes the sea seem like a person.
    text: Far below the lighthouse, the grey sea [muttered] among the rocks.
    explanation: Muttering is human. It makes the sea seem bad-tempered.
    hints:
      - Find the two things that are compared, or say the words in your head.
      - Ask what they have in common.
      - Keep the idea that fits this scene.
  - id: s4
    type: gaps
    difficulty: 3
    prompt: 'Read: "Hope was a pilot light in her." Complete the comment.'
    text: The [metaphor|simile|alliteration] suggests that her hope is [small but still burning|huge and dangerous|cold and dead].
    explanation: A pilot light is a tiny flame that stays lit, and can start a bigger one.
    hints:
      - Find the two things that are compared, or say the words in your head.
      - Ask what they have in common.
      - Keep the idea that fits this scene.
