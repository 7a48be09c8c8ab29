/**
 * Words that sound the same in General American, without apostrophes. A heteronym (read, lead,
 * wind, close) is listed only if that joins no two words that sound different.
 */
export const HOMOPHONE_GROUPS: readonly string[][] = `
  ad/add aid/aide ail/ale air/heir aisle/isle allowed/aloud altar/alter ant/aunt arc/ark
  ascent/assent ate/eight bail/bale bait/bate bald/bawled ball/bawl band/banned bare/bear
  baron/barren base/bass be/bee beach/beech beat/beet berry/bury berth/birth billed/build
  blew/blue boar/bore board/bored boarder/border bold/bowled bolder/boulder brake/break
  bread/bred brewed/brood bridal/bridle but/butt buy/by/bye cache/cash cannon/canon
  canvas/canvass capital/capitol carat/carrot cast/caste cede/seed ceiling/sealing cell/sell
  cellar/seller censor/sensor cent/scent/sent cereal/serial cheap/cheep chews/choose
  chili/chilly chord/cord chute/shoot cite/sight/site clause/claws coarse/course colonel/kernel
  complement/compliment coral/choral core/corps council/counsel creak/creek crews/cruise
  cue/queue currant/current cymbal/symbol days/daze dear/deer dew/do/due die/dye
  discreet/discrete dual/duel earn/urn ewe/you eye/i faint/feint fair/fare fairy/ferry faze/phase
  feat/feet find/fined fir/fur flair/flare flea/flee flew/flu flour/flower for/four/fore
  foreword/forward forth/fourth foul/fowl gait/gate gene/jean gorilla/guerrilla grate/great
  groan/grown guessed/guest hair/hare hall/haul hangar/hanger hay/hey heal/heel hear/here
  heard/herd heroin/heroine hi/high higher/hire him/hymn hoard/horde hoarse/horse hole/whole
  holy/wholly hour/our idle/idol in/inn jam/jamb knead/need knew/new knight/night knot/not
  know/no knows/nose lacks/lax lead/led leak/leek leased/least lessen/lesson loan/lone made/maid
  mail/male main/mane maize/maze manner/manor marry/merry/mary marshal/martial meat/meet
  medal/meddle might/mite mind/mined miner/minor missed/mist moose/mousse morning/mourning
  muscle/mussel naval/navel none/nun oar/or/ore oh/owe/o ok/okay one/won overdo/overdue
  packed/pact pail/pale pain/pane pair/pare/pear palate/palette passed/past patience/patients
  pause/paws peace/piece peak/peek/pique peal/peel pedal/peddle peer/pier plain/plane
  pleas/please pole/poll pore/pour praise/prays/preys pray/prey presence/presents
  principal/principle profit/prophet rain/reign/rein raise/rays/raze rap/wrap read/red real/reel
  reek/wreak rest/wrest review/revue right/rite/write ring/wring road/rode/rowed role/roll
  root/route rose/rows rote/wrote rye/wry sail/sale scene/seen sea/see seam/seem seas/sees/seize
  sew/so/sow shear/sheer shone/shown side/sighed sighs/size slay/sleigh soar/sore soared/sword
  sole/soul some/sum son/sun stair/stare stake/steak stationary/stationery steal/steel
  straight/strait suite/sweet sundae/sunday tacks/tax tail/tale taught/taut tea/tee team/teem
  their/there/theyre threw/through/thru throne/thrown thyme/time tide/tied to/too/two toad/towed
  toe/tow vain/vane/vein vary/very wade/weighed wail/whale waist/waste wait/weight waive/wave
  war/wore ware/wear/where warn/worn way/weigh weak/week weather/whether which/witch whine/wine
  whos/whose wood/would yoke/yolk your/youre
  ann/anne john/jon sara/sarah steven/stephen
`
  .trim()
  .split(/\s+/)
  .map((group) => group.split('/'));
