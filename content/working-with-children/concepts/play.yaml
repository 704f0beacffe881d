label: Help children to learn through play
summary: Set up rich play, and join in so that children think, try and keep going.
builds: [lead-play, lead-activities]
requires: [eyfs]
related: [talk, observing]
glossary:
  - word: Child-led play
    meaning: Play that the child chooses and directs.
  - word: Adult-led activity
    meaning: An activity that an adult plans, to teach something.
  - word: Open-ended
    meaning: Able to be used in many ways, with no single right result.
  - word: Scaffolding
    meaning: Giving just enough help for a child to manage the next step.
  - word: Schema
    meaning: A pattern that a child repeats in play, such as carrying, wrapping or spinning things.
  - word: Parallel play
    meaning: Playing beside another child, but not with them.
  - word: Heuristic play
    meaning: Exploring everyday objects freely, to find out what they do.
  - word: Vygotsky
    meaning: A psychologist who said that children learn most with help from someone who knows a little more.
misconceptions:
  - id: just-play
    name: Play is a break from learning
    repair: Play is how young children learn. They test ideas, practise skills and use new words.
  - id: product
    name: The finished thing is what matters
    repair: The learning is in the doing. If an adult makes it, the adult does the learning.
  - id: take-over
    name: Helping means doing it for them
    repair: Wait first. Then give the smallest help that lets the child succeed.
lessons:
  - id: why-play
    title: Why play matters
    askedAs: just playing, types of play
    blocks:
      - type: explanation
        heading: Play is how children learn
        text: |-
          In play, children test ideas and repeat skills because they want to. Offer many kinds each day, indoors and **outdoors**: physical, pretend, building, creative and sensory play.

          Children need both **child-led play** and short **adult-led** activities.

          **Open-ended** things give the most learning. A box can be a boat, a bed or a shop. A toy with one button does one thing.

          Put things where children can see and reach them. Allow long stretches of time.

          Value the **doing** more than the result. Twenty identical cards show what the adult can do.

          The EYFS names three ways that children learn: **playing and exploring**, **active learning**, and **creating and thinking critically**.
        plain:
          - 'In play, children test ideas and repeat skills because they want to. Offer many kinds each day, indoors and outdoors: physical, pretend, building, creative and sensory play.'
          - Children need both child-led play and short adult-led activities.
          - Open-ended things give the most learning. A box can be a boat, a bed or a shop. A toy with one button does one thing.
          - Put things where children can see and reach them. Allow long stretches of time.
          - Value the doing more than the result. Twenty identical cards show what the adult can do.
          - 'The EYFS names three ways that children learn: playing and exploring, active learning, and creating and thinking critically.'
        anotherWay: Think how you learned to use your phone. You probably pressed things, made mistakes and tried again. That was play. It worked because you were curious, and in control.
      - type: diagram
        diagram:
          kind: table
          title: Three ways of learning
          rows:
            - Name | The child
            - Playing and exploring | Has a go
            - Active learning | Concentrates and keeps trying
            - Creating and thinking critically | Has ideas and solves problems
        caption: These are the characteristics of effective teaching and learning.
      - type: example
        heading: Only playing with water
        situation: A visitor sees Omar, aged 3, pouring water for 15 minutes. She asks when the learning starts.
        steps:
          - Omar tries a funnel for the first time. He is exploring.
          - He spills, and tries again many times. That is active learning.
          - He swaps to a smaller jug, as it is easier to aim. He is solving a problem.
          - He says “full”, “empty” and “too much”.
        result: Omar is building hand control, language and early maths.
      - type: task
        heading: One thing, many uses
        instruction: Pick up a safe everyday thing, such as a box or a scarf. Think of different ways that a child could play with it.
        lookFor:
          - You found a pretend use.
          - You found a use that involves moving.
          - You checked for small parts and cords.
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Play is learning.
          - Offer open-ended things, time and outdoor play.
          - The doing matters more than the result.
  - id: joining-in
    title: Your part in play
    askedAs: join in, take over, activities
    blocks:
      - type: explanation
        heading: Watch, wait, then add a little
        text: |-
          First **watch**. What is the child trying to do? Then get down to their level, and **follow their idea**.

          Add one thing: a word, an object or a thought. “I wonder how we could make it stronger” invites thinking.

          If they are stuck, give **the smallest help that works**. This is **scaffolding**. Give less as they improve.

          Praise the **effort** or the method: “You kept turning it until it fitted.”

          Children need some **challenge**, such as balancing on a low log. Remove dangers that they cannot see, and stay close.

          To lead an activity, choose one aim that fits their interests. Get everything ready first, and keep it short. Afterwards, think about what they learned.
        plain:
          - First watch. What is the child trying to do? Then get down to their level, and follow their idea.
          - 'Add one thing: a word, an object or a thought. “I wonder how we could make it stronger” invites thinking.'
          - If they are stuck, give the smallest help that works. This is scaffolding. Give less as they improve.
          - 'Praise the effort or the method: “You kept turning it until it fitted.”'
          - Children need some challenge, such as balancing on a low log. Remove dangers that they cannot see, and stay close.
          - To lead an activity, choose one aim that fits their interests. Get everything ready first, and keep it short. Afterwards, think about what they learned.
        anotherWay: When you teach someone to ride a bike, you hold the saddle only as much as they need. Then you let go for a moment, and then for longer. If you rode the bike for them, they would learn nothing.
      - type: diagram
        diagram:
          kind: steps
          title: From least help to most
          steps:
            - label: Wait
              detail: Give time to try.
            - label: Hint
              detail: What if you turn it?
            - label: Show
              detail: Use your own piece.
            - label: Do it together
        caption: Stop as soon as the child can carry on alone.
      - type: example
        heading: The falling tower
        situation: Ruby's tower keeps falling. She has put the smallest block at the bottom.
        steps:
          - Dev watches her try twice.
          - He says, “It wobbles. I wonder which block would make a strong bottom.”
          - Ruby tries a wide one, and the tower stands.
          - Dev says, “You tried a different way, and it worked.”
        result: Ruby solved it, so she can do it again tomorrow.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Watch first, and follow the child's idea.
          - Give the smallest help that works.
          - Praise effort, and allow safe challenge.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Is each open-ended?
    groups:
      Open-ended: [Wooden blocks, Cardboard boxes, Dough]
      One use: [A colouring sheet, A toy that plays one tune]
    explanation: Open-ended things can become whatever the child imagines.
    hints:
      - Count the ways to use it.
      - Is there one right result?
      - Three have many uses.
  - id: q2
    type: match
    difficulty: 2
    prompt: Match each child to the way of learning.
    pairs:
      - Touches clay for the first time: Playing and exploring
      - Keeps trying with a zip: Active learning
      - Thinks of using a plank as a bridge: Creating and thinking critically
    explanation: They are having a go, keeping on and having ideas.
    hints:
      - Who is having a go?
      - Who does not give up?
      - Who has an idea?
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: A girl sticks the eyes on the bottom of her paper sheep. What do you do?
    options:
      - Ask her to tell you about it
      - Move them when she is not looking: product
      - Give her yours to copy: product
      - Start it again for her: take-over
    explanation: It is her work. Talking about it builds language and confidence.
    hints:
      - Whose sheep is it?
      - Where is the learning?
      - Show interest.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: A parent says, “He only plays shops. When will he learn?” What is the best reply?
    options:
      - He will start to learn properly once he is at school: just-play
      - In his shop he counts, talks and takes turns
      - Play is his rest between lessons: just-play
      - We will give him worksheets: He learns more from play at this age.
    explanation: Show the parent the learning inside the play.
    hints:
      - What happens in a shop?
      - Think of the seven areas.
      - Give real examples.
  - id: q5
    type: order
    difficulty: 1
    prompt: Put these from least help to most.
    items: [Wait and watch, Give a hint, Show how, Do it together]
    explanation: Start small, and add help only if it is needed.
    hints:
      - Start with doing nothing.
      - Words come before actions.
      - Hands-on help is last.
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A boy is calmly trying to fit a jigsaw piece. What do you do first?
    options:
      - Fit it for him: take-over
      - Fetch an easier jigsaw: He has not given up.
      - Give him time
      - Guide his hand: take-over
    explanation: He is still trying, and that is the learning.
    hints:
      - Is he upset?
      - What is the least help?
      - He may manage alone.
  - id: q7
    type: sort
    difficulty: 2
    prompt: Does each comment praise effort or method?
    groups:
      'Yes': [You kept trying, You tested it a new way, You went slowly so it did not spill]
      'No': [Good girl, You are the cleverest]
    explanation: Naming what the child did helps them to do it again.
    hints:
      - Does it say what they did?
      - Labels teach little.
      - Three name an action.
  - id: q8
    type: tap
    difficulty: 3
    prompt: Children are pretending that a box is a bus. Which sentence shows the adult taking over?
    text: Val watches for a minute. She asks if she can get on. [She says that it is now a rocket, as the topic is space.] She offers paper for tickets.
    explanation: She replaced their idea with her own.
    hints:
      - Whose game is it?
      - Adding is fine.
      - Look for a change of idea.
  - id: z1
    pool: quiz
    type: match
    difficulty: 1
    prompt: Match each activity to its kind of play.
    pairs:
      - Being a vet: Pretend
      - Feeling wet sand: Sensory
      - Making a brick wall: Building
      - Chasing a ball: Physical
    explanation: Children need many kinds of play.
    hints:
      - One uses imagination.
      - One is about touch.
      - One needs running.
  - id: z2
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentence.
    text: Giving just enough help is called [scaffolding|supervision|settling]. As the child improves, you give [less|more|the same] help.
    explanation: Support is removed as the skill grows.
    hints:
      - Think of a building site.
      - It is temporary.
      - The aim is independence.
  - id: z3
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: All twelve paintings on a wall look the same. What does this suggest?
    options:
      - The children were all very creative: product
      - The activity was open-ended: Open-ended work varies.
      - It was child-led: Children's own ideas differ.
      - Adults made most of the choices
    explanation: Children's own work is varied.
    hints:
      - Would twelve children agree?
      - Who had the idea?
      - Think about who decided.
  - id: z4
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: What makes a good play space?
    options:
      - A way to play outdoors
      - Things at child height
      - Time without interruption
      - Everything locked away until asked for: Children choose from what they can see.
    explanation: Children need access, time and outdoor play.
    hints:
      - Think about choice.
      - Think about time.
      - Three are right.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 3
    prompt: A steady walker of 3 wants to balance on a low, dry log on grass. What do you do?
    options:
      - Stay close and let her try
      - Forbid it as too risky: She needs safe challenges.
      - Carry her along it: take-over
      - Go indoors: She still needs supervising.
    explanation: The risk is small, and she gains balance and confidence.
    hints:
      - How bad could a fall be?
      - What could she gain?
      - Supervise without stopping her.
  - id: z6
    pool: quiz
    type: order
    difficulty: 2
    prompt: Put the steps of an adult-led activity in order.
    items:
      - Choose an aim
      - Get the things ready
      - Do it with the children
      - Think about what they learned
    explanation: Plan, prepare, do and review.
    hints:
      - Start with why.
      - Do not keep children waiting.
      - Look back last.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 2
    prompt: Is each child-led or adult-led?
    groups:
      Child-led: [Two children invent a den, A baby empties a basket, A boy decides to dig]
      Adult-led: [A planned counting game, A baking session with a recipe]
    explanation: Ask who chose it and directs it.
    hints:
      - Whose idea was it?
      - Look for a plan.
      - Three are the children's own.
  - id: s2
    type: chooseSeveral
    difficulty: 1
    prompt: Which are the EYFS ways that children learn?
    options:
      - Creating and thinking critically
      - Sitting and copying: That is not one of them.
      - Playing and exploring
      - Active learning
      - Testing and grading: That is not one of them.
    explanation: Children have a go, keep trying and have ideas.
    hints:
      - The child is active in each.
      - None is about tests.
      - There are three.
  - id: s3
    type: tap
    difficulty: 3
    prompt: A girl is struggling with her coat. Which two sentences show good scaffolding?
    text: '[Al waits while she tries.] Bo takes it and puts it on her. [Cam starts the zip and lets her pull it up.] Di tells her that she is too slow.'
    explanation: Waiting, and helping with only the hard part, let her learn.
    hints:
      - Who leaves her something to do?
      - Waiting counts.
      - So does a small start.
  - id: s4
    type: gaps
    difficulty: 1
    prompt: Complete the advice.
    text: Before you join play, [watch|tidy|instruct]. Follow the [child's|adult's|topic's] idea. Praise the [effort|neatness|winner].
    explanation: Watch, follow and notice effort.
    hints:
      - Find out first.
      - It is their play.
      - Praise what they can repeat.
  - id: s5
    type: chooseSeveral
    difficulty: 2
    prompt: Children are building a bridge. Which comments invite thinking?
    options:
      - What could we try next?
      - I wonder what would hold it up
      - Let me finish it: take-over
      - No, do it like mine: take-over
      - Make it neat for the photo: product
    explanation: Wondering aloud leaves the thinking with the child.
    hints:
      - Who does the thinking?
      - Avoid orders.
      - Two are right.
  - id: s6
    type: match
    difficulty: 2
    prompt: Match each problem to a change.
    pairs:
      - Children cannot reach the toys: Use low shelves
      - Play is always cut short: Allow longer stretches
      - Every model looks the same: Offer open-ended materials
      - Children wait while you find things: Prepare before you start
    explanation: Space, time and materials shape play.
    hints:
      - One is about height.
      - One is about choice.
      - Two are about time.
