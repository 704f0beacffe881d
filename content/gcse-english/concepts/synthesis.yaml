label: Bring two texts together
summary: Pair up details from two sources on one subject, and say what you can infer from them together.
requires: [themes, older-texts]
related: [comparison, quotations, functional-english-1/compare-texts]
builds: [research, read-complex]
glossary:
  - word: synthesis
    meaning: Putting details from different texts together, to reach a new understanding.
  - word: focus
    meaning: The subject that a question tells you to write about.
  - word: whereas
    meaning: A linking word that shows a difference.
  - word: infer
    meaning: Work something out from clues.
misconceptions:
  - id: unmatched
    name: Pairing details about different things
    repair: Those details are not about the same thing. Compare food with food, or cost with cost.
  - id: methods
    name: Analysing language in a summary
    repair: This question is about what you learn, and not how it is written. Save methods for the comparison question.
  - id: no-inference
    name: Stopping at the details
    repair: That gives the details again. Add what they suggest about the people or their lives.
lessons:
  - id: pair
    title: Pair up the details
    askedAs: summary question, differences, both sources
    blocks:
      - type: explanation
        heading: Compare like with like
        text: |-
          One question asks you to use **two** sources together. This is **synthesis**. It may say: *What can you infer about the differences between the two schools?*

          Check two things first. What is the **focus**? Here it is the schools, and not the writers' feelings. And does it want **differences** or **similarities**?

          Underline details on that focus in Source A. For each one, hunt for its partner in Source B. Partners are about the same thing: the two rooms, the two teachers or the two dinners.

          Two or three pairs are enough. Join each with "whereas" for a difference, or "similarly" for a likeness.
        plain:
          - Synthesis means using two texts together.
          - Find the subject that the question names.
          - Check whether it asks for differences or similarities.
          - Match a detail in one text with a detail on the same thing in the other.
          - Find two or three pairs.
        anotherWay: When you choose between two flats, you compare rent with rent, and kitchen with kitchen. "This one is cheap, whereas that one has a blue door" tells you nothing.
      - type: diagram
        diagram:
          kind: table
          title: A quick grid for two schools
          rows:
            - About | Source A | Source B
            - Room | "bright and carpeted" | "a damp cellar"
            - Books | "a tablet each" | "one book among ten"
        caption: Each row becomes one paragraph.
      - type: example
        heading: Find the partner
        situation: The question asks about differences between the two kitchens. Dean has underlined "at the touch of a button".
        diagram:
          kind: document
          title: Two extracts. B is our own, in a nineteenth-century style
          style: article
          text: |-
            **Source A:** My oven heats at the touch of a button. I mostly use it for pizza.

            **Source B:** Cook is a Yorkshire woman. She rises at five to carry coals and coax the range alight.
        steps:
          - His detail from A is about getting heat.
          - '"A Yorkshire woman" is about something else, so he leaves it.'
          - '"Rises at five to carry coals" is also about getting heat. That is the partner.'
        result: One oven heats "at the touch of a button", whereas the other needs someone to "carry coals".
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Check the focus.
          - Pair details about the same thing.
          - Link them with "whereas" or "similarly".
  - id: infer
    title: Say what the pair suggests
    askedAs: infer, conclude
    blocks:
      - type: explanation
        heading: Add "which suggests"
        text: |-
          A pair of details is a start. The higher marks come from what you **infer**.

          Follow each detail with "which suggests". Think about what it means for the people: their comfort, safety, money or freedom.

          Then put the two together. What do you understand now that neither text told you alone?

          Do **not** analyse language here. Words such as "metaphor" and "adjective" earn nothing in this question. It asks what you learn, and not how it is written.
        plain:
          - Give a detail from the first text, and say what it suggests.
          - Write "whereas" or "similarly".
          - Give the matching detail, and say what that suggests.
          - Say what the two show together.
          - Do not write about language methods here.
        anotherWay: One friend's fridge holds a lemon. Another's is full of labelled tubs. You do not stop at "one has more food". You start to work out how each of them lives.
      - type: diagram
        diagram:
          kind: steps
          title: A synthesis paragraph
          steps:
            - label: Detail from A
              detail: Quote a few words.
            - label: Infer
              detail: which suggests...
            - label: Detail from B
              detail: whereas in Source B...
            - label: Infer
              detail: which suggests...
            - label: Together
              detail: So...
        caption: Write two or three of these.
      - type: example
        heading: From details to understanding
        situation: Maya writes about the differences between two childhoods.
        diagram:
          kind: document
          title: Two extracts. B is our own, in a nineteenth-century style
          style: article
          text: |-
            **Source A:** At ten, my son has to be begged to tidy his room.

            **Source B:** At ten, Sarah brings home three shillings, without which the rent could not be paid.
        steps:
          - The boy must be "begged" to tidy, which suggests that little depends on him.
          - Sarah's wage pays "the rent", which suggests that her family relies on her.
          - Maya puts them together. They are the same age, but only one is free to be a child.
        result: Her last sentence is in neither text. She reached it by joining them.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Follow each detail with an inference.
          - Say what the two show together.
          - Leave out language methods.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Two texts describe hospitals. Match each detail from one to its partner in the other.
    pairs:
      - '"a room to myself"': '"forty beds in a row"'
      - '"a choice of three dinners"': '"thin soup again"'
      - '"home the next day"': '"my ninth week here"'
    explanation: The pairs are about space, food and length of stay.
    hints:
      - Ask what each detail is about.
      - Partners are about the same thing.
      - Give each detail a one-word label, such as food.
  - id: q2
    type: tap
    difficulty: 2
    prompt: Source A says that a modern sailor "video-calls home every night". Tap its partner in our old-style Source B.
    text: '[I have had no word of my wife since March.] We have been eleven weeks at sea. The biscuit is full of worms, and the water is green. The captain is a just man.'
    explanation: Both details are about contact with home.
    hints:
      - Ask what each detail is about.
      - Partners are about the same thing.
      - The detail from A is about keeping in touch.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: The question asks about differences between two journeys. Which sentence compares like with like?
    options:
      - One costs "ten pounds", whereas the other is "very cold".: unmatched
      - One uses a simile, whereas the other uses a list of three.: methods
      - One takes "two hours", whereas the other has "a rude driver".: unmatched
      - One takes "two hours", whereas the other takes "six days".
    explanation: Both details are about how long the journey takes.
    hints:
      - Ask what each detail is about.
      - Partners are about the same thing.
      - Label both halves of each sentence. Do the labels match?
  - id: q4
    type: chooseSeveral
    difficulty: 3
    prompt: The question asks for similarities between the two workers. Which can you use?
    diagram:
      kind: document
      title: Two extracts. B is our own, in a nineteenth-century style
      style: article
      text: |-
        **Source A:** I clean offices from four in the morning. The staff have never seen me. I'm saving for my son's driving lessons.

        **Source B:** The lamplighter is abroad before the town wakes, and few could tell you his face. He lives alone.
    options:
      - Both are supporting a child.: The lamplighter "lives alone". No child is mentioned.
      - One works indoors and one outdoors.: That is true, but the question asks for similarities.
      - Both go unnoticed.
      - Both work while others sleep.
    explanation: The jobs differ, but both people are up early and unseen.
    hints:
      - Ask what each detail is about.
      - Partners are about the same thing.
      - Each answer needs proof in both extracts.
  - id: q5
    type: order
    difficulty: 1
    prompt: Put this synthesis paragraph in order. Begin with Source A.
    items:
      - In Source A, the walker carries "a phone and a flare",
      - which suggests that she can call for help.
      - In contrast, the man in Source B has "only a stick",
      - so he must rely on himself.
    explanation: Each detail is followed by its inference, with a link between the sources.
    hints:
      - An inference adds an idea that is not stated.
      - This kind of answer is about people's lives, and not the writer's methods.
      - Keep each inference next to the person that it is about.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: In Source A, a guest gets "fresh towels daily". In Source B, the sheets "had evidently known other guests". Which is the best inference?
    options:
      - Only the first hotel cares about its guests' comfort.
      - The second hotel is more popular.: The sheets are unwashed. That does not show popularity.
      - The second writer uses personification to amuse the reader.: methods
      - One has fresh towels, whereas the other has used sheets.: no-inference
    explanation: It goes beyond the laundry to what the hotels are like.
    hints:
      - An inference adds an idea that is not stated.
      - This kind of answer is about people's lives, and not the writer's methods.
      - What does clean or dirty linen tell you about the owners?
  - id: q7
    type: tap
    difficulty: 2
    prompt: Tap the sentence that does not belong in a synthesis answer.
    text: The modern diver has "a heated suit", so she can work in comfort. The earlier diver comes up "blue and speechless". [These adjectives create a vivid image.] This suggests that his work put his health at risk.
    misconception: methods
    explanation: That sentence is about language. This question does not reward it.
    hints:
      - An inference adds an idea that is not stated.
      - This kind of answer is about people's lives, and not the writer's methods.
      - Look for a technical term.
  - id: q8
    type: gaps
    difficulty: 3
    prompt: Complete the answer about the two patients.
    diagram:
      kind: document
      title: Two extracts. B is our own, in a nineteenth-century style
      style: article
      text: |-
        **Source A:** I rang the dentist at the first twinge.

        **Source B:** I bore the tooth for five months, until I could neither eat nor sleep, before I would go near the man.
    text: The first patient rings "at the first twinge", which suggests that she [expects gentle help|has a telephone|is in agony]. The second waits "five months", which suggests that he [dreads the treatment|feels no pain|waits a long time]. Together, they imply that dentistry has become [less frightening|more costly|less common].
    misconception: no-inference
    explanation: Each inference explains the behaviour. The last one joins them.
    hints:
      - An inference adds an idea that is not stated.
      - This kind of answer is about people's lives, and not the writer's methods.
      - Why would anyone put up with such pain?
  - id: quiz1
    type: sort
    difficulty: 1
    pool: quiz
    prompt: Sort the linking words.
    groups:
      Difference:
        - whereas
        - in contrast
      Similarity:
        - similarly
        - likewise
    explanation: The link tells the examiner which kind of point you are making.
    hints:
      - Find the focus of the question.
      - Pair details that are about the same thing.
      - Say what the pair suggests.
  - id: quiz2
    type: match
    difficulty: 1
    pool: quiz
    prompt: Two texts describe farms. Match each detail to its partner.
    pairs:
      - '"one man and a machine"': '"thirty men with scythes"'
      - '"an app warns of rain"': '"we watch the swallows"'
      - '"sold to Spain"': '"carted to the next village"'
    explanation: The pairs are about labour, forecasts and markets.
    hints:
      - Find the focus of the question.
      - Pair details that are about the same thing.
      - Say what the pair suggests.
  - id: quiz3
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: In Source A, a boxer is "checked by two doctors". In Source B, a fight lasts "until one could not rise". Which is the best inference?
    options:
      - One sees doctors, and the other fights until he falls.: no-inference
      - A fighter's safety matters more in Source A.
      - Source B uses emotive language to shock the reader.: methods
    explanation: It says what the two details show together.
    hints:
      - Find the focus of the question.
      - Pair details that are about the same thing.
      - Say what the pair suggests.
  - id: quiz4
    type: tap
    difficulty: 2
    pool: quiz
    prompt: Source A says that a modern shopper "orders in seconds from the sofa". Tap its partner in our old-style Source B.
    text: The morning was fine. [It is a walk of six miles to the nearest shop.] My sister has a cold. We expect the vicar on Thursday.
    explanation: Both are about the effort of shopping.
    hints:
      - Find the focus of the question.
      - Pair details that are about the same thing.
      - Say what the pair suggests.
  - id: quiz5
    type: chooseSeveral
    difficulty: 2
    pool: quiz
    prompt: What belongs in a synthesis answer?
    options:
      - Which text you liked more: Your taste is not part of the question.
      - What those details suggest
      - Details from both sources
      - The names of language methods: methods
    explanation: Pair the details, and infer from them.
    hints:
      - Find the focus of the question.
      - Pair details that are about the same thing.
      - Say what the pair suggests.
  - id: quiz6
    type: gaps
    difficulty: 3
    pool: quiz
    prompt: Complete the answer about the two people who are moving abroad.
    diagram:
      kind: document
      title: Two extracts. B is our own, in a nineteenth-century style
      style: article
      text: |-
        **Source A:** "See you at Christmas," I said, and Mum barely looked up.

        **Source B:** My mother cut off a lock of my hair, and followed the cart as far as she was able.
    text: The first mother "barely looked up", which suggests that the parting feels [temporary|final|cruel]. The second keeps "a lock" of hair, which suggests that she [fears they will never meet again|dislikes long hair|has some scissors]. So distance [meant far more|meant much less|meant the same] in the earlier time.
    explanation: Their behaviour shows what each expects of the future.
    hints:
      - Find the focus of the question.
      - Pair details that are about the same thing.
      - Say what the pair suggests.
  - id: na2
    type: parts
    difficulty: 2
    pool: mock
    prompt: Read Source B. What can you infer about the differences between the customers in the two sources?
    text: |-
      ## Source B: The Coffee-Stall

      *Written for this course in a nineteenth-century style. It is an invented report by a journalist, Edwin Rudge, set in 1859.*

      **(1)** He who would know how London is fed must quit his bed at three in the morning, and take his stand, as I did on Friday last, at the foot of one of the bridges. He will there discover a barrow, a sheet of old sailcloth, and a tin can with a fire beneath it. This is the whole establishment of Mrs Dunn, a widow, who has kept the spot for sixteen years.

      **(2)** The night was bitter. The fog crawled up from the river and laid its wet hand upon every face; the great houses stood barred and blind. In all that black ocean of a city, the little stall shone out like a lighthouse. Its coals winked; its kettle sang; its steam rose up as sweetly as a hymn; and towards it, from every alley, the wrecks of the night came drifting in.

      **(3)** First came the market porters, and after them the cabmen, stiff with cold; then the labourers, with five miles yet to walk to the docks. Each laid down a penny for his mug, and a halfpenny for a slice of bread and butter. They ate standing, in silence, and with a dreadful attention, closing both hands about the cup so that none of its warmth should be wasted. I did not see one crumb fall.

      **(4)** Of the coffee itself I had rather not speak. It is composed, I believe, principally of burnt carrot, and I was obliged to dispose of mine privately over the side of the bridge. But it is hot; and I, who had dined the evening before, was perhaps not a proper judge.

      **(5)** Mrs Dunn informed me that she rises at midnight, in all weathers, and that in a good week she may clear nine shillings. She might clear ten, were it not for a weakness in her arithmetic. I observed a barefoot boy, who had stood for some time at the edge of the light, looking at nothing. "Here, you," said she, very sharply, "this slice is cut crooked, and I can't sell it." I saw her cut four more crooked slices before dawn.

      **(6)** I understand that certain gentlemen of the parish have complained of these stalls as an obstruction, and desire to have them swept away. I would ask those gentlemen, who are never abroad before ten, whom it is that they obstruct. Where else is the labourer to go? There is but one other door open to him at that hour, and it is the door of the gin shop.

      **(7)** At eight o'clock she put out her fire and wheeled the whole concern away; and the clerks, hurrying over the bridge, saw only a dry patch upon the pavement. We have raised statues in this city to many persons who have done it less service.
    parts:
      - type: match
        prompt: Match each detail from Source A to its partner in Source B.
        pairs:
          - '"young office workers"': '"the market porters"'
          - '"eleven pounds"': '"a penny for his mug"'
          - '"photographed it until it was cold"': '"none of its warmth should be wasted"'
        marks: 3
      - type: gaps
        prompt: Complete the paragraph.
        text: The Yard's customers let their lunch go cold, which suggests that they are [not truly hungry|short of time|unable to pay]. In Source B not "one crumb" falls, which suggests that the men [cannot afford waste|have fine manners|dislike the bread]. So food is [a show|a need|a duty] for the first group, and survival for the second.
        marks: 3
      - type: chooseOne
        prompt: Which further sentence belongs in this answer?
        options:
          - One group has time to queue, whereas the other must hurry on to hard work.
          - One group has good teeth, whereas the other stands up.: unmatched
          - Both groups buy some food.: no-inference
          - The adjective "dreadful" is emotive.: methods
        marks: 2
    explanation: The Yard's customers let costly food go cold, which suggests money and leisure. Mrs Dunn's guard every crumb and all the warmth, which suggests need. Food is a show for one group and survival for the other.
  - id: nb2
    type: parts
    difficulty: 2
    pool: mock
    prompt: Read Source B. What can you infer about the differences between the climbs in the two sources?
    text: |-
      ## Source B: An Ascent in the Lakes

      *Written for this course in a nineteenth-century style. It is from an invented travel book by Miss Isabel Crane, set in 1862.*

      **(1)** It was the opinion of the whole inn that the thing could not be done by a lady. The landlord spoke of precipices; his wife, of my complexion; and a gentleman from Manchester, who had not himself been farther than the porch, assured me that I should faint. I thanked them all, and ordered breakfast for five o'clock.

      **(2)** I did not, however, go foolishly. I had studied the map for a week. I had my boots nailed by the village cobbler, pinned up my skirts, and engaged a shepherd named Isaac Tyson to be my guide, at a charge of five shillings. We carried a compass, a woollen shawl and a cold fowl.

      **(3)** Of path there was none. We toiled for four hours over turf and stone which seemed never to have felt a human foot, and drank from streams so clear that I could discover the water only by touching it. In all that time we met no living creature but a raven, who appeared surprised.

      **(4)** We gained the summit in thick mist, and I was preparing to be disappointed, when the wind drew back the curtain. On every side the mountains rose, rank behind rank, like an assembly of ancient kings, robed in purple and crowned with cloud. The lakes lay at their feet like dropped coins. Far off burned the silver rim of the sea. And over all there reigned a silence so vast, so solemn and so pure, that I was ashamed of the beating of my own heart.

      **(5)** I have been told all my life that I am a small and feeble creature, and have always resented it. Upon that height I felt it to be perfectly true, and true equally of the gentleman from Manchester; and I never was so happy. We remained an hour, and had it entirely to ourselves.

      **(6)** I hear that there is a scheme to bring a railway up the valley, so that the mill towns may be emptied upon these hills at a shilling a head. I pray that I may not live to see it. What would such visitors find here? They would bring their ginger beer and their brass bands, and would trample to death the very peace that they came to seek. These places should be reserved for those who have been educated to feel them.

      **(7)** I said something of the kind to Tyson as we descended. He considered it for half a mile, and then replied that he had a sister in a cotton mill, who had not seen a hill these eleven years, and that he thought she might feel it as well as another. I could not immediately think of an answer. I remain of my opinion; but I have found it, since then, somewhat less comfortable to sit upon.
    parts:
      - type: match
        prompt: Match each detail from Source A to its partner in Source B.
        pairs:
          - '"people in flip-flops"': '"I had my boots nailed"'
          - '"as wide as a road"': '"Of path there was none"'
          - '"About two hundred of us"': '"entirely to ourselves"'
        marks: 3
      - type: gaps
        prompt: Complete the paragraph.
        text: Modern walkers "follow a line on a phone", which suggests that they [expect no danger|know the hill well|enjoy maps]. Miss Crane "studied the map for a week", which suggests that she [respects the risks|reads slowly|has no guide]. So a serious expedition has become [a casual outing|a test of skill|a rare event].
        marks: 3
      - type: chooseOne
        prompt: Which further sentence belongs in this answer?
        options:
          - There is a stream in one text and in the other text too.: no-inference
          - The verb "toiled" suggests hard work.: methods
          - One climb has bottles, whereas the other has a cold fowl.: unmatched
          - Choked and clear streams show what crowds have cost.
        marks: 2
    explanation: Modern walkers set off with little thought, on a worn and crowded path. Miss Crane prepares for a week, and meets nobody. Climbing has changed from a rare expedition into a casual day out.
  - id: nc2
    type: parts
    difficulty: 2
    pool: mock
    prompt: Read Source B. What can you infer about the differences between the two classes?
    text: |-
      ## Source B: A Visit to a Night School

      *Written for this course in a nineteenth-century style. It is an invented report by a school inspector, Mr Charles Wray, set in 1871.*

      **(1)** I must acknowledge that I set out for Cinder Lane with no great expectations. It has long been my view that the mind, like mortar, sets hard at an early age; and that to teach the alphabet to a labourer of forty is a waste of good candles.

      **(2)** The school is held three nights in the week, in a cellar beneath a chapel. The walls run with damp, and there is no fire. Here I found upwards of fifty men and women, wedged upon benches intended for infants, and sharing eleven books among them. Each pays twopence weekly. There is but one master, who stands upon a box and points to the letters with a cane, while the whole company chants them aloud.

      **(3)** They had come directly from twelve hours at the furnace and the loom, and I looked to see them sleep. I never beheld such hunger. They fell upon the page as the starving fall upon a loaf. Great scarred fists, which had wrestled all day with iron, cradled the pencil as tenderly as if it had been a new-laid egg; and along those dim benches, as one word after another gave up its secret, face after face was kindled like a street of lamps.

      **(4)** My attention was drawn to a grey-headed foundryman named Abel Stott, who has attended for two winters without missing a night. I enquired whether he hoped to be made a foreman. He replied that he did not; but that he had a son in Australia, and was tired of having the lad's letters read out to him by the grocer. "There's things in them, sir," said he, "that's not the grocer's business."

      **(5)** He then begged leave to show me his name. The operation occupied some minutes, and was attended with heavy breathing. I have examined the sons of gentlemen in Latin and Greek, and have seen them carry off silver medals with less cause for pride. I found it necessary to polish my spectacles.

      **(6)** It will be asked what return the public may expect, should it assist such schools. I might answer that a workman who reads is more sober, more careful and more valuable to his employer; and this is true, and will no doubt weigh with the Committee. But is it not also a debt? These people were sent to the mill at seven years old, that we might have cheap cotton. We took from them the morning of their lives; we can scarcely grudge them the evening.

      **(7)** I therefore recommend a grant of twenty pounds, for books, for benches of a proper size, and for a stove. I further request that the remarks upon adult learners in my report of last year be struck out. They were written by a person who knew nothing of the subject.
    parts:
      - type: match
        prompt: Match each detail from Source A to its partner in Source B.
        pairs:
          - '"a warm room"': '"there is no fire"'
          - '"The class was free"': '"twopence weekly"'
          - '"sat beside us"': '"stands upon a box"'
        marks: 3
      - type: gaps
        prompt: Complete the paragraph.
        text: Maureen begins with "the football results", which suggests that lessons are [shaped round each person|not taken seriously|only about sport]. In Source B "the whole company chants", which suggests that learners get [little personal help|music lessons|too much praise]. So the earlier class demands more [determination|talent|free time] from those who come.
        marks: 3
      - type: chooseOne
        prompt: Which further sentence belongs in this answer?
        options:
          - One class has seven people, and the other has fifty.: no-inference
          - One class has a kettle, whereas the other meets on three nights.: unmatched
          - A carpet and a kettle imply respect, whereas infants' benches imply that adults are an afterthought.
          - The verb "wedged" creates a comic image.: methods
        marks: 2
    explanation: Boyle's class is small, warm and free, so it can fit each learner. The night school is cold, crowded and paid for, so its learners get little attention and need great determination.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 1
    prompt: Choose the link.
    text: One house has six bathrooms, [whereas|similarly|because] the other shares a pump with the street.
    explanation: The details differ, so the link shows contrast.
    hints:
      - Find the focus of the question.
      - Pair details that are about the same thing.
      - Say what the pair suggests.
  - id: s2
    type: match
    difficulty: 2
    prompt: Two texts describe fairs. Match each detail to its partner.
    pairs:
      - '"£30 a ticket"': '"a penny at the gate"'
      - '"lasers"': '"oil lamps"'
      - '"noodles"': '"hot chestnuts"'
    explanation: The pairs are about price, light and food.
    hints:
      - Find the focus of the question.
      - Pair details that are about the same thing.
      - Say what the pair suggests.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Which sentence compares like with like?
    options:
      - One uses a noun, and the other a list.: methods
      - One sleeps in "a bunk", and the other eats "stew".: unmatched
      - One sleeps in "a bunk", and the other on "bare boards".
    explanation: Both details are about where they sleep.
    hints:
      - Find the focus of the question.
      - Pair details that are about the same thing.
      - Say what the pair suggests.
  - id: s4
    type: chooseSeveral
    difficulty: 3
    prompt: In Source A, pupils "argue with the teacher". In Source B, they "dare not cough". Which are inferences?
    options:
      - The second school is ruled by fear.
      - '"Dare" is a powerful verb.': methods
      - Some pupils argue and some do not cough.: no-inference
      - The first pupils feel safe to speak.
    explanation: An inference says what the behaviour shows.
    hints:
      - Find the focus of the question.
      - Pair details that are about the same thing.
      - Say what the pair suggests.
  - id: s5
    type: gaps
    difficulty: 2
    prompt: In Source A, a traveller sleeps on straw. In Source B, a traveller has a heated cabin. Complete the summary.
    text: The first sleeps on straw, [whereas|similarly|because] the second has a heated cabin. This [suggests|denies|quotes] that the first journey is much [harder|shorter|dearer].
    explanation: Pair details about the same thing, link them and then infer.
  - id: s6
    type: sort
    difficulty: 3
    prompt: You are summarising the differences between two schools. Sort the sentences.
    groups:
      Belongs:
        - One has slates, whereas the other has laptops
        - This suggests that the second has more money
      Does not belong:
        - The writer uses alliteration
        - The metaphor is very powerful
        - I liked my own school
    explanation: A summary pairs details and infers from them. It leaves out language methods.
