label: Read a text that you have never seen
summary: Get your bearings in a new story, keep going past hard words, and find exactly what it says.
related: [quotations, functional-english-1/word-meanings, functional-english/gist-detail]
builds: [read-complex, check-details]
glossary:
  - word: unseen
    meaning: New to you. You cannot study the exam's texts beforehand.
  - word: source
    meaning: The exam's word for a text that you read.
  - word: extract
    meaning: A short part of a longer text.
  - word: fiction
    meaning: An invented story.
  - word: explicit
    meaning: Stated in the text, so that you can point to it.
misconceptions:
  - id: every-word
    name: Needing to know every word
    repair: One hard word rarely blocks the meaning. Read to the end of the sentence, make a sensible guess and carry on.
  - id: own-idea
    name: Adding what the text does not say
    repair: That could be true, but the text does not say it. Choose only what you can point to.
  - id: word-match
    name: Matching a word and not the meaning
    repair: That word is in the text, but it is about something else. Read the whole sentence round it.
lessons:
  - id: first-read
    title: Your first read
    askedAs: do not understand the text, hard words, slow reader, set books
    blocks:
      - type: explanation
        heading: Four questions to hold on to
        text: |-
          GCSE English Language has no set books and no quotations to learn. Every text is **unseen**. The exam calls it a **source**. What you practise is a way in.

          Start with the short introduction above the source. It often tells you who and where.

          Then read once for the story, with four questions in mind:

          - **Who** is here?
          - **Where** are they?
          - What **happens**?
          - What **changes**, such as a mood or a feeling?

          If you meet a hard word, keep going. Strong readers skip words too. If the lines seem to move, slide a ruler down the page. Note two or three words beside each paragraph, so that you need not hold it all in your head.
        plain:
          - Every text in the exam is new to you. It is called a source.
          - Read the introduction first.
          - Ask who is there, where they are, what happens and what changes.
          - Do not stop at a hard word.
          - Write two or three words beside each paragraph.
        anotherWay: Think of switching on a film halfway through. You do not know the names, and you miss a few words. Within a minute you still know who is there and whether things are going well. A first read needs only that.
      - type: diagram
        diagram:
          kind: steps
          title: A way into any source
          steps:
            - label: Read the introduction
              detail: It gives you a head start.
            - label: Read for the story
              detail: Who? Where? What happens?
            - label: Label each paragraph
              detail: Two or three words are enough.
            - label: Find the change
              detail: Compare the start with the end.
        caption: Your short notes become a map. Use it to find things again.
      - type: example
        heading: A first read
        situation: Shona reads this extract once. She does not know the word "interminable".
        diagram:
          kind: document
          title: Extract
          style: article
          text: Ray had been outside the manager's office for an interminable hour. He had already planned how to tell his wife. Then the door opened. "Ray," said the manager, "how would you like to run the new branch?" He laughed out loud.
        steps:
          - She asks who and where. It is Ray, at work, outside an office.
          - She reads past "interminable". It describes an hour of waiting, so she guesses "very long".
          - She asks what happens. Ray expects bad news, but he is offered a better job.
          - She asks what changes. He goes from worry to relief.
        result: Shona writes "worry to relief". She has understood the extract without knowing every word.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Read the introduction first.
          - Ask who, where, what happens and what changes.
          - Keep going past a hard word.
  - id: find-it
    title: Find what the text says
    askedAs: question 1, list four things
    blocks:
      - type: explanation
        heading: Point to the proof
        text: |-
          The first question on a paper usually checks what the text says. Information that is stated is called **explicit**. You may choose from options, or list some facts.

          These marks are quick, but there are three traps.

          - **The wrong lines.** A true fact from outside the given lines earns nothing.
          - **The wrong subject.** If the question is about the house, a fact about the garden does not count.
          - **The matching word.** A wrong option often borrows a word from the text and changes the meaning.

          Draw a box round the lines. Then put your finger on the proof for each answer. Watch small words such as "once", "almost" and "except".

          Real papers number the lines. Our long texts number the paragraphs, because lines move on a phone.
        plain:
          - Explicit information is stated in the text.
          - Use only the lines that the question gives.
          - Check who or what the question is about.
          - An option can use a word from the text and still be wrong.
          - Find the proof before you answer.
        anotherWay: Treat it like checking a delivery against an order. You tick an item only when you can see it in the box. You do not tick it because it is probably there, or because something similar is.
      - type: diagram
        diagram:
          kind: table
          title: Small words change the facts
          rows:
            - The text says | So we know
            - It was once a bank. | It is not a bank now.
            - She almost fell. | She did not fall.
            - All except Jo left. | Jo stayed.
        caption: Read the whole sentence before you decide.
      - type: example
        heading: Check three statements
        situation: Marcus must choose the true statement about the van.
        diagram:
          kind: document
          title: Extract
          style: article
          text: The van had once been white. It stood outside a blue garage, and all of its tyres were flat except one.
        steps:
          - He tests "The van is blue". Blue is in the text, but it describes the garage.
          - He tests "All its tyres are flat". The words "except one" rule that out.
          - He tests "It is outside a garage". He can point to those words.
        result: Marcus chooses the third statement, because he found its proof.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Keep to the given lines and the given subject.
          - A matching word is not proof.
          - Watch small words such as "once" and "except".
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Read the extract. Match each question to its answer.
    diagram:
      kind: document
      title: Extract
      style: article
      text: Bina stood alone in the launderette, close to tears. She had searched every machine. Then something glinted in the rubber seal of the last door. It was her ring. She sang all the way home.
    pairs:
      - Who?: Bina
      - Where?: A launderette
      - What happens?: A lost ring is found
      - What changes?: Distress turns to joy
    explanation: Four short answers hold the whole extract. The change runs from "close to tears" to "sang".
    hints:
      - A first read is for the story as a whole.
      - Think of who, where, what happens and what changes.
      - An event is something that you could film. A change here is a feeling.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: You are reading a source for the first time. You meet a word that you do not know. What is the best move?
    options:
      - Reread that word until it makes sense: every-word
      - Guess from its sentence, and read on
      - Leave out the whole paragraph: The rest of the paragraph is your best clue, so keep it.
      - Go back and begin the source again: Starting again costs time, and the word will still be there.
    explanation: The words round it usually give you enough. You can choose other words to write about.
    hints:
      - A first read is for the story as a whole.
      - Think of who, where, what happens and what changes.
      - Which move keeps the story going and loses the least?
  - id: q3
    type: tap
    difficulty: 2
    prompt: Tap the sentence where the mood first changes.
    text: The wedding had gone perfectly. The children were asleep under the tables. Even Uncle Des was dancing. [Then the bride's phone rang, and her smile went out.] She walked quickly to the door.
    explanation: The first three sentences are happy. The phone call turns the mood, and the last sentence follows from it.
    hints:
      - A first read is for the story as a whole.
      - Think of who, where, what happens and what changes.
      - Mark each sentence as happy or uneasy. Find the first uneasy one.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Which note best sums up the change in this extract?
    diagram:
      kind: document
      title: Extract
      style: article
      text: Owen had told everyone that the test would be easy. He sauntered to the car, twirling the keys. The examiner clicked her pen. Suddenly he could not remember which pedal was which.
    options:
      - Friendly to angry: Nothing shows anger. Look at what happens to his memory.
      - Hopeful to failed: own-idea
      - Confident to panicking
      - Nervous to confident: That is the wrong way round. He begins by calling the test "easy".
    explanation: He boasts and twirls the keys, and then his mind goes blank. You do not need "sauntered" (strolled) to see it.
    hints:
      - A first read is for the story as a whole.
      - Think of who, where, what happens and what changes.
      - Give the first sentence one feeling word. Do the same for the last.
  - id: q5
    type: chooseOne
    difficulty: 1
    prompt: What is Mrs Adeyemi carrying?
    diagram:
      kind: document
      title: Extract
      style: article
      text: Mrs Adeyemi had left her umbrella on the bus. She hurried past the flower stall with a cake box held under her coat, while her son followed with the suitcase.
    options:
      - An umbrella: She left that on the bus.
      - Flowers: word-match
      - A suitcase: Her son has the suitcase.
      - A cake box
    explanation: She has "a cake box held under her coat". The other things are named, but she is not carrying them.
    hints:
      - Check who or what the question is about.
      - Read to the end of each sentence. Watch the small words.
      - Four things are named. Work out where each one is.
  - id: q6
    type: tap
    difficulty: 2
    prompt: The question asks for facts about the kitchen. Tap the two sentences that you can use.
    text: The hall smelled of paint. [The kitchen had no window.] [Its floor sloped towards the back door.] Beyond that lay a narrow yard. Its walls were green with moss.
    explanation: The first "Its" points back to the kitchen. The second "Its" points back to the yard.
    hints:
      - Check who or what the question is about.
      - Read to the end of each sentence. Watch the small words.
      - Two sentences begin with the same small word. What does it point back to each time?
  - id: q7
    type: chooseSeveral
    difficulty: 2
    prompt: Which statements are true?
    diagram:
      kind: document
      title: Extract
      style: article
      text: The ferry was almost empty. Tariq, who had once been a sailor, stayed on deck for the whole crossing. Everyone else sat inside, except for a woman with a dog.
    options:
      - Tariq used to be a sailor.
      - The sea was rough.: own-idea
      - The dog belonged to Tariq.: The dog is with the woman.
      - There were few passengers.
      - Tariq was alone on deck.: The word "except" shows that a woman was outside too.
    explanation: '"Almost empty" means few passengers. "Had once been" means that he used to be a sailor.'
    hints:
      - Check who or what the question is about.
      - Read to the end of each sentence. Watch the small words.
      - A true statement can use different words from the text.
  - id: q8
    type: sort
    difficulty: 3
    prompt: Sort the statements by what the extract says.
    diagram:
      kind: document
      title: Extract
      style: article
      text: The shop should have opened at nine, but Lena did not find the key until ten. Only one customer had waited. He wanted stamps, which she had never sold.
    misconception: own-idea
    groups:
      'True':
        - The shop opened late.
        - One customer was still there.
      'False':
        - Lena had sold all her stamps.
        - Lena found the key at nine.
      The text does not say:
        - The customer was angry.
        - The key was in her bag.
    explanation: She had "never sold" stamps, so she had not run out. We are not told how the man felt, or where the key was.
    hints:
      - Check who or what the question is about.
      - Read to the end of each sentence. Watch the small words.
      - False means that the text says something different. If it is silent, use the third group.
  - id: quiz1
    type: chooseOne
    difficulty: 1
    pool: quiz
    prompt: Where is Callum?
    diagram:
      kind: document
      title: Extract
      style: article
      text: Callum had meant to go to the gym. Instead he sat in the library, watching the rain fall on the market.
    options:
      - At the gym: He only meant to go there.
      - In the library
      - At the market: word-match
    explanation: The text says that he "sat in the library".
    hints:
      - Find the words that the question is about.
      - Read the whole sentence round them.
      - Check that the text really supports your answer.
  - id: quiz2
    type: gaps
    difficulty: 1
    pool: quiz
    prompt: Complete the advice.
    text: Information that a text states is [explicit|unseen|invented]. The exam calls each text a [source|script|chapter].
    explanation: Explicit information is stated. A source is any text on the paper.
    hints:
      - Find the words that the question is about.
      - Read the whole sentence round them.
      - Check that the text really supports your answer.
  - id: quiz3
    type: tap
    difficulty: 2
    pool: quiz
    prompt: Tap the two sentences that give facts about the dog.
    text: The farmer was tall and stooped. [His dog had one white paw.] The gate behind them hung open. [The animal would not stop barking.] A tractor rusted in the nettles.
    explanation: '"His dog" and "The animal" name the same creature.'
    hints:
      - Find the words that the question is about.
      - Read the whole sentence round them.
      - Check that the text really supports your answer.
  - id: quiz4
    type: chooseSeveral
    difficulty: 2
    pool: quiz
    prompt: Which statements are true?
    diagram:
      kind: document
      title: Extract
      style: article
      text: Apart from Sunday, Ida worked every day. She nearly always walked, although her brother had offered her his bicycle.
    options:
      - Ida usually went on foot.
      - Ida worked six days a week.
      - Ida owned a bicycle.: word-match
      - Ida worked on Sundays.: '"Apart from" leaves Sunday out.'
    explanation: Every day but one makes six. "Nearly always" means usually.
    hints:
      - Find the words that the question is about.
      - Read the whole sentence round them.
      - Check that the text really supports your answer.
  - id: quiz5
    type: tap
    difficulty: 2
    pool: quiz
    prompt: Tap the sentence where the mood first changes.
    text: Nobody had come to the stall all morning. Yusuf began to pack up. [At that moment a coach pulled in, and fifty hungry walkers climbed out.] He sold every loaf. He was still smiling at teatime.
    explanation: The coach turns a gloomy morning into a good one.
    hints:
      - Find the words that the question is about.
      - Read the whole sentence round them.
      - Check that the text really supports your answer.
  - id: quiz6
    type: sort
    difficulty: 3
    pool: quiz
    prompt: Sort the statements by what the extract says.
    diagram:
      kind: document
      title: Extract
      style: article
      text: The cottage, formerly a school, had stood empty until May. Its new owner had mended all but one of the windows.
    groups:
      'True':
        - It used to be a school.
        - One window is not yet mended.
      'False':
        - Nobody owns it.
        - It is a school now.
      The text does not say:
        - The owner is a teacher.
        - It was cheap.
    explanation: '"Formerly" means in the past. "All but one" leaves one. We learn nothing of the price or the owner''s job.'
    hints:
      - Find the words that the question is about.
      - Read the whole sentence round them.
      - Check that the text really supports your answer.
  - id: fa1
    type: parts
    difficulty: 1
    pool: mock
    prompt: Read the whole source. Then answer these questions on paragraphs 1 and 2.
    text: |-
      ## The source: The Top Field

      *A story written for this course. Nia has come back from the city to look after the family farm while her father is in hospital.*

      **(1)** The snow began at three, and by four Nia had counted the sheep twice. There should have been sixty. She stood at the gate of the barn in her father's coat, with the sleeves turned back, and counted a third time, touching the air above each woolly head. Fifty-nine.

      **(2)** She knew which one it was. It would be the old ewe with the torn ear, who had never in her life gone where she was asked. Nia had been home for only nine days. She was an accountant; one in sixty, she told herself, was an acceptable loss. Then she took the torch from its nail and whistled for the dog.

      **(3)** Above the last wall, the wind was waiting for her. It came howling off the ridge and flung itself at her chest, clawing at her hood, cramming her mouth with ice. The snow did not fall so much as swarm. It had already rubbed out the path and the stream, and now it was starting on the sky. The hill that she had known all her life lay under it like a face under a sheet.

      **(4)** She climbed for half an hour. The torch turned yellow, then brown. She shouted, and the sound was snatched away before she heard it. When she turned to look for the lights of the farm, there were none, in any direction, and she realised that she could not feel her feet.

      **(5)** "You'll not manage," her father had said. He had been lying very flat in the hospital bed, with his big hands on top of the blanket, like tools that someone had left out. "Ring Huw Parry. Sell the lot." And then, when she was at the door, and he thought that she had gone: "They go to the thorn tree. When it's from the east. They always did."

      **(6)** The wall. Find the wall. She went down on her hands and knees and crawled until her knuckles struck stone. She followed it left. Ten yards. Twenty. Something black and crooked loomed over her, and beneath it the dog stopped dead and began to whine.

      **(7)** There was nothing there but a smooth white drift, with one small hole in it, no wider than a coin. The edge of the hole was melting. Nia threw down the torch and dug. She dug like a terrier, sobbing and swearing, using words that she had not used since school, in a language that she thought she had forgotten. Her fingers met wool. A yellow eye opened and regarded her without the least gratitude. And tucked beneath the ewe, damp and steaming and three weeks early, was something the size of a pair of gloves.

      **(8)** She came down with the wall at her shoulder and the lamb inside her father's coat, and the ewe complaining behind. The wind had dropped. In the barn she sat on a bale until her hands would work, and then she took out her phone. He would be awake; he had never slept through snow. She thought for a while about what to put.

      **(9)** *Sixty-one,* she wrote.
    parts:
      - type: chooseOne
        prompt: How many times does Nia count the sheep in all?
        options:
          - Twice: She then counts "a third time".
          - Three times
          - Four times: Four is the time of day.
        marks: 1
      - type: chooseOne
        prompt: What is Nia wearing?
        options:
          - A woollen hat: It is the sheep's heads that are woolly.
          - Her office jacket: Her job is named, but not her work clothes.
          - Her father's coat
        marks: 1
      - type: chooseOne
        prompt: How long has she been at home?
        options:
          - Nine days
          - Since three o'clock: That is when the snow began.
          - All her life: Those words are close to what is said about the ewe.
        marks: 1
      - type: chooseOne
        prompt: What do we learn about the missing sheep?
        options:
          - It is the youngest one.: It is "the old ewe".
          - It has a damaged ear.
          - It usually obeys.: It has never gone where it was asked.
        marks: 1
    explanation: She counted twice, and then "a third time". She wears "her father's coat". She has been home "nine days", and the missing ewe has a "torn ear".
  - id: fb1
    type: parts
    difficulty: 1
    pool: mock
    prompt: Read the whole source. Then answer these questions on its first two paragraphs.
    text: |-
      ## The source: The Last Stop

      *A story written for this course. Leon is a bus driver, near the end of a late shift.*

      **(1)** Leon pulled into the last stop at eight minutes to midnight and switched off the engine. It had rained all evening. His back ached, a boy had been rude to him at the station, and there was half a chicken pie waiting in his fridge. He had only to walk through the bus, checking for umbrellas, and he could take it to the depot.

      **(2)** She was upstairs, in the front seat. She was eighty or so, very upright, in a green silk dress and a pair of bedroom slippers.

      **(3)** "End of the line, love," he said, jingling his keys.

      **(4)** "Not yet," she said pleasantly. "I want the Regal Ballroom."

      **(5)** Leon looked out of the window. The retail park lay all around them like a drained lake. Acres of black tarmac glistened under the lamps, which hung their heads in rows. The shops had pulled down their steel eyelids. Nothing moved except a single trolley, which the wind nudged a little way, and abandoned, and nudged again. There had been a ballroom here once; his own grandmother had talked about it. It was somewhere under the carpet warehouse.

      **(6)** He opened his mouth to tell her so. Then he saw the plastic band on her wrist, with a telephone number on it, and he saw how tightly she was holding her bag. He put the keys in his pocket.

      **(7)** "We're a bit early," he said. "They've not opened the doors."

      **(8)** He made the call from the stairs, with his hand cupped round the phone. A woman answered before the first ring had finished, and burst into tears. Twenty minutes, she said. Please. Please don't let her get off.

      **(9)** When he came back up, the old lady was on her feet. She had rubbed a hole in the mist on the window, and she was staring through it. Her face had begun to come undone. "This isn't right," she said. "Where are the lights? Where's Frank? What have they done with it?" She took a step towards the stairs. Another. Her slipper caught.

      **(10)** "Tell me about the band," said Leon.

      **(11)** She stopped.

      **(12)** "I've never been in, you see. Are they any good?"

      **(13)** "Good?" She looked at him with pity. And slowly, lowering herself back into the seat, she told him. She told him about the twelve men in white jackets, and the floor that bounced like a mattress, and the great mirrored ball that sent petals of light swimming over everybody, so that even the girls from the pickle factory looked like film stars. Her hands rose from the bag and began to keep time. Leon put his jacket round her shoulders and sat down across the aisle. He had meant only to keep her talking. He found that he wanted to know what Frank had said.

      **(14)** After the daughter's car had gone, he walked through the bus once more. There were no umbrellas. He started the engine and swung out across the empty car park; and then, since there was nobody to see, he took the bus round again, in one wide, slow, graceful turn.
    parts:
      - type: chooseOne
        prompt: When does Leon reach the last stop?
        options:
          - Just after midnight: It is eight minutes "to" midnight.
          - At eight o'clock: word-match
          - Just before midnight
        marks: 1
      - type: chooseOne
        prompt: What is troubling Leon?
        options:
          - A sore back
          - A lost umbrella: word-match
          - A faulty engine: He switches it off himself.
        marks: 1
      - type: chooseOne
        prompt: What must he do before he goes to the depot?
        options:
          - Go to the station: He was there earlier.
          - Check the bus
          - Eat his pie: The pie is at home in his fridge.
        marks: 1
      - type: chooseOne
        prompt: Where is the woman sitting?
        options:
          - On the top deck, at the back: She is in "the front seat".
          - Downstairs, near to the driver: She is "upstairs".
          - On the top deck, at the front
        marks: 1
    explanation: It is "eight minutes to midnight". His "back ached". He checks "for umbrellas", and the woman is "upstairs, in the front seat".
  - id: fc1
    type: parts
    difficulty: 1
    pool: mock
    prompt: Read the whole source. Then answer these questions on paragraph 1.
    text: |-
      ## The source: Lot 212

      *A story written for this course. Farida is at an auction, where the contents of her late grandfather's workshop are being sold.*

      **(1)** Farida had ninety pounds in an envelope and a card with the number 47 on it. She had taken the morning off from the pharmacy, saying that she had the dentist. She chose a seat at the back, next to a stuffed pike, and kept her coat on.

      **(2)** The saleroom was a graveyard of other people's Sundays. Wardrobes stood shoulder to shoulder along the walls like mourners. There were armchairs still hollowed by their owners, and regiments of chipped jugs, and thirty clocks, each stubbornly insisting on a different time. Over everything hung a smell of dust and cold polish. Through it all the dealers prowled, flipping plates, sniffing at drawers, picking the bones.

      **(3)** Her uncle had arranged it in a single afternoon. It was only sensible, he said; nobody in the family had any use for a lot of old chisels. He had looked round the table, and Farida, who had been sensible for thirty-one years, had passed him the rice.

      **(4)** "Lot two hundred and twelve. Joiner's tool chest, with contents. Who'll start me at thirty?"

      **(5)** It looked so small up there. She had been seven when she first stood on it to reach the bench. Her grandfather had closed her hands round the plane and covered them with his own, and together they had pushed, and a long, pale curl had risen out of the wood like something waking up. "There," he had said. "You have the hands. Don't tell your mother."

      **(6)** "Thirty I have. Forty. Fifty, at the side."

      **(7)** Her arm would not move. Fifty-five. Sixty. The man at the side wore a waxed jacket and bid with one eyebrow. Seventy. "All done at seventy?" The hammer rose.

      **(8)** "Eighty!" Several people turned round. She appeared to be standing up.

      **(9)** The eyebrow twitched. Eighty-five.

      **(10)** "Ninety," said Farida.

      **(11)** The man glanced across at her, at the envelope crushed in her fist, for about as long as it takes to price a chair. Then he nodded to the auctioneer. One hundred. The hammer fell with a small, dry crack, like a bone, and they went on to a box of lampshades.

      **(12)** She was sitting on the wall of the car park when he came out, wheeling the chest on a trolley. She studied her shoes. She heard the van doors open, and a good deal of rummaging, and then the waxed jacket was standing in front of her.

      **(13)** "I've a buyer for the chest," he said. "So don't ask. But this is no good to me. Some kid's been at it."

      **(14)** He put the plane down on the wall. On its side, in wobbling ballpoint, pressed deep into the beech, was a letter F.

      **(15)** "Wants sharpening," he said. "They do a class at the college." He walked off before she could open the envelope.

      **(16)** It was heavier than she remembered. The handle had been worn to the shape of a larger hand, but she found that, if she spread her fingers, it very nearly fitted. She was due back at the pharmacy at one. She took off her coat, and sat there in the sun.
    parts:
      - type: chooseOne
        prompt: How much money has Farida brought?
        options:
          - Ninety pounds
          - Thirty pounds: That is where the bidding starts, later on.
          - Forty-seven pounds: That is the number on her card.
        marks: 1
      - type: chooseOne
        prompt: Where does she work?
        options:
          - At a saleroom: She is only visiting it.
          - At a pharmacy
          - At a dentist's: That is her excuse.
        marks: 1
      - type: chooseOne
        prompt: Where does she sit?
        options:
          - At the side: That is where the dealer is, later on.
          - By the door: own-idea
          - At the back
        marks: 1
      - type: chooseOne
        prompt: Which statement is true?
        options:
          - She does not take off her coat.
          - She has taken the whole day off.: She has taken only the morning.
          - She has come with a friend.: own-idea
        marks: 1
    explanation: She has "ninety pounds". She works at "the pharmacy", and said that she had "the dentist". She sits "at the back" and keeps "her coat on".
  - id: na1
    type: parts
    difficulty: 1
    pool: mock
    prompt: Read Source A, about a food market. Then use its first two paragraphs.
    text: |-
      ## Source A: Eleven Pounds for a Toastie

      *A newspaper review by Joanne Platt, written for this course. The writer, places and people are invented.*

      **(1)** The first thing to know about Foundry Yard, our city's new street food market, is that it is not in a street. It is behind a gate, with a guard who looks in your bag in case you are smuggling a sandwich. It opens at noon, from Thursday to Sunday, and it does not accept cash.

      **(2)** I went last Saturday, hungry and willing to be pleased. There are twenty stalls, each housed in a shipping container that has been expensively painted to look rusty. The customers were mostly young office workers, with beautiful teeth. They queued for forty minutes, carried their lunch to a bench and photographed it until it was cold.

      **(3)** My toastie cost eleven pounds. It arrived lounging on a slab of slate, like a minor celebrity on a sunbed. The cheese, I was informed, had been on a journey. It oozed, it glistened, it wore a little hat of pea shoots. Beside it cowered five crisps. The whole performance was over in six bites, and left behind it nothing but a slick of grease and the faint, sad feeling of having been mugged by a sandwich.

      **(4)** To be fair, some of the cooking is wonderful. At stall fourteen, Amina Warsame makes lamb pastries from her mother's recipe, and they are so good that I ate three without sitting down. She gets up at five to fold them. I asked whether she was getting rich, and she laughed until she had to hold on to the counter. The owners of the Yard take a quarter of everything that she sells. "I used to charge a pound, outside the bus station," she said. "My old customers come and wave at me through the gate."

      **(5)** That gate bothered me all the way home. Street food is one of the great human inventions. In every country on earth it means the same thing: something hot, quick and cheap, for people with work to do. It is how a city feeds its cleaners and its cab drivers. How have we managed to turn it into a luxury?

      **(6)** The developers will say that they have brought a dead corner of town to life, and created ninety jobs. So they have, and I am glad of it. But in the same year that the council welcomed Foundry Yard, it cleared the vans from the bus station because they looked untidy. It seems that we adore street food, so long as we can get rid of the street.

      **(7)** One van survives, in a lay-by on the ring road. I stopped there on Monday. A man called Ron handed me an egg roll and a tea, charged me three pounds fifty and called me "captain". A nurse and two scaffolders moved along to make room. Nobody took a photograph. It was the best meal that I had all week.
    parts:
      - type: sort
        prompt: Is each statement about paragraph 1 true or false?
        groups:
          'True':
            - Bags are checked at the gate.
            - The market is new.
          'False':
            - It opens every day.
            - You must pay in cash.
        marks: 2
      - type: sort
        prompt: Is each statement about paragraph 2 true or false?
        groups:
          'True':
            - The writer was ready to enjoy it.
            - Customers waited a long time.
          'False':
            - The containers are rusty with age.
            - There are forty stalls.
        marks: 2
    explanation: The market is behind a gate, opens four days a week and takes no cash. The containers are only painted to look rusty. The writer arrived "willing to be pleased".
  - id: nb1
    type: parts
    difficulty: 1
    pool: mock
    prompt: Read Source A, about a crowded mountain. Then use its first two paragraphs.
    text: |-
      ## Source A: The Queue in the Clouds

      *An opinion article by Gareth Rowe, written for this course. The writer, people and figures are invented.*

      **(1)** Last August I stood in a queue for forty-five minutes. There is nothing unusual in that, except that this queue was on top of a mountain. About two hundred of us were waiting, in a neat British line, to touch the summit and have our pictures taken looking alone.

      **(2)** I have been a volunteer with a mountain rescue team for eighteen years. When I joined, we were called out about once a week. Last summer it was most days. We have brought down people in flip-flops, people in fancy dress and one man who was carrying a fridge. Hardly anyone has a map. They follow a line on a phone, and when the battery dies, they are as lost as babies.

      **(3)** The mountain is showing the strain. The path, once a thread, is now a raw scar as wide as a road, and every boot picks at it. Banana skins blacken on the rocks. Bottles choke the stream. By evening the poor old giant lies slumped under our rubbish like a host after a party that he never agreed to give, while the gulls shriek and squabble over his ribs.

      **(4)** So you will expect me to say that people should stay away. Some of my friends do say it. They want permits, and a fee, and a gate at the bottom. On a wet night, when my pager goes off in the middle of dinner, I could almost agree.

      **(5)** But I remember who I was. I grew up on an estate from which you could see these hills, and nobody I knew had ever set foot on them. I first came up at sixteen, for a bet, in school shoes. I was exactly the sort of idiot that I now complain about. When the cloud opened and I saw the whole coast laid out below me, something in my chest opened too, and it has never closed. Would I have paid twenty pounds at a gate? I did not have twenty pence.

      **(6)** The hills do not belong to people with expensive jackets. A fee would not keep out the careless; it would only keep out the poor. What we need is less glamorous: wardens in the car parks, money for the paths, and a day on a mountain for every schoolchild, with someone who can show them how to read a map and carry home a crisp packet.

      **(7)** Ahead of me in that August queue was a girl of about ten, in a pair of sparkly trainers. She had moaned, her father told me, for three solid hours. When their turn came, he held up his phone and told her to smile. She did not hear him. She had her back to the camera, and she was staring at the sea with her mouth open.

      **(8)** I know that look. In ten years, we shall be asking her to join the team.
    parts:
      - type: sort
        prompt: Is each statement about paragraph 1 true or false?
        groups:
          'True':
            - The queue was orderly.
            - People wanted photographs.
          'False':
            - The writer waited for over an hour.
            - He was alone on the summit.
        marks: 2
      - type: sort
        prompt: Is each statement about paragraph 2 true or false?
        groups:
          'True':
            - Rescues have become more frequent.
            - Some walkers wear unsuitable shoes.
          'False':
            - He joined the team last summer.
            - Most walkers carry a map.
        marks: 2
    explanation: About two hundred people queued for forty-five minutes. The writer is a volunteer of eighteen years. Call-outs have risen from weekly to most days, and "hardly anyone" has a map.
  - id: nc1
    type: parts
    difficulty: 1
    pool: mock
    prompt: Read Source A, about learning to read. Then use its first two paragraphs.
    text: |-
      ## Source A: The Man Who Forgot His Glasses

      *Written for this course in the style of a twentieth-century memoir. The writer, Terry Boyle, is invented. He is looking back to 1976.*

      **(1)** Until I was forty-three, I forgot my glasses every day of my life. I forgot them at the post office, at the doctor's and at my own wedding. "You couldn't just read that out for me?" I would say, patting my pockets. There was nothing wrong with my eyes. I did not own any glasses.

      **(2)** People suppose that a man who cannot read must be slow. Let them try it for a week. I drove a lorry all over England with the whole road system in my head. I could hear a list of twenty deliveries once, and never drop one. It was like being a spy, except that a spy can hope to go home.

      **(3)** Print was the enemy, and it was everywhere. It lay in wait on the doormat each morning. It sneered at me from walls and menus. When I tried to stare it down, the letters wriggled like maggots in a tin, and the old, hot shame came crawling up out of my collar, and I was seven years old again, standing on a chair, with the whole class laughing.

      **(4)** It was my granddaughter who finished me. She brought me a picture book, and I made up the story as usual, and she said, "That's not what it said yesterday." The next Tuesday I went to the technical college. I walked past the door three times.

      **(5)** I had expected rows of little desks. Instead there was a warm room over the boiler house, with a carpet, a kettle and six other people who had all forgotten their glasses. The class was free. Our tutor, Maureen, sat beside us and never once stood at the front. She asked what I wanted to read, and when I said the football results, we began with those. She told me that there was a name for my trouble, dyslexia, and that it had nothing to do with brains. I had to go and look out of the window.

      **(6)** I should like to say that it came in a flash. It took four years, and it was like digging a road with a teaspoon. I gave up twice. Both times, Maureen sent me a postcard, knowing very well that I would not rest until I had worked out what it said.

      **(7)** I never got a better job by it, and it makes me cross when politicians talk as though that were the only reason to learn. I am still angry, too, about that boy on the chair. How many more of them are there, patting their pockets?

      **(8)** But one night I took down the biscuit tin in which I kept the birthday cards from my wife. There were twenty-four. She had always known, of course, and she had written in every one regardless, right down to the bottom and round the side. I had thought that it would be just the usual thing. It was not the usual thing. I read until it got light.
    parts:
      - type: sort
        prompt: Is each statement about paragraph 1 true or false?
        groups:
          'True':
            - He asked other people to read for him.
            - He got married.
          'False':
            - He had poor eyesight.
            - He often lost his glasses.
        marks: 2
      - type: sort
        prompt: Is each statement about paragraph 2 true or false?
        groups:
          'True':
            - He had an excellent memory.
            - He travelled widely for work.
          'False':
            - He once worked as a spy.
            - He often missed deliveries.
        marks: 2
    explanation: 'The glasses were an excuse: his eyes were fine, and he owned none. He was married, drove a lorry all over England and remembered every delivery.'
sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: Who has the tickets?
    diagram:
      kind: document
      title: Extract
      style: article
      text: Mo had paid for the tickets, but he gave them to Asha, because Ben lost everything.
    options:
      - Nobody, as they are lost: word-match
      - Mo: He paid, and then gave them away.
      - Asha
    explanation: Mo "gave them to Asha".
    hints:
      - Find the words that the question is about.
      - Read the whole sentence round them.
      - Check that the text really supports your answer.
  - id: s2
    type: tap
    difficulty: 2
    prompt: Tap the two sentences that give facts about the coat.
    text: '[The coat was too long for her.] Her boots were new. [One of its pockets was torn.] Snow lay on the step. The taxi was late.'
    explanation: Only these two describe the coat.
    hints:
      - Find the words that the question is about.
      - Read the whole sentence round them.
      - Check that the text really supports your answer.
  - id: s3
    type: chooseSeveral
    difficulty: 2
    prompt: Which statements are true?
    diagram:
      kind: document
      title: Extract
      style: article
      text: Hardly anyone used the pool before seven. Greg, who could barely swim, liked it that way.
    options:
      - The pool was quiet early on.
      - Greg was a weak swimmer.
      - Greg worked at the pool.: own-idea
      - Greg could not swim at all.: '"Barely" means only just.'
    explanation: '"Hardly anyone" means very few people. "Barely" means only just.'
    hints:
      - Find the words that the question is about.
      - Read the whole sentence round them.
      - Check that the text really supports your answer.
  - id: s4
    type: sort
    difficulty: 3
    prompt: Sort the statements by what the extract says.
    diagram:
      kind: document
      title: Extract
      style: article
      text: Noor would have caught the train if the lift had been working. She rang her sister from the platform.
    groups:
      'True':
        - Noor missed the train.
        - The lift was out of order.
      'False':
        - Noor rang from home.
      The text does not say:
        - Her sister was cross.
        - It was the last train.
    explanation: '"Would have" and "if" show that she did not catch it, and that the lift was not working.'
    hints:
      - Find the words that the question is about.
      - Read the whole sentence round them.
      - Check that the text really supports your answer.
