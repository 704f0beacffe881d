label: Be responsible and stay well online
summary: Treat people well, deal with abuse and look after your body and mind when you use screens.
builds: [social-media, work-safely]
related: [privacy, communicating, images]
glossary:
  - word: Block
    meaning: To stop an account from contacting you.
  - word: Report
    meaning: To tell a website about harmful content.
  - word: Harassment
    meaning: Unwanted behaviour that frightens or upsets someone.
  - word: Posture
    meaning: How you hold your body.
  - word: Notification
    meaning: An alert from an app.
misconceptions:
  - id: not-real
    name: What happens online does not count
    repair: Real people are hurt, and the law applies online. A false name does not protect you.
  - id: fight-back
    name: I should answer abuse
    repair: A reply often brings more abuse. Save the evidence, then report and block.
  - id: push-through
    name: Aches are just part of using screens
    repair: Aches are a sign to change something. Adjust your position and take short breaks often.
lessons:
  - id: behave
    title: Respect, and what to do about abuse
    askedAs: trolls, nasty messages, block
    blocks:
      - type: explanation
        heading: Real people, real laws
        text: |-
          Online, people cannot see your face or hear your voice. A joke can look like an insult. Disagree with the idea, and do not attack the person. Ask before you post someone's photo. Check a story before you share it.

          **The law applies online.** Threats, harassment and sharing intimate pictures without consent are crimes. Posts can also cost you your job.

          If someone abuses you, it is **not your fault**. Do not reply. Take a **screenshot** of their messages, then **report** and **block** them. Tell someone you trust.

          Report threats to the police on **101**. Call **999** if someone is in danger now.
        plain:
          - Be polite. Disagree with ideas, and do not attack people.
          - Ask before you post a photo of someone.
          - Threats, harassment and sharing intimate pictures without consent are crimes.
          - If you are abused, do not reply.
          - Take a screenshot. Then report and block the account.
          - Call 101 about threats. Call 999 if someone is in danger now.
        anotherWay: Imagine saying your comment aloud on a full bus, with your name on your coat. If you would not say it there, do not post it. The internet is a much bigger bus.
      - type: diagram
        diagram:
          kind: steps
          title: If someone abuses you online
          steps:
            - label: Do not reply
            - label: Save the evidence
              detail: Show the name and the date
            - label: Report and block
              detail: Use the menu on the post or profile
            - label: Tell someone
              detail: A friend, your manager or the police
        caption: Save evidence first. You may not see the messages after you block.
      - type: example
        heading: Nasty messages
        situation: A stranger keeps sending Carol insults after she sells a table online.
        steps:
          - She wants to answer, but does not.
          - She takes screenshots that show his name.
          - She reports and blocks him, and tells her sister.
        result: The messages stop. She has evidence if he tries again.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Treat people as you would face to face.
          - The law applies online.
          - Save, report, block and tell someone.
  - id: health
    title: Look after your body and mind
    askedAs: sore eyes, neck, screen time, sleep
    blocks:
      - type: explanation
        heading: Change position, and take control
        text: |-
          Staying still at a screen can cause aches and tired eyes. Sit with your **back supported** and your **feet flat**. Put the **top of the screen at eye level**, about an arm's length away. Keep your wrists straight.

          **Short, frequent breaks** are better than one long one. Try five minutes each hour. Look at something far away to rest your eyes. See a GP if pain does not go.

          Many apps are designed to keep you looking. Turn off **notifications** that you do not need. Set a time limit, and use **Do not disturb** at night.

          People post their best moments, not their whole lives. Unfollow accounts that make you feel worse, and talk to someone.
        plain:
          - Support your back, and keep your feet flat.
          - Put the top of the screen at eye level, an arm's length away.
          - Take short breaks often. Look far away to rest your eyes.
          - See a GP if pain does not go.
          - Turn off notifications that you do not need.
          - Use Do not disturb at night.
          - Unfollow accounts that make you feel worse.
        anotherWay: Hold a cup at arm's length. For a minute, it is easy. After an hour, it hurts. The weight has not changed. The trouble is staying in one position, so the cure is to move.
      - type: diagram
        diagram:
          kind: comparison
          title: At a screen
          columns:
            - heading: Helps
              tone: good
              points: [Back supported, Top of the screen at eye level, A short break each hour]
            - heading: Causes aches
              tone: caution
              points: [Bending over a laptop, Bent wrists, Hours without moving]
        caption: If you lose track of time, let a timer remind you to move.
      - type: example
        heading: Femi's neck and sleep
        situation: Femi studies on a laptop on his bed. His neck aches, and alerts wake him at night.
        steps:
          - He moves to a table, raises the laptop and plugs in a keyboard.
          - He sets a timer for breaks.
          - He sets Do not disturb from 10 pm, but allows calls from his mum.
        result: After a week, his neck is easier and he sleeps better.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Set up your seat and screen.
          - Take short breaks often.
          - Use settings to protect your sleep and attention.
questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: Which comment disagrees in a respectful way?
    options:
      - Only a fool would believe something like that.: This attacks the person.
      - I see it differently, because of the cost.
      - YOU ARE COMPLETELY WRONG.: Capitals look like shouting.
      - Nobody wants you here.: This is bullying.
    explanation: It gives a reason, and does not attack anyone.
    hints: [Look at what each comment is about., Some are about the person., One is about the idea.]
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: Someone sends you abusive messages. What do you do first?
    options:
      - Send an insult back: fight-back
      - Delete them all: You would lose the evidence.
      - Take screenshots
      - Post their address: That could put them in danger, and break the law.
    explanation: Save the evidence. Then report and block.
    hints: [You may need to prove it later., The messages could disappear., Keep a record before anything else.]
  - id: q3
    type: chooseSeveral
    difficulty: 2
    prompt: Which of these can be crimes? Choose all that apply.
    options:
      - Harassing someone under a false name
      - Sharing an intimate photo without consent
      - Writing an honest, polite bad review: You may give an honest opinion.
      - Threatening someone in a message
    misconception: not-real
    explanation: The law applies online, whatever name you use.
    hints:
      - Ask whether it would be a crime face to face.
      - A false name changes nothing.
      - Honest opinions are allowed.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: A message says, "I am outside your house and I am going to hurt you." You believe it. What do you do?
    options:
      - Block them and go to bed: You may be in danger now.
      - Report it to the app and wait: That could take days.
      - Reply: fight-back
      - Call 999
    explanation: Danger now is an emergency. Stay somewhere safe and call.
    hints: [Ask how soon harm could happen., An app cannot protect you tonight., Think who can come at once.]
  - id: q5
    type: match
    difficulty: 1
    prompt: Match each problem to something that helps.
    pairs:
      - Tired eyes: Look far away
      - A bent, aching neck: Raise the screen
      - Woken by alerts: Use Do not disturb
      - Scrolling for hours: Set a time limit
    explanation: Small changes prevent most of these problems.
    hints:
      - Think what causes each one.
      - A low screen makes you bend.
      - Two are fixed in your phone's settings.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: You will be at a computer for four hours. Which plan is best?
    options:
      - Five minutes of moving each hour
      - One long break when you have finished: Short, frequent breaks work better.
      - No breaks unless it hurts: push-through
      - Breaks spent on your phone: Your eyes and neck get no rest.
    explanation: Moving often stops aches from starting.
    hints:
      - The problem is staying still.
      - Think how long each plan keeps you still.
      - Often is better than long.
  - id: q7
    type: gaps
    difficulty: 2
    prompt: Complete the advice.
    text: Put the top of the screen at [eye|chest|desk] level. Keep your wrists [straight|bent|raised].
    explanation: This keeps your neck and wrists relaxed.
    hints:
      - You should not need to look down.
      - Your head should be upright.
      - Joints ache when they are held at an angle.
  - id: q8
    type: chooseSeveral
    difficulty: 3
    prompt: Zoe feels low after scrolling through other people's perfect photos. What could help? Choose all that apply.
    options:
      - Setting a daily limit
      - Talking to someone she trusts
      - Turning on more notifications: That draws her back more often.
      - Unfollowing those accounts
    explanation: She can choose what she sees, and get support.
    hints: [Think what makes her feel worse., She can have less of it., She does not have to manage alone.]
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: To stop an account from contacting you, [block|follow|tag] it. To tell the site about it, [report|share|forward] it.
    explanation: Do both, after you save the evidence.
    hints:
      - Think about the effect on a real person.
      - Look for a small, safe action.
      - Settings, breaks and other people can all help.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: You took a funny photo of a colleague. What should you do before you post it?
    options:
      - Add their full name: That makes it worse if they object.
      - Ask them
      - Use a false account: not-real
      - Crop it: They still have not agreed.
    explanation: People should choose whether their picture is shared.
    hints:
      - Think about the effect on a real person.
      - Look for a small, safe action.
      - Settings, breaks and other people can all help.
  - id: z3
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which habit is likely to cause aches?
    text: Jo keeps both of her feet flat on the floor. Her lower back is supported by her chair. Her screen is an arm's length away. [She sits still for three hours.]
    explanation: Even a good position needs breaks.
    hints:
      - Think about the effect on a real person.
      - Look for a small, safe action.
      - Settings, breaks and other people can all help.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A group chat is sharing cruel jokes about a classmate. What is responsible?
    options:
      - Forward it to just one friend: That spreads the harm.
      - Add a laughing face, but no words: That joins in.
      - Report it, and check that they are all right
      - Treat it as harmless, as it is online: not-real
    explanation: Do not pass it on. Support the person.
    hints:
      - Think about the effect on a real person.
      - Look for a small, safe action.
      - Settings, breaks and other people can all help.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: What can help you to sleep? Choose all that apply.
    options:
      - Fewer notifications
      - Do not disturb at night
      - Checking each alert in bed: That keeps you awake.
    explanation: Settings can protect your rest.
    hints:
      - Think about the effect on a real person.
      - Look for a small, safe action.
      - Settings, breaks and other people can all help.
  - id: z6
    pool: quiz
    type: match
    difficulty: 2
    prompt: Match each event to who you tell.
    pairs:
      - A rude comment: The website
      - A threat, with no danger now: Police, on 101
      - Danger now: Police, on 999
    explanation: Match your action to the danger.
    hints:
      - Think about the effect on a real person.
      - Look for a small, safe action.
      - Settings, breaks and other people can all help.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Where should the top of a computer screen be?
    options:
      - Well above the top of your head: You would bend your neck back.
      - Level with your waist: You would bend forwards.
      - Off to one side: You would twist.
      - About level with your eyes
    explanation: This keeps your neck upright.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: What does blocking an account do?
    options:
      - It stops that account from contacting you
      - It deletes that account for everyone: Only the site can do that.
      - It tells the police: You must do that yourself.
      - It closes your account: Yours stays open.
    explanation: Report it too, so that the site can act.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: Someone posts threats under a false name. What is true?
    options:
      - The law does not cover false names: not-real
      - They can be traced and prosecuted
      - It is legal if they say it was a joke: not-real
      - You should threaten them back: fight-back
    explanation: Threats are against the law online too.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 1
    prompt: Is each action responsible?
    groups:
      Responsible: [Checking a story before sharing, Asking before posting a photo, Reporting abuse]
      Not responsible: [Passing on a rumour, Insulting someone under a false name]
    explanation: Think about the real people affected.
    hints:
      - Think about the effect on a real person.
      - Look for a small, safe action.
      - Settings, breaks and other people can all help.
  - id: s2
    type: chooseSeveral
    difficulty: 2
    prompt: You get abusive messages. What should you do? Choose all that apply.
    options:
      - Tell someone you trust
      - Report the account
      - Answer each one: fight-back
      - Blame yourself: Abuse is not your fault.
      - Save screenshots
    explanation: Save, report, block and get support.
    hints:
      - Think about the effect on a real person.
      - Look for a small, safe action.
      - Settings, breaks and other people can all help.
  - id: s3
    type: tap
    difficulty: 2
    prompt: Which two things should Dan change?
    text: '[His screen is far below his eyes.] His feet are resting flat on the floor. His back is supported. [His wrists are bent upwards.] He moves each hour.'
    explanation: Raise the screen, and keep the wrists straight.
    hints:
      - Think about the effect on a real person.
      - Look for a small, safe action.
      - Settings, breaks and other people can all help.
  - id: s4
    type: match
    difficulty: 1
    prompt: Match each tool to its purpose.
    pairs:
      - Block: Stop contact
      - Screenshot: Keep evidence
      - Do not disturb: Silence alerts
      - Time limit: Cut down use
    explanation: These tools put you in control.
    hints:
      - Think about the effect on a real person.
      - Look for a small, safe action.
      - Settings, breaks and other people can all help.
  - id: s5
    type: gaps
    difficulty: 3
    prompt: Type the two phone numbers.
    text: For an online threat with no danger now, call the police on [101]. If someone is in danger now, call [999].
    explanation: 101 is for reports. 999 is for emergencies.
    hints:
      - Think about the effect on a real person.
      - Look for a small, safe action.
      - Settings, breaks and other people can all help.
  - id: s6
    type: sort
    difficulty: 2
    prompt: Is each statement true or false?
    groups:
      'True':
        - Posts can affect your job
        - Short, frequent breaks are best
      'False': [The law stops at the screen, Pain should be ignored, People post their whole lives]
    explanation: Online life has real effects on you and on others.
    hints:
      - Think about the effect on a real person.
      - Look for a small, safe action.
      - Settings, breaks and other people can all help.
