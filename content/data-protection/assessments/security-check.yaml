type: practical
title: Check your own security
concepts: [passwords, phishing, handling, breaches]
minutes: 20
task: |-
  Check one of your own accounts, one device and the place where you work or study. Ask first before you change a work device.

  Never put a password, a code or anyone's personal data in your notes or photos.
steps:
  - id: password
    text: Check that your email has a long password that you use nowhere else. Change it if you need to.
    needsEvidence: false
  - id: second
    text: Look for two-step verification or a passkey in its security settings. Turn it on if you can.
    needsEvidence: false
  - id: device
    text: Check your device's screen lock, and look for updates.
    needsEvidence: false
  - id: space
    text: Look at your desk as a stranger would. Put away anything private.
    needsEvidence: false
  - id: contact
    text: Find out who you would tell about a breach or a scam message.
    needsEvidence: false
  - id: list
    text: Write a list of what you checked and changed. Take a photo of the list.
    needsEvidence: true
reflectionPrompts:
  - How is your email account protected now, and why does that matter?
  - What did you find on your device and at your desk?
  - What would you do if you sent someone's data to the wrong person at work?
rubric:
  - id: account
    title: Your account
    description: Explains how it is protected.
    marks: 2
    keyPoints: [The password is long and is not used elsewhere., Explains what a second step or passkey adds.]
    nextStep: Say what would happen if someone stole your password.
  - id: device
    title: Your device and desk
    description: Reports what you checked.
    marks: 2
    keyPoints: [Checked the screen lock and updates., Checked what other people could see.]
    nextStep: Give one finding about the device and one about the desk.
  - id: breach
    title: If something goes wrong
    description: Says how you would respond.
    marks: 2
    keyPoints:
      - essential: Report it at once to a manager or data protection lead.
      - Try to contain it, for example by asking for it to be deleted.
    nextStep: Say who you would tell, and how soon.
    mistakes:
      - unsafe: Keep quiet about it.
        follows: Nobody can protect the people affected, and a legal deadline may be missed.
goodAnswer: |-
  My email now has a long password that I use nowhere else. I turned on two-step verification, so a thief would need my phone as well.

  My phone had a screen lock, but one update was waiting, so I installed it. A bank letter was on show on my desk, and I put it away.

  I would tell my manager at once. I would ask the person to delete the email, and keep my copy as evidence.
