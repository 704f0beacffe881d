type: portfolio
title: Write a guide for a user
concepts: [helping-users, service-desk]
minutes: 30
task: |-
  Write a one-page knowledge base guide for a simple task, such as joining Wi-Fi or making text larger.

  Say which device and version it is for. Use numbered steps, with one action in each. Ask someone to follow it, or follow it exactly yourself. Keep passwords out of it.
evidenceIdeas:
  - Your guide, as a file or photo.
  - A step before and after you tested it.
reflectionPrompts:
  - Who is it for, and what does it help them to do?
  - How did you make it easy to follow?
  - What did you change after testing it?
rubric:
  - id: purpose
    title: Purpose
    description: Says who and what it is for.
    marks: 2
    keyPoints: [Names the task and the reader., Gives the device or version.]
    nextStep: Say which device and version the steps fit.
  - id: clear
    title: Clear steps
    description: Explains how you wrote it.
    marks: 2
    keyPoints:
      - essential: Uses one action in each step.
      - Avoids or explains jargon.
    nextStep: Give one step as an example, and one word that you replaced.
  - id: test
    title: Testing
    description: Shows that it was tried.
    marks: 2
    keyPoints: [The guide was followed exactly., Names an improvement.]
    nextStep: Say where the reader hesitated, and what you changed.
goodAnswer: |-
  My guide helps new staff to join Wi-Fi on a Windows 11 laptop. It has six numbered steps, with one action in each. I wrote "network name" instead of "SSID".

  My aunt followed it while I stayed quiet. She could not find the Wi-Fi symbol, so I added "at the bottom right" and a picture.
