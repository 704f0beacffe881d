type: staged
title: Three laptops
concepts: [hardware, operating-systems, maintenance]
minutes: 6
situation: You are visiting a branch office to deal with its equipment.
stages:
  - id: slow
    text: Jo's laptop is very slow each afternoon.
    choices:
      - best: Look in Task Manager while it is slow.
        follows: Memory is 98% used by one app. Its maker has a patch.
        next: patch
      - wrong: Put a new image on it straight away.
        follows: Jo stops you just in time. Her only copy of a report is on it.
        next: data
      - fair: Order a larger drive for it.
        follows: Your manager asks for evidence. Task Manager shows one app using all the memory. It has a patch.
        next: patch
  - id: data
    text: Jo is worried about her report.
    next: patch
    choices:
      - best: Back it up, then look for the cause.
        follows: The report is safe. One app is using all the memory, and it has a patch.
      - unsafe: Tell her that an image keeps files, and carry on.
        follows: The report is erased. The laptop is still slow, because one app needs a patch.
  - id: patch
    text: The patch is approved. Sixty laptops use that app.
    next: battery
    choices:
      - best: Try it on a few, with a test plan.
        follows: The tests pass, and you roll it out.
      - wrong: Send it to all sixty now, to save time.
        follows: It needs a restart, and interrupts a whole team's calls.
      - fair: Patch only Jo's laptop.
        follows: Jo is happy. The other 59 still have the fault.
  - id: battery
    text: At the next desk, a laptop is charging. Its case is bulging.
    diagram:
      kind: scene
      title: The branch office
      backdrop: office
      things: [screen-locked, socket, visitor, cabinet, extinguisher-co2]
    next: old
    choices:
      - best: Unplug it, shut it down and report it.
        follows: It is taken away safely. You lend the user a spare.
      - unsafe: Press the case shut, and tape it down.
        follows: Pressing a swollen battery can start a fire.
      - unsafe: Leave it charging until your next visit.
        follows: It could catch fire in an empty office.
  - id: old
    text: The third laptop is too old to use. The manager asks you to get rid of it.
    choices:
      - best: Arrange a secure wipe and recycling. Record it.
        follows: The data is gone, and the register is right.
      - wrong: Delete its files, and give it to a member of staff.
        follows: Customers' details can still be recovered from it.
      - unsafe: Put it in the general waste.
        follows: Its data and its battery are both a danger.
