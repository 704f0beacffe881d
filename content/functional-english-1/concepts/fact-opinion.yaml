label: Tell fact from opinion
summary: Separate what can be checked from what someone thinks, and notice what a writer suggests.
requires: [main-points]
related: [language-features, compare-texts]
builds: [weigh-evidence]
glossary:
  - word: fact
    meaning: Something that can be checked and shown to be true.
  - word: opinion
    meaning: What someone thinks or feels. Others could disagree.
  - word: suggest
    meaning: Give an idea without saying it directly.
misconceptions:
  - id: agree-is-fact
    name: Thinking that it is a fact because you agree
    repair: Many people may agree, but that does not make it a fact. Ask how you could check it.
  - id: sure-is-fact
    name: Thinking that a confident sentence is a fact
    repair: Writers often state opinions as if they were facts. Look for a judging word, such as best or too.
  - id: beyond-text
    name: Guessing more than the text shows
    repair: The text gives no clue for that. Choose the idea that you can point to words for.
lessons:
  - id: check-it
    title: Can you check it?
    askedAs: tell which is which, true, prove, believes
    blocks:
      - type: explanation
        heading: One test does most of the work
        text: |-
          A **fact** can be checked. You could count it, measure it or look it up. "The café opens at seven" is a fact.

          An **opinion** is what someone thinks or feels. "The café does the best toast" is an opinion. Another person could disagree, and no test would settle it.

          Some opinions start with "I think". Many do not. Look for **judging words**, such as best, awful, lovely, should and too.

          One sentence can hold both a fact and an opinion.
        plain:
          - A fact can be checked.
          - An opinion is what someone thinks or feels.
          - Words such as best, awful and should show an opinion.
          - An opinion is still an opinion when you agree with it.
          - A sentence can have both.
        anotherWay: Imagine two friends arguing. Could they settle it with a tape measure, a clock or a record? Then it is about a fact. If they could argue all night, it is about an opinion.
      - type: diagram
        diagram:
          kind: comparison
          title: Fact or opinion?
          columns:
            - heading: Fact
              tone: cool
              points:
                - The flat has two bedrooms.
                - The rent is £650 a month.
            - heading: Opinion
              tone: caution
              points:
                - The flat is charming.
                - The rent is a bargain.
        caption: Ask how you would check each one.
      - type: example
        heading: A car advert
        situation: 'Aisha reads: "This beautiful car has had one owner. It is the perfect family car."'
        steps:
          - '"One owner" can be checked in the car''s records. It is a fact.'
          - '"Beautiful" is a judging word. It is an opinion.'
          - '"It is the perfect family car" sounds certain. But nobody can test "perfect".'
        result: The advert gives her one fact and two opinions.
      - type: question
        questionIds: [q1, opinion-word, q2, q3]
      - type: recap
        points:
          - A fact can be checked.
          - Judging words show an opinion.
          - Sounding sure does not make something a fact.
  - id: suggested
    title: What is the writer suggesting?
    askedAs: hint, between the lines
    blocks:
      - type: explanation
        heading: Put the clues together
        text: |-
          Writers do not always say what they mean directly. They may **suggest** it.

          "I checked my watch for the tenth time" does not use the word "waiting". But you know why people keep checking the time.

          There is a method for this. Find the clue in the text. Add what you know about life. Then choose the simplest idea that fits.

          You must be able to point to the clue. If you cannot, it is only a guess.
        plain:
          - A writer may give an idea without stating it.
          - Find the words that are a clue.
          - Ask what those words usually mean.
          - Choose the simplest idea that fits.
          - Do not choose an idea that has no clue.
        anotherWay: A friend walks in with a dripping umbrella. Nobody says that it is raining, but you know. You cannot tell that she missed her bus, because there is no clue for that.
      - type: diagram
        diagram:
          kind: steps
          title: From clue to meaning
          steps:
            - label: Find the clue
              detail: '"Every plate came back empty."'
            - label: Add what you know
              detail: People finish food that they like.
            - label: Say the meaning
              detail: The guests enjoyed the meal.
        caption: Use these steps when a question says "suggests".
      - type: example
        heading: Did she like it?
        situation: 'A review says: "I had booked the room for three nights. I left after one."'
        steps:
          - The clue is that she left two nights early.
          - People do not usually leave early when they are happy.
          - She has put this in a review, so it is about the room.
        result: It suggests that she disliked the room. It does not tell us why.
      - type: question
        questionIds: [q4, q5, q6, q7]
      - type: recap
        points:
          - Find the clue.
          - Add what you know.
          - Do not go further than the clue allows.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Sort these sentences.
    groups:
      Fact:
        - The shift lasts eight hours.
        - The shop has two floors.
      Opinion:
        - The shift is too long.
        - The shop looks lovely.
    misconception: agree-is-fact
    explanation: Hours and floors can be counted. "Too long" and "lovely" are judgements.
    hints:
      - Ask how you could check it.
      - Could a sensible person disagree?
      - Look for a judging word.
  - id: q2
    type: chooseOne
    difficulty: 3
    prompt: Which sentence is a fact?
    options:
      - This is clearly the finest park in town.: sure-is-fact
      - Every town should have a park.: agree-is-fact
      - The survey found that 60 people liked the park.
      - At £2, parking is too dear.: The price is a fact, but "too dear" is a judgement.
    explanation: You could check the survey and count the answers. It is a fact about what people said.
    hints:
      - Ask how you could check it.
      - Could a sensible person disagree?
      - Which one could you look up in a record?
  - id: q3
    type: tap
    difficulty: 2
    prompt: Which two sentences are opinions?
    text: The hotel has forty rooms. [The beds are wonderfully soft.] Breakfast starts at seven. [Everyone should stay here once.]
    explanation: '"Wonderfully" and "should" show the writer''s view. Rooms and times can be checked.'
    hints:
      - Ask how you could check it.
      - Could a sensible person disagree?
      - Look for a judging word.
  - id: quiz1
    type: sort
    difficulty: 1
    pool: quiz
    prompt: Sort these sentences about a film.
    groups:
      Fact:
        - It lasts two hours.
        - It was made in Wales.
      Opinion:
        - The ending is silly.
        - It is worth seeing.
    explanation: Length and place can be checked. "Silly" and "worth seeing" cannot.
    hints:
      - Ask how you could check it.
      - Could a sensible person disagree?
      - Look for a judging word.
  - id: quiz2
    type: tap
    difficulty: 2
    pool: quiz
    prompt: Which sentence about the bridge is a fact?
    text: '[The new bridge opened in March.] It is an eyesore. It clearly cost too much. The old one was much nicer to look at.'
    explanation: Only the opening date can be checked.
    hints:
      - Ask how you could check it.
      - Could a sensible person disagree?
      - Look for a judging word.
  - id: quiz3
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: Which two sentences hold both a fact and an opinion?
    options:
      - The bus leaves at six.: This is only a fact.
      - The dull talk began at ten.
      - Cats are the best pets.: This is only an opinion.
      - Our superb chef joined in May.
    explanation: '"Superb" and "dull" are opinions. The month and the time are facts.'
    hints:
      - Ask how you could check it.
      - Could a sensible person disagree?
      - Look for a judging word.
  - id: q4
    type: chooseOne
    difficulty: 1
    prompt: '"The queue for the new bakery went round the corner." What does this suggest?'
    options:
      - The bread is dear: beyond-text
      - The bakery is shut: People would not queue at a shut shop.
      - The bakery is popular
    explanation: A long queue usually means that many people want to buy.
    hints:
      - Find the words that give a clue.
      - Ask what those words usually mean in life.
      - Why do people queue?
  - id: q5
    type: tap
    difficulty: 2
    prompt: Which sentence suggests that Mo was nervous?
    text: Mo arrived for his interview at ten. [His hand shook as he signed in.] He took a visitor's badge from the desk. He sat by the window.
    explanation: A shaking hand is a common sign of nerves.
    hints:
      - Find the words that give a clue.
      - Ask what those words usually mean in life.
      - Look for something that his body does.
  - id: q6
    type: match
    difficulty: 2
    prompt: Match each clue to what it suggests.
    pairs:
      - We kept our coats on indoors.: It was cold.
      - We had to shout to be heard.: It was noisy.
      - We could not find a seat.: It was busy.
    explanation: Each clue is something that people do because of the cold, the noise or a crowd.
    hints:
      - Find the words that give a clue.
      - Ask what those words usually mean in life.
      - Ask why you would do each thing.
  - id: q7
    type: parts
    difficulty: 3
    prompt: Read this review. Look for facts, opinions and clues.
    text: |-
      ## Review: Sandpiper Holiday Park

      We stayed at Sandpiper for a week in August. The park has 140 caravans, and it is half a mile from the sea. We paid £520 for two adults and two children.

      Our caravan was lovely. It had two bedrooms, a shower and a small deck. The website said that it would sleep six. I can only think that two of them would have to sleep standing up.

      The children's club runs every morning from nine until twelve. It is the best thing about the park. My son usually has to be dragged out of bed, but he was dressed and waiting by the door at eight each day.

      We ate at the park's restaurant on our first night. A burger costs £14, which is far too much. After that, we cooked for ourselves.

      The staff deserve a mention. When our fridge stopped working, I rang reception and put the kettle on. A man arrived with a new fridge before I had finished my tea.

      The beach is beautiful, and dogs are allowed at the north end. The path down to it has 90 steps, so think twice if you have a pushchair.

      Would we go again? Well, I have already asked for the same week off next year.
    parts:
      - type: sort
        prompt: Sort these sentences from the review.
        marks: 2
        groups:
          Fact:
            - The park has 140 caravans.
            - The path has 90 steps.
          Opinion:
            - Our caravan was lovely.
            - The beach is beautiful.
      - type: chooseOne
        prompt: What does "sleep standing up" suggest?
        options:
          - The beds are too hard: beyond-text
          - The caravan is too small for six
          - The park is noisy: beyond-text
      - type: chooseOne
        prompt: What does the story of the fridge suggest?
        options:
          - Things often break at the park: beyond-text
          - The tea was too hot to drink: beyond-text
          - The staff act quickly
    explanation: Numbers can be checked, but "lovely" and "beautiful" are opinions. The joke about standing means that there is little room. The fridge came in the time that it takes to drink tea.
    hints:
      - Find the words that give a clue.
      - Ask what those words usually mean in life.
      - Read the sentence before each clue as well.
  - id: quiz4
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: '"Jan yawned and rubbed her eyes." What does this suggest?'
    options:
      - She is tired
      - She is angry: beyond-text
      - She is late: beyond-text
    explanation: Yawning and rubbing your eyes are signs of tiredness.
    hints:
      - Find the words that give a clue.
      - Ask what those words usually mean in life.
      - Choose the simplest idea that fits.
  - id: quiz5
    type: tap
    difficulty: 2
    pool: quiz
    prompt: Which sentence suggests that the shop has been shut for a long time?
    text: The shop is on the corner, opposite the post office. It has a blue door. A bus stops outside. [A heap of dusty letters lies on the mat.]
    explanation: Letters take a long time to pile up and gather dust.
    hints:
      - Find the words that give a clue.
      - Ask what those words usually mean in life.
      - Choose the simplest idea that fits.
  - id: quiz6
    type: chooseOne
    difficulty: 3
    pool: quiz
    prompt: 'A review says: "I have given the plumber''s number to all my friends." What does this suggest?'
    options:
      - The plumber was the cheapest in town: beyond-text
      - The plumber did a good job
      - The friends all have leaking pipes: beyond-text
    explanation: People pass on a number when they are pleased with the work.
    hints:
      - Find the words that give a clue.
      - Ask what those words usually mean in life.
      - Choose the simplest idea that fits.
  - id: ma5
    type: parts
    difficulty: 2
    pool: mock
    prompt: Now read Text B, and answer the questions.
    text: |-
      ## Text B: My year in a charity shop

      *A blog post by Marcus*

      When the factory shut last March, I was gutted. I sent off forty job applications and heard nothing. By June, the only person I spoke to most days was the postman. Then my sister, who never takes no for an answer, marched me into the hospice shop.

      I work there on Mondays and Fridays. On my first morning, I knew nothing about shops. It didn't matter, because the manager showed me everything: the till, the steamer and the pricing gun. She is the most patient person in Yorkshire.

      It isn't all fun. The back room is far too cold, and we get a million bags of odd socks every week. I also have to pay my own bus fare, which is £4 a day. I think every charity should cover that.

      So why do I keep going? It's the people. We laugh, moan and drink tea together, and I've made some cracking mates. One customer told me, "You're the reason I come in." I walked home with a huge grin that day.

      Last month, the manager wrote me a reference. I start a paid job at a garden centre next week! I've asked to have Fridays off, though. Somebody has to sort those socks.
    parts:
      - type: sort
        prompt: Is each statement from Text B a fact or an opinion?
        marks: 2
        groups:
          Fact:
            - I work there on Mondays and Fridays.
            - I sent off forty job applications.
          Opinion:
            - The back room is far too cold.
            - Every charity should cover that.
      - type: chooseOne
        prompt: What does the sentence about the postman suggest?
        options:
          - Marcus was lonely
          - Marcus wanted to deliver post: beyond-text
          - Marcus was very busy: beyond-text
      - type: chooseOne
        prompt: What does the last paragraph suggest?
        options:
          - He dislikes his new job: beyond-text
          - He will keep volunteering
          - The shop is closing: beyond-text
    explanation: Days and numbers can be checked. "Too" and "should" show opinions. He spoke to almost nobody, so he was lonely. He wants Fridays off so that he can still help in the shop.
  - id: mb5
    type: parts
    difficulty: 2
    pool: mock
    prompt: Read Text B. Then answer the questions.
    text: |-
      ## Text B: The beep that saved my family

      *From the Riverside residents' newsletter, by Joanne Pike*

      I used to think that smoke alarms were the most annoying things ever invented. My dad, a retired firefighter, nagged me about ours a thousand times a day. I only tested it to keep him quiet.

      Then, on 9 November, it went off at ten past three in the morning. A phone charger had caught fire in the living room. When I opened my bedroom door, I could already smell smoke. I grabbed my two terrified kids, and we were out on the street in under a minute. A neighbour rang 999.

      The fire engine came in seven minutes. The crew were absolutely brilliant. Afterwards, one of them looked at the black walls, and then at my children. "That alarm did its job," she said quietly.

      We lost our sofa, our telly and our photos. We had to stay with Dad for six weeks, and he didn't say "I told you so" once! Things can be replaced. People can't.

      Now we test our alarms every Sunday, and the kids argue over whose turn it is. It takes ten seconds. If yours doesn't work, Riverside will swap it for free.

      Isn't your family worth ten seconds? Put this newsletter down. Go and press that button.
    parts:
      - type: chooseSeveral
        prompt: Which two statements are opinions?
        marks: 2
        options:
          - Smoke alarms are annoying.
          - The fire engine came in seven minutes.: This could be checked.
          - A neighbour rang 999.: This could be checked.
          - The alarm went off on 9 November.: This could be checked.
          - The crew were absolutely brilliant.
      - type: chooseOne
        prompt: The firefighter looked at the walls, and then at the children. What does this suggest?
        options:
          - She thought that they started the fire: beyond-text
          - She had met the children before: beyond-text
          - They could have been hurt
      - type: chooseOne
        prompt: What does "I only tested it to keep him quiet" suggest?
        options:
          - She did not think that it mattered
          - Her dad had a loud voice: beyond-text
          - The alarm was broken: beyond-text
    explanation: '"Brilliant" and "annoying" are judgements. The firefighter sees what could have happened. Joanne used to test the alarm only to please her dad.'
  - id: mc5
    type: parts
    difficulty: 2
    pool: mock
    prompt: Text B was written six months later. Read it, and answer the questions.
    text: |-
      ## Text B: Four in a small car

      *From the staff magazine, by Tariq in Packing*

      Share my car? No chance! That's what I said last autumn. My drive to work was the only peace I got all day. Then I spent three mornings going round and round the car park, and I put my name down.

      I now pick up three people: Jean, Kasia and Big Dave. The trip is eleven miles. It takes ten minutes longer than it used to, because of the stops.

      The first week was awful. Nobody spoke. Dave, our forklift driver, takes about a year to put his boots on, and I got to know his front door very well. So we made some rules. We wait five minutes and no more. We take turns to pick the music. Nobody eats egg sandwiches.

      These days it's cheap, cheerful and chatty. We split the cost of petrol, which saves me sixty quid a month. We park right by the entrance, too, which is lovely when it's chucking it down. Kasia is teaching us Polish, and last week we sat in the car park for ten minutes after we arrived, just to hear the end of Jean's story.

      Car sharing is the best idea this firm has ever had. There are still spaces in the scheme, so what are you waiting for? Go and see Alan.
    parts:
      - type: sort
        prompt: Sort these statements from Text B.
        marks: 2
        groups:
          Fact:
            - The trip is eleven miles.
            - I now pick up three people.
          Opinion:
            - The first week was awful.
            - Car sharing is the best idea this firm has ever had.
      - type: chooseOne
        prompt: '"I got to know his front door very well." What does this suggest?'
        options:
          - Tariq helped Dave to paint it: beyond-text
          - Dave kept him waiting
          - Dave lives very close to him: beyond-text
      - type: chooseOne
        prompt: What does "going round and round the car park" suggest?
        options:
          - Tariq was still learning to drive: beyond-text
          - Tariq got to work far too early: beyond-text
          - It was hard to find a space
    explanation: Miles and people can be counted. "Awful" and "best" are judgements. Tariq looked at the door while he waited. He drove round because the car park was full.
templates:
  - id: opinion-word
    type: tap
    difficulty: 2
    pool: practice
    rows: |
      work | line | why
      care | The [delightful] care home has thirty bedrooms. | Bedrooms can be counted. "Delightful" is a judgement.
      construction | The firm built six [ugly] houses last year. | Houses can be counted. "Ugly" is a judgement.
      food | We serve [delicious] soup from noon. | The time can be checked. "Delicious" is a matter of taste.
      business | The [boring] meeting lasted two hours. | The length can be timed. "Boring" is a feeling.
      digital | This [stylish] laptop weighs one kilogram. | The weight can be checked. "Stylish" is a judgement.
      teaching | The nursery has a [wonderful] garden with two swings. | Swings can be counted. "Wonderful" is a judgement.
      sport | The team scored twice in a [thrilling] match. | Goals can be counted. "Thrilling" is a feeling.
      retail | The shop sells these [gorgeous] coats in four sizes. | Sizes can be counted. "Gorgeous" is a judgement.
    prompt: Which word turns this into an opinion?
    text: $line
    explanation: $why
    hints:
      - Ask how you could check it.
      - Could a sensible person disagree?
      - Look for a judging word.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 1
    prompt: Sort these sentences about a phone.
    groups:
      Fact:
        - It has two cameras.
        - It costs £120.
      Opinion:
        - It looks smart.
        - It is great value.
    explanation: Cameras and price can be checked. Looks and value are judgements.
    hints:
      - Ask how you could check it.
      - Could a sensible person disagree?
      - Look for a judging word.
  - id: s2
    type: tap
    difficulty: 2
    prompt: Which sentence about the course is an opinion?
    text: '[This course is certainly the best way to learn.] It runs for ten weeks. It is held in the town library on Monday evenings. There are twelve places.'
    explanation: '"Best" is a judgement, however certain it sounds.'
    hints:
      - Ask how you could check it.
      - Could a sensible person disagree?
      - Look for a judging word.
  - id: s3
    type: match
    difficulty: 2
    prompt: Match each clue to the feeling that it suggests.
    pairs:
      - She slammed the phone down.: Anger
      - He could not stop smiling.: Joy
      - She read the form three times and frowned.: Confusion
    explanation: Each action is a usual sign of that feeling.
    hints:
      - Find the words that give a clue.
      - Ask what those words usually mean in life.
      - Choose the simplest idea that fits.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: '"Bring a good book if you plan to ring their helpline." What does this suggest?'
    options:
      - The staff like to talk about books: beyond-text
      - The call will cost you nothing: beyond-text
      - You will wait a long time
    explanation: You would need a book only if there were a long wait.
    hints:
      - Find the words that give a clue.
      - Ask what those words usually mean in life.
      - Choose the simplest idea that fits.
  - id: s5
    type: sort
    difficulty: 2
    prompt: Sort these lines from a hotel review.
    groups:
      Fact:
        - The hotel has 40 rooms
        - Breakfast starts at seven
        - It opened in 2019
      Opinion:
        - The beds are wonderful
        - The lobby is ugly
        - It is too dear
    explanation: A fact can be checked. An opinion is what someone thinks.
  - id: s6
    type: sort
    difficulty: 3
    prompt: A phone advert mixes facts and opinions. Sort its claims.
    groups:
      Can be checked:
        - It weighs 170 grams
        - It comes with a two-year guarantee
        - It is sold in four colours
      Is only a view:
        - It is clearly the most stylish phone
        - You deserve it
        - Life is dull without it
    explanation: Confident words do not make a claim a fact. Ask whether it can be checked.
