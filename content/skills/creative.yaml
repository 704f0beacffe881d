Art and design:
  follow-brief: Work to a brief | Turn what a client asks for into finished work.
  draw: Draw and sketch | Show an idea or a subject by hand.
  colour-layout: Use colour and layout | Arrange shapes, colour and space with purpose.
  typography: Work with type | Choose and set lettering that reads well.
  design-tools: Use design software | Create and edit images on a computer.
  prepare-artwork: Prepare artwork | Make files ready for print or screen.
  animate: Animate | Make drawings or models move.
  model-3d: Make 3D models | Build and light objects on a computer.
  follow-trends: Follow trends | Notice what people will want next.
  craft: Make things by hand | Shape clay, glass, metal or wood into finished pieces.
  promote-work: Promote your own work | Keep a portfolio and find people who will pay for it.

Media:
  take-photos: Take photographs | Control framing, focus and exposure.
  film-video: Film video | Plan and record steady, well-framed shots.
  lighting: Set up lighting | Rig and control lights for a scene.
  edit-media: Edit pictures and video | Select, cut and correct recordings.
  record-sound: Record sound | Place microphones and set levels.
  mix-sound: Mix sound | Balance tracks for a show or a recording.
  produce-shows: Run a production | Bring people, places and schedules together.
  direct: Direct creative work | Set the idea and guide others to achieve it.

Words:
  find-stories: Find news stories | Follow leads and judge what matters.
  check-facts: Check facts | Confirm each claim with a reliable source.
  tell-stories: Tell a story | Shape events so that people want to know more.
  edit-text: Edit and proofread | Improve writing and remove mistakes.
  media-law: Follow media law | Respect copyright, privacy and court rules.
  second-language: Use another language fluently | Understand and express exact meaning in it.
  translate: Translate or interpret | Carry meaning faithfully between languages.

Performing:
  perform: Perform to an audience | Hold attention on stage or on camera.
  act: Act a part | Make a character believable.
  use-voice: Use your voice | Speak or sing clearly without strain.
  play-music: Play music | Play or sing in time and in tune.
  compose: Write music | Create and arrange pieces.
  dance: Dance | Learn, create and perform movement.
  rehearse: Rehearse and audition | Learn material and respond to direction.
