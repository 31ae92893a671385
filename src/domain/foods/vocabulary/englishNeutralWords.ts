const UNITS = `
  g gm gms gr gram gramme kg kgs kilo kilogram mg mcg ml mls cl dl l lt ltr litre liter millilitre
  milliliter cc oz ozs ounce fl fluid lb lbs pound cup c t tsp teaspoon teaspoonful tbsp tbs tbl
  tblsp tb ts tablespoon tablespoonful dessertspoon dsp spoon spoonful pint pt quart qt gallon gal
  inch cm mm centimetre centimeter pinch dash splash drop drizzle dollop glug knob pat handful
  fistful bunch sprig stalk stem stick head bulb ear leaf slice piece pc pcs chunk cube wedge
  strip sheet block slab round ring lump scoop shot squeeze grind can tin jar bottle box bag pack
  packet package pkg pkt sachet envelope pouch carton container tub tube punnet portion serving
  batch quantity amount count ct dozen pair couple half quarter third eighth one two three four
  five six seven eight nine ten eleven twelve twenty x each ea per percent degree f part unit
  rasher link rack thumb length weight volume measure total ladle cupful shaving sliver tablet
  capsule floz md cent diameter thickness width depth minimum maximum max plenty remainder excess
  cylinder shred shard clump tuft sleeve basket smidge touch dab hint mound layer row pk doz
  tblspn fifteen thirty hundred squirt dot sack nub hunk tranche increment pottle slosh lug
  palmful thumbnail tetra clamshell katori centilitre centiliter matchbox squiggle heel hrs`;

const PREPARATIONS = `
  chopped chop diced dice minced sliced grated shredded crushed ground cracked mashed pureed
  blended whisked beaten whipped sifted sieved melted softened cooled chilled frozen thawed
  defrosted warmed heated boiled boiling simmering steamed poached fried sauteed roasted roast
  baked grilled broiled toasted charred seared smoked cured pickled fermented brined dried
  dehydrated rehydrated reconstituted soaked rinsed washed scrubbed cleaned drained undrained
  strained squeezed pressed patted peeled unpeeled cored pitted stoned seeded deseeded stemmed
  destemmed hulled husked shelled unshelled shucked podded trimmed halved quartered cubed
  julienned julienne shaved torn broken crumbled flaked slivered blanched zested juiced separated
  divided reserved removed discarded packed heaped heaping level leveled levelled rounded spooned
  measured weighed cut split smashed bruised pounded flattened butterflied deveined debearded
  scaled gutted filleted boned deboned skinned pinboned cooked uncooked precooked parboiled
  prepared made bought canned tinned jarred bottled boxed packaged refrigerated dissolved diluted
  mixed combined stirred tossed brushed dusted dipped sprinkled drizzled topped rolled folded
  wrapped tied scored snipped picked segmented spiralized spiralised riced milled pearled puffed
  popped sprouted caramelized caramelised browned candied crystallized crystallised salted
  unsalted sweetened unsweetened spiced seasoned unseasoned flavored flavoured unflavored
  unflavoured bleached unbleached refined unrefined filtered distilled granulated powdered
  condensed evaporated concentrated cultured pasteurized pasteurised unpasteurized unpasteurised
  homogenised homogenized enriched fortified iodized iodised aged matured ripened scrambled
  scalded braised stewed pulled corned infused brewed steeped preserved processed greased oiled
  reduced thinned thickened wilted scraped pared bashed blitzed crisped iced sealed opened snapped
  tailed frenched spatchcocked rendered tempered bloomed activated sorted wiped loosened
  lengthwise lengthways crosswise crossways diagonal diagonally bias horizontally vertically
  finely roughly coarsely thinly thickly freshly lightly loosely firmly tightly gently slightly
  fully partially thoroughly evenly barely well pre un de semi par freeze sun air oven fire stone
  steel hand home store shop non chiffonade brunoise mash crush halve trim soften defrost pierce
  slit prick scrape scrub wash clean sift blanch braise saute sear char wilt marinate moisten
  sweeten lighten dissolve dilute thaw press push pull tear snip pick break crack open close seal
  line turn flip lift lay arrange scatter baste coat dredge divide fill smash strain reduce reheat
  refrigerate steam poach blitz process shape form flatten stretch tuck tie score separate attach
  retain convert cultivate deribbed unbaked prebaked presifted unopened unskinned unroasted
  untoasted unblanched unhulled unfiltered uncured uncut untrimmed uncovered vacuum evaporate
  absorb incorporate bubble sizzle foam proof prove burn burnt scramble infuse steep brew temper
  bloom oiling toasting stewing pickling salting juicing extruded purified deactivated rubbed
  purge cross crosshatch descale debone devein deseed shuck muddle blot aerate dehulled deoiled
  decorticated micronised micronized clarified standardised standardized sterilised sterilized
  lyophilised lyophilized nixtamalized kibbled acidified unripened unprocessed unhydrogenated
  unenriched unfermented destalked churned prepacked gelatinised gelatinized unprepared unwrapped
  unrolled unfolded undyed undiluted unthawed unpacked thermised thermized recombined mop desilked
  supremed parcooked shocked spun fluffed slather smear spritz brining swirling studding ripped
  pulsed liquidised destoned stoneground coldpressed`;

const DESCRIPTIONS = `
  large lg lrg medium med small sm big little mini miniature tiny baby jumbo giant king extra xl
  colossal petite long short thick wide flat fine superfine coarse rough smooth crunchy chunky
  crispy crusty flaky fluffy soft hard firm tender runny stiff sticky glutinous fresh raw ripe
  unripe overripe mature young old new stale dry wet moist hot warm lukewarm tepid cold cool room
  temperature temp mild sharp strong weak spicy sweet sour bitter bittersweet semisweet savory
  savoury salty smoky tangy light lite dark heavy rich lean fatty fat nonfat lowfat skim skimmed
  low lower high full less sodium calorie carb diet zero whole plain regular normal ordinary
  standard traditional classic original natural organic pure real virgin neutral good best quality
  premium favorite favourite homemade storebought ready instant quick fast rapid active action
  acting rise easy leftover wild farmed live local seasonal edible boneless skinless seedless red
  green yellow white black brown golden gold silver pink purple blue pale clear rainbow colored
  coloured multicolored bright deep heirloom heritage vine garden field sea rock table kosher
  halal pareve cane caster castor liquid solid loose generous scant assorted various different
  additional remaining optional unsmoked streaky back waxy floury starchy unwaxed curly leafy
  sparkling still carbonated fizzy mineral spring summer winter tap rotisserie deli wholegrain
  grade fashioned style type variety brand blend flavor flavour color colour gel double single
  triple pearl button roma fuji gala icy uht nonstick spreadable pourable squeezy nice lovely
  juicy fruity sustainable sustainably sourced alcoholic unsulphured unsulfured larger smaller
  bigger thicker thinner milder richer sweeter spicier hotter lighter darker higher longer shorter
  finer softer firmer stronger better fewer micro flatleaf meaty fleshy fleshed woody oily crumbly
  lumpy melty bubbly zesty robust rustic basic simple perfect delicious fragrant aromatic
  translucent transparent opaque glossy frothy shallow slow individual bulk multi moisture texture
  consistency combination version variation ocean river lake mountain globe striped ruby amber
  blond blonde grey gray ridged rigate breakfast lunch dinner gourmet artisan commercial culinary
  decaf decaffeinated caffeine cholesterol keto paleo gmo fairtrade nonhydrogenated nature farm
  safe hearty fiery mellow punchy delicate plump gooey chewy silky velvety earthy peppery decent
  cheap proper authentic imported domestic continental tropical exotic common dwarf marbled
  grained tubular oval slender skinny hefty preferable final unblemished tasty flavorful
  flavourful flavorless flavourless unscented barn superior crude immature intact jammy spotty
  spottier speckled fancy fave fav blanco ripest freshest riper ish super ultra dolce friendly
  springwater tawny rippled scallopini scaloppine superb incredible oxheart windfall squishy bendy
  pithy seedy thickish smallish biggish largish yummy posh pastured grassfed hydroponic bitesize
  fodmap authenticity barista dived gutsy rubble bushy`;

const ORIGINS = `
  italian french spanish greek english british irish scottish welsh cornish american mexican
  chinese japanese korean thai vietnamese indian asian persian lebanese turkish moroccan
  mediterranean european dutch german polish hungarian belgian swedish norwegian canadian
  australian hawaiian jamaican caribbean african ethiopian kashmiri sichuan szechuan calabrian
  sicilian tuscan himalayan atlantic pacific alaskan alaska madagascar ceylon california idaho
  cajun creole southern western eastern middle country swabian russian portuguese brazilian
  peruvian chilean argentine cuban filipino malaysian indonesian taiwanese cantonese shanghai
  bengali punjabi goan israeli egyptian tunisian nigerian icelandic nordic scandinavian austrian
  bavarian basque provencal tahitian louisiana texas vermont maine florida virginia valencia
  holland northern oriental uk usa eu italy france spain mexico china india balinese burmese
  cambodian nepalese pakistani keralan gujarati iranian syrian armenian georgian algerian ghanaian
  kenyan senegalese colombian venezuelan ecuadorian haitian trinidadian ukrainian romanian
  bulgarian finnish catalan andalusian ligurian neapolitan sardinian venetian breton okinawan
  tasmanian north south east west norway greenland patagonian`;

const PARTS = `
  juice zest peel rind skin flesh pulp pith core pit kernel pod husk shell root top tip end heart
  floret spear frond shoot flower blossom petal bud aril segment flake nib bit morsel crystal
  thread strand ribbon matchstick baton disc disk coin moon cap cob breast thigh leg wing
  drumstick drumette fillet filet loin shoulder belly butt shank shin neck cheek hock knuckle rump
  flank skirt blade joint bone carcass tail claw tentacle body casing membrane eye center centre
  side edge outer inner bottom dust nectar fibre fiber germ tiger crown saddle tendril wingette
  stamen scale fin beard gristle sinew scrap drummette groat grist tuber hood quill pip backbone
  wishbone choke`;

const EQUIPMENT = `
  pan skillet pot saucepan wok dish tray bowl plate platter board knife fork whisk spatula sieve
  strainer grater microplane peeler blender processor mixer mortar pestle mandoline thermometer
  grill griddle barbecue bbq broiler microwave fryer cooker steamer fridge refrigerator freezer
  foil parchment paper plastic film towel cheesecloth muslin twine string skewer toothpick liner
  case mold mould ramekin glass mug wooden metal kitchen surface work spray springform rim cutter
  mandolin mill grinder sifter lid machine attachment paddle hook beater tong stove stovetop hob
  burner flame charcoal counter pin scissors funnel jug pitcher shaker pressure electric gas mark
  fan banneton kadhai tava dariole kilner`;

const INSTRUCTIONS = `
  serve served garnish garnishing garnished decorate decorating decoration taste need needed
  required desired necessary preferred prefer preferably ideally optionally recommend recommended
  available possible use used using make making cook cooking baking fry frying roasting grilling
  sauteing searing steaming poaching grease greasing dusting dredging brush brushing drizzling
  sprinkling dipping rolling kneading shaping spreading glazing finishing finish thinning thicken
  thickening loosen soaking mixing melting whipping boil heat preheat add added adding adjust omit
  skip swap sub substituted substitution replace see note recipe below above step instruction
  direction method keep kept leave left save reserve remove discard drain rinse soak stir beat
  combine pour place put set aside bring brought let get find buy choose try want yield equal
  equivalent weighing depending choice preference liking minute min hour hr second day overnight
  time season simmer chill cover fold toss transfer rest stand knead grate according direct label
  list include follow increase decrease go take taken give allow continue repeat return start
  begin stop check test ensure sure avoid prevent help look feel become eat enjoy wish love wait
  run done known call sold found purchase linked option idea post video photo ahead advance prior
  week month occasionally constantly frequently immediately completely carefully meanwhile halfway
  especially extremely often typically supermarket market grocery grocer online specialist
  delicatessen butcher fishmonger health aisle section daily weekly family kid child children
  guest people party company pantry state barrel spiral massage mist vintage shaken sunny drippy
  tidbits kick kettle absolutely afterwards alternatively amazing anyway appear assemble awesome
  beautiful beforehand beyond blemish bother brightness briefly careful certain cheaper
  comfortable convenient correct cute dense detail difference difficult drier easier elsewhere
  entire essential exact exactly expensive experiment fabulous fairly fantastic fit flexible
  fluffier forget fresher fun further gorgeous gradually guess guide handy happy hardy helpful
  huge ideal important indeed inexpensive intense likely luxury manageable moderately narrow neat
  obviously overly particularly perhaps personal picture pinky pliable popular pretty previously
  pungent reasonably relatively reliable remember roomy saltiness seems slim smoother snug
  somewhat specific specified spiciness sturdy subtle sufficient suggest suit supple sweetness
  tolerance twice typical underripe uniform unsliced useful usual vibrant warmth watery wonderful
  wonky worth wrinkled zing zingy whizzed smooshed squished colander cupboard farmers homegrown
  foraged budget economy value multipack resealable canister slug smidgen thimble ladleful capful
  mugful jarful lobe fist pencil nail golf tennis toddler adults person morning tomorrow yesterday
  today daytime autumn holiday festive colourful colorful cloudy slurry hole encouraged straight
  dunk gills greengrocer headnote sidebar lying`;

const FUNCTION_WORDS = `
  a an the of at by up off out about approx approximately around almost very more most much many
  few several some any all both either other another same similar such just only also too even
  enough least than so is are was be been it its this that these those they them their there here
  i i'm i've my we our you your you'd you'll you're have has had will would should could may might
  do does don't doesn't can't which what whatever when while where how until before after once
  first next last together apart through between across against along down away again great ok
  okay etc ie kind sort really quite usually maybe please di al au la en under inside outside
  beneath near within among every always never already now yet because since though although
  however whether whichever whose who he she his her me us own none nothing something anything
  everything thing way lot were being did won't isn't they're i'll i'd instead rather widthways
  angle aka s es must shall right true actually probably definitely simply mostly haven't didn't
  aren't wouldn't shouldn't we've you've honestly totally personally highly trust`;

const LABEL_TERMS = `
  ingredient trace allergen allergy advice bold emulsifier stabiliser stabilizer thickener
  preservative antioxidant acid acidity regulator acidulant agent raising leavening gelling
  firming anti caking anticaking humectant enhancer improver treatment conditioner artificial
  modified hydrogenated hydrolysed hydrolyzed defatted demineralised anhydrous invert inverted
  permeate derived derivative product food calcium potassium magnesium ammonium iron zinc iodine
  ferrous disodium monocalcium tricalcium mononitrate hydrochloride ester beta smoke animal origin
  b d k e ii iii nutrient carrier bulking sequestrant propellant antifoaming freshness protect
  maintain atmosphere protective certified varying proportion reconstitute autolyzed autolysed
  interesterified fractionated pregelatinised pregelatinized degermed expeller oleic textured
  isolated deodorised deodorized alkali alkalized dicalcium dipotassium trisodium monosodium
  hydrogen ferric copper manganese selenium palmitate nitrogen carbon dioxide microbial lactic
  mono acidifier acidifying corrector soluble content based pdo pgi dop aop aluminium aluminum
  dibasic tri citric amino elemental tbhq bht bha fd agriculture farming raised reared outdoor`;

/** Makers of many kinds of food. A brand that implies one product is an alias in the catalog. */
const MANUFACTURERS = `
  tesco sainsbury's asda waitrose morrisons aldi lidl coles woolworths costco kirkland walmart
  kroger kraft heinz mccormick schwartz masterfoods morton campbell's swanson progresso goya
  hunt's libby's dole mutti cirio smucker's domino bush's nestle quaker barilla alpro borden
  ortega herdez bertolli wegmans publix safeway ocado iceland napolina tilda bustelo pepperidge`;

/** Whitespace-separated words that name no food. */
export const NEUTRAL_WORD_LISTS = [
  UNITS,
  PREPARATIONS,
  DESCRIPTIONS,
  ORIGINS,
  PARTS,
  EQUIPMENT,
  INSTRUCTIONS,
  FUNCTION_WORDS,
  LABEL_TERMS,
  MANUFACTURERS,
];

/** Comma-separated phrases that name no food, although a word in them can. */
export const NEUTRAL_PHRASES = `
  free range, cage free, grass fed, corn fed, grain fed, milk fed, pasture raised, wild caught,
  line caught, all purpose, self raising, self rising, long grain, short grain, medium grain,
  whole grain, fine grain, coarse grain, against the grain, across the grain, for topping,
  for the topping, for coating, to coat, to glaze, to mix, for filling, for the filling,
  for the sauce, for sauce, for the marinade, for the glaze, for the dressing, for seasoning,
  to sprinkle, sprinkle of, to roll, to spread, stir fry, deep fry, pin boned, pin bone,
  rolling pin, plastic wrap, cling film, cling wrap, clingfilm, wax paper, cake tin, cake pan,
  muffin tin, muffin pan, muffin case, muffin liner, cupcake case, cupcake liner, pie dish,
  pie plate, pie pan, tart tin, tart pan, cookie sheet, cookie cutter, pastry brush, pizza stone,
  butter knife, vegetable peeler, cheese grater, cocktail stick, al dente, dessert spoon,
  soup spoon, coffee spoon, ice cold, Diamond Crystal, free run, free roaming, cow's milk free,
  not from concentrate, from concentrate, from Brazil, 1:1, 1 to 1, cup for cup,
  measure for measure, New York, New Zealand, Trader Joe's, Bob's Red Mill, King Arthur, De Cecco,
  Old El Paso, Lee Kum Kee, Blue Dragon, Del Monte, Dr Oetker, mix of, mixture of, non vegan,
  non vegetarian, non gluten free, loaf tin, loaf pan, casserole dish, bone in, in shell,
  boil in bag, shelf stable, the mother, to toast the, to pour, to spoon, to dip, for dipping,
  to fill, to stuff, for the base, wooden skewer, metal skewer, bamboo skewer, lolly stick,
  lollipop stick, popsicle stick, kitchen string, baking paper, greaseproof, paper towel,
  grill pan, baking dish, baking pan, baking sheet, baking tray, piping bag, pastry bag, wood chip,
  base recipe, bite size, bite sized, to bake, no bake, blind bake, to melt, to rub, mix in,
  mix well, mix together, a mix, a mixture, the mixture, this mixture, creamy or crunchy,
  creamy or chunky, crunchy or creamy, chunky or creamy, finger length, your finger, St Louis,
  Sri Lankan, Puerto Rican, Tex Mex, Hong Kong, Le Creuset, Great Value, Simply Organic,
  Central Milling, Doves Farm, Silver Spoon, Tate & Lyle, O.K., air fryer, mixing bowl, wire rack,
  cooling rack, kitchen paper, wood chunk, Betty Crocker, Duncan Hines, Ore-Ida, Sun-Maid,
  Green Giant, Ocean Spray, Organic Valley, Fresh Express, magnum of, shake of, blood heat`;
