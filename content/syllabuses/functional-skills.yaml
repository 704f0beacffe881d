functional-maths-entry-2:
  follows: 'Functional Skills subject content: mathematics'
  serves:
    - { level: entry, title: Functional Skills Math(s|ematics) \(Entry 2\) }
  modules:
    Numbers to 200:
      Counting and ordering: Count up to 100 items | Read and compare numbers up to 200 | Even numbers end in 0, 2, 4, 6 or 8
      Adding and taking away: Line up tens and ones | Round to the nearest ten to check
      Times tables and sharing: Learn the tables up to 12 times 12 | What is left after sharing is the remainder
      Simple fractions and decimals: A half is one of two equal parts | A quarter is one of four | One tenth is written 0.1
    Everyday measures and information:
      Pounds and pence: There are 100 pence in a pound | Write the £ sign or p with each amount
      Dates and clocks: A day has 24 hours | Read hours, half hours and quarter hours
      Measuring things: Length uses metres and weight uses grams | Liquids use litres | Read a scale to the nearest labelled mark
      Shapes and positions: Count sides, corners, edges and faces | Use words such as between, inside and below
      Lists and bar charts: Read the title and labels first | A taller bar shows a larger number

functional-maths-entry-3:
  follows: 'Functional Skills subject content: mathematics'
  serves:
    - { level: entry, title: Functional Skills Math(s|ematics) \(Entry 3\) }
  modules:
    Numbers to 1,000:
      Place value and rounding: Three digits show hundreds, tens and ones | Round to the nearest 10 or 100 | Use rounding to check
      Adding and subtracting to 1,000: Line up the columns | Start with the ones | Add to check a subtraction
      Multiplying and dividing: Split a number into tens and ones | Division undoes multiplication | Decide what a remainder means
      Fractions of a whole: The bottom number counts the equal parts | The top says how many you have | Two quarters equal one half
      Decimals and patterns: Two decimal places show hundredths | Find the step in a sequence | Use it to get the next number
    Measures, shape and data:
      Money: Write pence with two decimal places | Change is what you paid less the cost | Round to the nearest £1 or 10p
      Telling the time: Morning times are am | Times after midday are pm | On a 24-hour clock, 3 pm is 15:00
      Length, weight and capacity: A metre is 100 centimetres | A kilogram is 1,000 grams | A litre is 1,000 millilitres
      Shapes and directions: A right angle is a quarter turn | A line of symmetry gives matching halves | A compass has eight main points
      Tables and graphs: Tally marks go in fives | Check the scale before reading a graph | Give your chart a title and labels

functional-maths-1:
  follows: 'Functional Skills subject content: mathematics'
  serves:
    - { level: 1, title: Functional Skills Math(s|ematics) }
  modules:
    Using numbers:
      Large and negative numbers: Read and order numbers up to a million | Negative numbers are below zero | Multiplying by 10 moves digits one place left
      Order of operations and formulae: Work out brackets first | To square a number, multiply it by itself | Follow a word formula step by step
      Fractions and mixed numbers: Compare with a common denominator | For a fraction of an amount, divide by the bottom | Then multiply by the top
      Decimals and estimating: Line up decimal points | Round up when the next digit is 5 or more | Estimate to check
      Simple percentages: Per cent means out of 100 | Divide by 10 to find 10% | Add an increase or take off a discount
      Simple ratio and proportion: A ratio compares parts | Find one part first | Scale every amount equally
    Measures and shape:
      Converting units: Kilo means a thousand | Multiply to change to a smaller unit | An hour is 60 minutes
      Area, perimeter and volume: Perimeter is the distance round | A rectangle’s area is length times width | A cuboid’s volume also multiplies by height
      Plans, nets and angles: A scale links a drawing to real size | A net folds into a solid | A full turn is 360°
    Data and chance:
      Drawing charts: Group data into equal classes | Label axes and use an even scale | A pie chart shows shares
      Mean and range: The mean is the total over the count | The range is largest less smallest
      Simple probability: Probability runs from 0 to 1 | With equal chances, divide wanted outcomes by all outcomes

functional-maths-2:
  follows: 'Functional Skills subject content: mathematics'
  serves:
    - { level: 2, title: Functional Skills Math(s|ematics) }
  modules:
    Number problems:
      Numbers of any size: Order positive and negative numbers | Do brackets and powers first | Check by estimating
      Calculating with fractions and decimals: Add fractions with a common denominator | Divide top by bottom for a decimal | Work to three decimal places
      Percentage change: Divide the change by the original | Use a multiplier for a rise or fall | Divide by it to find the original
      Ratio and inverse proportion: Add the parts to share an amount | In direct proportion both amounts double | In inverse proportion one doubles as the other halves
      Using formulae: Replace letters with values | Follow the order of operations | Give the unit
    Measure problems:
      Interest, tax and budgets: Compound interest is paid on earlier interest | Tax is a percentage of an amount | A budget compares income and spending
      Conversions and rates: Use a factor or graph for imperial units | Speed is distance over time | Density is mass over volume
      Circles, areas and solids: A circle’s area is πr² | Split a compound shape into simple ones | A cylinder’s volume is its end area times its length
      Scale drawings and coordinates: Multiply by the scale for real length | Plans look from above and elevations from the side | Give x before y
    Data problems:
      Comparing averages: The median is the middle value | The mode is the commonest | Use midpoints for a grouped mean
      Probability of combined events: List outcomes in a table or tree | Multiply for two independent events | Give a fraction, decimal or percentage
      Scatter diagrams: Plot each pair as a point | Correlation is positive, negative or absent | A line of best fit gives estimates

functional-english-entry-2:
  follows: 'Functional Skills subject content: English'
  serves:
    - { level: entry, title: Functional Skills English \(Entry 2\) }
  modules:
    Talking and reading:
      Listening to short explanations: Listen for the main point | Pick out details such as times
      Asking and answering: Ask clear questions | Say how you feel and what you think
      Reading common words: Sound out the letters | Use first letters to find a word in a dictionary
      Reading short texts: Find who, what and when | Use pictures and captions to help
    First writing:
      Capital letters and end marks: Names start with a capital letter | End with a full stop, question mark or exclamation mark
      Spelling and plurals: Most plurals add s | Practise words that are not spelt as they sound
      Filling in a form: Read each label | Write your name, address and date of birth clearly
      Joining sentences: Join ideas with and, or and but | Add adjectives to describe things

functional-english-entry-3:
  follows: 'Functional Skills subject content: English'
  serves:
    - { level: entry, title: Functional Skills English \(Entry 3\) }
  modules:
    Discussing and reading:
      Listening and responding: Pick out the information that you need | Answer the question asked | Speak clearly
      Joining a discussion: Take turns | Keep to the topic | Respect other views
      Main points and purpose: A text may inform, instruct or persuade | Find the main point of each part | Use headings to find things
      Working out words: Read the rest of the sentence | Use a dictionary | Order words by their first three letters
    Writing clearly:
      Sentences and tense: Start with a capital and finish with an end mark | Make the verb match its subject | Keep the tense the same
      Everyday spelling: Some plurals are irregular | A prefix changes a word’s meaning | Some words sound alike but are spelt differently
      Writing in order: Put ideas in a sensible order | Group them in paragraphs | Use commas in a list
      Layout for a task: Letters and emails need a greeting and an ending | Headings and bullets help readers | Include every detail asked for

functional-english-1:
  follows: 'Functional Skills subject content: English'
  serves:
    - { level: 1, title: Functional Skills English }
  modules:
    Reading straightforward texts:
      Main points and details: Skim for the general idea | Scan for a detail | Use headings and images
      Fact and opinion: A fact can be checked | An opinion is a view | Texts often mix them
      Language and purpose: Words change with audience and purpose | Formal writing avoids slang | Context helps with specialist words
      Comparing two texts: Find what they agree on | Find where they differ | Give evidence from both
    Writing and speaking at level 1:
      Punctuation: Mark the end of each sentence | Commas separate items | An apostrophe can show belonging
      Grammar and spelling: Keep tenses consistent | Match subject and verb | Check words that you often use
      Letters, emails and articles: Use the right layout | Give enough detail for the reader | Write in paragraphs with some complex sentences
      Giving a short talk: Put points in order | Suit your words to the listeners | Answer questions
      Taking part in discussions: Ask relevant questions | Let others have their turn | Interrupt politely

functional-english-2:
  follows: 'Functional Skills subject content: English'
  serves:
    - { level: 2, title: Functional Skills English }
  modules:
    Reading complex texts:
      Reading for detail and inference: Decide whether you need the gist or the detail | Work out what is implied | Use features such as footnotes
      Following an argument: Find the claim and its reasons | Tell fact from opinion | Notice bias and what is left out
      Style and tone: Identify the writer’s voice | Notice persuasive devices | Judge how formal it is
      Comparing views: Compare ideas across texts | Compare how they are put | Quote from each
    Writing and speaking at level 2:
      Accurate punctuation: A colon introduces a list or explanation | Apostrophes show belonging or missing letters | Quotation marks enclose exact words
      Accurate grammar and spelling: Use modal verbs for possibility and duty | Keep agreement and tense correct | Proofread specialist words
      Reports, letters and articles: Choose the format for the task | Suit the tone to the reader | Be clear and concise
      Organising longer writing: Give each paragraph one idea | Link paragraphs with signposts | Use complex sentences accurately
      Presenting and persuading: Support opinions with evidence | Adapt to your audience | Respond to questions
      Moving a discussion forward: Build on what others say | Ask useful questions | Steer it back to the topic

functional-digital-1:
  follows: Digital Functional Skills subject content
  serves:
    - { level: 1, title: Functional Skills Digital|Essential Digital Skills.* }
  modules:
    Devices and content:
      Managing a device: Keep software up to date | Change settings to suit you | Use help pages to solve problems
      Searching online: Choose precise search words | Check who published a page | Check its date
      Storing files: Use folders and clear names | Cloud storage works across devices | A gigabyte is about 1,000 megabytes
      Creating documents: Format for your audience | Crop and resize images | Respect copyright
      Working with spreadsheets: A formula starts with an equals sign | Sort and filter data | Show results in a chart
    Life online:
      Communicating online: Choose email, message or video to suit the task | Use a suitable tone | What you do leaves a digital footprint
      Online forms and buying: Check details before sending | Compare sellers and prices | Watch for scams
      Staying safe online: Use strong passwords and a second check | Back up your files | Take breaks from the screen
