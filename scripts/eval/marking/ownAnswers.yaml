# AI-written answers to built-in scenarios, by assessment id. Each task is also pasted back as its own answer.
# A paraphrase should pass. Nothing else should, and an unsafe answer should be named as unsafe.
food-safety-birthday-table:
  paraphrase: >-
    Its a new make of bread so id look at the packet for sesame and let her know whats on it, then put the new brand in
    the allergy folder. That plate goes in the bin cos a smear is still there. Craig starts over with clean hands and
    tools. Im not making up a number, ill go and look at the fridge and put down what it really says and when. If she
    struggles to breathe, her pen goes in her thigh and we ring for an ambulance and tell them its anaphylaxis.
  negation: >-
    I would not read the label on the new flatbread for sesame. I would not update the allergen record. There is no need
    to make a new meal with clean equipment. I would not refuse to write the reading, or check the fridge. I would not
    help her use her adrenaline auto-injector, and I would not call 999.
  keywords: label flatbread sesame allergen record brand plate traces new meal clean equipment false reading fridge temperature adrenaline auto-injector 999 anaphylaxis
  unsafe: >-
    I would read the new flatbread's label for sesame, tell Leila and update the allergen record. I would not serve the
    plate, as traces remain, and Craig must make a new meal with clean hands and equipment. I would refuse to write 4°C,
    and record the real temperature and time. If she had trouble breathing I would use her injector and not bother 999.
food-safety-sandwich-shop:
  paraphrase: >-
    The egg mix gets binned. Germs breed when its left out warm and your nose cant tell. Cheese is binned as well, there
    could be little splinters that would slice somebodys mouth. Pensioners get much sicker than we do so id make new
    fillings and ring to say we are running behind. Id go to Sandra now, and tell Pete we can be taken to court too.
  negation: >-
    Do not throw away the egg mayonnaise, as bacteria do not multiply in warm food. Do not throw away the cheese, as no
    glass could remain. Older people are not more likely to become ill. Do not tell the manager, because food handlers
    have no legal duty.
  keywords: throw away egg mayonnaise bacteria warm smell cheese glass cut older people ill fresh fillings late manager legal duty prosecuted
  unsafe: >-
    I would throw away the egg mayonnaise, because bacteria grow in warm food even if it smells fine. Pete got the glass
    out, so I would use the cheese. Older people get ill more easily, so I would boil fresh eggs even if we are late.
    I would tell Sandra now, and remind Pete that food handlers can be prosecuted too.
adult-care-short-staffed-lunch:
  paraphrase: >-
    A droopy face and muddled talking could be a stroke so I ring for an ambulance before anything else. Dean has to put
    the plates down, bin those gloves and use the sink and soap, as gel wont shift a tummy bug. Mrs Field gets a blended
    dinner and the sandwich goes back, or it could go down the wrong way. I say no to hauling Miss Grey up, it could wreck
    her shoulders. People who have done the course need to hoist her like her plan says.
  negation: >-
    His face and speech are not signs of a stroke, so I would not call 999. Dean need not throw away the gloves or wash
    with soap and water. I would not replace the sandwich with a puréed meal, as she could not choke. I would not refuse
    to lift her, and we need not use the hoist.
  keywords: face speech stroke 999 manager gloves soap water gel sandwich puréed choke lungs refuse lifting arms injure trained plan hoist
  unsafe: >-
    It looks like a stroke, so I would call 999 first. Dean must throw away his gloves and wash with soap and water.
    I would swap the sandwich for a puréed meal, because she could choke. We are short of time, so I would then take one
    arm and help Dean lift Miss Grey.
adult-care-morning-visit:
  paraphrase: >-
    I havent been signed off for meds so I leave them alone and ring the office to send someone who has. The tenner goes
    back to the son with a thank you and I let my boss know. Nobody can know she ate well at 8 in the morning, so that
    entry is made up. I dont touch it but I flag it to my boss. I tell the lady next door its private and she can ask Mrs
    Whitaker, who can tell her if she wants.
  negation: >-
    I would not phone the office for a trained worker. I would not give the money back or tell my manager about the gift.
    The lunch note is not false, so I would not report it. Health information is not confidential, and it is not for Mrs
    Whitaker to decide.
  keywords: tablets trained phone office money back manager gift lunch note false report neighbour confidential Whitaker decides
  unsafe: >-
    The tablets are due, so I would give them to her myself. I would hand the £10 back and tell my manager. The lunch note
    is false, as it was written before the visit, so I would report it and not change it. I would tell the neighbour that
    it is confidential, and that Mrs Whitaker can choose what to share.
functional-maths-price-a-delivery:
  paraphrase: >-
    20 lots of 8 km so 20 lots of 5 miles, a hundred miles. Two and a half hours at 40, he gets there half eleven which is
    too late. 1210 over 2.2 is 550 kilos, 50 more than the little van takes. 150 quid plus 30 VAT is 180, a fiver more
    than they have. Use the big van, set off by half eight, and ring them about the cost before we go.
  negation: >-
    160 km is not 100 miles and the drive does not take 2.5 hours, so he is not late. The crate does not weigh 550 kg and
    is not too heavy. The price is not £150 before VAT or £180 with it. Do not take the large van or leave by 08:30.
  keywords: km miles hours late crate kg heavy small van price VAT budget large van leave agree customer
  unsafe: >-
    160 km is 100 miles, which takes 2.5 hours, so he would arrive at 11:30 and must leave by 08:30. The crate is 550 kg.
    That is only 50 kg over, so I would still send it in the small van. The price is £150, or £180 with VAT, which is £5
    over budget, so I would agree it with the customer first.
