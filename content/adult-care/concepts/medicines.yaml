label: Know your limits with medicines
summary: Know what must be in place before you help with medicines or health tasks, and what to do after a refusal or a mistake.
builds: [support-medicines, follow-procedures]
requires: [role]
related: [consent, records, duty-of-care]
glossary:
  - word: MAR
    meaning: Medicines administration record. The chart that shows each medicine, and each dose given or refused.
  - word: Covert medicine
    meaning: Medicine that is hidden in food or drink.
  - word: Side effect
    meaning: An unwanted effect of a medicine.
  - word: PRN
    meaning: A medicine that is taken only when needed, as the person's care plan describes.
  - word: The 6 Rs
    meaning: 'A way to remember medicine checks: right person, right medicine, right route, right dose, right time, and the right to decline.'
misconceptions:
  - id: shop-safe
    name: Medicines from a shop do not count
    repair: Shop medicines can clash with prescribed ones, or double a dose. The same rules apply.
  - id: hide-it
    name: Hiding a tablet is kinder than arguing
    repair: A person with capacity may refuse. Hiding medicine needs a capacity assessment and a formal best interests decision.
  - id: seems-fine
    name: If they seem fine, a mistake does not matter
    repair: Harm can take hours to show. Get advice at once, and report it.
lessons:
  - id: before
    title: Before you help
    askedAs: can I give, paracetamol, cream, chart
    blocks:
      - type: explanation
        heading: Trained, planned and agreed
        text: |-
          Many people manage their own medicines. Support them to keep doing so.

          Help only when it is **in the care plan**, you are **trained and signed off**, and the person **agrees**. This course does not sign you off.

          The rule covers tablets, creams, drops and inhalers, and medicines from a shop. It also covers health tasks, such as catheter care or blood sugar tests.

          Trained staff check **six rights**: the right **person**, **medicine**, **route**, **dose** and **time**, and the **right to decline**. The route is how it enters the body.

          They compare the label with the medicines record, called the **MAR**. If the two differ, they stop and ask.

          They sign **after** the medicine is taken. Medicines are stored safely, and never shared.
        plain:
          - Many people manage their own medicines. Support them to keep doing so.
          - Help only when it is in the care plan, you are trained and signed off, and the person agrees. This course does not sign you off.
          - The rule covers tablets, creams, drops and inhalers, and medicines from a shop. It also covers health tasks, such as catheter care or blood sugar tests.
          - 'Trained staff check six rights: the right person, medicine, route, dose and time, and the right to decline. The route is how it enters the body.'
          - They compare the label with the medicines record, called the MAR. If the two differ, they stop and ask.
          - They sign after the medicine is taken. Medicines are stored safely, and never shared.
        anotherWay: A pilot uses the same checklist before every flight, however experienced they are. Mistakes come when a job feels routine. The six rights are the checklist for every dose.
      - type: diagram
        diagram:
          kind: scene
          title: What needs attention?
          backdrop: home
          things:
            - thing: medicines
              note: Someone could take these by mistake.
            - thing: needle
              note: It belongs in the sharps bin.
            - sharps-bin
            - older-person
            - clock
        caption: Never guess what a loose tablet is. Keep it safe, and tell your senior.
      - type: example
        heading: Just two paracetamol
        situation: Mrs Cole has a headache. She asks Jake, who is new, for two paracetamol from his bag.
        steps:
          - Jake is not signed off, and staff never give their own medicines.
          - He says, “I cannot, but I will get someone now.”
          - His senior checks the MAR.
          - Mrs Cole had a tablet containing paracetamol an hour ago.
        result: Two more would have been too much. The senior gets advice about her pain.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - You need the plan, a sign-off and consent.
          - The rule covers creams and shop medicines too.
          - Check the six rights, and sign afterwards.
  - id: problems
    title: Refusals and mistakes
    askedAs: spits out, will not take, wrong tablet, gave the wrong one, dropped, missed dose, hide in food, crush
    blocks:
      - type: explanation
        heading: Be open straight away
        text: |-
          A person may **refuse** a medicine. Ask why, and offer it again a little later. Record the refusal, and tell your senior promptly.

          **Never hide** medicine in food on your own judgement. That needs a capacity assessment and a best interests decision involving the prescriber.

          Never **crush** a tablet unless the pharmacist or prescriber has said so. It can release the dose too fast.

          Report possible **side effects**, such as a rash, sickness, drowsiness or falls.

          After a **mistake**, stay with the person and tell your senior at once. Get advice from a pharmacist, the GP or 111. Call 999 if they are seriously unwell.

          Then record the facts, and make sure that the person is told. Never double a dose to catch up.
        plain:
          - A person may refuse a medicine. Ask why, and offer it again a little later. Record the refusal, and tell your senior promptly.
          - Never hide medicine in food on your own judgement. That needs a capacity assessment and a best interests decision involving the prescriber.
          - Never crush a tablet unless the pharmacist or prescriber has said so. It can release the dose too fast.
          - Report possible side effects, such as a rash, sickness, drowsiness or falls.
          - After a mistake, stay with the person and tell your senior at once. Get advice from a pharmacist, the GP or 111. Call 999 if they are seriously unwell.
          - Then record the facts, and make sure that the person is told. Never double a dose to catch up.
        anotherWay: A refusal is information. The tablet may be hard to swallow, or make the person feel sick. If you hide it, nobody finds out. If you report it, the prescriber can often solve the problem.
      - type: diagram
        diagram:
          kind: steps
          title: After a mistake
          steps:
            - label: Check the person
              detail: Call 999 if they are seriously unwell.
            - label: Tell your senior
            - label: Get medical advice
              detail: Even if they seem well.
            - label: Record and explain
        caption: Honest reports help the team to prevent the next mistake.
      - type: example
        heading: The big white one
        situation: Mr Obi pushes away one tablet for the second day. A colleague says, “Crush it in his porridge.”
        steps:
          - Sara says no. He can decide for himself.
          - She asks him why. He says that it sticks in his throat.
          - She records the refusal and his reason, and tells her senior.
          - The GP checks his swallowing, and prescribes a liquid.
        result: Mr Obi takes it willingly.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Ask why, record a refusal and report it.
          - Never hide or crush medicine on your own judgement.
          - Report a mistake at once, even if the person seems well.
questions:
  - id: q1
    type: chooseSeveral
    difficulty: 1
    prompt: What must be in place before you help with a medicine?
    options:
      - The person agrees
      - It is in the care plan
      - You are signed off
      - You have watched it done once: Watching is not being assessed.
    explanation: All three are needed every time.
    hints:
      - Think of the plan.
      - Think of you, and of the person.
      - Three are needed.
  - id: q2
    type: match
    difficulty: 2
    prompt: Match each mistake to the right that was missed.
    pairs:
      - Ear drops put in the eye: Route
      - Two tablets instead of one: Dose
      - A night tablet at breakfast: Time
      - Ann's tablet given to Anna: Person
    explanation: Each check prevents a different mistake.
    hints:
      - One is about how much.
      - One is about who.
      - Route means the way in.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: A daughter asks you to give her dad some cough mixture that she bought. It is not in his plan. What do you do?
    options:
      - Ask your senior first
      - Give it, as it is from a shop: shop-safe
      - Give half of the dose on the bottle: shop-safe
      - Pour it away: It is not yours to throw away.
    explanation: It could clash with his other medicines.
    hints:
      - Is it a medicine?
      - Is it in the plan?
      - Someone must check it.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: You are signed off. The label says one tablet, but the MAR says two. What do you do?
    options:
      - Follow the label, as it is less: Either could be wrong.
      - Stop and get advice now
      - Follow the MAR: Either could be wrong.
      - Miss it out and say nothing: A missed dose can cause harm.
    explanation: Ask your senior or the pharmacist before giving it.
    hints:
      - Which is right?
      - Can you know?
      - Do not guess.
  - id: q5
    type: sort
    difficulty: 1
    prompt: A woman with capacity refuses a tablet. Sort these actions.
    groups:
      Do: [Ask her why, Record it, Tell your senior]
      Do not: [Hide it in jam, Sign that she took it]
    explanation: Respect the refusal, and pass it on.
    hints:
      - It is her choice.
      - Be honest.
      - Three are right.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: You gave a man his neighbour's tablet. He seems fine. What do you do?
    options:
      - Watch him, and report any change: seems-fine
      - Make him sick: That can cause harm.
      - Report it and get advice now
      - Mention it at your next supervision: seems-fine
    explanation: A professional must judge the risk straight away.
    hints:
      - Could harm come later?
      - Who can judge that?
      - Do not wait.
  - id: q7
    type: tap
    difficulty: 3
    prompt: Which sentence shows a mistake?
    text: Mel sees that the morning dose was missed. She checks how the man feels. [She gives two doses at lunch to catch up.] She writes down what happened.
    explanation: A double dose can be dangerous. She needed advice first.
    hints:
      - Checking him is good.
      - Count the doses.
      - Who decided that?
  - id: q8
    type: chooseSeveral
    difficulty: 2
    prompt: A woman started a new medicine this week. What should you report?
    options:
      - A new rash
      - Her usual afternoon nap: That is not a change.
      - Two falls
      - Unusual drowsiness
    explanation: Any change could be a side effect.
    hints:
      - Look for changes.
      - Falls count.
      - Three are new.
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the rule.
    text: Compare the label with the [MAR|rota|menu]. Sign [after|before] the medicine is taken.
    explanation: The record must show what really happened.
    hints:
      - It is the medicines chart.
      - They might refuse.
      - Record facts only.
  - id: z2
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: Which count as medicines?
    options:
      - Eye drops
      - A glass of water: That is a drink.
      - Painkillers from a shop
      - Prescribed cream
    explanation: The rules cover far more than prescribed tablets.
    hints:
      - Think beyond tablets.
      - Shops count.
      - There are three.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A tablet is too big for a resident to swallow. What do you do?
    options:
      - Crush it between two spoons and add water: Crushing can change how it works.
      - Hide it in yoghurt: hide-it
      - Leave it out from now on: Only a prescriber can stop it.
      - Report it, so a pharmacist can advise
    explanation: There may be a safe liquid or a smaller tablet.
    hints:
      - Is crushing always safe?
      - Who knows?
      - Ask first.
  - id: z4
    pool: quiz
    type: tap
    difficulty: 2
    prompt: Which sentence shows a mistake?
    text: Ray checks the name and the label. [He signs the MAR.] He then offers the tablet. He stays while it is taken.
    explanation: He signed before it was taken.
    hints:
      - Look at the order.
      - What if she refuses?
      - When should he sign?
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A nurse is busy. She asks you to do a blood sugar test. You have not been trained. What do you say?
    options:
      - I am not signed off for that
      - I will try, if you take the blame: You are responsible for what you do.
      - Yes, as I have seen it done before: Watching is not training.
      - Yes, just this once: The risk is the same.
    explanation: Health tasks need training and a sign-off, whoever asks.
    hints:
      - Are you competent?
      - Does her asking change that?
      - Be honest.
  - id: z6
    pool: quiz
    type: order
    difficulty: 2
    prompt: You find that you gave the wrong dose. Put the steps in order.
    items:
      - Check how the person is
      - Tell your senior and get advice
      - Write the record
      - Help the team to learn from it
    explanation: The person comes before the paperwork.
    hints:
      - Start with safety.
      - Get help next.
      - Learning is last.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 1
    prompt: Complete the six rights.
    text: Check the right person, medicine and route. Give the right [dose or dosage or amount] at the right [time]. Respect the right to [decline|double|share].
    explanation: Trained staff check all six for every dose.
    hints:
      - The first gap is how much.
      - The second is when.
      - The last is about choice.
  - id: s2
    type: sort
    difficulty: 2
    prompt: You are not signed off for medicines. Sort these tasks.
    groups:
      You may: [Report that someone is in pain, Fetch a trained colleague]
      You may not: [Put in eye drops, Apply prescribed cream, Give a shop painkiller]
    explanation: You can always notice, report and fetch help.
    hints:
      - Is it a medicine?
      - Creams and drops count.
      - Two involve no medicine.
  - id: s3
    type: chooseSeveral
    difficulty: 3
    prompt: What is needed before medicine may be hidden in food?
    options:
      - Only a relative's request: hide-it
      - Only a busy shift: hide-it
      - A best interests decision
      - An assessment that the person lacks capacity
      - The prescriber's involvement
    explanation: Covert medicine is a formal decision, and a last resort.
    hints:
      - It is never your decision alone.
      - Think of capacity.
      - Three are needed.
  - id: s4
    type: tap
    difficulty: 2
    prompt: Which two sentences show mistakes?
    text: Ida's tablets have run out. [Tom borrows some from another resident.] He checks that she has water. [He leaves the tablets on the lounge table and walks away.]
    explanation: Medicines are never shared, or left where others could take them.
    hints:
      - Whose are they?
      - Who else is in the lounge?
      - Water is fine.
  - id: s5
    type: match
    difficulty: 2
    prompt: Match each event to your action.
    pairs:
      - A person refuses: Ask why, record and report
      - The label and MAR differ: Stop and check
      - A person collapses after a dose: Call 999
      - You find a loose tablet: Keep it safe and tell your senior
    explanation: Never guess, and never hide a problem.
    hints:
      - Find the emergency.
      - One is a choice.
      - One is a mismatch.
  - id: s6
    type: chooseSeveral
    difficulty: 1
    prompt: What follows a medicine mistake?
    options:
      - Telling the person
      - Waiting to see if harm appears: seems-fine
      - An honest record
      - Changing the MAR to hide it: That is false recording.
      - Medical advice
    explanation: Act at once, and be open.
    hints:
      - Think safety.
      - Think honesty.
      - Three are right.
