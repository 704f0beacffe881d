Caring for people:
  personal-care: Give personal care | Help with washing, dressing and the toilet, with dignity.
  person-centred: Put the person first | Base support on what each person wants and can do.
  move-people: Help people to move | Use safe methods, hoists and wheelchairs.
  support-eating: Help with food and drink | Support people to eat and drink enough, safely.
  support-medicines: Help with medicines | Support people to take what is prescribed, and record it.
  dementia-care: Support people with dementia | Reduce confusion and distress.
  disability-support: Support disabled and autistic people | Adjust your support to each person's needs.
  support-independence: Build independence | Help people to do daily tasks for themselves.
  notice-changes: Notice changes in health | See when someone is getting worse and tell the right person.
  consent: Seek consent | Ask before you act and respect the answer.
  plan-care: Plan care | Agree needs and goals, and review them.
  lead-activities: Run activities | Plan and lead things that a group enjoys.
  end-of-life: Care at the end of life | Keep a dying person comfortable and respected.
  support-bereaved: Support bereaved people | Help people after a death, gently and practically.
  care-for-dead: Care for people who have died | Move and prepare a body with respect.

Support and advice:
  assess-needs: Assess someone's needs | Find out what help a person or family needs.
  manage-cases: Manage a caseload | Keep many people's cases moving and recorded.
  mental-health-support: Support mental health | Help someone to cope and recover.
  crisis-support: Help in a crisis | Keep someone safe when they cannot cope.
  counsel: Use counselling skills | Help someone to explore feelings without judging them.
  talking-therapy: Give talking therapy | Treat distress with a tested method.
  psychological-assessment: Assess thinking and behaviour | Use interviews and tests to understand a difficulty.
  advocate: Speak up for someone | Make sure that their wishes and rights are heard.
  benefits-housing: Explain benefits and housing rights | Help people to get what they are entitled to.
  change-behaviour: Help people to change habits | Set small goals and support progress.
  engage-young-people: Work with young people | Earn their trust and involve them in decisions.
  community-work: Work with a community | Bring local people together to improve things.
  lead-worship: Lead worship and ceremonies | Guide services, weddings and funerals.

Clinical work:
  anatomy: Understand the body | Know how the body works and what illness does to it.
  medical-terms: Use medical words | Understand the terms in notes and letters.
  vital-signs: Take health measurements | Measure pulse, temperature, breathing and blood pressure.
  assess-patients: Assess patients | Take a history and examine someone.
  diagnose: Diagnose conditions | Use signs and tests to find what is wrong.
  plan-treatment: Plan treatment | Choose treatment from the evidence, with the patient.
  give-medicines: Give medicines | Calculate doses and give them safely.
  prescribe: Prescribe medicines | Choose a safe medicine and dose.
  dispense: Dispense medicines | Prepare, label and check a prescription.
  advise-medicines: Advise about medicines | Explain how to take them and what to watch for.
  wound-care: Care for wounds | Clean and dress a wound and watch it heal.
  take-samples: Take blood and samples | Collect and label samples safely.
  life-support: Give emergency treatment | Keep a very ill or injured person alive.
  assist-procedures: Assist with procedures | Prepare the patient and pass the right equipment.
  sterilise: Sterilise instruments | Clean, pack and track instruments.
  surgery: Carry out operations | Repair or remove tissue safely.
  anaesthesia: Support anaesthesia | Prepare equipment and watch a patient who is asleep.
  medical-equipment: Use medical equipment | Set up, check and read clinical machines.
  medical-imaging: Take medical images | Position a patient and make a safe, clear scan.
  maternity-care: Care in pregnancy and birth | Support a parent and baby before, during and after birth.
  rehabilitation: Help people to recover | Use exercise and practice to restore ability.
  hands-on-therapy: Treat muscles and joints | Use massage and movement to ease pain.
  fit-aids: Fit aids and devices | Choose and adjust equipment for one person.
  speech-therapy: Treat speech and swallowing | Help people to talk, understand and eat safely.
  dental-care: Care for teeth and gums | Check, clean and treat the mouth.
  test-senses: Test sight or hearing | Run tests and explain the results.
  fit-glasses: Fit glasses and lenses | Measure, order and adjust them.
  nutrition: Advise on diet | Help people to eat well for their needs.
  promote-health: Promote good health | Help people to prevent illness.
