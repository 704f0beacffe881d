type: staged
title: The missing form
concepts: [devices, searching, files]
minutes: 6
situation: You need to print a council form today. You are using your own laptop at home.
stages:
  - id: wifi
    text: No websites will load. Your phone is using the same Wi-Fi, and it works.
    next: search
    choices:
      - best: Check the laptop's Wi-Fi and flight mode.
        follows: Flight mode was on. You are connected in seconds.
      - fair: Restart the laptop and the router together.
        follows: That takes ten minutes. Then you notice that flight mode is on.
      - wrong: Ring to order a new router.
        follows: The adviser points out that your phone works. The laptop was in flight mode.
  - id: search
    text: You search for the form, and see these results.
    diagram:
      kind: table
      title: Search results
      rows:
        - Result | Note
        - Fast Forms Online | Sponsored
        - Your council, on gov.uk | Updated last month
        - A local blog | Posted in 2017
    ask: Which do you open?
    choices:
      - best: The council's page
        follows: The form is free and up to date.
        next: save
      - wrong: Fast Forms Online, as it is first
        follows: It wants £15, and a warning pops up.
        next: popup
      - wrong: The local blog
        follows: Its form is out of date. You go back and use the council's page.
        next: save
  - id: popup
    text: The pop-up says, "Your laptop is out of date. Install this now."
    next: save
    choices:
      - best: Close it, and check for updates in Settings.
        follows: There are none. You go to the council's page.
      - unsafe: Install it, because updates keep a laptop safe.
        follows: It is malware. You need help to remove it before you can get the form.
  - id: save
    text: The form downloads as "dl0093.pdf". You will need it again next year.
    next: backup
    choices:
      - best: Rename it, and move it to a Council folder.
        follows: You will find it in seconds.
      - fair: Move it to a Council folder with the same name.
        follows: It is in the right place, but a search will not find it.
      - wrong: Leave it in Downloads.
        follows: It is soon lost among hundreds of files.
  - id: backup
    text: All your important papers are now on this one laptop.
    choices:
      - best: Turn on cloud backup, and test it.
        follows: Your files would survive if the laptop were lost.
      - fair: Copy them to a stick that stays in the laptop bag.
        follows: That helps if the laptop breaks, but not if the bag is stolen.
      - wrong: Copy them to a second folder.
        follows: Both copies are on the same device.
