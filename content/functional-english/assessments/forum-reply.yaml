type: writing
title: 'Writing paper 2: a forum post'
concepts: [persuasive-writing, cohesion, complex-sentences]
minutes: 30
task: |-
  You see these posts on a community forum. Write your own post in reply.

  Give your view on whether online shopping is good for your community. Respond to the other writers, and support your view with reasons and examples.
materials:
  - kind: document
    title: Is online shopping good for us?
    style: article
    text: |-
      **Maz:** It's cheaper and quicker, and I never have to park. The High Street has had its day.

      **Colin:** It's destroying jobs, and turning us into hermits. People who shop online should be ashamed.
words: [200, 300]
plan:
  - What is your view?
  - What will you say to Maz?
  - What will you say to Colin?
  - What examples can you give?
  - What do you want readers to do?
starters:
  - I have read both posts
  - Maz is right that
  - However,
  - While I share
  - Perhaps we could
rubric:
  - id: content
    title: What you say
    description: Covers the task clearly, with the right amount of detail.
    marks: 5
    keyPoints:
      - essential: Gives a clear view.
      - Responds to the other posts.
      - Supports points with reasons and examples.
    nextStep: Give your own view, and answer both writers.
  - id: format
    title: Layout and order
    description: Uses the layout for this kind of text, with paragraphs in a helpful order.
    marks: 4
    keyPoints:
      - Has a clear opening and ending.
      - Uses a paragraph for each point.
      - Links ideas with markers.
    nextStep: Open with your view, link your paragraphs and end with a suggestion.
  - id: language
    title: Words for your reader
    description: Chooses words and a tone that suit the reader and the purpose.
    marks: 3
    keyPoints:
      - Keeps a polite register that suits a forum.
      - Uses persuasive language.
    nextStep: Be friendly and respectful, in full sentences.
  - id: spelling
    title: Spelling
    description: Spells a wide range of words correctly.
    marks: 3
    accuracy: true
    keyPoints:
      - Everyday words, and words that sound alike, are spelt correctly.
      - Longer and less common words are nearly all correct.
      - Specialist words for the topic are correct.
    nextStep: Split each long word into its parts, and check one part at a time.
  - id: punctuation
    title: Punctuation
    description: Uses a range of punctuation marks correctly.
    marks: 3
    accuracy: true
    keyPoints:
      - Sentences are marked correctly, and none are joined by a comma alone.
      - Commas and apostrophes are nearly all right.
      - At least one other mark, such as a colon, brackets or quotation marks, is used correctly.
    nextStep: Test each comma. If a whole sentence stands on each side of it, use a full stop or a semicolon.
  - id: grammar
    title: Grammar
    description: Controls longer sentences.
    marks: 2
    accuracy: true
    keyPoints:
      - Verbs agree with their subjects, and tenses and modal verbs fit the meaning.
      - Complex sentences are complete and clear.
    nextStep: Find the subject and main verb of each long sentence, and check that they match.
goodAnswer:
  - text: I have read both posts with interest, and I think that the truth lies somewhere between them. Online shopping is useful, but we will regret it if it becomes our only choice.
    note: The post links to the discussion, and gives a view.
  - text: Colin, while I share your worry about jobs, I cannot agree that anyone should be "ashamed". My neighbour, who uses a wheelchair, had to depend on relatives for years. Now that she can order her own groceries, she has her independence back. For shift workers and carers, too, a delivery can be a lifeline.
    note: It disagrees politely, with an example.
  - text: However, I do not believe that the High Street has had its day, Maz. When my son needed school shoes, the woman in the shoe shop spent half an hour finding a pair that fitted. What website would do that? Local shops also give teenagers their first jobs, sponsor our football teams and keep the town centre alive. Once they have gone, they will not return.
    note: An anecdote, a question and a list of three support the point.
  - text: Perhaps the answer is to be a little more thoughtful. Before I order anything, I now check whether I could buy it in town for a similar price. Quite often, I can. If each of us moved just one purchase a week, it could make a real difference. Would anyone else like to try it for a month?
    note: The ending invites a reply, which suits a forum.
