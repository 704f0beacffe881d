label: Write for a form, audience and purpose
summary: Read a task closely, write to explain or instruct, and turn someone else's information into a new text.
requires: [functional-english/documents]
related: [argument, functional-english/persuasive-writing, functional-english-1/formats]
builds: [write-clearly, technical-writing]
glossary:
  - word: form
    meaning: The kind of text, such as an article, letter, speech, leaflet or essay.
  - word: audience
    meaning: The people who will read or hear it.
  - word: purpose
    meaning: What the text is meant to do.
  - word: register
    meaning: How formal or informal the language is.
misconceptions:
  - id: layout
    name: Drawing the layout
    repair: Columns and pictures earn no marks. The form shows in how you speak to the reader.
  - id: register
    name: Using the wrong voice for the reader
    repair: That voice suits a different reader. Picture the person named in the task.
  - id: copying
    name: Copying the information
    repair: Copied notes were written for someone else. Choose what your reader needs, and put it in your own words.
  - id: distort
    name: Changing the facts
    repair: You can change the wording, but the facts must stay the same.
lessons:
  - id: task
    title: Read the task
    askedAs: letter, speech, article, layout, addresses, write a speech
    blocks:
      - type: explanation
        heading: Form, audience, purpose
        text: |-
          The non-fiction task often gives a statement, and then an instruction. Underline three things in it: the **form**, the **audience** and the **purpose**.

          You know letters and articles already. You may also be asked for these:

          - A **speech** greets its listeners, speaks to them as "you" and ends on a line to remember.
          - A **leaflet** has a title and subheadings. In the exam, still write full paragraphs.
          - An **essay** has an introduction, linked points and a conclusion. It is calm and formal.

          Do not draw columns or pictures. Show the form through your voice. Choose a **register** that suits the audience, and keep it to the end.
        plain:
          - Find what kind of text to write.
          - Find who it is for.
          - Find what it must do.
          - Choose how formal to be, and stay that way.
          - Do not draw pictures or columns.
        anotherWay: You would tell your friend, your manager and a child about the same accident in three different ways. You already change your voice for your listener. The task just tells you who is listening.
      - type: diagram
        diagram:
          kind: table
          title: One view in four forms
          rows:
            - Form | Opening
            - Letter | Dear Councillor Shah, I am writing about our buses.
            - 'Article | Still Waiting: Why Our Town Needs Buses'
            - Speech | Good evening. How many of you had to walk here?
            - Essay | Public transport is often seen as a cost.
        caption: Each opening shows its form at once.
      - type: example
        heading: Take a task apart
        situation: 'The task says: *"Sport is a waste of money." Write a speech for a council meeting, in which you argue your point of view.*'
        steps:
          - The form is a speech, so Gemma will greet the room and speak to it.
          - The audience is councillors. She will be formal, and talk about costs.
          - The purpose is to argue, so she needs one clear view.
        result: 'She begins: Councillors, thank you for hearing me. I have come to show you a bargain.'
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Underline the form, audience and purpose.
          - Show the form through your voice.
          - Keep one register.
  - id: explain
    title: Explain, instruct and reuse information
    askedAs: guide, leaflet, advice
    blocks:
      - type: explanation
        heading: Give readers what they need
        text: |-
          Different purposes need different writing.

          To **instruct**, give commands in order, one step at a time. Put any warning before its step.

          To **explain**, say how or why. Use "because", "so" and an example.

          To **argue**, take a side and give reasons.

          Sometimes you work from **someone else's information**, such as notes, figures or a message that you must answer.

          - **Select** what your reader needs.
          - **Reorder** it, with the most important thing first.
          - **Reword** it for your form and audience.

          Keep the facts exact, and say where they came from. If you reply to someone, deal with each point that they raised.
        plain:
          - Instructions give steps in order.
          - Explanations say how or why.
          - When you use notes, choose only what your reader needs.
          - Put it in your own words.
          - Do not change the facts.
        anotherWay: Notes are ingredients. You do not tip the shopping bag onto a guest's plate. You choose what suits them, prepare it and serve it in a sensible order.
      - type: diagram
        diagram:
          kind: steps
          title: From notes to a new text
          steps:
            - label: Select
              detail: What does this reader need?
            - label: Reorder
              detail: What matters most to them?
            - label: Reword
              detail: How would you say it to them?
            - label: Check
              detail: Are the facts still true?
        caption: The wording changes. The facts do not.
      - type: example
        heading: Turn notes into a leaflet
        situation: 'Ade must tell residents about a change. The council''s notes say: *Contract ref. 88B. Collections move Mon to Thu from 3 May. Reason: fewer lorries on school run.*'
        steps:
          - He drops the contract number. Residents do not need it.
          - 'He leads with what they must do: From 3 May, put your bin out on Thursday.'
          - 'He explains why: This means fewer lorries on the road as children walk to school.'
        result: The leaflet instructs and explains, in words that suit its readers.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Match the writing to its purpose.
          - Select, reorder and reword.
          - Keep the facts exact.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: 'The task is: "Write a leaflet for new parents, advising them about sleep." Match each part.'
    pairs:
      - A leaflet: Form
      - New parents: Audience
      - To advise: Purpose
      - Sleep: Topic
    explanation: These four things decide what you write, and how you sound.
    hints:
      - Find the kind of text, its reader and its job.
      - Picture one real person reading or hearing it.
      - The audience is always people.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: Which opening best suits a speech to new students?
    options:
      - Dear Sir or Madam, I am writing with regard to the college.: That opens a formal letter.
      - All persons must hereby attend.: register
      - Good morning. A year ago, I was sitting where you are now.
      - This essay will examine enrolment.: That opens an essay, and ignores the listeners.
    explanation: It greets the room, and makes a link with the people in it.
    hints:
      - Find the kind of text, its reader and its job.
      - Picture one real person reading or hearing it.
      - Which could you say aloud to a room of nervous people?
  - id: q3
    type: tap
    difficulty: 2
    prompt: This is a letter to an MP. Tap the sentence where the register slips.
    text: I am writing about the closure of our surgery. Many patients now travel nine miles. [It's a total joke, to be honest, mate.] I urge you to raise this with the minister.
    misconception: register
    explanation: The feeling is fair, but the wording belongs in a chat. "This is unacceptable" would fit.
    hints:
      - Find the kind of text, its reader and its job.
      - Picture one real person reading or hearing it.
      - Which sentence would you say only to a friend?
  - id: q4
    type: chooseSeveral
    difficulty: 3
    prompt: You must write an article for a staff magazine. Which choices would help?
    options:
      - Ending with "Yours faithfully": That ends a formal letter.
      - Examples from the readers' working day
      - A headline that hints at your view
      - Two ruled columns and a box for a photo: layout
      - A lively voice in Standard English
    explanation: An article shows its form through a headline, a voice and a sense of its readers.
    hints:
      - Find the kind of text, its reader and its job.
      - Picture one real person reading or hearing it.
      - The examiner marks your words, and not the look of the page.
  - id: q5
    type: sort
    difficulty: 1
    prompt: Sort these sentences by purpose.
    groups:
      Instruct:
        - Press the green button.
        - Next, sign the form.
      Explain:
        - Bread rises because yeast makes gas.
        - Ice floats, as it is less dense than water.
      Argue:
        - Parking should be free.
        - We must save this park.
    explanation: Instructions command. Explanations give causes. Arguments take a side.
    hints:
      - Does it give an order, a cause or an opinion?
      - A command starts with its verb.
      - '"Should" and "must" often signal a view.'
  - id: q6
    type: order
    difficulty: 2
    prompt: Put these instructions in a helpful order.
    items:
      - Before you start, make sure that you have your library card.
      - First, scan the card.
      - Then place your books on the shelf under the screen.
      - Finally, take your receipt.
    explanation: What the reader needs comes before the steps. Time words then guide them through.
    hints:
      - Ask what the reader needs to know or do.
      - The wording can change, but the facts cannot.
      - Look at the first word of each.
  - id: q7
    type: chooseOne
    difficulty: 2
    prompt: 'Your notes say: "Staff survey: 52 of 100 want later start." Which sentence uses this well in an article?'
    options:
      - 'Staff survey: 52 of 100 want later start.': copying
      - Almost everyone is demanding a later start.: distort
      - Half of the staff are always late.: distort
      - Just over half of the staff surveyed would like a later start.
    explanation: It is reworded for a reader, it names the source and it is still true.
    hints:
      - Ask what the reader needs to know or do.
      - The wording can change, but the facts cannot.
      - Check each sentence against the number.
  - id: q8
    type: chooseSeveral
    difficulty: 3
    prompt: You are writing a notice for swimmers from these notes. Which facts do they need?
    diagram:
      kind: document
      title: Extract
      style: article
      text: Pool shut 4 to 8 March. New filter is model XR7. Passes valid at Eastfield pool meanwhile. Invoice sent to finance. Lessons restart 11 March.
    options:
      - Where else they can swim
      - When lessons begin again
      - The dates of the closure
      - Where the invoice went: That matters to the office, and not to swimmers.
      - The model of the filter: copying
    explanation: Select the facts that change what your reader will do.
    hints:
      - Ask what the reader needs to know or do.
      - The wording can change, but the facts cannot.
      - Imagine that you swim there every week.
  - id: quiz1
    type: tap
    difficulty: 1
    pool: quiz
    prompt: Tap the one word that gives the form.
    text: Write a [speech] for local employers, persuading them to take on apprentices.
    explanation: The form is the kind of text.
    hints:
      - Find the form, the audience and the purpose.
      - Picture one real reader.
      - Ask what that reader needs.
  - id: quiz2
    type: match
    difficulty: 1
    pool: quiz
    prompt: Match each ending to its form.
    pairs:
      - Yours sincerely, Ana Reid: Letter
      - Thank you for listening.: Speech
      - On balance, therefore, the case is strong.: Essay
    explanation: Each form closes in its own way.
    hints:
      - Find the form, the audience and the purpose.
      - Picture one real reader.
      - Ask what that reader needs.
  - id: quiz3
    type: tap
    difficulty: 2
    pool: quiz
    prompt: This is a leaflet for young children. Tap the sentence where the register slips.
    text: '[Inadequate oral hygiene precipitates decay.] Your teeth work hard all day. Give them all a good brush before you go to bed. Ask a grown-up to help.'
    explanation: It is far too formal for a child.
    hints:
      - Find the form, the audience and the purpose.
      - Picture one real reader.
      - Ask what that reader needs.
  - id: quiz4
    type: chooseOne
    difficulty: 2
    pool: quiz
    prompt: 'Your notes say: "Bus fare up from £2 to £2.20." Which sentence reports this truthfully?'
    options:
      - Passengers must find an extra £2.20 a trip.: distort
      - Each trip will cost 20p more.
      - Fares are about to double.: distort
    explanation: The wording is new, and the fact is the same.
    hints:
      - Find the form, the audience and the purpose.
      - Picture one real reader.
      - Ask what that reader needs.
  - id: quiz5
    type: chooseSeveral
    difficulty: 2
    pool: quiz
    prompt: What makes instructions easy to follow?
    options:
      - Several steps in one long sentence: The reader will lose their place.
      - A warning before the step that needs it
      - Steps in the order that they are done
      - A decorated border: layout
    explanation: The reader acts as they read, so order matters.
    hints:
      - Find the form, the audience and the purpose.
      - Picture one real reader.
      - Ask what that reader needs.
  - id: quiz6
    type: gaps
    difficulty: 3
    pool: quiz
    prompt: A customer writes that her order was late and that nobody rang her. Complete a formal reply.
    text: I am sorry that your order was late. This happened [because|although|unless] our van broke down. You are also right that we [should have telephoned|sell good products|were dead busy]. In future, we will [contact you at once|give you a bell|see how it goes].
    explanation: The reply explains, answers both points and keeps one register.
    hints:
      - Find the form, the audience and the purpose.
      - Picture one real reader.
      - Ask what that reader needs.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: 'The task is: "Write a letter to your manager, explaining a delay." Match each part.'
    pairs:
      - A letter: Form
      - Your manager: Audience
      - To explain: Purpose
    explanation: Find all three before you plan.
    hints:
      - Find the form, the audience and the purpose.
      - Picture one real reader.
      - Ask what that reader needs.
  - id: s2
    type: sort
    difficulty: 2
    prompt: Sort these sentences by purpose.
    groups:
      Instruct:
        - Fold along the line.
        - Enter your code.
      Explain:
        - It sticks because the wood swells.
        - Prices rose, so sales fell.
    explanation: Instructions command. Explanations give causes.
    hints:
      - Find the form, the audience and the purpose.
      - Picture one real reader.
      - Ask what that reader needs.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: 'Your notes say: "3 of 12 lifts faulty." Which sentence reports this truthfully?'
    options:
      - Twelve of the lifts have now broken down.: distort
      - Most of the lifts have faults.: distort
      - A quarter of the lifts have faults.
    explanation: Three out of twelve is a quarter.
    hints:
      - Find the form, the audience and the purpose.
      - Picture one real reader.
      - Ask what that reader needs.
  - id: s4
    type: chooseSeveral
    difficulty: 3
    prompt: Which choices suit a speech to school governors?
    options:
      - Speaking to them as "you"
      - Your address at the top: That belongs in a letter.
      - Plenty of slang: register
      - A polite greeting
    explanation: A formal speech addresses its listeners with respect.
    hints:
      - Find the form, the audience and the purpose.
      - Picture one real reader.
      - Ask what that reader needs.
