label: Complete a job application
summary: Fill in a form accurately, write a supporting statement and send a short cover email.
builds: [write-clearly, check-details, persuade]
requires: [strengths, vacancies]
related: [cv, interview-answers]
glossary:
  - word: Person specification
    meaning: The list of skills and experience that an employer wants.
  - word: Supporting statement
    meaning: The part of a form where you show how you fit the job.
  - word: Shortlist
    meaning: The people who are chosen for an interview.
  - word: Cover email
    meaning: A short message that goes with your CV. On paper, it is a cover letter.
  - word: Referee
    meaning: Someone who can tell an employer about your work or character.
  - word: N/A
    meaning: Not applicable. It means that the question does not apply to you.
misconceptions:
  - id: they-will-guess
    name: The employer will work out my skills
    repair: The employer can score only what you write on the form. Give an example for each essential point.
  - id: same-message
    name: One message suits every employer
    repair: A general message shows no interest in this job. Name the job, and say why you fit it.
  - id: family-referee
    name: A relative can be my referee
    repair: Employers want someone independent. Ask a manager, tutor or volunteer leader.
lessons:
  - id: forms
    title: Forms and supporting statements
    askedAs: application form, personal statement, criteria
    blocks:
      - type: explanation
        heading: The form is scored
        text: |-
          Many employers use a form, so that they can compare people fairly. Read all of it first. Follow each instruction. If a question does not apply, write **N/A**.

          The biggest box is the **supporting statement**. The employer scores it against the **person specification**, which lists what they want. The best scores go on the **shortlist** for interview.

          So take each essential point in turn, and give one real example. Do not write "see my CV". Draft your answer in a separate document, because a web form can close and lose it.

          You may need two **referees**. Choose a manager, tutor or volunteer leader, not a relative. Ask them first.
        plain:
          - Read the whole form before you start.
          - Write N/A if a question does not apply to you.
          - The person specification lists what the employer wants.
          - In your supporting statement, give one example for each essential point.
          - Write your answer in a separate document first.
          - A referee should not be a relative. Ask them before you name them.
        anotherWay: Imagine the employer with a tick sheet. Each line is one thing that they want. They can tick a line only when they read your example for it. Make each tick easy to give.
      - type: diagram
        diagram:
          kind: table
          title: How a statement is scored
          rows:
            - They want | The person wrote | Score
            - Teamwork | Nothing | None
            - Staying calm | I am a calm person. | Low
            - Using computers | I entered 50 bookings a week on a club's system. | High
        caption: A real example scores more than a claim. A missing point scores nothing.
      - type: example
        heading: Rosa plans her statement
        situation: 'A school kitchen lists three essentials: teamwork, cleanliness and working to time. The limit is 250 words.'
        steps:
          - Rosa makes the three essentials her three headings.
          - Under each, she writes one example from the lunch club where she helps.
          - She checks the word count, and listens to her phone read it aloud.
          - She pastes it into the form, and keeps a copy for the interview.
        result: The employer finds evidence for all three points. Rosa is shortlisted.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Follow every instruction on the form.
          - Give one example for each essential point.
          - Ask your referees first, and keep a copy.
  - id: cover
    title: Write a cover email
    askedAs: cover letter, what to say
    blocks:
      - type: explanation
        heading: Three short paragraphs
        text: |-
          A **cover email** goes with your CV. It gives the employer a reason to open it. Put the **job title** in the subject line. Then write three short parts.

          - Say which job you want.
          - Say why you fit, with one example, and why you chose this employer.
          - Thank them, and say how to reach you.

          Use the person's name if you know it. Be polite, with no slang. Attach your CV, with your name in the file name.

          An AI tool can help with spelling or a plan, if the employer allows it. It can also invent things. Check that every word is true of you.
        plain:
          - A cover email is a short message that goes with your CV.
          - Put the job title in the subject line.
          - First, say which job you want.
          - Next, say why you fit and why you chose this employer.
          - Last, thank them and give your phone number.
          - Attach your CV.
          - If you use an AI tool, check that every word is true.
        anotherWay: Imagine handing your CV to the manager at the door. You would say which job you want, give one good reason to choose you, and say thank you. The email does the same.
      - type: diagram
        diagram:
          kind: document
          title: A cover email
          style: email
          heading: Application for kitchen assistant
          from: Rosa Silva
          to: Mr Ahmed
          text: |-
            Dear Mr Ahmed,

            I am applying for the kitchen assistant job. My CV is attached.

            I help to cook for 30 people at a lunch club each week. I would like to join Hill School because you cook fresh meals every day.

            Thank you for your time. You can reach me on 07700 900321.

            Yours sincerely, Rosa Silva
        caption: It names the job, gives one example and says why she chose this employer.
      - type: example
        heading: Kofi checks before he sends
        situation: Kofi has reused an email from another application. He reads it once more.
        steps:
          - It still names the other company. He changes the name and his reason for applying.
          - The subject line is empty. He adds the job title.
          - His file is called "doc7". He renames it "Kofi Mensah CV".
          - He checks that the file is attached.
        result: Two minutes of checking removed three mistakes. He sends it a day before the closing date.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Name the job, show that you fit and say thank you.
          - Write each email for one employer.
          - Check the name, the subject and the attachment.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each term to its meaning.
    pairs:
      - Person specification: What the employer wants
      - Supporting statement: Where you show that you fit
      - Shortlist: The people chosen for interview
      - Referee: Someone who speaks about your work
    explanation: The statement is scored against the specification, to make the shortlist.
    hints:
      - Two of these are people, and two are writing.
      - The employer writes the specification.
      - You write the statement.
  - id: q2
    type: chooseSeveral
    difficulty: 1
    prompt: Who would be a suitable referee? Choose all that apply.
    options:
      - Your college tutor
      - Your last manager
      - Your sister: family-referee
      - The leader where you volunteer
    explanation: A referee knows your work and is not a relative.
    hints:
      - A referee has seen you work or learn.
      - The employer must be able to trust their view.
      - Leave out family.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: A form asks, "How do you meet the person specification?" What should you write?
    options:
      - An example for each essential point
      - '"Please see the CV that I have attached"': they-will-guess
      - Your life story, in date order: The employer would have to search for the points.
      - '"I meet all of the points"': they-will-guess
    explanation: Each essential point is scored, so each needs evidence.
    hints:
      - Think about how the form is scored.
      - The employer has a list.
      - Each line of the list needs evidence.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: 'A job has three essentials: teamwork, handling cash and using email. Which still needs evidence in this statement?'
    diagram:
      kind: document
      title: Part of a statement
      style: article
      text: I ran a stall with three other parents, and we shared the jobs. I took £200 in payments and gave the right change. I am confident with email.
    options:
      - Teamwork: Sharing the stall's jobs shows this.
      - Using email
      - Handling cash: Taking payments shows this.
      - None of them: '"I am confident" is a claim, not an example.'
    explanation: The writer only claims to be good with email. They should say what they have used it for.
    hints:
      - Take the three points one at a time.
      - Find the sentence for each.
      - One sentence says nothing that the writer did.
  - id: q5
    type: order
    difficulty: 1
    prompt: Put the parts of a cover email in order.
    items:
      - Dear Ms Cole,
      - I am applying for the porter job.
      - I fit it well, as I moved furniture for two years.
      - Thank you for reading my application.
      - Yours sincerely, Sam Reid
    explanation: Greet the reader, name the job, show that you fit, thank them and sign.
    hints:
      - Start with the greeting.
      - The reader needs to know which job before anything else.
      - Thanks come just before your name.
  - id: q6
    type: chooseOne
    difficulty: 1
    prompt: Which is the best subject line for a cover email?
    options:
      - Please read this, it is urgent: It does not say what the email is about.
      - Hello from a hard worker: It does not name the job.
      - Application for cleaning job
      - Any jobs?: same-message
    explanation: The employer may have several vacancies. The job title tells them which one.
    hints: [The employer gets many emails., They sort them by the subject line., It should name the job.]
  - id: q7
    type: tap
    difficulty: 2
    prompt: Which sentence is too informal for a cover email?
    text: I am applying for the post of sales assistant. I have served customers for two years. My CV is attached. [Give us a shout if you fancy a chat.]
    explanation: A polite version is, "You can reach me on this number."
    hints:
      - Imagine saying each one to a manager you have never met.
      - Look for slang.
      - One sounds like a text to a friend.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: An AI tool drafts Lucy's email. It says that she led a team of ten. She never has. What should she do?
    options:
      - Keep it, because the tool wrote it: It is her application, so she is responsible for it.
      - Change it to a team of only three: That is still untrue.
      - Keep it, and explain if asked: A false claim can cost her the job.
      - Replace it with an example that is true
    explanation: Everything that you send must be true of you, whoever helped to write it.
    hints:
      - Think whose name is on the email.
      - The interviewer may ask about that team.
      - Every word must be true.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the advice about forms.
    text: If a question does not apply, write [N/A|See CV|Private]. Ask your [referees|relatives|interviewers] before you give their names.
    explanation: N/A shows that you did not miss the question. Referees should expect the request.
    hints:
      - Think about how the employer will read it.
      - They can score only what is written.
      - Follow the instructions, and give true examples.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Why is it wise to draft a supporting statement in a separate document?
    options:
      - A web form can close and lose it
      - Employers ask to see all your drafts: They see only what you send.
      - You can send it unchanged for every job: same-message
      - It avoids the word limit: The limit still applies.
    explanation: A separate copy is safe, and you can reread it before the interview.
    hints:
      - Think about how the employer will read it.
      - They can score only what is written.
      - Follow the instructions, and give true examples.
  - id: z3
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: What should you check before you send a cover email? Choose all that apply.
    options:
      - The CV is attached
      - The subject names the job
      - The employer's name is right
      - It repeats your whole CV: It should be short.
    explanation: These are the three most common slips.
    hints:
      - Think about how the employer will read it.
      - They can score only what is written.
      - Follow the instructions, and give true examples.
  - id: z4
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence shows that the writer chose this employer?
    text: I am applying for the care job. [I like the garden club that you run at Elm House.] I have cared for my aunt in her own home for three years. Thank you for your time.
    explanation: It gives a fact about this one employer.
    hints:
      - Think about how the employer will read it.
      - They can score only what is written.
      - Follow the instructions, and give true examples.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: Dev has used spreadsheets for years. It is an essential point, but his statement does not mention it. How will it be scored?
    options:
      - Full marks, from his job titles: they-will-guess
      - No marks
      - Half marks: There is nothing to give marks for.
      - After a phone call to ask him: Employers rarely ask for missing points.
    explanation: Employers score only what is written.
    hints:
      - Think about how the employer will read it.
      - They can score only what is written.
      - Follow the instructions, and give true examples.
  - id: z6
    pool: quiz
    type: order
    difficulty: 2
    prompt: Put the steps for a supporting statement in order.
    items:
      - Read the person specification
      - Choose an example for each point
      - Write a draft
      - Check it and paste it into the form
    explanation: The specification tells you which examples you need.
    hints:
      - Think about how the employer will read it.
      - They can score only what is written.
      - Follow the instructions, and give true examples.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 1
    prompt: Sort the habits for application forms.
    groups:
      Helps: [Reading it all first, Keeping a copy, Staying within the word limit]
      Harms:
        - Writing "see my CV"
        - Naming a referee without asking
        - Leaving boxes empty
    explanation: Follow the instructions, and make each answer complete.
    hints:
      - Think about how the employer will read it.
      - They can score only what is written.
      - Follow the instructions, and give true examples.
  - id: s2
    type: match
    difficulty: 2
    prompt: Match each part of a cover email to its content.
    pairs:
      - Subject line: The job title alone
      - First paragraph: A sentence to say that you are applying
      - Middle paragraph: An example that shows you fit
      - Last paragraph: Thanks and your phone number
    explanation: Each part has one purpose.
    hints:
      - Think about how the employer will read it.
      - They can score only what is written.
      - Follow the instructions, and give true examples.
  - id: s3
    type: tap
    difficulty: 3
    prompt: The essential point is "solving problems". Which sentence would score best?
    text: I love solving problems. Problems do not worry me. My friends call me clever. I have a clean driving licence. [When our van broke down, I borrowed a trolley and finished the round.] I would work hard to solve any problem that came up, however difficult it was.
    explanation: It is the only real example of solving a problem.
    hints:
      - Think about how the employer will read it.
      - They can score only what is written.
      - Follow the instructions, and give true examples.
  - id: s4
    type: chooseSeveral
    difficulty: 2
    prompt: Which make a supporting statement score well? Choose all that apply.
    options:
      - Following the order of the specification
      - Covering every essential point
      - Sending the same one for all jobs: same-message
      - Giving real examples
      - Leaving obvious skills unsaid: they-will-guess
    explanation: Make it easy for the employer to find evidence for each point.
    hints:
      - Think about how the employer will read it.
      - They can score only what is written.
      - Follow the instructions, and give true examples.
  - id: s5
    type: gaps
    difficulty: 2
    prompt: Complete the sentence.
    text: The employer scores your [supporting statement|referee|shortlist] against the [person specification|cover email|closing date], and then makes a [shortlist|vacancy|profile].
    explanation: The people with the best scores are invited to an interview.
    hints:
      - Think about how the employer will read it.
      - They can score only what is written.
      - Follow the instructions, and give true examples.
  - id: s6
    type: chooseOne
    difficulty: 3
    prompt: Ola has never had a job. She needs a referee. Who is best?
    options:
      - Her mother, who knows her best: family-referee
      - A manager whom she has never met: A referee must know her.
      - The coach of a team that she helps
      - Her cousin, who runs a shop: family-referee
    explanation: The coach has seen her work and is not a relative.
    hints:
      - Think about how the employer will read it.
      - They can score only what is written.
      - Follow the instructions, and give true examples.
  - id: s7
    type: order
    difficulty: 2
    prompt: Put these lines from a covering email in order.
    items:
      - Dear Ms Patel,
      - I am applying for the post of kitchen assistant.
      - My year in a busy café has prepared me for it.
      - Thank you for reading my application.
      - Yours sincerely, Lee Grant
    explanation: Name the job, show that you fit and say thank you.
  - id: s8
    type: sort
    difficulty: 3
    prompt: Sort these ways of filling in an application form.
    groups:
      Helps:
        - Giving an example for each essential point
        - Asking your referees first
        - Keeping a copy
      Harms:
        - Writing "see CV" in each box
        - Sending the same words to every employer
    explanation: Follow every instruction, and write for one employer.
