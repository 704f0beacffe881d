label: Find information that you can trust
summary: Search with good keywords, narrow the results and judge whether a page is reliable.
builds: [research, weigh-evidence, use-computer]
related: [devices, buying]
glossary:
  - word: Browser
    meaning: An app for viewing websites.
  - word: Search engine
    meaning: A service that finds web pages, such as Google or Bing.
  - word: Keyword
    meaning: An important word that you search for.
  - word: Sponsored
    meaning: Paid for. A sponsored result is an advert.
  - word: Relevant
    meaning: About the thing that you need.
  - word: Reliable
    meaning: Able to be trusted.
  - word: Biased
    meaning: Favouring one side.
  - word: URL
    meaning: The address of a web page, such as www.gov.uk.
  - word: Hyperlink
    meaning: Words or a picture that you press to open another page. Also called a link.
  - word: Tab
    meaning: One of several pages that are open in the same browser window.
  - word: Bookmark
    meaning: A saved link to a page, so that you can find it again.
misconceptions:
  - id: top-is-best
    name: The top result is the best
    repair: Results are ranked by a computer, and the first ones may be adverts. Check who wrote each page.
  - id: looks-true
    name: It sounds sure, so it is true
    repair: Confident words and many shares are not evidence. Check the source, and compare it with another.
lessons:
  - id: search
    title: Search well
    askedAs: google, look up, adverts at the top
    blocks:
      - type: explanation
        heading: Choose words, then narrow down
        text: |-
          A **search engine** looks for pages that match your **keywords**. Use a few exact words. Add a place or a date if it matters.

          Too many results? **Refine** the search. Add a keyword, or use a **filter**, such as images or the past month. Put **quotation marks** round words to find that exact phrase. Put a **minus sign** before a word to leave it out.

          Results are **ranked** by a computer. It uses things such as your words, your location and a page's popularity. Results marked **Sponsored** are adverts. So the first result is not always the best.
        plain:
          - Keywords are the important words in your search.
          - Add a word or use a filter to get fewer results.
          - Quotation marks find an exact phrase.
          - A minus sign before a word leaves that word out.
          - A computer puts the results in order.
          - Sponsored results are adverts.
        anotherWay: Ask a shop assistant for "shoes" and you are shown hundreds. Ask for "black safety boots, size 7" and you are shown three. Each extra detail removes things that you do not want.
      - type: diagram
        diagram:
          kind: table
          title: Ways to refine a search
          rows:
            - You want | Type or choose
            - One place | dentist Wigan
            - An exact phrase | "blue badge"
            - To leave out a word | jaguar -car
            - Recent pages | The date filter
        caption: Change one thing, and look at the results again.
      - type: example
        heading: Bin day
        situation: Kemi has moved to Bolton. She searches for "bins" and sees adverts for new bins.
        steps:
          - 'She adds keywords: "bin collection days Bolton".'
          - She passes a sponsored result for skip hire.
          - She chooses the council's page, whose address ends in gov.uk.
        result: She finds her day, and bookmarks the page so that she can return to it.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Use a few exact keywords.
          - Refine with filters, quotation marks or a minus sign.
          - Sponsored means advert.
  - id: judge
    title: Can you trust it?
    askedAs: fake news, true, safe website
    blocks:
      - type: explanation
        heading: Three checks
        text: |-
          Anyone can publish a web page. Make three checks before you rely on one.

          - **Is it current?** Look for a date. Prices and laws change.
          - **Is it relevant?** It must answer your question, for your country.
          - **Is it reliable?** Ask who wrote it, and why. A seller may be **biased**.

          For UK rules, use sites whose name ends in **gov.uk**. For health, use **nhs.uk**. If it matters, compare two separate sources.

          An **AI answer** can sound sure and still be wrong. Open its sources and check them.
        plain:
          - Check the date of the page.
          - Check that it answers your question, for your country.
          - Check who wrote it, and why.
          - Use gov.uk for UK rules, and nhs.uk for health.
          - Compare two sources if it matters.
          - AI answers can be wrong. Check their sources.
        anotherWay: Someone tells you a bus time. You would want to know if it is this year's timetable, if it is for your stop, and if they really know. Ask a web page the same three things.
      - type: diagram
        diagram:
          kind: comparison
          title: Signs to look for
          columns:
            - heading: More trustworthy
              tone: good
              points: [A named expert or official body, A recent date, It shows its evidence]
            - heading: Less trustworthy
              tone: caution
              points: [No author or date, It is selling the answer, It makes amazing promises]
        caption: A smart design is not on either list. Anyone can make a page look good.
      - type: example
        heading: The price of a passport
        situation: Stefan finds three pages with three different prices.
        steps:
          - A blog is from 2018. It is not current.
          - A new page is about Irish passports. It is not relevant to his British one.
          - The GOV.UK page is from the office that sets the price.
        result: He uses the GOV.UK price. It passes all three checks.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Check that it is current, relevant and reliable.
          - Ask who gains if you believe it.
          - Check AI answers against their sources.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: You need a chemist in Hull that opens on Sunday. Which search is best?
    options:
      - chemist opening times: It gives no place or day.
      - shops that are open in Hull: It does not say which kind of shop.
      - chemist Hull open Sunday
      - medicine: It is far too general.
    explanation: It has the thing, the place and the day.
    hints: [List what you need to know., There are three details., Find the search that has all three.]
  - id: q2
    type: match
    difficulty: 2
    prompt: Match each tool to what it does.
    pairs:
      - Quotation marks: Find an exact phrase
      - A minus sign: Leave out a word
      - A date filter: Show recent pages
      - A bookmark: Save a page for later
    explanation: These tools save you from reading pages that you do not need.
    hints:
      - Think what each does away from computers.
      - Quotation marks show someone's exact words.
      - Minus means take away.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: The first result is marked "Sponsored". What does that mean?
    options:
      - It is the most accurate: top-is-best
      - The government has checked it: Nobody has checked it for you.
      - It is the newest: The label is not about date.
      - Someone paid to show it
    explanation: A sponsored result is an advert.
    hints:
      - Think of a sponsor's name on a football shirt.
      - Ask how the name got there.
      - Money is involved.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: You search for "mouse" to learn about the animal. You get computer shops. Which search is best now?
    options:
      - mouse animal -computer
      - mouse computer -animal: This leaves out the animal.
      - '"computer mouse"': This finds exactly what you do not want.
      - MOUSE: Capitals make no difference.
    explanation: It adds a useful keyword and leaves out the wrong one.
    hints: [Add what you want., Remove what you do not want., The minus sign goes before the unwanted word.]
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each check to its question.
    pairs:
      - Current: When was it written?
      - Relevant: Does it answer my question?
      - Reliable: Who wrote it, and why?
    explanation: A page must pass all three.
    hints: [Current is about time., Reliable is about trust., The other is about your own need.]
  - id: q6
    type: chooseOne
    difficulty: 1
    prompt: Which is the most reliable source about a child's fever?
    options:
      - A post with many shares: looks-true
      - The NHS website
      - A shop that sells vitamins: A seller may be biased.
      - The top result: top-is-best
    explanation: The NHS uses medical experts and is not selling anything.
    hints: [Ask who wrote each one., Ask who might gain., Look for medical experts.]
  - id: q7
    type: tap
    difficulty: 2
    prompt: Which two sentences should make you doubt this page?
    text: Many people sleep badly at some time in their lives. [Our drops cure every sleep problem overnight.] Going to bed at a regular time may help. [Buy now, before doctors ban them.]
    explanation: One is an amazing promise. The other is pressure to buy.
    hints: [Ask what the writer wants., Look for a promise that is too good., Look for selling.]
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: An AI tool tells you the deadline for a tax form. What should you do before you rely on it?
    options:
      - Nothing, if it sounded certain: looks-true
      - Ask the same tool if it is sure: That is not a separate source.
      - Check the date on GOV.UK
      - Check the answer's spelling: Good spelling does not make it true.
    explanation: Check important facts with the body that sets them.
    hints: [AI tools can be wrong., You need a separate source., Think who sets the deadline.]
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: The important words in a search are [keywords|bookmarks|adverts]. A [filter|browser|sponsor] narrows the results.
    explanation: Good keywords and filters give fewer, better results.
    hints:
      - Think exactly what you need to find.
      - Ask who wrote it, when and why.
      - A high place in the list proves nothing.
  - id: z2
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What can affect the order of search results? Choose all that apply.
    options:
      - Payment for adverts
      - Your location
      - A page's popularity
      - A promise that the page is true: top-is-best
    explanation: Ranking is not a check of truth.
    hints:
      - Think exactly what you need to find.
      - Ask who wrote it, when and why.
      - A high place in the list proves nothing.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: You need today's UK sick pay rules. A new page by Australia's government explains its own rules. Which check does it fail?
    options:
      - Relevant
      - Current: The page is new.
      - Reliable: It is an official source, for Australia.
    explanation: It is about the wrong country.
    hints:
      - Think exactly what you need to find.
      - Ask who wrote it, when and why.
      - A high place in the list proves nothing.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: How do you search for the exact words of a song line?
    options:
      - Put them in quotation marks
      - Type them all in capital letters: Capitals make no difference.
      - Put a minus sign before each: That leaves them out.
      - Type only one word: That is too general.
    explanation: Quotation marks keep the words together and in order.
    hints:
      - Think exactly what you need to find.
      - Ask who wrote it, when and why.
      - A high place in the list proves nothing.
  - id: z5
    pool: quiz
    type: sort
    difficulty: 1
    prompt: Does each sign make a page more or less trustworthy?
    groups:
      More: [It names its expert author, It was reviewed this year]
      Less: [It has no date, It sells what it praises]
    explanation: Ask who wrote it, when and why.
    hints:
      - Think exactly what you need to find.
      - Ask who wrote it, when and why.
      - A high place in the list proves nothing.
  - id: z6
    pool: quiz
    type: tap
    difficulty: 2
    prompt: You want swimming lessons in York. Which word should you remove from this search?
    text: adult swimming lessons York [lovely]
    explanation: It does not describe what you need to find.
    hints:
      - Think exactly what you need to find.
      - Ask who wrote it, when and why.
      - A high place in the list proves nothing.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: What does a search engine do?
    options:
      - It checks that pages are true: top-is-best
      - It finds web pages
      - It stores your photos: That is storage.
      - It removes viruses: That is antivirus software.
    explanation: It finds and ranks pages that match your words.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: A search gives too many results. What will narrow it?
    options:
      - Removing a keyword: That usually widens it.
      - Opening a new tab: The results stay the same.
      - Adding a keyword
      - Zooming out: That only changes the size.
    explanation: Each extra detail removes pages that you do not want.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: How can you tell whether a web page is current?
    options:
      - Count the pictures on the page: Pictures do not show its age.
      - See if it is the top result: top-is-best
      - See how quickly the page loads: Speed does not show its age.
      - Find when it was updated
    explanation: Current means up to date.
  - id: m4
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: A mattress company's page says that its mattress is the best. Why should you check elsewhere?
    options:
      - The page may be biased
      - Companies cannot publish facts: They can, but they choose ones that help them.
      - The page must be out of date: It may be new.
      - It is not about mattresses: It is relevant, but one-sided.
    explanation: The company gains if you believe it.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 2
    prompt: You need this year's UK train fares. Match each page to its fault.
    pairs:
      - A rail firm's fares for 2015: Not current
      - This year's fares in Canada: Not relevant
      - A stranger's guess, posted today: Not reliable
    explanation: Check the date, the subject and the source.
    hints:
      - Think exactly what you need to find.
      - Ask who wrote it, when and why.
      - A high place in the list proves nothing.
  - id: s2
    type: gaps
    difficulty: 2
    prompt: Complete the search tips.
    text: For an exact phrase, use [quotation marks|capitals|a minus sign]. To leave out a word, use [a minus sign|a bookmark|quotation marks]. For recent pages, use [a date filter|capitals|a sponsor].
    explanation: These all refine a search.
    hints:
      - Think exactly what you need to find.
      - Ask who wrote it, when and why.
      - A high place in the list proves nothing.
  - id: s3
    type: sort
    difficulty: 1
    prompt: Is each statement true or false?
    groups:
      'True': [Sponsored results are adverts, Anyone can publish a page, AI answers can be wrong]
      'False': [The top result is always right, Many shares prove a story]
    explanation: Check the source for yourself.
    hints:
      - Think exactly what you need to find.
      - Ask who wrote it, when and why.
      - A high place in the list proves nothing.
  - id: s4
    type: chooseSeveral
    difficulty: 3
    prompt: A post says that your town's water is unsafe. Which are good checks? Choose all that apply.
    options:
      - Count its likes: looks-true
      - Look for a separate news report
      - Read a copy of the same post: A copy is not a separate source.
      - Find the post's date
      - Look at the water company's site
    explanation: Use the date and separate, reliable sources.
    hints:
      - Think exactly what you need to find.
      - Ask who wrote it, when and why.
      - A high place in the list proves nothing.
  - id: s5
    type: tap
    difficulty: 2
    prompt: Which two facts make this page less trustworthy?
    text: The page is about back pain. [It names no author.] It has a blue heading. It has three pictures. It loads quickly on a phone. [Its owner sells the cure that it describes.]
    explanation: You cannot tell who wrote it, and its owner gains if you believe it.
    hints:
      - Think exactly what you need to find.
      - Ask who wrote it, when and why.
      - A high place in the list proves nothing.
  - id: s6
    type: match
    difficulty: 1
    prompt: Match each word to its meaning.
    pairs:
      - Browser: An app for viewing websites
      - Keyword: A word that you search for
      - Sponsored: Paid for
      - Biased: One-sided
    explanation: These words help you to search and to judge.
    hints:
      - Think exactly what you need to find.
      - Ask who wrote it, when and why.
      - A high place in the list proves nothing.
