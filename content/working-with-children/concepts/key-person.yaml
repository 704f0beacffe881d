label: Build bonds with children and families
summary: Help a child to feel secure, settle and cope with change, in partnership with their parents.
builds: [work-with-families, build-trust, care-for-children]
related: [behaviour, development]
glossary:
  - word: Attachment
    meaning: A child's strong bond with an adult who cares for them.
  - word: Key person
    meaning: The named worker who knows a child best, and is the link with their family.
  - word: Transition
    meaning: A change, such as starting nursery, moving room or having a new baby at home.
  - word: Partnership
    meaning: Working with parents as equals.
  - word: Bowlby
    meaning: The psychiatrist who developed attachment theory.
misconceptions:
  - id: spoils
    name: Comfort makes a child clingy
    repair: Children who are comforted feel safe, and safe children explore more.
  - id: sneak-off
    name: Parents should slip away unseen
    repair: A parent who vanishes teaches the child to keep watch. A short, clear goodbye builds trust.
  - id: we-know-best
    name: Staff know better than parents
    repair: Parents know their own child best. You each hold part of the picture.
lessons:
  - id: settling
    title: Attachment and change
    askedAs: crying at drop off, settling, clingy, cuddle
    blocks:
      - type: explanation
        heading: A safe base
        text: |-
          **Attachment** is a child's bond with the adults who care for them. It grows when an adult responds warmly, again and again. A child who feels safe can explore and learn.

          The EYFS says that **every child must have a key person**. This worker helps them to settle, gives much of their care and links with the family. A second worker covers absences.

          From about 8 months, many children cry when a parent leaves. This is normal. **Comfort does not spoil a child.**

          Settle a new child **gradually**. Start with visits with the parent, then short times apart.

          Ask the parent to say a **short, clear goodbye**. Let the child keep a comfort object.

          Any **transition** can unsettle a child: a new room, a new baby or starting school. Prepare with visits, photos and stories. Keep routines steady.
        plain:
          - Attachment is a child's bond with the adults who care for them. It grows when an adult responds warmly, again and again. A child who feels safe can explore and learn.
          - The EYFS says that every child must have a key person. This worker helps them to settle, gives much of their care and links with the family. A second worker covers absences.
          - From about 8 months, many children cry when a parent leaves. This is normal. Comfort does not spoil a child.
          - Settle a new child gradually. Start with visits with the parent, then short times apart.
          - Ask the parent to say a short, clear goodbye. Let the child keep a comfort object.
          - 'Any transition can unsettle a child: a new room, a new baby or starting school. Prepare with visits, photos and stories. Keep routines steady.'
        anotherWay: Think of a boat and a harbour. A boat goes further out when it has a safe harbour to return to. At nursery, you are the harbour. The child comes back for a moment of comfort, and then sets off again.
      - type: diagram
        diagram:
          kind: steps
          title: Settling in
          steps:
            - label: Meet the family
              detail: Learn routines, words and comforts.
            - label: Visit together
              detail: The parent stays.
            - label: A short time apart
              detail: With a clear goodbye.
            - label: Build up
              detail: At the child's pace.
        caption: Some children need days. Others need weeks.
      - type: example
        heading: A hard goodbye
        situation: Noah is 18 months old. He cries as his dad gets ready to go. Dad whispers, “Shall I slip out?”
        diagram:
          kind: scene
          title: Ready for Noah
          backdrop: nursery
          things: [child, visitor, toy-box, clock]
        steps:
          - His key person, Jen, suggests a hug and “I will be back after lunch.”
          - She holds Noah and says, “You are sad. Daddy is coming back.”
          - She gives him his rabbit, and stays close.
          - When he starts to play, she sends Dad a message on the nursery's system.
        result: Noah learns that Dad says goodbye, and that Dad comes back.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Every child has a key person.
          - Comfort helps a child to become independent.
          - Prepare for changes, and always say goodbye.
  - id: parents
    title: Working with parents
    askedAs: tell mum or dad, parent disagrees
    blocks:
      - type: explanation
        heading: Two experts
        text: |-
          You know about children in general. Parents know **their own child** best. Children do better when you share what you both know.

          **Ask and listen.** Learn how to say each name. Families differ, so do not assume who is at home or what they believe.

          At **handover**, give the facts about food, sleep and any accident. Add one real thing that the child did.

          Raise a worry **in private**. Say what you saw, ask what happens at home and agree a plan.

          Never talk about **another family's** child.

          Some parents are rushed, read little or are new to English. Offer another time, a photo or an interpreter.

          If a parent complains, listen calmly and tell your manager. If a request is unsafe, explain why you cannot follow it.
        plain:
          - You know about children in general. Parents know their own child best. Children do better when you share what you both know.
          - Ask and listen. Learn how to say each name. Families differ, so do not assume who is at home or what they believe.
          - At handover, give the facts about food, sleep and any accident. Add one real thing that the child did.
          - Raise a worry in private. Say what you saw, ask what happens at home and agree a plan.
          - Never talk about another family's child.
          - Some parents are rushed, read little or are new to English. Offer another time, a photo or an interpreter.
          - If a parent complains, listen calmly and tell your manager. If a request is unsafe, explain why you cannot follow it.
        anotherWay: You and the parent each see half of a film. You see the daytime scenes. They see the evenings and weekends. The story makes sense only when you tell each other what you saw.
      - type: diagram
        diagram:
          kind: comparison
          title: At handover
          columns:
            - heading: Tells them little
              tone: caution
              points: [He was fine, She was naughty]
            - heading: Builds trust
              tone: good
              points:
                - He slept from 1 to 2
                - She put on her own coat
                - What have you noticed at home?
        caption: One exact detail shows that you know their child.
      - type: example
        heading: Tired every morning
        situation: Ivy keeps falling asleep before lunch. Her key person, Mo, wants to raise it.
        steps:
          - He asks her mum for a quiet word, away from the door.
          - He says, “Ivy loves painting. This week she has fallen asleep at the table three times.”
          - He asks, “How is she sleeping at home?”
          - Mum says that they have moved into one noisy room. They agree an earlier nap.
        result: Mo asked and did not blame. He tells his manager, so that the family can be offered support.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Parents know their child best.
          - Raise worries in private, with facts and a question.
          - Never discuss another family.
questions:
  - id: q1
    type: chooseSeveral
    difficulty: 1
    prompt: What does a key person do?
    options:
      - Helps the child to settle
      - Replaces the parent: The bond adds to the one at home.
      - Gives much of their daily care
      - Links with the family
    explanation: A key person is the child's safe base in the setting.
    hints:
      - Think of the child and the family.
      - Parents stay most important.
      - Three are right.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: A mother wants to leave while her son is not looking. What do you suggest?
    options:
      - Slipping out very quietly: sneak-off
      - Saying that she is only in the toilet: An untrue story damages trust.
      - A short, clear goodbye
      - Not coming again: He can settle with support.
    explanation: He may cry, but he learns that he can trust her.
    hints:
      - Think about tomorrow.
      - What if she just vanishes?
      - Be honest and brief.
  - id: q3
    type: order
    difficulty: 1
    prompt: Put the steps of settling in order.
    items:
      - Learn the child's routines from the family
      - The child plays while the parent stays
      - The parent leaves for a short time
      - The child stays for a whole session
    explanation: Build up the time apart gradually.
    hints:
      - Start by learning.
      - Together comes before apart.
      - The longest time is last.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: Since her brother was born, a girl of 3 clings and uses baby talk. What helps most?
    options:
      - Telling her that she must be a big girl now: That adds to her worry.
      - Ignoring her until she stops: spoils
      - Moving her to a new room: That adds another change.
      - Extra comfort and a steady routine
    explanation: Acting younger is a common response to change. Security helps it to pass.
    hints:
      - What has changed?
      - What is she asking for?
      - Help her to feel safe.
  - id: q5
    type: sort
    difficulty: 1
    prompt: Sort these handover comments.
    groups:
      Useful: [She ate all her pasta, He slept for an hour, She climbed the steps alone]
      Not useful: [He was fine, She was a nightmare]
    explanation: Exact facts help a parent. Vague words and labels do not.
    hints:
      - What could a parent use?
      - Look for detail.
      - Three are facts.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A father asks, “Which child bit my son?” What do you do?
    options:
      - Say what happened, with no name
      - Name the child, as he has asked: Another child's details are private.
      - Point out the child's mother to him: That also identifies the child.
      - Deny that it happened: Be honest about his own child.
    explanation: Tell him about his son's injury and care, and how you will prevent it.
    hints:
      - He needs to know about his son.
      - What about the other family?
      - Be honest and keep privacy.
  - id: q7
    type: order
    difficulty: 2
    prompt: Put this talk with a parent in order.
    items:
      - Find a private place
      - Say what you have seen
      - Ask if they see the same at home
      - Agree a plan together
    explanation: Facts and a question lead to a shared plan.
    hints:
      - Think where first.
      - Share before you ask.
      - The plan is last.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A mother never answers your letters. What is the best response?
    options:
      - Decide that she does not care: There may be a barrier that you cannot see.
      - Ask how she likes to get news
      - Make the decisions without her: we-know-best
      - Send longer letters: Reading may be the barrier.
    explanation: She may be busy, or find written English hard. Find a way that works.
    hints:
      - Do you know why?
      - Do not assume.
      - There are other ways to share.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: Every child must have a [key] person. A child's bond with a carer is called [attachment|transition|assessment].
    explanation: The key person builds a secure attachment.
    hints:
      - It also opens a lock.
      - The second word means being joined.
      - A transition is a change.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A colleague says, “Do not pick up that crying baby. You will spoil her.” What is true?
    options:
      - Comfort will make her clingy: spoils
      - Crying teaches independence: spoils
      - Comfort helps her to feel safe
      - Only parents should hold her: She needs comfort here too.
    explanation: Responding builds the security that leads to independence.
    hints:
      - Why do babies cry?
      - Think of a safe base.
      - Secure children explore.
  - id: z3
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What helps a child who is starting school?
    options:
      - Not mentioning it until the day: Surprise makes change harder.
      - A visit to the classroom
      - Photos of the teacher
      - Stories about school
    explanation: Knowing what to expect reduces worry.
    hints:
      - Think of your first day in a job.
      - Make it familiar.
      - Three help.
  - id: z4
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence should the worker not say at handover?
    text: "[Leo played with Mia, whose parents are splitting up.] He ate most of his lunch. He slept until two. He built a very long track."
    explanation: That is another family's private information.
    hints:
      - Whose child is Leo?
      - Look for another family.
      - What does this parent not need?
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A new child never cries. She sits alone and still all morning. What does she need?
    options:
      - Nothing, as she has settled well: A quiet child may be very anxious.
      - To be put into a big group game: That may frighten her more.
      - Less attention: She needs a bond.
      - Gentle time with her key person
    explanation: A settled child plays and seeks comfort. Silence can be distress.
    hints:
      - Is she exploring?
      - Quiet is not always settled.
      - She needs a safe base.
  - id: z6
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: Which are transitions?
    options:
      - Moving to the toddler room
      - Moving house
      - Having the usual snack: Nothing has changed.
      - A new baby at home
    explanation: A transition is any important change.
    hints:
      - Look for change.
      - It can be at home.
      - There are three.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 2
    prompt: Does each help a child to settle?
    groups:
      Helps: [A blanket from home, The same worker each morning, Short first visits]
      Does not help: [A parent vanishing, A different carer each day, Leaving them to cry]
    explanation: Children settle with familiar people, familiar things and honesty.
    hints:
      - Think what feels safe.
      - Look for sameness.
      - Three help.
  - id: s2
    type: tap
    difficulty: 3
    prompt: Which two sentences show mistakes?
    text: Sue has noticed that Finn's speech is often hard to understand. [She raises it in front of other parents.] She gives two examples from her observations. [She tells his mum that she does not talk to him enough.] She offers another meeting.
    explanation: Raise worries in private, and ask instead of blaming.
    hints:
      - Think about the place.
      - Think about blame.
      - Facts and meetings are good.
  - id: s3
    type: match
    difficulty: 2
    prompt: Match each need to a response.
    pairs:
      - A parent is new to English: Offer an interpreter
      - A parent is always rushing to work: Offer a call at another time
      - A parent is angry about an accident: Listen, and tell your manager
      - A child is moving rooms: Arrange short visits
    explanation: Fit your response to the barrier.
    hints:
      - One is about time.
      - One is a complaint.
      - One is a transition.
  - id: s4
    type: gaps
    difficulty: 1
    prompt: Complete the advice.
    text: Crying when a parent leaves is [normal|naughty|rare] in a toddler. A goodbye should be [short and clear|secret|very long]. Comfort makes a child more [secure|spoilt|anxious].
    explanation: Honest goodbyes and comfort build trust.
    hints:
      - It shows a bond.
      - Do not vanish.
      - Think of a safe base.
  - id: s5
    type: chooseSeveral
    difficulty: 1
    prompt: What belongs in a handover?
    options:
      - How long they slept
      - Your view of their parenting: That damages trust.
      - What the child ate
      - Any accident
      - Another child's problems: Those are private.
    explanation: Give facts about their own child.
    hints:
      - What do they need tonight?
      - Keep to their child.
      - Three belong.
  - id: s6
    type: chooseSeveral
    difficulty: 3
    prompt: A parent asks you to do something that is unsafe for her baby. What do you do?
    options:
      - Agree, and then not do it: That is dishonest.
      - Involve your manager
      - Do it, as she knows best: Partnership never overrides safety.
      - Explain why you cannot
      - Listen to her reasons
    explanation: Be respectful and honest, and keep the child safe.
    hints:
      - Safety comes first.
      - Stay honest.
      - Three are right.
