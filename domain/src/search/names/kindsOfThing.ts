/** Particular things and informal words, with the general words that descriptions use. alikeWords.ts gives the format. */
export const KINDS_OF_THING = `
kitten hamster gerbil parrot budgie ferret tortoise goldfish > pet animal
puppy pup labrador spaniel poodle greyhound terrier pooch canine > dog
kitten feline > cat
pony foal stallion mare donkey equine > horse
lion tiger elephant giraffe zebra rhino hippo panda gorilla chimp monkey ape leopard cheetah crocodile lizard snake penguin meerkat > zoo wild animal
whale dolphin shark seal turtle octopus jellyfish plankton > marine sea
badger hedgehog otter fox squirrel deer owl eagle bird beaver frog > wildlife animal
goat lamb calf calves hen chicken poultry turkey alpaca herd flock > livestock farm
bug beetle ant spider moth butterfly wasp cockroach flea > insect pest
rat mouse mice rodent vermin > rat pest
creature beast critter > animal
salmon trout cod haddock tuna prawn crab lobster seafood > fish
oak pine walnut mahogany birch plank plywood log > wood timber tree
steel iron aluminium copper brass bronze tin > metal
marble granite limestone sandstone boulder > stone rock
cotton silk wool linen denim cloth textile > fabric
diamond ruby emerald gemstone necklace bracelet earring brooch > jewellery gem
rose tulip daffodil orchid lily bloom > flower plant
shrub bush hedge seedling herb cactus > plant garden
wheat barley oats corn potato carrot apple strawberry tomato veg > crop vegetable fruit
burger pizza curry pasta sandwich soup sushi kebab chips roast supper breakfast snack grub > food meal
loaf loaves baguette > bread
cupcake brownie scone muffin biscuit cookie doughnut > cake bake
pudding > dessert
beef pork steak bacon ham mutton > meat
booze lager ale cider pint liquor vodka rum whisky whiskey gin > alcohol drinks spirits beer
latte cappuccino espresso mocha > coffee
shirt trousers jeans skirt jacket coat gown frock jumper uniform > clothes garment
boot sandal footwear > shoe
sofa settee couch armchair wardrobe bookcase dresser stool > furniture
guitar piano violin drum flute trumpet cello saxophone > instrument music
tune melody lyrics album > song music
telly tv television
newspaper tabloid press
novel memoir biography paperback > book
instagram tiktok facebook twitter youtube snapchat > social media online
xbox playstation nintendo minecraft fortnite gaming > video game
iphone smartphone android ipad > phone mobile
google > search web
wifi broadband > internet network
spreadsheet excel
ai > artificial intelligence
robot > robot automation
motorbike motorcycle moped scooter
motor automobile > car
wagon hgv artic > lorry
ferry liner tanker barge dinghy submarine > ship boat
tube tram locomotive > train railway
motorway highway street pavement > road
digger excavator jcb
lift elevator
cottage bungalow mansion > house home
skyscraper tower > building
cathedral chapel abbey mosque synagogue temple > church worship
castle palace monument > historic heritage
loo lavatory bog > toilet
sink basin shower bath > bathroom plumbing
radiator thermostat > heating boiler
socket plug fuse > electrical wiring
cable wire
fridge freezer refrigerator
trash garbage junk > rubbish waste
gran granny grandma grandad grandparent nan oap retired seniors frail > elderly old
lad lass boy girl son daughter tot > child young
lady ladies woman female
bloke gent guy > man
husband wife spouse partner > partner couple
celeb celebrity famous vip
rich wealthy millionaire
villain crook robber burglar thief thieves mugger gangster baddies murderer killer convict inmate > criminal crime
murder killing homicide
nick > arrest steal
cop bobby constable > police
scam con swindle fraud
knee hip elbow ankle wrist shoulder > joint injury
spine backache > back spine
lung kidney liver stomach bowel > organ body
tummy belly gut > stomach
tumour leukaemia chemo > cancer
asthma diabetes arthritis epilepsy flu covid > illness disease
acne eczema rash wrinkles > skin
alzheimers > dementia
jab vaccine vaccination injection
meds > medicine
specs spectacles glasses
pregnant expecting unborn pregnancy
born birth childbirth
corpse cadaver > dead body
bury burial grave
grief grieve mourn bereaved bereavement
stress worry panic nervous > anxiety mental
addict addiction alcoholic
stutter stammer lisp
overweight obese fat slim > weight
autistic autism aspergers
netball hockey basketball golf boxing athletics gymnastics badminton > sport
footballer player athlete sportspeople
soccer footie > football
jog marathon sprint > fitness athlete
french spanish german italian polish chinese mandarin japanese arabic urdu welsh russian portuguese > language foreign
france paris > french
spain mexico madrid barcelona > spanish
germany berlin austria > german
italy > italian
china beijing > chinese
japan tokyo > japanese
russia > russian
poland > polish
portugal brazil > portuguese
greece > greek
europe africa asia america australia > abroad
roman greek egyptian viking tudor victorian medieval saxon > history ancient
mars jupiter moon galaxy comet cosmos > space planet
rain snow storm hurricane tornado sunshine sunny cloudy windy frost fog thunder heatwave > weather
blaze flames burning > fire
eco green environment sustainable
sums arithmetic algebra mathematics maths
figures numbers
earnings income > pay money
owe debt arrears
borrow lend loan
fine penalty
mp politician minister > parliament politics
navy raf troops > military forces
gun rifle weapon firearm
bomb explosive
gamble bet betting
party celebration
nightclub disco > club
supermarket > shop store
uni > university
classroom class lesson
restore renovate refurbish > restore repair
assemble > build make
demolish > knock demolition
look > examine inspect
hunt chase track trace
discover uncover > find research
predict forecast
explain describe > explain inform
decide judge assess
persuade convince influence
translate interpret
gather collect
hire recruit employ
sack dismiss
kill exterminate destroy
ease relieve soothe
recover rehabilitate
quit > stop
begin launch start
said say speak
sang sung > sing
drew drawn > draw
dug > dig
caught > catch
fed > feed
broke break cracked smashed > broken repair
took taken > take
lost lose loss
paid pay
fake forged forgery counterfeit phoney
dirty filthy messy grime mess > clean dirt
stuck trapped stranded > rescue breakdown
blocked clogged unblock
leak drip burst
crash collision smash accident
posh luxury > wealthy luxury
cheap expensive costly worth > price cost value
scared afraid frightened fear phobia
lonely isolated
naughty misbehave unruly > behaviour
struggle hard > difficulty
noisy loud noise
smell scent aroma fragrance
tasty flavour taste
pretty beautiful attractive
funny joke comedy humour laugh
tiny small miniature
huge giant massive enormous > large big
tall height high
quick fast speed
secret undercover covert
illegal unlawful > crime law
guilty innocent accused defendant
sue lawsuit > court legal
quarrel squabble disagreement > conflict dispute
split separate divorce
adopt foster
jobless unemployed redundant
colleague workmate coworker
visitor tourist sightseer holidaymaker
traveller commuter passenger
audience crowd spectators fans
viewer listener > audience
tenant renter
neighbour resident community
landlord > property rent
antique vintage classic
treasure relic artefact
statue sculpture
portrait mural artwork masterpiece > art painting
cartoon comic anime
poster flyer leaflet billboard > advert poster
slogan jingle tagline
script screenplay
musical pantomime opera > theatre stage
horror thriller blockbuster documentary > film
programme show series
microphone mic speaker amplifier > sound audio
gadget device gizmo
engine motor
petrol diesel fuel
windmill turbine
pylon > power lines
chimney flue
patio driveway paving
attic loft
basement cellar
fence gate railing
carpet rug lino laminate > floor
curtain cushion > furnishings
oven cooker stove hob
groceries > food shopping
takeaway diner bistro > restaurant food
inn tavern > pub
motel hostel resort > hotel
beach seaside shore coast
hill mountain moor
countryside rural
meadow pasture field
jungle rainforest woods > forest
pond stream > water river
soil dirt earth mud
fossil dinosaur prehistoric
dna gene genetic
lab laboratory
experiment > research science
pandemic epidemic outbreak
wound bruise sprain fracture > injury
bandage dressing
unconscious collapse faint
breathe breath lung respiratory
heart cardiac
mouth gum oral
beard moustache stubble
eyelash lash
eyebrow brow
haircut hairstyle hairdo > hair
lipstick mascara cosmetics makeup
cigarette smoking vape tobacco
heroin cocaine cannabis > drug addiction
drunk > alcohol
nappy pram cot > baby
twins sibling brother sister relative > family
teacher tutor
student learner pupil
exam test
spell grammar punctuation > literacy english
bible koran quran scripture > religion faith
pray prayer worship
vote election ballot
war battle combat
tax vat hmrc
pension retirement
shares stocks
profit revenue turnover
receipt > invoice
hacker hack cyber
`;
