label: Infer what a writer means
summary: Work out ideas and attitudes that a text implies, and support them with evidence.
requires: [functional-english-1/fact-opinion]
related: [style-voice, functional-english-1/images]
builds: [weigh-evidence, read-complex]
glossary:
  - word: explicit
    meaning: Stated directly.
  - word: implicit
    meaning: Meant, but not stated directly.
  - word: infer
    meaning: Work something out from clues.
  - word: connotation
    meaning: The feeling or idea that comes with a word.
  - word: irony
    meaning: Saying the opposite of what you mean, to make a point.
misconceptions:
  - id: too-far
    name: Going beyond the evidence
    repair: That is possible, but no words in the text point to it. Choose what the clues support.
  - id: literal
    name: Taking the words at face value
    repair: Check the words against the facts around them. If they do not fit, the writer means something else.
lessons:
  - id: clues
    title: Read what is implied
    askedAs: between the lines, they do not say it, hint, suggest, guessing
    blocks:
      - type: explanation
        heading: An inference needs evidence
        text: |-
          An **explicit** meaning is stated: "The job is tiring." An **implicit** meaning is left for you to work out: "I fall asleep on the bus home."

          The writer **implies**. You **infer**.

          This is reasoning, not mind reading. Find a clue, and ask why the writer chose to mention it. Then look for a second clue that points the same way.

          Notice what is missing, too. If a reference praises only a worker's handwriting, ask why it says nothing about their work.
        plain:
          - Explicit means stated.
          - Implicit means meant but not stated.
          - To infer is to work out a meaning from clues.
          - Ask why the writer included a detail.
          - Look for a second clue.
          - Do not choose an idea with no clue.
        anotherWay: A mechanic hears a squeal and sees a worn belt. She did not watch it slip, but two clues point to one cause. She does not blame the brakes, because nothing points to them.
      - type: diagram
        diagram:
          kind: steps
          title: Show your inference
          steps:
            - label: Point
              detail: The café is short of staff.
            - label: Evidence
              detail: The owner "cooked, served and washed up".
            - label: Reason
              detail: These jobs are usually shared between people.
        caption: Use this pattern for a written answer.
      - type: example
        heading: Between the lines of an advert
        situation: 'A job advert says: "You will enjoy a fast pace, and will not be someone who watches the clock."'
        steps:
          - '"A fast pace" suggests a lot of work.'
          - Someone who "watches the clock" wants to leave on time. The employer does not want that.
          - Both clues point the same way.
        result: The advert implies busy days and late finishes. It implies nothing about the pay.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Implicit meaning is not stated.
          - Ask why each detail is there.
          - Support your inference with a quotation.
  - id: attitude
    title: Word choice and irony
    askedAs: sarcasm, why that word
    blocks:
      - type: explanation
        heading: The choice of word shows the attitude
        text: |-
          Words carry feelings, called **connotations**. "Cosy" and "cramped" both mean small. One approves, and the other does not. Ask which plain word the writer could have used.

          Some writers soften bad news. "Prices are being adjusted" usually means that they are going up.

          **Irony** is saying the opposite of what you mean. You can spot it with a test. Put the words beside the facts. If the words are positive and the facts are bad, the writer is probably complaining.
        plain:
          - A connotation is the feeling that comes with a word.
          - Two words can have the same meaning but different feelings.
          - Writers sometimes use gentle words for bad news.
          - Irony means saying the opposite of what you mean.
          - If the words and the facts do not match, believe the facts.
        anotherWay: Two people can photograph one room. One uses warm light, and the other uses harsh light. Word choice is the writer's lighting.
      - type: diagram
        diagram:
          kind: table
          title: One fact, three words
          rows:
            - Approves | Plain | Disapproves
            - cosy | small | cramped
            - classic | old | outdated
            - lively | loud | rowdy
            - determined | firm | stubborn
        caption: The middle column gives the fact. The others add an attitude.
      - type: example
        heading: Does he mean it?
        situation: 'Joel posts: "Another triumph for the bus company. Only fifty minutes late today!"'
        steps:
          - The words "triumph" and "only" are positive.
          - The fact is that the bus was fifty minutes late. That is bad.
          - They do not match, so this is irony. "Another" implies that it has happened before.
        result: Joel means that the service is poor, and often late.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Compare the word with a plain one.
          - Gentle words can hide bad news.
          - When words and facts clash, suspect irony.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Each sentence means that the flat is damp. Is that explicit or implicit?
    groups:
      Explicit:
        - The flat is damp.
        - Damp is a problem here.
      Implicit:
        - The wallpaper is peeling and spotted black.
        - My shoes grew mould in the wardrobe.
    explanation: The explicit sentences say so. The others give clues.
    hints:
      - Explicit means stated.
      - Implicit means that you work it out.
      - Look for the word "damp".
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: '"This is my fourth letter to you on this subject." What does the writer imply?'
    options:
      - She enjoys writing letters to companies: too-far
      - She is about to take the company to court: too-far
      - The problem has not been dealt with
      - The post in her area has been very slow: too-far
    explanation: She would not need a fourth letter if the first three had worked.
    hints:
      - Find the details that the writer chose to give.
      - Ask why they were worth mentioning.
      - Choose the idea that needs the least guessing.
  - id: q3
    type: tap
    difficulty: 2
    prompt: Which two sentences imply that the firm is short of money?
    text: The firm moved here in May. [Staff who leave are no longer replaced.] The office is near the station. [We are now asked to bring our own pens.]
    explanation: Both are ways of cutting costs.
    hints:
      - Find the details that the writer chose to give.
      - Ask why they were worth mentioning.
      - Choose the idea that needs the least guessing.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: 'A restaurant review says only: "The plates were attractive, and the car park was easy to find." What is implied?'
    options:
      - The food was not worth praising
      - The reviewer loved it all: literal
      - The meal was costly: too-far
    explanation: A review should be about the food. Leaving it out suggests that there was nothing good to say.
    hints:
      - Find the details that the writer chose to give.
      - Ask why they were worth mentioning.
      - What would you expect the review to mention?
  - id: quiz1
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: '"By ten o''clock, only crumbs were left on the cake stall." What can you infer?'
    options:
      - The cakes were dry and badly made: literal
      - The cakes sold well
      - It rained for most of the day: too-far
    explanation: The cakes had all gone early.
    hints:
      - Find the details that the writer chose to give.
      - Ask why they were worth mentioning.
      - Choose the idea that needs the least guessing.
  - id: quiz2
    type: tap
    difficulty: 2
    pool: quiz
    prompt: Which sentence implies that the writer does not trust the builder?
    text: He arrived on Monday with a new van and a young helper. They worked until four. The wall is half built. [I counted the bags of cement after he left.]
    explanation: People check up on someone that they do not trust.
    hints:
      - Find the details that the writer chose to give.
      - Ask why they were worth mentioning.
      - Choose the idea that needs the least guessing.
  - id: quiz3
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: '"Dad says that he likes the quiet since we left home. He rings three times a day, and still cooks for four." Which two inferences are supported?'
    options:
      - He hides how he feels
      - He misses his children
      - He is a poor cook: too-far
      - He prefers living alone: literal
    explanation: His actions do not match what he says.
    hints:
      - Find the details that the writer chose to give.
      - Ask why they were worth mentioning.
      - Choose the idea that needs the least guessing.
  - id: q5
    type: sort
    difficulty: 1
    prompt: Does each word approve or disapprove?
    groups:
      Approves:
        - confident
        - thrifty
        - relaxed
      Disapproves:
        - arrogant
        - stingy
        - lazy
    explanation: Each approving word has a partner with a similar meaning and a worse feeling.
    hints:
      - Imagine that each is said about you.
      - Would you be pleased?
      - There are three of each.
  - id: q6
    type: match
    difficulty: 2
    prompt: Match each gentle phrase to its plain meaning.
    pairs:
      - We are letting some staff go.: Jobs are being cut.
      - The house needs some updating.: It is in poor condition.
      - Your fare has been revised.: It costs more.
    explanation: Each phrase softens bad news.
    hints:
      - Work out the plain facts first.
      - Decide whether the words sound good or bad.
      - Compare the words with the facts.
  - id: q7
    type: tap
    difficulty: 2
    prompt: Which sentence is ironic?
    text: '[It was the perfect start to a holiday.] The tent leaked all night. Our clothes and sleeping bags were soaked. We drove home at dawn.'
    misconception: literal
    explanation: '"Perfect" does not fit the facts, so the writer means the opposite.'
    hints:
      - Work out the plain facts first.
      - Decide whether the words sound good or bad.
      - Compare the words with the facts.
  - id: q8
    type: parts
    difficulty: 3
    prompt: Read this column. Look for what the writer means but does not say.
    text: |-
      ## A desk of one's own

      In January, our managers announced an exciting journey. We were to be set free from having our own desks. From now on, we could sit wherever we liked, and enjoy meeting new colleagues every day. There are ninety of us. There are now sixty desks.

      I have certainly learned a great deal. I have learned, for instance, that the first train gets in at 7:12, and that if I walk briskly I can beat most of Accounts to the lift. I have learned that a laptop will balance on a recycling bin.

      My colleague Brian sat by the same window for nineteen years. He says that he does not mind the change at all. He carries the photograph of his grandchildren in his lunch box now, and I sometimes see him pause by that window on his way to somewhere else.

      To be fair, I have met new people. Last week I spent a whole day next to a woman from Sales, and I now know every detail of her kitchen extension. I finished my report at home that evening.

      The directors tell us that the scheme has been a great success, and that walls only get in the way of ideas. I would love to discuss this with them. I have knocked on their doors several times.
    parts:
      - type: chooseOne
        prompt: Why does the writer catch the first train?
        options:
          - To get some exercise before work: literal
          - To save money: too-far
          - To be sure of a desk
      - type: chooseOne
        prompt: What is implied about Brian?
        options:
          - He misses his old place
          - He does not mind the change at all: literal
          - He is planning to retire soon: too-far
      - type: chooseOne
        prompt: What is implied about the woman from Sales?
        options:
          - She gave useful advice: too-far
          - Her talking stopped the writer working
          - She is bad at selling: too-far
      - type: gaps
        prompt: What does the last sentence reveal?
        text: The directors [still have their own offices|have left the company|share desks too].
    explanation: There are too few desks, so the writer comes early. Brian's actions show his feelings. The report had to be finished at home. The directors have doors, so they have kept their walls.
    hints:
      - Work out the plain facts first.
      - Decide whether the words sound good or bad.
      - Compare the words with the facts.
  - id: quiz4
    type: tap
    difficulty: 1
    pool: quiz
    prompt: Which word shows that the writer disapproves?
    text: A group of teenagers was [loitering] near the supermarket at six.
    explanation: '"Loitering" suggests that they were up to no good. "Waiting" would be plain.'
    hints:
      - Work out the plain facts first.
      - Decide whether the words sound good or bad.
      - Compare the words with the facts.
  - id: quiz5
    type: gaps
    difficulty: 2
    pool: quiz
    prompt: Choose the words that make the town sound attractive.
    text: It is a [peaceful|dull|lifeless] town, full of [historic|ageing|decaying] buildings.
    explanation: These words have positive connotations.
    hints:
      - Work out the plain facts first.
      - Decide whether the words sound good or bad.
      - Compare the words with the facts.
  - id: quiz6
    type: chooseOne
    difficulty: 3
    pool: quiz
    prompt: '"How thoughtful of the council to dig up our road on the day that we moved house." What does the writer mean?'
    options:
      - The timing was very unhelpful
      - The council was being kind to new residents: literal
      - The road was unsafe to drive on: too-far
    explanation: '"Thoughtful" clashes with the facts, so it is irony.'
    hints:
      - Work out the plain facts first.
      - Decide whether the words sound good or bad.
      - Compare the words with the facts.
  - id: ma6
    type: parts
    difficulty: 3
    pool: mock
    prompt: Read Text C, and answer the questions.
    text: |-
      ## Text C: A post on a small business forum

      I see that the four-day week is in the news again. How marvellous. I look forward to hearing how I can cut five days' worth of hair in four.

      I run a salon with three stylists. We don't have meetings to shorten. We don't have long emails to give up. A cut and colour takes two hours, however well rested you are, and I can't ask Mrs Patterson to grow her hair more efficiently. If we close for a day, that day's money is gone. My landlord, oddly enough, has no plans to move to a four-day rent.

      Don't get me wrong. I know that people are worn out, and I'm sure they're healthier with more time off. My brother's office has made the switch, and he looks ten years younger. He likes to send me photos from his Friday bike rides. I look at them on Sunday nights, when I've finished the accounts.

      What bothers me is that the people who write these articles all seem to work at desks. Where do carers fit in, or bus drivers, or anyone else who has to be there when the customer is?

      Last year I let my team choose their own start times. It cost nothing, and nobody has left since. Perhaps we could talk about ideas like that, which might work for all of us.

      Yvonne
    parts:
      - type: chooseOne
        prompt: What does Yvonne mean by "How marvellous"?
        options:
          - She is delighted by the news: literal
          - She is surprised to hear it: too-far
          - She is not impressed
      - type: chooseOne
        prompt: What does the mention of Sunday nights imply?
        options:
          - She has little free time
          - She dislikes her brother and his hobby: too-far
          - She finds the sums too difficult: too-far
      - type: chooseSeveral
        prompt: Which two things does Yvonne imply?
        marks: 2
        options:
          - She plans to close the salon: too-far
          - Her costs would not fall
          - Her stylists are lazy: too-far
          - Campaigners overlook jobs like hers
          - Her landlord will cut the rent: literal
    explanation: Her praise is ironic. She works on Sundays. Her rent would stay the same, and she thinks that desk workers forget other jobs.
  - id: mb5
    type: parts
    difficulty: 3
    pool: mock
    prompt: Read Text C. Then answer the questions.
    text: |-
      ## Text C: A letter to a newspaper

      Dear Editor,

      Your recent article described pay-later plans as "harmless". I should like to introduce its writer to my wardrobe.

      It began with a pair of boots. Twenty pounds a month seemed like nothing, and the whole business took less time than boiling a kettle. So did the jacket, the headphones and the lamp. By November I had seven plans, each taking money on a different day. I began leaving my phone face down. Three of those bargains still have their labels on.

      The companies say that nobody is forced to press the button, and that is true. I am an adult, and I accept my share of the blame. However, these firms employ clever people to make sure that we do not stop and think. Not once did I see the word "debt". I saw "treat", "easy" and a great many pink balloons.

      I do not want the plans banned. When a cooker breaks, paying in stages may be the only way that a family can eat a hot meal. But every checkout should show the total that a customer already owes, in large, plain figures.

      I made my final payment last week, thanks to a patient adviser and five months of Saturday shifts. The company marked the occasion by raising my spending limit. How very kind.

      Yours faithfully,

      Daniel Frost
    parts:
      - type: chooseOne
        prompt: What does "leaving my phone face down" imply?
        options:
          - He wanted to protect the screen: literal
          - He dreaded messages about payments
          - He had sold his phone: too-far
      - type: chooseSeveral
        prompt: Which two things can you infer?
        marks: 2
        options:
          - His cooker broke: too-far
          - He lost his job: too-far
          - He sent the boots back: too-far
          - He bought things that he did not need
          - He worked extra to clear the debt
      - type: chooseOne
        prompt: What does he mean by "How very kind"?
        options:
          - He is grateful for the higher spending limit: literal
          - His adviser was patient and helpful: These words are about the company.
          - The firm is tempting him again
    explanation: He avoided his phone because of the payments. Labels left on show unused goods. Saturday shifts paid the debt. His thanks are ironic.
  - id: mc6
    type: parts
    difficulty: 3
    pool: mock
    prompt: Now read Text C, and answer the questions.
    text: |-
      ## Text C: What happened when our cars went

      *A blog post by Lena Novak, a café owner in Tenby Cross*

      Three years ago, I stood outside our town hall with a placard. I had painted it myself, and it said that closing Market Street would ruin us all. It's in the yard now, where it makes a very good shelf for the spare cups.

      I won't pretend that the change was painless. For the first six months, the street was all fences and drills, and I learned forty ways to cook the soup that we hadn't sold. The carpet shop moved out to the ring road, and I still miss its owner. People don't stroll home with a carpet.

      But that first spring, I put two tables outside. Then I bought six more. I discovered that there is a blackbird in the tree opposite, and that he has probably been singing there for years. Parents stopped gripping their children's wrists. People who used to dash in for a takeaway began to sit down, and then to wander into the bookshop.

      We did get one thing badly wrong. The bus stop was moved too far away, and some of my oldest regulars quietly disappeared. It took a year of nagging to get a little shuttle bus, and not all of them came back.

      So if your town is having the same row, listen to the worriers. We do spot things. Just don't assume that we're right about everything.
    parts:
      - type: chooseOne
        prompt: What does Lena's use of the placard now imply?
        options:
          - She has changed her mind
          - She is saving it for the next protest: too-far
          - She cannot buy shelves: too-far
      - type: chooseOne
        prompt: What does the blackbird suggest about the street in the past?
        options:
          - It had no trees or wildlife: The bird was probably there for years.
          - It was noisy
          - It was badly lit: too-far
      - type: chooseSeveral
        prompt: Which two things does Lena imply?
        marks: 2
        options:
          - The bookshop has closed: People now wander into it.
          - Every shop gained: The carpet shop left.
          - She is a bad cook: too-far
          - Trade was poor at first
          - The street now feels safer
    explanation: The placard is now only a shelf. Traffic used to drown out the bird. Unsold soup shows poor trade, and relaxed parents show a safer street.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each detail to what it implies.
    pairs:
      - The manual was still in its wrapper.: Nobody had read it.
      - The step was worn smooth.: Many people had used it.
      - The tea had a skin on it.: It was made long ago.
    explanation: Each detail is evidence of something that is not stated.
    hints:
      - Find the details that the writer chose to give.
      - Ask why they were worth mentioning.
      - Choose the idea that needs the least guessing.
  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: '"The new manager actually listens." What does "actually" imply?'
    options:
      - The manager has very good hearing: literal
      - The staff talk far too much: too-far
      - Earlier managers did not
    explanation: '"Actually" shows surprise, so listening must be unusual.'
    hints:
      - Find the details that the writer chose to give.
      - Ask why they were worth mentioning.
      - Choose the idea that needs the least guessing.
  - id: s3
    type: sort
    difficulty: 2
    prompt: Which writer likes the market, and which does not?
    groups:
      Likes it:
        - bustling lanes
        - bargain prices
      Dislikes it:
        - jostling crowds
        - cheap junk
    explanation: The facts are similar. The connotations differ.
    hints:
      - Work out the plain facts first.
      - Decide whether the words sound good or bad.
      - Compare the words with the facts.
  - id: s4
    type: tap
    difficulty: 3
    prompt: Which sentence means the opposite of what it says?
    text: I rang at nine. I was on hold for an hour, listening to the same song. Then the line went dead. [Clearly, my call was very important to them.]
    explanation: The long wait shows that the call was not treated as important.
    hints:
      - Work out the plain facts first.
      - Decide whether the words sound good or bad.
      - Compare the words with the facts.
  - id: s5
    type: sort
    difficulty: 2
    prompt: 'A notice says: "Once again, please wash your own mug. The cleaner now comes only on Fridays." Sort the ideas.'
    groups:
      Stated:
        - The cleaner comes on Fridays
      Implied:
        - People have been asked before
        - The cleaner used to come more often
      Not supported:
        - The dishwasher is broken
    explanation: '"Once again" and "now only" are clues. Nothing points to a dishwasher.'
  - id: s6
    type: match
    difficulty: 3
    prompt: Match each line from a review to what it implies.
    pairs:
      - Bring a coat, even in the dining room.: It is cold
      - We had finished our drinks long before the menu came.: The service is slow
      - Book a month ahead.: It is popular
      - We stopped for chips on the way home.: The meals are small
    explanation: Put the clue together with what you already know.
