# Skills in our own words (AI-written), by module heading, as `name: description`.

Reading:
  Read signs and short messages: Understand the words and symbols on labels, notices, forms and texts.
  Find information in a text: Use headings, lists and key words to go straight to the fact you need.
  Pick out the main point: Say what a text is mostly about, and why it was written.
  Work out new words: Use sounds, word parts, the rest of the sentence or a dictionary to find a meaning.
  Follow written instructions: Read steps in order and do what each one says.
Writing:
  Write clear sentences: Put one whole idea in each sentence, with the words in the right order.
  Use punctuation: Show where ideas start and stop with capital letters, full stops, commas and question marks.
  Spell everyday words: Learn common spelling patterns, and check the words you often get wrong.
  Fill in forms: Give the right details in the right boxes, on paper and online.
  Write messages and emails: Plan what to say, choose a tone that suits the reader and check it before you send it.
Speaking and listening:
  Listen for key details: Catch the names, times, numbers and actions in what someone says.
  Ask and answer questions: Ask for what you need, and reply with enough detail to help.
  Explain something clearly: Give facts or steps in an order that the listener can follow.
  Give your opinion: Say what you think politely, and give a reason.
  Take part in a discussion: Take turns, keep to the subject and respond to what others say.
Whole numbers:
  Read and compare numbers: Use place value to say, write and order whole numbers.
  Add and subtract: Find totals and differences in your head, on paper and with a calculator.
  Multiply and divide: Use times tables and written methods to scale up and share out.
  Round and estimate: Use simpler numbers to check that an answer makes sense.
  Solve number problems: Decide which calculation an everyday question needs, then do it.
Parts of a whole:
  Use simple fractions: Find halves, quarters and other equal parts of shapes and amounts.
  Use decimals: Read, order and calculate with tenths and hundredths.
  Find a percentage: Work out a part of an amount, such as a discount, as a number out of 100.
  Compare fractions and decimals: Change between fractions, decimals and percentages to see which is larger.
  Share in a ratio: Split or scale amounts while keeping them in the same proportion.
Measures and shape:
  Calculate with money: Add up prices, work out change and compare costs.
  Tell and plan time: Read clocks, calendars and timetables, and work out how long things take.
  Measure length, weight and capacity: Choose the right tool and unit, and read its scale.
  Describe shapes and position: Name flat and solid shapes, and give directions using turns and angles.
  Find perimeter and area: Work out the distance round a simple shape and the space inside it.
Handling data:
  Read lists and tables: Find and compare facts that are set out in rows and columns.
  Collect and sort data: Count things with a tally and put them into groups.
  Read and draw charts: Show numbers in a bar chart or line graph with a title and labels.
  Find an average: Work out the mean and range of a small set of numbers.
  Judge how likely something is: Describe a chance in words or as a simple fraction.
Using devices:
  Set up a phone or computer: Sign in, change settings and open the apps that you need.
  Create and edit documents: Type, lay out and correct text, and add a picture or a table.
  Save and find files: Name files, keep them in folders and back them up.
  Fix simple device problems: Read an error message, try the usual fixes and know when to ask for help.
Being online:
  Search the web: Choose good search words and judge whether a page can be trusted.
  Use email and video calls: Send messages with attachments and join a call.
  Use online services: Fill in forms, book and pay on official websites.
  Stay safe online: Use strong passwords, spot scams and control what you share.
Finding work:
  Know your strengths: List what you are good at, with an example of each.
  Search for jobs: Find vacancies and check that they suit your skills, hours and travel.
  Write a CV and application: Show an employer how your experience fits what they ask for.
  Prepare for an interview: Research the employer and practise answers that use real examples.
Doing well at work:
  Be reliable at work: Arrive on time, follow instructions and say early if there is a problem.
  Work in a team: Agree who does what, do your part and help others.
  Solve everyday problems: Say what is wrong, think of options, try one and check the result.
  Know your rights at work: Understand your contract, pay, breaks and right to fair treatment.
Personal development:
  Set a personal goal: Choose something that matters to you and break it into small steps.
  Organise your time: Plan a day or a week so that the important things get done.
  Build your confidence: Notice your progress and try new things one step at a time.
  Learn from feedback: Look at what went well and choose one thing to change.
Wellbeing and relationships:
  Keep a healthy routine: Look after your sleep, food, exercise and personal care.
  Manage stress: Notice your own warning signs and use ways of calming down that work for you.
  Build healthy relationships: Show respect, set boundaries and sort out disagreements safely.
  Ask for support: Know who can help with health, money or safety, and how to contact them.
Living independently:
  Look after your home: Clean, do laundry and keep your home safe.
  Make simple meals: Shop for, store and cook everyday food safely.
  Travel on your own: Plan a journey, pay for it and know what to do if it goes wrong.
  Use local services: Find and use places such as the doctor, the library and the bank.
Managing your money:
  Make a personal budget: List the money that comes in and goes out, and plan for bills.
  Use a bank account: Pay, save and check your statements safely.
  Read a payslip: See how tax and other deductions turn gross pay into take-home pay.
  Compare ways to borrow: Use interest and total cost to judge a loan or a credit card.
  Get help with debt: Put the most important bills first and find free advice.
Understanding another language:
  Build your vocabulary: Learn and review the words that you need for familiar topics.
  Understand spoken language: Listen for the main idea first and then for details.
  Read in another language: Use words you know and the context to follow a text.
  Use grammar patterns: Put words in the right order and form to talk about past, present and future.
Using another language:
  Pronounce words clearly: Copy the sounds, stress and rhythm of fluent speakers.
  Hold a conversation: Ask, answer and keep going when you do not know a word.
  Write in another language: Write messages and short pieces that give facts and opinions.
  Translate short passages: Carry the meaning of a text into English and back.
Playing music:
  Build musical technique: Use scales and exercises to improve your control and tone.
  Keep time and rhythm: Hold a steady pulse and play or sing rhythms accurately.
  Prepare pieces to perform: Practise hard passages slowly, then join them into a whole piece.
  Perform music with expression: Use dynamics and phrasing to show the style and mood.
Reading and hearing music:
  Read music notation: Name the notes, rests and signs on a stave.
  Know keys and scales: Recognise key signatures and build major and minor scales.
  Recognise intervals and chords: Name the distance between notes and the chords that they make.
  Train your musical ear: Hear a rhythm or tune and clap, sing or describe it.
  Read music at sight: Look through a new piece quickly and perform it without stopping.
Dance technique:
  Warm up for dance: Prepare your body and cool down in ways that prevent injury.
  Control posture and balance: Keep your body aligned while you hold a position and move.
  Dance set steps: Perform the steps of your style accurately on both sides.
  Move in time with music: Match your movement to the beat, speed and phrasing.
Acting and speaking:
  Use your voice on stage: Control breath, volume and pace so that every word is heard.
  Interpret a script or poem: Work out the meaning, mood and setting of a text.
  Create a character: Use voice, face and movement to show who someone is and what they want.
  Improvise a scene: Accept ideas from others and build on them without a script.
Performing:
  Rehearse well: Plan your practice, take notes from a teacher and act on them.
  Perform from memory: Learn words or moves in sections until you can recall them under pressure.
  Engage an audience: Use focus, energy and the space to hold attention.
  Review a performance: Say what worked and what you will change next time.
Doing a project:
  Choose a research question: Narrow an interest down to a question that you can answer in the time.
  Find and judge sources: Search for evidence and check who made it, when and why.
  Take notes and give references: Record ideas in your own words and say where each came from.
  Structure a long piece of writing: Lead the reader from question to evidence to conclusion.
  Present your findings: Explain what you found to an audience and answer questions.
