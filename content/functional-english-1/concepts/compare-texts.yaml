label: Compare two texts
summary: Find where two texts agree and differ, and back up your answer with words from each.
requires: [main-points, fact-opinion]
related: [purpose-audience]
builds: [weigh-evidence, research]
glossary:
  - word: compare
    meaning: Say what is the same and what is different.
  - word: similar
    meaning: Nearly the same.
  - word: quotation
    meaning: Exact words copied from a text, inside quotation marks.
  - word: whereas
    meaning: A linking word that shows a difference.
misconceptions:
  - id: one-text
    name: Using only one of the texts
    repair: That is in only one text. To compare, you need something from each.
  - id: same-topic
    name: Thinking that the same subject means the same view
    repair: Two writers can cover one subject and still disagree. Check what each one thinks about it.
lessons:
  - id: information
    title: Same or different?
    askedAs: two texts, both, in common
    blocks:
      - type: explanation
        heading: Take one point at a time
        text: |-
          To **compare** is to find what is the same and what is different.

          Do not try to hold two texts in your head. Pick one point, such as the price. Find it in Text A, and note it down. Then find the same point in Text B.

          The two texts may say the same thing in different words. "Free" and "at no cost" agree.

          If a point is in only one text, you cannot say that both agree on it.
        plain:
          - Comparing means finding what is the same and what is different.
          - Choose one point.
          - Find it in Text A, and write it down.
          - Find it in Text B, and write it down.
          - Different words can have the same meaning.
        anotherWay: When you choose between two phones, you check one price and then the other. Then you check one battery and then the other. Comparing texts is the same.
      - type: diagram
        diagram:
          kind: table
          title: Two job adverts
          rows:
            - Point | Text A | Text B
            - Hours | Mornings | Evenings
            - Training | Given | Given
            - Parking | Free | Not mentioned
        caption: A quick grid does the remembering for you.
      - type: example
        heading: Two cleaning jobs
        situation: |-
          **Text A:** "Cleaner wanted for early mornings. Full training given."

          **Text B:** "Join our evening cleaning team. We will teach you all you need."
        steps:
          - 'Pat picks one point: hours. A says mornings, and B says evenings.'
          - 'She picks another: training. A says "training given". B says "we will teach you".'
          - The words about training differ, but their meaning is the same.
        result: Both jobs offer training. They differ in their hours.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Compare one point at a time.
          - Make a note from each text.
          - Match the meaning, not just the words.
  - id: opinions
    title: Compare what writers think
    askedAs: agree, disagree, views, quote
    blocks:
      - type: explanation
        heading: Say it, then prove it twice
        text: |-
          First decide what each writer thinks. Are they **for** the idea, **against** it or a bit of both? Their judging words will tell you.

          If they agree, start with **Both writers**. If they differ, join the two views with **but** or **whereas**.

          Then prove it. Copy a few exact words from each text, inside quotation marks. This is a **quotation**.

          The two quotations must be about the same point. One from each text is enough.
        plain:
          - Decide whether each writer is for or against.
          - Use "both" when they agree.
          - Use "but" or "whereas" when they differ.
          - Copy a few words from Text A.
          - Copy a few words about the same point from Text B.
        anotherWay: Imagine settling an argument between two friends. To be fair, you report what each one really said. If you quote only one, you have told half of the story.
      - type: diagram
        diagram:
          kind: steps
          title: A comparing answer
          steps:
            - label: Make the point
              detail: The writers disagree about the uniform.
            - label: Quote Text A
              detail: Text A calls it "smart",
            - label: Link
              detail: whereas
            - label: Quote Text B
              detail: Text B says that it looks "cheap".
        caption: You can use this frame for any comparing question.
      - type: example
        heading: Two views of self-service tills
        situation: |-
          **Text A:** "The new tills are wonderfully quick."

          **Text B:** "The tills look modern, but they are painfully slow."
        steps:
          - Both writers mention speed, so Jo picks that point.
          - She copies "wonderfully quick" from A.
          - She copies "painfully slow" from B. She leaves out "modern", which is about looks.
        result: They disagree about speed. Text A says "wonderfully quick", whereas Text B says "painfully slow".
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Decide what each writer thinks.
          - Use both, but or whereas.
          - Give a short quotation from each text.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match the phrases that mean the same.
    pairs:
      - Free of charge: At no cost
      - Open daily: Seven days a week
      - Suits beginners: No experience needed
    explanation: Texts often give the same information in different words.
    hints:
      - Read one phrase.
      - Say it in your own words.
      - Find the partner that means that too.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: |-
      **Text A:** "Our café is open daily. Dogs are welcome."

      **Text B:** "Visit our tea room any day of the week. We bake our own cakes."

      What do both texts say?
    options:
      - They welcome dogs: one-text
      - They bake their own cakes: one-text
      - They open every day
    explanation: '"Daily" and "any day of the week" mean the same.'
    hints:
      - Pick one point.
      - Find it in the first text, and then in the second.
      - Different words may mean the same thing.
  - id: q3
    type: sort
    difficulty: 3
    prompt: |-
      **Text A:** "The flat has a garden and is near the station. No pets."

      **Text B:** "A short walk from the trains, this flat has a garage. Animals are not allowed."

      Where is each point made?
    groups:
      Text A only:
        - It has a garden
      Text B only:
        - It has a garage
      Both texts:
        - It is close to the railway
        - You cannot keep a cat
    explanation: Both are near the station and ban pets. Only A has a garden, and only B has a garage.
    hints:
      - Pick one point.
      - Find it in the first text, and then in the second.
      - Different words may mean the same thing.
  - id: q4
    type: gaps
    difficulty: 2
    prompt: |-
      **Text A:** "The class costs £4 and lasts an hour."

      **Text B:** "Each 60-minute class is £6."
    text: The classes have the same [length|price|teacher], but a different [price|length|room].
    explanation: An hour is 60 minutes. One class costs £4, and the other £6.
    hints:
      - Pick one point.
      - Find it in the first text, and then in the second.
      - How many minutes are in an hour?
  - id: quiz1
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: |-
      **Text A:** "Entry is free. Bring a picnic."

      **Text B:** "It costs nothing to get in. There is live music."

      What do both say?
    options:
      - You do not pay to enter
      - You can bring your own food: one-text
      - There is music: one-text
    explanation: '"Free" and "costs nothing" agree.'
    hints:
      - Pick one point.
      - Find it in the first text, and then in the second.
      - Different words may mean the same thing.
  - id: quiz2
    type: sort
    difficulty: 2
    pool: quiz
    prompt: |-
      **Text A:** "The coach is cheap and has a toilet."

      **Text B:** "Coach fares are low, and there is wi-fi."

      Where is each point made?
    groups:
      Text A only:
        - There is a toilet
      Text B only:
        - You can get online
      Both texts:
        - It does not cost much
    explanation: '"Cheap" and "fares are low" agree. The other points are in one text each.'
    hints:
      - Pick one point.
      - Find it in the first text, and then in the second.
      - Different words may mean the same thing.
  - id: quiz3
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: |-
      **Text A:** "Walking lifts your mood, costs nothing and helps you sleep."

      **Text B:** "A walk is free. You meet people, and you come home happier."

      Which two ideas are in both?
    options:
      - You do not have to pay
      - It is a way to meet people: one-text
      - It improves sleep: one-text
      - It makes you feel better
    explanation: '"Lifts your mood" matches "happier". "Costs nothing" matches "free".'
    hints:
      - Pick one point.
      - Find it in the first text, and then in the second.
      - Different words may mean the same thing.
  - id: q5
    type: gaps
    difficulty: 1
    prompt: Choose the linking words.
    text: '[Both|Neither|Only] writers like the food, and call it "tasty". Text A likes the music, [whereas|because|so] Text B hates it.'
    explanation: '"Both" shows agreement. "Whereas" shows a difference.'
    hints:
      - Find the judging words.
      - Decide whether each writer is for or against.
      - Do the writers agree in that sentence, or differ?
  - id: q6
    type: tap
    difficulty: 2
    prompt: 'Text A says: "The staff were so helpful." Which sentence from Text B disagrees?'
    text: '[Nobody would show me where anything was.] Prices were higher than elsewhere. The car park was full. I left at noon.'
    explanation: It is about the same point, the staff, and gives the opposite view.
    hints:
      - Find the judging words.
      - Decide whether each writer is for or against.
      - Look for the sentence about people.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: Which is the best comparing answer?
    options:
      - A calls the park "peaceful" and "very clean".: one-text
      - Both texts are about a park.: same-topic
      - A calls the park "peaceful", but B calls it "noisy".
    explanation: It gives a quotation from each text, on the same point.
    hints:
      - Find the judging words.
      - Decide whether each writer is for or against.
      - Check that you have used both texts.
  - id: q8
    type: parts
    difficulty: 3
    prompt: Read one text, and note its view. Then read the other.
    text: |-
      ## Text A: A letter to the local paper

      Dear Editor,

      I want to thank the council for closing Mill Road to cars at school times. The trial began six weeks ago, and it has changed our mornings completely.

      Before the trial, the street outside the school was frightening. Cars parked on the pavement, and drivers turned round in the gateway. Twice I had to pull my daughter out of the way of a van. Now she rides her scooter down the middle of the road. The street is far safer, and the air smells cleaner too.

      We used to drive, although we live less than a mile away. Now we walk. It takes fifteen minutes, and we practise her spellings as we go. I have also got to know other parents, who used to be just faces behind windscreens.

      I admit that the scheme is not perfect. The signs are much too small, and some drivers have been fined because they did not see them. That should be put right at once.

      However, a few signs are easy to change. The council will decide in March whether to keep the scheme. I hope that it stays for good, and that every school in town gets one.

      Yours faithfully,

      Nadia Hussain

      ## Text B: A post on a neighbours' forum

      Is anyone else fed up with the Mill Road closure? I live round the corner in Ash Grove, and my mornings are now a nightmare.

      The cars haven't gone away. They've just moved to our street. Yesterday I counted 34 of them, and one was parked right across my drive. I'm a home carer, so I can't simply walk to work. I was twenty minutes late for a lady who needs me to help her out of bed.

      I'm not against children! I walked past the school last week, and I agree that there's much less danger at the gate now. But the fumes that used to be outside the school are now outside my kitchen window.

      And who designed those tiny signs? You'd need a telescope to read them. My brother drove through by mistake on his first visit, and he got a fine in the post.

      Nobody asked the people in nearby streets before this started. There's a half-empty car park at the rugby club, only five minutes from the school. Why not ask parents to use that?

      Until there's a proper plan, I think the trial should stop. If you agree, please come to the meeting at the library on Thursday.

      Gary
    parts:
      - type: chooseSeveral
        prompt: On which two points do the writers agree?
        marks: 2
        options:
          - The scheme should stay: Gary wants the trial to stop.
          - The school gate is safer
          - The signs are too small
          - Parents should use the rugby club: one-text
      - type: gaps
        prompt: Complete the comparison.
        marks: 2
        text: Nadia wants the scheme to [continue|end|move], whereas Gary wants it to [stop|grow|continue].
      - type: chooseOne
        prompt: Nadia says that "the air smells cleaner". Which words from Text B are about the same point?
        options:
          - '"the fumes"'
          - '"twenty minutes late"': That is about time.
          - '"a fine"': That is about the signs.
    explanation: Both say that the gate is safer and the signs are small. Nadia hopes that it "stays for good", but Gary says that it "should stop". Fumes are about the air.
    hints:
      - Find the judging words.
      - Decide whether each writer is for or against.
      - Each writer admits one point from the other side.
  - id: quiz4
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: |-
      **Text A:** "The new app is a joy to use."

      **Text B:** "I love the new app."

      How do the views compare?
    options:
      - Both like it
      - Only A likes it: '"Love" shows that B likes it too.'
      - Both hate it: '"Joy" and "love" are praise.'
    explanation: Both writers use words of praise.
    hints:
      - Find the judging words.
      - Decide whether each writer is for or against.
      - Check that you have used both texts.
  - id: quiz5
    type: tap
    difficulty: 2
    pool: quiz
    prompt: 'Text A says: "Night shifts ruin my sleep." Which sentence from Text B agrees?'
    text: The pay is better at night. The roads are empty when I drive to work. My team is great. [I lie awake for hours afterwards.]
    explanation: Lying awake is the same point as ruined sleep.
    hints:
      - Find the judging words.
      - Decide whether each writer is for or against.
      - Check that you have used both texts.
  - id: quiz6
    type: match
    difficulty: 3
    pool: quiz
    prompt: Match each quotation from Text A to the one from Text B that disagrees with it.
    pairs:
      - '"a real bargain"': '"not worth the money"'
      - '"spotless rooms"': '"dust everywhere"'
      - '"a warm welcome"': '"nobody even said hello"'
    explanation: 'Each pair is about one point: price, cleanliness or staff.'
    hints:
      - Find the judging words.
      - Decide whether each writer is for or against.
      - Check that you have used both texts.
  - id: ma9
    type: parts
    difficulty: 3
    pool: mock
    prompt: Use both Text A and Text B.
    parts:
      - type: chooseSeveral
        prompt: Which two ideas about volunteering are in both texts?
        marks: 2
        options:
          - You can take a hygiene course: one-text
          - You must be 17 or over: one-text
          - The building can be cold: one-text
          - You can get a reference
          - You need no experience
      - type: gaps
        prompt: Complete this difference.
        marks: 2
        text: In Text A, bus fares are paid by [the club|the volunteer|the council]. In Text B, they are paid by [the volunteer|the shop|the council].
      - type: chooseOne
        prompt: Text A calls the team "warm, welcoming and fun". Which words from Text B give a similar idea?
        options:
          - '"On my first morning, I knew nothing about shops"': This is about experience.
          - '"We laugh, moan and drink tea together"'
          - '"It isn''t all fun"': This brings in the bad points.
    explanation: Both texts say that beginners can help and can get a reference. The club pays fares back, but Marcus pays his own. Both describe a friendly team.
  - id: mb9
    type: parts
    difficulty: 3
    pool: mock
    prompt: Compare Text A with Text B.
    parts:
      - type: chooseSeveral
        prompt: Which two points are in both texts?
        marks: 2
        options:
          - Alarms need dusting: one-text
          - Alarms are tested each week
          - Chargers can catch fire: one-text
          - Kitchens have heat alarms: one-text
          - A faulty alarm is replaced free
      - type: gaps
        prompt: Complete the comparison.
        marks: 2
        text: Text A gives [instructions|a personal story|prices], whereas Text B mainly gives [a personal story|a list of rules|prices].
      - type: chooseOne
        prompt: Text A says that an alarm "gives you time to escape". Which words from Text B support this?
        options:
          - '"We had to stay with Dad for six weeks"': This is about what happened later.
          - '"It takes ten seconds"': This is about the test.
          - '"we were out on the street"'
    explanation: '"Weekly" matches "every Sunday", and "no charge" matches "for free". Text A instructs, and Text B tells a story. Joanne''s family escaped because of the alarm.'
  - id: mc9
    type: parts
    difficulty: 3
    pool: mock
    prompt: Use the two texts together.
    parts:
      - type: chooseSeveral
        prompt: Which two benefits are in both texts?
        marks: 2
        options:
          - You may get a free taxi: one-text
          - You can learn a language: one-text
          - You park near the door
          - The air is cleaner: one-text
          - You save money
      - type: gaps
        prompt: Complete the comparison of the writers.
        marks: 2
        text: '[Both writers are|Only Fiona is|Only Tariq is] in favour of the scheme. Only Tariq says that the journey [takes longer|costs more|is unsafe].'
      - type: chooseOne
        prompt: Text A says "You will spend less". Which words from Text B agree?
        options:
          - '"saves me sixty quid a month"'
          - '"We take turns to pick the music"': This is not about money.
          - '"There are still spaces"': This is about joining.
    explanation: Both mention lower costs and parking by the entrance. Both support the scheme, but Tariq admits that it adds ten minutes.
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: |-
      **Text A:** "Book ahead. We close at five."

      **Text B:** "Reserve your place first. Parking is free."

      What do both say?
    options:
      - Parking costs nothing: one-text
      - You need to book
      - It shuts at five o'clock: one-text
    explanation: '"Book ahead" and "reserve your place" agree.'
    hints:
      - Pick one point.
      - Find it in the first text, and then in the second.
      - Different words may mean the same thing.
  - id: s2
    type: gaps
    difficulty: 2
    prompt: |-
      **Text A:** "Delivery is free and takes a week."

      **Text B:** "Your order arrives in seven days. Delivery is £3."
    text: The texts agree about the [time|cost|driver], but differ about the [cost|time|packing].
    explanation: A week is seven days. One is free, and the other costs £3.
    hints:
      - Pick one point.
      - Find it in the first text, and then in the second.
      - Different words may mean the same thing.
  - id: s3
    type: tap
    difficulty: 2
    prompt: 'Text A says: "The course was easy to follow." Which sentence from Text B disagrees?'
    text: The room was warm. [I was confused from the start.] Lunch was poor. We finished at four.
    explanation: Being confused is the opposite of finding it easy to follow.
    hints:
      - Find the judging words.
      - Decide whether each writer is for or against.
      - Check that you have used both texts.
  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: |-
      **Text A:** "Working at home is peaceful, but lonely."

      **Text B:** "At home, I miss my workmates, and the street is so noisy."

      What do the writers agree on?
    options:
      - Home is a quiet place: Text B says that it is noisy.
      - They lack company
      - It saves them a lot of money: Neither text says this.
    explanation: '"Lonely" and "miss my workmates" make the same point.'
    hints:
      - Find the judging words.
      - Decide whether each writer is for or against.
      - Check that you have used both texts.
  - id: s5
    type: sort
    difficulty: 2
    prompt: 'Review A says: "Tasty food, but slow service. Parking is free." Review B says: "The food was delicious, and it came quickly." Sort the ideas.'
    groups:
      Only Review A:
        - The service is slow
        - You do not pay to park
      Only Review B:
        - The service is fast
      Both reviews:
        - The food is good
    explanation: '"Tasty" and "delicious" give the same idea. The reviews differ on the service.'
