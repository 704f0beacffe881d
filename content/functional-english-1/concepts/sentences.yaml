label: Mark sentences correctly
summary: Know where a sentence ends, choose its end mark and put capital letters in the right places.
related: [commas, paragraphs, reading-punctuation]
builds: [write-clearly]
glossary:
  - word: sentence
    meaning: A group of words that makes sense alone. It has a subject and a verb.
  - word: subject
    meaning: Who or what does the action.
  - word: verb
    meaning: A word for doing or being, such as drive or is.
  - word: proper noun
    meaning: The name of one person, place or organisation, or of a day or month.
  - word: pronoun
    meaning: A word that stands for a noun, such as "she", "it" or "they".
  - word: preposition
    meaning: A word that shows place or time, such as "on", "under" or "before".
  - word: connective, or conjunction
    meaning: A word that joins ideas, such as "and", "but" or "because".
  - word: FANBOYS
    meaning: 'A way to remember seven joining words: For, And, Nor, But, Or, Yet, So.'
  - word: compound sentence
    meaning: Two full ideas joined by a word such as "and", "but" or "so".
  - word: SPaG
    meaning: Spelling, punctuation and grammar.
misconceptions:
  - id: comma-join
    name: Joining two sentences with a comma
    repair: A comma cannot join two whole sentences. Use a full stop, or add a joining word.
  - id: length-test
    name: Judging a sentence by its length
    repair: Length does not matter. A sentence needs a subject and a verb, and must make sense alone.
  - id: important-capital
    name: Giving capitals to important words
    repair: A word does not get a capital for being important. It gets one for being a name, or for starting a sentence.
lessons:
  - id: end-marks
    title: Where does a sentence end?
    askedAs: where full stops go, too long, run on, question mark
    blocks:
      - type: explanation
        heading: One whole idea, then stop
        text: |-
          A **sentence** makes sense alone. It has a **subject** (who or what) and a **verb** (what they do or are). "The bus stopped" is a sentence. "At the bus stop" is not.

          You may have been told to put a full stop where you breathe. That does not always work. Look for the place where one whole idea ends and a new subject starts.

          Use a **question mark** when you ask directly. "I asked if it was open" only tells, so it takes a full stop.

          Save the **exclamation mark** for strong feeling or a warning. One is enough.
        plain:
          - A sentence has a subject and a verb.
          - It makes sense alone.
          - Put a full stop at the end of each whole idea.
          - A comma cannot join two sentences.
          - A direct question ends with a question mark.
          - An exclamation mark shows strong feeling.
        anotherWay: Imagine walking into a room and saying only those words. "The boiler is broken" works. "Because of the boiler" leaves people waiting for more. If they would wait, it is not a sentence yet.
      - type: diagram
        diagram:
          kind: table
          title: Subject and verb
          rows:
            - Who or what | Does or is
            - The phone | rang.
            - My manager | is away.
            - We | need more gloves.
        caption: A sentence needs both parts.
      - type: example
        heading: Mend a message
        situation: 'Kay writes: "The parcel came today it was damaged can you send another"'
        steps:
          - '"The parcel came today" is a whole idea. She adds a full stop.'
          - '"It" is a new subject. "It was damaged" is another whole idea.'
          - '"Can you send another" asks something, so it needs a question mark.'
        result: The parcel came today. It was damaged. Can you send another?
      - type: question
        questionIds: [q1, find-the-stop, q2, q3]
      - type: recap
        points:
          - A sentence has a subject and a verb, and makes sense alone.
          - A new whole idea needs a new sentence.
          - A direct question needs a question mark.
  - id: capitals
    title: Capital letters
    askedAs: big letters, names, days, when to use capitals
    blocks:
      - type: explanation
        heading: Three reasons for a capital
        text: |-
          Use a capital letter to **start a sentence**.

          Use one for the word **I**, wherever it comes. That includes I'm and I've.

          Use one for a **name**: a person, a place, a company, a day, a month or a language. These are called **proper nouns**.

          General words stay small, even when they matter. Write "my doctor", but "Dr Patel". Seasons stay small too.

          In the exam, do not write everything in capitals. The marker needs to see that you know the difference.
        plain:
          - Start every sentence with a capital letter.
          - The word I is always a capital.
          - Names of people, places and companies have capitals.
          - Days, months and languages have capitals.
          - General words and seasons do not.
        anotherWay: Think of a name badge or a road sign. "Leeds" would be on a sign, but "city" would not. Words that name one particular person or place get the capital.
      - type: diagram
        diagram:
          kind: table
          title: General word or name?
          rows:
            - General | Name
            - a street | Park Street
            - next month | in April
            - my manager | Mrs Okoye
            - a language | Polish
            - one day | on Friday
        caption: The capital goes on the name of one particular thing.
      - type: example
        heading: Check a note
        situation: 'Sam writes: "on monday i start at a College in derby."'
        steps:
          - '"On" starts the sentence, and "I" is always a capital.'
          - '"Monday" and "Derby" are names.'
          - '"A college" could be any college, so it stays small.'
        result: On Monday I start at a college in Derby.
      - type: question
        questionIds: [q4, q5, add-capitals, q6]
      - type: recap
        points:
          - Use capitals for sentence starts, I and names.
          - Days, months and languages are names.
          - General words and seasons stay small.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Is each one a whole sentence?
    groups:
      A sentence:
        - It rained.
        - The shop is shut.
      Not a sentence:
        - On the top shelf of the fridge.
        - Waiting for the bus.
    misconception: length-test
    explanation: '"It rained" and "The shop is shut" each have a subject and a verb. The others do not say who or what.'
    hints:
      - Find who or what each idea is about.
      - Check whether the words make sense alone.
      - A sentence can be very short.
  - id: q2
    type: gaps
    difficulty: 3
    prompt: Choose the end marks.
    text: When does the course start[?|.] I asked my tutor if she knew[.|?] She told me to ring you[.|?]
    explanation: Only the first sentence asks directly. The second tells you that someone asked.
    hints:
      - Find who or what each idea is about.
      - Check whether the words make sense alone.
      - Telling someone about a question is not asking one.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Which is punctuated correctly?
    options:
      - I knocked, nobody came.: comma-join
      - I sent two emails nobody replied to them.: There are two whole ideas, so they need to be kept apart.
      - I rang twice. Nobody answered.
      - I left a note? Nobody read it.: The first sentence does not ask anything.
    explanation: Each idea makes sense alone, so each is a sentence.
    hints:
      - Find who or what each idea is about.
      - Check whether the words make sense alone.
      - Count the whole ideas.
  - id: quiz1
    type: gaps
    difficulty: 1
    pool: quiz
    prompt: Choose the end mark for each sentence.
    text: Where is the key[?|.] I left it on the desk[.|?]
    explanation: The first asks, and the second tells.
    hints:
      - Find who or what each idea is about.
      - Check whether the words make sense alone.
      - Decide whether they tell or ask.
  - id: quiz2
    type: tap
    difficulty: 2
    pool: quiz
    prompt: Two sentences have run together. Which word should end the first?
    text: The heating is [broken] we have sent for an engineer.
    explanation: '"We" starts a new whole idea.'
    hints:
      - Find who or what each idea is about.
      - Check whether the words make sense alone.
      - Decide whether they tell or ask.
  - id: quiz3
    type: chooseSeveral
    difficulty: 3
    pool: quiz
    prompt: Which two need a question mark?
    options:
      - Could you ring me back
      - I wonder where he is: This tells you what the writer is thinking.
      - She asked for the bill: This reports what she did.
      - Is the office open
    explanation: Only direct questions take a question mark.
    hints:
      - Find who or what each idea is about.
      - Check whether the words make sense alone.
      - Decide whether they tell or ask.
  - id: q4
    type: tap
    difficulty: 1
    prompt: Which two words need a capital letter?
    text: My brother and [i] are moving to [bristol] in the spring.
    explanation: '"I" is always a capital, and Bristol is a place. Seasons stay small.'
    hints:
      - Check one word at a time.
      - Ask whether it names one particular thing.
      - Think about people, places, days, months and languages.
  - id: q5
    type: sort
    difficulty: 2
    prompt: In the middle of a sentence, which words need a capital?
    groups:
      Capital:
        - tuesday
        - english
        - scotland
      No capital:
        - winter
        - nurse
        - hospital
    misconception: important-capital
    explanation: Days, languages and countries are names. Seasons, jobs and general places are not.
    hints:
      - Check one word at a time.
      - Ask whether it names one particular thing.
      - Think about people, places, days, months and languages.
  - id: q6
    type: correct
    difficulty: 3
    marks: 2
    prompt: One capital is missing, and one should not be there.
    text: I saw the [Dentist>dentist] at her surgery in Mill [lane>Lane].
    misconception: important-capital
    explanation: '"The dentist" is a general word. Both words in a street''s name take capitals.'
    hints:
      - Check one word at a time.
      - Ask whether it names one particular thing.
      - Look at the job, and at the whole street name.
  - id: quiz4
    type: tap
    difficulty: 1
    pool: quiz
    prompt: Which word needs a capital letter?
    text: The shop will close for a week in [august] this summer.
    explanation: Months take capitals. Seasons do not.
    hints:
      - Check one word at a time.
      - Ask whether it names one particular thing.
      - Think about people, places, days, months and languages.
  - id: quiz5
    type: correct
    difficulty: 2
    pool: quiz
    marks: 2
    prompt: Put in the two missing capitals.
    text: Next week [i>I] am driving to [cardiff>Cardiff] with my aunt.
    explanation: '"I" and the place name need capitals.'
    hints:
      - Check one word at a time.
      - Ask whether it names one particular thing.
      - Think about people, places, days, months and languages.
  - id: quiz6
    type: correct
    difficulty: 3
    pool: quiz
    marks: 2
    prompt: Correct the capital letters in this sentence.
    text: My [Sister>sister] is learning [french>French] this autumn.
    explanation: '"My sister" is general. A language takes a capital.'
    hints:
      - Check one word at a time.
      - Ask whether it names one particular thing.
      - Think about people, places, days, months and languages.
templates:
  - id: find-the-stop
    type: tap
    difficulty: 2
    pool: practice
    rows: |
      work | line | why
      care | Mr Lee ate his [lunch] he did not want tea. | "He" starts a new whole idea.
      construction | The bricks came [early] they are by the gate. | "They" starts a new whole idea.
      food | The soup is [ready] it needs to go out now. | "It" starts a new whole idea.
      business | The printer has [jammed] I have called for help. | "I" starts a new whole idea.
      retail | We have sold [out] more stock is on its way. | "More stock" starts a new whole idea.
      teaching | The children are [outside] they have their coats on. | "They" starts a new whole idea.
      digital | My screen went [blank] nothing would turn it on. | "Nothing" starts a new whole idea.
      any | I missed the [bus] my sister gave me a lift. | "My sister" starts a new whole idea.
    prompt: This should be two sentences. Which word needs a full stop after it?
    text: $line
    explanation: $why
    hints:
      - Find who or what each idea is about.
      - Check whether the words make sense alone.
      - Look for the place where a second subject starts.
  - id: add-capitals
    type: correct
    difficulty: 2
    pool: practice
    marks: 2
    rows: |
      line | why
      The rota changes on [friday>Friday]. | A day takes a capital.
      Our new branch is in [leeds>Leeds]. | A place name takes a capital.
      The course ends in [july>July]. | A month takes a capital.
      Two of our staff speak [urdu>Urdu]. | A language takes a capital.
    rows2: |
      line2 | why2
      Please tell Mrs [khan>Khan]. | A surname takes a capital.
      Ask me if [i>I] forget to explain. | The word I is always a capital.
      [please>Please] tell the team. | A sentence starts with a capital.
    prompt: Two capital letters are missing. Put them in.
    text: $line $line2
    explanation: $why $why2
    hints:
      - Check one word at a time.
      - Ask whether it names one particular thing.
      - Each sentence has one missing capital.
sealedQuestions:
  - id: s1
    type: tap
    difficulty: 2
    prompt: Where should the first sentence end? Choose the word.
    text: Thank you for your [letter] it arrived this morning.
    explanation: '"It arrived this morning" is a new whole idea.'
    hints:
      - Find who or what each idea is about.
      - Check whether the words make sense alone.
      - Decide whether they tell or ask.
  - id: s2
    type: chooseSeveral
    difficulty: 1
    prompt: Which two are whole sentences?
    options:
      - The man in the blue van.: There is no verb.
      - Prices rose.
      - After a very long day at work.: length-test
      - She is late.
    explanation: Each has a subject and a verb, and makes sense alone.
    hints:
      - Find who or what each idea is about.
      - Check whether the words make sense alone.
      - Decide whether they tell or ask.
  - id: s3
    type: tap
    difficulty: 1
    prompt: Which two words should start with a capital?
    text: We met [anna] at the station on [sunday] morning.
    explanation: A person's name and a day take capitals.
    hints:
      - Check one word at a time.
      - Ask whether it names one particular thing.
      - Think about people, places, days, months and languages.
  - id: s4
    type: correct
    difficulty: 3
    marks: 2
    prompt: Check the capital letters in this note.
    text: The [Bus>bus] to [york>York] leaves at noon.
    explanation: '"Bus" is general. York is a name.'
    hints:
      - Check one word at a time.
      - Ask whether it names one particular thing.
      - Think about people, places, days, months and languages.
  - id: s5
    type: sort
    difficulty: 1
    prompt: Sort these groups of words.
    groups:
      A whole sentence:
        - The van is late.
        - She locked the door.
        - We start at nine.
      Not a whole sentence:
        - Because of the rain.
        - The man in the blue coat.
        - Running for the bus.
    explanation: A sentence has a subject and a verb, and makes sense alone.
  - id: s6
    type: correct
    difficulty: 2
    prompt: Correct the two words that need a capital letter.
    text: My sister starts her [spanish>Spanish] class in [october>October].
    explanation: Languages and months are names, so they take capitals.
