type: writing
title: Exam practice in comparison
concepts: [comparison, viewpoints, exam-plan]
minutes: 35
task: |-
  Read both sources. In Source B, billows are waves, gruel is thin porridge and invalids are people who are ill.

  Compare how the writers convey their feelings about going into the sea. Compare their views, comment on their methods and quote from both.

  Try to write for about 20 minutes, plus any extra time that you are allowed. Your spelling is not marked.
materials:
  - kind: document
    title: Source A
    style: article
    heading: Come On In, It's Horrible
    text: |-
      *A magazine article by Bev Sandhu, written for this course. The writer and people are invented.*

      **(1)** I used to have a name for people who swim in the sea in winter, and it was not a polite one. I would see them from the bus, pink as ham, prancing about in their bobble hats, and I would think: we get it, you're alive. Some of us manage it indoors.

      **(2)** Then I was made redundant, at fifty-four, and the days lost their edges. I got up later and later. My neighbour Pat, who has never taken a hint in her life, put up with this until November. Then she appeared on my step at seven in the morning with a spare towel, and I could not think of an excuse fast enough.

      **(3)** There is no equipment to speak of. You change on the shingle, hopping, behind whoever is widest. It costs nothing. There are rules, though, and Pat barked them at me: never go alone, walk in slowly, stay in your depth, and get out while you still want more. Then eleven women formed a line, with me in the middle, and we advanced on the English Channel.

      **(4)** The cold bit my ankles, chewed its way up my shins and swallowed me to the neck. I made a noise like a punctured accordion. Every nerve in my body was ringing the fire alarm. And then, after about a minute, somebody switched it off. The sea turned to silk. The sun rolled a strip of gold carpet across the water, right up to my chin, and I hung there, fizzing, with not one thought in my head.

      **(5)** I lasted four minutes. Afterwards I shook so much that I could not do up my own coat, so a retired judge did it for me. Somebody put a mug in my hand. Somebody else, who cleans at the hospital, gave me half of her ginger cake. Nobody asked what I did for a living. It was the first time in months that I had not been dreading the question.

      **(6)** You will read that cold water cures everything from bad knees to a broken heart. I doubt it. The scientists say that it is too soon to tell, and that the shock can be dangerous, so talk to a doctor first. My knees are as bad as ever. For all I know, we would get the same benefit from standing in a car park together, provided that there was cake.

      **(7)** But I know that three mornings a week I do something that frightens me, before breakfast, and that the rest of the day seems manageable by comparison. I know that if I do not turn up, eleven people notice. What tablet could do that?

      **(8)** Last Tuesday, as I was wading out, the bus went by along the front. A woman was looking down at us from the top deck, with an expression that I recognised. I straightened my bobble hat, and I waved.
  - kind: document
    title: Source B
    style: article
    heading: A Course of Sea-Bathing
    text: |-
      *Written for this course in a nineteenth-century style. It is from the invented journal of Mr Augustus Pell, set in 1856.*

      **(1)** My physician, having tried upon me every bottle in his possession, and being perhaps weary of the sight of me, has ordered me to the coast. I came down on Monday in the highest spirits. I had read a great deal of poetry upon the subject of the ocean, and fully expected that we should suit one another.

      **(2)** This morning at seven I paid my shilling, and was shut up in a bathing machine. This is a species of damp wooden sentry-box upon wheels, in which the sufferer undresses, so that no eye may behold him, while a horse drags him into the sea. The animal waited until I was standing upon one leg, and then set off. I made the greater part of the voyage on the floor.

      **(3)** When the door was opened, I looked in vain for the sparkling billows of the poets. Before me lay a vast, sullen, heaving waste, the colour of cold gruel. It smacked its lips against the steps. In the midst of it, up to his waist, stood the attendant, a silent man with the arms of a blacksmith and the eye of an executioner. I began to explain that I had changed my mind.

      **(4)** Of what followed I can scarcely write with composure. I was seized; I was lifted; I was thrust under like a shirt on washing day. A thousand needles entered my person. I rose, and opened my mouth to protest, and the ocean walked in. Three times was this outrage repeated, that being the number which the doctor had prescribed; after which I was returned to my box, and left to hunt for my stockings alone.

      **(5)** There are some forty other invalids at the hotel, all undergoing the same treatment. We do not converse. We sit at separate tables, with blue lips, and regard one another over the boiled mutton with suspicion, each being convinced that his own complaint is the only interesting one in the room.

      **(6)** I am assured upon all sides that salt water is a certain cure for gout, deafness, low spirits and weakness of the legs. The landlord says so; the owner of the machines says so; and the gentleman who sells it in bottles is quite positive. It is remarkable how firmly a man will believe in a remedy, when he has it for sale.

      **(7)** Honesty obliges me to record that I afterwards ate the first good breakfast I have taken since Easter, that I walked four miles without noticing it, and that my headache has unaccountably disappeared. I attribute this entirely to relief at finding myself alive.

      **(8)** I am sentenced to eleven more mornings. From my window, as I write, I can see the enemy lying under the moon, looking as mild as milk, and pretending that nothing has passed between us. I have enquired about the trains.
words: [230, 450]
plan:
  - What does each writer expect at the start?
  - How does each feel in the water?
  - What does each think of the claims about health?
  - Where does each end up?
starters:
  - Both writers
  - At first, Sandhu
  - Pell, however,
  - Similarly,
  - By the end,
rubric:
  - id: views
    title: Comparing views
    description: Compares what the two writers think and feel.
    marks: 6
    keyPoints:
      - essential: Gives the feelings of both writers.
      - Explains a similarity, such as their shock or their doubts about cures.
      - Explains a difference, such as how their feelings change.
    nextStep: Put each writer's first paragraph beside their last.
  - id: methods
    title: Comparing methods
    description: Explains how each writer puts a view across.
    marks: 6
    keyPoints:
      - Explains the effect of a method in Source A.
      - Explains the effect of a method in Source B.
      - Says how the methods are alike or different.
    nextStep: Find an image of the sea in each source. Say how they differ.
    mistakes:
      - wrong: Compare only the equipment and the prices.
        follows: That compares things, and the question is about feelings.
  - id: evidence
    title: Evidence
    description: Supports the points from both sources.
    marks: 4
    keyPoints:
      - Uses short, relevant quotations from Source A.
      - Uses short, relevant quotations from Source B.
    nextStep: Put one short quotation from each source in every paragraph.
goodAnswer:
  - text: Both writers change their minds, but in opposite directions. Sandhu begins by mocking swimmers as "pink as ham", a simile that makes them look raw and ridiculous. Pell, however, arrives "in the highest spirits", expecting the sea of the poets. Each opening sets the writer up to be proved wrong, so we laugh with them.
    note: The first point covers the shape of both texts.
  - text: In the water, both present the sea as a hungry creature. For Sandhu, the cold "bit", "chewed" and "swallowed", and the verbs grow as it climbs her body. Similarly, Pell's sea "smacked its lips". But her attack turns into a reward when the water becomes "silk", which suggests luxury and calm. Pell gets no such relief. His repeated passives, "I was seized; I was lifted", show that he has no control. She chooses her fear, whereas his is done to him.
    note: It finds a shared method, and then the point where they part.
  - text: Both doubt the claims about health. Sandhu says bluntly, "I doubt it", which makes us trust her when she praises the friendship instead. Pell uses irony, noting that everyone who believes in the cure "has it for sale". Yet he is less honest with himself, since he refuses to admit why his headache has "unaccountably" gone.
    note: It reads beneath what Pell says.
  - text: By the end, Sandhu waves proudly in the hat that she once mocked, so the circular ending shows that she belongs. In contrast, Pell is "sentenced" to more bathing, as though it were prison. She has found company, while he is still alone at his window.
    note: It closes by comparing the endings.
