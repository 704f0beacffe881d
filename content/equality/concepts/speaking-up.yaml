label: Speak up and support others
summary: Step in safely, support a colleague, report harassment and know your rights afterwards.
builds: [treat-fairly, incident-reports, reassure]
requires: [harassment]
related: [prevention]
glossary:
  - word: Bystander
    meaning: Someone who sees or hears what happens to another person.
  - word: Grievance
    meaning: A formal complaint to your employer.
  - word: Victimisation
    meaning: Bad treatment because you made or supported a complaint about discrimination or harassment.
  - word: Acas
    meaning: A public service that gives free advice on problems at work.
  - word: HR
    meaning: Human resources, the people who deal with staff matters.
  - word: Whistleblowing
    meaning: Reporting wrongdoing at work in the public interest.
misconceptions:
  - id: must-confront
    name: Helping always means confronting someone
    repair: You can also interrupt, fetch help, make a note or check on the person later. Choose a way that is safe.
  - id: need-proof
    name: You need proof before you report
    repair: You need only an honest account. Finding out the facts is the employer's job.
  - id: not-my-business
    name: Only the person targeted can act
    repair: Anyone who sees harassment can report it. Silence lets it continue.
lessons:
  - id: bystander
    title: When you see it happen
    askedAs: witness, step in, what to say
    blocks:
      - type: explanation
        heading: Five ways to help
        text: |-
          A **bystander** is someone who sees it happen. People often wait for someone else to act. You can help in five ways. Choose one that is **safe**.

          - **Say something** short and calm: "That is not OK. Please stop."
          - **Interrupt**, so that the person can leave: "Mia, can you help me over here?"
          - **Get help** from a manager or security. Call 999 if anyone is in danger.
          - **Write it down**, with the date, place and exact words.
          - **Check later**, in private: "I saw that. Are you all right?"

          If someone tells you about harassment, listen and do not blame them. Ask what they want, and offer to go with them. Do not gossip, and do not promise secrecy.
        plain:
          - A bystander is a person who sees harassment. There are five ways to help. Choose a safe one.
          - You can speak calmly. Say, "Please stop."
          - You can give the person a reason to leave. Ask them to help you somewhere else.
          - You can get a manager or security. Call 999 if anyone is in danger.
          - You can write down the date, the place and the exact words.
          - You can ask the person later, in private, how they are.
          - If someone tells you about harassment, listen and ask what they want. Offer to go with them. Do not blame them or gossip. Do not promise to keep it secret.
        anotherWay: If someone dropped their shopping, you could pick it up, hold the door or fetch a bag. Any of these helps. Harassment is the same. You do not need a brave speech. You need one small, safe action.
      - type: diagram
        diagram:
          kind: steps
          title: Choose how to help
          steps:
            - label: Is anyone in danger?
              detail: Keep back and call for help
            - label: Can I safely act now?
              detail: Speak or interrupt
            - label: Afterwards
              detail: Check on the person
            - label: The same day
              detail: Make a note and report it
        caption: If you could not act at the time, you can still help afterwards.
      - type: example
        heading: At the counter
        situation: A customer keeps making sexual remarks to Mia in a café. Josh, who is new, does not feel able to challenge him.
        steps:
          - Josh says, "Mia, you are needed in the kitchen."
          - He tells the supervisor, who speaks to the customer.
          - Later he asks Mia how she is, and writes down what he heard.
        result: The remarks stop. Josh helped in four ways without an argument.
      - type: task
        heading: Have a sentence ready
        instruction: Choose one sentence that you could really say if you heard an offensive joke. Say it aloud, or write it.
        lookFor:
          - It is short and calm.
          - It is about the behaviour, and does not insult the person.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Speak, interrupt, get help, write it down or check later.
          - Your safety comes first.
          - Listen without blame.
  - id: report
    title: Report it, and know your rights
    askedAs: sacked for complaining, manager is the problem, proof, time limit
    blocks:
      - type: explanation
        heading: You have choices
        text: |-
          Keep a **record** of dates, places, exact words and witnesses. Save any messages. You do not need proof to report.

          You can ask the person to stop, but you never have to. You can tell a manager, HR or a union representative. If it is your manager, tell a different one.

          A **grievance** is a formal complaint in writing. For something serious, you can start there.

          Bad treatment for complaining, or for being a witness, is **victimisation**. It is unlawful. An honest complaint is protected even if it is not proved. A deliberate lie is not.

          Since April 2026, whistleblowing law also names sexual harassment. It protects reports made in the public interest.

          You can claim at an employment tribunal from your first day. **Contact Acas first.** Its advice is free.

          The usual time limit is **six months less one day**, for events from 1 October 2026. For earlier events, it is three months less one day. A grievance does not pause it.
        plain:
          - Write down dates, places, exact words and who was there. Save messages. You can report without proof.
          - Tell any manager, HR or your union. You do not have to speak to the harasser.
          - A grievance is a formal, written complaint. You can start with one if the problem is serious.
          - Victimisation is treating someone badly because they complained or were a witness. It is against the law. The law protects honest complaints, even unproved ones. It does not protect lies.
          - Whistleblowing is reporting something wrong that affects other people too. Since April 2026, the law that protects this names sexual harassment.
          - A tribunal is a court for work problems. You can claim from your first day. You must contact Acas first. Its advice is free.
          - You usually have six months less one day to start. If it happened before 1 October 2026, you have three months less one day. A grievance does not give you more time.
        anotherWay: Think of a building with several exits. Your manager is one. Another manager, HR, a union and Acas are others. If one exit is blocked, use the next. The law forbids anyone to punish you for honestly using one.
      - type: diagram
        diagram:
          kind: comparison
          title: Writing a record
          columns:
            - heading: Useful
              tone: good
              points:
                - 12 January, 3 pm, loading bay
                - His exact words
                - Who else was there
            - heading: Less useful
              tone: caution
              points: [A while ago, He was being horrible, Everyone knows]
        caption: Write it on the same day, while you remember.
      - type: example
        heading: Hana's notes
        situation: Hana's supervisor keeps mocking her headscarf. She does not feel safe speaking to him.
        steps:
          - She notes each date and his exact words.
          - She sends a written grievance to HR.
          - Her colleague Ben gives a statement. The supervisor then cancels Ben's overtime.
        result: HR investigates both matters. Cancelling the overtime because Ben helped is victimisation.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Record the facts, and tell someone who can act.
          - Honest complaints and witnesses are protected.
          - Contact Acas early, because there is a time limit.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each way of helping to its example.
    pairs:
      - Say something: '"Please stop. That is offensive."'
      - Interrupt: '"Raj, can I borrow you?"'
      - Get help: '"Security to the front desk, please."'
      - Check later: '"I heard that earlier. How are you?"'
    explanation: Each one helps. Choose what is safe for you.
    hints:
      - Recall the five ways to help.
      - Look at who is being spoken to.
      - Interrupting gives the person a reason to leave.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: A drunk customer shouts racist threats at a colleague, and picks up a bottle. What do you do?
    options:
      - Stand in front of him and tell him to stop: must-confront
      - Wait, and check on her when he has gone: She is in danger now.
      - Get to safety with her and call 999
      - Leave it to her: not-my-business
    explanation: When there is danger, keep back and get emergency help.
    hints:
      - Recall the five ways to help.
      - Is anyone in danger now?
      - You should not put yourself within his reach.
  - id: q3
    type: sort
    difficulty: 2
    prompt: A colleague tells you that she was harassed. Sort these replies.
    groups:
      Helpful:
        - '"Thank you for telling me."'
        - '"What would you like to happen?"'
        - '"I can come with you."'
      Not helpful:
        - '"Why did you stay there?"'
        - '"He is like that with everyone."'
        - '"I swear I will never tell."'
    explanation: Listen and offer support. Do not blame, excuse or promise secrecy.
    hints:
      - Recall the five ways to help.
      - Imagine hearing each one when you are upset.
      - Watch for blame, excuses and promises that you may have to break.
  - id: q4
    type: chooseSeveral
    difficulty: 3
    prompt: Yesterday you heard a colleague being mocked for being gay. You froze. What can you usefully do today? Choose all that apply.
    options:
      - Write down the words that you heard
      - Tell the story in the team chat: That spreads it, and could hurt him more.
      - Ask him in private how he is
      - Nothing, unless he complains: not-my-business
      - Tell a manager what you saw
    explanation: It is not too late to support him, record it and report it.
    hints:
      - Recall the five ways to help.
      - Several of the five ways work afterwards.
      - Keep it among those who need to know.
  - id: q5
    type: chooseSeveral
    difficulty: 1
    prompt: What belongs in a record of harassment? Choose all that apply.
    options:
      - Who else was there
      - Your guess about the person's home life: Keep to what you saw and heard.
      - The date and place
      - Rumours from another team: A rumour is not your own evidence.
      - The exact words
    explanation: Facts help someone else to find out what happened.
    hints:
      - Recall what Hana did, and what protected Ben.
      - Keep what you saw and heard.
      - Leave out guesses.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Your own manager is harassing you. Nobody else has seen it. What can you do?
    options:
      - Tell HR or another manager now
      - Wait until you have a witness: need-proof
      - Nothing until you have asked him to stop: You never have to speak to the person first.
      - Report it only to him: You can always use another route.
    explanation: You need no proof, and you need not go through the person involved.
    hints:
      - Recall what Hana did, and what protected Ben.
      - There is more than one route.
      - Whose job is it to find the facts?
  - id: q7
    type: gaps
    difficulty: 2
    prompt: Something happened at work in January 2027. Complete the advice.
    text: Before a tribunal claim, you must contact [Acas|the police|a solicitor]. The usual limit is [six|three|twelve] months less one day. A grievance [does not pause|pauses] that time.
    explanation: The limit rose from three months for events from 1 October 2026.
    hints:
      - Recall what Hana did, and what protected Ben.
      - The limit changed in October 2026.
      - It is now twice as long as it was.
  - id: q8
    type: sort
    difficulty: 3
    prompt: Is each person protected from victimisation?
    groups:
      Protected:
        - A witness who tells the truth
        - Someone whose honest complaint is not proved
        - Someone who complains in their first week
      Not protected: [Someone who invents a complaint out of spite, A witness who lies on purpose]
    misconception: need-proof
    explanation: Honesty is what matters. The result and the length of service do not.
    hints:
      - Recall what Hana did, and what protected Ben.
      - A complaint can be honest and still not be proved.
      - Look for deliberate lies.
  - id: z1
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: Which are good ways for a bystander to help? Choose all that apply.
    options:
      - Look away, as it is not about you: not-my-business
      - Fetch a supervisor
      - Insult the harasser in return: That can make it more dangerous.
      - Note the time and the words
      - Give the person a reason to walk away
    explanation: Safe, calm actions help most.
    hints:
      - Recall the five ways to help.
      - Ask what keeps everyone safe.
      - Good help supports the person, and does not blame them or spread the story.
  - id: z2
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence in this reply blames the person?
    text: '[You should not have gone to the stockroom with him.] I am sorry that this happened. Would you like to talk to HR? I can come with you.'
    explanation: The harasser is responsible for the harassment.
    hints:
      - Recall the five ways to help.
      - Ask what keeps everyone safe.
      - Good help supports the person, and does not blame them or spread the story.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A senior manager keeps touching a trainee's waist at a work event. You are afraid to challenge him. What is the best action?
    options:
      - Nothing, as only a direct challenge would work: must-confront
      - Wait to see whether she makes a complaint herself: not-my-business
      - Film it and post it online: That takes away her privacy.
      - Call her away, then check on her and report it
    explanation: You can stop it and support her without a confrontation.
    hints:
      - Recall the five ways to help.
      - Ask what keeps everyone safe.
      - Good help supports the person, and does not blame them or spread the story.
  - id: z4
    pool: quiz
    type: match
    difficulty: 1
    prompt: Match each word to its meaning.
    pairs:
      - Grievance: A formal complaint to your employer
      - Victimisation: Bad treatment for complaining
      - Acas: A free advice service
      - Tribunal: A court for work disputes
    explanation: Acas can advise you at any stage.
    hints:
      - Recall what Hana did, and what protected Ben.
      - Think about what an investigator would need.
      - The law protects honest reports, and gives you more than one route.
  - id: z5
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence should be left out of this record?
    text: It was 9 am on 14 January. We were in the staff room. Carl said that I was too old to be useful. [He is probably still bitter about his divorce.] Priya was by the sink.
    explanation: A guess about motives is not evidence.
    hints:
      - Recall what Hana did, and what protected Ben.
      - Think about what an investigator would need.
      - The law protects honest reports, and gives you more than one route.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Lee was a witness in a harassment case. Because of this, he is left off a course. What is this called?
    options:
      - Indirect discrimination: That is about a rule for everyone.
      - Victimisation
      - Whistleblowing: That is a kind of report.
      - A grievance: That is a complaint that he could now make.
    explanation: Witnesses are protected, as well as the person who complains.
    hints:
      - Recall what Hana did, and what protected Ben.
      - Think about what an investigator would need.
      - The law protects honest reports, and gives you more than one route.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 1
    prompt: Sort these actions by a bystander.
    groups:
      Helps:
        - Changing the subject so that someone can leave
        - Telling a manager
        - Checking on the person later
      Does harm: [Laughing with the others, Passing on the story at lunch]
    explanation: Helping can be quiet. Joining in and gossip add to the harm.
    hints:
      - Recall the five ways to help.
      - Ask what keeps everyone safe.
      - Good help supports the person, and does not blame them or spread the story.
  - id: s2
    type: match
    difficulty: 2
    prompt: Match each situation to the best first action.
    pairs:
      - A man threatens a colleague with a knife: Keep back and call 999
      - A friend tells a sexist joke at lunch: Calmly say that it is not OK
      - You learn that a colleague was upset yesterday: Ask in private how they are
    explanation: Match your action to the danger and the timing.
    hints:
      - Recall the five ways to help.
      - Ask what keeps everyone safe.
      - Good help supports the person, and does not blame them or spread the story.
  - id: s3
    type: chooseSeveral
    difficulty: 3
    prompt: A colleague says, "The driver keeps groping me. Promise that you will tell nobody." What should you do? Choose all that apply.
    options:
      - Offer to go with her to report it
      - Listen, and take it seriously
      - Say honestly that you may need to get help
      - Go and challenge the driver alone: must-confront
      - Give the promise: She or others may be in danger, so you may have to break it.
    explanation: Be kind and honest. Sexual touching without consent is a crime, and people may be at risk.
    hints:
      - Recall the five ways to help.
      - Ask what keeps everyone safe.
      - Good help supports the person, and does not blame them or spread the story.
  - id: s4
    type: chooseSeveral
    difficulty: 1
    prompt: Who could you go to about harassment by your supervisor? Choose all that apply.
    options:
      - A union representative
      - The firm's customers: They cannot deal with it.
      - Nobody, until you have proof: need-proof
      - HR
      - A different manager
    explanation: There is always more than one route.
    hints:
      - Recall what Hana did, and what protected Ben.
      - Think about what an investigator would need.
      - The law protects honest reports, and gives you more than one route.
  - id: s5
    type: sort
    difficulty: 2
    prompt: Is each statement true or false?
    groups:
      'True':
        - You can begin with a formal grievance
        - You are protected from your first day
        - Messages are worth saving
      'False': [You must confront the person first, An unproved complaint counts as a lie]
    explanation: You choose the route, and honest complaints are protected.
    hints:
      - Recall what Hana did, and what protected Ben.
      - Think about what an investigator would need.
      - The law protects honest reports, and gives you more than one route.
  - id: s6
    type: gaps
    difficulty: 3
    prompt: It is April 2027. Zara was harassed five months ago. Her grievance is still going on. Complete the advice.
    text: Her time limit is [still running|paused|already over]. She should contact [Acas|a tribunal judge|her GP] [now|after the grievance|next year].
    explanation: A grievance does not pause the limit of six months less one day.
    hints:
      - Recall what Hana did, and what protected Ben.
      - Think about what an investigator would need.
      - The law protects honest reports, and gives you more than one route.
