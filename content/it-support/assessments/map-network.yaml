type: practical
title: Map a network that you use
concepts: [networks, addresses]
minutes: 25
task: |-
  Look at your home network, or another that you have permission to use. Only read the settings. Do not change them.

  Keep Wi-Fi passwords out of your pictures.
steps:
  - id: settings
    text: Open your device's network details. Find its IP address and its gateway or router. Take a screenshot.
    needsEvidence: true
  - id: signal
    text: Compare the Wi-Fi signal in two places.
    needsEvidence: false
  - id: draw
    text: Draw the path from your device to the internet. Label each part, and take a photo.
    needsEvidence: true
  - id: plan
    text: Write the checks that you would make if websites stopped loading.
    needsEvidence: false
reflectionPrompts:
  - What are the address and the gateway for?
  - How did the signal change, and why?
  - Which checks would you make, in which order?
rubric:
  - id: address
    title: Addresses
    description: Explains the settings that you found.
    marks: 2
    keyPoints:
      - The IP address identifies the device.
      - The gateway is the router, which leads to other networks.
    nextStep: Say what each setting does.
  - id: signal
    title: The signal
    description: Explains what you saw.
    marks: 1
    keyPoints: [Links signal strength to distance or walls.]
    nextStep: Say what was between you and the access point.
  - id: checks
    title: Finding a fault
    description: Gives a sensible order.
    marks: 2
    keyPoints:
      - Checks whether other devices are affected.
      - essential: Tests from the device outwards.
    nextStep: Start with the device, then the router, then the internet.
goodAnswer: |-
  My phone's address is 192.168.0.14, which identifies it on my network. The gateway is 192.168.0.1. That is my router, the way out to the internet. The signal was weaker in the bedroom, which is behind two walls.

  First I would see if other devices work. Then I would check my address, ping the gateway, ping an outside address and look up a name.
