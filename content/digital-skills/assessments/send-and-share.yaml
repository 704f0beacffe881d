type: practical
title: Send an email and share a file
concepts: [communicating, online-services]
minutes: 20
task: |-
  Practise with a friend who agrees, or send everything to yourself. Use a file that holds nothing private.

  Cover email addresses in your screenshots.
steps:
  - id: contact
    text: Save the address in your contacts.
    needsEvidence: false
  - id: email
    text: Write a formal email that asks to book a room. Add a subject and an attachment. Send it, and take a screenshot.
    needsEvidence: true
  - id: share
    text: Share a cloud file with one named person, so that they can view but not edit. Take a screenshot.
    needsEvidence: true
  - id: settings
    text: Open your email account's settings. Check that your phone number and other details are right.
    needsEvidence: false
reflectionPrompts:
  - How did you make the email suit its reader?
  - Which sharing setting did you choose, and why?
  - What did you check in your settings, and why does it matter?
rubric:
  - id: email
    title: The email
    description: Describes what you sent.
    marks: 2
    keyPoints:
      - essential: Has a clear subject and polite, full sentences.
      - Checked the address or the attachment.
    nextStep: Give your subject line, and say what you checked.
  - id: share
    title: Sharing
    description: Explains who can do what.
    marks: 2
    keyPoints: [Shared with a named person., Explains why view was enough.]
    nextStep: Say who can open the file, and what they can do.
  - id: settings
    title: Settings
    description: Reports what you checked.
    marks: 1
    keyPoints: [Gives a reason to keep account details up to date.]
    nextStep: Say what would happen if your phone number were wrong.
goodAnswer: |-
  My subject was "Room booking for 6 June". I began with "Dear Ms Hart", used full sentences and gave my name. I checked that the file was attached.

  I shared the file with my brother only, to view, because he does not need to change it. I checked my phone number in settings, because sign-in codes go there.
