label: Edit and use pictures
summary: Crop, resize and improve a picture, and use other people's work lawfully.
builds: [documents, use-computer]
requires: [files]
related: [documents, wellbeing]
glossary:
  - word: Crop
    meaning: To cut away the edges of a picture.
  - word: Resize
    meaning: To make a whole picture larger or smaller.
  - word: Contrast
    meaning: The difference between the light and dark parts.
  - word: Pixel
    meaning: One of the tiny dots that make a digital picture.
  - word: Copyright
    meaning: The maker's legal right to control who copies their work.
  - word: Licence
    meaning: Permission to use something, with conditions.
misconceptions:
  - id: crop-resize
    name: Cropping and resizing are the same
    repair: Cropping cuts parts away. Resizing keeps the whole picture and changes its size.
  - id: online-free
    name: If it is online, it is free to use
    repair: Most pictures, music and writing have copyright, even with no symbol. You need permission or a licence.
  - id: credit-enough
    name: Naming the maker is enough
    repair: A credit is not permission. Check that the licence allows your use.
lessons:
  - id: edit
    title: Improve a picture
    askedAs: crop, smaller, brighter, photo
    blocks:
      - type: explanation
        heading: One tool for each problem
        text: |-
          Open a photo and choose **Edit**. Work on a **copy**, so that you keep the original.

          - **Crop** cuts away edges that you do not want.
          - **Rotate** turns the picture.
          - **Brightness** makes it lighter or darker.
          - **Contrast** makes light and dark parts more different.
          - **Resize** changes the size of the whole picture.

          To resize on a page, drag a **corner**. Dragging a side stretches it. You can also add text, such as a caption.

          A picture is made of dots called **pixels**. Fewer pixels make a smaller file. If you enlarge a small picture, it looks blurred.
        plain:
          - Edit a copy, and keep the original.
          - Crop cuts away the edges. Rotate turns the picture.
          - Brightness makes it lighter or darker. Contrast separates light from dark.
          - Resize changes the size of the whole picture. Drag a corner to keep its shape.
          - Fewer pixels make a smaller file.
          - A small picture looks blurred if you enlarge it.
        anotherWay: Think of a paper photo. Cropping is using scissors on its edges. Resizing is putting it in a photocopier to get a smaller one. Brightness is turning up the lamp.
      - type: diagram
        diagram:
          kind: map
          title: Cropping a photo of a chair
          across: 8
          up: 5
          grid: false
          areas:
            - label: Cut
              x: 0
              y: 0
              width: 2
              height: 5
            - label: Keep the chair
              x: 2
              y: 0
              width: 4
              height: 5
            - label: Cut too
              x: 6
              y: 0
              width: 2
              height: 5
        caption: Cropping removes the sides. The part that you keep is not changed.
      - type: example
        heading: A photo to sell a chair
        situation: Nina's photo is dark and sideways. A letter with her address shows at one edge.
        steps:
          - She makes a copy, and rotates it upright.
          - She crops out the letter.
          - She raises the brightness until the colour looks true.
        result: The chair is clear, and her address stays private.
      - type: task
        heading: Try it on your phone
        instruction: Choose any photo and make a copy. Crop it, and change its brightness.
        lookFor: [The main subject fills more of the picture., You still have the original.]
      - type: question
        questionIds: [q1, q2, q3, q4]
      - type: recap
        points:
          - Edit a copy.
          - Crop cuts, and resize changes the size.
          - Drag a corner to keep the shape.
  - id: copyright
    title: Whose picture is it?
    askedAs: use a picture from Google, allowed, free, pictures from Google, pictures from the internet
    blocks:
      - type: explanation
        heading: Ask before you use it
        text: |-
          The person who makes a photo, song, video or text usually owns its **copyright**. This is automatic. It does not need a © symbol.

          So being able to copy something does not mean that you may. Copying or sharing it without permission can break the law. That includes films and music from unofficial sites.

          You have three safe choices. **Make your own.** **Ask the owner.** Or use work with a **licence** that allows it, such as **Creative Commons**.

          Read the licence. Many say that you must **credit** the maker by name. **Non-commercial** means that you cannot use it for business.
        plain:
          - The maker of a work usually owns its copyright.
          - This is true even with no © symbol.
          - Copying without permission can break the law.
          - Make your own, ask the owner, or find a licence that allows it.
          - To credit someone is to name them as the maker.
          - Non-commercial means not for business use.
        anotherWay: A bike in the street has an owner, even with no name on it. You can ride it only if they agree. A licence is like a note on the bike that says, "Borrow me, on these conditions."
      - type: diagram
        diagram:
          kind: steps
          title: Before you use a picture
          steps:
            - label: Find its source
              detail: A search engine is not the owner
            - label: Read the licence
              detail: No licence means that you must ask
            - label: Check your use
              detail: Is business use allowed?
            - label: Use it, with a credit
              detail: Follow what the licence says
        caption: Image searches have a filter for licences. Still check on the picture's own page.
      - type: example
        heading: A picture for a leaflet
        situation: Col wants a picture for his gardening business.
        steps:
          - The first one belongs to another gardener. It has no licence.
          - The second is for non-commercial use only.
          - The third allows any use, with a credit.
        result: Col uses the third, and prints the photographer's name under it.
      - type: question
        questionIds: [q5, q6, q7, q8]
      - type: recap
        points:
          - Most things online have copyright.
          - Make it, ask, or find a licence.
          - Follow the licence's conditions.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each problem to a tool.
    pairs:
      - The photo is sideways: Rotate
      - It is too dark: Brightness
      - A stranger is at the edge: Crop
      - It is too big for the page: Resize
    explanation: Each tool solves one kind of problem.
    hints: [Picture each photo., To rotate is to turn., One tool removes an edge.]
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: You make a photo wider, and the faces look stretched. What should you have done?
    options:
      - Dragged the other side: Any side stretches it.
      - Raised the contrast: That changes light and dark.
      - Cropped it: crop-resize
      - Dragged a corner
    explanation: A corner changes the width and height together.
    hints: [Only the width changed., The height needed to change too., One handle does both.]
  - id: q3
    type: gaps
    difficulty: 2
    prompt: Complete the advice.
    text: Edit a [copy|pixel|caption], so that you keep the original. A tiny picture looks [blurred|sharper|darker] when you enlarge it.
    explanation: A small picture has too few pixels to fill a large space.
    hints:
      - You may want to start again.
      - A picture has a fixed number of dots.
      - Enlarging makes each dot bigger.
  - id: q4
    type: chooseOne
    difficulty: 3
    prompt: A photo of a certificate is too large to upload. The certificate fills the photo, and all of it must show. What do you do?
    options:
      - Resize it to fewer pixels
      - Crop away the bottom half: crop-resize
      - Give it a shorter file name: The name does not change the size.
      - Rotate it: It would have the same number of pixels.
    explanation: Resizing keeps the whole picture and makes the file smaller.
    hints: [Nothing can be cut off., The file must get smaller., Think what a picture is made of.]
  - id: q5
    type: sort
    difficulty: 1
    prompt: Can you use each picture on your poster?
    groups:
      'Yes': [A view that you photographed, One whose owner has agreed]
      Not without permission:
        - One copied from a news site
        - One from a stranger's page
    misconception: online-free
    explanation: You need to own it, or have permission.
    hints: [Ask who made each one., Then ask whether they have agreed., Being online is not permission.]
  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A photo online has no © symbol. What does that tell you?
    options:
      - It is free for anyone to use: online-free
      - It may still have copyright
      - You can use it if you name the maker: credit-enough
      - It belongs to the search engine: A search engine only finds it.
    explanation: Copyright is automatic.
    hints:
      - Recall how a maker gets copyright.
      - They do not have to apply for it.
      - They do not have to label it either.
  - id: q7
    type: match
    difficulty: 2
    prompt: Match each term to its meaning.
    pairs:
      - Copyright: The maker's right to control copies
      - Licence: Permission with conditions
      - Credit: Naming the maker
    explanation: A licence gives permission, and often asks for a credit.
    hints: [One belongs to the maker., One is given to you., One is something that you write.]
  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A picture's licence says "non-commercial, with credit". Which use is allowed?
    options:
      - Your café's advert, naming the maker: credit-enough
      - Your homework, with no name: The licence asks for a credit.
      - Your homework, naming the maker
      - Mugs that you sell: That is commercial.
    explanation: You must meet both conditions.
    hints: [There are two conditions., First remove the business uses., Then check for the credit.]
  - id: z1
    pool: quiz
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: To cut away an edge, [crop|rotate|resize] the picture. To turn it, [rotate|crop|brighten] it.
    explanation: These are two of the most used tools.
    hints:
      - Think what needs to change, or who made it.
      - Each tool does one job.
      - For other people's work, look for permission.
  - id: z2
    pool: quiz
    type: chooseOne
    difficulty: 2
    prompt: A scanned page looks grey, and its words are faint. What helps most?
    options:
      - A tighter crop: The words would still be faint.
      - A smaller size: That makes them harder to read.
      - A caption: That does not change the scan.
      - More contrast
    explanation: Contrast makes dark words stand out from light paper.
    hints:
      - Think what needs to change, or who made it.
      - Each tool does one job.
      - For other people's work, look for permission.
  - id: z3
    pool: quiz
    type: chooseSeveral
    difficulty: 2
    prompt: Which can have copyright? Choose all that apply.
    options:
      - A photo
      - A blog post
      - The fact that a week has seven days: Facts do not belong to anyone.
      - A song
    explanation: Copyright protects work that someone has made.
    hints:
      - Think what needs to change, or who made it.
      - Each tool does one job.
      - For other people's work, look for permission.
  - id: z4
    pool: quiz
    type: tap
    difficulty: 3
    prompt: Which action could break the law?
    text: Al took a photo of his shop. He cropped it to cut out the cars in the street. [He copied in a cartoon from a film's site.] He printed 500 leaflets.
    misconception: online-free
    explanation: The cartoon belongs to someone else.
    hints:
      - Think what needs to change, or who made it.
      - Each tool does one job.
      - For other people's work, look for permission.
  - id: z5
    pool: quiz
    type: chooseOne
    difficulty: 1
    prompt: What is a pixel?
    options:
      - A tiny dot in a picture
      - A kind of picture licence: A pixel is part of the picture.
      - A tool for cutting edges: That is crop.
      - A title: That is a caption.
    explanation: Digital pictures are made of many pixels.
    hints:
      - Think what needs to change, or who made it.
      - Each tool does one job.
      - For other people's work, look for permission.
  - id: z6
    pool: quiz
    type: order
    difficulty: 2
    prompt: Put the steps for editing a photo safely in order.
    items: [Make a copy, Edit the copy, Save the edited copy, Insert it in your document]
    explanation: The original stays as it was.
    hints:
      - Think what needs to change, or who made it.
      - Each tool does one job.
      - For other people's work, look for permission.
  - id: m1
    pool: mock
    type: chooseOne
    difficulty: 1
    prompt: Which tool removes an unwanted edge from a photo?
    options:
      - Resize: crop-resize
      - Crop
      - Rotate: That turns it.
      - Zoom: That changes only your view.
    explanation: Cropping cuts edges away.
  - id: m2
    pool: mock
    type: chooseOne
    difficulty: 2
    prompt: You want to use a photographer's picture on your website. What do you need?
    options:
      - Only the photographer's name: credit-enough
      - A screenshot of it: That is still a copy.
      - Permission or a licence
      - Nothing, if it is online: online-free
    explanation: The photographer controls who copies it.
  - id: m3
    pool: mock
    type: chooseOne
    difficulty: 3
    prompt: A small logo looks blurred on a large poster. Why?
    options:
      - It has too much contrast: Contrast does not blur it.
      - Its file name is too long: The name has no effect.
      - It has copyright: That does not change how it looks.
      - It has too few pixels
    explanation: Enlarging spreads the same dots over more space.
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each tool to its effect.
    pairs:
      - Crop: Removes edges
      - Rotate: Turns it
      - Brightness: Makes it all lighter
      - Resize: Makes it all smaller
    explanation: Choose the tool that fits the problem.
    hints:
      - Think what needs to change, or who made it.
      - Each tool does one job.
      - For other people's work, look for permission.
  - id: s2
    type: sort
    difficulty: 2
    prompt: Is each statement true or false?
    groups:
      'True': [Copyright is automatic, A licence can have conditions]
      'False': [Search results are free to use, A credit replaces permission, Cropping makes a picture yours]
    explanation: You need the owner's permission or a licence.
    hints:
      - Think what needs to change, or who made it.
      - Each tool does one job.
      - For other people's work, look for permission.
  - id: s3
    type: gaps
    difficulty: 2
    prompt: Complete the advice.
    text: To keep a picture's shape, drag a [corner|side|caption]. For a smaller file, use fewer [pixels|folders|credits]. Always keep the [original|blur|border].
    explanation: These habits keep your pictures looking right.
    hints:
      - Think what needs to change, or who made it.
      - Each tool does one job.
      - For other people's work, look for permission.
  - id: s4
    type: chooseSeveral
    difficulty: 3
    prompt: A photo is dark and upside down. Its size and edges are fine. Which tools do you need? Choose all that apply.
    options:
      - Brightness
      - Crop: The edges are fine.
      - Resize: The size is fine.
      - Rotate
    explanation: Use only the tools that match the problems.
    hints:
      - Think what needs to change, or who made it.
      - Each tool does one job.
      - For other people's work, look for permission.
  - id: s5
    type: chooseSeveral
    difficulty: 2
    prompt: Which pictures may a business use in an advert? Choose all that apply.
    options:
      - One licensed for commercial use
      - Its own photo of its product
      - One from a rival's website: online-free
      - One marked non-commercial: An advert is commercial.
    explanation: It must own the picture, or have a licence for business use.
    hints:
      - Think what needs to change, or who made it.
      - Each tool does one job.
      - For other people's work, look for permission.
  - id: s6
    type: tap
    difficulty: 3
    prompt: Which two actions were mistakes?
    text: Su chose a photo that she had taken. [She saved her edits over the only copy.] She raised the brightness a little bit. [She dragged one side to make it fit.] She added a caption.
    explanation: She lost the original, and stretched the picture.
    hints:
      - Think what needs to change, or who made it.
      - Each tool does one job.
      - For other people's work, look for permission.
