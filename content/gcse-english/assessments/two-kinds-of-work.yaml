type: writing
title: Compare two writers on work
concepts: [comparison]
minutes: 35
task: |-
  Read both sources.

  Compare how the writers convey their thoughts and feelings about hard work and the people who do it. Compare their views, comment on their methods and quote from both.

  This is like a 16-mark exam question. Your spelling is not marked.
materials:
  - kind: document
    title: Source A
    style: article
    heading: Your Rider Is Nearby
    text: |-
      *A personal article by Kofi Mensah, written for this course. The writer, people and figures are invented.*

      **(1)** You know me as a small blue dot. You watch me crawl across the map on your phone, and if I stop for too long at the lights, you sigh. I have been delivering takeaways by bicycle for three years, and I would like, just once, to introduce myself.

      **(2)** I will start with the good part, because there is one. I chose this job. I had spent five years in a warehouse with no windows, asking permission to go to the toilet, and my first week on the bike felt like being let out of school. I can stop at three to collect my son. On a summer night, with the roads empty and the whole city smelling of warm brick and garlic, I would not swap with anyone.

      **(3)** But I am paid by the delivery, about four pounds a time, and nobody pays for the waiting. Some days I am out for ten hours and earning for five. We gather outside the chicken shop like pigeons, a dozen grown men, all watching for the same crumb. I eat when it is quiet, on a wall, with my gloves on.

      **(4)** Then there is February. The rain finds the gap at your collar and moves in. The wind leans on your chest like a bouncer. By eight o'clock my fingers are ten frozen sausages, and my knees grind on every hill, and the bag squats on my back, breathing out the smell of somebody else's hot dinner. Bad weather means more orders, so I have learned to look at a black sky and feel grateful.

      **(5)** People tell me that it must be nice to have no boss. I do have a boss. It lives in my pocket, it never sleeps, and it has never heard of a puncture. When I came off on some ice last winter and lay in the road, checking my teeth with my tongue, it sent me a message. It said that my customer was waiting.

      **(6)** I was off for three weeks and earned nothing. The person who noticed was Mrs Doyle, on the ninth floor of Calder House, who has a korma every Friday. When I came back she looked at my chin and said, "Where have you been, Kofi? I was worried." I had to stand in the stairwell for a minute afterwards. I had not known that she had read my name.

      **(7)** I am not asking you to stop ordering. Please don't: I have rent to pay. And I am not asking for pity, which is no use on a hill. I would like sick pay, and I think that one day we will get it. In the meantime, put your outside light on. Come to the door with your shoes already found. And when you take the bag, look up for a second. The dot has a face.
  - kind: document
    title: Source B
    style: article
    heading: Behind the Counter
    text: |-
      *Written for this course in a nineteenth-century style. It is an invented letter to a newspaper from Dr Henry Lisle, set in 1878.*

      **(1)** Sir, I have practised as a physician in this town for two-and-twenty years, and have never until now troubled you with a letter. I am driven to it by a cruelty which is committed daily, in our handsomest street, behind plate glass, and with the assistance of our most respectable ladies. I speak of the condition of the young women who serve in the drapers' shops.

      **(2)** These girls are at their posts by eight in the morning, and are seldom released before ten at night. For the whole of that time they are forbidden to sit. Twenty minutes are allowed for dinner, which is swallowed in a cellar, and from which they may be summoned by a bell. An overseer paces the floor continually; and she who is seen to lean against a shelf is fined sixpence, out of a wage of eight shillings a week.

      **(3)** I see the result in my consulting room. They come up from the country like fresh-cut flowers, and like flowers they are stood in the window until they droop; whereupon they are thrown out, and a new bunch is ordered. The gas poisons their lungs; the long hours drain the blood from their cheeks. The shop is a glittering mill, Sir, and it is youth that is ground in it.

      **(4)** One such patient, whom I shall call Ellen, was carried to me in March, having fainted upon the stairs. She was nineteen. Her feet were so swollen that I was obliged to cut off her boots. Her first words, upon recovering her senses, were to beg that I would not inform her employer; her next, to ask who was to pay for the boots.

      **(5)** I shall be told that these young persons are free, and that if they dislike the situation they may leave it. Free! They are free to choose between the counter and the workhouse. There is not a gentleman among your readers who would suffer his horse to stand fourteen hours in harness. Are we to understand that a horse is of more consequence, because it costs more to replace?

      **(6)** Yet I do not lay the whole blame upon the shopkeeper, who keeps open because his neighbour does so. I lay it upon the customer. The lady who strolls in at nine in the evening, who has thirty boxes lifted down, and who departs with a yard of ribbon, is doubtless the tenderest of mothers. She would weep over such a story in a novel. She does not mean to be cruel; she has merely never raised her eyes from the ribbon to the face.

      **(7)** The remedy is simple. Let Parliament limit the hours, and let a seat be placed behind every counter. Until that day, let every lady resolve to buy nothing after six o'clock, and to enter no shop where the assistants may not sit. I promise her that the stools will be provided within the week. I remain, Sir, your obedient servant.
words: [230, 450]
plan:
  - Who is each writer, and how do they know about the work?
  - What does each feel about its effect on the body?
  - Are the workers free? What does each think?
  - What does each want from customers?
  - Which method will you explain for each point?
starters:
  - Both writers
  - Mensah conveys this through
  - In contrast, Dr Lisle
  - Similarly,
  - While Mensah
rubric:
  - id: views
    title: Comparing views
    description: Compares what the two writers think and feel.
    marks: 6
    keyPoints:
      - essential: Gives the views of both writers.
      - Explains a similarity, such as that customers overlook workers.
      - Explains a difference, such as in tone or in how free the workers are.
    nextStep: Start each paragraph with "Both writers..., but...".
  - id: methods
    title: Comparing methods
    description: Explains how each writer puts a view across.
    marks: 6
    keyPoints:
      - Explains the effect of a method in Source A.
      - Explains the effect of a method in Source B.
      - Says how the methods are alike or different.
    nextStep: After each quotation, say how it makes the reader share the view.
    mistakes:
      - wrong: Write about each source alone, with no links.
        follows: Two separate answers do not make a comparison.
  - id: evidence
    title: Evidence
    description: Supports the points from both sources.
    marks: 4
    keyPoints:
      - Uses short, relevant quotations from Source A.
      - Uses short, relevant quotations from Source B.
    nextStep: Put one short quotation from each source in every paragraph.
goodAnswer:
  - text: Both writers show that work damages the body, but Mensah jokes about it, while Dr Lisle is horrified. Mensah calls his fingers "ten frozen sausages". The comic metaphor shows that they are numb and useless, yet it keeps his pride, because he does not want pity. In contrast, Lisle compares the women to flowers that "droop" and are thrown out, which makes them seem helpless. Perhaps this is because Mensah speaks for himself, whereas Lisle speaks for people who dare not complain.
    note: It starts with both writers, and suggests why they differ.
  - text: They also differ about freedom. Mensah's short sentence "I chose this job" sounds firm, although he later admits that his boss "lives in my pocket". That personification suggests a control which he can never walk away from. Lisle has no mixed feelings. His scornful "Free!" dismisses the idea at once, since the only other choice is the workhouse. So while Mensah feels partly free, Lisle sees freedom as an excuse.
    note: Each quotation has a method and an effect. The last sentence compares them.
  - text: Finally, both blame customers for failing to look. Lisle's lady has "never raised her eyes from the ribbon to the face", a contrast which shames her for valuing a trifle above a person. Similarly, Mensah ends with "The dot has a face", which returns to his opening image and turns it into a human being. However, Mensah speaks to us directly and gently, asking for small kindnesses, whereas Lisle gives commands such as "Let Parliament limit the hours". One wants chiefly to be noticed, and the other demands a law.
    note: It finds a difference inside a similarity, and uses the endings of both texts.
