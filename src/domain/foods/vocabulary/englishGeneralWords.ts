const VERBS = `
  accept accommodate accompany achieve acquire act adapt adhere admit adore advise affect afford
  agree aim alter alternate amp analyze anticipate apply appreciate approach argue arrive ask
  assume assure attempt attend balance bear began begun behave believe belong bend benefit bet
  bind blow boost borrow bounce brighten browse bruise build built bump calculate came cancel care
  carry carve catch cause celebrate change chase chose chosen claim clarify click climb cling clip
  collapse collect come comment commit compare compensate complain complement complete compress
  concern confirm confuse connect consider consist consult consume contribute control convince
  cope cost crave create crimp crowd crumple curdle cure customise customize dampen darken deal
  decant decide deepen define deflate deglaze degrease deliver demand depend describe deserve
  design detach determine develop die differ dig disappear disappoint discover discuss dislike
  disperse display distribute disturb doubt download drag drape draw drawn drench drew drip dump
  earn edit eliminate emerge employ empty emulsify enable enclose encourage enhance enrich enter
  equate escape establish estimate exceed exchange exclude exist expand expect experience expire
  explain explore expose express extend fade fail fall fear feature feed felt fetch figure filter
  fix float flow focus force froze gain gather gave generate given glisten gone got gotten grab
  graze grew grow grown guarantee halving handle hang happen harden harvest hate heap hear heard
  held hide highlight hit hold hollow hope hurt hydrate identify ignore imagine immerse impact
  impart improve indicate inform insert insist inspire intend intensify introduce invest involve
  join jump knew knock know lack laid lain laminate launch lead leak learn lend lessen lie limit
  listen locate lose lost macerate manage mask match matter mean meant meet meld mention mimic
  mind minimise minimize miss modify monitor move multiply neutralise neutralize notice obtain
  occur offer offset opt order originate overcook overdo overmix overpower overwhelm pass pay
  perform plan play plunge point possess practice practise prep prepare present presume pretend
  print proceed produce promise provide publish pulverise pulverized pump quadruple raise range
  reach react read realise realize recall receive reckon recognise refer reflect refresh refuse
  regard rehydrate relate relax release rely remain remind render replicate report represent
  request require research resemble resist respond restore result reuse reveal review revise ripen
  risk ruin rush said sample sat saw say scald search secure seek seen select sell send sent
  settle sew share shave shift ship shook show shown shrink shut sit slide slip smell sound soured
  spare speak specify spend spent spill spin spoil spot sprung squish stabilise stabilize stack
  stain stay sterilise sterilize stiffen struggle stuck submerge succeed supply support suppose
  survive suspect swear switch tailor talk taught teach tell tempt tend tenderise tenderize thank
  think thought threw throw thrown tighten tint told tolerate took tore toughen track translate
  travel tweak understand undo unroll unwrap update upgrade vary view visit walk warn waste watch
  wear weigh went wipe wonder worry wring write written wrote wrung`;

const ADJECTIVES = `
  able absolute abundant acceptable accessible accurate acidic actual adaptable additive adequate
  adjustable affordable airtight airy alike ample ancient annual apparent appealing applicable
  appropriate approximate assertive attractive automatic average aware awful bad bare bland blunt
  bony boring bouncy brief brilliant briny brisk broad bulky bumpy busy calm capable casual
  central chalky cheerful chemical circular citrusy closer closest coarser colder coldest compact
  comparable compatible complex complicated considerable consistent constant conventional cooler
  countless crisper crispier critical crucial crunchier curious current curved damp darkest
  decadent decorative deeper definite delightful denser dependent desirable digital disposable
  distinct distinctive dominant drinkable dull eager earlier early easiest effective efficient
  elastic elegant elongated enormous everyday excellent exceptional excessive exciting exclusive
  existing expert extreme faint fair familiar famous far faster fatter fattier fibrous fiddly
  finest fishy flavoursome floppy floral foamy fond foolproof foreign former frequent frilly funky
  fussy fuzzy generic gentle genuine glad grainy granular grassy greasy greater greatest greener
  gritty handheld handmade harder harsh healthier healthy heatproof heavier herbaceous herbal
  herby highest horizontal humble humid hungry identical immediate imperial impossible inactive
  inedible informal initial insoluble intended interchangeable interesting intermediate internal
  international irregular key largest later latest latter lazy leaner legal legless lengthy
  liberal lightest lightweight limp lively looser loud lowest lucky main major manual massive
  maximal medicinal messy metric mid mildest minimal minor moderate modern modest multiple mushy
  native nearby nearest neater negative negotiable nicer nonreactive noticeable nutritional
  nutritious oblong obvious occasional odd official older opposite ovenproof overall oversized
  paler partial particular peak perishable permanent piquant pleasant plentiful pointed pointy
  poor portable positive potent potential powdery powerful practical precise premade previous
  pricey primary prime principal private professional prominent quicker quickest random rare
  reactive recent rectangular regional relative relevant reputable residual resistant reusable
  rigid rubbery runnier safer saltier sandy satisfying scarce secret sensitive serious severe
  sharper shiny significant silicone simpler sizable sizeable slimy slippery smallest smokey soggy
  speciality specialty spongy springy stable stainless steady stringy sturdier substantial
  successful sudden sugary suitable sweetest syrupy tacky tall taller tangier tapered tarter
  tasteless tastier terrible terrific thickest thinnest thorough tight tough tougher tricky
  ultimate unable unavailable uncommon uneven unique unnecessary unpleasant unsure unused unusual
  upper upright usable useless valuable vast versatile vertical vigorous visible visual vital
  warmer weaker weird wetter wholesome wider wingless wispy worse worst wrong younger`;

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
  sparingly specially specifically steadily strictly strongly sufficiently surprisingly tabelspoon
  tablepoon tablesoon tablesp tablespon tablspoon tbps tbspn teapoon teasoon teasp teaspn teaspon
  teaspooon teasppon technically tenth that'll themselves thereabouts therefore they'd they'll
  they've thirteen thousand throughout thus till toward traditionally truly tspn u ultimately
  underneath unfortunately uniformly unlike upon upside upwards v versus via vigorously vs wasn't
  we'd weren't whenever whereas wherever whilst whoever whom why widely widthwise wonderfully wt y
  yes yourself z`;

const NOUNS = `
  absence absorption access accompaniment accuracy addition advantage affiliate afternoon age
  altitude amazon answer appearance appetite appliance application area article assembly
  assortment attention availability backyard band bargain basin basis bath beaker bed beginner
  bench binder birthday bitterness blog blowtorch book border boy branch breadth brunch bucket
  bundle cabinet camping capacity carafe card cast category caution ceramic chance character chart
  chef christmas circle class climate cloth coal collection column combo comparison component
  condition confidence contrast convection convenience conversion cookbook cookware course
  creaminess crispness crock crockpot crop cuisine cycle daughter decor default demonstration
  density description diamond dimension dollar door dose draft drawer ease easter edition effect
  effort element email emergency enamel entirety equipment error evening event example exception
  exterior face fact factor fault feet finding foot footnote fraction fragrance frame friend
  frypan function future gap girl gloss glove goal goodness group guidance guideline habit
  halloween height house household husband hydration image immersion information insertion
  instance intensity interior internet interval island issue item job juicer kiddo kitchenaid
  knowledge language leaven leavener life lifetime location lunchbox magazine maker manner
  manufacturer masher mason material measurement member menu mesh mess mistake mom mood mother
  mouth mouthfeel mum neighbor night noon nozzle number nutrition occasion opinion opportunity
  outcome page palate palette paragraph paring particle pattern peeling period phase phone
  photograph pile pipe plank pliers plug position power presentation price problem procedure
  profile project property purpose pyrex question radius rate ratio reader reason recommendation
  rectangle reference region requirement residue resource restaurant ricer richness ridge rod role
  rope rule ruler sale saucer scent scraper seam selection sense sentence series service setting
  shade sheen shelf shelves shine sign sink site situation skill slicer smoker smokiness solution
  son source sourness space species speed spider spinner spiralizer stage standby staple stockpot
  storage story strength stripe structure stuff subject substance success suggestion supper
  supplier system tang tartness task teacup technique tenderness term thanksgiving theory
  thermomix toaster tone tool topic torch town trick trimming trip trivet trouble tumbler tutorial
  twig uniformity vein vendor vessel vitamix wall weather website weekend weeknight wife window
  wire wood word world year zester zip ziploc ziplock zipper`;

const PLACES = `
  afghan africa alabama america arabian arabic argentinian arizona asia aussie australia bali
  belgium britain brittany californian canada carolina chicago colorado cornwall croatian cuba
  cypriot czech devon dominican dorset england europe georgia germany greece guatemalan hawaii
  hispanic hunan hungary iraqi ireland jamaica japan jewish kent kentucky korea laotian latin
  lebanon libyan madagascan maltese michigan midwest modena mongolian morocco norfolk normandy
  northeast northwest oregon palestinian parma peru poland portugal provence salvadoran scotland
  serbian sicily singaporean somali somerset southeast southwest southwestern suffolk sussex
  tennessee thailand tibetan tuscany vietnam wales washington wisconsin yemeni`;

const BRANDS = `
  allinson americolor anthony's applegate argo aroy ateco ayam badia berio billington's bionaturae
  birdseye bragg butterball calumet carapelli cento chaokoh chefmaster chiquita colavita contadina
  cuisinart driscoll's dynasty earthbound eden filippo frontier glen hammer heb heilala hillshire
  hormel jennie kalustyan kingsford lindsay lundberg mahatma marukan massey mayer mckenzie's
  meijer mezzetta mizkan muir nakano nielsen ninja nutribullet oscar penzeys perdue pompeian
  redmond reynolds rodelle roland rumford saf sugarflair sunkist traeger tuttorosso tyson vlasic
  watkins weber wholefoods wilton`;

/** Whitespace-separated words of the notes in recipes. None can name a food or a dish. */
export const GENERAL_WORD_LISTS = [VERBS, ADJECTIVES, ADVERBS, NOUNS, PLACES, BRANDS];
