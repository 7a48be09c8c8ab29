/**
 * Words that sound the same in General American, without apostrophes. Heteronyms such as
 * "read" are left out, because only one of their sounds is shared.
 */
export const HOMOPHONE_GROUPS: readonly string[][] = `
  ad/add addition/edition adviser/advisor aid/aide ail/ale air/heir aisle/isle allowed/aloud
  altar/alter ann/anne ant/aunt arc/ark ascent/assent ate/eight aural/oral bail/bale bait/bate
  bald/bawled ball/bawl balm/bomb band/banned bare/bear baron/barren base/bass bazaar/bizarre
  be/bee beach/beech beat/beet berry/bury berth/birth billed/build bite/byte blew/blue bloc/block
  blond/blonde boar/bore board/bored boarder/border bold/bowled bolder/boulder borough/burrow
  brake/break bread/bred brewed/brood bridal/bridle broach/brooch but/butt buy/by/bye cache/cash
  cannon/canon canvas/canvass capital/capitol carat/carrot cast/caste cede/seed ceiling/sealing
  cell/sell cellar/seller censor/sensor cent/scent/sent cereal/serial cheap/cheep chews/choose
  chili/chilly chord/cord chute/shoot cite/sight/site clause/claws coarse/course colonel/kernel
  complement/compliment complementary/complimentary coral/choral core/corps council/counsel
  creak/creek crews/cruise cue/queue currant/current cymbal/symbol days/daze dear/deer
  descent/dissent dew/do/due die/dye disc/disk discreet/discrete donut/doughnut dual/duel earn/urn
  ewe/you eye/i faint/feint fair/fare fairy/ferry faze/phase feat/feet fiance/fiancee find/fined
  fir/fur fishing/phishing flair/flare flea/flee flew/flu flour/flower for/four/fore
  foreword/forward forth/fourth foul/fowl gait/gate gene/jean gorilla/guerrilla grate/great
  groan/grown guessed/guest hair/hare hall/haul halve/have hangar/hanger hay/hey heal/heel
  hear/here heard/herd heroin/heroine hew/hue hi/high higher/hire him/hymn hoard/horde
  hoarse/horse hole/whole holy/wholly hostel/hostile hour/our idle/idol in/inn jam/jamb john/jon
  knead/need knew/new knight/night knot/not know/no knows/nose lacks/lax leach/leech leak/leek
  leased/least lessen/lesson loan/lone made/maid mail/male main/mane maize/maze mall/maul
  manner/manor mantel/mantle marry/merry/mary marshal/martial meat/meet medal/meddle metal/mettle
  might/mite mind/mined miner/minor missed/mist moose/mousse morning/mourning muscle/mussel
  naval/navel none/nun oar/or/ore oh/owe/o ok/okay one/won overdo/overdue packed/pact pail/pale
  pain/pane pair/pare/pear palate/palette passed/past patience/patients pause/paws peace/piece
  peak/peek/pique peal/peel pedal/peddle peer/pier per/purr plain/plane pleas/please pole/poll
  populace/populous pore/pour praise/prays/preys pray/prey presence/presents principal/principle
  profit/prophet rain/reign/rein raise/rays/raze rap/wrap rapper/wrapper real/reel
  reek/wreak rest/wrest review/revue right/rite/write ring/wring road/rode/rowed role/roll
  root/route rose/rows rote/wrote rye/wry sail/sale sara/sarah scene/seen sea/see seam/seem
  seas/sees/seize sew/so/sow shear/sheer shone/shown side/sighed sighs/size sink/sync slay/sleigh
  soar/sore soared/sword sole/soul some/sum son/sun stair/stare stake/steak stationary/stationery
  steal/steel steven/stephen straight/strait suite/sweet sundae/sunday tacks/tax tail/tale
  taught/taut tea/tee team/teem their/there/theyre threw/through/thru throne/thrown thyme/time
  tide/tied to/too/two toad/towed toe/tow undo/undue vain/vane/vein vary/very wade/weighed
  wail/whale waist/waste wait/weight waive/wave waiver/waver war/wore ware/wear/where warn/worn
  way/weigh weak/week weakly/weekly weather/whether wet/whet which/witch whine/wine whos/whose
  wood/would yoke/yolk your/youre
`
  .trim()
  .split(/\s+/)
  .map((group) => group.split('/'));
