label: Create clear documents
summary: Enter, edit and lay out text, tables and pictures to suit your reader.
builds: [documents, write-clearly]
requires: [files]
related: [images, spreadsheets]
glossary:
  - word: Word processor
    meaning: An app for letters and reports, such as Word or Google Docs.
  - word: Select
    meaning: To mark the text that you want to change.
  - word: Format
    meaning: To change how something looks.
  - word: Alignment
    meaning: Whether text lines up on the left, in the centre or on the right.
  - word: Landscape
    meaning: A page that is wider than it is tall. Portrait is taller than it is wide.
  - word: Alt text
    meaning: A short description of a picture, for people who cannot see it.
  - word: Cursor
    meaning: The flashing line that shows where your typing will go.
  - word: Font
    meaning: The style of the letters.
misconceptions:
  - id: more-is-better
    name: More formatting looks better
    repair: If everything stands out, nothing does. Use one clear font, and highlight only the key facts.
  - id: spaces-layout
    name: Use spaces to line things up
    repair: Spaces shift when the text changes. Use alignment or a table.
  - id: checker-enough
    name: The spell checker finds every mistake
    repair: It can miss a real word in the wrong place, and it cannot check facts. Read the text yourself too.
lessons:
  - id: text
    title: Edit and format text
    askedAs: copy and paste, bold, undo, deleted, get it back, highlight, Word
    blocks:
      - type: explanation
        heading: Select it, then change it
        text: |-
          Type your words first, and make them look good afterwards. To change text, **select** it. Drag over it, or press and hold on a phone.

          **Cut** and **paste** moves text. **Copy** and paste repeats it. **Undo** takes back your last change, so it is safe to try things.

          **Formatting** guides the reader. Use a **heading style** for titles and **bold** for key facts. Use **bullets** for a list, and **numbers** when order matters. To centre a title, use **alignment**, not spaces. Keep to one clear font.

          Run the spell checker, then read it yourself. It can miss a real word in the wrong place, such as "form" for "from".
        plain:
          - Select text before you change it.
          - Cut and paste moves text. Copy and paste repeats it.
          - Undo takes back your last change.
          - Use headings for titles, and bold for key facts.
          - Use bullets for a list. Use numbers for steps.
          - Use alignment to centre text.
          - Use the spell checker, and then read it yourself.
        anotherWay: Formatting is like road signs. A few clear signs get you there. If every wall were covered in bright signs, you would miss the one that mattered.
      - type: diagram
        diagram:
          kind: table
          title: Keyboard shortcuts
          rows:
            - To | Hold Ctrl and press
            - Copy | C
            - Cut | X
            - Paste | V
            - Undo | Z
            - Save | S
        caption: On a Mac, hold Command instead. The same actions are in the menus.
      - type: example
        heading: A notice that people read
        situation: Gwen's notice about closing the shop is one long paragraph. Staff keep missing steps.
        diagram:
          kind: document
          title: Gwen's new notice
          style: notice
          heading: Closing the shop
          text: |-
            Finish by **6 pm**.

            1. Empty the till.

            2. Set the alarm.

            3. Lock the door.
        steps:
          - She adds a heading.
          - She makes the steps a numbered list, because the order matters.
          - She makes only the time bold.
        result: Staff can now follow it quickly.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Select first, and use Undo if it goes wrong.
          - Format to help the reader.
          - Read it yourself after the spell check.
  - id: layout
    title: Lay it out for your reader
    askedAs: bullet points, table, middle of the page, print
    blocks:
      - type: explanation
        heading: Purpose decides the layout
        text: |-
          Ask **who it is for** and **what it must do**. A letter needs a **word processor**. A talk needs **slides**, with a few large words on each. A poster needs a big heading, and what, when and where.

          Use the **Insert** menu to add things. A **table** lines up facts in rows and columns. A **chart** shows a pattern in numbers. For a picture, **text wrapping** lets words flow round it. Add **alt text** for people who cannot see it.

          A page can be tall (**portrait**) or wide (**landscape**). A **footer** repeats at the bottom of each page, and is good for page numbers.

          Send a finished document as a **PDF**, so that its layout stays the same.
        plain:
          - Think who will read it, and why.
          - Use a word processor for letters. Use slides, with few words, for a talk.
          - Use Insert to add a table, chart or picture.
          - Text wrapping puts words round a picture. Alt text describes it.
          - Portrait is tall. Landscape is wide.
          - A footer repeats at the bottom of each page.
          - A PDF keeps the layout the same.
        anotherWay: You speak differently to one friend and to a full room. Layout is how a page changes its voice. A letter talks quietly to one person. A poster calls across the room.
      - type: diagram
        diagram:
          kind: comparison
          title: Three layouts
          columns:
            - heading: Letter
              points: [Address and date, Full paragraphs, Plain font]
            - heading: Poster
              tone: cool
              points:
                - Big heading
                - One picture
                - What, when and where
            - heading: Slide
              tone: good
              points: [One idea, A few short points, Large text]
        caption: Dark text on a plain, light background is easy to read in all three.
      - type: example
        heading: A rota for the wall
        situation: Hamid must show who works on each of seven days.
        steps:
          - He inserts a table, with a column for each day.
          - It is too wide, so he turns the page to landscape.
          - He makes the top row bold, and checks the print preview.
          - He saves a PDF to send to staff.
        result: The rota looks the same on the wall and on every phone.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Choose the layout for the reader and the purpose.
          - Use tables to line things up.
          - Share finished work as a PDF.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each aim to a tool.
    pairs:
      - Move a sentence: Cut and paste
      - Repeat a sentence: Copy and paste
      - Take back a mistake: Undo
      - Make a date stand out: Bold
    explanation: These tools work in nearly every app.
    hints:
      - Think what happens to the first piece of text.
      - Cutting removes it. Copying leaves it.
      - One tool reverses a change.
  - id: q2
    type: sort
    difficulty: 2
    prompt: Which kind of list suits each one?
    groups:
      Numbers: [Steps in a recipe, Directions to a hall]
      Bullets: [Things to pack, Flavours on sale]
    explanation: Use numbers when the order matters.
    hints: [Try changing the order of each list., Ask whether it would still work., Steps must stay in order.]
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: What is the best way to put a title in the middle of the line?
    options:
      - Use centre alignment
      - Press the space bar many times: spaces-layout
      - Make it large enough to fill the line: more-is-better
      - Underline it: That does not move it.
    explanation: Alignment keeps it centred, even if the words change.
    hints: [It should stay in place if you edit it., There is a tool for this., It sets how text lines up.]
  - id: q4
    type: correct
    difficulty: 3
    prompt: The spell checker found nothing. Correct the one wrong word.
    text: The shop is open [form>from] nine until five.
    misconception: checker-enough
    explanation: '"Form" is a real word, so the checker missed it.'
    hints:
      - Read it aloud, slowly.
      - Every word is a real word.
      - Two letters have changed places.
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each tool to what it does.
    pairs:
      - Footer: Repeats at the bottom of each page
      - Alt text: Describes a picture
      - Text wrapping: Makes words flow round a picture
      - Landscape: Makes the page wide
    explanation: Each one solves a different layout problem.
    hints: [Feet are at the bottom., Wrapping goes round something., A view of the land is wide.]
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: You need to show ten products, each with a size and a price. What is best?
    options:
      - One long paragraph: The facts would be hard to compare.
      - A table
      - Lines set out with spaces: spaces-layout
      - A different font for each: more-is-better
    explanation: Rows and columns keep the facts lined up.
    hints:
      - Each product has the same kinds of fact.
      - The reader wants to compare them.
      - Think of rows and columns.
  - id: q7
    type: chooseSeveral
    difficulty: 2
    prompt: What makes a good slide for a talk? Choose all that apply.
    options:
      - Every word that you will say: People cannot read and listen at once.
      - Five different fonts: more-is-better
      - One main idea
      - Large text
    explanation: A slide supports the speaker with a few clear words.
    hints: [Picture someone at the back of the room., They are also listening to you., Less is easier to read.]
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Your finished CV looks right on your laptop, but the lines move on your friend's. What should you send to employers?
    options:
      - A photo of your screen: It is hard to read, and its text cannot be searched.
      - The same file with extra spaces: spaces-layout
      - A PDF of the document
      - A set of presentation slides: A CV is not a talk.
    explanation: A PDF keeps its layout on any device.
    hints: [The layout needs to be fixed in place., The type of file matters., Recall how Hamid sent his rota.]
  - id: z1
    pool: quiz
    type: order
    difficulty: 1
    prompt: Put the steps for moving a sentence in order.
    items: [Select the sentence, Choose Cut, Click in the new place, Choose Paste]
    explanation: Select, cut, choose the place and paste.
    hints:
      - Think who will read it, and why.
      - Choose the tool that was made for the job.
      - Simple and clear is best.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: You delete a paragraph by mistake. What is the quickest fix?
    options:
      - Save: That keeps the mistake.
      - Type it again: That is slow.
      - Copy: There is nothing left to copy.
      - Undo
    explanation: Undo takes back the last change.
    hints:
      - Think who will read it, and why.
      - Choose the tool that was made for the job.
      - Simple and clear is best.
  - id: z3
    pool: quiz
    type: gaps
    difficulty: 2
    prompt: Complete the sentences.
    text: A wide table fits best on a [landscape|portrait] page. Page numbers go in the [footer|alt text|title].
    explanation: Landscape is wide. A footer repeats on every page.
    hints:
      - Think who will read it, and why.
      - Choose the tool that was made for the job.
      - Simple and clear is best.
  - id: z4
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Which choice makes this poster harder to read?
    text: '[The words are yellow on white.] The heading is in large letters across the top. The date and time are in bold type. There is one picture.'
    explanation: Text needs to be much darker or lighter than its background.
    hints:
      - Think who will read it, and why.
      - Choose the tool that was made for the job.
      - Simple and clear is best.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What must a poster for a coffee morning show? Choose all that apply.
    options:
      - What the event is
      - When it is
      - The club's full history: A poster needs few words.
      - Where it is
    explanation: Give the facts that people need in order to come.
    hints:
      - Think who will read it, and why.
      - Choose the tool that was made for the job.
      - Simple and clear is best.
  - id: z6
    pool: quiz
    type: correct
    difficulty: 2
    prompt: Correct the one word that a spell checker would miss.
    text: Please bring your [on>own] lunch.
    explanation: '"On" is a real word, but the sentence needs "own".'
    hints:
      - Think who will read it, and why.
      - Choose the tool that was made for the job.
      - Simple and clear is best.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which kind of app is best for writing a letter?
    options:
      - A word processor
      - A spreadsheet: That is for numbers.
      - A presentation app: That is for slides.
      - A photo editor: That is for pictures.
    explanation: A word processor is made for pages of text.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: Why would you add alt text to a picture?
    options:
      - To make its file smaller: It does not change the size.
      - To describe it to people who cannot see it
      - To stop people from copying it: It gives no protection.
      - To put a border round it: That is a different tool.
    explanation: A screen reader speaks the alt text.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Which format best suits instructions that must be followed in order?
    options:
      - A list with bullets: Bullets do not show order.
      - All bold capitals: more-is-better
      - A numbered list
      - A footer: That is for page details.
    explanation: Numbers show what comes next.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each shortcut to its action.
    pairs:
      - Ctrl and C: Copy
      - Ctrl and V: Paste
      - Ctrl and X: Cut
      - Ctrl and Z: Undo
    explanation: These work in most apps.
    hints:
      - Think who will read it, and why.
      - Choose the tool that was made for the job.
      - Simple and clear is best.
  - id: s2
    type: match
    difficulty: 2
    prompt: Match each job to the best layout.
    pairs:
      - Complain to a landlord: Letter
      - Advertise a fair in a window: Poster
      - Support a talk: Slides
      - List shifts by day and name: Table
    explanation: The purpose decides the layout.
    hints:
      - Think who will read it, and why.
      - Choose the tool that was made for the job.
      - Simple and clear is best.
  - id: s3
    type: sort
    difficulty: 2
    prompt: Does each choice help the reader?
    groups:
      Helps: [Clear headings, One font, Bold for the deadline]
      Does not help: [Everything in bold, Text over a busy photo, Columns made with spaces]
    explanation: Use a little formatting, for a reason.
    hints:
      - Think who will read it, and why.
      - Choose the tool that was made for the job.
      - Simple and clear is best.
  - id: s4
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: Before you format text, [select|print|delete] it. A tall page is [portrait|landscape|wrapped]. To add a table, use the [Insert|Undo|Save] menu.
    explanation: These are the same in most word processors.
    hints:
      - Think who will read it, and why.
      - Choose the tool that was made for the job.
      - Simple and clear is best.
  - id: s5
    type: correct
    difficulty: 3
    prompt: Correct the two words that a spell checker would miss.
    text: Thank you for [you>your] letter. I will reply next [weak>week].
    explanation: Both are real words in the wrong place.
    hints:
      - Think who will read it, and why.
      - Choose the tool that was made for the job.
      - Simple and clear is best.
  - id: s6
    type: chooseSeveral
    difficulty: 2
    prompt: What should you do before you send a finished leaflet? Choose all that apply.
    options:
      - Rely only on the spell checker: checker-enough
      - Save it as a PDF
      - Look at the preview
      - Read it through
    explanation: Check the words and the layout, then fix the layout in place.
    hints:
      - Think who will read it, and why.
      - Choose the tool that was made for the job.
      - Simple and clear is best.
