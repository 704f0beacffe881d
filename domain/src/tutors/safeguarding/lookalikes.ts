/**
 * The real words that are near enough to a watched word to be corrected into it, and so must be left alone.
 * A test finds them in SCOWL's English word lists, and names any that are missing.
 */
export const LOOKALIKES = new Set(
  `abase abased abases abasing abbess abbesses abuzz abyss abysses airbuses alien ankle anuses baiting baled ballad
  balled banning barter bating baton batten batter battier batting beading beaning bearing beater befriend belied
  belled bellied besting beta betting bettor bidden billed binning biotin biter biting bitten bitter bittier bled
  bleed blooding bloodying blued boater boating boning booting bother braces braise braises brass brasses brazes
  breather breathier breezes bride browses bruise bruised brunt bulled bullies bunt burled butane butter butting call
  called calling cant carting checked cheeked chivied chocked choke chokes chucked citing coating cocked cocks coiled
  coiling coked contrails control cooled cooling courting cull culled culling deed died dingier drags drank dregs
  drink drugged dyed faced facing fail fall feed fell feud fiend fiends file fill finking foal foil fool foot force
  forces ford forked forking foul fried frond fronds fuel full gabbed garbed grimed grubbed haem hart harts hating
  hatting heading heart hearts heating heeding herding hertz hoes homey homilies homo hone hooding hoodooing hooting
  hording horse hose hotting houses hues huts ibises keel keeled keeling kips kiting kitting knight lacked lacks
  larked lave laving leaked leaving levying licked licks lief liked live locket looked looks love loving lucked lucks
  lurked maces macs mane mania manna maraud marred marries maxes meany mediation menu merry mikes mini mired miry
  mono moored mouthier myriad naiver needs nodes nods noting nought nuked obese olive overdoes overdoses pails paint
  palls pals pant pardner parent patents paunch paunches peels pent photo pics picture pictured piles pinch pinched
  pinches pint poached pointy polls pols pooched pools pouched pulls punchy punt purple pushes rally rape real realer
  relay rely rests ripe robe roosts ropy royally rusts sacred sapped save scarce scare scarred scars scored scores
  scoured scours screed screes scurried seaside secede secrete seeping semen sexily shaved sheaved shocked shove
  shoves skiers slabs slap slapping sleeps sleepy slip slipped slipping slips sloop sloops slop slope sloped slopes
  sloping slopped slopping slops slurped slurping smashes smooched staring staving strangle stubbed summat swashed
  tables tablet taxes teaches teaching teaks terrifies thanking thought threat threaten throaty titches token tokes
  torched torches torching tushes tykes underway underwire valance valence violet violins wadges wags waned warred
  wearied wired wonted worries wrests wrist writs yellowed zestier zoster`.split(/\s+/),
);
