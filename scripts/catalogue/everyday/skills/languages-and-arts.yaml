Understanding another language:
  Build your vocabulary: Learn and review the words that you need for familiar topics.
  Understand spoken language: Listen for the main idea first and then for details.
  Read in another language: Use words you know and the context to follow a text.
  Use grammar patterns: Put words in the right order and form to talk about past, present and future.

Using another language:
  Pronounce words clearly: Copy the sounds, stress and rhythm of fluent speakers.
  Hold a conversation: Ask, answer and keep going when you do not know a word.
  Write in another language: Write messages and short pieces that give facts and opinions.
  Translate short passages: Carry the meaning of a text into English and back.

Playing music:
  Build musical technique: Use scales and exercises to improve your control and tone.
  Keep time and rhythm: Hold a steady pulse and play or sing rhythms accurately.
  Prepare pieces to perform: Practise hard passages slowly, then join them into a whole piece.
  Perform music with expression: Use dynamics and phrasing to show the style and mood.

Reading and hearing music:
  Read music notation: Name the notes, rests and signs on a stave.
  Know keys and scales: Recognise key signatures and build major and minor scales.
  Recognise intervals and chords: Name the distance between notes and the chords that they make.
  Train your musical ear: Hear a rhythm or tune and clap, sing or describe it.
  Read music at sight: Look through a new piece quickly and perform it without stopping.

Dance technique:
  Warm up for dance: Prepare your body and cool down in ways that prevent injury.
  Control posture and balance: Keep your body aligned while you hold a position and move.
  Dance set steps: Perform the steps of your style accurately on both sides.
  Move in time with music: Match your movement to the beat, speed and phrasing.

Acting and speaking:
  Use your voice on stage: Control breath, volume and pace so that every word is heard.
  Interpret a script or poem: Work out the meaning, mood and setting of a text.
  Create a character: Use voice, face and movement to show who someone is and what they want.
  Improvise a scene: Accept ideas from others and build on them without a script.

Performing:
  Rehearse well: Plan your practice, take notes from a teacher and act on them.
  Perform from memory: Learn words or moves in sections until you can recall them under pressure.
  Engage an audience: Use focus, energy and the space to hold attention.
  Review a performance: Say what worked and what you will change next time.

Doing a project:
  Choose a research question: Narrow an interest down to a question that you can answer in the time.
  Find and judge sources: Search for evidence and check who made it, when and why.
  Take notes and give references: Record ideas in your own words and say where each came from.
  Structure a long piece of writing: Lead the reader from question to evidence to conclusion.
  Present your findings: Explain what you found to an audience and answer questions.

Art and design:
  Draw from observation: Record shape, tone and proportion from what you see.
  Use colour and composition: Arrange elements to lead the eye and set a mood.
  Develop a creative idea: Research, sketch and test options before choosing one.
  Build a portfolio: Select and present work that shows your range and process.

Graphic design:
  Work to a client's brief: Agree the audience, message and deadline, and respond to feedback.
  Set type and layout: Use typefaces, grids and space to make information clear.
  Edit digital images: Crop, correct and combine pictures without losing quality.
  Prepare artwork for print and screen: Export files at the right size, colour mode and resolution.

Photography and film:
  Control a camera: Set exposure and focus to get the picture that you intend.
  Light a subject: Use daylight and lamps to shape a scene.
  Plan a shoot: Prepare a shot list, locations, permissions and kit.
  Edit video and sound: Cut clips and balance audio to tell a story.

Journalism and media:
  Find and check a story: Follow leads and confirm each fact with a reliable source.
  Interview people: Prepare questions, listen and quote accurately.
  Write for an audience: Lead with what matters most, in the style of the outlet.
  Follow media law and ethics: Avoid libel and respect privacy, copyright and court rules.

Music production:
  Record sound: Choose and place microphones and set clean levels.
  Sequence a track: Arrange audio and software instruments on a timeline.
  Mix music: Balance level, tone and effects so that each part is clear.
  Set up live sound: Connect and check a sound system and prevent feedback.
