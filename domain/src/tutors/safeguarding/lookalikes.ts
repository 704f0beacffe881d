/**
 * The real words that are near enough to a watched word to be corrected into it, and so must be left alone.
 * A test finds them in SCOWL's English word lists, and names any that are missing.
 */
export const LOOKALIKES = new Set(
  `abase abased abases abasing abbess abbesses abuzz abyss abysses airbuses alien ankle anuses baiting bald balding
  baldy baled ballad balled banning barter bating baton batten batter battery battier batting beading beaning bearing
  beater befriend belied belled bellied besting beta betting bettor bidden billed binning biotin birther biter biting
  bitten bitter bittier bled bleed blooding bloodying blued boater boating boning booting bother braces braining
  braise braises brass brasses brazes breather breathier breezes bride broaden browses bruise bruised brunet brunt
  bulled bullies bunt burled burnout butane butter buttery butting call called calling cant carting centrals checked
  cheeked chivied chocked choke chokes chucked citing coating cocked cocks coiled coiling coked contrails control
  cooled cooling courting cull culled culling dado deed died dingier drags drank dregs drink drugged dyed faced
  facing fail fall feed fell feud fiend fiends file fill finking foal foil foodie fool foot force forces ford forked
  forking foul fried frond fronds fuel full gabbed garbed grimed grubbed haem hangar hanger hart harts hating hatting
  heading heart hearts heating heeding herding hertz hoes homey homilies homo hone hooding hoodooing hooting hording
  horse hose hotting houses hues hunger huts ibises keel keeled keeling kepis kips kiting kitting knight lacked lacks
  larked lava lave laving leaked leaving levee levy levying licked licks lief liked live locket looked looks love
  loving lucked lucks lurked maces macs main mane mania manna maraud marred marries maxes mean meany mediation menu
  mikes mine mini mired moan mono moored mouthier myriad naiver needs nightie nodes nods noting nought nuked obese
  olive overdoes overdoses pails paint palls pals pant pardner parent patents paunch paunches paunchy peels pent
  photo pics picture pictured piles pinch pinched pinches pint pinto poached pointy polls pols poncho ponchos pooched
  pools pouched prints pulls punchy punt purple pushes rally rape real realer relay rely rests rill ripe robe roll
  roosts ropy royally rupee rusts sacred sapped save scarce scare scarred scars scored scores scoured scours screed
  screes scrod scrota scurried seaside secede secrete secured secures security seeping semen sexily shaved sheaved
  shocked shove shoves simony skiers slabs slap slapping sleeps sleepy slip slipped slipping slips sloop sloops slop
  slope sloped slopes sloping slopped slopping slops slurped slurping smashes smooched sofa staring staving strangle
  striving stubbed summat swashed tables tablet tabulates tared tarred taxes teaches teaching teaks teared techies
  techs terrifies thanking thereat thought threat threaten throaty tiered tirade titches token tokes torched torches
  torching toured trad tread treed triad tried trod trued turd tushes tykes underway underwire valance valence
  valency violet violins wadges wags waned warred wearied wigs wired wogs wonted worries worsts wrests wrist writs
  wursts yellowed zestier zoster`.split(/\s+/),
);
