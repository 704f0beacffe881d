type: practical
title: Find it, file it and back it up
concepts: [devices, searching, files]
minutes: 25
task: |-
  Use a computer if you can, because the real assessment uses one. Libraries have them for free. A phone will also work.

  Keep private details out of your screenshots.
steps:
  - id: update
    text: Find where your device shows updates. See whether it is up to date.
    needsEvidence: false
  - id: search
    text: Search for an official page about recycling in your area. Check who wrote it, and when.
    needsEvidence: false
  - id: folders
    text: Make a folder called Home, with a subfolder called Recycling.
    needsEvidence: false
  - id: save
    text: Save the page, or a screenshot of it, in the subfolder with a clear name. Take a screenshot of the folder.
    needsEvidence: true
  - id: backup
    text: Copy it to cloud storage or a separate drive. Open the copy, and take a screenshot.
    needsEvidence: true
reflectionPrompts:
  - What did you search for, and why did you trust the page?
  - How did you name and store the file?
  - Where is your backup, and why there?
rubric:
  - id: search
    title: Searching
    description: Explains how you found and judged the page.
    marks: 2
    keyPoints:
      - Gives exact keywords.
      - Checked who published it, or its date.
    nextStep: Give your keywords, and one reason to trust the page.
  - id: file
    title: Filing
    description: Describes where the file is.
    marks: 2
    keyPoints: [Used a folder and a subfolder., The name says what the file is.]
    nextStep: Give the folder, the subfolder and the file's name.
  - id: backup
    title: Backing up
    description: Explains how the file is protected.
    marks: 2
    keyPoints:
      - essential: The copy is in a separate place from the device.
      - Opened the copy to test it.
    nextStep: Say what would happen if you lost the device.
goodAnswer: |-
  I searched for "recycling collection Wigan". I chose the council's page, because its address ends in gov.uk and it was updated this year.

  I saved it in Home, then Recycling, as "Bin days 2027". I copied it to my cloud storage, so that I still have it if my laptop breaks. I opened the copy on my phone to test it.
