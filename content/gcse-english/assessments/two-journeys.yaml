type: writing
title: Infer from two sources
concepts: [synthesis]
minutes: 25
task: |-
  Read both sources. Each describes a journey by train.

  What can you infer about the differences between the passengers' experiences? Use details from both sources.

  This is like an 8-mark exam question. Do not analyse language. Your spelling is not marked.
materials:
  - kind: document
    title: Source A
    style: article
    heading: The 7.42 Regrets
    text: |-
      *A newspaper column written for this course. The people and figures are invented.*

      **(1)** I have been in a relationship with the 7.42 to Leeds for nine years, and I am beginning to think that it does not love me. It turns up late. It makes feeble excuses. Some mornings it does not turn up at all, and sends a bus. For this treatment I pay £2,300 a year.

      **(2)** Take last Tuesday. Two carriages arrived in place of four, and we were posted into them like leaflets into a full letterbox. I spent the journey folded under a stranger's arm. The windows wept. The heater, which had taken the whole winter off, was back at work with a vengeance, and the air was a warm soup of wet coats and other people's breakfasts. We crept, we shuddered, we sighed; and just outside a tyre depot, we gave up altogether.

      **(3)** Nobody spoke. Nobody ever does. I have stood beside the same man since my daughter was in nappies, and I could draw his left ear from memory, but I do not know his name. We lower our eyes to our phones like mourners at a graveside. I am told that the line passes through some lovely countryside.

      **(4)** After twenty minutes, a recorded voice said that it was sorry. It is always sorry. It was sorry about the leaves in October and the ice in January, and it will be heartbroken about the sunshine in July. My journey is eighteen miles long. On Tuesday it took seventy minutes, a speed that would not have alarmed a Victorian horse.

      **(5)** It is easy for me to joke. I have an understanding boss and a job that can wait. But across the carriage that morning was a young woman in a care worker's tunic, and she was not rolling her eyes like the rest of us. She was doing sums. She rang someone and explained, very quietly, that it was the train again, and that she knew it was the third time. Then she listened for a long while. When she put the phone away, her hand was shaking.

      **(6)** That is what a late train really costs. It does not appear in any company report, because it is paid in small change by people who cannot spare it: a docked hour, a nursery fine, a final warning. We are forever being urged to leave our cars at home. Why should anyone do so, when the reward is this?

      **(7)** The maddening thing is that I still believe in railways. Once or twice a month, everything works. I get a seat, the sun comes up over the viaduct, and we sail above the traffic jams like royalty. On those mornings I remember that this is the most civilised way to travel that anyone has invented.

      **(8)** I do not want marble stations or trains that go at the speed of sound. I want four carriages, at 7.42. Until then I shall be on platform two, as usual, looking up the line like a fool and hoping that this time it has changed.
  - kind: document
    title: Source B
    style: article
    heading: A First Journey by Railway
    text: |-
      *Written for this course in a nineteenth-century style. It is an invented letter from Harriet Vane to her sister, set in 1844.*

      **(1)** My dear Louisa, you will scarcely credit what I have to tell you: I have travelled upon the railway, and am alive! Our aunt, who is persuaded that no human frame can endure such a speed, took leave of me on Thursday as though I were going to be hanged; and I confess that when I first beheld the engine, I was very much of her opinion.

      **(2)** Picture to yourself a great black beast, all brass and breath, that stands trembling at the platform as if it could hardly be held. It is fed upon fire; it drinks by the barrel; and it clears its throat with a shriek that sent my bonnet over my eyes. Yet this monster is governed by one small, sooty man, who pats it with a rag, and whom it obeys like a lamb.

      **(3)** We were six in the carriage, each with a cushioned seat, and we set off at the very minute that was printed upon the bill. I had expected to be shaken to pieces, as one is in the coach. Instead the station slid softly backward, and I was some moments in discovering that it was we who moved.

      **(4)** How shall I describe what followed? The hedges melted into a green ribbon. Cottages, cattle and steeples were flung behind us as fast as we could name them; we leapt a river; we plunged into the very heart of a hill, and burst out again into the sun. I let down the glass and laughed aloud, and got a cinder in my eye, and did not care a farthing.

      **(5)** Nor was I alone in my raptures. We had entered that carriage perfect strangers, but nobody can be dignified at thirty miles an hour. A clergyman handed round his sandwiches. A stout farmer, who had held his watch open upon his knee the whole way, called out each mile as we passed it, and in the tunnel a lady to whom I had never been introduced took firm hold of my hand. We parted like old friends.

      **(6)** I must own that there was one sight which sobered me. As we drew near the town we passed above the old coaching inn, where we used to stop as children, and which was then all horns and bustle. Grass is growing in the yard. An old groom sat alone upon a bucket, and did not lift his head as we went by. I suppose that there was never yet an improvement for which somebody did not pay.

      **(7)** Nevertheless, I cannot be sorry. We accomplished in two hours what has always cost us a whole weary day, and the fare was but nine shillings. Only consider, Louisa, what it means! No daughter need now arrive too late at a sick bed; no sisters need be parted from one Christmas to the next. England has been folded up like a map, and you and I are brought together. Expect me on the ninth, at seven minutes past four.
words: [130, 280]
plan:
  - What does each source say about space and comfort?
  - How do the passengers behave towards each other?
  - Can they rely on the train?
  - What does each pair of details suggest?
starters:
  - In Source A, the passengers
  - which suggests that
  - whereas in Source B
  - Together, these imply that
rubric:
  - id: pairs
    title: Paired details
    description: Brings together matching details from both sources.
    marks: 4
    keyPoints:
      - Gives at least two differences that compare like with like.
      - Supports them with details from both sources.
    nextStep: Choose a detail from A. Find one about the same thing in B.
  - id: infer
    title: Inferences
    description: Says what the details suggest.
    marks: 4
    keyPoints:
      - Makes an inference from each source.
      - Says what the two sources show together.
    nextStep: Follow each quotation with "which suggests".
    mistakes:
      - wrong: Analyse similes and other methods.
        follows: That earns nothing in this question.
goodAnswer:
  - text: In Source A, the writer travels "folded under a stranger's arm", which suggests that passengers have no dignity and that the company does not value them. In Source B, each has "a cushioned seat", which implies that they are treated as guests.
    note: Both details are about comfort, and each has an inference.
  - text: The people behave differently too. On the modern train "Nobody spoke", so the journey seems to be something that each person endures alone. In contrast, Harriet's companions share sandwiches and part "like old friends", which suggests that excitement has broken down their usual reserve.
    note: '"In contrast" makes the difference clear.'
  - text: Finally, the care worker is late for "the third time", so she cannot plan her life round the train, whereas Harriet trusts it enough to promise "seven minutes past four". Together, these imply that a journey which once gave people freedom now makes them feel powerless.
    note: The last sentence comes from joining the sources. There are no language terms.
