/**
 * The real words that are near enough to a watched word to be corrected into it, and so must be left alone.
 * A test finds them in SCOWL's English word lists, and names any that are missing.
 */
export const LOOKALIKES = new Set(
  `abase abased abases abasing abessive baled ballad ballade balled befriend belied belled bellied billed bolide
  bother braces braise braises brass brasses brazes breather breathier breezes browses bruise bruised bulled bullies
  burled carting citing coating contrails control courting facing fiends finking forked forking fronds gabbed garbed
  grimed grubbed hating hatting heating homilies hooting hotting kiting kitting maraud marred marries mediation mired
  mither moored myriad nuked olive overdoes overdoses pardner parent patents paunches phots picture pictured pinched
  pinches rally sapped seaside secede secrete sexily slipped sloped slopped slurped smashes smooched staring staving
  strangle stubbed summat swashed tables tablet taches teaches teaching terrifies thanking thought threat threaten
  throaty titches torched torches torching toshes tushes underway underwire valance valence violet violins volant
  wrests yellowed yellowweed`.split(/\s+/),
);
