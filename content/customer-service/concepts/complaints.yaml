label: Handle complaints and anger
summary: Put a complaint right, calm a tense conversation and know when to get help.
builds: [handle-complaints, calm-conflict, stay-calm]
requires: [conversation, promise]
related: [consumer-rights, equality/speaking-up]
glossary:
  - word: Complaint
    meaning: Any time that a customer says they are unhappy with a product or service.
  - word: Empathy
    meaning: Showing that you understand how someone feels.
  - word: Ombudsman
    meaning: An independent body that settles complaints in some industries.
  - word: Abuse
    meaning: Insults, threats or harassment aimed at a person.
  - word: Sympathy
    meaning: Feeling sorry for someone. Empathy goes further, and sees it as they do.
misconceptions:
  - id: defend-first
    name: I should first explain that it was not my fault
    repair: The customer wants it put right. Listen and apologise for the organisation before you explain anything.
  - id: must-take-abuse
    name: Good service means putting up with abuse
    repair: You never have to accept threats or harassment. Get away, get help and report it.
lessons:
  - id: steps
    title: Put it right
    askedAs: say sorry, not my fault, steps
    blocks:
      - type: explanation
        heading: Five steps
        text: |-
          A **complaint** gives you a chance to keep a customer. It need not be in writing. Follow your employer's procedure, which will be much like this.

          - **Listen** to the whole story, and check the facts.
          - **Apologise**, and show that you see the effect. You speak for the organisation, even if it was not your fault.
          - **Agree** a solution. Ask what they would like, and offer what you may.
          - **Act**, or escalate. Always escalate an injury, a safety risk or a legal threat.
          - **Follow up**, and record it so that the cause can be fixed.

          If they are still unhappy, explain the next stage. Some industries, such as banking and energy, have an **ombudsman**.
        plain:
          - A complaint can be spoken or written. Follow your employer's steps. There are usually five.
          - First, listen to everything. Check the facts.
          - Second, say sorry for what happened to them. Do this even if someone else made the mistake.
          - Third, ask what they want. Agree something that you are allowed to offer.
          - Fourth, do it, or pass it to a manager. Always tell a manager about an injury, a danger or a threat of legal action.
          - Fifth, check later that the problem is solved. Write it down, so that the cause can be fixed.
          - If they are still unhappy, say who they can go to next. Banks and energy firms have an ombudsman. This is an independent service that decides complaints.
        anotherWay: If a friend says that you forgot their birthday, you do not begin with your busy week. You listen, say sorry and make it up to them. Reasons can wait until they feel heard.
      - type: diagram
        diagram:
          kind: steps
          title: Handling a complaint
          steps:
            - label: Listen
            - label: Apologise
            - label: Agree a solution
            - label: Act
            - label: Follow up and record
        caption: If you jump to a solution, you may solve the wrong problem.
      - type: example
        heading: The wrong cake
        situation: Mr Ali collects a birthday cake. The name is spelt wrongly, and the party is at four.
        steps:
          - Zoe lets him finish, and checks the order.
          - She says, "I am sorry. We got it wrong, and today matters."
          - She asks what would help. He wants it corrected, and does not want a refund.
          - She delivers it by three, and records the cause.
        result: He orders again next year. The shop now spells names back to customers.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Listen, apologise, agree, act and follow up.
          - Escalate injuries, safety risks and legal threats.
          - Record each complaint.
  - id: anger
    title: Anger and abuse
    askedAs: shouting, swearing, rude, hang up, walk away, take it personally, threatens
    blocks:
      - type: explanation
        heading: Calm it, or get away
        text: |-
          Most angry customers are angry about the problem. Take a breath. Speak slowly and quietly, and let them finish.

          Show **empathy**: "You have waited all day. I can see why you are upset." Then say what you can do.

          Do not argue, and do not say "Calm down."

          **Abuse** is different. It includes personal insults and racist or sexual remarks. You never have to accept it.

          If it is safe, set a limit once: "I want to help. If you insult me again, I will end the call." Then get a supervisor.

          If there is a **threat of violence**, move away and call for help. Ring **999** if anyone is in danger. Never block the person's way out.

          Report every incident, and take a break. Your employer has a duty to protect you.
        plain:
          - An angry customer is usually angry about the problem. Let them finish. Speak slowly and quietly.
          - Empathy is showing that you understand their feelings. Show it, and then say what you can do.
          - Do not argue. Do not say "Calm down."
          - Abuse includes insults about you, and racist or sexual remarks. You do not have to accept it.
          - If it is safe, give one warning that you will end the conversation. Then get a supervisor.
          - If someone threatens to hurt you, move away and call for help. Let them leave. Call 999 if anyone is in danger.
          - Report what happened, and take a break. Your employer must protect you.
        anotherWay: Think of traffic lights. Anger about the problem is green, so keep helping. Insults are amber, so warn and get ready to stop. A threat is red. Stop, and get safe.
      - type: diagram
        diagram:
          kind: comparison
          title: Three levels
          columns:
            - heading: Angry
              tone: good
              points: [Listen, Show empathy, Offer action]
            - heading: Abusive
              tone: caution
              points: [Set a limit, Get a supervisor, End the contact]
            - heading: Threatening
              tone: danger
              points: [Move away, Call for help, Ring 999 if in danger]
        caption: No sale or stock is worth an injury.
      - type: example
        heading: The missed delivery
        situation: A caller shouts that he lost a day's pay waiting for a fridge.
        steps:
          - Amy lets him finish. He is angry, but he is not insulting her.
          - She says slowly, "You lost a day's pay, and we did not come. I am sorry."
          - She offers the first slot on Saturday.
        result: His voice drops, and he takes the slot. Amy has a short break before her next call.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Meet anger with calm, empathy and action.
          - Set a limit on abuse.
          - With a threat, get safe first.
questions:
  - id: q1
    type: order
    difficulty: 1
    prompt: Put the steps for a complaint in order.
    items: [Listen, Apologise, Agree a solution, Carry it out, Follow up]
    explanation: Listening shows you what to put right.
    hints:
      - Think about what the customer needs first.
      - You need the story first.
      - You check at the end.
  - id: q2
    type: tap
    difficulty: 2
    prompt: Which is a real apology?
    text: '[I am sorry that we kept you waiting all morning.] I am sorry if you feel that our service was not good enough. It was the driver''s fault. These things happen.'
    explanation: It owns the problem and names the effect.
    hints:
      - Think about what the customer needs first.
      - Watch for blame and for "if".
      - Look for the word "we".
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: A customer complains about a colleague's mistake. What do you do first?
    options:
      - Explain that you were not working that day: defend-first
      - Offer a voucher before she goes any further: You do not yet know what she needs.
      - Listen to what happened
      - Ask her to put it in writing: You can help now.
    explanation: You speak for the organisation.
    hints:
      - Think about what the customer needs first.
      - Does it matter to her who did it?
      - Recall the first step.
  - id: q4
    type: sort
    difficulty: 3
    prompt: You may replace goods and give small refunds. Sort these complaints.
    groups:
      Deal with it: [A cold coffee, A missing button]
      Escalate: [A heater gave a child a burn, Glass was found in a meal, A threat to go to court]
    explanation: Injury, safety and legal threats always go up.
    hints:
      - Think about what the customer needs first.
      - Could anyone else be harmed?
      - Is the law involved?
  - id: q5
    type: sort
    difficulty: 1
    prompt: Sort these responses to anger.
    groups:
      Calms it: [Speaking slowly, Letting them finish]
      Makes it worse:
        - Saying "Calm down"
        - Raising your voice
    explanation: People calm down when they feel heard.
    hints:
      - Ask whether it is aimed at the problem or at you.
      - Imagine that you are the angry one.
      - Which would make you feel heard?
  - id: q6
    type: match
    difficulty: 2
    prompt: Match each remark to your response.
    pairs:
      - '"This delay is a disgrace!"': Listen and offer action
      - '"You are stupid and useless."': Set a limit
      - '"I am going to hit you."': Move away and get help
    explanation: These are anger, abuse and a threat.
    hints:
      - Ask whether it is aimed at the problem or at you.
      - Which is only about the problem?
      - Which puts you in danger?
  - id: q7
    type: tap
    difficulty: 2
    prompt: Which reply shows empathy?
    text: I am afraid that this is our policy, and it is the same for every customer. There is no need to shout. Other people are waiting too. [You have rung three times, so I can see why you are fed up.]
    explanation: It names what happened and how it feels.
    hints:
      - Ask whether it is aimed at the problem or at you.
      - Empathy is about their experience.
      - Look for proof of listening.
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A caller keeps making racist remarks after your warning. What do you do?
    options:
      - End the call and report it
      - Carry on until his problem is solved: must-take-abuse
      - Pass him to a colleague without a word: That passes on the abuse.
      - Insult him back: That makes it worse.
    explanation: You set a limit, so keep to it.
    hints:
      - Ask whether it is aimed at the problem or at you.
      - You have already warned him.
      - Your employer needs to know.
  - id: z1
    pool: quiz
    type: chooseSeveral
    difficulty: 1
    prompt: Why record complaints? Choose all that apply.
    options:
      - To fix causes
      - To spot patterns
      - So that colleagues know what was agreed
      - To warn staff about people who complain: Records are for facts and fixes.
    explanation: One record can prevent many complaints.
    hints:
      - Think about what the customer needs first.
      - Recall the five steps.
      - Hear it, own it, fix it and pass on anything serious.
  - id: z2
    pool: quiz
    type: match
    difficulty: 2
    prompt: Match each remark to its step.
    pairs:
      - '"Please tell me what happened."': Listen
      - '"I am sorry that we let you down."': Apologise
      - '"Would a new one tomorrow suit you?"': Agree
      - '"Did it arrive safely?"': Follow up
    explanation: Each step has its own words.
    hints:
      - Think about what the customer needs first.
      - Recall the five steps.
      - Hear it, own it, fix it and pass on anything serious.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: You have offered all that you may. The customer is still unhappy. What next?
    options:
      - Repeat the offer until he accepts it: That will anger him.
      - Explain again why it was not your fault: defend-first
      - Close the case: He has a right to the next stage.
      - Explain how to take it further
    explanation: A procedure has more than one stage.
    hints:
      - Think about what the customer needs first.
      - Recall the five steps.
      - Hear it, own it, fix it and pass on anything serious.
  - id: z4
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the advice.
    text: With an angry customer, speak more [slowly|loudly|quickly]. With a violent one, put [safety|the sale|the stock] first.
    explanation: The response depends on the risk.
    hints:
      - Ask whether it is aimed at the problem or at you.
      - Think of the traffic lights.
      - Help with anger, set a limit on abuse and get away from threats.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: A customer has just abused you and left. What should happen? Choose all that apply.
    options:
      - You accept it as part of the job: must-take-abuse
      - You report it
      - You post his photo online: That breaks his privacy and your employer's rules.
      - You take a short break
    explanation: Reports let your employer protect staff.
    hints:
      - Ask whether it is aimed at the problem or at you.
      - Think of the traffic lights.
      - Help with anger, set a limit on abuse and get away from threats.
  - id: z6
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A man throws a chair and heads for the door with unpaid goods. What do you do?
    options:
      - Stand in the doorway to stop him: Never block the way out.
      - Keep back and call 999
      - Follow him and ask him to calm down: That puts you in danger.
      - Grab the goods from his hands: Stock is not worth an injury.
    explanation: Get safe, and get help.
    hints:
      - Ask whether it is aimed at the problem or at you.
      - Think of the traffic lights.
      - Help with anger, set a limit on abuse and get away from threats.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: Begin by [listening|explaining|refunding]. Always escalate [an injury|a late parcel|a wrong size]. An independent body that settles complaints is [an ombudsman|a supervisor|a supplier].
    explanation: Know the steps and the routes.
    hints:
      - Think about what the customer needs first.
      - Recall the five steps.
      - Hear it, own it, fix it and pass on anything serious.
  - id: s2
    type: tap
    difficulty: 2
    prompt: Which two sentences should be cut from this reply?
    text: '[It was not me who packed it.] I am sorry that your order was wrong. [Nobody else has complained.] I can send the right one today. I will ring on Friday to check.'
    misconception: defend-first
    explanation: Both defend, and neither helps.
    hints:
      - Think about what the customer needs first.
      - Recall the five steps.
      - Hear it, own it, fix it and pass on anything serious.
  - id: s3
    type: chooseSeveral
    difficulty: 3
    prompt: A customer says that a charger from your shop began to smoke. What should you do? Choose all that apply.
    options:
      - Tell your manager at once
      - Swap it and tell nobody: Other chargers may be dangerous.
      - Ask her to try it again: That could cause a fire.
      - Record the details
      - Ask whether anyone was hurt
    explanation: A safety complaint must be escalated.
    hints:
      - Think about what the customer needs first.
      - Recall the five steps.
      - Hear it, own it, fix it and pass on anything serious.
  - id: s4
    type: sort
    difficulty: 1
    prompt: Is each remark anger or abuse?
    groups:
      Anger:
        - '"This service is terrible."'
        - '"I am furious about this bill."'
        - '"I want the manager now."'
      Abuse:
        - '"You are a brainless idiot."'
        - '"Go back to your own country."'
    explanation: Abuse attacks the person.
    hints:
      - Ask whether it is aimed at the problem or at you.
      - Think of the traffic lights.
      - Help with anger, set a limit on abuse and get away from threats.
  - id: s5
    type: order
    difficulty: 2
    prompt: A caller begins to insult you. Put your steps in order.
    items:
      - Say that you will end the call if it continues
      - Give him a chance to stop
      - End the call when he carries on
      - Report it
    explanation: Warn once, and then act.
    hints:
      - Ask whether it is aimed at the problem or at you.
      - Think of the traffic lights.
      - Help with anger, set a limit on abuse and get away from threats.
  - id: s6
    type: chooseSeveral
    difficulty: 3
    prompt: A customer threatens to hurt you. What should you do? Choose all that apply.
    options:
      - Take hold of his arm: Touching him may start violence.
      - Finish serving him first: must-take-abuse
      - Call for help
      - Leave his way out clear
      - Move somewhere safe
    explanation: Safety comes before service.
    hints:
      - Ask whether it is aimed at the problem or at you.
      - Think of the traffic lights.
      - Help with anger, set a limit on abuse and get away from threats.
  - id: s7
    type: sort
    difficulty: 2
    prompt: You work in a café. Sort these complaints.
    groups:
      Put it right yourself:
        - The tea is cold
        - The wrong cake was served
        - The table is sticky
      Escalate it:
        - There was glass in a salad
        - A child was scalded
        - A solicitor will be writing
    explanation: Injuries, safety risks and legal threats go to a manager.
  - id: s8
    type: match
    difficulty: 3
    prompt: Match each customer to your best response.
    pairs:
      - Is upset about a late order: Show that you understand, then act
      - Keeps calling you names: Calmly set a limit
      - Threatens to hit you: Get to safety
      - Had a replacement last week: Ask if all is now well
    explanation: Anger needs empathy and action. Abuse needs a limit. With a threat, your safety comes first.
