title: Tattoo artist
names: [Tattooist, Tattooer, Body artist, Tattoo designer]
field: beauty
icon: color-palette
soc: 6222
pay: { group: 24124 }
payNote: This is for people employed in beauty jobs. Most tattoo artists are self-employed, and their income varies widely.
checked: 2027-01
about: You design tattoos and put them into people’s skin with ink and needles.
day:
  - Draw a design from a client’s ideas.
  - Check their proof of age, their health and their signed consent.
  - Set out sterile needles, place the stencil and tattoo for several hours.
  - Cover the tattoo, explain its care and disinfect everything.
hours: 35 to 45
conditions: [public, noisy, messy, shifts, selfEmployed]
interests: { making: 5, solving: 1, creating: 7, helping: 3, leading: 3, sorting: 2 }
skills: [tattoo, draw, infection-control, consult-clients, consent, check-age, sterilise, colour-layout, follow-brief, fine-handwork, promote-work, patience]
leadsTo: [artist, graphic-designer, make-up-artist, shopkeeper]
prepare: [first-aid, customer-service]
age: { usual: 18 }
law:
  - { licence: Register with your council to tattoo, id: council, fee: 250, detail: You and the studio must be registered or licensed before you tattoo anyone. It is a crime to tattoo a person under 18., action: Ask your council for its rules and fee, link: https://www.gov.uk/find-local-council }
usual:
  - { training: Infection control course for tattooists, id: hygiene, months: 0.25, fee: 80 }
ways:
  - kind: workingUp
    name: Learn in a studio
    note: A studio’s apprenticeship is a private deal, not a government one. It is often unpaid. Never practise on people at home.
    steps:
      - { portfolio: Build a portfolio of drawings, months: 9 }
      - hygiene
      - { training: 'Learn from a registered artist, on practice skin', months: 12, unpaid: true, age: 18, detail: 'You watch, draw, clean and practise. Some studios charge, so agree the terms in writing.', action: Take your portfolio to registered studios, link: https://www.gov.uk/find-local-council }
      - council
      - { training: Tattoo simple designs under supervision, months: 12, detail: Your teacher checks each piece. You earn little until you have your own clients., action: Photograph each tattoo once it has healed, link: https://nationalcareers.service.gov.uk/careers-advice }
      - self-employment
