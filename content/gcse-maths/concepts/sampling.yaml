label: Use samples
summary: Judge whether a sample is fair, and use it to estimate facts about a population.
requires: [ functional-maths/averages, functional-maths/ratio ]
related: [ experiments, trends ]
builds: [ statistics, analyse-data ]

glossary:
  - { word: population, meaning: The whole group that you want to know about. }
  - { word: sample, meaning: The part of the population that you ask or measure. }
  - { word: random sample, meaning: A sample in which every member has the same chance of being picked. }
  - { word: biased, meaning: Unfairly favouring some results. }

misconceptions:
  - id: sample-count
    name: Giving the number in the sample
    repair: That is only the sample. Scale it up to the whole population.
  - id: easy-is-fair
    name: Taking a convenient sample to be fair
    repair: People who are easy to reach may differ from the rest. Everyone needs the same chance of being picked.

lessons:
  - id: fair
    title: Choose a fair sample
    askedAs: survey, who to ask, unfair
    blocks:
      - type: explanation
        heading: A small group stands for a large one
        text: |-
          The **population** is everyone, or everything, that you want to know about. Asking them all is slow and costly. So you take a **sample**.

          In a **random** sample, every member has the same chance of being picked. You could number everyone, and let a computer choose.

          A sample is **biased** if it favours some kinds of people. Check where, when and how they were asked.

          A larger sample is more reliable. But size does not remove bias.
        plain:
          - The population is the whole group. The sample is the part that you ask.
          - In a random sample, everyone has the same chance.
          - A biased sample favours some people.
          - A large random sample is best.
        anotherWay: A cook tastes one spoonful to judge a pan of soup. That works only if the soup is stirred first. Choosing at random does the stirring.
      - type: example
        heading: A survey about exercise
        situation: A council wants to know how often adults exercise. Lee asks 10 people outside a gym. What is wrong?
        diagram:
          kind: table
          title: Two ways to sample
          rows: [ Check | Lee's way | Better, 'Who? | Gym users | Any adult, at random', How many? | 10 | 400 ]
        steps:
          - People at a gym probably exercise more than most. The sample is biased.
          - Ten people are too few. One odd answer changes the result a lot.
        result: Lee should ask more adults, picked at random from the whole town.
      - type: question
        tryIt: true
        questionIds: [ size ]
      - type: question
        questionIds: [ size, best, words ]
      - type: recap
        points:
          - Ask who has been left out.
          - A good sample is random and large enough.

  - id: estimate
    title: Estimate from a sample
    askedAs: scale up to everyone
    blocks:
      - type: explanation
        heading: Assume the same proportion
        text: |-
          If a sample is fair, the population should have about the **same proportion**.

          Write the result as a fraction of the sample. Then find that fraction of the population.

          Or find how many times larger the population is, and multiply by that.

          The sample's mean is also an estimate of the population's mean.

          Each answer is only an **estimate**. It assumes that the sample is like the population. Another sample would give a slightly different answer.
        plain:
          - Divide the population by the size of the sample.
          - Multiply the sample's result by that number.
          - The answer is an estimate.
          - It assumes that the sample is like the population.
        anotherWay: You check one box of 50 tiles, and 3 are cracked. If the other boxes are much the same, each has about 3. So 10 boxes have about 30.
      - type: example
        heading: Order the meals
        situation: 600 guests are coming. In a random sample of 40, there are 10 who want a vegan meal. Estimate how many to order.
        diagram:
          kind: barModel
          title: The same proportion
          bars:
            - { label: Sample of 40, parts: [ { size: 1, label: '10', tone: cool }, { size: 3, label: '30' } ] }
            - { label: All 600, parts: [ { size: 1, label: '150', tone: cool }, { size: 3, label: '450' } ] }
        steps:
          - In the sample, 10/40 want a vegan meal. That is 1/4.
          - 600 ÷ 4 = 150.
        result: Order about 150 vegan meals.
      - type: question
        tryIt: true
        questionIds: [ shade-sample ]
      - type: question
        questionIds: [ shade-sample, scale-up, two-samples ]
      - type: recap
        points:
          - Use the same fraction for the population.
          - Say that you assumed the sample was typical.

templates:
  - id: size
    difficulty: 1
    noCalculator: true
    let: n = 400..3000 by 200; p = [5, 10, 20]
    prompt: A college has $n students. $name surveys a random sample of $p% of them. How many students are in the sample?
    working:
      - Find 1% of the population: k = n / 100
      - Multiply by the percentage: k * p

  - id: best
    type: chooseOne
    difficulty: 2
    rows: |
      work | who | where
      care | patients | in the waiting room on Monday morning
      business | staff | in the canteen
      sport | members | at one evening class
      teaching | parents | at the gate
    let: n = 40..90 by 10
    prompt: A manager wants the views of all 900 $who. Which sample is best?
    options:
      - $n picked at random from the full list
      - 5 picked at random from a list of everyone: That is fair, but too small to be reliable.
      - The first $n $where: easy-is-fair
      - $n who offer to take part: People who offer often have stronger views than the rest.
    hints:
      - Who could never be picked by each method?
      - Does everyone have the same chance?
      - Then check the size.
    explanation: Choosing at random from the full list gives everyone the same chance. A sample of $n is more reliable than one of 5.

  - id: words
    type: gaps
    difficulty: 1
    let: n = 2000..9000 by 500; s = 20..80 by 10
    prompt: A factory makes $n bulbs in a day. It tests the first $s. Complete the sentences.
    text: The $n bulbs are the [population|sample|frequency]. The $s bulbs are the [sample|population|range]. This way of choosing may be [biased|random|continuous].
    hints:
      - Which group does the factory want to know about?
      - Which group does it test?
      - Could a bulb made in the afternoon be picked?
    explanation: All $n bulbs are the population, and the $s tested are the sample. Later bulbs have no chance of being picked, so it may be biased.

  - id: shade-sample
    type: shade
    difficulty: 1
    let: k = 1..9; m = [3, 4, 5, 6]
    prompt: In a random sample of $(10 * m) workers, $(k * m) travel by bus. This bar stands for all the workers. Shade the part that you expect to travel by bus.
    parts: 10
    answer: k / 10
    working:
      - Find how many of the sample match one part: $(10 * m) ÷ 10 = $m
      - Find how many parts the bus users fill: $(k * m) ÷ $m = $k

  - id: scale-up
    difficulty: 2
    marks: 2
    rows: |
      work | things | fault
      construction | tiles | cracked
      food | eggs | cracked
      engineering | bolts | too short
      care business | records | out of date
      digital | cables | faulty
    let: s = [40, 50, 80]; k = 3..9; m = 15..60 by 5; n = s * m
    prompt: In a random sample of $s $things, $k are $fault. Estimate how many of all $n $things are $fault.
    working:
      - Find how many times larger the population is: m = n / s
      - Scale up the result: k * m
    mistakes:
      - k: sample-count

  - id: two-samples
    type: parts
    difficulty: 3
    let: a = [20, 30, 40]; b = [60, 80]; p = 5..12; q = 15..30; m = 10..30 by 5; n = (a + b) * m
    prompt: A gym has $n members. In one random sample of $a, there are $p who want a later class. In a sample of $b other members, $q do.
    working:
      - Join the samples, because a larger one is more reliable
      - Write the result as a fraction: $(p + q)/$(a + b)
      - Take that fraction of all the members: $n ÷ $(a + b) × $(p + q) = $((p + q) * m)
    parts:
      - type: fraction
        prompt: Use both samples. What fraction want a later class?
        answer: (p + q) / (a + b)
      - prompt: Estimate how many of all the members want it.
        answer: (p + q) * m
        marks: 2
        carry: a * $n
        mistakes:
          - p + q: sample-count
      - type: chooseOne
        prompt: What does your estimate assume?
        options:
          - The samples are like the whole gym
          - Every member was asked: Only $(a + b) were asked.
          - The two samples were exactly the same size: They have different sizes, and can still be joined.
    hints:
      - Join the samples, because a larger one is more reliable.
      - Write the result as a fraction.
      - Take that fraction of all the members.

  - id: s1
    difficulty: 2
    pool: sealed
    marks: 2
    rows: |
      work | things | fault
      construction | tiles | cracked
      food | eggs | cracked
      engineering | bolts | too short
      care business | records | out of date
      digital | cables | faulty
    let: s = [40, 50, 80]; k = 3..9; m = 65..95 by 5; n = s * m
    prompt: In a random sample of $s $things, $k are $fault. Estimate how many of all $n $things are $fault.
    working:
      - Find how many times larger the population is: m = n / s
      - Scale up the result: k * m
    mistakes:
      - k: sample-count

  - id: s2
    type: parts
    difficulty: 3
    pool: sealed
    let: a = [20, 30, 40]; b = [60, 80]; p = 5..12; q = 15..30; m = 35..50 by 5; n = (a + b) * m
    prompt: A gym has $n members. In one random sample of $a, there are $p who want a later class. In a sample of $b other members, $q do.
    working:
      - Join the samples, because a larger one is more reliable
      - Write the result as a fraction: $(p + q)/$(a + b)
      - Take that fraction of all the members: $n ÷ $(a + b) × $(p + q) = $((p + q) * m)
    parts:
      - type: fraction
        prompt: Use both samples. What fraction want a later class?
        answer: (p + q) / (a + b)
      - prompt: Estimate how many of all the members want it.
        answer: (p + q) * m
        marks: 2
        carry: a * $n
        mistakes:
          - p + q: sample-count
      - type: chooseOne
        prompt: What does your estimate assume?
        options:
          - The samples are like the whole gym
          - Every member was asked: Only $(a + b) were asked.
          - The two samples were exactly the same size: They have different sizes, and can still be joined.
    hints:
      - Join the samples, because a larger one is more reliable.
      - Write the result as a fraction.
      - Take that fraction of all the members.
