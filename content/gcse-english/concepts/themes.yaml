label: Find themes and sum up a text
summary: Put a text into a few words of your own, and say what big idea it explores.
requires: [characters]
related: [synthesis, evaluation, functional-english-1/main-points]
builds: [read-complex, research]
glossary:
  - word: summary
    meaning: The main points of a text, made short and put in your own words.
  - word: plot
    meaning: What happens in a story.
  - word: theme
    meaning: A big idea that a text explores, such as loss or courage.
  - word: symbol
    meaning: An object that stands for a bigger idea.
  - word: motif
    meaning: An image or idea that keeps coming back in a text.
  - word: genre
    meaning: A kind of writing, such as crime, horror or romance.
misconceptions:
  - id: detail
    name: Taking a detail for the main point
    repair: That is in the text, but it is only one detail. Choose what the whole text adds up to.
  - id: plot-theme
    name: Giving the plot as the theme
    repair: That says what happens. A theme is the idea behind it, and could fit a quite different story.
  - id: opinion
    name: Adding your opinion to a summary
    repair: A summary reports the text. Leave out what you think of it.
lessons:
  - id: sum-up
    title: Sum it up
    askedAs: own words, retell
    blocks:
      - type: explanation
        heading: Keep the point, drop the detail
        text: |-
          A **summary** gives the main points in fewer words. It proves that you have understood, and it gives you a first sentence for many answers.

          - Ask what each paragraph **adds up to**.
          - Swap a list for one **umbrella word**. "Rent, gas and water" becomes "bills".
          - Leave out examples, repeats and your own opinion.

          For a story, try four words: **somebody, wanted, but, so**. *A nurse wanted to get home, but the road was flooded, so she slept at the hospital.*

          Check that your summary reaches the end of the text. Many people sum up only the opening.
        plain:
          - A summary is short and uses your own words.
          - Keep the main points.
          - Replace a list with one word that covers it.
          - Leave out examples and your opinion.
          - Cover the whole text, including the end.
        anotherWay: A friend missed last night's episode, and her bus is coming. You have ten seconds. You do not describe the curtains. You tell her who wanted what, what went wrong and how it ended.
      - type: diagram
        diagram:
          kind: steps
          title: A story in one sentence
          steps:
            - label: Somebody
              detail: A nurse
            - label: Wanted
              detail: wanted to get home,
            - label: But
              detail: but the road was flooded,
            - label: So
              detail: so she slept at the hospital.
        caption: These four words carry you from the start to the end.
      - type: example
        heading: Shrink a paragraph
        situation: Femi sums up this paragraph from an article.
        diagram:
          kind: document
          title: Extract
          style: article
          text: When I took on the allotment, it was all brambles, nettles and bindweed. I dug in January. I dug in March. I broke two spades. By August I was leaving beans, courgettes and potatoes on my neighbours' steps.
        steps:
          - '"Brambles, nettles and bindweed" becomes "overgrown".'
          - The digging and the broken spades add up to "hard work".
          - The vegetables that she gives away show that there was "plenty".
        result: 'Femi writes: Months of hard work turned an overgrown plot into one that gave plenty of food.'
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Ask what the details add up to.
          - Use umbrella words.
          - Cover the whole text, and add no opinion.
  - id: theme
    title: What is it really about?
    askedAs: message, big idea, deeper meaning
    blocks:
      - type: explanation
        heading: The idea under the story
        text: |-
          The **plot** is what happens. A **theme** is the big idea underneath, such as pride, loss, courage or belonging.

          To find one, look in three places.

          - What **changes** in the main character?
          - What **keeps coming back**? An object that stands for an idea is a **symbol**. A locked door might stand for secrets.
          - What thought does the **ending** leave?

          Then turn the theme into a sentence: *The writer suggests that pride can make us lonely.*

          A text can have several themes, and readers can see different ones. Yours is sound if you can point to evidence. Other stories, films and your own life can help you to notice a theme, but the proof must come from this text.
        plain:
          - The plot is what happens.
          - A theme is a big idea in the text.
          - Look at what changes, what repeats and how it ends.
          - A symbol is an object that stands for an idea.
          - A text can have more than one theme.
        anotherWay: Two people argue about the washing-up. That is the plot. You can tell that they are really arguing about respect. That is the theme.
      - type: diagram
        diagram:
          kind: table
          title: Plot and theme
          rows:
            - Plot | Theme
            - A man will not ask the way. | Pride
            - A girl returns a full wallet. | Honesty
            - A family clears Gran's flat. | Loss
        caption: A theme has no names in it. It could fit another story.
      - type: example
        heading: Follow the object
        situation: Jade looks for a theme in this story.
        diagram:
          kind: document
          title: A story in outline
          style: article
          text: Samir moves to Hull, and leaves his suitcase packed beside the bed. For months he takes out only what he needs. One day a neighbour greets him by name. That night, he unpacks.
        steps:
          - The suitcase is there at the start and the end, so it may be a symbol.
          - While it is packed, Samir is ready to leave.
          - He unpacks when somebody knows his name. That is the change.
        result: 'Jade writes: The theme is belonging. The writer suggests that other people make a place into a home.'
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Plot is what happens. Theme is the idea behind it.
          - Look at changes, repeats and the ending.
          - Support a theme with evidence.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each list to its umbrella word.
    pairs:
      - Hail, fog and gales: Weather
      - Aunts, cousins and in-laws: Relatives
      - Ironing, dusting and mopping: Housework
      - Loans, arrears and overdrafts: Debt
    explanation: One umbrella word can stand for a whole list.
    hints:
      - A summary keeps only the main points.
      - Ask what the details add up to.
      - Ask what the three things in each list have in common.
  - id: q2
    type: order
    difficulty: 2
    prompt: Build a one-sentence summary of a story.
    items:
      - A retired miner
      - wanted to see the sea again,
      - but he could no longer drive,
      - so his neighbour took him.
    explanation: It follows somebody, wanted, but, so.
    hints:
      - Begin with the person.
      - What did he wish for?
      - The problem comes before the answer to it.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Which is the best summary?
    diagram:
      kind: document
      title: Extract
      style: article
      text: I dreaded moving to the night shift. I bought thick curtains and a louder alarm. But the roads are empty, the managers are in bed and the patients have time to talk. I would not go back to days.
    options:
      - The writer is wrong, because night work is unhealthy.: opinion
      - The writer bought curtains and an alarm for night work.: detail
      - The writer feared night work, but now prefers it.
      - The writer dreads working nights.: That covers only the opening. The view changes.
    explanation: It covers the start and the end, and leaves out the examples.
    hints:
      - A summary keeps only the main points.
      - Ask what the details add up to.
      - Compare the first sentence with the last.
  - id: q4
    type: chooseSeveral
    difficulty: 3
    prompt: Which two points belong in a short summary?
    diagram:
      kind: document
      title: Extract
      style: article
      text: The village shop closed in 2019. Its sign was green. For a year, people drove eight miles for milk. Then two hundred residents bought it together, and it now makes a profit. Mrs Oke does Tuesdays.
    options:
      - The shop had a green sign.: detail
      - The village lost its shop.
      - Every village should do the same.: opinion
      - Local people reopened it with success.
      - Mrs Oke works there one day a week.: detail
    explanation: The loss and the rescue are the main points. Without either, the story would not make sense.
    hints:
      - A summary keeps only the main points.
      - Ask what the details add up to.
      - Take each point away. Does the story still stand?
  - id: q5
    type: sort
    difficulty: 1
    prompt: Is each one a plot or a theme?
    misconception: plot-theme
    groups:
      Plot:
        - A boxer loses his last fight.
        - Two sisters sell a farm.
      Theme:
        - Growing old
        - Family loyalty
    explanation: A plot has people and events. A theme is an idea.
    hints:
      - A theme is an idea, and not an event.
      - Ask what could be true of other people too.
      - Could you film it? Then it is an event.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: What is the main theme?
    diagram:
      kind: document
      title: A story in outline
      style: article
      text: Two brothers have not spoken since a quarrel ten years ago. A storm blows down the fence between their gardens. They stand and look at it. Neither of them puts it back up, and one fetches two chairs.
    options:
      - The danger of storms: detail
      - Laziness: The two chairs suggest that they leave it down on purpose.
      - A fence falls down: plot-theme
      - Forgiveness
    explanation: The barrier goes, and they choose to sit together.
    hints:
      - A theme is an idea, and not an event.
      - Ask what could be true of other people too.
      - What has changed between the brothers by the end?
  - id: q7
    type: gaps
    difficulty: 2
    prompt: Complete the comment.
    diagram:
      kind: document
      title: A story in outline
      style: article
      text: After her illness, Wen is given a bare twig in a pot. She nearly throws it out. All winter she learns to walk again. In April, the twig has one green bud.
    text: The twig is a [symbol|narrator|summary] of Wen's own [recovery|wealth|anger]. Both seem finished, but both are [slowly coming back to life|kept in a pot|thrown away].
    explanation: The plant's slow return matches hers, so it stands for recovery and hope.
    hints:
      - A theme is an idea, and not an event.
      - Ask what could be true of other people too.
      - What do Wen and the twig have in common?
  - id: q8
    type: chooseSeveral
    difficulty: 3
    prompt: Readers can see different themes. Which of these have evidence in this story?
    diagram:
      kind: document
      title: A story in outline
      style: article
      text: Rosa works three jobs to pay for her son's studies. He becomes a lawyer. At his office party, he introduces her as "someone from home".
    options:
      - Parents make sacrifices for their children.
      - Hard work always brings happiness.: The ending is painful for Rosa, so the story suggests otherwise.
      - Success can divide a family.
      - The law treats poor people unfairly.: He is a lawyer, but the story says nothing about the law.
    explanation: Her three jobs show sacrifice. His cold words show the distance that success has made.
    hints:
      - A theme is an idea, and not an event.
      - Ask what could be true of other people too.
      - Find a detail for each idea. If you cannot, leave it out.
  - id: quiz1
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: Which of these is a theme?
    options:
      - A chef opens a second restaurant: plot-theme
      - A hotel kitchen in Leeds: That is a setting.
      - The cost of ambition
    explanation: It is an idea, and could fit many stories.
    hints:
      - Ask what the whole text is about.
      - Set aside the small details.
      - Check that your answer fits the ending too.
  - id: quiz2
    type: match
    difficulty: 1
    pool: quiz
    prompt: Match each list to its umbrella word.
    pairs:
      - Coughs, rashes and fevers: Symptoms
      - Buses, trams and ferries: Transport
      - Theft, fraud and arson: Crime
    explanation: An umbrella word covers the whole list.
    hints:
      - Ask what the whole text is about.
      - Set aside the small details.
      - Check that your answer fits the ending too.
  - id: quiz3
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: Which is the best summary?
    diagram:
      kind: document
      title: Extract
      style: article
      text: We got the dog for the children. They promised to walk him, brush him and feed him. That lasted a week. Now he and I go out at six each morning, and it is the best hour of my day.
    options:
      - A pet meant for the children has become the writer's joy.
      - Children should not be given pets.: opinion
      - The children promised to walk and feed the dog.: detail
    explanation: It covers the start and the end in fresh words.
    hints:
      - Ask what the whole text is about.
      - Set aside the small details.
      - Check that your answer fits the ending too.
  - id: quiz4
    type: match
    difficulty: 2
    pool: quiz
    prompt: Match each object to the idea that it most likely stands for.
    pairs:
      - A caged bird: Being trapped
      - A cracked wedding photograph: A failing marriage
      - A lamp left on in a window: Hope of a return
    explanation: Each object shares a quality with the idea.
    hints:
      - Ask what the whole text is about.
      - Set aside the small details.
      - Check that your answer fits the ending too.
  - id: quiz5
    type: order
    difficulty: 2
    pool: quiz
    prompt: Build a one-sentence summary of a story.
    items:
      - A young singer
      - wanted to enter a contest,
      - but she lost her voice,
      - so her shy brother sang instead.
    explanation: It follows somebody, wanted, but, so.
    hints:
      - Ask what the whole text is about.
      - Set aside the small details.
      - Check that your answer fits the ending too.
  - id: quiz6
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: Which themes have evidence in this story?
    diagram:
      kind: document
      title: A story in outline
      style: article
      text: An old tailor will not admit that he can no longer see well. Each night, his apprentice secretly sews the crooked seams again.
    options:
      - Greed ruins people.: Nobody here acts for money.
      - It is hard to accept growing old.
      - Kindness can be silent.
      - The young have no respect.: The apprentice protects the old man's dignity.
    explanation: The tailor's denial shows one theme. The secret sewing shows the other.
    hints:
      - Ask what the whole text is about.
      - Set aside the small details.
      - Check that your answer fits the ending too.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 1
    prompt: Is each one a plot or a theme?
    groups:
      Plot:
        - A guard falls asleep.
        - A woman finds a letter.
      Theme:
        - Duty
        - Regret
    explanation: Plots are events. Themes are ideas.
    hints:
      - Ask what the whole text is about.
      - Set aside the small details.
      - Check that your answer fits the ending too.
  - id: s2
    type: chooseSeveral
    difficulty: 2
    prompt: What should a summary leave out?
    options:
      - How the text ends: The ending is often a main point.
      - The main change: That is the heart of a summary.
      - Small examples
      - Your own opinion
    explanation: Keep the main points, from the start to the end.
    hints:
      - Ask what the whole text is about.
      - Set aside the small details.
      - Check that your answer fits the ending too.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: What is the main theme?
    diagram:
      kind: document
      title: A story in outline
      style: article
      text: Kit has always been afraid to speak up. When a workmate is blamed unfairly, Kit stands, shaking, and tells the truth.
    options:
      - A meeting at work: plot-theme
      - Courage
      - Envy: Nobody wants what another has.
    explanation: Kit acts in spite of fear.
    hints:
      - Ask what the whole text is about.
      - Set aside the small details.
      - Check that your answer fits the ending too.
  - id: s4
    type: gaps
    difficulty: 3
    prompt: Complete the comment.
    diagram:
      kind: document
      title: A story in outline
      style: article
      text: Mina wears her late mother's watch, although it has stopped. A year on, she has it mended.
    text: The watch is a [symbol|plot|narrator] of her [grief|lateness|greed]. Mending it suggests that she is ready to [go on with life|forget her mother|sell it].
    explanation: Her life stopped with the watch, and now both start again.
    hints:
      - Ask what the whole text is about.
      - Set aside the small details.
      - Check that your answer fits the ending too.
