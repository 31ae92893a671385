const UNITS = `
  g gm gms gr gram gramme kg kgs kilo kilogram mg mcg ml mls cl dl l lt ltr litre liter millilitre
  milliliter cc oz ozs ounce fl fluid lb lbs pound cup c t tsp teaspoon teaspoonful tbsp tbs tbl
  tblsp tb ts tablespoon tablespoonful dessertspoon dsp spoon spoonful pint pt quart qt gallon gal
  inch cm mm centimetre centimeter pinch dash splash drop drizzle dollop glug knob pat handful
  fistful bunch sprig stalk stem stick head bulb ear leaf slice piece pc pcs chunk cube wedge
  strip sheet square block slab round ring ball log loaf lump scoop shot squeeze twist grind can
  tin jar bottle box bag pack packet package pkg pkt sachet envelope pouch carton container tub
  tube punnet portion serving batch quantity amount count ct dozen pair couple half quarter third
  eighth one two three four five six seven eight nine ten eleven twelve twenty x each ea per
  percent degree f part unit rasher link rack thumb length weight volume measure total ladle
  cupful shaving sliver nest tablet capsule`;

const PREPARATIONS = `
  chopped chop diced dice minced sliced grated shredded crushed ground cracked mashed pureed
  blended whisked beaten whipped sifted sieved melted softened cooled chilled frozen thawed
  defrosted warmed heated boiled boiling simmering steamed poached fried sauteed roasted roast
  baked grilled broiled toasted charred seared smoked cured pickled fermented marinated brined
  dried dehydrated rehydrated reconstituted soaked rinsed washed scrubbed cleaned drained
  undrained strained squeezed pressed patted peeled unpeeled cored pitted stoned seeded deseeded
  stemmed destemmed hulled husked shelled unshelled shucked podded trimmed halved quartered cubed
  julienned julienne shaved torn broken crumbled flaked slivered blanched zested juiced separated
  divided reserved removed discarded packed heaped heaping level leveled levelled rounded spooned
  measured weighed cut split smashed bruised pounded flattened butterflied deveined debearded
  scaled gutted filleted boned deboned skinned pinboned cooked uncooked precooked parboiled
  prepared made bought canned tinned jarred bottled boxed packaged refrigerated dissolved diluted
  mixed combined stirred tossed brushed dusted coated dipped sprinkled drizzled topped filled
  stuffed rolled folded wrapped tied scored snipped picked segmented spiralized spiralised riced
  milled pearled puffed popped sprouted caramelized caramelised browned candied crystallized
  crystallised glazed salted unsalted sweetened unsweetened spiced seasoned unseasoned flavored
  flavoured unflavored unflavoured bleached unbleached refined unrefined filtered distilled
  granulated powdered condensed evaporated concentrated cultured pasteurized pasteurised
  unpasteurized unpasteurised homogenised homogenized enriched fortified iodized iodised aged
  matured ripened scrambled scalded braised stewed pulled corned creamed infused brewed steeped
  preserved processed greased oiled reduced thinned thickened wilted scraped pared bashed blitzed
  crisped iced sealed opened snapped tailed frenched spatchcocked rendered tempered bloomed
  activated sorted wiped loosened lengthwise lengthways crosswise crossways diagonal diagonally
  bias horizontally vertically finely roughly coarsely thinly thickly freshly lightly loosely
  firmly tightly gently slightly fully partially thoroughly evenly barely well pre un de semi par
  freeze sun air oven fire stone steel hand home store shop`;

const DESCRIPTIONS = `
  large lg lrg medium med small sm big little mini miniature tiny baby jumbo giant king extra xl
  colossal petite long short thick thin wide flat fine superfine coarse rough smooth crunchy
  chunky creamy crispy crusty flaky fluffy soft hard firm tender runny stiff sticky glutinous
  fresh raw ripe unripe overripe mature young old new stale dry wet moist hot warm lukewarm tepid
  cold cool room temperature temp mild sharp strong weak spicy sweet sour bitter bittersweet
  semisweet savory savoury salty smoky tangy light lite dark heavy rich lean fatty fat nonfat
  lowfat skim skimmed low lower high full less sodium calorie carb diet zero whole plain regular
  normal ordinary standard traditional classic original natural organic pure real virgin neutral
  good best quality premium favorite favourite homemade storebought ready instant quick fast rapid
  active action acting rise easy leftover wild farmed live local seasonal edible boneless skinless
  seedless red green yellow white black brown golden gold silver pink purple blue pale clear
  rainbow colored coloured multicolored bright deep heirloom heritage vine garden field sea rock
  table kosher halal pareve cane caster castor liquid solid loose generous scant assorted various
  different additional remaining optional unsmoked streaky back waxy floury starchy unwaxed curly
  leafy sparkling still carbonated fizzy mineral spring summer winter tap rotisserie deli
  wholegrain grade bite fashioned style type variety brand blend flavor flavour color colour gel
  double single triple pearl button roma fuji gala icy uht nonstick spreadable pourable squeezy
  nice lovely juicy fruity sustainable sustainably sourced alcoholic unsulphured unsulfured`;

const ORIGINS = `
  italian french spanish greek english british irish scottish welsh cornish american mexican
  chinese japanese korean thai vietnamese indian asian persian lebanese turkish moroccan
  mediterranean european dutch german polish hungarian belgian danish swedish norwegian canadian
  australian hawaiian jamaican caribbean african ethiopian kashmiri sichuan szechuan calabrian
  sicilian tuscan himalayan atlantic pacific alaskan alaska madagascar ceylon california idaho
  cajun creole southern western eastern middle country`;

const PARTS = `
  juice zest peel rind skin flesh pulp pith core pit kernel pod husk shell root top tip end heart
  floret spear frond shoot flower blossom petal bud aril segment flake nib bit morsel crystal
  thread strand ribbon matchstick baton disc disk coin moon curl cap cob breast thigh leg wing
  drumstick drumette fillet filet loin shoulder belly butt shank shin neck cheek hock knuckle rump
  flank skirt blade joint bone carcass tail claw tentacle body casing membrane eye center centre
  side edge outer inner bottom dust nectar fibre fiber germ tiger patty`;

const EQUIPMENT = `
  pan skillet pot saucepan wok dish tray bowl plate platter board knife fork whisk spatula sieve
  strainer grater microplane peeler blender processor mixer mortar pestle mandoline thermometer
  grill griddle barbecue bbq broiler microwave fryer cooker steamer fridge refrigerator freezer
  foil parchment paper plastic film towel cheesecloth muslin twine string skewer toothpick liner
  case mold mould ramekin glass mug wooden metal kitchen surface work spray springform rim cutter`;

const INSTRUCTIONS = `
  serve served garnish garnishing garnished decorate decorating decoration taste need needed
  required desired necessary preferred prefer preferably ideally optionally recommend recommended
  available possible use used using make making cook cooking bake baking fry frying roasting
  grilling sauteing searing steaming poaching grease greasing dusting dredging brush brushing
  drizzling sprinkling dipping rolling kneading shaping spreading glazing finishing finish
  thinning thicken thickening loosen soaking mixing melting whipping boil melt heat preheat add
  added adding adjust omit skip swap sub substituted substitution replace see note recipe below
  above step instruction direction method keep kept leave left save reserve remove discard drain
  rinse soak stir beat combine pour place put set aside bring brought let get find buy choose try
  want yield equal equivalent weighing depending choice preference liking minute min hour hr
  second day overnight time season simmer chill cover fold toss transfer rest stand knead grate`;

const FUNCTION_WORDS = `
  a an the of at by up off out about approx approximately around almost very more most much many
  few several some any all both either other another same similar such just only also too even
  enough least than so is are was be been it its this that these those they them their there here
  i i'm i've my we our you your you'd you'll you're have has had will would should could may might
  do does don't doesn't can't which what whatever when while where how until before after once
  first next last together apart through between across against along down away again great ok
  okay etc ie kind sort really quite usually maybe please di al au la en`;

const LABEL_TERMS = `
  ingredient trace allergen allergy advice bold emulsifier stabiliser stabilizer thickener
  preservative antioxidant acid acidity regulator acidulant agent raising leavening gelling
  firming anti caking anticaking humectant enhancer improver treatment conditioner artificial
  modified hydrogenated hydrolysed hydrolyzed defatted demineralised anhydrous invert inverted
  permeate derived derivative product food calcium potassium magnesium ammonium iron zinc iodine
  ferrous disodium monocalcium tricalcium mononitrate hydrochloride ester beta smoke animal origin
  b d k`;

/** Whitespace-separated words that name no food. */
export const NEUTRAL_WORDS = [
  UNITS,
  PREPARATIONS,
  DESCRIPTIONS,
  ORIGINS,
  PARTS,
  EQUIPMENT,
  INSTRUCTIONS,
  FUNCTION_WORDS,
  LABEL_TERMS,
].join(' ');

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
  soup spoon, coffee spoon, ice cold, Diamond Crystal`;
