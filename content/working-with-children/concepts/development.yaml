label: Understand how children develop
summary: Know the usual pattern of development from birth to 5, what shapes it, and when to raise a concern.
builds: [child-development]
related: [observing, inclusion, talk]
glossary:
  - word: Milestone
    meaning: A skill that most children gain by about a certain age.
  - word: Gross motor
    meaning: Large movements, such as crawling and jumping.
  - word: Fine motor
    meaning: Small movements of the hands and fingers.
  - word: Health visitor
    meaning: A nurse who supports the health and development of children under 5.
  - word: PIES
    meaning: 'A way to remember areas of development: Physical, Intellectual, Emotional, Social.'
  - word: Holistic development
    meaning: The idea that every area of a child's development affects the others.
  - word: Piaget
    meaning: A psychologist who said that children's thinking grows in stages, as they explore.
  - word: Object permanence
    meaning: Knowing that a thing still exists when it is out of sight.
misconceptions:
  - id: same-age
    name: All children reach a skill at the same age
    repair: The order is much the same, but the timing varies. Milestones are a guide, not a deadline.
  - id: grow-out
    name: They will grow out of it, so say nothing
    repair: Early support works best. Pass on what you notice, especially if a child loses a skill.
  - id: label-it
    name: I can tell what the condition is
    repair: Only specialists diagnose. Describe what you see, and pass it on.
lessons:
  - id: pattern
    title: The usual pattern
    askedAs: what age walk, talk or crawl, stages, year old able, what age, start talking, start walking, first words
    blocks:
      - type: explanation
        heading: A similar order, at different speeds
        text: |-
          Most children gain skills in a similar **order**, but each at their own **pace**. One walks at 10 months and another at 17. Both are usual.

          Control moves from the **head downwards**. A baby holds up the head, then sits, then stands, then walks.

          Large movements, called **gross motor** skills, come before small **fine motor** skills. A baby grabs with the whole hand before using finger and thumb.

          Language moves from babble to single words, then to pairs of words and sentences. Children **understand more than they can say**.

          Toddlers play **beside** each other. Sharing and playing **together** grow from about 3.

          Knowing the pattern helps you to expect the right things, and to offer the next step.
        plain:
          - Most children gain skills in a similar order, but each at their own pace. One walks at 10 months and another at 17. Both are usual.
          - Control moves from the head downwards. A baby holds up the head, then sits, then stands, then walks.
          - Large movements, called gross motor skills, come before small fine motor skills. A baby grabs with the whole hand before using finger and thumb.
          - Language moves from babble to single words, then to pairs of words and sentences. Children understand more than they can say.
          - Toddlers play beside each other. Sharing and playing together grow from about 3.
          - Knowing the pattern helps you to expect the right things, and to offer the next step.
        anotherWay: Think of people climbing the same staircase. Some go quickly, some rest on a step, and a few skip one. You help by seeing which step a child is on, and offering the next one.
      - type: diagram
        diagram:
          kind: table
          title: A rough guide
          rows:
            - Age | Moving | Talking
            - 6 to 9 months | Sits | Babbles
            - 12 to 18 months | Walks | Single words
            - 2 years | Runs | Joins two words
            - 3 years | Pedals | Short sentences
            - 4 to 5 years | Hops | Tells a story
        caption: These ages are approximate. For a baby born early, count from the due date until they are 2.
      - type: example
        heading: He will not share
        situation: A student says that Archie is selfish. He has just turned 2, and will not share a digger.
        steps:
          - His key person, Bisi, explains that most children of 2 cannot yet share.
          - She puts out a second digger.
          - Archie digs happily beside another child.
          - She plays short “my turn, your turn” games with him.
        result: Bisi expects what fits his stage, and offers the next step.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - The order is similar, but the pace varies.
          - Large movements come before small ones.
          - Children play side by side before they play together.
  - id: influences
    title: What shapes it, and when to ask
    askedAs: behind, late, delay, worried
    blocks:
      - type: explanation
        heading: Experience builds the brain
        text: |-
          The brain grows fastest in the first years. Each time a child reaches out and an adult **responds warmly**, its connections get stronger.

          Genes, health, sleep, food, play and family life all affect development. Long-lasting fear or neglect can hold it back.

          The areas are **linked**. A child who cannot hear well may talk late, and then find it hard to make friends.

          Tell your senior if a child is **not walking or using any words by 18 months**, or does not react to sounds.

          If a child of any age **loses a skill** such as walking or talking, report it that day. They need to see a doctor.

          Describe what you see. **Do not diagnose.** The setting talks with the parents, who can ask their health visitor or GP.
        plain:
          - The brain grows fastest in the first years. Each time a child reaches out and an adult responds warmly, its connections get stronger.
          - Genes, health, sleep, food, play and family life all affect development. Long-lasting fear or neglect can hold it back.
          - The areas are linked. A child who cannot hear well may talk late, and then find it hard to make friends.
          - Tell your senior if a child is not walking or using any words by 18 months, or does not react to sounds.
          - If a child of any age loses a skill such as walking or talking, report it that day. They need to see a doctor.
          - Describe what you see. Do not diagnose. The setting talks with the parents, who can ask their health visitor or GP.
        anotherWay: Think of paths across a field. A path that is walked every day becomes wide and easy. One that is never used grows over. Each chat, song and cuddle walks a path in the child's brain.
      - type: diagram
        diagram:
          kind: steps
          title: One problem can spread
          steps:
            - label: Blocked ears
              detail: Speech sounds faint.
            - label: Few words
              detail: She cannot ask for things.
            - label: Frustration
              detail: She snatches and cries.
            - label: Plays alone
        caption: What looks like bad behaviour may start somewhere else.
      - type: example
        heading: She never listens
        situation: Staff say that Zara, aged 3, ignores them.
        steps:
          - Col notices that she responds when she can see his face.
          - She does not turn when he speaks behind her.
          - He records three examples, and tells the room leader.
          - They talk with her mother, who books a hearing test.
        result: Zara has fluid in her ears. With treatment and support, her talk improves.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Warm, responsive care builds the brain.
          - One area affects the others.
          - Pass on concerns early. Losing a skill always needs a doctor.
questions:
  - id: q1
    type: order
    difficulty: 1
    prompt: Put these in the usual order.
    items: [Holds up the head, Sits alone, Pulls up to stand, Walks, Hops]
    explanation: Control moves from the head down to the legs.
    hints:
      - Start at the top of the body.
      - Standing comes before steps.
      - One leg is hardest.
  - id: q2
    type: sort
    difficulty: 1
    prompt: Sort these skills.
    groups:
      Gross motor: [Jumping, Climbing, Kicking a ball]
      Fine motor: [Threading beads, Doing up a button, Holding a crayon]
    explanation: Gross motor skills use large muscles. Fine motor skills use the fingers.
    hints:
      - Gross means large.
      - Look for fingers.
      - Each group has three.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: A father is worried. His daughter is 13 months old and does not walk. She pulls herself up to stand. What is true?
    options:
      - This is within the usual range
      - She should have walked by her birthday: same-age
      - She has a muscle condition: label-it
      - She is lazy: Children develop at their own pace.
    explanation: Most children walk by 18 months, and she is on the step before.
    hints:
      - Is there one right age?
      - What can she already do?
      - Recall the range for walking.
  - id: q4
    type: match
    difficulty: 2
    prompt: Match each age to its usual talk.
    pairs:
      - 8 months: “Ba-ba-ba”
      - 15 months: “Cup”
      - 2 years: “More juice”
      - 4 years: “We went to the park and I fell over”
    explanation: Babble leads to words, pairs of words and then sentences.
    hints:
      - Put the talk in order.
      - Count the words.
      - Two words come at about two.
  - id: q5
    type: chooseSeveral
    difficulty: 1
    prompt: What helps a young brain to develop?
    options:
      - Play and talk
      - Long periods of fear: Lasting stress holds development back.
      - An adult who responds warmly
      - Enough sleep
    explanation: Good care and experience strengthen the brain's connections.
    hints:
      - Think of daily needs.
      - Think of relationships.
      - Three help.
  - id: q6
    type: sort
    difficulty: 2
    prompt: Is each usual, or a reason to tell your senior?
    groups:
      Usual: [Not walking at 12 months, Not sharing at 2]
      Tell your senior: [No words at 20 months, No reaction to loud sounds, Has stopped using words she knew]
    explanation: Late words, no response to sound and lost skills need a check.
    hints:
      - Recall the age of 18 months.
      - A lost skill always matters.
      - Two are usual.
  - id: q7
    type: chooseOne
    difficulty: 3
    prompt: A boy of 2 walked well. This week he keeps falling, and has gone back to crawling. What do you do?
    options:
      - Wait a term to see: grow-out
      - Report it today
      - Tell his parents what illness it is: label-it
      - Make him practise: He needs a doctor, not practice.
    explanation: Losing a skill can be a sign of illness.
    hints:
      - Is this slow progress or loss?
      - Which is more urgent?
      - A doctor should see him.
  - id: q8
    type: tap
    difficulty: 2
    prompt: Which sentence should not be in this note?
    text: "[Eli is obviously autistic.] He did not turn when I called him twice. He lined up cars for ten minutes. He smiled when I joined in."
    misconception: label-it
    explanation: Record what you see. Specialists diagnose.
    hints:
      - Look for a conclusion.
      - Which could you not see?
      - It names a condition.
  - id: z1
    pool: quiz
    type: order
    difficulty: 1
    prompt: Put these in the usual order.
    items: [Babbles, Says single words, Joins two words, Speaks in sentences]
    explanation: Each step builds on the last.
    hints:
      - Start with sounds.
      - Count the words.
      - Longest is last.
  - id: z2
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the rule.
    text: Children gain skills in a similar [order|week|place], but at a different [pace|order|height].
    explanation: The sequence is similar, but the timing varies.
    hints:
      - Think of a staircase.
      - The steps are the same.
      - The speed is not.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: Two children aged 2 play side by side with sand. They do not play together. What does this show?
    options:
      - That they dislike each other: Playing side by side is a normal stage.
      - A social delay: Playing together grows from about 3.
      - Usual play for their age
      - Boredom: They are both playing.
    explanation: Toddlers play beside each other first.
    hints:
      - Look at their age.
      - When does shared play grow?
      - This comes before it.
  - id: z4
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A girl talks very little, and often hits when she wants a toy. What is a likely link?
    options:
      - She is simply naughty: Look for the need behind it.
      - There is no link: The areas affect each other.
      - She has ADHD: label-it
      - She lacks the words to ask
    explanation: Difficulty with language often shows as frustration.
    hints:
      - Areas are linked.
      - What would another child say?
      - She uses hands instead.
  - id: z5
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: Which need passing on?
    options:
      - Never turning to a voice
      - Losing words
      - Not walking at 20 months
      - Not hopping at 2: Hopping comes at about 4.
    explanation: These three are outside the usual pattern.
    hints:
      - Check each age.
      - Think about hearing.
      - One is expected much later.
  - id: z6
    pool: quiz
    type: match
    difficulty: 2
    prompt: Match each child to a good next step.
    pairs:
      - Has just learned to sit: Toys to reach for
      - Walks holding the furniture: A sturdy trolley to push
      - Runs and jumps well: A hopping game
    explanation: Offer the step just beyond what the child can do.
    hints:
      - Put the children in order.
      - Put the activities in order.
      - Then pair them.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each skill to its usual age.
    pairs:
      - Sits alone: 6 to 9 months
      - First steps: 12 to 18 months
      - Pedals a tricycle: About 3 years
      - Hops: 4 to 5 years
    explanation: These are rough guides.
    hints:
      - Put the skills in order.
      - Sitting is first.
      - Hopping is last.
  - id: s2
    type: sort
    difficulty: 2
    prompt: True or false?
    groups:
      'True':
        - Children understand more than they say
        - Hearing affects talking
        - Large movements come before small ones
      'False': [Every child walks by 12 months, Most children of 2 share easily]
    explanation: Development is linked and ordered, but timing varies.
    hints:
      - Be careful with “every”.
      - Recall when sharing grows.
      - Three are true.
  - id: s3
    type: tap
    difficulty: 3
    prompt: Which two children should you raise with your senior?
    text: 'Abe is 11 months old and does not walk. [Bea is 2 and has stopped saying her words.] Cy is 2 and plays beside others. [Dot is 21 months old and does not walk.] Ed is 3 and cannot read.'
    explanation: Bea has lost a skill, and Dot is past 18 months.
    hints:
      - Check each age.
      - Look for a loss.
      - Recall the age for walking.
  - id: s4
    type: chooseSeveral
    difficulty: 1
    prompt: Which are fine motor skills?
    options:
      - Turning a page
      - Crawling: That uses large muscles.
      - Picking up a crumb
      - Using scissors
      - Running: That uses large muscles.
    explanation: Fine motor skills use the hands and fingers.
    hints:
      - Fine means small.
      - Look for fingers.
      - There are three.
  - id: s5
    type: gaps
    difficulty: 2
    prompt: Complete the advice.
    text: Raise it if a child is not walking by [18] months. Your job is to [describe|diagnose|ignore] what you see.
    explanation: Give facts to the people who can assess the child.
    hints:
      - It is a year and a half.
      - Change that to months.
      - You are not a specialist.
  - id: s6
    type: chooseSeveral
    difficulty: 3
    prompt: You think that a child may not hear well. What do you do?
    options:
      - Wait until he starts school: grow-out
      - Tell the parents that he is deaf: label-it
      - Tell your senior
      - Record some examples
      - Face the child when you speak
    explanation: Help now, gather facts and pass them on.
    hints:
      - Act early.
      - Do not diagnose.
      - Three are right.
