label: Write emails, letters, articles and reports
summary: Choose the layout and the words that suit your reader and your purpose.
requires: [paragraphs, purpose-audience]
related: [plan-and-check, text-layout]
builds: [write-clearly, documents]
glossary:
  - word: format
    meaning: The layout that a kind of text usually has.
  - word: subject line
    meaning: A few words at the top of an email that say what it is about.
  - word: sign-off
    meaning: The closing words before your name.
  - word: tone
    meaning: How your writing sounds, such as polite or friendly.
  - word: recommend
    meaning: Say what you think should be done.
misconceptions:
  - id: sign-off-mix
    name: Mixing up sincerely and faithfully
    repair: Use "Yours sincerely" after a name. Use "Yours faithfully" after "Dear Sir or Madam".
  - id: too-chatty
    name: Writing to everyone as a friend
    repair: That suits a friend. For someone that you do not know, use full words and no slang.
  - id: angry-is-strong
    name: Thinking that rude means firm
    repair: Insults make a reader less willing to help. Give the facts, and say what you want.
lessons:
  - id: emails
    title: Emails that get an answer
    askedAs: start or end an email, hi or dear, regards
    blocks:
      - type: explanation
        heading: Say why, give details, ask
        text: |-
          An email needs a **subject line** that says what it is about. "Leave request for 6 May" is more use than "Hello".

          Greet the reader. Say **why you are writing** in your first sentence. Give the **details** next. Then say **what you want** to happen. End with "Kind regards" and your name.

          For work, or for someone that you do not know, keep it formal. Use full words, with no slang or text spellings.

          You can be firm and still be polite. Facts work better than anger.
        plain:
          - Write a subject line that names the topic.
          - Greet the reader.
          - Say why you are writing.
          - Give the details.
          - Say what you want to happen.
          - End with "Kind regards" and your name.
        anotherWay: Think of going up to a help desk. You say hello and why you have come. You explain, ask for what you need and say thank you. An email follows the same order.
      - type: diagram
        diagram:
          kind: steps
          title: The parts of an email
          steps:
            - label: Subject line
              detail: Broken heater in Flat 4
            - label: Greeting
              detail: Dear Mr Shaw,
            - label: Why you are writing
              detail: I am writing to report a fault.
            - label: Details
              detail: The heater stopped on Monday.
            - label: What you want
              detail: Please could you send someone this week?
            - label: Sign-off and name
              detail: Kind regards, Ana Silva
        caption: This order works for nearly every email.
      - type: example
        heading: Firm, but polite
        situation: 'Rob''s first try is: "Oi, your useless lot still haven''t sent my stuff!!"'
        steps:
          - He takes out the insult and the slang.
          - 'He adds the facts: what he ordered, and when.'
          - He says what he wants.
        result: I ordered a desk on 2 May, and it has not arrived. Please deliver it by Friday or refund my money.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Use a clear subject line.
          - Say why, give details and then ask.
          - Be polite, even when you complain.
  - id: letters
    title: Formal letters
    askedAs: sincerely or faithfully, where the address goes, layout, end a letter
    blocks:
      - type: explanation
        heading: A layout that you can learn once
        text: |-
          A formal letter always has the same parts. In the exam, they earn marks.

          Put **your address** at the top, usually on the right. Put the **reader's address** below it, on the left. Then add the **date**. You can make up an address in the exam.

          If you know the name, write "Dear Mrs Cole" and end with **Yours sincerely**. If you do not, write "Dear Sir or Madam" and end with **Yours faithfully**.

          In between, use three or more paragraphs: why you are writing, the details and what you want.
        plain:
          - Put your address first.
          - Then put the reader's address and the date.
          - After a name, end with "Yours sincerely".
          - After "Dear Sir or Madam", end with "Yours faithfully".
          - Write your full name last.
        anotherWay: 'Remember: never put two S words together. **S**ir does not go with **s**incerely. So "Dear Sir or Madam" takes "Yours faithfully".'
      - type: diagram
        diagram:
          kind: steps
          title: A formal letter
          steps:
            - label: Your address
            - label: The reader's address
            - label: The date
            - label: Greeting
              detail: Dear Mr Hart, or Dear Sir or Madam,
            - label: Paragraphs
              detail: Why, details, what you want
            - label: Sign-off
              detail: Yours sincerely, or Yours faithfully,
            - label: Your full name
        caption: Work down the page in this order.
      - type: example
        heading: A letter to the council
        situation: Tia does not know who will read her letter.
        diagram:
          kind: document
          title: Tia's letter
          style: letter
          text: |-
            8 Elm Road
            Norton NT2 4LP

            Norton Council
            High Street
            Norton NT1 1AA

            3 March 2027

            Dear Sir or Madam,

            I am writing to report a broken street light.

            It is outside my house, and it has been off for a month.

            Please could you arrange a repair?

            Yours faithfully,
            Tia Brown
        steps:
          - She gives both addresses and the date.
          - She has no name to use, so she writes "Dear Sir or Madam".
          - That greeting takes "Yours faithfully", with a small f.
        result: The council can see who wrote, what is wrong and where to reply.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Give two addresses and the date.
          - A name takes "Yours sincerely".
          - Sir or Madam takes "Yours faithfully".
  - id: articles-reports
    title: Articles, reviews and reports
    askedAs: headline, headings, set out
    blocks:
      - type: explanation
        heading: Writing for many readers
        text: |-
          These texts have a **title**, and no "Dear" or "Yours".

          An **article** is for a newsletter or website. Give it a headline. Open with a line that catches interest, and speak to the reader as "you".

          A **review** gives your opinion of something. Say what it was, what was good and what was not. End by saying whether you recommend it.

          A **report** helps someone to decide. Keep it formal. Use subheadings for the purpose, what you found and what you recommend.
        plain:
          - Articles, reviews and reports have a title.
          - An article interests the reader. It can be friendly.
          - A review gives good points, bad points and your advice.
          - A report gives facts under subheadings.
          - A report ends by saying what should be done.
        anotherWay: Imagine three people talking about a new canteen. One tells everyone the news. One gives it marks out of five. One tells the boss what to change. They are an article, a review and a report.
      - type: diagram
        diagram:
          kind: comparison
          title: Three formats
          columns:
            - heading: Article
              tone: cool
              points:
                - Headline
                - Opening that interests
                - Main points
                - Closing thought
            - heading: Review
              tone: good
              points:
                - Title
                - What you tried
                - Good and bad
                - Your advice
            - heading: Report
              tone: neutral
              points:
                - Title
                - Purpose
                - Findings
                - Recommendation
        caption: Each has a beginning, a middle and an end.
      - type: example
        heading: One subject, two formats
        situation: 'Jay writes about the bike shed twice: for the staff newsletter, and for his manager.'
        steps:
          - 'His article has the headline "Get on your bike!" It opens: "Are you tired of queuing to park?"'
          - His report has the title "Report on cycle parking".
          - 'Under "Findings", he writes: "Twelve staff cycle, but there are only six spaces."'
        result: The article is lively, to interest his workmates. The report is factual, to help his manager decide.
      - type: question
        questionIds: [q9, q10, q11, q12]
      - type: recap
        points:
          - Give each one a title.
          - An article interests, a review judges and a report advises.
          - Use subheadings in a report.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: You cannot work on Friday. Which subject line is best?
    options:
      - A quick question for you: It does not say what the question is about.
      - Hiya: too-chatty
      - Shift swap for Friday
    explanation: It tells the reader the topic before they open it.
    hints:
      - Think about who will read it.
      - Ask what they need to know first.
      - Which one names the topic?
  - id: q2
    type: order
    difficulty: 2
    prompt: Put this email in order.
    items:
      - Dear Ms Grant,
      - I am writing about my bill.
      - It shows the same call twice.
      - Please send me a new one.
      - Kind regards, Lee Wood
    explanation: The order is greeting, reason, detail, request and sign-off.
    hints:
      - Think about who will read it.
      - Ask what they need to know first.
      - Say why, give details and then ask.
  - id: q3
    type: gaps
    difficulty: 2
    prompt: Choose the words for an email to a college.
    text: I would like [some information|the lowdown|some info] about your course. [Please could you|You'd better|Can u] send me the dates?
    misconception: too-chatty
    explanation: Full, polite words suit a reader that you do not know.
    hints:
      - Think about who will read it.
      - Ask what they need to know first.
      - Look for words that are clear and polite.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Which sentence is best in a complaint?
    options:
      - The kettle leaks, so I would like a refund.
      - Only a fool would sell this kettle.: angry-is-strong
      - The kettle is a bit rubbish.: too-chatty
    explanation: It gives the fault and the request, without insults.
    hints:
      - Think about who will read it.
      - Ask what they need to know first.
      - Which one tells the reader what to do?
  - id: quiz1
    type: tap
    difficulty: 2
    pool: quiz
    prompt: Which sentence does not suit an email to an employer?
    text: I am writing to apply for the post of cashier. I have two years of experience in a busy shop. Thank you for your time. [Give us a bell if you fancy a chat.]
    explanation: It is slang. "Please telephone me" would suit the reader.
    hints:
      - Think about who will read it.
      - Ask what they need to know first.
      - Look for words that are clear and polite.
  - id: quiz2
    type: match
    difficulty: 1
    pool: quiz
    prompt: Match each part of an email to an example.
    pairs:
      - Subject line: Lost bus pass
      - Greeting: Dear Mr Ali,
      - Sign-off: Kind regards,
    explanation: The subject names the topic. The greeting opens, and the sign-off closes.
    hints:
      - Think about who will read it.
      - Ask what they need to know first.
      - Look for words that are clear and polite.
  - id: q5
    type: gaps
    difficulty: 1
    prompt: Choose the sign-off.
    text: A letter that starts "Dear Mr Evans" ends with "Yours [sincerely|faithfully]".
    misconception: sign-off-mix
    explanation: You know his name, so use "Yours sincerely".
    hints:
      - Picture Tia's letter, from top to bottom.
      - Check whether the reader's name is known.
      - Never put two S words together.
  - id: q6
    type: order
    difficulty: 2
    prompt: Put the parts of a formal letter in order.
    items:
      - Your address
      - The date
      - The greeting
      - Why you are writing
      - The sign-off
      - Your full name
    explanation: Your address and the date come before the greeting. Your name comes last.
    hints:
      - Picture Tia's letter, from top to bottom.
      - Check whether the reader's name is known.
      - The greeting comes just before your first sentence.
  - id: q7
    type: chooseSeveral
    difficulty: 2
    prompt: Which two does a formal letter need, but an email does not?
    options:
      - Paragraphs: Both need paragraphs.
      - The reader's postal address
      - A greeting: Both need a greeting.
      - Your postal address
    explanation: A letter goes by post, so it shows both addresses.
    hints:
      - Think about how each is sent.
      - Rule out what both have.
      - What is at the very top of a letter?
  - id: q8
    type: correct
    difficulty: 3
    prompt: This letter began "Dear Sir or Madam". Correct one word in its ending.
    text: I look forward to your reply. Yours [sincerely>faithfully], Omar Aziz
    misconception: sign-off-mix
    explanation: With no name in the greeting, the sign-off is "Yours faithfully".
    hints:
      - Picture Tia's letter, from top to bottom.
      - Check whether the reader's name is known.
      - Never put two S words together.
  - id: quiz3
    type: match
    difficulty: 2
    pool: quiz
    prompt: Match each greeting to its sign-off.
    pairs:
      - Dear Sir or Madam,: Yours faithfully,
      - Dear Dr Wong,: Yours sincerely,
      - Hi Jess,: See you soon,
    explanation: No name takes "faithfully". A name takes "sincerely". A friend needs neither.
    hints:
      - Picture Tia's letter, from top to bottom.
      - Check whether the reader's name is known.
      - Never put two S words together.
  - id: quiz4
    type: chooseOne
    difficulty: 3
    pool: quiz
    prompt: Which is the best first sentence for a formal letter?
    options:
      - I hope that you are keeping well these days.: It does not say why you are writing.
      - I am writing to ask about my deposit.
      - Where's my money?: too-chatty
    explanation: It gives the purpose at once, in formal words.
    hints:
      - Picture Tia's letter, from top to bottom.
      - Check whether the reader's name is known.
      - Never put two S words together.
  - id: q9
    type: match
    difficulty: 1
    prompt: Match each task to a format.
    pairs:
      - Tell shoppers what you thought of a phone: Review
      - Give your manager facts and advice: Report
      - Interest newsletter readers in a club: Article
    explanation: A review judges, a report advises and an article interests.
    hints:
      - Think about who will read it.
      - Ask what that reader wants from it.
      - Decide whether it should interest, judge or advise.
  - id: q10
    type: order
    difficulty: 2
    prompt: Put the parts of a report in order.
    items:
      - Title
      - Purpose
      - Findings
      - Recommendation
    explanation: The reader needs the facts before your advice.
    hints:
      - Think about who will read it.
      - Ask what that reader wants from it.
      - Advice comes after the facts.
  - id: q11
    type: sort
    difficulty: 2
    prompt: Where does each sentence belong?
    groups:
      Article:
        - Fancy a new hobby?
        - You will be amazed!
      Report:
        - Nine staff were asked.
        - I recommend a second bin.
    explanation: An article speaks to the reader in a lively way. A report gives facts and advice.
    hints:
      - Think about who will read it.
      - Ask what that reader wants from it.
      - Decide whether it should interest, judge or advise.
  - id: q12
    type: chooseOne
    difficulty: 3
    prompt: Which is the best ending for a review of a café?
    options:
      - I look forward to your reply.: That ends a letter.
      - I went there on Tuesday.: That belongs at the start.
      - It is slow, but I recommend it for the cakes.
    explanation: A review ends with your overall advice.
    hints:
      - Think about who will read it.
      - Ask what that reader wants from it.
      - The reader wants to know whether to go.
  - id: quiz5
    type: chooseSeveral
    difficulty: 1
    pool: quiz
    prompt: Which two things should an article have?
    options:
      - Yours sincerely: That ends a letter.
      - Paragraphs
      - A headline
      - Your address: That belongs in a letter.
    explanation: An article has a headline and paragraphs, with no address or sign-off.
    hints:
      - Think about who will read it.
      - Ask what that reader wants from it.
      - Decide whether it should interest, judge or advise.
  - id: quiz6
    type: match
    difficulty: 3
    pool: quiz
    prompt: Match each sentence to its section of a report.
    pairs:
      - This report looks at waste in the kitchen.: Purpose
      - Ten loaves were thrown away last week.: Findings
      - We should order less bread.: Recommendation
    explanation: The purpose gives the subject, findings give facts and a recommendation gives advice.
    hints:
      - Think about who will read it.
      - Ask what that reader wants from it.
      - Decide whether it should interest, judge or advise.
sealedQuestions:
  - id: s1
    type: order
    difficulty: 2
    prompt: Put these lines of an email in order.
    items:
      - Dear Mrs Fox,
      - I am writing about my locker.
      - Its key has snapped.
      - Please could I have a new one?
      - Kind regards, Jo Day
    explanation: The order is greeting, reason, detail, request and sign-off.
    hints:
      - Think about who will read it.
      - Ask what they need to know first.
      - Look for words that are clear and polite.
  - id: s2
    type: gaps
    difficulty: 1
    prompt: Complete the rule.
    text: '"Yours faithfully" goes with "Dear [Sir or Madam|Mrs Patel|Sam]".'
    explanation: Use it when you do not know the name.
    hints:
      - Picture Tia's letter, from top to bottom.
      - Check whether the reader's name is known.
      - Never put two S words together.
  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Which is the best opening for a newsletter article about a choir?
    options:
      - Do you sing in the shower?
      - Dear Sir or Madam, I am writing to you.: That opens a letter.
      - Findings of the survey on singing: That is a subheading in a report.
    explanation: A question to the reader catches interest.
    hints:
      - Think about who will read it.
      - Ask what that reader wants from it.
      - Decide whether it should interest, judge or advise.
  - id: s4
    type: sort
    difficulty: 3
    prompt: Which format has each feature?
    groups:
      Letter:
        - Two addresses
        - A sign-off
      Report:
        - Subheadings
        - A section of findings
    explanation: A letter goes to one reader by post. A report is set out in sections.
    hints:
      - Think about who will read it.
      - Ask what that reader wants from it.
      - Decide whether it should interest, judge or advise.
  - id: s5
    type: match
    difficulty: 1
    prompt: Match each kind of writing to its main job.
    pairs:
      - An article: To interest its readers
      - A review: To judge something
      - A report: To give findings and advice
      - A complaint: To get something put right
    explanation: Each format has its own purpose.
  - id: s6
    type: gaps
    difficulty: 2
    prompt: Complete the advice on formal letters.
    text: After "Dear Mrs Khan", end with [Yours sincerely|Yours faithfully|Cheers]. After "Dear Sir or Madam", end with [Yours faithfully|Yours sincerely|Love from]. At the top, give two addresses and the [date|price|time].
    explanation: A name takes "Yours sincerely". Sir or Madam takes "Yours faithfully".
  - id: s7
    type: order
    difficulty: 2
    prompt: Put the parts of this email in order.
    items:
      - Dear Mr Cole,
      - I am writing about a faulty lamp.
      - It stopped working after two days.
      - Please could you send a new one?
      - Kind regards, Asha
    explanation: Say why you are writing, give the details and then ask.
  - id: s8
    type: sort
    difficulty: 3
    prompt: Sort these subject lines for emails.
    groups:
      Clear:
        - Order 418 arrived broken
        - Holiday request for 3 to 7 May
        - Shift swap this Friday
      Unclear:
        - Hello there
        - A quick thing
        - Please read
    explanation: A clear subject line says what the email is about.
