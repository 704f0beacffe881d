type: staged
title: The cake sale
concepts: [documents, images, spreadsheets]
minutes: 6
situation: You are helping with a cake sale at a community centre. You will make the poster and add up the takings.
stages:
  - id: picture
    text: The poster needs a picture.
    choices:
      - best: Take your own photo of a cake.
        follows: It is yours to use.
        next: fit
      - wrong: Copy one from a bakery's website.
        follows: The manager asks whether you have permission.
        next: permission
      - fair: Leave it out, and use only words.
        follows: That is lawful, but the manager wants a picture, so you take a photo.
        next: fit
  - id: permission
    text: The bakery's picture has no licence, and no © symbol.
    next: fit
    choices:
      - best: Replace it with your own photo.
        follows: Now there is no copyright problem.
      - wrong: Keep it, and add the bakery's name underneath.
        follows: A credit is not permission. The manager asks you to take your own photo.
  - id: fit
    text: Your photo has a bin at one edge. It is also too big for the page.
    next: total
    choices:
      - best: Crop the bin, then drag a corner.
        follows: The cake is clear and keeps its shape.
      - fair: Drag a corner until the bin is hard to see.
        follows: It fits, but the cake is tiny too.
      - wrong: Drag one side inwards.
        follows: The cake looks squashed, and the bin is still there.
  - id: total
    text: After the sale, you need the total. One stall may still change its figure.
    diagram:
      kind: table
      title: The takings
      rows:
        - Row | A | B
        - 1 | Stall | Taken
        - 2 | Cakes | £60
        - 3 | Drinks | £25
        - 4 | Raffle | £15
    ask: What do you type in B5?
    next: chart
    choices:
      - best: =SUM(B2:B4)
        follows: It shows £100, and will update if a figure changes.
      - fair: =60+25+15
        follows: It shows 100, but will not update.
      - wrong: Total of B2 to B4
        follows: With no equals sign, it is only text.
  - id: chart
    text: The manager wants one slide that shows each stall's share of the total.
    choices:
      - best: A pie chart with a title and labels
        follows: Everyone sees that cakes raised the most.
      - fair: The whole spreadsheet, pasted in small text
        follows: The facts are there, but people cannot read them.
      - wrong: A line chart
        follows: A line suggests change over time, which this is not.
