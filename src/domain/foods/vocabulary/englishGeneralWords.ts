const VERBS = `
  accept accommodate accompany achieve acquire act adapt adhere admit adore advise affect afford
  agree aim alter alternate amp analyze anticipate apply appreciate approach argue arrive ask
  assume assure attempt attend balance bear began begun behave believe belong bend benefit bet
  bind blister blow boost borrow bounce brighten browse bruise build built bump calculate came
  cancel care carry carve catch cause celebrate change chase chose chosen claim clarify click
  climb cling clip collapse collect come comment commit compare compensate complain complement
  complete compress concern confirm confuse connect consider consist consult consume contribute
  control convince cope cost crave create crimp crowd crumple curdle cure customise customize
  dampen darken deal decant decide deepen define deflate deglaze degrease deliver demand depend
  describe deserve design detach determine develop die differ dig disappear disappoint discover
  discuss dislike disperse display distribute disturb doubt download drag drape draw drawn drench
  drew drip dump earn edit eliminate emerge employ empty emulsify enable enclose encourage enhance
  enrich enter equate escape establish estimate exceed exchange exclude exist expand expect
  experience expire explain explore expose express extend fade fail fall fear feature fed feed
  felt fetch figure filter fix float flow focus force freshen froze gain gather gave generate
  given glisten gone got gotten grab graze grew grow grown guarantee halving handle hang happen
  harden harvest hate heap hear heard held hide highlight hit hold hollow hope hurt hydrate
  identify ignore imagine immerse impact impart improve indicate inform insert insist inspire
  intend intensify introduce invest involve join jump knew knock know lack laid lain laminate
  launch lead leak learn lend lessen lie limit listen locate lose lost macerate manage mask match
  matter mean meant meet meld mention mimic mind minimise minimize miss modify monitor move
  multiply neutralise neutralize notice nuke obtain occur offer offset opt order originate
  overbake overcook overcrowd overdo overfill overmix overpower overwhelm pass pay perform perk
  plan play plunge point possess practice practise precook prep prepare present presoak presume
  pretend print proceed produce promise provide publish pucker pulverise pulverized pummel pump
  quadruple raise range reach react read realise realize recall receive reckon recognise refer
  reflect refresh refuse regard rehydrate relate relax release rely remain remind render replicate
  report represent request require research resemble resist respond restore result reuse reveal
  review revise rewarm ripen risk ruin rush said sample sat saw say scald search secure seek seen
  select sell send sent settle sew share shave shear shift ship shook show shown shrink shut singe
  sit skimp slide slip smell sound soured spare speak specify spend spent spill spin splurge spoil
  spot sprung squish stabilise stabilize stack stain stay sterilise sterilize stiffen struggle
  stuck submerge succeed supply support suppose survive suspect swear sweat swish switch tailor
  talk tamp taught teach tell tempt tend tenderise tenderize thank think thought threw throw
  thrown tighten tint told tolerate took tore toughen track translate travel tweak understand undo
  unmold unmould unpack unroll unwrap update upgrade vary view visit walk warn waste watch wear
  weep weigh went whack whittle whiz wipe worry wring write written wrote wrung zap`;

const ADJECTIVES = `
  able absolute abundant acceptable accessible accurate acidic actual adaptable additive additonal
  adequate aditional adjustable affordable airtight airy alike ample ancient annual apparent
  appealing applicable appropriate approximate assertive attractive automatic average aware awful
  bad bare bland blemished blunt bony boring bouncy brief brilliant briny brisk broad bulky bumpy
  busy calm capable casual central chalky cheerful chemical choped chpped circular citrusy closer
  closest coarser colder coldest compact comparable compatible complex complicated considerable
  consistent constant conventional cooler countless crinkly crisper crispier critical crucial
  crunchier curious current curved damp darkest decadent decorative deeper definite delightful
  denser dependent desirable digital dippable disposable distinct distinctive dominant drinkable
  drizzly dull eager earlier early easiest effective efficient elastic elegant elongated enormous
  everyday excellent exceptional excessive exciting exclusive existing expert extreme faint fair
  familiar famous far faster fatter fattier fibrous fiddly finest finley fishy flavoursome floppy
  floral foamy fond foolproof foreign former freezable frequent frilly funky fussy fuzzy generic
  gentle genuine glad glassy gnarly grainy granular grassy greasy greater greatest greener
  greenhouse gritty handheld handmade harder harsh healthier healthy heatproof heavier herbaceous
  herbal herby highest horizontal hothouse hulking humble humid hungry identical immediate
  imperial inactive inedible informal initial insoluble intended interchangeable interesting
  intermediate internal international irregular key knobbly knobby largest later latest latter
  lazy leaner leathery legal legless lengthy liberal lightest lightweight limp lively looser loud
  lowest lowsalt lucky main major manual massive maximal meatier medicinal messy metric
  microwavable microwaveable mid mildest minimal minor moderate modern modest moldy mouldy
  multiple mushy native nearby nearest neater negative negotiable nicer nonalcoholic nonmetallic
  nonreactive nontoxic noticeable nutritional nutritious oblong obvious occasional odd official
  older opposite optinal ovenproof overall oversized paler papery partial particular peak
  perishable permanent pipeable piquant pleasant plentiful plumper pointed pointy poor portable
  positive potent potential powdery powerful practical precise premade previous prewashed pricey
  priciest primary prime principal private professional prominent quicker quickest random rare
  reactive recent rectangular regional relative relevant reputable residual resistant reusable
  ribbed rigid ropey roughtly rounder rubbery runnier safer saltier sandy satisfying scarce
  scoopable secret semidry semifirm semisoft sensitive serious severe shallower sharper sheer
  shiny shreded significant silicone simpler sizable sizeable sliceable slimmer slimy slippery
  smallest smokey soggy speciality specialty splittable spongy springy squeezable stable stainless
  starchier steady straightforward stringy stubby sturdier substantial successful sudden sugary
  suitable sundried sunripened sweetest syrupy tacky tall taller tangier tapered tarter tasteless
  tastier tastiest terrible terrific thickest thinnest thorough tight tough tougher tricky
  ultimate ultrafine unable unavailable unchilled uncommon underdone uneven unique unnecessary
  unpitted unpleasant unscrubbed unsifted unsure unused unusual upper upright usable useless
  valuable vast versatile vertical vigorous visible visual vital warmer waxier weaker weird wetter
  wholesome wider wingless wispy worse worst wrinkly wrong younger`;

const ADVERBS = `
  abt accordingly additionally ago alone alongside altogether anybody anymore anyone anywhere
  apiece apparently appropriately apprx appx automatically backwards basically beautifully behind
  beside bn btl cannot certainly clearly closely commonly consistently conveniently correctly
  couldn't ctn currently deciliter decilitre deeply despite dia differently directly diy downwards
  during easily effectively eighteen eighty else entirely env equally essentially eventually ever
  everybody everyone everywhere exclusively faq fifth fifty finally firstly formerly forth
  fortunately forty forward fourteen fourth fyi generally generously greatly grm h hadn't hardly
  hasn't heavily hence him hopefully incl incredibly individually initially instantly
  interchangeably it'll itself kilogramme largely lastly lately lge liberally likewise literally
  locally m mainly merely mildly mililiter millimeter millimetre mine minimally minus moreover
  myself n namely naturally nb nearly neatly necessarily needn't neither nevertheless newly nicely
  ninety nobody normally nowadays o originally ouce ourselves p partly past pce perfectly pkge
  plainly possibly potentially practically precisely pref primarily properly ps purely q qty
  quickly r rapidly rarely readily recently regardless regularly respectively sadly safely seldom
  separately seriously seventh shortly significantly similarly sixteen sixteenth sixth sixty
  slowly sml smoothly snugly softly somebody somehow someone sometime somewhere soon sooner
  sparingly specially specifically steadily strictly strongly sufficiently surprisingly tablesp
  tbps tbspn teasp technically tenth that'll themselves thereabouts therefore they'd they'll
  they've thirteen thousand throughout thus till toward traditionally truly tspn u ultimately
  underneath unfortunately uniformly unlike upon upside upwards v versus via vigorously vs wasn't
  we'd weren't whenever whereas wherever whilst whoever whom why widely widthwise wonderfully wt y
  yes yourself z`;

const NOUNS = `
  absence absorption abv access accompaniment accuracy acreage addition advantage affiliate
  afternoon age airfryer allotment altitude amazon answer appearance appetite appliance
  application area article assembly assortment attention aunt availability backyard bakeware
  ballpark band bargain basin basis baster bath beaker bed beginner bench bin binder birthday
  bitterness blog blogger blowtorch book border bowlful boy branch brandname breadth brix brunch
  bucket bundle bushel cabinet camping canful capacity carafe card cast category caution ceramic
  chance character chart chef chinois christmas circle class climate cloth coal collection column
  comal combo comparison component condition confidence contrast convection convenience conversion
  cookbook cookware coop corer countertop coupon course creaminess crispness crock crockpot crop
  cuisine cultivar cycle daughter decor default dehydrator demonstration density description
  diamond dimension disclaimer dishwasher dollar door dose draft drawer ease easter edition effect
  effort element email emergency enamel entirety equipment error evening event example exception
  exterior eyeball face fact factor farmstand fault feet finding foot footnote fraction fragrance
  frame friend frypan function future gap girl glassful gloss glove goal goodness grandma group
  grove guesstimate guidance guideline habit halloween handfull height house household husband
  hydration image immersion information insertion instagram instance intensity interior internet
  interval island issue item jigger job juicer kiddo kitchenaid knowledge language larder leaven
  leavener life lifetime location lunchbox macros magazine maker manner manufacturer masher mason
  material measurement member menu mesh mess mistake molcajete mom mood mother mouth mouthfeel mum
  neighbor newsletter night noon nos nozzle number nutrition occasion opinion opportunity orchard
  outcome page palate palette paragraph paring particle pattern peck peeling period phase phone
  photograph pile pinterest pipe pitter plank pliers plug position potful power presentation price
  problem procedure profile project property purpose pyrex question radius rate ratio reader
  reason recommendation rectangle reference region requirement residue resource restaurant
  retailer ricer richness ridge rod role rope rule ruler sale saucer scattering scent scoopful
  scraper seam selection sense sentence series service setting shade sheen sheetpan shelf shelves
  shine sign silpat sink site situation skill slicer smattering smoker smokiness snippet solution
  son source sourness space species speed spider spinner spiralizer sponsor spoonfull stage
  standby staple stockpot storage storefront story strength stripe structure stuff subject
  substance success suggestion supper supplier system tamis tartness task tawa teacup teacupful
  technique tenderness term terroir thanksgiving theory thermomix tiktok toaster tone tool torch
  town trick trimming trip trivet trouble tumbler tutorial twig uncle uniformity varietal vein
  vendor vessel vitamix wall warehouse weather website weekend weeknight wife window wire wood
  word worktop world year youtube zester zip ziploc ziplock zipper ladder`;

const PLACES = `
  adriatic aegean afghan africa amazonian america andean arabian arabic argentinian arizona asia
  aussie australia bali balkan baltic belgium britain brittany californian canada colorado
  cornwall croatian cuba cypriot czech devon dominican dorset england essex europe georgia germany
  greece guatemalan hampshire hawaii highland hispanic hungary iraqi ireland jamaica japan jewish
  kent korea laotian latin lebanon levantine libyan madagascan maghreb maltese massachusetts
  michigan midwest minnesota missouri modena montana morocco nevada norfolk northeast northwest
  ohio oklahoma ontario oregon palestinian pennsylvania peru poland portugal provence quebec
  queensland salvadoran scotland serbian sicily singaporean somali somerset sonoma southeast
  southwest southwestern suffolk sussex tasmania tennessee thailand tibetan tuscany utah vietnam
  wales washington wisconsin yemeni`;

const BRANDS = `
  allinson americolor anthony's applegate argo aroy ateco ayam badia badshah belazu berio
  billington's biona bionaturae bonne bragg calumet carapelli cento cerebos chaokoh chefmaster
  chiquita clearspring colavita contadina csr cuisinart delallo driscoll's dynasty earthbound eden
  everest filippo frontier glen hammer heb heilala hillshire kalustyan kingsford lindsay lundberg
  mahatma maman mariani marukan massey mckenzie's mdh meijer merchant mezzetta mizkan mott muir
  nakano natco nellie nielsen ninja nutribullet odysea penzeys pompeian rajah realemon redmond
  reynolds rodelle roland rumford saf sanderson saxa shipton simplynature sugarflair suma sunkist
  sunmaid sunsweet tasteology traeger tropicana tuttorosso vlasic watkins weber welch whitworths
  wholefoods wilton`;

/** Whitespace-separated words of the notes in recipes. None can name a food or a dish. */
export const GENERAL_WORD_LISTS = [VERBS, ADJECTIVES, ADVERBS, NOUNS, PLACES, BRANDS];
