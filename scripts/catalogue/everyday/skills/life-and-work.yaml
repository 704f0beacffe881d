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

Volunteering:
  Find a volunteer role: Match your interests and time to what a local group needs.
  Know a volunteer's rights and duties: Say what you can expect, and what is expected of you.
  Carry out volunteer tasks: Follow instructions, work safely and ask for help.
  Reflect on your volunteering: Record what you did, what you learned and who it helped.
