type: practical
title: Inspect a device
concepts: [hardware, operating-systems, maintenance]
minutes: 25
task: |-
  Make an asset record and a health check for a computer or phone of your own. Use only its settings and tools. Do not open its case.

  Cover serial numbers in your pictures.
steps:
  - id: about
    text: Open the About page in Settings. Find the model, operating system, memory and storage.
    needsEvidence: false
  - id: usage
    text: Find what is using the most memory, storage or battery. Take a screenshot.
    needsEvidence: true
  - id: updates
    text: Check for updates, and find out whether the system is still supported.
    needsEvidence: false
  - id: look
    text: Look at the outside of the device and its charger for damage.
    needsEvidence: false
  - id: record
    text: Write an asset record with your findings and today's date. Take a photo or screenshot.
    needsEvidence: true
reflectionPrompts:
  - What memory and storage does it have, and what is each for?
  - What did your checks show?
  - What would you recommend, and why?
rubric:
  - id: parts
    title: The parts
    description: Reports and explains what the device has.
    marks: 2
    keyPoints: [Gives its memory and storage., Explains the difference between them.]
    nextStep: Say what each one holds.
  - id: checks
    title: The checks
    description: Reports what you found.
    marks: 2
    keyPoints:
      - essential: Gives a finding from a system tool or setting.
      - Says whether it is updated or supported.
    nextStep: Name the tool, and what it showed.
  - id: advice
    title: Your advice
    description: Suggests a next step.
    marks: 1
    keyPoints: [The advice follows from a finding.]
    nextStep: Link your advice to one thing that you saw.
goodAnswer: |-
  My laptop has 8 GB of RAM, which holds open work. It has a 256 GB SSD, which keeps saved files.

  Task Manager showed that the browser used the most memory. The system is supported and up to date. The drive is 92% full, so I recommend moving old videos off it. Otherwise the next update may not fit.
