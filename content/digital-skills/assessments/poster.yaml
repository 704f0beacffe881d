type: portfolio
title: Make a poster
concepts: [documents, images]
minutes: 35
task: |-
  Make a one-page poster for a real or imagined event. Use any word processor or slides app.

  Include a heading, a list or table, and a picture that you have edited. Use your own picture, or one with a suitable licence. Save it as a PDF with a clear name.
evidenceIdeas:
  - Your poster, as a file or screenshot.
  - The picture before and after you edited it.
reflectionPrompts:
  - Who is it for, and how does the layout help them?
  - How did you edit the picture, and why may you use it?
  - How did you check and save it?
rubric:
  - id: layout
    title: Layout
    description: Explains your choices for the reader.
    marks: 2
    keyPoints:
      - essential: Names the audience or purpose.
      - Gives a reason for two formatting choices.
    nextStep: Name two things that you formatted, and say how each helps.
  - id: picture
    title: The picture
    description: Describes its editing and its source.
    marks: 2
    keyPoints:
      - Names an edit, such as cropping.
      - The picture is their own, or is licensed.
    nextStep: Say which tool you used, and where the picture came from.
    mistakes:
      - wrong: Use any picture from a search.
        follows: It probably has copyright.
  - id: finish
    title: Finishing
    description: Describes the last steps.
    marks: 2
    keyPoints: [Read it through as well as using a spell checker., Saved it as a PDF with a clear name.]
    nextStep: Say how you checked it, and give the file's name.
goodAnswer: |-
  My poster is for parents, about a book swap. I used a large, centred heading so that they see it from the gate. I put the times in a table so that they line up.

  I took the photo myself. I cropped out the floor and made it brighter. I ran the spell checker and read it aloud. Then I saved it as a PDF called "Book swap May 2027".
